import { calculation } from '../kit/calculation';
import { terms } from '../kit/numbers';
import type { Template } from '../kit/template';
import { f, nonZero, operand, steps, type Point } from './notation';

const complex = ([re, im]: Point): string => terms([re, ''], [im, 'i']);

const times = ([a, b]: Point, [c, d]: Point): Point => [a * c - b * d, a * d + b * c];

const same = (z: Point, w: Point): boolean => z[0] === w[0] && z[1] === w[1];

const division = calculation({
  id: 'math2-03-division',
  chapterId: 'math2-03',
  difficulty: 'medium',
  pick(random) {
    const bottom: Point = [random.int(1, 3), nonZero(random, 3)];
    return { top: times(bottom, [nonZero(random, 4), nonZero(random, 4)]), bottom };
  },
  answer({ top, bottom: [c, d] }): Point {
    const [re, im] = times(top, [c, -d]);
    return [re / (c * c + d * d), im / (c * c + d * d)];
  },
  slips: (_, [re, im]): Point[] => [
    [re, -im],
    [im, re],
    [-re, im],
    [-re, -im],
  ],
  holds: ({ top, bottom }, value) => same(times(value, bottom), top),
  show: (value) => f`${complex(value)}`,
  write({ top, bottom }, answer) {
    const [c, d] = bottom;
    const asked = f`\frac{${complex(top)}}{${complex(bottom)}}`;
    return {
      text: [
        `${asked} কে A + iB আকারে প্রকাশ করলে কোনটি হয়?`,
        `What is ${asked} in the form A + iB?`,
      ],
      explanation: [
        'লব ও হরকে হরের অনুবন্ধী দিয়ে গুণ করলে হর বাস্তব হয়ে যায়, কারণ i² = −1।',
        'Multiplying top and bottom by the conjugate of the bottom makes it real, because i² = −1.',
      ],
      detail: steps(
        f`\frac{(${complex(top)})(${complex([c, -d])})}{${c * c} + ${d * d}}`,
        f`= \frac{${complex(times(top, [c, -d]))}}{${c * c + d * d}} = ${complex(answer)}`,
      ),
    };
  },
});

const squareRoot = calculation({
  id: 'math2-03-square-root',
  chapterId: 'math2-03',
  difficulty: 'hard',
  pick(random): Point | null {
    const root: Point = [random.int(1, 8), nonZero(random, 8)];
    return root[0] === Math.abs(root[1]) ? null : times(root, root);
  },
  answer([a, b]): Point {
    const r = Math.sqrt(a * a + b * b);
    return [Math.sqrt((r + a) / 2), Math.sign(b) * Math.sqrt((r - a) / 2)];
  },
  slips: (_, [x, y]): Point[] => [
    [x, -y],
    [Math.abs(y), x],
    [Math.abs(y), -x],
  ],
  holds: (square, value) => same(times(value, value), square),
  show: (value) => f`\pm(${complex(value)})`,
  write([a, b], [x, y]) {
    const square = f`${complex([a, b])}`;
    return {
      text: [`${square} এর বর্গমূল কোনটি?`, `What are the square roots of ${square}?`],
      explanation: [
        'বর্গমূল x + iy হলে x² − y² বাস্তব অংশের এবং 2xy কাল্পনিক অংশের সমান।',
        'If the root is x + iy, then x² − y² is the real part and 2xy the imaginary part.',
      ],
      detail: steps(
        f`x^2 - y^2 = ${a},\ 2xy = ${b}`,
        f`x^2 + y^2 = \sqrt{${operand(a)}^2 + ${operand(b)}^2} = ${x * x + y * y}`,
        f`x^2 = ${x * x},\ y^2 = ${y * y}`,
        f`x + iy = \pm(${complex([x, y])})`,
      ),
      shortcut: [
        'অপশনে x² − y²-এর মান ও xy-এর চিহ্ন মিলিয়ে দেখলেই হয়।',
        'Check the value of x² − y² and the sign of xy in each option.',
      ],
    };
  },
});

export const complexNumbers: Template[] = [division, squareRoot];
