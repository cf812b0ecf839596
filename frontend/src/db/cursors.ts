import type { MergeReply, PullCursor } from '@medha/core/sync/records';

import type { Reader, Transaction } from './database';

export const readCursor = async (db: Reader, owner: string): Promise<PullCursor> =>
  (await db.one<PullCursor>(
    'SELECT changes after, corrections correctionsAfter FROM cursors WHERE owner = ?',
    owner,
  )) ?? { after: 0, correctionsAfter: 0 };

export const saveCursor = (tx: Transaction, owner: string, cursor: PullCursor): Promise<void> =>
  tx.run('REPLACE INTO cursors VALUES (?, ?, ?)', owner, cursor.after, cursor.correctionsAfter);

/** Steps over the phone's own upload, unless another phone's changes lie before it. */
export async function skipOwnChanges(
  tx: Transaction,
  owner: string,
  { from, to }: MergeReply['stored'],
): Promise<void> {
  const cursor = await readCursor(tx, owner);
  if (cursor.after === from) await saveCursor(tx, owner, { ...cursor, after: to });
}
