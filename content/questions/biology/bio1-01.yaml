- id: bio1-01-01
  difficulty: easy
  text: 'কোষঝিল্লির ফ্লুইড মোজাইক মডেল কারা প্রস্তাব করেন?'
  options: ['ড্যানিয়েলি ও ড্যাভসন', 'ওয়াটসন ও ক্রিক', 'সিঙ্গার ও নিকলসন', 'স্লাইডেন ও সোয়ান']
  answer: C
  explanation: 'সিঙ্গার ও নিকলসনের মডেলে প্রোটিন অণু তরল ফসফোলিপিড দ্বিস্তরে ভেসে থাকে।'
  en:
    text: 'Who proposed the fluid mosaic model of the cell membrane?'
    options: ['Danielli and Davson', 'Watson and Crick', 'Singer and Nicolson', 'Schleiden and Schwann']
    explanation: 'In the Singer and Nicolson model, proteins float in a fluid phospholipid bilayer.'

- id: bio1-01-02
  difficulty: easy
  text: 'ট্রান্সলেশন শুরুর সংকেত দেয় কোন কোডন?'
  options: ['UGA', 'UAA', 'UAG', 'AUG']
  answer: D
  explanation: 'AUG মেথিওনিন নির্দেশ করে ট্রান্সলেশন শুরু করায়। UAA, UAG ও UGA সমাপ্তি কোডন।'
  en:
    text: 'Which codon signals the start of translation?'
    explanation: 'AUG codes for methionine and starts translation. UAA, UAG and UGA are stop codons.'

- id: bio1-01-03
  difficulty: easy
  text: 'কোন ক্ষারক RNA-তে থাকে, কিন্তু DNA-তে থাকে না?'
  options: ['থাইমিন', 'সাইটোসিন', 'ইউরাসিল', 'গুয়ানিন']
  answer: C
  explanation: 'RNA-তে থাইমিনের জায়গায় ইউরাসিল অ্যাডিনিনের সঙ্গে জোড় বাঁধে।'
  en:
    text: 'Which base occurs in RNA but not in DNA?'
    options: ['Thymine', 'Cytosine', 'Uracil', 'Guanine']
    explanation: 'In RNA, uracil takes the place of thymine as the partner of adenine.'

- id: bio1-01-04
  difficulty: easy
  text: 'উদ্ভিদকোষের মধ্যপর্দার প্রধান উপাদান কোনটি?'
  options: ['সুবেরিন', 'পেকটিন', 'কিউটিন', 'কাইটিন']
  answer: B
  explanation: 'পেকটিন আঠার মতো পাশাপাশি দুটি কোষের প্রাচীর জুড়ে রাখে।'
  en:
    text: 'What is the main material of the middle lamella?'
    options: ['Suberin', 'Pectin', 'Cutin', 'Chitin']
    explanation: 'Pectin glues the walls of neighbouring cells together.'

- id: bio1-01-05
  difficulty: medium
  text: '70S রাইবোসোমের উপএকক দুটি কী কী?'
  options: ['50S + 30S', '50S + 20S', '60S + 40S', '40S + 30S']
  answer: A
  explanation: 'S মান অধঃক্ষেপণের হার, যা আকৃতির ওপরও নির্ভর করে। তাই 50S ও 30S মিলে 80S নয়, 70S হয়।'
  en:
    text: 'What are the two subunits of a 70S ribosome?'
    explanation: 'S is a rate of settling that also depends on shape, so 50S and 30S make 70S, not 80S.'

- id: bio1-01-06
  difficulty: medium
  text: 'ওকাজাকি খণ্ডগুলো জুড়ে দেয় কোন এনজাইম?'
  options: ['গাইরেজ', 'হেলিকেজ', 'প্রাইমেজ', 'লাইগেজ']
  answer: D
  explanation: 'ল্যাগিং সূত্র খণ্ডে খণ্ডে তৈরি হয়; লাইগেজ ফসফোডাইএস্টার বন্ধন গড়ে খণ্ডগুলো জোড়ে।'
  en:
    text: 'Which enzyme joins Okazaki fragments?'
    options: ['Gyrase', 'Helicase', 'Primase', 'Ligase']
    explanation: 'The lagging strand is made in pieces, which ligase seals with phosphodiester bonds.'

