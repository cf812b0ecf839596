/** Bangla for the English sentences that core's rules and the server give, by exact match. */
export const BANGLA_MESSAGES: Record<string, string> = {
  'Fill this in': 'এটি পূরণ করুন',
  'This is too long': 'লেখাটি বেশি বড় হয়ে গেছে',
  'Put formulas between $ signs': 'সূত্র দুটি $ চিহ্নের মাঝে লিখুন',
  'Give exactly four options': 'ঠিক চারটি অপশন দিন',
  'Two options are the same': 'দুটি অপশন একই',
  'Choose the right option': 'সঠিক উত্তরটি বেছে নিন',
};
