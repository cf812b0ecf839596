import { facts } from '../kit/facts';
import { near } from '../kit/numbers';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';
import { WHAT_IT_DOES } from './phrasing';

const airwayParts = facts({
  id: 'bio2-05-airway-parts',
  chapterId: 'bio2-05',
  difficulty: 'easy',
  ...WHAT_IT_DOES,
  rows: [
    [
      ['এপিগ্লটিস', 'The epiglottis'],
      ['গেলার সময় স্বরযন্ত্রের ওপর নেমে আসে', 'folds over the larynx in swallowing'],
      ['এটি তরুণাস্থির ঢাকনা।', 'It is a flap of cartilage.'],
    ],
    [
      ['স্বররজ্জু', 'A vocal cord'],
      ['কেঁপে শব্দ তৈরি করে', 'vibrates to make sound'],
      ['এটি স্বরযন্ত্রে থাকে।', 'It lies in the larynx.'],
    ],
    [
      ['সারফ্যাকট্যান্ট', 'Surfactant'],
      ['বায়ুথলির পৃষ্ঠটান কমায়', 'lowers surface tension in air sacs'],
      ['তাই বায়ুথলি চুপসে যায় না।', 'So the sacs do not collapse.'],
    ],
    [
      ['প্লুরার তরল', 'Pleural fluid'],
      ['ফুসফুসের বাইরের ঘর্ষণ কমায়', 'cuts friction outside the lungs'],
      ['এটি প্লুরার দুই স্তরের মাঝে থাকে।', 'It lies between the two pleural layers.'],
    ],
    [
      ['তরুণাস্থির বলয়', 'A cartilage ring'],
      ['ট্রাকিয়াকে খোলা রাখে', 'holds the trachea open'],
      ['এটি দেখতে C-এর মতো।', 'It is shaped like a C.'],
    ],
    [
      ['সিলিয়া', 'A cilium'],
      ['ধুলাসহ মিউকাস গলার দিকে ঠেলে', 'sweeps dusty mucus to the throat'],
      ['ধূমপানে এর নড়াচড়া থেমে যায়।', 'Smoking stops its beating.'],
    ],
    [
      ['গবলেট কোষ', 'A goblet cell'],
      ['মিউকাস ক্ষরণ করে', 'secretes mucus'],
      ['মিউকাসে ধুলা আটকে যায়।', 'Dust sticks to the mucus.'],
    ],
    [
      ['ডাস্ট কোষ', 'A dust cell'],
      ['বায়ুথলির জীবাণু গিলে ফেলে', 'engulfs germs in air sacs'],
      ['এটি ফুসফুসের ম্যাক্রোফেজ।', 'It is the lung’s macrophage.'],
    ],
    [
      ['কার্বনিক অ্যানহাইড্রেজ', 'Carbonic anhydrase'],
      ['CO₂ ও পানির বিক্রিয়া দ্রুত করে', 'speeds the reaction of CO₂ with water'],
      ['এটি লোহিত কণিকায় থাকে।', 'It is found in red cells.'],
    ],
    [
      ['মায়োগ্লোবিন', 'Myoglobin'],
      ['পেশিতে অক্সিজেন জমা রাখে', 'stores oxygen in muscle'],
      ['এর আসক্তি হিমোগ্লোবিনের চেয়ে বেশি।', 'Its affinity exceeds haemoglobin’s.'],
    ],
    [
      ['ফ্রেনিক স্নায়ু', 'The phrenic nerve'],
      ['মধ্যচ্ছদায় সংকেত পৌঁছে দেয়', 'carries signals to the diaphragm'],
      ['এটি ঘাড়ের সুষুম্নাকাণ্ড থেকে আসে।', 'It arises from the spinal cord in the neck.'],
    ],
    [
      ['বহিঃস্থ ইন্টারকোস্টাল পেশি', 'An external intercostal muscle'],
      ['পাঁজর ওপরে তোলে', 'lifts the ribs'],
      ['এতে বক্ষগহ্বর বড় হয়।', 'This enlarges the chest.'],
    ],
  ],
});

const alveolarVentilation = numeric({
  id: 'bio2-05-alveolar-ventilation',
  chapterId: 'bio2-05',
  difficulty: 'medium',
  pick: (random) => ({
    tidal: 50 * random.int(8, 13),
    dead: random.oneOf([120, 140, 150, 160]),
    rate: random.oneOf([10, 12, 14, 15, 16, 20]),
  }),
  answer: ({ tidal, dead, rate }) => (tidal - dead) * rate,
  slips: ({ tidal, dead, rate }) => [
    tidal * rate,
    (tidal + dead) * rate,
    dead * rate,
    tidal * rate - dead,
    (tidal - 2 * dead) * rate,
    ((tidal - dead) * rate) / 2,
  ],
  holds: ({ tidal, dead, rate }, value) => near(value / rate + dead, tidal),
  show: (value) => `${value} mL`,
  write: ({ tidal, dead, rate }, answer) => ({
    text: [
      `প্রতি শ্বাসে নেওয়া ${tidal} mL বাতাসের ${dead} mL শ্বাসনালিতেই থেকে যায়। মিনিটে ${rate} বার শ্বাস নিলে প্রতি মিনিটে কত তাজা বাতাস অ্যালভিওলাসে পৌঁছায়?`,
      `Of each ${tidal} mL breath, ${dead} mL stays in the airways. At ${rate} breaths a minute, how much fresh air reaches the alveoli each minute?`,
    ],
    explanation: [
      'শ্বাসনালির (ডেড স্পেস) বাতাস গ্যাস বিনিময়ে অংশ নেয় না, তাই প্রতিটি শ্বাস থেকে তা বাদ যায়।',
      'Air in the airways, the dead space, exchanges no gas, so it is taken off every breath.',
    ],
    detail: `${tidal} − ${dead} = ${tidal - dead} mL\n${tidal - dead} × ${rate} = ${answer} mL`,
  }),
});

export const zoology05: Template[] = [airwayParts, alveolarVentilation];
