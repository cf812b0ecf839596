import { calculation } from '../kit/calculation';
import { near, terms } from '../kit/numbers';
import type { Template } from '../kit/template';
import { f, nonZero, ratio, showRatio, steps, tex } from './notation';

/** Each is given directly, and through the sum s and the product p of the roots. */
const EXPRESSIONS = [
  {
    asked: tex`\alpha^2 + \beta^2`,
    rule: 's^2 - 2p',
    direct: (a: number, b: number) => a * a + b * b,
    from: (s: number, p: number) => s * s - 2 * p,
  },
  {
    asked: tex`(\alpha - \beta)^2`,
    rule: 's^2 - 4p',
    direct: (a: number, b: number) => (a - b) ** 2,
    from: (s: number, p: number) => s * s - 4 * p,
  },
  {
    asked: tex`\alpha^3 + \beta^3`,
    rule: 's^3 - 3ps',
    direct: (a: number, b: number) => a ** 3 + b ** 3,
    from: (s: number, p: number) => s ** 3 - 3 * p * s,
  },
  {
    asked: tex`\frac{1}{\alpha} + \frac{1}{\beta}`,
    rule: tex`\frac{s}{p}`,
    direct: (a: number, b: number) => 1 / a + 1 / b,
    from: (s: number, p: number) => s / p,
  },
];

const symmetricRoots = calculation({
  id: 'math2-04-symmetric-roots',
  chapterId: 'math2-04',
  difficulty: 'medium',
  pick(random) {
    const [s, p] = [nonZero(random, 6), nonZero(random, 7)];
    return s * s > 4 * p ? { s, p, expression: random.oneOf(EXPRESSIONS) } : null;
  },
  answer: ({ s, p, expression }) => expression.from(s, p),
  slips: ({ s, p, expression: { from } }) => [
    from(s, -p),
    from(-s, p),
    from(s, 0),
    from(p, s),
    from(-p, s),
    from(s, 2 * p),
  ],
  holds({ s, p, expression }, value) {
    const gap = Math.sqrt(s * s - 4 * p);
    return near(expression.direct((s + gap) / 2, (s - gap) / 2), value);
  },
  show: showRatio,
  write({ s, p, expression: { asked, rule } }, answer) {
    const equation = f`${terms([1, 'x^2'], [-s, 'x'], [p, ''])} = 0`;
    return {
      text: [
        `${equation} সমীকরণের মূলদ্বয় α ও β হলে ${f`${asked}`} কত?`,
        `The roots of ${equation} are α and β. What is ${f`${asked}`}?`,
      ],
      explanation: [
        `মূল বের করতে হয় না: মূলদ্বয়ের যোগফল s ও গুণফল p হলে রাশিটি ${f`${rule}`}।`,
        `The roots are not needed: with their sum s and product p, the expression is ${f`${rule}`}.`,
      ],
      detail: steps(
        f`s = \alpha + \beta = ${s}`,
        f`p = \alpha\beta = ${p}`,
        f`${rule} = ${ratio(answer)}`,
      ),
    };
  },
});

const remainder = calculation({
  id: 'math2-04-remainder',
  chapterId: 'math2-04',
  difficulty: 'easy',
  pick: (random) => ({
    b: nonZero(random, 5),
    c: nonZero(random, 7),
    d: nonZero(random, 9),
    root: nonZero(random, 3),
  }),
  answer: ({ b, c, d, root }) => root ** 3 + b * root ** 2 + c * root + d,
  slips: ({ b, c, d, root }, answer) => [
    -(root ** 3) + b * root ** 2 - c * root + d,
    answer - d,
    answer - 2 * b * root ** 2,
    -answer,
    d,
  ],
  // Synthetic division.
  holds: ({ b, c, d, root }, value) =>
    [b, c, d].reduce((carried, next) => carried * root + next, 1) === value,
  show: showRatio,
  write({ b, c, d, root }, answer) {
    const [dividend, divisor] = [
      f`${terms([1, 'x^3'], [b, 'x^2'], [c, 'x'], [d, ''])}`,
      f`${terms([1, 'x'], [-root, ''])}`,
    ];
    return {
      text: [
        `${dividend} কে ${divisor} দ্বারা ভাগ করলে ভাগশেষ কত?`,
        `What is the remainder when ${dividend} is divided by ${divisor}?`,
      ],
      explanation: [
        'ভাগশেষ উপপাদ্য: x-এর যে মানে ভাজক শূন্য হয়, বহুপদীতে তা বসালেই ভাগশেষ মেলে।',
        'By the remainder theorem, evaluate the polynomial at the x that makes the divisor zero.',
      ],
      detail: steps(
        f`f(${root}) = ${terms([root ** 3, ''], [b * root ** 2, ''], [c * root, ''], [d, ''])}`,
        f`= ${answer}`,
      ),
    };
  },
});

export const polynomials: Template[] = [symmetricRoots, remainder];
