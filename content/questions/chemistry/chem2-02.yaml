- id: chem2-02-01
  difficulty: easy
  text: 'কোনটি অ্যারোমেটিক নয়?'
  options: ['ন্যাফথালিন', 'ফিউরান', 'পিরিডিন', 'সাইক্লোহেক্সিন']
  answer: D
  explanation: 'অ্যারোমেটিক হতে সমতলীয় বলয়জুড়ে $(4n + 2)$টি সঞ্চরণশীল π ইলেকট্রন লাগে; সাইক্লোহেক্সিনের একমাত্র দ্বিবন্ধন সঞ্চরণশীল নয়।'
  en:
    text: 'Which is not aromatic?'
    options: ['Naphthalene', 'Furan', 'Pyridine', 'Cyclohexene']
    explanation: 'Aromaticity needs $(4n + 2)$ π electrons delocalised round a flat ring; cyclohexene has one isolated double bond.'

- id: chem2-02-02
  difficulty: easy
  text: 'কোন কার্বোক্যাটায়ন সবচেয়ে স্থিতিশীল?'
  options: ['$\ce{CH3CH2+}$', '$\ce{CH3+}$', '$\ce{(CH3)2CH+}$', '$\ce{(CH3)3C+}$']
  answer: D
  explanation: 'অ্যালকাইল মূলক ইলেকট্রন ঠেলে ধনাত্মক চার্জ ছড়িয়ে দেয়, তাই 3° সবচেয়ে স্থিতিশীল।'
  en:
    text: 'Which carbocation is the most stable?'
    explanation: 'Alkyl groups release electrons and spread the charge, so the tertiary ion is most stable.'

- id: chem2-02-03
  difficulty: easy
  text: 'ইথানল ও ডাইমিথাইল ইথার কোন ধরনের সমাণু?'
  options: ['কার্যকরী মূলক সমাণু', 'অবস্থান সমাণু', 'জ্যামিতিক সমাণু', 'আলোক সক্রিয় সমাণু']
  answer: A
  explanation: 'দুটিরই সংকেত $\ce{C2H6O}$, কিন্তু একটি অ্যালকোহল ও অন্যটি ইথার।'
  en:
    text: 'What kind of isomers are ethanol and dimethyl ether?'
    options: ['Functional isomers', 'Position isomers', 'Geometrical isomers', 'Optical isomers']
    explanation: 'Both are $\ce{C2H6O}$, but one is an alcohol and the other an ether.'

- id: chem2-02-04
  difficulty: easy
  text: 'কোনটি টলেন বিকারকের সাথে সিলভার দর্পণ দেয়?'
  options: ['$\ce{CH3CH2OH}$', '$\ce{CH3COOH}$', '$\ce{CH3COCH3}$', '$\ce{CH3CHO}$']
  answer: D
  explanation: 'অ্যালডিহাইড সহজে জারিত হয়ে $\ce{Ag+}$-কে ধাতব সিলভারে বিজারিত করে।'
  en:
    text: 'Which gives a silver mirror with Tollens’ reagent?'
    explanation: 'An aldehyde is easily oxidised and reduces $\ce{Ag+}$ to silver.'

- id: chem2-02-05
  difficulty: medium
  text: 'পারঅক্সাইডের অনুপস্থিতিতে প্রোপিন ও $\ce{HBr}$-এর বিক্রিয়ার প্রধান উৎপাদ কী?'
  options: ['1-ব্রোমোপ্রোপেন', '2-ব্রোমোপ্রোপেন', '1,2-ডাইব্রোমোপ্রোপেন', '3-ব্রোমোপ্রোপিন']
  answer: B
  explanation: 'মারকনিকভের নিয়মে H প্রান্তের কার্বনে যুক্ত হয়, কারণ তাতে বেশি স্থিতিশীল 2° কার্বোক্যাটায়ন হয়।'
  en:
    text: 'What is the main product of propene and $\ce{HBr}$ without peroxide?'
    options: ['1-Bromopropane', '2-Bromopropane', '1,2-Dibromopropane', '3-Bromopropene']
    explanation: 'By Markovnikov’s rule H adds to the end carbon, giving the more stable secondary carbocation.'

