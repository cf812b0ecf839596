import { near } from '../kit/numbers';
import type { Template } from '../kit/template';
import { quantity, tex } from './quantity';

export const modernPhysics: Template[] = [
  quantity('phy2-08', 'stopping-potential', 'medium', (random) => {
    const [nm, work] = [random.oneOf([124, 155, 200, 248, 310, 400]), random.int(20, 48) / 10];
    const photon = 1240 / nm;
    if (photon - work < 0.3) return null;
    return {
      text: [
        `${work} eV কার্যাপেক্ষকের ধাতুতে ${nm} nm তরঙ্গদৈর্ঘ্যের আলো পড়লে নিবৃত্তি বিভব কত? (hc = 1240 eV nm)`,
        `Light of ${nm} nm falls on a metal of work function ${work} eV. What is the stopping potential? (hc = 1240 eV nm)`,
      ],
      answer: photon - work,
      unit: 'V',
      slips: [
        photon + work,
        photon,
        work,
        (photon - work) / 2,
        photon - 2 * work,
        photon / 2 - work,
        (photon - work) / 1.6,
        (photon - work) / 10,
      ],
      holds: (volts) => near(1240 / (volts + work), nm),
      explanation: [
        'ফোটনের শক্তি থেকে কার্যাপেক্ষক বাদ দিলে সর্বোচ্চ গতিশক্তি থাকে; eV-এ তার মানই ভোল্টে নিবৃত্তি বিভব।',
        'Photon energy less the work function is the greatest kinetic energy. Its value in eV is the stopping potential in volts.',
      ],
      steps: [tex`E = \frac{1240}{${nm}} = ${photon}\,\mathrm{eV}`, `V_0 = ${photon} - ${work}`],
    };
  }),
  quantity('phy2-08', 'relativity', 'easy', (random) => {
    const [speed, factor] = random.oneOf([
      [0.6, 0.8],
      [0.8, 0.6],
    ] as const);
    const root = tex`\sqrt{1 - ${speed}^2} = ${factor}`;
    if (random.int(0, 1)) {
      const length = 5 * random.int(4, 40);
      return {
        text: [
          `স্থির অবস্থায় ${length} m লম্বা একটি মহাকাশযান তার দৈর্ঘ্য বরাবর পৃথিবীর সাপেক্ষে ${speed}c বেগে চলছে। পৃথিবী থেকে মাপা দৈর্ঘ্য কত?`,
          `A spacecraft ${length} m long at rest moves lengthwise past the Earth at ${speed}c. What length is measured from the Earth?`,
        ],
        answer: length * factor,
        unit: 'm',
        slips: [
          length / factor,
          length * speed,
          length,
          length * factor ** 2,
          length * (1 - speed),
        ],
        holds: (value) => near(value * Math.cosh(Math.atanh(speed)), length),
        explanation: [
          'গতির দিক বরাবর দৈর্ঘ্য সংকুচিত হয়; স্থির অবস্থার দৈর্ঘ্যই সবচেয়ে বড়।',
          'Length contracts along the direction of motion, so the rest length is the greatest.',
        ],
        steps: [tex`L = L_0\sqrt{1 - v^2/c^2}`, root, tex`L = ${length} \times ${factor}`],
      };
    }
    const time = 6 * random.int(1, 30);
    return {
      text: [
        `স্থির অবস্থায় একটি কণার গড় আয়ু ${time} ns। পরীক্ষাগারে ${speed}c বেগে চললে সেখানে মাপা গড় আয়ু কত?`,
        `A particle’s mean life at rest is ${time} ns. What is measured in a laboratory through which it moves at ${speed}c?`,
      ],
      answer: time / factor,
      unit: 'ns',
      slips: [time * factor, time / speed, time, time * speed, time / (1 - speed)],
      // The spacetime interval is the same in both frames.
      holds: (value) => near(value ** 2 - (speed * value) ** 2, time ** 2),
      explanation: [
        'গতিশীল ঘড়ি ধীরে চলে, তাই পরীক্ষাগারে মাপা আয়ু কণার নিজস্ব আয়ুর চেয়ে বেশি।',
        'A moving clock runs slow, so the laboratory measures a longer life than the particle’s own.',
      ],
      steps: [tex`t = \frac{t_0}{\sqrt{1 - v^2/c^2}}`, root, tex`t = \frac{${time}}{${factor}}`],
    };
  }),
];
