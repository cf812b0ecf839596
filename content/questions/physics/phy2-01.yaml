- id: phy2-01-01
  difficulty: medium
  text: 'চিত্রের ABCA চক্রে গ্যাস কর্তৃক কৃত নিট কাজ কত?'
  options: ['600 J', '800 J', '1200 J', '400 J']
  answer: D
  explanation: 'চক্রের নিট কাজ P-V লেখে আবদ্ধ ক্ষেত্রফলের সমান; kPa × L = J।'
  detail: |-
    $W = \frac{1}{2}(5 - 1)(300 - 100)$
    $= 400$ J
  figure: phy2-01-01.svg
  en:
    text: 'What net work does the gas do in the cycle ABCA in the figure?'
    explanation: 'The net work of a cycle is the area it encloses on a P-V graph, and kPa × L = J.'
    detail: |-
      $W = \frac{1}{2}(5 - 1)(300 - 100)$
      $= 400$ J

- id: phy2-01-02
  difficulty: easy
  text: 'তাপগতিবিদ্যার কোন সূত্র থার্মোমিটার দিয়ে তাপমাত্রা মাপার ভিত্তি?'
  options: ['প্রথম সূত্র', 'দ্বিতীয় সূত্র', 'তৃতীয় সূত্র', 'শূন্যতম সূত্র']
  answer: D
  explanation: 'দুটি বস্তু তৃতীয় বস্তুর সাথে তাপীয় সাম্যে থাকলে পরস্পরও সাম্যে থাকে; থার্মোমিটার সেই তৃতীয় বস্তু।'
  en:
    text: 'Which law of thermodynamics is the basis of measuring temperature with a thermometer?'
    options: ['The first law', 'The second law', 'The third law', 'The zeroth law']
    explanation: 'Two bodies in thermal equilibrium with a third are so with each other. The thermometer is that third body.'

- id: phy2-01-03
  difficulty: easy
  text: 'প্রত্যাবর্তী রুদ্ধতাপীয় প্রক্রিয়ায় কোনটি স্থির থাকে?'
  options: ['তাপমাত্রা', 'অভ্যন্তরীণ শক্তি', 'এনট্রপি', 'চাপ']
  answer: C
  explanation: 'তাপের আদান-প্রদান নেই, তাই $dS = dQ/T = 0$।'
  en:
    text: 'What stays constant in a reversible adiabatic process?'
    options: ['Temperature', 'Internal energy', 'Entropy', 'Pressure']
    explanation: 'No heat is exchanged, so $dS = dQ/T = 0$.'

- id: phy2-01-04
  difficulty: easy
  text: 'সমোষ্ণ প্রসারণে একটি আদর্শ গ্যাস 250 J কাজ করল। এটি কত তাপ গ্রহণ করেছে?'
  options: ['125 J', '500 J', '250 J', '0 J']
  answer: C
  explanation: 'তাপমাত্রা স্থির থাকলে আদর্শ গ্যাসের অভ্যন্তরীণ শক্তি বদলায় না, তাই গৃহীত তাপের পুরোটাই কাজ হয়।'
  en:
    text: 'An ideal gas does 250 J of work in an isothermal expansion. How much heat does it absorb?'
    explanation: 'At constant temperature an ideal gas’s internal energy is fixed, so all the heat becomes work.'

- id: phy2-01-05
  difficulty: easy
  text: 'তাপমাত্রা 25 °C বাড়লে ফারেনহাইট স্কেলে বৃদ্ধি কত?'
  options: ['25 °F', '45 °F', '57 °F', '77 °F']
  answer: B
  explanation: 'সেলসিয়াসের 5 ভাগ ফারেনহাইটের 9 ভাগের সমান; পার্থক্যের হিসাবে 32 যোগ হয় না।'
  detail: '$\Delta F = \frac{9}{5} \times 25 = 45$ °F'
  en:
    text: 'A temperature rises by 25 °C. What is the rise on the Fahrenheit scale?'
    explanation: 'Five Celsius degrees span nine Fahrenheit degrees, and the 32 plays no part in a difference.'
    detail: '$\Delta F = \frac{9}{5} \times 25 = 45$ °F'

- id: phy2-01-06
  difficulty: medium
  text: '0 °C-এর 546 g বরফ গলে 0 °C-এর পানি হলে এর এনট্রপি কত বাড়ে? (গলনের আপেক্ষিক সুপ্ততাপ 336 J/g)'
  options: ['672 J/K', '1344 J/K', '0 J/K', '336 J/K']
  answer: A
  explanation: 'গলনে তাপমাত্রা স্থির থাকলেও তাপ শোষিত হয়, তাই এনট্রপি বাড়ে $Q/T$।'
  detail: '$\Delta S = \frac{546 \times 336}{273} = 672$ J/K'
  en:
    text: 'By how much does the entropy of 546 g of ice rise as it melts at 0 °C? (Latent heat 336 J/g)'
    explanation: 'The temperature is steady but heat is absorbed, so entropy rises by $Q/T$.'
    detail: '$\Delta S = \frac{546 \times 336}{273} = 672$ J/K'

