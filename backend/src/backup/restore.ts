import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { sql } from 'drizzle-orm';
import type { MigrationMeta } from 'drizzle-orm/migrator';
import split from 'split2';

import { selectRows, type Db } from '../db/database';
import { entrySchema, FORMAT, headerSchema, type Batch, type Footer } from './format';
import { holdsRows, knownMigrations, listOf, storedTables, type StoredTable } from './schema';

const DAMAGED = 'This file is cut short, damaged or not a Medha backup. Nothing was restored.';

async function* valuesIn(input: NodeJS.ReadableStream): AsyncGenerator<unknown> {
  const gunzip = createGunzip({ chunkSize: 1024 * 1024 });
  try {
    yield* pipeline(input, gunzip, split(JSON.parse), () => {});
  } catch (cause) {
    throw (cause as NodeJS.ErrnoException).syscall ? cause : new Error(DAMAGED, { cause });
  }
}

async function apply(tx: Db, migrations: MigrationMeta[]): Promise<void> {
  for (const statement of migrations.flatMap((each) => each.sql)) {
    await tx.execute(sql.raw(statement));
  }
}

/** So that tables load in any order. The function that it gives checks every reference at once. */
async function suspendForeignKeys(tx: Db, tables: StoredTable[]): Promise<() => Promise<void>> {
  const keys = await selectRows<{ drop: string; add: string }>(
    tx,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
          format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
        from pg_constraint
        where contype = 'f' and conrelid = any(${sql.param(tables.map(({ name }) => name))}::text[]::regclass[])`,
  );
  for (const { drop } of keys) await tx.execute(sql.raw(drop));
  return async () => {
    for (const { add } of keys) await tx.execute(sql.raw(add));
  };
}

async function insert(tx: Db, tables: StoredTable[], batch: Batch): Promise<void> {
  const stored = tables.find(({ name }) => name === batch.table)?.columns;
  const values = batch.columns.map((name, at) => {
    const column = stored?.find((each) => each.name === name);
    if (!column) throw new Error(DAMAGED);
    return sql.raw(`(value ->> ${at})::${column.type}`);
  });
  const names = listOf(batch.columns.map((name) => sql`${sql.identifier(name)}`));
  await tx.execute(sql`insert into ${sql.identifier(batch.table)} (${names}) overriding system value
    select ${listOf(values)} from jsonb_array_elements(${JSON.stringify(batch.rows)}::text::jsonb)`);
}

async function load(tx: Db, values: AsyncIterable<unknown>): Promise<number> {
  const tables = await storedTables(tx);
  const resumeForeignKeys = await suspendForeignKeys(tx, tables);
  let rowCount = 0;
  let footer: Footer | undefined;
  for await (const value of values) {
    const entry = entrySchema.safeParse(value).data;
    if (!entry || footer) throw new Error(DAMAGED);
    if ('rows' in entry) {
      await insert(tx, tables, entry);
      rowCount += entry.rows.length;
    } else footer = entry;
  }
  if (footer?.rowCount !== rowCount) throw new Error(DAMAGED);
  for (const { name, value } of footer.sequences) {
    await tx.execute(sql`select setval(to_regclass(quote_ident(${name})), ${value}::bigint)`);
  }
  await resumeForeignKeys();
  return rowCount;
}

/**
 * Fills an empty database, in one transaction: it makes the tables as they were when the backup was
 * made, loads them, and applies the later migrations. Gives the row count.
 */
export function restore(
  db: Db,
  input: NodeJS.ReadableStream,
  migrations = knownMigrations(),
): Promise<number> {
  const values = valuesIn(input);
  return db
    .transaction(async (tx) => {
      const header = headerSchema.safeParse((await values.next()).value).data;
      if (!header) throw new Error(DAMAGED);
      const applied = migrations.findIndex(({ hash }) => hash === header.migration) + 1;
      if (header.version > FORMAT.version || applied === 0) {
        throw new Error(
          'This backup was made by a newer or different release. Restore it with that.',
        );
      }

      const tables = await storedTables(tx);
      const refuseIfUsed = async (): Promise<void> => {
        if (!(await holdsRows(tx, tables))) return;
        throw new Error(
          'This database already holds data. Restore into a new DATA_DIR or a new PostgreSQL database, before any server starts on it.',
        );
      };
      const names = listOf(tables.map(({ name }) => sql`${sql.identifier(name)}`));
      // Before the lock, so as not to stall a live server; after it, so that no new row is dropped.
      await refuseIfUsed();
      await tx.execute(sql`lock table ${names}`);
      await refuseIfUsed();
      await tx.execute(sql`drop table ${names}`);

      await apply(tx, migrations.slice(0, applied));
      const rowCount = await load(tx, values);
      await apply(tx, migrations.slice(applied));
      await tx.execute(sql`analyze`);
      return rowCount;
    })
    .finally(() => values.return(undefined));
}
