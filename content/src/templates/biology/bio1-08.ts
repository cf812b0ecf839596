import { facts } from '../kit/facts';
import type { Template } from '../kit/template';
import { WHAT_IT_DOES, WHAT_IT_IS } from './phrasing';

const tissueWork = facts({
  id: 'bio1-08-tissue-work',
  chapterId: 'bio1-08',
  difficulty: 'easy',
  ...WHAT_IT_DOES,
  rows: [
    [
      ['ভেসেল', 'A vessel'],
      ['মূল থেকে পাতায় পানি বহন করে', 'carries water from root to leaf'],
      ['এটি মৃত কোষের ফাঁপা নল।', 'It is a hollow tube of dead cells.'],
    ],
    [
      ['সিভনল', 'A sieve tube'],
      ['তৈরি খাদ্য দূরের অঙ্গে পৌঁছে দেয়', 'carries food to distant organs'],
      ['এর প্রান্তপ্রাচীর চালুনির মতো।', 'Its end walls are like sieves.'],
    ],
    [
      ['রক্ষীকোষ', 'A guard cell'],
      ['পত্ররন্ধ্র খোলে ও বন্ধ করে', 'opens and closes a stoma'],
      ['স্ফীত হলে এটি বেঁকে যায়।', 'It bends when turgid.'],
    ],
    [
      ['বুলিফর্ম কোষ', 'A bulliform cell'],
      ['খরায় ঘাসের পাতা গুটিয়ে দেয়', 'rolls a grass leaf in drought'],
      ['পানি হারালে এটি চুপসে যায়।', 'It shrinks on losing water.'],
    ],
    [
      ['হাইডাথোড', 'A hydathode'],
      ['পাতা থেকে পানির ফোঁটা বের করে', 'lets drops of water out of a leaf'],
      ['এই ঘটনার নাম গাটেশন।', 'This is called guttation.'],
    ],
    [
      ['কিউটিকল', 'The cuticle'],
      ['পাতার ওপর মোমের মতো প্রলেপ দেয়', 'gives a leaf a waxy coat'],
      ['এতে পানির অপচয় কমে।', 'It cuts water loss.'],
    ],
    [
      ['মূলরোম', 'A root hair'],
      ['মাটি থেকে পানি শোষে', 'takes water from the soil'],
      ['এটি শোষণতল বাড়ায়।', 'It enlarges the absorbing surface.'],
    ],
    [
      ['পরিচক্র', 'The pericycle'],
      ['পার্শ্বমূলের জন্ম দেয়', 'gives rise to lateral roots'],
      ['এটি স্টিলির সবচেয়ে বাইরের স্তর।', 'It is the outermost layer of the stele.'],
    ],
    [
      ['ফেলোজেন', 'The phellogen'],
      ['কাণ্ডের গায়ে কর্ক তৈরি করে', 'makes cork on a stem'],
      ['এর অন্য নাম কর্ক ক্যাম্বিয়াম।', 'It is also called cork cambium.'],
    ],
    [
      ['অ্যারেনকাইমা', 'Aerenchyma'],
      ['জলজ উদ্ভিদকে ভাসিয়ে রাখে', 'keeps a water plant afloat'],
      ['এতে বড় বায়ুকুঠুরি থাকে।', 'It has large air spaces.'],
    ],
    [
      ['মূলটুপি', 'The root cap'],
      ['মূলের আগাকে ঘর্ষণ থেকে বাঁচায়', 'shields the root tip from friction'],
      ['এর ক্ষয়ে যাওয়া কোষ বারবার নতুন হয়।', 'Its worn cells are constantly replaced.'],
    ],
    [
      ['লেন্টিসেল', 'A lenticel'],
      ['বাকলের ভেতর দিয়ে গ্যাস চলতে দেয়', 'lets gases through bark'],
      ['এখানকার কোষগুলো আলগা।', 'Its cells are loosely packed.'],
    ],
  ],
});

