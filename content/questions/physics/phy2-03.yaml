- id: phy2-03-01
  difficulty: medium
  text: 'চিত্রের বর্তনীতে 6 Ω রোধের মধ্য দিয়ে প্রবাহ কত? (অভ্যন্তরীণ রোধ নগণ্য)'
  options: ['2 A', '3 A', '1 A', '1.5 A']
  answer: C
  explanation: 'মূল প্রবাহ সমান্তরাল শাখায় রোধের ব্যস্ত অনুপাতে ভাগ হয়।'
  detail: |-
    $R = 4 + \frac{6 \times 3}{6 + 3} = 6$ Ω
    $I = 18/6 = 3$ A
    $I_6 = 3 \times \frac{3}{9} = 1$ A
  figure: phy2-03-01.svg
  en:
    text: 'What is the current in the 6 Ω resistor in the figure? (No internal resistance)'
    explanation: 'The main current divides between parallel branches in inverse ratio to their resistances.'
    detail: |-
      $R = 4 + \frac{6 \times 3}{6 + 3} = 6$ Ω
      $I = 18/6 = 3$ A
      $I_6 = 3 \times \frac{3}{9} = 1$ A

- id: phy2-03-02
  difficulty: easy
  text: 'কার্শফের প্রথম সূত্র (সংযোগ বিন্দুর সূত্র) কিসের সংরক্ষণ প্রকাশ করে?'
  options: ['ভরবেগ', 'আধান', 'শক্তি', 'বিভব']
  answer: B
  explanation: 'সংযোগ বিন্দুতে আধান জমে না, তাই যত প্রবাহ ঢোকে ততটাই বের হয়।'
  en:
    text: 'Kirchhoff’s first (junction) law expresses the conservation of what?'
    options: ['Momentum', 'Charge', 'Energy', 'Potential']
    explanation: 'Charge does not pile up at a junction, so the current in equals the current out.'

- id: phy2-03-03
  difficulty: easy
  text: 'ধাতব পরিবাহীর আপেক্ষিক রোধ কোনটির উপর নির্ভর করে?'
  options: ['তাপমাত্রা', 'প্রস্থচ্ছেদের ক্ষেত্রফল', 'আকৃতি', 'দৈর্ঘ্য']
  answer: A
  explanation: 'আপেক্ষিক রোধ উপাদানের ধর্ম। তাপমাত্রা বাড়লে আয়নের কম্পন বাড়ে, ফলে ইলেকট্রন বেশি বাধা পায়।'
  en:
    text: 'On which of these does a metal conductor’s resistivity depend?'
    options: ['Temperature', 'Cross-sectional area', 'Shape', 'Length']
    explanation: 'Resistivity belongs to the material. When it is hotter its ions vibrate more and scatter electrons more.'

- id: phy2-03-04
  difficulty: easy
  text: 'একই রোধে একই সময় ধরে প্রবাহ তিন গুণ করলে উৎপন্ন তাপ কত গুণ হয়?'
  options: ['6', '27', '3', '9']
  answer: D
  explanation: 'জুলের সূত্রে $H = I^2Rt$, তাই তাপ প্রবাহের বর্গের সমানুপাতিক।'
  en:
    text: 'If the current in a resistor is tripled for the same time, by what factor does the heat grow?'
    explanation: 'By Joule’s law $H = I^2Rt$, so heat goes as the square of the current.'

- id: phy2-03-05
  difficulty: easy
  text: '80 W-এর একটি পাখা দৈনিক 10 ঘণ্টা চললে 30 দিনে কত ইউনিট (kW h) বিদ্যুৎ খরচ হয়?'
  options: ['24', '0.8', '240', '2.4']
  answer: A
  explanation: 'ইউনিট = কিলোওয়াটে ক্ষমতা × ঘণ্টায় সময়।'
  detail: '$0.08 \times 10 \times 30 = 24$ kW h'
  en:
    text: 'How many units (kW h) does an 80 W fan use in 30 days at 10 hours a day?'
    explanation: 'Units are power in kilowatts × time in hours.'
    detail: '$0.08 \times 10 \times 30 = 24$ kW h'

- id: phy2-03-06
  difficulty: medium
  text: '5 Ω রোধের তারকে সুষমভাবে টেনে তিন গুণ লম্বা করলে রোধ কত হবে?'
  options: ['135 Ω', '45 Ω', '30 Ω', '15 Ω']
  answer: B
  explanation: 'আয়তন স্থির থাকায় দৈর্ঘ্য তিন গুণ হলে প্রস্থচ্ছেদ এক-তৃতীয়াংশ হয়; দুটিই রোধ বাড়ায়।'
  detail: '$R = 5 \times 3^2 = 45$ Ω'
  en:
    text: 'A 5 Ω wire is drawn out evenly to three times its length. What is its new resistance?'
    explanation: 'The volume is fixed, so three times the length means a third of the area. Both raise the resistance.'
    detail: '$R = 5 \times 3^2 = 45$ Ω'

