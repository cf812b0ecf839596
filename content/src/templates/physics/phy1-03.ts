import { integrate, near } from '../kit/numbers';
import type { Template } from '../kit/template';
import { quantity, tex } from './quantity';

export const dynamics: Template[] = [
  quantity('phy1-03', 'uniform-acceleration', 'easy', (random) => {
    const [u, a, t] = [random.int(2, 20), random.int(2, 6), random.int(3, 10)];
    const v = u + a * t;
    return {
      text: [
        `একটি গাড়ি ${u} m/s আদিবেগ ও ${a} m/s² সুষম ত্বরণে সরলপথে চলছে। প্রথম ${t} s-এ এর সরণ কত?`,
        `A car on a straight road starts at ${u} m/s with a uniform acceleration of ${a} m/s². What is its displacement in the first ${t} s?`,
      ],
      answer: u * t + (a * t * t) / 2,
      unit: 'm',
      slips: [
        v * t,
        (a * t * t) / 2,
        u * t + (a * t) / 2,
        u * t,
        v,
        (u + v) * t,
        v * t + (a * t * t) / 2,
      ],
      holds: (s) =>
        near(
          s,
          integrate((time) => u + a * time, 0, t),
        ),
      explanation: [
        'আদিবেগের জন্য সরণ $ut$, আর ত্বরণের জন্য বাড়তি সরণ $at^2/2$; মোট সরণ এদের যোগফল।',
        'The initial velocity gives $ut$, and the acceleration adds $at^2/2$ to it.',
      ],
      steps: [
        tex`s = ut + \frac{1}{2}at^2`,
        tex`= ${u} \times ${t} + \frac{1}{2} \times ${a} \times ${t}^2`,
        's',
      ],
      shortcut: [
        `গড় বেগ × সময়: (${u} + ${v})/2 × ${t}।`,
        `Mean velocity × time: (${u} + ${v})/2 × ${t}.`,
      ],
    };
  }),
  quantity('phy1-03', 'horizontal-throw', 'medium', (random) => {
    const [u, t] = [random.int(4, 30), random.int(2, 6)];
    const height = 5 * t * t;
    return {
      text: [
        `${height} m উঁচু স্থান থেকে একটি পাথর ${u} m/s বেগে অনুভূমিকভাবে ছোড়া হলো। পাদদেশ থেকে কত দূরে এটি মাটিতে পড়বে? (g = 10 m/s², বায়ুর বাধা নেই)`,
        `A stone is thrown horizontally at ${u} m/s from a height of ${height} m. How far from the foot does it land? (g = 10 m/s², no air resistance)`,
      ],
      answer: u * t,
      unit: 'm',
      slips: [
        u * t * t,
        (u * t) / 2,
        2 * u * t,
        u * t + height,
        (u * u) / 10,
        u * (t - 1),
        u,
        height,
      ],
      holds: (x) =>
        near(
          height,
          integrate((time) => 10 * time, 0, x / u),
        ),
      explanation: [
        'পড়ার সময় ঠিক হয় উচ্চতা দিয়ে; সেই সময়জুড়ে অনুভূমিক বেগ অপরিবর্তিত থাকে।',
        'The height sets the time of fall, and the horizontal velocity stays constant for that time.',
      ],
      steps: [
        tex`t = \sqrt{\frac{2h}{g}} = \sqrt{\frac{${2 * height}}{10}} = ${t}\,\mathrm{s}`,
        tex`x = ut = ${u} \times ${t}`,
      ],
    };
  }),
];
