- id: math1-01-01
  difficulty: easy
  text: 'A-এর ক্রম $2 \times 3$ এবং B-এর ক্রম $3 \times 5$ হলে $(AB)^T$ এর ক্রম কত?'
  options: ['$5 \times 3$', '$3 \times 3$', '$5 \times 2$', '$2 \times 5$']
  answer: C
  explanation: 'AB-তে A-এর সমান 2টি সারি ও B-এর সমান 5টি কলাম থাকে। ট্রান্সপোজ করলে সারি ও কলাম অদলবদল হয়।'
  en:
    text: 'A has order $2 \times 3$ and B has order $3 \times 5$. What is the order of $(AB)^T$?'
    explanation: 'AB has the 2 rows of A and the 5 columns of B. Transposing swaps rows and columns.'

- id: math1-01-02
  difficulty: easy
  text: 'বর্গ ম্যাট্রিক্স A-এর জন্য $A^2 = I$ হলে A-কে কী বলা হয়?'
  options: ['অভেদঘাতী', 'সমঘাতী', 'বিপ্রতিসম', 'শূন্যঘাতী']
  answer: A
  explanation: 'বর্গ করলে অভেদক ম্যাট্রিক্স পাওয়া যায় বলে এটি অভেদঘাতী। সমঘাতীর শর্ত $A^2 = A$।'
  en:
    text: 'What is a square matrix A called if $A^2 = I$?'
    options: ['Involutory', 'Idempotent', 'Skew-symmetric', 'Nilpotent']
    explanation: 'A matrix whose square is the identity is involutory. An idempotent one has $A^2 = A$.'

- id: math1-01-03
  difficulty: easy
  text: '$\begin{bmatrix} 0 & 7 & -2 \\ p & 0 & 4 \\ q & -4 & 0 \end{bmatrix}$ বিপ্রতিসম ম্যাট্রিক্স হলে p + q কত?'
  options: ['$5$', '$9$', '$-9$', '$-5$']
  answer: D
  explanation: 'বিপ্রতিসম ম্যাট্রিক্সে $a_{ji} = -a_{ij}$, অর্থাৎ মুখ্য কর্ণের দুই পাশের অনুরূপ ভুক্তি বিপরীত চিহ্নের।'
  detail: |-
    $p = -7,\ q = 2$
    $p + q = -5$
  en:
    text: 'If $\begin{bmatrix} 0 & 7 & -2 \\ p & 0 & 4 \\ q & -4 & 0 \end{bmatrix}$ is skew-symmetric, what is p + q?'
    explanation: 'In a skew-symmetric matrix $a_{ji} = -a_{ij}$: entries mirrored in the main diagonal have opposite signs.'
    detail: |-
      $p = -7,\ q = 2$
      $p + q = -5$

- id: math1-01-04
  difficulty: easy
  text: '$\begin{bmatrix} 3 & 1 & 6 \\ 2 & x & 5 \\ 4 & 0 & -7 \end{bmatrix}$ ম্যাট্রিক্সের ট্রেস 9 হলে x কত?'
  options: ['$5$', '$2$', '$13$', '$-1$']
  answer: C
  explanation: 'ট্রেস হলো মুখ্য কর্ণের ভুক্তিগুলোর যোগফল।'
  detail: |-
    $3 + x - 7 = 9$
    $x = 13$
  en:
    text: 'The trace of $\begin{bmatrix} 3 & 1 & 6 \\ 2 & x & 5 \\ 4 & 0 & -7 \end{bmatrix}$ is 9. What is x?'
    explanation: 'The trace is the sum of the entries on the main diagonal.'
    detail: |-
      $3 + x - 7 = 9$
      $x = 13$

