- id: bio1-02-01
  difficulty: easy
  text: 'ক্রোমোসোম গণনার জন্য মাইটোসিসের কোন পর্যায় সবচেয়ে উপযোগী?'
  options: ['অ্যানাফেজ', 'মেটাফেজ', 'টেলোফেজ', 'প্রোফেজ']
  answer: B
  explanation: 'মেটাফেজে ক্রোমোসোম খুব খাটো ও মোটা হয়ে এক তলে সাজানো থাকে।'
  en:
    text: 'Which stage of mitosis is best for counting chromosomes?'
    options: ['Anaphase', 'Metaphase', 'Telophase', 'Prophase']
    explanation: 'At metaphase the chromosomes are short, thick and lined up in one plane.'

- id: bio1-02-02
  difficulty: easy
  text: 'স্পিন্ডল ছাড়াই নিউক্লিয়াস সরাসরি দুই ভাগ হয় কোন বিভাজনে?'
  options: ['অ্যামাইটোসিস', 'মায়োসিস-I', 'মাইটোসিস', 'মায়োসিস-II']
  answer: A
  explanation: 'অ্যামাইটোসিসে নিউক্লিয়াস মাঝখানে সরু হয়ে ছিঁড়ে যায়, তাই একে প্রত্যক্ষ বিভাজন বলে।'
  en:
    text: 'In which division does the nucleus split directly, with no spindle?'
    options: ['Amitosis', 'Meiosis I', 'Mitosis', 'Meiosis II']
    explanation: 'In amitosis the nucleus simply pinches in two, hence the name direct division.'

- id: bio1-02-03
  difficulty: easy
  text: 'সপুষ্পক উদ্ভিদের কোথায় মায়োসিস ঘটে?'
  options: ['মূলের অগ্রভাগে', 'ক্যাম্বিয়াম কোষে', 'কাণ্ডের শীর্ষকোষে', 'পরাগ মাতৃকোষে']
  answer: D
  explanation: 'ডিপ্লয়েড মাতৃকোষ থেকে হ্যাপ্লয়েড রেণু বানাতে মায়োসিস লাগে; বৃদ্ধি হয় মাইটোসিসে।'
  en:
    text: 'Where does meiosis occur in a flowering plant?'
    options: ['Root tip', 'Vascular cambium cell', 'Shoot apex', 'Pollen mother cell']
    explanation: 'Meiosis makes haploid spores from a diploid mother cell; growth is by mitosis.'

- id: bio1-02-04
  difficulty: easy
  text: 'অনিয়ন্ত্রিত মাইটোসিসের ফল কোনটি?'
  options: ['জাইগোট', 'বাইভ্যালেন্ট', 'গ্যামেট', 'টিউমার']
  answer: D
  explanation: 'কোষচক্রের নিয়ন্ত্রণ নষ্ট হলে কোষ অবিরাম বিভাজিত হয়ে পিণ্ড গড়ে।'
  en:
    text: 'What does uncontrolled mitosis produce?'
    options: ['A zygote', 'A bivalent', 'A gamete', 'A tumour']
    explanation: 'When cell-cycle control fails, cells keep dividing and form a lump.'

- id: bio1-02-05
  difficulty: medium
  text: 'কোষচক্র নিয়ন্ত্রণ করে কোন প্রোটিন জুটি?'
  options: ['সাইক্লিন ও Cdk', 'পেপসিন ও রেনিন', 'হিস্টোন ও কেরাটিন', 'অ্যাকটিন ও মায়োসিন']
  answer: A
  explanation: 'সাইক্লিন যুক্ত হলে Cdk সক্রিয় হয়ে কোষকে পরের দশায় পাঠায়।'
  en:
    text: 'Which pair of proteins controls the cell cycle?'
    options: ['Cyclin and Cdk', 'Pepsin and rennin', 'Histone and keratin', 'Actin and myosin']
    explanation: 'Bound to cyclin, Cdk becomes active and moves the cell to the next phase.'

