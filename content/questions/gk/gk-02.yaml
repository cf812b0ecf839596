- id: gk-02-01
  difficulty: easy
  text: 'বাংলার শেষ স্বাধীন নবাব হিসেবে কে পরিচিত?'
  options: ['সরফরাজ খান', 'মীর জাফর', 'আলীবর্দী খান', 'সিরাজউদ্দৌলা']
  answer: D
  explanation: 'পলাশীতে সিরাজের পরাজয়ের পর নবাবেরা ইংরেজ কোম্পানির ওপর নির্ভরশীল হয়ে পড়েন।'
  en:
    text: 'Who is known as the last independent Nawab of Bengal?'
    options: ['Sarfaraz Khan', 'Mir Jafar', 'Alivardi Khan', 'Sirajuddaula']
    explanation: 'After his defeat at Plassey, the nawabs depended on the East India Company.'

- id: gk-02-02
  difficulty: easy
  text: 'পাল রাজারা কোন ধর্মের অনুসারী ছিলেন?'
  options: ['জৈন', 'শৈব', 'বৈষ্ণব', 'বৌদ্ধ']
  answer: D
  explanation: 'পাল রাজারা বৌদ্ধ ছিলেন, তাই তাঁদের আমলে বহু বড় বিহার গড়ে ওঠে।'
  en:
    text: 'Which religion did the Pala kings follow?'
    options: ['Jainism', 'Shaivism', 'Vaishnavism', 'Buddhism']
    explanation: 'The Palas were Buddhists, which is why many great monasteries rose under them.'

- id: gk-02-03
  difficulty: easy
  text: 'মোগল আমলে ঢাকার নাম কী রাখা হয়?'
  options: ['খলিফাতাবাদ', 'জাহাঙ্গীরনগর', 'জান্নাতাবাদ', 'ইসলামাবাদ']
  answer: B
  explanation: 'ঢাকাকে রাজধানী করার সময় সম্রাট জাহাঙ্গীরের নামে এর নাম রাখা হয়।'
  en:
    text: 'What name did the Mughals give Dhaka?'
    options: ['Khalifatabad', 'Jahangirnagar', 'Jannatabad', 'Islamabad']
    explanation: 'On becoming the capital, Dhaka was named after Emperor Jahangir.'

- id: gk-02-04
  difficulty: easy
  text: 'ইউরোপীয় বণিকদের মধ্যে কারা সমুদ্রপথে প্রথম বাংলায় আসে?'
  options: ['পর্তুগিজ', 'ইংরেজ', 'ওলন্দাজ', 'ফরাসি']
  answer: A
  explanation: 'পর্তুগিজরা ষোলো শতকের শুরুতে চট্টগ্রামে আসে। অন্যরা আসে সতেরো শতকে।'
  en:
    text: 'Which European traders first reached Bengal by sea?'
    options: ['The Portuguese', 'The English', 'The Dutch', 'The French']
    explanation: 'The Portuguese reached Chattogram early in the 16th century. The others came in the 17th.'

- id: gk-02-05
  difficulty: medium
  text: 'বাংলার ইতিহাসে ‘মাৎস্যন্যায়’ কী বোঝায়?'
  options: ['নৌবাণিজ্য', 'ন্যায়বিচার', 'মাছের ওপর কর', 'অরাজকতা']
  answer: D
  explanation: 'বড় মাছ যেমন ছোট মাছ খায়, পাল শাসনের আগে তেমনি সবলেরা দুর্বলদের গ্রাস করত।'
  en:
    text: 'What does ‘Matsyanyaya’ mean in the history of Bengal?'
    options: ['River trade', 'Fair trial', 'A tax on fish', 'Lawlessness']
    explanation: 'Before Pala rule the strong preyed on the weak, as big fish eat small ones.'

- id: gk-02-06
  difficulty: medium
  text: 'প্রাচীন সমতট জনপদ বর্তমান কোন অঞ্চলে ছিল?'
  options: ['বর্ধমান-বীরভূম', 'রাজশাহী-নওগাঁ', 'কুমিল্লা-নোয়াখালী', 'বগুড়া-দিনাজপুর']
  answer: C
  explanation: 'সমতট ছিল মেঘনার পূর্ব দিকের সমভূমি। উত্তরবঙ্গে ছিল পুণ্ড্র ও বরেন্দ্র।'
  en:
    text: 'In which present-day region was ancient Samatata?'
    options: ['Bardhaman and Birbhum', 'Rajshahi and Naogaon', 'Cumilla and Noakhali', 'Bogura and Dinajpur']
    explanation: 'Samatata was the plain east of the Meghna. Pundra and Varendra were in the north.'

