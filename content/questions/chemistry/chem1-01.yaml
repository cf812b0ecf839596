- id: chem1-01-01
  difficulty: easy
  text: 'গাঢ় $\ce{H2SO4}$ লঘু করার নিরাপদ উপায় কোনটি?'
  options: ['বদ্ধ বোতলে দুটি একসাথে ঝাঁকানো', 'এসিডে ধীরে ধীরে পানি ঢালা', 'পানিতে ধীরে ধীরে এসিড ঢালা', 'এসিডে দ্রুত গরম পানি ঢালা']
  answer: C
  explanation: 'লঘুকরণে প্রচুর তাপ উৎপন্ন হয়। বেশি পানিতে অল্প অল্প এসিড দিলে পানি তাপ শুষে নেয়, এসিড ছিটকে ওঠে না।'
  en:
    text: 'Which is the safe way to dilute concentrated $\ce{H2SO4}$?'
    options: ['Shake both in a closed bottle', 'Add water slowly to acid', 'Add acid slowly to water', 'Add hot water quickly to acid']
    explanation: 'Dilution releases much heat. A large volume of water absorbs it, so the acid does not spatter.'

- id: chem1-01-02
  difficulty: easy
  text: 'ল্যাবরেটরিতে সোডিয়াম ধাতু কীসের নিচে রাখা হয়?'
  options: ['কেরোসিন', 'ইথানল', 'পানি', 'লঘু এসিড']
  answer: A
  explanation: 'সোডিয়াম পানি, অ্যালকোহল ও এসিডের সাথে $\ce{H2}$ উৎপন্ন করে; কেরোসিনের হাইড্রোকার্বনের সাথে বিক্রিয়া করে না।'
  en:
    text: 'Under which liquid is sodium metal stored?'
    options: ['Kerosene', 'Ethanol', 'Water', 'Dilute acid']
    explanation: 'Sodium releases $\ce{H2}$ from water, alcohols and acids, but does not react with the hydrocarbons of kerosene.'

- id: chem1-01-03
  difficulty: easy
  text: 'কাচপাত্র পরিষ্কারের ক্রোমিক এসিড মিশ্রণে কী থাকে?'
  options: ['$\ce{KMnO4 + H2SO4}$', '$\ce{K2CrO4 + NaOH}$', '$\ce{CrCl3 + HNO3}$', '$\ce{K2Cr2O7 + H2SO4}$']
  answer: D
  explanation: 'পটাশিয়াম ডাইক্রোমেট ও গাঢ় সালফিউরিক এসিডের মিশ্রণ তীব্র জারক; এটি তেল-চর্বিকে জারিত করে দূর করে।'
  en:
    text: 'What does the chromic acid mixture for cleaning glassware contain?'
    explanation: 'Potassium dichromate in concentrated sulfuric acid is a strong oxidant that removes grease by oxidising it.'

- id: chem1-01-04
  difficulty: easy
  text: 'কোন এসিড কাচের বোতলে রাখা যায় না?'
  options: ['$\ce{HF}$', '$\ce{HNO3}$', '$\ce{H2SO4}$', '$\ce{HCl}$']
  answer: A
  explanation: '$\ce{HF}$ কাচের $\ce{SiO2}$-এর সাথে বিক্রিয়া করে কাচ ক্ষয় করে, তাই প্লাস্টিকের বোতলে রাখা হয়।'
  en:
    text: 'Which acid cannot be kept in a glass bottle?'
    explanation: '$\ce{HF}$ attacks the $\ce{SiO2}$ of glass, so it is kept in plastic.'

- id: chem1-01-05
  difficulty: easy
  text: 'ব্যুরেটে বর্ণহীন জলীয় দ্রবণের পাঠ কোথায় নিতে হয়?'
  options: ['বক্রতলের সর্বনিম্ন বিন্দুতে', 'বক্রতলের সর্বোচ্চ কিনারায়', 'বক্রতলের এক দাগ নিচে', 'বক্রতলের এক দাগ ওপরে']
  answer: A
  explanation: 'পানির তল অবতল হয়। চোখ একই সমতলে রেখে তার সর্বনিম্ন বিন্দু পড়লে লম্বন ত্রুটি হয় না।'
  en:
    text: 'Where is a colourless aqueous solution read in a burette?'
    options: ['At the bottom of the meniscus', 'At the top edge of the meniscus', 'One mark below the meniscus', 'One mark above the meniscus']
    explanation: 'Water forms a concave surface. Reading its lowest point at eye level avoids parallax error.'

