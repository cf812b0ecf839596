- id: physics
  name: পদার্থবিজ্ঞান
  nameEn: Physics
  chapters:
    - { id: phy1-01, part: 1, name: 'ভৌত জগৎ ও পরিমাপ', nameEn: 'Physical World and Measurement' }
    - { id: phy1-02, part: 1, name: 'ভেক্টর', nameEn: 'Vector' }
    - { id: phy1-03, part: 1, name: 'গতিবিদ্যা', nameEn: 'Dynamics' }
    - { id: phy1-04, part: 1, name: 'নিউটনিয়ান বলবিদ্যা', nameEn: 'Newtonian Mechanics' }
    - { id: phy1-05, part: 1, name: 'কাজ, শক্তি ও ক্ষমতা', nameEn: 'Work, Energy and Power' }
    - { id: phy1-06, part: 1, name: 'মহাকর্ষ ও অভিকর্ষ', nameEn: 'Gravitation and Gravity' }
    - { id: phy1-07, part: 1, name: 'পদার্থের গাঠনিক ধর্ম', nameEn: 'Structural Properties of Matter' }
    - { id: phy1-08, part: 1, name: 'পর্যাবৃত্ত গতি', nameEn: 'Periodic Motion' }
    - { id: phy1-09, part: 1, name: 'তরঙ্গ', nameEn: 'Waves' }
    - { id: phy1-10, part: 1, name: 'আদর্শ গ্যাস ও গ্যাসের গতিতত্ত্ব', nameEn: 'Ideal Gas and Kinetic Theory of Gases' }
    - { id: phy2-01, part: 2, name: 'তাপগতিবিদ্যা', nameEn: 'Thermodynamics' }
    - { id: phy2-02, part: 2, name: 'স্থির তড়িৎ', nameEn: 'Static Electricity' }
    - { id: phy2-03, part: 2, name: 'চল তড়িৎ', nameEn: 'Current Electricity' }
    - { id: phy2-04, part: 2, name: 'তড়িৎ প্রবাহের চৌম্বক ক্রিয়া ও চুম্বকত্ব', nameEn: 'Magnetic Effect of Current and Magnetism' }
    - { id: phy2-05, part: 2, name: 'তাড়িতচৌম্বক আবেশ ও পরিবর্তী প্রবাহ', nameEn: 'Electromagnetic Induction and Alternating Current' }
    - { id: phy2-06, part: 2, name: 'জ্যামিতিক আলোকবিজ্ঞান', nameEn: 'Geometrical Optics' }
    - { id: phy2-07, part: 2, name: 'ভৌত আলোকবিজ্ঞান', nameEn: 'Physical Optics' }
    - { id: phy2-08, part: 2, name: 'আধুনিক পদার্থবিজ্ঞানের সূচনা', nameEn: 'Introduction to Modern Physics' }
    - { id: phy2-09, part: 2, name: 'পরমাণুর মডেল এবং নিউক্লিয়ার পদার্থবিজ্ঞান', nameEn: 'Atomic Models and Nuclear Physics' }
    - { id: phy2-10, part: 2, name: 'সেমিকন্ডাক্টর ও ইলেকট্রনিক্স', nameEn: 'Semiconductor and Electronics' }
    - { id: phy2-11, part: 2, name: 'জ্যোতির্বিজ্ঞান', nameEn: 'Astronomy' }
