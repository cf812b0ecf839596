- id: bio2-11-01
  difficulty: easy
  text: 'টেস্ট ক্রসে অজানা জিনোটাইপের জীবকে কার সঙ্গে ক্রস করা হয়?'
  options: ['হোমোজাইগাস প্রকট', 'হেটারোজাইগাস প্রকট', 'একই জিনোটাইপের জীব', 'হোমোজাইগাস প্রচ্ছন্ন']
  answer: D
  explanation: 'প্রচ্ছন্ন জনক কোনো অ্যালিল ঢাকে না, তাই অপত্য দেখেই অজানা জনকের গ্যামেট বোঝা যায়।'
  en:
    text: 'In a test cross, the unknown is crossed with what?'
    options: ['A homozygous dominant', 'A heterozygous dominant', 'One of its own genotype', 'A homozygous recessive']
    explanation: 'A recessive parent masks nothing, so the offspring reveal the unknown’s gametes.'

- id: bio2-11-02
  difficulty: easy
  text: 'Archaeopteryx কোন দুই দলের সংযোগকারী?'
  options: ['উভচর ও সরীসৃপ', 'সরীসৃপ ও পাখি', 'মাছ ও উভচর', 'পাখি ও স্তন্যপায়ী']
  answer: B
  explanation: 'এর পাখির মতো পালক ছিল, আবার সরীসৃপের মতো দাঁত ও লম্বা অস্থিময় লেজও ছিল।'
  en:
    text: 'Archaeopteryx links which two groups?'
    options: ['Amphibians and reptiles', 'Reptiles and birds', 'Fishes and amphibians', 'Birds and mammals']
    explanation: 'It had a bird’s feathers along with a reptile’s teeth and long bony tail.'

- id: bio2-11-03
  difficulty: easy
  text: 'অর্জিত বৈশিষ্ট্যের উত্তরাধিকার কার মতবাদ?'
  options: ['মেন্ডেল', 'ল্যামার্ক', 'ভাইজম্যান', 'দ্য ভ্রিস']
  answer: B
  explanation: 'ল্যামার্কের মতে ব্যবহার-অব্যবহারে আসা পরিবর্তন সন্তানে যায়; কিন্তু দেহকোষের পরিবর্তন গ্যামেটে পৌঁছায় না।'
  en:
    text: 'Who proposed the inheritance of acquired characters?'
    options: ['Mendel', 'Lamarck', 'Weismann', 'De Vries']
    explanation: 'Lamarck held that changes from use and disuse are passed on, but body changes do not reach the gametes.'

- id: bio2-11-04
  difficulty: easy
  text: 'কোন জোড়াটি সমসংস্থ অঙ্গ?'
  options: ['মাছের ফুলকা ও চিংড়ির ফুলকা', 'বাদুড়ের ডানা ও মাছির ডানা', 'মানুষের হাত ও তিমির ফ্লিপার', 'পাখির ডানা ও প্রজাপতির ডানা']
  answer: C
  explanation: 'কাজ আলাদা হলেও দুটির অস্থিবিন্যাস ও উৎপত্তি এক। অন্য জোড়াগুলোর কেবল কাজ এক।'
  en:
    text: 'Which pair are homologous organs?'
    options: ['Fish gill and prawn gill', 'Bat wing and housefly wing', 'Human arm and whale flipper', 'Bird wing and butterfly wing']
    explanation: 'They share bones and origin though their work differs. The other pairs share only their work.'

- id: bio2-11-05
  difficulty: medium
  text: 'বাবার রক্তের গ্রুপ A, মায়ের B। দুজনেই হেটারোজাইগাস হলে সন্তানের O গ্রুপ হওয়ার সম্ভাবনা কত?'
  options: ['0%', '25%', '50%', '75%']
  answer: B
  explanation: 'O হতে দুজনের কাছ থেকেই প্রচ্ছন্ন i অ্যালিল পেতে হয়।'
  detail: |-
    $I^A i \times I^B i$
    $P(ii) = \frac{1}{2} \times \frac{1}{2} = \frac{1}{4}$
  en:
    text: 'Parents of groups A and B are both heterozygous. What is the chance of a group O child?'
    explanation: 'Group O needs the recessive i allele from both parents.'
    detail: |-
      $I^A i \times I^B i$
      $P(ii) = \frac{1}{2} \times \frac{1}{2} = \frac{1}{4}$

- id: bio2-11-06
  difficulty: medium
  text: 'কোন ক্ষেত্রে এরিথ্রোব্লাস্টোসিস ফিটালিসের ঝুঁকি থাকে?'
  options: ['মা Rh⁻, ভ্রূণ Rh⁺', 'মা Rh⁻, ভ্রূণ Rh⁻', 'মা Rh⁺, ভ্রূণ Rh⁻', 'মা Rh⁺, ভ্রূণ Rh⁺']
  answer: A
  explanation: 'Rh⁻ মা Rh অ্যান্টিজেনের বিরুদ্ধে অ্যান্টিবডি বানান, যা পরের Rh⁺ ভ্রূণের লোহিত কণিকা ভাঙে।'
  en:
    text: 'When is there a risk of erythroblastosis fetalis?'
    options: ['Mother Rh⁻, fetus Rh⁺', 'Mother Rh⁻, fetus Rh⁻', 'Mother Rh⁺, fetus Rh⁻', 'Mother Rh⁺, fetus Rh⁺']
    explanation: 'An Rh⁻ mother makes antibodies to the Rh antigen, which break the red cells of a later Rh⁺ fetus.'

