- id: math2-01-01
  difficulty: easy
  text: 'নিচের কোনটি অমূলদ সংখ্যা?'
  options: ['$\sqrt{2} + \sqrt{8}$', '$\sqrt{2} \times \sqrt{18}$', '$\sqrt[3]{-27}$', '$\sqrt{75} \div \sqrt{3}$']
  answer: A
  explanation: '$\sqrt{2} + \sqrt{8} = 3\sqrt{2}$, যা অমূলদ। বাকিগুলো সরল করলে 6, 5 ও −3 হয়।'
  en:
    text: 'Which of these is irrational?'
    explanation: '$\sqrt{2} + \sqrt{8} = 3\sqrt{2}$, which is irrational. The others simplify to 6, 5 and −3.'

- id: math2-01-02
  difficulty: easy
  text: '$\big||3 - 11| - |-14|\big|$ এর মান কত?'
  options: ['$-22$', '$22$', '$-6$', '$6$']
  answer: D
  explanation: 'ভেতরের পরমমানগুলো আগে বের করতে হয়; পরমমান কখনো ঋণাত্মক নয়।'
  detail: '$|8 - 14| = 6$'
  en:
    text: 'What is $\big||3 - 11| - |-14|\big|$?'
    explanation: 'Work out the inner moduli first. A modulus is never negative.'
    detail: '$|8 - 14| = 6$'

- id: math2-01-03
  difficulty: easy
  text: '$7 - 3x \ge 19$ অসমতার সমাধান কোনটি?'
  options: ['$x \ge 4$', '$x \le -4$', '$x \le 4$', '$x \ge -4$']
  answer: B
  explanation: 'ঋণাত্মক সংখ্যা দিয়ে ভাগ করলে অসমতার দিক উল্টে যায়।'
  detail: |-
    $-3x \ge 12$
    $x \le -4$
  en:
    text: 'What is the solution of $7 - 3x \ge 19$?'
    explanation: 'Dividing by a negative number reverses an inequality.'
    detail: |-
      $-3x \ge 12$
      $x \le -4$

- id: math2-01-04
  difficulty: easy
  text: '$|x + 3| = 8$ সমীকরণের মূলগুলোর যোগফল কত?'
  options: ['$-6$', '$16$', '$5$', '$6$']
  answer: A
  explanation: 'মূল দুটি সংখ্যারেখায় −3 থেকে দুই দিকে 8 একক দূরে।'
  detail: |-
    $x = 5,\ -11$
    $5 - 11 = -6$
  en:
    text: 'What is the sum of the solutions of $|x + 3| = 8$?'
    explanation: 'The solutions lie 8 units on either side of −3.'
    detail: |-
      $x = 5,\ -11$
      $5 - 11 = -6$

- id: math2-01-05
  difficulty: medium
  text: 'চিত্রে মোটা রেখায় দেখানো ব্যবধি কোনটি?'
  options: ['$(-1, 5)$', '$(-1, 5]$', '$[-1, 5)$', '$[-1, 5]$']
  answer: C
  explanation: 'ভরাট বৃত্তের প্রান্তটি ব্যবধির অন্তর্ভুক্ত, ফাঁপা বৃত্তেরটি নয়। তাই $-1 \le x < 5$।'
  figure: math2-01-05.svg
  en:
    text: 'Which interval does the thick line in the figure show?'
    explanation: 'A filled end belongs to the interval and a hollow one does not, so $-1 \le x < 5$.'

- id: math2-01-06
  difficulty: medium
  text: '$-9 < x < 3$ কে পরমমান চিহ্ন দিয়ে প্রকাশ করলে কোনটি হয়?'
  options: ['$|x + 3| < 12$', '$|x - 3| < 6$', '$|x + 3| < 6$', '$|x + 6| < 3$']
  answer: C
  explanation: 'ব্যবধির মধ্যবিন্দু −3, আর সেখান থেকে প্রতিটি প্রান্ত 6 একক দূরে।'
  detail: |-
    $-6 < x + 3 < 6$
    $|x + 3| < 6$
  en:
    text: 'How is $-9 < x < 3$ written with a modulus?'
    explanation: 'The midpoint of the interval is −3, and each end is 6 away from it.'
    detail: |-
      $-6 < x + 3 < 6$
      $|x + 3| < 6$

