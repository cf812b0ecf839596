- id: phy1-01-01
  difficulty: easy
  text: 'নিচের কোনটি SI পদ্ধতির মৌলিক একক?'
  options: ['নিউটন', 'ভোল্ট', 'কুলম্ব', 'অ্যাম্পিয়ার']
  answer: D
  explanation: 'তড়িৎ প্রবাহ সাতটি মৌলিক রাশির একটি। কুলম্ব লব্ধ একক: 1 C = 1 A s।'
  en:
    text: 'Which of these is an SI base unit?'
    options: ['Newton', 'Volt', 'Coulomb', 'Ampere']
    explanation: 'Electric current is one of the seven base quantities. The coulomb is derived: 1 C = 1 A s.'

- id: phy1-01-02
  difficulty: easy
  text: '0.004050 সংখ্যাটিতে তাৎপর্যপূর্ণ অঙ্ক কয়টি?'
  options: ['4', '6', '7', '3']
  answer: A
  explanation: 'শুরুর শূন্যগুলো শুধু দশমিকের স্থান বোঝায়; মাঝের ও দশমিকের পরে শেষের শূন্য তাৎপর্যপূর্ণ।'
  en:
    text: 'How many significant figures does 0.004050 have?'
    explanation: 'Leading zeros only place the decimal point. Zeros in the middle, and trailing zeros after the point, count.'

- id: phy1-01-03
  difficulty: easy
  text: 'আলোকবর্ষ কোন রাশির একক?'
  options: ['সময়', 'দূরত্ব', 'দীপন তীব্রতা', 'দ্রুতি']
  answer: B
  explanation: 'শূন্যস্থানে আলো এক বছরে যে দূরত্ব যায় সেটিই এক আলোকবর্ষ, প্রায় $9.46 \times 10^{15}$ m।'
  en:
    text: 'The light year is a unit of which quantity?'
    options: ['Time', 'Distance', 'Luminous intensity', 'Speed']
    explanation: 'It is the distance light travels in a vacuum in a year, about $9.46 \times 10^{15}$ m.'

- id: phy1-01-04
  difficulty: easy
  text: 'বারবার পাঠ নিয়ে গড় করলে কোন ত্রুটি কমে?'
  options: ['ভুল দাগাঙ্কনের ত্রুটি', 'নিয়মিত ত্রুটি', 'শূন্য ত্রুটি', 'এলোমেলো ত্রুটি']
  answer: D
  explanation: 'এলোমেলো ত্রুটি কখনো বেশি, কখনো কম পাঠ দেয়, তাই গড়ে কাটাকাটি হয়। অন্যগুলো প্রতিবার একই দিকে থাকে।'
  en:
    text: 'Which error is reduced by averaging many readings?'
    options: ['Calibration error', 'Systematic error', 'Zero error', 'Random error']
    explanation: 'Random errors fall on both sides and cancel in a mean. The others push every reading the same way.'

- id: phy1-01-05
  difficulty: medium
  text: 'প্ল্যাঙ্ক ধ্রুবকের মাত্রা কোন রাশির মাত্রার সমান?'
  options: ['ঘূর্ণন গতিশক্তি', 'কৌণিক ভরবেগ', 'রৈখিক ভরবেগ', 'জড়তার ভ্রামক']
  answer: B
  explanation: '$h = E/f$ এর মাত্রা $ML^2T^{-1}$; $mvr$ এর মাত্রাও তাই।'
  en:
    text: 'Planck’s constant has the dimensions of which quantity?'
    options: ['Rotational kinetic energy', 'Angular momentum', 'Linear momentum', 'Moment of inertia']
    explanation: '$h = E/f$ has dimensions $ML^2T^{-1}$, and so does $mvr$.'

- id: phy1-01-06
  difficulty: medium
  text: 'প্রধান স্কেলের ক্ষুদ্রতম ভাগ 1 mm। ভার্নিয়ারের 25 ভাগ প্রধান স্কেলের 24 ভাগের সমান হলে ভার্নিয়ার ধ্রুবক কত?'
  options: ['0.96 mm', '0.4 mm', '0.04 mm', '0.25 mm']
  answer: C
  explanation: 'ভার্নিয়ার ধ্রুবক হলো প্রধান স্কেলের এক ভাগ ও ভার্নিয়ারের এক ভাগের পার্থক্য।'
  detail: '$1 - \frac{24}{25} = 0.04$ mm'
  en:
    text: 'A main scale has 1 mm divisions, and 25 vernier divisions equal 24 of them. What is the vernier constant?'
    explanation: 'The vernier constant is one main division less one vernier division.'
    detail: '$1 - \frac{24}{25} = 0.04$ mm'

