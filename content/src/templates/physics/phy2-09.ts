import { near } from '../kit/numbers';
import type { Template } from '../kit/template';
import { quantity, tex } from './quantity';

export const nuclearPhysics: Template[] = [
  quantity('phy2-09', 'half-life', 'easy', (random) => {
    const [halfLife, count, left, asksLeft] = [
      random.int(2, 15),
      random.int(2, 5),
      random.int(2, 15),
      random.int(0, 1) === 1,
    ];
    const [start, days] = [left * 2 ** count, halfLife * count];
    const asked = (remaining: number): number => (asksLeft ? remaining : start - remaining);
    return {
      text: [
        `একটি তেজস্ক্রিয় আইসোটোপের অর্ধায়ু ${halfLife} দিন। এর ${start} mg থেকে ${days} দিনে কতটুকু ${asksLeft ? 'অক্ষত থাকবে' : 'ক্ষয় হবে'}?`,
        `An isotope has a half-life of ${halfLife} days. How much of ${start} mg ${asksLeft ? 'is left after' : 'decays in'} ${days} days?`,
      ],
      answer: asked(left),
      unit: 'mg',
      slips: [start - left, 2 * left, start / (2 * count), left / 2, start / count].map(asked),
      holds: (value) => near(asked(value), start * Math.exp((-Math.LN2 * days) / halfLife)),
      explanation: [
        'প্রতিটি অর্ধায়ুতে আগের অবশিষ্টের অর্ধেক ক্ষয় হয়, আদি পরিমাণের অর্ধেক নয়।',
        'Each half-life takes half of what is left, not half of the original amount.',
      ],
      steps: [
        tex`n = \frac{${days}}{${halfLife}} = ${count}`,
        asksLeft
          ? tex`m = \frac{${start}}{2^${count}}`
          : tex`\Delta m = ${start} - \frac{${start}}{2^${count}}`,
      ],
    };
  }),
  quantity('phy2-09', 'beta-count', 'medium', (random) => {
    const [mass, charge] = random.oneOf([
      [238, 92],
      [235, 92],
      [232, 90],
      [237, 93],
      [234, 92],
      [236, 92],
      [241, 94],
      [239, 94],
      [240, 94],
    ] as const);
    const alphas = random.int(3, 7);
    const betas = alphas - random.int(0, 2);
    const [endMass, endCharge] = [mass - 4 * alphas, charge - 2 * alphas + betas];
    const [from, to] = [
      tex`$^{${mass}}_{${charge}}\mathrm{X}$`,
      tex`$^{${endMass}}_{${endCharge}}\mathrm{Y}$`,
    ];
    return {
      text: [
        `ধরো, ${from} নিউক্লিয়াস কেবল আলফা ও বিটা (ইলেকট্রন) কণা নিঃসরণ করে ${to} হলো। কয়টি বিটা কণা বের হয়েছে?`,
        `Suppose a nucleus ${from} becomes ${to} by emitting only alpha and beta (electron) particles. How many beta particles are emitted?`,
      ],
      answer: betas,
      unit: '',
      slips: [
        alphas,
        charge - endCharge,
        2 * alphas,
        alphas + betas,
        betas + 1,
        betas - 1,
        betas - 2,
        betas - 3,
      ],
      // An alpha takes two neutrons away, and a beta turns one into a proton.
      holds: (value) => mass - charge - 2 * alphas - value === endMass - endCharge,
      explanation: [
        'ভরসংখ্যা কমে শুধু আলফায় (4 করে)। প্রতিটি আলফায় পারমাণবিক সংখ্যা 2 কমে, প্রতিটি বিটায় 1 বাড়ে।',
        'Only alphas change the mass number, by 4 each. An alpha lowers the atomic number by 2 and a beta raises it by 1.',
      ],
      steps: [
        tex`n_\alpha = \frac{${mass} - ${endMass}}{4} = ${alphas}`,
        tex`${charge} - ${2 * alphas} + n_\beta = ${endCharge}`,
        tex`n_\beta`,
      ],
    };
  }),
];
