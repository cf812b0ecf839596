import { near } from '../kit/numbers';
import type { Template } from '../kit/template';
import { quantity, tex } from './quantity';

export const electronics: Template[] = [
  quantity('phy2-10', 'emitter-current', 'medium', (random) => {
    const [gain, base] = [
      random.oneOf([19, 24, 39, 49, 59, 79, 99, 149, 199]),
      10 * random.int(1, 12),
    ];
    const collector = (gain * base) / 1000;
    const emitter = collector + base / 1000;
    return {
      text: [
        `সাধারণ নিঃসারক বিন্যাসে একটি ট্রানজিস্টরের প্রবাহ লাভ β = ${gain} এবং পীঠ প্রবাহ ${base} μA। নিঃসারক প্রবাহ কত?`,
        `A common-emitter transistor has a current gain β = ${gain} and a base current of ${base} μA. What is the emitter current?`,
      ],
      answer: emitter,
      unit: 'mA',
      slips: [
        collector,
        collector - base / 1000,
        emitter * 10,
        emitter / 10,
        emitter + base / 1000,
        2 * collector,
        2 * emitter,
      ],
      holds: (value) => near(collector / value, gain / (gain + 1)),
      explanation: [
        'সংগ্রাহক প্রবাহ পীঠ প্রবাহের β গুণ, আর নিঃসারক এই দুই প্রবাহের যোগফল বহন করে।',
        'The collector current is β times the base current, and the emitter carries the sum of the two.',
      ],
      steps: [tex`I_E = I_C + I_B = (\beta + 1)I_B`, tex`I_E = ${gain + 1} \times ${base / 1000}`],
    };
  }),
  quantity('phy2-10', 'binary', 'easy', (random) => {
    const value = random.int(19, 190);
    const bits = [...value.toString(2)];
    const places = bits.flatMap((bit, at) => (bit === '1' ? [2 ** (bits.length - 1 - at)] : []));
    if (places.length < 2 || places.length > 5) return null;
    const numeral = `$(${bits.join('')})_2$`;
    return {
      text: [
        `বাইনারি সংখ্যা ${numeral} এর দশমিক মান কত?`,
        `What is the binary number ${numeral} in decimal?`,
      ],
      answer: value,
      unit: '',
      slips: [
        parseInt([...bits].reverse().join(''), 2),
        2 * value,
        value - places.at(-1)!,
        value + 2,
        Math.floor(value / 2),
        value - 2,
        value + 4,
      ],
      holds: (option) => option === bits.reduce((sum, bit) => 2 * sum + Number(bit), 0),
      explanation: [
        'ডান দিক থেকে স্থানীয় মান 1, 2, 4, 8, …; যেসব স্থানে 1 আছে তাদের মান যোগ করতে হয়।',
        'From the right the places are worth 1, 2, 4, 8, … Add those that hold a 1.',
      ],
      steps: [places.join(' + ')],
    };
  }),
];
