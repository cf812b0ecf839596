import fc from 'fast-check';
import { expect, test } from 'vitest';

import { dhakaDate, dhakaDay, dhakaDayStart, dhakaWeek } from '../dhaka';

const moment = fc.integer({ min: Date.parse('2010-01-02'), max: Date.parse('2040-01-01') });
const inDhaka = (options) =>
  new Intl.DateTimeFormat('en-CA', { timeZone: 'Asia/Dhaka', ...options });

test('days and weeks agree with the time zone database', () => {
  const [date, weekday] = [inDhaka({}), inDhaka({ weekday: 'long' })];
  fc.assert(
    fc.property(moment, (at) => {
      const { firstDay, lastDay } = dhakaWeek(at);
      expect(dhakaDate(dhakaDay(at))).toBe(date.format(at));
      expect(weekday.format(dhakaDayStart(firstDay))).toBe('Saturday');
      expect(weekday.format(dhakaDayStart(firstDay) - 1)).toBe('Friday');
      expect(at >= dhakaDayStart(firstDay) && at < dhakaDayStart(lastDay + 1)).toBe(true);
    }),
    { seed: 1 },
  );
});
