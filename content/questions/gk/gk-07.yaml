- id: gk-07-01
  difficulty: easy
  text: 'প্রাচীন মিসরীয় সভ্যতা কোন নদীর তীরে গড়ে ওঠে?'
  options: ['নীল', 'সিন্ধু', 'হোয়াংহো', 'টাইগ্রিস']
  answer: A
  explanation: 'নীল নদের বার্ষিক বন্যার পলিতে মরুভূমির মাঝেও চাষ সম্ভব হয়েছিল।'
  en:
    text: 'Along which river did ancient Egypt grow?'
    options: ['Nile', 'Indus', 'Huang He', 'Tigris']
    explanation: 'Silt from the Nile’s yearly flood made farming possible in the desert.'

- id: gk-07-02
  difficulty: easy
  text: 'শিল্পবিপ্লব প্রথম কোন দেশে শুরু হয়?'
  options: ['ফ্রান্স', 'ব্রিটেন', 'জার্মানি', 'যুক্তরাষ্ট্র']
  answer: B
  explanation: 'আঠারো শতকে কয়লা, বাষ্পীয় ইঞ্জিন ও বস্ত্রকলকে ঘিরে ব্রিটেনে এর সূচনা।'
  en:
    text: 'In which country did the Industrial Revolution begin?'
    options: ['France', 'Britain', 'Germany', 'United States']
    explanation: 'It began in 18th-century Britain with coal, steam engines and textile mills.'

- id: gk-07-03
  difficulty: easy
  text: 'যুদ্ধে প্রথম পারমাণবিক বোমা ফেলা হয় কোন শহরে?'
  options: ['নাগাসাকি', 'টোকিও', 'ইয়োকোহামা', 'হিরোশিমা']
  answer: D
  explanation: '১৯৪৫ সালের ৬ আগস্ট হিরোশিমায় এবং তিন দিন পরে নাগাসাকিতে বোমা ফেলা হয়।'
  en:
    text: 'On which city was an atomic bomb first dropped in war?'
    options: ['Nagasaki', 'Tokyo', 'Yokohama', 'Hiroshima']
    explanation: 'Hiroshima was bombed on 6 August 1945 and Nagasaki three days later.'

- id: gk-07-04
  difficulty: easy
  text: 'প্রাচীন অলিম্পিক খেলার জন্ম কোথায়?'
  options: ['রোম', 'গ্রিস', 'পারস্য', 'মিসর']
  answer: B
  explanation: 'গ্রিসের অলিম্পিয়ায় দেবতা জিউসের সম্মানে চার বছর পরপর এই খেলা হতো।'
  en:
    text: 'Where did the ancient Olympic Games begin?'
    options: ['Rome', 'Greece', 'Persia', 'Egypt']
    explanation: 'They were held every four years at Olympia in Greece, in honour of Zeus.'

- id: gk-07-05
  difficulty: medium
  text: 'মেসোপটেমিয়ার বেশির ভাগ বর্তমান কোন দেশে?'
  options: ['ইরাক', 'ইরান', 'মিসর', 'জর্ডান']
  answer: A
  explanation: 'মেসোপটেমিয়া মানে দুই নদীর মধ্যবর্তী ভূমি। নদী দুটি টাইগ্রিস ও ইউফ্রেটিস ইরাকের মধ্য দিয়ে গেছে।'
  en:
    text: 'Most of Mesopotamia lies in which modern country?'
    options: ['Iraq', 'Iran', 'Egypt', 'Jordan']
    explanation: 'The name means the land between the rivers, the Tigris and Euphrates, which flow through Iraq.'

- id: gk-07-06
  difficulty: medium
  text: 'কিউনিফর্ম লিপি কারা উদ্ভাবন করে?'
  options: ['মিসরীয়রা', 'সুমেরীয়রা', 'রোমানরা', 'ফিনিশীয়রা']
  answer: B
  explanation: 'সুমেরীয়রা কাদামাটির ফলকে কীলকের মতো চিহ্ন দিয়ে লিখত। মিসরের লিপি হায়ারোগ্লিফিক।'
  en:
    text: 'Who invented cuneiform writing?'
    options: ['The Egyptians', 'The Sumerians', 'The Romans', 'The Phoenicians']
    explanation: 'The Sumerians pressed wedge-shaped marks into clay. Egypt’s script was hieroglyphic.'

