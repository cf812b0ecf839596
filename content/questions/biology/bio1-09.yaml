- id: bio1-09-01
  difficulty: easy
  text: 'সালোকসংশ্লেষণে নির্গত অক্সিজেনের উৎস কোনটি?'
  options: ['পানি', 'ক্লোরোফিল', 'কার্বন ডাইঅক্সাইড', 'গ্লুকোজ']
  answer: A
  explanation: 'ফটোসিস্টেম-II হারানো ইলেকট্রন পূরণ করতে পানি ভাঙে, তাতেই অক্সিজেন বের হয়।'
  en:
    text: 'Where does the oxygen released in photosynthesis come from?'
    options: ['Water', 'Chlorophyll', 'Carbon dioxide', 'Glucose']
    explanation: 'Photosystem II splits water to replace its lost electrons, and this frees oxygen.'

- id: bio1-09-02
  difficulty: easy
  text: 'গ্লাইকোলাইসিস কোথায় ঘটে?'
  options: ['রাইবোসোমে', 'সাইটোপ্লাজমে', 'মাইটোকন্ড্রিয়ায়', 'নিউক্লিয়াসে']
  answer: B
  explanation: 'এর এনজাইমগুলো সাইটোপ্লাজমে দ্রবীভূত থাকে, তাই মাইটোকন্ড্রিয়াহীন কোষেও এটি চলে।'
  en:
    text: 'Where does glycolysis take place?'
    options: ['Ribosomes', 'Cytoplasm', 'Mitochondria', 'Nucleus']
    explanation: 'Its enzymes are dissolved in the cytoplasm, so it runs even in cells without mitochondria.'

- id: bio1-09-03
  difficulty: easy
  text: 'ক্লোরোফিল অণুর কেন্দ্রে কোন ধাতু থাকে?'
  options: ['Mg', 'Fe', 'Mn', 'Zn']
  answer: A
  explanation: 'পরফাইরিন বলয়ের কেন্দ্রে Mg থাকে, তাই এর অভাবে পাতা হলুদ হয়।'
  en:
    text: 'Which metal lies at the centre of a chlorophyll molecule?'
    explanation: 'Mg sits in the porphyrin ring, so leaves turn yellow without it.'

- id: bio1-09-04
  difficulty: easy
  text: 'কোনটি C₄ উদ্ভিদ?'
  options: ['সূর্যমুখী', 'আখ', 'গম', 'ধান']
  answer: B
  explanation: 'আখ ও ভুট্টার পাতায় ক্রাঞ্জ অ্যানাটমি থাকে এবং হ্যাচ-স্ল্যাক চক্র চলে।'
  en:
    text: 'Which is a C₄ plant?'
    options: ['Sunflower', 'Sugarcane', 'Wheat', 'Rice']
    explanation: 'Sugarcane and maize leaves have Kranz anatomy and run the Hatch–Slack cycle.'

- id: bio1-09-05
  difficulty: medium
  text: 'রক্ষীকোষে কোন আয়ন ঢুকলে পত্ররন্ধ্র খোলে?'
  options: ['K⁺', 'Fe²⁺', 'Zn²⁺', 'Ca²⁺']
  answer: A
  explanation: 'K⁺ জমলে অভিস্রবণে পানি ঢোকে এবং রক্ষীকোষ স্ফীত হয়ে বেঁকে যায়।'
  en:
    text: 'The entry of which ion into guard cells opens a stoma?'
    explanation: 'As K⁺ builds up, water enters by osmosis and the guard cells swell and bend.'

- id: bio1-09-06
  difficulty: medium
  text: 'C₄ চক্রের প্রথম স্থায়ী পদার্থ কোনটি?'
  options: ['ফসফোইনল পাইরুভিক অ্যাসিড', 'ফসফোগ্লিসারিক অ্যাসিড', 'পাইরুভিক অ্যাসিড', 'অক্সালোঅ্যাসিটিক অ্যাসিড']
  answer: D
  explanation: 'তিন কার্বনের PEP এক অণু CO₂ নিয়ে চার কার্বনের এই যৌগ গড়ে, তাই নাম C₄।'
  en:
    text: 'What is the first stable product of the C₄ cycle?'
    options: ['Phosphoenolpyruvic acid', 'Phosphoglyceric acid', 'Pyruvic acid', 'Oxaloacetic acid']
    explanation: 'Three-carbon PEP takes up CO₂ to form this four-carbon compound, hence C₄.'

