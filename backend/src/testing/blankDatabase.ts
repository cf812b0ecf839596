import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openDatabase } from '../db/database';

/** Creating an embedded database takes seconds, so the tests share one blank to copy. */
export default async function makeBlankDatabase(): Promise<() => void> {
  if (process.env.TEST_POSTGRES_URL) return () => {};
  const folder = mkdtempSync(path.join(tmpdir(), 'medha-blank-'));
  await (await openDatabase({ DATA_DIR: folder })).close();
  process.env.TEST_BLANK_DATA_DIR = folder;
  return () => rmSync(folder, { recursive: true });
}
