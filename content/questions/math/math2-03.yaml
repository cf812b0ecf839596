- id: math2-03-01
  difficulty: easy
  text: '$i^{83}$ এর মান কত?'
  options: ['$1$', '$-1$', '$i$', '$-i$']
  answer: D
  explanation: '$i^4 = 1$ বলে সূচককে 4 দিয়ে ভাগ করে কেবল ভাগশেষ রাখতে হয়।'
  detail: |-
    $83 = 4 \times 20 + 3$
    $i^3 = -i$
  en:
    text: 'What is $i^{83}$?'
    explanation: 'Since $i^4 = 1$, only the remainder of the exponent on division by 4 matters.'
    detail: |-
      $83 = 4 \times 20 + 3$
      $i^3 = -i$

- id: math2-03-02
  difficulty: easy
  text: '$\sqrt{-12} \times \sqrt{-3}$ এর মান কত?'
  options: ['$6$', '$-6i$', '$-6$', '$6i$']
  answer: C
  explanation: 'দুটি সংখ্যাই ঋণাত্মক হলে এক বর্গমূলের ভেতরে গুণ করা যায় না; আগে i বের করতে হয়।'
  detail: '$i\sqrt{12} \times i\sqrt{3} = 6i^2 = -6$'
  en:
    text: 'What is $\sqrt{-12} \times \sqrt{-3}$?'
    explanation: 'Two negative numbers cannot be multiplied under one root. Take out i first.'
    detail: '$i\sqrt{12} \times i\sqrt{3} = 6i^2 = -6$'

- id: math2-03-03
  difficulty: easy
  text: '$z = 5 - 2i$ হলে $z\bar{z}$ কত?'
  options: ['$21 - 20i$', '$\sqrt{29}$', '$29$', '$21$']
  answer: C
  explanation: 'জটিল সংখ্যা ও তার অনুবন্ধীর গুণফল মডুলাসের বর্গ।'
  detail: '$(5 - 2i)(5 + 2i) = 25 + 4 = 29$'
  en:
    text: 'If $z = 5 - 2i$, what is $z\bar{z}$?'
    explanation: 'A number times its conjugate is the square of its modulus.'
    detail: '$(5 - 2i)(5 + 2i) = 25 + 4 = 29$'

- id: math2-03-04
  difficulty: easy
  text: 'এককের একটি কাল্পনিক ঘনমূল ω হলে $\omega^{25} + \omega^{50}$ কত?'
  options: ['$0$', '$1$', '$2$', '$-1$']
  answer: D
  explanation: '$\omega^3 = 1$ বলে রাশিটি $\omega + \omega^2$, আর এককের তিনটি ঘনমূলের যোগফল শূন্য।'
  en:
    text: 'If ω is a non-real cube root of unity, what is $\omega^{25} + \omega^{50}$?'
    explanation: 'Since $\omega^3 = 1$, this is $\omega + \omega^2$, and the three cube roots of unity add to zero.'

- id: math2-03-05
  difficulty: medium
  text: '$-3 - \sqrt{3}\,i$ এর মুখ্য আর্গুমেন্ট কত?'
  options: ['$\frac{5\pi}{6}$', '$-\frac{5\pi}{6}$', '$-\frac{2\pi}{3}$', '$\frac{\pi}{6}$']
  answer: B
  explanation: 'বিন্দুটি তৃতীয় চতুর্ভাগে, তাই মুখ্য আর্গুমেন্ট সূক্ষ্মকোণটি থেকে π কম।'
  detail: |-
    $\tan^{-1}\frac{\sqrt{3}}{3} = \frac{\pi}{6}$
    $\frac{\pi}{6} - \pi = -\frac{5\pi}{6}$
  en:
    text: 'What is the principal argument of $-3 - \sqrt{3}\,i$?'
    explanation: 'The point is in the third quadrant, so the principal argument is the acute angle minus π.'
    detail: |-
      $\tan^{-1}\frac{\sqrt{3}}{3} = \frac{\pi}{6}$
      $\frac{\pi}{6} - \pi = -\frac{5\pi}{6}$

- id: math2-03-06
  difficulty: medium
  text: '$\frac{(6 + 8i)(1 - i)}{2 + 2i}$ এর মডুলাস কত?'
  options: ['$5$', '$10$', '$5\sqrt{2}$', '$7$']
  answer: A
  explanation: 'গুণফল বা ভাগফলের মডুলাস হলো মডুলাসগুলোর গুণফল বা ভাগফল; রাশিটি সরল করতে হয় না।'
  detail: '$\frac{10 \times \sqrt{2}}{2\sqrt{2}} = 5$'
  en:
    text: 'What is the modulus of $\frac{(6 + 8i)(1 - i)}{2 + 2i}$?'
    explanation: 'Moduli multiply and divide as the numbers do, so there is no need to simplify.'
    detail: '$\frac{10 \times \sqrt{2}}{2\sqrt{2}} = 5$'

