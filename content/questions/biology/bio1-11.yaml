- id: bio1-11-01
  difficulty: easy
  text: 'একটি উদ্ভিদকোষ থেকে পূর্ণ উদ্ভিদ হওয়ার ক্ষমতাকে কী বলে?'
  options: ['টটিপোটেন্সি', 'পার্থেনোকার্পি', 'পলিপ্লয়েডি', 'প্লিওট্রপি']
  answer: A
  explanation: 'প্রতিটি সজীব নিউক্লিয়াসযুক্ত কোষে পুরো জিনোম থাকে; টিস্যু কালচার এর ওপরই দাঁড়িয়ে।'
  en:
    text: 'What is a plant cell’s ability to grow into a whole plant called?'
    options: ['Totipotency', 'Parthenocarpy', 'Polyploidy', 'Pleiotropy']
    explanation: 'Each living, nucleated cell has the whole genome; tissue culture rests on this.'

- id: bio1-11-02
  difficulty: easy
  text: 'ভাইরাসমুক্ত চারা পেতে কোন অংশ আবাদ করা হয়?'
  options: ['মূলের কর্টেক্স', 'পরিণত পাতার টুকরো', 'কাণ্ডের ফ্লোয়েম', 'শীর্ষস্থ ভাজক টিস্যু']
  answer: D
  explanation: 'শীর্ষের কোষ দ্রুত বিভাজিত হয় এবং সেখানে পরিবহন টিস্যু নেই, তাই ভাইরাস পৌঁছায় না।'
  en:
    text: 'Which part is cultured to get virus-free plants?'
    options: ['Cortex of the root', 'A piece of mature leaf', 'Phloem of the stem', 'Apical meristem']
    explanation: 'Its cells divide fast and have no vascular supply, so viruses seldom reach them.'

- id: bio1-11-03
  difficulty: easy
  text: 'গোল্ডেন রাইস কোন ভিটামিনের অভাব মেটাতে উদ্ভাবিত?'
  options: ['D', 'A', 'C', 'K']
  answer: B
  explanation: 'এর চালে বিটা-ক্যারোটিন জমে, যা দেহে ভিটামিন A হয়।'
  en:
    text: 'Golden rice was developed against a lack of which vitamin?'
    explanation: 'Its grain stores beta-carotene, which the body turns into vitamin A.'

- id: bio1-11-04
  difficulty: easy
  text: 'Bt বেগুন কোনটি প্রতিরোধ করে?'
  options: ['মাটির লবণাক্ততা', 'মোজাইক ভাইরাস', 'ব্যাকটেরিয়াজনিত ঢলে পড়া রোগ', 'ডগা ও ফল ছিদ্রকারী পোকা']
  answer: D
  explanation: 'Bacillus thuringiensis-এর জিন থেকে তৈরি Cry প্রোটিন পোকার লার্ভার অন্ত্র নষ্ট করে।'
  en:
    text: 'What does Bt brinjal resist?'
    options: ['Salinity of the soil', 'Mosaic virus infection', 'Bacterial wilt disease', 'Fruit and shoot borer']
    explanation: 'The Cry protein, from a Bacillus thuringiensis gene, destroys the gut of the larva.'

- id: bio1-11-05
  difficulty: medium
  text: 'হ্যাপ্লয়েড উদ্ভিদ পাওয়া যায় কোনটি আবাদ করে?'
  options: ['কক্ষমুকুল', 'পরাগরেণু', 'সস্য', 'ভ্রূণ']
  answer: B
  explanation: 'পরাগরেণু মায়োসিসে তৈরি, তাই তা থেকে জন্মানো চারায় এক সেট ক্রোমোসোম থাকে।'
  en:
    text: 'Culturing which of these gives haploid plants?'
    options: ['Axillary bud', 'Pollen', 'Endosperm', 'Embryo']
    explanation: 'Pollen is made by meiosis, so a plant grown from it has one set of chromosomes.'

- id: bio1-11-06
  difficulty: medium
  text: 'Ti প্লাজমিড কোন ব্যাকটেরিয়ায় থাকে?'
  options: ['Escherichia coli', 'Bacillus thuringiensis', 'Agrobacterium tumefaciens', 'Mycobacterium tuberculosis']
  answer: C
  explanation: 'Ti মানে tumour-inducing। এটি স্বাভাবিকভাবেই উদ্ভিদের জিনোমে DNA ঢোকায়, তাই ভালো বাহক।'
  en:
    text: 'Which bacterium carries the Ti plasmid?'
    explanation: 'Ti means tumour-inducing. It naturally inserts DNA into plant genomes, so it is a good vector.'

