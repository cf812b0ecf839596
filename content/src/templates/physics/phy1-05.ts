import { integrate, near } from '../kit/numbers';
import type { Template } from '../kit/template';
import { quantity, tex } from './quantity';

export const workAndEnergy: Template[] = [
  quantity('phy1-05', 'pump', 'medium', (random) => {
    const [mass, height, percent] = [
      300 * random.int(1, 12),
      5 * random.int(2, 8),
      random.oneOf([40, 50, 60, 75, 80]),
    ];
    const [useful, efficiency] = [(mass * height) / 6000, percent / 100];
    return {
      text: [
        `${percent}% কর্মদক্ষতার একটি পাম্প প্রতি মিনিটে ${mass} kg পানি ${height} m উঁচুতে তোলে। পাম্পটি কত ক্ষমতা গ্রহণ করে? (g = 10 m/s²)`,
        `A pump of efficiency ${percent}% lifts ${mass} kg of water through ${height} m every minute. What power does it draw? (g = 10 m/s²)`,
      ],
      answer: useful / efficiency,
      unit: 'kW',
      slips: [
        useful,
        useful * efficiency,
        (useful * 60) / efficiency,
        useful / (1 - efficiency),
        useful * 60,
        useful / efficiency / 10,
        (2 * useful) / efficiency,
      ],
      holds: (power) => near((power * 1000 * 60 * efficiency) / (mass * 10), height),
      explanation: [
        'গৃহীত ক্ষমতার একটি অংশই পানি তোলে, তাই কার্যকর ক্ষমতাকে কর্মদক্ষতা দিয়ে ভাগ করতে হয়।',
        'Only part of the input lifts water, so the useful power is divided by the efficiency.',
      ],
      steps: [
        tex`P_{\text{out}} = \frac{${mass} \times 10 \times ${height}}{60}\,\mathrm{W}`,
        tex`P_{\text{in}} = \frac{${useful}\,\mathrm{kW}}{${efficiency}}`,
      ],
    };
  }),
  quantity('phy1-05', 'spring', 'medium', (random) => {
    const [k, from] = [200 * random.int(1, 10), 5 * random.int(1, 4)];
    const to = from + 5 * random.int(1, 4);
    const stored = (cm: number): number => (k * cm * cm) / 20000;
    const work = stored(to) - stored(from);
    return {
      text: [
        `${k} N/m স্প্রিং ধ্রুবকের একটি স্প্রিংয়ের প্রসারণ ${from} cm থেকে বাড়িয়ে ${to} cm করতে কত কাজ করতে হবে?`,
        `How much work increases the extension of a spring of constant ${k} N/m from ${from} cm to ${to} cm?`,
      ],
      answer: work,
      unit: 'J',
      slips: [
        stored(to - from),
        stored(to),
        2 * work,
        stored(to) + stored(from),
        work / 2,
        stored(from),
        work / 10,
      ],
      holds: (value) =>
        near(
          value,
          integrate((x) => k * x, from / 100, to / 100),
        ),
      explanation: [
        'কাজ হলো শেষ ও আদি বিভব শক্তির পার্থক্য; তাই প্রসারণ দুটির বর্গের বিয়োগফল লাগে।',
        'The work is the change in stored energy, so it needs the difference of the squares of the extensions.',
      ],
      steps: [
        tex`W = \frac{1}{2}k(x_2^2 - x_1^2)`,
        tex`= ${k / 2}(${to / 100}^2 - ${from / 100}^2)`,
        'W',
      ],
    };
  }),
];
