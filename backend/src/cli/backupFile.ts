import { open } from 'node:fs/promises';

import { backUp } from '../backup/backUp';
import { restore } from '../backup/restore';
import { openDatabase } from '../db/database';
import { settingsFromEnvironment } from './environment';
import { writeWhole } from './writeWhole';

export async function backUpToFile(file: string): Promise<void> {
  const { db, close } = await openDatabase(settingsFromEnvironment());
  const rows = await writeWhole(file, (output) => backUp(db, output)).finally(close);
  console.log(`Wrote ${rows} rows to ${file}`);
}

export async function restoreFromFile(file: string): Promise<void> {
  const input = await open(file);
  const { db, close } = await openDatabase(settingsFromEnvironment());
  const rows = await restore(db, input.createReadStream()).finally(close);
  console.log(`Restored ${rows} rows from ${file}`);
}
