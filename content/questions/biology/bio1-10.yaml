- id: bio1-10-01
  difficulty: easy
  text: 'নিষেকের পর ডিম্বক কীসে পরিণত হয়?'
  options: ['ফলত্বক', 'ফল', 'সস্য', 'বীজ']
  answer: D
  explanation: 'ডিম্বক ভ্রূণকে ধারণ করে বীজ হয়, আর তাকে ঘিরে গর্ভাশয় হয় ফল।'
  en:
    text: 'What does the ovule become after fertilisation?'
    options: ['Pericarp', 'Fruit', 'Endosperm', 'Seed']
    explanation: 'The ovule, holding the embryo, becomes the seed, and the ovary round it the fruit.'

- id: bio1-10-02
  difficulty: easy
  text: 'পাথরকুচির অঙ্গজ জনন হয় কোনটি দিয়ে?'
  options: ['টিউবার', 'পাতা', 'মূল', 'রাইজোম']
  answer: B
  explanation: 'এর পাতার কিনারার খাঁজে অস্থানিক মুকুল থেকে চারা জন্মে।'
  en:
    text: 'Bryophyllum reproduces vegetatively by which part?'
    options: ['Tuber', 'Leaf', 'Root', 'Rhizome']
    explanation: 'Plantlets grow from adventitious buds in the notches of its leaf margin.'

- id: bio1-10-03
  difficulty: easy
  text: 'পরাগরেণুর বাইরের ত্বকের প্রধান উপাদান কোনটি?'
  options: ['স্পোরোপোলেনিন', 'পেপটিডোগ্লাইক্যান', 'হেমিসেলুলোজ', 'গ্লাইকোজেন']
  answer: A
  explanation: 'স্পোরোপোলেনিন সহজে পচে না, তাই পরাগরেণু জীবাশ্ম হিসেবেও টিকে থাকে।'
  en:
    text: 'What is the outer wall of a pollen grain mainly made of?'
    options: ['Sporopollenin', 'Peptidoglycan', 'Hemicellulose', 'Glycogen']
    explanation: 'Sporopollenin hardly decays, so pollen survives even as fossils.'

- id: bio1-10-04
  difficulty: easy
  text: 'আদা কোনটির সাহায্যে বংশবৃদ্ধি করে?'
  options: ['বুলবিল', 'রাইজোম', 'কন্দাল মূল', 'পত্রমুকুল']
  answer: B
  explanation: 'আদা মাটির নিচের কাণ্ড; এর পর্বের মুকুল থেকে নতুন গাছ হয়।'
  en:
    text: 'Ginger is propagated by which of these?'
    options: ['Bulbil', 'Rhizome', 'Tuberous root', 'Leaf bud']
    explanation: 'Ginger is an underground stem, and buds at its nodes grow into new plants.'

- id: bio1-10-05
  difficulty: medium
  text: 'একটি আদর্শ পরিণত ভ্রূণথলিতে কোষ ও নিউক্লিয়াস যথাক্রমে কয়টি?'
  options: ['6, 8', '8, 8', '7, 8', '8, 7']
  answer: C
  explanation: 'দুই প্রান্তে তিনটি করে কোষ থাকে, আর কেন্দ্রীয় কোষটিতে থাকে দুটি মেরু নিউক্লিয়াস।'
  en:
    text: 'How many cells and nuclei, in that order, does a typical mature embryo sac have?'
    explanation: 'There are three cells at each end, and the central cell holds two polar nuclei.'

- id: bio1-10-06
  difficulty: medium
  text: 'পরাগনালিকা ডিম্বকরন্ধ্র দিয়ে ঢুকলে তাকে কী বলে?'
  options: ['ক্যালাজোগ্যামি', 'আইসোগ্যামি', 'পোরোগ্যামি', 'মেসোগ্যামি']
  answer: C
  explanation: 'পোর মানে রন্ধ্র। ডিম্বকমূল দিয়ে ঢুকলে ক্যালাজোগ্যামি, ত্বক ভেদ করলে মেসোগ্যামি।'
  en:
    text: 'What is the entry of a pollen tube through the micropyle called?'
    options: ['Chalazogamy', 'Isogamy', 'Porogamy', 'Mesogamy']
    explanation: 'Poro means pore. Entry by the chalaza is chalazogamy, and through the integument mesogamy.'

