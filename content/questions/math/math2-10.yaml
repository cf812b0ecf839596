- id: math2-10-01
  difficulty: easy
  text: '14, −3, 9, 22, 5 তথ্যসারির পরিসর কত?'
  options: ['25', '17', '19', '9']
  answer: A
  explanation: 'পরিসর হলো বৃহত্তম ও ক্ষুদ্রতম মানের ব্যবধান: 22 − (−3) = 25।'
  en:
    text: 'What is the range of 14, −3, 9, 22, 5?'
    explanation: 'The range is the largest value minus the smallest: 22 − (−3) = 25.'

- id: math2-10-02
  difficulty: easy
  text: 'কোনো তথ্যসারির গড় 40 ও ভেদাঙ্ক 36 হলে বিভেদাঙ্ক কত?'
  options: ['$6\%$', '$24\%$', '$90\%$', '$15\%$']
  answer: D
  explanation: 'বিভেদাঙ্ক হলো গড়ের শতকরা হিসেবে পরিমিত ব্যবধান; তাই আগে ভেদাঙ্কের বর্গমূল নিতে হয়।'
  detail: '$\frac{6}{40} \times 100\% = 15\%$'
  en:
    text: 'A data set has mean 40 and variance 36. What is its coefficient of variation?'
    explanation: 'It is the standard deviation as a percentage of the mean, so take the root of the variance first.'
    detail: '$\frac{6}{40} \times 100\% = 15\%$'

- id: math2-10-03
  difficulty: easy
  text: 'দুটি নিরপেক্ষ ছক্কা একসাথে ছুড়লে যোগফল 9 হওয়ার সম্ভাবনা কত?'
  options: ['$\frac{1}{18}$', '$\frac{5}{36}$', '$\frac{1}{9}$', '$\frac{1}{11}$']
  answer: C
  explanation: '36টি সমসম্ভাব্য ফলের মধ্যে অনুকূল 4টি: (3, 6), (4, 5), (5, 4), (6, 3)।'
  en:
    text: 'Two fair dice are thrown. What is the probability of a total of 9?'
    explanation: 'Four of the 36 equally likely outcomes count: (3, 6), (4, 5), (5, 4), (6, 3).'

- id: math2-10-04
  difficulty: easy
  text: 'একটি নিরপেক্ষ মুদ্রা 5 বার ছুড়লে অন্তত একবার হেড পাওয়ার সম্ভাবনা কত?'
  options: ['$\frac{1}{32}$', '$\frac{15}{16}$', '$\frac{5}{32}$', '$\frac{31}{32}$']
  answer: D
  explanation: 'এর পূরক ঘটনা একটিই ফল: পাঁচবারই টেল।'
  detail: '$1 - \frac{1}{2^5} = \frac{31}{32}$'
  en:
    text: 'A fair coin is tossed 5 times. What is the probability of at least one head?'
    explanation: 'The complement is a single outcome: five tails.'
    detail: '$1 - \frac{1}{2^5} = \frac{31}{32}$'

- id: math2-10-05
  difficulty: medium
  text: 'x চলকের পরিমিত ব্যবধান 4 হলে $y = 7 - 3x$ এর পরিমিত ব্যবধান কত?'
  options: ['$-12$', '$-5$', '$19$', '$12$']
  answer: D
  explanation: 'ধ্রুবক যোগ করলে বিস্তার বদলায় না; গুণ করলে গুণকের পরমমান দিয়ে গুণ হয়।'
  detail: '$\sigma_y = |-3| \times 4 = 12$'
  en:
    text: 'If x has standard deviation 4, what is the standard deviation of $y = 7 - 3x$?'
    explanation: 'Adding a constant leaves the spread alone. A multiplier scales it by its absolute value.'
    detail: '$\sigma_y = |-3| \times 4 = 12$'

- id: math2-10-06
  difficulty: medium
  text: 'A ও B স্বাধীন ঘটনা, P(A) = 0.3 এবং P(B) = 0.6 হলে $P(A \cup B)$ কত?'
  options: ['0.18', '0.72', '0.54', '0.9']
  answer: B
  explanation: 'স্বাধীন ঘটনা একসাথে ঘটতে পারে; দুবার গোনা অংশ P(A)P(B) বাদ দিতে হয়।'
  detail: '$0.3 + 0.6 - 0.18 = 0.72$'
  en:
    text: 'A and B are independent, with P(A) = 0.3 and P(B) = 0.6. What is $P(A \cup B)$?'
    explanation: 'Independent events can happen together, so remove the overlap P(A)P(B), counted twice.'
    detail: '$0.3 + 0.6 - 0.18 = 0.72$'

- id: math2-10-07
  difficulty: medium
  text: '2, 5, 6, 11, 16 সংখ্যাগুলোর গাণিতিক গড় থেকে গড় ব্যবধান কত?'
  options: ['0', '4', '4.4', '5.5']
  answer: C
  explanation: 'গড় থেকে ব্যবধানগুলোর পরমমানের গড় নিতে হয়; চিহ্ন রাখলে যোগফল শূন্য হয়ে যায়।'
  detail: |-
    $\bar{x} = 8$
    $\frac{6 + 3 + 2 + 3 + 8}{5} = 4.4$
  en:
    text: 'What is the mean deviation of 2, 5, 6, 11, 16 about their mean?'
    explanation: 'Average the absolute deviations from the mean. With their signs they would add to zero.'
    detail: |-
      $\bar{x} = 8$
      $\frac{6 + 3 + 2 + 3 + 8}{5} = 4.4$

