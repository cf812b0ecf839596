- id: math1-05-01
  difficulty: easy
  text: '${}^nP_2 = 72$ হলে n কত?'
  options: ['12', '9', '36', '8']
  answer: B
  explanation: '${}^nP_2 = n(n - 1)$, অর্থাৎ পরপর দুটি সংখ্যার গুণফল; আর 72 = 9 × 8।'
  en:
    text: 'If ${}^nP_2 = 72$, what is n?'
    explanation: '${}^nP_2 = n(n - 1)$, a product of consecutive numbers, and 72 = 9 × 8.'

- id: math1-05-02
  difficulty: easy
  text: '${}^nC_6 = {}^nC_{11}$ হলে ${}^nC_{16}$ কত?'
  options: ['16', '136', '1', '17']
  answer: D
  explanation: 'r-টি বাছাই করা আর n − r-টি বাদ দেওয়া একই কথা, তাই n = 6 + 11।'
  detail: |-
    $n = 17$
    ${}^{17}C_{16} = {}^{17}C_1 = 17$
  en:
    text: 'If ${}^nC_6 = {}^nC_{11}$, what is ${}^nC_{16}$?'
    explanation: 'Choosing r is the same as leaving out n − r, so n = 6 + 11.'
    detail: |-
      $n = 17$
      ${}^{17}C_{16} = {}^{17}C_1 = 17$

- id: math1-05-03
  difficulty: easy
  text: '4টি ভিন্ন চিঠি 3টি ডাকবাক্সে কত উপায়ে ফেলা যায়? (একটি বাক্সে যেকোনো সংখ্যক চিঠি ফেলা যাবে)'
  options: ['24', '81', '64', '12']
  answer: B
  explanation: 'প্রতিটি চিঠির জন্য স্বাধীনভাবে 3টি বাক্সের যেকোনোটি বাছা যায়।'
  detail: '$3^4 = 81$'
  en:
    text: 'In how many ways can 4 different letters be posted in 3 letter boxes? (A box may take any number.)'
    explanation: 'Each letter has 3 choices of box, independently of the others.'
    detail: '$3^4 = 81$'

- id: math1-05-04
  difficulty: easy
  text: '7 জন বন্ধু একটি গোলটেবিল ঘিরে কত উপায়ে বসতে পারে? (কেবল ঘুরিয়ে পাওয়া বিন্যাস একই ধরা হবে)'
  options: ['360', '720', '120', '5040']
  answer: B
  explanation: 'সবাই একসাথে ঘুরে বসলে বিন্যাস বদলায় না, তাই একজনকে স্থির রেখে বাকিদের সাজাতে হয়।'
  detail: '$(7 - 1)! = 720$'
  en:
    text: 'In how many ways can 7 friends sit at a round table? (Only rotations count as the same seating.)'
    explanation: 'Rotating everyone changes nothing, so fix one person and arrange the rest.'
    detail: '$(7 - 1)! = 720$'

- id: math1-05-05
  difficulty: medium
  text: '11 বাহুবিশিষ্ট একটি উত্তল বহুভুজের কর্ণ কয়টি?'
  options: ['33', '55', '44', '88']
  answer: C
  explanation: 'যেকোনো দুটি শীর্ষ যোগ করলে বাহু বা কর্ণ হয়; তা থেকে বাহুগুলো বাদ দিতে হয়।'
  detail: '${}^{11}C_2 - 11 = 55 - 11 = 44$'
  en:
    text: 'How many diagonals does a convex polygon with 11 sides have?'
    explanation: 'Any two vertices give a side or a diagonal, so take away the sides.'
    detail: '${}^{11}C_2 - 11 = 55 - 11 = 44$'

- id: math1-05-06
  difficulty: medium
  text: 'GARDEN শব্দের বর্ণগুলো কত উপায়ে সাজানো যায়, যাতে স্বরবর্ণ দুটি পাশাপাশি থাকে?'
  options: ['720', '120', '480', '240']
  answer: D
  explanation: 'A ও E-কে একটি বর্ণ ধরলে 5টি জিনিস সাজাতে হয়; এরা আবার নিজেদের মধ্যে 2 ভাবে বসে।'
  detail: '$5! \times 2! = 240$'
  en:
    text: 'In how many arrangements of the letters of GARDEN are the two vowels side by side?'
    explanation: 'Treat A and E as one, leaving 5 things to arrange. The pair can itself be ordered in 2 ways.'
    detail: '$5! \times 2! = 240$'