- id: bio1-10-07
  difficulty: medium
  text: 'কোন ডিম্বকের দেহ না বেঁকে পুরো উল্টে থাকে, ফলে ডিম্বকরন্ধ্র ডিম্বকনাড়ির পাশে চলে আসে?'
  options: ['অধোমুখী', 'ঊর্ধ্বমুখী', 'পার্শ্বমুখী', 'বক্রমুখী']
  answer: A
  explanation: 'অধোমুখী (অ্যানাট্রোপাস) ডিম্বকের দেহ 180° ঘুরে যায়; আবৃতবীজীতে এটিই সবচেয়ে বেশি দেখা যায়।'
  en:
    text: 'Which ovule has a straight but fully inverted body, so that its micropyle lies beside the funicle?'
    options: ['Anatropous', 'Orthotropous', 'Hemitropous', 'Campylotropous']
    explanation: 'Its body turns through 180°; it is the commonest ovule in angiosperms.'

- id: bio1-10-08
  difficulty: medium
  text: |-
    অঙ্গজ জননে:
    i. মাতৃ উদ্ভিদের গুণ বজায় থাকে
    ii. মায়োসিস দরকার হয়
    iii. বীজহীন উদ্ভিদেরও বংশবৃদ্ধি হয়
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: B
  explanation: 'এতে কেবল মাইটোসিস হয়, তাই চারা মাতৃ উদ্ভিদের হুবহু প্রতিরূপ।'
  en:
    text: |-
      In vegetative reproduction:
      i. The parent’s traits are kept
      ii. Meiosis is needed
      iii. Even seedless plants can multiply
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'It uses only mitosis, so the offspring are exact copies of the parent.'

- id: bio1-10-09
  difficulty: medium
  text: 'একই গাছের এক ফুলের পরাগ অন্য ফুলের গর্ভমুণ্ডে পড়লে তাকে কী বলে?'
  options: ['ক্লিস্টোগ্যামি', 'জেনোগ্যামি', 'ক্যালাজোগ্যামি', 'গাইটোনোগ্যামি']
  answer: D
  explanation: 'গাইটন মানে প্রতিবেশী। ফুল দুটি আলাদা হলেও জিনগতভাবে এটি স্বপরাগায়ন।'
  en:
    text: 'What is pollination between two flowers of the same plant called?'
    options: ['Cleistogamy', 'Xenogamy', 'Chalazogamy', 'Geitonogamy']
    explanation: 'Geiton means neighbour. The flowers differ, but genetically it is self-pollination.'

- id: bio1-10-10
  difficulty: hard
  text: 'একটি আবৃতবীজী উদ্ভিদে 100টি বীজ পেতে কমপক্ষে কয়টি মায়োসিস লাগে?'
  options: ['50', '100', '125', '200']
  answer: C
  explanation: 'একটি মায়োসিসে চারটি পরাগরেণু হয়, কিন্তু কার্যকর স্ত্রীরেণু হয় মাত্র একটি।'
  detail: |-
    100 পরাগরেণু: 25টি মায়োসিস
    100 ভ্রূণথলি: 100টি মায়োসিস
    মোট 125
  en:
    text: 'What is the least number of meioses needed for an angiosperm to form 100 seeds?'
    explanation: 'One meiosis gives four pollen grains but only one working megaspore.'
    detail: |-
      100 pollen grains: 25 meioses
      100 embryo sacs: 100 meioses
      Total 125

- id: bio1-10-11
  difficulty: hard
  text: 'ডিপ্লয়েড (2n) মাতৃ উদ্ভিদকে টেট্রাপ্লয়েড (4n) উদ্ভিদের পরাগ দিয়ে নিষিক্ত করলে সস্য কী হবে?'
  options: ['3n', '5n', '6n', '4n']
  answer: D
  explanation: 'সস্য হয় মায়ের দুটি মেরু নিউক্লিয়াস ও একটি পুং গ্যামেটের মিলনে।'
  detail: |-
    মেরু নিউক্লিয়াস: n + n
    পুং গ্যামেট: 2n
    মোট 4n
  en:
    text: 'A diploid (2n) mother plant is fertilised with pollen of a tetraploid (4n). What is the endosperm?'
    explanation: 'Endosperm comes from the mother’s two polar nuclei and one male gamete.'
    detail: |-
      Polar nuclei: n + n
      Male gamete: 2n
      Total 4n
