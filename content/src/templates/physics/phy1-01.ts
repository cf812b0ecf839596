import { near, slopeAt } from '../kit/numbers';
import type { Template } from '../kit/template';
import { quantity, tex } from './quantity';

export const measurement: Template[] = [
  quantity('phy1-01', 'screw-gauge', 'easy', (random) => {
    const [pitch, divisions] = random.oneOf([
      [1, 100],
      [0.5, 50],
      [1, 50],
    ] as const);
    const [linear, circular] = [random.int(1, 8), random.int(12, 48)];
    const leastCount = pitch / divisions;
    const reading = linear + circular * leastCount;
    return {
      text: [
        `যান্ত্রিক ত্রুটিহীন একটি স্ক্রু গজের পিচ ${pitch} mm ও বৃত্তাকার স্কেলের ভাগসংখ্যা ${divisions}। রৈখিক স্কেলের পাঠ ${linear} mm ও বৃত্তাকার স্কেলের পাঠ ${circular} ভাগ হলে তারের ব্যাস কত?`,
        `A screw gauge with no zero error has a pitch of ${pitch} mm and ${divisions} circular divisions. It reads ${linear} mm on the linear scale and ${circular} divisions on the circular scale. What is the wire’s diameter?`,
      ],
      answer: reading,
      unit: 'mm',
      slips: [
        linear + circular / 50,
        linear + circular / 100,
        linear - circular * leastCount,
        linear + circular / 10,
        reading / 2,
        linear + (divisions - circular) * leastCount,
        linear,
        reading + pitch,
        reading + 2 * pitch,
      ],
      holds: (value) => near((value / pitch - linear / pitch) * 360, (circular * 360) / divisions),
      explanation: [
        'বৃত্তাকার স্কেলের এক ভাগের মান লঘিষ্ঠ গণন = পিচ ÷ ভাগসংখ্যা; এই বাড়তি অংশ রৈখিক পাঠের সাথে যোগ হয়।',
        'One circular division is the least count, pitch ÷ divisions. The circular reading adds to the linear one.',
      ],
      steps: [
        tex`\text{LC} = \frac{${pitch}}{${divisions}} = ${leastCount}\,\mathrm{mm}`,
        tex`d = ${linear} + ${circular} \times ${leastCount}`,
      ],
    };
  }),
  quantity('phy1-01', 'percentage-error', 'medium', (random) => {
    const [p, q, a, b, c] = [
      random.int(2, 3),
      random.int(2, 4),
      random.int(1, 3),
      random.int(1, 4) / 2,
      random.int(1, 2),
    ];
    const formula = tex`$X = \frac{a^${p}b}{c^${q}}$`;
    return {
      text: [
        `${formula} রাশিতে a, b ও c পরিমাপে ত্রুটি যথাক্রমে ${a}%, ${b}% ও ${c}%। X-এ সর্বোচ্চ ত্রুটি প্রায় কত?`,
        `In ${formula}, the errors in a, b and c are ${a}%, ${b}% and ${c}%. About what is the greatest error in X?`,
      ],
      answer: p * a + b + q * c,
      unit: '%',
      slips: [
        Math.abs(p * a + b - q * c),
        a + b + c,
        p * a + b + c,
        a + b + q * c,
        p * (a + b) + q * c,
        p * a + q * (b + c),
        (p + q) * (a + b + c),
        2 * (p * a + b + q * c),
      ],
      holds: (value) =>
        near(
          value,
          slopeAt((e) => ((1 + a * e) ** p * (1 + b * e)) / (1 - c * e) ** q, 0),
        ),
      explanation: [
        'প্রতিটি শতকরা ত্রুটিকে তার ঘাত দিয়ে গুণ করে যোগ করতে হয়। ত্রুটি যেকোনো দিকে হতে পারে, তাই হরের ত্রুটিও যোগ হয়।',
        'Multiply each percentage error by its power and add. An error can go either way, so the denominator’s adds too.',
      ],
      steps: [tex`e_X = ${p}e_a + e_b + ${q}e_c`, `e_X = ${p * a} + ${b} + ${q * c}`],
    };
  }),
];
