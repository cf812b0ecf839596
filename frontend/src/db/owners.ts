import { GUEST } from '../lib/guest';
import { dropUnused, dropUnusedDrawings } from './bank/packs';
import type { Reader, Transaction } from './database';
import { setBookmark } from './history/bookmarks';
import { replayQuestions } from './history/progress';
import { scoreAttempts } from './history/scores';

const OWNED_TABLES = [
  ...['attempts', 'answers', 'masteries', 'bookmarks', 'ai_sets', 'outbox', 'cursors'],
  ...['progress', 'chapter_totals', 'day_totals', 'due_totals', 'paper_bests'],
];

export interface GuestRecords {
  attempts: number;
  bookmarks: number;
}

/** Null if the guest has left nothing on this phone. */
export async function guestRecords(db: Reader): Promise<GuestRecords | null> {
  const counts = (await db.one<GuestRecords>(
    `SELECT (SELECT count(*) FROM attempts WHERE owner = ?1) attempts,
       (SELECT count(*) FROM bookmarks WHERE owner = ?1 AND starred) bookmarks`,
    GUEST,
  ))!;
  return counts.attempts + counts.bookmarks > 0 ? counts : null;
}

async function clearOwner(tx: Transaction, owner: string): Promise<void> {
  for (const table of OWNED_TABLES) await tx.run(`DELETE FROM ${table} WHERE owner = ?`, owner);
  tx.changed('history', 'bookmarks', 'aiSets', 'outbox');
}

const idsOf = async (tx: Transaction, sql: string, owner: string): Promise<string[]> =>
  (await tx.all<{ id: string }>(sql, owner)).map(({ id }) => id);

/** Gives the guest's records to an account in one step. The outbox then uploads them like any other. */
export async function adoptGuestRecords(tx: Transaction, account: string): Promise<void> {
  const attemptIds = await idsOf(tx, 'SELECT id FROM attempts WHERE owner = ?', GUEST);
  const questionIds = await idsOf(tx, 'SELECT question_id id FROM progress WHERE owner = ?', GUEST);
  // Only stars are carried over: the guest never removed one of the account's.
  const stars = await tx.all<{ questionId: string; at: number }>(
    'SELECT question_id questionId, changed_at at FROM bookmarks WHERE owner = ? AND starred',
    GUEST,
  );
  await tx.run(`DELETE FROM outbox WHERE owner = ? AND kind = 'bookmark'`, GUEST);
  for (const table of ['attempts', 'answers', 'masteries', 'outbox']) {
    await tx.run(`UPDATE OR REPLACE ${table} SET owner = ? WHERE owner = ?`, account, GUEST);
  }
  await clearOwner(tx, GUEST);
  for (const { questionId, at } of stars)
    await setBookmark(tx, account, { questionId, starred: true }, at);
  await replayQuestions(tx, account, questionIds);
  await scoreAttempts(tx, attemptIds);
  tx.changed('queued');
}

/** Removes a deleted account from the phone, with the questions that only it needed. */
export async function forgetOwner(tx: Transaction, owner: string): Promise<void> {
  const questionIds = await idsOf(
    tx,
    `SELECT question_id id FROM answers WHERE owner = ?1
     UNION SELECT question_id FROM bookmarks WHERE owner = ?1
     UNION SELECT value FROM ai_sets, json_each(record, '$.questionIds') WHERE owner = ?1`,
    owner,
  );
  await clearOwner(tx, owner);
  await tx.run(`DELETE FROM settings WHERE name LIKE 'tournaments:' || ? || '%'`, owner);
  await dropUnused(tx, questionIds);
  await dropUnusedDrawings(tx);
}
