- id: gk-04-01
  difficulty: easy
  text: 'বাংলাদেশের জাতীয় পতাকার দৈর্ঘ্য ও প্রস্থের অনুপাত কত?'
  options: ['১০ : ৫', '১০ : ৬', '১০ : ৮', '১০ : ৭']
  answer: B
  explanation: 'অনুপাত ১০ : ৬, অর্থাৎ ৫ : ৩। লাল বৃত্তের ব্যাসার্ধ দৈর্ঘ্যের পাঁচ ভাগের এক ভাগ।'
  en:
    text: 'What is the ratio of length to width of the flag of Bangladesh?'
    options: ['10 : 5', '10 : 6', '10 : 8', '10 : 7']
    explanation: 'The ratio is 10 : 6, or 5 : 3. The red disc’s radius is one fifth of the length.'

- id: gk-04-02
  difficulty: easy
  text: 'হালখাতা কোন উৎসবের সঙ্গে যুক্ত?'
  options: ['নবান্ন', 'পয়লা বৈশাখ', 'পৌষসংক্রান্তি', 'পয়লা ফাল্গুন']
  answer: B
  explanation: 'বাংলা বছরের প্রথম দিনে ব্যবসায়ীরা পুরোনো হিসাব চুকিয়ে নতুন খাতা খোলেন।'
  en:
    text: 'With which festival is Halkhata linked?'
    options: ['Nabanna', 'Pohela Boishakh', 'Poush Sankranti', 'Pohela Falgun']
    explanation: 'On the first day of the Bangla year, traders settle old accounts and open a new ledger.'

- id: gk-04-03
  difficulty: easy
  text: 'জামদানি কোন ধরনের শিল্প?'
  options: ['ধাতুশিল্প', 'দারুশিল্প', 'বয়নশিল্প', 'মৃৎশিল্প']
  answer: C
  explanation: 'জামদানির নকশা তাঁতে বোনার সময়ই হাতে তোলা হয়। এটি মসলিনের উত্তরসূরি।'
  en:
    text: 'What kind of craft is Jamdani?'
    options: ['Metalwork', 'Woodcarving', 'Weaving', 'Pottery']
    explanation: 'Jamdani patterns are worked in by hand on the loom. It descends from muslin.'

- id: gk-04-04
  difficulty: easy
  text: 'নবান্ন উৎসব কোন ঋতুতে হয়?'
  options: ['হেমন্ত', 'গ্রীষ্ম', 'বসন্ত', 'বর্ষা']
  answer: A
  explanation: 'নবান্ন মানে নতুন অন্ন। হেমন্তে আমন ধান ঘরে উঠলে এই উৎসব হয়।'
  en:
    text: 'In which season is Nabanna held?'
    options: ['Late autumn', 'Summer', 'Spring', 'The rains']
    explanation: 'Nabanna means new rice. It follows the aman harvest in late autumn.'

- id: gk-04-05
  difficulty: medium
  text: 'ভাওয়াইয়া মূলত কোন অঞ্চলের গান?'
  options: ['বরিশাল', 'সিলেট', 'চট্টগ্রাম', 'রংপুর']
  answer: D
  explanation: 'ভাওয়াইয়া উত্তরবঙ্গের রংপুর ও কোচবিহারের গান, যাতে গাড়োয়ান ও মইষালের জীবন আসে।'
  en:
    text: 'Which region is the home of Bhawaiya songs?'
    options: ['Barishal', 'Sylhet', 'Chattogram', 'Rangpur']
    explanation: 'Bhawaiya belongs to Rangpur and Cooch Behar in the north, and sings of cart drivers and buffalo herders.'

- id: gk-04-06
  difficulty: medium
  text: '‘ওয়ানগালা’ কোন জনগোষ্ঠীর উৎসব?'
  options: ['চাকমা', 'মারমা', 'গারো', 'সাঁওতাল']
  answer: C
  explanation: 'গারোরা ফসল তোলার পর ওয়ানগালায় কৃতজ্ঞতা জানায়। চাকমাদের বিজু, মারমাদের সাংগ্রাই, সাঁওতালদের সোহরাই।'
  en:
    text: 'Wangala is a festival of which people?'
    options: ['Chakma', 'Marma', 'Garo', 'Santal']
    explanation: 'The Garos give thanks for the harvest at Wangala. The Chakmas keep Biju, the Marmas Sangrai and the Santals Sohrai.'

