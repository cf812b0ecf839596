import type { Track } from '../bank/exams';
import type { QuestionBundle } from '../bank/pack';
import type { Wording } from '../questions/question';
import type { Marking } from '../quiz/score';
import type { TournamentState, TournamentType } from './rules';

/** Why scores moved. Which question, and the editor's words, are told only after release. */
export interface TournamentNotice {
  kind: 'key-corrected' | 'voided';
  at: string;
  questionId?: string;
  reason?: string;
}

export interface Tournament extends Marking {
  id: string;
  title: string;
  titleEn: string | null;
  type: TournamentType;
  /** Empty when it is for everyone. */
  tracks: Track[];
  startAt: string;
  durationMin: number;
  state: TournamentState;
  /** Keys are out: the review is in the pack `tournament-<id>`, and ranks are final. */
  released: boolean;
  questionCount: number;
  split: { subjectId: string; count: number }[];
  /** Some of its questions were already in the bank, with their keys. */
  usesPublished: boolean;
  notices: TournamentNotice[];
  /** The caller's part in it. Null for a guest too. */
  seat: 'joined' | 'submitted' | null;
  score: number | null;
}

/** `GET /tournaments`: all that are not released, and a page of the rest, newest first. */
export interface TournamentList {
  tournaments: Tournament[];
  now: string;
  /** Pass as `?before=` for older ones. */
  olderBefore: string | null;
}

type Asked = Pick<Wording, 'text' | 'options'>;

export interface SealedQuestion extends Asked {
  id: string;
  chapterId: string;
  en?: Asked;
  figureId?: string;
  /** Its options refer to each other's places, so they are not shuffled. */
  fixedOrder: boolean;
}

/** `POST /tournaments/:id/join`. The same bytes go to everyone, so `SEAT_HEADER` tells the rest. */
export interface JoinedPaper extends QuestionBundle<SealedQuestion> {
  deadline: string;
}

/** `other-device` when the seat was taken with another `deviceId`. */
export const SEAT_HEADER = 'x-seat';
export type SeatOrigin = 'this-device' | 'other-device';

export interface Standing {
  /** The entry's number in this tournament. */
  seq: number;
  score: number;
  timeTakenMs: number;
  /** Null for an editor's entry and a disqualified one. */
  rank: number | null;
  entrants: number;
  district: string | null;
  districtRank: number | null;
  districtEntrants: number;
}

/** `GET /tournaments/:id/entry`; 404 when there is none. */
export interface OwnEntry extends Standing {
  submittedAt: string;
  disqualifiedFor: string | null;
  answers: SubmittedAnswer[];
  /** After release: the share of ranked entrants who got each question right, from 0 to 1. */
  correctShares: Record<string, number> | null;
}

export interface LeaderboardRow {
  seq: number;
  /** Within the district, when the board is filtered by one. */
  rank: number;
  /** Null for a deleted account. */
  name: string | null;
  district: string | null;
  score: number;
  timeTakenMs: number;
}

/** `GET /tournaments/:id/leaderboard?district=&after=<seq of the last row>`. */
export interface LeaderboardPage {
  entrants: number;
  rows: LeaderboardRow[];
}

export interface LeaderboardUpdate {
  tournamentId: string;
  district: string | null;
  entrants: number;
  /** Left out while it is as this socket last got it: candidates pay for every byte. */
  top?: LeaderboardRow[];
  me: Standing | null;
  /** The caller's row between its neighbours, for a socket that asked to watch. */
  around?: LeaderboardRow[];
}

export interface SubmittedAnswer {
  questionId: string;
  /** The option's stored index. */
  chosen: number | null;
  timeMs: number;
}

export const REFUSALS = {
  invalid: 'This request is not valid',
  'not-found': 'There is no such tournament',
  'not-joined': 'Join the tournament first',
  'window-closed': 'Submission window closed',
  'signed-out': 'Sign in again',
  // Only these two are worth sending again.
  'too-fast': 'Too many requests; wait a moment',
  unavailable: 'The server could not do this just now',
} as const;

export interface Refusal {
  error: string;
  code: keyof typeof REFUSALS;
}

export interface ClientEvents {
  /** Acknowledged once committed. It also starts `leaderboard:update` for this tournament. */
  'tournament:submit'(
    submit: { tournamentId: string; answers: SubmittedAnswer[] },
    acknowledge: (reply: Standing | Refusal) => void,
  ): void;
  /** A socket watches one board at a time. */
  'leaderboard:watch'(
    board: { tournamentId: string; district?: string | null },
    acknowledge: (reply: LeaderboardUpdate | Refusal) => void,
  ): void;
  'leaderboard:unwatch'(): void;
}

export interface ServerEvents {
  'tournament:state'(change: {
    tournamentId: string;
    state: TournamentState;
    released: boolean;
  }): void;
  'leaderboard:update'(update: LeaderboardUpdate): void;
}
