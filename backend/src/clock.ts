import { sql, type SQL } from 'drizzle-orm';

/** Milliseconds since 1970. Tests pass one that they can move. */
export interface Clock {
  now(): number;
  /** How far this clock is ahead of the machine's. */
  readonly aheadMs: number;
}

export const systemClock: Clock = { now: () => Date.now(), aheadMs: 0 };

/** The database's own time, which every process agrees on. */
export const databaseNow = (clock: Clock): SQL =>
  sql`(clock_timestamp() + ${clock.aheadMs}::float8 * interval '1 millisecond')`;