- id: bio1-02-06
  difficulty: medium
  text: 'কলচিসিন কোনটির গঠনে বাধা দিয়ে পলিপ্লয়েডি ঘটায়?'
  options: ['নিউক্লিওলাস', 'স্পিন্ডল তন্তু', 'সিস্টার ক্রোমাটিড', 'নতুন DNA']
  answer: B
  explanation: 'স্পিন্ডল না থাকলে দ্বিগুণ হওয়া ক্রোমোসোম মেরুতে যেতে পারে না, এক কোষেই থেকে যায়।'
  en:
    text: 'Colchicine causes polyploidy by blocking the formation of what?'
    options: ['The nucleolus', 'Spindle fibres', 'Sister chromatids', 'New DNA']
    explanation: 'With no spindle, the doubled chromosomes cannot move apart and stay in one cell.'

- id: bio1-02-07
  difficulty: medium
  text: |-
    মায়োসিসে:
    i. নিউক্লিয়াস দুবার বিভাজিত হয়
    ii. DNA দুবার অনুলিপিত হয়
    iii. জিনের নতুন সমন্বয় ঘটে
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: B
  explanation: 'DNA একবারই অনুলিপিত হয়, অথচ বিভাজন হয় দুবার; তাই ক্রোমোসোম অর্ধেক হয়।'
  en:
    text: |-
      In meiosis:
      i. The nucleus divides twice
      ii. DNA replicates twice
      iii. New gene combinations arise
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'DNA replicates only once for two divisions, which is why the number is halved.'

- id: bio1-02-08
  difficulty: medium
  text: 'অ্যানাফেজে মেটাসেন্ট্রিক ক্রোমোসোম দেখতে কোন অক্ষরের মতো?'
  options: ['J', 'L', 'V', 'I']
  answer: C
  explanation: 'সেন্ট্রোমিয়ার মাঝখানে থাকায় সমান দুটি বাহু পেছনে ঝুলে থাকে।'
  en:
    text: 'Which letter does a metacentric chromosome resemble at anaphase?'
    explanation: 'The centromere is in the middle, so two equal arms trail behind it.'

- id: bio1-02-09
  difficulty: medium
  text: 'চিত্রে এক কোষচক্রে কোষপ্রতি DNA-র পরিমাণ দেখানো হয়েছে। কোন অংশটি S দশা?'
  options: ['Y', 'Z', 'X', 'W']
  answer: C
  explanation: 'S দশায় অনুলিপন চলে বলে DNA ধীরে ধীরে 2C থেকে 4C হয়।'
  figure: bio1-02-09.svg
  en:
    text: 'The graph shows DNA per cell through one cell cycle. Which part is the S phase?'
    explanation: 'DNA is replicated in the S phase, so it climbs steadily from 2C to 4C.'

- id: bio1-02-10
  difficulty: hard
  text: 'মানুষের দেহকোষে মাইটোসিসের অ্যানাফেজে মোট কয়টি ক্রোমোসোম থাকে?'
  options: ['23', '46', '92', '184']
  answer: C
  explanation: 'সেন্ট্রোমিয়ার ভাগ হলে প্রতিটি ক্রোমাটিড একটি আলাদা ক্রোমোসোম হয়।'
  detail: |-
    মেটাফেজে 46টি ক্রোমোসোমে 92টি ক্রোমাটিড
    অ্যানাফেজে 46 + 46 = 92টি ক্রোমোসোম
  en:
    text: 'How many chromosomes does a human body cell hold at mitotic anaphase?'
    explanation: 'Once the centromeres split, each chromatid counts as a chromosome.'
    detail: |-
      Metaphase: 46 chromosomes, 92 chromatids
      Anaphase: 46 + 46 = 92 chromosomes

- id: bio1-02-11
  difficulty: hard
  text: 'G₁ দশায় একটি কোষে 12 pg DNA আছে। মায়োসিস শেষে প্রতিটি কোষে কত DNA থাকবে?'
  options: ['3 pg', '6 pg', '12 pg', '24 pg']
  answer: B
  explanation: 'DNA আগে একবার দ্বিগুণ হয়, তারপর দুবার অর্ধেক হয়।'
  detail: |-
    S দশার পর 24 pg
    মায়োসিস-I শেষে 12 pg
    মায়োসিস-II শেষে 6 pg
  en:
    text: 'A cell has 12 pg of DNA in G₁. How much does each cell have after meiosis?'
    explanation: 'The DNA doubles once and is then halved twice.'
    detail: |-
      After S: 24 pg
      After meiosis I: 12 pg
      After meiosis II: 6 pg
