import { facts } from '../kit/facts';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';
import { bn, en } from '../accounting/amounts';

const chapterId = 'bus-02';

const principle = facts({
  id: 'bus-02-principle',
  chapterId,
  difficulty: 'medium',
  ask: ['ফেয়লের ‘{term}’ নীতির মূল কথা কী?', 'What does Fayol’s principle of ‘{term}’ call for?'],
  askBack: ['‘{fact}’ ফেয়লের কোন নীতির মূল কথা?', 'Which of Fayol’s principles calls for {fact}?'],
  statement: ['‘{term}’ নীতির মূল কথা {fact}।', 'The principle of ‘{term}’ calls for {fact}.'],
  rows: [
    [
      ['আদেশের ঐক্য', 'unity of command'],
      ['এক কর্মীর একজন আদেশদাতা', 'one boss for each worker'],
      ['দ্বৈত আদেশ বিভ্রান্তি আনে।', 'Two bosses bring confusion.'],
    ],
    [
      ['নির্দেশনার ঐক্য', 'unity of direction'],
      ['এক লক্ষ্যের সব কাজে এক পরিকল্পনা', 'one plan for each objective'],
      ['এতে সব চেষ্টা একমুখী হয়।', 'It points all effort one way.'],
    ],
    [
      ['কার্যবিভাগ', 'division of work'],
      ['কাজ ভাগ করে বিশেষায়ণ', 'specialised tasks'],
      ['একই কাজ বারবার করলে দক্ষতা বাড়ে।', 'Repetition builds skill.'],
    ],
    [
      ['জোড়া-মই-শিকল', 'scalar chain'],
      ['ওপর থেকে নিচে কর্তৃত্বের অটুট ধারা', 'an unbroken line of rank'],
      ['এটি যোগাযোগের পথ ঠিক করে।', 'It fixes the path of communication.'],
    ],
    [
      ['সাম্য', 'equity'],
      ['সবার প্রতি সদয় ও নিরপেক্ষ আচরণ', 'kind, impartial treatment'],
      ['এতে আনুগত্য বাড়ে।', 'It wins loyalty.'],
    ],
    [
      ['শৃঙ্খলা (Order)', 'order'],
      ['সঠিক স্থানে সঠিক ব্যক্তি ও বস্তু', 'everything in its right place'],
      ['এতে অপচয় কমে।', 'It cuts waste.'],
    ],
    [
      ['উদ্যোগ', 'initiative'],
      ['কর্মীকে নতুন ভাবনার সুযোগ দেওয়া', 'room for workers’ own ideas'],
      ['এতে কাজে আগ্রহ বাড়ে।', 'It raises interest in the work.'],
    ],
    [
      ['একতাই বল', 'esprit de corps'],
      ['দলগত চেতনা গড়ে তোলা', 'building team spirit'],
      ['বিভেদ প্রতিষ্ঠানকে দুর্বল করে।', 'Division weakens a firm.'],
    ],
    [
      ['চাকরির স্থায়িত্ব', 'stability of tenure'],
      ['ঘন ঘন ছাঁটাই ও বদলি এড়ানো', 'low staff turnover'],
      ['কাজ শিখতে সময় লাগে।', 'A job takes time to learn.'],
    ],
    [
      ['পারিশ্রমিক', 'remuneration'],
      ['কাজের উপযুক্ত মজুরি দেওয়া', 'adequate pay for work'],
      ['মজুরি দুই পক্ষের কাছেই সন্তোষজনক হওয়া চাই।', 'Pay should satisfy both sides.'],
    ],
    [
      ['কর্তৃত্ব ও দায়িত্ব', 'authority and responsibility'],
      ['ক্ষমতা ও জবাবদিহির ভারসাম্য', 'power matched by accountability'],
      ['একটি ছাড়া অন্যটি কাজ করে না।', 'Neither works without the other.'],
    ],
  ],
});