- id: chem2-02-06
  difficulty: medium
  text: 'কোনটি আলোক সমাণুতা দেখায়?'
  options: ['বিউটান-2-অল', 'পেন্টান-3-অল', 'প্রোপান-2-অল', 'বিউটান-1-অল']
  answer: A
  explanation: 'এর দ্বিতীয় কার্বনে চারটি ভিন্ন মূলক (H, OH, মিথাইল, ইথাইল) আছে, তাই সেটি কাইরাল।'
  en:
    text: 'Which shows optical isomerism?'
    options: ['Butan-2-ol', 'Pentan-3-ol', 'Propan-2-ol', 'Butan-1-ol']
    explanation: 'Its second carbon is chiral, with four different groups: H, OH, methyl and ethyl.'

- id: chem2-02-07
  difficulty: medium
  text: 'বেনজিন বলয়ে কোনটি মেটা নির্দেশক?'
  options: ['$\ce{-NO2}$', '$\ce{-CH3}$', '$\ce{-Cl}$', '$\ce{-OH}$']
  answer: A
  explanation: 'নাইট্রো মূলক অর্থো ও প্যারা অবস্থান থেকে ইলেকট্রন টেনে নেয়, তাই ইলেকট্রোফাইল মেটায় যায়।'
  en:
    text: 'Which group on a benzene ring is meta-directing?'
    explanation: 'The nitro group drains electrons from the ortho and para positions, so electrophiles attack meta.'

- id: chem2-02-08
  difficulty: medium
  text: 'কোন কার্বক্সিলিক এসিডটি সবচেয়ে তীব্র?'
  options: ['$\ce{ClCH2COOH}$', '$\ce{CH3COOH}$', '$\ce{HCOOH}$', '$\ce{Cl3CCOOH}$']
  answer: D
  explanation: 'তিনটি ক্লোরিনের ঋণাত্মক আবেশীয় প্রভাব অ্যানায়নকে সবচেয়ে বেশি স্থিতিশীল করে।'
  en:
    text: 'Which carboxylic acid is the strongest?'
    explanation: 'The electron-withdrawing effect of three chlorines stabilises the anion most.'

- id: chem2-02-09
  difficulty: medium
  text: |-
    আয়োডোফর্ম বিক্রিয়া দেয়—
    i. মিথানল
    ii. ইথানল
    iii. প্রোপানোন
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: C
  explanation: 'এর জন্য $\ce{CH3CO}$ বা $\ce{CH3CH(OH)}$ অংশ লাগে; এক কার্বনের মিথানলে তা নেই।'
  en:
    text: |-
      The iodoform test is given by:
      i. methanol
      ii. ethanol
      iii. propanone
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'It needs a $\ce{CH3CO}$ or $\ce{CH3CH(OH)}$ unit, which one-carbon methanol lacks.'

- id: chem2-02-10
  difficulty: medium
  text: 'লুকাস বিকারকে কোনটি সঙ্গে সঙ্গে ঘোলা হয়?'
  options: ['$\ce{CH3OH}$', '$\ce{(CH3)3COH}$', '$\ce{CH3CH2OH}$', '$\ce{(CH3)2CHOH}$']
  answer: B
  explanation: '3° অ্যালকোহল স্থিতিশীল কার্বোক্যাটায়ন দিয়ে দ্রুত অদ্রবণীয় অ্যালকাইল ক্লোরাইড গঠন করে।'
  en:
    text: 'Which turns cloudy at once with Lucas reagent?'
    explanation: 'A tertiary alcohol forms a stable carbocation and so quickly gives the insoluble chloride.'