- id: phy2-01-07
  difficulty: medium
  text: 'একটি আদর্শ গ্যাসের $\gamma = 1.4$। স্থির আয়তনে এর মোলার আপেক্ষিক তাপ কত?'
  options: ['2.5R', '1.4R', '3.5R', '1.5R']
  answer: A
  explanation: '$C_p - C_v = R$ এবং $C_p = \gamma C_v$ একসাথে ব্যবহার করতে হয়।'
  detail: '$C_v = \frac{R}{\gamma - 1} = \frac{R}{0.4} = 2.5R$'
  en:
    text: 'An ideal gas has $\gamma = 1.4$. What is its molar specific heat at constant volume?'
    explanation: 'Use $C_p - C_v = R$ together with $C_p = \gamma C_v$.'
    detail: '$C_v = \frac{R}{\gamma - 1} = \frac{R}{0.4} = 2.5R$'

- id: phy2-01-08
  difficulty: medium
  text: 'একটি রেফ্রিজারেটরের কার্যকৃত সহগ 4। ভেতর থেকে 600 J তাপ সরাতে এটি ঘরে মোট কত তাপ ছাড়ে?'
  options: ['150 J', '450 J', '2400 J', '750 J']
  answer: D
  explanation: 'ভেতর থেকে নেওয়া তাপ ও কম্প্রেসরের কাজ দুটিই ঘরে যায়।'
  detail: |-
    $W = 600/4 = 150$ J
    $Q_1 = 600 + 150 = 750$ J
  en:
    text: 'A refrigerator has a coefficient of performance of 4. How much heat does it release to the room in removing 600 J from inside?'
    explanation: 'Both the heat removed and the compressor’s work end up in the room.'
    detail: |-
      $W = 600/4 = 150$ J
      $Q_1 = 600 + 150 = 750$ J

- id: phy2-01-09
  difficulty: medium
  text: |-
    আদর্শ গ্যাসের প্রত্যাবর্তী রুদ্ধতাপীয় সংকোচনে—
    i. তাপমাত্রা বাড়ে
    ii. গ্যাস তাপ গ্রহণ করে
    iii. অভ্যন্তরীণ শক্তি বাড়ে
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: B
  explanation: 'কোনো তাপ ঢোকে না; গ্যাসের উপর করা কাজই অভ্যন্তরীণ শক্তি ও তাপমাত্রা বাড়ায়।'
  en:
    text: |-
      In a reversible adiabatic compression of an ideal gas:
      i. the temperature rises
      ii. the gas absorbs heat
      iii. the internal energy rises
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'No heat enters. The work done on the gas raises its internal energy and temperature.'

- id: phy2-01-10
  difficulty: hard
  text: '200 K-এর একপারমাণবিক আদর্শ গ্যাসকে প্রত্যাবর্তী রুদ্ধতাপীয় প্রক্রিয়ায় আদি আয়তনের 1/8 অংশে সংকুচিত করলে তাপমাত্রা কত হবে?'
  options: ['6400 K', '400 K', '800 K', '1600 K']
  answer: C
  explanation: 'রুদ্ধতাপীয় প্রক্রিয়ায় $TV^{\gamma - 1}$ ধ্রুব; একপারমাণবিক গ্যাসে $\gamma = 5/3$।'
  detail: |-
    $T = 200 \times 8^{2/3}$
    $= 200 \times 4 = 800$ K
  en:
    text: 'A monatomic ideal gas at 200 K is compressed reversibly and adiabatically to 1/8 of its volume. What is its new temperature?'
    explanation: '$TV^{\gamma - 1}$ is constant, and a monatomic gas has $\gamma = 5/3$.'
    detail: |-
      $T = 200 \times 8^{2/3}$
      $= 200 \times 4 = 800$ K

- id: phy2-01-11
  difficulty: hard
  text: 'একটি কার্নো ইঞ্জিনের দক্ষতা 25%। তাপ গ্রাহকের তাপমাত্রা 60 K কমালে দক্ষতা 40% হয়। উৎসের তাপমাত্রা কত?'
  options: ['400 K', '300 K', '240 K', '150 K']
  answer: A
  explanation: 'উৎস একই থাকলে দক্ষতার বৃদ্ধি = গ্রাহকের তাপমাত্রা হ্রাস ÷ উৎসের তাপমাত্রা।'
  detail: |-
    $T_2 = 0.75T_1$
    $T_2 - 60 = 0.6T_1$
    $T_1 = 60/0.15 = 400$ K
  en:
    text: 'A Carnot engine’s efficiency rises from 25% to 40% when its sink is cooled by 60 K. What is the source’s temperature?'
    explanation: 'With the source fixed, the gain in efficiency is the sink’s drop divided by the source’s temperature.'
    detail: |-
      $T_2 = 0.75T_1$
      $T_2 - 60 = 0.6T_1$
      $T_1 = 60/0.15 = 400$ K
