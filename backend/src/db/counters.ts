import { eq, sql } from 'drizzle-orm';

import type { Db } from './database';
import { counters } from './tables';

/** `catalog` counts changes to the catalog; `corrections`, edits to questions already seen. */
type CounterName = 'catalog' | 'corrections';

/** The row stays locked until commit, so values are handed out in commit order. */
export async function bumpCounter(tx: Db, name: CounterName, by = 1): Promise<number> {
  const [row] = await tx
    .insert(counters)
    .values({ name, value: by })
    .onConflictDoUpdate({ target: counters.name, set: { value: sql`${counters.value} + ${by}` } })
    .returning();
  return row!.value;
}

export async function readCounter(db: Db, name: CounterName): Promise<number> {
  const [row] = await db.select().from(counters).where(eq(counters.name, name));
  return row?.value ?? 0;
}