- id: chem1-01-06
  difficulty: medium
  text: 'কোনটি প্রাইমারি স্ট্যান্ডার্ড পদার্থ?'
  options: ['$\ce{KMnO4}$', '$\ce{H2SO4}$', '$\ce{NaOH}$', '$\ce{Na2CO3}$']
  answer: D
  explanation: 'অনার্দ্র $\ce{Na2CO3}$ বিশুদ্ধ ও স্থিতিশীল অবস্থায় পাওয়া যায়, তাই সরাসরি ওজন করে প্রমাণ দ্রবণ বানানো যায়।'
  en:
    text: 'Which is a primary standard?'
    explanation: 'Anhydrous $\ce{Na2CO3}$ is available pure and stable, so a standard solution can be made by direct weighing.'

- id: chem1-01-07
  difficulty: medium
  text: 'সেমিমাইক্রো বিশ্লেষণে $\ce{H2S}$ গ্যাসের বিকল্প কোনটি?'
  options: ['$\ce{CH3CONH2}$', '$\ce{CH3CSNH2}$', '$\ce{NH2CONH2}$', '$\ce{CH3COONH4}$']
  answer: B
  explanation: 'থায়োঅ্যাসিটামাইড গরম পানিতে আর্দ্রবিশ্লেষিত হয়ে দ্রবণের ভেতরেই $\ce{H2S}$ দেয়, ফলে বিষাক্ত গ্যাস কম ছড়ায়।'
  en:
    text: 'What replaces $\ce{H2S}$ gas in semimicro analysis?'
    explanation: 'Thioacetamide hydrolyses in hot water to give $\ce{H2S}$ within the solution, so little toxic gas escapes.'

- id: chem1-01-08
  difficulty: medium
  text: '$\ce{AgNO3}$ দ্রবণ বাদামি বোতলে রাখা হয় কেন?'
  options: ['বায়ুর নাইট্রোজেন শোষণ করে', 'আলোতে বিয়োজিত হয়', 'সহজে বাষ্পীভূত হয়', 'বর্ণহীন কাচ ক্ষয় করে']
  answer: B
  explanation: 'আলোতে $\ce{AgNO3}$ ভেঙে ধাতব সিলভার তৈরি হয়; বাদামি কাচ সেই আলো আটকায়।'
  en:
    text: 'Why is $\ce{AgNO3}$ solution kept in a brown bottle?'
    options: ['It absorbs nitrogen', 'Light decomposes it', 'It evaporates easily', 'It etches clear glass']
    explanation: 'Light breaks $\ce{AgNO3}$ down to metallic silver; brown glass blocks that light.'

- id: chem1-01-09
  difficulty: medium
  text: 'বুনসেন বার্নারের বায়ুছিদ্র পুরো খোলা থাকলে শিখা কেমন হয়?'
  options: ['নীল ও বেশি উত্তপ্ত', 'হলুদ ও কালিযুক্ত', 'হলুদ ও বেশি উত্তপ্ত', 'নীল ও কালিযুক্ত']
  answer: A
  explanation: 'পর্যাপ্ত অক্সিজেনে পূর্ণ দহন হয়; কার্বনকণা থাকে না বলে শিখা অনুজ্জ্বল নীল ও বেশি উত্তপ্ত।'
  en:
    text: 'What flame does a Bunsen burner give with its air hole fully open?'
    options: ['Blue and hotter', 'Yellow and sooty', 'Yellow and hotter', 'Blue and sooty']
    explanation: 'With enough oxygen combustion is complete, giving a hot, non-luminous blue flame without soot.'

- id: chem1-01-10
  difficulty: medium
  text: 'মেঝেতে পড়া পারদের ওপর কোনটি ছিটানো হয়?'
  options: ['চকের গুঁড়া', 'খাবার লবণ', 'সালফার গুঁড়া', 'বোরিক এসিড']
  answer: C
  explanation: 'সালফার পারদের সাথে অনুদ্বায়ী $\ce{HgS}$ গঠন করে, ফলে বিষাক্ত বাষ্প কম ছড়ায়।'
  en:
    text: 'What is traditionally sprinkled on spilt mercury?'
    options: ['Chalk powder', 'Common salt', 'Sulfur powder', 'Boric acid']
    explanation: 'Sulfur forms non-volatile $\ce{HgS}$ with mercury, which cuts down the toxic vapour.'

