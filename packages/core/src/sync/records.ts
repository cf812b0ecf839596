import type { AnswerKey, AttemptKind, QuizMode } from '../quiz/attempt';
import type { Mastery } from '../quiz/mistakes';
import type { Marking, Tally } from '../quiz/score';

export const SYNC_LIMITS = {
  answersPerAttempt: 500,
  attemptsPerRequest: 50,
  changesPerRequest: 500,
  questionsPerRequest: 200,
  coversPerMastery: 2000,
  answerMs: 86_400_000,
} as const;

export interface Answer {
  questionId: string;
  /** The option's original index. */
  chosen: number | null;
  timeMs: number;
  /** The attempt's `submittedAt` where it is missing. */
  answeredAt?: string;
}

/** A finished attempt, as a phone uploads it. */
export interface Attempt extends Marking {
  id: string;
  kind: AttemptKind;
  mode: QuizMode;
  refId: string | null;
  startedAt: string;
  submittedAt: string;
  answers: Answer[];
}

export interface GradedAttempt extends Attempt, Tally {
  score: number;
}

export interface BookmarkChange {
  questionId: string;
  starred: boolean;
  changedAt: string;
}

export interface SyncedAiSet {
  id: string;
  chapterId: string;
  difficulty: string;
  questionIds: string[];
  fromTemplates: boolean;
  createdAt: string;
}

/** An item that the server will not take. Sending it again changes nothing. */
export interface Refusal {
  id: string;
  reason: string;
}

export interface MergeReply {
  refused: Refusal[];
  keys: AnswerKey[];
  /** The changes that this request's attempts became. A phone at `from` need not pull them. */
  stored: { from: number; to: number };
}

export interface BookmarksReply {
  refused: Refusal[];
  /** What won, for each question that was not refused. */
  bookmarks: BookmarkChange[];
}

export interface PullCursor {
  /** The last of the account's changes that the phone holds. */
  after: number;
  /** The last correction to the bank that it has heard of. */
  correctionsAfter: number;
}

export interface PullPage {
  attempts: Attempt[];
  bookmarks: BookmarkChange[];
  masteries: Mastery[];
  aiSets: SyncedAiSet[];
  /** For every question named above, and for corrected ones that earlier pages named. */
  keys: AnswerKey[];
  cursor: PullCursor;
  more: boolean;
}
