- id: gk-06-01
  difficulty: easy
  text: 'কোন দেশ জাতিসংঘ নিরাপত্তা পরিষদের স্থায়ী সদস্য?'
  options: ['জাপান', 'ফ্রান্স', 'ভারত', 'জার্মানি']
  answer: B
  explanation: 'জাতিসংঘ সনদ অনুযায়ী স্থায়ী সদস্য চীন, ফ্রান্স, রাশিয়া, যুক্তরাজ্য ও যুক্তরাষ্ট্র।'
  en:
    text: 'Which country is a permanent member of the UN Security Council?'
    options: ['Japan', 'France', 'India', 'Germany']
    explanation: 'The permanent members are China, France, Russia, the United Kingdom and the United States.'

- id: gk-06-02
  difficulty: easy
  text: 'জাতিসংঘ দিবস কবে?'
  options: ['৫ জুন', '১০ ডিসেম্বর', '২৪ অক্টোবর', '৭ এপ্রিল']
  answer: C
  explanation: '১৯৪৫ সালের ২৪ অক্টোবর জাতিসংঘ সনদ কার্যকর হয়।'
  en:
    text: 'When is United Nations Day?'
    options: ['5 June', '10 December', '24 October', '7 April']
    explanation: 'The UN Charter came into force on 24 October 1945.'

- id: gk-06-03
  difficulty: easy
  text: 'কোন সংস্থা বিশেষভাবে শিশুদের কল্যাণে কাজ করে?'
  options: ['UNESCO', 'UNHCR', 'UNCTAD', 'UNICEF']
  answer: D
  explanation: 'ইউনিসেফ জাতিসংঘের শিশু তহবিল। এটি শিশুর টিকা, পুষ্টি ও শিক্ষা নিয়ে কাজ করে।'
  en:
    text: 'Which body works especially for children?'
    options: ['UNESCO', 'UNHCR', 'UNCTAD', 'UNICEF']
    explanation: 'UNICEF is the UN’s children’s fund, working on vaccines, nutrition and schooling.'

- id: gk-06-04
  difficulty: easy
  text: 'কোনটি সামরিক জোট?'
  options: ['OPEC', 'SAARC', 'ASEAN', 'NATO']
  answer: D
  explanation: 'ন্যাটোর চুক্তিতে এক সদস্যের ওপর আক্রমণকে সবার ওপর আক্রমণ ধরা হয়।'
  en:
    text: 'Which of these is a military alliance?'
    options: ['OPEC', 'SAARC', 'ASEAN', 'NATO']
    explanation: 'NATO’s treaty treats an attack on one member as an attack on all.'

- id: gk-06-05
  difficulty: medium
  text: 'বাংলাদেশ কত সালে জাতিসংঘের সদস্য হয়?'
  options: ['১৯৭৬', '১৯৭৪', '১৯৭২', '১৯৭১']
  answer: B
  explanation: 'বাংলাদেশ ১৯৭৪ সালের ১৭ সেপ্টেম্বর সদস্য হয়। ১৯৭২ সালের আবেদন ভেটোতে আটকে গিয়েছিল।'
  en:
    text: 'In which year did Bangladesh join the United Nations?'
    options: ['1976', '1974', '1972', '1971']
    explanation: 'Bangladesh joined on 17 September 1974. Its 1972 application had been vetoed.'

- id: gk-06-06
  difficulty: medium
  text: 'সার্কের প্রথম শীর্ষ সম্মেলন কোথায় হয়?'
  options: ['নয়াদিল্লি', 'কাঠমান্ডু', 'ঢাকা', 'কলম্বো']
  answer: C
  explanation: '১৯৮৫ সালের ডিসেম্বরে ঢাকার সম্মেলনে সনদ স্বাক্ষরের মাধ্যমে সার্কের জন্ম।'
  en:
    text: 'Where was the first SAARC summit held?'
    options: ['New Delhi', 'Kathmandu', 'Dhaka', 'Colombo']
    explanation: 'SAARC was born when its charter was signed at the Dhaka summit in December 1985.'

- id: gk-06-07
  difficulty: medium
  text: 'জাতিসংঘের প্রথম মহাসচিব কে?'
  options: ['দাগ হ্যামারশোল্ড', 'উ থান্ট', 'ট্রিগভে লি', 'কুর্ট ভাল্ডহাইম']
  answer: C
  explanation: 'নরওয়ের ট্রিগভে লি ১৯৪৬ সালে দায়িত্ব নেন। তাঁর পরে আসেন হ্যামারশোল্ড।'
  en:
    text: 'Who was the first Secretary-General of the United Nations?'
    options: ['Dag Hammarskjöld', 'U Thant', 'Trygve Lie', 'Kurt Waldheim']
    explanation: 'Trygve Lie of Norway took office in 1946. Hammarskjöld followed him.'

