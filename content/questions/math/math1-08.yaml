- id: math1-08-01
  difficulty: easy
  text: '$f(x) = \sqrt{10 - 2x}$ বাস্তব ফাংশনের ডোমেন কোনটি?'
  options: ['$(-\infty, 5]$', '$(-\infty, 5)$', '$[5, \infty)$', '$[-5, 5]$']
  answer: A
  explanation: 'বর্গমূলের ভেতরের রাশি শূন্য হতে পারে, কিন্তু ঋণাত্মক নয়।'
  detail: '$10 - 2x \ge 0 \Rightarrow x \le 5$'
  en:
    text: 'What is the domain of the real function $f(x) = \sqrt{10 - 2x}$?'
    explanation: 'The expression under the root may be zero but not negative.'
    detail: '$10 - 2x \ge 0 \Rightarrow x \le 5$'

- id: math1-08-02
  difficulty: easy
  text: 'নিচের কোনটি অযুগ্ম (বিজোড়) ফাংশন?'
  options: ['$x^3 + 1$', '$x^2 + \cos x$', '$x\cos x$', '$x\sin x$']
  answer: C
  explanation: 'অযুগ্ম ফাংশনে f(−x) = −f(x)। x অযুগ্ম ও cos x যুগ্ম, তাই এদের গুণফল অযুগ্ম।'
  en:
    text: 'Which of these is an odd function?'
    explanation: 'An odd function has f(−x) = −f(x). As x is odd and cos x even, their product is odd.'

- id: math1-08-03
  difficulty: easy
  text: '$f: \mathbb{R} \to \mathbb{R}$ হলে কোনটি এক-এক ফাংশন?'
  options: ['$f(x) = x^2 + 4$', '$f(x) = x^3 - 4$', '$f(x) = \sin 4x$', '$f(x) = |x - 4|$']
  answer: B
  explanation: 'x³ সর্বদা বাড়ে, তাই কোনো মান দুবার আসে না। বর্গ, পরমমান ও sine-এ ভিন্ন x-এ একই মান মেলে।'
  en:
    text: 'Which function $f: \mathbb{R} \to \mathbb{R}$ is one-to-one?'
    explanation: 'x³ always rises, so no value comes twice. Squares, moduli and sines repeat their values.'

- id: math1-08-04
  difficulty: easy
  text: '$y = \log_3(x - 4)$ এর লেখ x-অক্ষকে কোন বিন্দুতে ছেদ করে?'
  options: ['$(1, 0)$', '$(5, 0)$', '$(7, 0)$', '$(4, 0)$']
  answer: B
  explanation: 'লগারিদম শূন্য হয় যখন ভেতরের রাশি 1, অর্থাৎ x − 4 = 1।'
  en:
    text: 'Where does the graph of $y = \log_3(x - 4)$ cross the x-axis?'
    explanation: 'A logarithm is zero when its argument is 1, so x − 4 = 1.'

- id: math1-08-05
  difficulty: medium
  text: 'চিত্রের লেখটি কোন ফাংশনের?'
  options: ['$y = |x - 2| + 1$', '$y = |x + 2| + 1$', '$y = |x - 2| - 1$', '$y = |x - 1| + 2$']
  answer: A
  explanation: 'y = |x|-এর শীর্ষ 2 একক ডানে ও 1 একক উপরে সরেছে। ডানে সরালে x-এর জায়গায় x − 2 বসে।'
  figure: math1-08-05.svg
  en:
    text: 'Which function does the figure show?'
    explanation: 'The vertex of y = |x| has moved 2 right and 1 up. A move to the right replaces x with x − 2.'

- id: math1-08-06
  difficulty: medium
  text: '$f(x) = x^2 - 8x + 19$ ফাংশনের রেঞ্জ কোনটি? (x বাস্তব)'
  options: ['$[19, \infty)$', '$[4, \infty)$', '$(-\infty, 3]$', '$[3, \infty)$']
  answer: D
  explanation: 'পূর্ণবর্গ অংশটি ঋণাত্মক হতে পারে না, তাই বাকি ধ্রুবকটিই সর্বনিম্ন মান।'
  detail: '$f(x) = (x - 4)^2 + 3 \ge 3$'
  en:
    text: 'What is the range of $f(x) = x^2 - 8x + 19$ for real x?'
    explanation: 'A square cannot be negative, so the constant left over is the least value.'
    detail: '$f(x) = (x - 4)^2 + 3 \ge 3$'

