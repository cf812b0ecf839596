- id: gk-03-01
  difficulty: easy
  text: 'মুক্তিযুদ্ধের সময় বাংলাদেশকে কয়টি সেক্টরে ভাগ করা হয়?'
  options: ['৭', '৯', '১১', '১৩']
  answer: C
  explanation: 'যুদ্ধ পরিচালনার সুবিধার জন্য ১১টি সেক্টর করা হয়। এর একটি ছিল নৌ-কমান্ডোদের।'
  en:
    text: 'Into how many sectors was Bangladesh divided in the Liberation War?'
    options: ['7', '9', '11', '13']
    explanation: 'Eleven sectors were formed to run the war. One of them was for the naval commandos.'

- id: gk-03-02
  difficulty: easy
  text: 'মুক্তিযুদ্ধে বীরত্বের সর্বোচ্চ খেতাব কোনটি?'
  options: ['বীর উত্তম', 'বীরশ্রেষ্ঠ', 'বীর বিক্রম', 'বীর প্রতীক']
  answer: B
  explanation: 'মর্যাদার ক্রম বীরশ্রেষ্ঠ, বীর উত্তম, বীর বিক্রম, বীর প্রতীক। সাতজন শহিদ সর্বোচ্চটি পান।'
  en:
    text: 'Which is the highest gallantry award of the Liberation War?'
    options: ['Bir Uttam', 'Bir Sreshtho', 'Bir Bikram', 'Bir Protik']
    explanation: 'The order is Bir Sreshtho, Bir Uttam, Bir Bikram, Bir Protik. Seven martyrs received the highest.'

- id: gk-03-03
  difficulty: easy
  text: 'মুজিবনগর বর্তমানে কোন জেলায়?'
  options: ['মেহেরপুর', 'ঝিনাইদহ', 'যশোর', 'চুয়াডাঙ্গা']
  answer: A
  explanation: 'মেহেরপুরের বৈদ্যনাথতলার আমবাগানে অস্থায়ী সরকার শপথ নেয়। জায়গাটির নাম হয় মুজিবনগর।'
  en:
    text: 'In which district is Mujibnagar today?'
    options: ['Meherpur', 'Jhenaidah', 'Jashore', 'Chuadanga']
    explanation: 'The provisional government took its oath in a mango grove at Baidyanathtala in Meherpur, which was renamed Mujibnagar.'

- id: gk-03-04
  difficulty: easy
  text: 'কোন সংস্থা একুশে ফেব্রুয়ারিকে আন্তর্জাতিক মাতৃভাষা দিবস ঘোষণা করে?'
  options: ['ইউনেসকো', 'সার্ক', 'ইউএনডিপি', 'ইউনিসেফ']
  answer: A
  explanation: 'ভাষা ও সংস্কৃতি ইউনেসকোর কাজের ক্ষেত্র। সংস্থাটি ১৯৯৯ সালে এই ঘোষণা দেয়।'
  en:
    text: 'Which body proclaimed 21 February International Mother Language Day?'
    options: ['UNESCO', 'SAARC', 'UNDP', 'UNICEF']
    explanation: 'Language and culture are UNESCO’s field. It made the proclamation in 1999.'

- id: gk-03-05
  difficulty: medium
  text: '১৯৫২ সালের ২১ ফেব্রুয়ারি বাংলা সনের কোন তারিখ ছিল?'
  options: ['২১ ফাল্গুন', '২ চৈত্র', '৮ ফাল্গুন', '৮ মাঘ']
  answer: C
  explanation: 'দিনটি ছিল ১৩৫৮ বঙ্গাব্দের ৮ ফাল্গুন, বৃহস্পতিবার।'
  en:
    text: 'What was the Bangla date on 21 February 1952?'
    options: ['21 Falgun', '2 Chaitra', '8 Falgun', '8 Magh']
    explanation: 'It was Thursday, 8 Falgun of the Bangla year 1358.'

- id: gk-03-06
  difficulty: medium
  text: '‘অপারেশন জ্যাকপট’-এর আগস্টের অভিযান কারা চালান?'
  options: ['গোলন্দাজ সেনারা', 'ছত্রীসেনারা', 'বৈমানিকেরা', 'নৌ-কমান্ডোরা']
  answer: D
  explanation: 'নৌ-কমান্ডোরা একযোগে কয়েকটি বন্দরে মাইন দিয়ে পাকিস্তানি বাহিনীর রসদবাহী জাহাজ ডুবিয়ে দেন।'
  en:
    text: 'Who carried out the August raids of Operation Jackpot?'
    options: ['Artillery troops', 'Paratroopers', 'Air force pilots', 'Naval commandos']
    explanation: 'Naval commandos mined ships supplying the Pakistani forces in several ports at once.'

