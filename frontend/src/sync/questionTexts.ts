import { SYNC_LIMITS } from '@medha/core/sync/records';

import type { SyncApi } from '../api/sync';
import { lackingText, storeBundle } from '../db/bank/questions';
import type { Database } from '../db/database';

/** Downloads the text of those of these questions for which the phone holds only a key. */
export async function fetchQuestionTexts(
  db: Database,
  api: SyncApi,
  ids: readonly string[],
): Promise<void> {
  const lacking = await lackingText(db, ids);
  while (lacking.length > 0) {
    const bundle = await api.questions(lacking.splice(0, SYNC_LIMITS.questionsPerRequest));
    if (bundle.questions.length > 0) await db.write((tx) => storeBundle(tx, bundle));
  }
}
