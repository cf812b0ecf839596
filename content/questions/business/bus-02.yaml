- id: bus-02-01
  difficulty: easy
  text: 'বৈজ্ঞানিক ব্যবস্থাপনার জনক কে?'
  options: ['এলটন মেয়ো', 'হেনরি ফেয়ল', 'এফ. ডব্লিউ. টেলর', 'আব্রাহাম মাসলো']
  answer: C
  explanation: 'টেলর সময় নিরীক্ষা করে প্রতিটি কাজের সেরা পদ্ধতি ঠিক করার ধারণা দেন।'
  en:
    text: 'Who is called the father of scientific management?'
    options: ['Elton Mayo', 'Henri Fayol', 'F. W. Taylor', 'Abraham Maslow']
    explanation: 'Taylor used time study to find the best way to do each job.'

- id: bus-02-02
  difficulty: easy
  text: 'হেনরি ফেয়ল ব্যবস্থাপনার কয়টি নীতি দেন?'
  options: ['১২', '১০', '১৬', '১৪']
  answer: D
  explanation: 'কার্যবিভাগ থেকে একতাই বল পর্যন্ত তাঁর নীতি চৌদ্দটি।'
  en:
    text: 'How many principles of management did Henri Fayol set out?'
    options: ['12', '10', '16', '14']
    explanation: 'His fourteen run from division of work to esprit de corps.'

- id: bus-02-03
  difficulty: easy
  text: 'ফোরম্যান ব্যবস্থাপনার কোন স্তরে কাজ করেন?'
  options: ['মধ্য স্তর', 'পরিচালনা পর্ষদ', 'নিম্ন স্তর', 'উচ্চ স্তর']
  answer: C
  explanation: 'তিনি সরাসরি শ্রমিকদের কাজ তদারক করেন।'
  en:
    text: 'At which level of management is a foreman?'
    options: ['Middle', 'Board', 'First-line', 'Top']
    explanation: 'A foreman supervises the workers directly.'

- id: bus-02-04
  difficulty: easy
  text: 'কোনটি অনার্থিক প্রেষণা?'
  options: ['কাজের স্বীকৃতি', 'মুনাফার অংশ', 'উৎসব বোনাস', 'বাড়িভাড়া ভাতা']
  answer: A
  explanation: 'স্বীকৃতি টাকা ছাড়াই কর্মীর সম্মানের চাহিদা মেটায়।'
  en:
    text: 'Which is a non-financial incentive?'
    options: ['Recognition', 'Profit share', 'Festival bonus', 'Housing allowance']
    explanation: 'Recognition meets the need for esteem without money.'

- id: bus-02-05
  difficulty: medium
  text: 'মাসলোর চাহিদা সোপানে নিরাপত্তার ঠিক ওপরে কোন চাহিদা?'
  options: ['আত্মতৃপ্তি বা সম্মান', 'আত্মপ্রতিষ্ঠা', 'জৈবিক', 'সামাজিক']
  answer: D
  explanation: 'ক্রমটি হলো জৈবিক, নিরাপত্তা, সামাজিক, সম্মান ও আত্মপ্রতিষ্ঠা।'
  en:
    text: 'In Maslow’s hierarchy, which need is just above safety?'
    options: ['Esteem', 'Self-actualisation', 'Physiological', 'Social']
    explanation: 'The order is physiological, safety, social, esteem and self-actualisation.'

- id: bus-02-06
  difficulty: medium
  text: 'হার্জবার্গের তত্ত্বে কোনটি রক্ষণাবেক্ষণমূলক (হাইজিন) উপাদান?'
  options: ['কাজের স্বীকৃতি', 'কর্মপরিবেশ', 'সাফল্য অর্জন', 'দায়িত্ব বৃদ্ধি']
  answer: B
  explanation: 'ভালো কর্মপরিবেশ অসন্তুষ্টি ঠেকায়, কিন্তু নিজে উৎসাহ জাগায় না।'
  en:
    text: 'Which is a hygiene factor in Herzberg’s theory?'
    options: ['Recognition', 'Working conditions', 'Achievement', 'Greater responsibility']
    explanation: 'Good conditions prevent dissatisfaction but do not themselves motivate.'

- id: bus-02-07
  difficulty: medium
  text: |-
    ম্যাকগ্রেগরের Y তত্ত্ব অনুসারে কর্মীরা—
    i. কাজ এড়াতে চায়
    ii. দায়িত্ব নিতে আগ্রহী
    iii. আত্মনিয়ন্ত্রণে সক্ষম
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: C
  explanation: 'Y তত্ত্ব কর্মীকে ইতিবাচকভাবে দেখে; কাজ এড়ানোর ধারণা X তত্ত্বের।'
  en:
    text: |-
      Under McGregor’s Theory Y, workers:
      i. try to avoid work
      ii. seek responsibility
      iii. can direct themselves
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Theory Y takes a positive view; avoiding work is the assumption of Theory X.'

