- id: gk-08-01
  difficulty: easy
  text: 'কোন ভিটামিনের অভাবে রাতকানা হয়?'
  options: ['C', 'A', 'K', 'D']
  answer: B
  explanation: 'অল্প আলোয় দেখার রঞ্জক রোডপসিন তৈরিতে ভিটামিন A লাগে।'
  en:
    text: 'Lack of which vitamin causes night blindness?'
    options: ['C', 'A', 'K', 'D']
    explanation: 'Vitamin A is needed to make rhodopsin, the pigment for seeing in dim light.'

- id: gk-08-02
  difficulty: easy
  text: 'ডেঙ্গু ছড়ায় কোন মশা?'
  options: ['অ্যানোফিলিস', 'ম্যানসোনিয়া', 'কিউলেক্স', 'এডিস']
  answer: D
  explanation: 'জমে থাকা পানিতে জন্মানো স্ত্রী এডিস মশা ডেঙ্গু ভাইরাস বহন করে। অ্যানোফিলিস ছড়ায় ম্যালেরিয়া।'
  en:
    text: 'Which mosquito spreads dengue?'
    options: ['Anopheles', 'Mansonia', 'Culex', 'Aedes']
    explanation: 'The female Aedes, which breeds in standing water, carries the dengue virus. Anopheles spreads malaria.'

- id: gk-08-03
  difficulty: easy
  text: 'বায়ুমণ্ডলে কোন গ্যাস সবচেয়ে বেশি?'
  options: ['নাইট্রোজেন', 'আর্গন', 'কার্বন ডাই-অক্সাইড', 'অক্সিজেন']
  answer: A
  explanation: 'শুষ্ক বায়ুর প্রায় ৭৮% নাইট্রোজেন এবং ২১% অক্সিজেন।'
  en:
    text: 'Which gas is most plentiful in the air?'
    options: ['Nitrogen', 'Argon', 'Carbon dioxide', 'Oxygen']
    explanation: 'Dry air is about 78% nitrogen and 21% oxygen.'

- id: gk-08-04
  difficulty: easy
  text: 'প্রাকৃতিক গ্যাসের প্রধান উপাদান কী?'
  options: ['ইথেন', 'বিউটেন', 'মিথেন', 'হাইড্রোজেন']
  answer: C
  explanation: 'খনির গ্যাসের বেশির ভাগই মিথেন। সিলিন্ডারের এলপিজিতে থাকে প্রোপেন ও বিউটেন।'
  en:
    text: 'What is the main component of natural gas?'
    options: ['Ethane', 'Butane', 'Methane', 'Hydrogen']
    explanation: 'Gas from the ground is mostly methane. Bottled LPG is propane and butane.'

- id: gk-08-05
  difficulty: medium
  text: 'প্রেশার কুকারে রান্না দ্রুত হয় কেন?'
  options: ['পানির স্ফুটনাঙ্ক বাড়ে', 'ভেতরের চাপ কমে যায়', 'পানির স্ফুটনাঙ্ক কমে', 'পানির ঘনত্ব বেড়ে যায়']
  answer: A
  explanation: 'আটকে থাকা বাষ্প চাপ বাড়ায়, ফলে পানি ১০০°C-এর বেশি তাপমাত্রায় ফোটে।'
  en:
    text: 'Why does food cook faster in a pressure cooker?'
    options: ['Water’s boiling point rises', 'The pressure inside drops', 'Water’s boiling point falls', 'The water becomes denser']
    explanation: 'Trapped steam raises the pressure, so the water boils above 100°C.'

- id: gk-08-06
  difficulty: medium
  text: 'দিনের আকাশ নীল দেখায় আলোর কোন ধর্মের জন্য?'
  options: ['প্রতিফলন', 'ব্যতিচার', 'বিক্ষেপণ', 'প্রতিসরণ']
  answer: C
  explanation: 'বায়ুর অণু ছোট তরঙ্গদৈর্ঘ্যের নীল আলোকে লালের চেয়ে অনেক বেশি ছড়িয়ে দেয়।'
  en:
    text: 'Which behaviour of light makes the daytime sky blue?'
    options: ['Reflection', 'Interference', 'Scattering', 'Refraction']
    explanation: 'Air molecules scatter short blue waves much more than red ones.'

