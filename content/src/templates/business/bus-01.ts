import { facts } from '../kit/facts';
import { near } from '../kit/numbers';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';
import { bn, en, inTaka } from '../accounting/amounts';

const chapterId = 'bus-01';

const industry = facts({
  id: 'bus-01-industry',
  chapterId,
  difficulty: 'easy',
  ask: ['{term} কোন শিল্পের অন্তর্গত?', 'Which kind of industry is {term}?'],
  askBack: ['কোনটি {fact} শিল্পের কাজ?', 'Which belongs to {fact} industry?'],
  statement: ['{term} {fact} শিল্পের কাজ।', 'The work of {term} belongs to {fact} industry.'],
  rows: [
    [
      ['নার্সারিতে চারা উৎপাদন', 'raising seedlings'],
      ['প্রজনন', 'genetic'],
      ['এতে উদ্ভিদের বংশ বাড়ানো হয়।', 'It multiplies plants.'],
    ],
    [
      ['হ্যাচারিতে পোনা উৎপাদন', 'hatching fish fry'],
      ['প্রজনন', 'genetic'],
      ['এতে প্রাণীর বংশ বাড়ানো হয়।', 'It multiplies animals.'],
    ],
    [
      ['খনি থেকে কয়লা তোলা', 'mining coal'],
      ['নিষ্কাশন', 'extractive'],
      ['সম্পদ সরাসরি প্রকৃতি থেকে আসে।', 'It takes wealth straight from nature.'],
    ],
    [
      ['সমুদ্র থেকে মাছ ধরা', 'fishing at sea'],
      ['নিষ্কাশন', 'extractive'],
      ['এ মাছ চাষ করা নয়, আহরণ করা।', 'The fish are gathered, not bred.'],
    ],
    [
      ['ভূগর্ভ থেকে গ্যাস তোলা', 'drawing natural gas'],
      ['নিষ্কাশন', 'extractive'],
      ['সম্পদ সরাসরি প্রকৃতি থেকে আসে।', 'It takes wealth straight from nature.'],
    ],
    [
      ['নদীর ওপর সেতু বানানো', 'building a bridge'],
      ['নির্মাণ', 'construction'],
      ['এতে স্থায়ী কাঠামো গড়ে ওঠে।', 'It puts up a fixed structure.'],
    ],
    [
      ['বাঁধ বানানো', 'building a dam'],
      ['নির্মাণ', 'construction'],
      ['এতে স্থায়ী কাঠামো গড়ে ওঠে।', 'It puts up a fixed structure.'],
    ],
    [
      ['আখ থেকে চিনি বানানো', 'making sugar from cane'],
      ['প্রস্তুত', 'manufacturing'],
      ['কাঁচামালের রূপ বদলায়।', 'It changes the form of a raw material.'],
    ],
    [
      ['সুতা থেকে কাপড় বোনা', 'weaving cloth'],
      ['প্রস্তুত', 'manufacturing'],
      ['কাঁচামাল ব্যবহারযোগ্য পণ্য হয়।', 'It turns material into a usable product.'],
    ],
    [
      ['হাসপাতাল চালানো', 'running a hospital'],
      ['সেবা', 'service'],
      ['এতে বস্তু নয়, সুবিধা দেওয়া হয়।', 'It supplies a benefit, not a good.'],
    ],
    [
      ['আবাসিক হোটেল চালানো', 'running a hotel'],
      ['সেবা', 'service'],
      ['এতে বস্তু নয়, সুবিধা দেওয়া হয়।', 'It supplies a benefit, not a good.'],
    ],
  ],
});

