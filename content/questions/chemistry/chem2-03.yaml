- id: chem2-03-01
  difficulty: easy
  text: 'STP-তে 5.6 L $\ce{CO2}$-এর ভর কত? (মোলার আয়তন 22.4 L)'
  options: ['44 g', '22 g', '5.5 g', '11 g']
  answer: D
  explanation: '5.6 L হলো এক-চতুর্থাংশ মোল, আর এক মোলের ভর 44 g।'
  detail: '$\frac{5.6}{22.4} \times 44 = 11$ g'
  en:
    text: 'What is the mass of 5.6 L of $\ce{CO2}$ at STP? (Molar volume 22.4 L)'
    explanation: '5.6 L is a quarter of a mole, and a mole weighs 44 g.'
    detail: '$\frac{5.6}{22.4} \times 44 = 11$ g'

- id: chem2-03-02
  difficulty: easy
  text: 'কোন ঘনমাত্রা তাপমাত্রার ওপর নির্ভর করে না?'
  options: ['নরমালিটি', 'মোলালিটি', 'শতকরা (w/v)', 'মোলারিটি']
  answer: B
  explanation: 'মোলালিটি দ্রাবকের ভরের হিসাবে; তাপে আয়তন বদলায়, ভর বদলায় না।'
  en:
    text: 'Which measure of concentration does not depend on temperature?'
    options: ['Normality', 'Molality', 'Per cent (w/v)', 'Molarity']
    explanation: 'Molality is per mass of solvent; heat changes volume but not mass.'

- id: chem2-03-03
  difficulty: easy
  text: 'অম্লীয় মাধ্যমে একটি $\ce{MnO4-}$ আয়ন কয়টি ইলেকট্রন গ্রহণ করে?'
  options: ['5', '7', '3', '2']
  answer: A
  explanation: '$\ce{Mn^2+}$ গঠিত হয়, তাই জারণ সংখ্যা +7 থেকে +2 হয়।'
  en:
    text: 'How many electrons does one $\ce{MnO4-}$ ion gain in acid?'
    explanation: 'It becomes $\ce{Mn^2+}$, so the oxidation number falls from +7 to +2.'

- id: chem2-03-04
  difficulty: easy
  text: 'আয়োডোমিতিক টাইট্রেশনে নির্দেশক কোনটি?'
  options: ['মিথাইল অরেঞ্জ', 'লিটমাস', 'ফেনলফথ্যালিন', 'স্টার্চ']
  answer: D
  explanation: 'আয়োডিন স্টার্চের সাথে গাঢ় নীল রং দেয়; আয়োডিন ফুরালেই রং চলে যায়।'
  en:
    text: 'Which indicator is used in iodometric titration?'
    options: ['Methyl orange', 'Litmus', 'Phenolphthalein', 'Starch']
    explanation: 'Iodine turns starch deep blue, and the colour vanishes when the iodine is used up.'

- id: chem2-03-05
  difficulty: medium
  text: '0.002 M $\ce{CaCO3}$-এর সমতুল্য খরতা কত ppm? (আণবিক ভর 100)'
  options: ['2000', '20', '200', '2']
  answer: C
  explanation: 'লঘু জলীয় দ্রবণে ppm মানে প্রতি লিটারে মিলিগ্রাম।'
  detail: |-
    $0.002 \times 100 = 0.2$ g/L
    $= 200$ mg/L
  en:
    text: 'Hardness equivalent to 0.002 M $\ce{CaCO3}$ is how many ppm? (Molar mass 100)'
    explanation: 'In dilute aqueous solution, ppm means milligrams per litre.'
    detail: |-
      $0.002 \times 100 = 0.2$ g/L
      $= 200$ mg/L

