import fs from 'node:fs';

import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { scratchStorage } from '../../testing/scratchStorage';
import { bumpCounter } from '../counters';
import { openEmbedded } from '../embedded';

describe.skipIf(process.env.TEST_POSTGRES_URL)('the embedded database', () => {
  let storage, database;
  beforeAll(async () => {
    storage = await scratchStorage();
    database = await openEmbedded(storage.env.DATA_DIR);
  });
  afterAll(async () => {
    await database.close();
    storage.remove();
  });

  test('syncs to disk at every commit', async () => {
    const sync = vi.spyOn(fs, 'fsyncSync');
    for (let commits = 1; commits <= 20; commits++) {
      await bumpCounter(database.db, 'catalog');
      expect(sync.mock.calls.length).toBeGreaterThanOrEqual(commits);
    }
  });

  test('refuses a second opener', async () => {
    await expect(openEmbedded(storage.env.DATA_DIR)).rejects.toThrow(/Another Medha process/);
  });
});
