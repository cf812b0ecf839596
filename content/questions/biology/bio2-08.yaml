- id: bio2-08-01
  difficulty: easy
  text: 'মানুষের করোটিক স্নায়ু কয় জোড়া?'
  options: ['10', '12', '24', '31']
  answer: B
  explanation: 'মস্তিষ্ক থেকে 12 জোড়া করোটিক স্নায়ু বের হয়; সুষুম্না স্নায়ু 31 জোড়া।'
  en:
    text: 'How many pairs of cranial nerves does a human have?'
    explanation: 'Twelve pairs arise from the brain; it is the spinal nerves that number 31 pairs.'

- id: bio2-08-02
  difficulty: easy
  text: 'দেহের ভারসাম্য ও ঐচ্ছিক চলনের সমন্বয় করে মস্তিষ্কের কোন অংশ?'
  options: ['হাইপোথ্যালামাস', 'হিপোক্যাম্পাস', 'সেরেবেলাম', 'থ্যালামাস']
  answer: C
  explanation: 'সেরেবেলাম কান, চোখ ও পেশির খবর মিলিয়ে চলনকে মসৃণ করে।'
  en:
    text: 'Which part of the brain coordinates balance and voluntary movement?'
    options: ['Hypothalamus', 'Hippocampus', 'Cerebellum', 'Thalamus']
    explanation: 'It combines signals from the ears, eyes and muscles to smooth movement.'

- id: bio2-08-03
  difficulty: easy
  text: 'মৃদু আলোয় দেখতে সাহায্য করে কোন কোষ?'
  options: ['কোণ কোষ', 'সোয়ান কোষ', 'লেন্সের কোষ', 'রড কোষ']
  answer: D
  explanation: 'রড কোষের রডোপসিন খুব অল্প আলোতেও সাড়া দেয়, তবে রং চেনে না।'
  en:
    text: 'Which cells let us see in dim light?'
    options: ['Cone cells', 'Schwann cells', 'Lens cells', 'Rod cells']
    explanation: 'Their rhodopsin responds to very little light, though it cannot tell colours.'

- id: bio2-08-04
  difficulty: easy
  text: 'অর্গান অব কর্টি কোথায় থাকে?'
  options: ['ইউট্রিকুলাসে', 'মধ্যকর্ণে', 'ককলিয়ায়', 'অর্ধবৃত্তাকার নালিতে']
  answer: C
  explanation: 'ককলিয়ার বেসিলার পর্দার ওপর এর রোমকোষ শব্দের কম্পনকে স্নায়ু উদ্দীপনায় বদলায়।'
  en:
    text: 'Where is the organ of Corti?'
    options: ['Utricle', 'Middle ear', 'Cochlea', 'Semicircular canals']
    explanation: 'On the cochlea’s basilar membrane, its hair cells turn sound vibration into nerve impulses.'

- id: bio2-08-05
  difficulty: medium
  text: 'দেহের তাপমাত্রা নিয়ন্ত্রণের কেন্দ্র কোনটি?'
  options: ['কর্পাস ক্যালোসাম', 'মেডুলা অবলংগাটা', 'হাইপোথ্যালামাস', 'সেরেবেলাম']
  answer: C
  explanation: 'এটি রক্তের তাপমাত্রা মেপে দরকারমতো ঘাম বা কাঁপুনি শুরু করায়।'
  en:
    text: 'Which is the centre that controls body temperature?'
    options: ['Corpus callosum', 'Medulla oblongata', 'Hypothalamus', 'Cerebellum']
    explanation: 'It senses blood temperature and starts sweating or shivering as needed.'

- id: bio2-08-06
  difficulty: medium
  text: 'কোন করোটিক স্নায়ু হৃৎপিণ্ড ও পাকস্থলী পর্যন্ত যায়?'
  options: ['ভেগাস', 'হাইপোগ্লোসাল', 'ট্রাইজেমিনাল', 'ফেসিয়াল']
  answer: A
  explanation: 'দশম স্নায়ু ভেগাস বক্ষ ও উদরের অঙ্গে প্যারাসিমপ্যাথেটিক সংকেত নেয়।'
  en:
    text: 'Which cranial nerve reaches the heart and stomach?'
    options: ['Vagus', 'Hypoglossal', 'Trigeminal', 'Facial']
    explanation: 'The vagus, the tenth nerve, takes parasympathetic signals to the chest and abdomen.'

