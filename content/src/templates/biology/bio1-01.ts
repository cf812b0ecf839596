import { facts } from '../kit/facts';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';
import { WHAT_IT_DOES } from './phrasing';

const organelles = facts({
  id: 'bio1-01-organelles',
  chapterId: 'bio1-01',
  difficulty: 'easy',
  ...WHAT_IT_DOES,
  rows: [
    [
      ['মাইটোকন্ড্রিয়ন', 'A mitochondrion'],
      ['সবাত শ্বসনে শক্তি মুক্ত করে', 'releases energy by aerobic respiration'],
      ['ক্রেবস চক্রের এনজাইম এতেই থাকে।', 'It holds the Krebs cycle enzymes.'],
    ],
    [
      ['রাইবোসোম', 'A ribosome'],
      ['সাইটোসলে পেপটাইড বন্ধন গড়ে', 'forms peptide bonds in the cytosol'],
      ['এটি mRNA পড়ে প্রোটিন বানায়।', 'It reads mRNA to build protein.'],
    ],
    [
      ['লাইসোসোম', 'A lysosome'],
      ['জীর্ণ অঙ্গাণু হজম করে', 'digests worn-out organelles'],
      ['এটি আর্দ্রবিশ্লেষী এনজাইমে ভরা।', 'It is full of hydrolytic enzymes.'],
    ],
    [
      ['গলজি বডি', 'The Golgi body'],
      ['ক্ষরণের প্রোটিন মোড়কজাত করে', 'packs proteins for secretion'],
      ['এর কিনারা থেকে ক্ষরণ থলি বের হয়।', 'Secretory vesicles bud from its edges.'],
    ],
    [
      ['ক্লোরোপ্লাস্ট', 'A chloroplast'],
      ['আলোর শক্তিতে খাদ্য বানায়', 'makes food with light energy'],
      ['এর থাইলাকয়েডে ক্লোরোফিল থাকে।', 'Its thylakoids hold chlorophyll.'],
    ],
    [
      ['সেন্ট্রিওল', 'A centriole'],
      ['অ্যাস্টার গঠনে অংশ নেয়', 'helps to form the aster'],
      ['প্রাণিকোষ বিভাজনে এটি মেরুতে থাকে।', 'It lies at the pole of a dividing animal cell.'],
    ],
    [
      ['নিউক্লিওলাস', 'The nucleolus'],
      ['নিউক্লিয়াসে rRNA তৈরি করে', 'makes rRNA in the nucleus'],
      ['রাইবোসোমের উপএকক এখানে গড়ে ওঠে।', 'Ribosomal subunits are assembled there.'],
    ],
    [
      ['পারঅক্সিসোম', 'A peroxisome'],
      ['ক্যাটালেজ দিয়ে H₂O₂ ভাঙে', 'breaks H₂O₂ with catalase'],
      ['এতে বিষাক্ত H₂O₂ পানি ও অক্সিজেন হয়।', 'Toxic H₂O₂ becomes water and oxygen.'],
    ],
    [
      ['প্লাজমোডেজমা', 'A plasmodesma'],
      ['পাশের কোষের সাইটোপ্লাজম যুক্ত করে', 'links the cytoplasm of two cells'],
      ['এটি কোষপ্রাচীর ভেদ করা সূক্ষ্ম পথ।', 'It is a fine channel through the wall.'],
    ],
    [
      ['টনোপ্লাস্ট', 'The tonoplast'],
      ['কোষগহ্বর ঘিরে রাখে', 'encloses the vacuole'],
      ['এই ঝিল্লি কোষরসকে আলাদা রাখে।', 'This membrane keeps the cell sap apart.'],
    ],
    [
      ['অ্যামাইলোপ্লাস্ট', 'An amyloplast'],
      ['আলুর কন্দে শ্বেতসার জমায়', 'stores starch in a potato tuber'],
      ['এটি এক ধরনের বর্ণহীন প্লাস্টিড।', 'It is a kind of colourless plastid.'],
    ],
    [
      ['ক্রোমোপ্লাস্ট', 'A chromoplast'],
      ['পাকা টমেটোকে লাল করে', 'makes a ripe tomato red'],
      ['এতে ক্যারোটিনয়েড জমা থাকে।', 'It stores carotenoids.'],
    ],
  ],
});

const PARTNER = { A: 'T', T: 'A', G: 'C', C: 'G' } as const;
const BASES = ['A', 'T', 'G', 'C'] as const;

const chargaff = numeric({
  id: 'bio1-01-chargaff',
  chapterId: 'bio1-01',
  difficulty: 'medium',
  pick(random) {
    const known = random.oneOf(BASES);
    const asked = random.oneOf(BASES.filter((base) => base !== known && base !== PARTNER[known]));
    return { known, asked, share: random.int(12, 38) };
  },
  answer: ({ share }) => 50 - share,
  slips: ({ share }) => [
    share,
    100 - 2 * share,
    100 - share,
    2 * share,
    25,
    Math.round((50 - share) / 2),
    Math.round(share / 2),
    Math.abs(50 - 2 * share),
  ],
  holds: ({ share }, value) => share + share + value + value === 100,
  show: (value) => `${value}%`,
  write: ({ known, asked, share }, answer) => ({
    text: [
      `একটি দ্বিসূত্রক DNA-র মোট ক্ষারকের ${share}% হলো ${known}। এতে ${asked} কত শতাংশ?`,
      `In a double-stranded DNA, ${share}% of the bases are ${known}. What percentage are ${asked}?`,
    ],
    explanation: [
      'A কেবল T-এর সঙ্গে এবং G কেবল C-এর সঙ্গে জোড় বাঁধে, তাই A = T ও G = C।',
      'A pairs only with T, and G only with C, so A = T and G = C.',
    ],
    detail: `${known} + ${PARTNER[known]} = ${2 * share}%\n${asked} + ${PARTNER[asked]} = ${2 * answer}%\n${asked} = ${answer}%`,
    shortcut: [
      'জোড় বাঁধে না এমন দুটি ক্ষারকের যোগফল 50%।',
      'Two bases that do not pair add up to 50%.',
    ],
  }),
});

export const botany01: Template[] = [organelles, chargaff];
