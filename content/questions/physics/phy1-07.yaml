- id: phy1-07-01
  difficulty: medium
  text: 'চিত্রে একটি তারের পীড়ন (stress) বনাম বিকৃতি (strain) লেখ দেওয়া আছে। ইয়ং-এর গুণাঙ্ক কত?'
  options: ['560 GPa', '35 GPa', '70 GPa', '140 GPa']
  answer: C
  explanation: 'পীড়ন-বিকৃতি লেখের সরল অংশের ঢালই ইয়ং-এর গুণাঙ্ক।'
  detail: |-
    $Y = \frac{140 \times 10^6}{2 \times 10^{-3}}$
    $= 7 \times 10^{10}$ Pa = 70 GPa
  figure: phy1-07-01.svg
  en:
    text: 'The figure is a wire’s stress-strain graph. What is its Young’s modulus?'
    explanation: 'Young’s modulus is the slope of the straight part of the stress-strain graph.'
    detail: |-
      $Y = \frac{140 \times 10^6}{2 \times 10^{-3}}$
      $= 7 \times 10^{10}$ Pa = 70 GPa

- id: phy1-07-02
  difficulty: easy
  text: 'মুক্ত অবস্থায় তরলের ছোট ফোঁটা গোলাকার হয় কোন ধর্মের জন্য?'
  options: ['স্থিতিস্থাপকতা', 'প্লবতা', 'সান্দ্রতা', 'পৃষ্ঠটান']
  answer: D
  explanation: 'পৃষ্ঠটান পৃষ্ঠের ক্ষেত্রফল কমাতে চায়, আর নির্দিষ্ট আয়তনে গোলকের ক্ষেত্রফলই সবচেয়ে কম।'
  en:
    text: 'Which property makes a small free drop of liquid spherical?'
    options: ['Elasticity', 'Buoyancy', 'Viscosity', 'Surface tension']
    explanation: 'Surface tension shrinks the surface, and a sphere has the least area for its volume.'

- id: phy1-07-03
  difficulty: easy
  text: 'তাপমাত্রা বাড়লে সাধারণত সান্দ্রতার কী হয়?'
  options: ['তরলে কমে, গ্যাসে বাড়ে', 'তরল ও গ্যাস উভয়ে বাড়ে', 'তরল ও গ্যাস উভয়ে কমে', 'তরলে বাড়ে, গ্যাসে কমে']
  answer: A
  explanation: 'তাপে তরলের আন্তঃআণবিক আকর্ষণের প্রভাব কমে; গ্যাসে দ্রুততর অণু স্তরগুলোর মধ্যে বেশি ভরবেগ বিনিময় করে।'
  en:
    text: 'What usually happens to viscosity as temperature rises?'
    options: ['Falls in liquids, rises in gases', 'Rises in both liquids and gases', 'Falls in both liquids and gases', 'Rises in liquids, falls in gases']
    explanation: 'Heat loosens a liquid’s cohesion, while faster gas molecules carry more momentum between layers.'

- id: phy1-07-04
  difficulty: easy
  text: 'একটি তার কেটে অর্ধেক করলে এর ইয়ং-এর গুণাঙ্ক কী হয়?'
  options: ['চার গুণ হয়', 'একই থাকে', 'দ্বিগুণ হয়', 'অর্ধেক হয়']
  answer: B
  explanation: 'ইয়ং-এর গুণাঙ্ক উপাদানের ধর্ম; তারের দৈর্ঘ্য বা প্রস্থচ্ছেদের উপর নির্ভর করে না।'
  en:
    text: 'What happens to a wire’s Young’s modulus when it is cut in half?'
    options: ['It becomes four times', 'It is unchanged', 'It doubles', 'It halves']
    explanation: 'It is a property of the material, not of the wire’s length or thickness.'

- id: phy1-07-05
  difficulty: easy
  text: 'সান্দ্রতা গুণাঙ্কের SI একক কোনটি?'
  options: ['N/m', 'Pa/s', 'Pa s', 'N s/m']
  answer: C
  explanation: '$F = \eta A\,dv/dx$ থেকে $\eta$ = পীড়ন ÷ বেগের নতি, যার একক Pa s।'
  en:
    text: 'What is the SI unit of the coefficient of viscosity?'
    explanation: 'From $F = \eta A\,dv/dx$, $\eta$ is stress ÷ velocity gradient, in Pa s.'

- id: phy1-07-06
  difficulty: medium
  text: 'একটি কৈশিক নলে পানি 6 cm ওঠে। একই উপাদানের তিন গুণ ব্যাসার্ধের নলে কত উঠবে?'
  options: ['18 cm', '0.67 cm', '6 cm', '2 cm']
  answer: D
  explanation: 'পৃষ্ঠটানের বল পরিধির সাথে, কিন্তু স্তম্ভের ওজন ক্ষেত্রফলের সাথে বাড়ে; তাই $hr$ ধ্রুব।'
  detail: '$h = 6/3 = 2$ cm'
  en:
    text: 'Water rises 6 cm in a capillary tube. How high does it rise in one of the same material and three times the radius?'
    explanation: 'The pull grows with the circumference but the column’s weight with the area, so $hr$ is constant.'
    detail: '$h = 6/3 = 2$ cm'