- id: gk-03-07
  difficulty: medium
  text: 'মুক্তিযুদ্ধে ঢাকা শহর প্রধানত কোন সেক্টরে ছিল?'
  options: ['১', '৮', '৪', '২']
  answer: D
  explanation: 'ঢাকা, কুমিল্লা ও নোয়াখালীর বড় অংশ ছিল ২ নম্বর সেক্টরে। চট্টগ্রাম ছিল ১ নম্বরে।'
  en:
    text: 'In which sector did Dhaka city mainly lie in the Liberation War?'
    options: ['1', '8', '4', '2']
    explanation: 'Sector 2 covered much of Dhaka, Cumilla and Noakhali. Chattogram was in Sector 1.'

- id: gk-03-08
  difficulty: medium
  text: 'পাকিস্তানি বাহিনী ঢাকার কোথায় আত্মসমর্পণের দলিলে সই করে?'
  options: ['লালবাগ কেল্লায়', 'কার্জন হলে', 'রেসকোর্স ময়দানে', 'পল্টন ময়দানে']
  answer: C
  explanation: 'রেসকোর্স ময়দানে নিয়াজি দলিলে সই করেন। জায়গাটির বর্তমান নাম সোহরাওয়ার্দী উদ্যান।'
  en:
    text: 'Where in Dhaka did the Pakistani forces sign the surrender?'
    options: ['Lalbagh Fort', 'Curzon Hall', 'The Race Course', 'Paltan Maidan']
    explanation: 'Niazi signed at the Race Course, which is now Suhrawardy Udyan.'

- id: gk-03-09
  difficulty: medium
  text: |-
    i. আবুল বরকত ভাষাশহিদ
    ii. রফিকউদ্দিন আহমদ ভাষাশহিদ
    iii. আবদুল জব্বার ভাষাশহিদ
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: D
  explanation: 'তিনজনই ১৯৫২ সালের ২১ ফেব্রুয়ারি ঢাকায় পুলিশের গুলিতে শহিদ হন।'
  en:
    text: |-
      i. Abul Barkat is a language martyr
      ii. Rafiquddin Ahmed is a language martyr
      iii. Abdul Jabbar is a language martyr
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'All three were killed by police fire in Dhaka on 21 February 1952.'

- id: gk-03-10
  difficulty: hard
  text: 'মুক্তিযুদ্ধের কোন সেক্টরে নিয়মিত কোনো সেক্টর কমান্ডার ছিলেন না?'
  options: ['৭', '১০', '৯', '১১']
  answer: B
  explanation: '১০ নম্বর সেক্টর ছিল নৌ-কমান্ডোদের, যার নির্দিষ্ট স্থল-এলাকা ছিল না।'
  detail: |-
    নৌ-কমান্ডোরা সারা দেশের নদী ও বন্দরে অভিযান চালাতেন।
    যে এলাকায় অভিযান, সেই সেক্টরের কমান্ডারের সঙ্গে তাঁরা কাজ করতেন।
  en:
    text: 'Which sector of the Liberation War had no regular commander?'
    options: ['7', '10', '9', '11']
    explanation: 'Sector 10 belonged to the naval commandos and had no fixed land area.'
    detail: |-
      The commandos struck rivers and ports all over the country.
      They worked with the commander of whichever sector they were in.

- id: gk-03-11
  difficulty: hard
  text: 'কোন ঘটনাটি সবার আগে ঘটে?'
  options: ['ছয় দফা উত্থাপন', 'আগরতলা মামলার বিচার', 'আইয়ুব খানের পদত্যাগ', 'এগারো দফা ঘোষণা']
  answer: A
  explanation: 'ছয় দফা উত্থাপিত হয় ১৯৬৬ সালে, বাকি ঘটনাগুলো তার পরের।'
  detail: |-
    ছয় দফা: ফেব্রুয়ারি ১৯৬৬।
    আগরতলা মামলার বিচার শুরু: জুন ১৯৬৮।
    এগারো দফা: জানুয়ারি ১৯৬৯।
    আইয়ুবের পদত্যাগ: মার্চ ১৯৬৯।
  en:
    text: 'Which of these came first?'
    options: ['The Six Points', 'The Agartala trial', 'Ayub Khan’s resignation', 'The Eleven Points']
    explanation: 'The Six Points were put forward in 1966, before the other events.'
    detail: |-
      Six Points: February 1966.
      Agartala trial opens: June 1968.
      Eleven Points: January 1969.
      Ayub resigns: March 1969.
