- id: bio2-12-01
  difficulty: easy
  text: 'প্রাণীর আচরণ নিয়ে বিজ্ঞানের শাখা কোনটি?'
  options: ['ইকোলজি', 'এন্টোমোলজি', 'ইথোলজি', 'এমব্রায়োলজি']
  answer: C
  explanation: 'গ্রিক ইথোস মানে স্বভাব বা অভ্যাস।'
  en:
    text: 'Which science studies animal behaviour?'
    options: ['Ecology', 'Entomology', 'Ethology', 'Embryology']
    explanation: 'The Greek ethos means character or habit.'

- id: bio2-12-02
  difficulty: easy
  text: 'কোনটি সহজাত আচরণ?'
  options: ['মাকড়সার জাল বোনা', 'ডাক শুনে কুকুরের আসা', 'বানরের খেলা দেখানো', 'টিয়ার কথা বলা']
  answer: A
  explanation: 'মাকড়সা কারও কাছে না শিখে প্রথমবারেই নিজ প্রজাতির নকশায় জাল বোনে।'
  en:
    text: 'Which behaviour is innate?'
    options: ['A spider spinning a web', 'A dog coming when called', 'A monkey doing tricks', 'A parrot copying words']
    explanation: 'A spider spins its species’ pattern the first time, with no teaching.'

- id: bio2-12-03
  difficulty: easy
  text: 'মৌমাছির নাচের অর্থ উদ্ঘাটন করেন কে?'
  options: ['ইভান প্যাভলভ', 'কার্ল ফন ফ্রিশ', 'কনরাড লরেঞ্জ', 'নিকো টিনবার্গেন']
  answer: B
  explanation: 'ফন ফ্রিশ দেখান যে কর্মী মৌমাছি নেচে খাদ্যের দিক ও দূরত্ব জানায়।'
  en:
    text: 'Who worked out the meaning of the honeybee’s dance?'
    options: ['Ivan Pavlov', 'Karl von Frisch', 'Konrad Lorenz', 'Niko Tinbergen']
    explanation: 'Von Frisch showed that workers dance to tell the direction and distance of food.'

- id: bio2-12-04
  difficulty: easy
  text: 'পুরো লার্ভা দশায় কোন খাদ্য পেলে স্ত্রী লার্ভা রানি মৌমাছি হয়?'
  options: ['পরাগরেণু', 'ফুলের মকরন্দ', 'রয়্যাল জেলি', 'মধু']
  answer: C
  explanation: 'রানি ও কর্মী দুটিই নিষিক্ত ডিম থেকে হয়; পার্থক্য গড়ে লার্ভার খাদ্য।'
  en:
    text: 'Which food, given throughout, makes a female bee larva a queen?'
    options: ['Pollen grains', 'Flower nectar', 'Royal jelly', 'Honey']
    explanation: 'Queens and workers both come from fertilised eggs; the larva’s diet makes the difference.'

- id: bio2-12-05
  difficulty: medium
  text: 'প্যাভলভের পরীক্ষায় সাপেক্ষ উদ্দীপক কোনটি?'
  options: ['ঘণ্টার শব্দ', 'কুকুরের ক্ষুধা', 'মাংসের স্বাদ', 'লালা ক্ষরণ']
  answer: A
  explanation: 'শব্দে আগে লালা ঝরত না; খাদ্যের সঙ্গে বারবার যুক্ত হয়েই এটি সাড়া জাগাতে শুরু করে।'
  en:
    text: 'What was the conditioned stimulus in Pavlov’s experiment?'
    options: ['The bell', 'The dog’s hunger', 'The taste of meat', 'Salivation']
    explanation: 'The sound drew no saliva until it had been paired again and again with food.'

- id: bio2-12-06
  difficulty: medium
  text: 'তিন-কাঁটা স্টিকলব্যাক মাছে বাসা বানায় ও ডিম পাহারা দেয় কে?'
  options: ['দুজনে মিলে', 'কেবল পুরুষ', 'আগের পোনারা', 'কেবল স্ত্রী']
  answer: B
  explanation: 'স্ত্রী ডিম পেড়ে চলে যায়; পুরুষ পাহারা দেয় ও পাখনা নেড়ে ডিমে অক্সিজেন জোগায়।'
  en:
    text: 'In the three-spined stickleback, which builds the nest and guards the eggs?'
    options: ['Both parents', 'The male alone', 'Older offspring', 'The female alone']
    explanation: 'The female lays and leaves; the male guards the eggs and fans oxygen over them.'

