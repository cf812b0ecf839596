import type { Phrases } from '../phrase';

export const progress = {
  week: ['এই সপ্তাহ', 'This week'],
  weekSpan: ['শনিবার থেকে শুক্রবার', 'Saturday to Friday, Bangladesh time'],
  emptyWeek: ['এই সপ্তাহে এখনো অনুশীলন হয়নি', 'No practice this week yet'],
  answered: ['প্রশ্নের উত্তর', 'Questions'],
  accuracy: ['সঠিকের হার', 'Accuracy'],
  best: ['সেরা অধ্যায়', 'Best chapter'],
  weakest: ['সবচেয়ে দুর্বল অধ্যায়', 'Weakest chapter'],
  only: ['একমাত্র অধ্যায়', 'Only chapter so far'],
  bySubject: ['বিষয়ভিত্তিক সঠিকের হার', 'Accuracy by subject'],
  noSubjects: [
    'কোনো বিষয়ের প্রশ্নের উত্তর দিলে তা এখানে দেখা যাবে।',
    'A subject appears here once you have answered its questions.',
  ],
  daily: ['প্রতিদিন সমাধান করা প্রশ্ন', 'Questions solved each day'],
  lastDays: ['গত {{days}} দিন · আজ {{count}}টি', 'Last {{days}} days · {{count}} today'],
  today: ['আজ', 'Today'],
} satisfies Phrases;
