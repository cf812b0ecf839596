import fc from 'fast-check';
import { expect, test } from 'vitest';

import { seededRandom } from '../../random';
import { chooseQuestions } from '../selection';

const pool = fc
  .array(
    fc.record({
      templateId: fc.option(fc.constantFrom('s', 't', 'u')),
      lastSeenAt: fc.option(fc.nat(9)),
    }),
    {
      maxLength: 30,
    },
  )
  .map((candidates) => candidates.map((candidate, index) => ({ ...candidate, id: `q${index}` })));
const families = (candidates) => new Set(candidates.map((each) => each.templateId ?? each.id)).size;
const need = (candidate) => candidate.lastSeenAt ?? -1;

test('a quiz is as long as it can be, and repeats a template only when it must', () =>
  fc.assert(
    fc.property(pool, fc.integer({ min: 1, max: 12 }), fc.nat(), (candidates, size, seed) => {
      const chosen = chooseQuestions(candidates, size, seededRandom(seed));
      expect(new Set(chosen).size).toBe(Math.min(size, candidates.length));
      expect(families(chosen)).toBe(Math.min(size, families(candidates)));
    }),
    { seed: 1 },
  ));

test('a question is passed over only for one needed as much, or to avoid its template', () =>
  fc.assert(
    fc.property(pool, fc.integer({ min: 1, max: 12 }), fc.nat(), (candidates, size, seed) => {
      const chosen = chooseQuestions(candidates, size, seededRandom(seed));
      for (const left of candidates.filter((each) => !chosen.includes(each))) {
        const siblings = chosen.filter(
          (each) => left.templateId && each.templateId === left.templateId,
        );
        expect(
          (siblings.length ? siblings : chosen).every((each) => need(each) <= need(left)),
        ).toBe(true);
      }
    }),
    { seed: 1 },
  ));