- id: chemistry
  name: রসায়ন
  nameEn: Chemistry
  chapters:
    - { id: chem1-01, part: 1, name: 'ল্যাবরেটরির নিরাপদ ব্যবহার', nameEn: 'Safe Use of the Laboratory' }
    - { id: chem1-02, part: 1, name: 'গুণগত রসায়ন', nameEn: 'Qualitative Chemistry' }
    - { id: chem1-03, part: 1, name: 'মৌলের পর্যায়বৃত্ত ধর্ম ও রাসায়নিক বন্ধন', nameEn: 'Periodic Properties of Elements and Chemical Bonds' }
    - { id: chem1-04, part: 1, name: 'রাসায়নিক পরিবর্তন', nameEn: 'Chemical Change' }
    - { id: chem1-05, part: 1, name: 'কর্মমুখী রসায়ন', nameEn: 'Applied Chemistry' }
    - { id: chem2-01, part: 2, name: 'পরিবেশ রসায়ন', nameEn: 'Environmental Chemistry' }
    - { id: chem2-02, part: 2, name: 'জৈব রসায়ন', nameEn: 'Organic Chemistry' }
    - { id: chem2-03, part: 2, name: 'পরিমাণগত রসায়ন', nameEn: 'Quantitative Chemistry' }
    - { id: chem2-04, part: 2, name: 'তড়িৎ রসায়ন', nameEn: 'Electrochemistry' }
    - { id: chem2-05, part: 2, name: 'অর্থনৈতিক রসায়ন', nameEn: 'Economic Chemistry' }
- id: math
  name: উচ্চতর গণিত
  nameEn: Higher Math
  chapters:
    - { id: math1-01, part: 1, name: 'ম্যাট্রিক্স ও নির্ণায়ক', nameEn: 'Matrices and Determinants' }
    - { id: math1-02, part: 1, name: 'ভেক্টর', nameEn: 'Vector' }
    - { id: math1-03, part: 1, name: 'সরলরেখা', nameEn: 'Straight Line' }
    - { id: math1-04, part: 1, name: 'বৃত্ত', nameEn: 'Circle' }
    - { id: math1-05, part: 1, name: 'বিন্যাস ও সমাবেশ', nameEn: 'Permutation and Combination' }
    - { id: math1-06, part: 1, name: 'ত্রিকোণমিতিক অনুপাত', nameEn: 'Trigonometric Ratios' }
    - { id: math1-07, part: 1, name: 'সংযুক্ত কোণের ত্রিকোণমিতিক অনুপাত', nameEn: 'Trigonometric Ratios of Compound Angles' }
    - { id: math1-08, part: 1, name: 'ফাংশন ও ফাংশনের লেখচিত্র', nameEn: 'Functions and Their Graphs' }
    - { id: math1-09, part: 1, name: 'অন্তরীকরণ', nameEn: 'Differentiation' }
    - { id: math1-10, part: 1, name: 'যোগজীকরণ', nameEn: 'Integration' }
    - { id: math2-01, part: 2, name: 'বাস্তব সংখ্যা ও অসমতা', nameEn: 'Real Numbers and Inequalities' }
    - { id: math2-02, part: 2, name: 'যোগাশ্রয়ী প্রোগ্রাম', nameEn: 'Linear Programming' }
    - { id: math2-03, part: 2, name: 'জটিল সংখ্যা', nameEn: 'Complex Numbers' }
    - { id: math2-04, part: 2, name: 'বহুপদী ও বহুপদী সমীকরণ', nameEn: 'Polynomials and Polynomial Equations' }
    - { id: math2-05, part: 2, name: 'দ্বিপদী বিস্তৃতি', nameEn: 'Binomial Expansion' }
    - { id: math2-06, part: 2, name: 'কনিক', nameEn: 'Conics' }
    - { id: math2-07, part: 2, name: 'বিপরীত ত্রিকোণমিতিক ফাংশন ও ত্রিকোণমিতিক সমীকরণ', nameEn: 'Inverse Trigonometric Functions and Trigonometric Equations' }
    - { id: math2-08, part: 2, name: 'স্থিতিবিদ্যা', nameEn: 'Statics' }
    - { id: math2-09, part: 2, name: 'সমতলে বস্তুকণার গতি', nameEn: 'Motion of Particles in a Plane' }
    - { id: math2-10, part: 2, name: 'বিস্তার পরিমাপ ও সম্ভাবনা', nameEn: 'Measures of Dispersion and Probability' }
