import { near } from '../kit/numbers';
import type { Template } from '../kit/template';
import { quantity, tex } from './quantity';

export const waves: Template[] = [
  quantity('phy1-09', 'wave-speed', 'medium', (random) => {
    const [amplitude, k, speed] = [
      random.int(1, 8) / 100,
      random.oneOf([0.5, 2, 4, 5, 8]),
      10 * random.int(2, 16),
    ];
    const omega = k * speed;
    const wave = tex`$y = ${amplitude}\sin(${omega}t - ${k}x)$`;
    return {
      text: [
        `একটি অগ্রগামী তরঙ্গের সমীকরণ ${wave} (SI এককে)। তরঙ্গের বেগ কত?`,
        `A travelling wave is ${wave} in SI units. What is the wave’s speed?`,
      ],
      answer: speed,
      unit: 'm/s',
      slips: [amplitude * omega, omega, omega * k, speed / 2, speed * 2, speed / 10],
      holds: (v) => near(omega * 0.1 - k * (1 + v * 0.1), -k),
      explanation: [
        '$t$-এর সহগ $\\omega$ ও $x$-এর সহগ $k$; তরঙ্গবেগ $\\omega/k$। বিস্তার × $\\omega$ হলো কণার সর্বোচ্চ বেগ, তরঙ্গের নয়।',
        'The coefficient of $t$ is $\\omega$, that of $x$ is $k$, and the wave’s speed is $\\omega/k$. Amplitude × $\\omega$ is a particle’s top speed instead.',
      ],
      steps: [
        tex`\omega = ${omega},\quad k = ${k}`,
        tex`v = \frac{\omega}{k} = \frac{${omega}}{${k}}`,
      ],
    };
  }),
  quantity('phy1-09', 'beats', 'medium', (random) => {
    const [known, beats, rises, waxed] = [
      4 * random.int(60, 130),
      random.int(3, 7),
      random.int(0, 1) === 1,
      random.int(0, 1) === 1,
    ];
    const after = beats + (rises ? 1 : -1);
    const sign = rises === waxed ? -1 : 1;
    const [bn, en] = waxed
      ? ['B-এর বাহুতে সামান্য মোম লাগালে', 'A little wax on B']
      : ['B-এর বাহু সামান্য ঘষলে', 'Filing B slightly'];
    return {
      text: [
        `${known} Hz কম্পাঙ্কের সুরশলাকা A, সুরশলাকা B-এর সাথে সেকেন্ডে ${beats}টি বীট দেয়। ${bn} (কম্পাঙ্কের পরিবর্তন 2 Hz-এর কম) বীট হয় ${after}টি। B-এর আদি কম্পাঙ্ক কত?`,
        `Tuning fork A, of ${known} Hz, gives ${beats} beats a second with fork B. ${en} (a change of under 2 Hz) makes it ${after}. What was B’s frequency?`,
      ],
      answer: known + sign * beats,
      unit: 'Hz',
      slips: [known - sign * beats, known + sign * after, known - sign * after],
      holds: (f) =>
        Math.abs(f - known) === beats && Math.abs(f + (waxed ? -1 : 1) - known) === after,
      explanation: [
        `${waxed ? 'মোম লাগালে কম্পাঙ্ক কমে' : 'বাহু ঘষলে কম্পাঙ্ক বাড়ে'}। এতে A-এর সাথে পার্থক্য ${rises ? 'বেড়েছে' : 'কমেছে'}, তাই B-এর কম্পাঙ্ক A-এর চেয়ে ${sign > 0 ? 'বেশি' : 'কম'} ছিল।`,
        `${waxed ? 'Wax lowers' : 'Filing raises'} the frequency. That ${rises ? 'widened' : 'narrowed'} the gap from A, so B was ${sign > 0 ? 'above' : 'below'} A.`,
      ],
      steps: [tex`f_B = ${known} \pm ${beats}`, `f_B = ${known} ${sign > 0 ? '+' : '-'} ${beats}`],
    };
  }),
];
