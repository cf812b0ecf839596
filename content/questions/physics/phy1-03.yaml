- id: phy1-03-01
  difficulty: medium
  text: 'চিত্রে একটি গাড়ির বেগ-সময় লেখ দেখানো হয়েছে। 10 s-এ গাড়িটি কত দূরত্ব অতিক্রম করে?'
  options: ['84 m', '60 m', '120 m', '72 m']
  answer: A
  explanation: 'বেগ-সময় লেখের নিচের ক্ষেত্রফলই দূরত্ব; এখানে ক্ষেত্রটি একটি ট্রাপিজিয়াম।'
  detail: |-
    $s = \frac{1}{2}(10 + 4) \times 12$
    $= 84$ m
  figure: phy1-03-01.svg
  en:
    text: 'The figure is a car’s velocity-time graph. How far does it travel in the 10 s?'
    explanation: 'Distance is the area under a velocity-time graph, which here is a trapezium.'
    detail: |-
      $s = \frac{1}{2}(10 + 4) \times 12$
      $= 84$ m

- id: phy1-03-02
  difficulty: easy
  text: 'সরণ-সময় লেখের কোনো বিন্দুতে স্পর্শকের ঢাল কী নির্দেশ করে?'
  options: ['গড় ত্বরণ', 'মোট দূরত্ব', 'তাৎক্ষণিক বেগ', 'তাৎক্ষণিক ত্বরণ']
  answer: C
  explanation: 'স্পর্শকের ঢাল $ds/dt$, অর্থাৎ ওই মুহূর্তে সরণের পরিবর্তনের হার।'
  en:
    text: 'What does the slope of the tangent to a displacement-time graph give?'
    options: ['Average acceleration', 'Total distance', 'Instantaneous velocity', 'Instantaneous acceleration']
    explanation: 'The slope is $ds/dt$, the rate of change of displacement at that instant.'

- id: phy1-03-03
  difficulty: easy
  text: 'বায়ুর বাধা না থাকলে তির্যকভাবে নিক্ষিপ্ত প্রাসের সর্বোচ্চ বিন্দুতে বেগ ও ত্বরণের মধ্যবর্তী কোণ কত?'
  options: ['180°', '90°', '0°', '45°']
  answer: B
  explanation: 'সর্বোচ্চ বিন্দুতে বেগ অনুভূমিক, আর অভিকর্ষজ ত্বরণ সব সময় খাড়া নিচের দিকে।'
  en:
    text: 'With no air resistance, what is the angle between velocity and acceleration at the top of an oblique projectile’s path?'
    explanation: 'At the top the velocity is horizontal, while gravity always acts straight down.'

- id: phy1-03-04
  difficulty: easy
  text: 'সমতল মাঠে 25° কোণে ছোড়া বলের পাল্লা, একই দ্রুতিতে আর কোন কোণে ছোড়া বলের পাল্লার সমান? (বায়ুর বাধা নেই)'
  options: ['50°', '75°', '45°', '65°']
  answer: D
  explanation: 'পাল্লা $\sin 2\theta$ এর সমানুপাতিক, তাই দুটি নিক্ষেপণ কোণের যোগফল 90° হলে পাল্লা সমান হয়।'
  en:
    text: 'On level ground, which other angle gives the same range as 25° at the same speed? (No air resistance)'
    explanation: 'Range is proportional to $\sin 2\theta$, so angles that add up to 90° share a range.'

- id: phy1-03-05
  difficulty: easy
  text: 'একটি বল 30 m/s বেগে খাড়া উপরে ছোড়া হলো। কতক্ষণ পর এটি নিক্ষেপ বিন্দুতে ফিরবে? (g = 10 m/s²)'
  options: ['3 s', '4.5 s', '6 s', '9 s']
  answer: C
  explanation: 'উঠতে $u/g$ সময় লাগে, নামতেও ঠিক ততটাই।'
  detail: '$T = \frac{2u}{g} = \frac{2 \times 30}{10} = 6$ s'
  en:
    text: 'A ball is thrown straight up at 30 m/s. When does it return to its starting point? (g = 10 m/s²)'
    explanation: 'It takes $u/g$ to rise and just as long to fall.'
    detail: '$T = \frac{2u}{g} = \frac{2 \times 30}{10} = 6$ s'

- id: phy1-03-06
  difficulty: medium
  text: 'একটি বাস পথের প্রথম অর্ধেক 30 km/h ও বাকি অর্ধেক 70 km/h দ্রুতিতে যায়। গড় দ্রুতি কত?'
  options: ['46 km/h', '40 km/h', '50 km/h', '42 km/h']
  answer: D
  explanation: 'ধীর অংশে সময় বেশি লাগে, তাই গড় দ্রুতি দুই দ্রুতির সাধারণ গড়ের চেয়ে কম।'
  detail: |-
    $\bar{v} = \frac{2v_1v_2}{v_1 + v_2}$
    $= \frac{2 \times 30 \times 70}{100} = 42$ km/h
  en:
    text: 'A bus covers half its route at 30 km/h and the other half at 70 km/h. What is its average speed?'
    explanation: 'More time is spent on the slow half, so the average is below the simple mean.'
    detail: |-
      $\bar{v} = \frac{2v_1v_2}{v_1 + v_2}$
      $= \frac{2 \times 30 \times 70}{100} = 42$ km/h

