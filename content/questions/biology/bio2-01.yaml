- id: bio2-01-01
  difficulty: easy
  text: 'শিখা কোষ কোন পর্বের প্রাণীর রেচন অঙ্গ?'
  options: ['Platyhelminthes', 'Arthropoda', 'Porifera', 'Echinodermata']
  answer: A
  explanation: 'চ্যাপ্টা কৃমির শিখা কোষে সিলিয়ার গুচ্ছ শিখার মতো নড়ে বর্জ্য তরল বের করে দেয়।'
  en:
    text: 'Flame cells are the excretory organs of which phylum?'
    explanation: 'In flatworms, a tuft of cilia flickers like a flame and drives waste fluid out.'

- id: bio2-01-02
  difficulty: easy
  text: 'প্রজাতির সংখ্যায় প্রাণিজগতের বৃহত্তম পর্ব কোনটি?'
  options: ['Mollusca', 'Echinodermata', 'Chordata', 'Arthropoda']
  answer: D
  explanation: 'পতঙ্গরা এই পর্বের সদস্য; জানা প্রাণিপ্রজাতির তিন-চতুর্থাংশের বেশি আর্থ্রোপোড।'
  en:
    text: 'Which animal phylum has the most species?'
    explanation: 'It includes the insects; over three-quarters of known animal species are arthropods.'

- id: bio2-01-03
  difficulty: easy
  text: 'দ্বিপদ নামের প্রথম অংশটি কী নির্দেশ করে?'
  options: ['বর্গ', 'প্রজাতি', 'গণ', 'গোত্র']
  answer: C
  explanation: 'প্রথমে বড় হাতের অক্ষরে শুরু গণনাম, পরে ছোট হাতের অক্ষরে প্রজাতিক পদ বসে।'
  en:
    text: 'What does the first part of a binomial name give?'
    options: ['Order', 'Species', 'Genus', 'Family']
    explanation: 'The genus comes first, with a capital letter, and the specific name follows in lower case.'

- id: bio2-01-04
  difficulty: easy
  text: 'পানি সংবহনতন্ত্র ও নালিকা পদ কোন পর্বের বৈশিষ্ট্য?'
  options: ['Porifera', 'Platyhelminthes', 'Echinodermata', 'Cnidaria']
  answer: C
  explanation: 'একাইনোডার্ম পানির চাপে নালিকা পদ নাড়িয়ে চলে। স্পঞ্জের নালিতন্ত্র ভিন্ন জিনিস।'
  en:
    text: 'Which phylum has a water vascular system and tube feet?'
    explanation: 'Echinoderms move their tube feet by water pressure. The canal system of sponges is a different thing.'

- id: bio2-01-05
  difficulty: medium
  text: 'কোনটি অপ্রকৃত সিলোমযুক্ত প্রাণী?'
  options: ['গোলকৃমি', 'কেঁচো', 'যকৃৎ কৃমি', 'ফিতাকৃমি']
  answer: A
  explanation: 'নেমাটোডের দেহগহ্বর মেসোডার্মের পেরিটোনিয়াম দিয়ে ঘেরা নয়। চ্যাপ্টা কৃমিতে গহ্বরই নেই।'
  en:
    text: 'Which animal is a pseudocoelomate?'
    options: ['Roundworm', 'Earthworm', 'Liver fluke', 'Tapeworm']
    explanation: 'A nematode’s body cavity is not lined by mesodermal peritoneum. Flatworms have no cavity at all.'

- id: bio2-01-06
  difficulty: medium
  text: 'র‍্যাডুলা কোন পর্বের প্রাণীর খাদ্য গ্রহণের অঙ্গ?'
  options: ['Nematoda', 'Mollusca', 'Annelida', 'Cnidaria']
  answer: B
  explanation: 'শামুকজাতীয় প্রাণী কাইটিনের দাঁতযুক্ত এই ফিতা দিয়ে খাদ্য চেঁছে নেয়।'
  en:
    text: 'The radula is a feeding organ in which phylum?'
    explanation: 'Snails and their kin scrape up food with this ribbon of chitinous teeth.'

