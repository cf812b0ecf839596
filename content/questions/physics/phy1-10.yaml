- id: phy1-10-01
  difficulty: medium
  text: 'নির্দিষ্ট ভরের আদর্শ গ্যাসকে চিত্রের A থেকে B অবস্থায় নেওয়া হলো। A-তে তাপমাত্রা 250 K হলে B-তে কত?'
  options: ['500 K', '125 K', '750 K', '375 K']
  answer: A
  explanation: 'নির্দিষ্ট ভরের গ্যাসের পরম তাপমাত্রা চাপ ও আয়তনের গুণফলের সমানুপাতিক।'
  detail: '$T_B = 250 \times \frac{200 \times 6}{300 \times 2} = 500$ K'
  figure: phy1-10-01.svg
  en:
    text: 'A fixed mass of ideal gas goes from A to B in the figure. It is at 250 K at A. What is its temperature at B?'
    explanation: 'For a fixed mass of gas, absolute temperature is proportional to pressure × volume.'
    detail: '$T_B = 250 \times \frac{200 \times 6}{300 \times 2} = 500$ K'

- id: phy1-10-02
  difficulty: easy
  text: 'কোন অবস্থায় বাস্তব গ্যাস আদর্শ গ্যাসের সবচেয়ে কাছাকাছি আচরণ করে?'
  options: ['নিম্ন চাপ ও উচ্চ তাপমাত্রায়', 'উচ্চ চাপ ও নিম্ন তাপমাত্রায়', 'উচ্চ চাপ ও উচ্চ তাপমাত্রায়', 'নিম্ন চাপ ও নিম্ন তাপমাত্রায়']
  answer: A
  explanation: 'তখন অণুগুলো দূরে দূরে ও দ্রুতগামী, তাই তাদের নিজস্ব আয়তন ও আকর্ষণ নগণ্য।'
  en:
    text: 'When does a real gas behave most like an ideal one?'
    options: ['Low pressure, high temperature', 'High pressure, low temperature', 'High pressure, high temperature', 'Low pressure, low temperature']
    explanation: 'The molecules are then far apart and fast, so their own volume and attraction hardly matter.'

- id: phy1-10-03
  difficulty: easy
  text: 'কক্ষ তাপমাত্রায় একটি নাইট্রোজেন অণুর স্বাধীনতার মাত্রা কত?'
  options: ['5', '6', '3', '2']
  answer: A
  explanation: 'দ্বিপারমাণবিক অণুর তিনটি রৈখিক ও দুটি ঘূর্ণন গতি থাকে; কক্ষ তাপমাত্রায় কম্পন সক্রিয় নয়।'
  en:
    text: 'How many degrees of freedom has a nitrogen molecule at room temperature?'
    explanation: 'A diatomic molecule has three of translation and two of rotation. Vibration is inactive at room temperature.'

- id: phy1-10-04
  difficulty: easy
  text: 'বায়ুর তাপমাত্রা শিশিরাঙ্কের সমান হলে আপেক্ষিক আর্দ্রতা কত?'
  options: ['0%', '75%', '50%', '100%']
  answer: D
  explanation: 'শিশিরাঙ্কে বায়ু তার মধ্যে থাকা জলীয় বাষ্প দিয়েই সম্পৃক্ত হয়।'
  en:
    text: 'What is the relative humidity when the air is at its dew point?'
    explanation: 'At the dew point the vapour already present saturates the air.'

- id: phy1-10-05
  difficulty: easy
  text: 'একই তাপমাত্রায় হাইড্রোজেন ও অক্সিজেন অণুর গড় রৈখিক গতিশক্তির অনুপাত কত?'
  options: ['1 : 4', '1 : 16', '1 : 1', '4 : 1']
  answer: C
  explanation: 'গড় রৈখিক গতিশক্তি $3kT/2$, যা শুধু তাপমাত্রার উপর নির্ভর করে।'
  en:
    text: 'What is the ratio of the mean translational kinetic energies of hydrogen and oxygen molecules at one temperature?'
    explanation: 'The mean translational energy, $3kT/2$, depends only on temperature.'

- id: phy1-10-06
  difficulty: medium
  text: 'কোন তাপমাত্রায় একটি গ্যাসের অণুর মূল গড় বর্গবেগ 27 °C-এর মানের 1.5 গুণ হবে?'
  options: ['61 °C', '675 °C', '402 °C', '177 °C']
  answer: C
  explanation: 'মূল গড় বর্গবেগ পরম তাপমাত্রার বর্গমূলের সমানুপাতিক।'
  detail: |-
    $T = 300 \times 1.5^2 = 675$ K
    $675 - 273 = 402$ °C
  en:
    text: 'At what temperature is a gas’s rms speed 1.5 times its value at 27 °C?'
    explanation: 'The rms speed goes as the square root of absolute temperature.'
    detail: |-
      $T = 300 \times 1.5^2 = 675$ K
      $675 - 273 = 402$ °C