- id: bus-02-08
  difficulty: medium
  text: 'যে নেতা কর্মীদের সাথে আলোচনা করে সিদ্ধান্ত নেন, তাঁর নেতৃত্ব কেমন?'
  options: ['লাগামহীন', 'গণতান্ত্রিক', 'পিতৃসুলভ', 'স্বৈরতান্ত্রিক']
  answer: B
  explanation: 'গণতান্ত্রিক নেতা মতামত নেন, তবে লাগামহীন নেতার মতো সিদ্ধান্ত ছেড়ে দেন না।'
  en:
    text: 'What style has a leader who decides after consulting the staff?'
    options: ['Laissez-faire', 'Democratic', 'Paternalistic', 'Autocratic']
    explanation: 'A democratic leader seeks views but, unlike a laissez-faire one, does not hand over the decision.'

- id: bus-02-09
  difficulty: medium
  text: 'কোনটি একার্থক (একবার ব্যবহার্য) পরিকল্পনা?'
  options: ['প্রকল্প', 'নীতি', 'কার্যপ্রণালি', 'বিধি']
  answer: A
  explanation: 'প্রকল্পের উদ্দেশ্য পূরণ হলেই তা শেষ; নীতি, প্রণালি ও বিধি বারবার চলে।'
  en:
    text: 'Which is a single-use plan?'
    options: ['A project', 'A policy', 'A procedure', 'A rule']
    explanation: 'A project ends when its aim is met; policies, procedures and rules apply again and again.'

- id: bus-02-10
  difficulty: medium
  text: 'নিয়ন্ত্রণ প্রক্রিয়ার প্রথম ধাপ কোনটি?'
  options: ['সংশোধনমূলক ব্যবস্থা', 'কার্যফল পরিমাপ', 'বিচ্যুতির কারণ নির্ণয়', 'আদর্শমান নির্ধারণ']
  answer: D
  explanation: 'মান ঠিক না থাকলে কাজের ফল কিছুর সাথে তুলনা করা যায় না।'
  en:
    text: 'What is the first step of the control process?'
    options: ['Correcting faults', 'Measuring results', 'Explaining deviations', 'Setting standards']
    explanation: 'Without a standard there is nothing to compare results with.'

- id: bus-02-11
  difficulty: hard
  text: 'একজন প্রকৌশলী একই সাথে বিভাগীয় প্রধান ও প্রকল্প ব্যবস্থাপকের কাছে জবাবদিহি করেন। এটি কোন সংগঠন কাঠামো?'
  options: ['মেট্রিক্স', 'সরলরৈখিক', 'কমিটি', 'সরলরৈখিক ও পদস্থ কর্মী']
  answer: A
  explanation: 'মেট্রিক্স সংগঠনে কার্যভিত্তিক ও প্রকল্পভিত্তিক কর্তৃত্ব একসাথে চলে।'
  detail: |-
    বিভাগীয় প্রধান: কার্যভিত্তিক কর্তৃত্ব
    প্রকল্প ব্যবস্থাপক: প্রকল্পভিত্তিক কর্তৃত্ব
    পদস্থ কর্মী শুধু পরামর্শ দেন, আদেশ নয়।
  en:
    text: 'An engineer reports both to a department head and to a project manager. Which structure is this?'
    options: ['Matrix', 'Line', 'Committee', 'Line and staff']
    explanation: 'A matrix runs functional and project authority together.'
    detail: |-
      Department head: functional authority
      Project manager: project authority
      Staff officers only advise, and do not command.

- id: bus-02-12
  difficulty: hard
  text: 'একটি প্রতিষ্ঠানে ৬৪ জন শ্রমিক। প্রত্যেক ব্যবস্থাপকের সরাসরি অধীনে ঠিক ৪ জন থাকলে প্রধানসহ ব্যবস্থাপক কতজন?'
  options: ['২০', '২১', '১৬', '১৭']
  answer: B
  explanation: 'তত্ত্বাবধান পরিসর ৪ হলে প্রতিটি স্তরে নিচের স্তরের চার ভাগের এক ভাগ লোক লাগে।'
  detail: |-
    ৬৪ → ১৬ → ৪ → ১
    ১৬ + ৪ + ১ = ২১
  en:
    text: 'A firm has 64 workers, and each manager has exactly 4 direct reports. How many managers are there, the chief included?'
    options: ['20', '21', '16', '17']
    explanation: 'With a span of 4, each level needs a quarter as many people as the one below.'
    detail: |-
      64 → 16 → 4 → 1
      16 + 4 + 1 = 21
