import { facts } from '../kit/facts';
import { near } from '../kit/numbers';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';
import { bn, en, inTaka } from './amounts';

const chapterId = 'acc-01';

const accountClass = facts({
  id: 'acc-01-account-class',
  chapterId,
  difficulty: 'easy',
  ask: ['‘{term}’ কোন শ্রেণির হিসাব?', 'What class of account is ‘{term}’?'],
  askBack: ['কোনটি {fact} হিসাব?', 'Which is {fact} account?'],
  statement: ['‘{term}’ একটি {fact} হিসাব।', '‘{term}’ is {fact} account.'],
  rows: [
    [
      ['অগ্রিম প্রদত্ত বিমা', 'Prepaid insurance'],
      ['সম্পদ', 'an asset'],
      ['এর সুবিধা ভবিষ্যতে পাওয়া যাবে।', 'Its benefit is still to come.'],
    ],
    [
      ['প্রাপ্য নোট', 'Notes receivable'],
      ['সম্পদ', 'an asset'],
      ['এটি টাকা পাওয়ার লিখিত অধিকার।', 'It is a written right to money.'],
    ],
    [
      ['সুনাম', 'Goodwill'],
      ['সম্পদ', 'an asset'],
      ['ছোঁয়া না গেলেও এটি ভবিষ্যৎ সুবিধা দেয়।', 'It is intangible but brings future benefit.'],
    ],
    [
      ['অব্যবহৃত মনিহারি', 'Unused stationery'],
      ['সম্পদ', 'an asset'],
      ['ব্যবহারের পরেই এটি খরচ হয়।', 'It becomes an expense only when used.'],
    ],
    [
      ['অনুপার্জিত আয়', 'Unearned revenue'],
      ['দায়', 'a liability'],
      ['টাকা নেওয়া হয়েছে, সেবা দেওয়া বাকি।', 'The money is in but the service is owed.'],
    ],
    [
      ['বকেয়া বেতন', 'Salaries payable'],
      ['দায়', 'a liability'],
      ['এটি কর্মীদের দিতে হবে।', 'It is owed to employees.'],
    ],
    [
      ['ব্যাংক জমাতিরিক্ত', 'Bank overdraft'],
      ['দায়', 'a liability'],
      ['এটি ব্যাংকের কাছে দেনা।', 'It is owed to the bank.'],
    ],
    [
      ['প্রাপ্ত কমিশন', 'Commission earned'],
      ['আয়', 'a revenue'],
      ['এটি স্বত্ব বাড়ায়।', 'It increases equity.'],
    ],
    [
      ['বিনিয়োগের সুদ', 'Interest on investments'],
      ['আয়', 'a revenue'],
      ['এটি বিনিয়োগ থেকে অর্জিত।', 'The investments earn it.'],
    ],
    [
      ['বিক্রয়', 'Sales'],
      ['আয়', 'a revenue'],
      ['এটি মূল কাজ থেকে অর্জিত।', 'The main trade earns it.'],
    ],
    [
      ['অবচয়', 'Depreciation'],
      ['ব্যয়', 'an expense'],
      ['এটি সম্পদের মূল্যের ব্যবহৃত অংশ।', 'It is the used-up part of an asset’s cost.'],
    ],
    [
      ['বিক্রয় পরিবহন', 'Carriage outwards'],
      ['ব্যয়', 'an expense'],
      ['ক্রেতার কাছে পণ্য পৌঁছাতে এটি লাগে।', 'It is the cost of delivering goods.'],
    ],
    [
      ['কুঋণ', 'Bad debts'],
      ['ব্যয়', 'an expense'],
      ['এই পাওনা আর আদায় হবে না।', 'These debts will not be collected.'],
    ],
  ],
});

