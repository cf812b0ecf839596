import { facts } from '../kit/facts';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';
import { WHAT_IT_DOES } from './phrasing';

const tools = facts({
  id: 'bio1-11-tools',
  chapterId: 'bio1-11',
  difficulty: 'medium',
  ...WHAT_IT_DOES,
  rows: [
    [
      ['রেস্ট্রিকশন এনজাইম', 'A restriction enzyme'],
      ['নির্দিষ্ট অনুক্রমে DNA কাটে', 'cuts DNA at a set sequence'],
      ['তাই একে আণবিক কাঁচি বলে।', 'Hence the name molecular scissors.'],
    ],
    [
      ['DNA লাইগেজ', 'DNA ligase'],
      ['DNA-র কাটা প্রান্ত জোড়া দেয়', 'seals cut ends of DNA'],
      ['এটি ফসফোডাইএস্টার বন্ধন গড়ে।', 'It forms phosphodiester bonds.'],
    ],
    [
      ['রিভার্স ট্রান্সক্রিপটেজ', 'Reverse transcriptase'],
      ['RNA ছাঁচ থেকে DNA বানায়', 'makes DNA from an RNA template'],
      ['এভাবে cDNA পাওয়া যায়।', 'This is how cDNA is obtained.'],
    ],
    [
      ['Taq পলিমারেজ', 'Taq polymerase'],
      ['PCR-এ DNA ছাঁচের অনুলিপি করে', 'copies a DNA template in PCR'],
      ['উচ্চ তাপেও এটি নষ্ট হয় না।', 'It survives high temperatures.'],
    ],
    [
      ['জেল ইলেক্ট্রোফোরেসিস', 'Gel electrophoresis'],
      ['আকার অনুযায়ী DNA-খণ্ড আলাদা করে', 'sorts DNA pieces by size'],
      ['ছোট খণ্ড বেশি দূর যায়।', 'Smaller pieces travel further.'],
    ],
    [
      ['জিন গান', 'A gene gun'],
      ['ধাতব কণার সঙ্গে কোষে DNA ছোড়ে', 'fires DNA into cells on metal particles'],
      ['এতে কোনো জীবন্ত বাহক লাগে না।', 'It needs no living vector.'],
    ],
    [
      ['অটোক্লেভ', 'An autoclave'],
      ['উচ্চ চাপের বাষ্পে জীবাণু মারে', 'kills microbes with pressurised steam'],
      ['সাধারণত 121°C তাপমাত্রা ব্যবহৃত হয়।', 'It usually runs at 121°C.'],
    ],
    [
      ['অ্যাগার', 'Agar'],
      ['আবাদ মাধ্যমকে জমাট করে', 'sets a culture medium'],
      ['এটি পুষ্টি নয়, অবলম্বন দেয়।', 'It gives support, not nutrition.'],
    ],
    [
      ['সেলুলেজ', 'Cellulase'],
      ['উদ্ভিদের কোষপ্রাচীর গলায়', 'digests plant cell walls'],
      ['এভাবে প্রোটোপ্লাস্ট পাওয়া যায়।', 'This is how protoplasts are obtained.'],
    ],
    [
      ['লাইসোজাইম', 'Lysozyme'],
      ['ব্যাকটেরিয়ার কোষপ্রাচীর গলায়', 'digests bacterial cell walls'],
      ['এটি পেপটিডোগ্লাইক্যান ভাঙে।', 'It breaks peptidoglycan.'],
    ],
    [
      ['সাইটোকাইনিন', 'Cytokinin'],
      ['ক্যালাসে বিটপ গজাতে উদ্দীপনা দেয়', 'makes a callus grow shoots'],
      ['অক্সিন বেশি হলে বরং মূল গজায়।', 'An excess of auxin gives roots instead.'],
    ],
    [
      ['ইন্টারফেরন', 'Interferon'],
      ['কোষকে ভাইরাস-প্রতিরোধী করে', 'makes cells resist viruses'],
      ['এই প্রোটিন এখন জিন প্রকৌশলে তৈরি হয়।', 'This protein is now made by genetic engineering.'],
    ],
  ],
});

const restrictionFragments = numeric({
  id: 'bio1-11-restriction-fragments',
  chapterId: 'bio1-11',
  difficulty: 'hard',
  pick: (random) => ({ ringSites: random.int(2, 12), lineSites: random.int(2, 12) }),
  answer: ({ ringSites, lineSites }) => ringSites + lineSites + 1,
  slips: (_, answer) => [
    answer - 1,
    answer + 1,
    2 * (answer - 1),
    answer - 2,
    answer + 2,
    answer - 3,
  ],
  // Each cut makes two ends, the linear DNA starts with two, and each piece has two.
  holds: ({ ringSites, lineSites }, pieces) => 2 * pieces === 2 * (ringSites + lineSites) + 2,
  show: (value) => `${value}`,
  write: ({ ringSites, lineSites }, answer) => ({
    text: [
      `একটি বৃত্তাকার প্লাজমিডে EcoRI-এর ${ringSites}টি এবং একটি রৈখিক DNA-তে ${lineSites}টি কর্তনস্থল আছে। সব স্থানে কাটলে মোট কয়টি খণ্ড হবে?`,
      `A circular plasmid has ${ringSites} EcoRI sites and a linear DNA has ${lineSites}. How many pieces result in all if every site is cut?`,
    ],
    explanation: [
      'বৃত্তাকার DNA প্রথম কর্তনে কেবল খুলে যায়, তাই খণ্ড কর্তনের সমান। রৈখিক DNA-তে খণ্ড একটি বেশি।',
      'The first cut only opens a ring, so its pieces equal its cuts. A linear DNA gives one piece more.',
    ],
    detail: [
      `প্লাজমিড: ${ringSites}\nরৈখিক DNA: ${lineSites} + 1 = ${lineSites + 1}\nমোট ${answer}`,
      `Plasmid: ${ringSites}\nLinear DNA: ${lineSites} + 1 = ${lineSites + 1}\nTotal ${answer}`,
    ],
  }),
});

export const botany11: Template[] = [tools, restrictionFragments];
