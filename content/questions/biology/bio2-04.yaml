- id: bio2-04-01
  difficulty: easy
  text: 'হৃৎপিণ্ডের প্রাকৃতিক পেসমেকার কোনটি?'
  options: ['AV নোড', 'পারকিনজি তন্তু', 'SA নোড', 'হিজের বান্ডল']
  answer: C
  explanation: 'ডান অলিন্দের SA নোড সবচেয়ে দ্রুত উদ্দীপনা তৈরি করে, তাই সেটিই ছন্দ ঠিক করে।'
  en:
    text: 'What is the heart’s natural pacemaker?'
    options: ['AV node', 'Purkinje fibres', 'SA node', 'Bundle of His']
    explanation: 'The SA node in the right atrium fires fastest, so it sets the rhythm.'

- id: bio2-04-02
  difficulty: easy
  text: 'মানুষের লোহিত কণিকার গড় আয়ু কত দিন?'
  options: ['10', '30', '120', '365']
  answer: C
  explanation: 'নিউক্লিয়াস নেই বলে এটি নিজেকে মেরামত করতে পারে না; প্রায় চার মাসে প্লীহায় ভেঙে যায়।'
  en:
    text: 'About how many days does a human red cell live?'
    explanation: 'With no nucleus it cannot repair itself, and the spleen breaks it down after about four months.'

- id: bio2-04-03
  difficulty: easy
  text: 'রক্ত জমাট বাঁধতে কোন আয়ন অপরিহার্য?'
  options: ['Fe²⁺', 'Ca²⁺', 'K⁺', 'Na⁺']
  answer: B
  explanation: 'প্রোথ্রম্বিন থেকে থ্রম্বিন তৈরিতে Ca²⁺ লাগে।'
  en:
    text: 'Which ion is essential for blood to clot?'
    explanation: 'Ca²⁺ is needed to turn prothrombin into thrombin.'

- id: bio2-04-04
  difficulty: easy
  text: 'কোন শিরা অক্সিজেনসমৃদ্ধ রক্ত বহন করে?'
  options: ['হেপাটিক শিরা', 'পালমোনারি শিরা', 'জুগুলার শিরা', 'ঊর্ধ্ব মহাশিরা']
  answer: B
  explanation: 'এটি ফুসফুস থেকে সদ্য অক্সিজেন নেওয়া রক্ত বাম অলিন্দে আনে।'
  en:
    text: 'Which vein carries oxygen-rich blood?'
    options: ['Hepatic vein', 'Pulmonary vein', 'Jugular vein', 'Superior vena cava']
    explanation: 'It brings freshly oxygenated blood from the lungs to the left atrium.'

- id: bio2-04-05
  difficulty: medium
  text: 'চিত্রে একটি স্বাভাবিক ECG দেখানো হয়েছে। কোন অংশ নিলয়ের ডিপোলারাইজেশন নির্দেশ করে?'
  options: ['X', 'Y', 'W', 'Z']
  answer: A
  explanation: 'নিলয়ের পেশি বেশি বলে এর ডিপোলারাইজেশনে সবচেয়ে উঁচু QRS তরঙ্গ হয়।'
  figure: bio2-04-05.svg
  en:
    text: 'The figure shows a normal ECG. Which part marks depolarisation of the ventricles?'
    explanation: 'The ventricles have the most muscle, so their depolarisation gives the tall QRS complex.'

- id: bio2-04-06
  difficulty: medium
  text: 'প্রথম হৃদধ্বনি ‘লাব’ কেন হয়?'
  options: ['অর্ধচন্দ্রাকার কপাটিকা খুললে', 'অলিন্দ-নিলয় কপাটিকা খুললে', 'অর্ধচন্দ্রাকার কপাটিকা বন্ধ হলে', 'অলিন্দ-নিলয় কপাটিকা বন্ধ হলে']
  answer: D
  explanation: 'নিলয় সংকোচনের শুরুতে রক্তের চাপে বাইকাসপিড ও ট্রাইকাসপিড কপাটিকা বন্ধ হয়।'
  en:
    text: 'What causes the first heart sound, ‘lub’?'
    options: ['The semilunar valves opening', 'The AV valves opening', 'The semilunar valves closing', 'The AV valves closing']
    explanation: 'As the ventricles start to contract, pressure shuts the bicuspid and tricuspid valves.'

