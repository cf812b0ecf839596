import type { Reader, Transaction } from './database';

export async function readSetting<T>(db: Reader, name: string): Promise<T | undefined> {
  const row = await db.one<{ value: string }>('SELECT value FROM settings WHERE name = ?', name);
  return row && (JSON.parse(row.value) as T);
}

export const writeSetting = (tx: Transaction, name: string, value: unknown): Promise<void> =>
  tx.run('REPLACE INTO settings VALUES (?, ?)', name, JSON.stringify(value));
