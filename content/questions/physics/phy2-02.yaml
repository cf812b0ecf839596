- id: phy2-02-01
  difficulty: medium
  text: 'চিত্রে A ও B-এর মধ্যে তুল্য ধারকত্ব কত?'
  options: ['0.92 μF', '9 μF', '4.33 μF', '2 μF']
  answer: D
  explanation: 'সমান্তরালে ধারকত্ব সরাসরি যোগ হয়, আর শ্রেণিতে তাদের বিপরীত মান যোগ হয়।'
  detail: |-
    $C_p = 2 + 4 = 6$ μF
    $C = \frac{3 \times 6}{3 + 6} = 2$ μF
  figure: phy2-02-01.svg
  en:
    text: 'What is the equivalent capacitance between A and B in the figure?'
    explanation: 'Capacitances add in parallel, and their reciprocals add in series.'
    detail: |-
      $C_p = 2 + 4 = 6$ μF
      $C = \frac{3 \times 6}{3 + 6} = 2$ μF

- id: phy2-02-02
  difficulty: easy
  text: 'সমবিভব তল বরাবর 2 C আধানকে 3 m সরাতে তড়িৎ বলের বিরুদ্ধে কত কাজ হয়? (তলের বিভব 5 V)'
  options: ['6 J', '10 J', '0 J', '30 J']
  answer: C
  explanation: 'কাজ = আধান × বিভব পার্থক্য, আর সমবিভব তলে বিভব পার্থক্য শূন্য।'
  en:
    text: 'How much work is done against the field in moving 2 C through 3 m along a 5 V equipotential surface?'
    explanation: 'Work is charge × potential difference, and there is none along an equipotential.'

- id: phy2-02-03
  difficulty: easy
  text: 'একটি নিরপেক্ষ বস্তু থেকে $5 \times 10^{10}$ টি ইলেকট্রন সরিয়ে নিলে বস্তুটির আধান কত হবে? ($e = 1.6 \times 10^{-19}$ C)'
  options: ['+8 nC', '−8 nC', '−3.2 nC', '+3.2 nC']
  answer: A
  explanation: 'ইলেকট্রনের ঘাটতিতে বস্তু ধনাত্মক হয়, আর আধানের মান $ne$।'
  detail: |-
    $q = 5 \times 10^{10} \times 1.6 \times 10^{-19}$
    $= 8 \times 10^{-9}$ C
  en:
    text: 'What is the charge on a neutral body after $5 \times 10^{10}$ electrons are removed? ($e = 1.6 \times 10^{-19}$ C)'
    explanation: 'A shortage of electrons leaves a positive charge of size $ne$.'
    detail: |-
      $q = 5 \times 10^{10} \times 1.6 \times 10^{-19}$
      $= 8 \times 10^{-9}$ C

- id: phy2-02-04
  difficulty: easy
  text: 'সুষম তড়িৎ ক্ষেত্রের সাথে 30° কোণে রাখা তড়িৎ দ্বিমেরুর উপর কী ক্রিয়া করে?'
  options: ['টর্ক ও লব্ধি বল দুটিই', 'শুধু টর্ক', 'শুধু লব্ধি বল', 'কোনোটিই নয়']
  answer: B
  explanation: 'দুই আধানের উপর বল সমান ও বিপরীত, কিন্তু ভিন্ন রেখায়; তাই এরা দ্বন্দ্ব তৈরি করে।'
  en:
    text: 'What acts on an electric dipole at 30° to a uniform field?'
    options: ['A torque and a net force', 'A torque only', 'A net force only', 'Neither of them']
    explanation: 'The forces on the two charges are equal and opposite but not in line, so they form a couple.'

- id: phy2-02-05
  difficulty: easy
  text: 'একটি বদ্ধ তলের ভেতরে +5q ও −2q এবং বাইরে +4q আধান আছে। তল দিয়ে মোট তড়িৎ ফ্লাক্স কত?'
  options: ['$11q/\varepsilon_0$', '$5q/\varepsilon_0$', '$7q/\varepsilon_0$', '$3q/\varepsilon_0$']
  answer: D
  explanation: 'গাউসের সূত্রে শুধু ভেতরের নিট আধান গণ্য; বাইরের আধানের বলরেখা যতটা ঢোকে ততটাই বের হয়।'
  en:
    text: 'A closed surface has +5q and −2q inside it and +4q outside. What is the net electric flux through it?'
    explanation: 'Gauss’s law counts only the net charge inside. Lines from an outside charge leave as they enter.'

- id: phy2-02-06
  difficulty: medium
  text: 'দুটি বিন্দু আধানের মধ্যে বল 36 N। একটি আধান দ্বিগুণ ও দূরত্ব তিন গুণ করলে বল কত হবে?'
  options: ['8 N', '4 N', '16 N', '24 N']
  answer: A
  explanation: 'কুলম্বের বল আধানের গুণফলের সমানুপাতিক ও দূরত্বের বর্গের ব্যস্তানুপাতিক।'
  detail: '$F = 36 \times \frac{2}{3^2} = 8$ N'
  en:
    text: 'Two point charges exert 36 N on each other. What is the force if one charge is doubled and the distance tripled?'
    explanation: 'The force goes as the product of the charges and inversely as the square of the distance.'
    detail: '$F = 36 \times \frac{2}{3^2} = 8$ N'