- id: bio1-11-07
  difficulty: medium
  text: 'মানব ইনসুলিনের A ও B শিকলে যথাক্রমে কয়টি অ্যামিনো অ্যাসিড থাকে?'
  options: ['30, 21', '20, 31', '25, 26', '21, 30']
  answer: D
  explanation: 'মোট 51টি অ্যামিনো অ্যাসিডের ছোট A ও বড় B শিকল ডাইসালফাইড বন্ধনে যুক্ত।'
  en:
    text: 'How many amino acids are in the A and B chains of human insulin, in that order?'
    explanation: 'The 51 amino acids form a shorter A and a longer B chain, joined by disulphide bonds.'

- id: bio1-11-08
  difficulty: medium
  text: |-
    ক্লোনিংয়ে ব্যবহৃত প্লাজমিড:
    i. একসূত্রক RNA দিয়ে গঠিত
    ii. স্বাধীনভাবে অনুলিপিত হয়
    iii. বৃত্তাকার
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: C
  explanation: 'প্লাজমিড ক্রোমোসোমের বাইরের বৃত্তাকার দ্বিসূত্রক DNA, যার নিজস্ব অনুলিপন-সূচনাস্থল আছে।'
  en:
    text: |-
      A plasmid used for cloning:
      i. Is made of single-stranded RNA
      ii. Replicates independently
      iii. Is circular
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'A plasmid is a ring of double-stranded DNA outside the chromosome, with its own origin of replication.'

- id: bio1-11-09
  difficulty: medium
  text: 'PCR-এর এক চক্রে ধাপগুলোর সঠিক ক্রম কোনটি?'
  options: ['সূত্র পৃথক, প্রাইমার যুক্ত, সম্প্রসারণ', 'সম্প্রসারণ, সূত্র পৃথক, প্রাইমার যুক্ত', 'প্রাইমার যুক্ত, সূত্র পৃথক, সম্প্রসারণ', 'সূত্র পৃথক, সম্প্রসারণ, প্রাইমার যুক্ত']
  answer: A
  explanation: 'সূত্র আলাদা না হলে প্রাইমার বসতে পারে না, আর প্রাইমার ছাড়া পলিমারেজ কাজ শুরু করতে পারে না।'
  en:
    text: 'What is the order of steps in one PCR cycle?'
    options: ['Denaturing, annealing, extension', 'Extension, denaturing, annealing', 'Annealing, denaturing, extension', 'Denaturing, extension, annealing']
    explanation: 'Primers cannot bind until the strands part, and polymerase cannot start without a primer.'

- id: bio1-11-10
  difficulty: hard
  text: 'কোন অনুক্রমটি (5′→3′) রেস্ট্রিকশন এনজাইমের চেনার মতো প্যালিনড্রোম?'
  options: ['GGATGG', 'GGAAGG', 'GGATCC', 'GATTAG']
  answer: C
  explanation: 'DNA প্যালিনড্রোমে দুটি সূত্রই 5′→3′ দিকে পড়লে একই হয়; একটি সূত্র উল্টো পড়ে মেলানো যথেষ্ট নয়।'
  detail: |-
    5′-GGATCC-3′-এর পরিপূরক 3′-CCTAGG-5′
    সেটি 5′ থেকে পড়লে GGATCC
  en:
    text: 'Which sequence (5′→3′) is a palindrome of the kind that restriction enzymes recognise?'
    explanation: 'In a DNA palindrome both strands read the same 5′→3′; one strand reading the same backwards is not the test.'
    detail: |-
      The complement of 5′-GGATCC-3′ is 3′-CCTAGG-5′
      Read from 5′, that is GGATCC

- id: bio1-11-11
  difficulty: hard
  text: 'ভেড়া P-এর দেহকোষের নিউক্লিয়াস ভেড়া Q-এর নিউক্লিয়াসহীন ডিম্বাণুতে বসিয়ে ভেড়া R-এর জরায়ুতে রাখা হলো। শাবকের নিউক্লীয় জিন কার মতো হবে?'
  options: ['P ও Q', 'কেবল P', 'Q ও R', 'কেবল Q']
  answer: B
  explanation: 'ক্লোনের সব ক্রোমোসোম আসে নিউক্লিয়াসদাতার কাছ থেকে।'
  detail: |-
    P দেয় নিউক্লিয়াস।
    Q দেয় সাইটোপ্লাজম ও মাইটোকন্ড্রিয়া।
    R দেয় কেবল আশ্রয় ও পুষ্টি।
  en:
    text: 'A body-cell nucleus of sheep P is put in an emptied egg of sheep Q and carried by sheep R. Whose nuclear genes does the lamb have?'
    options: ['P and Q', 'P only', 'Q and R', 'Q only']
    explanation: 'All of a clone’s chromosomes come from the donor of the nucleus.'
    detail: |-
      P gives the nucleus.
      Q gives cytoplasm and mitochondria.
      R gives only shelter and food.
