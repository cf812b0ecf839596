import { randomBytes } from 'node:crypto';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import pg from 'pg';

export interface ScratchStorage {
  /** The settings that point a server at it. */
  env: { DATA_DIR: string; DATABASE_URL?: string };
  remove(): void;
}

/** An empty data folder, and an empty database too if there is a PostgreSQL server to use. */
export async function scratchStorage(
  postgresUrl = process.env.TEST_POSTGRES_URL,
): Promise<ScratchStorage> {
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'medha-test-'));
  const remove = (): void => rmSync(DATA_DIR, { recursive: true, force: true });
  if (!postgresUrl) {
    const blank = process.env.TEST_BLANK_DATA_DIR;
    if (blank) cpSync(blank, DATA_DIR, { recursive: true });
    return { env: { DATA_DIR }, remove };
  }
  const name = `test_${randomBytes(6).toString('hex')}`;
  const admin = new pg.Client(postgresUrl);
  await admin.connect();
  await admin.query(`create database ${name}`).finally(() => admin.end());
  return { env: { DATA_DIR, DATABASE_URL: new URL(name, postgresUrl).href }, remove };
}
