- id: bio2-03-01
  difficulty: easy
  text: 'মানবদেহের বৃহত্তম গ্রন্থি কোনটি?'
  options: ['অগ্ন্যাশয়', 'থাইরয়েড', 'যকৃৎ', 'প্যারোটিড']
  answer: C
  explanation: 'যকৃতের ওজন প্রায় দেড় কেজি; এটি পিত্ত বানায় ও বিপাকের বহু কাজ করে।'
  en:
    text: 'Which is the largest gland in the human body?'
    options: ['Pancreas', 'Thyroid', 'Liver', 'Parotid']
    explanation: 'The liver weighs about 1.5 kg; it makes bile and does much of the body’s metabolism.'

- id: bio2-03-02
  difficulty: easy
  text: 'পাকস্থলীর কোন কোষ HCl ক্ষরণ করে?'
  options: ['আর্জেন্টাফিন কোষ', 'মিউকাস কোষ', 'প্যারাইটাল কোষ', 'চিফ কোষ']
  answer: C
  explanation: 'প্যারাইটাল বা অক্সিনটিক কোষ H⁺ পাম্প করে; চিফ কোষ দেয় পেপসিনোজেন।'
  en:
    text: 'Which stomach cells secrete HCl?'
    options: ['Argentaffin cells', 'Mucous neck cells', 'Parietal cells', 'Chief cells']
    explanation: 'Parietal, or oxyntic, cells pump out H⁺; chief cells give pepsinogen.'

- id: bio2-03-03
  difficulty: easy
  text: 'কোন পরিপাক রসে পরিপাককারী এনজাইম নেই?'
  options: ['আন্ত্রিক রস', 'অগ্ন্যাশয় রস', 'লালারস', 'পিত্তরস']
  answer: D
  explanation: 'পিত্ত রাসায়নিকভাবে খাদ্য ভাঙে না; এর লবণ চর্বিকে ছোট ফোঁটায় ভাগ করে।'
  en:
    text: 'Which digestive juice has no digestive enzyme?'
    options: ['Intestinal juice', 'Pancreatic juice', 'Saliva', 'Bile']
    explanation: 'Bile splits no food chemically; its salts break fat into small droplets.'

- id: bio2-03-04
  difficulty: easy
  text: 'মানুষের দুধদাঁত কয়টি?'
  options: ['20', '24', '28', '32']
  answer: A
  explanation: 'প্রতি চোয়ালের প্রতি অর্ধে 2টি কর্তন, 1টি ছেদন ও 2টি পেষণ দাঁত থাকে: 5 × 4 = 20।'
  en:
    text: 'How many milk teeth does a child have?'
    explanation: 'Each half of each jaw has 2 incisors, 1 canine and 2 molars: 5 × 4 = 20.'

- id: bio2-03-05
  difficulty: medium
  text: 'পরিপাককৃত চর্বির বেশির ভাগ ভিলাই থেকে প্রথমে কোথায় ঢোকে?'
  options: ['যকৃৎ ধমনিতে', 'ল্যাকটিয়ালে', 'পোর্টাল শিরায়', 'পিত্তনালিতে']
  answer: B
  explanation: 'কাইলোমাইক্রন রক্তজালিকায় ঢোকার পক্ষে বড়, তাই লসিকানালি ল্যাকটিয়ালে ঢোকে।'
  en:
    text: 'Where does most digested fat first go from the villi?'
    options: ['Hepatic artery', 'Lacteals', 'Portal vein', 'Bile duct']
    explanation: 'Chylomicrons are too big for blood capillaries, so they enter the lymphatic lacteals.'

- id: bio2-03-06
  difficulty: medium
  text: 'ক্যাসলের ইন্ট্রিনসিক ফ্যাক্টর কোন ভিটামিন শোষণে লাগে?'
  options: ['K', 'B₁', 'C', 'B₁₂']
  answer: D
  explanation: 'পাকস্থলীর এই প্রোটিনের সঙ্গে যুক্ত হলে তবেই B₁₂ ইলিয়ামে শোষিত হয়।'
  en:
    text: 'Intrinsic factor is needed to absorb which vitamin?'
    explanation: 'B₁₂ is absorbed in the ileum only when bound to this stomach protein.'

