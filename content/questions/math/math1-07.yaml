- id: math1-07-01
  difficulty: easy
  text: '$\cos 840^\circ$ এর মান কত?'
  options: ['$-\frac{1}{2}$', '$-\frac{\sqrt{3}}{2}$', '$\frac{1}{2}$', '$\frac{\sqrt{3}}{2}$']
  answer: A
  explanation: '360°-এর গুণিতক বাদ দিলে অনুপাত বদলায় না; বাকি কোণটি দ্বিতীয় চতুর্ভাগে।'
  detail: |-
    $840^\circ - 720^\circ = 120^\circ$
    $\cos 120^\circ = -\frac{1}{2}$
  en:
    text: 'What is $\cos 840^\circ$?'
    explanation: 'Whole turns change nothing, and the angle left is in the second quadrant.'
    detail: |-
      $840^\circ - 720^\circ = 120^\circ$
      $\cos 120^\circ = -\frac{1}{2}$

- id: math1-07-02
  difficulty: easy
  text: '$\sin 71^\circ\cos 26^\circ$ − $\cos 71^\circ\sin 26^\circ$ এর মান কত?'
  options: ['$\frac{1}{\sqrt{2}}$', '$\frac{\sqrt{3}}{2}$', '$1$', '$\frac{1}{2}$']
  answer: A
  explanation: 'এটি sin(A − B)-এর বিস্তৃতি, তাই মান sin(71° − 26°) = sin 45°।'
  en:
    text: 'What is $\sin 71^\circ\cos 26^\circ$ − $\cos 71^\circ\sin 26^\circ$?'
    explanation: 'This is the expansion of sin(A − B), so it equals sin(71° − 26°) = sin 45°.'

- id: math1-07-03
  difficulty: easy
  text: '$\sin\theta = \frac{1}{4}$ হলে $\cos 2\theta$ কত?'
  options: ['$\frac{1}{2}$', '$\frac{15}{16}$', '$-\frac{7}{8}$', '$\frac{7}{8}$']
  answer: D
  explanation: '$\cos 2\theta = 1 - 2\sin^2\theta$, তাই cos θ জানার দরকার হয় না।'
  detail: '$1 - 2 \times \frac{1}{16} = \frac{7}{8}$'
  en:
    text: 'If $\sin\theta = \frac{1}{4}$, what is $\cos 2\theta$?'
    explanation: '$\cos 2\theta = 1 - 2\sin^2\theta$, so cos θ is not needed.'
    detail: '$1 - 2 \times \frac{1}{16} = \frac{7}{8}$'

- id: math1-07-04
  difficulty: easy
  text: '$8\sin x - 15\cos x$ এর সর্বোচ্চ মান কত?'
  options: ['17', '23', '15', '7']
  answer: A
  explanation: 'রাশিটিকে R sin(x − α) আকারে লেখা যায়, যেখানে $R = \sqrt{8^2 + 15^2} = 17$।'
  en:
    text: 'What is the greatest value of $8\sin x - 15\cos x$?'
    explanation: 'It can be written as R sin(x − α), where $R = \sqrt{8^2 + 15^2} = 17$.'

- id: math1-07-05
  difficulty: medium
  text: '$\tan 105^\circ$ এর মান কত?'
  options: ['$2 + \sqrt{3}$', '$-2 - \sqrt{3}$', '$-2 + \sqrt{3}$', '$2 - \sqrt{3}$']
  answer: B
  explanation: '105° = 60° + 45° ধরে tan-এর যোগসূত্র বসাতে হয়। দ্বিতীয় চতুর্ভাগে tan ঋণাত্মক।'
  detail: |-
    $\frac{\sqrt{3} + 1}{1 - \sqrt{3}} = \frac{(\sqrt{3} + 1)^2}{-2}$
    $= -2 - \sqrt{3}$
  en:
    text: 'What is $\tan 105^\circ$?'
    explanation: 'Use the sum formula with 105° = 60° + 45°. Tangent is negative in the second quadrant.'
    detail: |-
      $\frac{\sqrt{3} + 1}{1 - \sqrt{3}} = \frac{(\sqrt{3} + 1)^2}{-2}$
      $= -2 - \sqrt{3}$

- id: math1-07-06
  difficulty: medium
  text: '$\frac{\sin 7\theta + \sin 3\theta}{\cos 7\theta + \cos 3\theta}$ এর সমান কোনটি?'
  options: ['$\tan 10\theta$', '$\tan 2\theta$', '$\tan 5\theta$', '$\cot 5\theta$']
  answer: C
  explanation: 'যোগফলকে গুণফলে রূপান্তর করলে লব ও হরের সাধারণ উৎপাদক কেটে যায়।'
  detail: '$\frac{2\sin 5\theta\cos 2\theta}{2\cos 5\theta\cos 2\theta} = \tan 5\theta$'
  en:
    text: 'What does $\frac{\sin 7\theta + \sin 3\theta}{\cos 7\theta + \cos 3\theta}$ equal?'
    explanation: 'Turning the sums into products reveals a common factor.'
    detail: '$\frac{2\sin 5\theta\cos 2\theta}{2\cos 5\theta\cos 2\theta} = \tan 5\theta$'

