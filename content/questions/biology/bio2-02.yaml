- id: bio2-02-01
  difficulty: easy
  text: 'হাইড্রার দুই কোষস্তরের মাঝের অকোষীয় স্তর কোনটি?'
  options: ['মেসোডার্ম', 'পেরিটোনিয়াম', 'মেসোগ্লিয়া', 'গ্যাস্ট্রোডার্মিস']
  answer: C
  explanation: 'হাইড্রা দ্বিস্তরী, এর মেসোডার্ম নেই; জেলির মতো মেসোগ্লিয়া দুই স্তরকে ধরে রাখে।'
  en:
    text: 'What is the non-cellular layer between the two cell layers of Hydra?'
    options: ['Mesoderm', 'Peritoneum', 'Mesogloea', 'Gastrodermis']
    explanation: 'Hydra is diploblastic, with no mesoderm; the jelly-like mesogloea holds its two layers together.'

- id: bio2-02-02
  difficulty: easy
  text: 'অনুকূল পরিবেশে হাইড্রা প্রধানত কীভাবে বংশবৃদ্ধি করে?'
  options: ['স্পোর তৈরি করে', 'কনজুগেশনে', 'যৌন জননে', 'মুকুলোদ্গমে']
  answer: D
  explanation: 'খাদ্য প্রচুর থাকলে দেহের পাশে মুকুল গজায় এবং খসে গিয়ে নতুন হাইড্রা হয়।'
  en:
    text: 'How does Hydra mainly reproduce in good conditions?'
    options: ['By forming spores', 'By conjugation', 'By sexual means', 'By budding']
    explanation: 'When food is plentiful, a bud grows on its side and breaks off as a new Hydra.'

- id: bio2-02-03
  difficulty: easy
  text: 'রুই মাছের হৃৎপিণ্ডে অলিন্দ ও নিলয় কয়টি করে?'
  options: ['2টি অলিন্দ, 1টি নিলয়', '1টি অলিন্দ, 1টি নিলয়', '1টি অলিন্দ, 2টি নিলয়', '2টি অলিন্দ, 2টি নিলয়']
  answer: B
  explanation: 'মাছের সংবহন একচক্রী: হৃৎপিণ্ড কেবল CO₂-সমৃদ্ধ রক্ত ফুলকায় পাঠায়, তাই বিভাজন লাগে না।'
  en:
    text: 'How many atria and ventricles does the heart of rohu have?'
    options: ['2 atria, 1 ventricle', '1 atrium, 1 ventricle', '1 atrium, 2 ventricles', '2 atria, 2 ventricles']
    explanation: 'A fish has a single circuit: the heart only sends deoxygenated blood to the gills, so it needs no partition.'

- id: bio2-02-04
  difficulty: easy
  text: 'কার্পজাতীয় মাছের প্রাকৃতিক প্রজননক্ষেত্র হিসেবে বিখ্যাত নদী কোনটি?'
  options: ['হালদা', 'পশুর', 'নাফ', 'বুড়িগঙ্গা']
  answer: A
  explanation: 'বর্ষার ঢলে চট্টগ্রামের হালদায় রুই-কাতলা ডিম ছাড়ে এবং সেখান থেকে নিষিক্ত ডিম সংগ্রহ করা হয়।'
  en:
    text: 'Which river is famous as a natural spawning ground of carps?'
    options: ['Halda', 'Pasur', 'Naf', 'Buriganga']
    explanation: 'Carps spawn in Chattogram’s Halda during monsoon floods, and their fertilised eggs are gathered there.'

- id: bio2-02-05
  difficulty: medium
  text: 'ঘাসফড়িংয়ের কয় জোড়া শ্বাসরন্ধ্র থাকে?'
  options: ['6', '8', '10', '12']
  answer: C
  explanation: 'বক্ষে দুই জোড়া ও উদরে আট জোড়া শ্বাসরন্ধ্র থাকে।'
  en:
    text: 'How many pairs of spiracles does a grasshopper have?'
    explanation: 'There are two pairs on the thorax and eight on the abdomen.'

- id: bio2-02-06
  difficulty: medium
  text: 'ঘাসফড়িংয়ের জীবনচক্রের সঠিক ক্রম কোনটি?'
  options: ['ডিম → পিউপা → পূর্ণাঙ্গ', 'ডিম → লার্ভা → পিউপা → পূর্ণাঙ্গ', 'ডিম → নিম্ফ → পিউপা → পূর্ণাঙ্গ', 'ডিম → নিম্ফ → পূর্ণাঙ্গ']
  answer: D
  explanation: 'এর রূপান্তর অসম্পূর্ণ: নিম্ফ কয়েকবার খোলস বদলে বড় হয়, পিউপা দশা নেই।'
  en:
    text: 'What is the life cycle of a grasshopper?'
    options: ['Egg → pupa → adult', 'Egg → larva → pupa → adult', 'Egg → nymph → pupa → adult', 'Egg → nymph → adult']
    explanation: 'Its metamorphosis is incomplete: the nymph grows by moulting, with no pupa.'

