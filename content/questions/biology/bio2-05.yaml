- id: bio2-05-01
  difficulty: easy
  text: 'মানুষের ডান ও বাম ফুসফুসে যথাক্রমে কয়টি লোব থাকে?'
  options: ['2, 2', '3, 2', '3, 3', '2, 3']
  answer: B
  explanation: 'বাম দিকে হৃৎপিণ্ড জায়গা নেয়, তাই বাম ফুসফুস ছোট ও দুই লোবের।'
  en:
    text: 'How many lobes do the right and left lungs have, in that order?'
    explanation: 'The heart takes up room on the left, so that lung is smaller, with two lobes.'

- id: bio2-05-02
  difficulty: easy
  text: 'অ্যালভিওলাস থেকে রক্তে অক্সিজেন ঢোকে কোন প্রক্রিয়ায়?'
  options: ['ব্যাপন', 'পিনোসাইটোসিস', 'অভিস্রবণ', 'সক্রিয় পরিবহন']
  answer: A
  explanation: 'অক্সিজেন বেশি আংশিক চাপ থেকে কম চাপের দিকে নিজেই যায়, শক্তি লাগে না।'
  en:
    text: 'How does oxygen pass from an alveolus into the blood?'
    options: ['Diffusion', 'Pinocytosis', 'Osmosis', 'Active transport']
    explanation: 'Oxygen moves by itself from higher to lower partial pressure, using no energy.'

- id: bio2-05-03
  difficulty: easy
  text: 'এক অণু হিমোগ্লোবিন সর্বোচ্চ কত অণু O₂ বহন করে?'
  options: ['1', '2', '4', '8']
  answer: C
  explanation: 'এতে চারটি হিম থাকে, প্রতিটির লোহা এক অণু O₂ ধরে।'
  en:
    text: 'At most how many O₂ molecules can one haemoglobin molecule carry?'
    explanation: 'It has four haem groups, and the iron of each holds one O₂.'

- id: bio2-05-04
  difficulty: easy
  text: 'ওটাইটিস মিডিয়া কোন অংশের প্রদাহ?'
  options: ['সাইনাস', 'স্বরযন্ত্র', 'অন্তঃকর্ণ', 'মধ্যকর্ণ']
  answer: D
  explanation: 'গলার জীবাণু ইউস্টেশিয়ান নালি বেয়ে মধ্যকর্ণে পৌঁছালে এটি হয়।'
  en:
    text: 'Otitis media is an inflammation of which part?'
    options: ['Nasal sinuses', 'Voice box', 'Inner ear', 'Middle ear']
    explanation: 'It arises when throat germs travel up the Eustachian tube to the middle ear.'

- id: bio2-05-05
  difficulty: medium
  text: 'রক্তে বেশির ভাগ CO₂ কীভাবে পরিবাহিত হয়?'
  options: ['কার্বামিনো যৌগ', 'বাইকার্বনেট আয়ন', 'কার্বক্সিহিমোগ্লোবিন', 'দ্রবীভূত গ্যাস']
  answer: B
  explanation: 'লোহিত কণিকায় CO₂ দ্রুত কার্বনিক অ্যাসিড হয়ে ভেঙে বাইকার্বনেট দেয়; প্রায় দুই-তৃতীয়াংশ এভাবে যায়।'
  en:
    text: 'In what form is most CO₂ carried in the blood?'
    options: ['Carbamino compounds', 'Bicarbonate ions', 'Carboxyhaemoglobin', 'Dissolved gas']
    explanation: 'In red cells CO₂ quickly becomes carbonic acid and then bicarbonate; about two-thirds travels this way.'

- id: bio2-05-06
  difficulty: medium
  text: 'বিশ্রামে শ্বাসের হার নিয়ন্ত্রণের প্রধান রাসায়নিক উদ্দীপক কোনটি?'
  options: ['রক্তের গ্লুকোজ', 'রক্তের CO₂', 'রক্তের N₂', 'রক্তের O₂']
  answer: B
  explanation: 'CO₂ সামান্য বাড়লেই pH কমে এবং মেডুলার শ্বাসকেন্দ্র উদ্দীপিত হয়।'
  en:
    text: 'What is the main chemical stimulus that controls breathing at rest?'
    options: ['Blood glucose', 'Blood CO₂', 'Blood N₂', 'Blood O₂']
    explanation: 'Even a slight rise in CO₂ lowers pH and excites the breathing centre in the medulla.'

