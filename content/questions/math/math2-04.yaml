- id: math2-04-01
  difficulty: easy
  text: '$3x^2 - 4x + 2 = 0$ সমীকরণের মূলদ্বয় কেমন?'
  options: ['বাস্তব ও সমান', 'মূলদ ও অসমান', 'অবাস্তব ও অসমান', 'অমূলদ ও অসমান']
  answer: C
  explanation: 'নিশ্চায়ক ঋণাত্মক হলে মূল দুটি অনুবন্ধী জটিল সংখ্যা।'
  detail: '$b^2 - 4ac = 16 - 24 = -8$'
  en:
    text: 'What kind of roots does $3x^2 - 4x + 2 = 0$ have?'
    options: ['Real and equal', 'Rational and unequal', 'Non-real and unequal', 'Irrational and unequal']
    explanation: 'A negative discriminant gives a pair of complex conjugate roots.'
    detail: '$b^2 - 4ac = 16 - 24 = -8$'

- id: math2-04-02
  difficulty: easy
  text: '$x^2 - 14x + k = 0$ এর মূলদ্বয় সমান হলে k কত?'
  options: ['28', '196', '49', '7']
  answer: C
  explanation: 'মূলদ্বয় সমান হলে নিশ্চায়ক শূন্য।'
  detail: '$196 - 4k = 0 \Rightarrow k = 49$'
  en:
    text: 'If $x^2 - 14x + k = 0$ has equal roots, what is k?'
    explanation: 'Equal roots need a zero discriminant.'
    detail: '$196 - 4k = 0 \Rightarrow k = 49$'

- id: math2-04-03
  difficulty: easy
  text: '$2x^3 - 5x^2 + x + 12 = 0$ এর মূল তিনটির গুণফল কত?'
  options: ['$6$', '$-6$', '$\frac{5}{2}$', '$-12$']
  answer: B
  explanation: 'ত্রিঘাত সমীকরণে মূলগুলোর গুণফল −(ধ্রুবপদ ÷ মুখ্য সহগ)।'
  detail: '$\alpha\beta\gamma = -\frac{12}{2} = -6$'
  en:
    text: 'What is the product of the three roots of $2x^3 - 5x^2 + x + 12 = 0$?'
    explanation: 'In a cubic, the product of the roots is −(constant term ÷ leading coefficient).'
    detail: '$\alpha\beta\gamma = -\frac{12}{2} = -6$'

- id: math2-04-04
  difficulty: easy
  text: '$7x^2 - 20x + k - 3 = 0$ এর একটি মূল অপরটির গুণাত্মক বিপরীত হলে k কত?'
  options: ['4', '7', '10', '3']
  answer: C
  explanation: 'মূল দুটির গুণফল 1, তাই ধ্রুবপদ ও x²-এর সহগ সমান।'
  detail: '$k - 3 = 7 \Rightarrow k = 10$'
  en:
    text: 'If the roots of $7x^2 - 20x + k - 3 = 0$ are reciprocals of each other, what is k?'
    explanation: 'The roots multiply to 1, so the constant term equals the coefficient of x².'
    detail: '$k - 3 = 7 \Rightarrow k = 10$'

- id: math2-04-05
  difficulty: medium
  text: 'বাস্তব সহগবিশিষ্ট একটি দ্বিঘাত সমীকরণের একটি মূল $4 - i$ হলে সমীকরণটি কোনটি?'
  options: ['$x^2 - 8x + 15 = 0$', '$x^2 + 8x + 17 = 0$', '$x^2 + 8x + 15 = 0$', '$x^2 - 8x + 17 = 0$']
  answer: D
  explanation: 'সহগ বাস্তব হলে জটিল মূল অনুবন্ধী জোড়ায় আসে, তাই অপর মূল 4 + i।'
  detail: |-
    $\alpha + \beta = 8$
    $\alpha\beta = 16 + 1 = 17$
  en:
    text: 'Which quadratic equation with real coefficients has $4 - i$ as a root?'
    explanation: 'With real coefficients, complex roots come in conjugate pairs, so the other root is 4 + i.'
    detail: |-
      $\alpha + \beta = 8$
      $\alpha\beta = 16 + 1 = 17$

- id: math2-04-06
  difficulty: medium
  text: '$x^2 - 20x + k = 0$ এর একটি মূল অপরটির তিনগুণ হলে k কত?'
  options: ['100', '25', '60', '75']
  answer: D
  explanation: 'মূল দুটি α ও 3α ধরলে যোগফল থেকে α এবং গুণফল থেকে k মেলে।'
  detail: |-
    $4\alpha = 20 \Rightarrow \alpha = 5$
    $k = 5 \times 15 = 75$
  en:
    text: 'One root of $x^2 - 20x + k = 0$ is three times the other. What is k?'
    explanation: 'With roots α and 3α, the sum gives α and the product gives k.'
    detail: |-
      $4\alpha = 20 \Rightarrow \alpha = 5$
      $k = 5 \times 15 = 75$