const profitFromCapital = numeric({
  id: 'acc-01-profit-from-capital',
  chapterId,
  difficulty: 'medium',
  pick(random) {
    const [opening, growth] = [random.int(5, 20) * 10000, random.int(25, 60) * 1000];
    const [drawings, added] = random.sample([4000, 5000, 6000, 8000, 10000, 12000], 2) as [
      number,
      number,
    ];
    return { opening, closing: opening + growth, drawings, added };
  },
  answer: ({ opening, closing, drawings, added }) => closing - opening + drawings - added,
  slips: ({ opening, closing, drawings, added }) => [
    closing - opening - drawings + added,
    closing - opening + drawings + added,
    closing - opening - drawings - added,
    closing - opening,
    closing - opening + drawings,
    closing - opening - added,
    drawings + added,
  ],
  holds: ({ opening, closing, drawings, added }, profit) =>
    opening + added + profit - drawings === closing,
  show: inTaka,
  write: ({ opening, closing, drawings, added }, profit) => ({
    text: [
      `প্রারম্ভিক মূলধন ${bn(opening)}, সমাপনী মূলধন ${bn(closing)}, উত্তোলন ${bn(drawings)} ও অতিরিক্ত মূলধন ${bn(added)} টাকা। নিট মুনাফা কত?`,
      `Opening capital is Tk ${en(opening)}, closing capital Tk ${en(closing)}, drawings Tk ${en(drawings)} and added capital Tk ${en(added)}. What is the net profit?`,
    ],
    explanation: [
      `মূলধনের বৃদ্ধির সাথে উত্তোলন যোগ ও অতিরিক্ত মূলধন বিয়োগ করতে হয়, কারণ এ দুটি ব্যবসায়ের আয়-ব্যয় নয়।`,
      `To the growth in capital add drawings and subtract added capital, since neither is income or expense.`,
    ],
    detail: [
      `মূলধন বৃদ্ধি ${bn(closing - opening)}\n${bn(closing - opening)} + ${bn(drawings)} − ${bn(added)} = ${bn(profit)}`,
      `Growth in capital: ${en(closing - opening)}\n${en(closing - opening)} + ${en(drawings)} − ${en(added)} = ${en(profit)}`,
    ],
  }),
});

const discounts = numeric({
  id: 'acc-01-discounts',
  chapterId,
  difficulty: 'hard',
  pick: (random) => ({
    list: random.int(1, 12) * 10000,
    trade: random.oneOf([10, 20, 25]),
    cash: random.int(2, 5),
  }),
  answer: ({ list, trade, cash }) => (list * (100 - trade) * (100 - cash)) / 10000,
  slips: ({ list, trade, cash }) =>
    [
      100 - trade - cash,
      100 - trade,
      100 - cash,
      100 - trade + cash,
      100 - trade - 2 * cash,
      100 - 2 * trade,
    ].map((percent) => (list * percent) / 100),
  holds: ({ list, trade, cash }, paid) =>
    near(paid / (1 - cash / 100) + (list * trade) / 100, list),
  show: inTaka,
  write({ list, trade, cash }, paid) {
    const invoice = (list * (100 - trade)) / 100;
    return {
      text: [
        `${bn(list)} টাকা তালিকামূল্যের পণ্য ${bn(trade)}% কারবারি বাট্টায় কেনা হলো। সময়মতো পরিশোধে ${bn(cash)}% নগদ বাট্টা পেলে কত দিতে হবে?`,
        `Goods listed at Tk ${en(list)} are bought at a ${en(trade)}% trade discount. With a ${en(cash)}% cash discount for prompt payment, how much is paid?`,
      ],
      explanation: [
        `নগদ বাট্টা ধরা হয় কারবারি বাট্টা বাদ দেওয়ার পরের মূল্যের ওপর।`,
        `Cash discount is worked on the price left after trade discount.`,
      ],
      detail: [
        `চালান মূল্য ${bn(invoice)}\nনগদ বাট্টা ${bn(invoice - paid)}\nপ্রদেয় ${bn(paid)}`,
        `Invoice price: ${en(invoice)}\nCash discount: ${en(invoice - paid)}\nPaid: ${en(paid)}`,
      ],
    };
  },
});

export const templates: Template[] = [accountClass, profitFromCapital, discounts];
