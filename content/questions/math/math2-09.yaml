- id: math2-09-01
  difficulty: easy
  text: '24 m/s বেগে চলমান একটি গাড়ি 4 m/s² সুষম মন্দনে কত দূর গিয়ে থামবে?'
  options: ['36 m', '96 m', '72 m', '144 m']
  answer: C
  explanation: 'শেষবেগ শূন্য, তাই $u^2 = 2fs$।'
  detail: '$s = \frac{24^2}{2 \times 4} = 72$'
  en:
    text: 'A car at 24 m/s slows uniformly at 4 m/s². How far does it go before stopping?'
    explanation: 'The final velocity is zero, so $u^2 = 2fs$.'
    detail: '$s = \frac{24^2}{2 \times 4} = 72$'

- id: math2-09-02
  difficulty: easy
  text: 'একটি বল 35 m/s বেগে খাড়া উপরে ছোড়া হলো। কতক্ষণ পর এটি নিক্ষেপ বিন্দুতে ফিরবে? (g = 10 m/s²)'
  options: ['14 s', '5 s', '3.5 s', '7 s']
  answer: D
  explanation: 'উঠতে u/g সময় লাগে, নামতেও ততটাই।'
  detail: '$T = \frac{2 \times 35}{10} = 7$'
  en:
    text: 'A ball is thrown straight up at 35 m/s. After how long is it back at the start? (g = 10 m/s²)'
    explanation: 'It takes u/g to rise and as long again to fall.'
    detail: '$T = \frac{2 \times 35}{10} = 7$'

- id: math2-09-03
  difficulty: easy
  text: 'একই বেগে 25° কোণে এবং আর কোন কোণে নিক্ষেপ করলে অনুভূমিক পাল্লা সমান হবে?'
  options: ['65°', '50°', '45°', '75°']
  answer: A
  explanation: 'পাল্লা sin 2α-এর সমানুপাতিক, আর পূরক কোণ দুটির জন্য sin 2α সমান।'
  en:
    text: 'At the same speed, which other angle of projection gives the same horizontal range as 25°?'
    explanation: 'The range is proportional to sin 2α, which is the same for complementary angles.'

- id: math2-09-04
  difficulty: easy
  text: 'একটি গাড়ি পূর্ব দিকে 36 km/h ও আরেকটি উত্তর দিকে 48 km/h বেগে চলছে। একটির সাপেক্ষে অন্যটির বেগের মান কত?'
  options: ['42 km/h', '12 km/h', '84 km/h', '60 km/h']
  answer: D
  explanation: 'আপেক্ষিক বেগ হলো বেগ দুটির ভেক্টর বিয়োগফল, আর এরা পরস্পর লম্ব।'
  detail: '$\sqrt{36^2 + 48^2} = 60$'
  en:
    text: 'One car goes east at 36 km/h and another north at 48 km/h. What is their relative speed?'
    explanation: 'Relative velocity is the vector difference, and these two are perpendicular.'
    detail: '$\sqrt{36^2 + 48^2} = 60$'

- id: math2-09-05
  difficulty: medium
  text: 'চিত্রে একটি কণার বেগ-সময় লেখ দেখানো হলো। কণাটি মোট কত দূরত্ব অতিক্রম করে?'
  options: ['144 m', '168 m', '84 m', '120 m']
  answer: D
  explanation: 'বেগ-সময় লেখের নিচের ক্ষেত্রফলই দূরত্ব; এখানে তা একটি ট্রাপিজিয়াম।'
  detail: '$\frac{1}{2}(14 + 6) \times 12 = 120$'
  figure: math2-09-05.svg
  en:
    text: 'The figure shows a particle’s velocity-time graph. How far does it travel in all?'
    explanation: 'The distance is the area under the graph, here a trapezium.'
    detail: '$\frac{1}{2}(14 + 6) \times 12 = 120$'

- id: math2-09-06
  difficulty: medium
  text: 'স্থির পানিতে একটি নৌকার বেগ 10 km/h এবং স্রোতের বেগ 6 km/h। 2 km চওড়া নদী পার হয়ে ঠিক বিপরীত বিন্দুতে পৌঁছাতে কত মিনিট লাগবে?'
  options: ['12', '15', '20', '30']
  answer: B
  explanation: 'নৌকার বেগের একটি উপাংশ স্রোত কাটাতে খরচ হয়; বাকি লম্ব উপাংশে নদী পার হয়।'
  detail: |-
    $\sqrt{10^2 - 6^2} = 8$
    $t = \frac{2}{8} \times 60 = 15$
  en:
    text: 'A boat does 10 km/h in still water and the current is 6 km/h. How many minutes does it take to reach the point directly across a river 2 km wide?'
    explanation: 'One component of the boat’s velocity cancels the current, and the other carries it across.'
    detail: |-
      $\sqrt{10^2 - 6^2} = 8$
      $t = \frac{2}{8} \times 60 = 15$