- id: gk-02-07
  difficulty: medium
  text: 'ইবনে বতুতা কোন দেশ থেকে ভ্রমণে বেরিয়ে বাংলায় এসেছিলেন?'
  options: ['ইরান', 'মিসর', 'ইয়েমেন', 'মরক্কো']
  answer: D
  explanation: 'মরক্কোর তাঞ্জিয়ারের এই পর্যটক চৌদ্দ শতকে বাংলায় এসে শাহজালালের সঙ্গে দেখা করেন।'
  en:
    text: 'From which country did Ibn Battuta, who visited Bengal, set out?'
    options: ['Iran', 'Egypt', 'Yemen', 'Morocco']
    explanation: 'This traveller from Tangier came in the 14th century and met Shah Jalal.'

- id: gk-02-08
  difficulty: medium
  text: '১৯০৫ সালে গঠিত ‘পূর্ববঙ্গ ও আসাম’ প্রদেশের রাজধানী কোথায় ছিল?'
  options: ['চট্টগ্রাম', 'ঢাকা', 'মুর্শিদাবাদ', 'কলকাতা']
  answer: B
  explanation: 'বঙ্গভঙ্গের ফলে ঢাকা নতুন প্রদেশের রাজধানী হয়, আর কলকাতা থাকে পশ্চিম অংশে।'
  en:
    text: 'What was the capital of Eastern Bengal and Assam, formed in 1905?'
    options: ['Chattogram', 'Dhaka', 'Murshidabad', 'Kolkata']
    explanation: 'The partition made Dhaka the new capital, while Kolkata stayed in the western part.'

- id: gk-02-09
  difficulty: medium
  text: |-
    i. সেনরা পালদের আগে বাংলা শাসন করে
    ii. সোনারগাঁ সুলতানি আমলে একটি রাজধানী ছিল
    iii. মুর্শিদাবাদ নবাবি আমলের রাজধানী ছিল
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: C
  explanation: 'পাল শাসন শুরু হয় আট শতকে। সেনরা আসে পরে, এগারো শতকের শেষে।'
  en:
    text: |-
      i. The Senas ruled Bengal before the Palas
      ii. Sonargaon was a capital under the sultans
      iii. Murshidabad was the capital of the nawabs
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Pala rule began in the 8th century. The Senas came later, at the end of the 11th.'

- id: gk-02-10
  difficulty: hard
  text: '‘ছিয়াত্তরের মন্বন্তর’ কোন খ্রিষ্টাব্দে চরমে পৌঁছায়?'
  options: ['১৭৭০', '১৮৭৬', '১৭৭৬', '১৬৭৬']
  answer: A
  explanation: 'নামের ‘ছিয়াত্তর’ এসেছে ১১৭৬ বঙ্গাব্দ থেকে, খ্রিষ্টাব্দ থেকে নয়।'
  detail: |-
    বঙ্গাব্দের সঙ্গে ৫৯৩ বা ৫৯৪ যোগ করলে খ্রিষ্টাব্দ হয়।
    ১১৭৬ বঙ্গাব্দ তাই ১৭৬৯-৭০ খ্রিষ্টাব্দ।
  en:
    text: 'In which year CE did the ‘Famine of Seventy-six’ reach its height?'
    options: ['1770', '1876', '1776', '1676']
    explanation: 'The ‘seventy-six’ is the Bangla year 1176, not a year of the Common Era.'
    detail: |-
      Add 593 or 594 to a Bangla year to get the year CE.
      So 1176 is 1769–70.

- id: gk-02-11
  difficulty: hard
  text: 'কোন বংশের শাসন বাংলায় সবচেয়ে আগে ছিল?'
  options: ['পাল', 'গুপ্ত', 'সেন', 'মৌর্য']
  answer: D
  explanation: 'উত্তরবঙ্গে মৌর্য শাসন ছিল খ্রিষ্টপূর্ব তৃতীয় শতকে।'
  detail: |-
    মৌর্য: খ্রিষ্টপূর্ব তৃতীয় শতক।
    গুপ্ত: চার থেকে ছয় শতক।
    পাল: আট থেকে বারো শতক।
    সেন: এগারো থেকে তেরো শতক।
  en:
    text: 'Which dynasty ruled in Bengal earliest?'
    options: ['Pala', 'Gupta', 'Sena', 'Maurya']
    explanation: 'The Mauryas held northern Bengal in the 3rd century BCE.'
    detail: |-
      Maurya: 3rd century BCE.
      Gupta: 4th to 6th century.
      Pala: 8th to 12th century.
      Sena: 11th to 13th century.
