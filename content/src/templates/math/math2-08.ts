import { calculation } from '../kit/calculation';
import { near, terms } from '../kit/numbers';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';
import { f, radians, steps, surd } from './notation';

const TWICE_COSINE: Record<number, number> = { 60: 1, 90: 0, 120: -1 };

const resultant = calculation({
  id: 'math2-08-resultant',
  chapterId: 'math2-08',
  difficulty: 'easy',
  pick(random) {
    const [p, q] = [random.int(2, 10), random.int(2, 12)];
    return p < q ? { p, q, degrees: random.oneOf([60, 90, 120]) } : null;
  },
  // Values are the squares of the resultant.
  answer: ({ p, q, degrees }) => p * p + q * q + TWICE_COSINE[degrees]! * p * q,
  slips: ({ p, q }) => [-1, 0, 1, 2].map((factor) => p * p + q * q + factor * p * q),
  holds: ({ p, q, degrees }, square) =>
    near(
      Math.hypot(p + q * Math.cos(radians(degrees)), q * Math.sin(radians(degrees))) ** 2,
      square,
    ),
  show: (square) => `${f`${surd(square)}`} N`,
  write({ p, q, degrees }, square) {
    const rule = f`R^2 = P^2 + Q^2 + 2PQ\cos\alpha`;
    return {
      text: [
        `${p} N ও ${q} N মানের দুটি বল একটি বিন্দুতে পরস্পর ${degrees}° কোণে ক্রিয়া করে। লব্ধির মান কত?`,
        `Forces of ${p} N and ${q} N act at a point at ${degrees}° to each other. How large is the resultant?`,
      ],
      explanation: [
        `লব্ধি হলো বল দুটির সামান্তরিকের কর্ণ, তাই ${rule}।`,
        `The resultant is the diagonal of the parallelogram of forces, so ${rule}.`,
      ],
      detail: steps(
        f`R^2 = ${p * p} + ${q * q} + ${2 * p * q}\cos ${degrees}^\circ`,
        f`R^2 = ${square}`,
        `${f`R = ${surd(square)}`} N`,
      ),
    };
  },
});

const parallelForces = numeric({
  id: 'math2-08-parallel-forces',
  chapterId: 'math2-08',
  difficulty: 'medium',
  pick(random) {
    const [p, q, like] = [random.int(3, 15), random.int(2, 12), random.oneOf([true, false])];
    const total = like ? p + q : p - q;
    const length = 10 * random.int(2, 12);
    return p > q && length % total === 0 ? { p, q, like, total, length } : null;
  },
  answer: ({ q, total, length }) => (q * length) / total,
  slips: ({ p, q, like, total, length }) =>
    [
      (p * length) / total,
      (q * length) / (like ? p - q : p + q),
      length / 2,
      (q * length) / p,
      length / total,
      length,
      (2 * q * length) / total,
      (q * length) / (2 * total),
    ].filter(Number.isInteger),
  // The two moments about the resultant's point cancel.
  holds: ({ p, q, like, length }, x) => p * x === q * (like ? length - x : length + x),
  show: (x) => `${x} cm`,
  write: ({ p, q, like, total, length }, x) => ({
    text: [
      `${p} N ও ${q} N মানের দুটি ${like ? 'সদৃশ' : 'বিসদৃশ'} সমান্তরাল বল যথাক্রমে A ও B বিন্দুতে ক্রিয়া করে। AB = ${length} cm হলে লব্ধির ক্রিয়াবিন্দু A থেকে কত দূরে?`,
      `${like ? 'Like' : 'Unlike'} parallel forces of ${p} N and ${q} N act at A and B respectively, with AB = ${length} cm. How far from A does the resultant act?`,
    ],
    explanation: [
      `লব্ধি বড় বলটির কাছে, AB-এর ${like ? 'ভেতরে' : 'বাইরে'} এমন বিন্দুতে ক্রিয়া করে যার সাপেক্ষে বল দুটির ভ্রামক সমান ও বিপরীত।`,
      `The resultant acts ${like ? 'inside' : 'outside'} AB, nearer the larger force, where the two moments are equal and opposite.`,
    ],
    detail: steps(
      f`${p}x = ${q}(${length} ${like ? '-' : '+'} x)`,
      f`${terms([total, 'x'])} = ${q * length}`,
      `${f`x = ${x}`} cm`,
    ),
  }),
});

export const statics: Template[] = [resultant, parallelForces];