- id: bio2-11-07
  difficulty: medium
  text: 'পরিপূরক জিনের ক্ষেত্রে F₂ ফিনোটাইপিক অনুপাত কত?'
  options: ['3 : 1', '13 : 3', '15 : 1', '9 : 7']
  answer: D
  explanation: 'দুটি প্রকট জিন একসঙ্গে থাকলেই (9 ভাগ) বৈশিষ্ট্যটি আসে; বাকি 3 + 3 + 1 ভাগ দেখতে এক।'
  en:
    text: 'What is the F₂ phenotypic ratio for complementary genes?'
    explanation: 'The trait needs both dominant genes (9 parts); the other 3 + 3 + 1 look alike.'

- id: bio2-11-08
  difficulty: medium
  text: |-
    হিমোফিলিয়া A:
    i. X-লিংকড প্রচ্ছন্ন রোগ
    ii. পুরুষে বেশি দেখা যায়
    iii. বাবা থেকে ছেলেতে যায়
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: A
  explanation: 'ছেলে বাবার কাছ থেকে Y পায়, X নয়; তাই ছেলের রোগটি আসে মায়ের দিক থেকে।'
  en:
    text: |-
      Haemophilia A:
      i. Is X-linked recessive
      ii. Is commoner in males
      iii. Passes from father to son
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'A son gets his father’s Y, not his X, so he inherits it from his mother.'

- id: bio2-11-09
  difficulty: medium
  text: 'লাল ও সাদা সন্ধ্যামালতীর সংকর গোলাপি। দুটি গোলাপির ক্রসে কত শতাংশ গোলাপি হবে?'
  options: ['25%', '50%', '75%', '100%']
  answer: B
  explanation: 'অসম্পূর্ণ প্রকটতায় কেবল হেটারোজাইগাসরাই গোলাপি।'
  detail: |-
    Rr × Rr → 1 RR : 2 Rr : 1 rr
    Rr = 2 ÷ 4 = 50%
  en:
    text: 'Red and white four o’clock plants give pink hybrids. What share of a pink × pink cross is pink?'
    explanation: 'With incomplete dominance only the heterozygotes are pink.'
    detail: |-
      Rr × Rr → 1 RR : 2 Rr : 1 rr
      Rr = 2 ÷ 4 = 50%

- id: bio2-11-10
  difficulty: hard
  text: 'চিত্রে বর্গ পুরুষ, বৃত্ত নারী এবং কালো মানে আক্রান্ত। নতুন মিউটেশন না হলে রোগটির বংশগতি কেমন?'
  options: ['X-লিংকড প্রকট', 'X-লিংকড প্রচ্ছন্ন', 'অটোসোমাল প্রকট', 'অটোসোমাল প্রচ্ছন্ন']
  answer: D
  explanation: 'সুস্থ বাবা-মায়ের আক্রান্ত মেয়ে কেবল অটোসোমাল প্রচ্ছন্ন রোগেই সম্ভব।'
  detail: |-
    বাবা-মা সুস্থ, সন্তান আক্রান্ত → প্রচ্ছন্ন
    X-লিংকড হলে আক্রান্ত মেয়ের বাবাও আক্রান্ত হতেন → অটোসোমাল
  figure: bio2-11-10.svg
  en:
    text: 'In the pedigree, squares are males, circles females and black means affected. With no new mutation, how is the disease inherited?'
    options: ['X-linked dominant', 'X-linked recessive', 'Autosomal dominant', 'Autosomal recessive']
    explanation: 'Only an autosomal recessive disease gives healthy parents an affected daughter.'
    detail: |-
      Healthy parents, affected child → recessive
      If X-linked, an affected girl’s father would be affected → autosomal

- id: bio2-11-11
  difficulty: hard
  text: 'চিত্রে কালো বর্গটি লাল-সবুজ বর্ণান্ধ পুরুষ; বাকিদের দৃষ্টি স্বাভাবিক। P ও Q-এর একটি ছেলে হলে তার বর্ণান্ধ হওয়ার সম্ভাবনা কত?'
  options: ['0%', '25%', '50%', '100%']
  answer: C
  explanation: 'বর্ণান্ধ বাবার সব মেয়েই বাহক, আর বাহক মায়ের অর্ধেক ছেলে বর্ণান্ধ হয়।'
  detail: |-
    P বাবার X পেয়েছেন: $X^C X^c$
    ছেলে Q থেকে Y এবং P থেকে যেকোনো একটি X পায়: 50%
  figure: bio2-11-11.svg
  en:
    text: 'In the pedigree the black square is a red-green colour-blind man; the rest see normally. If P and Q have a son, what is the chance that he is colour-blind?'
    explanation: 'Every daughter of a colour-blind man is a carrier, and half a carrier’s sons are colour-blind.'
    detail: |-
      P has her father’s X: $X^C X^c$
      A son gets Y from Q and either X from P: 50%
