import { markingFor } from '@medha/core/quiz/attempt';
import { optionOrderFor } from '@medha/core/quiz/optionOrder';
import { EXAM_MARKING, toHundredths } from '@medha/core/quiz/score';
import type { Random } from '@medha/core/random';
import { SYNC_LIMITS } from '@medha/core/sync/records';

import { AppFailure } from '../../lib/failure';
import { LIST } from '../database';
import type { Database, Transaction } from '../database';
import { countAnswers } from '../history/progress';
import { scoreAttempts } from '../history/scores';
import { enqueue } from '../outbox';
import { selectAttempts } from './read';
import type { AnswerState, QuizPlan } from './types';

export interface QuizStart {
  id: string;
  now: number;
  random: Random;
}

/** Questions whose text is not on the phone are left out, as are any past the upload limit. */
export async function startAttempt(
  tx: Transaction,
  owner: string,
  plan: QuizPlan,
  { id, now, random }: QuizStart,
): Promise<void> {
  const { kind, mode, keepOptionOrder = kind === 'paper' } = plan;
  const withheld = kind === 'tournament';
  const wanted = [...new Set(plan.questionIds)];
  if (wanted.length === 0) throw new AppFailure('no-questions');
  const rows = await tx.all<{ id: string; body: string }>(
    `SELECT question_id id, body FROM bodies WHERE question_id IN ${LIST} AND (revision > 0 OR ?)`,
    wanted,
    withheld,
  );
  const bodies = new Map(rows.map((row) => [row.id, row.body]));
  const asked = wanted.filter((each) => bodies.has(each)).slice(0, SYNC_LIMITS.answersPerAttempt);
  if (asked.length === 0) throw new AppFailure('not-downloaded');

  const { markPerQ, negativeMark } = markingFor(kind, mode, plan.marks ?? EXAM_MARKING);
  await tx.run(
    `INSERT INTO attempts
       (id, owner, kind, mode, ref_id, started_at, deadline, total, requested, mark, penalty, withheld)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    id,
    owner,
    kind,
    mode,
    plan.refId,
    now,
    plan.deadline,
    asked.length,
    plan.requested ?? wanted.length,
    toHundredths(markPerQ),
    toHundredths(negativeMark),
    withheld,
  );
  await tx.insert(
    'answers (attempt_id, position, owner, question_id, option_order)',
    asked.map((questionId, position) => {
      const keep = Array.isArray(keepOptionOrder)
        ? keepOptionOrder.includes(questionId)
        : keepOptionOrder;
      const order = optionOrderFor(JSON.parse(bodies.get(questionId)!), keep, random);
      return [id, position, owner, questionId, order];
    }),
  );
  tx.changed('history');
}

export interface AnswerEdit extends AnswerState {
  position: number;
  /** When the option was chosen, if this edit chose one. */
  chosenAt?: number;
}

/** A study answer is final and counts at once. Nothing changes in a finished attempt. */
export async function saveAnswers(
  tx: Transaction,
  attemptId: string,
  edits: readonly AnswerEdit[],
  openPosition: number,
): Promise<void> {
  const attempt = await tx.one<{ owner: string; study: number }>(
    `UPDATE attempts SET position = ? WHERE id = ? AND submitted_at IS NULL
     RETURNING owner, mode = 'study' AND NOT withheld study`,
    openPosition,
    attemptId,
  );
  if (!attempt) return;
  await tx.run(
    `UPDATE answers SET flagged = value->>2, time_ms = min(value->>3, ${SYNC_LIMITS.answerMs}),
       chosen = iif(settled, chosen, value->>1),
       answered_at = iif(settled, answered_at, coalesce(value->>4, answered_at)),
       settled = settled OR (?3 AND value->>1 IS NOT NULL)
     FROM json_each(?2) WHERE attempt_id = ?1 AND position = value->>0`,
    attemptId,
    edits.map((edit) => [edit.position, edit.chosen, edit.flagged, edit.timeMs, edit.chosenAt]),
    attempt.study,
  );
  if (attempt.study && edits.some((edit) => edit.chosenAt !== undefined)) {
    await countAnswers(tx, attempt.owner, [attemptId]);
    tx.changed('answer');
  }
}

/**
 * Ends an attempt with the answers given; a second call does nothing. A tournament sitting is only
 * closed: it is submitted by socket, and the server's own attempt replaces it after key release.
 */
export async function finishAttempt(tx: Transaction, id: string, now: number): Promise<void> {
  const attempt = await tx.one<{ owner: string; submittedAt: number; withheld: number }>(
    `UPDATE attempts SET submitted_at = max(started_at, min(?1, coalesce(deadline, ?1)))
     WHERE id = ?2 AND submitted_at IS NULL RETURNING owner, submitted_at submittedAt, withheld`,
    now,
    id,
  );
  if (!attempt) return;
  tx.changed('history');
  if (attempt.withheld) return;
  await tx.run(
    `UPDATE answers SET settled = 1, answered_at = coalesce(answered_at, ?)
     WHERE attempt_id = ? AND NOT settled`,
    attempt.submittedAt,
    id,
  );
  await countAnswers(tx, attempt.owner, [id]);
  await scoreAttempts(tx, [id]);
  await enqueue(tx, attempt.owner, { kind: 'attempt', key: id });
}

/** Finishes the quizzes whose deadline passed while they were not on screen. */
export async function finishOverdue(db: Database, owner: string, now: number): Promise<void> {
  const overdue = await selectAttempts(
    db,
    'owner = ? AND submitted_at IS NULL AND deadline <= ? AND NOT withheld',
    owner,
    now,
  );
  for (const { id } of overdue) await db.write((tx) => finishAttempt(tx, id, now));
}
