- id: math2-05-01
  difficulty: easy
  text: '$(x^2 + 4x + 4)^7$ এর বিস্তৃতি সরল করলে পদ কয়টি?'
  options: ['15', '14', '8', '21']
  answer: A
  explanation: 'ভেতরের রাশিটি পূর্ণবর্গ, তাই এটি $(x + 2)^{14}$। পদসংখ্যা ঘাতের চেয়ে 1 বেশি।'
  en:
    text: 'How many terms does $(x^2 + 4x + 4)^7$ have once expanded and simplified?'
    explanation: 'The inside is a perfect square, so this is $(x + 2)^{14}$. There is one more term than the power.'

- id: math2-05-02
  difficulty: easy
  text: '$(5x - 3)^6$ এর বিস্তৃতিতে ধ্রুবপদসহ সব সহগের যোগফল কত?'
  options: ['32', '729', '1', '64']
  answer: D
  explanation: 'x = 1 বসালে প্রতিটি পদে কেবল সহগটিই থাকে।'
  detail: '$(5 - 3)^6 = 64$'
  en:
    text: 'What is the sum of all coefficients of $(5x - 3)^6$, the constant included?'
    explanation: 'Putting x = 1 leaves just the coefficient of each term.'
    detail: '$(5 - 3)^6 = 64$'

- id: math2-05-03
  difficulty: easy
  text: '$(a + b)^{18}$ এর বিস্তৃতিতে মধ্যপদ কোনটি?'
  options: ['$T_{8}$', '$T_{10}$', '$T_{9}$', '$T_{11}$']
  answer: B
  explanation: 'মোট পদ 19টি, তাই দশম পদের দুই পাশে 9টি করে পদ থাকে।'
  en:
    text: 'Which is the middle term in the expansion of $(a + b)^{18}$?'
    explanation: 'There are 19 terms, so the tenth has 9 on each side.'

- id: math2-05-04
  difficulty: easy
  text: '$(2 - 7x)^{-1}$ কে x-এর ঊর্ধ্বক্রমিক ঘাতে বিস্তৃত করার শর্ত কোনটি?'
  options: ['$|x| < \frac{7}{2}$', '$|x| < \frac{2}{7}$', '$|x| > \frac{7}{2}$', '$|x| > \frac{2}{7}$']
  answer: B
  explanation: '2 কমন নিয়ে প্রথম পদ 1 করলে দ্বিতীয় পদের পরমমান 1-এর কম হতে হয়।'
  detail: '$\left|\frac{7x}{2}\right| < 1 \Rightarrow |x| < \frac{2}{7}$'
  en:
    text: 'When is the expansion of $(2 - 7x)^{-1}$ in ascending powers of x valid?'
    explanation: 'Take out 2 to make the first term 1. The second must then be less than 1 in size.'
    detail: '$\left|\frac{7x}{2}\right| < 1 \Rightarrow |x| < \frac{2}{7}$'

- id: math2-05-05
  difficulty: medium
  text: '$(1 - x)^{-3}$ এর বিস্তৃতিতে $x^6$ এর সহগ কত? (|x| < 1)'
  options: ['21', '7', '28', '36']
  answer: C
  explanation: 'এই ধারার সহগগুলো 1, 3, 6, 10, …; $x^r$ এর সহগ $\frac{(r + 1)(r + 2)}{2}$।'
  detail: '$\frac{7 \times 8}{2} = 28$'
  en:
    text: 'In the expansion of $(1 - x)^{-3}$, what is the coefficient of $x^6$? (|x| < 1)'
    explanation: 'The coefficients run 1, 3, 6, 10, …, and that of $x^r$ is $\frac{(r + 1)(r + 2)}{2}$.'
    detail: '$\frac{7 \times 8}{2} = 28$'

- id: math2-05-06
  difficulty: medium
  text: '$\sqrt{1 + 8x}$ এর বিস্তৃতিতে $x^2$ এর সহগ কত? (|x| < 1/8)'
  options: ['$-16$', '$8$', '$-8$', '$-1$']
  answer: C
  explanation: 'ভগ্নাংশ ঘাতেও তৃতীয় পদ $\frac{n(n - 1)}{2!}u^2$; এখানে n = 1/2 ও u = 8x।'
  detail: '$\frac{1}{2} \times \frac{1}{2} \times \left(-\frac{1}{2}\right) \times 64 = -8$'
  en:
    text: 'In the expansion of $\sqrt{1 + 8x}$, what is the coefficient of $x^2$? (|x| < 1/8)'
    explanation: 'The third term is $\frac{n(n - 1)}{2!}u^2$ for a fractional power too, here with n = 1/2 and u = 8x.'
    detail: '$\frac{1}{2} \times \frac{1}{2} \times \left(-\frac{1}{2}\right) \times 64 = -8$'

