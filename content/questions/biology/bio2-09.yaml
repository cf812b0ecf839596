- id: bio2-09-01
  difficulty: easy
  text: 'মানুষের নিষেক সাধারণত কোথায় ঘটে?'
  options: ['ডিম্বাশয়ে', 'ডিম্বনালিতে', 'জরায়ুতে', 'জরায়ুমুখে']
  answer: B
  explanation: 'ডিম্বাণু অল্প সময় বাঁচে, তাই ডিম্বনালির অ্যাম্পুলাতেই শুক্রাণুর সঙ্গে মেলে।'
  en:
    text: 'Where does human fertilisation usually occur?'
    options: ['Ovary', 'Fallopian tube', 'Uterine cavity', 'Cervical canal']
    explanation: 'The egg is short-lived, so it meets the sperm while still in the ampulla of the tube.'

- id: bio2-09-02
  difficulty: easy
  text: 'গর্ভধারণ পরীক্ষায় মূত্রে কোন হরমোন খোঁজা হয়?'
  options: ['hCG', 'ADH', 'TSH', 'FSH']
  answer: A
  explanation: 'hCG আসে ভ্রূণের ট্রফোব্লাস্ট থেকে, তাই এটি গর্ভধারণের চিহ্ন।'
  en:
    text: 'Which hormone does a pregnancy test look for in urine?'
    explanation: 'hCG comes from the embryo’s trophoblast, so it signals pregnancy.'

- id: bio2-09-03
  difficulty: easy
  text: 'পুরুষের স্থায়ী জন্মনিয়ন্ত্রণ পদ্ধতি কোনটি?'
  options: ['ইমপ্ল্যান্ট', 'ভ্যাসেকটমি', 'কপার-টি', 'টিউবেকটমি']
  answer: B
  explanation: 'এতে শুক্রনালি (ভাস ডিফারেন্স) কেটে বেঁধে দেওয়া হয়, ফলে বীর্যে শুক্রাণু আসে না।'
  en:
    text: 'Which is a permanent method of contraception for men?'
    options: ['Implant', 'Vasectomy', 'Copper T', 'Tubectomy']
    explanation: 'The vas deferens is cut and tied, so no sperm reach the semen.'

- id: bio2-09-04
  difficulty: easy
  text: 'ভ্রূণ কোন দশায় জরায়ুর প্রাচীরে রোপিত হয়?'
  options: ['গ্যাস্ট্রুলা', 'জাইগোট', 'ব্লাস্টোসিস্ট', 'মরুলা']
  answer: C
  explanation: 'নিষেকের প্রায় এক সপ্তাহ পরে ব্লাস্টোসিস্টের বাইরের কোষ এন্ডোমেট্রিয়ামে গেঁথে যায়।'
  en:
    text: 'At which stage does the embryo implant in the uterus?'
    options: ['Gastrula', 'Zygote', 'Blastocyst', 'Morula']
    explanation: 'About a week after fertilisation, the blastocyst’s outer cells burrow into the endometrium.'

- id: bio2-09-05
  difficulty: medium
  text: 'কোন হরমোন হঠাৎ বেড়ে ডিম্বপাত ঘটায়?'
  options: ['প্রোল্যাকটিন', 'ACTH', 'প্রোজেস্টেরন', 'LH']
  answer: D
  explanation: 'চক্রের মাঝামাঝি LH দ্রুত বাড়লে গ্রাফিয়ান ফলিকল ফেটে যায়।'
  en:
    text: 'A surge of which hormone triggers ovulation?'
    options: ['Prolactin', 'ACTH', 'Progesterone', 'LH']
    explanation: 'A sharp mid-cycle rise in LH bursts the Graafian follicle.'

- id: bio2-09-06
  difficulty: medium
  text: 'শুক্রাণুর কোন অংশে মাইটোকন্ড্রিয়া থাকে?'
  options: ['অ্যাক্রোসোমে', 'লেজের প্রান্তে', 'মস্তকে', 'মধ্যখণ্ডে']
  answer: D
  explanation: 'মধ্যখণ্ডে প্যাঁচানো মাইটোকন্ড্রিয়া লেজ নাড়ানোর ATP জোগায়।'
  en:
    text: 'Which part of a sperm holds its mitochondria?'
    options: ['Acrosome', 'Tip of the tail', 'Head', 'Middle piece']
    explanation: 'Mitochondria coiled in the middle piece supply ATP for the beating tail.'

