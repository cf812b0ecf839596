import type { SQL } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

import type { Settings } from '../config/settings';

/**
 * The database or a transaction. Inside a transaction use only the transaction: the embedded
 * database has one connection, so a query beside it waits for ever.
 */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface Database {
  db: Db;
  /** Hears NOTIFY from every process. A notice can be missed, so listeners also poll. */
  listen(channel: string, onNotice: (payload: string) => void): Promise<void>;
  close(): Promise<void>;
}

/** Opens and migrates the database that the settings name. */
export async function openDatabase({
  DATABASE_URL,
  DATA_DIR,
}: Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>): Promise<Database> {
  return DATABASE_URL
    ? (await import('./postgres')).openPostgres(DATABASE_URL)
    : (await import('./embedded')).openEmbedded(DATA_DIR);
}

/** Rows of hand-written SQL. Cast counts to int and times to float8: the drivers differ on both. */
export async function selectRows<Row>(db: Db, query: SQL): Promise<Row[]> {
  return ((await db.execute(query)) as { rows: Row[] }).rows;
}
