- id: bio1-03-01
  difficulty: easy
  text: 'কোনটি অবিজারক শর্করা?'
  options: ['গ্লুকোজ', 'মল্টোজ', 'ফ্রুক্টোজ', 'সুক্রোজ']
  answer: D
  explanation: 'সুক্রোজে অ্যালডিহাইড ও কিটো গ্রুপ দুটিই বন্ধনে আটকে থাকে, কোনোটি মুক্ত নয়।'
  en:
    text: 'Which is a non-reducing sugar?'
    options: ['Glucose', 'Maltose', 'Fructose', 'Sucrose']
    explanation: 'In sucrose both the aldehyde and the keto group are tied up in the bond.'

- id: bio1-03-02
  difficulty: easy
  text: 'আয়োডিন দ্রবণে কোনটি গাঢ় নীল হয়?'
  options: ['সুক্রোজ', 'অ্যালবুমিন', 'গ্লুকোজ', 'স্টার্চ']
  answer: D
  explanation: 'স্টার্চের অ্যামাইলোজের প্যাঁচে আয়োডিন আটকে নীল যৌগ গড়ে।'
  en:
    text: 'Which turns deep blue with iodine solution?'
    options: ['Sucrose', 'Albumin', 'Glucose', 'Starch']
    explanation: 'Iodine lodges in the amylose helix of starch and forms a blue complex.'

- id: bio1-03-03
  difficulty: easy
  text: 'এনজাইম কীভাবে বিক্রিয়ার গতি বাড়ায়?'
  options: ['সাম্যাবস্থা সরিয়ে', 'সক্রিয়ন শক্তি বাড়িয়ে', 'তাপমাত্রা বাড়িয়ে', 'সক্রিয়ন শক্তি কমিয়ে']
  answer: D
  explanation: 'শক্তির বাধা কমলে একই তাপমাত্রায় বেশি অণু বিক্রিয়া করতে পারে।'
  en:
    text: 'How does an enzyme speed up a reaction?'
    options: ['It shifts the equilibrium', 'It raises activation energy', 'It raises the temperature', 'It lowers activation energy']
    explanation: 'With a lower barrier, more molecules can react at the same temperature.'

- id: bio1-03-04
  difficulty: easy
  text: 'একটি ট্রাইগ্লিসারাইডে গ্লিসারল ও ফ্যাটি অ্যাসিডের অনুপাত কত?'
  options: ['1 : 2', '3 : 1', '1 : 3', '1 : 1']
  answer: C
  explanation: 'গ্লিসারলের তিনটি –OH গ্রুপের প্রতিটি একটি ফ্যাটি অ্যাসিডের সঙ্গে এস্টার গড়ে।'
  en:
    text: 'What is the ratio of glycerol to fatty acids in a triglyceride?'
    explanation: 'Each of glycerol’s three –OH groups forms an ester with one fatty acid.'

- id: bio1-03-05
  difficulty: medium
  text: 'সেলুলোজে গ্লুকোজ অণুগুলো কোন বন্ধনে যুক্ত?'
  options: ['α-1,6', 'α-1,4', 'β-1,4', 'α-1,2']
  answer: C
  explanation: 'সেলুলোজ β-গ্লুকোজের সোজা শিকল; মানুষের এনজাইম এই বন্ধন ভাঙতে পারে না।'
  en:
    text: 'Which linkage joins the glucose units of cellulose?'
    explanation: 'Cellulose is a straight chain of β-glucose, and human enzymes cannot break this link.'

- id: bio1-03-06
  difficulty: medium
  text: 'কোনটি সালফারযুক্ত অ্যামিনো অ্যাসিড?'
  options: ['সিস্টেইন', 'গ্লাইসিন', 'লাইসিন', 'অ্যালানিন']
  answer: A
  explanation: 'সিস্টেইনের সালফার প্রোটিনে ডাইসালফাইড সেতু গড়ে।'
  en:
    text: 'Which amino acid contains sulphur?'
    options: ['Cysteine', 'Glycine', 'Lysine', 'Alanine']
    explanation: 'The sulphur of cysteine forms disulphide bridges in proteins.'