- id: bio2-09-07
  difficulty: medium
  text: 'ডিম্বপাতের সময় মানুষের ডিম্বাণু কোন দশায় থাকে?'
  options: ['প্রাইমারি ঊওসাইট', 'ঊওগোনিয়াম', 'আদি জননকোষ', 'সেকেন্ডারি ঊওসাইট']
  answer: D
  explanation: 'এটি মায়োসিস-II-এর মেটাফেজে থেমে থাকে এবং শুক্রাণু ঢুকলে তবেই বিভাজন শেষ করে।'
  en:
    text: 'At what stage is the human egg at ovulation?'
    options: ['Primary oocyte', 'Oogonium', 'Primordial germ cell', 'Secondary oocyte']
    explanation: 'It waits at metaphase of meiosis II and finishes dividing only if a sperm enters.'

- id: bio2-09-08
  difficulty: medium
  text: |-
    অমরা:
    i. হরমোন ক্ষরণ করে
    ii. মা ও ভ্রূণের রক্ত সরাসরি মেশায়
    iii. ভ্রূণের বর্জ্য সরায়
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: B
  explanation: 'দুই রক্তের মাঝে পাতলা পর্দা থাকে; বস্তু বিনিময় হয়, কিন্তু রক্ত মেশে না।'
  en:
    text: |-
      The placenta:
      i. Secretes hormones
      ii. Mixes maternal and fetal blood directly
      iii. Removes fetal waste
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'A thin barrier separates the two bloods; substances cross, but the bloods do not mix.'

- id: bio2-09-09
  difficulty: medium
  text: 'কোন যৌনবাহিত রোগটি ব্যাকটেরিয়াজনিত?'
  options: ['এইডস', 'গনোরিয়া', 'হার্পিস', 'হেপাটাইটিস B']
  answer: B
  explanation: 'গনোরিয়ার জীবাণু Neisseria gonorrhoeae একটি ব্যাকটেরিয়া; বাকিগুলো ভাইরাসজনিত।'
  en:
    text: 'Which sexually transmitted disease is bacterial?'
    options: ['AIDS', 'Gonorrhoea', 'Genital herpes', 'Hepatitis B']
    explanation: 'Its cause, Neisseria gonorrhoeae, is a bacterium; the others are viral.'

- id: bio2-09-10
  difficulty: hard
  text: 'নিয়মিত 32 দিনের রজঃচক্রে ডিম্বপাত আনুমানিক কততম দিনে হয়?'
  options: ['10', '14', '18', '26']
  answer: C
  explanation: 'ডিম্বপাতের পরের পর্যায়টি প্রায় স্থির, 14 দিন; চক্র লম্বা হলে বাড়ে আগের পর্যায়টি।'
  detail: |-
    চক্রের শেষ থেকে 14 দিন পিছিয়ে গুনি।
    32 − 14 = 18
  en:
    text: 'In a regular 32-day menstrual cycle, on about which day is ovulation?'
    explanation: 'The phase after ovulation is nearly fixed at 14 days; a longer cycle lengthens the phase before it.'
    detail: |-
      Count 14 days back from the end.
      32 − 14 = 18

- id: bio2-09-11
  difficulty: hard
  text: 'গর্ভের ষষ্ঠ সপ্তাহে কর্পাস লুটিয়াম নষ্ট হলে গর্ভপাতের ঝুঁকি হয় কেন?'
  options: ['প্রোল্যাকটিন বেড়ে যায়', 'অক্সিটোসিন কমে যায়', 'প্রোজেস্টেরন কমে যায়', 'প্রোজেস্টেরন বেড়ে যায়']
  answer: C
  explanation: 'অমরা দায়িত্ব নেওয়ার আগ পর্যন্ত কর্পাস লুটিয়ামের প্রোজেস্টেরনই জরায়ুর আস্তরণ টিকিয়ে রাখে।'
  detail: |-
    ষষ্ঠ সপ্তাহে অমরা যথেষ্ট প্রোজেস্টেরন বানায় না।
    উৎস হারালে এন্ডোমেট্রিয়াম ভেঙে পড়ে।
  en:
    text: 'Why does losing the corpus luteum in the sixth week of pregnancy risk miscarriage?'
    options: ['Prolactin levels rise', 'Oxytocin levels fall', 'Progesterone falls', 'Progesterone rises']
    explanation: 'Until the placenta takes over, progesterone from the corpus luteum keeps the uterine lining.'
    detail: |-
      At six weeks the placenta makes too little progesterone.
      Without its source, the endometrium breaks down.