- id: math1-01-05
  difficulty: medium
  text: '$\begin{bmatrix} 4 & 3 \\ 5 & 4 \end{bmatrix}$ এর বিপরীত ম্যাট্রিক্স কোনটি?'
  options: ['$\begin{bmatrix} 4 & -3 \\ -5 & 4 \end{bmatrix}$', '$\begin{bmatrix} -4 & 5 \\ 3 & -4 \end{bmatrix}$', '$\begin{bmatrix} 4 & -5 \\ -3 & 4 \end{bmatrix}$', '$\begin{bmatrix} -4 & 3 \\ 5 & -4 \end{bmatrix}$']
  answer: A
  explanation: 'মুখ্য কর্ণের ভুক্তি দুটি অদলবদল করে ও বাকি দুটির চিহ্ন বদলে নির্ণায়ক দিয়ে ভাগ করতে হয়।'
  detail: |-
    $|A| = 16 - 15 = 1$
    $A^{-1} = \frac{1}{1}\begin{bmatrix} 4 & -3 \\ -5 & 4 \end{bmatrix}$
  en:
    text: 'What is the inverse of $\begin{bmatrix} 4 & 3 \\ 5 & 4 \end{bmatrix}$?'
    explanation: 'Swap the main diagonal, change the signs of the other two entries, and divide by the determinant.'
    detail: |-
      $|A| = 16 - 15 = 1$
      $A^{-1} = \frac{1}{1}\begin{bmatrix} 4 & -3 \\ -5 & 4 \end{bmatrix}$

- id: math1-01-06
  difficulty: medium
  text: '$\begin{vmatrix} 2 & 1 & 5 \\ 3 & 7 & 4 \\ 6 & -2 & 8 \end{vmatrix}$ নির্ণায়কে (2, 3)-তম ভুক্তির সহগুণক কত?'
  options: ['$-10$', '$-2$', '$40$', '$10$']
  answer: D
  explanation: 'দ্বিতীয় সারি ও তৃতীয় কলাম বাদ দিলে অনুরাশি মেলে। 2 + 3 বিজোড় বলে সহগুণকে তার চিহ্ন বদলায়।'
  detail: |-
    $M_{23} = 2(-2) - 1 \times 6 = -10$
    $A_{23} = (-1)^5(-10) = 10$
  en:
    text: 'What is the cofactor of the (2, 3) entry of $\begin{vmatrix} 2 & 1 & 5 \\ 3 & 7 & 4 \\ 6 & -2 & 8 \end{vmatrix}$?'
    explanation: 'Deleting row 2 and column 3 gives the minor. As 2 + 3 is odd, the cofactor has the opposite sign.'
    detail: |-
      $M_{23} = 2(-2) - 1 \times 6 = -10$
      $A_{23} = (-1)^5(-10) = 10$

- id: math1-01-07
  difficulty: medium
  text: '$A = \begin{bmatrix} 1 & 2 \\ 3 & -1 \end{bmatrix}$ হলে $A^2$ কোনটি?'
  options: ['$\begin{bmatrix} 7 & 4 \\ 6 & 7 \end{bmatrix}$', '$\begin{bmatrix} 5 & 1 \\ 1 & 10 \end{bmatrix}$', '$\begin{bmatrix} 1 & 4 \\ 9 & 1 \end{bmatrix}$', '$\begin{bmatrix} 7 & 0 \\ 0 & 7 \end{bmatrix}$']
  answer: D
  explanation: 'ম্যাট্রিক্সের বর্গে সারির সাথে কলাম গুণ করতে হয়; ভুক্তিগুলো আলাদাভাবে বর্গ করলে চলে না।'
  detail: |-
    $A^2 = \begin{bmatrix} 1 + 6 & 2 - 2 \\ 3 - 3 & 6 + 1 \end{bmatrix}$
    $= 7I$
  en:
    text: 'If $A = \begin{bmatrix} 1 & 2 \\ 3 & -1 \end{bmatrix}$, what is $A^2$?'
    explanation: 'Squaring a matrix means multiplying rows by columns, not squaring each entry.'
    detail: |-
      $A^2 = \begin{bmatrix} 1 + 6 & 2 - 2 \\ 3 - 3 & 6 + 1 \end{bmatrix}$
      $= 7I$

