- id: phy2-10-01
  difficulty: hard
  text: 'চিত্রের বর্তনীটি কোন গেটের সমতুল্য?'
  options: ['XOR', 'NAND', 'OR', 'NOR']
  answer: D
  explanation: 'দুটি ইনপুটই 0 হলে তবেই আউটপুট 1 হয়, যা NOR গেটের বৈশিষ্ট্য।'
  detail: |-
    $Y = \overline{A} \cdot \overline{B}$
    ডি মরগানের সূত্রে $Y = \overline{A + B}$
  figure: phy2-10-01.svg
  en:
    text: 'Which single gate is the circuit in the figure equivalent to?'
    explanation: 'The output is 1 only when both inputs are 0, which is what a NOR gate does.'
    detail: |-
      $Y = \overline{A} \cdot \overline{B}$
      By De Morgan’s law, $Y = \overline{A + B}$

- id: phy2-10-02
  difficulty: easy
  text: 'সিলিকনে কোনটি মেশালে p-টাইপ অর্ধপরিবাহী হয়?'
  options: ['অ্যান্টিমনি', 'আর্সেনিক', 'বোরন', 'ফসফরাস']
  answer: C
  explanation: 'ত্রিযোজী বোরনের একটি বন্ধনে ইলেকট্রনের ঘাটতি থাকে, ফলে হোল তৈরি হয়। অন্যগুলো পঞ্চযোজী।'
  en:
    text: 'Which dopant makes silicon p-type?'
    options: ['Antimony', 'Arsenic', 'Boron', 'Phosphorus']
    explanation: 'Trivalent boron leaves one bond short of an electron, making a hole. The others are pentavalent.'

- id: phy2-10-03
  difficulty: easy
  text: 'তাপমাত্রা বাড়লে বিশুদ্ধ অর্ধপরিবাহীর রোধ কমে কেন?'
  options: ['ইলেকট্রনের আধান বাড়ে', 'নিষিদ্ধ শক্তি ব্যবধান বাড়ে', 'আধান বাহক বাড়ে', 'পরমাণুর কম্পন কমে']
  answer: C
  explanation: 'তাপশক্তিতে বেশি ইলেকট্রন পরিবহন ব্যান্ডে ওঠে এবং পেছনে হোল রেখে যায়।'
  en:
    text: 'Why does a pure semiconductor’s resistance fall as it warms?'
    options: ['The electron’s charge grows', 'The forbidden gap widens', 'There are more carriers', 'The atoms vibrate less']
    explanation: 'Heat lifts more electrons into the conduction band, each leaving a hole behind.'

- id: phy2-10-04
  difficulty: easy
  text: 'ভোল্টেজ স্থির রাখতে জেনার ডায়োডকে কোন অবস্থায় চালানো হয়?'
  options: ['বিমুখী ঝোঁকে, ভাঙনের আগে', 'বিমুখী ঝোঁকে, ভাঙন অঞ্চলে', 'কোনো বাহ্যিক ঝোঁক ছাড়া', 'সম্মুখী ঝোঁকে, অল্প প্রবাহে']
  answer: B
  explanation: 'ভাঙন অঞ্চলে প্রবাহ অনেক বদলালেও ডায়োডের দুই প্রান্তের ভোল্টেজ প্রায় একই থাকে।'
  en:
    text: 'How is a Zener diode run to hold a voltage steady?'
    options: ['Reverse biased, below breakdown', 'Reverse biased, in breakdown', 'With no external bias', 'Forward biased, at low current']
    explanation: 'In breakdown its voltage barely changes over a wide range of current.'

- id: phy2-10-05
  difficulty: easy
  text: 'একটি বিচ্ছিন্ন n-টাইপ অর্ধপরিবাহী খণ্ডের নিট আধান কেমন?'
  options: ['ধনাত্মক', 'শূন্য', 'ঋণাত্মক', 'তাপমাত্রার উপর নির্ভরশীল']
  answer: B
  explanation: 'প্রতিটি দাতা পরমাণু ইলেকট্রন ছেড়ে নিজে ধনাত্মক আয়ন হয়, তাই মোট আধান শূন্য।'
  en:
    text: 'What is the net charge of an isolated piece of n-type semiconductor?'
    options: ['Positive', 'Zero', 'Negative', 'It depends on temperature']
    explanation: 'Each donor atom that frees an electron becomes a positive ion, so the total is zero.'

- id: phy2-10-06
  difficulty: medium
  text: 'পূর্ণ তরঙ্গ রেকটিফায়ারে 60 Hz ইনপুট দিলে আউটপুটে সেকেন্ডে কয়টি স্পন্দ পাওয়া যায়?'
  options: ['30', '120', '60', '240']
  answer: B
  explanation: 'ইনপুটের দুই অর্ধচক্রই একই দিকের একটি করে স্পন্দ দেয়, তাই সংখ্যা দ্বিগুণ হয়।'
  en:
    text: 'How many output pulses a second does a full-wave rectifier give from a 60 Hz input?'
    explanation: 'Each half of the input cycle gives one pulse in the same direction, doubling the count.'

