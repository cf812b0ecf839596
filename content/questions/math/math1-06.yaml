- id: math1-06-01
  difficulty: easy
  text: '$\frac{7\pi}{12}$ রেডিয়ান সমান কত ডিগ্রি?'
  options: ['115°', '105°', '210°', '75°']
  answer: B
  explanation: 'π রেডিয়ান = 180°, তাই π-এর জায়গায় 180° বসালেই হয়।'
  detail: '$\frac{7 \times 180^\circ}{12} = 105^\circ$'
  en:
    text: 'How many degrees is $\frac{7\pi}{12}$ radians?'
    explanation: 'π radians is 180°, so put 180° in place of π.'
    detail: '$\frac{7 \times 180^\circ}{12} = 105^\circ$'

- id: math1-06-02
  difficulty: easy
  text: 'sin θ < 0 এবং tan θ > 0 হলে θ কোন চতুর্ভাগে?'
  options: ['দ্বিতীয়', 'চতুর্থ', 'প্রথম', 'তৃতীয়']
  answer: D
  explanation: 'sin ঋণাত্মক মানে কোটি ঋণাত্মক। তখন tan ধনাত্মক হতে হলে ভুজও ঋণাত্মক হতে হয়।'
  en:
    text: 'If sin θ < 0 and tan θ > 0, in which quadrant is θ?'
    options: ['Second', 'Fourth', 'First', 'Third']
    explanation: 'A negative sine means y is negative. For the tangent to be positive, x must be negative too.'

- id: math1-06-03
  difficulty: easy
  text: '$\tan 5x$ ফাংশনের মৌলিক পর্যায় কত?'
  options: ['$\frac{2\pi}{5}$', '$5\pi$', '$\frac{\pi}{5}$', '$\frac{\pi}{10}$']
  answer: C
  explanation: 'tan x-এর পর্যায় π। কোণ 5 গুণ দ্রুত বাড়লে পর্যায় 5 ভাগের এক ভাগ হয়।'
  en:
    text: 'What is the fundamental period of $\tan 5x$?'
    explanation: 'The period of tan x is π. An angle that grows 5 times as fast has a fifth of the period.'

- id: math1-06-04
  difficulty: easy
  text: 'বাস্তব θ-এর জন্য কোনটি সম্ভব **নয়**?'
  options: ['$\sec\theta = \frac{3}{5}$', '$\sin\theta = -\frac{2}{7}$', '$\tan\theta = \frac{9}{2}$', '$\cot\theta = -\frac{1}{8}$']
  answer: A
  explanation: '$|\cos\theta| \le 1$ বলে $|\sec\theta| \ge 1$। tan ও cot যেকোনো বাস্তব মান নিতে পারে।'
  en:
    text: 'Which is **not** possible for a real θ?'
    explanation: 'Since $|\cos\theta| \le 1$, we have $|\sec\theta| \ge 1$. Tangent and cotangent take every real value.'

- id: math1-06-05
  difficulty: medium
  text: 'চিত্রের লেখটি কোন ফাংশনের?'
  options: ['$y = 2\sin 3x$', '$y = 3\cos 2x$', '$y = 3\sin 2x$', '$y = 3\sin x$']
  answer: C
  explanation: 'লেখটি মূলবিন্দু থেকে উপরে ওঠে, তাই এটি sine। বিস্তার 3 এবং পর্যায় π বলে x-এর সহগ 2।'
  figure: math1-06-05.svg
  en:
    text: 'Which function is graphed in the figure?'
    explanation: 'The curve rises from the origin, so it is a sine. Its amplitude is 3, and a period of π makes the coefficient of x equal to 2.'

- id: math1-06-06
  difficulty: medium
  text: '$\sec\theta + \tan\theta = 4$ হলে $\sec\theta$ কত?'
  options: ['$\frac{17}{4}$', '$\frac{17}{8}$', '$\frac{8}{17}$', '$\frac{15}{8}$']
  answer: B
  explanation: '$\sec^2\theta - \tan^2\theta = 1$ বলে যোগফল ও বিয়োগফল পরস্পরের গুণাত্মক বিপরীত।'
  detail: |-
    $\sec\theta - \tan\theta = \frac{1}{4}$
    $2\sec\theta = \frac{17}{4}$
    $\sec\theta = \frac{17}{8}$
  en:
    text: 'If $\sec\theta + \tan\theta = 4$, what is $\sec\theta$?'
    explanation: 'Since $\sec^2\theta - \tan^2\theta = 1$, the sum and the difference are reciprocals.'
    detail: |-
      $\sec\theta - \tan\theta = \frac{1}{4}$
      $2\sec\theta = \frac{17}{4}$
      $\sec\theta = \frac{17}{8}$

