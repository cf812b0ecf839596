- id: bio1-05-01
  difficulty: easy
  text: 'ছত্রাকের কোষপ্রাচীরের প্রধান উপাদান কোনটি?'
  options: ['কাইটিন', 'লিগনিন', 'সুবেরিন', 'পেকটিন']
  answer: A
  explanation: 'নাইট্রোজেনযুক্ত পলিস্যাকারাইড কাইটিন ছত্রাকের প্রাচীরকে দৃঢ় করে।'
  en:
    text: 'What is the main material of a fungal cell wall?'
    options: ['Chitin', 'Lignin', 'Suberin', 'Pectin']
    explanation: 'Chitin, a polysaccharide containing nitrogen, stiffens the fungal wall.'

- id: bio1-05-02
  difficulty: easy
  text: 'Ulothrix-এর ক্লোরোপ্লাস্ট দেখতে কেমন?'
  options: ['বেল্টের মতো', 'তারকার মতো', 'জালিকার মতো', 'সর্পিলাকার']
  answer: A
  explanation: 'এর একটিমাত্র ক্লোরোপ্লাস্ট বেল্টের মতো কোষকে ভেতর থেকে ঘিরে থাকে। সর্পিলাকারটি Spirogyra-র।'
  en:
    text: 'What shape is the chloroplast of Ulothrix?'
    options: ['Girdle-like', 'Star-like', 'Net-like', 'Spiral']
    explanation: 'Its single chloroplast curves round the cell like a belt. The spiral one belongs to Spirogyra.'

- id: bio1-05-03
  difficulty: easy
  text: 'ছত্রাকের প্রধান সঞ্চিত খাদ্য কোনটি?'
  options: ['সেলুলোজ', 'গ্লাইকোজেন', 'শ্বেতসার', 'ল্যামিনারিন']
  answer: B
  explanation: 'ছত্রাক প্রাণীর মতো গ্লাইকোজেন ও তেল জমায়; শ্বেতসার জমায় সবুজ শৈবাল।'
  en:
    text: 'What is the main food reserve of fungi?'
    options: ['Cellulose', 'Glycogen', 'Starch', 'Laminarin']
    explanation: 'Fungi, like animals, store glycogen and oil; green algae store starch.'

- id: bio1-05-04
  difficulty: easy
  text: 'আলুর বিলম্বিত ধসা রোগ ঘটায় কোনটি?'
  options: ['Alternaria solani', 'Saccharomyces cerevisiae', 'Puccinia graminis', 'Phytophthora infestans']
  answer: D
  explanation: 'ঠান্ডা ও ভেজা আবহাওয়ায় Phytophthora দ্রুত ছড়িয়ে পাতা পচায়। Alternaria ঘটায় আগাম ধসা।'
  en:
    text: 'What causes late blight of potato?'
    explanation: 'Phytophthora spreads fast and rots leaves in cool, damp weather. Alternaria causes early blight.'

- id: bio1-05-05
  difficulty: medium
  text: 'বাতাসে সালফার ডাইঅক্সাইড দূষণের নির্দেশক কোনটি?'
  options: ['ডায়াটম', 'লাইকেন', 'মাশরুম', 'ইস্ট']
  answer: B
  explanation: 'লাইকেন সারা দেহ দিয়ে বাতাসের উপাদান শোষণ করে, তাই দূষিত এলাকায় আগে মরে যায়।'
  en:
    text: 'Which is an indicator of sulphur dioxide in the air?'
    options: ['Diatoms', 'Lichens', 'Mushrooms', 'Yeasts']
    explanation: 'Lichens absorb from the air over their whole surface, so they die first where it is polluted.'

- id: bio1-05-06
  difficulty: medium
  text: 'Agaricus campestris-এর একটি আদর্শ ব্যাসিডিয়ামে কয়টি ব্যাসিডিওস্পোর হয়?'
  options: ['1', '4', '8', '16']
  answer: B
  explanation: 'ব্যাসিডিয়ামের ডিপ্লয়েড নিউক্লিয়াসে একবার মায়োসিস হয়ে চারটি হ্যাপ্লয়েড নিউক্লিয়াস হয়।'
  en:
    text: 'How many basidiospores does a typical basidium of Agaricus campestris bear?'
    explanation: 'One meiosis of the diploid nucleus in the basidium gives four haploid nuclei.'