- id: chem2-03-06
  difficulty: medium
  text: 'চিত্রে একটি একক্ষারকীয় দুর্বল এসিডের টাইট্রেশন লেখ দেখানো হলো। এসিডটির $pK_a$ প্রায় কত?'
  options: ['2.9', '4.8', '7.0', '8.7']
  answer: B
  explanation: 'তুল্যতা বিন্দু 20 mL-এ। তার অর্ধেকে এসিড ও লবণ সমান, তাই সেখানকার pH-ই $pK_a$।'
  figure: chem2-03-06.svg
  en:
    text: 'The figure shows the titration curve of a weak monobasic acid. About what is its $pK_a$?'
    explanation: 'Equivalence is at 20 mL. Halfway there acid and salt are equal, so that pH is the $pK_a$.'

- id: chem2-03-07
  difficulty: medium
  text: '$\ce{NaOH}$ দিয়ে $\ce{CH3COOH}$-এর টাইট্রেশনে উপযুক্ত নির্দেশক কোনটি?'
  options: ['ফেনলফথ্যালিন', 'মিথাইল রেড', 'মিথাইল অরেঞ্জ', 'মিথাইল ইয়েলো']
  answer: A
  explanation: 'লবণের আর্দ্রবিশ্লেষণে তুল্যতা বিন্দু ক্ষারীয় হয়, যা ফেনলফথ্যালিনের পরিসরে (pH প্রায় 8–10) পড়ে।'
  en:
    text: 'Which indicator suits the titration of $\ce{CH3COOH}$ with $\ce{NaOH}$?'
    options: ['Phenolphthalein', 'Methyl red', 'Methyl orange', 'Methyl yellow']
    explanation: 'Hydrolysis of the salt makes the equivalence point alkaline, within phenolphthalein’s range of about pH 8–10.'

- id: chem2-03-08
  difficulty: medium
  text: '$\ce{KMnO4}$ টাইট্রেশনে অম্লীয় মাধ্যমের জন্য $\ce{HCl}$ নেওয়া হয় না কেন?'
  options: ['ক্লোরাইড বিজারিত হয়', 'ক্লোরাইড জারিত হয়', 'এটি রঙিন দ্রবণ দেয়', 'এটি দুর্বল এসিড']
  answer: B
  explanation: 'পারম্যাঙ্গানেট $\ce{Cl-}$-কে $\ce{Cl2}$ করে নিজে বাড়তি খরচ হয়, ফলে পাঠ ভুল আসে।'
  en:
    text: 'Why is $\ce{HCl}$ not used to acidify a $\ce{KMnO4}$ titration?'
    options: ['Chloride is reduced', 'Chloride is oxidised', 'Its solution is coloured', 'It is a weak acid']
    explanation: 'Permanganate is wasted in turning $\ce{Cl-}$ into $\ce{Cl2}$, which spoils the reading.'

- id: chem2-03-09
  difficulty: medium
  text: |-
    $\ce{Zn + CuSO4 -> ZnSO4 + Cu}$ বিক্রিয়ায়—
    i. Zn বিজারক
    ii. $\ce{Cu^2+}$ ইলেকট্রন গ্রহণ করে
    iii. $\ce{SO4^2-}$ দর্শক আয়ন
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: D
  explanation: 'Zn দুটি ইলেকট্রন $\ce{Cu^2+}$-কে দেয়; সালফেটের কোনো পরিবর্তন হয় না।'
  en:
    text: |-
      In $\ce{Zn + CuSO4 -> ZnSO4 + Cu}$:
      i. Zn is the reductant
      ii. $\ce{Cu^2+}$ gains electrons
      iii. $\ce{SO4^2-}$ is a spectator ion
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Zn gives two electrons to $\ce{Cu^2+}$, and sulfate is unchanged.'

- id: chem2-03-10
  difficulty: medium
  text: '6 g $\ce{H2}$ ও 32 g $\ce{O2}$ থেকে সর্বোচ্চ কত পানি পাওয়া যায়?'
  options: ['18 g', '54 g', '36 g', '38 g']
  answer: C
  explanation: 'অক্সিজেন আগে ফুরায়, তাই এটিই লিমিটিং বিক্রিয়ক।'
  detail: |-
    $\ce{2H2 + O2 -> 2H2O}$
    1 mol $\ce{O2}$ → 2 mol $\ce{H2O}$ = 36 g
  en:
    text: 'At most how much water forms from 6 g of $\ce{H2}$ and 32 g of $\ce{O2}$?'
    explanation: 'Oxygen runs out first, so it is the limiting reactant.'
    detail: |-
      $\ce{2H2 + O2 -> 2H2O}$
      1 mol $\ce{O2}$ → 2 mol $\ce{H2O}$ = 36 g

