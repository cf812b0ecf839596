import fc from 'fast-check';
import { expect, test } from 'vitest';

import { seededRandom } from '../../random';
import { DAY_MS, dhakaDay } from '../../time/dhaka';
import { coverageOf, offersMastery, replayAnswers } from '../mistakes';

const START = Date.parse('2027-01-02T06:00:00Z');
const history = fc
  .array(
    fc.record({
      day: fc.nat(30),
      correct: fc.boolean(),
      inRevision: fc.boolean(),
      covered: fc.boolean(),
    }),
  )
  .map((answers) => answers.map((answer, index) => answerOn(answer.day, answer, index)));

const answerOn = (day, changes, index = day) => ({
  attemptId: `a${index}`,
  at: START + day * DAY_MS,
  chosen: 1,
  correct: true,
  inRevision: true,
  covered: false,
  ...changes,
});

test('a mistake counts every wrong answer, and is open while one is not covered', () =>
  fc.assert(
    fc.property(history, (answers) => {
      const wrong = answers.filter((answer) => !answer.correct);
      const state = replayAnswers(answers);
      if (wrong.length === 0) expect(state).toBeNull();
      else
        expect(state).toMatchObject({
          wrongCount: wrong.length,
          open: wrong.some((a) => !a.covered),
        });
    }),
    { seed: 1 },
  ));

test('the order in which answers arrive changes nothing', () =>
  fc.assert(
    fc.property(history, fc.nat(), (answers, seed) => {
      expect(replayAnswers(seededRandom(seed).shuffle(answers))).toEqual(replayAnswers(answers));
    }),
    { seed: 1 },
  ));

test('a wrong answer is due at once, and each correct revision waits longer', () => {
  const answers = [answerOn(0, { correct: false })];
  expect(replayAnswers(answers).dueDay).toBe(dhakaDay(START));
  const waits = [1, 2, 3, 4].map((index) => {
    const day = replayAnswers(answers).dueDay;
    answers.push(answerOn(day - dhakaDay(START), {}, index));
    return replayAnswers(answers).dueDay - day;
  });
  expect(waits[0]).toBe(1);
  expect(waits).toEqual([...new Set(waits)].sort((a, b) => a - b));
});

test.each([
  ['wrr', true],
  ['wr', false],
  ['wrwr', false],
  ['wpp', false],
  ['rrw', false],
])('mastery after %s (wrong, revised, practised) is offered: %s', (letters, offered) => {
  const answers = [...letters].map((letter, day) =>
    answerOn(day, { correct: letter !== 'w', inRevision: letter !== 'p' }),
  );
  expect(offersMastery(replayAnswers(answers))).toBe(offered);
});

test('a mastered event covers only its own question, until it is undone', () => {
  const covers = coverageOf([
    { questionId: 'q', covers: ['a'], undone: false },
    { questionId: 'q', covers: ['b'], undone: true },
  ]);
  expect([covers('q', 'a'), covers('q', 'b'), covers('other', 'a')]).toEqual([true, false, false]);
});