- id: chem1-01-11
  difficulty: medium
  text: |-
    ম্যাক্রো পদ্ধতির তুলনায় সেমিমাইক্রো পদ্ধতিতে—
    i. বিকারক কম লাগে
    ii. বর্জ্য বেশি হয়
    iii. সময় কম লাগে
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: B
  explanation: 'নমুনা অল্প বলে বিকারক, সময় ও বর্জ্য তিনটিই কমে।'
  en:
    text: |-
      Compared with macro analysis, semimicro analysis:
      i. uses less reagent
      ii. makes more waste
      iii. takes less time
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'A smaller sample cuts reagent, time and waste alike.'

- id: chem1-01-12
  difficulty: medium
  text: 'টাইট্রেশনের আগে কোন পাত্রটি তাতে ব্যবহার্য দ্রবণ দিয়ে রিন্স করা **উচিত নয়**?'
  options: ['দাগাঙ্কিত পিপেট', 'ব্যুরেট', 'আয়তনমিতিক পিপেট', 'কনিক্যাল ফ্লাস্ক']
  answer: D
  explanation: 'কনিক্যাল ফ্লাস্কে দ্রবণ লেগে থাকলে মাপা পরিমাণের চেয়ে বেশি দ্রব থেকে যায়; পানি লেগে থাকলে মোল সংখ্যা বদলায় না।'
  en:
    text: 'Before a titration, which should **not** be rinsed with the solution it will hold?'
    options: ['Graduated pipette', 'Burette', 'Volumetric pipette', 'Conical flask']
    explanation: 'Solution left in the flask adds unmeasured solute, while water left there does not change the moles.'

- id: chem1-01-13
  difficulty: hard
  text: 'ব্যুরেটের সরু মুখে আটকে থাকা বুদবুদ টাইট্রেশনের মাঝে বেরিয়ে গেল। ব্যুরেটে প্রমাণ এসিড থাকলে ক্ষারের নির্ণীত ঘনমাত্রা কেমন হবে?'
  options: ['প্রকৃত মানের চেয়ে কম', 'প্রকৃত মানের ঠিক অর্ধেক', 'প্রকৃত মানের চেয়ে বেশি', 'প্রকৃত মানের ঠিক সমান']
  answer: C
  explanation: 'বুদবুদের জায়গা পূরণ করা এসিডও খরচ হিসেবে গোনা হয়, তাই ক্ষারের পরিমাণ বেশি মনে হয়।'
  detail: |-
    পাঠ = ফ্লাস্কে পড়া এসিড + বুদবুদের আয়তন
    $M_b \propto V_a$
    $V_a$ বেশি ধরায় $M_b$ বেশি আসে।
  en:
    text: 'A bubble in the burette tip escapes during a titration. With standard acid in the burette, how does the calculated alkali concentration come out?'
    options: ['Too low', 'Exactly half', 'Too high', 'Exactly right']
    explanation: 'The acid that fills the bubble’s place is counted as used, so there seems to be more alkali.'
    detail: |-
      Reading = acid delivered + bubble volume
      $M_b \propto V_a$
      An overstated $V_a$ overstates $M_b$.

- id: chem1-01-14
  difficulty: hard
  text: 'একটি ব্যুরেটের প্রতি পাঠে অনিশ্চয়তা ±0.05 mL। 20.00 mL টাইটারে সর্বোচ্চ শতকরা অনিশ্চয়তা কত?'
  options: ['1%', '0.25%', '0.05%', '0.5%']
  answer: D
  explanation: 'টাইটার দুটি পাঠের পার্থক্য, তাই দুটি অনিশ্চয়তা যোগ হয়।'
  detail: |-
    $2 \times 0.05 = 0.10$ mL
    $\frac{0.10}{20} \times 100\% = 0.5\%$
  en:
    text: 'Each reading of a burette is uncertain by ±0.05 mL. What is the greatest percentage uncertainty in a 20.00 mL titre?'
    explanation: 'A titre is the difference of two readings, so two uncertainties add.'
    detail: |-
      $2 \times 0.05 = 0.10$ mL
      $\frac{0.10}{20} \times 100\% = 0.5\%$
