- id: acc-02-01
  difficulty: easy
  text: 'কোন সম্পদের সাধারণত অবচয় ধরা হয় না?'
  options: ['জমি', 'মোটরগাড়ি', 'দালান', 'যন্ত্রপাতি']
  answer: A
  explanation: 'জমির ব্যবহারযোগ্য আয়ুষ্কাল সীমিত নয়।'
  en:
    text: 'Which asset is normally not depreciated?'
    options: ['Land', 'Vehicles', 'Buildings', 'Machinery']
    explanation: 'Land has no limited useful life.'

- id: acc-02-02
  difficulty: easy
  text: 'কোনটি চলতি সম্পদ?'
  options: ['অফিস সরঞ্জাম', 'সমাপনী মজুদ', 'দীর্ঘমেয়াদি বিনিয়োগ', 'ট্রেডমার্ক']
  answer: B
  explanation: 'মজুদ সাধারণত এক বছরের মধ্যেই বিক্রি হয়ে নগদে পরিণত হয়।'
  en:
    text: 'Which is a current asset?'
    options: ['Office equipment', 'Closing inventory', 'Long-term investments', 'A trademark']
    explanation: 'Inventory is normally sold and turned into cash within a year.'

- id: acc-02-03
  difficulty: easy
  text: 'নির্দিষ্ট তারিখের সম্পদ ও দায় দেখায় কোনটি?'
  options: ['মালিকানা স্বত্ব পরিবর্তনের বিবরণী', 'বিশদ আয় বিবরণী', 'নগদ প্রবাহ বিবরণী', 'আর্থিক অবস্থার বিবরণী']
  answer: D
  explanation: 'এটি একটি দিনের অবস্থা দেখায়; আয় বা নগদ প্রবাহের বিবরণী দেখায় একটি সময়কালের ঘটনা।'
  en:
    text: 'Which shows assets and liabilities on a given date?'
    options: ['Statement of changes in equity', 'Income statement', 'Cash flow statement', 'Balance sheet']
    explanation: 'It shows the position on one day, while income and cash flow statements cover a period.'

- id: acc-02-04
  difficulty: easy
  text: 'কোনটি মূলধন জাতীয় ব্যয়?'
  options: ['নতুন যন্ত্রের আমদানি শুল্ক', 'যন্ত্রের নিয়মিত মেরামত খরচ', 'কারখানার মাসিক বিদ্যুৎ বিল', 'গুদামের বার্ষিক বিমা খরচ']
  answer: A
  explanation: 'স্থায়ী সম্পদ ব্যবহারযোগ্য করতে যে খরচ হয় তা সম্পদের মূল্যে যোগ হয়।'
  en:
    text: 'Which is capital expenditure?'
    options: ['Import duty on a new machine', 'Routine repairs to a machine', 'The factory’s monthly power bill', 'The warehouse’s yearly insurance']
    explanation: 'What it costs to make a fixed asset ready for use is added to its cost.'

- id: acc-02-05
  difficulty: medium
  text: 'মজুদ পণ্য ক্রয়মূল্য ও নিট আদায়যোগ্য মূল্যের মধ্যে কমটিতে দেখানো হয় কোন নীতিতে?'
  options: ['পূর্ণ প্রকাশ', 'সামঞ্জস্যতা', 'রক্ষণশীলতা', 'ব্যবসায়িক সত্তা']
  answer: C
  explanation: 'সম্ভাব্য ক্ষতি আগেই ধরা হয়, সম্ভাব্য লাভ ধরা হয় না।'
  en:
    text: 'Which principle values inventory at the lower of cost and net realisable value?'
    options: ['Full disclosure', 'Consistency', 'Conservatism', 'Business entity']
    explanation: 'Likely losses are recognised early, and likely gains are not.'

- id: acc-02-06
  difficulty: medium
  text: 'সমাপনী মজুদ বেশি দেখালে ওই বছরে কী হয়?'
  options: ['মুনাফা বেশি, সম্পদ কম দেখায়', 'মুনাফা ও সম্পদ কম দেখায়', 'মুনাফা ও সম্পদ বেশি দেখায়', 'মুনাফা কম, সম্পদ বেশি দেখায়']
  answer: C
  explanation: 'বিক্রীত পণ্যের ব্যয় কম আসে বলে মুনাফা বাড়ে, আর মজুদ নিজেই সম্পদ।'
  en:
    text: 'What does overstating closing inventory do in that year?'
    options: ['Raises profit, lowers assets', 'Understates profit and assets', 'Overstates profit and assets', 'Lowers profit, raises assets']
    explanation: 'Cost of goods sold comes out too low, and inventory is itself an asset.'

- id: acc-02-07
  difficulty: medium
  text: |-
    অবচয়—
    i. একটি অনগদ ব্যয়
    ii. নিট মুনাফা কমায়
    iii. সম্পদের পুস্তকমূল্য কমায়
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: D
  explanation: 'অবচয় সম্পদের মূল্যকে তার আয়ুষ্কালে ব্যয় হিসেবে ভাগ করে; এতে নগদ বের হয় না।'
  en:
    text: |-
      Depreciation:
      i. is a non-cash expense
      ii. lowers net profit
      iii. lowers an asset’s book value
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'It spreads an asset’s cost over its life as an expense, with no cash paid out.'

