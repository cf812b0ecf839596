import type { Language } from '@medha/core/accounts/user';

import { digitsIn, type PhraseKey, type Translate } from './translate';

type Moment = Date | string | number;

export interface Formats {
  /** Any text or number in the language's digits, ungrouped: years, ranges. */
  digits(value: string | number): string;
  /** Grouped in lakhs, with at most two decimals: ১,৬০,০০০ or −০.২৫. */
  number(value: number): string;
  /** A share from 0 to 1. */
  percent(share: number): string;
  bytes(size: number): string;
  /** A countdown: 09:05, or 1:09:05. */
  clock(ms: number): string;
  /** The two largest units: 2 h 5 min. */
  duration(ms: number): string;
  date(moment: Moment, options?: { year?: boolean }): string;
  weekday(moment: Moment): string;
  time(moment: Moment): string;
  dateTime(moment: Moment): string;
}

// Dhaka keeps UTC+6 all year. Hermes's Intl depends on the phone's own locale data, so none is used.
const DHAKA_OFFSET_MS = 6 * 3_600_000;
const inDhaka = (moment: Moment): Date => new Date(new Date(moment).getTime() + DHAKA_OFFSET_MS);

const PARTS_OF_DAY: [untilHour: number, PhraseKey][] = [
  [4, 'time.nightBefore'],
  [6, 'time.dawn'],
  [12, 'time.morning'],
  [15, 'time.noon'],
  [18, 'time.afternoon'],
  [20, 'time.evening'],
];

const UNITS: [PhraseKey, seconds: number, perNext: number][] = [
  ['time.days', 86_400, Infinity],
  ['time.hours', 3600, 24],
  ['time.minutes', 60, 60],
  ['time.seconds', 1, 60],
];

const twoDigits = (value: number): string => String(value).padStart(2, '0');

export function formatsFor(language: Language, t: Translate): Formats {
  const digits: Formats['digits'] = (value) => digitsIn(language, value);

  const number: Formats['number'] = (value) => {
    const size = Math.round(Math.abs(value) * 100) / 100;
    const [whole = '', decimals] = String(size).split('.');
    const grouped = whole.replace(/\B(?=(\d\d)*\d{3}$)/g, ',');
    return digits(`${value < 0 && size > 0 ? '−' : ''}${grouped}${decimals ? `.${decimals}` : ''}`);
  };

  const date: Formats['date'] = (moment, { year = false } = {}) => {
    const day = inDhaka(moment);
    const month = t('time.months').split(',')[day.getUTCMonth()];
    return digits(`${day.getUTCDate()} ${month}${year ? ` ${day.getUTCFullYear()}` : ''}`);
  };

  const time: Formats['time'] = (moment) => {
    const day = inDhaka(moment);
    const hour = day.getUTCHours();
    const part = PARTS_OF_DAY.find(([until]) => hour < until)?.[1] ?? 'time.night';
    return t(part, { clock: digits(`${hour % 12 || 12}:${twoDigits(day.getUTCMinutes())}`) });
  };

  return {
    digits,
    number,
    date,
    time,
    dateTime: (moment) => `${date(moment)}, ${time(moment)}`,
    weekday: (moment) => t('time.weekdays').split(',')[inDhaka(moment).getUTCDay()] ?? '',
    percent: (share) => `${digits(Math.round(share * 100))}%`,
    bytes: (size) =>
      size < 1e6
        ? `${number(Math.ceil(size / 1e3))} KB`
        : `${number(Math.round(size / 1e5) / 10)} MB`,
    clock(ms) {
      const seconds = Math.max(0, Math.ceil(ms / 1000));
      const hours = Math.floor(seconds / 3600);
      const rest = `${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
      return digits(hours > 0 ? `${hours}:${rest}` : rest);
    },
    duration(ms) {
      const seconds = Math.max(0, Math.round(ms / 1000));
      const largest = UNITS.findIndex(([, size]) => seconds >= size);
      if (largest < 0) return t('time.seconds', { count: 0 });
      return UNITS.slice(largest, largest + 2)
        .map(([key, size, perNext]) => [key, Math.floor(seconds / size) % perNext] as const)
        .filter(([, count]) => count > 0)
        .map(([key, count]) => t(key, { count }))
        .join(' ');
    },
  };
}
