- id: gk-01-01
  difficulty: easy
  text: 'ভারত ছাড়া আর কোন দেশের সঙ্গে বাংলাদেশের স্থলসীমান্ত আছে?'
  options: ['মিয়ানমার', 'নেপাল', 'ভুটান', 'চীন']
  answer: A
  explanation: 'দক্ষিণ-পূর্বে মিয়ানমারের সঙ্গে সীমান্ত আছে। নেপাল ও ভুটান কাছে হলেও মাঝখানে ভারতের ভূখণ্ড।'
  en:
    text: 'Besides India, which country shares a land border with Bangladesh?'
    options: ['Myanmar', 'Nepal', 'Bhutan', 'China']
    explanation: 'Myanmar borders the south-east. Nepal and Bhutan are near, but Indian land lies between.'

- id: gk-01-02
  difficulty: easy
  text: 'কোন কাল্পনিক রেখা বাংলাদেশের ওপর দিয়ে গেছে?'
  options: ['কর্কটক্রান্তি', 'নিরক্ষরেখা', 'মূল মধ্যরেখা', 'মকরক্রান্তি']
  answer: A
  explanation: 'প্রায় সাড়ে ২৩° উত্তর অক্ষাংশের কর্কটক্রান্তি রেখা দেশের মাঝ বরাবর গেছে।'
  en:
    text: 'Which imaginary line crosses Bangladesh?'
    options: ['Tropic of Cancer', 'Equator', 'Prime meridian', 'Tropic of Capricorn']
    explanation: 'The Tropic of Cancer, at about 23.5° N, runs across the middle of the country.'

- id: gk-01-03
  difficulty: easy
  text: 'সুন্দরবন কোন ধরনের বন?'
  options: ['সরলবর্গীয়', 'ম্যানগ্রোভ', 'পত্রঝরা', 'পাহাড়ি চিরহরিৎ']
  answer: B
  explanation: 'জোয়ার-ভাটার লোনা পানিতে জন্মানো বনকে ম্যানগ্রোভ বলে। এর অনেক গাছের শ্বাসমূল থাকে।'
  en:
    text: 'What kind of forest is the Sundarbans?'
    options: ['Coniferous', 'Mangrove', 'Deciduous', 'Hill evergreen']
    explanation: 'Mangroves grow in salty tidal water, and many of the trees have breathing roots.'

- id: gk-01-04
  difficulty: easy
  text: 'বাংলাদেশের সবচেয়ে বড় দ্বীপ কোনটি?'
  options: ['মহেশখালী', 'ভোলা', 'সন্দ্বীপ', 'হাতিয়া']
  answer: B
  explanation: 'মেঘনার মোহনায় পলি জমে গড়া ভোলা এত বড় যে তা নিয়ে একটি জেলা হয়েছে।'
  en:
    text: 'Which is the largest island of Bangladesh?'
    options: ['Maheshkhali', 'Bhola', 'Sandwip', 'Hatiya']
    explanation: 'Bhola, built of silt at the mouth of the Meghna, is large enough to form a district.'

- id: gk-01-05
  difficulty: medium
  text: 'পদ্মা ও যমুনা কোথায় মিলিত হয়েছে?'
  options: ['ভৈরব', 'চিলমারী', 'চাঁদপুর', 'গোয়ালন্দ']
  answer: D
  explanation: 'গোয়ালন্দের কাছে যমুনা পদ্মায় মেশে। মিলিত ধারা পরে চাঁদপুরে মেঘনার সঙ্গে মেলে।'
  en:
    text: 'Where do the Padma and the Jamuna meet?'
    options: ['Bhairab', 'Chilmari', 'Chandpur', 'Goalanda']
    explanation: 'The Jamuna joins the Padma near Goalanda. The joint stream later meets the Meghna at Chandpur.'

- id: gk-01-06
  difficulty: medium
  text: 'বাংলাদেশে বর্ষার বৃষ্টি আনে কোন বায়ু?'
  options: ['উত্তর-পশ্চিম স্থলবায়ু', 'উত্তরের মেরুবায়ু', 'দক্ষিণ-পশ্চিম মৌসুমি', 'উত্তর-পূর্ব মৌসুমি']
  answer: C
  explanation: 'এই বায়ু সাগরের ওপর দিয়ে আসে বলে প্রচুর জলীয় বাষ্প আনে। শীতের উত্তর-পূর্ব বায়ু শুষ্ক।'
  en:
    text: 'Which wind brings the rainy season to Bangladesh?'
    options: ['North-west land breeze', 'Northern polar wind', 'South-west monsoon', 'North-east monsoon']
    explanation: 'It blows in over the sea and so carries much moisture. The north-east wind of winter is dry.'