- id: bio1-01-07
  difficulty: medium
  text: 'সেন্ট্রোমিয়ার একেবারে প্রান্তে থাকলে ক্রোমোসোমকে কী বলে?'
  options: ['টেলোসেন্ট্রিক', 'অ্যাক্রোসেন্ট্রিক', 'মেটাসেন্ট্রিক', 'সাবমেটাসেন্ট্রিক']
  answer: A
  explanation: 'টেলো মানে প্রান্ত। একটিই বাহু থাকায় অ্যানাফেজে একে I-এর মতো দেখায়।'
  en:
    text: 'What is a chromosome with its centromere at the very end called?'
    options: ['Telocentric', 'Acrocentric', 'Metacentric', 'Submetacentric']
    explanation: 'Telo means end. With only one arm, it looks like an I at anaphase.'

- id: bio1-01-08
  difficulty: medium
  text: |-
    জেনেটিক কোড সম্পর্কে:
    i. প্রতিটি কোডনে তিনটি ক্ষারক থাকে
    ii. একটি অ্যামিনো অ্যাসিডের একাধিক কোডন থাকতে পারে
    iii. 64টি কোডনই অ্যামিনো অ্যাসিড নির্দেশ করে
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: A
  explanation: '64টির মধ্যে 3টি সমাপ্তি কোডন; বাকি 61টি 20টি অ্যামিনো অ্যাসিড নির্দেশ করে।'
  en:
    text: |-
      About the genetic code:
      i. Each codon has three bases
      ii. One amino acid may have several codons
      iii. All 64 codons specify amino acids
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Three of the 64 are stop codons; the other 61 specify 20 amino acids.'

- id: bio1-01-09
  difficulty: medium
  text: 'B-DNA-র 50 জোড়া ক্ষারকের একটি খণ্ডের দৈর্ঘ্য কত?'
  options: ['17 Å', '170 Å', '340 Å', '1700 Å']
  answer: B
  explanation: 'পাশাপাশি দুটি ক্ষারক-জোড়ের দূরত্ব 3.4 Å।'
  detail: |-
    10 জোড়ায় এক প্যাঁচ = 34 Å
    5 প্যাঁচ = 5 × 34 = 170 Å
  en:
    text: 'How long is a piece of B-DNA with 50 base pairs?'
    explanation: 'Neighbouring base pairs are 3.4 Å apart.'
    detail: |-
      10 pairs make one turn = 34 Å
      5 turns = 5 × 34 = 170 Å

- id: bio1-01-10
  difficulty: hard
  text: 'DNA-র ছাঁচ সূত্র 3′-TACGGA-5′ হলে mRNA-র অনুক্রম কী?'
  options: ['5′-UCCGUA-3′', '5′-ATGCCT-3′', '5′-AUGCCU-3′', '5′-UACGGA-3′']
  answer: C
  explanation: 'mRNA ছাঁচের পরিপূরক ও বিপরীতমুখী, এবং এতে T-এর বদলে U বসে।'
  detail: |-
    T→A, A→U, C→G, G→C
    3′-TAC GGA-5′ → 5′-AUG CCU-3′
  en:
    text: 'A DNA template strand reads 3′-TACGGA-5′. What is the mRNA?'
    explanation: 'mRNA is complementary and antiparallel to the template, with U in place of T.'
    detail: |-
      T→A, A→U, C→G, G→C
      3′-TAC GGA-5′ → 5′-AUG CCU-3′

- id: bio1-01-11
  difficulty: hard
  text: 'একটি DNA অণু তেজস্ক্রিয় নিউক্লিওটাইড ব্যবহার করে পরপর 3 বার অনুলিপিত হলো। কত শতাংশ অণুতে আদি সূত্র থাকবে?'
  options: ['12.5%', '25%', '50%', '75%']
  answer: B
  explanation: 'অনুলিপন অর্ধসংরক্ষণশীল, তাই আদি সূত্র দুটি সব সময় দুটি আলাদা অণুতে থাকে।'
  detail: |-
    মোট অণু = 2³ = 8
    আদি সূত্রযুক্ত = 2, অর্থাৎ 25%
  en:
    text: 'One DNA molecule replicates 3 times using radioactive nucleotides. What share of the molecules hold an original strand?'
    explanation: 'Replication is semi-conservative, so the two original strands always lie in two separate molecules.'
    detail: |-
      Molecules = 2³ = 8
      With an original strand = 2, or 25%
