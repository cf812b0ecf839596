- id: gk-05-01
  difficulty: easy
  text: 'আয়তনে সবচেয়ে বড় মহাসাগর কোনটি?'
  options: ['আটলান্টিক', 'উত্তর', 'ভারত', 'প্রশান্ত']
  answer: D
  explanation: 'প্রশান্ত মহাসাগর একাই পৃথিবীপৃষ্ঠের প্রায় এক-তৃতীয়াংশ জুড়ে আছে।'
  en:
    text: 'Which ocean is the largest?'
    options: ['Atlantic', 'Arctic', 'Indian', 'Pacific']
    explanation: 'The Pacific alone covers about a third of the earth’s surface.'

- id: gk-05-02
  difficulty: easy
  text: 'কোন দেশের সমুদ্র উপকূল নেই?'
  options: ['মিয়ানমার', 'ইরান', 'নেপাল', 'পাকিস্তান']
  answer: C
  explanation: 'নেপাল চারদিকে ভারত ও চীনের ভূখণ্ডে ঘেরা, তাই এটি স্থলবেষ্টিত।'
  en:
    text: 'Which country has no sea coast?'
    options: ['Myanmar', 'Iran', 'Nepal', 'Pakistan']
    explanation: 'Nepal is enclosed by India and China, so it is landlocked.'

- id: gk-05-03
  difficulty: easy
  text: 'সাহারা মরুভূমি কোন মহাদেশে?'
  options: ['আফ্রিকা', 'অস্ট্রেলিয়া', 'দক্ষিণ আমেরিকা', 'এশিয়া']
  answer: A
  explanation: 'সাহারা আটলান্টিক থেকে লোহিত সাগর পর্যন্ত উত্তর আফ্রিকা জুড়ে বিস্তৃত।'
  en:
    text: 'On which continent is the Sahara?'
    options: ['Africa', 'Australia', 'South America', 'Asia']
    explanation: 'The Sahara stretches across North Africa from the Atlantic to the Red Sea.'

- id: gk-05-04
  difficulty: easy
  text: 'আয়তনে সবচেয়ে ছোট স্বাধীন রাষ্ট্র কোনটি?'
  options: ['লিশটেনস্টাইন', 'ভ্যাটিকান সিটি', 'সান মারিনো', 'মোনাকো']
  answer: B
  explanation: 'রোম শহরের ভেতরে অবস্থিত ভ্যাটিকানের আয়তন আধা বর্গকিলোমিটারেরও কম।'
  en:
    text: 'Which independent state is the smallest in area?'
    options: ['Liechtenstein', 'Vatican City', 'San Marino', 'Monaco']
    explanation: 'The Vatican, inside Rome, covers less than half a square kilometre.'

- id: gk-05-05
  difficulty: medium
  text: 'সুয়েজ খাল ভূমধ্যসাগরকে কোন সাগরের সঙ্গে যুক্ত করেছে?'
  options: ['লোহিত সাগর', 'বাল্টিক সাগর', 'কৃষ্ণ সাগর', 'কাস্পিয়ান সাগর']
  answer: A
  explanation: 'মিসরের এই খাল দিয়ে জাহাজ আফ্রিকা না ঘুরেই লোহিত সাগর হয়ে এশিয়ায় আসে।'
  en:
    text: 'The Suez Canal links the Mediterranean with which sea?'
    options: ['Red Sea', 'Baltic Sea', 'Black Sea', 'Caspian Sea']
    explanation: 'Through this Egyptian canal ships reach Asia by the Red Sea without rounding Africa.'

- id: gk-05-06
  difficulty: medium
  text: 'কোন প্রণালি এশিয়া ও উত্তর আমেরিকাকে আলাদা করেছে?'
  options: ['মালাক্কা', 'জিব্রাল্টার', 'হরমুজ', 'বেরিং']
  answer: D
  explanation: 'বেরিং প্রণালির এক পাশে রাশিয়ার সাইবেরিয়া, অন্য পাশে যুক্তরাষ্ট্রের আলাস্কা।'
  en:
    text: 'Which strait separates Asia from North America?'
    options: ['Malacca', 'Gibraltar', 'Hormuz', 'Bering']
    explanation: 'The Bering Strait has Siberia on one side and Alaska on the other.'

