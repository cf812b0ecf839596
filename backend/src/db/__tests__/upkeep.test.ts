import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';

import { scratchStorage } from '../../testing/scratchStorage';
import { openDatabase, selectRows } from '../database';
import { tidyEmbedded } from '../upkeep';

test.skipIf(process.env.TEST_POSTGRES_URL)(
  'upkeep gives the planner sizes and frees dead rows',
  async () => {
    const storage = await scratchStorage();
    const { db, close } = await openDatabase(storage.env);
    onTestFinished(() => close().then(storage.remove));
    await db.execute(sql`insert into counters select n::text, n from generate_series(1, 3000) n`);
    await db.execute(sql`delete from counters where value > 1000`);
    await db.execute(sql`select pg_stat_force_next_flush()`);

    await tidyEmbedded(db);
    const [table] = await selectRows(
      db,
      sql`select reltuples, relpages from pg_class where relname = 'counters'`,
    );
    expect(table.reltuples).toBe(1000);
    expect(table.relpages).toBeLessThan(8);
  },
);
