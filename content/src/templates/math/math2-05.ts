import { terms } from '../kit/numbers';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';
import { choose, f, nonZero, operand, range, showRatio, steps } from './notation';

/** The coefficients of (1 + kx)^n, by multiplying out. */
const expand = (k: number, n: number): number[] =>
  range(1, n).reduce((row) => [...row, 0].map((entry, at) => entry + k * (row[at - 1] ?? 0)), [1]);

const power = (exponent: number): string => (exponent === 1 ? 'x' : `x^{${exponent}}`);

const coefficient = numeric({
  id: 'math2-05-coefficient',
  chapterId: 'math2-05',
  difficulty: 'easy',
  pick(random) {
    const given = {
      k: random.int(2, 5) * random.oneOf([1, -1]),
      n: random.int(5, 12),
      r: random.int(2, 4),
    };
    return choose(given.n, given.r) * Math.abs(given.k) ** given.r < 5000 ? given : null;
  },
  answer: ({ k, n, r }) => choose(n, r) * k ** r,
  slips: ({ k, n, r }, answer) => [
    choose(n, r) * k,
    k < 0 ? -answer : choose(n, r),
    choose(n, r - 1) * k ** (r - 1),
    choose(n, r + 1) * k ** r,
    choose(n, r + 1) * k ** (r + 1),
    answer * k,
    answer * r,
  ],
  holds: ({ k, n, r }, value) => expand(k, n)[r] === value,
  show: showRatio,
  write({ k, n, r }, answer) {
    const [binomial, term] = [f`(${terms([1, ''], [k, 'x'])})^{${n}}`, f`${power(r)}`];
    const general = f`{}^{${n}}C_r\,(${k}x)^r`;
    return {
      text: [
        `${binomial} এর বিস্তৃতিতে ${term} এর সহগ কত?`,
        `What is the coefficient of ${term} in ${binomial}?`,
      ],
      explanation: [
        `সাধারণ পদ ${general}; x-এর সাথে তার সহগটিও চিহ্নসহ r ঘাতে ওঠে।`,
        `The general term is ${general}: the number with x, sign included, is raised to the power r too.`,
      ],
      detail: steps(
        f`{}^{${n}}C_{${r}} \times ${operand(k)}^{${r}}`,
        f`= ${choose(n, r)} \times ${operand(k ** r)} = ${answer}`,
      ),
    };
  },
});

const constantTerm = numeric({
  id: 'math2-05-constant-term',
  chapterId: 'math2-05',
  difficulty: 'hard',
  pick(random) {
    const [p, q, n, k] = [
      random.int(1, 4),
      random.int(1, 3),
      random.int(4, 10),
      nonZero(random, 3),
    ];
    const r = (n * p) / (p + q);
    return Number.isInteger(r) && choose(n, r) * Math.abs(k) ** r < 3000 ? { p, q, n, k, r } : null;
  },
  answer: ({ n, k, r }) => choose(n, r) * k ** r,
  slips: ({ n, k, r }, answer) => [
    -answer,
    choose(n, r - 1) * k ** (r - 1),
    choose(n, r) * k ** (n - r),
    choose(n, r + 1) * k ** (r + 1),
    -choose(n, r - 1) * k ** (r - 1),
    2 * answer,
  ],
  holds: ({ p, q, n, k }, value) => expand(k, n).find((_, at) => p * (n - at) === q * at) === value,
  show: showRatio,
  write({ p, q, n, k, r }, answer) {
    const binomial = f`\left(${power(p)} ${k < 0 ? '-' : '+'} \frac{${Math.abs(k)}}{${power(q)}}\right)^{${n}}`;
    return {
      text: [
        `${binomial} এর বিস্তৃতিতে x-বর্জিত পদের মান কত?`,
        `What is the term independent of x in ${binomial}?`,
      ],
      explanation: [
        'সাধারণ পদে x-এর ঘাত শূন্য ধরে r বের করতে হয়; তারপর সহগে চিহ্নসহ r বসাতে হয়।',
        'Set the power of x in the general term to zero to find r, then work out the coefficient with its sign.',
      ],
      detail: steps(
        f`T_{r+1} = {}^{${n}}C_r\,(${k})^r x^{${n * p} - ${p + q}r}`,
        f`${n * p} - ${p + q}r = 0 \Rightarrow r = ${r}`,
        f`{}^{${n}}C_{${r}}\,(${k})^{${r}} = ${answer}`,
      ),
    };
  },
});

export const binomials: Template[] = [coefficient, constantTerm];
