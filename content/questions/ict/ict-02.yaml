- id: ict-02-01
  difficulty: easy
  text: 'ওয়াকিটকিতে কোন ডেটা ট্রান্সমিশন মোড ব্যবহৃত হয়?'
  options: ['সিমপ্লেক্স', 'মাল্টিপ্লেক্স', 'হাফ-ডুপ্লেক্স', 'ফুল-ডুপ্লেক্স']
  answer: C
  explanation: 'দুই পক্ষই কথা পাঠাতে পারে, তবে একই সময়ে নয়।'
  en:
    text: 'Which transmission mode does a walkie-talkie use?'
    options: ['Simplex', 'Multiplex', 'Half duplex', 'Full duplex']
    explanation: 'Both sides can send, but not at the same time.'

- id: ict-02-02
  difficulty: easy
  text: 'অপটিক্যাল ফাইবারে আলো কোন নীতিতে চলে?'
  options: ['আলোক তড়িৎ ক্রিয়া', 'আলোর ব্যতিচার ও অপবর্তন', 'তড়িৎচুম্বকীয় আবেশ', 'পূর্ণ অভ্যন্তরীণ প্রতিফলন']
  answer: D
  explanation: 'কোরের প্রতিসরাঙ্ক ক্ল্যাডিংয়ের চেয়ে বেশি, তাই আলো বারবার প্রতিফলিত হয়ে ভেতরেই থাকে।'
  en:
    text: 'By what principle does light travel along an optical fibre?'
    options: ['The photoelectric effect', 'Interference and diffraction', 'Electromagnetic induction', 'Total internal reflection']
    explanation: 'The core has a higher refractive index than the cladding, so light is reflected back inside.'

- id: ict-02-03
  difficulty: easy
  text: 'কোন টপোলজিতে সব কম্পিউটার একটি কেন্দ্রীয় সুইচে যুক্ত থাকে?'
  options: ['মেশ', 'বাস', 'রিং', 'স্টার']
  answer: D
  explanation: 'স্টারে সব ডেটা কেন্দ্র দিয়ে যায়, তাই কেন্দ্র বিকল হলে পুরো নেটওয়ার্ক থামে।'
  en:
    text: 'In which topology does every computer join one central switch?'
    options: ['Mesh', 'Bus', 'Ring', 'Star']
    explanation: 'In a star all data passes through the centre, so its failure stops the network.'

- id: ict-02-04
  difficulty: easy
  text: 'ডোমেইন নামকে IP ঠিকানায় রূপান্তর করে কোনটি?'
  options: ['HTML', 'DNS', 'SMTP', 'FTP']
  answer: B
  explanation: 'DNS (Domain Name System) নামের বিপরীতে সার্ভারের ঠিকানা খুঁজে দেয়।'
  en:
    text: 'Which turns a domain name into an IP address?'
    explanation: 'The Domain Name System looks up the server address for a name.'

- id: ict-02-05
  difficulty: medium
  text: 'IPv4 ও IPv6 ঠিকানা যথাক্রমে কত বিটের?'
  options: ['32, 64', '64, 128', '16, 32', '32, 128']
  answer: D
  explanation: 'IPv4-এ 8 বিটের চারটি অংশ, IPv6-এ 16 বিটের আটটি অংশ থাকে।'
  en:
    text: 'How many bits have IPv4 and IPv6 addresses, in that order?'
    explanation: 'IPv4 has four 8-bit parts, and IPv6 eight 16-bit parts.'

- id: ict-02-06
  difficulty: medium
  text: 'IP ঠিকানা দেখে এক নেটওয়ার্ক থেকে অন্য নেটওয়ার্কে প্যাকেট পাঠায় কোনটি?'
  options: ['রাউটার', 'অ্যামপ্লিফায়ার', 'রিপিটার', 'হাব']
  answer: A
  explanation: 'রাউটার গন্তব্য দেখে পথ বাছে; হাব ও রিপিটার ঠিকানা না দেখেই সংকেত ছড়ায়।'
  en:
    text: 'Which forwards packets between networks by IP address?'
    options: ['Router', 'Amplifier', 'Repeater', 'Hub']
    explanation: 'A router chooses a path by destination; hubs and repeaters pass signals on blindly.'

