import type { Phrases } from '../phrase';

export const tips = {
  title: ['{{subject}}: টিপস', '{{subject}} tips'],
  general: ['পুরো বিষয়ের জন্য', 'For the whole subject'],
  none: ['টিপস শিগগিরই আসছে', 'Tips coming soon'],
  notDownloaded: ['এই টিপসগুলো ডাউনলোড করা নেই', 'These tips are not downloaded'],
  notDownloadedHelp: [
    'ইন্টারনেট থাকা অবস্থায় একবার খুলুন, তারপর অফলাইনেও পড়তে পারবেন।',
    'Open them once with a connection, and they stay for offline reading.',
  ],
} satisfies Phrases;