- id: gk-08-07
  difficulty: medium
  text: 'লবণে আয়োডিন মেশানো হয় কোন রোগ ঠেকাতে?'
  options: ['বেরিবেরি', 'স্কার্ভি', 'গলগণ্ড', 'রিকেটস']
  answer: C
  explanation: 'থাইরয়েড হরমোন তৈরিতে আয়োডিন লাগে। এর অভাবে গ্রন্থিটি ফুলে গলগণ্ড হয়।'
  en:
    text: 'Iodine is added to salt to prevent which disease?'
    options: ['Beriberi', 'Scurvy', 'Goitre', 'Rickets']
    explanation: 'The thyroid needs iodine to make its hormone, and swells into a goitre without it.'

- id: gk-08-08
  difficulty: medium
  text: 'সূর্যগ্রহণের সময় কোনটি ঘটে?'
  options: ['সূর্য পৃথিবী ও চাঁদের মাঝে আসে', 'পৃথিবী সূর্য ও চাঁদের মাঝে আসে', 'পৃথিবীর ছায়া সূর্যের ওপর পড়ে', 'চাঁদ সূর্য ও পৃথিবীর মাঝে আসে']
  answer: D
  explanation: 'অমাবস্যায় তিনটি এক সরলরেখায় এলে চাঁদ সূর্যকে আড়াল করে এবং চাঁদের ছায়া পৃথিবীতে পড়ে।'
  en:
    text: 'What happens in a solar eclipse?'
    options: ['The sun is between earth and moon', 'The earth is between sun and moon', 'The earth’s shadow falls on the sun', 'The moon is between sun and earth']
    explanation: 'When the three line up at new moon, the moon hides the sun and casts its shadow on the earth.'

- id: gk-08-09
  difficulty: medium
  text: |-
    i. শব্দ শূন্যস্থানে চলতে পারে না
    ii. বরফের ঘনত্ব পানির চেয়ে কম
    iii. হীরা কার্বনের একটি রূপ
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: D
  explanation: 'শব্দের মাধ্যম লাগে, ঘনত্ব কম বলেই বরফ ভাসে, আর হীরা ও গ্রাফাইট দুটিই কার্বন।'
  en:
    text: |-
      i. Sound cannot travel through a vacuum
      ii. Ice is less dense than water
      iii. Diamond is a form of carbon
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Sound needs a medium, ice floats because it is less dense, and diamond and graphite are both carbon.'

- id: gk-08-10
  difficulty: hard
  text: '১০০ ওয়াটের একটি বাতি দিনে ৫ ঘণ্টা করে ৩০ দিন জ্বললে কত ইউনিট বিদ্যুৎ খরচ হয়?'
  options: ['১৫', '৫০', '১৫০', '১.৫']
  answer: A
  explanation: 'এক ইউনিট মানে এক কিলোওয়াট-ঘণ্টা, অর্থাৎ ১০০০ ওয়াট-ঘণ্টা।'
  detail: |-
    মোট সময় ৫ × ৩০ = ১৫০ ঘণ্টা।
    শক্তি ১০০ × ১৫০ = ১৫০০০ ওয়াট-ঘণ্টা।
    ১৫০০০ ÷ ১০০০ = ১৫ ইউনিট।
  en:
    text: 'A 100-watt bulb burns 5 hours a day for 30 days. How many units of electricity does it use?'
    options: ['15', '50', '150', '1.5']
    explanation: 'One unit is one kilowatt-hour, or 1000 watt-hours.'
    detail: |-
      Total time: 5 × 30 = 150 hours.
      Energy: 100 × 150 = 15000 watt-hours.
      15000 ÷ 1000 = 15 units.

- id: gk-08-11
  difficulty: hard
  text: 'একটি জাহাজ নদী থেকে সাগরে গেলে কী হয়?'
  options: ['একটু বেশি ডোবে', 'ওজন বেড়ে যায়', 'একই গভীরতায় থাকে', 'একটু ভেসে ওঠে']
  answer: D
  explanation: 'লোনা পানির ঘনত্ব বেশি, তাই কম পানি সরিয়েই জাহাজ ভাসতে পারে।'
  detail: |-
    ভাসমান জাহাজ নিজের ওজনের সমান পানি সরায়।
    সমান ওজনের লোনা পানির আয়তন কম।
    তাই জাহাজের ডুবে থাকা অংশ কমে।
  en:
    text: 'What happens when a ship passes from a river into the sea?'
    options: ['It sinks a little', 'Its weight increases', 'It floats at the same depth', 'It rises a little']
    explanation: 'Salt water is denser, so the ship floats by displacing less of it.'
    detail: |-
      A floating ship displaces its own weight of water.
      That weight of salt water has a smaller volume.
      So less of the hull is under water.
