import { sql } from 'drizzle-orm';

import { selectRows, type Db } from './database';

/** What PostgreSQL's background processes do, which the embedded database runs without. */
export async function tidyEmbedded(db: Db): Promise<void> {
  const changed = await selectRows<{ name: string; bloated: boolean }>(
    db,
    sql`select relname as name, n_dead_tup > 500 + n_live_tup / 5 as bloated
        from pg_stat_user_tables
        where schemaname = 'public' and greatest(n_dead_tup, n_mod_since_analyze) > 500 + n_live_tup / 5`,
  );
  // A small sample, since every request waits while it is taken.
  await db.execute(sql`set default_statistics_target = 3`);
  for (const { name, bloated } of changed) {
    await db.execute(
      sql`${sql.raw(bloated ? 'vacuum analyze' : 'analyze')} ${sql.identifier(name)}`,
    );
  }
  // Without one, the write-ahead log grows until the server stops.
  await db.execute(sql`checkpoint`);
}
