import type { Difficulty } from '@medha/core/questions/question';
import type { Random } from '@medha/core/random';

import { near, num } from '../kit/numbers';
import type { Template, Words } from '../kit/template';
import { numeric } from '../numeric';

interface Problem {
  text: Words;
  answer: number;
  /** Empty for a pure number. */
  unit: string;
  /** Whether an option may be negative. */
  signed?: boolean;
  slips: number[];
  holds(value: number): boolean;
  explanation: Words;
  /** One LaTeX formula a line. The answer is appended to the last. */
  steps: string[];
  shortcut?: Words;
}

/** Raw LaTeX, with its numbers free of float noise. */
export const tex = (parts: TemplateStringsArray, ...values: (number | string)[]): string =>
  String.raw(parts, ...values.map((value) => (typeof value === 'number' ? num(value) : value)));

/** Exact in three significant figures. A rounded option would stand out as the wrong one. */
const isFriendly = (value: number): boolean =>
  Math.abs(value) >= 0.01 && near(value, Number(value.toPrecision(3)), 1e-9);

const withUnit = (value: string, unit: string): string =>
  unit === '' || unit === '%' ? `${value}${unit}` : `${value} ${unit}`;

/** A calculation whose answer is one number with a unit. Unfriendly answers are drawn again. */
export function quantity(
  chapterId: string,
  topic: string,
  difficulty: Difficulty,
  pose: (random: Random) => Problem | null,
): Template {
  return numeric<Problem>({
    id: `${chapterId}-${topic}`,
    chapterId,
    difficulty,
    pick(random) {
      const problem = pose(random);
      return problem && isFriendly(problem.answer) ? problem : null;
    },
    answer: ({ answer }) => answer,
    slips: ({ slips, signed }) => slips.filter((slip) => isFriendly(slip) && (signed || slip > 0)),
    holds: (problem, value) => problem.holds(value),
    show: (value, { unit }) => withUnit(num(value).replace('-', '−'), unit),
    write({ text, explanation, shortcut, steps, unit }, answer) {
      const lines = steps.slice(0, -1).map((step) => `$${step}$`);
      const last = withUnit(`$${steps.at(-1)} = ${num(answer)}$`, unit);
      return {
        text,
        explanation,
        detail: [...lines, last].join('\n'),
        ...(shortcut && { shortcut }),
      };
    },
  });
}
