import { near } from '../kit/numbers';
import type { Template } from '../kit/template';
import { quantity, tex } from './quantity';

export const newtonianMechanics: Template[] = [
  quantity('phy1-04', 'collision', 'medium', (random) => {
    const [m1, m2, u1, u2] = [
      random.int(2, 9),
      random.int(1, 8),
      random.int(5, 20),
      random.int(1, 8),
    ];
    const [mass, momentum] = [m1 + m2, m1 * u1 - m2 * u2];
    if (momentum <= 0) return null;
    return {
      text: [
        `${u1} m/s বেগে চলমান ${m1} kg ভরের বস্তু বিপরীত দিক থেকে ${u2} m/s বেগে আসা ${m2} kg ভরের বস্তুর সাথে ধাক্কা খেয়ে আটকে গেল। মিলিত বস্তুর দ্রুতি কত?`,
        `A body of ${m1} kg at ${u1} m/s meets one of ${m2} kg coming the opposite way at ${u2} m/s, and they stick together. What is their common speed?`,
      ],
      answer: momentum / mass,
      unit: 'm/s',
      slips: [
        (m1 * u1 + m2 * u2) / mass,
        (m1 * u1) / mass,
        (u1 - u2) / 2,
        momentum / m1,
        u1 - u2,
        momentum / (2 * mass),
        momentum / (m1 * m2),
        momentum / m2,
        momentum / mass / 10,
      ],
      holds: (v) => near(m1 * (u1 - v), m2 * (v + u2)),
      explanation: [
        'মোট ভরবেগ সংরক্ষিত থাকে। ভরবেগ ভেক্টর, তাই বিপরীতমুখী বস্তুর ভরবেগ ঋণাত্মক ধরতে হয়।',
        'Total momentum is conserved. It is a vector, so the oncoming body’s momentum counts as negative.',
      ],
      steps: ['m_1u_1 - m_2u_2 = (m_1 + m_2)v', tex`v = \frac{${m1 * u1} - ${m2 * u2}}{${mass}}`],
    };
  }),
  quantity('phy1-04', 'torque', 'easy', (random) => {
    const [inertia, from, alpha, t] = [
      random.int(2, 12),
      random.int(2, 10),
      random.int(2, 6),
      random.int(2, 8),
    ];
    const to = from + alpha * t;
    return {
      text: [
        `একটি চাকার জড়তার ভ্রামক ${inertia} kg m²। ${t} s-এ এর কৌণিক বেগ ${from} rad/s থেকে ${to} rad/s করতে কত ধ্রুব টর্ক লাগবে?`,
        `A wheel has a moment of inertia of ${inertia} kg m². What constant torque takes it from ${from} rad/s to ${to} rad/s in ${t} s?`,
      ],
      answer: inertia * alpha,
      unit: 'N m',
      slips: [
        (inertia * to) / t,
        inertia * (to - from),
        (inertia * alpha) / 2,
        (inertia * (to + from)) / t,
        alpha,
        (inertia * from) / t,
      ],
      holds: (torque) => near(inertia * from + torque * t, inertia * to),
      explanation: [
        'ঘূর্ণনে টর্ক = জড়তার ভ্রামক × কৌণিক ত্বরণ, যেমন রৈখিক গতিতে $F = ma$।',
        'Torque is moment of inertia × angular acceleration, the rotational form of $F = ma$.',
      ],
      steps: [
        tex`\alpha = \frac{${to} - ${from}}{${t}} = ${alpha}\,\mathrm{rad/s^2}`,
        tex`\tau = I\alpha = ${inertia} \times ${alpha}`,
      ],
    };
  }),
];