- id: bio1-03-07
  difficulty: medium
  text: 'গ্লুকোজকে ফ্রুক্টোজে রূপান্তরকারী এনজাইম কোন শ্রেণির?'
  options: ['হাইড্রোলেজ', 'আইসোমারেজ', 'ট্রান্সফারেজ', 'লাইগেজ']
  answer: B
  explanation: 'দুটির সংকেতই C₆H₁₂O₆; এনজাইম কেবল পরমাণুর বিন্যাস বদলায়।'
  en:
    text: 'An enzyme that turns glucose into fructose belongs to which class?'
    options: ['Hydrolase', 'Isomerase', 'Transferase', 'Ligase']
    explanation: 'Both are C₆H₁₂O₆; the enzyme only rearranges the atoms.'

- id: bio1-03-08
  difficulty: medium
  text: |-
    লিপিড:
    i. পানিতে সহজে দ্রবণীয়
    ii. ইথারে দ্রবণীয়
    iii. সমান ভরের শর্করার চেয়ে বেশি শক্তি দেয়
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: C
  explanation: 'লিপিড অপোলার, তাই পানিতে নয়, জৈব দ্রাবকে গলে। প্রতি গ্রামে এটি শর্করার দ্বিগুণের বেশি শক্তি দেয়।'
  en:
    text: |-
      Lipids:
      i. Dissolve readily in water
      ii. Dissolve in ether
      iii. Give more energy than an equal mass of carbohydrate
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Lipids are non-polar and dissolve in organic solvents, not water. A gram gives over twice the energy of carbohydrate.'

- id: bio1-03-09
  difficulty: medium
  text: 'চিত্রে তাপমাত্রার (T) সঙ্গে একটি এনজাইমের বিক্রিয়ার হার (v) দেখানো হয়েছে। কোন বিন্দুতে এনজাইম সবচেয়ে বেশি বিকৃত?'
  options: ['S', 'R', 'Q', 'P']
  answer: A
  explanation: 'অত্যানুকূল তাপমাত্রার ওপরে সক্রিয় স্থানের গঠন নষ্ট হয়। ঠান্ডায় হার কমলেও গঠন অটুট থাকে।'
  figure: bio1-03-09.svg
  en:
    text: 'The graph shows an enzyme’s rate (v) against temperature (T). At which point is the enzyme most denatured?'
    explanation: 'Above the optimum, the active site loses its shape. Cold slows an enzyme but leaves it intact.'

- id: bio1-03-10
  difficulty: hard
  text: 'সাবস্ট্রেটের ঘনমাত্রা অনেক বাড়ালে একটি বাধকের প্রভাব দূর হয়। বাধকটি কীভাবে কাজ করে?'
  options: ['এনজাইমকে স্থায়ীভাবে বিকৃত করে', 'সক্রিয় স্থানের জন্য প্রতিযোগিতা করে', 'সক্রিয় স্থানে স্থায়ীভাবে আটকে যায়', 'এনজাইমের পেপটাইড বন্ধন ভেঙে দেয়']
  answer: B
  explanation: 'প্রতিযোগী বাধক সাবস্ট্রেটের মতো দেখতে এবং সক্রিয় স্থানে সাময়িকভাবে বসে।'
  detail: |-
    স্থায়ী ক্ষতি হলে সাবস্ট্রেট বাড়িয়ে লাভ হতো না।
    বেশি সাবস্ট্রেট বাধককে হটিয়ে দিচ্ছে, তাই দুটি একই স্থানের প্রতিযোগী।
  en:
    text: 'An inhibitor’s effect vanishes when much more substrate is added. How does it work?'
    options: ['It denatures the enzyme for good', 'It competes for the active site', 'It binds the active site for good', 'It breaks the enzyme’s peptide bonds']
    explanation: 'A competitive inhibitor resembles the substrate and sits in the active site reversibly.'
    detail: |-
      More substrate could not undo permanent damage.
      It crowds the inhibitor out, so the two compete for one site.

- id: bio1-03-11
  difficulty: hard
  text: '10 অণু গ্লুকোজ (আণবিক ভর 180) জুড়ে একটি সরল শিকল হলে তার আণবিক ভর কত?'
  options: ['1620', '1638', '1782', '1800']
  answer: B
  explanation: 'প্রতিটি গ্লাইকোসাইডিক বন্ধন গড়তে এক অণু পানি বেরিয়ে যায়।'
  detail: |-
    বন্ধন = 10 − 1 = 9
    1800 − 9 × 18 = 1638
  en:
    text: 'Ten glucose molecules (molecular mass 180) join into a straight chain. What is its molecular mass?'
    explanation: 'Each glycosidic bond releases one molecule of water.'
    detail: |-
      Bonds = 10 − 1 = 9
      1800 − 9 × 18 = 1638
