- id: acc-01-01
  difficulty: easy
  text: 'ধারে আসবাবপত্র কিনলে হিসাব সমীকরণে কী ঘটে?'
  options: ['সম্পদ ও স্বত্ব বাড়ে', 'দায় বাড়ে, স্বত্ব কমে', 'সম্পদ ও দায় বাড়ে', 'সম্পদ ও দায় কমে']
  answer: C
  explanation: 'আসবাবপত্র সম্পদ, আর না দেওয়া মূল্য দায়; দুই পাশ সমান বাড়ে।'
  en:
    text: 'What does buying furniture on credit do to the accounting equation?'
    options: ['Assets and equity rise', 'Liabilities rise, equity falls', 'Assets and liabilities rise', 'Assets and liabilities fall']
    explanation: 'The furniture is an asset and its unpaid price a liability, so both sides rise equally.'

- id: acc-01-02
  difficulty: easy
  text: 'লেনদেন প্রথম কোথায় তারিখ অনুসারে লেখা হয়?'
  options: ['কার্যপত্র', 'রেওয়ামিল', 'জাবেদা', 'খতিয়ান']
  answer: C
  explanation: 'জাবেদা হিসাবের প্রাথমিক বই; সেখান থেকে খতিয়ানে তোলা হয়।'
  en:
    text: 'Where are transactions first recorded in date order?'
    options: ['Worksheet', 'Trial balance', 'Journal', 'Ledger']
    explanation: 'The journal is the book of first entry, from which the ledger is posted.'

- id: acc-01-03
  difficulty: easy
  text: 'কোনটি লেনদেন নয়?'
  options: ['আগুনে গুদামের পণ্য নষ্ট হওয়া', 'পণ্য কেনার ফরমায়েশ দেওয়া', 'ধারে পণ্য বিক্রয় করা', 'যন্ত্রপাতির অবচয় ধরা']
  answer: B
  explanation: 'শুধু ফরমায়েশে সম্পদ, দায় বা স্বত্ব বদলায় না।'
  en:
    text: 'Which is not a transaction?'
    options: ['Losing stored goods in a fire', 'Placing an order for goods', 'Selling goods on credit', 'Depreciating a machine']
    explanation: 'An order alone changes no asset, liability or equity.'

- id: acc-01-04
  difficulty: easy
  text: 'রেওয়ামিল তৈরির প্রধান উদ্দেশ্য কী?'
  options: ['গাণিতিক শুদ্ধতা যাচাই', 'নগদ প্রবাহ নির্ণয়', 'সম্পদের বাজারমূল্য যাচাই', 'নিট মুনাফা নির্ণয়']
  answer: A
  explanation: 'প্রতি লেনদেনে ডেবিট ও ক্রেডিট সমান, তাই জেরগুলোর দুই যোগফল মেলার কথা।'
  en:
    text: 'What is the main purpose of a trial balance?'
    options: ['To check arithmetic', 'To find cash flow', 'To value the assets', 'To find net profit']
    explanation: 'Every entry has equal debits and credits, so the two totals should agree.'

- id: acc-01-05
  difficulty: medium
  text: 'কালান্তিক মজুদ পদ্ধতিতে মালিক নিজের জন্য পণ্য নিলে কোন হিসাব ক্রেডিট হয়?'
  options: ['মূলধন', 'ক্রয়', 'উত্তোলন', 'নগদান']
  answer: B
  explanation: 'বিক্রয়ের জন্য কেনা পণ্য কমে, তাই ক্রয়মূল্যে উত্তোলন ডেবিট ও ক্রয় ক্রেডিট।'
  en:
    text: 'Under the periodic system, which account is credited when the owner takes goods for personal use?'
    options: ['Capital', 'Purchases', 'Drawings', 'Cash']
    explanation: 'Goods bought for sale are reduced, so Drawings is debited and Purchases credited at cost.'

- id: acc-01-06
  difficulty: medium
  text: 'যন্ত্র সংস্থাপনের মজুরি ‘মজুরি হিসাবে’ ডেবিট করা কোন ধরনের ভুল?'
  options: ['যোগফলের ভুল', 'পরিপূরক ভুল', 'বাদ পড়ার ভুল', 'নীতির ভুল']
  answer: D
  explanation: 'মূলধন জাতীয় ব্যয়কে মুনাফা জাতীয় ধরা হয়েছে; ডেবিট হওয়ার কথা যন্ত্রপাতি।'
  en:
    text: 'Debiting a machine’s installation wages to Wages is what kind of error?'
    options: ['Casting error', 'Compensating error', 'Error of omission', 'Error of principle']
    explanation: 'Capital expenditure was treated as revenue expenditure; Machinery should be debited.'

- id: acc-01-07
  difficulty: medium
  text: |-
    রেওয়ামিলে ধরা পড়ে না—
    i. পুরো লেনদেন বাদ পড়লে
    ii. একই জাবেদা দুবার খতিয়ানভুক্ত হলে
    iii. শুধু ডেবিট দিক খতিয়ানভুক্ত হলে
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: A
  explanation: 'যে ভুলে দুই দিক সমান বদলায় তা ধরা পড়ে না; এক দিক বাদ গেলে যোগফল মেলে না।'
  en:
    text: |-
      A trial balance does not reveal:
      i. a transaction left out wholly
      ii. a whole entry posted twice
      iii. only the debit being posted
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Errors that move both sides equally stay hidden; a one-sided posting unbalances the totals.'

