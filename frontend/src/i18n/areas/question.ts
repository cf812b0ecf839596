import type { Phrases } from '../phrase';

export const question = {
  title: ['প্রশ্ন ও সমাধান', 'Question and solution'],
  number: ['প্রশ্ন {{number}}', 'Question {{number}}'],
  letters: ['কখগঘ', 'ABCD'],
  options: ['অপশন', 'Options'],
  correct: ['সঠিক', 'Correct'],
  wrong: ['ভুল', 'Wrong'],
  skipped: ['উত্তর দেননি', 'Skipped'],
  void: ['বাতিল প্রশ্ন', 'Voided'],
  rightAnswer: ['সঠিক উত্তর', 'Right answer'],
  yourAnswer: ['আপনার উত্তর', 'Your answer'],
  explanation: ['ব্যাখ্যা', 'Explanation'],
  detail: ['ধাপে ধাপে', 'Step by step'],
  shortcut: ['শর্টকাট', 'Shortcut'],
  star: ['বুকমার্ক', 'Bookmark'],
  unstarred: ['বুকমার্ক সরানো হয়েছে', 'Bookmark removed'],
  inEnglish: ['প্রশ্নটি ইংরেজিতে দেখুন', 'Show the question in English'],
  inBangla: ['প্রশ্নটি বাংলায় দেখুন', 'Show the question in Bangla'],
  aiGenerated: ['এআই দিয়ে তৈরি, পাঠ্যবইয়ের সঙ্গে মিলিয়ে নিন', 'AI-generated, verify with textbook'],
  fromTemplates: ['টেমপ্লেট থেকে তৈরি', 'Made from templates'],
  modelWritten: [
    'এআই মডেলের লেখা; কোনো শিক্ষক যাচাই করেননি',
    'Model-written; not reviewed by teachers',
  ],
  credit: ['সূত্র: {{credit}}', 'Credit: {{credit}}'],
} satisfies Phrases;
