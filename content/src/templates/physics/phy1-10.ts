import { near, num } from '../kit/numbers';
import type { Template } from '../kit/template';
import { quantity, tex } from './quantity';

export const idealGas: Template[] = [
  quantity('phy1-10', 'charles', 'easy', (random) => {
    const [from, rise, volume] = [
      random.oneOf([280, 300, 320, 350, 400]),
      10 * random.int(3, 30),
      random.int(2, 15),
    ];
    const to = from + rise;
    return {
      text: [
        `স্থির চাপে নির্দিষ্ট ভরের আদর্শ গ্যাসের আয়তন ${from - 273} °C-এ ${volume} L। ${to - 273} °C-এ আয়তন কত হবে?`,
        `A fixed mass of ideal gas fills ${volume} L at ${from - 273} °C. What is its volume at ${to - 273} °C and the same pressure?`,
      ],
      answer: (volume * to) / from,
      unit: 'L',
      slips: [
        Number(((volume * (to - 273)) / (from - 273)).toPrecision(3)),
        (volume * from) / to,
        (volume * rise) / from,
        volume,
        volume + (volume * to) / from,
        volume + (volume * rise) / 100,
        Number(((volume * to) / 273).toPrecision(3)),
      ],
      holds: (value) => near((value - volume) / rise, volume / from),
      explanation: [
        'চার্লসের সূত্রে আয়তন পরম তাপমাত্রার সমানুপাতিক, তাই আগে সেলসিয়াসকে কেলভিনে নিতে হয়।',
        'By Charles’s law volume is proportional to absolute temperature, so convert to kelvin first.',
      ],
      steps: [
        tex`T_1 = ${from}\,\mathrm{K},\quad T_2 = ${to}\,\mathrm{K}`,
        tex`V_2 = ${volume} \times \frac{${to}}{${from}}`,
      ],
    };
  }),
  quantity('phy1-10', 'rms-speed', 'medium', (random) => {
    const [speed, density] = [
      50 * random.int(6, 20),
      random.oneOf([0.3, 0.6, 0.9, 1.2, 1.5, 1.8, 2.4, 3, 3.6, 4.8, 6]),
    ];
    const pressure = (density * speed * speed) / 3000;
    if (!near(pressure * 2, Math.round(pressure * 2))) return null;
    return {
      text: [
        `${num(pressure)} kPa চাপে একটি আদর্শ গ্যাসের ঘনত্ব ${density} kg/m³। অণুগুলোর মূল গড় বর্গবেগ কত?`,
        `An ideal gas has a density of ${density} kg/m³ at ${num(pressure)} kPa. What is the rms speed of its molecules?`,
      ],
      answer: speed,
      unit: 'm/s',
      // Rounded to the key’s own step, so that the roundest option is no hint.
      slips: [1 / 3, 3, 2 / 3, 9, 1 / 9, 2].map(
        (factor) => 50 * Math.round((speed * Math.sqrt(factor)) / 50),
      ),
      holds: (c) => near((density * c * c) / 2, 1.5 * pressure * 1000),
      explanation: [
        'গতিতত্ত্বে চাপ = ঘনত্ব × গড় বর্গবেগ ÷ 3। চাপ প্যাসকেলে বসাতে হবে।',
        'In kinetic theory, pressure is density × mean square speed ÷ 3. The pressure must be in pascals.',
      ],
      steps: [
        tex`c = \sqrt{\frac{3P}{\rho}}`,
        tex`c = \sqrt{\frac{3 \times ${Math.round(pressure * 1000)}}{${density}}}`,
      ],
    };
  }),
];
