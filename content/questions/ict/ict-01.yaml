- id: ict-01-01
  difficulty: easy
  text: 'অক্টাল পদ্ধতিতে কোনটি বৈধ সংখ্যা নয়?'
  options: ['107', '256', '770', '128']
  answer: D
  explanation: 'অক্টালে শুধু 0 থেকে 7 অঙ্ক থাকে; 8 নেই।'
  en:
    text: 'Which is not a valid octal number?'
    explanation: 'Octal uses only the digits 0 to 7.'

- id: ict-01-02
  difficulty: easy
  text: 'কোনটি সার্বজনীন গেট?'
  options: ['NAND', 'AND', 'OR', 'XOR']
  answer: A
  explanation: 'শুধু NAND দিয়েই NOT, AND ও OR বানানো যায়, তাই যেকোনো বর্তনী বানানো যায়।'
  en:
    text: 'Which is a universal gate?'
    explanation: 'NAND alone can build NOT, AND and OR, and so any circuit.'

- id: ict-01-03
  difficulty: easy
  text: 'বাংলাসহ বিশ্বের প্রায় সব লিপি কোন কোডে প্রকাশ করা যায়?'
  options: ['Unicode', 'EBCDIC', 'ASCII', 'BCD']
  answer: A
  explanation: 'ইউনিকোড প্রতিটি লিপির অক্ষরকে আলাদা সংখ্যা দেয়; ASCII-তে চিহ্ন মাত্র 128টি।'
  en:
    text: 'Which code covers Bangla and nearly every other script?'
    explanation: 'Unicode numbers the characters of every script; ASCII has only 128.'

- id: ict-01-04
  difficulty: easy
  text: 'একটি ফ্লিপ-ফ্লপ কত বিট সংরক্ষণ করে?'
  options: ['1', '2', '4', '8']
  answer: A
  explanation: 'এর স্থায়ী অবস্থা দুটি, 0 ও 1; তাই এটি এক বিটের স্মৃতি।'
  en:
    text: 'How many bits does one flip-flop store?'
    explanation: 'It has two stable states, 0 and 1, so it holds one bit.'

- id: ict-01-05
  difficulty: medium
  text: 'চিত্রের বর্তনীর আউটপুট Y কোনটি?'
  options: ['$ABC$', '$(A + B)C$', '$AB + C$', '$A + BC$']
  answer: C
  explanation: 'A ও B আগে AND গেটে যায়; তার ফল C-এর সাথে OR হয়।'
  figure: ict-01-05.svg
  en:
    text: 'What is the output Y of this circuit?'
    explanation: 'A and B enter an AND gate, whose result is ORed with C.'

- id: ict-01-06
  difficulty: medium
  text: 'বুলিয়ান রাশি $A + \overline{A}B$-এর সরল রূপ কোনটি?'
  options: ['$\overline{A} + B$', '$AB$', '$A$', '$A + B$']
  answer: D
  explanation: 'বিভাজন সূত্রে রাশিটি $(A + \overline{A})(A + B)$, আর $A + \overline{A} = 1$।'
  en:
    text: 'What does the Boolean expression $A + \overline{A}B$ simplify to?'
    explanation: 'By distribution it is $(A + \overline{A})(A + B)$, and $A + \overline{A} = 1$.'

- id: ict-01-07
  difficulty: medium
  text: 'দশমিক 59-এর BCD কোড কোনটি?'
  options: ['0101 1010', '0011 1011', '1001 0101', '0101 1001']
  answer: D
  explanation: 'BCD-তে প্রতিটি দশমিক অঙ্ক আলাদাভাবে 4 বিটে লেখা হয়: 5 = 0101, 9 = 1001।'
  en:
    text: 'What is decimal 59 in BCD?'
    explanation: 'BCD writes each decimal digit in its own 4 bits: 5 = 0101, 9 = 1001.'

- id: ict-01-08
  difficulty: medium
  text: |-
    হাফ অ্যাডারে—
    i. ইনপুট দুটি
    ii. যোগফল মেলে OR গেটে
    iii. ক্যারি মেলে AND গেটে
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: B
  explanation: '1 + 1-এ যোগফল বিট 0 ও ক্যারি 1, তাই যোগফলে XOR লাগে।'
  en:
    text: |-
      In a half adder:
      i. there are two inputs
      ii. the sum is their OR
      iii. the carry is their AND
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: '1 + 1 gives sum bit 0 and carry 1, so the sum needs XOR.'

- id: ict-01-09
  difficulty: medium
  text: '4 ইনপুটের পূর্ণ বাইনারি ডিকোডারে আউটপুট লাইন কয়টি?'
  options: ['4', '16', '2', '8']
  answer: B
  explanation: 'ইনপুটের প্রতিটি বিন্যাসের জন্য একটি লাইন লাগে: $2^4 = 16$।'
  en:
    text: 'How many output lines has a full binary decoder with 4 inputs?'
    explanation: 'Each input pattern has its own line: $2^4 = 16$.'

- id: ict-01-10
  difficulty: hard
  text: 'চিত্রের পুরো বর্তনীটি কোন গেটের সমতুল্য?'
  options: ['NOR', 'OR', 'XOR', 'AND']
  answer: B
  explanation: 'উল্টানো দুটি ইনপুটের NAND ডি-মরগ্যানের উপপাদ্যে OR হয়।'
  detail: |-
    $Y = \overline{\overline{A} \cdot \overline{B}}$
    $= A + B$
  figure: ict-01-10.svg
  en:
    text: 'Which single gate is this whole circuit equivalent to?'
    explanation: 'By De Morgan’s theorem, the NAND of two inverted inputs is their OR.'
    detail: |-
      $Y = \overline{\overline{A} \cdot \overline{B}}$
      $= A + B$

- id: ict-01-11
  difficulty: hard
  text: '$(34)_x = (25)_{10}$ হলে ভিত্তি $x$ কত?'
  options: ['8', '6', '5', '7']
  answer: D
  explanation: 'ডান দিক থেকে অঙ্ক দুটির স্থানীয় মান 1 ও $x$।'
  detail: |-
    $3x + 4 = 25$
    $x = 7$
  en:
    text: 'If $(34)_x = (25)_{10}$, what is the base $x$?'
    explanation: 'From the right, the place values are 1 and $x$.'
    detail: |-
      $3x + 4 = 25$
      $x = 7$

- id: ict-01-12
  difficulty: medium
  text: '$(0.101)_2$-এর দশমিক মান কত?'
  options: ['0.5', '0.75', '0.375', '0.625']
  answer: D
  explanation: 'বিন্দুর পরের স্থানীয় মান 1/2, 1/4, 1/8।'
  detail: '$0.5 + 0.125 = 0.625$'
  en:
    text: 'What is $(0.101)_2$ in decimal?'
    explanation: 'The places after the point are worth 1/2, 1/4 and 1/8.'
    detail: '$0.5 + 0.125 = 0.625$'