- id: math1-05-07
  difficulty: medium
  text: '0, 2, 3, 5, 7, 8 অঙ্কগুলো দিয়ে পুনরাবৃত্তি ছাড়া চার অঙ্কের কতটি সংখ্যা গঠন করা যায়?'
  options: ['300', '240', '120', '360']
  answer: A
  explanation: 'প্রথম স্থানে 0 বসতে পারে না, কিন্তু পরের স্থানগুলোতে পারে।'
  detail: '$5 \times 5 \times 4 \times 3 = 300$'
  en:
    text: 'How many four-digit numbers can be made from 0, 2, 3, 5, 7, 8 without repeating a digit?'
    explanation: 'Zero cannot come first, but it may take any later place.'
    detail: '$5 \times 5 \times 4 \times 3 = 300$'

- id: math1-05-08
  difficulty: medium
  text: '10টি ভিন্ন বই থেকে 5টি কত উপায়ে বাছা যায়, যদি নির্দিষ্ট 2টি বই সর্বদা নিতে হয়?'
  options: ['56', '120', '336', '252']
  answer: A
  explanation: 'নির্দিষ্ট 2টি নেওয়ার পর বাকি 8টি থেকে আর 3টি বাছতে হয়।'
  detail: '${}^8C_3 = \frac{8 \times 7 \times 6}{6} = 56$'
  en:
    text: 'In how many ways can 5 of 10 different books be chosen if 2 particular books must be included?'
    explanation: 'With the 2 books taken, choose 3 more from the other 8.'
    detail: '${}^8C_3 = \frac{8 \times 7 \times 6}{6} = 56$'

- id: math1-05-09
  difficulty: medium
  text: |-
    $1 \le r \le n$ হলে—
    i. ${}^nP_r = r! \times {}^nC_r$
    ii. ${}^nP_r = {}^nP_{n-r}$ সর্বদা সত্য
    iii. ${}^nC_r + {}^nC_{r-1} = {}^{n+1}C_r$
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: B
  explanation: 'প্রতিটি সমাবেশ r! ভাবে সাজানো যায়, আর যোগের সম্পর্কটি প্যাসকেলের নিয়ম। r ও n − r-এর সমতা সমাবেশে খাটে, বিন্যাসে নয়।'
  en:
    text: |-
      For $1 \le r \le n$:
      i. ${}^nP_r = r! \times {}^nC_r$
      ii. ${}^nP_r = {}^nP_{n-r}$ always holds
      iii. ${}^nC_r + {}^nC_{r-1} = {}^{n+1}C_r$
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Each combination can be ordered in r! ways, and the sum is Pascal’s rule. The symmetry of r and n − r holds for combinations, not permutations.'

- id: math1-05-10
  difficulty: hard
  text: 'চিত্রের ছকের রেখা ধরে কেবল ডানে বা উপরে গিয়ে A থেকে B-তে কতটি ভিন্ন পথে যাওয়া যায়?'
  options: ['56', '15', '120', '35']
  answer: A
  explanation: 'প্রতিটি পথে 5 ধাপ ডানে ও 3 ধাপ উপরে যেতে হয়। 8 ধাপের কোন 3টি উপরে, তা বাছলেই পথ ঠিক হয়।'
  detail: |-
    $5 + 3 = 8$
    ${}^8C_3 = 56$
  figure: math1-05-10.svg
  en:
    text: 'Moving only right or up along the grid lines in the figure, how many routes lead from A to B?'
    explanation: 'Every route has 5 steps right and 3 up. Choosing which 3 of the 8 steps go up fixes the route.'
    detail: |-
      $5 + 3 = 8$
      ${}^8C_3 = 56$

- id: math1-05-11
  difficulty: hard
  text: 'একটি সমতলের 9টি বিন্দুর মধ্যে 4টি সমরেখ; এ ছাড়া কোনো তিনটি সমরেখ নয়। বিন্দুগুলোকে শীর্ষ ধরে কতটি ত্রিভুজ হয়?'
  options: ['84', '81', '80', '78']
  answer: C
  explanation: 'তিন বিন্দুর সব বাছাই থেকে সমরেখ তিন বিন্দুর বাছাইগুলো বাদ দিতে হয়।'
  detail: |-
    ${}^9C_3 - {}^4C_3$
    $= 84 - 4 = 80$
  en:
    text: 'Of 9 points in a plane, 4 are collinear and no other three are. How many triangles have these points as vertices?'
    explanation: 'From all choices of three points, remove those that lie on one line.'
    detail: |-
      ${}^9C_3 - {}^4C_3$
      $= 84 - 4 = 80$
