import { facts } from '../kit/facts';
import { near, num } from '../kit/numbers';
import { inBangla, inBoth, inEnglish, type Template, type Words } from '../kit/template';
import { numeric } from '../numeric';
import { WHAT_IT_IS } from './phrasing';

const ecologyTerms = facts({
  id: 'bio1-12-ecology-terms',
  chapterId: 'bio1-12',
  difficulty: 'easy',
  ...WHAT_IT_IS,
  rows: [
    [
      ['পপুলেশন', 'A population'],
      ['এক এলাকার একই প্রজাতির সব জীব', 'all members of one species in an area'],
      ['এরা নিজেদের মধ্যে প্রজনন করে।', 'They breed among themselves.'],
    ],
    [
      ['জীবসম্প্রদায়', 'A community'],
      ['এক এলাকার সব প্রজাতির জীবের সমষ্টি', 'the organisms of all species in an area'],
      ['এতে জড় উপাদান ধরা হয় না।', 'It leaves out the non-living parts.'],
    ],
    [
      ['নিশ', 'A niche'],
      ['বাস্তুতন্ত্রে একটি প্রজাতির ভূমিকা', 'the role of a species in its ecosystem'],
      ['খাদ্য, স্থান ও সময় মিলে এটি ঠিক হয়।', 'Food, place and timing define it.'],
    ],
    [
      ['ইকোটোন', 'An ecotone'],
      ['দুই বাস্তুতন্ত্রের সংযোগ অঞ্চল', 'the border zone of two ecosystems'],
      ['এখানে দুই দিকের প্রজাতিই মেলে।', 'Species of both sides meet there.'],
    ],
    [
      ['এন্ডেমিক প্রজাতি', 'An endemic species'],
      ['কেবল একটি অঞ্চলে সীমাবদ্ধ প্রজাতি', 'a species native to one region only'],
      ['আবাস হারালে এর আর আশ্রয় থাকে না।', 'If that habitat goes, it has no other.'],
    ],
    [
      ['হ্যালোফাইট', 'A halophyte'],
      ['লোনা মাটিতে অভিযোজিত উদ্ভিদ', 'a plant adapted to salty soil'],
      ['হ্যালো মানে লবণ; যেমন সুন্দরী।', 'Halo means salt; sundri is one.'],
    ],
    [
      ['জেরোফাইট', 'A xerophyte'],
      ['মরুভূমিতে অভিযোজিত উদ্ভিদ', 'a plant adapted to deserts'],
      ['জেরো মানে শুষ্ক; যেমন ফণীমনসা।', 'Xero means dry; prickly pear is one.'],
    ],
    [
      ['এপিফাইট', 'An epiphyte'],
      ['অন্য গাছে আশ্রিত স্বভোজী উদ্ভিদ', 'a self-feeding plant perched on another'],
      ['এপি মানে ওপরে; যেমন রাস্না।', 'Epi means upon; the orchid Vanda is one.'],
    ],
    [
      ['মিউচুয়ালিজম', 'Mutualism'],
      ['দুই পক্ষেরই লাভের সম্পর্ক', 'a relation in which both sides gain'],
      ['যেমন মৌমাছি ও ফুল।', 'Bees and flowers are an example.'],
    ],
    [
      ['কমেনসালিজম', 'Commensalism'],
      [
        'একের লাভ, অন্যের লাভ-ক্ষতিহীন সম্পর্ক',
        'a relation that helps one and leaves the other unaffected',
      ],
      ['যেমন হাঙর ও রেমোরা মাছ।', 'The shark and remora are an example.'],
    ],
    [
      ['পরজীবিতা', 'Parasitism'],
      ['পোষকের ক্ষতি করে বাঁচার সম্পর্ক', 'a relation in which one lives at its host’s cost'],
      ['যেমন স্বর্ণলতা ও তার পোষক।', 'Dodder on its host is an example.'],
    ],
    [
      ['ইউট্রোফিকেশন', 'Eutrophication'],
      ['জলাশয়ে অতিরিক্ত পুষ্টি জমা', 'the over-enrichment of a water body'],
      ['এতে শৈবাল বেড়ে পরে অক্সিজেন কমে যায়।', 'Algae bloom, and oxygen then runs short.'],
    ],
  ],
});

const CHAINS: Words[][] = [
  [
    ['ঘাস', 'grass'],
    ['ফড়িং', 'grasshopper'],
    ['ব্যাঙ', 'frog'],
    ['সাপ', 'snake'],
  ],
  [
    ['ধান', 'rice'],
    ['ইঁদুর', 'rat'],
    ['সাপ', 'snake'],
    ['বাজপাখি', 'hawk'],
  ],
  [
    ['শৈবাল', 'algae'],
    ['জুপ্লাঙ্কটন', 'zooplankton'],
    ['মাছ', 'fish'],
    ['বক', 'heron'],
  ],
];

const energyFlow = numeric({
  id: 'bio1-12-energy-flow',
  chapterId: 'bio1-12',
  difficulty: 'medium',
  pick: (random) => ({
    chain: random.oneOf(CHAINS),
    steps: random.int(2, 3),
    energy: 1000 * random.int(2, 60),
  }),
  answer: ({ energy, steps }) => energy / 10 ** steps,
  slips: ({ energy, steps }) =>
    [
      10 ** (steps + 1),
      10 ** (steps - 1),
      10 ** steps / 9,
      10 ** (steps + 2),
      10 ** (steps - 2),
      10 ** steps * 2,
    ].map((divisor) => energy / divisor),
  holds({ energy, steps }, value) {
    let left = energy;
    for (let step = 0; step < steps; step++) left -= 0.9 * left;
    return near(left, value);
  },
  show: (value) => `${num(value)} kJ`,
  write({ chain, steps, energy }) {
    const [bn, en] = [chain.map(inBangla), chain.map(inEnglish)];
    return {
      text: [
        `${bn.join(' → ')} খাদ্যশৃঙ্খলে উৎপাদকে ${energy} kJ শক্তি জমা আছে। দশ শতাংশ নিয়মে ${bn[steps]} কত শক্তি পাবে?`,
        `In the food chain ${en.join(' → ')}, the producer stores ${energy} kJ. By the ten per cent law, how much reaches the ${en[steps]}?`,
      ],
      explanation: [
        'প্রতি ধাপে মাত্র 10% শক্তি পরের স্তরে যায়; বাকিটা শ্বসনে ও বর্জ্যে হারায়।',
        'Only 10% passes on at each step; the rest is lost in respiration and waste.',
      ],
      detail: inBoth((say) =>
        chain
          .slice(0, steps + 1)
          .map((name, level) => `${say(name)}: ${energy / 10 ** level} kJ`)
          .join('\n'),
      ),
      shortcut: ['যতটি তীর পার হবে, ততটি শূন্য কাটো।', 'Drop one zero for each arrow crossed.'],
    };
  },
});

export const botany12: Template[] = [ecologyTerms, energyFlow];
