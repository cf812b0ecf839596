- id: math1-02-01
  difficulty: easy
  text: '$4\hat{i} - 4\hat{j} + 7\hat{k}$ ভেক্টরের মান কত?'
  options: ['15', '81', '9', '7']
  answer: C
  explanation: 'ভেক্টরের মান হলো উপাংশগুলোর বর্গের যোগফলের বর্গমূল।'
  detail: '$\sqrt{16 + 16 + 49} = \sqrt{81} = 9$'
  en:
    text: 'What is the magnitude of $4\hat{i} - 4\hat{j} + 7\hat{k}$?'
    explanation: 'The magnitude is the square root of the sum of the squared components.'
    detail: '$\sqrt{16 + 16 + 49} = \sqrt{81} = 9$'

- id: math1-02-02
  difficulty: easy
  text: '$(\hat{k} \times \hat{j}) \cdot \hat{i}$ এর মান কত?'
  options: ['$0$', '$-1$', '$1$', '$3$']
  answer: B
  explanation: 'i, j, k চক্রের উল্টো ক্রমে গুণ বলে $\hat{k} \times \hat{j} = -\hat{i}$, আর $\hat{i} \cdot \hat{i} = 1$।'
  en:
    text: 'What is $(\hat{k} \times \hat{j}) \cdot \hat{i}$?'
    explanation: 'The product runs against the cycle i, j, k, so $\hat{k} \times \hat{j} = -\hat{i}$, and $\hat{i} \cdot \hat{i} = 1$.'

- id: math1-02-03
  difficulty: easy
  text: 'P(2, −1, 4) ও Q(5, 3, 1) হলে $\overrightarrow{PQ}$ কোনটি?'
  options: ['$-3\hat{i} - 4\hat{j} + 3\hat{k}$', '$3\hat{i} + 4\hat{j} - 3\hat{k}$', '$7\hat{i} + 2\hat{j} + 5\hat{k}$', '$3\hat{i} + 2\hat{j} - 3\hat{k}$']
  answer: B
  explanation: 'শেষবিন্দুর অবস্থান ভেক্টর থেকে আদিবিন্দুর অবস্থান ভেক্টর বিয়োগ করতে হয়।'
  detail: '$(5 - 2)\hat{i} + (3 + 1)\hat{j} + (1 - 4)\hat{k}$'
  en:
    text: 'Given P(2, −1, 4) and Q(5, 3, 1), what is $\overrightarrow{PQ}$?'
    explanation: 'Subtract the position vector of the start from that of the end.'
    detail: '$(5 - 2)\hat{i} + (3 + 1)\hat{j} + (1 - 4)\hat{k}$'

- id: math1-02-04
  difficulty: easy
  text: '$2\hat{i} + p\hat{j} - 3\hat{k}$ ও $6\hat{i} + 15\hat{j} - 9\hat{k}$ সমান্তরাল হলে p কত?'
  options: ['$5$', '$-5$', '$45$', '$-\frac{13}{5}$']
  answer: A
  explanation: 'সমান্তরাল ভেক্টরের অনুরূপ উপাংশগুলো সমানুপাতিক।'
  detail: |-
    $\frac{2}{6} = \frac{p}{15}$
    $p = 5$
  en:
    text: 'If $2\hat{i} + p\hat{j} - 3\hat{k}$ and $6\hat{i} + 15\hat{j} - 9\hat{k}$ are parallel, what is p?'
    explanation: 'Parallel vectors have proportional components.'
    detail: |-
      $\frac{2}{6} = \frac{p}{15}$
      $p = 5$