- id: bio2-05-07
  difficulty: medium
  text: 'ধূমপানে অ্যালভিওলাসের প্রাচীর নষ্ট হয়ে কোন রোগ হয়?'
  options: ['প্লুরিসি', 'ল্যারিনজাইটিস', 'সাইনুসাইটিস', 'এমফাইসেমা']
  answer: D
  explanation: 'ছোট বায়ুথলিগুলো মিলে বড় ফাঁকা জায়গা হয়, ফলে গ্যাস বিনিময়ের তল কমে যায়।'
  en:
    text: 'Which disease results when smoking destroys alveolar walls?'
    options: ['Pleurisy', 'Laryngitis', 'Sinusitis', 'Emphysema']
    explanation: 'Small air sacs merge into large spaces, which shrinks the surface for gas exchange.'

- id: bio2-05-08
  difficulty: medium
  text: |-
    ফুসফুসে বাতাস ঢোকার সময়:
    i. মধ্যচ্ছদা সংকুচিত হয়
    ii. বক্ষগহ্বরের আয়তন বাড়ে
    iii. ফুসফুসের ভেতরের চাপ কমে
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: D
  explanation: 'মধ্যচ্ছদা সংকুচিত হয়ে নামলে আয়তন বাড়ে; চাপ বায়ুমণ্ডলের নিচে নামায় বাতাস ঢোকে।'
  en:
    text: |-
      When air is drawn into the lungs:
      i. The diaphragm contracts
      ii. The chest cavity enlarges
      iii. Pressure in the lungs falls
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'The diaphragm contracts and descends, volume grows, and air enters as pressure drops below that outside.'

- id: bio2-05-09
  difficulty: medium
  text: 'কার্বন মনোক্সাইড বিষাক্ত কেন?'
  options: ['হিমোগ্লোবিনে দৃঢ়ভাবে আটকায়', 'শ্বাসনালির পথ বন্ধ করে দেয়', 'ফুসফুসের সারফ্যাকট্যান্ট গলায়', 'লোহিত কণিকা ফাটিয়ে দেয়']
  answer: A
  explanation: 'হিমোগ্লোবিনের প্রতি এর আসক্তি অক্সিজেনের দুই শ গুণের বেশি, তাই অক্সিজেন জায়গা পায় না।'
  en:
    text: 'Why is carbon monoxide poisonous?'
    options: ['It binds tightly to haemoglobin', 'It blocks the passage of the trachea', 'It dissolves the lung’s surfactant', 'It bursts the red blood cells']
    explanation: 'Its affinity for haemoglobin is over 200 times that of oxygen, which is shut out.'

- id: bio2-05-10
  difficulty: hard
  text: 'চিত্রে হিমোগ্লোবিনের অক্সিজেন-সম্পৃক্তির রেখা দেখানো হয়েছে। কোন পরিবর্তনে রেখা X থেকে Y-তে সরে?'
  options: ['CO₂ কমলে', 'pH বাড়লে', 'CO₂ বাড়লে', 'তাপমাত্রা কমলে']
  answer: C
  explanation: 'CO₂ ও H⁺ বাড়লে হিমোগ্লোবিন সহজে অক্সিজেন ছাড়ে; এটি বোর প্রভাব।'
  detail: |-
    একই চাপে Y-এর সম্পৃক্তি কম, অর্থাৎ আসক্তি কম।
    আসক্তি কমায় বেশি CO₂, কম pH ও বেশি তাপমাত্রা।
  figure: bio2-05-10.svg
  en:
    text: 'The graph shows oxygen saturation curves of haemoglobin. Which change moves the curve from X to Y?'
    options: ['A fall in CO₂', 'A rise in pH', 'A rise in CO₂', 'A fall in temperature']
    explanation: 'More CO₂ and H⁺ make haemoglobin give up oxygen more easily: the Bohr effect.'
    detail: |-
      At the same pressure Y is less saturated, so affinity is lower.
      High CO₂, low pH and high temperature lower affinity.

- id: bio2-05-11
  difficulty: hard
  text: 'টাইডাল ভলিউম 500 mL, ইন্সপিরেটরি রিজার্ভ 2800 mL, এক্সপিরেটরি রিজার্ভ 1100 mL ও রেসিডুয়াল ভলিউম 1200 mL। ভাইটাল ক্যাপাসিটি কত?'
  options: ['3300 mL', '3900 mL', '4400 mL', '5600 mL']
  answer: C
  explanation: 'ভাইটাল ক্যাপাসিটি হলো সর্বোচ্চ যতটা বাতাস বের করা যায়; রেসিডুয়াল বাতাস বের করা যায় না।'
  detail: |-
    রেসিডুয়াল ভলিউম বাদ দিই।
    500 + 2800 + 1100 = 4400 mL
  en:
    text: 'Tidal volume is 500 mL, inspiratory reserve 2800 mL, expiratory reserve 1100 mL and residual volume 1200 mL. What is the vital capacity?'
    explanation: 'Vital capacity is the most air that can be breathed out, and residual air cannot be.'
    detail: |-
      Leave out the residual volume.
      500 + 2800 + 1100 = 4400 mL