- id: phy1-07-07
  difficulty: medium
  text: 'একটি তারের দৈর্ঘ্য 0.2% বাড়লে ব্যাস 0.06% কমে। পয়সনের অনুপাতের মান কত?'
  options: ['3.3', '0.3', '0.15', '0.12']
  answer: B
  explanation: 'পয়সনের অনুপাত হলো পার্শ্ব বিকৃতি ও দৈর্ঘ্য বিকৃতির অনুপাত।'
  detail: '$\sigma = \frac{0.06}{0.2} = 0.3$'
  en:
    text: 'A wire’s diameter shrinks by 0.06% when its length grows by 0.2%. What is the size of Poisson’s ratio?'
    explanation: 'Poisson’s ratio is lateral strain over longitudinal strain.'
    detail: '$\sigma = \frac{0.06}{0.2} = 0.3$'

- id: phy1-07-08
  difficulty: medium
  text: 'স্থিতিস্থাপক সীমার মধ্যে টান শূন্য থেকে ধীরে 300 N করায় একটি তার 4 mm বাড়ল। সঞ্চিত শক্তি কত?'
  options: ['0.6 J', '0.3 J', '1.2 J', '600 J']
  answer: A
  explanation: 'বল শূন্য থেকে সমহারে বাড়ে, তাই গড় বল শেষ বলের অর্ধেক।'
  detail: '$U = \frac{1}{2} \times 300 \times 0.004 = 0.6$ J'
  en:
    text: 'Within its elastic limit, a wire stretches 4 mm as the pull is slowly raised from zero to 300 N. What energy is stored?'
    explanation: 'The force grows evenly from zero, so its mean is half its final value.'
    detail: '$U = \frac{1}{2} \times 300 \times 0.004 = 0.6$ J'

- id: phy1-07-09
  difficulty: medium
  text: |-
    পরিষ্কার কাচ ও পারদের ক্ষেত্রে—
    i. স্পর্শ কোণ সূক্ষ্মকোণ
    ii. সংসক্তি বল আসঞ্জন বলের চেয়ে বড়
    iii. কৈশিক নলে পারদ নিচে নামে
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: C
  explanation: 'সংসক্তি প্রবল বলে পারদ কাচ ভেজায় না; স্পর্শ কোণ স্থূল হয় এবং নলে পারদ নেমে যায়।'
  en:
    text: |-
      For mercury on clean glass:
      i. the angle of contact is acute
      ii. cohesion is stronger than adhesion
      iii. mercury is depressed in a capillary tube
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Strong cohesion keeps mercury from wetting glass, so the angle is obtuse and the level drops.'

- id: phy1-07-10
  difficulty: hard
  text: '0.025 N/m পৃষ্ঠটানের সাবান দ্রবণে বুদবুদের ব্যাসার্ধ 1 cm থেকে 3 cm করতে পৃষ্ঠশক্তি কত বাড়ে?'
  options: ['$160\pi$ μJ', '$180\pi$ μJ', '$80\pi$ μJ', '$40\pi$ μJ']
  answer: A
  explanation: 'সাবানের বুদবুদের ভেতরে ও বাইরে দুটি পৃষ্ঠ, তাই ক্ষেত্রফল বৃদ্ধি দুবার গুনতে হয়।'
  detail: |-
    $\Delta A = 2 \times 4\pi(9 - 1) \times 10^{-4}$ m²
    $W = 0.025 \times 64\pi \times 10^{-4}$ J
    $= 160\pi$ μJ
  en:
    text: 'A soap bubble (surface tension 0.025 N/m) grows from radius 1 cm to 3 cm. By how much does its surface energy rise?'
    explanation: 'A soap bubble has an inner and an outer surface, so the added area counts twice.'
    detail: |-
      $\Delta A = 2 \times 4\pi(9 - 1) \times 10^{-4}$ m²
      $W = 0.025 \times 64\pi \times 10^{-4}$ J
      $= 160\pi$ μJ

- id: phy1-07-11
  difficulty: hard
  text: 'পানির আয়তন গুণাঙ্ক $2 \times 10^9$ Pa ও ঘনত্ব 1000 kg/m³। কত গভীরতায় পানির আয়তন পৃষ্ঠের তুলনায় 0.2% কমে? (g = 10 m/s²)'
  options: ['100 m', '400 m', '40 m', '4000 m']
  answer: B
  explanation: 'বাড়তি চাপ = আয়তন গুণাঙ্ক × আয়তন বিকৃতি; এই চাপ দেয় উপরের পানির স্তম্ভ।'
  detail: |-
    $P = 2 \times 10^9 \times 0.002$
    $= 4 \times 10^6$ Pa
    $h = \frac{P}{\rho g} = 400$ m
  en:
    text: 'Water has a bulk modulus of $2 \times 10^9$ Pa and a density of 1000 kg/m³. At what depth is its volume 0.2% less than at the surface? (g = 10 m/s²)'
    explanation: 'The extra pressure is bulk modulus × volume strain, and the water above supplies it.'
    detail: |-
      $P = 2 \times 10^9 \times 0.002$
      $= 4 \times 10^6$ Pa
      $h = \frac{P}{\rho g} = 400$ m
