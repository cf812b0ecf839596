- id: bio1-08-01
  difficulty: easy
  text: 'ভাজক টিস্যুর কোষের বৈশিষ্ট্য কোনটি?'
  options: ['বড় আন্তঃকোষীয় ফাঁক', 'ঘন সাইটোপ্লাজম', 'পুরু কোষপ্রাচীর', 'বড় কোষগহ্বর']
  answer: B
  explanation: 'সক্রিয়ভাবে বিভাজনরত কোষে নিউক্লিয়াস বড়, সাইটোপ্লাজম ঘন ও প্রাচীর পাতলা হয়।'
  en:
    text: 'Which is a feature of meristematic cells?'
    options: ['Wide intercellular spaces', 'Dense cytoplasm', 'Thick cell walls', 'Large vacuoles']
    explanation: 'Actively dividing cells have a large nucleus, dense cytoplasm and thin walls.'

- id: bio1-08-02
  difficulty: easy
  text: 'কাটার পর ঘাস আবার দ্রুত বাড়ে কোন ভাজক টিস্যুর জন্য?'
  options: ['পার্শ্বীয়', 'শীর্ষস্থ', 'নিবেশিত', 'কর্ক ক্যাম্বিয়াম']
  answer: C
  explanation: 'নিবেশিত ভাজক টিস্যু পর্বমধ্য ও পাতার গোড়ায় থাকে, তাই আগা কাটলেও টিকে যায়।'
  en:
    text: 'Which meristem lets mown grass regrow quickly?'
    options: ['Lateral', 'Apical', 'Intercalary', 'Cork cambium']
    explanation: 'It lies at the base of internodes and leaves, so it survives when the tips are cut.'

- id: bio1-08-03
  difficulty: easy
  text: 'পরিণত অবস্থায় কোন সজীব কোষে নিউক্লিয়াস থাকে না?'
  options: ['সঙ্গীকোষ', 'রক্ষীকোষ', 'সিভনল', 'প্যারেনকাইমা']
  answer: C
  explanation: 'সিভনল নিউক্লিয়াস হারিয়ে খাদ্য চলাচলের পথ খোলা রাখে; পাশের সঙ্গীকোষ একে চালায়।'
  en:
    text: 'Which living cell has no nucleus when mature?'
    options: ['Companion cell', 'Guard cell', 'Sieve tube element', 'Parenchyma cell']
    explanation: 'It loses its nucleus, leaving a clear path for food; its companion cell runs it.'

- id: bio1-08-04
  difficulty: easy
  text: 'জাইলেমের সজীব উপাদান কোনটি?'
  options: ['ভেসেল', 'স্ক্লেরেনকাইমা তন্তু', 'ট্রাকিড', 'প্যারেনকাইমা']
  answer: D
  explanation: 'জাইলেম প্যারেনকাইমা খাদ্য জমায় ও সজীব থাকে; বাকিগুলো লিগনিন জমে মরে যায়।'
  en:
    text: 'Which element of xylem is living?'
    options: ['Vessel element', 'Sclerenchyma fibre', 'Tracheid', 'Parenchyma']
    explanation: 'Xylem parenchyma stays alive and stores food; the rest lignify and die.'

- id: bio1-08-05
  difficulty: medium
  text: 'চিত্রে একটি প্রস্থচ্ছেদে জাইলেম (X) ও ফ্লোয়েমের (P) অবস্থান দেখানো হয়েছে। ভাস্কুলার বান্ডলটি কোন ধরনের?'
  options: ['সমদ্বিপার্শ্বীয়', 'কেন্দ্রিক', 'সমপার্শ্বীয়', 'অরীয়']
  answer: D
  explanation: 'জাইলেম ও ফ্লোয়েম আলাদা ব্যাসার্ধে পালাক্রমে আছে; এমন বান্ডল মূলে থাকে।'
  figure: bio1-08-05.svg
  en:
    text: 'The figure shows xylem (X) and phloem (P) in a cross-section. What kind of vascular bundle is it?'
    options: ['Bicollateral', 'Concentric', 'Collateral', 'Radial']
    explanation: 'Xylem and phloem alternate on separate radii, as they do in roots.'

- id: bio1-08-06
  difficulty: medium
  text: 'সমদ্বিপার্শ্বীয় ভাস্কুলার বান্ডল কোথায় থাকে?'
  options: ['সূর্যমুখীর কাণ্ডে', 'ছোলার মূলে', 'কুমড়ার কাণ্ডে', 'ভুট্টার কাণ্ডে']
  answer: C
  explanation: 'কুমড়া গোত্রের কাণ্ডে জাইলেমের বাইরে ও ভেতরে দুই দিকেই ফ্লোয়েম থাকে।'
  en:
    text: 'Where are bicollateral vascular bundles found?'
    options: ['Sunflower stem', 'Chickpea root', 'Pumpkin stem', 'Maize stem']
    explanation: 'In stems of the gourd family, phloem lies both outside and inside the xylem.'

