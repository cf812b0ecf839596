import { calculation } from '../kit/calculation';
import { near, terms } from '../kit/numbers';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';
import { f, nonZero, range, ratio, showRatio, steps, tex } from './notation';

const cosineLimit = numeric({
  id: 'math1-09-cosine-limit',
  chapterId: 'math1-09',
  difficulty: 'medium',
  pick(random) {
    const [a, b] = [random.int(1, 7), random.int(2, 9)];
    return a === b ? null : { a, b, c: random.int(1, 4) };
  },
  answer: ({ a, b, c }) => (b * b - a * a) / (2 * c),
  slips: ({ a, b, c }, answer) => [
    -answer,
    2 * answer,
    (b - a) / (2 * c),
    (a * a + b * b) / (2 * c),
    answer / 2,
    4 * answer,
    (b + a) ** 2 / c,
  ],
  holds({ a, b, c }, value) {
    const x = 1e-4;
    return near((Math.cos(a * x) - Math.cos(b * x)) / (c * x * x), value, 1e-5);
  },
  show: showRatio,
  write({ a, b, c }, answer) {
    const [ax, bx] = [terms([a, 'x']), terms([b, 'x'])];
    const limit = f`\lim_{x \to 0} \frac{\cos ${ax} - \cos ${bx}}{${terms([c, 'x^2'])}}`;
    const rule = f`\cos kx \approx 1 - \frac{k^2x^2}{2}`;
    return {
      text: [`${limit} এর মান কত?`, `What is ${limit}?`],
      explanation: [
        'রাশিটি 0/0 আকারের। লব ও হরকে দুবার অন্তরীকরণ করলে (লা হসপিটালের নিয়ম) অনির্ণেয় আকার দূর হয়।',
        'The form is 0/0. Differentiating top and bottom twice (L’Hôpital’s rule) removes it.',
      ],
      detail: steps(
        f`\lim_{x \to 0} \frac{${terms([-a, tex`\sin ${ax}`], [b, tex`\sin ${bx}`])}}{${2 * c}x}`,
        f`= \lim_{x \to 0} \frac{${terms([-a * a, tex`\cos ${ax}`], [b * b, tex`\cos ${bx}`])}}{${2 * c}}`,
        f`= ${ratio(answer)}`,
      ),
      shortcut: [`x খুব ছোট হলে ${rule} বসানো যায়।`, `For small x, put ${rule}.`],
    };
  },
});

const cubic =
  (p: number, q: number, c: number) =>
  (x: number): number =>
    x ** 3 - 1.5 * (p + q) * x * x + 3 * p * q * x + c;

const turningValue = calculation({
  id: 'math1-09-turning-value',
  chapterId: 'math1-09',
  difficulty: 'hard',
  pick(random) {
    const p = random.int(-4, 2);
    const q = p + random.oneOf([2, 4]);
    return q <= 4 ? { p, q, c: nonZero(random, 9), maximum: random.oneOf([true, false]) } : null;
  },
  answer: ({ p, q, c, maximum }) => cubic(p, q, c)(maximum ? p : q),
  slips: ({ p, q, c, maximum }, answer) => [
    cubic(p, q, c)(maximum ? q : p),
    maximum ? p : q,
    cubic(p, q, c)((p + q) / 2),
    answer - c,
    -answer,
  ],
  holds({ p, q, c, maximum }, value) {
    const heights = range(-60, 60).map((tenths) => cubic(p, q, c)(tenths / 10));
    const beats = (a: number, b: number): boolean => (maximum ? a > b : a < b);
    return heights.some(
      (y, at) => near(y, value) && beats(y, heights[at - 1] ?? y) && beats(y, heights[at + 1] ?? y),
    );
  },
  show: showRatio,
  write({ p, q, c, maximum }, answer) {
    const curve = f`f(x) = ${terms([1, 'x^3'], [-1.5 * (p + q), 'x^2'], [3 * p * q, 'x'], [c, ''])}`;
    const x = maximum ? p : q;
    return {
      text: [
        `${curve} ফাংশনের ${maximum ? 'গুরুমান' : 'লঘুমান'} কত?`,
        `What is the local ${maximum ? 'maximum' : 'minimum'} value of ${curve}?`,
      ],
      explanation: [
        `প্রথম অন্তরজ শূন্য ও দ্বিতীয় অন্তরজ ${maximum ? 'ঋণাত্মক হলে গুরুমান' : 'ধনাত্মক হলে লঘুমান'} পাওয়া যায়। সেই x মূল ফাংশনে বসাতে হয়।`,
        `The first derivative is zero there and the second is ${maximum ? 'negative' : 'positive'}. Put that x back into the function.`,
      ],
      detail: steps(
        f`f'(x) = ${terms([3, 'x^2'], [-3 * (p + q), 'x'], [3 * p * q, ''])} = 0`,
        f`x = ${p},\ ${q}`,
        f`f''(${x}) = ${6 * x - 3 * (p + q)} ${maximum ? '<' : '>'} 0`,
        f`f(${x}) = ${answer}`,
      ),
    };
  },
});

export const differentiation: Template[] = [cosineLimit, turningValue];
