- id: bus-01-01
  difficulty: easy
  text: 'ব্যবসায়ের প্রধান অর্থনৈতিক উদ্দেশ্য কী?'
  options: ['দান করা', 'জনমত গঠন', 'মুনাফা অর্জন', 'কর প্রদান']
  answer: C
  explanation: 'মুনাফার উদ্দেশ্যই ব্যবসায়কে দাতব্য কাজ থেকে আলাদা করে।'
  en:
    text: 'What is the main economic aim of a business?'
    options: ['Giving charity', 'Shaping opinion', 'Earning profit', 'Paying tax']
    explanation: 'The profit motive is what sets business apart from charity.'

- id: bus-01-02
  difficulty: easy
  text: 'একমালিকানা ব্যবসায়ের বড় অসুবিধা কোনটি?'
  options: ['অসীম দায়', 'ধীর সিদ্ধান্ত', 'জটিল গঠন', 'গোপনীয়তার অভাব']
  answer: A
  explanation: 'ব্যবসায়ের দেনার জন্য মালিকের ব্যক্তিগত সম্পত্তিও দায়ী থাকে।'
  en:
    text: 'Which is a major drawback of sole proprietorship?'
    options: ['Unlimited liability', 'Slow decisions', 'Complex formation', 'Lack of secrecy']
    explanation: 'The owner’s personal property answers for the debts of the business.'

- id: bus-01-03
  difficulty: easy
  text: 'অংশীদারি ব্যবসায়ের মূল ভিত্তি কী?'
  options: ['চুক্তি', 'উত্তরাধিকার', 'সমান মূলধন', 'নিবন্ধন']
  answer: A
  explanation: 'অংশীদারি সম্পর্ক জন্মায় লিখিত বা মৌখিক চুক্তি থেকে, জন্মসূত্রে নয়।'
  en:
    text: 'What is the basis of a partnership?'
    options: ['A contract', 'Inheritance', 'Equal capital', 'Registration']
    explanation: 'Partnership arises from a written or oral agreement, not from birth.'

- id: bus-01-04
  difficulty: easy
  text: 'বাংলাদেশে প্রচলিত কোম্পানি আইন কোন সালের?'
  options: ['২০০১', '১৯৯৪', '১৯৩২', '১৮৭২']
  answer: B
  explanation: 'কোম্পানি আইন ১৯৯৪ সালের; অংশীদারি আইন ১৯৩২, সমবায় সমিতি আইন ২০০১ ও চুক্তি আইন ১৮৭২ সালের।'
  en:
    text: 'Of which year is Bangladesh’s Companies Act?'
    options: ['2001', '1994', '1932', '1872']
    explanation: 'The Companies Act is of 1994; the Partnership Act is of 1932, the Co-operative Societies Act of 2001 and the Contract Act of 1872.'

- id: bus-01-05
  difficulty: medium
  text: 'সমবায় সমিতিতে একজন সদস্যের ভোট কীভাবে ঠিক হয়?'
  options: ['শেয়ারপিছু এক ভোট', 'মাথাপিছু এক ভোট', 'সঞ্চয়ের অনুপাতে', 'কেনাকাটার অনুপাতে']
  answer: B
  explanation: 'সমবায় গণতন্ত্র ও সাম্যের নীতিতে চলে, তাই মূলধন বেশি হলেও ভোট বাড়ে না।'
  en:
    text: 'How are a co-operative member’s votes decided?'
    options: ['One vote per share', 'One vote per member', 'In proportion to savings', 'In proportion to purchases']
    explanation: 'A co-operative runs on democracy and equality, so more capital brings no more votes.'

- id: bus-01-06
  difficulty: medium
  text: 'বাংলাদেশে পাবলিক লিমিটেড কোম্পানি গঠনে কমপক্ষে কতজন সদস্য লাগে?'
  options: ['২০', '৩', '২', '৭']
  answer: D
  explanation: 'পাবলিক কোম্পানিতে অন্তত সাতজন সদস্য লাগে; তিন হলো এর ন্যূনতম পরিচালক সংখ্যা।'
  en:
    text: 'At least how many members are needed to form a public limited company in Bangladesh?'
    options: ['20', '3', '2', '7']
    explanation: 'A public company needs seven members; three is its minimum number of directors.'

- id: bus-01-07
  difficulty: medium
  text: |-
    কোম্পানির বৈশিষ্ট্য হলো—
    i. কৃত্রিম ব্যক্তিসত্তা
    ii. সদস্যের মৃত্যুতে বিলোপ
    iii. চিরন্তন অস্তিত্ব
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: B
  explanation: 'কোম্পানি সদস্যদের থেকে আলাদা আইনগত সত্তা, তাই সদস্য বদলালেও টিকে থাকে।'
  en:
    text: |-
      A company has:
      i. artificial legal personality
      ii. dissolution on a member’s death
      iii. perpetual succession
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'A company is legally separate from its members and outlives them.'

