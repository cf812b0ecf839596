import { facts } from '../kit/facts';
import type { Template } from '../kit/template';

const phyla = facts({
  id: 'bio2-01-phyla',
  chapterId: 'bio2-01',
  difficulty: 'easy',
  ask: ['{term} কোন পর্বের প্রাণী?', 'The {term} belongs to which phylum?'],
  askBack: ['কোনটি {fact} পর্বের প্রাণী?', 'Which animal belongs to the phylum {fact}?'],
  statement: ['{term} {fact} পর্বের প্রাণী।', 'The {term} belongs to the phylum {fact}.'],
  rows: [
    [
      ['স্পঞ্জ', 'sponge'],
      'Porifera',
      ['এর দেহপ্রাচীরে অসংখ্য ছিদ্র থাকে।', 'Its body wall is full of pores.'],
    ],
    [
      ['জেলিফিশ', 'jellyfish'],
      'Cnidaria',
      ['এর কর্ষিকায় দংশক কোষ থাকে।', 'Its tentacles have stinging cells.'],
    ],
    [
      ['সাগরকুসুম', 'sea anemone'],
      'Cnidaria',
      ['এটি দংশক কোষযুক্ত পলিপ।', 'It is a polyp with stinging cells.'],
    ],
    [
      ['ফিতাকৃমি', 'tapeworm'],
      'Platyhelminthes',
      ['এর দেহ চ্যাপ্টা ও সিলোমহীন।', 'It is flat and has no coelom.'],
    ],
    [
      ['হুকওয়ার্ম', 'hookworm'],
      'Nematoda',
      ['এর দেহ নলাকার ও অখণ্ডিত।', 'It is round and unsegmented.'],
    ],
    [
      ['জোঁক', 'leech'],
      'Annelida',
      ['এর দেহ আংটির মতো খণ্ডে গঠিত।', 'Its body is made of ring-like segments.'],
    ],
    [
      ['কেঁচো', 'earthworm'],
      'Annelida',
      ['এর খণ্ডিত দেহে সিটা ও নেফ্রিডিয়া থাকে।', 'Its segments bear setae and nephridia.'],
    ],
    [
      ['অক্টোপাস', 'octopus'],
      'Mollusca',
      ['এর নরম দেহ ম্যান্টলে ঢাকা।', 'A mantle covers its soft body.'],
    ],
    [
      ['ঝিনুক', 'mussel'],
      'Mollusca',
      ['এর ম্যান্টল খোলক তৈরি করে।', 'Its mantle secretes the shell.'],
    ],
    [['চিংড়ি', 'prawn'], 'Arthropoda', ['এর উপাঙ্গ সন্ধিযুক্ত।', 'It has jointed appendages.']],
    [
      ['সিলভারফিশ', 'silverfish'],
      'Arthropoda',
      ['নামে মাছ হলেও এটি ডানাহীন পতঙ্গ।', 'Despite its name it is a wingless insect.'],
    ],
    [['সমুদ্রশসা', 'sea cucumber'], 'Echinodermata', ['এর নালিকা পদ আছে।', 'It has tube feet.']],
    [
      ['সমুদ্রতারা', 'starfish'],
      'Echinodermata',
      ['এর ত্বক কাঁটাযুক্ত ও দেহ পঞ্চঅরীয়।', 'It has spiny skin and five-fold symmetry.'],
    ],
    [['সমুদ্রঘোড়া', 'seahorse'], 'Chordata', ['এটি একটি অস্থিময় মাছ।', 'It is a bony fish.']],
  ],
});

const vertebrateClasses = facts({
  id: 'bio2-01-vertebrate-classes',
  chapterId: 'bio2-01',
  difficulty: 'medium',
  ask: ['{term} কোন শ্রেণির প্রাণী?', 'The {term} belongs to which class?'],
  askBack: ['কোনটি {fact} শ্রেণির প্রাণী?', 'Which animal belongs to the class {fact}?'],
  statement: ['{term} {fact} শ্রেণির প্রাণী।', 'The {term} belongs to the class {fact}.'],
  rows: [
    [['তিমি', 'whale'], 'Mammalia', ['এটি শাবককে দুধ খাওয়ায়।', 'It suckles its young.']],
    [
      ['বাদুড়', 'bat'],
      'Mammalia',
      ['উড়লেও এর লোম ও স্তনগ্রন্থি আছে।', 'It flies, but has hair and mammary glands.'],
    ],
    [
      ['শুশুক', 'river dolphin'],
      'Mammalia',
      ['এটি ফুসফুসে শ্বাস নেয় ও শাবককে দুধ দেয়।', 'It breathes with lungs and suckles its young.'],
    ],
    [
      ['উটপাখি', 'ostrich'],
      'Aves',
      ['উড়তে না পারলেও এর পালক আছে।', 'It cannot fly, but has feathers.'],
    ],
    [
      ['কিউই', 'kiwi'],
      'Aves',
      ['এর লোমের মতো আবরণ আসলে পালক।', 'Its hair-like coat is made of feathers.'],
    ],
    [
      ['ঘড়িয়াল', 'gharial'],
      'Reptilia',
      ['এর ত্বক আঁইশযুক্ত এবং এটি ডাঙায় ডিম পাড়ে।', 'It is scaly and lays eggs on land.'],
    ],
    [
      ['কাছিম', 'turtle'],
      'Reptilia',
      [
        'পানিতে থাকলেও এটি ডাঙায় খোলসযুক্ত ডিম পাড়ে।',
        'It lives in water but lays shelled eggs on land.',
      ],
    ],
    [
      ['স্যালামান্ডার', 'salamander'],
      'Amphibia',
      ['এর ত্বক ভেজা ও আঁইশহীন।', 'Its skin is moist and has no scales.'],
    ],
    [
      ['কুনোব্যাঙ', 'toad'],
      'Amphibia',
      ['এর লার্ভা ফুলকায় শ্বাস নেয়।', 'Its larva breathes with gills.'],
    ],
    [
      ['করাত মাছ', 'sawfish'],
      'Chondrichthyes',
      ['এর কঙ্কাল তরুণাস্থির।', 'Its skeleton is cartilage.'],
    ],
    [
      ['ইলিশ', 'hilsa'],
      'Actinopterygii',
      ['এটি রশ্মিযুক্ত পাখনার অস্থিময় মাছ।', 'It is a bony fish with rayed fins.'],
    ],
    [
      ['হ্যাগফিশ', 'hagfish'],
      'Myxini',
      ['এর চোয়াল ও জোড় পাখনা নেই।', 'It has no jaws or paired fins.'],
    ],
  ],
});

export const zoology01: Template[] = [phyla, vertebrateClasses];