- id: gk-01-07
  difficulty: medium
  text: 'কাপ্তাই বাঁধ কোন নদীতে নির্মিত?'
  options: ['সাঙ্গু', 'মাতামুহুরী', 'কর্ণফুলী', 'হালদা']
  answer: C
  explanation: 'জলবিদ্যুতের জন্য রাঙামাটিতে কর্ণফুলীতে বাঁধ দেওয়ায় কাপ্তাই হ্রদ সৃষ্টি হয়।'
  en:
    text: 'On which river is the Kaptai Dam?'
    options: ['Sangu', 'Matamuhuri', 'Karnaphuli', 'Halda']
    explanation: 'Damming the Karnaphuli in Rangamati for hydroelectricity created Kaptai Lake.'

- id: gk-01-08
  difficulty: medium
  text: '‘সোয়াচ অব নো গ্রাউন্ড’ কী?'
  options: ['সাগরতলের খাত', 'উপকূলের বালুচর', 'হাওরের জলাবন', 'পাহাড়ি জলপ্রপাত']
  answer: A
  explanation: 'এটি সুন্দরবনের দক্ষিণে বঙ্গোপসাগরের তলদেশের গভীর খাত, যেখানে ডলফিন ও তিমি দেখা যায়।'
  en:
    text: 'What is the Swatch of No Ground?'
    options: ['An undersea canyon', 'A coastal sandbank', 'A swamp forest', 'A waterfall in the hills']
    explanation: 'It is a deep canyon in the Bay of Bengal, south of the Sundarbans, where dolphins and whales are seen.'

- id: gk-01-09
  difficulty: medium
  text: |-
    i. বরেন্দ্রভূমি দেশের উত্তর-পশ্চিমে
    ii. মধুপুর গড়ের প্রধান গাছ শাল
    iii. বড় হাওরগুলো দেশের দক্ষিণ-পশ্চিমে
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: A
  explanation: 'হাওর অঞ্চল উত্তর-পূর্বে, সুনামগঞ্জ, কিশোরগঞ্জ ও আশপাশের জেলায়।'
  en:
    text: |-
      i. The Barind Tract is in the north-west
      ii. Sal is the main tree of the Madhupur Tract
      iii. The great haors are in the south-west
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'The haors lie in the north-east, in Sunamganj, Kishoreganj and nearby districts.'

- id: gk-01-10
  difficulty: hard
  text: 'ঢাকায় প্রমাণ সময় সকাল ১০টা হলে গ্রিনিচ মান সময় কত?'
  options: ['ভোর ৫টা', 'ভোর ৪টা', 'বিকেল ৩টা', 'বিকেল ৪টা']
  answer: B
  explanation: 'বাংলাদেশের প্রমাণ সময় গ্রিনিচের চেয়ে ৬ ঘণ্টা এগিয়ে।'
  detail: |-
    প্রমাণ সময় ধরা হয় ৯০° পূর্ব দ্রাঘিমায়।
    প্রতি ডিগ্রিতে ৪ মিনিট: ৯০ × ৪ = ৩৬০ মিনিট = ৬ ঘণ্টা।
    গ্রিনিচ পশ্চিমে, তাই ১০ − ৬ = ভোর ৪টা।
  en:
    text: 'When it is 10 am standard time in Dhaka, what is Greenwich Mean Time?'
    options: ['5 am', '4 am', '3 pm', '4 pm']
    explanation: 'Bangladesh Standard Time is 6 hours ahead of Greenwich.'
    detail: |-
      Standard time is set at 90° E.
      At 4 minutes a degree, 90 × 4 = 360 minutes = 6 hours.
      Greenwich is to the west, so 10 − 6 = 4 am.

- id: gk-01-11
  difficulty: hard
  text: 'ভারতের কোন রাজ্যের সঙ্গে বাংলাদেশের সীমান্ত নেই?'
  options: ['মেঘালয়', 'মিজোরাম', 'মণিপুর', 'ত্রিপুরা']
  answer: C
  explanation: 'মণিপুর ও বাংলাদেশের মাঝখানে আসাম ও মিজোরাম রয়েছে।'
  detail: |-
    পশ্চিমে: পশ্চিমবঙ্গ।
    উত্তরে: পশ্চিমবঙ্গ, আসাম, মেঘালয়।
    পূর্বে: আসাম, ত্রিপুরা, মিজোরাম।
  en:
    text: 'Which Indian state does not border Bangladesh?'
    options: ['Meghalaya', 'Mizoram', 'Manipur', 'Tripura']
    explanation: 'Assam and Mizoram lie between Manipur and Bangladesh.'
    detail: |-
      West: West Bengal.
      North: West Bengal, Assam, Meghalaya.
      East: Assam, Tripura, Mizoram.
