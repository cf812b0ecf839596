- id: chem1-02-01
  difficulty: easy
  text: 'ভূমি অবস্থায় $\ce{Cr}$ (Z = 24)-এর ইলেকট্রন বিন্যাস কোনটি?'
  options: ['$[\mathrm{Ar}]\,3d^6 4s^0$', '$[\mathrm{Ar}]\,3d^4 4s^2$', '$[\mathrm{Ar}]\,3d^3 4s^2 4p^1$', '$[\mathrm{Ar}]\,3d^5 4s^1$']
  answer: D
  explanation: 'অর্ধপূর্ণ d উপস্তর বেশি স্থিতিশীল, তাই 4s-এর একটি ইলেকট্রন 3d-তে যায়।'
  en:
    text: 'What is the ground-state configuration of $\ce{Cr}$ (Z = 24)?'
    explanation: 'A half-filled d subshell is more stable, so one 4s electron moves to 3d.'

- id: chem1-02-02
  difficulty: easy
  text: 'কোন অরবিটাল অসম্ভব?'
  options: ['4f', '2p', '3d', '3f']
  answer: D
  explanation: '$l$-এর সর্বোচ্চ মান $n - 1$। f-এর $l = 3$, তাই $n$ অন্তত 4 হতে হয়।'
  en:
    text: 'Which orbital cannot exist?'
    explanation: '$l$ is at most $n - 1$. For f, $l = 3$, so $n$ must be at least 4.'

- id: chem1-02-03
  difficulty: easy
  text: 'হাইড্রোজেন বর্ণালির কোন সিরিজের রেখা দৃশ্যমান অঞ্চলে দেখা যায়?'
  options: ['লাইম্যান', 'বামার', 'ব্র্যাকেট', 'প্যাশ্চেন']
  answer: B
  explanation: '$n = 2$ স্তরে ফেরা ইলেকট্রন দৃশ্যমান আলো দেয়; $n = 1$-এ ফিরলে অতিবেগুনি, $n \ge 3$-এ ফিরলে অবলোহিত।'
  en:
    text: 'Which hydrogen series has lines in the visible region?'
    options: ['Lyman', 'Balmer', 'Brackett', 'Paschen']
    explanation: 'Falls to $n = 2$ give visible light; those to $n = 1$ give ultraviolet, and to $n \ge 3$ infrared.'

- id: chem1-02-04
  difficulty: easy
  text: 'জাল নোট শনাক্ত করতে কোন রশ্মির প্রতিপ্রভা কাজে লাগানো হয়?'
  options: ['মাইক্রোওয়েভ', 'গামা', 'অতিবেগুনি', 'বেতার তরঙ্গ']
  answer: C
  explanation: 'আসল নোটের বিশেষ কালি অতিবেগুনি রশ্মি শুষে দৃশ্যমান আলো ছাড়ে।'
  en:
    text: 'Fluorescence under which radiation reveals a forged banknote?'
    options: ['Microwaves', 'Gamma', 'Ultraviolet', 'Radio waves']
    explanation: 'The special ink of a genuine note absorbs ultraviolet and emits visible light.'

- id: chem1-02-05
  difficulty: easy
  text: 'কোন জোড়াটি পরস্পরের আইসোটোন?'
  options: ['$\ce{^{12}_{6}C}$, $\ce{^{14}_{6}C}$', '$\ce{^{14}_{6}C}$, $\ce{^{14}_{7}N}$', '$\ce{^{14}_{6}C}$, $\ce{^{16}_{8}O}$', '$\ce{^{14}_{7}N}$, $\ce{^{16}_{8}O}$']
  answer: C
  explanation: 'আইসোটোনের নিউট্রন সংখ্যা সমান: $14 - 6 = 16 - 8 = 8$।'
  en:
    text: 'Which pair are isotones?'
    explanation: 'Isotones have equal neutron numbers: $14 - 6 = 16 - 8 = 8$.'