- id: bio2-04-07
  difficulty: medium
  text: 'বেলুন দিয়ে সরু করোনারি ধমনি প্রশস্ত করার পদ্ধতি কোনটি?'
  options: ['এনজিওগ্রাম', 'বাইপাস সার্জারি', 'ইকোকার্ডিওগ্রাম', 'এনজিওপ্লাস্টি']
  answer: D
  explanation: 'এনজিওপ্লাস্টিতে বেলুন ফুলিয়ে প্লাক চেপে দেওয়া হয়; এনজিওগ্রাম কেবল বাধা খুঁজে বের করে।'
  en:
    text: 'Which procedure widens a narrowed coronary artery with a balloon?'
    options: ['Angiogram', 'Bypass surgery', 'Echocardiogram', 'Angioplasty']
    explanation: 'Angioplasty presses the plaque flat with a balloon; an angiogram only finds the block.'

- id: bio2-04-08
  difficulty: medium
  text: |-
    বাম নিলয়:
    i. পালমোনারি ধমনিতে রক্ত পাঠায়
    ii. ডান নিলয়ের চেয়ে পুরু প্রাচীরযুক্ত
    iii. বাইকাসপিড কপাটিকা দিয়ে রক্ত পায়
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: C
  explanation: 'বাম নিলয় থেকে বের হয় মহাধমনি; সারা দেহে রক্ত পাঠায় বলেই এর প্রাচীর পুরু।'
  en:
    text: |-
      The left ventricle:
      i. Pumps blood into the pulmonary artery
      ii. Has a thicker wall than the right
      iii. Fills through the bicuspid valve
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'It gives off the aorta, and its wall is thick because it pumps to the whole body.'

- id: bio2-04-09
  difficulty: medium
  text: 'রক্তচাপ 130/85 mmHg হলে পালস প্রেসার কত?'
  options: ['45 mmHg', '85 mmHg', '100 mmHg', '215 mmHg']
  answer: A
  explanation: 'পালস প্রেসার হলো সিস্টোলিক ও ডায়াস্টোলিক চাপের পার্থক্য।'
  detail: '130 − 85 = 45 mmHg'
  en:
    text: 'What is the pulse pressure when blood pressure is 130/85 mmHg?'
    explanation: 'Pulse pressure is the difference between systolic and diastolic pressure.'
    detail: '130 − 85 = 45 mmHg'

- id: bio2-04-10
  difficulty: hard
  text: 'হৃৎস্পন্দন মিনিটে 75 বার। প্রতি চক্রে নিলয়ের সিস্টোল 0.3 s হলে মিনিটে নিলয় মোট কতক্ষণ ডায়াস্টোলে থাকে?'
  options: ['22.5 s', '30 s', '37.5 s', '52.5 s']
  answer: C
  explanation: 'চক্রের যে সময় নিলয় সংকুচিত নয়, তার পুরোটাই নিলয়ের ডায়াস্টোল।'
  detail: |-
    চক্র = 60 ÷ 75 = 0.8 s
    ডায়াস্টোল = 0.8 − 0.3 = 0.5 s
    75 × 0.5 = 37.5 s
  en:
    text: 'A heart beats 75 times a minute, with 0.3 s of ventricular systole a beat. How long are the ventricles in diastole each minute?'
    explanation: 'All of the cycle that is not ventricular systole is ventricular diastole.'
    detail: |-
      Cycle = 60 ÷ 75 = 0.8 s
      Diastole = 0.8 − 0.3 = 0.5 s
      75 × 0.5 = 37.5 s

- id: bio2-04-11
  difficulty: hard
  text: 'রক্তচাপ হঠাৎ বাড়লে ব্যারোরিসেপ্টর প্রতিবর্তে কী ঘটে?'
  options: ['হৃৎস্পন্দন বাড়ে, রক্তনালি সংকুচিত হয়', 'হৃৎস্পন্দন কমে, রক্তনালি সংকুচিত হয়', 'হৃৎস্পন্দন বাড়ে, রক্তনালি প্রসারিত হয়', 'হৃৎস্পন্দন কমে, রক্তনালি প্রসারিত হয়']
  answer: D
  explanation: 'এটি ঋণাত্মক ফিডব্যাক, তাই দুটি সাড়াই চাপ কমায়।'
  detail: |-
    ক্যারোটিড সাইনাস ও মহাধমনির প্রাচীরে টান পড়ে।
    মেডুলা ভেগাসের সংকেত বাড়ায়, সিমপ্যাথেটিক সংকেত কমায়।
    হৃৎস্পন্দন ও রক্তনালির বাধা কমে।
  en:
    text: 'What does the baroreceptor reflex do when blood pressure suddenly rises?'
    options: ['Speeds the heart, narrows vessels', 'Slows the heart, narrows vessels', 'Speeds the heart, widens vessels', 'Slows the heart, widens vessels']
    explanation: 'It is negative feedback, so both responses lower the pressure.'
    detail: |-
      The carotid sinus and aortic wall stretch.
      The medulla raises vagal and cuts sympathetic signals.
      Heart rate and vessel resistance fall.
