- id: bio1-04-01
  difficulty: easy
  text: 'ভাইরাসের প্রোটিন আবরণকে কী বলে?'
  options: ['ক্যাপসিড', 'মেসোসোম', 'পেলিকল', 'ক্যাপসুল']
  answer: A
  explanation: 'ক্যাপসোমিয়ার নামের প্রোটিন একক দিয়ে গড়া ক্যাপসিড নিউক্লিক অ্যাসিডকে রক্ষা করে।'
  en:
    text: 'What is the protein coat of a virus called?'
    options: ['Capsid', 'Mesosome', 'Pellicle', 'Capsule']
    explanation: 'The capsid, built of protein capsomeres, protects the nucleic acid.'

- id: bio1-04-02
  difficulty: easy
  text: 'ব্যাকটেরিয়ার কোষপ্রাচীরের প্রধান উপাদান কোনটি?'
  options: ['হেমিসেলুলোজ', 'কাইটিন', 'ক্যালসিয়াম পেকটেট', 'মিউকোপেপটাইড']
  answer: D
  explanation: 'মিউকোপেপটাইডে (পেপটিডোগ্লাইক্যান) শর্করার শিকল পেপটাইড দিয়ে বাঁধা থেকে শক্ত জাল গড়ে।'
  en:
    text: 'What is the main material of a bacterial cell wall?'
    options: ['Hemicellulose', 'Chitin', 'Calcium pectate', 'Peptidoglycan']
    explanation: 'In peptidoglycan, sugar chains tied by peptides form a strong mesh.'

- id: bio1-04-03
  difficulty: easy
  text: 'ডেঙ্গু ছড়ায় কোন মশা?'
  options: ['পুরুষ Aedes', 'স্ত্রী Culex', 'স্ত্রী Anopheles', 'স্ত্রী Aedes']
  answer: D
  explanation: 'ডেঙ্গু ভাইরাসের বাহক Aedes, আর ডিমের পুষ্টির জন্য কেবল স্ত্রী মশাই রক্ত খায়।'
  en:
    text: 'Which mosquito spreads dengue?'
    options: ['Male Aedes', 'Female Culex', 'Female Anopheles', 'Female Aedes']
    explanation: 'Aedes carries the virus, and only females take blood, to nourish their eggs.'

- id: bio1-04-04
  difficulty: easy
  text: 'আঙুরের থোকার মতো সাজানো গোলাকার ব্যাকটেরিয়াকে কী বলে?'
  options: ['স্ট্যাফাইলোকক্কাস', 'স্ট্রেপটোকক্কাস', 'স্ট্রেপটোব্যাসিলাস', 'ডিপ্লোকক্কাস']
  answer: A
  explanation: 'স্ট্যাফাইলো মানে থোকা, স্ট্রেপটো মানে শিকল, ডিপ্লো মানে জোড়া।'
  en:
    text: 'What are round bacteria in grape-like clusters called?'
    options: ['Staphylococcus', 'Streptococcus', 'Streptobacillus', 'Diplococcus']
    explanation: 'Staphylo means bunch, strepto chain and diplo pair.'

- id: bio1-04-05
  difficulty: medium
  text: 'T₂ ফাজের বংশগতীয় বস্তু কোনটি?'
  options: ['দ্বিসূত্রক RNA', 'একসূত্রক DNA', 'দ্বিসূত্রক DNA', 'একসূত্রক RNA']
  answer: C
  explanation: 'এর মাথায় একটি দ্বিসূত্রক DNA থাকে, যা লেজের ভেতর দিয়ে E. coli-তে ঢোকে।'
  en:
    text: 'What is the genetic material of phage T₂?'
    options: ['Double-stranded RNA', 'Single-stranded DNA', 'Double-stranded DNA', 'Single-stranded RNA']
    explanation: 'Its head holds one double-stranded DNA, injected into E. coli through the tail.'

- id: bio1-04-06
  difficulty: medium
  text: 'মশার কামড়ে ম্যালেরিয়া পরজীবীর কোন দশা মানুষে সংক্রমণ ঘটায়?'
  options: ['স্পোরোজয়েট', 'মেরোজয়েট', 'ট্রফোজয়েট', 'গ্যামেটোসাইট']
  answer: A
  explanation: 'স্পোরোজয়েট মশার লালাগ্রন্থিতে জমা থাকে এবং লালার সঙ্গে ঢুকে যকৃতে যায়।'
  en:
    text: 'Which stage of the malaria parasite infects a person through a mosquito bite?'
    options: ['Sporozoite', 'Merozoite', 'Trophozoite', 'Gametocyte']
    explanation: 'Sporozoites wait in the salivary glands, enter with the saliva and go to the liver.'

