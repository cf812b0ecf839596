import type { Phrases } from '../phrase';

export const generator = {
  prompt: [
    'প্রতিদিন তিনটি নতুন প্রশ্নের সেট বানাতে সাইন ইন করুন।',
    'Sign in to make three sets of new questions a day.',
  ],
  newSet: ['নতুন সেট', 'New set'],
  mySets: ['আমার এআই সেট', 'My AI Sets'],
  subject: ['বিষয়', 'Subject'],
  chapter: ['অধ্যায়', 'Chapter'],
  difficulty: ['কাঠিন্য', 'Difficulty'],
  count: ['প্রশ্নসংখ্যা', 'Questions'],
  chooseChapter: ['একটি অধ্যায় বেছে নিন', 'Choose a chapter'],
  without: ['{{chapter}} (টেমপ্লেট নেই)', '{{chapter}} (no templates)'],
  uncovered: [
    'এই অধ্যায়ের টেমপ্লেট এখনো নেই। অন্য অধ্যায় বেছে নিন',
    'This chapter has no templates yet. Choose another',
  ],
  generate: ['প্রশ্ন তৈরি করুন', 'Generate'],
  working: [
    'প্রশ্ন তৈরি হচ্ছে, কয়েক মিনিট লাগতে পারে। অন্য পাতায় গেলেও সেটটি “আমার এআই সেট”-এ জমা হবে।',
    'Writing your questions. This can take a few minutes; if you leave, the set goes to My AI Sets.',
  ],
  left: [
    'আজ আরও {{count}}টি সেট বানানো যাবে',
    '{{count}} sets left today',
    '{{count}} set left today',
  ],
  byTemplates: [
    'এই সার্ভারে এআই মডেল নেই, তাই প্রশ্ন টেমপ্লেট থেকে তৈরি হয়। এক সেটে নানা কাঠিন্যের প্রশ্ন থাকতে পারে।',
    'This server has no AI model, so sets are made from question templates, and may mix difficulties.',
  ],
  noSets: ['এখনো কোনো সেট নেই', 'No sets yet'],
  noSetsHint: [
    'বানানো সেট এখানে থাকে, অফলাইনেও চলে।',
    'The sets that you make stay here, and work offline.',
  ],
} satisfies Phrases;