- id: ict-02-07
  difficulty: medium
  text: 'C ভাষায় int x = 17 / 5 + 17 % 5; হলে x কত?'
  options: ['6', '3', '5', '5.4']
  answer: C
  explanation: 'পূর্ণসংখ্যার ভাগে ভগ্নাংশ বাদ যায়, আর % ভাগশেষ দেয়।'
  detail: |-
    17 / 5 = 3
    17 % 5 = 2
    3 + 2 = 5
  en:
    text: 'In C, what is x after int x = 17 / 5 + 17 % 5; runs?'
    explanation: 'Integer division drops the fraction, and % gives the remainder.'
    detail: |-
      17 / 5 = 3
      17 % 5 = 2
      3 + 2 = 5

- id: ict-02-08
  difficulty: medium
  text: 'C ভাষায় কোনটি বৈধ চলকের নাম?'
  options: ['2roll', 'roll_2', 'float', 'roll-2']
  answer: B
  explanation: 'নামে অক্ষর, অঙ্ক ও আন্ডারস্কোর চলে; অঙ্ক দিয়ে শুরু করা বা কিওয়ার্ড নেওয়া যায় না।'
  en:
    text: 'Which is a valid variable name in C?'
    explanation: 'A name may hold letters, digits and underscores, but cannot start with a digit or be a keyword.'

- id: ict-02-09
  difficulty: medium
  text: |-
    C ভাষার do-while লুপে—
    i. শর্ত শেষে পরীক্ষা হয়
    ii. ভেতরের অংশ অন্তত একবার চলে
    iii. break ব্যবহার করা যায় না
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: A
  explanation: 'শর্ত পরে দেখা হয় বলে লুপ অন্তত একবার চলে। break সব লুপেই চলে।'
  en:
    text: |-
      In a C do-while loop:
      i. the condition is tested last
      ii. the body runs at least once
      iii. break cannot be used
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Testing last means the body runs at least once. break works in every loop.'

- id: ict-02-10
  difficulty: medium
  text: 'কোনটি পুরো উৎস প্রোগ্রাম একবারে যন্ত্রভাষায় অনুবাদ করে?'
  options: ['লোডার', 'কম্পাইলার', 'ডিবাগার', 'ইন্টারপ্রেটার']
  answer: B
  explanation: 'কম্পাইলার চালানোর আগেই পুরোটা অনুবাদ করে; ইন্টারপ্রেটার এক এক নির্দেশ ধরে চালায়।'
  en:
    text: 'Which translates a whole source program into machine code at once?'
    options: ['Loader', 'Compiler', 'Debugger', 'Interpreter']
    explanation: 'A compiler translates everything before it runs; an interpreter works one statement at a time.'

- id: ict-02-11
  difficulty: hard
  text: '8টি কম্পিউটারের পূর্ণ মেশ নেটওয়ার্কে কয়টি সংযোগ লাগে?'
  options: ['28', '7', '56', '64']
  answer: A
  explanation: 'প্রতি জোড়া কম্পিউটারের মধ্যে একটি সংযোগ থাকে।'
  detail: '$\frac{8 \times 7}{2} = 28$'
  en:
    text: 'How many links does a full mesh of 8 computers need?'
    explanation: 'Each pair of computers has one link.'
    detail: '$\frac{8 \times 7}{2} = 28$'

- id: ict-02-12
  difficulty: hard
  text: 'অ্যাসিনক্রোনাস ট্রান্সমিশনে প্রতি 8 বিট ডেটায় 1টি স্টার্ট ও 1টি স্টপ বিট যায়। 9600 bps লাইনে 4800 বাইট পাঠাতে কত সময় লাগে?'
  options: ['0.5 s', '2 s', '5 s', '4 s']
  answer: C
  explanation: 'প্রতি বাইটের জন্য লাইনে 10 বিট যায়।'
  detail: '$\frac{4800 \times 10}{9600} = 5$ s'
  en:
    text: 'An asynchronous line adds 1 start and 1 stop bit to each 8 data bits. How long do 4800 bytes take at 9600 bps?'
    explanation: 'Each byte puts 10 bits on the line.'
    detail: '$\frac{4800 \times 10}{9600} = 5$ s'