- id: chem2-03-11
  difficulty: medium
  text: '1 cm সেলে একটি দ্রবণের শোষণ 0.60; মোলার শোষণাঙ্ক 3000 L/(mol cm)। ঘনমাত্রা কত?'
  options: ['$2 \times 10^{-3}$ M', '$5 \times 10^{-3}$ M', '$2 \times 10^{-4}$ M', '$5 \times 10^{-4}$ M']
  answer: C
  explanation: 'বিয়ার-ল্যাম্বার্ট সূত্রে $A = \varepsilon c l$।'
  detail: '$c = \frac{0.60}{3000 \times 1} = 2 \times 10^{-4}$ M'
  en:
    text: 'A solution has absorbance 0.60 in a 1 cm cell, with molar absorptivity 3000 L/(mol cm). What is its concentration?'
    explanation: 'The Beer–Lambert law is $A = \varepsilon c l$.'
    detail: '$c = \frac{0.60}{3000 \times 1} = 2 \times 10^{-4}$ M'

- id: chem2-03-12
  difficulty: easy
  text: 'কোনটিতে পরমাণুর সংখ্যা সবচেয়ে বেশি?'
  options: ['1 g $\ce{H2}$', '1 g $\ce{CH4}$', '1 g $\ce{He}$', '1 g $\ce{O2}$']
  answer: A
  explanation: 'পরমাণুর মোল: $\ce{H2}$-এ 1, $\ce{CH4}$-এ 5/16, He-এ 1/4, $\ce{O2}$-এ 1/16।'
  en:
    text: 'Which holds the most atoms?'
    explanation: 'Moles of atoms: 1 in $\ce{H2}$, 5/16 in $\ce{CH4}$, 1/4 in He and 1/16 in $\ce{O2}$.'

- id: chem2-03-13
  difficulty: hard
  text: 'অম্লীয় মাধ্যমে 30 mL 0.1 M $\ce{FeSO4}$ জারিত করতে কত 0.02 M $\ce{K2Cr2O7}$ লাগে?'
  options: ['150 mL', '25 mL', '30 mL', '50 mL']
  answer: B
  explanation: 'একটি ডাইক্রোমেট আয়ন 6টি ইলেকট্রন নেয়, প্রতিটি $\ce{Fe^2+}$ দেয় 1টি।'
  detail: |-
    $6 \times 0.02 \times V = 30 \times 0.1$
    $V = 25$ mL
  en:
    text: 'How much 0.02 M $\ce{K2Cr2O7}$ oxidises 30 mL of 0.1 M $\ce{FeSO4}$ in acid?'
    explanation: 'A dichromate ion takes 6 electrons, and each $\ce{Fe^2+}$ gives 1.'
    detail: |-
      $6 \times 0.02 \times V = 30 \times 0.1$
      $V = 25$ mL

- id: chem2-03-14
  difficulty: hard
  text: '$\ce{CrO5}$-এ দুটি পারঅক্সো (O–O) বন্ধন আছে। Cr-এর জারণ সংখ্যা কত?'
  options: ['+3', '+5', '+6', '+10']
  answer: C
  explanation: 'পারঅক্সো অক্সিজেনের জারণ সংখ্যা −1, সাধারণ অক্সিজেনের −2।'
  detail: |-
    $x + 4(-1) + (-2) = 0$
    $x = +6$
  en:
    text: '$\ce{CrO5}$ has two peroxo (O–O) links. What is the oxidation number of Cr?'
    explanation: 'Peroxo oxygen counts as −1 and ordinary oxygen as −2.'
    detail: |-
      $x + 4(-1) + (-2) = 0$
      $x = +6$
