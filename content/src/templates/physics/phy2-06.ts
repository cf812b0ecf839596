import { near, num } from '../kit/numbers';
import type { Template } from '../kit/template';
import { quantity, tex } from './quantity';

export const geometricalOptics: Template[] = [
  quantity('phy2-06', 'convex-lens', 'medium', (random) => {
    const [f, u] = [random.int(4, 40), random.int(3, 90)];
    const v = (u * f) / Math.abs(u - f);
    if (!Number.isInteger(v) || v > 150) return null;
    const isReal = u > f;
    return {
      text: [
        `${f} cm ফোকাস দূরত্বের উত্তল লেন্স থেকে ${u} cm দূরে একটি বস্তু আছে। লেন্স থেকে প্রতিবিম্বের দূরত্বের মান কত?`,
        `An object is ${u} cm from a convex lens of focal length ${f} cm. How far from the lens is its image?`,
      ],
      answer: v,
      unit: 'cm',
      slips: [(u * f) / (u + f), u + f, Math.abs(u - f), 2 * f, u, f, u + v, 2 * v, v + f],
      // Newton's form, with both distances measured from the foci.
      holds: (value) => near((u - f) * ((isReal ? value : -value) - f), f * f),
      explanation: isReal
        ? [
            'বস্তু ফোকাসের বাইরে, তাই লেন্সের অপর পাশে বাস্তব প্রতিবিম্ব হয়। বাস্তব দূরত্ব ধনাত্মক ধরে লেন্সের সমীকরণ খাটাতে হয়।',
            'The object is beyond the focus, so a real image forms on the far side. Use the lens equation with real distances positive.',
          ]
        : [
            'বস্তু ফোকাসের ভেতরে, তাই প্রতিবিম্ব অবাস্তব ও বস্তুর পাশেই হয়; লেন্সের সমীকরণে v ঋণাত্মক আসে।',
            'The object is inside the focus, so the image is virtual and on the same side. The lens equation gives a negative v.',
          ],
      steps: [
        tex`\frac{1}{v} = \frac{1}{f} - \frac{1}{u} = \frac{1}{${f}} - \frac{1}{${u}}`,
        tex`|v| = \frac{${u} \times ${f}}{${Math.abs(u - f)}}`,
      ],
    };
  }),
  quantity('phy2-06', 'apparent-depth', 'easy', (random) => {
    const [index, seen] = [random.oneOf([1.2, 1.25, 1.4, 1.5, 1.6]), random.int(4, 40)];
    const depth = Number(num(index * seen));
    if (!Number.isInteger(depth * 2)) return null;
    return {
      text: [
        `${index} প্রতিসরাঙ্কের ${depth} cm গভীর তরলের তলায় একটি মুদ্রা আছে। খাড়া উপর থেকে দেখলে এটি কতটা উপরে উঠেছে মনে হবে?`,
        `A coin lies under ${depth} cm of a liquid of refractive index ${index}. Seen from straight above, how far does it seem raised?`,
      ],
      answer: depth - seen,
      unit: 'cm',
      slips: [
        seen,
        depth * (index - 1),
        depth * index,
        depth / 2,
        depth,
        (depth - seen) / index,
        (depth - seen) / 2,
        (depth - seen) * (index - 1),
        (depth - seen) / 4,
      ],
      // Snell's law for a ray close to the normal.
      holds: (rise) =>
        near(Math.sin(Math.atan2(1e-4, depth - rise)), index * Math.sin(Math.atan2(1e-4, depth))),
      explanation: [
        'আপাত গভীরতা = প্রকৃত গভীরতা ÷ প্রতিসরাঙ্ক। দুই গভীরতার পার্থক্যটুকুই মুদ্রাটি উঠেছে মনে হয়।',
        'Apparent depth is real depth ÷ refractive index. The coin seems raised by the difference between the two.',
      ],
      steps: [
        tex`d' = \frac{${depth}}{${index}} = ${seen}\,\mathrm{cm}`,
        `d - d' = ${depth} - ${seen}`,
      ],
    };
  }),
];
