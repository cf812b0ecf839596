import { facts } from '../kit/facts';
import type { Template } from '../kit/template';
import { WHAT_IT_IS } from './phrasing';

const scientificNames = facts({
  id: 'bio1-07-scientific-names',
  chapterId: 'bio1-07',
  difficulty: 'easy',
  ask: ['{term} উদ্ভিদের বৈজ্ঞানিক নাম কোনটি?', 'What is the scientific name of {term}?'],
  askBack: ['{fact} কোন উদ্ভিদের বৈজ্ঞানিক নাম?', '{fact} is the scientific name of which plant?'],
  statement: ['{term} উদ্ভিদের বৈজ্ঞানিক নাম {fact}।', 'The scientific name of {term} is {fact}.'],
  rows: [
    [
      ['ধান', 'rice'],
      'Oryza sativa',
      [
        'এটি Poaceae গোত্রের; sativa মানে চাষ করা।',
        'It is in the Poaceae; sativa means cultivated.',
      ],
    ],
    [
      ['গম', 'wheat'],
      'Triticum aestivum',
      ['এটি Poaceae গোত্রের রবিশস্য।', 'It is a winter crop of the Poaceae.'],
    ],
    [
      ['ভুট্টা', 'maize'],
      'Zea mays',
      ['এটি Poaceae গোত্রের; ফুল একলিঙ্গ।', 'It is a grass with unisexual flowers.'],
    ],
    [
      ['আখ', 'sugarcane'],
      'Saccharum officinarum',
      ['Saccharum মানে চিনি।', 'Saccharum means sugar.'],
    ],
    [
      ['দূর্বা', 'Bermuda grass'],
      'Cynodon dactylon',
      ['এটি Poaceae গোত্রের লতানো ঘাস।', 'It is a creeping member of the Poaceae.'],
    ],
    [
      ['যব', 'barley'],
      'Hordeum vulgare',
      ['এটি Poaceae গোত্রের দানাশস্য।', 'It is a cereal of the Poaceae.'],
    ],
    [
      ['তল্লা বাঁশ', 'Bengal bamboo'],
      'Bambusa tulda',
      ['এটি Poaceae গোত্রের কাষ্ঠল ঘাস।', 'It is a woody member of the Poaceae.'],
    ],
    [
      ['জবা', 'China rose'],
      'Hibiscus rosa-sinensis',
      ['rosa-sinensis মানে চীনের গোলাপ।', 'Rosa-sinensis means rose of China.'],
    ],
    [
      ['ঢেঁড়স', 'okra'],
      'Abelmoschus esculentus',
      ['esculentus মানে খাওয়ার যোগ্য।', 'Esculentus means edible.'],
    ],
    [
      ['কার্পাস', 'cotton'],
      'Gossypium herbaceum',
      ['এর বীজত্বকের রোম থেকে তুলা হয়।', 'The fibre is the hair of its seed coat.'],
    ],
    [
      ['স্থলপদ্ম', 'Confederate rose'],
      'Hibiscus mutabilis',
      [
        'mutabilis মানে পরিবর্তনশীল: ফুলের রং দিনে বদলায়।',
        'Mutabilis means changing: the flower changes colour in a day.',
      ],
    ],
    [
      ['কেনাফ', 'kenaf'],
      'Hibiscus cannabinus',
      ['এটি Malvaceae গোত্রের আঁশ ফসল।', 'It is a fibre crop of the Malvaceae.'],
    ],
  ],
});

const flowerTerms = facts({
  id: 'bio1-07-flower-terms',
  chapterId: 'bio1-07',
  difficulty: 'medium',
  ...WHAT_IT_IS,
  rows: [
    [
      ['অমরাবিন্যাস', 'Placentation'],
      ['গর্ভাশয়ে ডিম্বকের সজ্জা', 'the arrangement of ovules in an ovary'],
      ['জবায় এটি অক্ষীয়।', 'In China rose it is axile.'],
    ],
    [
      ['এস্টিভেশন', 'Aestivation'],
      ['কুঁড়িতে বৃত্যংশ বা পাপড়ির সজ্জা', 'the arrangement of sepals or petals in a bud'],
      ['জবার পাপড়িতে এটি পাকানো।', 'In China rose petals it is twisted.'],
    ],
    [
      ['পুষ্পবিন্যাস', 'Inflorescence'],
      ['মঞ্জরিদণ্ডে ফুলের সজ্জা', 'the arrangement of flowers on an axis'],
      ['এটি নিয়ত বা অনিয়ত হতে পারে।', 'It may be cymose or racemose.'],
    ],
    [
      ['ফাইলোট্যাক্সি', 'Phyllotaxy'],
      ['কাণ্ডে পাতার সজ্জা', 'the arrangement of leaves on a stem'],
      ['জবায় এটি একান্তর।', 'In China rose it is alternate.'],
    ],
    [
      ['উপবৃতি', 'The epicalyx'],
      ['বৃতির বাইরের অতিরিক্ত আবর্ত', 'an extra whorl outside the calyx'],
      ['Malvaceae-র অনেক ফুলে এটি থাকে।', 'Many flowers of the Malvaceae have one.'],
    ],
    [
      ['লডিকিউল', 'A lodicule'],
      ['ঘাসফুলের ক্ষুদ্র পুষ্পপুট', 'the tiny perianth of a grass flower'],
      ['এটি ফুলে উঠে ফুল ফোটায়।', 'It swells to open the flower.'],
    ],
    [
      ['লিগিউল', 'A ligule'],
      ['পত্রমূল ও ফলকের সংযোগের উপবৃদ্ধি', 'a flap where leaf sheath meets blade'],
      ['ঘাসের পাতায় এটি দেখা যায়।', 'It is seen on grass leaves.'],
    ],
    [
      ['গ্লুম', 'A glume'],
      ['স্পাইকলেটের গোড়ার মঞ্জরিপত্র', 'a bract at the base of a spikelet'],
      ['এটি শুকনো ও শল্কের মতো।', 'It is dry and scale-like.'],
    ],
    [
      ['পুষ্পাক্ষ', 'The thalamus'],
      ['স্তবক ধারণকারী বৃন্তশীর্ষ', 'the stalk tip that bears the floral whorls'],
      ['ফুলের সব স্তবক এর ওপর বসে।', 'Every whorl of the flower sits on it.'],
    ],
    [
      ['স্ট্যামিনোড', 'A staminode'],
      ['বন্ধ্যা পুংকেশর', 'a sterile stamen'],
      ['এতে সক্রিয় পরাগরেণু হয় না।', 'It makes no working pollen.'],
    ],
    [
      ['করোলা', 'The corolla'],
      ['পাপড়ির স্তবক', 'the whorl of petals'],
      ['এর রং পরাগায়নকারীকে টানে।', 'Its colour draws pollinators.'],
    ],
    [
      ['গাইনিসিয়াম', 'The gynoecium'],
      ['গর্ভপত্রের স্তবক', 'the whorl of carpels'],
      ['এটি ফুলের কেন্দ্রের স্ত্রী অংশ।', 'It is the female part at the flower’s centre.'],
    ],
  ],
});

export const botany07: Template[] = [scientificNames, flowerTerms];