- id: math1-02-05
  difficulty: medium
  text: 'চিত্রে OABC একটি সামান্তরিক এবং M হলো AB-এর মধ্যবিন্দু। $\overrightarrow{OA} = \vec{a}$ ও $\overrightarrow{OC} = \vec{c}$ হলে মোটা তীরচিহ্নের ভেক্টরটি কোনটি?'
  options: ['$\vec{a} + \frac{1}{2}\vec{c}$', '$\frac{1}{2}\vec{a} - \vec{c}$', '$\frac{1}{2}\vec{c} - \vec{a}$', '$\vec{a} - \frac{1}{2}\vec{c}$']
  answer: D
  explanation: 'তীরটি C থেকে M-এ গেছে। C থেকে B হয়ে M-এ গেলে একই সরণ হয়।'
  detail: |-
    $\overrightarrow{CB} = \vec{a},\ \overrightarrow{BM} = -\frac{1}{2}\vec{c}$
    $\overrightarrow{CM} = \vec{a} - \frac{1}{2}\vec{c}$
  figure: math1-02-05.svg
  en:
    text: 'In the figure, OABC is a parallelogram and M is the midpoint of AB. If $\overrightarrow{OA} = \vec{a}$ and $\overrightarrow{OC} = \vec{c}$, which vector is the thick arrow?'
    explanation: 'The arrow runs from C to M. Going from C to B and on to M gives the same displacement.'
    detail: |-
      $\overrightarrow{CB} = \vec{a},\ \overrightarrow{BM} = -\frac{1}{2}\vec{c}$
      $\overrightarrow{CM} = \vec{a} - \frac{1}{2}\vec{c}$

- id: math1-02-06
  difficulty: medium
  text: '$\hat{i} - \hat{k}$ ও $\hat{j} + \hat{k}$ ভেক্টর দুটির অন্তর্ভুক্ত কোণ কত?'
  options: ['135°', '90°', '120°', '60°']
  answer: C
  explanation: 'ডট গুণফলকে মান দুটির গুণফল দিয়ে ভাগ করলে cos θ মেলে। এটি ঋণাত্মক বলে কোণটি স্থূল।'
  detail: |-
    $\cos\theta = \frac{-1}{\sqrt{2}\sqrt{2}} = -\frac{1}{2}$
    $\theta = 120^\circ$
  en:
    text: 'What is the angle between $\hat{i} - \hat{k}$ and $\hat{j} + \hat{k}$?'
    explanation: 'The dot product over the product of the lengths is cos θ. It is negative, so the angle is obtuse.'
    detail: |-
      $\cos\theta = \frac{-1}{\sqrt{2}\sqrt{2}} = -\frac{1}{2}$
      $\theta = 120^\circ$

- id: math1-02-07
  difficulty: medium
  text: 'একটি সামান্তরিকের সন্নিহিত বাহু দুটি $2\hat{i} + \hat{j}$ ও $\hat{j} + \hat{k}$ হলে এর ক্ষেত্রফল কত বর্গ একক?'
  options: ['$\sqrt{10}$', '$\frac{3}{2}$', '$1$', '$3$']
  answer: D
  explanation: 'সামান্তরিকের ক্ষেত্রফল সন্নিহিত বাহু দুটির ক্রস গুণফলের মানের সমান।'
  detail: |-
    $\vec{a} \times \vec{b} = \hat{i} - 2\hat{j} + 2\hat{k}$
    $\sqrt{1 + 4 + 4} = 3$
  en:
    text: 'The adjacent sides of a parallelogram are $2\hat{i} + \hat{j}$ and $\hat{j} + \hat{k}$. What is its area in square units?'
    explanation: 'The area is the magnitude of the cross product of adjacent sides.'
    detail: |-
      $\vec{a} \times \vec{b} = \hat{i} - 2\hat{j} + 2\hat{k}$
      $\sqrt{1 + 4 + 4} = 3$

- id: math1-02-08
  difficulty: medium
  text: '$|\vec{a}| = 5$, $|\vec{b}| = 4$ এবং $\vec{a} \cdot \vec{b} = 12$ হলে $|\vec{a} \times \vec{b}|$ কত?'
  options: ['8', '16', '20', '15']
  answer: B
  explanation: 'ডট গুণফলে cos θ ও ক্রস গুণফলে sin θ থাকে, তাই এদের বর্গের যোগফল $a^2b^2$।'
  detail: |-
    $|\vec{a} \times \vec{b}|^2 = 20^2 - 12^2 = 256$
    $|\vec{a} \times \vec{b}| = 16$
  en:
    text: 'If $|\vec{a}| = 5$, $|\vec{b}| = 4$ and $\vec{a} \cdot \vec{b} = 12$, what is $|\vec{a} \times \vec{b}|$?'
    explanation: 'The dot product has cos θ and the cross product sin θ, so their squares add to $a^2b^2$.'
    detail: |-
      $|\vec{a} \times \vec{b}|^2 = 20^2 - 12^2 = 256$
      $|\vec{a} \times \vec{b}| = 16$