- id: math2-01-07
  difficulty: medium
  text: '$S = \left\{4 - \frac{3}{n} : n \in \mathbb{N}\right\}$ সেটের ইনফিমাম ও সুপ্রিমাম যথাক্রমে কত?'
  options: ['$1, 3$', '$3, 4$', '$0, 4$', '$1, 4$']
  answer: D
  explanation: 'n = 1-এ ক্ষুদ্রতম মান 1। n বাড়লে মানগুলো 4-এর যত খুশি কাছে যায়; সুপ্রিমামকে সেটের সদস্য হতে হয় না।'
  en:
    text: 'What are the infimum and supremum, in that order, of $S = \left\{4 - \frac{3}{n} : n \in \mathbb{N}\right\}$?'
    explanation: 'The least value is 1, at n = 1. The values come as close to 4 as we like, and a supremum need not belong to the set.'

- id: math2-01-08
  difficulty: medium
  text: 'x > 0 হলে $4x + \frac{25}{x}$ এর সর্বনিম্ন মান কত?'
  options: ['25', '29', '10', '20']
  answer: D
  explanation: 'দুটি ধনাত্মক সংখ্যার গাণিতিক গড় জ্যামিতিক গড়ের চেয়ে ছোট নয়; সমতা আসে x = 2.5-এ।'
  detail: '$4x + \frac{25}{x} \ge 2\sqrt{100} = 20$'
  en:
    text: 'For x > 0, what is the least value of $4x + \frac{25}{x}$?'
    explanation: 'The arithmetic mean of two positive numbers is at least their geometric mean, with equality here at x = 2.5.'
    detail: '$4x + \frac{25}{x} \ge 2\sqrt{100} = 20$'

- id: math2-01-09
  difficulty: medium
  text: |-
    যেকোনো বাস্তব a ও b-এর জন্য—
    i. $\sqrt{a^2} = a$
    ii. $|ab| = |a||b|$
    iii. $|a - b| \le |a| + |b|$
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: C
  explanation: '$\sqrt{a^2} = |a|$, যা ঋণাত্মক a-এর সমান নয়। গুণফলের নিয়ম ও ত্রিভুজ অসমতা সব বাস্তব সংখ্যায় খাটে।'
  en:
    text: |-
      For all real a and b:
      i. $\sqrt{a^2} = a$
      ii. $|ab| = |a||b|$
      iii. $|a - b| \le |a| + |b|$
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: '$\sqrt{a^2} = |a|$, which differs from a negative a. The product rule and the triangle inequality hold for all reals.'

- id: math2-01-10
  difficulty: hard
  text: '$\frac{2x + 1}{x - 3} \le 1$ অসমতার সমাধান সেট কোনটি?'
  options: ['$(-\infty, -4]$', '$[-4, 3]$', '$[-4, 3)$', '$(-3, 4]$']
  answer: C
  explanation: 'হরের চিহ্ন জানা নেই বলে আড়গুণন করা যায় না; সব পদ এক পাশে এনে চিহ্ন বিচার করতে হয়।'
  detail: |-
    $\frac{x + 4}{x - 3} \le 0,\ x \ne 3$
    $-4 \le x < 3$
  en:
    text: 'What is the solution set of $\frac{2x + 1}{x - 3} \le 1$?'
    explanation: 'The denominator’s sign is unknown, so do not cross-multiply. Bring everything to one side and test signs.'
    detail: |-
      $\frac{x + 4}{x - 3} \le 0,\ x \ne 3$
      $-4 \le x < 3$

- id: math2-01-11
  difficulty: hard
  text: 'কতটি পূর্ণসংখ্যা x, $\frac{1}{|x - 2|} > \frac{1}{4}$ অসমতাটি সিদ্ধ করে?'
  options: ['8', '6', '7', '9']
  answer: B
  explanation: 'দুই পক্ষ ধনাত্মক বলে উল্টালে অসমতার দিক বদলায়। হর শূন্য হয় বলে x = 2 বাদ যায়।'
  detail: |-
    $0 < |x - 2| < 4$
    $x = -1, 0, 1, 3, 4, 5$
  en:
    text: 'How many integers x satisfy $\frac{1}{|x - 2|} > \frac{1}{4}$?'
    explanation: 'Both sides are positive, so taking reciprocals reverses the sign. x = 2 is excluded, as it makes the denominator zero.'
    detail: |-
      $0 < |x - 2| < 4$
      $x = -1, 0, 1, 3, 4, 5$
