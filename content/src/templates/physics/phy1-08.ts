import { near, slopeAt } from '../kit/numbers';
import type { Template } from '../kit/template';
import { quantity, tex } from './quantity';

export const periodicMotion: Template[] = [
  quantity('phy1-08', 'speed', 'medium', (random) => {
    const [x, other, amplitude] = random.oneOf([
      [3, 4, 5],
      [4, 3, 5],
      [6, 8, 10],
      [8, 6, 10],
      [5, 12, 13],
      [12, 5, 13],
      [9, 12, 15],
      [12, 9, 15],
      [12, 16, 20],
      [16, 12, 20],
    ] as const);
    const omega = random.int(2, 12);
    return {
      text: [
        `সরল ছন্দিত স্পন্দনরত কণার বিস্তার ${amplitude} cm ও কৌণিক কম্পাঙ্ক ${omega} rad/s। সাম্যাবস্থান থেকে ${x} cm দূরে এর দ্রুতি কত?`,
        `A particle in simple harmonic motion has an amplitude of ${amplitude} cm and an angular frequency of ${omega} rad/s. What is its speed ${x} cm from equilibrium?`,
      ],
      answer: omega * other,
      unit: 'cm/s',
      slips: [
        omega * x,
        omega * amplitude,
        omega * (amplitude - x),
        omega * omega * x,
        omega * (amplitude + x),
        other,
        (omega * other) / 2,
      ],
      holds: (v) =>
        near(
          v,
          slopeAt((t) => amplitude * Math.sin(omega * t), Math.asin(x / amplitude) / omega),
        ),
      explanation: [
        'মোট শক্তি থেকে বিভব শক্তি বাদ দিলে গতিশক্তি থাকে; তাই দ্রুতি নির্ভর করে বিস্তার ও সরণের বর্গের পার্থক্যের উপর।',
        'Kinetic energy is the total less the potential energy, so the speed depends on the difference of the squares of amplitude and displacement.',
      ],
      steps: [tex`v = \omega\sqrt{A^2 - x^2}`, tex`v = ${omega}\sqrt{${amplitude}^2 - ${x}^2}`],
    };
  }),
  quantity('phy1-08', 'pendulum-length', 'easy', (random) => {
    const [p, q] = random.oneOf([
      [2, 3],
      [3, 2],
      [3, 4],
      [4, 5],
      [5, 4],
      [5, 6],
      [4, 3],
      [2, 5],
      [5, 3],
    ] as const);
    const [period, ratio] = [(p * random.int(2, 14)) / 10, q / p];
    return {
      text: [
        `একই স্থানে দুটি সরল দোলকের কার্যকর দৈর্ঘ্যের অনুপাত ${p * p} : ${q * q}। প্রথমটির দোলনকাল ${period} s হলে দ্বিতীয়টির কত?`,
        `Two simple pendulums at one place have lengths in the ratio ${p * p} : ${q * q}. The first has a period of ${period} s. What is the second’s?`,
      ],
      answer: period * ratio,
      unit: 's',
      slips: [
        period * ratio ** 2,
        period / ratio,
        period,
        period / ratio ** 2,
        period * q,
        period / p,
      ],
      holds: (value) =>
        near(((2 * Math.PI) / value) ** 2 * q * q, ((2 * Math.PI) / period) ** 2 * p * p),
      explanation: [
        'একই স্থানে দোলনকাল কার্যকর দৈর্ঘ্যের বর্গমূলের সমানুপাতিক।',
        'At one place, the period is proportional to the square root of the length.',
      ],
      steps: [tex`T_2 = T_1\sqrt{\frac{L_2}{L_1}}`, tex`T_2 = ${period} \times \frac{${q}}{${p}}`],
    };
  }),
];
