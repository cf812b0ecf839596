import type { Phrases } from '../phrase';

export const boot = {
  otherTab: ['মেধা অন্য একটি ট্যাবে খোলা আছে', 'Medha is open in another tab'],
  otherTabHelp: [
    'আপনার উত্তর নিরাপদ রাখতে মেধা একসঙ্গে একটি ট্যাবেই চলে। অন্য ট্যাবটি বন্ধ করলে এখানে চালু হবে।',
    'To keep your answers safe, Medha runs in one tab at a time. Close the other tab and it will open here.',
  ],
  noStorage: ['ব্রাউজার এখানে কিছু জমা রাখতে দিচ্ছে না', 'This browser is withholding storage'],
  noStorageHelp: [
    'প্রশ্ন ও উত্তর এই ডিভাইসেই জমা থাকে। https:// ঠিকানা (বা localhost) দিয়ে, প্রাইভেট নয় এমন উইন্ডোতে মেধা খুলুন।',
    'Questions and answers are kept on this device. Open Medha at an https:// address (or localhost), in a window that is not private.',
  ],
  unreadable: ['জমানো তথ্য খোলা যাচ্ছে না', 'Saved data cannot be opened'],
  unreadableHelp: [
    'ডিভাইসে কিছু জায়গা খালি করে আবার চেষ্টা করুন। কিছুই মোছা হয়নি।',
    'Free some space on this device and try again. Nothing has been deleted.',
  ],
  crashedHelp: [
    'আপনার দেওয়া উত্তরগুলো এই ডিভাইসে জমা আছে।',
    'The answers that you gave are saved on this device.',
  ],
  notFound: ['এই পাতাটি নেই', 'There is no such page'],
  goHome: ['হোমে যান', 'Go to Home'],
} satisfies Phrases;
