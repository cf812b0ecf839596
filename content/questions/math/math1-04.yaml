- id: math1-04-01
  difficulty: easy
  text: '$2x^2 + 2y^2 - 12x + 20y + 1 = 0$ বৃত্তের কেন্দ্র কোনটি?'
  options: ['$(-6, 10)$', '$(6, -10)$', '$(3, -5)$', '$(-3, 5)$']
  answer: C
  explanation: 'আগে 2 দিয়ে ভাগ করে বর্গপদের সহগ 1 করতে হয়; তখন কেন্দ্র (−g, −f)।'
  detail: |-
    $2g = -6,\ 2f = 10$
    $(-g, -f) = (3, -5)$
  en:
    text: 'What is the centre of the circle $2x^2 + 2y^2 - 12x + 20y + 1 = 0$?'
    explanation: 'Divide by 2 first so that the squares have coefficient 1. The centre is then (−g, −f).'
    detail: |-
      $2g = -6,\ 2f = 10$
      $(-g, -f) = (3, -5)$

- id: math1-04-02
  difficulty: easy
  text: '$5x^2 + (k - 2)y^2 - 10x = 7$ একটি বৃত্ত নির্দেশ করলে k কত?'
  options: ['2', '7', '5', '3']
  answer: B
  explanation: 'বৃত্তের সমীকরণে x² ও y²-এর সহগ সমান, তাই k − 2 = 5।'
  en:
    text: 'If $5x^2 + (k - 2)y^2 - 10x = 7$ is a circle, what is k?'
    explanation: 'In a circle the coefficients of x² and y² are equal, so k − 2 = 5.'

- id: math1-04-03
  difficulty: easy
  text: '(−7, 4) কেন্দ্রবিশিষ্ট একটি বৃত্ত y-অক্ষকে স্পর্শ করে। এর ব্যাস কত একক?'
  options: ['4', '8', '7', '14']
  answer: D
  explanation: 'ব্যাসার্ধ হলো কেন্দ্র থেকে y-অক্ষের দূরত্ব, অর্থাৎ ভুজের পরমমান 7। ব্যাস তার দ্বিগুণ।'
  en:
    text: 'A circle with centre (−7, 4) touches the y-axis. What is its diameter?'
    explanation: 'The radius is the distance from the centre to the y-axis, |−7| = 7. The diameter is twice that.'

- id: math1-04-04
  difficulty: easy
  text: '$x^2 + y^2 = 29$ বৃত্তের (2, −5) বিন্দুতে স্পর্শকের সমীকরণ কোনটি?'
  options: ['$5x - 2y = 29$', '$2x + 5y = 29$', '$5x + 2y = 0$', '$2x - 5y = 29$']
  answer: D
  explanation: 'স্পর্শক ব্যাসার্ধের উপর লম্ব; তাই এর সমীকরণ $xx_1 + yy_1 = r^2$।'
  en:
    text: 'What is the tangent to $x^2 + y^2 = 29$ at (2, −5)?'
    explanation: 'The tangent is perpendicular to the radius, which gives $xx_1 + yy_1 = r^2$.'

- id: math1-04-05
  difficulty: medium
  text: 'চিত্রের বৃত্তটি মূলবিন্দু O দিয়ে যায়। এর সমীকরণ কোনটি?'
  options: ['$x^2 + y^2 - 8x - 6y = 0$', '$x^2 + y^2 - 6x - 8y = 0$', '$x^2 + y^2 + 8x + 6y = 0$', '$x^2 + y^2 - 4x - 3y = 0$']
  answer: A
  explanation: 'O-তে কোণটি সমকোণ, তাই (8, 0) ও (0, 6) একটি ব্যাসের প্রান্তবিন্দু।'
  detail: |-
    $(x - 8)x + y(y - 6) = 0$
    $x^2 + y^2 - 8x - 6y = 0$
  figure: math1-04-05.svg
  en:
    text: 'The circle in the figure passes through the origin O. What is its equation?'
    explanation: 'The angle at O is a right angle, so (8, 0) and (0, 6) are the ends of a diameter.'
    detail: |-
      $(x - 8)x + y(y - 6) = 0$
      $x^2 + y^2 - 8x - 6y = 0$

- id: math1-04-06
  difficulty: medium
  text: '$x^2 + y^2 - 10x + 4y + 9 = 0$ বৃত্ত x-অক্ষ থেকে কত একক দৈর্ঘ্যের জ্যা ছেদ করে?'
  options: ['4', '8', '10', '16']
  answer: B
  explanation: 'x-অক্ষে y = 0 বসালে যে দুটি মূল মেলে, তাদের ব্যবধানই জ্যার দৈর্ঘ্য।'
  detail: |-
    $x^2 - 10x + 9 = 0$
    $x = 1,\ 9$
    $9 - 1 = 8$
  shortcut: 'x-অক্ষের খণ্ডিতাংশ $2\sqrt{g^2 - c}$।'
  en:
    text: 'How long is the chord that $x^2 + y^2 - 10x + 4y + 9 = 0$ cuts from the x-axis?'
    explanation: 'Put y = 0. The gap between the two roots is the chord.'
    detail: |-
      $x^2 - 10x + 9 = 0$
      $x = 1,\ 9$
      $9 - 1 = 8$
    shortcut: 'The chord on the x-axis has length $2\sqrt{g^2 - c}$.'

