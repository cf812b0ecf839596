- id: math2-02-01
  difficulty: easy
  text: 'যোগাশ্রয়ী প্রোগ্রামে যে রাশির সর্বোচ্চ বা সর্বনিম্ন মান নির্ণয় করা হয়, তাকে কী বলে?'
  options: ['সিদ্ধান্ত চলক', 'সম্ভাব্য সমাধান', 'সীমাবদ্ধতা', 'অভীষ্ট ফাংশন']
  answer: D
  explanation: 'লাভ বা খরচের মতো লক্ষ্যটি অভীষ্ট ফাংশন দিয়ে প্রকাশ করা হয়; সীমাবদ্ধতা কেবল চলকের অনুমোদিত মান ঠিক করে।'
  en:
    text: 'In linear programming, what is the expression to be maximised or minimised called?'
    options: ['Decision variable', 'Feasible solution', 'Constraint', 'Objective function']
    explanation: 'The objective function states the goal, such as profit or cost. Constraints only fix which values are allowed.'

- id: math2-02-02
  difficulty: easy
  text: 'কোনটি যোগাশ্রয়ী প্রোগ্রামের সীমাবদ্ধতা হতে পারে **না**?'
  options: ['$xy \le 18$', '$x - y \le 18$', '$2x \ge 3y$', '$x + 4y = 18$']
  answer: A
  explanation: 'সব সীমাবদ্ধতা একঘাত হতে হয়। দুটি চলকের গুণফল দ্বিঘাত পদ।'
  en:
    text: 'Which **cannot** be a constraint of a linear programme?'
    explanation: 'Every constraint must be linear, and a product of two variables has degree two.'

- id: math2-02-03
  difficulty: easy
  text: 'কোন বিন্দুটি $2x + y \le 10$ ও $x + 3y \le 12$ উভয় শর্ত মানে?'
  options: ['$(3, 3)$', '$(4, 3)$', '$(5, 1)$', '$(1, 4)$']
  answer: A
  explanation: '(3, 3) বসালে বামপক্ষ দুটি 9 ও 12 হয়; সীমারেখায় অবস্থিত বিন্দুও ≤ শর্ত মানে।'
  en:
    text: 'Which point satisfies both $2x + y \le 10$ and $x + 3y \le 12$?'
    explanation: 'At (3, 3) the left sides are 9 and 12. A point on the boundary also satisfies ≤.'

- id: math2-02-04
  difficulty: easy
  text: 'একটি ব্যাগ বানাতে 3 ঘণ্টা ও একটি টুপি বানাতে 2 ঘণ্টা লাগে। সর্বোচ্চ 48 ঘণ্টায় x-টি ব্যাগ ও y-টি টুপি বানানোর শর্ত কোনটি?'
  options: ['$3x + 2y \ge 48$', '$2x + 3y \ge 48$', '$3x + 2y \le 48$', '$2x + 3y \le 48$']
  answer: C
  explanation: 'মোট সময় 3x + 2y ঘণ্টা, আর ‘সর্বোচ্চ’ মানে তা 48-এর সমান বা কম।'
  en:
    text: 'A bag takes 3 hours to make and a cap 2 hours. Which constraint says that x bags and y caps take at most 48 hours?'
    explanation: 'The total time is 3x + 2y hours, and ‘at most’ means 48 or less.'

- id: math2-02-05
  difficulty: medium
  text: 'চিত্রের ছায়াঘেরা অঞ্চলে $z = 4x + 5y$ এর সর্বোচ্চ মান কত?'
  options: ['44', '32', '31', '24']
  answer: C
  explanation: 'একঘাত ফাংশনের সর্বোচ্চ মান কোনো কৌণিক বিন্দুতে থাকে, তাই কেবল সেগুলো পরীক্ষা করলেই হয়।'
  detail: |-
    $z(6, 0) = 24$
    $z(4, 3) = 31$
    $z(0, 4) = 20$
  figure: math2-02-05.svg
  en:
    text: 'What is the maximum of $z = 4x + 5y$ over the shaded region in the figure?'
    explanation: 'A linear function takes its maximum at a corner, so only the corners need testing.'
    detail: |-
      $z(6, 0) = 24$
      $z(4, 3) = 31$
      $z(0, 4) = 20$

- id: math2-02-06
  difficulty: medium
  text: '$x, y \ge 0$ এর সাথে কোন শর্তটি চিত্রের ছায়াঘেরা অঞ্চল নির্দেশ করে?'
  options: ['$5x + 3y \ge 15$', '$3x + 5y \le 15$', '$3x + 5y \ge 15$', '$5x + 3y \le 15$']
  answer: B
  explanation: 'রেখাটির ছেদক 5 ও 3, এবং অঞ্চলটি রেখার যে পাশে মূলবিন্দু সেই পাশে।'
  detail: |-
    $\frac{x}{5} + \frac{y}{3} \le 1$
    $3x + 5y \le 15$
  figure: math2-02-06.svg
  en:
    text: 'Together with $x, y \ge 0$, which constraint gives the shaded region in the figure?'
    explanation: 'The line has intercepts 5 and 3, and the region is on the origin’s side of it.'
    detail: |-
      $\frac{x}{5} + \frac{y}{3} \le 1$
      $3x + 5y \le 15$