- id: math2-10-08
  difficulty: medium
  text: '1 থেকে 40 পর্যন্ত পূর্ণসংখ্যা থেকে দৈবভাবে একটি নিলে তা 4 অথবা 6-এর গুণিতক হওয়ার সম্ভাবনা কত?'
  options: ['$\frac{3}{8}$', '$\frac{13}{40}$', '$\frac{3}{40}$', '$\frac{2}{5}$']
  answer: B
  explanation: '12-এর গুণিতকগুলো দুই তালিকাতেই আছে, তাই সেগুলো একবার বাদ দিতে হয়।'
  detail: '$\frac{10 + 6 - 3}{40} = \frac{13}{40}$'
  en:
    text: 'An integer from 1 to 40 is picked at random. What is the probability that it is a multiple of 4 or of 6?'
    explanation: 'Multiples of 12 are in both lists, so subtract them once.'
    detail: '$\frac{10 + 6 - 3}{40} = \frac{13}{40}$'

- id: math2-10-09
  difficulty: medium
  text: |-
    A ও B বর্জনশীল ঘটনা, P(A) = 0.2 এবং P(B) = 0.5 হলে—
    i. $P(A \cup B) = 0.7$
    ii. $P(A \mid B) = 0$
    iii. $P(A^c \cap B^c) = 0.3$
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: D
  explanation: 'বর্জনশীল ঘটনা একসাথে ঘটে না, তাই সম্ভাবনা সরাসরি যোগ হয় এবং B ঘটলে A অসম্ভব। কোনোটিই না ঘটার সম্ভাবনা 1 − 0.7।'
  en:
    text: |-
      A and B are mutually exclusive, with P(A) = 0.2 and P(B) = 0.5:
      i. $P(A \cup B) = 0.7$
      ii. $P(A \mid B) = 0$
      iii. $P(A^c \cap B^c) = 0.3$
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Exclusive events never occur together, so their probabilities add and B rules out A. Neither occurs with probability 1 − 0.7.'

- id: math2-10-10
  difficulty: hard
  text: 'একটি কারখানার 60% বাল্ব যন্ত্র A-তে ও বাকিগুলো যন্ত্র B-তে তৈরি হয়। এদের যথাক্রমে 2% ও 5% ত্রুটিপূর্ণ। দৈবভাবে নেওয়া একটি বাল্ব ত্রুটিপূর্ণ হলে সেটি A-তে তৈরি হওয়ার সম্ভাবনা কত?'
  options: ['$\frac{3}{5}$', '$\frac{3}{8}$', '$\frac{2}{7}$', '$\frac{5}{8}$']
  answer: B
  explanation: 'বাল্বটি ত্রুটিপূর্ণ জানা আছে, তাই কেবল ত্রুটিপূর্ণগুলোর মধ্যে A-এর অংশ দেখতে হয়।'
  detail: |-
    $0.6 \times 0.02 = 0.012$
    $0.4 \times 0.05 = 0.020$
    $\frac{0.012}{0.032} = \frac{3}{8}$
  shortcut: '1000টি বাল্ব ধরলে ত্রুটিপূর্ণ 12 + 20টি।'
  en:
    text: 'Machine A makes 60% of a factory’s bulbs and machine B the rest; 2% and 5% of them respectively are faulty. A bulb picked at random is faulty. What is the probability that A made it?'
    explanation: 'The bulb is known to be faulty, so find A’s share of the faulty bulbs alone.'
    detail: |-
      $0.6 \times 0.02 = 0.012$
      $0.4 \times 0.05 = 0.020$
      $\frac{0.012}{0.032} = \frac{3}{8}$
    shortcut: 'Out of 1000 bulbs, 12 + 20 are faulty.'

- id: math2-10-11
  difficulty: hard
  text: '10টি সংখ্যার যোগফল 60 এবং বর্গের যোগফল 520। সংখ্যাগুলোর পরিমিত ব্যবধান কত?'
  options: ['$4$', '$2\sqrt{13}$', '$\sqrt{46}$', '$16$']
  answer: A
  explanation: 'ভেদাঙ্ক হলো বর্গের গড় থেকে গড়ের বর্গের বিয়োগফল; পরিমিত ব্যবধান তার বর্গমূল।'
  detail: |-
    $\sigma^2 = 52 - 6^2 = 16$
    $\sigma = 4$
  en:
    text: 'Ten numbers add to 60 and their squares add to 520. What is their (population) standard deviation?'
    explanation: 'The variance is the mean of the squares minus the square of the mean, and the standard deviation is its root.'
    detail: |-
      $\sigma^2 = 52 - 6^2 = 16$
      $\sigma = 4$