- id: chem1-02-06
  difficulty: medium
  text: '$\ce{Fe^3+}$ আয়নে (Z = 26) অযুগ্ম ইলেকট্রন কয়টি?'
  options: ['1', '5', '3', '4']
  answer: B
  explanation: 'আগে 4s-এর দুটি, পরে 3d-এর একটি ইলেকট্রন যায়; থাকে $3d^5$, যার সবই অযুগ্ম।'
  en:
    text: 'How many unpaired electrons has the $\ce{Fe^3+}$ ion (Z = 26)?'
    explanation: 'Both 4s electrons leave first, then one 3d, leaving $3d^5$ with all five unpaired.'

- id: chem1-02-07
  difficulty: medium
  text: 'আউফবাউ নীতি অনুসারে কোন অরবিটালে ইলেকট্রন সবার আগে প্রবেশ করে?'
  options: ['4f', '4p', '5s', '4d']
  answer: B
  explanation: '$(n + l)$ কম হলে আগে পূর্ণ হয়; সমান হলে যার $n$ কম। 4p ও 5s দুটিরই $n + l = 5$, তবে 4p-এর $n$ কম।'
  en:
    text: 'By the Aufbau principle, which of these fills first?'
    explanation: 'Lower $(n + l)$ fills first, and a tie goes to lower $n$. Both 4p and 5s have $n + l = 5$.'

- id: chem1-02-08
  difficulty: medium
  text: 'চিত্রের পেপার ক্রোমাটোগ্রামে Q উপাদানের $R_f$ কত? স্কেল cm-এ; O সূচনা রেখা, F দ্রাবকের শেষ সীমা।'
  options: ['0.78', '0.25', '0.67', '0.75']
  answer: D
  explanation: 'দুটি দূরত্বই সূচনা রেখা থেকে মাপতে হয়, কাগজের প্রান্ত থেকে নয়।'
  detail: '$R_f = \frac{7 - 1}{9 - 1} = 0.75$'
  figure: chem1-02-08.svg
  en:
    text: 'What is $R_f$ of spot Q in this chromatogram? The scale is in cm; O is the start line and F the solvent front.'
    explanation: 'Both distances are measured from the start line, not from the edge of the paper.'
    detail: '$R_f = \frac{7 - 1}{9 - 1} = 0.75$'

- id: chem1-02-09
  difficulty: medium
  text: 'স্ফুটনাঙ্কে পৌঁছানোর আগেই বিয়োজিত হয় এমন পানিতে মিশ্রণীয় তরল কীভাবে বিশোধন করা হয়?'
  options: ['সাধারণ পাতন', 'নিম্নচাপ পাতন', 'আংশিক পাতন', 'ঊর্ধ্বপাতন']
  answer: B
  explanation: 'চাপ কমালে স্ফুটনাঙ্ক কমে, তাই গ্লিসারিনের মতো তরল না ভেঙেই বাষ্প হয়।'
  en:
    text: 'How is a water-miscible liquid that decomposes below its boiling point purified?'
    options: ['Simple distillation', 'Vacuum distillation', 'Fractional distillation', 'Sublimation']
    explanation: 'Lower pressure lowers the boiling point, so a liquid such as glycerol boils without breaking down.'

- id: chem1-02-10
  difficulty: medium
  text: |-
    $\ce{AgCl}$-এর সম্পৃক্ত দ্রবণে স্থির তাপমাত্রায় সামান্য $\ce{NaCl}$ দিলে—
    i. $\ce{AgCl}$-এর দ্রাব্যতা কমে
    ii. $\ce{Ag+}$-এর ঘনমাত্রা কমে
    iii. $K_{sp}$ কমে
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: A
  explanation: 'সমআয়ন $\ce{Cl-}$ সাম্যকে অধঃক্ষেপের দিকে সরায়। $K_{sp}$ শুধু তাপমাত্রার ওপর নির্ভর করে।'
  en:
    text: |-
      A little $\ce{NaCl}$ is added to saturated $\ce{AgCl}$ at constant temperature.
      i. The solubility of $\ce{AgCl}$ falls
      ii. The $\ce{Ag+}$ concentration falls
      iii. $K_{sp}$ falls
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'The common ion $\ce{Cl-}$ shifts the equilibrium towards the solid. $K_{sp}$ depends only on temperature.'

