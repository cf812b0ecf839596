import { integrate, near } from '../kit/numbers';
import type { Template } from '../kit/template';
import { quantity, tex } from './quantity';

export const thermodynamics: Template[] = [
  quantity('phy2-01', 'carnot', 'medium', (random) => {
    const [hot, cold, heat] = [
      100 * random.int(5, 10),
      50 * random.int(6, 8),
      200 * random.int(3, 15),
    ];
    const work = heat * (1 - cold / hot);
    return {
      text: [
        `একটি কার্নো ইঞ্জিন ${hot - 273} °C ও ${cold - 273} °C তাপমাত্রার মধ্যে চলে এবং প্রতি চক্রে ${heat} J তাপ গ্রহণ করে। প্রতি চক্রে কাজ কত?`,
        `A Carnot engine runs between ${hot - 273} °C and ${cold - 273} °C and takes in ${heat} J each cycle. How much work does it do in a cycle?`,
      ],
      answer: work,
      unit: 'J',
      slips: [
        heat - work,
        10 * Math.round((heat * (1 - (cold - 273) / (hot - 273))) / 10),
        heat * (hot / cold - 1),
        work / 2,
        heat,
        (work * cold) / hot,
        work / 4,
      ],
      holds: (value) => near(heat / hot, (heat - value) / cold),
      explanation: [
        'কার্নো ইঞ্জিনের দক্ষতা $1 - T_2/T_1$, যেখানে তাপমাত্রা কেলভিনে। গৃহীত তাপের এই অংশই কাজ হয়।',
        'A Carnot engine turns the fraction $1 - T_2/T_1$ of its heat into work, with temperatures in kelvin.',
      ],
      steps: [
        tex`T_1 = ${hot}\,\mathrm{K},\quad T_2 = ${cold}\,\mathrm{K}`,
        tex`W = ${heat}\left(1 - \frac{${cold}}{${hot}}\right)`,
      ],
    };
  }),
  quantity('phy2-01', 'first-law', 'easy', (random) => {
    const [pressure, from, growth, ratio] = [
      20 * random.int(4, 15),
      random.int(2, 6),
      random.int(1, 3),
      random.oneOf([2.5, 3.5, 4]),
    ];
    const work = pressure * growth;
    const heat = work * ratio;
    return {
      text: [
        `${pressure} kPa স্থির চাপে ${heat} J তাপ দেওয়ায় একটি গ্যাসের আয়তন ${from} L থেকে ${from + growth} L হলো। অভ্যন্তরীণ শক্তি কত বাড়ল?`,
        `Given ${heat} J of heat at a constant ${pressure} kPa, a gas expands from ${from} L to ${from + growth} L. By how much does its internal energy rise?`,
      ],
      answer: heat - work,
      unit: 'J',
      slips: [
        heat + work,
        work,
        heat,
        heat - pressure * (from + growth),
        heat - 2 * work,
        heat - pressure * from,
        heat + pressure * (from + growth),
      ],
      holds: (value) =>
        near(value + integrate(() => pressure * 1000, from / 1000, (from + growth) / 1000), heat),
      explanation: [
        'প্রথম সূত্র অনুসারে দেওয়া তাপের একাংশ প্রসারণের কাজে যায়, বাকিটা অভ্যন্তরীণ শক্তি বাড়ায়।',
        'By the first law, part of the heat does the work of expansion and the rest raises the internal energy.',
      ],
      steps: [tex`W = P\Delta V = ${work}\,\mathrm{J}`, tex`\Delta U = ${heat} - ${work}`],
      shortcut: ['kPa × L = J, তাই একক বদলাতে হয় না।', 'kPa × L = J, so no units need converting.'],
    };
  }),
];