- id: biology
  name: জীববিজ্ঞান
  nameEn: Biology
  chapters:
    - { id: bio1-01, part: 1, name: 'কোষ ও এর গঠন', nameEn: 'Cell and Its Structure' }
    - { id: bio1-02, part: 1, name: 'কোষ বিভাজন', nameEn: 'Cell Division' }
    - { id: bio1-03, part: 1, name: 'কোষ রসায়ন', nameEn: 'Cell Chemistry' }
    - { id: bio1-04, part: 1, name: 'অণুজীব', nameEn: 'Microorganisms' }
    - { id: bio1-05, part: 1, name: 'শৈবাল ও ছত্রাক', nameEn: 'Algae and Fungi' }
    - { id: bio1-06, part: 1, name: 'ব্রায়োফাইটা ও টেরিডোফাইটা', nameEn: 'Bryophyta and Pteridophyta' }
    - { id: bio1-07, part: 1, name: 'নগ্নবীজী ও আবৃতবীজী উদ্ভিদ', nameEn: 'Gymnosperms and Angiosperms' }
    - { id: bio1-08, part: 1, name: 'টিস্যু ও টিস্যুতন্ত্র', nameEn: 'Tissue and Tissue System' }
    - { id: bio1-09, part: 1, name: 'উদ্ভিদ শারীরতত্ত্ব', nameEn: 'Plant Physiology' }
    - { id: bio1-10, part: 1, name: 'উদ্ভিদ প্রজনন', nameEn: 'Plant Reproduction' }
    - { id: bio1-11, part: 1, name: 'জীবপ্রযুক্তি', nameEn: 'Biotechnology' }
    - { id: bio1-12, part: 1, name: 'জীবের পরিবেশ, বিস্তার ও সংরক্ষণ', nameEn: 'Environment, Distribution and Conservation of Organisms' }
    - { id: bio2-01, part: 2, name: 'প্রাণীর বিভিন্নতা ও শ্রেণিবিন্যাস', nameEn: 'Diversity and Classification of Animals' }
    - { id: bio2-02, part: 2, name: 'প্রাণীর পরিচিতি', nameEn: 'Introduction to Animals' }
    - { id: bio2-03, part: 2, name: 'মানব শারীরতত্ত্ব: পরিপাক ও শোষণ', nameEn: 'Human Physiology: Digestion and Absorption' }
    - { id: bio2-04, part: 2, name: 'মানব শারীরতত্ত্ব: রক্ত ও সঞ্চালন', nameEn: 'Human Physiology: Blood and Circulation' }
    - { id: bio2-05, part: 2, name: 'মানব শারীরতত্ত্ব: শ্বসন ও শ্বাসক্রিয়া', nameEn: 'Human Physiology: Respiration and Breathing' }
    - { id: bio2-06, part: 2, name: 'মানব শারীরতত্ত্ব: বর্জ্য ও নিষ্কাশন', nameEn: 'Human Physiology: Waste and Excretion' }
    - { id: bio2-07, part: 2, name: 'মানব শারীরতত্ত্ব: চলন ও অঙ্গচালনা', nameEn: 'Human Physiology: Locomotion and Movement' }
    - { id: bio2-08, part: 2, name: 'মানব শারীরতত্ত্ব: সমন্বয় ও নিয়ন্ত্রণ', nameEn: 'Human Physiology: Coordination and Control' }
    - { id: bio2-09, part: 2, name: 'মানব জীবনের ধারাবাহিকতা', nameEn: 'Continuity of Human Life' }
    - { id: bio2-10, part: 2, name: 'মানবদেহের প্রতিরক্ষা', nameEn: 'Defence of the Human Body' }
    - { id: bio2-11, part: 2, name: 'জিনতত্ত্ব ও বিবর্তন', nameEn: 'Genetics and Evolution' }
    - { id: bio2-12, part: 2, name: 'প্রাণীর আচরণ', nameEn: 'Animal Behaviour' }
