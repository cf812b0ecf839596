import { calculation } from '../kit/calculation';
import { near } from '../kit/numbers';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';
import { f, ratio, rightTriangle, showRatio, steps, tex, type Point } from './notation';

const RATIOS = {
  sin: { of: ([, y]: Point, r: number) => y / r, at: Math.sin, sides: tex`\frac{y}{r}` },
  cos: { of: ([x]: Point, r: number) => x / r, at: Math.cos, sides: tex`\frac{x}{r}` },
  tan: { of: ([x, y]: Point) => y / x, at: Math.tan, sides: tex`\frac{y}{x}` },
  cot: {
    of: ([x, y]: Point) => x / y,
    at: (angle: number) => 1 / Math.tan(angle),
    sides: tex`\frac{x}{y}`,
  },
  sec: {
    of: ([x]: Point, r: number) => r / x,
    at: (angle: number) => 1 / Math.cos(angle),
    sides: tex`\frac{r}{x}`,
  },
};

const QUADRANTS = [
  { signs: [-1, 1], bounds: tex`\frac{\pi}{2} < \theta < \pi` },
  { signs: [-1, -1], bounds: tex`\pi < \theta < \frac{3\pi}{2}` },
  { signs: [1, -1], bounds: tex`\frac{3\pi}{2} < \theta < 2\pi` },
] as const;

const command = (name: string): string => `\\${name}\\theta`;

const quadrant = calculation({
  id: 'math1-06-quadrant',
  chapterId: 'math1-06',
  difficulty: 'medium',
  pick(random) {
    const [a, b, r] = rightTriangle(random, 29);
    const { signs, bounds } = random.oneOf(QUADRANTS);
    const known = random.oneOf(['sin', 'cos', 'tan'] as const);
    const asked = random.oneOf(['sin', 'cos', 'tan', 'cot', 'sec'] as const);
    const tip: Point = [a * signs[0], b * signs[1]];
    return known === asked ? null : { tip, r, bounds, known, asked };
  },
  answer: ({ tip, r, asked }) => RATIOS[asked].of(tip, r),
  slips: (_, answer) => [-answer, 1 / answer, -1 / answer],
  holds: ({ tip: [x, y], asked }, value) => near(RATIOS[asked].at(Math.atan2(y, x)), value),
  show: showRatio,
  write({ tip, r, bounds, known, asked }, answer) {
    const [given, where, wanted] = [
      f`${command(known)} = ${ratio(RATIOS[known].of(tip, r))}`,
      f`${bounds}`,
      f`${command(asked)}`,
    ];
    return {
      text: [
        `${given} এবং ${where} হলে ${wanted} কত?`,
        `If ${given} and ${where}, what is ${wanted}?`,
      ],
      explanation: [
        'পিথাগোরাসের উপপাদ্য থেকে তৃতীয় বাহু পাওয়া যায়। x ও y-এর চিহ্ন ঠিক হয় চতুর্ভাগ দেখে; r সর্বদা ধনাত্মক।',
        'Pythagoras gives the third side. The quadrant fixes the signs of x and y, and r is always positive.',
      ],
      detail: steps(
        f`x = ${tip[0]},\ y = ${tip[1]},\ r = ${r}`,
        f`${command(asked)} = ${RATIOS[asked].sides} = ${ratio(answer)}`,
      ),
    };
  },
});

const timesPi = (value: number): string => tex`${value === 1 ? '' : ratio(value)}\pi`;

const sector = numeric({
  id: 'math1-06-sector',
  chapterId: 'math1-06',
  difficulty: 'easy',
  pick(random) {
    const [r, degrees] = [
      random.int(3, 20),
      random.oneOf([20, 30, 36, 40, 45, 60, 72, 120, 135, 150]),
    ];
    return (r * degrees) % 60 === 0 ? { r, degrees, area: random.oneOf([true, false]) } : null;
  },
  answer: ({ r, degrees, area }) => (area ? (r * r) / 2 : r) * (degrees / 180),
  slips: ({ r, area }, answer) => [
    2 * answer,
    answer / 2,
    area ? (2 * answer) / r : (answer * r) / 2,
    4 * answer,
    answer / 4,
    answer / r,
  ],
  holds: ({ r, degrees, area }, value) => near((value * 360) / degrees, area ? r * r : 2 * r),
  show: (value, { area }) => `${f`${timesPi(value)}`} ${area ? 'cm²' : 'cm'}`,
  write({ r, degrees, area }, answer) {
    const rule = area ? tex`A = \frac{1}{2}r^2\theta` : tex`s = r\theta`;
    return {
      text: [
        `${r} cm ব্যাসার্ধের একটি বৃত্তকলা কেন্দ্রে ${degrees}° কোণ উৎপন্ন করে। এর ${area ? 'ক্ষেত্রফল' : 'চাপের দৈর্ঘ্য'} কত?`,
        `A sector of radius ${r} cm has a central angle of ${degrees}°. What is its ${area ? 'area' : 'arc length'}?`,
      ],
      explanation: [
        `${f`${rule}`} সূত্রে কোণটি রেডিয়ানে বসাতে হয়।`,
        `The angle in ${f`${rule}`} must be in radians.`,
      ],
      detail: steps(
        f`\theta = ${degrees} \times \frac{\pi}{180} = ${timesPi(degrees / 180)}`,
        f`${rule} = ${timesPi(answer)}`,
      ),
    };
  },
});

export const trigonometricRatios: Template[] = [quadrant, sector];
