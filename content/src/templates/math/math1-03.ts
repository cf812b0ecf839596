import { calculation } from '../kit/calculation';
import { gcd, near, terms } from '../kit/numbers';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';
import { f, nonZero, point, rightTriangle, showRatio, steps, type Point } from './notation';

type Line = readonly [a: number, b: number, c: number];

const equation = ([a, b, c]: Line): string => {
  const sign = Math.sign(a);
  return f`${terms([sign * a, 'x'], [sign * b, 'y'], [sign * c, ''])} = 0`;
};

const through = (a: number, b: number, [x, y]: Point): Line => [a, b, -a * x - b * y];

const distance = numeric({
  id: 'math1-03-distance',
  chapterId: 'math1-03',
  difficulty: 'easy',
  pick(random) {
    const [a, leg, norm] = rightTriangle(random, 13);
    const [b, c] = [leg * random.oneOf([1, -1]), nonZero(random, 15)];
    const [x, y] = [nonZero(random, 5), nonZero(random, 5)];
    const value = a * x + b * y + c;
    return value !== 0 && value % norm === 0 ? { a, b, c, x, y, norm, value } : null;
  },
  answer: ({ value, norm }) => Math.abs(value) / norm,
  slips: ({ b, c, y, norm, value }) =>
    [value - 2 * c, value - 2 * b * y, value * norm, value / norm, c, 2 * value, value / 2].map(
      (top) => Math.abs(top) / norm,
    ),
  // A step of that length along the normal ends on the line.
  holds: ({ a, b, c, x, y, norm }, d) =>
    [d, -d].some((step) => near(a * (x + (step * a) / norm) + b * (y + (step * b) / norm), -c)),
  show: showRatio,
  write({ a, b, c, x, y, norm, value }, d) {
    const [from, line] = [f`${point([x, y])}`, equation([a, b, c])];
    const rule = f`\frac{|ax_1 + by_1 + c|}{\sqrt{a^2 + b^2}}`;
    return {
      text: [
        `${from} বিন্দু থেকে ${line} রেখার লম্ব দূরত্ব কত একক?`,
        `How many units is the point ${from} from the line ${line}?`,
      ],
      explanation: [
        `লম্ব দূরত্ব ${rule}; বিন্দুর স্থানাঙ্ক চিহ্নসহ বসাতে হয়।`,
        `The perpendicular distance is ${rule}, with the coordinates put in with their signs.`,
      ],
      detail: steps(
        f`d = \frac{|${terms([a * x, ''], [b * y, ''], [c, ''])}|}{\sqrt{${a * a} + ${b * b}}}`,
        f`= \frac{${Math.abs(value)}}{${norm}} = ${d}`,
      ),
    };
  },
});

const perpendicular = calculation({
  id: 'math1-03-perpendicular',
  chapterId: 'math1-03',
  difficulty: 'medium',
  pick(random) {
    const [a, b, c] = [random.int(1, 7), nonZero(random, 7), nonZero(random, 9)];
    const on: Point = [nonZero(random, 5), nonZero(random, 5)];
    return gcd(a, b) === 1 && a !== Math.abs(b) ? { a, b, c, on } : null;
  },
  answer: ({ a, b, on }) => through(b, -a, on),
  slips: ({ a, b, on }, [p, q, r]): Line[] => [
    through(b, a, on),
    [p, q, -r],
    through(a, b, on),
    through(a, -b, on),
  ],
  holds: ({ a, b, on }, [p, q, r]) =>
    near((a / b) * (p / q), -1) && p * on[0] + q * on[1] + r === 0,
  show: equation,
  write({ a, b, c, on }, answer) {
    const [at, line] = [f`${point(on)}`, equation([a, b, c])];
    const side = Math.sign(b);
    return {
      text: [
        `${at} বিন্দুগামী এবং ${line} রেখার উপর লম্ব রেখার সমীকরণ কোনটি?`,
        `Which line passes through ${at} and is perpendicular to ${line}?`,
      ],
      explanation: [
        'লম্ব রেখার ঢালের গুণফল −1, তাই x ও y-এর সহগ অদলবদল করে একটির চিহ্ন বদলাতে হয়। ধ্রুবকটি আসে বিন্দু বসিয়ে।',
        'Perpendicular slopes multiply to −1, so swap the coefficients of x and y and change one sign. The point fixes the constant.',
      ],
      detail: steps(
        f`${terms([side * b, 'x'], [-side * a, 'y'], [1, 'k'])} = 0`,
        f`${terms([side * b * on[0], ''], [-side * a * on[1], ''], [1, 'k'])} = 0`,
        f`k = ${side * answer[2]}`,
        equation(answer),
      ),
    };
  },
});

export const straightLines: Template[] = [distance, perpendicular];
