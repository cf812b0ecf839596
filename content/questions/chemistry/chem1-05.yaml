- id: chem1-05-01
  difficulty: easy
  text: 'দুধ কোন ধরনের কলয়েড?'
  options: ['ইমালশন', 'ফোম', 'অ্যারোসল', 'জেল']
  answer: A
  explanation: 'দুধে তরল চর্বির কণা পানিতে ছড়িয়ে থাকে; তরলে তরলের কলয়েডই ইমালশন।'
  en:
    text: 'What kind of colloid is milk?'
    options: ['Emulsion', 'Foam', 'Aerosol', 'Gel']
    explanation: 'Droplets of fat are dispersed in water, and a liquid in a liquid is an emulsion.'

- id: chem1-05-02
  difficulty: easy
  text: 'গরুর দুধের প্রধান প্রোটিন কোনটি?'
  options: ['কেরাটিন', 'কেসিন', 'কোলাজেন', 'গ্লুটেন']
  answer: B
  explanation: 'দুধের প্রোটিনের প্রায় 80% কেসিন; এসিড দিলে এটিই ছানা হয়ে জমে।'
  en:
    text: 'Which is the main protein of cow’s milk?'
    options: ['Keratin', 'Casein', 'Collagen', 'Gluten']
    explanation: 'Casein is about 80% of milk protein, and is what curdles with acid.'

- id: chem1-05-03
  difficulty: easy
  text: 'লবণ মাখিয়ে মাছ সংরক্ষণে অণুজীব কোন প্রক্রিয়ায় পানি হারায়?'
  options: ['ঊর্ধ্বপাতন', 'অভিস্রবণ', 'জারণ', 'গাঁজন']
  answer: B
  explanation: 'বাইরে গাঢ় লবণ দ্রবণ থাকায় কোষের পানি পর্দা ভেদ করে বেরিয়ে আসে।'
  en:
    text: 'When fish is salted, by what process do microbes lose water?'
    options: ['Sublimation', 'Osmosis', 'Oxidation', 'Fermentation']
    explanation: 'Strong brine outside draws water out through the cell membrane.'

- id: chem1-05-04
  difficulty: easy
  text: 'ভিনেগার কীভাবে আচার সংরক্ষণ করে?'
  options: ['আর্দ্রতা বাড়িয়ে', 'pH বাড়িয়ে', 'অক্সিজেন জুগিয়ে', 'pH কমিয়ে']
  answer: D
  explanation: 'ইথানয়িক এসিডের অম্লীয় পরিবেশে অধিকাংশ ব্যাকটেরিয়া বাড়তে পারে না।'
  en:
    text: 'How does vinegar preserve pickles?'
    options: ['By adding moisture', 'By raising pH', 'By supplying oxygen', 'By lowering pH']
    explanation: 'Most bacteria cannot multiply in the acidity that ethanoic acid provides.'

- id: chem1-05-05
  difficulty: easy
  text: 'খাদ্যে কোনটি মেশানো নিষিদ্ধ?'
  options: ['সরবিক এসিড', 'ফরমালিন', 'সোডিয়াম বেনজোয়েট', 'সাইট্রিক এসিড']
  answer: B
  explanation: 'ফরমালিন মিথান্যালের জলীয় দ্রবণ; এটি বিষাক্ত ও ক্যান্সার সৃষ্টিকারী।'
  en:
    text: 'Which must never be added to food?'
    options: ['Sorbic acid', 'Formalin', 'Sodium benzoate', 'Citric acid']
    explanation: 'Formalin is aqueous methanal, which is toxic and carcinogenic.'

- id: chem1-05-06
  difficulty: medium
  text: 'ইথানল থেকে ভিনেগার তৈরিতে কোন অণুজীব কাজ করে?'
  options: ['Lactobacillus', 'Rhizobium', 'Acetobacter', 'Clostridium']
  answer: C
  explanation: 'Acetobacter বায়ুর অক্সিজেন দিয়ে ইথানলকে ইথানয়িক এসিডে জারিত করে।'
  en:
    text: 'Which microbe turns ethanol into vinegar?'
    explanation: 'Acetobacter uses oxygen from the air to oxidise ethanol to ethanoic acid.'

- id: chem1-05-07
  difficulty: medium
  text: 'ঠিকমতো কৌটাজাত না করা খাদ্যে কোন জীবাণু বটুলিজম ঘটায়?'
  options: ['Clostridium', 'Acetobacter', 'Salmonella', 'Lactobacillus']
  answer: A
  explanation: 'Clostridium botulinum অক্সিজেনহীন, কম অম্লীয় পরিবেশে স্নায়ুবিষ তৈরি করে।'
  en:
    text: 'Bacteria of which genus cause botulism from badly canned food?'
    explanation: 'Clostridium botulinum makes a nerve toxin in airless, low-acid food.'

- id: chem1-05-08
  difficulty: medium
  text: 'ক্যানিংয়ের আগে সবজি ব্লাঞ্চিং করার প্রধান উদ্দেশ্য কী?'
  options: ['ভিটামিনের মাত্রা বাড়ানো', 'সব পানি দূর করা', 'কৃত্রিম রং যোগ করা', 'এনজাইম নিষ্ক্রিয় করা']
  answer: D
  explanation: 'অল্প সময় গরম পানিতে রাখলে রং ও স্বাদ নষ্টকারী এনজাইম বিকৃত হয়।'
  en:
    text: 'What is the main aim of blanching vegetables before canning?'
    options: ['To raise vitamin content', 'To remove all water', 'To add artificial colour', 'To inactivate enzymes']
    explanation: 'Brief scalding denatures the enzymes that spoil colour and flavour.'