- id: math2-04-07
  difficulty: medium
  text: '$x^2 - 3x + 5 = 0$ এর মূল α ও β হলে 2α ও 2β মূলবিশিষ্ট সমীকরণ কোনটি?'
  options: ['$x^2 - 6x + 20 = 0$', '$x^2 + 6x + 20 = 0$', '$x^2 - 6x + 10 = 0$', '$4x^2 - 6x + 5 = 0$']
  answer: A
  explanation: 'প্রতিটি মূল দ্বিগুণ হলে যোগফল দ্বিগুণ, কিন্তু গুণফল চারগুণ হয়।'
  detail: |-
    $2\alpha + 2\beta = 6$
    $4\alpha\beta = 20$
  en:
    text: 'The roots of $x^2 - 3x + 5 = 0$ are α and β. Which equation has roots 2α and 2β?'
    explanation: 'Doubling each root doubles the sum but multiplies the product by four.'
    detail: |-
      $2\alpha + 2\beta = 6$
      $4\alpha\beta = 20$

- id: math2-04-08
  difficulty: medium
  text: 'x বাস্তব হলে $3 + 12x - 2x^2$ এর সর্বোচ্চ মান কত?'
  options: ['12', '3', '39', '21']
  answer: D
  explanation: 'পূর্ণবর্গ করলে দেখা যায় একটি ধ্রুবক থেকে অঋণাত্মক রাশি বিয়োগ হচ্ছে।'
  detail: '$21 - 2(x - 3)^2 \le 21$'
  en:
    text: 'For real x, what is the greatest value of $3 + 12x - 2x^2$?'
    explanation: 'Completing the square shows a constant minus something that is never negative.'
    detail: '$21 - 2(x - 3)^2 \le 21$'

- id: math2-04-09
  difficulty: medium
  text: |-
    $x^3 - 7x + 6 = 0$ সমীকরণের—
    i. মূলগুলোর যোগফল 0
    ii. মূলগুলোর গুণফল 6
    iii. একটি মূল 2
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: B
  explanation: 'মূল তিনটি 1, 2 ও −3। x²-এর পদ নেই বলে যোগফল 0, আর গুণফল −6।'
  en:
    text: |-
      For $x^3 - 7x + 6 = 0$:
      i. the roots add to 0
      ii. the roots multiply to 6
      iii. one root is 2
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'The roots are 1, 2 and −3. With no x² term the sum is 0, and the product is −6.'

- id: math2-04-10
  difficulty: hard
  text: '$x^3 - 12x^2 + 39x - k = 0$ এর মূলগুলো সমান্তর প্রগমনে থাকলে k কত?'
  options: ['$-28$', '$28$', '$64$', '$52$']
  answer: B
  explanation: 'মাঝের মূলটি তিন মূলের গড়; সেটি সমীকরণে বসালেই k মেলে।'
  detail: |-
    $3a = 12 \Rightarrow a = 4$
    $k = 64 - 192 + 156 = 28$
  en:
    text: 'The roots of $x^3 - 12x^2 + 39x - k = 0$ are in arithmetic progression. What is k?'
    explanation: 'The middle root is the mean of the three. Putting it into the equation gives k.'
    detail: |-
      $3a = 12 \Rightarrow a = 4$
      $k = 64 - 192 + 156 = 28$

- id: math2-04-11
  difficulty: hard
  text: 'k-এর কোন মানগুলোর জন্য সব বাস্তব x-এ $x^2 + kx + k + 3 > 0$?'
  options: ['$-2 < k < 6$', '$-3 < k < 4$', '$-4 < k < 3$', '$-6 < k < 2$']
  answer: A
  explanation: 'লেখটি উপরের দিকে খোলা; এটি x-অক্ষকে স্পর্শ বা ছেদ না করলেই রাশিটি সর্বদা ধনাত্মক, তাই নিশ্চায়ক ঋণাত্মক।'
  detail: |-
    $k^2 - 4k - 12 < 0$
    $(k + 2)(k - 6) < 0$
    $-2 < k < 6$
  en:
    text: 'For which k is $x^2 + kx + k + 3 > 0$ for every real x?'
    explanation: 'The graph opens upward, so it stays positive exactly when it misses the x-axis: the discriminant is negative.'
    detail: |-
      $k^2 - 4k - 12 < 0$
      $(k + 2)(k - 6) < 0$
      $-2 < k < 6$