const document = facts({
  id: 'bus-01-document',
  chapterId,
  difficulty: 'medium',
  ask: ['{term} কী?', 'What is the {term}?'],
  askBack: ['কোনটি {fact}?', 'Which is {fact}?'],
  statement: ['{term} হলো {fact}।', 'The {term} is {fact}.'],
  rows: [
    [
      ['স্মারকলিপি', 'memorandum of association'],
      ['কোম্পানির উদ্দেশ্য ও ক্ষমতার মূল দলিল', 'the charter of a company’s objects'],
      ['এর বাইরে কোম্পানি কাজ করতে পারে না।', 'The company cannot act beyond it.'],
    ],
    [
      ['পরিমেল নিয়মাবলি', 'set of articles of association'],
      ['কোম্পানির অভ্যন্তরীণ পরিচালনার বিধি', 'a company’s internal rulebook'],
      ['এটি স্মারকলিপির অধীন।', 'It is subject to the memorandum.'],
    ],
    [
      ['বিবরণপত্র', 'prospectus'],
      ['জনগণকে শেয়ার কেনার আহ্বান', 'a public invitation to buy shares'],
      ['প্রাইভেট কোম্পানি এটি প্রচার করতে পারে না।', 'A private company cannot issue one.'],
    ],
    [
      ['নিবন্ধনপত্র', 'certificate of incorporation'],
      ['কোম্পানির আইনগত জন্মের প্রমাণ', 'proof of a company’s legal birth'],
      ['নিবন্ধক এটি দেন।', 'The registrar issues it.'],
    ],
    [
      ['শেয়ার সনদ', 'share certificate'],
      ['কোম্পানিতে মালিকানার প্রমাণ', 'proof of ownership in a company'],
      ['ধারক লভ্যাংশ পান।', 'Its holder receives dividends.'],
    ],
    [
      ['ঋণপত্র (ডিবেঞ্চার)', 'debenture'],
      ['কোম্পানির দীর্ঘমেয়াদি দেনার স্বীকৃতি', 'proof of a company’s long-term debt'],
      ['ধারক পাওনাদার, মালিক নন।', 'Its holder is a creditor, not an owner.'],
    ],
    [
      ['অংশীদারি চুক্তিপত্র', 'partnership deed'],
      ['অংশীদারদের সম্মত লিখিত শর্ত', 'the written terms between partners'],
      ['এটি বিরোধ মেটাতে সাহায্য করে।', 'It helps settle disputes.'],
    ],
    [
      ['ট্রেড লাইসেন্স', 'trade licence'],
      ['স্থানীয় সরকারের দেওয়া ব্যবসায়ের অনুমতি', 'a local authority’s permit to trade'],
      ['পৌরসভার মতো প্রতিষ্ঠান এটি দেয়।', 'A body such as a municipality issues it.'],
    ],
    [
      ['প্রত্যয়পত্র', 'letter of credit'],
      ['আমদানি মূল্য পরিশোধে ব্যাংকের নিশ্চয়তা', 'a bank’s promise to pay for imports'],
      ['এতে রপ্তানিকারকের ঝুঁকি কমে।', 'It lowers the exporter’s risk.'],
    ],
    [
      ['বহনপত্র', 'bill of lading'],
      ['জাহাজে পণ্য বোঝাইয়ের রসিদ', 'a receipt for goods shipped'],
      ['এটি দেখিয়ে পণ্য খালাস হয়।', 'The goods are released against it.'],
    ],
    [
      ['অগ্নিবিমাপত্র', 'fire insurance policy'],
      ['ক্ষতিপূরণের চুক্তির দলিল', 'a contract to make good a loss'],
      ['বিনিময়ে প্রিমিয়াম দিতে হয়।', 'A premium is paid for it.'],
    ],
  ],
});

const dividend = numeric({
  id: 'bus-01-dividend',
  chapterId,
  difficulty: 'medium',
  pick: (random) => ({
    shares: random.int(2, 20) * 100,
    face: random.oneOf([10, 100]),
    premium: random.oneOf([1.5, 2, 3, 4]),
    rate: random.oneOf([5, 8, 10, 12, 15, 20]),
  }),
  answer: ({ shares, face, rate }) => (shares * face * rate) / 100,
  slips: ({ shares, face, premium }, dividend) =>
    [
      dividend * premium,
      dividend * (premium - 1),
      shares * face,
      dividend / 2,
      dividend / 10,
      dividend / 4,
    ].filter(Number.isInteger),
  holds: ({ shares, face, rate }, dividend) => near(dividend / shares / face, rate / 100),
  show: inTaka,
  write: ({ shares, face, premium, rate }, dividend) => ({
    text: [
      `${bn(face)} টাকা অভিহিত মূল্যের ${bn(shares)}টি শেয়ার প্রতিটি ${bn(face * premium)} টাকায় কেনা হলো। কোম্পানি ${bn(rate)}% নগদ লভ্যাংশ দিলে করপূর্ব লভ্যাংশ কত?`,
      `An investor buys ${en(shares)} shares of face value Tk ${en(face)} at Tk ${en(face * premium)} each. What does a ${en(rate)}% cash dividend pay before tax?`,
    ],
    explanation: [
      `লভ্যাংশের হার অভিহিত মূল্যের ওপর ধরা হয়, বাজারমূল্যের ওপর নয়।`,
      `A dividend rate applies to face value, not to market price.`,
    ],
    detail: [
      `${bn(shares)} × ${bn(face)} × ${bn(rate)}% = ${bn(dividend)}`,
      `${en(shares)} × ${en(face)} × ${en(rate)}% = ${en(dividend)}`,
    ],
  }),
});

export const templates: Template[] = [industry, document, dividend];
