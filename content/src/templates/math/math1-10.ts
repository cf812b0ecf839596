import { integrate, near, terms } from '../kit/numbers';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';
import { f, nonZero, operand, ratio, showRatio, steps, tex } from './notation';

const polynomial = numeric({
  id: 'math1-10-polynomial',
  chapterId: 'math1-10',
  difficulty: 'easy',
  pick(random) {
    const from = random.int(1, 2);
    return { a: random.int(1, 3), b: nonZero(random, 4), from, to: from + random.int(1, 2) };
  },
  answer: ({ a, b, from, to }) => a * (to ** 3 - from ** 3) + b * (to ** 2 - from ** 2),
  slips({ a, b, from, to }, answer) {
    const lower = a * from ** 3 + b * from ** 2;
    return [
      answer + lower,
      answer + 2 * lower,
      3 * a * (to ** 2 - from ** 2) + 2 * b * (to - from),
      6 * a * (to - from),
      -answer,
      3 * a * (to ** 3 - from ** 3) + 2 * b * (to ** 2 - from ** 2),
    ];
  },
  holds: ({ a, b, from, to }, value) =>
    near(
      integrate((x) => 3 * a * x * x + 2 * b * x, from, to),
      value,
    ),
  show: showRatio,
  write({ a, b, from, to }, answer) {
    const integral = f`\int_{${from}}^{${to}} (${terms([3 * a, 'x^2'], [2 * b, 'x'])})\,dx`;
    const at = (x: number): number => a * x ** 3 + b * x * x;
    return {
      text: [`${integral} এর মান কত?`, `What is ${integral}?`],
      explanation: [
        'প্রতিটি পদের ঘাত 1 বাড়িয়ে নতুন ঘাত দিয়ে ভাগ করতে হয়; তারপর ঊর্ধ্বসীমার মান থেকে নিম্নসীমার মান বিয়োগ।',
        'Raise each power by 1 and divide by the new power, then subtract the value at the lower limit from that at the upper.',
      ],
      detail: steps(
        f`\left[${terms([a, 'x^3'], [b, 'x^2'])}\right]_{${from}}^{${to}}`,
        f`= ${at(to)} - ${operand(at(from))} = ${answer}`,
      ),
    };
  },
});

const enclosedArea = numeric({
  id: 'math1-10-enclosed-area',
  chapterId: 'math1-10',
  difficulty: 'hard',
  pick(random) {
    const p = random.int(-4, 2);
    return { a: random.int(1, 3), p, q: p + random.int(1, 6) };
  },
  answer: ({ a, p, q }) => (a * (q - p) ** 3) / 6,
  slips: (_, area) => [2 * area, area / 2, 3 * area, 1.5 * area, area / 3, area / 4],
  holds: ({ a, p, q }, area) =>
    near(
      integrate((x) => a * (p + q) * x - a * p * q - a * x * x, p, q),
      area,
    ),
  show: showRatio,
  write({ a, p, q }, area) {
    const [m, c] = [a * (p + q), -a * p * q];
    const [parabola, line] = [terms([a, 'x^2']), terms([m, 'x'], [c, ''])];
    const rule = f`\frac{|a|}{6}(\beta - \alpha)^3`;
    return {
      text: [
        `${f`y = ${parabola}`} পরাবৃত্ত ও ${f`y = ${line}`} রেখা দ্বারা আবদ্ধ ক্ষেত্রের ক্ষেত্রফল কত বর্গ একক?`,
        `What area, in square units, is enclosed by ${f`y = ${parabola}`} and ${f`y = ${line}`}?`,
      ],
      explanation: [
        'দুই ছেদবিন্দুর মাঝে রেখাটি পরাবৃত্তের উপরে থাকে, তাই ওই সীমায় (রেখা − পরাবৃত্ত) যোগজীকরণ করতে হয়।',
        'Between the two crossings the line lies above the parabola, so integrate (line − parabola) between them.',
      ],
      detail: steps(
        f`${parabola} = ${line}`,
        f`x = ${p},\ ${q}`,
        f`\int_{${p}}^{${q}} (${terms([m, 'x'], [c, ''], [-a, 'x^2'])})\,dx`,
        f`= \left[${terms([m, tex`\frac{x^2}{2}`], [c, 'x'], [-a, tex`\frac{x^3}{3}`])}\right]_{${p}}^{${q}} = ${ratio(area)}`,
      ),
      shortcut: [
        `ছেদবিন্দুর ভুজ α, β এবং x²-এর সহগ a হলে ক্ষেত্রফল ${rule}।`,
        `With crossings at x = α and β, and a as the coefficient of x², the area is ${rule}.`,
      ],
    };
  },
});

export const integration: Template[] = [polynomial, enclosedArea];
