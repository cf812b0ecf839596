import { toHundredths } from '@medha/core/quiz/score';
import type { Answer, Attempt } from '@medha/core/sync/records';

import { LIST } from '../database';
import type { Reader, Transaction } from '../database';
import { countAnswers } from '../history/progress';
import { scoreAttempts } from '../history/scores';
import { selectAttempts } from './read';

const iso = (epochMs: number): string => new Date(epochMs).toISOString();

type AnswerRow = Omit<Answer, 'answeredAt'> & { attemptId: string; at: number };

/** The owner's finished attempts among these, as the server takes them. */
export async function attemptsToUpload(
  db: Reader,
  owner: string,
  ids: readonly string[],
): Promise<Attempt[]> {
  // The + keeps SQLite on the primary key; the owner's index would walk the whole history.
  const attempts = await selectAttempts(db, `id IN ${LIST} AND +owner = ?`, ids, owner);
  const rows = await db.all<AnswerRow>(
    `SELECT attempt_id attemptId, question_id questionId, chosen, time_ms timeMs, answered_at at
     FROM answers WHERE attempt_id IN ${LIST} ORDER BY attempt_id, position`,
    ids,
  );
  const answers = new Map(ids.map((id): [string, Answer[]] => [id, []]));
  for (const { attemptId, at, ...answer } of rows) {
    answers.get(attemptId)!.push({ ...answer, answeredAt: iso(at) });
  }
  return attempts.map(({ id, kind, mode, refId, startedAt, submittedAt, marks }) => ({
    ...{ id, kind, mode, refId, ...marks },
    startedAt: iso(startedAt),
    submittedAt: iso(submittedAt!),
    answers: answers.get(id)!,
  }));
}

export async function markSynced(tx: Transaction, ids: readonly string[]): Promise<void> {
  await tx.run(`UPDATE attempts SET synced = 1 WHERE id IN ${LIST}`, ids);
}

/** The server's attempt takes the place of the sitting on this phone, which never counted. */
async function dropSitting(
  tx: Transaction,
  owner: string,
  tournamentId: string | null,
): Promise<void> {
  const sittings = await tx.all<{ id: string }>(
    `DELETE FROM attempts WHERE owner = ? AND kind = 'tournament' AND ref_id = ?
       AND NOT EXISTS (SELECT 1 FROM answers WHERE attempt_id = id AND settled) RETURNING id`,
    owner,
    tournamentId,
  );
  await tx.run(
    `DELETE FROM answers WHERE attempt_id IN ${LIST}`,
    sittings.map(({ id }) => id),
  );
}

/** Adds those that the phone does not have. Their keys must be stored first. */
export async function storePulledAttempts(
  tx: Transaction,
  owner: string,
  pulled: readonly Attempt[],
): Promise<void> {
  if (pulled.length === 0) return;
  for (const { kind, refId } of pulled)
    if (kind === 'tournament') await dropSitting(tx, owner, refId);
  const known = await tx.all<{ id: string }>(
    `SELECT id FROM attempts WHERE id IN ${LIST}`,
    pulled.map(({ id }) => id),
  );
  const fresh = pulled.filter((attempt) => !known.some(({ id }) => id === attempt.id));
  if (fresh.length === 0) return;

  await tx.insert(
    `attempts (id, owner, kind, mode, ref_id, started_at, submitted_at, total, requested, mark, penalty, synced)`,
    fresh.map(
      ({ id, kind, mode, refId, startedAt, submittedAt, answers, markPerQ, negativeMark }) => [
        ...[id, owner, kind, mode, refId, Date.parse(startedAt), Date.parse(submittedAt)],
        ...[
          answers.length,
          answers.length,
          toHundredths(markPerQ),
          toHundredths(negativeMark),
          true,
        ],
      ],
    ),
  );
  await tx.insert(
    'answers (attempt_id, position, owner, question_id, chosen, time_ms, answered_at, settled)',
    fresh.flatMap(({ id, answers, submittedAt }) =>
      answers.map(({ questionId, chosen, timeMs, answeredAt = submittedAt }, position) => [
        ...[id, position, owner, questionId],
        ...[chosen, timeMs, Date.parse(answeredAt), true],
      ]),
    ),
  );
  const ids = fresh.map(({ id }) => id);
  await countAnswers(tx, owner, ids);
  await scoreAttempts(tx, ids);
  tx.changed('history');
}