- id: phy1-01-07
  difficulty: medium
  text: '$x = at + bt^3$ সমীকরণে x দূরত্ব ও t সময়। b-এর মাত্রা কোনটি?'
  options: ['$L^{-1}T^{3}$', '$LT^{-2}$', '$LT^{3}$', '$LT^{-3}$']
  answer: D
  explanation: 'সমীকরণের প্রতিটি পদের মাত্রা সমান, তাই $bt^3$ এর মাত্রা দৈর্ঘ্যের মাত্রা।'
  en:
    text: 'In $x = at + bt^3$, x is a distance and t a time. What are the dimensions of b?'
    explanation: 'Every term of an equation has the same dimensions, so $bt^3$ is a length.'

- id: phy1-01-08
  difficulty: medium
  text: 'একটি দণ্ডের দৈর্ঘ্য (25.0 ± 0.5) cm। শতকরা ত্রুটি কত?'
  options: ['0.5%', '5%', '2%', '4%']
  answer: C
  explanation: 'শতকরা ত্রুটি হলো পরম ত্রুটি ও পরিমাপকৃত মানের অনুপাতের 100 গুণ।'
  detail: '$\frac{0.5}{25} \times 100\% = 2\%$'
  en:
    text: 'A rod measures (25.0 ± 0.5) cm. What is the percentage error?'
    explanation: 'Percentage error is the absolute error as a percentage of the measured value.'
    detail: '$\frac{0.5}{25} \times 100\% = 2\%$'

- id: phy1-01-09
  difficulty: medium
  text: |-
    মাত্রা একই—
    i. কাজ ও টর্কের
    ii. চাপ ও পীড়নের
    iii. বল ও পৃষ্ঠটানের
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: A
  explanation: 'কাজ ও টর্ক দুটিই বল × দৈর্ঘ্য; চাপ ও পীড়ন দুটিই বল ÷ ক্ষেত্রফল। পৃষ্ঠটান হলো বল ÷ দৈর্ঘ্য।'
  en:
    text: |-
      These share their dimensions:
      i. work and torque
      ii. pressure and stress
      iii. force and surface tension
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Work and torque are force × length, and pressure and stress are force ÷ area. Surface tension is force ÷ length.'

- id: phy1-01-10
  difficulty: hard
  text: 'স্ফেরোমিটারের দুই পায়ের গড় দূরত্ব 6 cm। একটি উত্তল তলে স্ক্রুর উচ্চতা 0.2 cm হলে বক্রতার ব্যাসার্ধ কত?'
  options: ['60.1 cm', '30.1 cm', '15.1 cm', '90.1 cm']
  answer: B
  explanation: 'তিন পা সমবাহু ত্রিভুজ গঠন করে, যার জ্যামিতি থেকে $R = d^2/6h + h/2$।'
  detail: |-
    $R = \frac{6^2}{6 \times 0.2} + \frac{0.2}{2}$
    $= 30 + 0.1 = 30.1$ cm
  en:
    text: 'A spherometer’s legs are 6 cm apart. On a convex surface its screw is raised by 0.2 cm. What is the radius of curvature?'
    explanation: 'The legs form an equilateral triangle, whose geometry gives $R = d^2/6h + h/2$.'
    detail: |-
      $R = \frac{6^2}{6 \times 0.2} + \frac{0.2}{2}$
      $= 30 + 0.1 = 30.1$ cm

- id: phy1-01-11
  difficulty: hard
  text: 'একটি পদ্ধতিতে ভরের একক 2 kg, দৈর্ঘ্যের একক 3 m ও সময়ের একক 0.5 s। এতে শক্তির একক কত জুল?'
  options: ['72', '36', '4.5', '24']
  answer: A
  explanation: 'শক্তির মাত্রায় প্রতিটি নতুন একক বসালে শক্তির নতুন একক পাওয়া যায়।'
  detail: |-
    $[E] = ML^2T^{-2}$
    $\frac{2 \times 3^2}{0.5^2} = 72$ J
  en:
    text: 'In a system the unit of mass is 2 kg, of length 3 m and of time 0.5 s. How many joules is its unit of energy?'
    explanation: 'Put each new unit into the dimensions of energy.'
    detail: |-
      $[E] = ML^2T^{-2}$
      $\frac{2 \times 3^2}{0.5^2} = 72$ J