- id: phy2-10-07
  difficulty: medium
  text: 'সম্মুখী ঝোঁকের একটি ডায়োড (বিভব পতন 0.7 V) ও 200 Ω রোধ 4.7 V উৎসের সাথে শ্রেণিতে আছে। প্রবাহ কত?'
  options: ['23.5 mA', '3.5 mA', '20 mA', '27 mA']
  answer: C
  explanation: 'ডায়োডের বিভব পতন বাদ দিয়ে বাকি ভোল্টেজটুকুই রোধের দুই প্রান্তে থাকে।'
  detail: '$I = \frac{4.7 - 0.7}{200} = 0.02$ A'
  en:
    text: 'A forward-biased diode (drop 0.7 V) and 200 Ω are in series with a 4.7 V source. What is the current?'
    explanation: 'Only the voltage left after the diode’s drop appears across the resistor.'
    detail: '$I = \frac{4.7 - 0.7}{200} = 0.02$ A'

- id: phy2-10-08
  difficulty: medium
  text: 'একটি ডায়োডের ভোল্টেজ 0.70 V থেকে 0.76 V করলে প্রবাহ 10 mA থেকে 25 mA হয়। গতীয় রোধ কত?'
  options: ['4 Ω', '30.4 Ω', '0.25 Ω', '70 Ω']
  answer: A
  explanation: 'গতীয় রোধ হলো ভোল্টেজের পরিবর্তন ও প্রবাহের পরিবর্তনের অনুপাত।'
  detail: '$r = \frac{0.06}{0.015} = 4$ Ω'
  en:
    text: 'A diode’s current rises from 10 mA to 25 mA as its voltage goes from 0.70 V to 0.76 V. What is its dynamic resistance?'
    explanation: 'Dynamic resistance is the change in voltage over the change in current.'
    detail: '$r = \frac{0.06}{0.015} = 4$ Ω'

- id: phy2-10-09
  difficulty: medium
  text: 'দুই ইনপুটের কোন গেটে ইনপুট দুটি ভিন্ন হলেই কেবল আউটপুট 1 হয়?'
  options: ['XOR', 'XNOR', 'NAND', 'OR']
  answer: A
  explanation: 'XOR-এর আউটপুট $A\overline{B} + \overline{A}B$, যা ঠিক একটি ইনপুট 1 হলে 1 হয়।'
  en:
    text: 'Which two-input gate gives 1 only when its inputs differ?'
    explanation: 'XOR gives $A\overline{B} + \overline{A}B$, which is 1 when exactly one input is 1.'

- id: phy2-10-10
  difficulty: medium
  text: |-
    বিবর্ধক হিসেবে চালু ট্রানজিস্টরে—
    i. নিঃসারক-পীঠ জাংশন সম্মুখী ঝোঁকে থাকে
    ii. সংগ্রাহক-পীঠ জাংশন বিমুখী ঝোঁকে থাকে
    iii. পীঠ পাতলা ও হালকা ডোপায়িত
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: D
  explanation: 'সম্মুখী ঝোঁক বাহককে পীঠে পাঠায়; পাতলা পীঠে খুব কম বাহক হারায়, আর বিমুখী ঝোঁক বাকিদের সংগ্রাহকে টেনে নেয়।'
  en:
    text: |-
      In a transistor working as an amplifier:
      i. the emitter-base junction is forward biased
      ii. the collector-base junction is reverse biased
      iii. the base is thin and lightly doped
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Forward bias sends carriers into the base, few are lost in so thin a layer, and reverse bias sweeps the rest into the collector.'

- id: phy2-10-11
  difficulty: hard
  text: 'সাধারণ নিঃসারক বিবর্ধকে প্রবাহ লাভ 50, ইনপুট রোধ 1 kΩ ও ভার রোধ 4 kΩ। ক্ষমতা লাভ কত?'
  options: ['2500', '200', '800', '10000']
  answer: D
  explanation: 'ক্ষমতা লাভ হলো প্রবাহ লাভ ও ভোল্টেজ লাভের গুণফল।'
  detail: |-
    $A_v = 50 \times \frac{4}{1} = 200$
    $A_p = 50 \times 200 = 10000$
  en:
    text: 'A common-emitter amplifier has a current gain of 50, an input resistance of 1 kΩ and a 4 kΩ load. What is its power gain?'
    explanation: 'Power gain is current gain × voltage gain.'
    detail: |-
      $A_v = 50 \times \frac{4}{1} = 200$
      $A_p = 50 \times 200 = 10000$
