import type { FailureKind } from '@/lib/failure';

import type { Phrase } from '../phrase';

export const failure = {
  offline: [
    'ইন্টারনেট সংযোগ নেই। সংযোগ পেলে আবার চেষ্টা করুন।',
    'No connection. Try again when you are online.',
  ],
  server: [
    'সার্ভার সাড়া দিচ্ছে না। একটু পরে চেষ্টা করুন।',
    'The server is not answering. Try again in a moment.',
  ],
  'signed-out': ['এটি করতে সাইন ইন করুন।', 'Sign in to do this.'],
  forbidden: ['আপনার অ্যাকাউন্টে এই কাজের অনুমতি নেই।', 'Your account is not allowed to do this.'],
  'not-found': ['এটি খুঁজে পাওয়া যায়নি।', 'This could not be found.'],
  invalid: [
    'দেওয়া তথ্যে ভুল আছে। আরেকবার দেখে নিন।',
    'Something entered is not valid. Check it and try again.',
  ],
  conflict: [
    'এর মধ্যে এটি বদলে গেছে। আবার খুলে দেখুন।',
    'This has changed in the meantime. Open it again.',
  ],
  limited: [
    'অনেকবার চেষ্টা হয়েছে। কিছুক্ষণ পরে চেষ্টা করুন।',
    'Too many tries. Wait a little and try again.',
  ],
  cancelled: ['বাতিল করা হয়েছে।', 'Cancelled.'],
  'storage-full': [
    'ডিভাইসে জায়গা নেই। কিছু জায়গা খালি করে আবার চেষ্টা করুন।',
    'This device is out of space. Free some and try again.',
  ],
  'not-downloaded': [
    'অফলাইনে অনুশীলন করতে এই অধ্যায়টি ডাউনলোড করুন',
    'Download this chapter to practise offline',
  ],
  'no-questions': ['প্রশ্ন শিগগিরই আসছে', 'Questions coming soon'],
  unknown: ['কাজটি করা যায়নি। আবার চেষ্টা করুন।', 'That did not work. Try again.'],
} satisfies Record<FailureKind, Phrase>;
