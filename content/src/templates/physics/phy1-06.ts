import { near } from '../kit/numbers';
import type { Template } from '../kit/template';
import { quantity, tex } from './quantity';

export const gravitation: Template[] = [
  quantity('phy1-06', 'planet-weight', 'easy', (random) => {
    const [mass, radius, weight] = [random.int(2, 12), random.int(2, 5), 90 * random.int(2, 9)];
    return {
      text: [
        `একটি গ্রহের ভর পৃথিবীর ${mass} গুণ এবং ব্যাসার্ধ ${radius} গুণ। ভূপৃষ্ঠে যে বস্তুর ওজন ${weight} N, ওই গ্রহের পৃষ্ঠে তার ওজন কত?`,
        `A planet has ${mass} times the Earth’s mass and ${radius} times its radius. What does a body of weight ${weight} N on Earth weigh on its surface?`,
      ],
      answer: (weight * mass) / radius ** 2,
      unit: 'N',
      slips: [
        (weight * mass) / radius,
        (weight * radius ** 2) / mass,
        weight / radius ** 2,
        weight,
        weight * mass,
        weight / radius,
        weight * mass * radius,
        weight / mass,
      ],
      holds: (value) => near((value * (radius * 6.4e6) ** 2) / mass, weight * 6.4e6 ** 2),
      explanation: [
        'পৃষ্ঠে $g = GM/R^2$, তাই ওজন গ্রহের ভরের সমানুপাতিক ও ব্যাসার্ধের বর্গের ব্যস্তানুপাতিক।',
        'At the surface $g = GM/R^2$, so weight grows with the planet’s mass and falls with the square of its radius.',
      ],
      steps: [tex`W \propto \frac{M}{R^2}`, tex`W = ${weight} \times \frac{${mass}}{${radius}^2}`],
    };
  }),
  quantity('phy1-06', 'kepler', 'medium', (random) => {
    const [p, q] = random.oneOf([
      [1, 2],
      [1, 3],
      [2, 3],
      [1, 4],
      [3, 4],
      [2, 1],
      [3, 2],
      [3, 1],
      [1, 5],
    ] as const);
    const period = p ** 3 * random.int(2, 15);
    const ratio = q / p;
    return {
      text: [
        `একই গ্রহের দুটি উপগ্রহের বৃত্তাকার কক্ষপথের ব্যাসার্ধের অনুপাত ${p * p} : ${q * q}। প্রথমটির পর্যায়কাল ${period} h হলে দ্বিতীয়টির কত?`,
        `Two satellites of a planet have circular orbits with radii in the ratio ${p * p} : ${q * q}. The first has a period of ${period} h. What is the second’s?`,
      ],
      answer: period * ratio ** 3,
      unit: 'h',
      slips: [2, 1, 4, -1, -3].map((power) => period * ratio ** power),
      // Centripetal acceleration times r² is the same for both.
      holds: (value) => near((q ** 2 / value ** 2) * q ** 4, (p ** 2 / period ** 2) * p ** 4),
      explanation: [
        'কেপলারের তৃতীয় সূত্রে পর্যায়কালের বর্গ কক্ষপথের ব্যাসার্ধের ঘনফলের সমানুপাতিক।',
        'By Kepler’s third law, the square of the period is proportional to the cube of the orbit’s radius.',
      ],
      steps: [
        tex`T_2 = T_1\left(\frac{r_2}{r_1}\right)^{3/2}`,
        tex`T_2 = ${period} \times \frac{${q ** 3}}{${p ** 3}}`,
      ],
      shortcut: [
        'অনুপাতটির আগে বর্গমূল নাও, তারপর ঘন করো।',
        'Take the square root of the ratio first, then cube it.',
      ],
    };
  }),
];
