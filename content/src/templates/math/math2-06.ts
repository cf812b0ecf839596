import { calculation } from '../kit/calculation';
import { frac, near, terms } from '../kit/numbers';
import { inBoth, type Template } from '../kit/template';
import { f, nonZero, point, range, steps, surd, tex, type Point } from './notation';

const focus = calculation({
  id: 'math2-06-focus',
  chapterId: 'math2-06',
  difficulty: 'medium',
  pick: (random) => ({
    h: nonZero(random, 5),
    k: nonZero(random, 5),
    a: nonZero(random, 4),
    upright: random.oneOf([true, false]),
  }),
  answer: ({ h, k, a, upright }): Point => (upright ? [h, k + a] : [h + a, k]),
  slips: ({ h, k, a, upright }): Point[] =>
    upright
      ? [
          [h + a, k],
          [h, k - a],
          [-h, a - k],
          [h, k],
        ]
      : [
          [h, k + a],
          [h - a, k],
          [a - h, -k],
          [h, k],
        ],
  // Points of the curve are as far from the focus as from the directrix.
  holds: ({ h, k, a, upright }, [x, y]) =>
    [-3, 1, 4].every((across) => {
      const along = across ** 2 / (4 * a);
      const [dx, dy] = upright ? [across, along] : [along, across];
      return near(Math.hypot(h + dx - x, k + dy - y), Math.abs(along + a));
    }),
  show: (value) => f`${point(value)}`,
  write({ h, k, a, upright }, answer) {
    const [x, y] = [terms([1, 'x'], [-h, '']), terms([1, 'y'], [-k, ''])];
    const curve = f`(${upright ? x : y})^2 = ${4 * a}(${upright ? y : x})`;
    const axis = upright ? 'y' : 'x';
    return {
      text: [
        `${curve} পরাবৃত্তের উপকেন্দ্রের স্থানাঙ্ক কোনটি?`,
        `What is the focus of the parabola ${curve}?`,
      ],
      explanation: [
        `পরাবৃত্তটির অক্ষ ${axis}-অক্ষের সমান্তরাল, তাই শীর্ষের ${axis}-স্থানাঙ্কের সাথে চিহ্নসহ a যোগ করলে উপকেন্দ্র মেলে।`,
        `The axis is parallel to the ${axis}-axis, so add a, with its sign, to the ${axis}-coordinate of the vertex.`,
      ],
      detail: inBoth((say) =>
        steps(
          `${say(['শীর্ষ', 'Vertex'])} ${f`${point([h, k])}`}`,
          f`4a = ${4 * a} \Rightarrow a = ${a}`,
          `${say(['উপকেন্দ্র', 'Focus'])} ${f`${point(answer)}`}`,
        ),
      ),
    };
  },
});

/** An eccentricity, as the square root of a whole number over a whole number. */
type Eccentricity = readonly [square: number, over: number];

function eccentricityTex([square, over]: Eccentricity): string {
  const common = Math.max(
    ...range(1, over).filter((it) => over % it === 0 && square % (it * it) === 0),
  );
  const top = surd(square / common ** 2);
  return over === common ? top : tex`\frac{${top}}{${over / common}}`;
}

const eccentricity = calculation({
  id: 'math2-06-eccentricity',
  chapterId: 'math2-06',
  difficulty: 'medium',
  pick(random) {
    const [a, b] = [random.int(2, 10), random.int(2, 10)];
    return a === b ? null : { a, b, ellipse: random.oneOf([true, false]) };
  },
  answer: ({ a, b, ellipse }): Eccentricity =>
    ellipse ? [Math.abs(a * a - b * b), Math.max(a, b)] : [a * a + b * b, a],
  slips({ a, b, ellipse }): Eccentricity[] {
    const [gap, long, short] = [Math.abs(a * a - b * b), Math.max(a, b), Math.min(a, b)];
    return [
      ellipse ? [gap, short] : [a * a + b * b, b],
      ellipse ? [a * a + b * b, long] : [gap, long],
      [short * short, long],
      [gap, long * long],
    ];
  },
  // The sum or difference of a point's focal distances is the major or transverse axis.
  holds({ a, b, ellipse }, [square, over]) {
    const [long, short] = ellipse && b > a ? [b, a] : [a, b];
    const c = (long * Math.sqrt(square)) / over;
    const [x, y] = ellipse
      ? [long * Math.cos(1), short * Math.sin(1)]
      : [long * Math.cosh(1), short * Math.sinh(1)];
    return near(Math.hypot(x + c, y) + (ellipse ? 1 : -1) * Math.hypot(x - c, y), 2 * long);
  },
  show: (value) => f`${eccentricityTex(value)}`,
  write({ a, b, ellipse }, answer) {
    const curve = f`\frac{x^2}{${a * a}} ${ellipse ? '+' : '-'} \frac{y^2}{${b * b}} = 1`;
    const [top, bottom] = ellipse && b > a ? [a, b] : [b, a];
    return {
      text: [`${curve} কনিকের উৎকেন্দ্রিকতা কত?`, `What is the eccentricity of the conic ${curve}?`],
      explanation: ellipse
        ? [
            'এটি উপবৃত্ত, তাই e² = 1 − (ছোট হর ÷ বড় হর) এবং e < 1।',
            'This is an ellipse, so e² = 1 − (smaller denominator ÷ larger denominator) and e < 1.',
          ]
        : [
            'এটি অধিবৃত্ত, তাই e² = 1 + (ঋণাত্মক পদের হর ÷ ধনাত্মক পদের হর) এবং e > 1।',
            'This is a hyperbola, so e² = 1 + (negative term’s denominator ÷ positive term’s denominator) and e > 1.',
          ],
      detail: steps(
        f`e^2 = 1 ${ellipse ? '-' : '+'} \frac{${top ** 2}}{${bottom ** 2}} = ${frac(answer[0], bottom ** 2)}`,
        f`e = ${eccentricityTex(answer)}`,
      ),
    };
  },
});

export const conics: Template[] = [focus, eccentricity];
