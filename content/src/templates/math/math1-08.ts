import { calculation } from '../kit/calculation';
import { gcd, near, terms } from '../kit/numbers';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';
import { f, nonZero, showRatio, steps, tex } from './notation';

type Quotient = readonly [a: number, b: number, c: number, d: number];

const apply = ([a, b, c, d]: Quotient, x: number): number => (a * x + b) / (c * x + d);

const quotient = ([a, b, c, d]: Quotient, variable = 'x'): string =>
  tex`\frac{${terms([a, variable], [b, ''])}}{${terms([c, variable], [d, ''])}}`;

const composite = numeric({
  id: 'math1-08-composite',
  chapterId: 'math1-08',
  difficulty: 'easy',
  pick: (random) => ({
    a: random.int(2, 4),
    b: nonZero(random, 5),
    c: nonZero(random, 7),
    x: nonZero(random, 3),
  }),
  answer: ({ a, b, c, x }) => (a * x + b) ** 2 + c,
  slips: ({ a, b, c, x }) => [
    a * (x * x + c) + b,
    (a * x + b) * (x * x + c),
    (a * x) ** 2 + b * b + c,
    (a * x - b) ** 2 + c,
    a * x + b + c,
    (a * x + b) ** 2 - c,
    (a * x + b + c) ** 2,
  ],
  holds: ({ a, b, c, x }, value) => value === a * a * x * x + 2 * a * b * x + b * b + c,
  show: showRatio,
  write({ a, b, c, x }, answer) {
    const [outer, inner, asked] = [
      f`f(x) = ${terms([1, 'x^2'], [c, ''])}`,
      f`g(x) = ${terms([a, 'x'], [b, ''])}`,
      f`(f \circ g)(${x})`,
    ];
    return {
      text: [
        `${outer} এবং ${inner} হলে ${asked} কত?`,
        `If ${outer} and ${inner}, what is ${asked}?`,
      ],
      explanation: [
        `${f`(f \circ g)(x) = f(g(x))`}: আগে g-এর মান বের করে তা f-এ বসাতে হয়।`,
        `${f`(f \circ g)(x) = f(g(x))`}: evaluate g first, then put the result into f.`,
      ],
      detail: steps(
        f`g(${x}) = ${a * x + b}`,
        f`f(${a * x + b}) = ${(a * x + b) ** 2} ${c < 0 ? '-' : '+'} ${Math.abs(c)} = ${answer}`,
      ),
    };
  },
});

const inverse = calculation({
  id: 'math1-08-inverse',
  chapterId: 'math1-08',
  difficulty: 'medium',
  pick(random): Quotient | null {
    const [a, b, c, d] = [
      random.int(1, 7),
      nonZero(random, 7),
      random.int(1, 5),
      -random.int(1, 7),
    ];
    return a * d !== b * c && a !== -d && gcd(gcd(a, b), gcd(c, d)) === 1 ? [a, b, c, d] : null;
  },
  answer: ([a, b, c, d]): Quotient => [-d, b, c, -a],
  slips: ([a, b, c, d]): Quotient[] => [
    [c, d, a, b],
    [-d, -b, c, -a],
    [-d, b, c, a],
    [-d, -b, c, a],
  ],
  holds: (given, value) => [0.37, 1.91, -2.23].every((x) => near(apply(value, apply(given, x)), x)),
  show: (value) => f`${quotient(value)}`,
  write(given, answer) {
    const [a, b, c, d] = given;
    const [known, asked] = [f`f(x) = ${quotient(given)}`, f`f^{-1}(x)`];
    return {
      text: [`${known} হলে ${asked} কোনটি?`, `If ${known}, what is ${asked}?`],
      explanation: [
        'y = f(x) থেকে x-কে y-এর মাধ্যমে প্রকাশ করলে বিপরীত ফাংশন পাওয়া যায়; এটি 1/f(x) নয়।',
        'Solving y = f(x) for x gives the inverse function. It is not 1/f(x).',
      ],
      detail: steps(
        f`${terms([c, 'xy'], [d, 'y'])} = ${terms([a, 'x'], [b, ''])}`,
        f`x = ${quotient(answer, 'y')}`,
        f`f^{-1}(x) = ${quotient(answer)}`,
      ),
      shortcut: [
        `${f`\frac{ax + b}{cx + d}`}-এ a ও d-এর স্থান ও চিহ্ন দুটোই বদলে দিলে বিপরীত ফাংশন মেলে।`,
        `In ${f`\frac{ax + b}{cx + d}`}, swap a and d and change both their signs.`,
      ],
    };
  },
});

export const functions: Template[] = [composite, inverse];