- id: bio2-02-07
  difficulty: medium
  text: 'হাইড্রার কোন নেমাটোসিস্ট শিকারের দেহ ফুঁড়ে হিপনোটক্সিন ঢোকায়?'
  options: ['স্ট্রেপটোলিন গ্লুটিন্যান্ট', 'স্টিনোটিল', 'ভলভেন্ট', 'স্টেরিওলিন গ্লুটিন্যান্ট']
  answer: B
  explanation: 'স্টিনোটিলের সূত্রক কাঁটাযুক্ত ও আগা খোলা। ভলভেন্ট প্যাঁচায়, গ্লুটিন্যান্ট আটকায়।'
  en:
    text: 'Which nematocyst of Hydra pierces prey and injects hypnotoxin?'
    options: ['Streptoline glutinant', 'Stenotele', 'Volvent', 'Stereoline glutinant']
    explanation: 'Its thread is barbed and open at the tip. Volvents coil and glutinants stick.'

- id: bio2-02-08
  difficulty: medium
  text: |-
    রুই মাছের:
    i. আঁইশ সাইক্লয়েড
    ii. চার জোড়া ফুলকা আছে
    iii. চোয়ালে ধারালো দাঁত আছে
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: A
  explanation: 'রুইয়ের চোয়ালে দাঁত নেই; এটি গলবিলের দাঁত দিয়ে খাদ্য পেষে।'
  en:
    text: |-
      Rohu has:
      i. Cycloid scales
      ii. Four pairs of gills
      iii. Sharp teeth on its jaws
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Its jaws are toothless; it grinds food with pharyngeal teeth.'

- id: bio2-02-09
  difficulty: medium
  text: 'উজ্জ্বল আলোয় ঘাসফড়িংয়ের পুঞ্জাক্ষিতে কেমন প্রতিবিম্ব হয়?'
  options: ['সুপারপজিশন', 'অ্যাপোজিশন', 'একক বিবর্ধিত', 'একক উল্টো']
  answer: B
  explanation: 'রঞ্জক পর্দা প্রতিটি ওমাটিডিয়ামকে আলাদা রাখে, তাই খণ্ড খণ্ড ছবি মিলে মোজাইক হয়।'
  en:
    text: 'What image does a grasshopper’s compound eye form in bright light?'
    options: ['Superposition', 'Apposition', 'Single magnified', 'Single inverted']
    explanation: 'Pigment screens keep each ommatidium apart, so separate spots make up a mosaic.'

- id: bio2-02-10
  difficulty: hard
  text: 'ঘাসফড়িংয়ের হিমোলিম্ফে শ্বাসরঞ্জক না থাকলেও পেশি যথেষ্ট অক্সিজেন পায় কেন?'
  options: ['ট্রাকিওল সরাসরি বাতাস আনে', 'কিউটিকল দিয়ে অক্সিজেন ঢোকে', 'হিমোসাইট অক্সিজেন বহন করে', 'ডানা ফুলকার মতো কাজ করে']
  answer: A
  explanation: 'পতঙ্গের শ্বসনতন্ত্র রক্তের ওপর নির্ভর করে না; বায়ুনালি কোষ পর্যন্ত পৌঁছে যায়।'
  detail: |-
    শ্বাসরন্ধ্র → ট্রাকিয়া → ট্রাকিওল → কোষ
    হিমোলিম্ফ বহন করে মূলত খাদ্য ও বর্জ্য।
  en:
    text: 'Why do a grasshopper’s muscles get enough oxygen though its haemolymph has no respiratory pigment?'
    options: ['Tracheoles bring air directly', 'Oxygen soaks through the cuticle', 'Haemocytes carry the oxygen', 'The wings work as gills']
    explanation: 'An insect’s breathing does not rely on blood; air tubes run right up to the cells.'
    detail: |-
      Spiracle → trachea → tracheole → cell
      Haemolymph carries mainly food and waste.

- id: bio2-02-11
  difficulty: hard
  text: 'রুই মাছের কোন রক্তনালিতে অক্সিজেন সবচেয়ে বেশি?'
  options: ['পশ্চাৎ কার্ডিনাল শিরা', 'অঙ্কীয় মহাধমনি', 'অন্তর্বাহী ব্রাঙ্কিয়াল ধমনি', 'বহির্বাহী ব্রাঙ্কিয়াল ধমনি']
  answer: D
  explanation: 'রক্ত অক্সিজেন নেয় ফুলকায়, তাই ফুলকা থেকে বেরোনো নালিতেই তা সর্বাধিক।'
  detail: |-
    শিরা → হৃৎপিণ্ড → অঙ্কীয় মহাধমনি → অন্তর্বাহী ধমনি: অক্সিজেন কম
    ফুলকা → বহির্বাহী ধমনি: অক্সিজেন বেশি
  en:
    text: 'Which vessel of rohu holds the most oxygen?'
    options: ['Posterior cardinal vein', 'Ventral aorta', 'Afferent branchial artery', 'Efferent branchial artery']
    explanation: 'Blood takes up oxygen in the gills, so the vessel leaving them has most.'
    detail: |-
      Veins → heart → ventral aorta → afferent artery: little oxygen
      Gills → efferent artery: rich in oxygen
