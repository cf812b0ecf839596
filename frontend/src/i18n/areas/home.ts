import type { Phrases } from '../phrase';

export const home = {
  start: ['অনুশীলন শুরু করুন', 'Start practising'],
  startHint: ['একটি অধ্যায় বেছে নিন', 'Choose a chapter'],
  more: ['আরও', 'More'],
  books: ['গাইড বই', 'Guide books'],
  booksHint: ['নামিয়ে রাখুন, অফলাইনে পড়ুন', 'Download and read offline'],
  generator: ['এআই প্রশ্ন', 'AI generator'],
  generatorHint: ['নিজের জন্য নতুন প্রশ্নের সেট', 'New question sets, just for you'],
  downloads: ['ডাউনলোড', 'Downloads'],
  downloadsHint: ['এই ডিভাইসে যা রাখা আছে', 'What this device keeps offline'],
  editor: ['সম্পাদনা', 'Editor'],
  editorHint: ['প্রশ্ন, প্রশ্নপত্র, টুর্নামেন্ট ও বই', 'Questions, papers, tournaments, books'],
} satisfies Phrases;
