import { facts } from '../kit/facts';
import type { Template } from '../kit/template';
import { WHAT_IT_IS } from './phrasing';

const structures = facts({
  id: 'bio1-05-structures',
  chapterId: 'bio1-05',
  difficulty: 'easy',
  ...WHAT_IT_IS,
  rows: [
    [
      ['হাইফা', 'A hypha'],
      ['ছত্রাকদেহের একটি সূত্র', 'a single fungal thread'],
      ['অনেক হাইফা মিলে মাইসেলিয়াম হয়।', 'Many hyphae make up a mycelium.'],
    ],
    [
      ['পাইলিয়াস', 'The pileus'],
      ['মাশরুমের টুপি', 'the cap of a mushroom'],
      ['এটি রেণু তৈরির অংশকে ঢেকে রাখে।', 'It shelters the spore-bearing parts.'],
    ],
    [
      ['স্টাইপ', 'The stipe'],
      ['মাশরুমের দণ্ড', 'the stalk of a mushroom'],
      ['এটি টুপিকে উঁচুতে ধরে রাখে।', 'It holds the cap aloft.'],
    ],
    [
      ['অ্যানুলাস', 'The annulus'],
      ['মাশরুমের দণ্ড ঘিরে থাকা বলয়', 'the ring on a mushroom’s stalk'],
      ['এটি ছিঁড়ে যাওয়া পর্দার অবশেষ।', 'It is the remnant of a torn veil.'],
    ],
    [
      ['গিল', 'A gill'],
      ['মাশরুমের টুপির নিচের পাত', 'a plate under a mushroom’s cap'],
      ['এর দুই পাশে ব্যাসিডিয়াম জন্মে।', 'Basidia grow on both its faces.'],
    ],
    [
      ['স্টেরিগমা', 'A sterigma'],
      ['ব্যাসিডিওস্পোরের সরু বোঁটা', 'the peg that bears a basidiospore'],
      ['এটি ব্যাসিডিয়ামের মাথায় থাকে।', 'It stands on the tip of a basidium.'],
    ],
    [
      ['হস্টোরিয়াম', 'A haustorium'],
      ['পরজীবী ছত্রাকের চোষক অঙ্গ', 'the feeding organ of a parasitic fungus'],
      ['এটি পোষকের কোষ থেকে খাদ্য টানে।', 'It draws food from a host cell.'],
    ],
    [
      ['হোল্ডফাস্ট', 'A holdfast'],
      ['শৈবালকে আটকে রাখার অংশ', 'the anchor of an alga'],
      ['Ulothrix-এ এটি গোড়ার বর্ণহীন কোষ।', 'In Ulothrix it is the colourless basal cell.'],
    ],
    [
      ['পাইরিনয়েড', 'A pyrenoid'],
      ['ক্লোরোপ্লাস্টের ভেতরের প্রোটিন দানা', 'a protein body in a chloroplast'],
      ['একে ঘিরে শ্বেতসার জমে।', 'Starch gathers round it.'],
    ],
    [
      ['সোরেডিয়াম', 'A soredium'],
      ['লাইকেনের অঙ্গজ জননের দানা', 'a grain by which a lichen spreads'],
      ['এতে হাইফায় মোড়া কয়েকটি শৈবাল কোষ থাকে।', 'It is a few algal cells wrapped in hyphae.'],
    ],
    [
      ['মাইকোরাইজা', 'A mycorrhiza'],
      ['মূল ও ছত্রাকের মিথোজীবিতা', 'a partnership of root and fungus'],
      ['ছত্রাক মূলকে খনিজ শোষণে সাহায্য করে।', 'The fungus helps the root take up minerals.'],
    ],
    [
      ['হেটারোসিস্ট', 'A heterocyst'],
      ['নাইট্রোজেন সংবন্ধনকারী কোষ', 'a cell that fixes nitrogen'],
      ['Nostoc ও Anabaena-য় এটি থাকে।', 'Nostoc and Anabaena have them.'],
    ],
  ],
});

