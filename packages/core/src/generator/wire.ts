import type { QuestionBundle } from '../bank/pack';
import type { Difficulty } from '../questions/question';
import type { SyncedAiSet } from '../sync/records';

export const GENERATOR_LIMITS = {
  leastCount: 5,
  mostCount: 20,
  setsPerDay: 3,
  /** The most that a server may be set to wait for its model. */
  longestWaitSeconds: 280,
} as const;

export const DAILY_LIMIT_REACHED = "You have made today's 3 sets. Try again tomorrow";

export interface GenerationRequest {
  chapterId: string;
  difficulty: Difficulty;
  count: number;
}

/** `POST /ai/generate`. */
export interface GeneratedSet extends QuestionBundle {
  set: SyncedAiSet;
}

/** `GET /ai/status`. */
export interface GeneratorStatus {
  setsLeft: number;
  /** The chapters that templates cover, or null when a model writes the questions. */
  templateChapterIds: string[] | null;
}
