- id: math1-10-01
  difficulty: easy
  text: '$\int \sin 5x\,dx$ কোনটি?'
  options: ['$\frac{1}{5}\cos 5x + c$', '$5\cos 5x + c$', '$-\frac{1}{5}\cos 5x + c$', '$-5\cos 5x + c$']
  answer: C
  explanation: 'cos 5x-এর অন্তরজ −5 sin 5x, তাই যোগজে −5 দিয়ে ভাগ করতে হয়।'
  en:
    text: 'What is $\int \sin 5x\,dx$?'
    explanation: 'The derivative of cos 5x is −5 sin 5x, so the integral divides by −5.'

- id: math1-10-02
  difficulty: easy
  text: '$\int \frac{2x + 5}{x^2 + 5x + 9}\,dx$ কোনটি?'
  options: ['$2\ln(x^2 + 5x + 9) + c$', '$2\sqrt{x^2 + 5x + 9} + c$', '$\ln(x^2 + 5x + 9) + c$', '$\ln|2x + 5| + c$']
  answer: C
  explanation: 'লবটি ঠিক হরের অন্তরজ, তাই হরকে z ধরলে যোগজটি ln z।'
  en:
    text: 'What is $\int \frac{2x + 5}{x^2 + 5x + 9}\,dx$?'
    explanation: 'The top is exactly the derivative of the bottom, so with z as the bottom the integral is ln z.'

- id: math1-10-03
  difficulty: easy
  text: '$\int_{-2}^{2} x^5\cos x\,dx$ এর মান কত?'
  options: ['$64\cos 2$', '$2\sin 2$', '$0$', '$\frac{64}{3}$']
  answer: C
  explanation: 'ফাংশনটি অযুগ্ম, তাই শূন্যের দুই পাশের সমান ব্যবধিতে যোগজ দুটি কাটাকাটি হয়।'
  en:
    text: 'What is $\int_{-2}^{2} x^5\cos x\,dx$?'
    explanation: 'The integrand is odd, so its integrals over equal intervals on either side of zero cancel.'

- id: math1-10-04
  difficulty: easy
  text: '$\int_0^{\ln 3} e^{2x}\,dx$ এর মান কত?'
  options: ['$\frac{5}{2}$', '$4$', '$8$', '$\frac{9}{2}$']
  answer: B
  explanation: 'যোগজটি $\frac{1}{2}e^{2x}$; নিম্নসীমায় এর মান শূন্য নয়, কারণ $e^0 = 1$।'
  detail: '$\frac{1}{2}(e^{2\ln 3} - 1) = \frac{9 - 1}{2} = 4$'
  en:
    text: 'What is $\int_0^{\ln 3} e^{2x}\,dx$?'
    explanation: 'The antiderivative is $\frac{1}{2}e^{2x}$, which is not zero at the lower limit because $e^0 = 1$.'
    detail: '$\frac{1}{2}(e^{2\ln 3} - 1) = \frac{9 - 1}{2} = 4$'

- id: math1-10-05
  difficulty: medium
  text: 'চিত্রের ছায়াঘেরা অংশের ক্ষেত্রফল কত বর্গ একক?'
  options: ['$27$', '$\frac{27}{2}$', '$9$', '$18$']
  answer: D
  explanation: 'অংশটি $y = \sqrt{x}$ বক্ররেখার নিচে x = 0 থেকে x = 9 পর্যন্ত, তাই ওই সীমায় যোগজই ক্ষেত্রফল।'
  detail: |-
    $\int_0^9 \sqrt{x}\,dx = \left[\frac{2}{3}x^{3/2}\right]_0^9$
    $= \frac{2}{3} \times 27 = 18$
  figure: math1-10-05.svg
  en:
    text: 'What is the shaded area in the figure, in square units?'
    explanation: 'The region lies under $y = \sqrt{x}$ from x = 0 to x = 9, so the area is the integral between those limits.'
    detail: |-
      $\int_0^9 \sqrt{x}\,dx = \left[\frac{2}{3}x^{3/2}\right]_0^9$
      $= \frac{2}{3} \times 27 = 18$

- id: math1-10-06
  difficulty: medium
  text: '$\int x\cos 2x\,dx$ কোনটি?'
  options: ['$\frac{x\sin 2x}{2} + \frac{\cos 2x}{4} + c$', '$\frac{x\cos 2x}{2} - \frac{\sin 2x}{4} + c$', '$\frac{x\sin 2x}{2} + \frac{\cos 2x}{2} + c$', '$\frac{x\sin 2x}{2} - \frac{\cos 2x}{4} + c$']
  answer: A
  explanation: 'অংশায়ন পদ্ধতিতে x-কে প্রথম ফাংশন ধরলে অন্তরীকরণে তা 1 হয়ে যায়।'
  detail: |-
    $\frac{x\sin 2x}{2} - \int \frac{\sin 2x}{2}\,dx$
    $= \frac{x\sin 2x}{2} + \frac{\cos 2x}{4} + c$
  en:
    text: 'What is $\int x\cos 2x\,dx$?'
    explanation: 'Integrate by parts with x as the first function, since its derivative is 1.'
    detail: |-
      $\frac{x\sin 2x}{2} - \int \frac{\sin 2x}{2}\,dx$
      $= \frac{x\sin 2x}{2} + \frac{\cos 2x}{4} + c$