const reproduction = facts({
  id: 'bio1-05-reproduction',
  chapterId: 'bio1-05',
  difficulty: 'medium',
  ...WHAT_IT_IS,
  rows: [
    [
      ['আইসোগ্যামি', 'Isogamy'],
      ['একই রকম দুটি গ্যামেটের মিলন', 'the fusion of two alike gametes'],
      ['আইসো মানে সমান; Ulothrix-এ এটি ঘটে।', 'Iso means equal; Ulothrix shows it.'],
    ],
    [
      ['অ্যানাইসোগ্যামি', 'Anisogamy'],
      ['অসমান দুটি সচল গ্যামেটের মিলন', 'the fusion of unequal motile gametes'],
      ['দুটিই সাঁতরায়, তবে একটি বড়।', 'Both swim, but one is larger.'],
    ],
    [
      ['ঊগ্যামি', 'Oogamy'],
      ['নিশ্চল ডিম্বাণু ও শুক্রাণুর মিলন', 'the fusion of a still egg and a sperm'],
      ['ডিম্বাণু বড় এবং খাদ্যে ভরা।', 'The egg is large and rich in food.'],
    ],
    [
      ['জুস্পোর', 'A zoospore'],
      ['ফ্লাজেলাযুক্ত অযৌন রেণু', 'an asexual spore with flagella'],
      ['এটি পানিতে সাঁতরে ছড়ায়।', 'It spreads by swimming.'],
    ],
    [
      ['অ্যাকিনিটি', 'An akinete'],
      ['পুরু প্রাচীরের সুপ্ত অঙ্গজ কোষ', 'a thick-walled resting vegetative cell'],
      ['এটি প্রতিকূল সময় পার করে।', 'It outlasts bad conditions.'],
    ],
    [
      ['অ্যাস্কোস্পোর', 'An ascospore'],
      ['ছত্রাকের থলির ভেতরে তৈরি যৌন রেণু', 'a sexual spore made inside a fungal sac'],
      ['একটি অ্যাস্কাসে সাধারণত আটটি থাকে।', 'An ascus usually holds eight.'],
    ],
    [
      ['ব্যাসিডিওস্পোর', 'A basidiospore'],
      ['গদাকার কোষের বাইরে তৈরি যৌন রেণু', 'a sexual spore borne on a club-like cell'],
      ['মাশরুম এই রেণু ছড়ায়।', 'Mushrooms shed these spores.'],
    ],
    [
      ['কনিডিয়াম', 'A conidium'],
      ['হাইফার মাথায় তৈরি অনাবৃত অযৌন রেণু', 'an unenclosed asexual spore on a hyphal tip'],
      ['Penicillium-এ এগুলো শিকলের মতো থাকে।', 'Penicillium bears them in chains.'],
    ],
    [
      ['মুকুলোদ্গম', 'Budding'],
      ['কোষের গায়ের স্ফীতি থেকে নতুন কোষ হওয়া', 'the growth of a new cell from a bulge'],
      ['ইস্ট এভাবে সংখ্যা বাড়ায়।', 'Yeast multiplies this way.'],
    ],
    [
      ['খণ্ডায়ন', 'Fragmentation'],
      ['দেহের ভাঙা টুকরো থেকে নতুন দেহ হওয়া', 'the growth of broken pieces into new bodies'],
      ['এটি অঙ্গজ জননের একটি উপায়।', 'It is a form of vegetative reproduction.'],
    ],
    [
      ['ঊগোনিয়াম', 'An oogonium'],
      ['ডিম্বাণু তৈরির অঙ্গ', 'an organ that makes eggs'],
      ['এটি শৈবালের স্ত্রী জননাঙ্গ।', 'It is the female organ of an alga.'],
    ],
    [
      ['অ্যান্থেরিডিয়াম', 'An antheridium'],
      ['শুক্রাণু তৈরির অঙ্গ', 'an organ that makes sperm'],
      ['এটি পুং জননাঙ্গ।', 'It is the male organ.'],
    ],
  ],
});

export const botany05: Template[] = [structures, reproduction];
