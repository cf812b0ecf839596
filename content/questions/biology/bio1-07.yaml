- id: bio1-07-01
  difficulty: easy
  text: 'নগ্নবীজী উদ্ভিদে ফল হয় না কেন?'
  options: ['ডিম্বক নেই', 'নিষেক হয় না', 'পরাগরেণু নেই', 'গর্ভাশয় নেই']
  answer: D
  explanation: 'ফল হয় গর্ভাশয় থেকে; এদের ডিম্বক খোলা থাকে বলে বীজও অনাবৃত।'
  en:
    text: 'Why do gymnosperms bear no fruit?'
    options: ['They have no ovule', 'They are not fertilised', 'They have no pollen', 'They have no ovary']
    explanation: 'A fruit forms from an ovary; their ovules lie exposed, so the seeds are naked.'

- id: bio1-07-02
  difficulty: easy
  text: 'কোনটিকে জীবন্ত জীবাশ্ম বলা হয়?'
  options: ['Oryza', 'Cycas', 'Mangifera', 'Hibiscus']
  answer: B
  explanation: 'বহু আগে বিলুপ্ত আত্মীয়দের আদিম বৈশিষ্ট্য Cycas-এ আজও টিকে আছে।'
  en:
    text: 'Which is called a living fossil?'
    explanation: 'Cycas still keeps the primitive features of its long-extinct relatives.'

- id: bio1-07-03
  difficulty: easy
  text: 'Poaceae গোত্রের ফল কোন ধরনের?'
  options: ['ক্যাপসুল', 'সাইজোকার্প', 'ক্যারিওপসিস', 'লিগিউম']
  answer: C
  explanation: 'ধান ও গমের দানায় ফলত্বক বীজত্বকের সঙ্গে মিশে থাকে; এমন ফলই ক্যারিওপসিস।'
  en:
    text: 'What kind of fruit does the family Poaceae have?'
    options: ['Capsule', 'Schizocarp', 'Caryopsis', 'Legume']
    explanation: 'In rice and wheat the fruit wall is fused to the seed coat, which makes a caryopsis.'

- id: bio1-07-04
  difficulty: easy
  text: 'কোনটি Malvaceae গোত্রের উদ্ভিদ?'
  options: ['ভুট্টা', 'ঢেঁড়স', 'বেগুন', 'সরিষা']
  answer: B
  explanation: 'জবার মতো ঢেঁড়সেও পিচ্ছিল মিউসিলেজ, উপবৃতি ও একগুচ্ছ পুংকেশর থাকে।'
  en:
    text: 'Which plant belongs to the Malvaceae?'
    options: ['Maize', 'Okra', 'Brinjal', 'Mustard']
    explanation: 'Like China rose, okra has slimy mucilage, an epicalyx and stamens in one bundle.'

- id: bio1-07-05
  difficulty: medium
  text: 'Cycas-এর কোরালয়েড মূলে কোনটি বাস করে?'
  options: ['Rhizobium', 'Anabaena', 'Agaricus', 'Ulothrix']
  answer: B
  explanation: 'Anabaena ও Nostoc সায়ানোব্যাকটেরিয়া এই মূলের কর্টেক্সে থেকে নাইট্রোজেন সংবন্ধন করে।'
  en:
    text: 'What lives in the coralloid roots of Cycas?'
    explanation: 'The cyanobacteria Anabaena and Nostoc live in the cortex and fix nitrogen.'

- id: bio1-07-06
  difficulty: medium
  text: 'জবার পরাগধানী কেমন?'
  options: ['একপ্রকোষ্ঠী, রেখাকার', 'দ্বিপ্রকোষ্ঠী, রেখাকার', 'দ্বিপ্রকোষ্ঠী, বৃক্কাকার', 'একপ্রকোষ্ঠী, বৃক্কাকার']
  answer: D
  explanation: 'একপ্রকোষ্ঠী বৃক্কাকার পরাগধানী ও কাঁটাযুক্ত পরাগরেণু দেখে Malvaceae চেনা যায়।'
  en:
    text: 'What is the anther of China rose like?'
    options: ['One-lobed, linear', 'Two-lobed, linear', 'Two-lobed, kidney-shaped', 'One-lobed, kidney-shaped']
    explanation: 'One-lobed, kidney-shaped anthers with spiny pollen mark the Malvaceae.'