- id: math1-08-07
  difficulty: medium
  text: '$f(x) = \frac{6x + 1}{2x - 8}$ ফাংশনের রেঞ্জ কোনটি?'
  options: ['$\mathbb{R} - \{4\}$', '$\mathbb{R} - \{6\}$', '$\mathbb{R} - \{-3\}$', '$\mathbb{R} - \{3\}$']
  answer: D
  explanation: 'x-কে y দিয়ে প্রকাশ করলে দেখা যায় y = 3 হলে কোনো x পাওয়া যায় না।'
  detail: |-
    $x = \frac{8y + 1}{2y - 6}$
    $y \ne 3$
  en:
    text: 'What is the range of $f(x) = \frac{6x + 1}{2x - 8}$?'
    explanation: 'Solving for x shows that no x gives y = 3.'
    detail: |-
      $x = \frac{8y + 1}{2y - 6}$
      $y \ne 3$

- id: math1-08-08
  difficulty: medium
  text: '$f(2x + 3) = 4x^2 - 1$ হলে f(7) কত?'
  options: ['195', '63', '15', '99']
  answer: C
  explanation: '7 বসবে পুরো 2x + 3-এর জায়গায়, x-এর জায়গায় নয়।'
  detail: |-
    $2x + 3 = 7 \Rightarrow x = 2$
    $f(7) = 4 \times 4 - 1 = 15$
  en:
    text: 'If $f(2x + 3) = 4x^2 - 1$, what is f(7)?'
    explanation: 'The 7 stands for the whole of 2x + 3, not for x.'
    detail: |-
      $2x + 3 = 7 \Rightarrow x = 2$
      $f(7) = 4 \times 4 - 1 = 15$

- id: math1-08-09
  difficulty: medium
  text: |-
    $f(x) = 5^x$ ফাংশনের—
    i. রেঞ্জ $(0, \infty)$
    ii. লেখ (0, 1) বিন্দুগামী
    iii. বিপরীত ফাংশন $\log_5 x$
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: D
  explanation: 'সূচক ফাংশন সব ধনাত্মক মান নেয় এবং $5^0 = 1$। একই ভিত্তির লগারিদম এর বিপরীত ফাংশন।'
  en:
    text: |-
      For $f(x) = 5^x$:
      i. the range is $(0, \infty)$
      ii. the graph passes through (0, 1)
      iii. the inverse is $\log_5 x$
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'An exponential takes every positive value, and $5^0 = 1$. Its inverse is the logarithm to the same base.'

- id: math1-08-10
  difficulty: hard
  text: '$f(x) = \frac{\ln(x - 1)}{\sqrt{36 - x^2}}$ বাস্তব ফাংশনের ডোমেন কোনটি?'
  options: ['$(1, 6)$', '$(-6, 6)$', '$(1, 6]$', '$[1, 6]$']
  answer: A
  explanation: 'লগারিদমের ভেতরের রাশি এবং হরের বর্গমূলের ভেতরের রাশি, দুটিকেই ধনাত্মক হতে হবে।'
  detail: |-
    $x - 1 > 0 \Rightarrow x > 1$
    $36 - x^2 > 0 \Rightarrow -6 < x < 6$
    $1 < x < 6$
  en:
    text: 'What is the domain of the real function $f(x) = \frac{\ln(x - 1)}{\sqrt{36 - x^2}}$?'
    explanation: 'Both the argument of the logarithm and the expression under the root in the denominator must be positive.'
    detail: |-
      $x - 1 > 0 \Rightarrow x > 1$
      $36 - x^2 > 0 \Rightarrow -6 < x < 6$
      $1 < x < 6$

- id: math1-08-11
  difficulty: hard
  text: 'সব বাস্তব x-এর জন্য $f(x) + 2f(-x) = 3x + 6$ হলে f(1) কত?'
  options: ['$3$', '$5$', '$-1$', '$1$']
  answer: C
  explanation: 'x = 1 ও x = −1 বসালে f(1) ও f(−1)-এর দুটি সহসমীকরণ মেলে।'
  detail: |-
    $f(1) + 2f(-1) = 9$
    $f(-1) + 2f(1) = 3$
    $3f(1) = 6 - 9 \Rightarrow f(1) = -1$
  en:
    text: 'If $f(x) + 2f(-x) = 3x + 6$ for all real x, what is f(1)?'
    explanation: 'Putting x = 1 and x = −1 gives two simultaneous equations in f(1) and f(−1).'
    detail: |-
      $f(1) + 2f(-1) = 9$
      $f(-1) + 2f(1) = 3$
      $3f(1) = 6 - 9 \Rightarrow f(1) = -1$