- id: math1-01-08
  difficulty: medium
  text: '$\begin{vmatrix} 21 & 22 & 23 \\ 24 & 25 & 26 \\ 30 & 31 & 32 \end{vmatrix}$ এর মান কত?'
  options: ['$-9$', '$0$', '$27$', '$3$']
  answer: B
  explanation: 'পাশাপাশি কলাম বিয়োগ করলে দুটি কলাম অভিন্ন হয়ে যায়, আর দুটি কলাম অভিন্ন হলে নির্ণায়ক শূন্য।'
  detail: |-
    $C_3 - C_2,\ C_2 - C_1$
    $\begin{vmatrix} 21 & 1 & 1 \\ 24 & 1 & 1 \\ 30 & 1 & 1 \end{vmatrix} = 0$
  en:
    text: 'What is the value of $\begin{vmatrix} 21 & 22 & 23 \\ 24 & 25 & 26 \\ 30 & 31 & 32 \end{vmatrix}$?'
    explanation: 'Subtracting neighbouring columns makes two columns identical, and such a determinant is zero.'
    detail: |-
      $C_3 - C_2,\ C_2 - C_1$
      $\begin{vmatrix} 21 & 1 & 1 \\ 24 & 1 & 1 \\ 30 & 1 & 1 \end{vmatrix} = 0$

- id: math1-01-09
  difficulty: medium
  text: |-
    A ও B একই ক্রমের যেকোনো দুটি অব্যতিক্রমী ম্যাট্রিক্স হলে—
    i. $(AB)^{-1} = B^{-1}A^{-1}$
    ii. $|A + B| = |A| + |B|$
    iii. $|AB| = |A||B|$
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: B
  explanation: 'গুণফলের বিপরীতে ক্রম উল্টে যায় এবং নির্ণায়ক গুণ মেনে চলে, যোগ নয়। যেমন দুই ক্রমের ক্ষেত্রে $|I + I| = 4$, 2 নয়।'
  en:
    text: |-
      For any two non-singular matrices A and B of the same order:
      i. $(AB)^{-1} = B^{-1}A^{-1}$
      ii. $|A + B| = |A| + |B|$
      iii. $|AB| = |A||B|$
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'The inverse of a product reverses the order, and determinants respect products but not sums: in order two, $|I + I| = 4$, not 2.'

- id: math1-01-10
  difficulty: hard
  text: 'A একটি $3 \times 3$ ম্যাট্রিক্স এবং $|A| = 6$ হলে $|\operatorname{adj}A|$ কত?'
  options: ['36', '18', '6', '216']
  answer: A
  explanation: '$A(\operatorname{adj}A) = |A|I$ সম্পর্কের দুই পক্ষের নির্ণায়ক নিলে মানটি মেলে।'
  detail: |-
    $|A|\,|\operatorname{adj}A| = |A|^3$
    $|\operatorname{adj}A| = 6^2 = 36$
  shortcut: 'n ক্রমে $|\operatorname{adj}A| = |A|^{n-1}$।'
  en:
    text: 'A is a $3 \times 3$ matrix with $|A| = 6$. What is $|\operatorname{adj}A|$?'
    explanation: 'Take determinants on both sides of $A(\operatorname{adj}A) = |A|I$.'
    detail: |-
      $|A|\,|\operatorname{adj}A| = |A|^3$
      $|\operatorname{adj}A| = 6^2 = 36$
    shortcut: 'In order n, $|\operatorname{adj}A| = |A|^{n-1}$.'

- id: math1-01-11
  difficulty: hard
  text: '$A = \begin{bmatrix} 1 & 3 \\ 0 & 1 \end{bmatrix}$ হলে $A^{12}$ এর সব ভুক্তির যোগফল কত?'
  options: ['26', '38', '60', '36']
  answer: B
  explanation: 'প্রতিবার A দিয়ে গুণ করলে কেবল উপরের ডান ভুক্তিটি 3 করে বাড়ে।'
  detail: |-
    $A^2 = \begin{bmatrix} 1 & 6 \\ 0 & 1 \end{bmatrix}$
    $A^{12} = \begin{bmatrix} 1 & 36 \\ 0 & 1 \end{bmatrix}$
    $1 + 36 + 0 + 1 = 38$
  en:
    text: 'If $A = \begin{bmatrix} 1 & 3 \\ 0 & 1 \end{bmatrix}$, what is the sum of all entries of $A^{12}$?'
    explanation: 'Each multiplication by A only adds 3 to the top right entry.'
    detail: |-
      $A^2 = \begin{bmatrix} 1 & 6 \\ 0 & 1 \end{bmatrix}$
      $A^{12} = \begin{bmatrix} 1 & 36 \\ 0 & 1 \end{bmatrix}$
      $1 + 36 + 0 + 1 = 38$
