import { facts } from '../kit/facts';
import { inBangla, inBoth, inEnglish, type Template, type Words } from '../kit/template';
import { numeric } from '../numeric';
import { WHAT_IT_IS } from './phrasing';

const terms = facts({
  id: 'bio1-10-terms',
  chapterId: 'bio1-10',
  difficulty: 'medium',
  ...WHAT_IT_IS,
  rows: [
    [
      ['পার্থেনোজেনেসিস', 'Parthenogenesis'],
      ['অনিষিক্ত ডিম্বাণু থেকে ভ্রূণ হওয়া', 'the growth of an unfertilised egg into an embryo'],
      ['এতে পুং গ্যামেট লাগে না।', 'It needs no male gamete.'],
    ],
    [
      ['পার্থেনোকার্পি', 'Parthenocarpy'],
      ['নিষেক ছাড়া ফল হওয়া', 'the forming of fruit without fertilisation'],
      ['কলা এ জন্যই বীজহীন।', 'It is why bananas are seedless.'],
    ],
    [
      ['অ্যাপোস্পোরি', 'Apospory'],
      ['দেহকোষ থেকে সরাসরি ভ্রূণথলি হওয়া', 'the forming of an embryo sac from a body cell'],
      ['মায়োসিস হয় না বলে ভ্রূণথলি ডিপ্লয়েড।', 'With no meiosis, the sac is diploid.'],
    ],
    [
      ['সিনগ্যামি', 'Syngamy'],
      ['ডিম্বাণু ও পুং গ্যামেটের মিলন', 'the fusion of egg and male gamete'],
      ['এতে জাইগোট হয়।', 'It forms the zygote.'],
    ],
    [
      ['ত্রিমিলন', 'Triple fusion'],
      ['গৌণ নিউক্লিয়াস ও পুং গ্যামেটের মিলন', 'the fusion of secondary nucleus and male gamete'],
      ['এ থেকে সস্য হয়।', 'It gives rise to the endosperm.'],
    ],
    [
      ['ইমাস্কুলেশন', 'Emasculation'],
      ['কুঁড়ি থেকে পুংকেশর সরানো', 'the removal of stamens from a bud'],
      ['এতে স্বপরাগায়ন ঠেকানো যায়।', 'It prevents self-pollination.'],
    ],
    [
      ['ব্যাগিং', 'Bagging'],
      ['ফুলকে থলি দিয়ে ঢেকে রাখা', 'the covering of a flower'],
      ['এতে অবাঞ্ছিত পরাগ পড়ে না।', 'It keeps unwanted pollen out.'],
    ],
    [
      ['মাইক্রোস্পোরোজেনেসিস', 'Microsporogenesis'],
      ['মাতৃকোষ থেকে পরাগরেণু তৈরি', 'the forming of pollen from a mother cell'],
      ['এটি পরাগধানীতে ঘটে।', 'It happens in the anther.'],
    ],
    [
      ['মেগাস্পোরোজেনেসিস', 'Megasporogenesis'],
      ['মাতৃকোষ থেকে স্ত্রীরেণু তৈরি', 'the forming of female spores from a mother cell'],
      ['এটি ডিম্বকে ঘটে।', 'It happens in the ovule.'],
    ],
    [
      ['পলিএমব্রায়োনি', 'Polyembryony'],
      ['এক বীজে একাধিক ভ্রূণ থাকা', 'the presence of several embryos in a seed'],
      ['লেবুতে এটি দেখা যায়।', 'It is common in citrus.'],
    ],
    [
      ['গ্রাফটিং', 'Grafting'],
      ['এক গাছের ডাল অন্য গাছে জোড়া দেওয়া', 'the joining of a shoot to another plant'],
      ['দুটির ক্যাম্বিয়াম মিলে জোড়া লাগে।', 'The two cambia grow together.'],
    ],
    [
      ['হেটেরোসিস', 'Heterosis'],
      ['মাতাপিতার চেয়ে সংকরের বেশি সতেজতা', 'the greater vigour of a hybrid'],
      ['হাইব্রিড ধানের বেশি ফলন এর উদাহরণ।', 'The high yield of hybrid rice is an example.'],
    ],
  ],
});

/** `nuclei` lists the haploid sets of the nuclei that a cell descends from. */
const CELLS: { name: Words; inside: Words; sets: number; nuclei: number[] }[] = [
  { name: ['সহকারী কোষ', 'Synergid'], inside: ['সহকারী কোষে', 'a synergid'], sets: 1, nuclei: [1] },
  {
    name: ['প্রতিপাদ কোষ', 'Antipodal cell'],
    inside: ['প্রতিপাদ কোষে', 'an antipodal cell'],
    sets: 1,
    nuclei: [1],
  },
  {
    name: ['নিউসেলাস', 'Nucellus'],
    inside: ['নিউসেলাসের কোষে', 'a nucellus cell'],
    sets: 2,
    nuclei: [2],
  },
  { name: ['জাইগোট', 'Zygote'], inside: ['জাইগোটে', 'the zygote'], sets: 2, nuclei: [1, 1] },
  {
    name: ['সস্য', 'Endosperm'],
    inside: ['সস্যের কোষে', 'an endosperm cell'],
    sets: 3,
    nuclei: [1, 1, 1],
  },
];

const ploidy = numeric({
  id: 'bio1-10-ploidy',
  chapterId: 'bio1-10',
  difficulty: 'medium',
  pick(random) {
    const [known, asked] = [random.oneOf(CELLS), random.oneOf(CELLS)];
    return known.sets === asked.sets ? null : { known, asked, n: random.int(6, 24) };
  },
  answer: ({ asked, n }) => asked.sets * n,
  slips: ({ known, asked, n }) =>
    [known.sets, known.sets * asked.sets, 1, 2, 3, 4].map((sets) => sets * n),
  holds: ({ asked, n }, value) => asked.nuclei.reduce((left, sets) => left - sets * n, value) === 0,
  show: (value) => `${value}`,
  write: ({ known, asked, n }, answer) => ({
    text: [
      `একটি ডিপ্লয়েড আবৃতবীজী উদ্ভিদের ${inBangla(known.inside)} ${known.sets * n}টি ক্রোমোসোম আছে। এর ${inBangla(asked.inside)} কয়টি থাকবে?`,
      `In a diploid angiosperm, ${inEnglish(known.inside)} has ${known.sets * n} chromosomes. How many does ${inEnglish(asked.inside)} have?`,
    ],
    explanation: [
      'ভ্রূণথলির সহকারী ও প্রতিপাদ কোষ হ্যাপ্লয়েড, নিউসেলাস ও জাইগোট ডিপ্লয়েড, আর ত্রিমিলনে তৈরি সস্য ট্রিপ্লয়েড।',
      'Synergids and antipodals are haploid, the nucellus and zygote diploid, and the endosperm, made by triple fusion, triploid.',
    ],
    detail: inBoth(
      (say) =>
        `${say(known.name)}: ${known.sets} × n = ${known.sets * n}\nn = ${n}\n${say(asked.name)}: ${asked.sets} × ${n} = ${answer}`,
    ),
  }),
});

export const botany10: Template[] = [terms, ploidy];