- id: bio1-07-07
  difficulty: medium
  text: 'ধানের ফুলে কয়টি পুংকেশর থাকে?'
  options: ['3', '4', '5', '6']
  answer: D
  explanation: 'Poaceae-তে সাধারণত তিনটি পুংকেশর থাকলেও ধানে দুই আবর্তে তিনটি করে থাকে।'
  en:
    text: 'How many stamens does a rice flower have?'
    explanation: 'Most grasses have three stamens, but rice has two whorls of three.'

- id: bio1-07-08
  difficulty: medium
  text: |-
    Poaceae গোত্রে:
    i. পাতার শিরাবিন্যাস সমান্তরাল
    ii. প্রধান মূলতন্ত্র থাকে
    iii. গর্ভমুণ্ড পালকের মতো
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: B
  explanation: 'এরা একবীজপত্রী, তাই মূল গুচ্ছ ধরনের। পালকের মতো গর্ভমুণ্ড বাতাস থেকে পরাগ ধরে।'
  en:
    text: |-
      In the Poaceae:
      i. Leaf veins are parallel
      ii. There is a taproot system
      iii. The stigma is feathery
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'They are monocots, so the roots are fibrous. Feathery stigmas catch pollen from the wind.'

- id: bio1-07-09
  difficulty: medium
  text: 'পুষ্পসংকেতে G-এর নিচে দাগ দিলে কী বোঝায়?'
  options: ['অধিগর্ভ গর্ভাশয়', 'বন্ধ্যা গর্ভপত্র', 'অধোগর্ভ গর্ভাশয়', 'যুক্ত গর্ভপত্র']
  answer: A
  explanation: 'দাগটি অন্য স্তবকগুলোর তল বোঝায়; G তার ওপরে মানে গর্ভাশয় ওপরে।'
  en:
    text: 'In a floral formula, what does a line under G mean?'
    options: ['Superior ovary', 'Sterile carpels', 'Inferior ovary', 'United carpels']
    explanation: 'The line stands for the level of the other whorls; G above it means the ovary sits above them.'

- id: bio1-07-10
  difficulty: hard
  text: 'একটি Cycas-এর পাতার কোষে 22টি ক্রোমোসোম। এর সস্যের কোষে কয়টি থাকবে?'
  options: ['11', '22', '33', '44']
  answer: A
  explanation: 'নগ্নবীজীর সস্য নিষেকের আগেই মেগাস্পোর থেকে হয়, তাই হ্যাপ্লয়েড।'
  detail: |-
    পাতা: 2n = 22
    সস্য = স্ত্রী গ্যামেটোফাইট: n = 11
  en:
    text: 'The leaf cells of a Cycas have 22 chromosomes. How many are in its endosperm cells?'
    explanation: 'Gymnosperm endosperm grows from the megaspore before fertilisation, so it is haploid.'
    detail: |-
      Leaf: 2n = 22
      Endosperm = female gametophyte: n = 11

- id: bio1-07-11
  difficulty: hard
  text: 'কোন বৈশিষ্ট্যটি Cycas ও ফার্ন উভয়ের আছে, কিন্তু আবৃতবীজীর নেই?'
  options: ['ভাস্কুলার টিস্যু', 'দ্বিনিষেক', 'সচল শুক্রাণু', 'বীজ উৎপাদন']
  answer: C
  explanation: 'Cycas ফার্নের মতো বহু ফ্লাজেলাযুক্ত শুক্রাণু ধরে রেখেছে; আবৃতবীজীর পুং গ্যামেট নিশ্চল।'
  detail: |-
    ভাস্কুলার টিস্যু তিন দলেই আছে।
    বীজ ফার্নে নেই, দ্বিনিষেক Cycas বা ফার্নে নেই।
    বাকি থাকে সচল শুক্রাণু।
  en:
    text: 'Which feature do Cycas and ferns share that angiosperms lack?'
    options: ['Vascular tissue', 'Double fertilisation', 'Swimming sperm', 'Seed production']
    explanation: 'Cycas keeps fern-like sperm with many flagella; angiosperm male gametes cannot swim.'
    detail: |-
      All three groups have vascular tissue.
      Ferns have no seeds, and neither ferns nor Cycas have double fertilisation.
      That leaves swimming sperm.
