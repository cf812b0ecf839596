import type { Phrases } from '../phrase';

export const time = {
  months: [
    'জানুয়ারি,ফেব্রুয়ারি,মার্চ,এপ্রিল,মে,জুন,জুলাই,আগস্ট,সেপ্টেম্বর,অক্টোবর,নভেম্বর,ডিসেম্বর',
    'Jan,Feb,Mar,Apr,May,Jun,Jul,Aug,Sep,Oct,Nov,Dec',
  ],
  weekdays: ['রবি,সোম,মঙ্গল,বুধ,বৃহস্পতি,শুক্র,শনি', 'Sun,Mon,Tue,Wed,Thu,Fri,Sat'],
  nightBefore: ['রাত {{clock}}', '{{clock}} am'],
  dawn: ['ভোর {{clock}}', '{{clock}} am'],
  morning: ['সকাল {{clock}}', '{{clock}} am'],
  noon: ['দুপুর {{clock}}', '{{clock}} pm'],
  afternoon: ['বিকেল {{clock}}', '{{clock}} pm'],
  evening: ['সন্ধ্যা {{clock}}', '{{clock}} pm'],
  night: ['রাত {{clock}}', '{{clock}} pm'],
  days: ['{{count}} দিন', '{{count}} days', '{{count}} day'],
  hours: ['{{count}} ঘণ্টা', '{{count}} h'],
  minutes: ['{{count}} মিনিট', '{{count}} min'],
  seconds: ['{{count}} সেকেন্ড', '{{count}} s'],
} satisfies Phrases;
