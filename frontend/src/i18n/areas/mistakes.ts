import type { Phrases } from '../phrase';

export const mistakes = {
  title: ['ভুলের খাতা', 'Mistake Bank'],
  empty: ['ভুলের খাতা খালি', 'Your Mistake Bank is empty'],
  emptyHelp: [
    'যে প্রশ্নের উত্তর ভুল হবে, তা রিভিশনের জন্য এখানে জমা হবে।',
    'Questions that you get wrong are kept here for revision.',
  ],
  noMatch: ['এই ফিল্টারে কোনো ভুল নেই', 'No mistakes match these filters'],
  clearFilters: ['ফিল্টার সরান', 'Clear filters'],
  goPractise: ['অনুশীলন শুরু করুন', 'Start practising'],
  due: ['আজকের রিভিশন', 'Due today'],
  dueCount: ['আজ রিভিশন {{count}}টি', '{{count}} due today'],
  chapter: ['অধ্যায়', 'Chapter'],
  anyChapter: ['সব অধ্যায়', 'All chapters'],
  timesWrong: ['কতবার ভুল', 'Times wrong'],
  anyTimes: ['যতবারই হোক', 'Any number'],
  atLeast: ['{{count}}+ বার ভুল', 'Wrong {{count}}+ times'],
  wrongCount: ['{{count}} বার ভুল', 'Wrong {{count}} times', 'Wrong once'],
  other: ['অন্যান্য', 'Other'],
  reviseAll: ['সব রিভিশন দিন ({{count}})', 'Revise all ({{count}})'],
  solution: ['সমাধান', 'Solution'],
  master: ['আয়ত্ত হয়েছে', 'Mastered'],
  mastered: ['ভুলের খাতা থেকে সরানো হয়েছে', 'Removed from your Mistake Bank'],
  offer: [
    'পরপর দুবার সঠিক হয়েছে। ভুলের খাতা থেকে সরাবেন?',
    'Right twice in a row. Mark it as mastered?',
  ],
} satisfies Phrases;
