import { calculation } from '../kit/calculation';
import { near, slopeAt, terms } from '../kit/numbers';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';
import { f, nonZero, ratio, showRatio, steps, sum, tex } from './notation';

type Vector = readonly [number, number, number];

const vector = ([x, y, z]: Vector): string =>
  terms([x, tex`\hat{i}`], [y, tex`\hat{j}`], [z, tex`\hat{k}`]);

const WHOLE_LENGTHS: readonly Vector[] = [
  [1, 2, 2],
  [2, 1, 2],
  [2, 2, 1],
  [2, 3, 6],
  [6, 2, 3],
  [3, 6, 2],
  [4, 4, 7],
  [1, 4, 8],
];

const perpendicular = calculation({
  id: 'math1-02-perpendicular',
  chapterId: 'math1-02',
  difficulty: 'easy',
  pick(random) {
    const [a, c] = [random.int(1, 6), nonZero(random, 6)];
    const b: Vector = [random.int(1, 5), nonZero(random, 4), nonZero(random, 5)];
    return (a * b[0] + c * b[2]) % b[1] === 0 ? { a, c, b } : null;
  },
  answer: ({ a, c, b }) => -(a * b[0] + c * b[2]) / b[1],
  slips: ({ a, c, b }, m) => [
    -m,
    (c * b[2] - a * b[0]) / b[1],
    m * b[1],
    (a * b[0] - c * b[2]) / b[1],
    (a * b[1]) / b[0],
  ],
  // Pythagoras holds for perpendicular vectors only.
  holds: ({ a, c, b }, m) =>
    near(Math.hypot(a + b[0], m + b[1], c + b[2]), Math.hypot(a, m, c, ...b)),
  show: showRatio,
  write({ a, c, b }, m) {
    const first = f`${terms([a, tex`\hat{i}`], [1, tex`m\hat{j}`], [c, tex`\hat{k}`])}`;
    const second = f`${vector(b)}`;
    return {
      text: [
        `${first} ও ${second} ভেক্টর দুটি পরস্পর লম্ব হলে m কত?`,
        `The vectors ${first} and ${second} are perpendicular. What is m?`,
      ],
      explanation: [
        'লম্ব ভেক্টরের ডট গুণফল শূন্য, কারণ cos 90° = 0।',
        'Perpendicular vectors have a zero dot product, because cos 90° = 0.',
      ],
      detail: steps(f`${terms([a * b[0], ''], [b[1], 'm'], [c * b[2], ''])} = 0`, f`m = ${m}`),
    };
  },
});

const projection = numeric({
  id: 'math1-02-projection',
  chapterId: 'math1-02',
  difficulty: 'medium',
  pick(random) {
    const [x, y, z] = random.oneOf(WHOLE_LENGTHS);
    const a: Vector = [random.int(1, 6), nonZero(random, 5), nonZero(random, 5)];
    const b: Vector = [x, y * random.oneOf([1, -1]), z * random.oneOf([1, -1])];
    const products = a.map((part, at) => part * b[at]!);
    return sum(products) > 0 ? { a, b, products, length: Math.round(Math.hypot(...b)) } : null;
  },
  answer: ({ products, length }) => sum(products) / length,
  slips: ({ products, length }, answer) => [
    answer / length,
    sum(products.map(Math.abs)) / length,
    sum(products),
    1 / answer,
    -answer,
    2 * answer,
    answer / 2,
  ],
  // The foot of the perpendicular is where the distance to the tip of `a` stops changing.
  holds: ({ a, b, length }, value) =>
    Math.abs(slopeAt((t) => sum(a.map((part, at) => (part - (t * b[at]!) / length) ** 2)), value)) <
    1e-5,
  show: showRatio,
  write({ a, b, products, length }, answer) {
    const [first, second] = [f`\vec{A} = ${vector(a)}`, f`\vec{B} = ${vector(b)}`];
    return {
      text: [
        `${second} ভেক্টরের উপর ${first} ভেক্টরের লম্ব অভিক্ষেপ কত?`,
        `What is the scalar projection of ${first} on ${second}?`,
      ],
      explanation: [
        `অভিক্ষেপ ${f`A\cos\theta`}; তাই যে ভেক্টরের উপর অভিক্ষেপ, তার মান দিয়ে ডট গুণফলকে ভাগ করতে হয়।`,
        `The projection is ${f`A\cos\theta`}: the dot product divided by the length of the vector projected on.`,
      ],
      detail: steps(
        f`\vec{A}\cdot\vec{B} = ${terms(...products.map((part) => [part, ''] as const))} = ${sum(products)}`,
        f`|\vec{B}| = \sqrt{${length ** 2}} = ${length}`,
        f`\frac{\vec{A}\cdot\vec{B}}{|\vec{B}|} = ${ratio(answer)}`,
      ),
    };
  },
});

export const vectors: Template[] = [perpendicular, projection];
