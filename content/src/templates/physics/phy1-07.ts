import { near, sci } from '../kit/numbers';
import type { Template } from '../kit/template';
import { quantity, tex } from './quantity';

export const propertiesOfMatter: Template[] = [
  quantity('phy1-07', 'extension', 'medium', (random) => {
    const [length, area, force, modulus] = [
      random.int(2, 6),
      random.oneOf([0.5, 2, 4]),
      50 * random.int(1, 6),
      random.oneOf([1e11, 2e11]),
    ];
    const mm = (force * length * 1e9) / (area * modulus);
    if (force / area > 200) return null;
    return {
      text: [
        `${length} m লম্বা ও ${area} mm² প্রস্থচ্ছেদের তারের ইয়ং-এর গুণাঙ্ক $${sci(modulus)}$ Pa। ${force} N টানে এর দৈর্ঘ্য কত বাড়বে?`,
        `A wire ${length} m long and ${area} mm² in cross-section has a Young’s modulus of $${sci(modulus)}$ Pa. How far does a pull of ${force} N stretch it?`,
      ],
      answer: mm,
      unit: 'mm',
      slips: [mm * area, mm / length, mm * 10, mm / 10, mm / area, mm / 2, mm * 2],
      holds: (value) => near(force / (area * 1e-6) / (value / 1000 / length), modulus),
      explanation: [
        'ইয়ং-এর গুণাঙ্ক = পীড়ন ÷ বিকৃতি। ক্ষেত্রফল m²-এ নিতে হবে: 1 mm² = $10^{-6}$ m²।',
        'Young’s modulus is stress ÷ strain. The area must be in m²: 1 mm² = $10^{-6}$ m².',
      ],
      steps: [
        tex`l = \frac{FL}{AY}`,
        tex`= \frac{${force} \times ${length}}{${sci(area * 1e-6)} \times ${sci(modulus)}}\,\mathrm{m}`,
        'l',
      ],
    };
  }),
  quantity('phy1-07', 'terminal-velocity', 'hard', (random) => {
    const [k, speed] = [random.int(2, 5), random.int(2, 30) / 2];
    const count = k ** 3;
    return {
      text: [
        `${count}টি অভিন্ন ক্ষুদ্র ফোঁটার প্রতিটি একটি সান্দ্র মাধ্যমে ${speed} mm/s অন্তবেগে পড়ছে। এরা মিলে একটি ফোঁটা হলে অন্তবেগ কত হবে? (স্টোকসের সূত্র প্রযোজ্য)`,
        `Each of ${count} identical droplets falls through a viscous medium at a terminal velocity of ${speed} mm/s. What is it once they merge into one drop? (Stokes’ law applies)`,
      ],
      answer: speed * k * k,
      unit: 'mm/s',
      slips: [
        speed * k,
        speed * count,
        speed,
        2 * speed * k,
        speed / k,
        2 * speed * k * k,
        speed * k ** 4,
      ],
      // Drag, proportional to radius × speed, carries the weight of all the droplets.
      holds: (value) => near(Math.cbrt(count) * value, count * speed),
      explanation: [
        'মোট আয়তন একই থাকে, তাই ব্যাসার্ধ বাড়ে ফোঁটার সংখ্যার ঘনমূল গুণ; অন্তবেগ ব্যাসার্ধের বর্গের সমানুপাতিক।',
        'Volume is conserved, so the radius grows by the cube root of the count. Terminal velocity goes as the radius squared.',
      ],
      steps: [tex`R^3 = ${count}r^3,\quad R = ${k}r`, tex`v = ${k}^2 \times ${speed}`],
    };
  }),
];
