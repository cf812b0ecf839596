- id: bio1-12-01
  difficulty: easy
  text: 'বাংলাদেশ কোন প্রাণিভৌগোলিক অঞ্চলে অবস্থিত?'
  options: ['নিওট্রপিক্যাল', 'ওরিয়েন্টাল', 'ইথিওপিয়ান', 'প্যালিআর্কটিক']
  answer: B
  explanation: 'হিমালয়ের দক্ষিণের দক্ষিণ ও দক্ষিণ-পূর্ব এশিয়া নিয়ে ওরিয়েন্টাল অঞ্চল।'
  en:
    text: 'Bangladesh lies in which zoogeographical region?'
    options: ['Neotropical', 'Oriental', 'Ethiopian', 'Palaearctic']
    explanation: 'The Oriental region is South and South-East Asia, below the Himalayas.'

- id: bio1-12-02
  difficulty: easy
  text: 'কোনটি এক্স-সিটু সংরক্ষণের উদাহরণ?'
  options: ['বীজ ব্যাংক', 'গেম রিজার্ভ', 'অভয়ারণ্য', 'জাতীয় উদ্যান']
  answer: A
  explanation: 'এক্স-সিটু মানে জীবকে তার প্রাকৃতিক আবাসের বাইরে সংরক্ষণ করা।'
  en:
    text: 'Which is an example of ex situ conservation?'
    options: ['Seed bank', 'Game reserve', 'Wildlife sanctuary', 'National park']
    explanation: 'Ex situ means conserving an organism away from its natural habitat.'

- id: bio1-12-03
  difficulty: easy
  text: 'কোনটি ম্যানগ্রোভ বনের বৃক্ষ?'
  options: ['চাপালিশ', 'শাল', 'সেগুন', 'গেওয়া']
  answer: D
  explanation: 'গেওয়া সুন্দরবনের লোনা জোয়ার-ভাটার মাটিতে জন্মে; বাকিগুলো উঁচু জমির বৃক্ষ।'
  en:
    text: 'Which is a mangrove tree?'
    options: ['Chapalish', 'Sal', 'Teak', 'Gewa']
    explanation: 'Gewa grows in the salty tidal soil of the Sundarbans; the others are upland trees.'

- id: bio1-12-04
  difficulty: easy
  text: 'বিপন্ন প্রজাতির লাল তালিকা প্রকাশ করে কোন সংস্থা?'
  options: ['IUCN', 'FAO', 'WHO', 'UNICEF']
  answer: A
  explanation: 'IUCN বিলুপ্তির ঝুঁকি অনুযায়ী প্রজাতিগুলোকে শ্রেণিতে ভাগ করে।'
  en:
    text: 'Which body publishes the Red List of threatened species?'
    explanation: 'The IUCN ranks species by their risk of extinction.'

- id: bio1-12-05
  difficulty: medium
  text: 'লোনামাটির উদ্ভিদে শ্বাসমূল হয় কেন?'
  options: ['বনের তলায় আলো কম', 'মাটিতে লবণ কম', 'বাতাসে আর্দ্রতা কম', 'মাটিতে অক্সিজেন কম']
  answer: D
  explanation: 'জলাবদ্ধ কাদায় বাতাস থাকে না, তাই মূলের শাখা ওপরে উঠে রন্ধ্র দিয়ে অক্সিজেন নেয়।'
  en:
    text: 'Why do mangroves grow pneumatophores?'
    options: ['The forest floor gets little light', 'The soil is poor in salts', 'The air is low in moisture', 'The soil is poor in oxygen']
    explanation: 'Waterlogged mud holds no air, so root branches rise and take in oxygen through pores.'

- id: bio1-12-06
  difficulty: medium
  text: 'কোন পিরামিড কখনো উল্টো হয় না?'
  options: ['শুষ্ক জীবভরের', 'সজীব জীবভরের', 'শক্তির', 'সংখ্যার']
  answer: C
  explanation: 'প্রতি স্তরে কিছু শক্তি তাপ হয়ে হারায়, তাই ওপরের স্তর সব সময় কম শক্তি পায়।'
  en:
    text: 'Which pyramid is never inverted?'
    options: ['Dry biomass', 'Fresh biomass', 'Energy', 'Numbers']
    explanation: 'Some energy is lost as heat at each level, so the next always gets less.'

