import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';

import { sql } from 'drizzle-orm';

import { selectRows, type Db } from '../db/database';
import { FORMAT, type Footer, type Header } from './format';
import { holdsRows, listOf, storedTables, type StoredTable } from './schema';

const BYTES_PER_BATCH = 4 * 1024 * 1024;

/** As many as fit a batch if every row were the table's widest. */
async function rowsPerBatch(tx: Db, { name, columns }: StoredTable): Promise<number> {
  const sizes = columns.map(({ name, type }) =>
    type === 'bytea' || type === 'text'
      ? sql`coalesce(octet_length(${sql.identifier(name)}), 0)`
      : sql`coalesce(pg_column_size(${sql.identifier(name)}), 0)`,
  );
  const [row] = await selectRows<{ widest: number | null }>(
    tx,
    sql`select max(${sql.join(sizes, sql` + `)}) as widest from ${sql.identifier(name)}`,
  );
  return Math.ceil(BYTES_PER_BATCH / Math.max(row!.widest ?? 0, 1024));
}

async function* batchesOf(tx: Db, table: StoredTable): AsyncGenerator<string[]> {
  const values = listOf(table.columns.map(({ name }) => sql`${sql.identifier(name)}::text`));
  const next = sql.raw(`fetch ${await rowsPerBatch(tx, table)} from backup`);
  await tx.execute(sql`declare backup no scroll cursor for
    select array_to_json(array[${values}])::text as json from ${sql.identifier(table.name)}`);
  for (let rows; (rows = await selectRows<{ json: string }>(tx, next)).length > 0;) {
    yield rows.map(({ json }) => json);
  }
  await tx.execute(sql`close backup`);
}

/** Writes every table as it was at one moment, while others may go on writing. Gives the row count. */
export function backUp(db: Db, output: NodeJS.WritableStream): Promise<number> {
  let rowCount = 0;

  async function* lines(tx: Db): AsyncGenerator<string> {
    await tx.execute(sql`set local datestyle = 'ISO'`);
    const tables = await storedTables(tx);
    if (!(await holdsRows(tx, tables))) {
      throw new Error('This database is empty. Check DATA_DIR and DATABASE_URL.');
    }
    const [last] = await selectRows<{ hash: string }>(
      tx,
      sql`select hash from drizzle.__drizzle_migrations order by created_at desc limit 1`,
    );
    const header: Header = { ...FORMAT, migration: last!.hash, madeAt: new Date().toISOString() };
    yield `${JSON.stringify(header)}\n`;

    for (const table of tables) {
      const columns = JSON.stringify(table.columns.map(({ name }) => name));
      for await (const rows of batchesOf(tx, table)) {
        rowCount += rows.length;
        yield `{"table":${JSON.stringify(table.name)},"columns":${columns},"rows":[${rows}]}\n`;
      }
    }

    const sequences = await selectRows<Footer['sequences'][number]>(
      tx,
      sql`select sequencename as name, last_value::text as value from pg_sequences
          where schemaname = current_schema() and last_value is not null`,
    );
    yield `${JSON.stringify({ rowCount, sequences } satisfies Footer)}\n`;
  }

  return db.transaction(
    async (tx) => {
      const gzip = createGzip({ level: constants.Z_BEST_SPEED, chunkSize: 1024 * 1024 });
      await pipeline(Readable.from(lines(tx), { highWaterMark: 1 }), gzip, output);
      return rowCount;
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
