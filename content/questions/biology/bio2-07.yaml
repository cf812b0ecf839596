- id: bio2-07-01
  difficulty: easy
  text: 'মানবদেহের দীর্ঘতম অস্থি কোনটি?'
  options: ['ফিমার', 'টিবিয়া', 'হিউমেরাস', 'ফিবুলা']
  answer: A
  explanation: 'ঊরুর অস্থি ফিমার দেহের উচ্চতার প্রায় এক-চতুর্থাংশ।'
  en:
    text: 'Which is the longest bone in the human body?'
    options: ['Femur', 'Tibia', 'Humerus', 'Fibula']
    explanation: 'The femur, in the thigh, is about a quarter of a person’s height.'

- id: bio2-07-02
  difficulty: easy
  text: 'পেশিকে অস্থির সঙ্গে যুক্ত করে কোনটি?'
  options: ['তরুণাস্থি', 'টেনডন', 'সারকোলেমা', 'লিগামেন্ট']
  answer: B
  explanation: 'টেনডন পেশির টান অস্থিতে পৌঁছায়; লিগামেন্ট অস্থিকে অস্থির সঙ্গে বাঁধে।'
  en:
    text: 'What joins a muscle to a bone?'
    options: ['Cartilage', 'Tendon', 'Sarcolemma', 'Ligament']
    explanation: 'A tendon passes a muscle’s pull to bone; a ligament ties bone to bone.'

- id: bio2-07-03
  difficulty: easy
  text: 'মানুষের গ্রীবাদেশীয় কশেরুকা কয়টি?'
  options: ['4', '5', '7', '12']
  answer: C
  explanation: 'ঘাড়ে 7টি, বক্ষে 12টি ও কটিতে 5টি কশেরুকা থাকে।'
  en:
    text: 'How many cervical vertebrae does a human have?'
    explanation: 'There are 7 in the neck, 12 in the chest and 5 in the lower back.'

- id: bio2-07-04
  difficulty: easy
  text: 'কাঁধের সন্ধি কোন ধরনের?'
  options: ['কবজা', 'পিভট', 'বল ও কোটর', 'তন্তুময় সুচার']
  answer: C
  explanation: 'হিউমেরাসের গোল মাথা গ্লেনয়েড গহ্বরে বসে, তাই হাত সব দিকে ঘোরে।'
  en:
    text: 'What kind of joint is the shoulder?'
    options: ['Hinge', 'Pivot', 'Ball and socket', 'Fibrous suture']
    explanation: 'The round head of the humerus sits in the glenoid cavity, so the arm turns every way.'

- id: bio2-07-05
  difficulty: medium
  text: 'ইন্টারক্যালেটেড ডিস্ক কোন পেশিতে থাকে?'
  options: ['জরায়ুর পেশি', 'অন্ত্রের পেশি', 'কঙ্কাল পেশি', 'হৃৎপেশি']
  answer: D
  explanation: 'এই সংযোগ দিয়ে উদ্দীপনা দ্রুত ছড়ায়, ফলে হৃৎপেশির কোষগুলো একসঙ্গে সংকুচিত হয়।'
  en:
    text: 'Which muscle has intercalated discs?'
    options: ['Uterine muscle', 'Intestinal muscle', 'Skeletal muscle', 'Cardiac muscle']
    explanation: 'Impulses spread quickly through these junctions, so heart cells contract together.'

- id: bio2-07-06
  difficulty: medium
  text: 'কঙ্কাল পেশি সংকোচনের শুরুতে Ca²⁺ কোনটির সঙ্গে যুক্ত হয়?'
  options: ['মায়োগ্লোবিন', 'কোলাজেন', 'ট্রোপোমায়োসিন', 'ট্রোপোনিন']
  answer: D
  explanation: 'Ca²⁺ পেলে ট্রোপোনিন ট্রোপোমায়োসিনকে সরায়, তখন মায়োসিন অ্যাকটিনকে ধরতে পারে।'
  en:
    text: 'What does Ca²⁺ bind to as a skeletal muscle starts to contract?'
    options: ['Myoglobin', 'Collagen', 'Tropomyosin', 'Troponin']
    explanation: 'With Ca²⁺ bound, troponin shifts tropomyosin so that myosin can grip actin.'

