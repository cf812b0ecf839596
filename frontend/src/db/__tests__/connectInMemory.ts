import sqlite from 'node-sqlite3-wasm';

import type { Connection } from '../database';

/** Real SQLite for tests and benchmarks, in place of `db/connect`. */
export async function connect(file = ':memory:'): Promise<Connection> {
  const database = new sqlite.Database(file);
  return {
    execAsync: async (sql) => database.exec(sql),
    getAllAsync: async (sql, values) => database.all(sql, values) as never[],
  };
}
