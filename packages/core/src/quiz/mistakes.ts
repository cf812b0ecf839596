import { FSRSAlgorithm, Rating } from 'ts-fsrs';

import { dhakaDay } from '../time/dhaka';

/** One right or wrong answer. Skipped and voided ones play no part in a mistake. */
export interface GradedAnswer {
  attemptId: string;
  at: number;
  chosen: number;
  correct: boolean;
  inRevision: boolean;
  /** Named by a mastered event that has not been undone. */
  covered: boolean;
}

/** What a candidate's answers to one question add up to, from the first wrong one on. */
export interface MistakeState {
  wrongCount: number;
  /** In the mistake bank: some wrong answer is not covered. */
  open: boolean;
  lastWrongAt: number;
  lastChosen: number;
  /** Correct revision answers since the last wrong one. */
  streak: number;
  stability: number;
  difficulty: number;
  reviewedDay: number;
  dueDay: number;
}

const REVISIONS_TO_MASTER = 2;

// Without fuzz, every phone derives the same due day from the same answers.
const scheduler = new FSRSAlgorithm({ enable_fuzz: false });

/** The next state, for an answer that is later than all before it. */
export function afterAnswer(state: MistakeState | null, answer: GradedAnswer): MistakeState | null {
  const day = dhakaDay(answer.at);
  const elapsed = state ? day - state.reviewedDay : 0;
  if (!answer.correct) {
    return {
      ...scheduler.next_state(state, elapsed, Rating.Again),
      wrongCount: (state?.wrongCount ?? 0) + 1,
      open: state?.open || !answer.covered,
      lastWrongAt: answer.at,
      lastChosen: answer.chosen,
      streak: 0,
      reviewedDay: day,
      dueDay: day,
    };
  }
  if (!state) return null;
  const memory = scheduler.next_state(state, elapsed, Rating.Good);
  return {
    ...state,
    ...memory,
    streak: state.streak + (answer.inRevision ? 1 : 0),
    reviewedDay: day,
    dueDay: day + scheduler.next_interval(memory.stability, elapsed),
  };
}

const inAnswerOrder = (a: GradedAnswer, b: GradedAnswer): number =>
  a.at - b.at || (a.attemptId < b.attemptId ? -1 : 1);

/** The state after all of one question's answers, in whatever order they are given. */
export const replayAnswers = (answers: readonly GradedAnswer[]): MistakeState | null =>
  [...answers].sort(inAnswerOrder).reduce(afterAnswer, null);

export const offersMastery = ({ streak }: Pick<MistakeState, 'streak'>): boolean =>
  streak >= REVISIONS_TO_MASTER;

/** "I know this now", naming the attempts whose wrong answers it covers. Undoing is final. */
export interface Mastery {
  id: string;
  questionId: string;
  covers: string[];
  undone: boolean;
}

/** Tells whether any of these events covers an attempt's answer to a question. */
export function coverageOf(
  masteries: readonly Omit<Mastery, 'id'>[],
): (questionId: string, attemptId: string) => boolean {
  const covered = new Set(
    masteries.flatMap(({ questionId, covers, undone }) =>
      undone ? [] : covers.map((attemptId) => `${questionId} ${attemptId}`),
    ),
  );
  return (questionId, attemptId) => covered.has(`${questionId} ${attemptId}`);
}