- id: gk-04-07
  difficulty: medium
  text: '‘আমার সোনার বাংলা’ গানের প্রথম কয় চরণ জাতীয় সংগীত?'
  options: ['১২', '১০', '৪', '২৫']
  answer: B
  explanation: 'গানটির প্রথম ১০ চরণ জাতীয় সংগীত। যন্ত্রসংগীতে বাজানো হয় প্রথম ৪ চরণ।'
  en:
    text: 'How many opening lines of ‘Amar Sonar Bangla’ form the national anthem?'
    options: ['12', '10', '4', '25']
    explanation: 'The first 10 lines are the anthem. The instrumental version plays the first 4.'

- id: gk-04-08
  difficulty: medium
  text: 'নানা-নাতির সংলাপে পরিবেশিত হয় কোন লোকগান?'
  options: ['গম্ভীরা', 'ভাটিয়ালি', 'মুর্শিদি', 'সারি']
  answer: A
  explanation: 'চাঁপাইনবাবগঞ্জের গম্ভীরায় নানা ও নাতি হাস্যরসে সমাজের সমস্যা তুলে ধরে।'
  en:
    text: 'Which folk form is performed as a dialogue of grandfather and grandson?'
    options: ['Gambhira', 'Bhatiali', 'Murshidi', 'Sari']
    explanation: 'In the Gambhira of Chapainawabganj, the pair use humour to air social problems.'

- id: gk-04-09
  difficulty: medium
  text: |-
    i. বাংলাদেশের জাতীয় ফল কাঁঠাল
    ii. বাংলাদেশের জাতীয় পাখি ময়না
    iii. বাংলাদেশের জাতীয় ফুল শাপলা
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: B
  explanation: 'জাতীয় পাখি দোয়েল, ময়না নয়।'
  en:
    text: |-
      i. The national fruit of Bangladesh is the jackfruit
      ii. The national bird is the myna
      iii. The national flower is the water lily
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'The national bird is the magpie-robin (doel), not the myna.'

- id: gk-04-10
  difficulty: hard
  text: 'কোনটি প্রাকৃতিক শ্রেণিতে ইউনেসকোর বিশ্ব ঐতিহ্য?'
  options: ['কক্সবাজার সৈকত', 'পাহাড়পুর বিহার', 'বাগেরহাটের মসজিদনগরী', 'সুন্দরবন']
  answer: D
  explanation: 'সুন্দরবন জীববৈচিত্র্যের জন্য ১৯৯৭ সালে তালিকাভুক্ত হয়।'
  detail: |-
    পাহাড়পুর ও বাগেরহাট মানুষের গড়া, তাই সাংস্কৃতিক শ্রেণির (১৯৮৫)।
    সুন্দরবন প্রাকৃতিক শ্রেণির (১৯৯৭)।
  en:
    text: 'Which is a UNESCO World Heritage Site in the natural category?'
    options: ['Cox’s Bazar beach', 'Paharpur monastery', 'Bagerhat’s mosque city', 'The Sundarbans']
    explanation: 'The Sundarbans was listed in 1997 for its wildlife.'
    detail: |-
      Paharpur and Bagerhat were built by people, so they are cultural sites (1985).
      The Sundarbans is a natural site (1997).

- id: gk-04-11
  difficulty: hard
  text: 'বাংলাদেশে ২০০০ সালের ১৪ এপ্রিল কোন বঙ্গাব্দ শুরু হয়?'
  options: ['১৪০৬', '১৪২১', '১৪০৭', '১৪০০']
  answer: C
  explanation: 'পয়লা বৈশাখে খ্রিষ্টাব্দ থেকে ৫৯৩ বাদ দিলে নতুন বঙ্গাব্দ পাওয়া যায়।'
  detail: |-
    ১৪ এপ্রিল থেকে ডিসেম্বর পর্যন্ত ব্যবধান ৫৯৩ বছর।
    ২০০০ − ৫৯৩ = ১৪০৭।
  en:
    text: 'Which Bangla year began in Bangladesh on 14 April 2000?'
    options: ['1406', '1421', '1407', '1400']
    explanation: 'On Pohela Boishakh, the new Bangla year is the year CE minus 593.'
    detail: |-
      From 14 April to December the gap is 593 years.
      2000 − 593 = 1407.
