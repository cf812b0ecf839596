import { integrate, near } from '../kit/numbers';
import type { Template } from '../kit/template';
import { quantity, tex } from './quantity';

export const magnetism: Template[] = [
  quantity('phy2-04', 'force-on-wire', 'easy', (random) => {
    const [cm, current, field, angle] = [
      10 * random.int(2, 8),
      random.int(2, 10),
      random.int(2, 8) / 10,
      random.oneOf([30, 90]),
    ];
    const [full, sine] = [(cm * current * field) / 100, angle === 30 ? 0.5 : 1];
    const radians = (angle * Math.PI) / 180;
    return {
      text: [
        `${cm} cm লম্বা সোজা তারে ${current} A প্রবাহ চলছে। তারটি ${field} T সুষম চৌম্বক ক্ষেত্রের সাথে ${angle}° কোণে থাকলে এর উপর বল কত?`,
        `A straight wire ${cm} cm long carries ${current} A at ${angle}° to a uniform field of ${field} T. What is the force on it?`,
      ],
      answer: full * sine,
      unit: 'N',
      slips: [
        full,
        full / 2,
        full * 2,
        full * sine * 100,
        full * sine * 10,
        (full * sine) / 2,
        (full * sine) / 10,
        (full * sine) / 4,
      ],
      holds: (force) =>
        near(
          force,
          (cm / 100) * current * Math.sqrt(field ** 2 - (field * Math.cos(radians)) ** 2),
        ),
      explanation: [
        'চৌম্বক ক্ষেত্রের শুধু তারের সাথে লম্ব উপাংশই বল দেয়। দৈর্ঘ্য মিটারে বসাতে হবে।',
        'Only the part of the field perpendicular to the wire exerts a force. The length must be in metres.',
      ],
      steps: [
        tex`F = IlB\sin\theta`,
        tex`= ${current} \times ${cm / 100} \times ${field} \times ${sine}`,
        'F',
      ],
    };
  }),
  quantity('phy2-04', 'coil-field', 'medium', (random) => {
    const [turns, current, cm] = [
      10 * random.int(1, 10),
      random.int(1, 6),
      random.oneOf([2, 4, 5, 10, 20]),
    ];
    const field = (turns * current * 0.02) / cm;
    const radius = tex`$${cm}\pi$`;
    return {
      text: [
        `${radius} cm ব্যাসার্ধের ${turns} পাকের বৃত্তাকার কুণ্ডলীতে ${current} A প্রবাহ চললে কেন্দ্রে চৌম্বক ক্ষেত্র কত? ($\\mu_0 = 4\\pi \\times 10^{-7}$ T m/A)`,
        `A circular coil of ${turns} turns and radius ${radius} cm carries ${current} A. What is the field at its centre? ($\\mu_0 = 4\\pi \\times 10^{-7}$ T m/A)`,
      ],
      answer: field,
      unit: 'mT',
      slips: [field * 2, field / 2, field * 10, field / turns, field * 4, field / 10],
      holds(value) {
        const r = (cm * Math.PI) / 100;
        return near(
          value / 1000,
          integrate(() => (1e-7 * current) / r ** 2, 0, 2 * Math.PI * r * turns),
        );
      },
      explanation: [
        'কুণ্ডলীর প্রতিটি অংশ কেন্দ্রে একই দিকে ক্ষেত্র তৈরি করে, তাই সব পাকের ক্ষেত্র যোগ হয়।',
        'Every piece of the coil makes a field in the same direction at the centre, so the turns add.',
      ],
      steps: [
        tex`B = \frac{\mu_0NI}{2r}`,
        tex`= \frac{4\pi \times 10^{-7} \times ${turns} \times ${current}}{2 \times ${cm / 100}\pi}\,\mathrm{T}`,
        'B',
      ],
    };
  }),
];
