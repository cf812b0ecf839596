import { facts } from '../kit/facts';
import type { Template } from '../kit/template';
import { WHAT_IT_IS } from './phrasing';

const taxes = facts({
  id: 'bio2-12-taxes',
  chapterId: 'bio2-12',
  difficulty: 'easy',
  ask: ['{term} কোন উদ্দীপকের প্রতি সাড়া?', '{term} is a response to what?'],
  askBack: ['উদ্দীপক {fact} হলে চলনকে কী বলে?', 'What is movement guided by {fact} called?'],
  statement: ['{term} চলনের উদ্দীপক {fact}।', '{term} is movement guided by {fact}.'],
  rows: [
    [
      ['ফটোট্যাক্সিস', 'Phototaxis'],
      ['আলো', 'light'],
      ['যেমন বাতির দিকে মথের ওড়া।', 'A moth flying to a lamp shows it.'],
    ],
    [
      ['থার্মোট্যাক্সিস', 'Thermotaxis'],
      ['তাপ', 'heat'],
      ['যেমন উষ্ণ দেহের দিকে ছারপোকার চলা।', 'A bedbug seeking a warm body shows it.'],
    ],
    [
      ['কেমোট্যাক্সিস', 'Chemotaxis'],
      ['রাসায়নিক পদার্থ', 'chemicals'],
      ['যেমন গন্ধরেখা ধরে পিঁপড়ার চলা।', 'Ants following a scent trail show it.'],
    ],
    [
      ['রিওট্যাক্সিস', 'Rheotaxis'],
      ['পানির স্রোত', 'water currents'],
      ['যেমন মাছের উজানে সাঁতার।', 'Fish heading upstream show it.'],
    ],
    [
      ['জিওট্যাক্সিস', 'Geotaxis'],
      ['অভিকর্ষ', 'gravity'],
      ['জিও মানে পৃথিবী।', 'Geo means earth.'],
    ],
    [
      ['থিগমোট্যাক্সিস', 'Thigmotaxis'],
      ['স্পর্শ', 'touch'],
      ['যেমন দেয়াল ঘেঁষে ইঁদুরের চলা।', 'A rat hugging a wall shows it.'],
    ],
    [
      ['গ্যালভানোট্যাক্সিস', 'Galvanotaxis'],
      ['বিদ্যুৎপ্রবাহ', 'electric current'],
      ['যেমন ক্যাথোডের দিকে Paramecium-এর চলা।', 'Paramecium swimming to a cathode shows it.'],
    ],
    [
      ['অ্যানিমোট্যাক্সিস', 'Anemotaxis'],
      ['বায়ুপ্রবাহ', 'wind'],
      ['যেমন বাতাসের বিপরীতে পতঙ্গের ওড়া।', 'Insects flying upwind show it.'],
    ],
    [
      ['ফোনোট্যাক্সিস', 'Phonotaxis'],
      ['শব্দ', 'sound'],
      ['যেমন পুরুষের ডাকের দিকে স্ত্রী ঝিঁঝির চলা।', 'A cricket approaching a mate’s call shows it.'],
    ],
    [
      ['হাইড্রোট্যাক্সিস', 'Hydrotaxis'],
      ['আর্দ্রতা', 'moisture'],
      ['যেমন ভেজা মাটির দিকে কেঁচোর চলা।', 'An earthworm seeking damp soil shows it.'],
    ],
    [
      ['ম্যাগনেটোট্যাক্সিস', 'Magnetotaxis'],
      ['চৌম্বকক্ষেত্র', 'a magnetic field'],
      ['কিছু ব্যাকটেরিয়া এভাবে দিক ঠিক করে।', 'Some bacteria steer this way.'],
    ],
  ],
});

