import { near } from '../kit/numbers';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';
import { bn, en, inTaka } from './amounts';

const chapterId = 'acc-02';

const straightLine = numeric({
  id: 'acc-02-straight-line',
  chapterId,
  difficulty: 'easy',
  pick(random) {
    const [years, fitting] = [random.oneOf([4, 5, 8, 10]), random.int(1, 3) * 2000];
    const scrap = random.int(4, 8) * 2000;
    return { years, fitting, scrap, price: random.int(6, 25) * 1000 * years + scrap - fitting };
  },
  answer: ({ price, fitting, scrap, years }) => (price + fitting - scrap) / years,
  slips: ({ price, fitting, scrap, years }) =>
    [
      price - scrap,
      price + fitting,
      price + fitting + scrap,
      price - fitting - scrap,
      price - 2 * scrap,
      price + scrap,
    ].map((amount) => amount / years),
  holds: ({ price, fitting, scrap, years }, charge) => price + fitting - charge * years === scrap,
  show: inTaka,
  write: ({ price, fitting, scrap, years }, charge) => ({
    text: [
      `যন্ত্রের দাম ${bn(price)}, সংস্থাপন ব্যয় ${bn(fitting)} ও ভগ্নাবশেষ মূল্য ${bn(scrap)} টাকা; আয়ুষ্কাল ${bn(years)} বছর। সরলরৈখিক পদ্ধতিতে বার্ষিক অবচয় কত?`,
      `A machine costs Tk ${en(price)} plus Tk ${en(fitting)} to install, lasts ${en(years)} years and has a scrap value of Tk ${en(scrap)}. What is its yearly straight-line depreciation?`,
    ],
    explanation: [
      `সংস্থাপনসহ মোট মূল্য থেকে ভগ্নাবশেষ বাদ দিয়ে আয়ুষ্কাল দিয়ে ভাগ করতে হয়।`,
      `Take scrap value from the installed cost and divide by the life.`,
    ],
    detail: [
      `${bn(price)} + ${bn(fitting)} − ${bn(scrap)} = ${bn(charge * years)}\n${bn(charge * years)} ÷ ${bn(years)} = ${bn(charge)}`,
      `${en(price)} + ${en(fitting)} − ${en(scrap)} = ${en(charge * years)}\n${en(charge * years)} ÷ ${en(years)} = ${en(charge)}`,
    ],
  }),
});

const reducingBalance = numeric({
  id: 'acc-02-reducing-balance',
  chapterId,
  difficulty: 'hard',
  pick: (random) => ({ cost: random.int(2, 30) * 20000, rate: random.oneOf([10, 15, 20, 25, 30]) }),
  answer: ({ cost, rate }) => (cost * (100 - rate) ** 2) / 10000,
  slips: ({ cost, rate }, value) =>
    [
      (cost * (100 - 2 * rate)) / 100,
      (cost * (100 - rate)) / 100,
      cost - value,
      (cost * (100 - rate) ** 3) / 1e6,
      cost - (cost * rate * (100 - rate)) / 10000,
      cost - (cost * rate ** 2) / 10000,
    ].filter(Number.isInteger),
  holds: ({ cost, rate }, value) =>
    near(
      [1, 2].reduce((left) => left - (left * rate) / 100, cost),
      value,
    ),
  show: inTaka,
  write({ cost, rate }, value) {
    const first = (cost * rate) / 100;
    return {
      text: [
        `${bn(cost)} টাকার সম্পদে ক্রমহ্রাসমান জের পদ্ধতিতে বার্ষিক ${bn(rate)}% অবচয় ধরা হয়। দুই বছর পর পুস্তকমূল্য কত?`,
        `An asset costing Tk ${en(cost)} is depreciated at ${en(rate)}% a year on the reducing balance. What is its book value after two years?`,
      ],
      explanation: [
        `দ্বিতীয় বছরের অবচয় ধরা হয় প্রথম বছর শেষের পুস্তকমূল্যের ওপর।`,
        `The second year’s charge is worked on the book value left after the first.`,
      ],
      detail: [
        `প্রথম বছর: ${bn(cost)} − ${bn(first)} = ${bn(cost - first)}\nদ্বিতীয় বছর: ${bn(cost - first)} − ${bn(cost - first - value)} = ${bn(value)}`,
        `Year 1: ${en(cost)} − ${en(first)} = ${en(cost - first)}\nYear 2: ${en(cost - first)} − ${en(cost - first - value)} = ${en(value)}`,
      ],
    };
  },
});

const costOfSales = numeric({
  id: 'acc-02-cost-of-sales',
  chapterId,
  difficulty: 'medium',
  pick: (random) => ({
    opening: random.int(10, 30) * 1000,
    purchases: random.int(6, 20) * 10000,
    carriage: random.int(2, 6) * 1000,
    delivery: random.int(1, 5) * 1500,
    closing: random.int(10, 30) * 1000,
  }),
  answer: ({ opening, purchases, carriage, closing }) => opening + purchases + carriage - closing,
  slips: ({ opening, carriage, delivery, closing }, cost) => [
    cost + delivery,
    cost - carriage,
    cost + 2 * (closing - opening),
    cost + closing,
    cost - 2 * carriage,
    cost - opening,
    cost + 2 * closing,
  ],
  holds: ({ opening, purchases, carriage, closing }, cost) =>
    cost + closing - opening === purchases + carriage,
  show: inTaka,
  write: ({ opening, purchases, carriage, delivery, closing }, cost) => ({
    text: [
      `প্রারম্ভিক মজুদ ${bn(opening)}, ক্রয় ${bn(purchases)}, ক্রয় পরিবহন ${bn(carriage)}, বিক্রয় পরিবহন ${bn(delivery)} ও সমাপনী মজুদ ${bn(closing)} টাকা। বিক্রীত পণ্যের ব্যয় কত?`,
      `In taka, opening inventory is ${en(opening)}, purchases ${en(purchases)}, carriage inwards ${en(carriage)}, carriage outwards ${en(delivery)} and closing inventory ${en(closing)}. What is the cost of goods sold?`,
    ],
    explanation: [
      `ক্রয় পরিবহন পণ্যের ব্যয়ের অংশ; বিক্রয় পরিবহন পরিচালন ব্যয়, তাই এখানে আসে না।`,
      `Carriage inwards is part of the goods’ cost; carriage outwards is an operating expense and stays out.`,
    ],
    detail: [
      `${bn(opening)} + ${bn(purchases)} + ${bn(carriage)} − ${bn(closing)} = ${bn(cost)}`,
      `${en(opening)} + ${en(purchases)} + ${en(carriage)} − ${en(closing)} = ${en(cost)}`,
    ],
  }),
});

export const templates: Template[] = [straightLine, reducingBalance, costOfSales];
