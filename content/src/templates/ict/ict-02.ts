import { facts } from '../kit/facts';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';

const chapterId = 'ict-02';

const htmlTag = facts({
  id: 'ict-02-html-tag',
  chapterId,
  difficulty: 'easy',
  ask: ['HTML-এ {term} ট্যাগ দিয়ে কী যোগ করা হয়?', 'What does the HTML tag {term} create?'],
  askBack: ['HTML-এ কোন ট্যাগ দিয়ে {fact} যোগ করা হয়?', 'Which HTML tag creates {fact}?'],
  statement: ['{term} ট্যাগ দিয়ে {fact} যোগ করা হয়।', 'The {term} tag creates {fact}.'],
  rows: [
    [
      '<a>',
      ['হাইপারলিংক', 'a hyperlink'],
      ['গন্তব্য থাকে href অ্যাট্রিবিউটে।', 'Its href attribute holds the target.'],
    ],
    [
      '<img>',
      ['ছবি', 'an embedded image'],
      ['ফাইলের ঠিকানা থাকে src অ্যাট্রিবিউটে।', 'Its src attribute names the file.'],
    ],
    ['<br>', ['লাইন বিরতি', 'a line break'], ['এর সমাপ্তি ট্যাগ নেই।', 'It has no closing tag.']],
    [
      '<hr>',
      ['অনুভূমিক রেখা', 'a horizontal rule'],
      ['নামটি horizontal rule থেকে।', 'The name comes from horizontal rule.'],
    ],
    [
      '<ol>',
      ['ক্রমিক তালিকা', 'a numbered list'],
      ['নামটি ordered list থেকে।', 'The name means ordered list.'],
    ],
    [
      '<ul>',
      ['বুলেট তালিকা', 'a bulleted list'],
      ['নামটি unordered list থেকে।', 'The name means unordered list.'],
    ],
    ['<tr>', ['টেবিলের সারি', 'a table row'], ['এর ভেতরে ঘরগুলো বসে।', 'The cells go inside it.']],
    [
      '<td>',
      ['টেবিলের ডেটা ঘর', 'a table data cell'],
      ['নামটি table data থেকে।', 'The name means table data.'],
    ],
    [
      '<sup>',
      ['সুপারস্ক্রিপ্ট', 'a superscript'],
      ['ঘাত লিখতে এটি লাগে।', 'Powers are written with it.'],
    ],
    [
      '<sub>',
      ['সাবস্ক্রিপ্ট', 'a subscript'],
      ['রাসায়নিক সংকেত লিখতে এটি লাগে।', 'Chemical formulas are written with it.'],
    ],
    [
      '<p>',
      ['অনুচ্ছেদ', 'a paragraph'],
      ['নামটি paragraph থেকে।', 'The name is short for paragraph.'],
    ],
    [
      '<h1>',
      ['সর্বোচ্চ স্তরের শিরোনাম', 'a top-level heading'],
      ['শিরোনামের স্তর h1 থেকে h6।', 'Headings run from h1 to h6.'],
    ],
  ],
});

const loopSum = numeric({
  id: 'ict-02-loop-sum',
  chapterId,
  difficulty: 'medium',
  pick(random) {
    const [start, step, rounds] = [random.int(1, 9), random.int(2, 5), random.int(3, 5)];
    const inclusive = random.int(0, 1) === 1;
    return {
      start,
      step,
      rounds,
      inclusive,
      limit: start + step * (inclusive ? rounds - 1 : rounds),
    };
  },
  answer: ({ start, step, rounds }) => (rounds * (2 * start + (rounds - 1) * step)) / 2,
  slips: ({ start, step, rounds }, sum) => [
    sum + start + rounds * step,
    sum - start - (rounds - 1) * step,
    sum - start,
    start + rounds * step,
    sum + step,
    sum + rounds,
    sum - step,
  ],
  holds({ start, step, limit, inclusive }, sum) {
    let total = 0;
    for (let i = start; inclusive ? i <= limit : i < limit; i += step) total += i;
    return total === sum;
  },
  show: (sum) => `${sum}`,
  write({ start, step, rounds, limit, inclusive }, sum) {
    const code = `int i, s = 0;\nfor (i = ${start}; i ${inclusive ? '<=' : '<'} ${limit}; i += ${step})\ns += i;`;
    return {
      text: [`C কোডটি চলার পর s কত?\n${code}`, `What is s after this C code runs?\n${code}`],
      explanation: [
        `শর্ত সত্য থাকা পর্যন্ত i-এর প্রতিটি মান যোগ হয়; ${limit} যোগ ${inclusive ? 'হয়' : 'হয় না'}।`,
        `Each value of i is added while the condition holds; ${limit} is ${inclusive ? 'included' : 'left out'}.`,
      ],
      detail: `${Array.from({ length: rounds }, (_, at) => start + at * step).join(' + ')} = ${sum}`,
    };
  },
});

export const templates: Template[] = [htmlTag, loopSum];