const behaviours = facts({
  id: 'bio2-12-behaviours',
  chapterId: 'bio2-12',
  difficulty: 'medium',
  ...WHAT_IT_IS,
  rows: [
    [
      ['অভ্যাসগত শিখন', 'Habituation'],
      ['বারবার আসা নিরীহ উদ্দীপকে সাড়া কমা', 'a fading response to a harmless stimulus'],
      ['কাক এভাবেই কাকতাড়ুয়াকে উপেক্ষা করে।', 'This is how crows come to ignore a scarecrow.'],
    ],
    [
      ['ইমপ্রিন্টিং', 'Imprinting'],
      ['জন্মের পর প্রথম দেখা বস্তুতে আসক্তি', 'an early bond to the first thing seen'],
      ['হাঁসের ছানা এভাবে মাকে অনুসরণ করে।', 'This is why ducklings follow their mother.'],
    ],
    [
      ['অন্তর্দৃষ্টি শিখন', 'Insight learning'],
      ['ভেবে হঠাৎ নতুন সমস্যার সমাধান', 'the sudden solving of a problem by thought'],
      ['যেমন বাক্স সাজিয়ে শিম্পাঞ্জির কলা পাড়া।', 'A chimpanzee stacking boxes for fruit shows it.'],
    ],
    [
      ['অপারেন্ট শিখন', 'Operant conditioning'],
      ['কাজের পুরস্কার বা শাস্তি থেকে শেখা', 'learning from reward or punishment'],
      ['যেমন খাবার পেতে ইঁদুরের লিভার চাপা।', 'A rat pressing a lever for food shows it.'],
    ],
    [
      ['পরার্থপরতা', 'Altruism'],
      ['নিজের ক্ষতি মেনে অন্যের উপকার', 'helping others at one’s own cost'],
      ['যেমন চাক বাঁচাতে কর্মী মৌমাছির প্রাণ দেওয়া।', 'A worker bee dying for its hive shows it.'],
    ],
    [
      ['হাইবারনেশন', 'Hibernation'],
      ['শীতকালের সুপ্তাবস্থা', 'dormancy in winter'],
      ['বিপাক কমিয়ে প্রাণী শক্তি বাঁচায়।', 'Slow metabolism saves energy.'],
    ],
    [
      ['এস্টিভেশন', 'Aestivation'],
      ['গ্রীষ্মকালের সুপ্তাবস্থা', 'dormancy in summer'],
      ['এভাবে শামুক খরা পার করে।', 'Snails outlast drought this way.'],
    ],
    [
      ['পরিযান', 'Migration'],
      ['ঋতুভেদে দূরে যাওয়া ও ফিরে আসা', 'a seasonal journey and return'],
      ['শীতের অতিথি পাখি এর উদাহরণ।', 'Winter visitors among birds show it.'],
    ],
    [
      ['কাইনেসিস', 'Kinesis'],
      ['উদ্দীপকে চলার গতির দিকহীন পরিবর্তন', 'an undirected change of speed with a stimulus'],
      ['ট্যাক্সিসের মতো এর নির্দিষ্ট দিক নেই।', 'Unlike a taxis, it has no direction.'],
    ],
    [
      ['ফেরোমোন', 'A pheromone'],
      ['স্বপ্রজাতির জন্য রাসায়নিক বার্তা', 'a chemical message to one’s own species'],
      ['এটি দেহের বাইরে ক্ষরিত হয়।', 'It is released outside the body.'],
    ],
    [
      ['সার্কাডিয়ান ছন্দ', 'A circadian rhythm'],
      ['প্রায় 24 ঘণ্টার জৈবিক চক্র', 'a body cycle of about 24 hours'],
      ['ঘুম ও জাগরণ এর উদাহরণ।', 'Sleeping and waking follow it.'],
    ],
    [
      ['টেরিটোরিয়ালিটি', 'Territoriality'],
      ['নিজের এলাকা রক্ষার আচরণ', 'the defence of one’s own area'],
      ['বাঘ গন্ধ দিয়ে সীমানা চিহ্নিত করে।', 'A tiger marks its borders with scent.'],
    ],
  ],
});

export const zoology12: Template[] = [taxes, behaviours];
