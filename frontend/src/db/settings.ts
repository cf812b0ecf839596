import type { Reader, Transaction } from './database';

export async function readSetting<T>(db: Reader, name: string): Promise<T | undefined> {
  const row = await db.one<{ value: string }>('SELECT value FROM settings WHERE name = ?', name);
  return row && (JSON.parse(row.value) as T);
}

export const writeSetting = (tx: Transaction, name: string, value: unknown): Promise<void> =>
  tx.run('REPLACE INTO settings VALUES (?, ?)', name, JSON.stringify(value));

/** Changes some fields of a setting that is an object. */
export const patchSetting = (tx: Transaction, name: string, patch: object): Promise<void> =>
  tx.run(
    'INSERT INTO settings VALUES (?, ?) ON CONFLICT DO UPDATE SET value = json_patch(value, excluded.value)',
    name,
    patch,
  );

export const removeSetting = (tx: Transaction, name: string): Promise<void> =>
  tx.run('DELETE FROM settings WHERE name = ?', name);