- id: bio1-08-07
  difficulty: medium
  text: 'ক্যাসপেরিয়ান ফিতা মূলের কোন স্তরে থাকে?'
  options: ['মজ্জা', 'অন্তস্ত্বক', 'মূলত্বক', 'পরিচক্র']
  answer: B
  explanation: 'অন্তস্ত্বকের এই পানিরোধী ফিতা পানিকে কোষঝিল্লি পেরিয়ে স্টিলিতে ঢুকতে বাধ্য করে।'
  en:
    text: 'Which layer of a root has Casparian strips?'
    options: ['Pith', 'Endodermis', 'Epiblema', 'Pericycle']
    explanation: 'These waterproof bands force water to cross endodermal cell membranes to reach the stele.'

- id: bio1-08-08
  difficulty: medium
  text: |-
    একবীজপত্রী কাণ্ডের ভাস্কুলার বান্ডল:
    i. বিক্ষিপ্তভাবে ছড়ানো
    ii. সংযুক্ত
    iii. বদ্ধ
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: D
  explanation: 'জাইলেম ও ফ্লোয়েম একই বান্ডলে থাকে, মাঝে ক্যাম্বিয়াম থাকে না, আর বান্ডলগুলো বলয়ে সাজানো নয়।'
  en:
    text: |-
      The vascular bundles of a monocot stem are:
      i. Scattered
      ii. Conjoint
      iii. Closed
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Xylem and phloem share a bundle with no cambium between them, and the bundles form no ring.'

- id: bio1-08-09
  difficulty: medium
  text: 'পাটের আঁশ আসলে কোন টিস্যু?'
  options: ['ত্বকীয় রোম', 'জাইলেম তন্তু', 'ফ্লোয়েম তন্তু', 'কোলেনকাইমা']
  answer: C
  explanation: 'পাটের আঁশ ছাল থেকে আসে; এটি সেকেন্ডারি ফ্লোয়েমের স্ক্লেরেনকাইমা বা বাস্ট ফাইবার।'
  en:
    text: 'Which tissue is jute fibre?'
    options: ['Epidermal hair', 'Xylem fibre', 'Phloem fibre', 'Collenchyma']
    explanation: 'It comes from the bark: it is the sclerenchyma, or bast fibre, of the secondary phloem.'

- id: bio1-08-10
  difficulty: hard
  text: 'একটি প্রস্থচ্ছেদে 12টি জাইলেম গুচ্ছ, প্রোটোজাইলেম পরিধির দিকে এবং মজ্জা বড়। এটি কীসের?'
  options: ['একবীজপত্রী মূল', 'একবীজপত্রী কাণ্ড', 'দ্বিবীজপত্রী কাণ্ড', 'দ্বিবীজপত্রী মূল']
  answer: A
  explanation: 'এক্সার্ক জাইলেম মূলের লক্ষণ, আর ছয়ের বেশি গুচ্ছ একবীজপত্রীর।'
  detail: |-
    প্রোটোজাইলেম বাইরে → এক্সার্ক → মূল
    12টি গুচ্ছ ও বড় মজ্জা → একবীজপত্রী
  en:
    text: 'A section has 12 xylem groups, protoxylem towards the outside and a large pith. What is it?'
    options: ['Monocot root', 'Monocot stem', 'Dicot stem', 'Dicot root']
    explanation: 'Exarch xylem marks a root, and more than six groups a monocot.'
    detail: |-
      Protoxylem outside → exarch → root
      12 groups and a large pith → monocot

- id: bio1-08-11
  difficulty: hard
  text: 'গাছের কাণ্ড ঘিরে ক্যাম্বিয়াম পর্যন্ত ছাল তুলে ফেললে প্রথমে কী ঘটবে?'
  options: ['পাতায় প্রস্বেদন থামবে', 'পাতায় পানি যাওয়া থামবে', 'পাতায় খনিজ যাওয়া থামবে', 'মূলে খাদ্য যাওয়া থামবে']
  answer: D
  explanation: 'ছালের সঙ্গে ফ্লোয়েম উঠে যায়, কিন্তু ভেতরের জাইলেম অক্ষত থাকে।'
  detail: |-
    ক্যাম্বিয়ামের বাইরে ফ্লোয়েম, ভেতরে জাইলেম।
    জাইলেমে পানি ও খনিজ উঠতে থাকে।
    ফ্লোয়েম কাটা পড়ায় খাদ্য নামতে পারে না।
  en:
    text: 'A ring of bark is removed from a trunk down to the cambium. What happens first?'
    options: ['The leaves stop transpiring', 'Water stops reaching the leaves', 'Minerals stop reaching the leaves', 'Food stops reaching the roots']
    explanation: 'The phloem comes off with the bark, while the xylem inside stays whole.'
    detail: |-
      Phloem lies outside the cambium, xylem inside.
      Water and minerals still rise in the xylem.
      Food cannot pass down the cut phloem.
