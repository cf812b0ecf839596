import { sql, type SQL } from 'drizzle-orm';
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';

import { selectRows, type Db } from '../db/database';
import { paths } from '../paths';

export interface StoredTable {
  name: string;
  columns: { name: string; type: string }[];
}

export const knownMigrations = (): MigrationMeta[] =>
  readMigrationFiles({ migrationsFolder: paths.migrations });

export const listOf = (parts: SQL[]): SQL => sql.join(parts, sql`, `);

/** The tables as the database has them now, without any that another program keeps beside them. */
export async function storedTables(db: Db): Promise<StoredTable[]> {
  const tables = await selectRows<StoredTable>(
    db,
    sql`select relname as name, json_agg(
          json_build_object('name', attname, 'type', format_type(atttypid, atttypmod)) order by attnum
        ) as columns
        from pg_class join pg_attribute on attrelid = pg_class.oid
        where relnamespace = current_schema()::regnamespace and relkind = 'r'
          and attnum > 0 and not attisdropped and attgenerated = ''
        group by relname order by relname`,
  );
  const statements = knownMigrations().flatMap((migration) => migration.sql);
  const isOurs = ({ name }: StoredTable): boolean =>
    statements.some((each) => each.includes(`TABLE "${name}"`) || each.includes(`TO "${name}"`));
  return tables.filter(isOurs);
}

export async function holdsRows(db: Db, tables: StoredTable[]): Promise<boolean> {
  const probes = tables.map(({ name }) => sql`exists (select from ${sql.identifier(name)})`);
  return (await selectRows(db, sql`select 1 where ${sql.join(probes, sql` or `)}`)).length > 0;
}
