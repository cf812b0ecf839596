import fc from 'fast-check';
import { expect, test } from 'vitest';

import { accuracyOf, EXAM_MARKING, scoreHundredths, scoreOf, tallyOf, verdictOf } from '../score';

const answers = fc.array(fc.record({ chosen: fc.option(fc.nat(3)), key: fc.nat(3) }), {
  maxLength: 200,
});
const tally = (list) => tallyOf(list.map(({ chosen, key }) => verdictOf(chosen, key)));

test('20 right, 8 wrong and 2 skipped score 18', () => {
  expect(scoreOf({ correct: 20, wrong: 8, skipped: 2 }, EXAM_MARKING)).toBe(18);
});

test('scores that are equal on paper are equal numbers', () => {
  const marking = { markPerQ: 1, negativeMark: 0.2 };
  expect(scoreOf({ correct: 31, wrong: 1 }, marking)).toBe(30.8);
  expect(scoreOf({ correct: 39, wrong: 41 }, marking)).toBe(30.8);
});

test('a score is the sum of what each answer earns, in any order', () => {
  fc.assert(
    fc.property(answers, fc.integer({ min: 1, max: 1000 }), fc.nat(500), (list, mark, penalty) => {
      const earned = list.map(({ chosen, key }) =>
        chosen === null ? 0 : chosen === key ? mark : -penalty,
      );
      const marking = { markPerQ: mark / 100, negativeMark: penalty / 100 };
      expect(scoreHundredths(tally(list.toReversed()), marking)).toBe(
        earned.reduce((sum, one) => sum + one, 0),
      );
    }),
    { seed: 1 },
  );
});

test('skipping changes neither score nor accuracy', () => {
  fc.assert(
    fc.property(answers, (list) => {
      const answered = tally(list.filter(({ chosen }) => chosen !== null));
      expect(scoreOf(tally(list), EXAM_MARKING)).toBe(scoreOf(answered, EXAM_MARKING));
      expect(accuracyOf(tally(list))).toBe(accuracyOf(answered));
    }),
    { seed: 2 },
  );
  expect(accuracyOf({ correct: 0, wrong: 0 })).toBeNull();
});