- id: bio1-09-07
  difficulty: medium
  text: |-
    চক্রীয় ফটোফসফোরাইলেশনে:
    i. ATP তৈরি হয়
    ii. ফটোসিস্টেম-I অংশ নেয়
    iii. অক্সিজেন বের হয়
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: A
  explanation: 'ইলেকট্রন ফটোসিস্টেম-I-এ ফিরে আসে, তাই পানি ভাঙতে হয় না এবং অক্সিজেনও বের হয় না।'
  en:
    text: |-
      In cyclic photophosphorylation:
      i. ATP is made
      ii. Photosystem I takes part
      iii. Oxygen is released
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'The electron returns to photosystem I, so no water is split and no oxygen is freed.'

- id: bio1-09-08
  difficulty: medium
  text: 'সবাত শ্বসনে ইলেকট্রনের সর্বশেষ গ্রহীতা কোনটি?'
  options: ['FAD', 'NAD⁺', 'O₂', 'CO₂']
  answer: C
  explanation: 'শৃঙ্খলের শেষে অক্সিজেন ইলেকট্রন ও প্রোটন নিয়ে পানি হয়।'
  en:
    text: 'What is the final electron acceptor in aerobic respiration?'
    explanation: 'At the end of the chain, oxygen takes electrons and protons to become water.'

- id: bio1-09-09
  difficulty: medium
  text: 'চিত্রে আলোর তীব্রতার সঙ্গে সালোকসংশ্লেষণের হার দেখানো হয়েছে। কোন বিন্দুতে আলোই প্রধান সীমাবদ্ধকারী প্রভাবক?'
  options: ['S', 'P', 'Q', 'R']
  answer: B
  explanation: 'যেখানে আলো বাড়ালে হার বাড়ে, সেখানেই আলো সীমাবদ্ধকারী। সমতল অংশে সীমা ঠিক করে অন্য প্রভাবক।'
  figure: bio1-09-09.svg
  en:
    text: 'The graph shows the rate of photosynthesis against light intensity. At which point is light the main limiting factor?'
    explanation: 'Light limits the rate where more light raises it. On the plateau some other factor sets the limit.'

- id: bio1-09-10
  difficulty: hard
  text: 'একটি চর্বির 2 অণু জারণে 145 অণু O₂ লাগে এবং 102 অণু CO₂ বের হয়। শ্বসনিক হার (RQ) প্রায় কত?'
  options: ['0.5', '0.7', '1.0', '1.4']
  answer: B
  explanation: 'RQ হলো নির্গত CO₂ ও গৃহীত O₂-এর অনুপাত। চর্বিতে অক্সিজেন কম বলে এটি 1-এর নিচে।'
  detail: |-
    RQ = CO₂ ÷ O₂
    102 ÷ 145 ≈ 0.7
  en:
    text: 'Oxidising 2 molecules of a fat uses 145 O₂ and releases 102 CO₂. About what is the respiratory quotient?'
    explanation: 'RQ is CO₂ released over O₂ used. Fat is poor in oxygen, so its RQ is below 1.'
    detail: |-
      RQ = CO₂ ÷ O₂
      102 ÷ 145 ≈ 0.7

- id: bio1-09-11
  difficulty: hard
  text: 'এক অণু গ্লুকোজের সবাত শ্বসনে কেবল ক্রেবস চক্র থেকে কত অণু CO₂ বের হয়?'
  options: ['2', '3', '4', '6']
  answer: C
  explanation: 'এক গ্লুকোজে চক্রটি দুবার ঘোরে, প্রতিবার দুই অণু CO₂ বের হয়।'
  detail: |-
    2 পাইরুভেট → 2 অ্যাসিটাইল-CoA + 2 CO₂ (চক্রের আগে)
    চক্রে 2 × 2 = 4 CO₂
  en:
    text: 'In the aerobic respiration of one glucose, how many CO₂ come from the Krebs cycle alone?'
    explanation: 'One glucose turns the cycle twice, and each turn frees two CO₂.'
    detail: |-
      2 pyruvate → 2 acetyl-CoA + 2 CO₂ (before the cycle)
      In the cycle: 2 × 2 = 4 CO₂