- id: math2-02-07
  difficulty: medium
  text: '$x + y \le 3$, $x + y \ge 7$ এবং $x, y \ge 0$ শর্তগুলোর সম্ভাব্য অঞ্চল কেমন?'
  options: ['একটি ত্রিভুজ', 'সীমাহীন অঞ্চল', 'একটি ট্রাপিজিয়াম', 'ফাঁকা সেট']
  answer: D
  explanation: 'x + y একই সাথে 3 বা তার কম এবং 7 বা তার বেশি হতে পারে না, তাই কোনো বিন্দুই সব শর্ত মানে না।'
  en:
    text: 'What is the feasible region of $x + y \le 3$, $x + y \ge 7$ and $x, y \ge 0$?'
    options: ['A triangle', 'Unbounded', 'A trapezium', 'Empty']
    explanation: 'x + y cannot be both at most 3 and at least 7, so no point meets every constraint.'

- id: math2-02-08
  difficulty: medium
  text: '$0 \le x \le 6$, $y \ge 0$ ও $x + y \le 8$ শর্তে সম্ভাব্য অঞ্চলের ক্ষেত্রফল কত বর্গ একক?'
  options: ['48', '24', '30', '32']
  answer: C
  explanation: 'অঞ্চলটি একটি ট্রাপিজিয়াম, যার শীর্ষ (0, 0), (6, 0), (6, 2) ও (0, 8)।'
  detail: '$\frac{1}{2}(8 + 2) \times 6 = 30$'
  en:
    text: 'What is the area of the region given by $0 \le x \le 6$, $y \ge 0$ and $x + y \le 8$?'
    explanation: 'The region is a trapezium with corners (0, 0), (6, 0), (6, 2) and (0, 8).'
    detail: '$\frac{1}{2}(8 + 2) \times 6 = 30$'

- id: math2-02-09
  difficulty: medium
  text: |-
    যোগাশ্রয়ী প্রোগ্রামে—
    i. সম্ভাব্য অঞ্চল একটি উত্তল সেট
    ii. একাধিক বিন্দুতে সর্বোচ্চ মান পাওয়া যেতে পারে
    iii. অঞ্চল সীমাহীন হলে সর্বোচ্চ মান নাও থাকতে পারে
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: D
  explanation: 'অর্ধতলগুলোর ছেদ উত্তল। অভীষ্ট রেখা কোনো বাহুর সমান্তরাল হলে পুরো বাহুতেই চরম মান মিলতে পারে, আর সীমাহীন অঞ্চলে মান বাড়তেই থাকতে পারে।'
  en:
    text: |-
      In a linear programme:
      i. the feasible region is convex
      ii. the maximum may occur at more than one point
      iii. an unbounded region may give no maximum
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'An intersection of half-planes is convex. An objective line parallel to an edge can be optimal all along it, and on an unbounded region the value may grow without limit.'

- id: math2-02-10
  difficulty: hard
  text: '$z = px + qy$ (p, q > 0) এর সর্বোচ্চ মান (2, 9) ও (8, 5) উভয় কৌণিক বিন্দুতে পাওয়া গেলে p : q কত?'
  options: ['$3 : 2$', '$2 : 3$', '$7 : 5$', '$5 : 7$']
  answer: B
  explanation: 'দুই বিন্দুতেই সর্বোচ্চ হলে সেখানে z-এর মান সমান।'
  detail: |-
    $2p + 9q = 8p + 5q$
    $4q = 6p \Rightarrow p : q = 2 : 3$
  en:
    text: 'The maximum of $z = px + qy$ (p, q > 0) occurs at both corners (2, 9) and (8, 5). What is p : q?'
    explanation: 'If both corners give the maximum, z is equal at the two.'
    detail: |-
      $2p + 9q = 8p + 5q$
      $4q = 6p \Rightarrow p : q = 2 : 3$

- id: math2-02-11
  difficulty: hard
  text: 'এক বিক্রেতা সর্বোচ্চ 600 টাকায় মোট সর্বোচ্চ 20টি চারা কিনবেন। প্রতিটি আমের চারার দাম 50 টাকা ও লাভ 20 টাকা; লেবুর চারার দাম 25 টাকা ও লাভ 12 টাকা। সর্বোচ্চ লাভ কত টাকা?'
  options: ['272', '240', '288', '320']
  answer: A
  explanation: 'আম x-টি ও লেবু y-টি ধরে সংখ্যা ও টাকার শর্ত লিখে কৌণিক বিন্দুগুলোতে লাভ তুলনা করতে হয়।'
  detail: |-
    $x + y \le 20,\ 2x + y \le 24$
    $z = 20x + 12y$
    $z(12, 0) = z(0, 20) = 240$
    $z(4, 16) = 272$
  en:
    text: 'A seller buys at most 20 saplings for at most Tk 600. A mango sapling costs Tk 50 and earns a profit of Tk 20; a lemon sapling costs Tk 25 and earns Tk 12. What is the greatest profit in taka?'
    explanation: 'With x mango and y lemon saplings, write the limits on number and money, and compare the profit at the corners.'
    detail: |-
      $x + y \le 20,\ 2x + y \le 24$
      $z = 20x + 12y$
      $z(12, 0) = z(0, 20) = 240$
      $z(4, 16) = 272$
