import type { Track } from '@medha/core/bank/exams';

import type { Phrase } from '../phrase';

export const track = {
  medical: ['মেডিকেল', 'Medical'],
  engineering: ['ইঞ্জিনিয়ারিং', 'Engineering'],
  general: ['সাধারণ বিশ্ববিদ্যালয়', 'General University'],
  gst: ['গুচ্ছ (GST)', 'GST'],
  agriculture: ['কৃষি', 'Agriculture'],
  nursing: ['নার্সিং', 'Nursing'],
  medicalExams: ['এমবিবিএস ও বিডিএস', 'MBBS and BDS'],
  engineeringExams: ['বুয়েট, রুয়েট, কুয়েট, চুয়েট ও অন্যান্য', 'BUET, RUET, KUET, CUET and more'],
  generalExams: ['ঢাবি, জাবি, রাবি, চবি, জবি', 'DU, JU, RU, CU, JnU'],
  gstExams: ['বিজ্ঞান, মানবিক ও বাণিজ্য', 'Science, general and business'],
  agricultureExams: ['কৃষি গুচ্ছ', 'The agriculture cluster'],
  nursingExams: ['নার্সিং ও স্বাস্থ্য প্রযুক্তি', 'Nursing and health technology'],
} satisfies Record<Track | `${Track}Exams`, Phrase>;
