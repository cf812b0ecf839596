import { OPTION_COUNT } from '@medha/core/questions/question';

import { calculation } from './kit/calculation';
import { near } from './kit/numbers';
import type { Template } from './kit/template';

const WRONG_COUNT = OPTION_COUNT - 1;

type Recipe<Given> = Parameters<typeof calculation<Given, number>>[0];

/**
 * A calculation whose key cannot be told by its size. Each draw decides how many wrong options lie
 * below the key and takes the likeliest slips of each side, so list three slips on either side.
 */
export function numeric<Given>(recipe: Recipe<Given>): Template {
  return calculation<{ given: Given; below: number }, number>({
    ...recipe,
    pick(random) {
      const given = recipe.pick(random);
      return given === null ? null : { given, below: random.int(0, WRONG_COUNT) };
    },
    answer: ({ given }) => recipe.answer(given),
    slips({ given, below }, answer) {
      const slips = recipe
        .slips(given, answer)
        .filter((slip, at, all) => at === all.findIndex((it) => near(it, slip)))
        .filter((slip) => !near(slip, answer));
      const smaller = slips.filter((slip) => slip < answer).slice(0, below);
      const larger = slips.filter((slip) => slip > answer).slice(0, WRONG_COUNT - below);
      return [...smaller, ...larger, ...slips];
    },
    holds: ({ given }, value) => recipe.holds(given, value),
    show: (value, { given }) => recipe.show(value, given),
    write: ({ given }, answer) => recipe.write(given, answer),
  });
}
