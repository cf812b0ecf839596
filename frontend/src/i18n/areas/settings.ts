import type { Phrases } from '../phrase';

export const settings = {
  title: ['সেটিংস', 'Settings'],
  signInHint: ['টুর্নামেন্ট, এআই প্রশ্ন ও সিঙ্কের জন্য', 'Tournaments, AI sets, sync'],
  language: ['ভাষা', 'Language'],
  theme: ['থিম', 'Theme'],
  system: ['ফোনের মতো', 'System'],
  light: ['লাইট', 'Light'],
  dark: ['ডার্ক', 'Dark'],
  targets: ['লক্ষ্য পরীক্ষা', 'Target exams'],
  sources: ['অফিসিয়াল ওয়েবসাইট', 'Official sources'],
  sourcesHint: ['বিজ্ঞপ্তি, তারিখ ও ফলাফল', 'Notices, dates and results'],
  credits: ['কৃতজ্ঞতা', 'Credits'],
  creditsHint: ['প্রশ্ন কার লেখা; ফন্ট ও লাইব্রেরি', 'Questions, fonts and libraries'],
  content: ['প্রশ্ন ও বই', 'Questions and books'],
  contentCredits: [
    'শুরুর টিপস, মডেল টেস্ট ও সূত্রের বইগুলোও এআই মডেলের লেখা। মডেল টেস্ট বিগত বছরের প্রশ্ন নয়। সম্পাদকের যোগ করা প্রশ্নের উৎস দেওয়া থাকলে তা সমাধানের নিচে দেখা যায়।',
    'The starter tips, model papers and formula books are model-written too. A model paper is not a past exam. A question that an editor added shows its credit, if it has one, under the solution.',
  ],
  fonts: ['ফন্ট', 'Fonts'],
  libraries: ['ওপেন সোর্স লাইব্রেরি', 'Open-source libraries'],
} satisfies Phrases;