- id: phy1-10-07
  difficulty: medium
  text: 'বায়ুর তাপমাত্রায় ও শিশিরাঙ্কে সম্পৃক্ত জলীয় বাষ্পচাপ যথাক্রমে 30 ও 18 mm Hg। আপেক্ষিক আর্দ্রতা কত?'
  options: ['48%', '60%', '40%', '67%']
  answer: B
  explanation: 'শিশিরাঙ্কের সম্পৃক্ত বাষ্পচাপই বায়ুতে থাকা বাষ্পের প্রকৃত চাপ।'
  detail: '$R = \frac{18}{30} \times 100\% = 60\%$'
  en:
    text: 'The saturated vapour pressure is 30 mm Hg at the air’s temperature and 18 mm Hg at its dew point. What is the relative humidity?'
    explanation: 'The saturated pressure at the dew point is the actual pressure of the vapour in the air.'
    detail: '$R = \frac{18}{30} \times 100\% = 60\%$'

- id: phy1-10-08
  difficulty: medium
  text: '300 K তাপমাত্রায় 2 mol হিলিয়ামের অণুগুলোর মোট গতিশক্তি কত? (R = 8.3 J/mol K)'
  options: ['4980 J', '7470 J', '12450 J', '3735 J']
  answer: B
  explanation: 'হিলিয়াম একপারমাণবিক; তিনটি স্বাধীনতার মাত্রার প্রতিটিতে মোলপ্রতি শক্তি $RT/2$।'
  detail: |-
    $E = \frac{3}{2} \times 2 \times 8.3 \times 300$
    $= 7470$ J
  en:
    text: 'What is the total kinetic energy of the molecules in 2 mol of helium at 300 K? (R = 8.3 J/mol K)'
    explanation: 'Helium is monatomic, with $RT/2$ per mole in each of three degrees of freedom.'
    detail: |-
      $E = \frac{3}{2} \times 2 \times 8.3 \times 300$
      $= 7470$ J

- id: phy1-10-09
  difficulty: medium
  text: |-
    গ্যাস অণুর গড় মুক্ত পথ বাড়ে যদি—
    i. একক আয়তনে অণুর সংখ্যা কমে
    ii. অণুর ব্যাস ছোট হয়
    iii. স্থির তাপমাত্রায় চাপ কমে
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: D
  explanation: 'গড় মুক্ত পথ $nd^2$ এর ব্যস্তানুপাতিক, আর স্থির তাপমাত্রায় চাপ কমলে n কমে।'
  en:
    text: |-
      The mean free path of gas molecules grows if:
      i. there are fewer molecules per unit volume
      ii. the molecules are smaller
      iii. the pressure falls at constant temperature
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'The mean free path is inversely proportional to $nd^2$, and lower pressure at one temperature means a smaller n.'

- id: phy1-10-10
  difficulty: hard
  text: 'হ্রদের তলা থেকে পৃষ্ঠে এসে একটি বায়ু বুদবুদের ব্যাস দ্বিগুণ হলো। বায়ুমণ্ডলীয় চাপ 10 m পানিস্তম্ভের সমান ও তাপমাত্রা স্থির হলে হ্রদের গভীরতা কত?'
  options: ['80 m', '70 m', '10 m', '30 m']
  answer: B
  explanation: 'ব্যাস দ্বিগুণ মানে আয়তন 8 গুণ; বয়েলের সূত্রে তলার চাপ 8 বায়ুমণ্ডল, যার 7 ভাগ পানির।'
  detail: |-
    $(10 + h)V = 10 \times 8V$
    $h = 70$ m
  en:
    text: 'An air bubble doubles in diameter as it rises from a lake’s bed to the surface. The atmosphere equals 10 m of water and the temperature is constant. How deep is the lake?'
    explanation: 'Twice the diameter is 8 times the volume. By Boyle’s law the bed is at 8 atmospheres, 7 of them from water.'
    detail: |-
      $(10 + h)V = 10 \times 8V$
      $h = 70$ m

- id: phy1-10-11
  difficulty: hard
  text: 'মুখ খোলা একটি পাত্রকে 27 °C থেকে কত তাপমাত্রায় নিলে ভেতরের বায়ুর দুই-পঞ্চমাংশ বেরিয়ে যাবে? (পাত্রের প্রসারণ নগণ্য)'
  options: ['477 °C', '147 °C', '227 °C', '500 °C']
  answer: C
  explanation: 'খোলা পাত্রে চাপ ও আয়তন স্থির, তাই ভেতরে থাকা মোলসংখ্যা × পরম তাপমাত্রা ধ্রুব।'
  detail: |-
    $n \times 300 = \frac{3n}{5} \times T$
    $T = 500$ K = 227 °C
  en:
    text: 'To what temperature must an open vessel be heated from 27 °C to drive out two fifths of its air? (The vessel does not expand)'
    explanation: 'Pressure and volume are fixed, so the moles left inside × absolute temperature is constant.'
    detail: |-
      $n \times 300 = \frac{3n}{5} \times T$
      $T = 500$ K = 227 °C