- id: phy2-03-07
  difficulty: medium
  text: 'মিটার ব্রিজের বাম ফাঁকে 6 Ω রোধ থাকলে বাম প্রান্ত থেকে 40 cm দূরে সাম্য বিন্দু পাওয়া যায়। ডান ফাঁকের রোধ কত?'
  options: ['2.4 Ω', '15 Ω', '4 Ω', '9 Ω']
  answer: D
  explanation: 'সাম্যাবস্থায় দুই ফাঁকের রোধের অনুপাত তারের দুই অংশের দৈর্ঘ্যের অনুপাতের সমান।'
  detail: |-
    $\frac{6}{S} = \frac{40}{60}$
    $S = 9$ Ω
  en:
    text: 'With 6 Ω in its left gap, a metre bridge balances 40 cm from the left end. What is in the right gap?'
    explanation: 'At balance the resistances are in the ratio of the two lengths of wire.'
    detail: |-
      $\frac{6}{S} = \frac{40}{60}$
      $S = 9$ Ω

- id: phy2-03-08
  difficulty: medium
  text: '‘220 V, 60 W’ লেখা বাতি 110 V-এ চালালে ক্ষমতা কত হবে? (রোধ ধ্রুব)'
  options: ['30 W', '120 W', '15 W', '60 W']
  answer: C
  explanation: 'রোধ স্থির থাকলে ক্ষমতা $V^2/R$; ভোল্টেজ অর্ধেক হলে ক্ষমতা এক-চতুর্থাংশ।'
  detail: '$P = 60 \times \left(\frac{110}{220}\right)^2 = 15$ W'
  en:
    text: 'What power does a lamp marked ‘220 V, 60 W’ take at 110 V? (Constant resistance)'
    explanation: 'At fixed resistance the power is $V^2/R$, so half the voltage gives a quarter.'
    detail: '$P = 60 \times \left(\frac{110}{220}\right)^2 = 15$ W'

- id: phy2-03-09
  difficulty: medium
  text: |-
    সাম্যাবস্থায় হুইটস্টোন ব্রিজের—
    i. গ্যালভানোমিটারে প্রবাহ শূন্য
    ii. গ্যালভানোমিটারের দুই প্রান্তের বিভব সমান
    iii. ব্যাটারি ও গ্যালভানোমিটার স্থান বিনিময় করলেও সাম্য থাকে
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: D
  explanation: 'দুই প্রান্তের বিভব সমান বলেই প্রবাহ নেই। স্থান বিনিময়ে শর্ত হয় $P/R = Q/S$, যা $P/Q = R/S$ এরই সমতুল্য।'
  en:
    text: |-
      In a balanced Wheatstone bridge:
      i. the galvanometer carries no current
      ii. its two ends are at one potential
      iii. the balance holds if battery and galvanometer swap places
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Equal potentials are why no current flows. After the swap the condition is $P/R = Q/S$, the same as $P/Q = R/S$.'

- id: phy2-03-10
  difficulty: hard
  text: 'একই ভোল্টেজে একটি কুণ্ডলী কিছু পানি 10 মিনিটে, অন্যটি 15 মিনিটে ফোটায়। দুটি সমান্তরালে লাগালে কত সময় লাগবে? (তাপক্ষয় নেই)'
  options: ['5 min', '12.5 min', '6 min', '25 min']
  answer: C
  explanation: 'সমান্তরালে প্রতিটি কুণ্ডলী পুরো ভোল্টেজ পায়, তাই ক্ষমতা দুটি যোগ হয়।'
  detail: |-
    $\frac{H}{t} = \frac{H}{10} + \frac{H}{15}$
    $t = \frac{10 \times 15}{25} = 6$ min
  en:
    text: 'On the same supply one coil boils some water in 10 minutes and another in 15. How long do they take in parallel? (No heat is lost)'
    explanation: 'In parallel each coil gets the full voltage, so their powers add.'
    detail: |-
      $\frac{H}{t} = \frac{H}{10} + \frac{H}{15}$
      $t = \frac{10 \times 15}{25} = 6$ min

- id: phy2-03-11
  difficulty: hard
  text: 'পটেনশিওমিটারে একটি কোষের সাম্য দৈর্ঘ্য খোলা বর্তনীতে 75 cm এবং কোষের দুই প্রান্তে 8 Ω যুক্ত করলে 60 cm। অভ্যন্তরীণ রোধ কত?'
  options: ['2 Ω', '1.6 Ω', '10 Ω', '6.4 Ω']
  answer: A
  explanation: 'প্রথম দৈর্ঘ্য তড়িচ্চালক শক্তি মাপে, দ্বিতীয়টি প্রান্তীয় বিভব পার্থক্য।'
  detail: |-
    $\frac{E}{V} = \frac{8 + r}{8} = \frac{75}{60}$
    $r = 10 - 8 = 2$ Ω
  en:
    text: 'A cell balances at 75 cm on a potentiometer in open circuit, and at 60 cm with 8 Ω across it. What is its internal resistance?'
    explanation: 'The first length measures the emf, and the second the terminal voltage.'
    detail: |-
      $\frac{E}{V} = \frac{8 + r}{8} = \frac{75}{60}$
      $r = 10 - 8 = 2$ Ω
