import type { Phrases } from '../phrase';

export const bank = {
  past: ['বিগত বছরের প্রশ্ন', 'Past papers'],
  noPast: ['এখনো বিগত বছরের কোনো প্রশ্নপত্র যোগ হয়নি।', 'No past paper has been added yet.'],
  model: ['মডেল টেস্ট (এআই মডেলের লেখা)', 'Model papers (model-written)'],
  format: [
    '{{count}}টি প্রশ্ন · {{minutes}} মিনিট · ঠিক +{{mark}}, ভুল −{{cost}}',
    '{{count}} questions · {{minutes}} min · right +{{mark}}, wrong −{{cost}}',
  ],
  unofficial: ['মানবণ্টন অনানুষ্ঠানিক', 'Unofficial format'],
  practiceOnly: ['শুধু অনুশীলন, এই পরীক্ষার ধরনে নয়', 'Practice only, not this exam’s format'],
  best: ['সেরা {{score}}', 'Best {{score}}'],
  downloaded: ['ডাউনলোড করা', 'Downloaded'],
  read: ['সমাধানসহ পড়ুন', 'Read with solutions'],
  study: ['অনুশীলন', 'Study'],
  sit: ['পরীক্ষা দিন', 'Sit timed'],
  cancelled: ['{{number}} নম্বর প্রশ্ন বাতিল', 'Question {{number}} was cancelled'],
  omitted: ['{{number}} নম্বর প্রশ্ন বাদ দেওয়া হয়েছে', 'Question {{number}} is omitted'],
} satisfies Phrases;