- id: math2-05-07
  difficulty: medium
  text: '$(1 + x)^n$ এর বিস্তৃতিতে পঞ্চম ও দশম পদের সহগ সমান হলে n কত?'
  options: ['14', '15', '12', '13']
  answer: D
  explanation: '(r + 1)-তম পদের সহগ ${}^nC_r$, তাই পদের ক্রমিক সংখ্যা থেকে 1 কমাতে হয়।'
  detail: |-
    ${}^nC_4 = {}^nC_9$
    $n = 4 + 9 = 13$
  en:
    text: 'The 5th and 10th terms of $(1 + x)^n$ have equal coefficients. What is n?'
    explanation: 'Term r + 1 has coefficient ${}^nC_r$, so take 1 from each term’s number.'
    detail: |-
      ${}^nC_4 = {}^nC_9$
      $n = 4 + 9 = 13$

- id: math2-05-08
  difficulty: medium
  text: '${}^8C_1 + {}^8C_2 + \dots + {}^8C_7$ এর মান কত?'
  options: ['255', '128', '254', '256']
  answer: C
  explanation: 'সব দ্বিপদী সহগের যোগফল $2^8$; এখানে দুই প্রান্তের দুটি 1 নেই।'
  detail: '$256 - 1 - 1 = 254$'
  en:
    text: 'What is ${}^8C_1 + {}^8C_2 + \dots + {}^8C_7$?'
    explanation: 'All the binomial coefficients add to $2^8$. The two 1s at the ends are missing here.'
    detail: '$256 - 1 - 1 = 254$'

- id: math2-05-09
  difficulty: medium
  text: |-
    $(1 - x)^9$ এর বিস্তৃতিতে—
    i. শেষ পদ $x^9$
    ii. মধ্যপদ দুটি
    iii. সহগগুলোর যোগফল 0
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: C
  explanation: 'ঘাত বিজোড় বলে শেষ পদ $-x^9$। পদ 10টি বলে মধ্যপদ দুটি, আর x = 1 বসালে যোগফল 0।'
  en:
    text: |-
      In the expansion of $(1 - x)^9$:
      i. the last term is $x^9$
      ii. there are two middle terms
      iii. the coefficients add to 0
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'The power is odd, so the last term is $-x^9$. Ten terms have two middle ones, and x = 1 gives the sum 0.'

- id: math2-05-10
  difficulty: hard
  text: '$(2 - x)(1 + x)^7$ এর বিস্তৃতিতে $x^3$ এর সহগ কত?'
  options: ['49', '70', '35', '91']
  answer: A
  explanation: 'x³ দুইভাবে আসে: 2-এর সাথে x³-এর পদ গুণ করে এবং −x-এর সাথে x²-এর পদ গুণ করে।'
  detail: |-
    $2 \times {}^7C_3 - {}^7C_2$
    $= 70 - 21 = 49$
  en:
    text: 'In the expansion of $(2 - x)(1 + x)^7$, what is the coefficient of $x^3$?'
    explanation: 'x³ arises in two ways: 2 times the x³ term, and −x times the x² term.'
    detail: |-
      $2 \times {}^7C_3 - {}^7C_2$
      $= 70 - 21 = 49$

- id: math2-05-11
  difficulty: hard
  text: '$(1 + ax)^n$ এর বিস্তৃতির প্রথম তিন পদ $1 + 15x + 90x^2$ হলে n কত?'
  options: ['5', '15', '3', '6']
  answer: A
  explanation: 'দ্বিতীয় ও তৃতীয় পদের সহগ থেকে a ও n-এর দুটি সমীকরণ মেলে।'
  detail: |-
    $na = 15$
    $\frac{na(na - a)}{2} = 90$
    $15 - a = 12 \Rightarrow a = 3,\ n = 5$
  en:
    text: 'The expansion of $(1 + ax)^n$ begins $1 + 15x + 90x^2$. What is n?'
    explanation: 'The second and third coefficients give two equations in a and n.'
    detail: |-
      $na = 15$
      $\frac{na(na - a)}{2} = 90$
      $15 - a = 12 \Rightarrow a = 3,\ n = 5$