- id: bio1-05-07
  difficulty: medium
  text: 'দাদ রোগের জন্য দায়ী ছত্রাক কোনটি?'
  options: ['Trichophyton', 'Saccharomyces', 'Penicillium', 'Agaricus']
  answer: A
  explanation: 'Trichophyton ত্বকের কেরাটিন খেয়ে চারদিকে ছড়ায়, তাই দাগ আংটির মতো হয়।'
  en:
    text: 'Which fungus causes ringworm?'
    explanation: 'Trichophyton feeds on skin keratin and spreads outwards, leaving a ring.'

- id: bio1-05-08
  difficulty: medium
  text: |-
    লাইকেনে:
    i. শৈবাল খাদ্য তৈরি করে
    ii. ছত্রাক পানি ও খনিজ জোগায়
    iii. ছত্রাক সালোকসংশ্লেষণ করে
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: A
  explanation: 'ছত্রাকে ক্লোরোফিল নেই; সে আশ্রয় ও পানির বিনিময়ে শৈবালের কাছ থেকে খাদ্য পায়।'
  en:
    text: |-
      In a lichen:
      i. The alga makes food
      ii. The fungus supplies water and minerals
      iii. The fungus photosynthesises
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'The fungus has no chlorophyll; it gets food from the alga in return for shelter and water.'

- id: bio1-05-09
  difficulty: medium
  text: 'অ্যাগার পাওয়া যায় কোন শৈবাল থেকে?'
  options: ['Spirogyra', 'Chlorella', 'Gelidium', 'Ulothrix']
  answer: C
  explanation: 'Gelidium একটি লোহিত শৈবাল; এর প্রাচীরের পলিস্যাকারাইড থেকেই অ্যাগার হয়।'
  en:
    text: 'Agar is obtained from which alga?'
    explanation: 'Gelidium is a red alga, and agar comes from the polysaccharide of its walls.'

- id: bio1-05-10
  difficulty: hard
  text: 'Ulothrix-এর জীবনচক্রে মায়োসিস ঘটে কখন?'
  options: ['সূত্রের খণ্ডায়নের সময়', 'দুটি গ্যামেটের মিলনের সময়', 'জাইগোটের অঙ্কুরোদ্গমে', 'গ্যামেট তৈরির সময়']
  answer: C
  explanation: 'এর দেহ হ্যাপ্লয়েড; একমাত্র ডিপ্লয়েড কোষ জাইগোটেই মায়োসিস সম্ভব।'
  detail: |-
    সূত্র (n) → মাইটোসিসে গ্যামেট (n)
    মিলনে জাইগোট (2n)
    মায়োসিস → নতুন সূত্র (n)
  en:
    text: 'When does meiosis occur in the life cycle of Ulothrix?'
    options: ['When the filament fragments', 'When two gametes fuse', 'When the zygote germinates', 'When the gametes are formed']
    explanation: 'Its body is haploid, so meiosis is possible only in the zygote, the one diploid cell.'
    detail: |-
      Filament (n) → gametes (n) by mitosis
      Fusion → zygote (2n)
      Meiosis → new filaments (n)

- id: bio1-05-11
  difficulty: hard
  text: 'Agaricus-এর সেকেন্ডারি মাইসেলিয়ামের কোষের নিউক্লীয় অবস্থা কোনটি?'
  options: ['n', '2n', '2n + 2n', 'n + n']
  answer: D
  explanation: 'সাইটোপ্লাজম মিলে গেলেও দুই ধরনের নিউক্লিয়াস ব্যাসিডিয়াম হওয়ার আগে মেলে না।'
  detail: |-
    প্রাইমারি মাইসেলিয়াম: n
    প্লাজমোগ্যামির পর: n + n
    ব্যাসিডিয়ামে ক্যারিওগ্যামির পর: 2n
  en:
    text: 'What is the nuclear state of the secondary mycelium of Agaricus?'
    explanation: 'The cytoplasms fuse, but the two kinds of nuclei stay apart until the basidium forms.'
    detail: |-
      Primary mycelium: n
      After plasmogamy: n + n
      After karyogamy in the basidium: 2n
