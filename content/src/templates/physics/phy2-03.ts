import { near } from '../kit/numbers';
import type { Template } from '../kit/template';
import { quantity, tex } from './quantity';

export const currentElectricity: Template[] = [
  quantity('phy2-03', 'terminal-voltage', 'easy', (random) => {
    const [current, load, internal] = [
      random.oneOf([0.5, 1.5, 2, 3]),
      random.int(3, 14),
      random.oneOf([0.5, 1, 2]),
    ];
    const emf = current * (load + internal);
    if (!Number.isInteger(emf * 2)) return null;
    return {
      text: [
        `${emf} V তড়িচ্চালক শক্তি ও ${internal} Ω অভ্যন্তরীণ রোধের ব্যাটারির সাথে ${load} Ω রোধ যুক্ত। ব্যাটারির প্রান্তীয় বিভব পার্থক্য কত?`,
        `A battery of emf ${emf} V and internal resistance ${internal} Ω is connected to ${load} Ω. What is its terminal voltage?`,
      ],
      answer: current * load,
      unit: 'V',
      slips: [
        emf,
        current * internal,
        emf + current * internal,
        emf - internal,
        current * (load - internal),
        emf / 2,
        emf + internal,
      ],
      holds: (v) => near((emf - v) / internal, v / load),
      explanation: [
        'তড়িচ্চালক শক্তির $Ir$ অংশ ব্যাটারির ভেতরেই খরচ হয়; বাকিটা বাইরের রোধে পাওয়া যায়।',
        'The part $Ir$ of the emf is lost inside the battery, and the rest appears across the load.',
      ],
      steps: [
        tex`I = \frac{${emf}}{${load} + ${internal}} = ${current}\,\mathrm{A}`,
        tex`V = IR = ${current} \times ${load}`,
      ],
    };
  }),
  quantity('phy2-03', 'shunt', 'medium', (random) => {
    const [times, shunt, limit] = [
      random.oneOf([4, 5, 6, 10, 11, 20]),
      random.int(2, 12),
      random.oneOf([2, 5, 10, 20]),
    ];
    const [coil, range] = [shunt * (times - 1), limit * times];
    return {
      text: [
        `${coil} Ω রোধের গ্যালভানোমিটার সর্বোচ্চ ${limit} mA মাপতে পারে। ${range} mA পর্যন্ত মাপতে কত রোধের শান্ট লাগবে?`,
        `A ${coil} Ω galvanometer reads up to ${limit} mA. What shunt lets it measure up to ${range} mA?`,
      ],
      answer: shunt,
      unit: 'Ω',
      slips: [
        coil / times,
        coil * (times - 1),
        coil / (times + 1),
        coil * times,
        shunt * times,
        coil / range,
        shunt / 2,
        shunt / 10,
      ],
      holds: (s) => near((range * s) / (s + coil), limit),
      explanation: [
        'শান্ট সমান্তরালে থেকে বাড়তি প্রবাহটুকু বহন করে; শান্ট ও গ্যালভানোমিটারের বিভব পার্থক্য সমান।',
        'The shunt, in parallel, carries the excess current at the same voltage as the galvanometer.',
      ],
      steps: ['I_gG = (I - I_g)S', tex`S = \frac{${limit} \times ${coil}}{${range} - ${limit}}`],
      shortcut: ['পাল্লা n গুণ করতে $S = G/(n - 1)$।', 'For n times the range, $S = G/(n - 1)$.'],
    };
  }),
];
