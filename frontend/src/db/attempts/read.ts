import { outcomeOf } from '@medha/core/quiz/attempt';
import type { Outcome } from '@medha/core/quiz/attempt';
import { fromHundredths } from '@medha/core/quiz/score';

import { AppFailure } from '../../lib/failure';
import { printedNumbers } from '../bank/papers';
import { loadQuestions } from '../bank/questions';
import type { StoredQuestion } from '../bank/questions';
import type { Reader } from '../database';
import type { AttemptSummary, QuizSession } from './types';

type AttemptRow = Omit<AttemptSummary, 'marks' | 'withheld' | 'synced'> &
  Record<'mark' | 'penalty' | 'withheld' | 'synced', number>;

/** `where` is SQL over the attempts table, with any ordering and limit. */
export async function selectAttempts(
  db: Reader,
  where: string,
  ...values: unknown[]
): Promise<AttemptSummary[]> {
  const rows = await db.all<AttemptRow>(
    `SELECT id, kind, mode, ref_id refId, started_at startedAt, submitted_at submittedAt, deadline,
       position, total, requested, mark, penalty, score, correct, wrong, skipped, withheld, synced
     FROM attempts WHERE ${where}`,
    ...values,
  );
  return rows.map(({ mark, penalty, withheld, synced, ...row }) => ({
    ...row,
    marks: { markPerQ: fromHundredths(mark), negativeMark: fromHundredths(penalty) },
    withheld: withheld === 1,
    synced: synced === 1,
  }));
}

/** Finished attempts, newest first. */
export const attemptHistory = (
  db: Reader,
  owner: string,
  limit: number,
): Promise<AttemptSummary[]> =>
  selectAttempts(
    db,
    'owner = ? AND submitted_at IS NOT NULL AND NOT withheld ORDER BY submitted_at DESC LIMIT ?',
    owner,
    limit,
  );

export type OpenAttempt = AttemptSummary & { answered: number };

/** The quiz to continue: the newest unfinished one that is not a tournament. */
export async function openAttempt(db: Reader, owner: string): Promise<OpenAttempt | null> {
  const [attempt] = await selectAttempts(
    db,
    'owner = ? AND submitted_at IS NULL AND NOT withheld ORDER BY started_at DESC LIMIT 1',
    owner,
  );
  if (!attempt) return null;
  const progress = await db.one<{ answered: number }>(
    'SELECT count(chosen) answered FROM answers WHERE attempt_id = ?',
    attempt.id,
  );
  return { ...attempt, ...progress! };
}

/** Shown once the attempt is finished, and in study mode as soon as an option is chosen. */
export function visibleVerdict(
  { mode, submittedAt }: AttemptSummary,
  { correctIndex, voided }: StoredQuestion,
  chosen: number | null,
): Outcome | null {
  const final = submittedAt !== null || (mode === 'study' && chosen !== null);
  return final && correctIndex !== null ? outcomeOf(chosen, { correctIndex, voided }) : null;
}

/** A tournament may ask a published question, whose key this phone already holds. */
const withoutSolution = ({ en, ...question }: StoredQuestion): StoredQuestion => ({
  ...question,
  correctIndex: null,
  explanation: '',
  detail: undefined,
  shortcut: undefined,
  en: en && { text: en.text, options: en.options, explanation: '' },
});

interface AnswerRow {
  questionId: string;
  optionOrder: string;
  chosen: number | null;
  flagged: number;
  timeMs: number;
}

export const answersOf = (db: Reader, owner: string, attemptId: string): Promise<AnswerRow[]> =>
  db.all(
    `SELECT question_id questionId, option_order optionOrder, chosen, flagged, time_ms timeMs
     FROM answers WHERE attempt_id = ? AND owner = ? ORDER BY position`,
    attemptId,
    owner,
  );

/** A result from another phone leaves out the questions whose text is not here. */
export async function loadSession(db: Reader, owner: string, id: string): Promise<QuizSession> {
  const [attempt] = await selectAttempts(db, 'id = ? AND owner = ?', id, owner);
  if (!attempt) throw new AppFailure('not-found');
  const answers = await answersOf(db, owner, id);
  const { questions, assets } = await loadQuestions(
    db,
    answers.map((answer) => answer.questionId),
  );
  const byId = new Map(questions.map((question) => [question.id, question]));
  const printed =
    attempt.kind === 'paper' && attempt.refId ? await printedNumbers(db, attempt.refId) : null;
  const items = answers.flatMap(
    ({ questionId, optionOrder, chosen, flagged, timeMs }, position) => {
      const stored = byId.get(questionId);
      if (!stored) return [];
      const question = attempt.withheld ? withoutSolution(stored) : stored;
      return {
        question,
        number: printed?.get(questionId) ?? position + 1,
        chosen,
        timeMs,
        flagged: flagged === 1,
        optionOrder: JSON.parse(optionOrder),
        verdict: visibleVerdict(attempt, question, chosen),
      };
    },
  );
  return { attempt, items, assets };
}