- id: math1-07-07
  difficulty: medium
  text: 'চিত্রের ABC ত্রিভুজে x-এর মান কত?'
  options: ['$7\sqrt{3}$', '$7\sqrt{2}$', '$14$', '$\frac{7}{\sqrt{2}}$']
  answer: B
  explanation: 'সাইন সূত্রে প্রতিটি বাহু তার বিপরীত কোণের sine-এর সমানুপাতিক।'
  detail: |-
    $\frac{x}{\sin 45^\circ} = \frac{7}{\sin 30^\circ} = 14$
    $x = 7\sqrt{2}$
  figure: math1-07-07.svg
  en:
    text: 'What is x in triangle ABC in the figure?'
    explanation: 'By the sine rule, each side is proportional to the sine of the opposite angle.'
    detail: |-
      $\frac{x}{\sin 45^\circ} = \frac{7}{\sin 30^\circ} = 14$
      $x = 7\sqrt{2}$

- id: math1-07-08
  difficulty: medium
  text: '$\tan\theta = \frac{1}{5}$ হলে $\sin 2\theta$ কত?'
  options: ['$\frac{12}{13}$', '$\frac{5}{12}$', '$\frac{5}{13}$', '$\frac{2}{5}$']
  answer: C
  explanation: '$\sin 2\theta = \frac{2\tan\theta}{1 + \tan^2\theta}$; হরে বিয়োগ দিলে tan 2θ হয়ে যায়।'
  detail: '$\frac{2}{5} \div \frac{26}{25} = \frac{5}{13}$'
  en:
    text: 'If $\tan\theta = \frac{1}{5}$, what is $\sin 2\theta$?'
    explanation: '$\sin 2\theta = \frac{2\tan\theta}{1 + \tan^2\theta}$. A minus in the denominator would give tan 2θ.'
    detail: '$\frac{2}{5} \div \frac{26}{25} = \frac{5}{13}$'

- id: math1-07-09
  difficulty: medium
  text: |-
    যেকোনো ত্রিভুজ ABC-তে—
    i. $\cos(A + B) = \cos C$
    ii. $\sin(A + B) = \sin C$
    iii. $\sin\frac{A + B}{2} = \cos\frac{C}{2}$
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: C
  explanation: 'A + B = 180° − C; সম্পূরক কোণের sine সমান, কিন্তু cosine বিপরীত চিহ্নের। এদের অর্ধেক কোণ দুটি পরস্পর পূরক।'
  en:
    text: |-
      In any triangle ABC:
      i. $\cos(A + B) = \cos C$
      ii. $\sin(A + B) = \sin C$
      iii. $\sin\frac{A + B}{2} = \cos\frac{C}{2}$
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'A + B = 180° − C. Supplementary angles have equal sines but opposite cosines, and their halves are complementary.'

- id: math1-07-10
  difficulty: hard
  text: '$(1 + \tan 17^\circ)(1 + \tan 28^\circ)$ এর মান কত?'
  options: ['$1$', '$\sqrt{3}$', '$2$', '$\sqrt{2}$']
  answer: C
  explanation: 'কোণ দুটির যোগফল 45°, তাই tan-এর যোগসূত্রের লব ও হর সমান।'
  detail: |-
    $p = \tan 17^\circ,\ q = \tan 28^\circ$
    $p + q = 1 - pq$
    $1 + p + q + pq = 2$
  en:
    text: 'What is $(1 + \tan 17^\circ)(1 + \tan 28^\circ)$?'
    explanation: 'The angles add to 45°, so the top and bottom of the tangent sum formula are equal.'
    detail: |-
      $p = \tan 17^\circ,\ q = \tan 28^\circ$
      $p + q = 1 - pq$
      $1 + p + q + pq = 2$

- id: math1-07-11
  difficulty: hard
  text: '$\cos\theta = \frac{1}{3}$ হলে $\cos 3\theta$ কত?'
  options: ['$-\frac{5}{9}$', '$-\frac{7}{9}$', '$\frac{23}{27}$', '$-\frac{23}{27}$']
  answer: D
  explanation: '$\cos 3\theta = 4\cos^3\theta - 3\cos\theta$; পদ দুটির ক্রম sin 3θ-এর সূত্রের উল্টো।'
  detail: |-
    $4 \times \frac{1}{27} - 3 \times \frac{1}{3}$
    $= \frac{4}{27} - 1 = -\frac{23}{27}$
  en:
    text: 'If $\cos\theta = \frac{1}{3}$, what is $\cos 3\theta$?'
    explanation: '$\cos 3\theta = 4\cos^3\theta - 3\cos\theta$. The order of the terms is the reverse of that for sin 3θ.'
    detail: |-
      $4 \times \frac{1}{27} - 3 \times \frac{1}{3}$
      $= \frac{4}{27} - 1 = -\frac{23}{27}$