- id: math1-02-09
  difficulty: medium
  text: |-
    যেকোনো দুটি ভেক্টরের জন্য—
    i. $\vec{a} \cdot \vec{b} = \vec{b} \cdot \vec{a}$
    ii. $\vec{a} \cdot (\vec{a} \times \vec{b}) = 0$
    iii. $\vec{a} \times \vec{b} = \vec{b} \times \vec{a}$
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: A
  explanation: 'ডট গুণন বিনিময় সূত্র মানে, কিন্তু ক্রস গুণনে ক্রম বদলালে দিক উল্টে যায়। ক্রস গুণফল উভয় ভেক্টরের উপর লম্ব।'
  en:
    text: |-
      For any two vectors:
      i. $\vec{a} \cdot \vec{b} = \vec{b} \cdot \vec{a}$
      ii. $\vec{a} \cdot (\vec{a} \times \vec{b}) = 0$
      iii. $\vec{a} \times \vec{b} = \vec{b} \times \vec{a}$
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'The dot product commutes, but a cross product reverses when the order does. A cross product is perpendicular to both vectors.'

- id: math1-02-10
  difficulty: hard
  text: '$\hat{i} + 2\hat{j}$, $\hat{j} + 3\hat{k}$ ও $2\hat{i} + \hat{j} + m\hat{k}$ সমতলীয় হলে m কত?'
  options: ['$-9$', '$9$', '$-15$', '$15$']
  answer: A
  explanation: 'সমতলীয় তিনটি ভেক্টরে গঠিত ঘনবস্তুর আয়তন শূন্য, তাই উপাংশগুলোর নির্ণায়ক শূন্য।'
  detail: |-
    $\begin{vmatrix} 1 & 2 & 0 \\ 0 & 1 & 3 \\ 2 & 1 & m \end{vmatrix} = 0$
    $(m - 3) - 2(0 - 6) = 0$
    $m = -9$
  en:
    text: 'If $\hat{i} + 2\hat{j}$, $\hat{j} + 3\hat{k}$ and $2\hat{i} + \hat{j} + m\hat{k}$ are coplanar, what is m?'
    explanation: 'Three coplanar vectors span no volume, so the determinant of their components is zero.'
    detail: |-
      $\begin{vmatrix} 1 & 2 & 0 \\ 0 & 1 & 3 \\ 2 & 1 & m \end{vmatrix} = 0$
      $(m - 3) - 2(0 - 6) = 0$
      $m = -9$

- id: math1-02-11
  difficulty: hard
  text: '$\vec{a} + \vec{b} + \vec{c} = \vec{0}$ এবং ভেক্টর তিনটির মান যথাক্রমে 5, 8 ও 7 হলে $\vec{a} \cdot \vec{b}$ কত?'
  options: ['$-20$', '$40$', '$-40$', '$20$']
  answer: A
  explanation: '$\vec{a} + \vec{b} = -\vec{c}$ এর দুই পক্ষকে বর্গ করলে ডট গুণফলটি বেরিয়ে আসে।'
  detail: |-
    $25 + 64 + 2\,\vec{a} \cdot \vec{b} = 49$
    $\vec{a} \cdot \vec{b} = -20$
  en:
    text: 'If $\vec{a} + \vec{b} + \vec{c} = \vec{0}$ and their magnitudes are 5, 8 and 7 respectively, what is $\vec{a} \cdot \vec{b}$?'
    explanation: 'Squaring both sides of $\vec{a} + \vec{b} = -\vec{c}$ brings out the dot product.'
    detail: |-
      $25 + 64 + 2\,\vec{a} \cdot \vec{b} = 49$
      $\vec{a} \cdot \vec{b} = -20$
