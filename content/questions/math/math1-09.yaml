- id: math1-09-01
  difficulty: easy
  text: '$\lim_{x \to 0} \frac{\tan 6x}{\sin 4x}$ এর মান কত?'
  options: ['$\frac{9}{4}$', '$\frac{3}{2}$', '$\frac{2}{3}$', '$1$']
  answer: B
  explanation: 'খুব ছোট কোণের sine ও tangent প্রায় কোণটির সমান, তাই অনুপাতটি 6x/4x-এর দিকে যায়।'
  en:
    text: 'What is $\lim_{x \to 0} \frac{\tan 6x}{\sin 4x}$?'
    explanation: 'The sine and tangent of a small angle are nearly the angle itself, so the ratio tends to 6x/4x.'

- id: math1-09-02
  difficulty: easy
  text: '$\frac{d}{dx}\ln(\cos 3x)$ কোনটি?'
  options: ['$3\tan 3x$', '$-\tan 3x$', '$-3\tan 3x$', '$-3\cot 3x$']
  answer: C
  explanation: 'সংযোজিত ফাংশনের নিয়মে ln, cos ও 3x, তিনটির অন্তরজই গুণ হয়।'
  detail: |-
    $\frac{1}{\cos 3x} \times (-\sin 3x) \times 3$
    $= -3\tan 3x$
  en:
    text: 'What is $\frac{d}{dx}\ln(\cos 3x)$?'
    explanation: 'By the chain rule, the derivatives of ln, cos and 3x all multiply.'
    detail: |-
      $\frac{1}{\cos 3x} \times (-\sin 3x) \times 3$
      $= -3\tan 3x$

- id: math1-09-03
  difficulty: easy
  text: '$\lim_{x \to \infty} \frac{8x^2 - 3x}{5 + 2x^2}$ এর মান কত?'
  options: ['$\frac{8}{5}$', '$4$', '$-\frac{3}{2}$', '$0$']
  answer: B
  explanation: 'লব ও হরকে x² দিয়ে ভাগ করলে কেবল সর্বোচ্চ ঘাতের সহগ 8 ও 2 টিকে থাকে।'
  en:
    text: 'What is $\lim_{x \to \infty} \frac{8x^2 - 3x}{5 + 2x^2}$?'
    explanation: 'Dividing top and bottom by x² leaves only the leading coefficients, 8 and 2.'

- id: math1-09-04
  difficulty: easy
  text: '$y = x^3 - 5x + 1$ বক্ররেখার x = 2 বিন্দুতে স্পর্শকের ঢাল কত?'
  options: ['$-1$', '$-\frac{1}{7}$', '$7$', '$12$']
  answer: C
  explanation: 'কোনো বিন্দুতে অন্তরজের মানই সেখানে স্পর্শকের ঢাল।'
  detail: |-
    $y' = 3x^2 - 5$
    $3 \times 4 - 5 = 7$
  en:
    text: 'What is the slope of the tangent to $y = x^3 - 5x + 1$ at x = 2?'
    explanation: 'The derivative at a point is the slope of the tangent there.'
    detail: |-
      $y' = 3x^2 - 5$
      $3 \times 4 - 5 = 7$

- id: math1-09-05
  difficulty: medium
  text: '$\frac{d}{dx}(x^2e^{3x})$ কোনটি?'
  options: ['$xe^{3x}(2 + 3x)$', '$xe^{3x}(3 + 2x)$', '$xe^{3x}(2 + x)$', '$6xe^{3x}$']
  answer: A
  explanation: 'গুণফলের অন্তরজে একবার একটি করে উৎপাদককে অন্তরীকরণ করে ফল দুটি যোগ করতে হয়।'
  detail: |-
    $2x \cdot e^{3x} + x^2 \cdot 3e^{3x}$
    $= xe^{3x}(2 + 3x)$
  en:
    text: 'What is $\frac{d}{dx}(x^2e^{3x})$?'
    explanation: 'By the product rule, differentiate one factor at a time and add.'
    detail: |-
      $2x \cdot e^{3x} + x^2 \cdot 3e^{3x}$
      $= xe^{3x}(2 + 3x)$

- id: math1-09-06
  difficulty: medium
  text: '$x = 3t^2$ ও $y = 2t^3$ হলে t = 4-এ $\frac{dy}{dx}$ কত?'
  options: ['$\frac{8}{3}$', '$\frac{1}{4}$', '$96$', '$4$']
  answer: D
  explanation: 'পরামিতিক সমীকরণে dy/dt-কে dx/dt দিয়ে ভাগ করতে হয়।'
  detail: '$\frac{dy}{dx} = \frac{6t^2}{6t} = t = 4$'
  en:
    text: 'If $x = 3t^2$ and $y = 2t^3$, what is $\frac{dy}{dx}$ at t = 4?'
    explanation: 'With a parameter, divide dy/dt by dx/dt.'
    detail: '$\frac{dy}{dx} = \frac{6t^2}{6t} = t = 4$'