const managementFunction = facts({
  id: 'bus-02-management-function',
  chapterId,
  difficulty: 'easy',
  ask: ['{term} ব্যবস্থাপনার কোন কাজ?', 'Which management function is {term}?'],
  askBack: ['কোনটি {fact} কাজের অংশ?', 'Which is part of {fact}?'],
  statement: ['{term} {fact} কাজের অংশ।', 'The task of {term} is part of {fact}.'],
  rows: [
    [
      ['আগামী বছরের লক্ষ্য ঠিক করা', 'setting next year’s goals'],
      ['পরিকল্পনা', 'planning'],
      ['এটি ভবিষ্যতের আগাম সিদ্ধান্ত।', 'It decides the future in advance.'],
    ],
    [
      ['ভবিষ্যৎ কর্মপন্থা বাছাই', 'choosing a future course of action'],
      ['পরিকল্পনা', 'planning'],
      ['বিকল্প থেকে সেরাটি আগেই বাছা হয়।', 'The best alternative is picked beforehand.'],
    ],
    [
      ['কাজকে বিভাগে ভাগ করা', 'grouping work into departments'],
      ['সংগঠিতকরণ', 'organising'],
      ['এতে কাঠামো তৈরি হয়।', 'It builds the structure.'],
    ],
    [
      ['পদগুলোর কর্তৃত্ব-সম্পর্ক ঠিক করা', 'fixing who reports to whom'],
      ['সংগঠিতকরণ', 'organising'],
      ['এতে জবাবদিহির পথ স্পষ্ট হয়।', 'It makes accountability clear.'],
    ],
    [
      ['চাকরিপ্রার্থীর সাক্ষাৎকার নেওয়া', 'interviewing applicants'],
      ['কর্মীসংস্থান', 'staffing'],
      ['এতে যোগ্য লোক বাছা হয়।', 'It selects suitable people.'],
    ],
    [
      ['শূন্য পদের বিজ্ঞপ্তি দেওয়া', 'advertising a vacancy'],
      ['কর্মীসংস্থান', 'staffing'],
      ['এটি কর্মী সংগ্রহের ধাপ।', 'It is a step in recruitment.'],
    ],
    [
      ['নতুন কর্মীর প্রশিক্ষণের ব্যবস্থা করা', 'arranging training for recruits'],
      ['কর্মীসংস্থান', 'staffing'],
      ['এতে কর্মী পদের উপযুক্ত হন।', 'It fits people for their posts.'],
    ],
    [
      ['অধস্তনকে কাজের আদেশ দেওয়া', 'giving orders to subordinates'],
      ['নির্দেশনা', 'directing'],
      ['এতে কাজ শুরু হয়।', 'It sets the work going.'],
    ],
    [
      ['ফলাফলকে মানের সাথে মেলানো', 'comparing results with standards'],
      ['নিয়ন্ত্রণ', 'controlling'],
      ['এতে বিচ্যুতি ধরা পড়ে।', 'It reveals deviations.'],
    ],
    [
      ['লক্ষ্য থেকে বিচ্যুতি সংশোধন', 'correcting deviations from target'],
      ['নিয়ন্ত্রণ', 'controlling'],
      ['এতে কাজ ঠিক পথে ফেরে।', 'It brings work back on course.'],
    ],
  ],
});

const breakEven = numeric({
  id: 'bus-02-break-even',
  chapterId,
  difficulty: 'hard',
  pick(random) {
    const [margin, variable] = [
      random.oneOf([10, 20, 25, 40, 50]),
      random.oneOf([15, 20, 30, 40, 60, 75, 80]),
    ];
    return { price: margin + variable, variable, fixed: margin * random.int(4, 30) * 100 };
  },
  answer: ({ price, variable, fixed }) => fixed / (price - variable),
  slips: ({ price, variable, fixed }, units) =>
    [
      fixed / price,
      fixed / variable,
      fixed / (price + variable),
      units * 2,
      units / 2,
      units * 10,
      units / 4,
      units * 4,
    ].filter(Number.isInteger),
  holds: ({ price, variable, fixed }, units) => units * price === fixed + units * variable,
  show: (units) => [`${bn(units)} একক`, `${en(units)} units`],
  write: ({ price, variable, fixed }, units) => ({
    text: [
      `স্থির ব্যয় ${bn(fixed)} টাকা; এককপ্রতি বিক্রয়মূল্য ${bn(price)} ও পরিবর্তনশীল ব্যয় ${bn(variable)} টাকা। সমচ্ছেদ বিন্দু কত?`,
      `Fixed cost is Tk ${en(fixed)}; each unit sells for Tk ${en(price)} and has a variable cost of Tk ${en(variable)}. What is the break-even point?`,
    ],
    explanation: [
      `প্রতি এককের দত্তাংশ জমে স্থির ব্যয় উঠে এলে লাভ বা ক্ষতি কিছুই থাকে না।`,
      `There is neither profit nor loss when the units’ contributions just cover the fixed cost.`,
    ],
    detail: [
      `${bn(price)} − ${bn(variable)} = ${bn(price - variable)}\n${bn(fixed)} ÷ ${bn(price - variable)} = ${bn(units)}`,
      `${en(price)} − ${en(variable)} = ${en(price - variable)}\n${en(fixed)} ÷ ${en(price - variable)} = ${en(units)}`,
    ],
  }),
});

export const templates: Template[] = [principle, managementFunction, breakEven];
