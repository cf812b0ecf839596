- id: bio2-06-01
  difficulty: easy
  text: 'বৃক্কের গঠন ও কাজের একক কোনটি?'
  options: ['নিউরন', 'নেফ্রন', 'লোবিউল', 'পিরামিড']
  answer: B
  explanation: 'প্রতিটি নেফ্রন নিজেই রক্ত ছেঁকে মূত্র বানায়; এক বৃক্কে এরা প্রায় দশ লাখ।'
  en:
    text: 'What is the structural and functional unit of the kidney?'
    options: ['Neuron', 'Nephron', 'Lobule', 'Pyramid']
    explanation: 'Each nephron filters blood and makes urine on its own; a kidney has about a million.'

- id: bio2-06-02
  difficulty: easy
  text: 'মানবদেহে ইউরিয়া তৈরি হয় কোথায়?'
  options: ['বৃক্কে', 'প্লীহায়', 'মূত্রথলিতে', 'যকৃতে']
  answer: D
  explanation: 'যকৃৎ অরনিথিন চক্রে বিষাক্ত অ্যামোনিয়াকে ইউরিয়া বানায়; বৃক্ক কেবল তা বের করে।'
  en:
    text: 'Where is urea made in the human body?'
    options: ['Kidney', 'Spleen', 'Bladder', 'Liver']
    explanation: 'The liver turns toxic ammonia into urea by the ornithine cycle; the kidney only removes it.'

- id: bio2-06-03
  difficulty: easy
  text: 'মূত্রের হলুদ রঙের কারণ কোনটি?'
  options: ['ইউরোক্রোম', 'ইউরিক অ্যাসিড', 'ক্রিয়েটিনিন', 'ইউরিয়া']
  answer: A
  explanation: 'ইউরোক্রোম হিমোগ্লোবিন ভাঙার ফলে তৈরি রঞ্জক; বাকিগুলো বর্ণহীন।'
  en:
    text: 'What makes urine yellow?'
    options: ['Urochrome', 'Uric acid', 'Creatinine', 'Urea']
    explanation: 'Urochrome is a pigment from the breakdown of haemoglobin; the others are colourless.'

- id: bio2-06-04
  difficulty: easy
  text: 'বৃক্কের কার্যক্ষমতা বুঝতে রক্তে কোনটি মাপা হয়?'
  options: ['অ্যামাইলেজ', 'ক্রিয়েটিনিন', 'বিলিরুবিন', 'কোলেস্টেরল']
  answer: B
  explanation: 'পেশি প্রায় স্থির হারে ক্রিয়েটিনিন বানায়, তাই রক্তে এটি বাড়লে বোঝা যায় ছাঁকন কমেছে।'
  en:
    text: 'What is measured in blood to judge kidney function?'
    options: ['Amylase', 'Creatinine', 'Bilirubin', 'Cholesterol']
    explanation: 'Muscle makes it at a steady rate, so a rise shows that filtration has fallen.'

- id: bio2-06-05
  difficulty: medium
  text: 'গ্লোমেরুলার পরিস্রুতের গ্লুকোজ প্রধানত কোথায় পুনঃশোষিত হয়?'
  options: ['হেনলির লুপের ঊর্ধ্বগামী বাহুতে', 'সংগ্রাহী নালিকায়', 'দূরবর্তী প্যাঁচানো নালিকায়', 'নিকটবর্তী প্যাঁচানো নালিকায়']
  answer: D
  explanation: 'এখানকার কোষে প্রচুর মাইক্রোভিলাই ও বাহক প্রোটিন থাকায় প্রায় সব গ্লুকোজ রক্তে ফেরে।'
  en:
    text: 'Where is the glucose of the filtrate mainly reabsorbed?'
    options: ['Ascending limb of Henle', 'Collecting duct', 'Distal tubule', 'Proximal tubule']
    explanation: 'Its cells are rich in microvilli and carriers, so almost all glucose returns to the blood.'

- id: bio2-06-06
  difficulty: medium
  text: 'ADH-এর অভাবে কোনটি ঘটে?'
  options: ['মূত্রে গ্লুকোজ', 'প্রচুর পাতলা মূত্র', 'মূত্রে প্রোটিন', 'অল্প পরিমাণ গাঢ় মূত্র']
  answer: B
  explanation: 'ADH ছাড়া সংগ্রাহী নালিকা পানি ফেরত নিতে পারে না; এই রোগ ডায়াবেটিস ইনসিপিডাস।'
  en:
    text: 'What results from a lack of ADH?'
    options: ['Glucose in the urine', 'Much dilute urine', 'Protein in the urine', 'Little, concentrated urine']
    explanation: 'Without ADH the collecting ducts cannot take water back: this is diabetes insipidus.'

