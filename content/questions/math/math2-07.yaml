- id: math2-07-01
  difficulty: easy
  text: '$\cos^{-1}\left(-\frac{\sqrt{3}}{2}\right)$ এর মুখ্যমান কত?'
  options: ['$\frac{2\pi}{3}$', '$\frac{7\pi}{6}$', '$-\frac{\pi}{6}$', '$\frac{5\pi}{6}$']
  answer: D
  explanation: 'মুখ্যমান 0 থেকে π-এর মধ্যে থাকে; cosine ঋণাত্মক হলে কোণটি দ্বিতীয় চতুর্ভাগে।'
  detail: '$\pi - \frac{\pi}{6} = \frac{5\pi}{6}$'
  en:
    text: 'What is the principal value of $\cos^{-1}\left(-\frac{\sqrt{3}}{2}\right)$?'
    explanation: 'The principal value lies from 0 to π, and a negative cosine puts it in the second quadrant.'
    detail: '$\pi - \frac{\pi}{6} = \frac{5\pi}{6}$'

- id: math2-07-02
  difficulty: easy
  text: '$\sin^{-1}x = \frac{\pi}{7}$ হলে $\cos^{-1}x$ কত?'
  options: ['$\frac{9\pi}{14}$', '$\frac{5\pi}{14}$', '$\frac{6\pi}{7}$', '$\frac{3\pi}{7}$']
  answer: B
  explanation: 'একই x-এর জন্য কোণ দুটি পরস্পর পূরক।'
  detail: '$\frac{\pi}{2} - \frac{\pi}{7} = \frac{5\pi}{14}$'
  en:
    text: 'If $\sin^{-1}x = \frac{\pi}{7}$, what is $\cos^{-1}x$?'
    explanation: 'For the same x, the two angles are complementary.'
    detail: '$\frac{\pi}{2} - \frac{\pi}{7} = \frac{5\pi}{14}$'

- id: math2-07-03
  difficulty: easy
  text: '$\tan\left(\sin^{-1}\frac{8}{17}\right)$ এর মান কত?'
  options: ['$\frac{8}{15}$', '$\frac{15}{8}$', '$\frac{15}{17}$', '$\frac{17}{15}$']
  answer: A
  explanation: 'লম্ব 8 ও অতিভুজ 17 ধরে সমকোণী ত্রিভুজ আঁকলে ভূমি হয় 15।'
  en:
    text: 'What is $\tan\left(\sin^{-1}\frac{8}{17}\right)$?'
    explanation: 'A right triangle with opposite side 8 and hypotenuse 17 has adjacent side 15.'

- id: math2-07-04
  difficulty: easy
  text: '$\sin 4\theta = 0$ এর সাধারণ সমাধান কোনটি? (n পূর্ণসংখ্যা)'
  options: ['$\frac{n\pi}{8}$', '$\frac{n\pi}{3}$', '$\frac{n\pi}{4}$', '$\frac{(2n + 1)\pi}{8}$']
  answer: C
  explanation: 'π-এর প্রতিটি পূর্ণ গুণিতকে sine শূন্য, তাই 4θ = nπ।'
  en:
    text: 'What is the general solution of $\sin 4\theta = 0$? (n is an integer)'
    explanation: 'Sine is zero at every whole multiple of π, so 4θ = nπ.'

- id: math2-07-05
  difficulty: medium
  text: '$\sin^{-1}\left(\sin\frac{4\pi}{5}\right)$ এর মুখ্যমান কত?'
  options: ['$\frac{3\pi}{10}$', '$\frac{4\pi}{5}$', '$\frac{\pi}{5}$', '$-\frac{\pi}{5}$']
  answer: C
  explanation: 'মুখ্যমান −π/2 থেকে π/2-এর মধ্যে থাকতে হয়, তাই সমান sine-বিশিষ্ট সম্পূরক কোণটি নিতে হয়।'
  detail: '$\pi - \frac{4\pi}{5} = \frac{\pi}{5}$'
  en:
    text: 'What is the principal value of $\sin^{-1}\left(\sin\frac{4\pi}{5}\right)$?'
    explanation: 'The principal value lies from −π/2 to π/2, so take the supplementary angle, which has the same sine.'
    detail: '$\pi - \frac{4\pi}{5} = \frac{\pi}{5}$'

- id: math2-07-06
  difficulty: medium
  text: '$\cos^{-1}(2x - 5)$ এর ডোমেন কোনটি?'
  options: ['$[-1, 1]$', '$[2, 3]$', '$[-3, -2]$', '$[4, 6]$']
  answer: B
  explanation: 'cosine-এর মান −1 থেকে 1, তাই ভেতরের রাশিকে এই সীমায় থাকতে হয়।'
  detail: |-
    $-1 \le 2x - 5 \le 1$
    $2 \le x \le 3$
  en:
    text: 'What is the domain of $\cos^{-1}(2x - 5)$?'
    explanation: 'A cosine lies from −1 to 1, so the expression inside must too.'
    detail: |-
      $-1 \le 2x - 5 \le 1$
      $2 \le x \le 3$