- id: acc-02-08
  difficulty: medium
  text: '১ অক্টোবর এক বছরের বিমা ২৪,০০০ টাকা দেওয়া হলো। ৩১ ডিসেম্বর অগ্রিম বিমা কত?'
  options: ['১৮,০০০ টাকা', '৬,০০০ টাকা', '২০,০০০ টাকা', '১৬,০০০ টাকা']
  answer: A
  explanation: 'তিন মাস পার হয়েছে; বাকি নয় মাসের অংশ অগ্রিম।'
  detail: '২৪,০০০ × ৯ ÷ ১২ = ১৮,০০০'
  en:
    text: 'A year’s insurance of Tk 24,000 is paid on 1 October. How much is prepaid on 31 December?'
    options: ['Tk 18,000', 'Tk 6,000', 'Tk 20,000', 'Tk 16,000']
    explanation: 'Three months have passed, and the other nine are prepaid.'
    detail: '24,000 × 9 ÷ 12 = 18,000'

- id: acc-02-09
  difficulty: medium
  text: 'চলতি সম্পদ ৯০,০০০ টাকা, যার মধ্যে মজুদ ২৫,০০০ ও অগ্রিম খরচ ৫,০০০ টাকা। চলতি দায় ৩০,০০০ টাকা হলে তড়িৎ অনুপাত কত?'
  options: ['৩ : ১', '১ : ২', '৪ : ১', '২ : ১']
  answer: D
  explanation: 'মজুদ ও অগ্রিম খরচ দ্রুত নগদ হয় না, তাই বাদ যায়।'
  detail: |-
    ৯০,০০০ − ৩০,০০০ = ৬০,০০০
    ৬০,০০০ ÷ ৩০,০০০ = ২
  en:
    text: 'Current assets of Tk 90,000 include inventory of Tk 25,000 and prepayments of Tk 5,000. With current liabilities of Tk 30,000, what is the quick ratio?'
    options: ['3 : 1', '1 : 2', '4 : 1', '2 : 1']
    explanation: 'Inventory and prepayments cannot be turned to cash quickly, so they are left out.'
    detail: |-
      90,000 − 30,000 = 60,000
      60,000 ÷ 30,000 = 2

- id: acc-02-10
  difficulty: medium
  text: '৮০,০০০ টাকার যন্ত্রের পুঞ্জীভূত অবচয় ৫০,০০০ টাকা। এটি ২৪,০০০ টাকায় বিক্রি করলে ফল কী?'
  options: ['৬,০০০ টাকা লাভ', '৬,০০০ টাকা ক্ষতি', '৫৬,০০০ টাকা ক্ষতি', '২৬,০০০ টাকা ক্ষতি']
  answer: B
  explanation: 'বিক্রয়মূল্যের তুলনা হয় পুস্তকমূল্যের সাথে, ক্রয়মূল্যের সাথে নয়।'
  detail: |-
    পুস্তকমূল্য ৩০,০০০
    ৩০,০০০ − ২৪,০০০ = ৬,০০০ ক্ষতি
  en:
    text: 'A machine costing Tk 80,000 has accumulated depreciation of Tk 50,000. What results from selling it for Tk 24,000?'
    options: ['Tk 6,000 gain', 'Tk 6,000 loss', 'Tk 56,000 loss', 'Tk 26,000 loss']
    explanation: 'The price is compared with book value, not with cost.'
    detail: |-
      Book value: 30,000
      30,000 − 24,000 = 6,000 loss

- id: acc-02-11
  difficulty: hard
  text: 'বিক্রয় ১,৫০,০০০ টাকা। মোট মুনাফা বিক্রীত পণ্যের ব্যয়ের ২৫% হলে মোট মুনাফা কত?'
  options: ['৫০,০০০ টাকা', '২৫,০০০ টাকা', '৩০,০০০ টাকা', '৩৭,৫০০ টাকা']
  answer: C
  explanation: 'ব্যয় ১০০ হলে বিক্রয় ১২৫, তাই মুনাফা বিক্রয়ের পাঁচ ভাগের এক ভাগ।'
  detail: '১,৫০,০০০ × ২৫ ÷ ১২৫ = ৩০,০০০'
  en:
    text: 'Sales are Tk 1,50,000 and gross profit is 25% of cost. What is the gross profit?'
    options: ['Tk 50,000', 'Tk 25,000', 'Tk 30,000', 'Tk 37,500']
    explanation: 'A cost of 100 sells for 125, so profit is a fifth of sales.'
    detail: '1,50,000 × 25 ÷ 125 = 30,000'

- id: acc-02-12
  difficulty: hard
  text: 'দেনাদার ৬২,০০০ টাকা। এর ২,০০০ টাকা অবলোপন করে বাকির ওপর ৫% সঞ্চিতি রাখতে হবে। পুরোনো সঞ্চিতি ১,৫০০ টাকা হলে আয় বিবরণীতে মোট কত ব্যয় যাবে?'
  options: ['৩,৬০০ টাকা', '৫,০০০ টাকা', '৩,৫০০ টাকা', '৩,০০০ টাকা']
  answer: C
  explanation: 'কুঋণ ও নতুন সঞ্চিতির যোগফল থেকে পুরোনো সঞ্চিতি বাদ যায়।'
  detail: |-
    ৬০,০০০ × ৫% = ৩,০০০
    ২,০০০ + ৩,০০০ − ১,৫০০ = ৩,৫০০
  en:
    text: 'Of receivables of Tk 62,000, Tk 2,000 is written off and a 5% allowance kept on the rest. The old allowance is Tk 1,500. What is the total charge to income?'
    options: ['Tk 3,600', 'Tk 5,000', 'Tk 3,500', 'Tk 3,000']
    explanation: 'Add the write-off and the new allowance, then deduct the old allowance.'
    detail: |-
      60,000 × 5% = 3,000
      2,000 + 3,000 − 1,500 = 3,500
