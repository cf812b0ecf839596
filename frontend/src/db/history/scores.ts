import { outcomeOf, tallyOutcomes } from '@medha/core/quiz/attempt';
import { fromHundredths, scoreHundredths } from '@medha/core/quiz/score';

import { LIST } from '../database';
import type { Transaction } from '../database';
import { replayQuestions } from './progress';

type ChosenAndKey = [chosen: number | null, correctIndex: number, voided: number];

/** Scores finished attempts against the current keys, and keeps each paper's best in step. */
export async function scoreAttempts(tx: Transaction, attemptIds: readonly string[]): Promise<void> {
  const attempts = await tx.all<{ id: string; mark: number; penalty: number; answers: string }>(
    `SELECT id, mark, penalty,
       (SELECT json_group_array(json_array(a.chosen, q.correct_index, q.voided))
        FROM answers a JOIN questions q ON q.id = a.question_id
        WHERE a.attempt_id = t.id AND q.correct_index IS NOT NULL) answers
     FROM attempts t WHERE id IN ${LIST} AND submitted_at IS NOT NULL AND NOT withheld`,
    attemptIds,
  );
  const scores = attempts.map(({ id, mark, penalty, answers }) => {
    const tally = tallyOutcomes(
      (JSON.parse(answers) as ChosenAndKey[]).map(([chosen, correctIndex, voided]) =>
        outcomeOf(chosen, { correctIndex, voided: voided === 1 }),
      ),
    );
    const marks = { markPerQ: fromHundredths(mark), negativeMark: fromHundredths(penalty) };
    return [id, scoreHundredths(tally, marks), tally.correct, tally.wrong, tally.skipped];
  });
  await tx.run(
    `UPDATE attempts SET score = value->>1, correct = value->>2, wrong = value->>3, skipped = value->>4
     FROM json_each(?) WHERE attempts.id = value->>0`,
    scores,
  );
  await tx.run(
    `REPLACE INTO paper_bests
     SELECT owner, ref_id,
       (SELECT max(score) FROM attempts sitting INDEXED BY attempts_by_ref
        WHERE (sitting.owner, sitting.kind, sitting.ref_id) = (t.owner, 'paper', t.ref_id)
          AND sitting.mode = 'test' AND sitting.submitted_at IS NOT NULL)
     FROM attempts t WHERE id IN ${LIST}
       AND kind = 'paper' AND mode = 'test' AND ref_id IS NOT NULL AND submitted_at IS NOT NULL`,
    attemptIds,
  );
}

/** After keys changed: regrades the history of everyone who uses this phone. */
export async function regrade(tx: Transaction, questionIds: readonly string[]): Promise<void> {
  if (questionIds.length === 0) return;
  const affected = await tx.all<{ owner: string; questions: string; attempts: string }>(
    `SELECT owner, json_group_array(DISTINCT question_id) questions,
       json_group_array(DISTINCT attempt_id) attempts
     FROM answers WHERE question_id IN ${LIST} GROUP BY owner`,
    questionIds,
  );
  for (const { owner, questions, attempts } of affected) {
    await replayQuestions(tx, owner, JSON.parse(questions));
    await scoreAttempts(tx, JSON.parse(attempts));
    tx.changed('history');
  }
}
