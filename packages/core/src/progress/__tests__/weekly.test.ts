import fc from 'fast-check';
import { expect, test } from 'vitest';

import { dhakaDay } from '../../time/dhaka';
import { weeklyReport } from '../weekly';

const NOW = Date.parse('2027-01-06T08:00:00Z');
const day = dhakaDay(NOW);
const row = (chapterId: string, correct: number, answered: number, on = day) => ({
  ...{ chapterId, correct, answered },
  day: on,
});

test('a week with no answers has no accuracy and no chapters', () => {
  expect(weeklyReport([row('old', 3, 5, day - 7)], NOW)).toEqual({
    ...{ from: '2027-01-02', to: '2027-01-08', answered: 0, correct: 0 },
    ...{ accuracy: null, best: null, weakest: null },
  });
});

test('a chapter with a few answers is ranked only when the others are too few to compare', () => {
  const few = [row('lucky', 1, 1), row('unlucky', 0, 2), row('good', 8, 10)];
  expect(weeklyReport(few, NOW)).toMatchObject({
    best: { chapterId: 'lucky' },
    weakest: { chapterId: 'unlucky' },
  });
  expect(weeklyReport([...few, row('poor', 3, 10)], NOW)).toMatchObject({
    answered: 23,
    best: { chapterId: 'good', accuracy: 0.8 },
    weakest: { chapterId: 'poor' },
  });
});

test('sums, as the phone has them, give the report of single answers in any order', () => {
  const sum = fc.tuple(fc.constantFrom('a', 'b', 'c'), fc.nat(6), fc.nat(6), fc.nat(12));
  fc.assert(
    fc.property(fc.array(sum), (sums) => {
      const summed = sums.map(([id, right, wrong, at]) =>
        row(id, right, right + wrong, day - 6 + at),
      );
      const single = summed.flatMap(({ chapterId, correct, answered, day: on }) =>
        Array.from({ length: answered }, (_, n) => row(chapterId, Number(n < correct), 1, on)),
      );
      expect(weeklyReport(single.reverse(), NOW)).toEqual(weeklyReport(summed, NOW));
    }),
    { seed: 7 },
  );
});