- id: math1-10-07
  difficulty: medium
  text: '$\int_0^5 \frac{dx}{25 + x^2}$ এর মান কত?'
  options: ['$\frac{\pi}{20}$', '$\frac{\pi}{4}$', '$\frac{\pi}{10}$', '$\frac{\pi}{100}$']
  answer: A
  explanation: 'x = 5 tan θ বসালে যোগজটি হয় $\frac{1}{5}\tan^{-1}\frac{x}{5}$।'
  detail: '$\frac{1}{5}(\tan^{-1}1 - 0) = \frac{\pi}{20}$'
  en:
    text: 'What is $\int_0^5 \frac{dx}{25 + x^2}$?'
    explanation: 'Putting x = 5 tan θ gives the antiderivative $\frac{1}{5}\tan^{-1}\frac{x}{5}$.'
    detail: '$\frac{1}{5}(\tan^{-1}1 - 0) = \frac{\pi}{20}$'

- id: math1-10-08
  difficulty: medium
  text: '$\int_1^{e^2} \frac{(\ln x)^3}{x}\,dx$ এর মান কত?'
  options: ['$16$', '$4$', '$\frac{15}{4}$', '$8$']
  answer: B
  explanation: 'ln x = z ধরলে dx/x = dz হয়, আর সীমা বদলে হয় 0 থেকে 2।'
  detail: '$\int_0^2 z^3\,dz = \frac{16}{4} = 4$'
  en:
    text: 'What is $\int_1^{e^2} \frac{(\ln x)^3}{x}\,dx$?'
    explanation: 'With z = ln x, dx/x becomes dz and the limits become 0 and 2.'
    detail: '$\int_0^2 z^3\,dz = \frac{16}{4} = 4$'

- id: math1-10-09
  difficulty: medium
  text: |-
    f অবিচ্ছিন্ন এবং $\int_1^4 f(x)\,dx = 6$ হলে—
    i. $\int_4^1 f(x)\,dx = -6$
    ii. $\int_0^3 f(x + 1)\,dx = 6$
    iii. $\int_1^4 (f(x) + 2)\,dx = 8$
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: A
  explanation: 'সীমা উল্টালে চিহ্ন বদলায়, আর x + 1 = z ধরলে মূল যোগজটিই ফেরে। ধ্রুবক 2-এর যোগজ 2 × 3 = 6, তাই শেষ যোগজটি 12।'
  en:
    text: |-
      If f is continuous and $\int_1^4 f(x)\,dx = 6$:
      i. $\int_4^1 f(x)\,dx = -6$
      ii. $\int_0^3 f(x + 1)\,dx = 6$
      iii. $\int_1^4 (f(x) + 2)\,dx = 8$
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Swapping limits changes the sign, and z = x + 1 returns the given integral. The constant 2 integrates to 2 × 3 = 6, so the last integral is 12.'

- id: math1-10-10
  difficulty: hard
  text: '$\int_0^6 \sqrt{36 - x^2}\,dx$ এর মান কত?'
  options: ['$6\pi$', '$9\pi$', '$36\pi$', '$18\pi$']
  answer: B
  explanation: 'যোগজটি 6 একক ব্যাসার্ধের বৃত্তের প্রথম চতুর্ভাগের ক্ষেত্রফল।'
  detail: |-
    $x^2 + y^2 = 36,\ x, y \ge 0$
    $\frac{1}{4}\pi \times 6^2 = 9\pi$
  en:
    text: 'What is $\int_0^6 \sqrt{36 - x^2}\,dx$?'
    explanation: 'The integral is the area of a circle of radius 6 within the first quadrant.'
    detail: |-
      $x^2 + y^2 = 36,\ x, y \ge 0$
      $\frac{1}{4}\pi \times 6^2 = 9\pi$

- id: math1-10-11
  difficulty: hard
  text: '$\int_0^5 |x - 2|\,dx$ এর মান কত?'
  options: ['$\frac{9}{2}$', '$\frac{5}{2}$', '$\frac{15}{2}$', '$\frac{13}{2}$']
  answer: D
  explanation: 'x = 2-এ ভেতরের রাশির চিহ্ন বদলায়, তাই যোগজটি সেখানে দুই ভাগ করতে হয়।'
  detail: |-
    $\int_0^2 (2 - x)\,dx = 2$
    $\int_2^5 (x - 2)\,dx = \frac{9}{2}$
    $2 + \frac{9}{2} = \frac{13}{2}$
  shortcut: 'লেখের নিচে দুটি সমকোণী ত্রিভুজ, যাদের লম্ব বাহুগুলো 2, 2 এবং 3, 3।'
  en:
    text: 'What is $\int_0^5 |x - 2|\,dx$?'
    explanation: 'The expression inside changes sign at x = 2, so split the integral there.'
    detail: |-
      $\int_0^2 (2 - x)\,dx = 2$
      $\int_2^5 (x - 2)\,dx = \frac{9}{2}$
      $2 + \frac{9}{2} = \frac{13}{2}$
    shortcut: 'Under the graph are two right triangles, with legs 2, 2 and 3, 3.'
