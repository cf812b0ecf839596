import { outcomeOf } from '@medha/core/quiz/attempt';
import type { AttemptKind, Outcome } from '@medha/core/quiz/attempt';
import { afterAnswer, coverageOf, replayAnswers } from '@medha/core/quiz/mistakes';
import type { GradedAnswer, MistakeState } from '@medha/core/quiz/mistakes';
import { dhakaDay } from '@medha/core/time/dhaka';

import { LIST } from '../database';
import type { Transaction } from '../database';

/** A settled answer beside its question's current key. */
interface KeyedAnswer {
  attemptId: string;
  position: number;
  questionId: string;
  chosen: number | null;
  timeMs: number;
  at: number;
  kind: AttemptKind;
  outcome: Outcome | null;
  countedIn: string | null;
  chapterId: string;
  correctIndex: number;
  voided: number;
  pooled: number;
}

interface Progress {
  questionId: string;
  lastSeenAt: number;
  mistake: string | null;
}

const KEYED_ANSWERS = `
  SELECT a.attempt_id attemptId, a.position, a.question_id questionId, a.chosen, a.time_ms timeMs,
    a.answered_at at, t.kind, a.outcome, a.chapter_id countedIn, q.chapter_id chapterId,
    q.correct_index correctIndex, q.voided, q.lot IS NOT NULL pooled
  FROM answers a CROSS JOIN questions q ON q.id = a.question_id
    CROSS JOIN attempts t ON t.id = a.attempt_id
  WHERE a.settled AND q.correct_index IS NOT NULL`;

/** Stores each answer's outcome; triggers carry the difference into the totals. */
async function grade(tx: Transaction, answers: KeyedAnswer[]): Promise<void> {
  const changes = [];
  for (const answer of answers) {
    const { attemptId, position, chosen, correctIndex, chapterId, at } = answer;
    const outcome = outcomeOf(chosen, { correctIndex, voided: answer.voided === 1 });
    if (outcome === answer.outcome && chapterId === answer.countedIn) continue;
    answer.outcome = outcome;
    changes.push([attemptId, position, outcome, chapterId, dhakaDay(at)]);
  }
  if (changes.length === 0) return;
  await tx.run(
    `UPDATE answers SET outcome = value->>2, chapter_id = value->>3, day = value->>4
     FROM json_each(?) WHERE attempt_id = value->>0 AND position = value->>1`,
    changes,
  );
}

/** By question and oldest first, without the questions that the candidate never reached. */
function seenByQuestion(answers: readonly KeyedAnswer[]): Map<string, KeyedAnswer[]> {
  const groups = new Map<string, KeyedAnswer[]>();
  for (const answer of [...answers].sort((a, b) => a.at - b.at)) {
    if (answer.chosen === null && answer.timeMs === 0) continue;
    const group = groups.get(answer.questionId);
    if (group) group.push(answer);
    else groups.set(answer.questionId, [answer]);
  }
  return groups;
}

async function saveProgress(
  tx: Transaction,
  owner: string,
  groups: Map<string, KeyedAnswer[]>,
  stateAfter: (answers: GradedAnswer[], questionId: string) => MistakeState | null,
): Promise<void> {
  if (groups.size === 0) return;
  const masteries = await tx.all<{ questionId: string; covers: string }>(
    `SELECT question_id questionId, covers FROM masteries
     WHERE owner = ? AND question_id IN ${LIST} AND NOT undone`,
    owner,
    [...groups.keys()],
  );
  const isCovered = coverageOf(
    masteries.map((row) => ({ ...row, covers: JSON.parse(row.covers), undone: false })),
  );
  const rows = [...groups].map(([questionId, answers]) => {
    const graded = answers
      .filter(({ outcome }) => outcome === 'correct' || outcome === 'wrong')
      .map(({ attemptId, at, chosen, outcome, kind }) => ({
        attemptId,
        at,
        chosen: chosen!,
        correct: outcome === 'correct',
        inRevision: kind === 'revision',
        covered: isCovered(questionId, attemptId),
      }));
    const state = stateAfter(graded, questionId);
    const { chapterId, pooled, at } = answers.at(-1)!;
    return [owner, questionId, chapterId, pooled, at, state?.open ? state.dueDay : null, state];
  });
  await tx.insert(
    'progress (owner, question_id, chapter_id, pooled, last_seen_at, due_day, mistake)',
    rows,
    `ON CONFLICT DO UPDATE SET chapter_id = excluded.chapter_id, pooled = excluded.pooled,
       last_seen_at = excluded.last_seen_at, due_day = excluded.due_day, mistake = excluded.mistake`,
  );
}

/** Works these questions' summaries out again from all of the owner's answers to them. */
export async function replayQuestions(
  tx: Transaction,
  owner: string,
  questionIds: readonly string[],
): Promise<void> {
  if (questionIds.length === 0) return;
  const answers = await tx.all<KeyedAnswer>(
    `${KEYED_ANSWERS} AND a.owner = ? AND a.question_id IN ${LIST}`,
    owner,
    questionIds,
  );
  await grade(tx, answers);
  await saveProgress(tx, owner, seenByQuestion(answers), replayAnswers);
}

/**
 * Adds these attempts' newly settled answers to the summaries. Older answers are read only for a
 * question whose answers arrive out of order, so the usual cost does not grow with the history.
 */
export async function countAnswers(
  tx: Transaction,
  owner: string,
  attemptIds: readonly string[],
): Promise<void> {
  const answers = await tx.all<KeyedAnswer>(
    `${KEYED_ANSWERS} AND a.outcome IS NULL AND a.attempt_id IN ${LIST}`,
    attemptIds,
  );
  await grade(tx, answers);
  const groups = seenByQuestion(answers);
  if (groups.size === 0) return;
  const stored = await tx.all<Progress>(
    `SELECT question_id questionId, last_seen_at lastSeenAt, mistake FROM progress
     WHERE owner = ? AND question_id IN ${LIST}`,
    owner,
    [...groups.keys()],
  );
  const before = new Map(stored.map((progress) => [progress.questionId, progress]));
  const outOfOrder = [...groups]
    .filter(([id, group]) =>
      group.some(
        ({ at }, index) => at <= (group[index - 1]?.at ?? before.get(id)?.lastSeenAt ?? -1),
      ),
    )
    .map(([id]) => id);
  outOfOrder.forEach((id) => groups.delete(id));
  await saveProgress(tx, owner, groups, (graded, id) =>
    graded.reduce(afterAnswer, JSON.parse(before.get(id)?.mistake ?? 'null')),
  );
  await replayQuestions(tx, owner, outOfOrder);
}