- id: math1-06-07
  difficulty: medium
  text: '$f(x) = 4 - 3\cos x$ ফাংশনের রেঞ্জ কোনটি?'
  options: ['$[-1, 7]$', '$[-3, 3]$', '$[1, 7]$', '$[1, 4]$']
  answer: C
  explanation: 'cos x-এর মান −1 থেকে 1, তাই ফাংশনটি 4-এর দুই পাশে 3 পর্যন্ত ওঠানামা করে।'
  detail: '$4 - 3 \le f(x) \le 4 + 3$'
  en:
    text: 'What is the range of $f(x) = 4 - 3\cos x$?'
    explanation: 'As cos x runs from −1 to 1, the function swings 3 on either side of 4.'
    detail: '$4 - 3 \le f(x) \le 4 + 3$'

- id: math1-06-08
  difficulty: medium
  text: 'বিকেল 4টা 40 মিনিটে ঘড়ির ঘণ্টা ও মিনিটের কাঁটার মধ্যবর্তী ছোট কোণটি কত?'
  options: ['140°', '120°', '110°', '100°']
  answer: D
  explanation: 'মিনিটের কাঁটা মিনিটে 6° ঘোরে; ঘণ্টার কাঁটাও থেমে থাকে না, মিনিটে 0.5° ঘোরে।'
  detail: |-
    $40 \times 6^\circ = 240^\circ$
    $120^\circ + 20^\circ = 140^\circ$
    $240^\circ - 140^\circ = 100^\circ$
  en:
    text: 'What is the smaller angle between the hands of a clock at 4:40?'
    explanation: 'The minute hand turns 6° a minute, and the hour hand keeps moving too, at 0.5° a minute.'
    detail: |-
      $40 \times 6^\circ = 240^\circ$
      $120^\circ + 20^\circ = 140^\circ$
      $240^\circ - 140^\circ = 100^\circ$

- id: math1-06-09
  difficulty: medium
  text: |-
    $y = \cos x$ ফাংশনের—
    i. লেখ y-অক্ষের সাপেক্ষে প্রতিসম
    ii. ডোমেন $\mathbb{R}$
    iii. মৌলিক পর্যায় π
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: A
  explanation: 'সব বাস্তব x-এর জন্য cos(−x) = cos x। π পরে এর চিহ্ন উল্টে যায়, তাই পর্যায় 2π।'
  en:
    text: |-
      For $y = \cos x$:
      i. the graph is symmetric about the y-axis
      ii. the domain is $\mathbb{R}$
      iii. the fundamental period is π
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'For every real x, cos(−x) = cos x. Its sign reverses after π, so the period is 2π.'

- id: math1-06-10
  difficulty: hard
  text: '$\sin\theta - \cos\theta = \frac{1}{3}$ হলে $\tan\theta + \cot\theta$ কত?'
  options: ['$\frac{9}{5}$', '$\frac{9}{8}$', '$\frac{4}{9}$', '$\frac{9}{4}$']
  answer: D
  explanation: 'রাশিটি $\frac{1}{\sin\theta\cos\theta}$; প্রদত্ত সমীকরণ বর্গ করলে এই গুণফল মেলে।'
  detail: |-
    $1 - 2\sin\theta\cos\theta = \frac{1}{9}$
    $\sin\theta\cos\theta = \frac{4}{9}$
    $\tan\theta + \cot\theta = \frac{9}{4}$
  en:
    text: 'If $\sin\theta - \cos\theta = \frac{1}{3}$, what is $\tan\theta + \cot\theta$?'
    explanation: 'The expression is $\frac{1}{\sin\theta\cos\theta}$, and squaring the given equation yields that product.'
    detail: |-
      $1 - 2\sin\theta\cos\theta = \frac{1}{9}$
      $\sin\theta\cos\theta = \frac{4}{9}$
      $\tan\theta + \cot\theta = \frac{9}{4}$

- id: math1-06-11
  difficulty: hard
  text: '$\tan\theta = 3$ হলে $\sin^2\theta + 2\sin\theta\cos\theta$ কত?'
  options: ['$\frac{3}{2}$', '$\frac{15}{4}$', '$\frac{7}{10}$', '$\frac{6}{5}$']
  answer: A
  explanation: 'রাশিটিকে $\sin^2\theta + \cos^2\theta$ দিয়ে ভাগ করে লব ও হরকে $\cos^2\theta$ দিয়ে ভাগ করলে শুধু tan θ থাকে।'
  detail: |-
    $\frac{\tan^2\theta + 2\tan\theta}{\tan^2\theta + 1}$
    $= \frac{9 + 6}{10} = \frac{3}{2}$
  en:
    text: 'If $\tan\theta = 3$, what is $\sin^2\theta + 2\sin\theta\cos\theta$?'
    explanation: 'Write it over $\sin^2\theta + \cos^2\theta$ and divide top and bottom by $\cos^2\theta$, leaving only tan θ.'
    detail: |-
      $\frac{\tan^2\theta + 2\tan\theta}{\tan^2\theta + 1}$
      $= \frac{9 + 6}{10} = \frac{3}{2}$