- id: math1-09-07
  difficulty: medium
  text: 'একটি বৃত্তের ব্যাসার্ধ 0.5 cm/s হারে বাড়ছে। ব্যাসার্ধ যখন 14 cm, তখন ক্ষেত্রফল বৃদ্ধির হার কত cm²/s?'
  options: ['$28\pi$', '$14\pi$', '$98\pi$', '$7\pi$']
  answer: B
  explanation: '$A = \pi r^2$ কে সময়ের সাপেক্ষে অন্তরীকরণ করলে ব্যাসার্ধ বৃদ্ধির হারটি গুণ হয়।'
  detail: |-
    $\frac{dA}{dt} = 2\pi r\frac{dr}{dt}$
    $= 2\pi \times 14 \times 0.5 = 14\pi$
  en:
    text: 'A circle’s radius grows at 0.5 cm/s. How fast, in cm²/s, is its area growing when the radius is 14 cm?'
    explanation: 'Differentiating $A = \pi r^2$ with respect to time brings in the rate of the radius as a factor.'
    detail: |-
      $\frac{dA}{dt} = 2\pi r\frac{dr}{dt}$
      $= 2\pi \times 14 \times 0.5 = 14\pi$

- id: math1-09-08
  difficulty: medium
  text: '$x^2 + xy + y^2 = 7$ বক্ররেখার (1, 2) বিন্দুতে $\frac{dy}{dx}$ কত?'
  options: ['$-\frac{4}{5}$', '$\frac{4}{5}$', '$-\frac{5}{4}$', '$-\frac{1}{2}$']
  answer: A
  explanation: 'y-কে x-এর ফাংশন ধরে প্রতিটি পদ অন্তরীকরণ করতে হয়; xy পদে গুণফলের নিয়ম লাগে।'
  detail: |-
    $2x + y + (x + 2y)y' = 0$
    $4 + 5y' = 0 \Rightarrow y' = -\frac{4}{5}$
  en:
    text: 'On the curve $x^2 + xy + y^2 = 7$, what is $\frac{dy}{dx}$ at (1, 2)?'
    explanation: 'Differentiate each term with y as a function of x. The term xy needs the product rule.'
    detail: |-
      $2x + y + (x + 2y)y' = 0$
      $4 + 5y' = 0 \Rightarrow y' = -\frac{4}{5}$

- id: math1-09-09
  difficulty: medium
  text: |-
    $f(x) = |x - 3|$ ফাংশনটি x = 3 বিন্দুতে—
    i. অবিচ্ছিন্ন
    ii. অন্তরীকরণযোগ্য
    iii. সর্বনিম্ন মান নেয়
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: B
  explanation: 'লেখটি সেখানে ছিন্ন নয় এবং মান 0, যা সর্বনিম্ন। কিন্তু বামের ঢাল −1 ও ডানের ঢাল 1, তাই অন্তরজ নেই।'
  en:
    text: |-
      At x = 3, the function $f(x) = |x - 3|$:
      i. is continuous
      ii. is differentiable
      iii. takes its least value
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'The graph is unbroken there and has its least value, 0. But the slopes on the two sides are −1 and 1, so there is no derivative.'

- id: math1-09-10
  difficulty: hard
  text: '$y = x^{2x}$ (x > 0) হলে x = e বিন্দুতে $\frac{dy}{dx}$ কত?'
  options: ['$2e^{2e}$', '$3e^{2e}$', '$4e^{2e}$', '$e^{2e}$']
  answer: C
  explanation: 'ভিত্তি ও সূচক দুটিতেই চলক থাকলে আগে লগারিদম নিতে হয়।'
  detail: |-
    $\ln y = 2x\ln x$
    $y' = 2y(\ln x + 1)$
    $= 2e^{2e} \times 2 = 4e^{2e}$
  en:
    text: 'If $y = x^{2x}$ (x > 0), what is $\frac{dy}{dx}$ at x = e?'
    explanation: 'When both base and exponent vary, take logarithms first.'
    detail: |-
      $\ln y = 2x\ln x$
      $y' = 2y(\ln x + 1)$
      $= 2e^{2e} \times 2 = 4e^{2e}$

- id: math1-09-11
  difficulty: hard
  text: '$\lim_{x \to 0} (1 + 3x)^{2/x}$ এর মান কত?'
  options: ['$e^6$', '$1$', '$e^{2/3}$', '$e^{3/2}$']
  answer: A
  explanation: '$u \to 0$ হলে $(1 + u)^{1/u} \to e$; রাশিটিকে এই আকারে আনতে হয়।'
  detail: |-
    $u = 3x \Rightarrow \frac{2}{x} = \frac{6}{u}$
    $\left[(1 + u)^{1/u}\right]^6 \to e^6$
  en:
    text: 'What is $\lim_{x \to 0} (1 + 3x)^{2/x}$?'
    explanation: 'As $u \to 0$, $(1 + u)^{1/u} \to e$. Bring the expression into that form.'
    detail: |-
      $u = 3x \Rightarrow \frac{2}{x} = \frac{6}{u}$
      $\left[(1 + u)^{1/u}\right]^6 \to e^6$
