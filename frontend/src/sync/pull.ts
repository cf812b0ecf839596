import { storePulledAttempts } from '../db/attempts/wire';
import { storeKeys } from '../db/bank/questions';
import { readCursor, saveCursor } from '../db/cursors';
import { storeAiSets } from '../db/history/aiSets';
import { storeBookmarks } from '../db/history/bookmarks';
import { storeMasteries } from '../db/history/mistakes';
import { requeueHistory } from '../db/outbox';
import type { SyncContext } from './context';
import { fetchNeededTexts, fetchQuestionTexts } from './questionTexts';

/** Brings in what other phones and the server added. It can be cut off and repeated anywhere. */
export async function pull(context: SyncContext): Promise<void> {
  const { db, api, owner } = context;
  for (let more = true; more;) {
    const before = await readCursor(db, owner);
    const page = await api.pull(before);
    const { cursor, keys, masteries, aiSets } = page;
    if (cursor.after === before.after && cursor.correctionsAfter === before.correctionsAfter)
      return;

    await db.write(async (tx) => {
      if (cursor.after < before.after) await requeueHistory(tx, owner);
      await storeKeys(tx, keys);
      await storeMasteries(tx, owner, masteries);
      await storePulledAttempts(tx, owner, page.attempts);
      await storeBookmarks(tx, owner, page.bookmarks);
      await storeAiSets(tx, owner, aiSets);
    });
    await fetchQuestionTexts(
      context,
      aiSets.flatMap((set) => set.questionIds),
    );
    await fetchNeededTexts(context, [
      ...keys.map(({ id }) => id),
      ...masteries.map(({ questionId }) => questionId),
    ]);
    // Last, so that a page whose texts did not arrive is pulled again.
    await db.write((tx) => saveCursor(tx, owner, cursor));
    more = page.more;
  }
}
