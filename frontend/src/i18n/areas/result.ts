import type { Phrases } from '../phrase';

export const result = {
  title: ['ফলাফল', 'Result'],
  score: ['স্কোর', 'Score'],
  accuracy: ['সঠিকতার হার', 'Accuracy'],
  timePerQuestion: ['প্রশ্নপ্রতি সময়', 'Time per question'],
  excellent: ['দারুণ করেছেন!', 'Excellent work!'],
  good: ['ভালো হয়েছে', 'Well done'],
  keepAtIt: ['চর্চা চালিয়ে যান', 'Keep at it'],
  timeUp: ['সময় শেষ হওয়ায় উত্তর জমা হয়ে গেছে।', 'Time ran out, so your answers were submitted.'],
  marking: [
    'সঠিক উত্তরে +{{mark}}, ভুলে −{{penalty}}',
    '+{{mark}} for a right answer, −{{penalty}} for a wrong one',
  ],
  toMistakes: ['{{count}}টি ভুল উত্তর', '{{count}} wrong answers', '{{count}} wrong answer'],
  toMistakesHelp: ['ভুলের খাতায় জমা হয়েছে', 'Kept in your Mistake Bank'],
  retryWrong: ['ভুলগুলো আবার করুন', 'Retry the wrong ones'],
  noneHere: ['এই তালিকায় কোনো প্রশ্ন নেই', 'No questions in this list'],
} satisfies Phrases;