- id: bio2-08-07
  difficulty: medium
  text: 'শব্দের কম্পন মধ্যকর্ণের অস্থিগুলো কোন ক্রমে পার হয়?'
  options: ['স্টেপিস, ইনকাস, ম্যালিয়াস', 'ম্যালিয়াস, ইনকাস, স্টেপিস', 'ইনকাস, ম্যালিয়াস, স্টেপিস', 'ম্যালিয়াস, স্টেপিস, ইনকাস']
  answer: B
  explanation: 'ম্যালিয়াস কানের পর্দায় ও স্টেপিস ডিম্বাকার ছিদ্রে লাগানো; ইনকাস মাঝের সেতু।'
  en:
    text: 'In what order does sound pass through the ear ossicles?'
    options: ['Stapes, incus, malleus', 'Malleus, incus, stapes', 'Incus, malleus, stapes', 'Malleus, stapes, incus']
    explanation: 'The malleus is on the eardrum and the stapes on the oval window, with the incus between.'

- id: bio2-08-08
  difficulty: medium
  text: |-
    রাসায়নিক সিন্যাপসে:
    i. উদ্দীপনা দুই দিকেই যায়
    ii. নিউরোট্রান্সমিটার ক্ষরিত হয়
    iii. Ca²⁺ দরকার হয়
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: C
  explanation: 'Ca²⁺ ঢুকলে কেবল আগের নিউরনটিই ট্রান্সমিটার ছাড়ে, তাই প্রবাহ একমুখী।'
  en:
    text: |-
      At a chemical synapse:
      i. Impulses pass both ways
      ii. A neurotransmitter is released
      iii. Ca²⁺ is needed
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'When Ca²⁺ enters, only the presynaptic neuron releases transmitter, so the flow is one-way.'

- id: bio2-08-09
  difficulty: medium
  text: 'স্নায়ুতন্তুর ডিপোলারাইজেশনে প্রধানত কী ঘটে?'
  options: ['Na⁺ ভেতরে ঢোকে', 'K⁺ বাইরে যায়', 'Na⁺ বাইরে যায়', 'Cl⁻ ভেতরে ঢোকে']
  answer: A
  explanation: 'সোডিয়াম চ্যানেল খুললে Na⁺ ঢুকে ভেতরটা ধনাত্মক করে; K⁺ বেরিয়ে পরে আগের অবস্থা ফেরায়।'
  en:
    text: 'What mainly happens as a nerve fibre depolarises?'
    options: ['Na⁺ flows in', 'K⁺ flows out', 'Na⁺ flows out', 'Cl⁻ flows in']
    explanation: 'Sodium channels open and Na⁺ makes the inside positive; K⁺ leaves later to restore it.'

- id: bio2-08-10
  difficulty: hard
  text: 'দূর থেকে চোখ সরিয়ে কাছের বই পড়ার সময় কী ঘটে?'
  options: ['সিলিয়ারি পেশি শিথিল, লেন্স পাতলা', 'সিলিয়ারি পেশি সংকুচিত, লেন্স পুরু', 'সিলিয়ারি পেশি সংকুচিত, লেন্স পাতলা', 'সিলিয়ারি পেশি শিথিল, লেন্স পুরু']
  answer: B
  explanation: 'কাছের বস্তুর আলো বেশি বাঁকাতে হয়, তাই লেন্সকে বেশি উত্তল হতে হয়।'
  detail: |-
    সিলিয়ারি পেশির বলয় সংকুচিত হয়।
    সাসপেনসরি লিগামেন্ট ঢিলা হয়।
    স্থিতিস্থাপক লেন্স ফুলে ওঠে।
  en:
    text: 'What happens when the eye shifts from a distant view to a nearby book?'
    options: ['Ciliary muscle relaxes, lens flattens', 'Ciliary muscle contracts, lens thickens', 'Ciliary muscle contracts, lens flattens', 'Ciliary muscle relaxes, lens thickens']
    explanation: 'Light from a near object must be bent more, so the lens must be rounder.'
    detail: |-
      The ring of ciliary muscle contracts.
      The suspensory ligaments slacken.
      The elastic lens bulges.

- id: bio2-08-11
  difficulty: hard
  text: 'খাদ্যে দীর্ঘদিন আয়োডিনের তীব্র অভাব থাকলে রক্তে কী দেখা যায়?'
  options: ['থাইরক্সিন কম, TSH বেশি', 'থাইরক্সিন বেশি, TSH বেশি', 'থাইরক্সিন কম, TSH কম', 'থাইরক্সিন বেশি, TSH কম']
  answer: A
  explanation: 'থাইরক্সিন কমলে পিটুইটারির ওপর থেকে ঋণাত্মক ফিডব্যাক উঠে যায়।'
  detail: |-
    আয়োডিন কম → থাইরক্সিন কম
    পিটুইটারি বেশি TSH ছাড়ে
    থাইরয়েড ফুলে গলগণ্ড হয়
  en:
    text: 'What does the blood show after a long, severe lack of iodine?'
    options: ['Low thyroxine, high TSH', 'High thyroxine, high TSH', 'Low thyroxine, low TSH', 'High thyroxine, low TSH']
    explanation: 'Low thyroxine lifts the negative feedback on the pituitary.'
    detail: |-
      Little iodine → little thyroxine
      The pituitary releases more TSH
      The thyroid swells into a goitre
