import { offersMastery } from '@medha/core/quiz/mistakes';
import type { Mastery, MistakeState } from '@medha/core/quiz/mistakes';
import { SYNC_LIMITS } from '@medha/core/sync/records';
import { dhakaDay } from '@medha/core/time/dhaka';

import type { Reader, Transaction } from '../database';
import { enqueue } from '../outbox';
import { replayQuestions } from './progress';

export interface Mistake {
  questionId: string;
  chapterId: string;
  wrongCount: number;
  /** The original index of the last wrong answer. */
  lastChosen: number;
  lastWrongAt: number;
  due: boolean;
  offerMastery: boolean;
}

export interface MistakeFilter {
  chapterIds?: string[];
  minWrong?: number;
  dueOnly?: boolean;
}

export interface MistakeTotals {
  total: number;
  due: number;
}

type MistakeRow = Pick<Mistake, 'questionId' | 'chapterId'> & { mistake: string };

const MISTAKES = `SELECT question_id questionId, chapter_id chapterId, mistake FROM progress
  WHERE owner = ? AND due_day IS NOT NULL`;

function toMistake({ mistake, ...ids }: MistakeRow, now: number): Mistake {
  const state = JSON.parse(mistake) as MistakeState;
  const { wrongCount, lastChosen, lastWrongAt } = state;
  const due = state.dueDay <= dhakaDay(now);
  return { ...ids, wrongCount, lastChosen, lastWrongAt, due, offerMastery: offersMastery(state) };
}

/** The longest overdue first. */
export async function listMistakes(
  db: Reader,
  owner: string,
  { chapterIds, minWrong = 1, dueOnly }: MistakeFilter,
  now: number,
): Promise<Mistake[]> {
  const rows = await db.all<MistakeRow>(`${MISTAKES} ORDER BY due_day, last_seen_at`, owner);
  const chapters = chapterIds && new Set(chapterIds);
  return rows
    .filter((row) => !chapters || chapters.has(row.chapterId))
    .map((row) => toMistake(row, now))
    .filter((mistake) => mistake.wrongCount >= minWrong && (mistake.due || !dueOnly));
}

export async function findMistake(
  db: Reader,
  owner: string,
  questionId: string,
  now: number,
): Promise<Mistake | null> {
  const row = await db.one<MistakeRow>(`${MISTAKES} AND question_id = ?`, owner, questionId);
  return row ? toMistake(row, now) : null;
}

export async function mistakeTotals(
  db: Reader,
  owner: string,
  now: number,
): Promise<MistakeTotals> {
  const totals = await db.one<MistakeTotals>(
    `SELECT total(mistakes) total, total(mistakes) FILTER (WHERE due_day <= ?) due
     FROM due_totals WHERE owner = ?`,
    dhakaDay(now),
    owner,
  );
  return totals!;
}

export async function storeMasteries(
  tx: Transaction,
  owner: string,
  masteries: readonly Mastery[],
): Promise<void> {
  if (masteries.length === 0) return;
  await tx.insert(
    'masteries (id, owner, question_id, covers, undone)',
    masteries.map(({ id, questionId, covers, undone }) => [id, owner, questionId, covers, undone]),
    'ON CONFLICT DO UPDATE SET undone = undone OR excluded.undone',
  );
  await replayQuestions(tx, owner, [...new Set(masteries.map((mastery) => mastery.questionId))]);
  tx.changed('history');
}

async function recordMastery(tx: Transaction, owner: string, mastery: Mastery): Promise<void> {
  await storeMasteries(tx, owner, [mastery]);
  await enqueue(tx, owner, { kind: 'mastery', key: mastery.id, payload: mastery });
}

/** Covers the wrong answers that this phone knows of. Any other brings the item back. */
export async function markMastered(
  tx: Transaction,
  owner: string,
  { id, questionId }: Pick<Mastery, 'id' | 'questionId'>,
): Promise<void> {
  const wrong = await tx.all<{ attemptId: string }>(
    `SELECT attempt_id attemptId FROM answers
     WHERE question_id = ? AND owner = ? AND outcome = 'wrong' ORDER BY answered_at DESC LIMIT ?`,
    questionId,
    owner,
    SYNC_LIMITS.coversPerMastery,
  );
  const covers = wrong.map((answer) => answer.attemptId);
  await recordMastery(tx, owner, { id, questionId, covers, undone: false });
}

export async function undoMastered(tx: Transaction, owner: string, id: string): Promise<void> {
  const row = await tx.one<{ questionId: string; covers: string }>(
    'SELECT question_id questionId, covers FROM masteries WHERE id = ? AND owner = ?',
    id,
    owner,
  );
  if (row)
    await recordMastery(tx, owner, { ...row, id, covers: JSON.parse(row.covers), undone: true });
}
