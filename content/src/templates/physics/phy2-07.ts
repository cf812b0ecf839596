import { integrate, near } from '../kit/numbers';
import type { Template } from '../kit/template';
import { quantity, tex } from './quantity';

export const physicalOptics: Template[] = [
  quantity('phy2-07', 'fringe-width', 'medium', (random) => {
    const [nm, screen, gap] = [
      50 * random.int(8, 14),
      random.oneOf([0.8, 1.2, 1.5, 2]),
      random.oneOf([0.2, 0.3, 0.4, 0.5, 0.6, 0.8]),
    ];
    const width = (nm * screen) / gap / 1000;
    return {
      text: [
        `দ্বি-চির পরীক্ষায় চির দুটির ব্যবধান ${gap} mm, পর্দার দূরত্ব ${screen} m ও তরঙ্গদৈর্ঘ্য ${nm} nm। পরপর দুটি উজ্জ্বল ডোরার কেন্দ্রের দূরত্ব কত?`,
        `Two slits ${gap} mm apart are lit at ${nm} nm, with the screen ${screen} m away. How far apart are the centres of neighbouring bright fringes?`,
      ],
      answer: width,
      unit: 'mm',
      slips: [width / 2, width * 2, width / 10, width * 10, width / 4, width * 4],
      holds(y) {
        const pathFrom = (slit: number): number => Math.hypot(screen * 1000, y - slit);
        return near(pathFrom(-gap / 2) - pathFrom(gap / 2), nm * 1e-6, 1e-4);
      },
      explanation: [
        'এক উজ্জ্বল ডোরা থেকে পরেরটিতে গেলে পথ পার্থক্য ঠিক এক তরঙ্গদৈর্ঘ্য বাড়ে।',
        'From one bright fringe to the next, the path difference grows by exactly one wavelength.',
      ],
      steps: [
        tex`\Delta x = \frac{\lambda D}{d}`,
        tex`= \frac{${nm} \times 10^{-9} \times ${screen}}{${gap} \times 10^{-3}}\,\mathrm{m}`,
        tex`\Delta x`,
      ],
    };
  }),
  quantity('phy2-07', 'intensity', 'hard', (random) => {
    const [a, b, scale, isBright] = [
      random.int(2, 7),
      random.int(1, 5),
      random.int(1, 5),
      random.int(0, 1) === 1,
    ];
    if (a <= b) return null;
    const [first, second, sign] = [scale * a * a, scale * b * b, isBright ? 1 : -1];
    const operator = isBright ? '+' : '-';
    return {
      text: [
        `${first} W/m² ও ${second} W/m² তীব্রতার দুটি সুসংগত আলোক তরঙ্গের ব্যতিচারে ${isBright ? 'সর্বোচ্চ' : 'সর্বনিম্ন'} তীব্রতা কত?`,
        `Coherent light waves of ${first} W/m² and ${second} W/m² interfere. What is the ${isBright ? 'greatest' : 'least'} intensity?`,
      ],
      answer: scale * (a + sign * b) ** 2,
      unit: 'W/m²',
      slips: [
        first + sign * second,
        scale * (a - sign * b) ** 2,
        first - sign * second,
        2 * scale * a * b,
        2 * (first + second),
        4 * first,
        4 * (first + second),
        scale * (a + sign * b),
        (a + sign * b) ** 2,
        (scale * (a + sign * b) ** 2) / 2,
      ],
      holds(value) {
        const wave = (t: number): number =>
          Math.sqrt(first) * Math.sin(t) +
          Math.sqrt(second) * Math.sin(t + (isBright ? 0 : Math.PI));
        return near(value, integrate((t) => wave(t) ** 2, 0, 2 * Math.PI) / Math.PI);
      },
      explanation: [
        'ব্যতিচারে বিস্তার যোগ বা বিয়োগ হয়, তীব্রতা নয়; আর তীব্রতা বিস্তারের বর্গের সমানুপাতিক।',
        'In interference it is amplitudes that add or subtract, and intensity goes as amplitude squared.',
      ],
      steps: [
        tex`I = (\sqrt{I_1} ${operator} \sqrt{I_2})^2`,
        tex`= I_1 + I_2 ${operator} 2\sqrt{I_1I_2}`,
        `I = ${first} + ${second} ${operator} ${2 * scale * a * b}`,
      ],
    };
  }),
];
