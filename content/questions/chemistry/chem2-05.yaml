- id: chem2-05-01
  difficulty: easy
  text: 'বাংলাদেশের প্রাকৃতিক গ্যাসের প্রধান উপাদান কোনটি?'
  options: ['প্রোপেন', 'বিউটেন', 'মিথেন', 'ইথেন']
  answer: C
  explanation: 'এ গ্যাসের 90%-এর বেশি মিথেন; তাই এটি জ্বালানি ও ইউরিয়ার কাঁচামাল।'
  en:
    text: 'What is the main component of Bangladesh’s natural gas?'
    options: ['Propane', 'Butane', 'Methane', 'Ethane']
    explanation: 'It is over 90% methane, which makes it both a fuel and the feedstock for urea.'

- id: chem2-05-02
  difficulty: easy
  text: 'কোন কয়লায় কার্বনের শতকরা পরিমাণ সবচেয়ে বেশি?'
  options: ['অ্যানথ্রাসাইট', 'পিট', 'বিটুমিনাস', 'লিগনাইট']
  answer: A
  explanation: 'পিট, লিগনাইট, বিটুমিনাস, অ্যানথ্রাসাইট ক্রমে পানি ও উদ্বায়ী অংশ কমে, কার্বন বাড়ে।'
  en:
    text: 'Which coal has the highest carbon content?'
    options: ['Anthracite', 'Peat', 'Bituminous', 'Lignite']
    explanation: 'From peat through lignite and bituminous to anthracite, water and volatiles fall and carbon rises.'

- id: chem2-05-03
  difficulty: easy
  text: 'কাগজের মণ্ডের প্রধান উপাদান কোনটি?'
  options: ['কোলাজেন', 'লিগনিন', 'সেলুলোজ', 'স্টার্চ']
  answer: C
  explanation: 'কাঠ বা বাঁশ থেকে লিগনিন সরালে যে সেলুলোজ আঁশ থাকে তাই মণ্ড।'
  en:
    text: 'What is the main component of paper pulp?'
    options: ['Collagen', 'Lignin', 'Cellulose', 'Starch']
    explanation: 'Pulp is the cellulose fibre left when lignin is removed from wood or bamboo.'

- id: chem2-05-04
  difficulty: easy
  text: 'ন্যানো কণার আকারের পরিসর কোনটি?'
  options: ['1–100 nm', '1–100 mm', '1–100 pm', '1–100 μm']
  answer: A
  explanation: 'অন্তত একটি মাত্রা 1 থেকে 100 nm হলে বস্তুকে ন্যানো বলা হয়; $1\,\mathrm{nm} = 10^{-9}\,\mathrm{m}$।'
  en:
    text: 'What is the size range of nanoparticles?'
    explanation: 'A nanomaterial has at least one dimension of 1 to 100 nm; $1\,\mathrm{nm} = 10^{-9}\,\mathrm{m}$.'

- id: chem2-05-05
  difficulty: easy
  text: 'শিল্পের তরল বর্জ্য শোধনের ব্যবস্থা কোনটি?'
  options: ['LPG', 'CNG', 'FGD', 'ETP']
  answer: D
  explanation: 'ETP (Effluent Treatment Plant) বর্জ্য পানি শোধন করে; FGD চিমনির গ্যাস থেকে $\ce{SO2}$ সরায়।'
  en:
    text: 'Which treats a factory’s liquid waste?'
    explanation: 'An effluent treatment plant cleans waste water; FGD removes $\ce{SO2}$ from flue gas.'

- id: chem2-05-06
  difficulty: medium
  text: 'শিল্পে কোন দুটি থেকে ইউরিয়া তৈরি হয়?'
  options: ['$\ce{NH3}$, $\ce{SO2}$', '$\ce{N2}$, $\ce{CO}$', '$\ce{NH3}$, $\ce{CO2}$', '$\ce{NO2}$, $\ce{CH4}$']
  answer: C
  explanation: 'উচ্চ চাপে এরা অ্যামোনিয়াম কার্বামেট গঠন করে, যা পানি হারিয়ে ইউরিয়া হয়।'
  en:
    text: 'From which pair is urea made industrially?'
    explanation: 'Under pressure they form ammonium carbamate, which loses water to give urea.'

- id: chem2-05-07
  difficulty: medium
  text: 'ইউরিয়ায় ভর হিসেবে নাইট্রোজেন প্রায় কত?'
  options: ['35.0%', '23.3%', '21.2%', '46.7%']
  answer: D
  explanation: '$\ce{CO(NH2)2}$-এর 60 g-এ দুই মোল বা 28 g নাইট্রোজেন থাকে।'
  detail: '$\frac{28}{60} \times 100\% \approx 46.7\%$'
  en:
    text: 'About how much of urea’s mass is nitrogen?'
    explanation: '60 g of $\ce{CO(NH2)2}$ holds two moles, or 28 g, of nitrogen.'
    detail: '$\frac{28}{60} \times 100\% \approx 46.7\%$'

- id: chem2-05-08
  difficulty: medium
  text: 'পোর্টল্যান্ড সিমেন্টে কোন অক্সাইড সবচেয়ে বেশি থাকে?'
  options: ['$\ce{CaO}$', '$\ce{Al2O3}$', '$\ce{SiO2}$', '$\ce{Fe2O3}$']
  answer: A
  explanation: 'প্রধান কাঁচামাল চুনাপাথর, তাই সিমেন্টের 60%-এর বেশি $\ce{CaO}$।'
  en:
    text: 'Which oxide is most plentiful in Portland cement?'
    explanation: 'Limestone is the main raw material, so over 60% of cement is $\ce{CaO}$.'

