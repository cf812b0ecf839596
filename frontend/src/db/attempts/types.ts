import type { AttemptKind, Outcome, QuizMode } from '@medha/core/quiz/attempt';
import type { Marking } from '@medha/core/quiz/score';

import type { QuestionAssets, StoredQuestion } from '../bank/questions';

export interface QuizPlan {
  kind: AttemptKind;
  mode: QuizMode;
  /** In the order in which they are asked. */
  questionIds: string[];
  /** The chapter, paper, tournament or generated set. */
  refId?: string | null;
  /** Epoch milliseconds by the phone's clock. */
  deadline?: number | null;
  /** Used by tournaments and timed papers only. */
  marks?: Marking;
  /** For all questions, or for those listed. A paper keeps its printed order unless this is false. */
  keepOptionOrder?: boolean | string[];
  /** How many questions the candidate asked for, if there may be fewer. */
  requested?: number;
}

/** Times are epoch milliseconds. */
export interface AttemptSummary {
  id: string;
  kind: AttemptKind;
  mode: QuizMode;
  refId: string | null;
  startedAt: number;
  submittedAt: number | null;
  deadline: number | null;
  /** The question that was open last. */
  position: number;
  total: number;
  requested: number;
  marks: Marking;
  /** In hundredths. It and the three counts are set when the attempt is finished. */
  score: number;
  correct: number;
  wrong: number;
  skipped: number;
  /** A tournament sitting: it shows no key and no verdict. */
  withheld: boolean;
  synced: boolean;
}

export interface AnswerState {
  /** The option's original index. */
  chosen: number | null;
  flagged: boolean;
  timeMs: number;
}

export interface QuizItem extends AnswerState {
  question: StoredQuestion;
  /** As a paper on the phone prints it; otherwise its place, from 1. */
  number: number;
  /** Original indexes, in display order. */
  optionOrder: number[];
  /** Null until it may be shown. */
  verdict: Outcome | null;
}

export interface QuizSession {
  attempt: AttemptSummary;
  items: QuizItem[];
  assets: QuestionAssets;
}
