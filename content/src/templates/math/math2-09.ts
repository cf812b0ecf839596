import { integrate, near, num } from '../kit/numbers';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';
import { f, range, steps } from './notation';

const G = 10;

const nthSecond = numeric({
  id: 'math2-09-nth-second',
  chapterId: 'math2-09',
  difficulty: 'easy',
  pick: (random) => ({ u: random.int(2, 15), a: 2 * random.int(1, 4), t: random.int(4, 10) }),
  answer: ({ u, a, t }) => u + (a * (2 * t - 1)) / 2,
  slips: ({ u, a, t }, answer) => [
    u + a * t,
    answer + a,
    u * t + (a * t * t) / 2,
    answer - u,
    u + a * (t - 1),
    answer - a,
  ],
  holds: ({ u, a, t }, value) =>
    near(
      integrate((time) => u + a * time, t - 1, t),
      value,
    ),
  show: (value) => `${value} m`,
  write: ({ u, a, t }, answer) => ({
    text: [
      `একটি কণা ${u} m/s আদিবেগে ও ${a} m/s² সুষম ত্বরণে সরলরেখায় চলে। ${t}-তম সেকেন্ডে এটি কত দূরত্ব অতিক্রম করে?`,
      `A particle moves in a straight line, starting at ${u} m/s with a uniform acceleration of ${a} m/s². How far does it go in the ${t}th second?`,
    ],
    explanation: [
      't-তম সেকেন্ডের দূরত্ব হলো প্রথম t সেকেন্ডের দূরত্ব থেকে প্রথম (t − 1) সেকেন্ডের দূরত্বের বিয়োগফল।',
      'The distance in the t-th second is the distance in t seconds less that in (t − 1) seconds.',
    ],
    detail: steps(
      f`s_t = u + \frac{1}{2}f(2t - 1)`,
      `${f`= ${u} + ${a / 2} \times ${2 * t - 1} = ${answer}`} m`,
    ),
    shortcut: [
      `সংখ্যায় এটি ${t - 0.5} s সময়ের বেগের সমান।`,
      `It is numerically the velocity at ${t - 0.5} s.`,
    ],
  }),
});

const projectile = numeric({
  id: 'math2-09-projectile',
  chapterId: 'math2-09',
  difficulty: 'medium',
  pick: (random) => ({
    across: 5 * random.int(1, 10),
    up: 10 * random.int(1, 6),
    height: random.oneOf([true, false]),
  }),
  answer: ({ across, up, height }) => (height ? (up * up) / (2 * G) : (2 * across * up) / G),
  slips: ({ across, up, height }, answer) => [
    2 * answer,
    height ? (2 * across * up) / G : (up * up) / (2 * G),
    answer / 2,
    (across * across) / (2 * G),
    4 * answer,
    answer / 4,
    (2 * up) / G,
  ],
  holds({ across, up, height }, value) {
    const rise = (time: number): number => integrate((t) => up - G * t, 0, time);
    return height ? near(Math.max(...range(1, 6).map(rise)), value) : near(rise(value / across), 0);
  },
  show: (value) => `${num(value)} m`,
  write: ({ across, up, height }, answer) => ({
    text: [
      `সমতল ভূমি থেকে নিক্ষিপ্ত একটি বস্তুর আদিবেগের অনুভূমিক ও উল্লম্ব উপাংশ যথাক্রমে ${across} m/s ও ${up} m/s। এর ${height ? 'সর্বাধিক উচ্চতা' : 'অনুভূমিক পাল্লা'} কত? (g = 10 m/s²)`,
      `A body is thrown from level ground with velocity components of ${across} m/s horizontally and ${up} m/s vertically. What is its ${height ? 'greatest height' : 'horizontal range'}? (g = 10 m/s²)`,
    ],
    explanation: height
      ? [
          'উচ্চতা কেবল উল্লম্ব উপাংশের উপর নির্ভর করে; সর্বোচ্চ বিন্দুতে এই উপাংশ শূন্য হয়।',
          'The height depends only on the vertical component, which falls to zero at the top.',
        ]
      : [
          'উল্লম্ব উপাংশ বিচরণকাল ঠিক করে; পুরো সময়ে অনুভূমিক বেগ একই থাকে।',
          'The vertical component fixes the time of flight, during which the horizontal velocity stays the same.',
        ],
    detail: height
      ? steps(f`H = \frac{u_y^2}{2g}`, `${f`= \frac{${up}^2}{20} = ${answer}`} m`)
      : steps(`${f`T = \frac{2u_y}{g} = ${(2 * up) / G}`} s`, `${f`R = u_xT = ${answer}`} m`),
  }),
});

export const motion: Template[] = [nthSecond, projectile];