- id: bio1-12-07
  difficulty: medium
  text: |-
    মরু উদ্ভিদের অভিযোজন:
    i. পুরু কিউটিকল
    ii. গর্তে লুকানো পত্ররন্ধ্র
    iii. সুগঠিত অ্যারেনকাইমা
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: A
  explanation: 'পুরু কিউটিকল ও লুকানো পত্ররন্ধ্র প্রস্বেদন কমায়। অ্যারেনকাইমা জলজ উদ্ভিদের অভিযোজন।'
  en:
    text: |-
      Adaptations of desert plants:
      i. A thick cuticle
      ii. Sunken stomata
      iii. Well-developed aerenchyma
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'A thick cuticle and sunken stomata cut transpiration. Aerenchyma belongs to water plants.'

- id: bio1-12-08
  difficulty: medium
  text: 'কোন বায়োমের মাটির নিচের স্তর সারা বছর বরফে জমে থাকে?'
  options: ['পর্ণমোচী বন', 'তুন্দ্রা', 'প্রেইরি', 'সাভানা']
  answer: B
  explanation: 'চিরহিমায়িত মাটিতে গভীর মূল ঢোকে না, তাই তুন্দ্রায় বৃক্ষের বদলে মস ও লাইকেন জন্মে।'
  en:
    text: 'Which biome has subsoil that stays frozen all year?'
    options: ['Deciduous forest', 'Tundra', 'Prairie', 'Savanna']
    explanation: 'Deep roots cannot enter permafrost, so the tundra has mosses and lichens instead of trees.'

- id: bio1-12-09
  difficulty: medium
  text: 'চিত্রে একটি সংখ্যার পিরামিড দেখানো হয়েছে, যার T1 উৎপাদক। এটি কোন খাদ্যশৃঙ্খলের?'
  options: ['বটগাছ → পাখি → উকুন', 'শৈবাল → ছোট মাছ → বক', 'ধান → ইঁদুর → প্যাঁচা', 'ঘাস → ফড়িং → ব্যাঙ']
  answer: A
  explanation: 'একটি বড় গাছে অনেক পাখি, আর প্রতিটি পাখিতে অনেক পরজীবী থাকে; তাই ওপরের দিকে সংখ্যা বাড়ে।'
  figure: bio1-12-09.svg
  en:
    text: 'The figure shows a pyramid of numbers in which T1 is the producer. Which food chain is it for?'
    options: ['Banyan → birds → lice', 'Algae → small fish → herons', 'Rice → rats → owls', 'Grass → grasshoppers → frogs']
    explanation: 'One big tree feeds many birds, and each bird many parasites, so numbers grow upwards.'

- id: bio1-12-10
  difficulty: hard
  text: 'DDT-দূষিত হ্রদে কার দেহে DDT-র ঘনমাত্রা সবচেয়ে বেশি হবে?'
  options: ['ফাইটোপ্লাঙ্কটন', 'জুপ্লাঙ্কটন', 'প্লাঙ্কটনখেকো মাছ', 'মাছখেকো পাখি']
  answer: D
  explanation: 'DDT ভাঙে না, চর্বিতে জমে; তাই প্রতি খাদ্যস্তরে এর ঘনমাত্রা বাড়ে।'
  detail: |-
    ফাইটোপ্লাঙ্কটন → জুপ্লাঙ্কটন → মাছ → পাখি
    প্রতিটি খাদক বহু শিকারের DDT জমায়, তাই শীর্ষে সর্বাধিক।
  en:
    text: 'In a lake polluted with DDT, which will have the highest concentration of it?'
    options: ['Phytoplankton', 'Zooplankton', 'Plankton-eating fish', 'Fish-eating birds']
    explanation: 'DDT is stored in fat and not broken down, so it concentrates at each trophic level.'
    detail: |-
      Phytoplankton → zooplankton → fish → birds
      Each eater keeps the DDT of many prey, so the top has most.

- id: bio1-12-11
  difficulty: hard
  text: 'বছরের শুরুতে 500টি হরিণ ছিল। বছরে 90টি জন্মাল, 40টি মরল, 10টি এল ও 35টি চলে গেল। বৃদ্ধির হার কত?'
  options: ['5%', '10%', '15%', '18%']
  answer: A
  explanation: 'জন্ম ও আগমনে পপুলেশন বাড়ে, মৃত্যু ও বহির্গমনে কমে।'
  detail: |-
    (90 + 10) − (40 + 35) = 25
    25 ÷ 500 = 5%
  en:
    text: 'A year starts with 500 deer. Then 90 are born, 40 die, 10 arrive and 35 leave. What is the growth rate?'
    explanation: 'Births and immigration add to a population; deaths and emigration take from it.'
    detail: |-
      (90 + 10) − (40 + 35) = 25
      25 ÷ 500 = 5%