- id: math2-07-07
  difficulty: medium
  text: '$\cos(2\tan^{-1}4)$ এর মান কত?'
  options: ['$\frac{15}{17}$', '$-\frac{8}{15}$', '$\frac{8}{17}$', '$-\frac{15}{17}$']
  answer: D
  explanation: 'tan θ = 4 ধরে $\cos 2\theta = \frac{1 - \tan^2\theta}{1 + \tan^2\theta}$ বসাতে হয়।'
  detail: '$\frac{1 - 16}{1 + 16} = -\frac{15}{17}$'
  en:
    text: 'What is $\cos(2\tan^{-1}4)$?'
    explanation: 'With tan θ = 4, use $\cos 2\theta = \frac{1 - \tan^2\theta}{1 + \tan^2\theta}$.'
    detail: '$\frac{1 - 16}{1 + 16} = -\frac{15}{17}$'

- id: math2-07-08
  difficulty: medium
  text: '$0 \le \theta < 2\pi$ ব্যবধিতে $\sin 2\theta = \cos\theta$ এর সমাধান কয়টি?'
  options: ['4', '2', '6', '3']
  answer: A
  explanation: 'cos θ দিয়ে ভাগ করলে দুটি সমাধান হারিয়ে যায়; তাই উৎপাদকে বিশ্লেষণ করতে হয়।'
  detail: |-
    $\cos\theta\,(2\sin\theta - 1) = 0$
    $\theta = \frac{\pi}{2}, \frac{3\pi}{2}, \frac{\pi}{6}, \frac{5\pi}{6}$
  en:
    text: 'For $0 \le \theta < 2\pi$, how many solutions does $\sin 2\theta = \cos\theta$ have?'
    explanation: 'Dividing by cos θ would lose two solutions, so factorise instead.'
    detail: |-
      $\cos\theta\,(2\sin\theta - 1) = 0$
      $\theta = \frac{\pi}{2}, \frac{3\pi}{2}, \frac{\pi}{6}, \frac{5\pi}{6}$

- id: math2-07-09
  difficulty: medium
  text: |-
    $-1 \le x \le 1$ হলে মুখ্যমানের ক্ষেত্রে—
    i. $\sin^{-1}(-x) = -\sin^{-1}x$
    ii. $\cos^{-1}(-x) = \pi - \cos^{-1}x$
    iii. $\sin(\cos^{-1}x) = \sqrt{1 - x^2}$
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: D
  explanation: 'sine অযুগ্ম এবং cos(π − θ) = −cos θ। 0 থেকে π ব্যবধিতে sine অঋণাত্মক বলে ধনাত্মক বর্গমূলটিই নিতে হয়।'
  en:
    text: |-
      For principal values with $-1 \le x \le 1$:
      i. $\sin^{-1}(-x) = -\sin^{-1}x$
      ii. $\cos^{-1}(-x) = \pi - \cos^{-1}x$
      iii. $\sin(\cos^{-1}x) = \sqrt{1 - x^2}$
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Sine is odd, and cos(π − θ) = −cos θ. From 0 to π the sine is not negative, so the positive root applies.'

- id: math2-07-10
  difficulty: hard
  text: '$2\cos^2\theta + 7\sin\theta = 5$ এর সাধারণ সমাধান কোনটি? (n পূর্ণসংখ্যা)'
  options: ['$n\pi + (-1)^n\frac{\pi}{3}$', '$n\pi + (-1)^n\frac{\pi}{6}$', '$n\pi - (-1)^n\frac{\pi}{6}$', '$2n\pi \pm \frac{\pi}{3}$']
  answer: B
  explanation: 'সমীকরণটিকে sin θ-এর দ্বিঘাতে আনতে হয়; sin θ = 3 অসম্ভব বলে বাদ যায়।'
  detail: |-
    $2\sin^2\theta - 7\sin\theta + 3 = 0$
    $(2\sin\theta - 1)(\sin\theta - 3) = 0$
    $\sin\theta = \frac{1}{2} = \sin\frac{\pi}{6}$
  en:
    text: 'What is the general solution of $2\cos^2\theta + 7\sin\theta = 5$? (n is an integer)'
    explanation: 'Make it a quadratic in sin θ, and reject the impossible sin θ = 3.'
    detail: |-
      $2\sin^2\theta - 7\sin\theta + 3 = 0$
      $(2\sin\theta - 1)(\sin\theta - 3) = 0$
      $\sin\theta = \frac{1}{2} = \sin\frac{\pi}{6}$

- id: math2-07-11
  difficulty: hard
  text: '$5\sin x + 12\cos x = 2k + 1$ এর বাস্তব সমাধান থাকলে k-এর সর্বনিম্ন মান কত?'
  options: ['$-7$', '$-6$', '$-13$', '$-9$']
  answer: A
  explanation: 'বামপক্ষ 13 sin(x + α), তাই ডানপক্ষকে −13 থেকে 13-এর মধ্যে থাকতে হয়।'
  detail: |-
    $-13 \le 2k + 1 \le 13$
    $-7 \le k \le 6$
  en:
    text: 'What is the least k for which $5\sin x + 12\cos x = 2k + 1$ has a real solution?'
    explanation: 'The left side is 13 sin(x + α), so the right must lie from −13 to 13.'
    detail: |-
      $-13 \le 2k + 1 \le 13$
      $-7 \le k \le 6$
