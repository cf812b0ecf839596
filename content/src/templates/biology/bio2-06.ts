import { facts } from '../kit/facts';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';
import { WHAT_IT_IS } from './phrasing';

const kidneyTerms = facts({
  id: 'bio2-06-kidney-terms',
  chapterId: 'bio2-06',
  difficulty: 'easy',
  ...WHAT_IT_IS,
  rows: [
    [
      ['গ্লোমেরুলাস', 'The glomerulus'],
      ['রক্ত ছাঁকার কৈশিকজালিকার গুচ্ছ', 'a tuft of filtering capillaries'],
      ['উচ্চ চাপে এখান থেকে তরল বের হয়।', 'High pressure forces fluid out of it.'],
    ],
    [
      ['বোম্যান্স ক্যাপসুল', 'Bowman’s capsule'],
      ['নেফ্রনের পেয়ালার মতো প্রান্ত', 'the cup-shaped end of a nephron'],
      ['এটি পরিস্রুত সংগ্রহ করে।', 'It collects the filtrate.'],
    ],
    [
      ['হেনলির লুপ', 'The loop of Henle'],
      ['নেফ্রন নালিকার U আকৃতির অংশ', 'the U-shaped part of a nephron tubule'],
      ['এটি মূত্র ঘন করতে সাহায্য করে।', 'It helps to concentrate urine.'],
    ],
    [
      ['পোডোসাইট', 'A podocyte'],
      ['পায়ের মতো প্রবর্ধকযুক্ত ছাঁকনি কোষ', 'a filter cell with foot-like processes'],
      ['এর ফাঁক দিয়ে পরিস্রুত যায়।', 'Filtrate passes through its slits.'],
    ],
    [
      ['ইউরেটার', 'The ureter'],
      ['বৃক্ক থেকে মূত্রথলিতে যাওয়ার নালি', 'the tube from kidney to bladder'],
      ['প্রতি বৃক্কে একটি করে থাকে।', 'Each kidney has one.'],
    ],
    [
      ['ইউরেথ্রা', 'The urethra'],
      ['মূত্রথলি থেকে বাইরে যাওয়ার নালি', 'the tube from bladder to outside'],
      ['স্ফিংক্টার এর পথ নিয়ন্ত্রণ করে।', 'Sphincters control it.'],
    ],
    [
      ['হাইলাম', 'The hilum'],
      ['বৃক্কের অবতল দিকের খাঁজ', 'the notch on a kidney’s inner side'],
      ['রক্তনালি এখান দিয়ে ঢোকে ও বের হয়।', 'Blood vessels enter and leave there.'],
    ],
    [
      ['রেনাল পেলভিস', 'The renal pelvis'],
      ['বৃক্কের ফানেলের মতো গহ্বর', 'the funnel-shaped cavity of a kidney'],
      ['ক্যালিক্স থেকে মূত্র এখানে জমে।', 'Urine gathers there from the calyces.'],
    ],
    [
      ['রেনিন (renin)', 'Renin'],
      ['রক্তচাপ বাড়ানোর বৃক্কীয় এনজাইম', 'a kidney enzyme that raises blood pressure'],
      ['এটি অ্যানজিওটেনসিন তৈরি শুরু করে।', 'It starts the making of angiotensin.'],
    ],
    [
      ['ইউরেমিয়া', 'Uraemia'],
      ['রক্তে ইউরিয়ার আধিক্য', 'an excess of urea in the blood'],
      ['বৃক্ক বিকল হলে এটি হয়।', 'It follows kidney failure.'],
    ],
    [
      ['হেমাচুরিয়া', 'Haematuria'],
      ['মূত্রে রক্তের উপস্থিতি', 'the presence of blood in urine'],
      ['পাথর বা প্রদাহে এটি হতে পারে।', 'Stones or inflammation can cause it.'],
    ],
    [
      ['গ্লাইকোসুরিয়া', 'Glycosuria'],
      ['মূত্রে গ্লুকোজের উপস্থিতি', 'the presence of glucose in urine'],
      [
        'রক্তের গ্লুকোজ পুনঃশোষণের সীমা ছাড়ালে এটি হয়।',
        'It occurs when glucose exceeds what can be reabsorbed.',
      ],
    ],
  ],
});

const filtrationPressure = numeric({
  id: 'bio2-06-filtration-pressure',
  chapterId: 'bio2-06',
  difficulty: 'medium',
  pick(random) {
    const [blood, osmotic, capsule] = [
      5 * random.int(11, 15),
      random.int(25, 32),
      random.int(10, 20),
    ];
    return blood - osmotic - capsule >= 8 ? { blood, osmotic, capsule } : null;
  },
  answer: ({ blood, osmotic, capsule }) => blood - osmotic - capsule,
  slips: ({ blood, osmotic, capsule }) => [
    blood - osmotic + capsule,
    blood + osmotic - capsule,
    blood - osmotic,
    blood - capsule,
    osmotic - capsule,
    capsule,
    osmotic,
  ],
  holds: ({ blood, osmotic, capsule }, net) => net + osmotic + capsule === blood,
  show: (value) => `${value} mmHg`,
  write: ({ blood, osmotic, capsule }, answer) => ({
    text: [
      `গ্লোমেরুলাসে রক্তচাপ ${blood} mmHg, রক্তরসের প্রোটিনের অভিস্রবণিক চাপ ${osmotic} mmHg এবং ক্যাপসুলের তরলের চাপ ${capsule} mmHg। কার্যকর পরিস্রাবণ চাপ কত?`,
      `Glomerular blood pressure is ${blood} mmHg, the osmotic pressure of plasma proteins ${osmotic} mmHg and capsular pressure ${capsule} mmHg. What is the net filtration pressure?`,
    ],
    explanation: [
      'কেবল রক্তচাপ তরলকে বাইরে ঠেলে; অভিস্রবণিক চাপ ও ক্যাপসুলের চাপ দুটিই বাধা দেয়।',
      'Only blood pressure pushes fluid out; osmotic and capsular pressure both oppose it.',
    ],
    detail: `${osmotic} + ${capsule} = ${osmotic + capsule} mmHg\n${blood} − ${osmotic + capsule} = ${answer} mmHg`,
  }),
});

export const zoology06: Template[] = [kidneyTerms, filtrationPressure];
