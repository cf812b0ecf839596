import { SYNC_LIMITS } from '@medha/core/sync/records';

import { lackingText, storeBundle } from '../db/bank/questions';
import { LIST } from '../db/database';
import type { SyncContext } from './context';

/** Downloads the text of those of these questions for which the phone holds only a key. */
export async function fetchQuestionTexts(
  { db, api }: Pick<SyncContext, 'db' | 'api'>,
  ids: readonly string[],
): Promise<void> {
  const lacking = ids.length > 0 ? await lackingText(db, ids) : [];
  while (lacking.length > 0) {
    const bundle = await api.questions(lacking.splice(0, SYNC_LIMITS.questionsPerRequest));
    if (bundle.questions.length > 0) await db.write((tx) => storeBundle(tx, bundle));
  }
}

/**
 * Of these questions, downloads what must work offline: mistakes, bookmarks, and texts whose
 * solution a correction has outdated. The rest of the history needs only its keys.
 */
export async function fetchNeededTexts(
  context: SyncContext,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  const needed = await context.db.all<{ id: string }>(
    `SELECT id FROM questions q LEFT JOIN bodies b ON b.question_id = id
     WHERE id IN ${LIST} AND coalesce(b.revision, -1) < q.revision AND (b.revision IS NOT NULL
       OR EXISTS (SELECT 1 FROM progress WHERE owner = ?2 AND question_id = id AND due_day IS NOT NULL)
       OR EXISTS (SELECT 1 FROM bookmarks WHERE owner = ?2 AND question_id = id AND starred))`,
    ids,
    context.owner,
  );
  await fetchQuestionTexts(
    context,
    needed.map(({ id }) => id),
  );
}
