- id: bio1-06-01
  difficulty: easy
  text: 'কাদের উভচর উদ্ভিদ বলা হয়?'
  options: ['দ্বিবীজপত্রী', 'ব্রায়োফাইটা', 'একবীজপত্রী', 'নগ্নবীজী']
  answer: B
  explanation: 'এরা স্থলে জন্মালেও শুক্রাণুর সাঁতরে ডিম্বাণুতে পৌঁছাতে পানি লাগে।'
  en:
    text: 'Which plants are called the amphibians of the plant kingdom?'
    options: ['Dicotyledons', 'Bryophytes', 'Monocotyledons', 'Gymnosperms']
    explanation: 'They live on land, but their sperm need water to swim to the egg.'

- id: bio1-06-02
  difficulty: easy
  text: 'কোনটি ভাস্কুলার টিস্যুযুক্ত অপুষ্পক উদ্ভিদ?'
  options: ['Ulothrix', 'Riccia', 'Marchantia', 'Pteris']
  answer: D
  explanation: 'Pteris টেরিডোফাইট: এতে জাইলেম ও ফ্লোয়েম আছে, কিন্তু ফুল বা বীজ নেই।'
  en:
    text: 'Which is a seedless plant with vascular tissue?'
    explanation: 'Pteris is a pteridophyte: it has xylem and phloem but no flowers or seeds.'

- id: bio1-06-03
  difficulty: easy
  text: 'Riccia-র থ্যালাসের শাখাবিন্যাস কেমন?'
  options: ['পক্ষল', 'একপার্শ্বীয়', 'আবর্ত', 'দ্ব্যগ্র']
  answer: D
  explanation: 'অগ্রভাগ বারবার দুই ভাগ হয় বলে থ্যালাসগুলো গোলাপের পাপড়ির মতো চক্র (রোজেট) গড়ে।'
  en:
    text: 'How does the thallus of Riccia branch?'
    options: ['Pinnately', 'On one side only', 'In whorls', 'Dichotomously']
    explanation: 'The tip forks in two again and again, so the thalli form a rosette.'

- id: bio1-06-04
  difficulty: easy
  text: 'Pteris-এর কাণ্ড কোন ধরনের?'
  options: ['রাইজোম', 'বাল্ব', 'টিউবার', 'ফাইলোক্ল্যাড']
  answer: A
  explanation: 'এর কাণ্ড মাটির নিচে আনুভূমিকভাবে বাড়ে এবং তা থেকে পাতা ও অস্থানিক মূল বের হয়।'
  en:
    text: 'What kind of stem does Pteris have?'
    options: ['Rhizome', 'Bulb', 'Tuber', 'Phylloclade']
    explanation: 'Its stem grows sideways under the soil, giving off leaves and adventitious roots.'

- id: bio1-06-05
  difficulty: medium
  text: 'Riccia-র স্পোরোফাইটে কোন অংশ থাকে?'
  options: ['সিটা ও ক্যাপসুল', 'পদ ও সিটা', 'কেবল ক্যাপসুল', 'পদ ও ক্যাপসুল']
  answer: C
  explanation: 'এর স্পোরোফাইট অতি সরল: থ্যালাসে ডুবে থাকা একটি ক্যাপসুল, পদ বা সিটা নেই।'
  en:
    text: 'Which parts does the sporophyte of Riccia have?'
    options: ['Seta and capsule', 'Foot and seta', 'Capsule only', 'Foot and capsule']
    explanation: 'It is very simple: a capsule sunk in the thallus, with no foot or seta.'

- id: bio1-06-06
  difficulty: medium
  text: 'Riccia-র শুক্রাণুতে কয়টি ফ্লাজেলা থাকে?'
  options: ['দুটি', 'একটি', 'চারটি', 'অসংখ্য']
  answer: A
  explanation: 'ব্রায়োফাইটের শুক্রাণু দুই ফ্লাজেলাযুক্ত; বহু ফ্লাজেলা থাকে Pteris-এর শুক্রাণুতে।'
  en:
    text: 'How many flagella does a sperm of Riccia have?'
    options: ['Two', 'One', 'Four', 'Many']
    explanation: 'Bryophyte sperm have two flagella; it is the sperm of Pteris that have many.'