- id: math1-04-07
  difficulty: medium
  text: '$5x + 12y = k$ রেখা $x^2 + y^2 = 9$ বৃত্তকে স্পর্শ করলে k-এর ধনাত্মক মান কত?'
  options: ['39', '51', '117', '13']
  answer: A
  explanation: 'কেন্দ্র থেকে স্পর্শকের লম্ব দূরত্ব ব্যাসার্ধের সমান।'
  detail: |-
    $\frac{|k|}{\sqrt{25 + 144}} = 3$
    $k = 39$
  en:
    text: 'The line $5x + 12y = k$ touches $x^2 + y^2 = 9$. What is the positive value of k?'
    explanation: 'A tangent is one radius away from the centre.'
    detail: |-
      $\frac{|k|}{\sqrt{25 + 144}} = 3$
      $k = 39$

- id: math1-04-08
  difficulty: medium
  text: 'পোলার সমীকরণ $r = 10\sin\theta$ যে বৃত্ত নির্দেশ করে, তার কেন্দ্রের কার্তেসীয় স্থানাঙ্ক কোনটি?'
  options: ['$(0, -5)$', '$(0, 10)$', '$(5, 0)$', '$(0, 5)$']
  answer: D
  explanation: 'দুই পক্ষকে r দিয়ে গুণ করে $r\sin\theta = y$ বসালে কার্তেসীয় সমীকরণ মেলে।'
  detail: |-
    $x^2 + y^2 = 10y$
    $x^2 + (y - 5)^2 = 25$
  en:
    text: 'What are the Cartesian coordinates of the centre of the circle $r = 10\sin\theta$?'
    explanation: 'Multiply both sides by r and put $r\sin\theta = y$ to get the Cartesian equation.'
    detail: |-
      $x^2 + y^2 = 10y$
      $x^2 + (y - 5)^2 = 25$

- id: math1-04-09
  difficulty: medium
  text: |-
    $(x - 3)^2 + (y + 3)^2 = 9$ বৃত্তের—
    i. উভয় অক্ষই স্পর্শক
    ii. ভেতরে (2, −1) বিন্দুটি অবস্থিত
    iii. একটি ব্যাস x + y = 0 রেখা বরাবর
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: D
  explanation: 'কেন্দ্র (3, −3) উভয় অক্ষ থেকে ব্যাসার্ধের সমান দূরে এবং x + y = 0 রেখার উপর। (2, −1) বসালে বামপক্ষ 5, যা 9-এর কম।'
  en:
    text: |-
      For the circle $(x - 3)^2 + (y + 3)^2 = 9$:
      i. both axes are tangents
      ii. (2, −1) lies inside
      iii. one diameter lies along x + y = 0
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'The centre (3, −3) is one radius from each axis and lies on x + y = 0. At (2, −1) the left side is 5, less than 9.'

- id: math1-04-10
  difficulty: hard
  text: '$x^2 + y^2 = 16$ ও $(x - 6)^2 + (y - 8)^2 = 36$ বৃত্ত দুটির সাধারণ স্পর্শক কয়টি?'
  options: ['3', '2', '1', '4']
  answer: A
  explanation: 'কেন্দ্রদ্বয়ের দূরত্ব ব্যাসার্ধদ্বয়ের যোগফলের সমান, তাই বৃত্ত দুটি বহিঃস্পর্শ করে। বাইরে দুটি ও স্পর্শবিন্দুতে একটি সাধারণ স্পর্শক থাকে।'
  detail: |-
    $d = \sqrt{6^2 + 8^2} = 10$
    $r_1 + r_2 = 4 + 6 = 10$
  en:
    text: 'How many common tangents do $x^2 + y^2 = 16$ and $(x - 6)^2 + (y - 8)^2 = 36$ have?'
    explanation: 'The centres are as far apart as the sum of the radii, so the circles touch externally: two outer tangents and one at the point of contact.'
    detail: |-
      $d = \sqrt{6^2 + 8^2} = 10$
      $r_1 + r_2 = 4 + 6 = 10$

- id: math1-04-11
  difficulty: hard
  text: '$x^2 + y^2 = 50$ বৃত্তের যে জ্যার মধ্যবিন্দু (3, 4), তার দৈর্ঘ্য কত একক?'
  options: ['$5$', '$5\sqrt{2}$', '$10$', '$10\sqrt{3}$']
  answer: C
  explanation: 'কেন্দ্র ও মধ্যবিন্দুর সংযোজক রেখা জ্যার উপর লম্ব, তাই পিথাগোরাসের উপপাদ্যে অর্ধেক জ্যা মেলে।'
  detail: |-
    $d^2 = 3^2 + 4^2 = 25$
    $2\sqrt{50 - 25} = 10$
  en:
    text: 'How long is the chord of $x^2 + y^2 = 50$ whose midpoint is (3, 4)?'
    explanation: 'The line from the centre to the midpoint is perpendicular to the chord, so Pythagoras gives half the chord.'
    detail: |-
      $d^2 = 3^2 + 4^2 = 25$
      $2\sqrt{50 - 25} = 10$
