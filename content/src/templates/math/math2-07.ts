import { near } from '../kit/numbers';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';
import { f, ratio, steps, tex } from './notation';

const arctan = (value: number): string => tex`\tan^{-1}${ratio(value)}`;

const arctanSum = numeric({
  id: 'math2-07-arctan-sum',
  chapterId: 'math2-07',
  difficulty: 'medium',
  pick(random) {
    const [x, y] = [random.int(1, 3) / random.int(2, 5), 1 / random.int(2, 8)];
    return x > y && x < 1 ? { x, y, sign: random.oneOf([1, -1]) } : null;
  },
  answer: ({ x, y, sign }) => (x + sign * y) / (1 - sign * x * y),
  slips: ({ x, y, sign }, answer) => [
    (x + sign * y) / (1 + sign * x * y),
    x + sign * y,
    1 / answer,
    (x - sign * y) / (1 + sign * x * y),
    x * y,
    (x - sign * y) / (1 - sign * x * y),
    (1 + sign * x * y) / (x + sign * y),
    2 * answer,
  ],
  holds: ({ x, y, sign }, value) => near(Math.atan(x) + sign * Math.atan(y), Math.atan(value)),
  show: (value) => f`${arctan(value)}`,
  write({ x, y, sign }, answer) {
    const [same, opposite] = sign > 0 ? ['+', '-'] : ['-', '+'];
    const asked = f`${arctan(x)} ${same} ${arctan(y)}`;
    const rule = f`\tan^{-1}\frac{x ${same} y}{1 ${opposite} xy}`;
    return {
      text: [`${asked} এর সমান কোনটি?`, `What does ${asked} equal?`],
      explanation: [
        `x ও y ধনাত্মক এবং xy < 1, তাই tan-এর যৌগিক কোণের সূত্রে রাশিটি ${rule}।`,
        `Here x and y are positive and xy < 1, so the compound angle formula for tan gives ${rule}.`,
      ],
      detail: steps(
        f`x ${same} y = ${ratio(x + sign * y)}`,
        f`1 ${opposite} xy = ${ratio(1 - sign * x * y)}`,
        f`${ratio(x + sign * y)} \div ${ratio(1 - sign * x * y)} = ${ratio(answer)}`,
      ),
    };
  },
});

const squaredRatios = numeric({
  id: 'math2-07-squared-ratios',
  chapterId: 'math2-07',
  difficulty: 'medium',
  pick: (random) => ({
    a: random.int(2, 12),
    b: random.int(2, 12),
    secant: random.oneOf([true, false]),
  }),
  answer: ({ a, b, secant }) => a * a + b * b + (secant ? 2 : -2),
  slips: ({ a, b, secant }) => [
    a * a + b * b,
    a * a + b * b + (secant ? -2 : 2),
    a * a + b * b + (secant ? 1 : -1),
    a + b,
    (a + b) ** 2,
    a * a + b * b + (secant ? 4 : -4),
    a * a + b * b + (secant ? 3 : -3),
  ],
  holds: ({ a, b, secant }, value) =>
    near(
      secant
        ? Math.cos(Math.atan(a)) ** -2 + Math.sin(Math.atan(1 / b)) ** -2
        : Math.tan(Math.acos(1 / a)) ** 2 + Math.tan(Math.asin(1 / b)) ** -2,
      value,
    ),
  show: String,
  write({ a, b, secant }, answer) {
    const cosec = tex`\operatorname{cosec}`;
    const [first, second] = secant
      ? [tex`\sec^2(\tan^{-1}${a})`, tex`${cosec}^2(\cot^{-1}${b})`]
      : [tex`\tan^2(\sec^{-1}${a})`, tex`\cot^2(${cosec}^{-1}${b})`];
    const asked = `${f`${first}`} + ${f`${second}`}`;
    const rules = [f`\sec^2\theta = 1 + \tan^2\theta`, f`${cosec}^2\theta = 1 + \cot^2\theta`];
    const shift = secant ? '+ 1' : '- 1';
    return {
      text: [`${asked} এর মান কত?`, `What is ${asked}?`],
      explanation: [
        `${rules.join(' ও ')} ব্যবহার করলে প্রতিটি অনুপাত তার নিজের বিপরীত ফাংশনের উপর বসে।`,
        `Using ${rules.join(' and ')} puts each ratio onto its own inverse.`,
      ],
      detail: steps(
        f`${first} = ${a}^2 ${shift}`,
        f`${second} = ${b}^2 ${shift}`,
        f`(${a * a} ${shift}) + (${b * b} ${shift}) = ${answer}`,
      ),
    };
  },
});

export const inverseTrigonometry: Template[] = [arctanSum, squaredRatios];
