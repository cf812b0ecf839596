import { and, gt, isNull, type SQL } from 'drizzle-orm';

import { letRequestsIn } from '../../db/bulk';
import type { Db } from '../../db/database';
import { type QuestionRow, questions } from '../../questions/tables';
import { BATCH_ROWS } from '../records';

/** The bank's questions that match, a few at a time. Candidates' generated ones are never among them. */
export async function* questionPages(db: Db, which?: SQL): AsyncGenerator<QuestionRow[]> {
  for (let after = ''; ;) {
    const page = await db
      .select()
      .from(questions)
      .where(and(gt(questions.id, after), isNull(questions.ownerId), which))
      .orderBy(questions.id)
      .limit(BATCH_ROWS * 4);
    if (page.length === 0) return;
    yield page;
    after = page.at(-1)!.id;
    await letRequestsIn();
  }
}
