import { OPTION_COUNT } from '@medha/core/questions/question';
import { seededRandom, type Random } from '@medha/core/random';

import {
  assembleInstance,
  distinctWords,
  inBangla,
  type Prose,
  type Template,
  type TemplateHeading,
  type Words,
} from './template';

const MAX_PICKS = 200;

interface Calculation<Given, Value> extends TemplateHeading {
  /** Friendly numbers, or null to pick again. */
  pick(random: Random): Given | null;
  answer(given: Given): Value;
  /** Results of real slips, likeliest first. The first three distinct ones are used. */
  slips(given: Given, answer: Value): Value[];
  /** Whether a value is right, by another route than `answer`: substitute back, integrate, count. */
  holds(given: Given, value: Value): boolean;
  show(value: Value, given: Given): Words;
  write(given: Given, answer: Value): Prose & { detail: Words };
}

export function calculation<Given, Value>(recipe: Calculation<Given, Value>): Template {
  const { id, chapterId, difficulty } = recipe;
  return {
    id,
    chapterId,
    difficulty,
    kind: 'calculation',
    draw(seed) {
      const random = seededRandom(seed);
      for (let picks = 0; picks < MAX_PICKS; picks++) {
        const given = recipe.pick(random);
        if (given === null) continue;
        const answer = recipe.answer(given);
        if (!recipe.holds(given, answer)) {
          throw new Error(`${id}: the key fails its check for ${JSON.stringify(given)}`);
        }
        const slips = recipe
          .slips(given, answer)
          .filter((slip) => typeof slip !== 'number' || Number.isFinite(slip))
          .filter((slip) => !recipe.holds(given, slip));
        const shown = distinctWords([answer, ...slips].map((value) => recipe.show(value, given)));
        if (shown.length < OPTION_COUNT) continue;

        const options = random.shuffle(shown.slice(0, OPTION_COUNT));
        const prose = recipe.write(given, answer);
        const topics = [inBangla(prose.text)];
        return assembleInstance(recipe, {
          ...prose,
          options,
          correctIndex: options.indexOf(shown[0]!),
          topics,
        });
      }
      throw new Error(`${id}: no numbers with three distinct slips for seed ${seed}`);
    },
  };
}
