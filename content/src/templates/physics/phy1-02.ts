import { near } from '../kit/numbers';
import type { Template } from '../kit/template';
import { quantity, tex } from './quantity';

export const vectors: Template[] = [
  quantity('phy1-02', 'perpendicular', 'medium', (random) => {
    const [a, b, c, p, q] = [
      random.int(2, 6),
      random.int(2, 7),
      random.int(2, 5),
      random.int(2, 8),
      random.int(2, 6),
    ];
    const m = (b * q - a * p) / c;
    if (!Number.isInteger(m)) return null;
    const first = tex`$\vec{A} = ${a}\hat{i} + ${b}\hat{j} + ${c}\hat{k}$`;
    const second = tex`$\vec{B} = ${p}\hat{i} - ${q}\hat{j} + m\hat{k}$`;
    return {
      text: [
        `${first} ও ${second} পরস্পর লম্ব হলে $m$ কত?`,
        `${first} and ${second} are perpendicular. What is $m$?`,
      ],
      answer: m,
      unit: '',
      signed: true,
      slips: [
        -m,
        -(a * p + b * q) / c,
        m * c,
        (a * p + b * q) / c,
        -m * c,
        2 * m,
        (b * q) / c,
        b * q,
        -b * q,
      ],
      holds: (x) => near(Math.hypot(a + p, b - q, c + x), Math.hypot(a - p, b + q, c - x)),
      explanation: [
        'লম্ব ভেক্টরের মধ্যবর্তী কোণের কোসাইন শূন্য, তাই তাদের ডট গুণফল শূন্য।',
        'The cosine of a right angle is zero, so the dot product of perpendicular vectors is zero.',
      ],
      steps: [tex`\vec{A} \cdot \vec{B} = 0`, `${a * p} - ${b * q} + ${c}m = 0`, 'm'],
    };
  }),
  quantity('phy1-02', 'river', 'medium', (random) => {
    const [current, across, boat] = random.oneOf([
      [3, 4, 5],
      [4, 3, 5],
      [6, 8, 10],
      [8, 6, 10],
      [5, 12, 13],
      [9, 12, 15],
    ] as const);
    const width = 100 * random.int(2, 24);
    const bn = `${width} m চওড়া নদীতে স্রোতের বেগ ${current} km/h এবং স্থির পানিতে নৌকার বেগ ${boat} km/h।`;
    const en = `A river ${width} m wide flows at ${current} km/h. A boat does ${boat} km/h in still water.`;
    if (random.int(0, 1)) {
      return {
        text: [
          `${bn} ন্যূনতম সময়ে পার হলে নৌকাটি স্রোতের দিকে কতটা সরে যাবে?`,
          `${en} How far downstream does it drift when it crosses in the least time?`,
        ],
        answer: (width * current) / boat,
        unit: 'm',
        slips: [
          (width * current) / across,
          (width * boat) / current,
          (width * across) / boat,
          width,
          width / 2,
        ],
        holds: (drift) => near(Math.atan2(drift, width), Math.atan2(current, boat)),
        explanation: [
          'ন্যূনতম সময়ের জন্য নৌকা তীরের সাথে লম্বভাবে চালাতে হয়; ওই সময়ে স্রোত তাকে ভাটিতে সরিয়ে নেয়।',
          'For the least time the boat heads straight across, and the current carries it downstream for that long.',
        ],
        steps: [
          tex`t = \frac{d}{v},\quad x = ut`,
          tex`x = ${current} \times \frac{${width}}{${boat}}`,
        ],
      };
    }
    const minutesAt = (speed: number): number => (width * 0.06) / speed;
    return {
      text: [
        `${bn} ঠিক বিপরীত বিন্দুতে সোজাসুজি পৌঁছাতে কত সময় লাগবে?`,
        `${en} How long does it take to go straight to the point directly opposite?`,
      ],
      answer: minutesAt(across),
      unit: 'min',
      slips: [boat, current, boat - current, boat + current, across / 2].map(minutesAt),
      holds: (t) => near(Math.hypot(width / 1000, (current * t) / 60), (boat * t) / 60),
      explanation: [
        'নৌকার বেগের এক উপাংশ স্রোতকে নাকচ করে; বাকি লম্ব উপাংশই নদী পার করায়।',
        'One component of the boat’s velocity cancels the current. Only the other carries it across.',
      ],
      steps: [
        tex`w = \sqrt{${boat}^2 - ${current}^2} = ${across}\,\mathrm{km/h}`,
        tex`t = \frac{${width / 1000}}{${across}} \times 60`,
      ],
    };
  }),
];
