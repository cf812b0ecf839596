import type { BookmarkChange, BookmarksReply } from '@medha/core/sync/records';
import { and, desc, eq } from 'drizzle-orm';

import { incomingRow } from '../db/bulk';
import { isAnyOf } from '../db/columns';
import type { Db } from '../db/database';
import { keysOf, recordChanges, UNKNOWN_QUESTION } from './changes';
import { bookmarks } from './tables';

type Stored = Omit<typeof bookmarks.$inferSelect, 'userId' | 'change'>;

export const toBookmarkChange = ({ questionId, starred, changedAt }: Stored): BookmarkChange => ({
  questionId,
  starred,
  changedAt: changedAt.toISOString(),
});

/** Last write wins. A change cannot be dated later than its arrival, whatever its phone's clock. */
export async function acceptBookmarks(
  tx: Db,
  userId: string,
  given: readonly BookmarkChange[],
  now: number,
): Promise<BookmarksReply> {
  if (given.length === 0) return { refused: [], bookmarks: [] };
  const ids = given.map(({ questionId }) => questionId);
  const keys = await keysOf(tx, userId, ids);
  const winners = new Map<string, Stored>();
  await recordChanges(tx, userId, async (stamp) => {
    const stored = await tx
      .select()
      .from(bookmarks)
      .where(and(eq(bookmarks.userId, userId), isAnyOf(bookmarks.questionId, [...keys.keys()])));
    stored.forEach((row) => winners.set(row.questionId, row));
    const changed = new Set<string>();
    for (const { questionId, starred, changedAt } of given) {
      const time = Math.min(Date.parse(changedAt), now);
      const standing = winners.get(questionId);
      const lead = time - (standing?.changedAt.getTime() ?? -1);
      const isRepeat = lead === 0 && starred === standing?.starred;
      if (!keys.has(questionId) || lead < 0 || isRepeat) continue;
      winners.set(questionId, { questionId, starred, changedAt: new Date(time) });
      changed.add(questionId);
    }
    if (changed.size === 0) return;
    await tx
      .insert(bookmarks)
      .values([...changed].map((id) => ({ ...winners.get(id)!, ...stamp([id]) })))
      .onConflictDoUpdate({
        target: [bookmarks.userId, bookmarks.questionId],
        set: incomingRow(bookmarks),
      });
  });
  return {
    refused: ids.filter((id) => !keys.has(id)).map((id) => ({ id, reason: UNKNOWN_QUESTION })),
    bookmarks: [...winners.values()].map(toBookmarkChange),
  };
}

/** Newest first. */
export async function starredBy(db: Db, userId: string): Promise<BookmarkChange[]> {
  const rows = await db
    .select()
    .from(bookmarks)
    .where(and(eq(bookmarks.userId, userId), bookmarks.starred))
    .orderBy(desc(bookmarks.changedAt));
  return rows.map(toBookmarkChange);
}