- id: bio2-07-07
  difficulty: medium
  text: 'ভাঙা অস্থি চামড়া ভেদ করে বেরিয়ে এলে তাকে কোন অস্থিভঙ্গ বলে?'
  options: ['যৌগিক', 'সাধারণ', 'হেয়ারলাইন', 'গ্রিনস্টিক']
  answer: A
  explanation: 'যৌগিক বা উন্মুক্ত অস্থিভঙ্গে ক্ষত বাইরে খোলা থাকে, তাই সংক্রমণের ঝুঁকি বেশি।'
  en:
    text: 'What is a fracture called when the bone breaks through the skin?'
    options: ['Compound', 'Simple', 'Hairline', 'Greenstick']
    explanation: 'In a compound, or open, fracture the wound is exposed, so infection is a greater risk.'

- id: bio2-07-08
  difficulty: medium
  text: |-
    কনুই ভাঁজ করার সময়:
    i. বাইসেপস সংকুচিত হয়
    ii. ট্রাইসেপস শিথিল হয়
    iii. হিউমেরাস খাটো হয়
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: A
  explanation: 'বিপরীতধর্মী দুই পেশির একটি টানলে অন্যটি ঢিলা হয়; অস্থি কেবল লিভারের কাজ করে।'
  en:
    text: |-
      When the elbow is bent:
      i. The biceps contracts
      ii. The triceps relaxes
      iii. The humerus shortens
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'As one of an opposing pair pulls, the other relaxes; bones only act as levers.'

- id: bio2-07-09
  difficulty: medium
  text: 'কোনটি অক্ষীয় কঙ্কালের অংশ?'
  options: ['ক্ল্যাভিকল', 'স্টার্নাম', 'স্ক্যাপুলা', 'ইলিয়াম']
  answer: B
  explanation: 'করোটি, মেরুদণ্ড ও বক্ষপিঞ্জর অক্ষীয়; অস্থিচক্রগুলো উপাঙ্গীয় কঙ্কালের অংশ।'
  en:
    text: 'Which is part of the axial skeleton?'
    options: ['Clavicle', 'Sternum', 'Scapula', 'Ilium']
    explanation: 'The skull, spine and rib cage are axial; the girdles belong to the appendicular skeleton.'

- id: bio2-07-10
  difficulty: hard
  text: 'পেশি সংকোচনে সারকোমিয়ারের কোন অংশের দৈর্ঘ্য বদলায় না?'
  options: ['A ব্যান্ড', 'দুই Z রেখার ব্যবধান', 'H অঞ্চল', 'I ব্যান্ড']
  answer: A
  explanation: 'ফিলামেন্ট খাটো হয় না, একটি অন্যটির ওপর পিছলে যায়।'
  detail: |-
    A ব্যান্ড = মায়োসিনের দৈর্ঘ্য, যা স্থির।
    অ্যাকটিন ভেতরে ঢোকায় I ব্যান্ড, H অঞ্চল ও Z রেখার ব্যবধান কমে।
  en:
    text: 'Which part of a sarcomere keeps its length during contraction?'
    options: ['A band', 'The gap between Z lines', 'H zone', 'I band']
    explanation: 'The filaments do not shorten; they slide past each other.'
    detail: |-
      The A band is the length of myosin, which is fixed.
      As actin slides in, the I band, H zone and Z-line gap shrink.

- id: bio2-07-11
  difficulty: hard
  text: 'কনুই থেকে 4 cm দূরে বাইসেপস যুক্ত, আর 32 cm দূরে হাতে 20 N ভার। অগ্রবাহু আনুভূমিক রাখতে বাইসেপসকে কত উল্লম্ব বল দিতে হয়? (বাহুর ওজন নগণ্য)'
  options: ['2.5 N', '20 N', '80 N', '160 N']
  answer: D
  explanation: 'এটি তৃতীয় শ্রেণির লিভার: পেশি ফালক্রামের কাছে টানে, তাই বল লাগে ভারের চেয়ে বেশি।'
  detail: |-
    F × 4 = 20 × 32
    F = 160 N
  en:
    text: 'The biceps attaches 4 cm from the elbow, and the hand holds 20 N at 32 cm. What vertical pull of the biceps keeps the weightless forearm level?'
    explanation: 'It is a third-class lever: the muscle pulls near the fulcrum, so it needs more force than the load.'
    detail: |-
      F × 4 = 20 × 32
      F = 160 N
