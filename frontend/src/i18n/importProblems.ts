import {
  type FileProblemCode,
  type Problem,
  problemOf,
  type RowProblemCode,
} from '@medha/core/importing/problems';

import type { Locale } from '.';

type Code = RowProblemCode | FileProblemCode;

const BANGLA: Record<Code, string> = {
  'no-text': 'প্রশ্নের লেখা নেই',
  'no-key': 'কোনো অপশনকে সঠিক বলা হয়নি',
  'several-keys': 'একাধিক অপশনকে সঠিক বলা হয়েছে',
  'ambiguous-key': 'উত্তর একাধিকভাবে পড়া যায়; কীভাবে লেখা তা বেছে নিন',
  'too-few-options': 'অপশন চারটির কম',
  'too-many-options': 'অপশন চারটির বেশি',
  'equal-options': 'দুটি অপশন একই',
  'no-explanation': 'ব্যাখ্যা নেই',
  'unclear-formula': 'সূত্রের শুরু ও শেষ বোঝা যাচ্ছে না; দুটি $ চিহ্নের মাঝে লিখুন',
  'bad-formula': 'একটি সূত্রে ভুল আছে',
  'lost-equation': 'Word-এর সমীকরণ পড়া যায়নি; দুটি $ চিহ্নের মাঝে আবার লিখুন',
  'needs-figure': 'প্রশ্নে চিত্রের কথা আছে, কিন্তু চিত্র নেই',
  'lost-picture': 'একটি ছবি রাখা যায়নি; প্রশ্নের লেখায় ১ MB পর্যন্ত একটি ছবি থাকতে পারে',
  'date-cell': 'স্প্রেডশিট একটি ঘরকে তারিখ বানিয়ে ফেলেছে',
  'extra-cells': 'এই সারিতে শিরোনামের চেয়ে বেশি ঘর; হয়তো উদ্ধৃতিচিহ্ন বাদ পড়েছে',
  'unclear-split': 'দুটি প্রশ্ন একসঙ্গে জুড়ে গিয়ে থাকতে পারে',
  'unclear-passage': 'উদ্দীপকটি কোন কোন প্রশ্নের, তা বলা নেই',
  'garbled-text': 'কিছু লেখা বিজয়ে আছে বা নষ্ট হয়েছে; ইউনিকোডে আবার লিখুন',
  'incomplete-english': 'ইংরেজি সংস্করণে প্রশ্ন বা চারটি ভিন্ন অপশন নেই',
  'too-long': 'একটি লেখা বেশি বড়',
  'unknown-source': 'উৎসে চেনা কোনো পরীক্ষা ও সাল নেই',
  'no-chapter': 'অধ্যায় দেওয়া নেই',
  'unknown-chapter': 'এই নামে নির্দিষ্ট কোনো অধ্যায় মেলেনি',
  'unknown-id': 'এই আইডির কোনো প্রশ্ন নেই, তাই সারিটি বাদ',
  'edited-since': 'ব্যাংকে প্রশ্নটির নতুন সংস্করণ আছে, তাই সারিটি বাদ',
  sealed: 'প্রশ্নটি টুর্নামেন্টের জন্য গোপন, তাই সারিটি বাদ',
  retired: 'একজন সম্পাদক প্রশ্নটি তুলে নিয়েছেন, তাই সারিটি বাদ',
  'key-differs': 'ব্যাংকে প্রশ্নটির উত্তর অন্য; সেটিই থাকবে',
  empty: 'ফাইলে কোনো প্রশ্ন নেই',
  'too-large': 'ফাইলটি বেশি বড়; ভাগ করে নিন',
  'too-many-rows': 'ফাইলে সারি বেশি; ভাগ করে নিন',
  'not-unicode': 'ফাইলটি ইউনিকোড নয়; “CSV UTF-8”, .xlsx বা UTF-8 টেক্সট হিসেবে সেভ করুন',
  bijoy: 'লেখাটি বিজয় ফন্টে আছে; আগে ইউনিকোডে রূপান্তর করুন',
  unsupported: 'এই ধরনের ফাইল পড়া যায় না; CSV, .xlsx, .docx, টেক্সট বা মেধার এক্সপোর্ট দিন',
  damaged: 'ফাইলটি নষ্ট',
  'no-header': 'শিরোনামের সারি পাওয়া যায়নি, যেমন: প্রশ্ন, ক, খ, গ, ঘ',
  'repeated-column': 'দুটি কলামের অর্থ একই; একটির নাম বদলান বা মুছুন',
  'open-quote': 'একটি উদ্ধৃতিচিহ্ন বন্ধ করা হয়নি',
  'no-questions': 'অপশনসহ কোনো নম্বর দেওয়া প্রশ্ন পাওয়া যায়নি',
  interrupted: 'ইমপোর্ট মাঝপথে থেমে গেছে; আবার শুরু করুন',
};

/** An import's problem in the editor's language. These phrases load only with the editor's screens. */
export function importProblem(
  { code, detail }: Pick<Problem<Code>, 'code' | 'detail'>,
  { language }: Locale,
): string {
  if (language === 'en') return problemOf(code, detail).message;
  return detail ? `${BANGLA[code]} (${detail})` : BANGLA[code];
}
