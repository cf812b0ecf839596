import type { Phrases } from '../phrase';

export const search = {
  title: ['প্রশ্ন খুঁজুন', 'Search questions'],
  field: ['বাংলা বা ইংরেজিতে লিখুন', 'Type in Bangla or English'],
  prompt: ['ডাউনলোড করা প্রশ্নে খুঁজুন', 'Search what you have downloaded'],
  promptHelp: [
    'প্রশ্ন বা অপশনের যেকোনো শব্দ লিখুন। ইন্টারনেট লাগবে না।',
    'Type any words from a question or its options. No connection is needed.',
  ],
  nothingSaved: ['এখনো কোনো প্রশ্ন ডাউনলোড করা নেই', 'No questions are downloaded yet'],
  nothingSavedHelp: [
    'কোনো বিষয় বা প্রশ্নপত্র ডাউনলোড করলে এখানে খুঁজতে পারবেন।',
    'Download a subject or a paper, and you can search it here.',
  ],
  noMatchHelp: [
    'কম শব্দে খুঁজে দেখুন। শুধু ডাউনলোড করা প্রশ্নেই খোঁজা হয়।',
    'Try fewer words. Only downloaded questions are searched.',
  ],
  openDownloads: ['ডাউনলোডে যান', 'Go to Downloads'],
  first: [
    'প্রথম {{count}}টি প্রশ্ন। আরও শব্দ লিখলে তালিকা ছোট হবে।',
    'The first {{count}} questions. Add a word to narrow them.',
  ],
} satisfies Phrases;