const tissueTerms = facts({
  id: 'bio1-08-tissue-terms',
  chapterId: 'bio1-08',
  difficulty: 'medium',
  ...WHAT_IT_IS,
  rows: [
    [
      ['প্রোটোডার্ম', 'Protoderm'],
      ['ত্বক সৃষ্টিকারী ভাজক টিস্যু', 'the meristem that forms the epidermis'],
      ['এটি শীর্ষের সবচেয়ে বাইরের স্তর।', 'It is the outermost layer of the apex.'],
    ],
    [
      ['প্রোক্যাম্বিয়াম', 'Procambium'],
      ['প্রাথমিক জাইলেম ও ফ্লোয়েমের উৎস', 'the source of primary xylem and phloem'],
      ['এর কোষগুলো লম্বাটে।', 'Its cells are elongated.'],
    ],
    [
      ['গ্রাউন্ড মেরিস্টেম', 'Ground meristem'],
      ['কর্টেক্স ও মজ্জার উৎস', 'the source of cortex and pith'],
      ['এ থেকে ভিত্তি টিস্যুতন্ত্র হয়।', 'It forms the ground tissue system.'],
    ],
    [
      ['কোলেনকাইমা', 'Collenchyma'],
      ['কোণে পুরু প্রাচীরের সজীব টিস্যু', 'living tissue thickened at cell corners'],
      ['এটি কচি অঙ্গকে নমনীয় দৃঢ়তা দেয়।', 'It gives young organs flexible support.'],
    ],
    [
      ['স্ক্লেরাইড', 'A sclereid'],
      ['লিগনিনযুক্ত খাটো পাথুরে কোষ', 'a short, lignified stone cell'],
      ['নাশপাতির শাঁস এ জন্যই দানাদার।', 'It makes pear flesh gritty.'],
    ],
    [
      ['ট্রাকিড', 'A tracheid'],
      ['সরু প্রান্তের পানিবাহী মৃত কোষ', 'a dead, tapering water-carrying cell'],
      ['কূপ দিয়ে পানি পাশের কোষে যায়।', 'Water moves on through its pits.'],
    ],
    [
      ['মেসোফিল', 'Mesophyll'],
      ['পাতার দুই ত্বকের মাঝের সবুজ টিস্যু', 'the green tissue inside a leaf'],
      ['সালোকসংশ্লেষণ প্রধানত এখানে হয়।', 'Most photosynthesis happens there.'],
    ],
    [
      ['এপিব্লেমা', 'The epiblema'],
      ['কচি মূলের বাইরের ত্বক', 'the outer layer of a young root'],
      ['এ থেকে মূলরোম বের হয়।', 'Root hairs grow from it.'],
    ],
    [
      ['মজ্জা', 'The pith'],
      ['কাণ্ডের কেন্দ্রের প্যারেনকাইমা', 'the parenchyma at a stem’s centre'],
      ['এটি খাদ্য জমা রাখে।', 'It stores food.'],
    ],
    [
      ['ট্রাইকোম', 'A trichome'],
      ['কাণ্ড বা পাতার ত্বকের রোম', 'a hair on a stem or leaf'],
      ['এটি পোকা ও পানির অপচয় ঠেকায়।', 'It deters insects and cuts water loss.'],
    ],
    [
      ['হ্যাড্রোসেন্ট্রিক বান্ডল', 'A hadrocentric bundle'],
      ['ফ্লোয়েমে ঘেরা জাইলেম', 'xylem ringed by phloem'],
      ['হ্যাড্রোম মানে জাইলেম; Pteris-এ এটি থাকে।', 'Hadrome means xylem; Pteris has it.'],
    ],
    [
      ['লেপ্টোসেন্ট্রিক বান্ডল', 'A leptocentric bundle'],
      ['জাইলেমে ঘেরা ফ্লোয়েম', 'phloem ringed by xylem'],
      ['লেপ্টোম মানে ফ্লোয়েম; Dracaena-য় এটি থাকে।', 'Leptome means phloem; Dracaena has it.'],
    ],
  ],
});

export const botany08: Template[] = [tissueWork, tissueTerms];