- id: chem1-02-11
  difficulty: medium
  text: 'বোর মডেলে চতুর্থ কক্ষপথে ইলেকট্রনের কৌণিক ভরবেগ কত?'
  options: ['$\frac{2h}{\pi}$', '$\frac{h}{2\pi}$', '$\frac{4h}{\pi}$', '$\frac{8h}{\pi}$']
  answer: A
  explanation: 'কৌণিক ভরবেগ $\frac{nh}{2\pi}$; এখানে $n = 4$।'
  en:
    text: 'In the Bohr model, what is the angular momentum in the fourth orbit?'
    explanation: 'Angular momentum is $\frac{nh}{2\pi}$, here with $n = 4$.'

- id: chem1-02-12
  difficulty: medium
  text: 'চিত্রে হাইড্রোজেন পরমাণুর কোন ধাপান্তরে বিকিরিত আলোর তরঙ্গদৈর্ঘ্য সবচেয়ে বেশি? (চিত্র স্কেল অনুযায়ী নয়।)'
  options: ['R', 'S', 'Q', 'P']
  answer: A
  explanation: 'শক্তির পার্থক্য যত কম, তরঙ্গদৈর্ঘ্য তত বেশি। ওপরের স্তরগুলো কাছাকাছি, তাই 4 → 3 ধাপে শক্তি সবচেয়ে কম।'
  figure: chem1-02-12.svg
  en:
    text: 'Which transition of the hydrogen atom shown emits the longest wavelength? (Not to scale.)'
    explanation: 'The smallest energy gap gives the longest wavelength. Upper levels lie close together, so 4 → 3 releases least.'

- id: chem1-02-13
  difficulty: hard
  text: 'বামার সিরিজের দীর্ঘতম তরঙ্গদৈর্ঘ্য কত? ($R_H$ রিডবার্গ ধ্রুবক)'
  options: ['$\frac{36}{5R_H}$', '$\frac{16}{3R_H}$', '$\frac{5}{36R_H}$', '$\frac{4}{R_H}$']
  answer: A
  explanation: 'সবচেয়ে কম শক্তির ধাপ 3 → 2 থেকে দীর্ঘতম তরঙ্গ আসে।'
  detail: |-
    $\frac{1}{\lambda} = R_H\left(\frac{1}{4} - \frac{1}{9}\right)$
    $\lambda = \frac{36}{5R_H}$
  en:
    text: 'What is the longest wavelength in the Balmer series? ($R_H$ is the Rydberg constant.)'
    explanation: 'The lowest-energy step, 3 → 2, gives the longest wave.'
    detail: |-
      $\frac{1}{\lambda} = R_H\left(\frac{1}{4} - \frac{1}{9}\right)$
      $\lambda = \frac{36}{5R_H}$

- id: chem1-02-14
  difficulty: hard
  text: 'একটি লবণের দ্রাব্যতা 80 °C-এ 60 এবং 30 °C-এ 35 (প্রতি 100 g পানিতে g)। 80 °C-এর 320 g সম্পৃক্ত দ্রবণ 30 °C-এ আনলে কত অনার্দ্র লবণ কেলাসিত হবে?'
  options: ['80 g', '25 g', '50 g', '70 g']
  answer: C
  explanation: 'দ্রাব্যতা দ্রাবকের ভরের হিসাবে দেওয়া, তাই আগে পানির ভর বের করতে হয়।'
  detail: |-
    পানি $= 320 \times \frac{100}{160} = 200$ g
    কেলাস $= 2 \times (60 - 35) = 50$ g
  en:
    text: 'A salt’s solubility is 60 at 80 °C and 35 at 30 °C (g per 100 g water). How much anhydrous salt separates when 320 g of saturated solution cools from 80 °C to 30 °C?'
    explanation: 'Solubility is per mass of solvent, so find the mass of water first.'
    detail: |-
      Water $= 320 \times \frac{100}{160} = 200$ g
      Crystals $= 2 \times (60 - 35) = 50$ g
