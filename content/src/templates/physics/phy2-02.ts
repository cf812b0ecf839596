import { integrate, near } from '../kit/numbers';
import type { Template } from '../kit/template';
import { quantity, tex } from './quantity';

export const staticElectricity: Template[] = [
  quantity('phy2-02', 'capacitor-energy', 'easy', (random) => {
    const [capacitance, volts] = [
      2 * random.int(1, 25),
      random.oneOf([10, 20, 30, 40, 50, 100, 200]),
    ];
    const energy = (capacitance * volts * volts) / 2000;
    return {
      text: [
        `${capacitance} μF ধারককে ${volts} V বিভব পার্থক্যে আহিত করলে কত শক্তি সঞ্চিত হয়?`,
        `How much energy does a ${capacitance} μF capacitor store at ${volts} V?`,
      ],
      answer: energy,
      unit: 'mJ',
      slips: [energy * 2, energy / volts, energy / 2, energy * 10, energy * 4, energy / 10],
      holds: (value) =>
        near(
          value / 1000,
          integrate((q) => q / (capacitance * 1e-6), 0, capacitance * 1e-6 * volts),
        ),
      explanation: [
        'আহিত করার সময় বিভব শূন্য থেকে সমহারে বাড়ে, তাই শক্তি = আধান × গড় বিভব = $CV^2/2$।',
        'The voltage climbs from zero in step with the charge, so the energy is charge × mean voltage, $CV^2/2$.',
      ],
      steps: [
        tex`U = \frac{1}{2} \times ${capacitance} \times 10^{-6} \times ${volts}^2\,\mathrm{J}`,
        'U',
      ],
    };
  }),
  quantity('phy2-02', 'neutral-point', 'medium', (random) => {
    const [p, q, scale, part] = [
      random.int(1, 5),
      random.int(1, 5),
      random.int(1, 3),
      random.int(2, 12),
    ];
    if (p === q) return null;
    const [first, second, gap] = [scale * p * p, scale * q * q, part * (p + q)];
    return {
      text: [
        `+${first} μC ও +${second} μC বিন্দু আধান দুটি ${gap} cm ব্যবধানে আছে। প্রথম আধান থেকে কত দূরে তড়িৎ প্রাবল্য শূন্য?`,
        `Point charges of +${first} μC and +${second} μC are ${gap} cm apart. How far from the first is the electric field zero?`,
      ],
      answer: part * p,
      unit: 'cm',
      slips: [
        part * q,
        (gap * first) / (first + second),
        gap / 2,
        (gap * p) / Math.abs(p - q),
        (gap * p) / q,
      ],
      holds: (x) => x < gap && near(first / x ** 2, second / (gap - x) ** 2),
      explanation: [
        'সমধর্মী আধানের মাঝখানে প্রাবল্য দুটি বিপরীতমুখী। দূরত্বের অনুপাত আধানের বর্গমূলের অনুপাতের সমান হলে এরা নাকচ হয়।',
        'Between like charges the two fields oppose. They cancel where the distances are in the ratio of the square roots of the charges.',
      ],
      steps: [
        tex`\frac{x}{${gap} - x} = \sqrt{\frac{${first}}{${second}}} = \frac{${p}}{${q}}`,
        tex`x = ${gap} \times \frac{${p}}{${p + q}}`,
      ],
    };
  }),
];
