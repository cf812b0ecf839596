const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
/** Bangladesh keeps UTC+6 all year, so a day is found by arithmetic, once for every answer. */
const DHAKA_OFFSET_MS = 6 * HOUR_MS;
/** Day 0 was a Thursday, five days into its week. */
const EPOCH_WEEKDAY = 5;

/** The Dhaka calendar day of a moment, counted from 1 January 1970. */
export const dhakaDay = (epochMs: number): number =>
  Math.floor((epochMs + DHAKA_OFFSET_MS) / DAY_MS);

/** The moment at which a Dhaka day begins. */
export const dhakaDayStart = (day: number): number => day * DAY_MS - DHAKA_OFFSET_MS;

/** A Dhaka day as `YYYY-MM-DD`. */
export const dhakaDate = (day: number): string => new Date(day * DAY_MS).toISOString().slice(0, 10);

export interface DaySpan {
  firstDay: number;
  lastDay: number;
}

/** The Saturday-to-Friday week around a moment. */
export function dhakaWeek(epochMs: number): DaySpan {
  const day = dhakaDay(epochMs);
  const firstDay = day - ((day + EPOCH_WEEKDAY) % 7);
  return { firstDay, lastDay: firstDay + 6 };
}
