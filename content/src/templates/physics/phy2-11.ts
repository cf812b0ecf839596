import { near } from '../kit/numbers';
import type { Template } from '../kit/template';
import { quantity, tex } from './quantity';

export const astronomy: Template[] = [
  quantity('phy2-11', 'hubble', 'medium', (random) => {
    const [hubble, distance] = [random.oneOf([60, 66, 70, 72, 75]), 10 * random.int(2, 30)];
    const shift = Number(((hubble * distance) / 3e5).toPrecision(3));
    if (!near(shift * 3e5, hubble * distance)) return null;
    const light = tex`$c = 3 \times 10^5$ km/s`;
    return {
      text: [
        `একটি গ্যালাক্সির আলোর লোহিত সরণ z = ${shift}। হাবল ধ্রুবক ${hubble} km/s প্রতি Mpc ধরলে গ্যালাক্সিটির দূরত্ব প্রায় কত? (${light})`,
        `A galaxy’s light has a redshift z = ${shift}. With a Hubble constant of ${hubble} km/s per Mpc, about how far away is it? (${light})`,
      ],
      answer: distance,
      unit: 'Mpc',
      slips: [distance / 3, distance * 10, distance / 10, distance * 2, distance / 2, distance * 3],
      holds: (value) => near((hubble * value) / 3e5, shift),
      explanation: [
        'ছোট লোহিত সরণে দূরে সরার বেগ $v = zc$; হাবলের সূত্রে এই বেগ দূরত্বের সমানুপাতিক।',
        'At a small redshift the speed of recession is $v = zc$, and by Hubble’s law it is proportional to distance.',
      ],
      steps: [
        tex`v = zc = ${hubble * distance}\,\mathrm{km/s}`,
        tex`d = \frac{v}{H} = \frac{${hubble * distance}}{${hubble}}`,
      ],
    };
  }),
  quantity('phy2-11', 'black-hole', 'easy', (random) => {
    const [first, second] = [random.int(4, 12), random.int(5, 40)];
    if (second <= first) return null;
    const [radius, ratio] = [3 * first, second / first];
    return {
      text: [
        `${first} সৌরভরের একটি কৃষ্ণবিবরের শোয়ার্জশিল্ড ব্যাসার্ধ প্রায় ${radius} km। ${second} সৌরভরের কৃষ্ণবিবরের ক্ষেত্রে তা প্রায় কত?`,
        `A black hole of ${first} solar masses has a Schwarzschild radius of about ${radius} km. About what is it for ${second} solar masses?`,
      ],
      answer: radius * ratio,
      unit: 'km',
      slips: [
        radius * ratio ** 2,
        radius / ratio,
        Math.round(radius * Math.sqrt(ratio)),
        6 * second,
        1.5 * second,
        radius,
        radius + 3 * second,
      ],
      // Both have the same escape velocity at the horizon.
      holds: (value) => near(Math.sqrt(second / value), Math.sqrt(first / radius)),
      explanation: [
        'যে ব্যাসার্ধে মুক্তিবেগ আলোর বেগের সমান তা $2GM/c^2$, অর্থাৎ ভরের সমানুপাতিক।',
        'Escape velocity reaches the speed of light at the radius $2GM/c^2$, which is proportional to mass.',
      ],
      steps: [tex`R_s \propto M`, tex`R_s = ${radius} \times \frac{${second}}{${first}}`],
    };
  }),
];