- id: gk-06-08
  difficulty: medium
  text: '২০১৫ সালে জাতিসংঘ কয়টি টেকসই উন্নয়ন অভীষ্ট গ্রহণ করে?'
  options: ['৮', '১৫', '১৭', '২১']
  answer: C
  explanation: '২০৩০ সালকে লক্ষ্য ধরে ১৭টি অভীষ্ট নেওয়া হয়। আগের সহস্রাব্দ উন্নয়ন লক্ষ্য ছিল ৮টি।'
  en:
    text: 'How many Sustainable Development Goals did the UN adopt in 2015?'
    options: ['8', '15', '17', '21']
    explanation: 'Seventeen goals were set for 2030. The earlier Millennium Development Goals numbered 8.'

- id: gk-06-09
  difficulty: medium
  text: |-
    i. বাংলা জাতিসংঘের একটি দাপ্তরিক ভাষা
    ii. আরবি জাতিসংঘের একটি দাপ্তরিক ভাষা
    iii. স্প্যানিশ জাতিসংঘের একটি দাপ্তরিক ভাষা
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: C
  explanation: 'দাপ্তরিক ভাষাগুলো হলো আরবি, চীনা, ইংরেজি, ফরাসি, রুশ ও স্প্যানিশ।'
  en:
    text: |-
      i. Bangla is an official language of the UN
      ii. Arabic is an official language of the UN
      iii. Spanish is an official language of the UN
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'The official languages are Arabic, Chinese, English, French, Russian and Spanish.'

- id: gk-06-10
  difficulty: hard
  text: 'কোন দুটি প্রতিষ্ঠান ব্রেটন উডস সম্মেলনের ফল?'
  options: ['ADB ও WTO', 'WTO ও IBRD', 'IMF ও ILO', 'IMF ও IBRD']
  answer: D
  explanation: '১৯৪৪ সালের এই সম্মেলনে যুদ্ধোত্তর অর্থব্যবস্থার জন্য দুটি প্রতিষ্ঠান গড়ার সিদ্ধান্ত হয়।'
  detail: |-
    IMF-এর কাজ মুদ্রাব্যবস্থা স্থিতিশীল রাখা।
    IBRD (বিশ্বব্যাংক) গড়া হয় পুনর্গঠনে ঋণ দিতে।
    ILO এর আগের, আর ADB ও WTO অনেক পরের।
  en:
    text: 'Which two bodies came out of the Bretton Woods conference?'
    options: ['ADB and WTO', 'WTO and IBRD', 'IMF and ILO', 'IMF and IBRD']
    explanation: 'The 1944 conference planned two bodies for the post-war economy.'
    detail: |-
      The IMF was to keep currencies stable.
      The IBRD (World Bank) was to lend for rebuilding.
      The ILO is older, and the ADB and WTO are much later.

- id: gk-06-11
  difficulty: hard
  text: 'কোন চুক্তির উদ্দেশ্য ওজোন স্তর রক্ষা?'
  options: ['মন্ট্রিয়ল প্রটোকল', 'রামসার কনভেনশন', 'বাসেল কনভেনশন', 'কিয়োটো প্রটোকল']
  answer: A
  explanation: '১৯৮৭ সালের মন্ট্রিয়ল প্রটোকল সিএফসির মতো ওজোনক্ষয়ী গ্যাস বন্ধের চুক্তি।'
  detail: |-
    কিয়োটো: গ্রিনহাউস গ্যাস।
    রামসার: জলাভূমি।
    বাসেল: বিপজ্জনক বর্জ্য।
    মন্ট্রিয়ল: ওজোন স্তর।
  en:
    text: 'Which agreement aims to protect the ozone layer?'
    options: ['Montreal Protocol', 'Ramsar Convention', 'Basel Convention', 'Kyoto Protocol']
    explanation: 'The Montreal Protocol of 1987 phases out ozone-depleting gases such as CFCs.'
    detail: |-
      Kyoto: greenhouse gases.
      Ramsar: wetlands.
      Basel: hazardous waste.
      Montreal: the ozone layer.
