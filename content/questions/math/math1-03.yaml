- id: math1-03-01
  difficulty: easy
  text: '$5x + 2y - 9 = 0$ রেখার ঢাল কত?'
  options: ['$-\frac{5}{2}$', '$\frac{5}{2}$', '$-\frac{2}{5}$', '$\frac{9}{2}$']
  answer: A
  explanation: 'y-কে একা রাখলে x-এর সহগই ঢাল।'
  detail: '$y = -\frac{5}{2}x + \frac{9}{2}$'
  en:
    text: 'What is the slope of the line $5x + 2y - 9 = 0$?'
    explanation: 'With y on its own, the coefficient of x is the slope.'
    detail: '$y = -\frac{5}{2}x + \frac{9}{2}$'

- id: math1-03-02
  difficulty: easy
  text: 'একটি বিন্দুর পোলার স্থানাঙ্ক (6, 150°) হলে কার্তেসীয় স্থানাঙ্ক কোনটি?'
  options: ['$(-3\sqrt{3}, 3)$', '$(3, -3\sqrt{3})$', '$(-3, 3\sqrt{3})$', '$(3\sqrt{3}, -3)$']
  answer: A
  explanation: '$x = r\cos\theta$ ও $y = r\sin\theta$; দ্বিতীয় চতুর্ভাগে ভুজ ঋণাত্মক।'
  detail: |-
    $x = 6\cos 150^\circ = -3\sqrt{3}$
    $y = 6\sin 150^\circ = 3$
  en:
    text: 'A point has polar coordinates (6, 150°). What are its Cartesian coordinates?'
    explanation: '$x = r\cos\theta$ and $y = r\sin\theta$; x is negative in the second quadrant.'
    detail: |-
      $x = 6\cos 150^\circ = -3\sqrt{3}$
      $y = 6\sin 150^\circ = 3$

- id: math1-03-03
  difficulty: easy
  text: 'চিত্রের সরলরেখাটির সমীকরণ কোনটি?'
  options: ['$3x + 5y - 15 = 0$', '$3x - 5y - 15 = 0$', '$3x - 5y + 15 = 0$', '$5x - 3y + 15 = 0$']
  answer: C
  explanation: 'রেখাটি x-অক্ষকে −5-এ ও y-অক্ষকে 3-এ ছেদ করে, তাই ছেদক আকার ব্যবহার করা যায়।'
  detail: |-
    $\frac{x}{-5} + \frac{y}{3} = 1$
    $3x - 5y + 15 = 0$
  figure: math1-03-03.svg
  en:
    text: 'What is the equation of the line in the figure?'
    explanation: 'The line meets the x-axis at −5 and the y-axis at 3, so use the intercept form.'
    detail: |-
      $\frac{x}{-5} + \frac{y}{3} = 1$
      $3x - 5y + 15 = 0$

- id: math1-03-04
  difficulty: easy
  text: 'একটি ত্রিভুজের দুটি শীর্ষ (1, 6) ও (−4, 2) এবং ভরকেন্দ্র (2, 3) হলে তৃতীয় শীর্ষ কোনটি?'
  options: ['$(5, -5)$', '$(7, -2)$', '$(3, 1)$', '$(9, 1)$']
  answer: D
  explanation: 'ভরকেন্দ্রের স্থানাঙ্ক হলো শীর্ষ তিনটির স্থানাঙ্কের গড়।'
  detail: |-
    $1 - 4 + x = 6 \Rightarrow x = 9$
    $6 + 2 + y = 9 \Rightarrow y = 1$
  en:
    text: 'A triangle has vertices (1, 6) and (−4, 2) and centroid (2, 3). What is the third vertex?'
    explanation: 'The centroid is the mean of the three vertices.'
    detail: |-
      $1 - 4 + x = 6 \Rightarrow x = 9$
      $6 + 2 + y = 9 \Rightarrow y = 1$

- id: math1-03-05
  difficulty: medium
  text: 'A(−2, 1) ও B(8, 11) এর সংযোজক রেখাংশকে P বিন্দু AP : PB = 3 : 2 অনুপাতে অন্তর্বিভক্ত করে। P কোনটি?'
  options: ['$(3, 6)$', '$(28, 31)$', '$(4, 7)$', '$(2, 5)$']
  answer: C
  explanation: 'A থেকে B-এর দিকে পুরো পথের 3/5 অংশ গেলে P পাওয়া যায়।'
  detail: |-
    $x = \frac{3 \times 8 + 2(-2)}{5} = 4$
    $y = \frac{3 \times 11 + 2 \times 1}{5} = 7$
  en:
    text: 'P divides the segment from A(−2, 1) to B(8, 11) internally with AP : PB = 3 : 2. What is P?'
    explanation: 'P lies 3/5 of the way from A to B.'
    detail: |-
      $x = \frac{3 \times 8 + 2(-2)}{5} = 4$
      $y = \frac{3 \times 11 + 2 \times 1}{5} = 7$