- id: chem2-02-11
  difficulty: easy
  text: 'জলীয় দ্রবণে কোনটি সবচেয়ে দুর্বল ক্ষারক?'
  options: ['$\ce{C6H5NH2}$', '$\ce{(CH3)2NH}$', '$\ce{CH3NH2}$', '$\ce{NH3}$']
  answer: A
  explanation: 'অ্যানিলিনে নাইট্রোজেনের মুক্তজোড় বলয়ে ছড়িয়ে যায়, তাই প্রোটন নিতে কম পাওয়া যায়।'
  en:
    text: 'Which is the weakest base in water?'
    explanation: 'In aniline the lone pair is delocalised into the ring and is less free to take a proton.'

- id: chem2-02-12
  difficulty: medium
  text: 'কোনটি অ্যামোনিয়াযুক্ত $\ce{AgNO3}$ দ্রবণে সাদা অধঃক্ষেপ দেয়?'
  options: ['বিউট-2-ইন', 'বিউট-1-আইন', 'বিউট-1-ইন', 'বিউট-2-আইন']
  answer: B
  explanation: 'প্রান্তীয় অ্যালকাইনের sp কার্বনের H অম্লধর্মী, তাই সিলভার লবণ গঠিত হয়।'
  en:
    text: 'Which gives a white precipitate with ammoniacal $\ce{AgNO3}$?'
    options: ['But-2-ene', 'But-1-yne', 'But-1-ene', 'But-2-yne']
    explanation: 'The H on a terminal alkyne’s sp carbon is acidic, so a silver salt forms.'

- id: chem2-02-13
  difficulty: hard
  text: 'একটি অ্যালকিনের ওজোনীকরণের পর Zn/$\ce{H2O}$ দিলে প্রোপানোন ও ইথান্যাল মেলে। অ্যালকিনটি কী?'
  options: ['3-মিথাইলবিউট-1-ইন', '2-মিথাইলবিউট-1-ইন', '2-মিথাইলবিউট-2-ইন', 'পেন্ট-2-ইন']
  answer: C
  explanation: 'ওজোনীকরণে দ্বিবন্ধন ভেঙে দুই প্রান্তে C=O হয়; অক্সিজেন সরিয়ে জুড়লেই অ্যালকিন মেলে।'
  detail: |-
    $\ce{(CH3)2C=O}$ + $\ce{O=CHCH3}$
    $\ce{(CH3)2C=CHCH3}$
  en:
    text: 'Ozonolysis of an alkene, then Zn/$\ce{H2O}$, gives propanone and ethanal. What is the alkene?'
    options: ['3-Methylbut-1-ene', '2-Methylbut-1-ene', '2-Methylbut-2-ene', 'Pent-2-ene']
    explanation: 'Ozonolysis turns both ends of the double bond into C=O; remove the oxygens and rejoin them.'
    detail: |-
      $\ce{(CH3)2C=O}$ + $\ce{O=CHCH3}$
      $\ce{(CH3)2C=CHCH3}$

- id: chem2-02-14
  difficulty: hard
  text: '$\ce{CH3MgBr}$ ও ইথান্যালের যুত যৌগকে আর্দ্রবিশ্লেষণ করে উৎপাদটি মৃদু জারিত করলে কী মেলে?'
  options: ['প্রোপান্যাল', 'বিউটানোন', 'প্রোপানোন', 'প্রোপানয়িক এসিড']
  answer: C
  explanation: 'গ্রিগনার্ড বিকারক ইথান্যালের সাথে 2° অ্যালকোহল দেয়, যার জারণে কিটোন হয়।'
  detail: |-
    যুত যৌগ: $\ce{(CH3)2CHOMgBr}$
    আর্দ্রবিশ্লেষণ: $\ce{(CH3)2CHOH}$
    জারণ: $\ce{CH3COCH3}$
  en:
    text: 'The adduct of $\ce{CH3MgBr}$ and ethanal is hydrolysed, and the product mildly oxidised. What forms?'
    options: ['Propanal', 'Butanone', 'Propanone', 'Propanoic acid']
    explanation: 'A Grignard reagent and ethanal give a secondary alcohol, which oxidises to a ketone.'
    detail: |-
      Adduct: $\ce{(CH3)2CHOMgBr}$
      Hydrolysis: $\ce{(CH3)2CHOH}$
      Oxidation: $\ce{CH3COCH3}$
