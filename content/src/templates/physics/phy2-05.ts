import { near } from '../kit/numbers';
import type { Template } from '../kit/template';
import { quantity, tex } from './quantity';

export const induction: Template[] = [
  quantity('phy2-05', 'transformer', 'easy', (random) => {
    const [few, ratio, current, stepsUp] = [
      50 * random.int(1, 8),
      random.oneOf([2, 4, 5, 10]),
      random.int(1, 8) / 2,
      random.int(0, 1) === 1,
    ];
    const [primary, secondary] = stepsUp ? [few, few * ratio] : [few * ratio, few];
    const gain = primary / secondary;
    return {
      text: [
        `একটি আদর্শ ট্রান্সফরমারের মুখ্য ও গৌণ কুণ্ডলীর পাকসংখ্যা যথাক্রমে ${primary} ও ${secondary}। মুখ্য কুণ্ডলীতে প্রবাহ ${current} A হলে গৌণ কুণ্ডলীতে কত?`,
        `An ideal transformer has ${primary} primary and ${secondary} secondary turns. The primary carries ${current} A. What is the secondary current?`,
      ],
      answer: current * gain,
      unit: 'A',
      slips: [
        current / gain,
        current,
        current * gain ** 2,
        current / gain ** 2,
        2 * current * gain,
        (current * gain) / 2,
        (current * gain) / 10,
      ],
      holds: (value) => near(220 * current, (220 / primary) * secondary * value),
      explanation: [
        'আদর্শ ট্রান্সফরমারে ক্ষমতা অপরিবর্তিত থাকে; তাই ভোল্টেজ যত গুণ বাড়ে, প্রবাহ তত গুণ কমে।',
        'An ideal transformer passes on all its power, so current falls by the factor by which voltage rises.',
      ],
      steps: ['I_pN_p = I_sN_s', tex`I_s = ${current} \times \frac{${primary}}{${secondary}}`],
    };
  }),
  quantity('phy2-05', 'self-induction', 'medium', (random) => {
    const [inductance, to, fall, ms] = [
      50 * random.int(1, 10),
      random.int(1, 4),
      random.int(2, 6),
      random.oneOf([10, 20, 50]),
    ];
    const [from, perAmpere] = [to + fall, inductance / ms];
    return {
      text: [
        `${inductance} mH স্বকীয় আবেশ গুণাঙ্কের কুণ্ডলীতে প্রবাহ ${ms / 1000} s-এ ${from} A থেকে সমহারে কমে ${to} A হলো। আবিষ্ট তড়িচ্চালক শক্তির মান কত?`,
        `The current in a ${inductance} mH coil falls steadily from ${from} A to ${to} A in ${ms / 1000} s. What is the size of the induced emf?`,
      ],
      answer: perAmpere * fall,
      unit: 'V',
      slips: [from, from + to, to, fall / 2, fall / 10, 2 * fall].map(
        (amperes) => perAmpere * amperes,
      ),
      holds: (emf) => near(inductance * from - emf * ms, inductance * to),
      explanation: [
        'আবিষ্ট তড়িচ্চালক শক্তি প্রবাহের মানের উপর নয়, প্রবাহের পরিবর্তনের হারের উপর নির্ভর করে।',
        'The induced emf depends on how fast the current changes, not on how large it is.',
      ],
      steps: [
        tex`E = L\frac{\Delta I}{\Delta t}`,
        tex`E = ${inductance / 1000} \times \frac{${from} - ${to}}{${ms / 1000}}`,
      ],
    };
  }),
];