- id: bio2-12-07
  difficulty: medium
  text: 'মৌমাছির ওয়াগল নাচে খাদ্যের দিক বোঝানো হয় কীসের সাপেক্ষে?'
  options: ['বাতাসের গতিপথ', 'চাকের প্রবেশপথ', 'রানির অবস্থান', 'সূর্যের অবস্থান']
  answer: D
  explanation: 'উল্লম্ব রেখার সঙ্গে নাচের কোণটিই সূর্যের দিক ও খাদ্যের দিকের মাঝের কোণ।'
  en:
    text: 'A bee’s waggle dance gives the direction of food relative to what?'
    options: ['The wind’s direction', 'The hive’s entrance', 'The queen’s position', 'The sun’s position']
    explanation: 'The dance’s angle from the vertical equals the angle between the sun and the food.'

- id: bio2-12-08
  difficulty: medium
  text: |-
    কর্মী মৌমাছি:
    i. হ্যাপ্লয়েড
    ii. সাধারণত বন্ধ্যা স্ত্রী
    iii. মোম ক্ষরণ করে
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: C
  explanation: 'কর্মী নিষিক্ত ডিম থেকে হয়, তাই ডিপ্লয়েড; হ্যাপ্লয়েড হলো পুরুষ মৌমাছি।'
  en:
    text: |-
      A worker bee:
      i. Is haploid
      ii. Is normally a sterile female
      iii. Secretes wax
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Workers come from fertilised eggs and are diploid; it is drones that are haploid.'

- id: bio2-12-09
  difficulty: medium
  text: 'ইলিশ ডিম ছাড়তে সাগর থেকে নদীতে আসে। এটি কোন ধরনের পরিযান?'
  options: ['ক্যাটাড্রোমাস', 'পোটামোড্রোমাস', 'অ্যানাড্রোমাস', 'ওশেনোড্রোমাস']
  answer: C
  explanation: 'অ্যানা মানে ওপরে: মাছ উজানে মিঠাপানিতে ওঠে। উল্টোটি ক্যাটাড্রোমাস।'
  en:
    text: 'Hilsa swim from the sea into rivers to spawn. What kind of migration is this?'
    options: ['Catadromous', 'Potamodromous', 'Anadromous', 'Oceanodromous']
    explanation: 'Ana means up: the fish go upstream into fresh water. The reverse is catadromous.'

- id: bio2-12-10
  difficulty: hard
  text: 'রানি মৌমাছির দেহকোষে 32টি ক্রোমোসোম। পুরুষ মৌমাছির শুক্রাণুতে কয়টি থাকে?'
  options: ['8', '16', '32', '64']
  answer: B
  explanation: 'পুরুষ নিজেই হ্যাপ্লয়েড, তাই শুক্রাণু তৈরিতে সংখ্যা আর অর্ধেক হয় না।'
  detail: |-
    অনিষিক্ত ডিম: 32 ÷ 2 = 16
    পুরুষ: 16
    শুক্রাণু: 16
  en:
    text: 'A queen bee’s body cells have 32 chromosomes. How many are in a drone’s sperm?'
    explanation: 'A drone is already haploid, so the number is not halved again in its sperm.'
    detail: |-
      Unfertilised egg: 32 ÷ 2 = 16
      Drone: 16
      Sperm: 16

- id: bio2-12-11
  difficulty: hard
  text: 'পুরুষ স্টিকলব্যাক লাল পেটের বেঢপ মডেলকে আক্রমণ করে, কিন্তু লাল রংহীন নিখুঁত মডেলকে করে না। এতে কী বোঝা যায়?'
  options: ['লাল রংই সংকেত উদ্দীপক', 'আক্রমণে উদ্দীপক লাগে না', 'দেহের আকৃতিই সংকেত উদ্দীপক', 'গন্ধই সংকেত উদ্দীপক']
  answer: A
  explanation: 'নির্ধারিত ক্রিয়াধারা পুরো বস্তু দেখে নয়, একটি নির্দিষ্ট সংকেতে চালু হয়।'
  detail: |-
    আকৃতি ঠিক, লাল নেই → আক্রমণ নেই
    আকৃতি ভুল, লাল আছে → আক্রমণ
  en:
    text: 'A male stickleback attacks a crude red-bellied model but not a lifelike one without red. What does this show?'
    options: ['Red is the sign stimulus', 'Attack needs no stimulus', 'Shape is the sign stimulus', 'Smell is the sign stimulus']
    explanation: 'A fixed action pattern is released by one cue, not by the whole object.'
    detail: |-
      Right shape, no red → no attack
      Wrong shape, red → attack