- id: math1-03-06
  difficulty: medium
  text: '$3x - 4y + 6 = 0$ ও $6x - 8y - 18 = 0$ রেখা দুটির মধ্যবর্তী দূরত্ব কত একক?'
  options: ['$\frac{3}{5}$', '$3$', '$\frac{24}{5}$', '$\frac{12}{5}$']
  answer: B
  explanation: 'ধ্রুবক দুটি বিয়োগ করার আগে দুই সমীকরণে x ও y-এর সহগ সমান করে নিতে হয়।'
  detail: |-
    $3x - 4y - 9 = 0$
    $d = \frac{|6 + 9|}{\sqrt{9 + 16}} = 3$
  en:
    text: 'How many units apart are the lines $3x - 4y + 6 = 0$ and $6x - 8y - 18 = 0$?'
    explanation: 'Make the coefficients of x and y the same in both equations before subtracting the constants.'
    detail: |-
      $3x - 4y - 9 = 0$
      $d = \frac{|6 + 9|}{\sqrt{9 + 16}} = 3$

- id: math1-03-07
  difficulty: medium
  text: '(1, 2), (3, 8) ও (k, 17) বিন্দু তিনটি সমরেখ হলে k কত?'
  options: ['5', '8', '7', '6']
  answer: D
  explanation: 'সমরেখ বিন্দুগুলোর যেকোনো দুটির সংযোজক রেখার ঢাল একই।'
  detail: |-
    $\frac{17 - 2}{k - 1} = \frac{8 - 2}{3 - 1} = 3$
    $k = 6$
  en:
    text: 'The points (1, 2), (3, 8) and (k, 17) are collinear. What is k?'
    explanation: 'Any two of three collinear points give the same slope.'
    detail: |-
      $\frac{17 - 2}{k - 1} = \frac{8 - 2}{3 - 1} = 3$
      $k = 6$

- id: math1-03-08
  difficulty: medium
  text: '$y = 3x + 4$ ও $y = -2x + 7$ রেখা দুটির মধ্যবর্তী সূক্ষ্মকোণ কত?'
  options: ['60°', '45°', '30°', '75°']
  answer: B
  explanation: 'দুই রেখার মধ্যবর্তী সূক্ষ্মকোণের জন্য $\tan\theta = \left|\frac{m_1 - m_2}{1 + m_1m_2}\right|$।'
  detail: |-
    $\tan\theta = \left|\frac{3 + 2}{1 - 6}\right| = 1$
    $\theta = 45^\circ$
  en:
    text: 'What is the acute angle between $y = 3x + 4$ and $y = -2x + 7$?'
    explanation: 'The acute angle between two lines has $\tan\theta = \left|\frac{m_1 - m_2}{1 + m_1m_2}\right|$.'
    detail: |-
      $\tan\theta = \left|\frac{3 + 2}{1 - 6}\right| = 1$
      $\theta = 45^\circ$

- id: math1-03-09
  difficulty: medium
  text: |-
    $2x + 5y = 20$ রেখাটি—
    i. $5x + 2y = 1$ রেখার উপর লম্ব
    ii. (5, 2) বিন্দুগামী
    iii. অক্ষদ্বয়ের সাথে 20 বর্গ এককের ত্রিভুজ গঠন করে
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: C
  explanation: 'ঢাল দুটির গুণফল +1, তাই রেখা দুটি লম্ব নয়। (5, 2) সমীকরণটি সিদ্ধ করে, আর ছেদক 10 ও 4 বলে ক্ষেত্রফল 20।'
  en:
    text: |-
      The line $2x + 5y = 20$:
      i. is perpendicular to $5x + 2y = 1$
      ii. passes through (5, 2)
      iii. forms a triangle of area 20 with the axes
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'The slopes multiply to +1, so the lines are not perpendicular. (5, 2) satisfies the equation, and intercepts of 10 and 4 give area 20.'

- id: math1-03-10
  difficulty: hard
  text: '$x + y = 6$ রেখার সাপেক্ষে (1, 2) বিন্দুর প্রতিবিম্ব কোনটি?'
  options: ['$(2, 1)$', '$(4, 5)$', '$(5, 4)$', '$(7, 8)$']
  answer: B
  explanation: 'বিন্দু ও প্রতিবিম্বের সংযোজক রেখাংশকে প্রদত্ত রেখাটি সমকোণে সমদ্বিখণ্ডিত করে।'
  detail: |-
    প্রতিবিম্ব $(1 + t, 2 + t)$
    $1 + \frac{t}{2} + 2 + \frac{t}{2} = 6$
    $t = 3 \Rightarrow (4, 5)$
  en:
    text: 'What is the reflection of (1, 2) in the line $x + y = 6$?'
    explanation: 'The line is the perpendicular bisector of the segment from the point to its image.'
    detail: |-
      Image $(1 + t, 2 + t)$
      $1 + \frac{t}{2} + 2 + \frac{t}{2} = 6$
      $t = 3 \Rightarrow (4, 5)$

- id: math1-03-11
  difficulty: hard
  text: '$x + y = 5$, $2x - y = 4$ ও $kx + 3y = 18$ রেখা তিনটি সমবিন্দু হলে k কত?'
  options: ['$4$', '$8$', '$6$', '$\frac{9}{2}$']
  answer: A
  explanation: 'প্রথম দুটি রেখার ছেদবিন্দু তৃতীয় রেখার উপরও থাকতে হবে।'
  detail: |-
    $3x = 9 \Rightarrow x = 3,\ y = 2$
    $3k + 6 = 18 \Rightarrow k = 4$
  en:
    text: 'The lines $x + y = 5$, $2x - y = 4$ and $kx + 3y = 18$ are concurrent. What is k?'
    explanation: 'The point where the first two lines meet must lie on the third.'
    detail: |-
      $3x = 9 \Rightarrow x = 3,\ y = 2$
      $3k + 6 = 18 \Rightarrow k = 4$