- id: bio2-06-07
  difficulty: medium
  text: 'পেরিটোনিয়াল ডায়ালাইসিসে ছাঁকনির কাজ করে কোনটি?'
  options: ['উদরগহ্বরের আবরণী', 'যন্ত্রের কৃত্রিম পর্দা', 'ফুসফুসের আবরণী', 'মূত্রথলির প্রাচীর']
  answer: A
  explanation: 'পেটে দেওয়া তরলে রক্তের বর্জ্য রোগীর নিজের পেরিটোনিয়াম পেরিয়ে ব্যাপিত হয়।'
  en:
    text: 'What acts as the filter in peritoneal dialysis?'
    options: ['The lining of the abdomen', 'A machine’s artificial membrane', 'The covering of the lungs', 'The wall of the bladder']
    explanation: 'Wastes diffuse across the patient’s own peritoneum into fluid placed in the abdomen.'

- id: bio2-06-08
  difficulty: medium
  text: |-
    সুস্থ মানুষের গ্লোমেরুলার পরিস্রুতে থাকে:
    i. গ্লুকোজ
    ii. লোহিত কণিকা
    iii. ইউরিয়া
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: B
  explanation: 'ছাঁকন হয় আকার অনুযায়ী: ছোট অণু পার হয়, রক্তকণিকা ও বড় প্রোটিন রক্তেই থাকে।'
  en:
    text: |-
      The glomerular filtrate of a healthy person contains:
      i. Glucose
      ii. Red cells
      iii. Urea
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Filtration goes by size: small molecules pass, while cells and large proteins stay in the blood.'

- id: bio2-06-09
  difficulty: medium
  text: 'অ্যালডোস্টেরন বৃক্কে কোনটির পুনঃশোষণ বাড়ায়?'
  options: ['Na⁺', 'K⁺', 'H⁺', 'NH₄⁺']
  answer: A
  explanation: 'এটি Na⁺ ধরে রাখে ও K⁺ বের করে; Na⁺-এর সঙ্গে পানি ফেরায় রক্তচাপ বাড়ে।'
  en:
    text: 'Aldosterone makes the kidney reabsorb more of what?'
    explanation: 'It keeps Na⁺ and expels K⁺; water follows the Na⁺ and blood pressure rises.'

- id: bio2-06-10
  difficulty: hard
  text: 'ছাঁকনের হার 125 mL/min এবং দৈনিক মূত্র 1.8 L হলে পরিস্রুতের কত শতাংশ পুনঃশোষিত হয়?'
  options: ['80%', '90%', '95%', '99%']
  answer: D
  explanation: 'দিনে যা ছাঁকা হয় তার সামান্যই মূত্র হয়, বাকি সব রক্তে ফেরে।'
  detail: |-
    125 × 1440 mL = 180 L
    1.8 ÷ 180 = 1%
    100% − 1% = 99%
  en:
    text: 'With filtration at 125 mL/min and 1.8 L of urine a day, what share of the filtrate is reabsorbed?'
    explanation: 'Only a little of a day’s filtrate becomes urine; the rest returns to the blood.'
    detail: |-
      125 × 1440 mL = 180 L
      1.8 ÷ 180 = 1%
      100% − 1% = 99%

- id: bio2-06-11
  difficulty: hard
  text: 'গ্লোমেরুলাসের অন্তর্বাহী (afferent) ধমনিকা সংকুচিত হলে কী ঘটে?'
  options: ['চাপ ও ছাঁকন দুটিই বাড়ে', 'চাপ কমে, ছাঁকন বাড়ে', 'চাপ ও ছাঁকন দুটিই কমে', 'চাপ বাড়ে, ছাঁকন কমে']
  answer: C
  explanation: 'ঢোকার পথ সরু হলে গ্লোমেরুলাসের রক্তচাপ কমে, আর এই চাপই ছাঁকন চালায়।'
  detail: |-
    কম রক্ত ঢোকে → গ্লোমেরুলাসের চাপ কমে
    কার্যকর পরিস্রাবণ চাপ কমে → ছাঁকন কমে
  en:
    text: 'What happens when the afferent arteriole of a glomerulus narrows?'
    options: ['Pressure and filtration both rise', 'Pressure falls and filtration rises', 'Pressure and filtration both fall', 'Pressure rises and filtration falls']
    explanation: 'A narrower inlet lowers glomerular pressure, and that pressure drives filtration.'
    detail: |-
      Less blood enters → glomerular pressure falls
      Net filtration pressure falls → less filtrate
