import type { Phrases } from '../phrase';

export const bookmarks = {
  title: ['বুকমার্ক', 'Bookmarks'],
  empty: ['এখনো কোনো বুকমার্ক নেই', 'No bookmarks yet'],
  emptyHelp: [
    'পরে পড়তে চাইলে যেকোনো প্রশ্নের তারায় চাপ দিন।',
    'Tap the star on any question to keep it for later.',
  ],
} satisfies Phrases;
