import { calculation } from '../kit/calculation';
import { near, terms } from '../kit/numbers';
import type { Template } from '../kit/template';
import { f, nonZero, operand, range, ratio, showRatio, steps, sum } from './notation';

const determinant = (rows: number[][]): number =>
  rows.length === 0
    ? 1
    : sum(
        rows[0]!.map(
          (entry, column) =>
            (-1) ** column *
            entry *
            determinant(rows.slice(1).map((row) => row.filter((_, at) => at !== column))),
        ),
      );

const singular = calculation({
  id: 'math1-01-singular',
  chapterId: 'math1-01',
  difficulty: 'easy',
  pick(random) {
    const given = {
      shift: nonZero(random, 7),
      b: nonZero(random, 9),
      c: random.int(2, 9),
      d: random.int(2, 6),
    };
    return (given.b * given.c) % given.d === 0 ? given : null;
  },
  answer: ({ shift, b, c, d }) => (b * c) / d - shift,
  slips: ({ shift, b, c, d }, k) => [k + 2 * shift, (-b * c) / d - shift, k + shift, -k, -shift],
  holds: ({ shift, b, c, d }, k) =>
    determinant([
      [k + shift, b],
      [c, d],
    ]) === 0,
  show: showRatio,
  write({ shift, b, c, d }, k) {
    const entry = terms([1, 'k'], [shift, '']);
    const matrix = f`\begin{bmatrix} ${entry} & ${b} \\ ${c} & ${d} \end{bmatrix}`;
    return {
      text: [
        `k-এর কোন মানের জন্য ${matrix} ব্যতিক্রমী ম্যাট্রিক্স হবে?`,
        `For which value of k is ${matrix} singular?`,
      ],
      explanation: [
        'ব্যতিক্রমী ম্যাট্রিক্সের নির্ণায়ক শূন্য, তাই দুই কর্ণের ভুক্তিগুলোর গুণফল সমান।',
        'A singular matrix has determinant zero, so the products along its two diagonals are equal.',
      ],
      detail: steps(
        f`${d}(${entry}) - ${operand(b)} \times ${c} = 0`,
        f`${entry} = ${k + shift}`,
        f`k = ${k}`,
      ),
    };
  },
});

const scaledDeterminant = calculation({
  id: 'math1-01-scaled-determinant',
  chapterId: 'math1-01',
  difficulty: 'medium',
  pick: (random) => ({
    order: random.int(2, 3),
    k: random.oneOf([-3, -2, 2, 3, 4, 5]),
    det: random.int(2, 9) * random.oneOf([1, -1]),
    inverted: random.oneOf([true, false]),
  }),
  answer: ({ order, k, det, inverted }) => k ** order * (inverted ? 1 / det : det),
  slips({ order, k, det, inverted }, answer) {
    const base = inverted ? 1 / det : det;
    return [k * base, k ** (5 - order) * base, k * order * base, -answer, k ** order / base];
  },
  holds({ order, k, det, inverted }, value) {
    const corner = inverted ? 1 / det : det;
    const diagonal = range(1, order).map((row) =>
      range(1, order).map((column) => (row === column ? k * (row === 1 ? corner : 1) : 0)),
    );
    return near(determinant(diagonal), value);
  },
  show: showRatio,
  write({ order, k, det, inverted }, answer) {
    const matrix = inverted ? 'A^{-1}' : 'A';
    const [size, known, asked] = [f`${order} \times ${order}`, f`|A| = ${det}`, f`|${k}${matrix}|`];
    return {
      text: [
        `A একটি ${size} ম্যাট্রিক্স এবং ${known} হলে ${asked} কত?`,
        `A is a ${size} matrix with ${known}. What is ${asked}?`,
      ],
      explanation: [
        `ম্যাট্রিক্সকে k দিয়ে গুণ করলে প্রতিটি সারিই k গুণ হয়, তাই n ক্রমের নির্ণায়ক ${f`k^n`} গুণ হয়।`,
        `Multiplying a matrix by k scales every row, so a determinant of order n is multiplied by ${f`k^n`}.`,
      ],
      detail: steps(
        inverted ? f`|A^{-1}| = \frac{1}{|A|} = ${ratio(1 / det)}` : known,
        f`|${k}${matrix}| = ${operand(k)}^${order}\,|${matrix}|`,
        f`= ${ratio(answer)}`,
      ),
    };
  },
});

export const matrices: Template[] = [singular, scaledDeterminant];