- id: bangla
  name: বাংলা
  nameEn: Bangla
  chapters:
    - { id: ban-01, name: 'ধ্বনি, বর্ণ ও বানান', nameEn: 'Sounds, Letters and Spelling' }
    - { id: ban-02, name: 'সন্ধি', nameEn: 'Sandhi' }
    - { id: ban-03, name: 'সমাস', nameEn: 'Compound Words' }
    - { id: ban-04, name: 'পদ, কারক ও বাক্য', nameEn: 'Word Classes, Case and Sentences' }
    - { id: ban-05, name: 'উপসর্গ, প্রকৃতি ও প্রত্যয়', nameEn: 'Prefixes, Roots and Suffixes' }
    - { id: ban-06, name: 'শব্দ ও শব্দার্থ', nameEn: 'Words and Meanings' }
    - { id: ban-07, name: 'বাগধারা ও বাক্য সংকোচন', nameEn: 'Idioms and One-word Forms' }
    - { id: ban-08, name: 'বাংলা সাহিত্য', nameEn: 'Bangla Literature' }
- id: english
  name: ইংরেজি
  nameEn: English
  chapters:
    - { id: eng-01, name: 'Parts of Speech', nameEn: 'Parts of Speech' }
    - { id: eng-02, name: 'Tense and Right Form of Verbs', nameEn: 'Tense and Right Form of Verbs' }
    - { id: eng-03, name: 'Prepositions', nameEn: 'Prepositions' }
    - { id: eng-04, name: 'Articles, Number and Agreement', nameEn: 'Articles, Number and Agreement' }
    - { id: eng-05, name: 'Voice, Narration and Transformation', nameEn: 'Voice, Narration and Transformation' }
    - { id: eng-06, name: 'Synonyms and Antonyms', nameEn: 'Synonyms and Antonyms' }
    - { id: eng-07, name: 'Idioms and Phrasal Verbs', nameEn: 'Idioms and Phrasal Verbs' }
    - { id: eng-08, name: 'Spelling and Sentence Correction', nameEn: 'Spelling and Sentence Correction' }
- id: gk
  name: সাধারণ জ্ঞান
  nameEn: General Knowledge
  chapters:
    - { id: gk-01, name: 'বাংলাদেশের ভূগোল', nameEn: 'Geography of Bangladesh' }
    - { id: gk-02, name: 'বাংলার ইতিহাস', nameEn: 'History of Bengal' }
    - { id: gk-03, name: 'ভাষা আন্দোলন ও মুক্তিযুদ্ধ', nameEn: 'Language Movement and Liberation War' }
    - { id: gk-04, name: 'বাংলাদেশের সংস্কৃতি ও ঐতিহ্য', nameEn: 'Culture and Heritage of Bangladesh' }
    - { id: gk-05, name: 'বিশ্বের ভূগোল', nameEn: 'World Geography' }
    - { id: gk-06, name: 'আন্তর্জাতিক সংস্থা', nameEn: 'International Organisations' }
    - { id: gk-07, name: 'বিশ্বের ইতিহাস ও সভ্যতা', nameEn: 'World History and Civilisations' }
    - { id: gk-08, name: 'দৈনন্দিন বিজ্ঞান ও আবিষ্কার', nameEn: 'Everyday Science and Discoveries' }
- id: ict
  name: তথ্য ও যোগাযোগ প্রযুক্তি
  nameEn: ICT
  chapters:
    - { id: ict-01, name: 'সংখ্যা পদ্ধতি ও ডিজিটাল ডিভাইস', nameEn: 'Number Systems and Digital Devices' }
    - { id: ict-02, name: 'নেটওয়ার্ক, ওয়েব ও প্রোগ্রামিং', nameEn: 'Networks, Web and Programming' }
- id: accounting
  name: হিসাববিজ্ঞান
  nameEn: Accounting
  chapters:
    - { id: acc-01, name: 'হিসাব সমীকরণ, জাবেদা ও রেওয়ামিল', nameEn: 'Accounting Equation, Journal and Trial Balance' }
    - { id: acc-02, name: 'আর্থিক বিবরণী ও অবচয়', nameEn: 'Financial Statements and Depreciation' }
- id: business
  name: ব্যবসায় সংগঠন ও ব্যবস্থাপনা
  nameEn: Business Organisation
  chapters:
    - { id: bus-01, name: 'ব্যবসায়ের ধারণা ও সংগঠন', nameEn: 'Business and Its Forms' }
    - { id: bus-02, name: 'ব্যবস্থাপনার নীতি ও কার্যাবলি', nameEn: 'Principles and Functions of Management' }
