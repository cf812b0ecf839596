/** Bangla for the English sentences that core's rules and the server give, by exact match. */
export const BANGLA_MESSAGES: Record<string, string> = {
  'Enter a valid email address': 'সঠিক ইমেইল ঠিকানা লিখুন',
  'Enter the six digits of the code': 'কোডের ছয়টি অঙ্ক লিখুন',
  'That is not the code we sent': 'কোডটি মেলেনি',
  'This code no longer works. Ask for a new one': 'এই কোড আর কাজ করবে না। নতুন কোড চেয়ে নিন',
  'Too many codes were asked for. Try again later': 'অনেকবার কোড চাওয়া হয়েছে। কিছুক্ষণ পরে চেষ্টা করুন',
  'The code could not be sent. Try again later': 'কোড পাঠানো যায়নি। একটু পরে চেষ্টা করুন',
  'Google did not confirm this sign-in': 'Google এই সাইন ইন নিশ্চিত করেনি',
  'Others see this name, so leave your email address out':
    'এই নাম অন্যরা দেখবে, তাই এখানে ইমেইল ঠিকানা দেবেন না',
  'Choose a district from the list': 'তালিকা থেকে একটি জেলা বেছে নিন',
  'It names a question that the server does not have': 'এতে এমন একটি প্রশ্ন আছে যা সার্ভারে নেই',
  'Fill this in': 'এটি পূরণ করুন',
  'This is too long': 'লেখাটি বেশি বড় হয়ে গেছে',
  'Put formulas between $ signs': 'সূত্র দুটি $ চিহ্নের মাঝে লিখুন',
  'Give exactly four options': 'ঠিক চারটি অপশন দিন',
  'Two options are the same': 'দুটি অপশন একই',
  'Choose the right option': 'সঠিক উত্তরটি বেছে নিন',
};
