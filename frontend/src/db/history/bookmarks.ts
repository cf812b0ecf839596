import type { BookmarkChange } from '@medha/core/sync/records';

import type { Reader, Transaction } from '../database';
import { enqueue } from '../outbox';

export interface Bookmark {
  questionId: string;
  chapterId: string;
}

/** A tap on the star, as it waits in the outbox. */
export interface BookmarkTap {
  starred: boolean;
  /** By the phone's clock. */
  tappedAt: number;
  /** The server's time of the change that this tap replaces. */
  replaces: number;
}

/** Newest first. */
export const listBookmarks = (db: Reader, owner: string): Promise<Bookmark[]> =>
  db.all(
    `SELECT question_id questionId, chapter_id chapterId
     FROM bookmarks CROSS JOIN questions ON id = question_id
     WHERE owner = ? AND starred ORDER BY changed_at DESC`,
    owner,
  );

export async function isBookmarked(
  db: Reader,
  owner: string,
  questionId: string,
): Promise<boolean> {
  const sql = 'SELECT 1 FROM bookmarks WHERE question_id = ? AND owner = ? AND starred';
  return (await db.one(sql, questionId, owner)) !== undefined;
}

export async function setBookmark(
  tx: Transaction,
  owner: string,
  { questionId, starred }: Omit<BookmarkChange, 'changedAt'>,
  now: number,
): Promise<void> {
  const row = await tx.one<{ replaces: number }>(
    `INSERT INTO bookmarks (question_id, owner, starred, changed_at) VALUES (?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET starred = excluded.starred, changed_at = excluded.changed_at
     RETURNING server_time replaces`,
    questionId,
    owner,
    starred,
    now,
  );
  const payload: BookmarkTap = { starred, tappedAt: now, replaces: row!.replaces };
  await enqueue(tx, owner, { kind: 'bookmark', key: questionId, payload });
  tx.changed('bookmarks');
}

/** Takes the server's word, except where a tap still waits to be sent. */
export async function storeBookmarks(
  tx: Transaction,
  owner: string,
  changes: readonly BookmarkChange[],
): Promise<void> {
  if (changes.length === 0) return;
  await tx.insert(
    'bookmarks (question_id, owner, starred, changed_at, server_time)',
    changes.map(({ questionId, starred, changedAt }) => {
      const time = Date.parse(changedAt);
      return [questionId, owner, starred, time, time];
    }),
    `ON CONFLICT DO UPDATE
     SET starred = excluded.starred, changed_at = excluded.changed_at, server_time = excluded.server_time
     WHERE NOT EXISTS (SELECT 1 FROM outbox
       WHERE outbox.owner = excluded.owner AND kind = 'bookmark' AND key = excluded.question_id)`,
  );
  tx.changed('bookmarks');
}
