import type { Random } from '@medha/core/random';

import type { Template } from '../kit/template';
import { numeric } from '../numeric';
import { f, point, range, steps, tex, type Point } from './notation';

/** The lines x + y = total and x + ky = weighted cross at (x, y). The objective is ax + by. */
interface Programme {
  x: number;
  y: number;
  k: number;
  total: number;
  weighted: number;
  a: number;
  b: number;
}

function pickProgramme(random: Random): Programme | null {
  const [k, y] = [random.int(2, 3), random.int(1, 5)];
  const x = k * random.int(1, 3);
  const [a, b] = [random.int(2, 5), random.int(2, 9)];
  return a === b ? null : { x, y, k, total: x + y, weighted: x + k * y, a, b };
}

const valueAt = ({ a, b }: Programme, [x, y]: Point): number => a * x + b * y;

/** Where the two lines meet each other and the axes. */
const crossings = ({
  x,
  y,
  k,
  total,
  weighted,
}: Programme): Record<'inner' | 'outer', Point[]> => ({
  inner: [
    [total, 0],
    [x, y],
    [0, weighted / k],
  ],
  outer: [
    [weighted, 0],
    [x, y],
    [0, total],
  ],
});

function optimum(goal: 'maximum' | 'minimum'): Template {
  const most = goal === 'maximum';
  const best = most ? Math.max : Math.min;
  const corners = (given: Programme): Point[] => crossings(given)[most ? 'inner' : 'outer'];
  return numeric({
    id: `math2-02-${goal}`,
    chapterId: 'math2-02',
    difficulty: most ? 'medium' : 'hard',
    pick: pickProgramme,
    answer: (given) => best(...corners(given).map((corner) => valueAt(given, corner))),
    slips: (given) =>
      [
        ...corners(given),
        ...crossings(given)[most ? 'outer' : 'inner'],
        [given.y, given.x] as const,
        [given.weighted, given.total] as const,
        [given.x, 0] as const,
      ].map((it) => valueAt(given, it)),
    // Every corner has whole coordinates, so a search of the grid finds the optimum.
    holds(given, value) {
      const allowed = (side: number, limit: number): boolean =>
        most ? side <= limit : side >= limit;
      const values = range(0, given.weighted).flatMap((x) =>
        range(0, given.total)
          .filter((y) => allowed(x + y, given.total) && allowed(x + given.k * y, given.weighted))
          .map((y) => valueAt(given, [x, y])),
      );
      return best(...values) === value;
    },
    show: String,
    write(given) {
      const { k, total, weighted, a, b } = given;
      const sign = most ? tex`\le` : tex`\ge`;
      const limits = [
        f`x + y ${sign} ${total}`,
        f`x + ${k}y ${sign} ${weighted}`,
        f`x, y \ge 0`,
      ].join(', ');
      const objective = f`z = ${a}x + ${b}y`;
      return {
        text: [
          `${limits} শর্তে ${objective} এর ${most ? 'সর্বোচ্চ' : 'সর্বনিম্ন'} মান কত?`,
          `What is the ${goal} of ${objective} subject to ${limits}?`,
        ],
        explanation: [
          'চরম মান সম্ভাব্য অঞ্চলের কোনো কৌণিক বিন্দুতে থাকে। অক্ষের যে ছেদবিন্দু অন্য শর্তটি মানে না, তা বাদ দিতে হয়।',
          'The optimum lies at a corner of the feasible region. An intercept that breaks the other constraint does not count.',
        ],
        detail: steps(
          ...corners(given).map((corner) => f`z${point(corner)} = ${valueAt(given, corner)}`),
        ),
      };
    },
  });
}

export const linearProgramming: Template[] = [optimum('maximum'), optimum('minimum')];
