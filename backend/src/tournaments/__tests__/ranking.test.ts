import { scoreHundredths, tallyOf, verdictOf } from '@medha/core/quiz/score';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { Ranking } from '../ranking';
import { grade, packAnswers, unpackAnswers } from '../sheets';

const entrants = fc
  .array(
    fc.record({
      score: fc.integer({ min: -2, max: 2 }),
      timeTakenMs: fc.nat(2),
      submittedAt: fc.nat(2),
      district: fc.constantFrom('Bhola', 'Feni', null),
      ranked: fc.constantFrom(true, true, false),
    }),
    { maxLength: 60 },
  )
  .map((all) =>
    all.map((entrant, at) => ({ ...entrant, seq: at + 1, userId: `u${at}`, name: '' })),
  );

test('ranks, pages and neighbours agree with a plain sort', () => {
  const sortKey = ({ score, timeTakenMs, submittedAt, seq }) =>
    -score * 1e6 + timeTakenMs * 1e4 + submittedAt * 100 + seq;
  const seqs = (rows) => rows.map(({ seq }) => seq);
  fc.assert(
    fc.property(entrants, fc.constantFrom('Bhola', null), (all, district) => {
      const ranking = new Ranking();
      all.forEach((entrant) => ranking.add(entrant));
      const sorted = all
        .filter((it) => it.ranked && (!district || it.district === district))
        .sort((a, b) => sortKey(a) - sortKey(b));
      expect(seqs(ranking.page(district, 100))).toEqual(seqs(sorted));
      sorted.forEach(({ userId, seq }, at) => {
        expect(ranking.standingOf(userId)[district ? 'districtRank' : 'rank']).toBe(at + 1);
        expect(seqs(ranking.page(district, 3, seq))).toEqual(seqs(sorted.slice(at + 1, at + 4)));
        const around = ranking.around(userId, district, 2);
        expect(seqs(around)).toEqual(seqs(sorted.slice(Math.max(0, at - 2), at + 3)));
        expect(around.find((row) => row.seq === seq).rank).toBe(at + 1);
      });
    }),
    { seed: 6 },
  );
});

test('a packed sheet keeps every answer and scores as the phone does', () => {
  const marking = { markPerQ: 1.25, negativeMark: 0.2 };
  const paper = fc.array(
    fc.record({ key: fc.nat(3), chosen: fc.option(fc.nat(3)), timeMs: fc.nat(1e6) }),
    { minLength: 1 },
  );
  fc.assert(
    fc.property(paper, (items) => {
      const answers = items.map(({ chosen, timeMs }, at) => ({
        questionId: `q${at}`,
        chosen,
        timeMs,
      }));
      const positions = new Map(answers.map(({ questionId }, at) => [questionId, at]));
      const sheet = packAnswers(answers.toReversed(), {
        positions,
        questionIds: [...positions.keys()],
      });
      expect(unpackAnswers(sheet, [...positions.keys()])).toEqual(answers);
      expect(grade(sheet.choices, items.map(({ key }) => key).join(''), marking)).toBe(
        scoreHundredths(tallyOf(items.map(({ chosen, key }) => verdictOf(chosen, key))), marking),
      );
    }),
    { seed: 7 },
  );
});
