import { facts } from '../kit/facts';
import type { Template } from '../kit/template';
import { WHAT_IT_IS } from './phrasing';

const grasshopper = facts({
  id: 'bio2-02-grasshopper',
  chapterId: 'bio2-02',
  difficulty: 'medium',
  ask: ['ঘাসফড়িংয়ের {term} কী করে?', 'What does the {term} of a grasshopper do?'],
  askBack: ['ঘাসফড়িংয়ের কোন অংশ {fact}?', 'Which part of a grasshopper {fact}?'],
  statement: ['ঘাসফড়িংয়ের {term} {fact}।', 'A grasshopper’s {term} {fact}.'],
  rows: [
    [
      ['ম্যান্ডিবল', 'mandible'],
      ['পাতা কেটে নেয়', 'bites off pieces of leaf'],
      ['এটি দাঁতযুক্ত শক্ত চোয়াল।', 'It is a hard, toothed jaw.'],
    ],
    [
      ['ল্যাব্রাম', 'labrum'],
      ['ওপরের ঠোঁটের কাজ করে', 'acts as the upper lip'],
      ['এটি মুখের সামনে ঝুলে থাকে।', 'It hangs in front of the mouth.'],
    ],
    [
      ['ল্যাবিয়াম', 'labium'],
      ['নিচের ঠোঁটের কাজ করে', 'acts as the lower lip'],
      ['এটি খাদ্য পড়ে যেতে দেয় না।', 'It stops food from falling.'],
    ],
    [
      ['ক্রপ', 'crop'],
      ['গেলা খাদ্য সাময়িক জমা রাখে', 'stores swallowed food'],
      ['এটি পাতলা প্রাচীরের থলি।', 'It is a thin-walled sac.'],
    ],
    [
      ['গিজার্ড', 'gizzard'],
      ['গেলা খাদ্য পিষে মিহি করে', 'grinds swallowed food'],
      ['এর ভেতরে কাইটিনের দাঁত থাকে।', 'It has chitinous teeth inside.'],
    ],
    [
      ['ম্যালপিজিয়ান নালিকা', 'Malpighian tubule'],
      ['হিমোলিম্ফ থেকে বর্জ্য সরায়', 'clears waste from haemolymph'],
      ['এটি বর্জ্য অন্ত্রে ঢেলে দেয়।', 'It empties the waste into the gut.'],
    ],
    [
      ['টিমপেনাম', 'tympanum'],
      ['শব্দ গ্রহণ করে', 'picks up sound'],
      ['এটি প্রথম উদরখণ্ডের পর্দা।', 'It is a membrane on the first abdominal segment.'],
    ],
    [
      ['ওসেলাস', 'ocellus'],
      ['আলোর তীব্রতা বোঝে', 'senses light intensity'],
      ['এটি একটি সরলাক্ষি।', 'It is a simple eye.'],
    ],
    [
      ['অ্যান্টেনা', 'antenna'],
      ['দূর থেকে আসা গন্ধ টের পায়', 'picks up distant smells'],
      ['এতে অনেক সংবেদী রোম থাকে।', 'It bears many sensory hairs.'],
    ],
    [
      ['ওভিপজিটর', 'ovipositor'],
      ['মাটি খুঁড়ে ডিম রাখে', 'digs and places eggs'],
      ['এটি স্ত্রীর উদরের শেষে থাকে।', 'It is at the tip of the female’s abdomen.'],
    ],
    [
      ['স্পার্মাথিকা', 'spermatheca'],
      ['সঙ্গমে পাওয়া শুক্রাণু জমা রাখে', 'stores sperm after mating'],
      ['এটি স্ত্রীদেহের একটি থলি।', 'It is a sac in the female.'],
    ],
    [
      ['অ্যালারি পেশি', 'alary muscle'],
      ['হিমোলিম্ফ চলাচলে সাহায্য করে', 'helps haemolymph circulate'],
      ['এটি হৃদযন্ত্রের দুই পাশে থাকে।', 'These muscles flank the heart.'],
    ],
  ],
});