- id: bio2-01-07
  difficulty: medium
  text: 'কোন উপপর্বে নটোকর্ড কেবল লার্ভার লেজে থাকে?'
  options: ['Cephalochordata', 'Vertebrata', 'Crustacea', 'Urochordata']
  answer: D
  explanation: 'ইউরো মানে লেজ। Ascidia-র লার্ভা রূপান্তরের সময় লেজসহ নটোকর্ড হারায়।'
  en:
    text: 'In which subphylum is the notochord found only in the larval tail?'
    explanation: 'Uro means tail. The larva of Ascidia loses its tail and notochord at metamorphosis.'

- id: bio2-01-08
  difficulty: medium
  text: |-
    সব কর্ডেটের জীবনের কোনো না কোনো দশায় থাকে:
    i. নটোকর্ড
    ii. মেরুদণ্ড
    iii. পৃষ্ঠীয় ফাঁপা স্নায়ুরজ্জু
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: B
  explanation: 'মেরুদণ্ড কেবল Vertebrata-য় থাকে; Ascidia কর্ডেট হলেও মেরুদণ্ডী নয়।'
  en:
    text: |-
      At some stage of life every chordate has:
      i. A notochord
      ii. A vertebral column
      iii. A dorsal hollow nerve cord
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Only vertebrates have a backbone; Ascidia is a chordate but no vertebrate.'

- id: bio2-01-09
  difficulty: medium
  text: 'প্ল্যাকয়েড আঁইশ কোন মাছে থাকে?'
  options: ['রুই', 'কই', 'হাঙর', 'ইলিশ']
  answer: C
  explanation: 'দাঁতের মতো প্ল্যাকয়েড আঁইশ তরুণাস্থিময় মাছের বৈশিষ্ট্য।'
  en:
    text: 'Which fish has placoid scales?'
    options: ['Rohu', 'Climbing perch', 'Shark', 'Hilsa']
    explanation: 'Tooth-like placoid scales mark the cartilaginous fishes.'

- id: bio2-01-10
  difficulty: hard
  text: 'দুটি প্রাণী একই বর্গের, কিন্তু ভিন্ন গোত্রের। এদের কোন ধাপটি অবশ্যই এক?'
  options: ['উপগোত্র', 'শ্রেণি', 'প্রজাতি', 'গণ']
  answer: B
  explanation: 'কোনো ধাপে মিল থাকলে তার ওপরের সব ধাপেও মিল থাকে।'
  detail: |-
    পর্ব > শ্রেণি > বর্গ > গোত্র > গণ > প্রজাতি
    বর্গ এক, তাই শ্রেণি এক। গোত্র ভিন্ন, তাই নিচের সব ধাপ ভিন্ন।
  en:
    text: 'Two animals are in one order but different families. Which rank must they share?'
    options: ['Subfamily', 'Class', 'Species', 'Genus']
    explanation: 'Sharing a rank means sharing every rank above it.'
    detail: |-
      Phylum > class > order > family > genus > species
      One order means one class. Different families differ at every lower rank.

- id: bio2-01-11
  difficulty: hard
  text: 'একটি প্রাণী উষ্ণ রক্তের, ডিম পাড়ে এবং তার মধ্যচ্ছদা আছে। প্রাণীটি কোনটি?'
  options: ['কচ্ছপ', 'ক্যাঙ্গারু', 'প্লাটিপাস', 'পেঙ্গুইন']
  answer: C
  explanation: 'মধ্যচ্ছদা স্তন্যপায়ীর বৈশিষ্ট্য, আর প্লাটিপাস ডিম পাড়া স্তন্যপায়ী।'
  detail: |-
    উষ্ণ রক্ত → পাখি বা স্তন্যপায়ী
    মধ্যচ্ছদা → স্তন্যপায়ী
    ডিম পাড়ে → প্লাটিপাস
  en:
    text: 'An animal is warm-blooded, lays eggs and has a diaphragm. Which is it?'
    options: ['Tortoise', 'Kangaroo', 'Platypus', 'Penguin']
    explanation: 'A diaphragm marks a mammal, and the platypus is a mammal that lays eggs.'
    detail: |-
      Warm blood → bird or mammal
      Diaphragm → mammal
      Lays eggs → platypus
