import type { Phrases } from '../phrase';

export const report = {
  title: ['সমস্যা জানান', 'Report a problem'],
  'wrong-key': ['উত্তরটি ভুল', 'The answer is wrong'],
  'wrong-text': ['প্রশ্ন, অপশন বা চিত্রে ভুল', 'The question, options or figure have a fault'],
  'unclear-explanation': ['ব্যাখ্যা ভুল বা অস্পষ্ট', 'The explanation is wrong or unclear'],
  other: ['অন্য কিছু', 'Something else'],
  note: ['বিস্তারিত', 'Details'],
  anonymous: [
    'সম্পাদক প্রশ্নটি দেখবেন, আপনার নাম নয়।',
    'Editors see the question, but not your name.',
  ],
  send: ['পাঠান', 'Send'],
  thanks: [
    'ধন্যবাদ। অনলাইনে থাকলেই এটি সম্পাদকের কাছে যাবে।',
    'Thank you. It goes to the editors as soon as you are online.',
  ],
} satisfies Phrases;
