import { PRACTICE_MARKING, tallyOf, verdictOf } from './score';
import type { Marking, Tally, Verdict } from './score';

export const ATTEMPT_KINDS = ['practice', 'paper', 'tournament', 'ai', 'revision'] as const;
export type AttemptKind = (typeof ATTEMPT_KINDS)[number];

export const QUIZ_MODES = ['study', 'test'] as const;
export type QuizMode = (typeof QUIZ_MODES)[number];

/** All that grading needs to know of a question. */
export interface AnswerKey {
  id: string;
  chapterId: string;
  revision: number;
  correctIndex: number;
  voided: boolean;
}

/** An answer to a voided question is neither right, wrong nor skipped. */
export type Outcome = Verdict | 'void';

export const outcomeOf = (
  chosen: number | null,
  key: { correctIndex: number; voided?: boolean },
): Outcome => (key.voided ? 'void' : verdictOf(chosen, key.correctIndex));

export const tallyOutcomes = (outcomes: readonly Outcome[]): Tally =>
  tallyOf(outcomes.filter((outcome) => outcome !== 'void'));

/** Only tournaments and timed papers are marked like an exam. */
export const markingFor = (kind: AttemptKind, mode: QuizMode, exam: Marking): Marking =>
  kind === 'tournament' || (kind === 'paper' && mode === 'test') ? exam : PRACTICE_MARKING;