- id: chem2-05-09
  difficulty: medium
  text: 'কাচ অ্যানিলিং করা হয় কেন?'
  options: ['ভেতরের পীড়ন দূর করতে', 'সম্পূর্ণ কেলাসিত করতে', 'গাঢ় রং ফুটিয়ে তুলতে', 'গলনাঙ্ক কমিয়ে আনতে']
  answer: A
  explanation: 'ধীরে ঠান্ডা করলে সব অংশ সমানভাবে সংকুচিত হয়, তাই কাচ সহজে ফাটে না।'
  en:
    text: 'Why is glass annealed?'
    options: ['To relieve internal stress', 'To crystallise it fully', 'To bring out a deep colour', 'To lower its melting point']
    explanation: 'Slow cooling lets every part shrink evenly, so the glass does not crack easily.'

- id: chem2-05-10
  difficulty: medium
  text: |-
    সিরামিকের গায়ে গ্লেজ দিলে—
    i. তল মসৃণ হয়
    ii. পানি শোষণ বাড়ে
    iii. ছিদ্র বন্ধ হয়
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: B
  explanation: 'গ্লেজ গলে কাচের মতো আবরণ হয়, যা ছিদ্র বন্ধ করে পানি ঢোকা ঠেকায়।'
  en:
    text: |-
      Glazing a ceramic:
      i. smooths its surface
      ii. makes it absorb more water
      iii. seals its pores
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'The glaze melts to a glassy coat that seals the pores and keeps water out.'

- id: chem2-05-11
  difficulty: medium
  text: 'ট্যানিংয়ে চামড়ার কোন প্রোটিনের শিকলে আড়াআড়ি বন্ধন তৈরি হয়?'
  options: ['কেসিন', 'মায়োসিন', 'অ্যালবুমিন', 'কোলাজেন']
  answer: D
  explanation: 'কোলাজেন তন্তু পরস্পর যুক্ত হলে চামড়া আর সহজে পচে না।'
  en:
    text: 'Tanning cross-links which protein of a hide?'
    options: ['Casein', 'Myosin', 'Albumin', 'Collagen']
    explanation: 'Once its collagen fibres are linked, the hide no longer rots easily.'

- id: chem2-05-12
  difficulty: medium
  text: 'অ্যালুমিনিয়াম রিসাইক্লিংয়ে এত শক্তি বাঁচে কেন?'
  options: ['ধাতু গলাতে হয় না', 'তড়িৎ বিশ্লেষণ লাগে না', 'ধাতুর ঘনত্ব কমে যায়', 'ধাতুর গলনাঙ্ক বেড়ে যায়']
  answer: B
  explanation: 'আকরিক থেকে ধাতু পেতে $\ce{Al2O3}$-এর তড়িৎ বিশ্লেষণে প্রচুর বিদ্যুৎ লাগে; পুরোনো ধাতু শুধু গলালেই চলে।'
  en:
    text: 'Why does recycling aluminium save so much energy?'
    options: ['No melting is needed', 'No electrolysis is needed', 'The metal gets less dense', 'Its melting point rises']
    explanation: 'New metal needs the costly electrolysis of $\ce{Al2O3}$; scrap only needs melting.'

- id: chem2-05-13
  difficulty: hard
  text: '1 cm বাহুর একটি ঘনককে 10 nm বাহুর ঘনকে ভাগ করলে মোট পৃষ্ঠতল কত গুণ হয়?'
  options: ['$10^7$', '$10^6$', '$10^{12}$', '$10^{18}$']
  answer: B
  explanation: 'মোট আয়তন স্থির থাকলে পৃষ্ঠতল বাহুর ব্যস্তানুপাতিক; এজন্যই ন্যানো কণা ভালো প্রভাবক।'
  detail: |-
    বাহুর অনুপাত $10^6$
    ঘনকের সংখ্যা $10^{18}$, প্রতিটির তল $10^{-12}$ গুণ
    মোট $10^6$ গুণ
  en:
    text: 'A 1 cm cube is cut into 10 nm cubes. By what factor does the total surface grow?'
    explanation: 'At fixed volume the surface varies inversely with the edge, which is why nanoparticles catalyse well.'
    detail: |-
      The edge ratio is $10^6$
      $10^{18}$ cubes, each with $10^{-12}$ of the area
      Total: $10^6$ times

- id: chem2-05-14
  difficulty: hard
  text: '2% সালফারযুক্ত 800 kg কয়লা পোড়ালে উৎপন্ন সব $\ce{SO2}$ শোষণে কত $\ce{CaCO3}$ লাগে? (S = 32, $\ce{CaCO3}$ = 100)'
  options: ['32 kg', '25 kg', '100 kg', '50 kg']
  answer: D
  explanation: 'এক মোল সালফার এক মোল $\ce{SO2}$ দেয়, যা এক মোল $\ce{CaCO3}$ খরচ করে।'
  detail: |-
    S: $800 \times 0.02 = 16$ kg
    $\frac{16}{32} \times 100 = 50$ kg
  en:
    text: 'How much $\ce{CaCO3}$ absorbs all the $\ce{SO2}$ from burning 800 kg of coal with 2% sulfur? (S = 32, $\ce{CaCO3}$ = 100)'
    explanation: 'A mole of sulfur gives a mole of $\ce{SO2}$, which uses a mole of $\ce{CaCO3}$.'
    detail: |-
      S: $800 \times 0.02 = 16$ kg
      $\frac{16}{32} \times 100 = 50$ kg
