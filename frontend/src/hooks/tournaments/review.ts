import type { Tournament } from '@medha/core/tournaments/wire';

import { readPack } from '@/db/bank/packs';
import type { Database } from '@/db/database';
import { scoreAttempts } from '@/db/history/scores';
import { startQuiz } from '@/hooks/useQuizStart';
import { AppFailure } from '@/lib/failure';
import { downloadPack } from '@/sync/packs';
import { syncNow } from '@/sync/service';

import { readSitting } from './sittings';

async function releasedQuestions(db: Database, id: string): Promise<string[]> {
  const packId = `tournament-${id}`;
  if (!(await readPack(db, packId))) await downloadPack(packId);
  return (await readPack(db, packId))!.questionIds;
}

/** Gives the attempt to review: the server's, or this phone's own if it never arrived. */
export async function prepareReview(db: Database, owner: string, id: string): Promise<string> {
  await releasedQuestions(db, id);
  const before = await readSitting(db, owner, id);
  if (before?.refused) {
    await db.write(async (tx) => {
      await tx.run('UPDATE attempts SET withheld = 0 WHERE id = ?', before.id);
      await scoreAttempts(tx, [before.id]);
      tx.changed('history');
    });
  } else if (!before || before.withheld) await syncNow();
  const sitting = await readSitting(db, owner, id);
  if (!sitting || sitting.withheld) throw new AppFailure('not-downloaded');
  return sitting.id;
}

export async function startRetake(
  db: Database,
  owner: string,
  { id, durationMin, markPerQ, negativeMark }: Tournament,
): Promise<string> {
  const questionIds = await releasedQuestions(db, id);
  return startQuiz(db, owner, {
    kind: 'paper',
    mode: 'test',
    questionIds,
    marks: { markPerQ, negativeMark },
    deadline: Date.now() + durationMin * 60_000,
  });
}
