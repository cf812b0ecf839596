export const TOURNAMENT_TYPES = ['daily', 'weekly'] as const;
export type TournamentType = (typeof TOURNAMENT_TYPES)[number];
export type TournamentState = 'scheduled' | 'live' | 'closed' | 'cancelled';

const MINUTE_MS = 60_000;
const SUBMIT_WINDOW_MS = 5 * MINUTE_MS;
const ON_TIME_MS = 30_000;

export interface Timing {
  startAt: string | number | Date;
  durationMin: number;
}

export const startOf = ({ startAt }: Timing): number => new Date(startAt).getTime();

/** Also every entrant's deadline: nobody joins before the start, so no own duration ends sooner. */
export const closeOf = (timing: Timing): number => startOf(timing) + timing.durationMin * MINUTE_MS;

export const lastSubmitOf = (timing: Timing): number => closeOf(timing) + SUBMIT_WINDOW_MS;

export function stateAt(tournament: Timing & { cancelled: boolean }, now: number): TournamentState {
  if (tournament.cancelled) return 'cancelled';
  if (now < startOf(tournament)) return 'scheduled';
  return now < closeOf(tournament) ? 'live' : 'closed';
}

/**
 * The stretch that counts as an entrant's time: from joining (`from` is null) to receipt, capped at
 * close. A late submit counts the full duration, so that lateness never wins a tie.
 */
export function timeCounted(
  timing: Timing,
  receivedAt: number,
): { from: number | null; to: number } {
  const close = closeOf(timing);
  const from = receivedAt > close + ON_TIME_MS ? startOf(timing) : null;
  return { from, to: Math.min(receivedAt, close) };
}

export interface Rankable {
  /** In hundredths. */
  score: number;
  timeTakenMs: number;
  submittedAt: number;
  /** The order of commit, which makes the order total. */
  seq: number;
}

export const byRank = (a: Rankable, b: Rankable): number =>
  b.score - a.score ||
  a.timeTakenMs - b.timeTakenMs ||
  a.submittedAt - b.submittedAt ||
  a.seq - b.seq;

/** The share of entrants at or below this rank, rounded down to one decimal. */
export const percentileOf = (rank: number, entrants: number): number =>
  Math.floor(((entrants - rank + 1) * 1000) / entrants) / 10;
