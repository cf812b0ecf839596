import { near, terms } from '../kit/numbers';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';
import { f, nonZero, point, steps, surd } from './notation';

interface Circle {
  g: number;
  h: number;
  c: number;
}

const leftSide = ({ g, h, c }: Circle, x: number, y: number): number =>
  x * x + y * y + 2 * g * x + 2 * h * y + c;

const equation = ({ g, h, c }: Circle): string =>
  f`${terms([1, 'x^2'], [1, 'y^2'], [2 * g, 'x'], [2 * h, 'y'], [c, ''])} = 0`;

// Values are squared lengths, so that slips with surds stay exact.
const showRoot = (square: number): string => f`${surd(square)}`;

const radius = numeric({
  id: 'math1-04-radius',
  chapterId: 'math1-04',
  difficulty: 'easy',
  pick(random) {
    const [g, h, r] = [nonZero(random, 6), nonZero(random, 6), random.int(2, 9)];
    return { g, h, c: g * g + h * h - r * r };
  },
  answer: ({ g, h, c }) => g * g + h * h - c,
  slips: ({ g, h, c }, square) =>
    [
      square + 2 * c,
      square ** 2,
      4 * square,
      g * g + h * h,
      Math.abs(c),
      Math.sqrt(square),
      (Math.sqrt(square) - 1) ** 2,
    ].filter((it) => it > 0),
  holds: (circle, square) => near(leftSide(circle, Math.sqrt(square) - circle.g, -circle.h), 0),
  show: showRoot,
  write({ g, h, c }, square) {
    const [circle, rule] = [equation({ g, h, c }), f`\sqrt{g^2 + f^2 - c}`];
    return {
      text: [`${circle} বৃত্তের ব্যাসার্ধ কত একক?`, `What is the radius of the circle ${circle}?`],
      explanation: [
        `পূর্ণবর্গ করলে ব্যাসার্ধ হয় ${rule}, যেখানে g ও f হলো x ও y-এর সহগের অর্ধেক।`,
        `Completing the squares gives the radius ${rule}, where g and f are half the coefficients of x and y.`,
      ],
      detail: steps(
        f`g = ${g},\ f = ${h},\ c = ${c}`,
        f`r = \sqrt{${terms([g * g, ''], [h * h, ''], [-c, ''])}} = ${surd(square)}`,
      ),
    };
  },
});

const tangentLength = numeric({
  id: 'math1-04-tangent-length',
  chapterId: 'math1-04',
  difficulty: 'medium',
  pick(random) {
    const circle = { g: nonZero(random, 4), h: nonZero(random, 4), c: nonZero(random, 12) };
    const [x, y] = [nonZero(random, 6), nonZero(random, 6)];
    const [power, radiusSquared] = [
      leftSide(circle, x, y),
      circle.g ** 2 + circle.h ** 2 - circle.c,
    ];
    const friendly = power > 1 && radiusSquared > 0 && Number.isInteger(Math.sqrt(power));
    return friendly ? { circle, x, y, radiusSquared } : null;
  },
  answer: ({ circle, x, y }) => leftSide(circle, x, y),
  slips: ({ circle, radiusSquared }, square) =>
    [
      square ** 2,
      square + radiusSquared,
      square - 2 * circle.c,
      radiusSquared,
      4 * square,
      Math.sqrt(square),
      square - radiusSquared,
    ].filter((it) => it > 0),
  holds: ({ circle, x, y, radiusSquared }, square) =>
    near(Math.hypot(x + circle.g, y + circle.h), Math.sqrt(square + radiusSquared)),
  show: showRoot,
  write({ circle, x, y }, square) {
    const [from, curve] = [f`${point([x, y])}`, equation(circle)];
    const parts = [x * x, y * y, 2 * circle.g * x, 2 * circle.h * y, circle.c];
    return {
      text: [
        `${from} বিন্দু থেকে ${curve} বৃত্তে অঙ্কিত স্পর্শকের দৈর্ঘ্য কত একক?`,
        `How long is the tangent from ${from} to the circle ${curve}?`,
      ],
      explanation: [
        'সমীকরণের বামপক্ষে বিন্দুটি বসালে (কেন্দ্র থেকে দূরত্ব)² − (ব্যাসার্ধ)² পাওয়া যায়, যা স্পর্শকের দৈর্ঘ্যের বর্গ।',
        'Putting the point into the left side gives (distance from the centre)² − (radius)², the square of the tangent’s length.',
      ],
      detail: steps(
        f`L^2 = ${terms(...parts.map((part) => [part, ''] as const))}`,
        f`L = \sqrt{${square}} = ${surd(square)}`,
      ),
    };
  },
});

export const circles: Template[] = [radius, tangentLength];
