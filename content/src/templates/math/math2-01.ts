import { calculation } from '../kit/calculation';
import { terms } from '../kit/numbers';
import { inBoth, type Template, type Words } from '../kit/template';
import { f, nonZero, range, ratio, steps } from './notation';

/** The numbers strictly between two ends, or strictly outside them. */
type Solution = readonly [low: number, high: number, between: boolean];

const solves = (satisfies: (x: number) => boolean, [low, high, between]: Solution): boolean =>
  range(-240, 240)
    .map((step) => step / 12 + 0.01)
    .every((x) => satisfies(x) === (between === (low < x && x < high)));

function showSolution([low, high, between]: Solution): Words {
  if (between) return f`${ratio(low)} < x < ${ratio(high)}`;
  const [below, above] = [f`x < ${ratio(low)}`, f`x > ${ratio(high)}`];
  return [`${below} অথবা ${above}`, `${below} or ${above}`];
}

const mirrored = ([low, high, between]: Solution): Solution[] => [
  [low, high, !between],
  [-high, -low, between],
  [-high, -low, !between],
];

const askToSolve = (inequality: string): Words => [
  `${inequality} অসমতার সমাধান কোনটি?`,
  `What is the solution of ${inequality}?`,
];

const modulus = calculation({
  id: 'math2-01-modulus',
  chapterId: 'math2-01',
  difficulty: 'medium',
  pick: (random) => ({
    a: random.int(1, 4),
    b: nonZero(random, 9),
    c: random.int(2, 9),
    less: random.oneOf([true, false]),
  }),
  answer: ({ a, b, c, less }): Solution => [(-c - b) / a, (c - b) / a, less],
  slips: (_, answer) => mirrored(answer),
  holds: ({ a, b, c, less }, value) => solves((x) => Math.abs(a * x + b) < c === less, value),
  show: showSolution,
  write({ a, b, c, less }, answer) {
    const inside = terms([a, 'x'], [b, '']);
    const stages: Words[] = less
      ? [f`-${c} < ${inside} < ${c}`]
      : [
          [
            `${f`${inside} < -${c}`} অথবা ${f`${inside} > ${c}`}`,
            `${f`${inside} < -${c}`} or ${f`${inside} > ${c}`}`,
          ],
        ];
    return {
      text: askToSolve(f`|${inside}| ${less ? '<' : '>'} ${c}`),
      explanation: [
        `পরমমান হলো শূন্য থেকে দূরত্ব, তাই ভেতরের রাশিটি −${c} থেকে ${c} ব্যবধির ${less ? 'ভেতরে' : 'বাইরে'} থাকবে।`,
        `A modulus is a distance from zero, so the expression inside lies ${less ? 'within' : 'outside'} the interval from −${c} to ${c}.`,
      ],
      detail: inBoth((say) => [...stages, showSolution(answer)].map(say).join('\n')),
    };
  },
});

const quadratic = calculation({
  id: 'math2-01-quadratic',
  chapterId: 'math2-01',
  difficulty: 'medium',
  pick(random) {
    const [p, q] = [nonZero(random, 9), nonZero(random, 9)];
    return p < q && p + q !== 0 ? { p, q, less: random.oneOf([true, false]) } : null;
  },
  answer: ({ p, q, less }): Solution => [p, q, less],
  slips: (_, answer) => mirrored(answer),
  holds: ({ p, q, less }, value) => solves((x) => x * x - (p + q) * x + p * q < 0 === less, value),
  show: showSolution,
  write({ p, q, less }, answer) {
    const sign = less ? '<' : '>';
    const factors = f`(${terms([1, 'x'], [-p, ''])})(${terms([1, 'x'], [-q, ''])}) ${sign} 0`;
    return {
      text: askToSolve(f`${terms([1, 'x^2'], [-p - q, 'x'], [p * q, ''])} ${sign} 0`),
      explanation: [
        'দুই মূলের মাঝে উৎপাদক দুটি বিপরীত চিহ্নের, তাই গুণফল ঋণাত্মক; মূল দুটির বাইরে গুণফল ধনাত্মক।',
        'Between the roots the two factors have opposite signs, so the product is negative. Outside them it is positive.',
      ],
      detail: inBoth((say) => steps(factors, say(showSolution(answer)))),
    };
  },
});

export const inequalities: Template[] = [modulus, quadratic];
