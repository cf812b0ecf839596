import type { Phrases } from '../phrase';

export const onboarding = {
  disclaimerTitle: ['শুরুর আগে জেনে নিন', 'Before you begin'],
  disclaimer: [
    'মেধা একটি স্বাধীন অ্যাপ। এটি কোনো সরকারি সংস্থা বা বিশ্ববিদ্যালয়ের প্রতিনিধিত্ব করে না। ভর্তির বিজ্ঞপ্তি, তারিখ ও ফলাফলের জন্য সব সময় অফিসিয়াল ওয়েবসাইট দেখুন।',
    'Medha is independent. It represents no government body or university. Official notices, dates and results come only from the official sites.',
  ],
  starterBank: [
    'শুরুর প্রশ্নগুলো এআই মডেল দিয়ে লেখা ও যাচাই করা, কোনো শিক্ষক দেখে দেননি। সন্দেহ হলে পাঠ্যবইয়ের সঙ্গে মিলিয়ে নিন।',
    'The starter questions are model-written and model-checked, not reviewed by teachers. When in doubt, check your textbook.',
  ],
  understood: ['বুঝেছি', 'I understand'],
  headline: ['ভর্তি প্রস্তুতি,\nঘরে বসেই', 'Admission prep, from home'],
  promise: [
    'অধ্যায়ভিত্তিক অনুশীলন, অফলাইন প্রশ্নব্যাংক আর লাইভ টুর্নামেন্ট। সম্পূর্ণ বিনামূল্যে।',
    'Chapter practice, an offline question bank and live tournaments. Always free.',
  ],
  signIn: ['সাইন ইন করুন', 'Sign in'],
  otherLanguage: ['English', 'বাংলা'],
  guest: ['অতিথি হিসেবে শুরু করুন', 'Continue as guest'],
  targetsTitle: ['আপনার লক্ষ্য কোন পরীক্ষা?', 'Which exams are you aiming for?'],
  targetsHelp: [
    'এক বা একাধিক বেছে নিন। পরে সেটিংস থেকে বদলাতে পারবেন।',
    'Choose one or more. You can change them later in Settings.',
  ],
} satisfies Phrases;