const hydraAndRohu = facts({
  id: 'bio2-02-hydra-and-rohu',
  chapterId: 'bio2-02',
  difficulty: 'easy',
  ...WHAT_IT_IS,
  rows: [
    [
      ['নিডোসাইট', 'A cnidocyte'],
      ['হাইড্রার দংশক কোষ', 'the stinging cell of Hydra'],
      ['এর ভেতরে নেমাটোসিস্ট থাকে।', 'It holds a nematocyst.'],
    ],
    [
      ['সিলেন্টেরন', 'The coelenteron'],
      ['হাইড্রার পরিপাক-সংবহন গহ্বর', 'the gastrovascular cavity of Hydra'],
      ['এখানে বহিঃকোষীয় পরিপাক হয়।', 'Extracellular digestion happens there.'],
    ],
    [
      ['হাইপোস্টোম', 'The hypostome'],
      ['হাইড্রার মুখ ধারণকারী উঁচু অংশ', 'the cone that bears Hydra’s mouth'],
      ['এর গোড়া ঘিরে কর্ষিকা থাকে।', 'Tentacles ring its base.'],
    ],
    [
      ['পাদচাকতি', 'The basal disc'],
      ['হাইড্রার আটকে থাকার প্রান্ত', 'the attaching end of Hydra'],
      ['এটি আঠালো রস ক্ষরণ করে।', 'It secretes a sticky fluid.'],
    ],
    [
      ['ইন্টারস্টিশিয়াল কোষ', 'An interstitial cell'],
      ['হাইড্রার অবিশেষিত সংরক্ষিত কোষ', 'an unspecialised reserve cell of Hydra'],
      ['এটি অন্য কোষে রূপ নিতে পারে।', 'It can turn into other kinds of cell.'],
    ],
    [
      ['জুক্লোরেলা', 'Zoochlorella'],
      ['হাইড্রার মিথোজীবী শৈবাল', 'the partner alga of Hydra'],
      ['এটি আশ্রয়ের বিনিময়ে খাদ্য ও অক্সিজেন দেয়।', 'It trades food and oxygen for shelter.'],
    ],
    [
      ['কানকো', 'The bony operculum'],
      ['রুইয়ের ফুলকার ঢাকনা', 'the gill cover of rohu'],
      ['এর নড়াচড়ায় ফুলকার ওপর দিয়ে পানি বয়।', 'Its movement draws water over the gills.'],
    ],
    [
      ['পটকা', 'The swim bladder'],
      ['রুইয়ের প্লবতা রক্ষার অঙ্গ', 'the buoyancy organ of rohu'],
      ['এতে গ্যাস ভরা থাকে।', 'It is filled with gas.'],
    ],
    [
      ['পার্শ্বরেখা', 'The lateral line'],
      ['রুইয়ের গায়ের স্রোত-সংবেদী অঙ্গ', 'the flow sensor on rohu’s flank'],
      ['এটি পানির চাপের পরিবর্তন ধরে।', 'It detects changes in water pressure.'],
    ],
    [
      ['গিল র‍্যাকার', 'A gill raker'],
      ['রুইয়ের ফুলকার ছাঁকনি-কাঁটা', 'a straining spine on rohu’s gill'],
      ['এটি খাদ্যকণা আটকে রাখে।', 'It holds back food particles.'],
    ],
    [
      ['সাইনাস ভেনোসাস', 'The sinus venosus'],
      ['রুইয়ের শিরারক্ত গ্রহণের থলি', 'the sac that receives rohu’s venous blood'],
      ['এখান থেকে রক্ত অলিন্দে যায়।', 'Blood passes from it to the atrium.'],
    ],
    [
      ['ওয়েবেরিয়ান অসিকল', 'A Weberian ossicle'],
      ['রুইয়ের শ্রবণে সহায়ক ক্ষুদ্র অস্থি', 'a small bone that aids rohu’s hearing'],
      ['এটি পটকার কম্পন অন্তঃকর্ণে নেয়।', 'It passes swim-bladder vibrations to the inner ear.'],
    ],
  ],
});

export const zoology02: Template[] = [grasshopper, hydraAndRohu];