- id: gk-07-07
  difficulty: medium
  text: 'ইউরোপের রেনেসাঁ কোন দেশে শুরু হয়?'
  options: ['ইংল্যান্ড', 'স্পেন', 'ফ্রান্স', 'ইতালি']
  answer: D
  explanation: 'চৌদ্দ শতকে ফ্লোরেন্সের মতো ধনী ইতালীয় নগরে গ্রিক-রোমান জ্ঞানের চর্চা নতুন করে শুরু হয়।'
  en:
    text: 'In which country did the European Renaissance begin?'
    options: ['England', 'Spain', 'France', 'Italy']
    explanation: 'In the 14th century, rich Italian cities such as Florence revived Greek and Roman learning.'

- id: gk-07-08
  difficulty: medium
  text: 'দ্বিতীয় বিশ্বযুদ্ধে কোন দেশ অক্ষশক্তিতে ছিল?'
  options: ['পোল্যান্ড', 'জাপান', 'চীন', 'কানাডা']
  answer: B
  explanation: 'প্রধান অক্ষশক্তি ছিল জার্মানি, ইতালি ও জাপান। চীন, কানাডা ও পোল্যান্ড ছিল মিত্রপক্ষে।'
  en:
    text: 'Which country was an Axis power in the Second World War?'
    options: ['Poland', 'Japan', 'China', 'Canada']
    explanation: 'The main Axis powers were Germany, Italy and Japan. China, Canada and Poland were Allies.'

- id: gk-07-09
  difficulty: medium
  text: |-
    i. মহেঞ্জোদারো সিন্ধু সভ্যতার নগর
    ii. ইনকা সভ্যতা আফ্রিকায় গড়ে ওঠে
    iii. কাগজ উদ্ভাবিত হয় চীনে
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: B
  explanation: 'ইনকা সভ্যতা গড়ে ওঠে দক্ষিণ আমেরিকার আন্দিজ পর্বতাঞ্চলে।'
  en:
    text: |-
      i. Mohenjo-daro was a city of the Indus civilisation
      ii. The Inca civilisation arose in Africa
      iii. Paper was invented in China
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'The Inca civilisation arose in the Andes of South America.'

- id: gk-07-10
  difficulty: hard
  text: 'গুরু থেকে শিষ্যের সঠিক ক্রম কোনটি?'
  options: ['প্লেটো, সক্রেটিস, অ্যারিস্টটল', 'সক্রেটিস, অ্যারিস্টটল, প্লেটো', 'অ্যারিস্টটল, প্লেটো, সক্রেটিস', 'সক্রেটিস, প্লেটো, অ্যারিস্টটল']
  answer: D
  explanation: 'প্লেটো ছিলেন সক্রেটিসের শিষ্য এবং অ্যারিস্টটলের গুরু।'
  detail: |-
    সক্রেটিসের মৃত্যুর পর প্লেটো একাডেমি গড়েন।
    অ্যারিস্টটল সেই একাডেমিতে পড়েন।
    পরে অ্যারিস্টটল আলেকজান্ডারের শিক্ষক হন।
  en:
    text: 'Which order runs from teacher to pupil?'
    options: ['Plato, Socrates, Aristotle', 'Socrates, Aristotle, Plato', 'Aristotle, Plato, Socrates', 'Socrates, Plato, Aristotle']
    explanation: 'Plato was the pupil of Socrates and the teacher of Aristotle.'
    detail: |-
      Plato founded the Academy after Socrates died.
      Aristotle studied there.
      Aristotle later taught Alexander.

- id: gk-07-11
  difficulty: hard
  text: 'কোন চুক্তিতে ইউরোপের ত্রিশ বছরের যুদ্ধ শেষ হয়?'
  options: ['ওয়েস্টফেলিয়া', 'মাসট্রিখট', 'ইউট্রেখট', 'ভার্সাই']
  answer: A
  explanation: '১৬১৮ সালে শুরু হওয়া যুদ্ধ ১৬৪৮ সালে ওয়েস্টফেলিয়ার শান্তিচুক্তিতে শেষ হয়।'
  detail: |-
    ওয়েস্টফেলিয়া (১৬৪৮): ত্রিশ বছরের যুদ্ধ।
    ইউট্রেখট (১৭১৩): স্পেনের উত্তরাধিকার যুদ্ধ।
    ভার্সাই (১৯১৯): প্রথম বিশ্বযুদ্ধ।
    মাসট্রিখট (১৯৯২): ইউরোপীয় ইউনিয়ন গঠন।
  en:
    text: 'Which settlement ended Europe’s Thirty Years’ War?'
    options: ['Westphalia', 'Maastricht', 'Utrecht', 'Versailles']
    explanation: 'The war began in 1618 and ended with the Peace of Westphalia in 1648.'
    detail: |-
      Westphalia (1648): the Thirty Years’ War.
      Utrecht (1713): the War of the Spanish Succession.
      Versailles (1919): the First World War.
      Maastricht (1992): forming the European Union.