- id: acc-01-08
  difficulty: medium
  text: 'কোনটি নগদান বইয়ে কন্ট্রা দাখিলা?'
  options: ['মালিকের নগদ উত্তোলন', 'নগদে পণ্য বিক্রয়', 'অফিসের নগদ ব্যাংকে জমা', 'চেকে দোকান ভাড়া প্রদান']
  answer: C
  explanation: 'নগদ ও ব্যাংক দুটি হিসাবই নগদান বইয়ে থাকে, তাই দাখিলাটি বইয়ের দুই দিকেই বসে।'
  en:
    text: 'Which is a contra entry in the cash book?'
    options: ['Cash drawn by the owner', 'Selling goods for cash', 'Banking office cash', 'Paying rent by cheque']
    explanation: 'Both Cash and Bank are in the cash book, so the entry appears on both its sides.'

- id: acc-01-09
  difficulty: medium
  text: 'মালিকের মূলধনকে ব্যবসায়ের কাছে তাঁর দাবি ধরা হয় কোন ধারণায়?'
  options: ['হিসাবকাল', 'চলমান প্রতিষ্ঠান', 'ব্যবসায়িক সত্তা', 'রক্ষণশীলতা']
  answer: C
  explanation: 'হিসাবের দৃষ্টিতে ব্যবসায় ও মালিক আলাদা সত্তা।'
  en:
    text: 'Which concept treats capital as the owner’s claim on the business?'
    options: ['Accounting period', 'Going concern', 'Business entity', 'Conservatism']
    explanation: 'For accounting, the business and its owner are separate.'

- id: acc-01-10
  difficulty: medium
  text: 'ধারে কেনা পণ্য ফেরত পাঠানোর সময় ক্রেতা কোন দলিল তৈরি করেন?'
  options: ['বিক্রয় চালান', 'ক্রেডিট নোট', 'ডেবিট নোট', 'ক্যাশ মেমো']
  answer: C
  explanation: 'ক্রেতা এতে জানান যে বিক্রেতার হিসাব ডেবিট করা হয়েছে।'
  en:
    text: 'Which document does a buyer prepare when returning goods bought on credit?'
    options: ['Sales invoice', 'Credit note', 'Debit note', 'Cash memo']
    explanation: 'It tells the seller that the seller’s account has been debited.'

- id: acc-01-11
  difficulty: hard
  text: '৩,৬০০ টাকার ক্রয় ফেরত ভুলে বিক্রয় ফেরত হিসাবের ডেবিটে বসেছে; পাওনাদার হিসাব ঠিক আছে। রেওয়ামিলে কী হবে?'
  options: ['ডেবিট ৭,২০০ টাকা বেশি', 'দুই দিক সমান থাকবে', 'ক্রেডিট ৭,২০০ টাকা বেশি', 'ডেবিট ৩,৬০০ টাকা বেশি']
  answer: A
  explanation: 'কোনো অঙ্ক উল্টো দিকে বসলে পার্থক্য তার দ্বিগুণ হয়।'
  detail: |-
    ডেবিট ৩,৬০০ বেশি, ক্রেডিট ৩,৬০০ কম
    পার্থক্য ৭,২০০ টাকা
  en:
    text: 'Purchase returns of Tk 3,600 were debited to Sales Returns; the supplier’s account is right. What happens to the trial balance?'
    options: ['Debits exceed by Tk 7,200', 'The two sides agree', 'Credits exceed by Tk 7,200', 'Debits exceed by Tk 3,600']
    explanation: 'An amount on the wrong side makes a difference of twice that amount.'
    detail: |-
      Debits are 3,600 over and credits 3,600 short
      Difference: Tk 7,200

- id: acc-01-12
  difficulty: hard
  text: 'নগদান বইয়ে ব্যাংক জমা ৪০,০০০ টাকা। ইস্যুকৃত ৭,০০০ টাকার চেক উপস্থাপিত হয়নি, জমাকৃত ৪,০০০ টাকার চেক আদায় হয়নি। ব্যাংক বিবরণীর জের কত?'
  options: ['৫১,০০০ টাকা', '২৯,০০০ টাকা', '৩৭,০০০ টাকা', '৪৩,০০০ টাকা']
  answer: D
  explanation: 'ব্যাংক এখনো ইস্যুকৃত চেক বিয়োগ করেনি, জমাকৃত চেকও যোগ করেনি।'
  detail: '৪০,০০০ + ৭,০০০ − ৪,০০০ = ৪৩,০০০'
  en:
    text: 'The cash book shows Tk 40,000 at bank. Issued cheques of Tk 7,000 are unpresented and deposits of Tk 4,000 uncleared. What does the bank statement show?'
    options: ['Tk 51,000', 'Tk 29,000', 'Tk 37,000', 'Tk 43,000']
    explanation: 'The bank has neither deducted the issued cheques nor added the deposits.'
    detail: '40,000 + 7,000 − 4,000 = 43,000'