- id: chem1-05-09
  difficulty: medium
  text: 'মাখনে কোনটি কীসের মধ্যে বিস্তৃত থাকে?'
  options: ['প্রোটিনের মধ্যে বায়ু', 'পানির মধ্যে প্রোটিন', 'পানির মধ্যে চর্বি', 'চর্বির মধ্যে পানি']
  answer: D
  explanation: 'মন্থনে ক্রিমের চর্বিকণা জুড়ে অবিচ্ছিন্ন মাধ্যম হয়, তাতে পানির ফোঁটা আটকে থাকে।'
  en:
    text: 'In butter, what is dispersed in what?'
    options: ['Air in protein', 'Protein in water', 'Fat in water', 'Water in fat']
    explanation: 'Churning joins the fat globules into a continuous phase that traps water droplets.'

- id: chem1-05-10
  difficulty: medium
  text: 'গ্লাস ক্লিনারে কস্টিক সোডার বদলে অ্যামোনিয়া ব্যবহার হয় কেন?'
  options: ['অ্যামোনিয়া তীব্রতর ক্ষার', 'কস্টিক সোডা অতি উদ্বায়ী', 'কস্টিক সোডা কাচ ক্ষয় করে', 'অ্যামোনিয়া একটি তীব্র জারক']
  answer: C
  explanation: '$\ce{NaOH}$ কাচের $\ce{SiO2}$-এর সাথে সিলিকেট গঠন করে। অ্যামোনিয়া মৃদু, দাগ না রেখে উবে যায়।'
  en:
    text: 'Why does glass cleaner use ammonia rather than caustic soda?'
    options: ['Ammonia is a stronger alkali', 'Caustic soda is too volatile', 'Caustic soda attacks glass', 'Ammonia is a strong oxidant']
    explanation: '$\ce{NaOH}$ turns the $\ce{SiO2}$ of glass into silicate. Ammonia is mild and evaporates cleanly.'

- id: chem1-05-11
  difficulty: medium
  text: |-
    কলয়েডের ক্ষেত্রে—
    i. টিন্ডাল প্রভাব দেখা যায়
    ii. কণার ব্রাউনীয় গতি থাকে
    iii. কণা সাধারণ ফিল্টার কাগজে আটকায়
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: A
  explanation: 'কলয়েড কণা আলো বিক্ষিপ্ত করে ও এলোমেলো চলে, তবে ফিল্টার কাগজের ছিদ্রের চেয়ে ছোট।'
  en:
    text: |-
      In a colloid:
      i. the Tyndall effect is seen
      ii. particles show Brownian motion
      iii. ordinary filter paper stops the particles
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Colloidal particles scatter light and move at random, but are smaller than the pores of filter paper.'

- id: chem1-05-12
  difficulty: medium
  text: 'গ্লুকোজ থেকে ইথানল তৈরিতে ইস্টের কোন এনজাইম কাজ করে?'
  options: ['মল্টেজ', 'জাইমেজ', 'ইনভার্টেজ', 'ডায়াস্টেজ']
  answer: B
  explanation: 'জাইমেজ গ্লুকোজকে ইথানল ও $\ce{CO2}$-এ ভাঙে। ইনভার্টেজ, মল্টেজ ও ডায়াস্টেজ শুধু বড় শর্করাকে ছোট করে।'
  en:
    text: 'Which yeast enzyme turns glucose into ethanol?'
    options: ['Maltase', 'Zymase', 'Invertase', 'Diastase']
    explanation: 'Zymase breaks glucose into ethanol and $\ce{CO2}$. Invertase, maltase and diastase only split larger carbohydrates.'

- id: chem1-05-13
  difficulty: hard
  text: 'ঋণাত্মক চার্জযুক্ত কলয়েড জমাট বাঁধাতে সমান মোলার ঘনমাত্রায় কোনটি সবচেয়ে কার্যকর?'
  options: ['$\ce{MgSO4}$', '$\ce{Na3PO4}$', '$\ce{NaCl}$', '$\ce{AlCl3}$']
  answer: D
  explanation: 'হার্ডি-শুলজ নিয়মে বিপরীত চার্জের আয়নের চার্জ যত বেশি, কোয়াগুলেশন ক্ষমতা তত বেশি।'
  detail: |-
    কলয়েড ঋণাত্মক, তাই ক্যাটায়ন দেখতে হবে।
    $\ce{Al^3+}$ > $\ce{Mg^2+}$ > $\ce{Na+}$
  en:
    text: 'At equal molarity, which best coagulates a negatively charged colloid?'
    explanation: 'By the Hardy–Schulze rule, the higher the charge of the opposite ion, the greater its coagulating power.'
    detail: |-
      The colloid is negative, so compare cations.
      $\ce{Al^3+}$ > $\ce{Mg^2+}$ > $\ce{Na+}$

- id: chem1-05-14
  difficulty: hard
  text: '90 g গ্লুকোজের পূর্ণ গাঁজন ও পরে জারণে সর্বোচ্চ কত ইথানয়িক এসিড পাওয়া যায়? (আণবিক ভর 180 ও 60)'
  options: ['90 g', '46 g', '60 g', '30 g']
  answer: C
  explanation: '1 mol গ্লুকোজ থেকে 2 mol ইথানল, তা থেকে 2 mol এসিড হয়।'
  detail: |-
    $\frac{90}{180} = 0.5$ mol
    $0.5 \times 2 \times 60 = 60$ g
  en:
    text: 'At most how much ethanoic acid comes from fermenting 90 g of glucose to ethanol and oxidising it? (Molar masses 180 and 60)'
    explanation: '1 mol of glucose gives 2 mol of ethanol and so 2 mol of acid.'
    detail: |-
      $\frac{90}{180} = 0.5$ mol
      $0.5 \times 2 \times 60 = 60$ g
