import type { Mastery } from '@medha/core/quiz/mistakes';
import type { Refusal } from '@medha/core/sync/records';
import { and, eq, sql } from 'drizzle-orm';

import { isAnyOf } from '../db/columns';
import type { Db } from '../db/database';
import { keysOf, recordChanges, UNKNOWN_QUESTION } from '../sync/changes';
import { masteries } from './tables';

/** An event is stored once, and can afterwards only be undone, so their order does not matter. */
export async function acceptMasteries(
  tx: Db,
  userId: string,
  given: readonly Mastery[],
): Promise<Refusal[]> {
  if (given.length === 0) return [];
  const keys = await keysOf(
    tx,
    userId,
    given.map(({ questionId }) => questionId),
  );
  await recordChanges(tx, userId, async (stamp) => {
    const stored = await tx
      .select({ id: masteries.id, undone: masteries.undone })
      .from(masteries)
      .where(
        and(
          eq(masteries.userId, userId),
          isAnyOf(
            masteries.id,
            given.map(({ id }) => id),
          ),
        ),
      );
    const undone = new Map(stored.map((row) => [row.id, row.undone]));
    const news = new Map<string, Mastery>();
    for (const event of given.filter(({ questionId }) => keys.has(questionId))) {
      if (undone.has(event.id) && (undone.get(event.id) || !event.undone)) continue;
      undone.set(event.id, event.undone);
      news.set(event.id, event);
    }
    if (news.size === 0) return;
    await tx
      .insert(masteries)
      .values([...news.values()].map((event) => ({ ...event, ...stamp([event.questionId]) })))
      .onConflictDoUpdate({
        target: [masteries.userId, masteries.id],
        set: { undone: true, change: sql`excluded.change` },
      });
  });
  return given
    .filter(({ questionId }) => !keys.has(questionId))
    .map(({ id }) => ({ id, reason: UNKNOWN_QUESTION }));
}