- id: phy2-02-07
  difficulty: medium
  text: '10 cm ব্যাসার্ধের আহিত ফাঁপা ধাতব গোলকের পৃষ্ঠে বিভব 80 V। কেন্দ্র থেকে 5 cm দূরে বিভব কত?'
  options: ['40 V', '80 V', '0 V', '160 V']
  answer: B
  explanation: 'ভেতরে প্রাবল্য শূন্য, তাই বিভব বদলায় না এবং পৃষ্ঠের বিভবের সমান থাকে।'
  en:
    text: 'A charged hollow metal sphere of radius 10 cm is at 80 V. What is the potential 5 cm from its centre?'
    explanation: 'The field inside is zero, so the potential does not change from its surface value.'

- id: phy2-02-08
  difficulty: medium
  text: 'কোনো স্থানে বিভব $V = 3x^2 - 4x$ (SI এককে)। x = 2 m-এ তড়িৎ প্রাবল্যের x-উপাংশ কত?'
  options: ['+8 V/m', '−8 V/m', '−2 V/m', '+4 V/m']
  answer: B
  explanation: 'প্রাবল্য হলো বিভবের ঋণাত্মক নতি; যেদিকে বিভব কমে, ক্ষেত্র সেদিকে।'
  detail: |-
    $E = -\frac{dV}{dx} = -(6x - 4)$
    $= -8$ V/m
  en:
    text: 'The potential is $V = 3x^2 - 4x$ in SI units. What is the x-component of the field at x = 2 m?'
    explanation: 'The field is the negative gradient of potential: it points the way the potential falls.'
    detail: |-
      $E = -\frac{dV}{dx} = -(6x - 4)$
      $= -8$ V/m

- id: phy2-02-09
  difficulty: medium
  text: |-
    আহিত ধারককে ব্যাটারি থেকে খুলে পাতের মাঝখান পরাবৈদ্যুতিক পদার্থে পূর্ণ করলে—
    i. আধান বাড়ে
    ii. ধারকত্ব বাড়ে
    iii. সঞ্চিত শক্তি কমে
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: C
  explanation: 'বিচ্ছিন্ন ধারকের আধান স্থির। ধারকত্ব K গুণ হয়, তাই শক্তি $Q^2/2C$ কমে।'
  en:
    text: |-
      A charged capacitor is disconnected and then filled with a dielectric. Then:
      i. its charge rises
      ii. its capacitance rises
      iii. its stored energy falls
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'An isolated capacitor keeps its charge. Its capacitance grows K times, so the energy $Q^2/2C$ falls.'

- id: phy2-02-10
  difficulty: hard
  text: 'প্রতিটি 5 V বিভবের 64টি অভিন্ন পারদ ফোঁটা মিলে একটি গোলাকার ফোঁটা হলো। এর বিভব কত?'
  options: ['80 V', '320 V', '20 V', '40 V']
  answer: A
  explanation: 'আধান হয় 64 গুণ, কিন্তু ব্যাসার্ধ মাত্র 4 গুণ; বিভব $q/r$ এর সমানুপাতিক।'
  detail: |-
    $R = \sqrt[3]{64}\,r = 4r$
    $V = 5 \times \frac{64}{4} = 80$ V
  en:
    text: 'Sixty-four identical mercury drops, each at 5 V, merge into one spherical drop. What is its potential?'
    explanation: 'The charge is 64 times as much but the radius only 4 times, and potential goes as $q/r$.'
    detail: |-
      $R = \sqrt[3]{64}\,r = 4r$
      $V = 5 \times \frac{64}{4} = 80$ V

- id: phy2-02-11
  difficulty: hard
  text: '100 V-এ আহিত 2 μF ধারককে একটি অনাহিত 3 μF ধারকের সাথে সমান্তরালে জুড়লে কত শক্তি অপচয় হয়?'
  options: ['10 mJ', '4 mJ', '0 mJ', '6 mJ']
  answer: D
  explanation: 'মোট আধান সংরক্ষিত থাকে, কিন্তু আধান প্রবাহের সময় কিছু শক্তি তাপ হয়ে যায়।'
  detail: |-
    $V = \frac{2 \times 100}{2 + 3} = 40$ V
    $U_1 = \frac{1}{2} \times 2 \times 100^2$ μJ = 10 mJ
    $U_2 = \frac{1}{2} \times 5 \times 40^2$ μJ = 4 mJ
    $U_1 - U_2 = 6$ mJ
  en:
    text: 'A 2 μF capacitor at 100 V is connected in parallel with an uncharged 3 μF one. How much energy is lost?'
    explanation: 'Charge is conserved, but some energy turns to heat as it flows.'
    detail: |-
      $V = \frac{2 \times 100}{2 + 3} = 40$ V
      $U_1 = \frac{1}{2} \times 2 \times 100^2$ μJ = 10 mJ
      $U_2 = \frac{1}{2} \times 5 \times 40^2$ μJ = 4 mJ
      $U_1 - U_2 = 6$ mJ