- id: gk-05-07
  difficulty: medium
  text: 'কোন শহর এশিয়া ও ইউরোপ দুই মহাদেশে বিস্তৃত?'
  options: ['ইস্তাম্বুল', 'এথেন্স', 'আঙ্কারা', 'তেহরান']
  answer: A
  explanation: 'দুই মহাদেশের সীমা বসফরাস প্রণালি ইস্তাম্বুলের মাঝ দিয়ে গেছে।'
  en:
    text: 'Which city lies in both Asia and Europe?'
    options: ['Istanbul', 'Athens', 'Ankara', 'Tehran']
    explanation: 'The Bosporus, which divides the two continents, runs through Istanbul.'

- id: gk-05-08
  difficulty: medium
  text: 'দক্ষিণ গোলার্ধে দিন সবচেয়ে বড় হয় কোন মাসে?'
  options: ['মার্চ', 'জুন', 'ডিসেম্বর', 'সেপ্টেম্বর']
  answer: C
  explanation: 'ডিসেম্বরের শেষ দিকে সূর্য মকরক্রান্তির ওপর লম্বভাবে কিরণ দেয়, তাই দক্ষিণে তখন গ্রীষ্ম।'
  en:
    text: 'In which month is the day longest in the southern hemisphere?'
    options: ['March', 'June', 'December', 'September']
    explanation: 'In late December the sun is overhead at the Tropic of Capricorn, so it is summer in the south.'

- id: gk-05-09
  difficulty: medium
  text: |-
    i. আন্দিজ পর্বতমালা দক্ষিণ আমেরিকায়
    ii. আল্পস পর্বতমালা ইউরোপে
    iii. রকি পর্বতমালা আফ্রিকায়
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: A
  explanation: 'রকি পর্বতমালা উত্তর আমেরিকার পশ্চিমে, কানাডা ও যুক্তরাষ্ট্র জুড়ে।'
  en:
    text: |-
      i. The Andes are in South America
      ii. The Alps are in Europe
      iii. The Rockies are in Africa
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'The Rockies run through Canada and the United States, in western North America.'

- id: gk-05-10
  difficulty: hard
  text: 'গ্রিনিচে দুপুর ১২টা হলে ৪৫° পশ্চিম দ্রাঘিমায় স্থানীয় সময় কত?'
  options: ['সকাল ৯টা', 'বিকেল ৩টা', 'সকাল ৮টা', 'বিকেল ৪টা']
  answer: A
  explanation: 'পৃথিবী পশ্চিম থেকে পূর্বে ঘোরে, তাই পশ্চিমের সময় পিছিয়ে থাকে।'
  detail: |-
    প্রতি ১৫° দ্রাঘিমায় ব্যবধান ১ ঘণ্টা।
    ৪৫ ÷ ১৫ = ৩ ঘণ্টা।
    ১২ − ৩ = সকাল ৯টা।
  en:
    text: 'At noon in Greenwich, what is the local time at 45° W?'
    options: ['9 am', '3 pm', '8 am', '4 pm']
    explanation: 'The earth turns from west to east, so places to the west are behind in time.'
    detail: |-
      Each 15° of longitude is 1 hour.
      45 ÷ 15 = 3 hours.
      12 − 3 = 9 am.

- id: gk-05-11
  difficulty: hard
  text: 'কোন দেশটি চারদিক থেকে একটিমাত্র দেশ দিয়ে ঘেরা?'
  options: ['ভুটান', 'লেসোথো', 'অ্যান্ডোরা', 'মঙ্গোলিয়া']
  answer: B
  explanation: 'লেসোথোর চারদিকেই দক্ষিণ আফ্রিকা।'
  detail: |-
    ভুটানের প্রতিবেশী ভারত ও চীন।
    মঙ্গোলিয়ার প্রতিবেশী রাশিয়া ও চীন।
    অ্যান্ডোরার প্রতিবেশী ফ্রান্স ও স্পেন।
    লেসোথোর প্রতিবেশী কেবল দক্ষিণ আফ্রিকা।
  en:
    text: 'Which country is wholly surrounded by a single other country?'
    options: ['Bhutan', 'Lesotho', 'Andorra', 'Mongolia']
    explanation: 'Lesotho has South Africa on every side.'
    detail: |-
      Bhutan borders India and China.
      Mongolia borders Russia and China.
      Andorra borders France and Spain.
      Lesotho borders only South Africa.