- id: math2-09-07
  difficulty: medium
  text: '45 m উঁচু ছাদ থেকে একটি বল 8 m/s বেগে অনুভূমিকভাবে ছোড়া হলো। এটি দালানের গোড়া থেকে কত দূরে ভূমিতে পড়বে? (g = 10 m/s²)'
  options: ['24 m', '12 m', '72 m', '36 m']
  answer: A
  explanation: 'উল্লম্ব আদিবেগ শূন্য বলে পতনকাল কেবল উচ্চতা থেকে আসে; অনুভূমিক বেগ ধ্রুব।'
  detail: |-
    $45 = 5t^2 \Rightarrow t = 3$
    $x = 8 \times 3 = 24$
  en:
    text: 'A ball is thrown horizontally at 8 m/s from a roof 45 m high. How far from the foot of the building does it land? (g = 10 m/s²)'
    explanation: 'With no initial vertical velocity the height alone fixes the time, and the horizontal velocity is constant.'
    detail: |-
      $45 = 5t^2 \Rightarrow t = 3$
      $x = 8 \times 3 = 24$

- id: math2-09-08
  difficulty: medium
  text: 'সরলরেখায় চলমান কণার সরণ $s = t^3 - 6t^2 + 15t$ (মিটার ও সেকেন্ডে)। ত্বরণ যখন শূন্য, তখন বেগ কত?'
  options: ['15 m/s', '3 m/s', '14 m/s', '2 m/s']
  answer: B
  explanation: 'সরণের প্রথম অন্তরজ বেগ এবং দ্বিতীয় অন্তরজ ত্বরণ।'
  detail: |-
    $v = 3t^2 - 12t + 15$
    $6t - 12 = 0 \Rightarrow t = 2$
    $v = 12 - 24 + 15 = 3$
  en:
    text: 'A particle on a line has displacement $s = t^3 - 6t^2 + 15t$ (metres, seconds). What is its velocity when its acceleration is zero?'
    explanation: 'Velocity is the first derivative of displacement and acceleration the second.'
    detail: |-
      $v = 3t^2 - 12t + 15$
      $6t - 12 = 0 \Rightarrow t = 2$
      $v = 12 - 24 + 15 = 3$

- id: math2-09-09
  difficulty: medium
  text: |-
    বায়ুর বাধা না থাকলে তির্যকভাবে উপরে নিক্ষিপ্ত প্রক্ষেপকের—
    i. সর্বোচ্চ বিন্দুতে বেগ শূন্য
    ii. গতিপথ পরাবৃত্ত
    iii. ত্বরণ সর্বত্র একই
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: C
  explanation: 'ত্বরণ সর্বদা নিচের দিকে g, তাই পথ পরাবৃত্ত। সর্বোচ্চ বিন্দুতে কেবল উল্লম্ব বেগ শূন্য; অনুভূমিক বেগ থেকে যায়।'
  en:
    text: |-
      For a projectile thrown obliquely upward with no air resistance:
      i. the velocity at the top is zero
      ii. the path is a parabola
      iii. the acceleration is the same throughout
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'The acceleration is always g downward, giving a parabola. Only the vertical velocity is zero at the top; the horizontal remains.'

- id: math2-09-10
  difficulty: hard
  text: '10 m/s বেগে খাড়া উপরে উঠতে থাকা বেলুন থেকে একটি পাথর ছেড়ে দিলে তা 6 s পরে ভূমিতে পড়ে। ছাড়ার সময় বেলুন কত উঁচুতে ছিল? (g = 10 m/s²)'
  options: ['120 m', '180 m', '240 m', '125 m']
  answer: A
  explanation: 'ছাড়ার মুহূর্তে পাথরের বেগ বেলুনের বেগের সমান ও ঊর্ধ্বমুখী, শূন্য নয়।'
  detail: |-
    $h = -ut + \frac{1}{2}gt^2$
    $= -60 + 180 = 120$
  en:
    text: 'A stone released from a balloon rising at 10 m/s lands 6 s later. How high was the balloon at release? (g = 10 m/s²)'
    explanation: 'At release the stone has the balloon’s upward velocity, not zero.'
    detail: |-
      $h = -ut + \frac{1}{2}gt^2$
      $= -60 + 180 = 120$

- id: math2-09-11
  difficulty: hard
  text: 'একটি গুলি কাঠে 7 cm ঢুকে এক-চতুর্থাংশ বেগ হারায়। মন্দন সুষম হলে গুলিটি আর কত দূর ঢুকবে?'
  options: ['12 cm', '21 cm', '9 cm', '16 cm']
  answer: C
  explanation: 'সুষম মন্দনে দূরত্ব বেগের বর্গের হ্রাসের সমানুপাতিক, বেগের হ্রাসের নয়।'
  detail: |-
    $u^2 - \frac{9}{16}u^2 = 2f \times 7$
    $\frac{9}{16}u^2 = 2fx$
    $x = 9$
  en:
    text: 'A bullet loses a quarter of its speed in 7 cm of wood. With uniform retardation, how much further does it go?'
    explanation: 'Under uniform retardation, distance is proportional to the fall in the square of the speed, not in the speed.'
    detail: |-
      $u^2 - \frac{9}{16}u^2 = 2f \times 7$
      $\frac{9}{16}u^2 = 2fx$
      $x = 9$