- id: bio2-03-07
  difficulty: medium
  text: 'ব্রুনারের গ্রন্থি কোথায় থাকে?'
  options: ['সিকামে', 'অন্ননালিতে', 'মলাশয়ে', 'ডিওডেনামে']
  answer: D
  explanation: 'এদের ক্ষারীয় মিউকাস পাকস্থলী থেকে আসা অম্ল থেকে ডিওডেনামকে বাঁচায়।'
  en:
    text: 'Where are Brunner’s glands?'
    options: ['Caecum', 'Oesophagus', 'Rectum', 'Duodenum']
    explanation: 'Their alkaline mucus shields the duodenum from acid leaving the stomach.'

- id: bio2-03-08
  difficulty: medium
  text: |-
    যকৃৎ:
    i. গ্লাইকোজেন জমা রাখে
    ii. ইনসুলিন ক্ষরণ করে
    iii. ফাইব্রিনোজেন তৈরি করে
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: B
  explanation: 'ইনসুলিন আসে অগ্ন্যাশয়ের বিটা কোষ থেকে; যকৃৎ তার নির্দেশে গ্লাইকোজেন জমায়।'
  en:
    text: |-
      The liver:
      i. Stores glycogen
      ii. Secretes insulin
      iii. Makes fibrinogen
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Insulin comes from pancreatic beta cells; the liver responds by storing glycogen.'

- id: bio2-03-09
  difficulty: medium
  text: 'যকৃতের ম্যাক্রোফেজ কোনটি?'
  options: ['গবলেট কোষ', 'হেপাটোসাইট', 'কাপফার কোষ', 'প্যানেথ কোষ']
  answer: C
  explanation: 'এরা সাইনুসয়েডের গায়ে থেকে জীবাণু ও জীর্ণ লোহিত কণিকা খেয়ে ফেলে।'
  en:
    text: 'Which cells are the macrophages of the liver?'
    options: ['Goblet cells', 'Hepatocytes', 'Kupffer cells', 'Paneth cells']
    explanation: 'They line the sinusoids and engulf microbes and worn red cells.'

- id: bio2-03-10
  difficulty: hard
  text: 'চিত্রে pH-এর সঙ্গে দুটি পরিপাক এনজাইমের সক্রিয়তা দেখানো হয়েছে। X ও Y যথাক্রমে কী হতে পারে?'
  options: ['পেপসিন, ট্রিপসিন', 'টায়ালিন, ট্রিপসিন', 'টায়ালিন, পেপসিন', 'ট্রিপসিন, পেপসিন']
  answer: A
  explanation: 'প্রতিটি এনজাইম তার কাজের জায়গার pH-এ সবচেয়ে সক্রিয়।'
  detail: |-
    X-এর শীর্ষ pH 2: অম্লীয় পাকস্থলীর পেপসিন
    Y-এর শীর্ষ pH 8: ক্ষারীয় অন্ত্রের ট্রিপসিন
  figure: bio2-03-10.svg
  en:
    text: 'The graph shows the activity of two digestive enzymes against pH. What could X and Y be, in that order?'
    options: ['Pepsin, trypsin', 'Ptyalin, trypsin', 'Ptyalin, pepsin', 'Trypsin, pepsin']
    explanation: 'Each enzyme is most active at the pH of the place where it works.'
    detail: |-
      X peaks at pH 2: pepsin, in the acid stomach
      Y peaks at pH 8: trypsin, in the alkaline intestine

- id: bio2-03-11
  difficulty: hard
  text: 'পিত্তনালি পাথরে বন্ধ হলে কোন ভিটামিনের শোষণ সবচেয়ে কমে?'
  options: ['K', 'B₁', 'C', 'B₆']
  answer: A
  explanation: 'চর্বিতে দ্রবণীয় ভিটামিন শোষণে পিত্তলবণ লাগে।'
  detail: |-
    পিত্ত নেই → চর্বি শোষণ কমে
    A, D, E ও K চর্বিতে দ্রবণীয়; B ও C পানিতে
  en:
    text: 'A stone blocks the bile duct. The absorption of which vitamin falls most?'
    explanation: 'Fat-soluble vitamins need bile salts to be absorbed.'
    detail: |-
      No bile → less fat absorbed
      A, D, E and K dissolve in fat; B and C in water