- id: bio1-04-07
  difficulty: medium
  text: 'ফাজের মাধ্যমে এক ব্যাকটেরিয়া থেকে অন্যটিতে জিন যাওয়াকে কী বলে?'
  options: ['ট্রান্সলেশন', 'ট্রান্সডাকশন', 'ট্রান্সফরমেশন', 'কনজুগেশন']
  answer: B
  explanation: 'ট্রান্সডাকশনে ফাজ আগের পোষকের DNA-খণ্ড বয়ে আনে। ট্রান্সফরমেশনে মুক্ত DNA ঢোকে।'
  en:
    text: 'What is gene transfer between bacteria by a phage called?'
    options: ['Translation', 'Transduction', 'Transformation', 'Conjugation']
    explanation: 'In transduction a phage carries DNA from its last host. Transformation takes up free DNA.'

- id: bio1-04-08
  difficulty: medium
  text: 'কেবল প্রোটিন দিয়ে গঠিত সংক্রামক কণা কোনটি?'
  options: ['ভিরিয়ন', 'ভিরয়েড', 'প্রোফাজ', 'প্রিয়ন']
  answer: D
  explanation: 'প্রিয়ন ভুল ভাঁজের প্রোটিন; ভিরয়েডে থাকে কেবল RNA।'
  en:
    text: 'Which infectious particle is made of protein alone?'
    options: ['Virion', 'Viroid', 'Prophage', 'Prion']
    explanation: 'A prion is a misfolded protein; a viroid is RNA alone.'

- id: bio1-04-09
  difficulty: medium
  text: |-
    ভাইরাস:
    i. অকোষীয়
    ii. কেবল সজীব কোষে সংখ্যা বাড়ায়
    iii. পেনিসিলিনে ধ্বংস হয় না
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: D
  explanation: 'নিজস্ব বিপাক নেই বলে ভাইরাসের পোষক কোষ লাগে, আর পেনিসিলিনের লক্ষ্য কোষপ্রাচীরও এর নেই।'
  en:
    text: |-
      Viruses:
      i. Are acellular
      ii. Multiply only in living cells
      iii. Are not destroyed by penicillin
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'With no metabolism a virus needs a host cell, and it has no cell wall for penicillin to attack.'

- id: bio1-04-10
  difficulty: hard
  text: 'ম্যালেরিয়া পরজীবীর কোন দশাটি ডিপ্লয়েড?'
  options: ['স্পোরোজয়েট', 'গ্যামেটোসাইট', 'জাইগোট', 'মেরোজয়েট']
  answer: C
  explanation: 'নিষেকের পরপরই মায়োসিস হয়, তাই মানুষের দেহের সব দশা হ্যাপ্লয়েড।'
  detail: |-
    মশার ক্রপে: গ্যামেট (n) + গ্যামেট (n) → জাইগোট (2n)
    মায়োসিসের পর: স্পোরোজয়েট, মেরোজয়েট, গ্যামেটোসাইট (n)
  en:
    text: 'Which stage of the malaria parasite is diploid?'
    options: ['Sporozoite', 'Gametocyte', 'Zygote', 'Merozoite']
    explanation: 'Meiosis soon follows fertilisation, so every stage in humans is haploid.'
    detail: |-
      In the mosquito gut: gamete (n) + gamete (n) → zygote (2n)
      After meiosis: sporozoite, merozoite, gametocyte (n)

- id: bio1-04-11
  difficulty: hard
  text: 'একটি ফাজের DNA ³²P দিয়ে ও প্রোটিন ³⁵S দিয়ে চিহ্নিত। সংক্রমণের ঠিক পরে ব্যাকটেরিয়ার ভেতরে প্রধানত কী মিলবে?'
  options: ['কেবল ³⁵S', 'দুটিই সমান', 'কেবল ³²P', 'কোনোটিই নয়']
  answer: C
  explanation: 'ফাজ তার DNA ভেতরে ঢোকায়, প্রোটিন খোলস বাইরে পড়ে থাকে।'
  detail: |-
    DNA ঢোকে, তাই ³²P ভেতরে।
    ক্যাপসিড ঢোকে না, তাই ³⁵S বাইরে।
  en:
    text: 'A phage has ³²P in its DNA and ³⁵S in its protein. What is mainly found inside the bacterium just after infection?'
    options: ['Only ³⁵S', 'Both equally', 'Only ³²P', 'Neither label']
    explanation: 'A phage injects its DNA and leaves its protein coat outside.'
    detail: |-
      DNA enters, so ³²P is inside.
      The capsid does not, so ³⁵S is outside.