- id: math2-03-07
  difficulty: medium
  text: '$(1 + i)^{10}$ এর মান কত?'
  options: ['$32$', '$32i$', '$-32i$', '$-32$']
  answer: B
  explanation: '$(1 + i)^2 = 2i$, তাই আগে বর্গ করে নিলে ঘাত সহজ হয়।'
  detail: '$(2i)^5 = 32i^5 = 32i$'
  en:
    text: 'What is $(1 + i)^{10}$?'
    explanation: '$(1 + i)^2 = 2i$, so squaring first makes the power easy.'
    detail: '$(2i)^5 = 32i^5 = 32i$'

- id: math2-03-08
  difficulty: medium
  text: '$z = x + iy$ হলে $|z - 2 + 3i| = 4$ কী নির্দেশ করে?'
  options: ['(2, −3) কেন্দ্রের বৃত্ত', '(2, −3) শীর্ষের পরাবৃত্ত', '(−2, 3) বিন্দুগামী সরলরেখা', '(−2, 3) কেন্দ্রের বৃত্ত']
  answer: A
  explanation: 'বামপক্ষ হলো 2 − 3i থেকে z-এর দূরত্ব। নির্দিষ্ট বিন্দু থেকে দূরত্ব ধ্রুব হলে সঞ্চারপথ বৃত্ত।'
  detail: '$(x - 2)^2 + (y + 3)^2 = 16$'
  en:
    text: 'If $z = x + iy$, what does $|z - 2 + 3i| = 4$ describe?'
    options: ['A circle centred at (2, −3)', 'A parabola with vertex (2, −3)', 'A line through (−2, 3)', 'A circle centred at (−2, 3)']
    explanation: 'The left side is the distance of z from 2 − 3i. A constant distance from a fixed point gives a circle.'
    detail: '$(x - 2)^2 + (y + 3)^2 = 16$'

- id: math2-03-09
  difficulty: medium
  text: |-
    যেকোনো জটিল সংখ্যা z-এর জন্য—
    i. $z + \bar{z}$ বাস্তব
    ii. $|z| = |\bar{z}|$
    iii. $z^2 = |z|^2$
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: A
  explanation: 'অনুবন্ধীতে কেবল কাল্পনিক অংশের চিহ্ন বদলায়, তাই যোগফল বাস্তব ও মডুলাস সমান। কিন্তু $i^2 = -1$, অথচ $|i|^2 = 1$।'
  en:
    text: |-
      For every complex number z:
      i. $z + \bar{z}$ is real
      ii. $|z| = |\bar{z}|$
      iii. $z^2 = |z|^2$
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Conjugation only changes the sign of the imaginary part, so the sum is real and the moduli agree. But $i^2 = -1$ while $|i|^2 = 1$.'

- id: math2-03-10
  difficulty: hard
  text: 'এককের একটি কাল্পনিক ঘনমূল ω হলে $(3 - \omega)(3 - \omega^2)$ কত?'
  options: ['10', '13', '11', '7']
  answer: B
  explanation: 'গুণ করে $\omega + \omega^2 = -1$ ও $\omega^3 = 1$ বসাতে হয়।'
  detail: |-
    $9 - 3(\omega + \omega^2) + \omega^3$
    $= 9 + 3 + 1 = 13$
  en:
    text: 'If ω is a non-real cube root of unity, what is $(3 - \omega)(3 - \omega^2)$?'
    explanation: 'Multiply out, then use $\omega + \omega^2 = -1$ and $\omega^3 = 1$.'
    detail: |-
      $9 - 3(\omega + \omega^2) + \omega^3$
      $= 9 + 3 + 1 = 13$

- id: math2-03-11
  difficulty: hard
  text: '$x = 2 + 3i$ হলে $x^3 - 4x^2 + 13x + 5$ কত?'
  options: ['$18$', '$0$', '$-8$', '$5$']
  answer: D
  explanation: 'x যে দ্বিঘাত সমীকরণের মূল সেটি বের করলে বহুপদীর বড় অংশ শূন্য হয়ে যায়।'
  detail: |-
    $(x - 2)^2 = -9$
    $x^2 - 4x + 13 = 0$
    $x(x^2 - 4x + 13) + 5 = 5$
  en:
    text: 'If $x = 2 + 3i$, what is $x^3 - 4x^2 + 13x + 5$?'
    explanation: 'Find the quadratic that x satisfies, and most of the polynomial vanishes.'
    detail: |-
      $(x - 2)^2 = -9$
      $x^2 - 4x + 13 = 0$
      $x(x^2 - 4x + 13) + 5 = 5$
