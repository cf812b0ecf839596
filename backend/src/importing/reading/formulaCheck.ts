import { problemOf } from '@medha/core/importing/problems';
import { formulasOf } from '@medha/core/questions/question';
import type { Typeset } from '@medha/core/text/formula';

import type { ReadQuestion } from './reading';

/**
 * Makes a function that adds a problem to each question with a formula that does not parse. It
 * gives back the formulas and glyphs that it has not given before, so that none is typeset twice.
 */
export function formulaChecker(): (questions: ReadQuestion[]) => Promise<Typeset> {
  const causes = new Map<string, string | undefined>();
  const knownGlyphs = new Set<string>();

  return async (questions) => {
    const formulas: [string, Typeset['formulas'][string]][] = [];
    const glyphs: Typeset['glyphs'] = {};
    for (const question of questions) {
      if (question.problems.some(({ code }) => code === 'too-long')) continue;
      const texts = formulasOf(question);
      for (const tex of texts) {
        if (causes.has(tex)) continue;
        const result = (await import('@medha/typeset')).typeset(tex);
        causes.set(tex, result.problem);
        if (result.problem !== undefined) continue;
        formulas.push([tex, result.formula]);
        for (const [id, outline] of Object.entries(result.glyphs)) {
          if (!knownGlyphs.has(id)) glyphs[id] = outline;
          knownGlyphs.add(id);
        }
      }
      const bad = texts.find((tex) => causes.get(tex) !== undefined);
      if (bad) question.problems.push(problemOf('bad-formula', `${causes.get(bad)}: ${bad}`));
    }
    return { formulas: Object.fromEntries(formulas), glyphs };
  };
}
