import { facts } from '../kit/facts';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';

const pathogens = facts({
  id: 'bio1-04-pathogens',
  chapterId: 'bio1-04',
  difficulty: 'easy',
  ask: ['{term} কোন রোগ ঘটায়?', '{term} causes which disease?'],
  askBack: ['{fact} রোগের জীবাণু কোনটি?', 'What causes {fact}?'],
  statement: ['{term} {fact} ঘটায়।', '{term} causes {fact}.'],
  rows: [
    [
      'Vibrio cholerae',
      ['কলেরা', 'cholera'],
      ['এর বিষে অন্ত্র থেকে প্রচুর পানি বেরিয়ে যায়।', 'Its toxin draws water into the gut.'],
    ],
    [
      'Salmonella typhi',
      ['টাইফয়েড', 'typhoid'],
      ['এটি দূষিত খাদ্য ও পানিতে ছড়ায়।', 'It spreads in dirty food and water.'],
    ],
    [
      'Clostridium tetani',
      ['ধনুষ্টংকার', 'tetanus'],
      ['এর বিষে পেশির খিঁচুনি হয়।', 'Its toxin causes muscle spasms.'],
    ],
    [
      'Bordetella pertussis',
      ['হুপিং কাশি', 'whooping cough'],
      ['এটি শ্বাসনালির ব্যাকটেরিয়া।', 'It is a bacterium of the airways.'],
    ],
    [
      'Xanthomonas oryzae',
      ['ধানের ব্লাইট', 'rice blight'],
      ['এই ব্যাকটেরিয়া পাতার জাইলেম আটকে দেয়।', 'This bacterium blocks the leaf xylem.'],
    ],
    [
      'Mycobacterium leprae',
      ['কুষ্ঠ', 'leprosy'],
      ['এটি ত্বক ও স্নায়ু আক্রমণ করে।', 'It attacks skin and nerves.'],
    ],
    [
      'Treponema pallidum',
      ['সিফিলিস', 'syphilis'],
      ['এটি প্যাঁচানো ব্যাকটেরিয়া।', 'It is a spiral bacterium.'],
    ],
    ['Yersinia pestis', ['প্লেগ', 'plague'], ['ইঁদুরের গায়ের ফ্লি এটি ছড়ায়।', 'Rat fleas spread it.']],
    [
      ['ভ্যারিওলা ভাইরাস', 'Variola virus'],
      ['গুটিবসন্ত', 'smallpox'],
      ['টিকায় এই DNA ভাইরাস নির্মূল হয়েছে।', 'Vaccination wiped out this DNA virus.'],
    ],
    [
      ['রুবিওলা ভাইরাস', 'Rubeola virus'],
      ['হাম', 'measles'],
      ['এই RNA ভাইরাস হাঁচি-কাশিতে ছড়ায়।', 'This RNA virus spreads by coughs.'],
    ],
    [
      ['র‍্যাবিস ভাইরাস', 'Rabies virus'],
      ['জলাতঙ্ক', 'rabies'],
      ['আক্রান্ত প্রাণীর কামড়ে এটি ছড়ায়।', 'Bites of infected animals spread it.'],
    ],
    [
      'Plasmodium vivax',
      ['ম্যালেরিয়া', 'malaria'],
      ['এই প্রোটোজোয়া লোহিত কণিকা ভাঙে।', 'This protozoan bursts red cells.'],
    ],
  ],
});

const binaryFission = numeric({
  id: 'bio1-04-binary-fission',
  chapterId: 'bio1-04',
  difficulty: 'medium',
  pick: (random) => ({
    start: 10 * random.int(1, 10),
    period: random.oneOf([15, 20, 25, 30, 40]),
    rounds: random.int(3, 6),
  }),
  answer: ({ period, rounds }) => period * rounds,
  slips: ({ period, rounds }, answer) => [
    period * 2 ** rounds,
    answer + period,
    answer - period,
    answer * 2,
    answer - 2 * period,
    period,
  ],
  holds({ start, period, rounds }, minutes) {
    let count = start;
    for (let clock = period; clock <= minutes; clock += period) count += count;
    return count === start * 2 ** rounds;
  },
  show: (value) => [`${value} মিনিট`, `${value} minutes`],
  write: ({ start, period, rounds }, answer) => ({
    text: [
      `একটি ব্যাকটেরিয়ার প্রতি ${period} মিনিটে দ্বিবিভাজন হয়। ${start}টি থেকে ${start * 2 ** rounds}টি হতে কত সময় লাগবে?`,
      `A bacterium divides every ${period} minutes. How long do ${start} cells take to become ${start * 2 ** rounds}?`,
    ],
    explanation: [
      'প্রতি প্রজন্মে সংখ্যা দ্বিগুণ হয়, তাই কতবার দ্বিগুণ হলো তা গুনতে হয়।',
      'The number doubles in each generation, so count the doublings.',
    ],
    detail: [
      `${start * 2 ** rounds} ÷ ${start} = $2^{${rounds}}$\nসময় = ${rounds} × ${period} = ${answer} মিনিট`,
      `${start * 2 ** rounds} ÷ ${start} = $2^{${rounds}}$\nTime = ${rounds} × ${period} = ${answer} minutes`,
    ],
  }),
});

export const botany04: Template[] = [pathogens, binaryFission];