- id: phy1-03-07
  difficulty: medium
  text: 'একটি কণার অবস্থান $x = 2t^3 - 3t^2 + 5$ (SI এককে)। t = 2 s-এ ত্বরণ কত?'
  options: ['9 m/s²', '18 m/s²', '24 m/s²', '12 m/s²']
  answer: B
  explanation: 'অবস্থানকে সময়ের সাপেক্ষে দুবার অন্তরীকরণ করলে ত্বরণ পাওয়া যায়।'
  detail: |-
    $v = 6t^2 - 6t$
    $a = 12t - 6 = 18$ m/s²
  en:
    text: 'A particle’s position is $x = 2t^3 - 3t^2 + 5$ in SI units. What is its acceleration at t = 2 s?'
    explanation: 'Acceleration is the second time derivative of position.'
    detail: |-
      $v = 6t^2 - 6t$
      $a = 12t - 6 = 18$ m/s²

- id: phy1-03-08
  difficulty: medium
  text: 'স্থির অবস্থা থেকে মুক্তভাবে পড়ন্ত বস্তু চতুর্থ সেকেন্ডে কত দূরত্ব অতিক্রম করে? (g = 10 m/s²)'
  options: ['40 m', '35 m', '45 m', '80 m']
  answer: B
  explanation: 'চতুর্থ সেকেন্ডের দূরত্ব হলো প্রথম 4 s ও প্রথম 3 s-এর দূরত্বের পার্থক্য।'
  detail: |-
    $h = \frac{1}{2}g(4^2 - 3^2)$
    $= 5 \times 7 = 35$ m
  shortcut: 'পরপর সেকেন্ডে দূরত্ব 5, 15, 25, 35 m।'
  en:
    text: 'How far does a body falling freely from rest travel in the fourth second? (g = 10 m/s²)'
    explanation: 'It is the distance fallen in 4 s less the distance fallen in 3 s.'
    detail: |-
      $h = \frac{1}{2}g(4^2 - 3^2)$
      $= 5 \times 7 = 35$ m
    shortcut: 'Successive seconds give 5, 15, 25, 35 m.'

- id: phy1-03-09
  difficulty: medium
  text: |-
    সুষম বৃত্তীয় গতিতে—
    i. দ্রুতি ধ্রুব থাকে
    ii. ত্বরণ কেন্দ্রের দিকে ক্রিয়া করে
    iii. রৈখিক বেগ ধ্রুব থাকে
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: A
  explanation: 'বেগের মান একই থাকলেও দিক অবিরত বদলায়; এই পরিবর্তনই কেন্দ্রমুখী ত্বরণ।'
  en:
    text: |-
      In uniform circular motion:
      i. the speed is constant
      ii. the acceleration points to the centre
      iii. the linear velocity is constant
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'The velocity keeps its size but keeps changing direction, and that change is the centripetal acceleration.'

- id: phy1-03-10
  difficulty: hard
  text: 'একটি প্রাসের গতিপথ $y = 2x - \frac{x^2}{20}$ (মিটারে; $y$ উল্লম্ব)। এর সর্বোচ্চ উচ্চতা কত?'
  options: ['40 m', '30 m', '20 m', '10 m']
  answer: C
  explanation: 'সর্বোচ্চ বিন্দুতে গতিপথের ঢাল শূন্য।'
  detail: |-
    $\frac{dy}{dx} = 2 - \frac{x}{10} = 0$
    $x = 20$ m
    $H = 40 - 20 = 20$ m
  en:
    text: 'A projectile follows $y = 2x - \frac{x^2}{20}$, in metres with $y$ vertical. What is its greatest height?'
    explanation: 'At the highest point the path has zero slope.'
    detail: |-
      $\frac{dy}{dx} = 2 - \frac{x}{10} = 0$
      $x = 20$ m
      $H = 40 - 20 = 20$ m

- id: phy1-03-11
  difficulty: hard
  text: '10 m/s সমবেগে ঊর্ধ্বগামী বেলুন থেকে 75 m উচ্চতায় একটি থলে ছেড়ে দেওয়া হলো। কতক্ষণ পর এটি মাটিতে পড়বে? (g = 10 m/s²)'
  options: ['3 s', '7.5 s', '4 s', '5 s']
  answer: D
  explanation: 'ছাড়ার মুহূর্তে থলেটির বেলুনের সমান ঊর্ধ্বমুখী বেগ থাকে, তাই এটি আগে কিছুটা ওঠে।'
  detail: |-
    $75 = -10t + 5t^2$
    $(t - 5)(t + 3) = 0$
    $t = 5$ s
  en:
    text: 'A bag is released at a height of 75 m from a balloon rising steadily at 10 m/s. When does it reach the ground? (g = 10 m/s²)'
    explanation: 'The bag starts with the balloon’s upward velocity, so it rises before it falls.'
    detail: |-
      $75 = -10t + 5t^2$
      $(t - 5)(t + 3) = 0$
      $t = 5$ s