- id: bio1-06-07
  difficulty: medium
  text: 'কোনটি অসমরেণুপ্রসূ (heterosporous)?'
  options: ['Selaginella', 'Pteris', 'Lycopodium', 'Riccia']
  answer: A
  explanation: 'Selaginella ছোট মাইক্রোস্পোর ও বড় মেগাস্পোর তৈরি করে; অন্যগুলোর সব রেণু এক রকম।'
  en:
    text: 'Which is heterosporous?'
    explanation: 'Selaginella makes small microspores and large megaspores; the others make one kind.'

- id: bio1-06-08
  difficulty: medium
  text: |-
    Pteris-এর ক্ষেত্রে:
    i. প্রধান দেহ গ্যামেটোফাইট
    ii. গ্যামেটোফাইট নিজে খাদ্য তৈরি করে
    iii. জনুক্রম অসমরূপী
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: C
  explanation: 'ফার্নের প্রধান দেহ ডিপ্লয়েড স্পোরোফাইট; গ্যামেটোফাইট ছোট, সবুজ ও স্বাধীন।'
  en:
    text: |-
      In Pteris:
      i. The main plant is the gametophyte
      ii. The gametophyte makes its own food
      iii. The two generations look different
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'The main fern plant is the diploid sporophyte; the gametophyte is small, green and free-living.'

- id: bio1-06-09
  difficulty: medium
  text: 'ফার্নের শুক্রাণুকে আর্কিগোনিয়ামের দিকে আকর্ষণ করে কোনটি?'
  options: ['ল্যাকটিক অ্যাসিড', 'ফরমিক অ্যাসিড', 'অ্যাসিটিক অ্যাসিড', 'ম্যালিক অ্যাসিড']
  answer: D
  explanation: 'আর্কিগোনিয়ামের গ্রীবা থেকে বের হওয়া রসের ম্যালিক অ্যাসিড ধরে শুক্রাণু পথ খুঁজে পায়।'
  en:
    text: 'What attracts fern sperm to the archegonium?'
    options: ['Lactic acid', 'Formic acid', 'Acetic acid', 'Malic acid']
    explanation: 'Sperm follow the malic acid in the fluid that oozes from the archegonial neck.'

- id: bio1-06-10
  difficulty: hard
  text: 'একটি ফার্নের পাতার কোষে 58টি ক্রোমোসোম। এর রেণু ও প্রোথ্যালাসের কোষে যথাক্রমে কয়টি থাকবে?'
  options: ['58, 58', '58, 29', '29, 29', '29, 58']
  answer: C
  explanation: 'রেণু তৈরি হয় মায়োসিসে, আর রেণু থেকে প্রোথ্যালাস হয় মাইটোসিসে।'
  detail: |-
    পাতা: 2n = 58
    রেণু: n = 29
    প্রোথ্যালাস: n = 29
  en:
    text: 'A fern’s leaf cells have 58 chromosomes. How many are in its spore and its prothallus cells, in that order?'
    explanation: 'Spores are made by meiosis, and the prothallus grows from a spore by mitosis.'
    detail: |-
      Leaf: 2n = 58
      Spore: n = 29
      Prothallus: n = 29

- id: bio1-06-11
  difficulty: hard
  text: 'Riccia-র কোন কোষটি ডিপ্লয়েড?'
  options: ['রেণু মাতৃকোষ', 'রাইজয়েডের কোষ', 'শুক্রাণু মাতৃকোষ', 'ক্যালিপ্ট্রার কোষ']
  answer: A
  explanation: 'জাইগোট থেকে মায়োসিসের আগ পর্যন্ত যে কোষগুলো হয়, কেবল সেগুলোই ডিপ্লয়েড।'
  detail: |-
    রাইজয়েড, শুক্রাণু মাতৃকোষ ও ক্যালিপ্ট্রা গ্যামেটোফাইটের অংশ (n)।
    জাইগোট (2n) → রেণু মাতৃকোষ (2n) → রেণু (n)
  en:
    text: 'Which cell of Riccia is diploid?'
    options: ['Spore mother cell', 'Rhizoid cell', 'Sperm mother cell', 'Calyptra cell']
    explanation: 'Only the cells formed from the zygote before meiosis are diploid.'
    detail: |-
      Rhizoids, sperm mother cells and the calyptra belong to the gametophyte (n).
      Zygote (2n) → spore mother cell (2n) → spores (n)