- id: bus-01-08
  difficulty: medium
  text: 'যিনি মূলধন দেন ও লাভ-ক্ষতির ভাগ নেন কিন্তু পরিচালনায় থাকেন না, তিনি কেমন অংশীদার?'
  options: ['আচরণে অনুমিত', 'নামমাত্র', 'ঘুমন্ত', 'কর্মী']
  answer: C
  explanation: 'ঘুমন্ত অংশীদার শুধু পরিচালনায় নিষ্ক্রিয়; নামমাত্র অংশীদার মূলধনই দেন না।'
  en:
    text: 'Which partner puts in capital and shares profit and loss, but does not manage?'
    options: ['By estoppel', 'Nominal', 'Sleeping', 'Working']
    explanation: 'A sleeping partner is inactive only in management; a nominal partner gives no capital at all.'

- id: bus-01-09
  difficulty: medium
  text: 'বিদেশ থেকে পণ্য এনে অন্য দেশে বিক্রি করাকে কী বলে?'
  options: ['পাইকারি ব্যবসায়', 'খুচরা ব্যবসায়', 'অভ্যন্তরীণ বাণিজ্য', 'পুনঃরপ্তানি']
  answer: D
  explanation: 'এতে একই পণ্য আগে আমদানি ও পরে রপ্তানি হয়।'
  en:
    text: 'What is importing goods in order to sell them to another country called?'
    options: ['Wholesaling', 'Retailing', 'Home trade', 'Re-export']
    explanation: 'The same goods are first imported and then exported.'

- id: bus-01-10
  difficulty: medium
  text: 'নতুন আবিষ্কারের ওপর একচেটিয়া অধিকার দেয় কোনটি?'
  options: ['পেটেন্ট', 'ট্রেডমার্ক', 'কপিরাইট', 'ট্রেড লাইসেন্স']
  answer: A
  explanation: 'পেটেন্ট আবিষ্কার রক্ষা করে; ট্রেডমার্ক পণ্যের চিহ্ন আর কপিরাইট সৃজনশীল রচনা রক্ষা করে।'
  en:
    text: 'Which gives an exclusive right over a new invention?'
    options: ['Patent', 'Trademark', 'Copyright', 'Trade licence']
    explanation: 'Patents protect inventions, trademarks protect brand signs, and copyright protects creative works.'

- id: bus-01-11
  difficulty: hard
  text: 'দুই অংশীদারের মূলধন ৩ লাখ ও ১ লাখ টাকা। চুক্তিতে মুনাফা বণ্টনের কথা নেই। ৮০,০০০ টাকা মুনাফায় প্রথমজন কত পাবেন?'
  options: ['২০,০০০ টাকা', '৬০,০০০ টাকা', '৪০,০০০ টাকা', '৪৮,০০০ টাকা']
  answer: C
  explanation: 'চুক্তিতে কিছু না থাকলে অংশীদারি আইনে মুনাফা সমান ভাগ হয়, মূলধন যাই হোক।'
  detail: '৮০,০০০ ÷ ২ = ৪০,০০০'
  en:
    text: 'Two partners put in Tk 3 lakh and Tk 1 lakh. Their agreement is silent on profit. What does the first get from a profit of Tk 80,000?'
    options: ['Tk 20,000', 'Tk 60,000', 'Tk 40,000', 'Tk 48,000']
    explanation: 'Where the agreement is silent, the Partnership Act shares profit equally, whatever the capital.'
    detail: '80,000 ÷ 2 = 40,000'

- id: bus-01-12
  difficulty: hard
  text: 'একজন শেয়ারহোল্ডারের ১০০ টাকার ৫০০টি শেয়ারে শেয়ারপ্রতি ৭০ টাকা পরিশোধিত। শেয়ার দ্বারা সীমিত কোম্পানিটি বিলুপ্ত হলে তাঁকে আর সর্বোচ্চ কত দিতে হবে?'
  options: ['৮৫,০০০ টাকা', '৫০,০০০ টাকা', '৩৫,০০০ টাকা', '১৫,০০০ টাকা']
  answer: D
  explanation: 'সীমিত দায় মানে শেয়ারের অপরিশোধিত অংশ পর্যন্তই দায়।'
  detail: |-
    ১০০ − ৭০ = ৩০
    ৫০০ × ৩০ = ১৫,০০০
  en:
    text: 'A member holds 500 shares of Tk 100, each Tk 70 paid, in a company limited by shares. At most how much more is due on winding up?'
    options: ['Tk 85,000', 'Tk 50,000', 'Tk 35,000', 'Tk 15,000']
    explanation: 'Limited liability reaches only the unpaid part of the shares.'
    detail: |-
      100 − 70 = 30
      500 × 30 = 15,000
