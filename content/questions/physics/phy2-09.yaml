- id: phy2-09-01
  difficulty: medium
  text: 'চিত্রে একটি তেজস্ক্রিয় নমুনার সক্রিয়তা (activity) বনাম সময়ের লেখ দেওয়া আছে। অর্ধায়ু কত?'
  options: ['8 h', '12 h', '6 h', '3 h']
  answer: C
  explanation: 'সক্রিয়তা এক-চতুর্থাংশ হওয়া মানে দুবার অর্ধেক হওয়া।'
  detail: |-
    $\frac{200}{800} = \left(\frac{1}{2}\right)^2$
    $T = 12/2 = 6$ h
  figure: phy2-09-01.svg
  en:
    text: 'The graph shows a radioactive sample’s activity against time. What is its half-life?'
    explanation: 'Falling to a quarter means halving twice.'
    detail: |-
      $\frac{200}{800} = \left(\frac{1}{2}\right)^2$
      $T = 12/2 = 6$ h

- id: phy2-09-02
  difficulty: easy
  text: 'স্বর্ণপাত থেকে অল্প কিছু আলফা কণার ফিরে আসা কিসের অস্তিত্ব প্রমাণ করে?'
  options: ['আইসোটোপ', 'নিউট্রন', 'নিউক্লিয়াস', 'ইলেকট্রনের শক্তিস্তর']
  answer: C
  explanation: 'ধনাত্মক আধান ও প্রায় সব ভর অতি ক্ষুদ্র স্থানে থাকলেই কেবল এত প্রবল বিকর্ষণ সম্ভব।'
  en:
    text: 'What did the few alpha particles that bounced back from gold foil reveal?'
    options: ['Isotopes', 'The neutron', 'The nucleus', 'Electron energy levels']
    explanation: 'Such strong repulsion needs the positive charge and nearly all the mass packed into a tiny region.'

- id: phy2-09-03
  difficulty: easy
  text: 'কোন বিকিরণ তড়িৎ ক্ষেত্রে বিচ্যুত হয় না?'
  options: ['আলফা রশ্মি', 'বিটা রশ্মি', 'ক্যাথোড রশ্মি', 'গামা রশ্মি']
  answer: D
  explanation: 'গামা রশ্মি আধানহীন ফোটন; অন্যগুলো আহিত কণার স্রোত।'
  en:
    text: 'Which radiation is not deflected by an electric field?'
    options: ['Alpha rays', 'Beta rays', 'Cathode rays', 'Gamma rays']
    explanation: 'Gamma rays are uncharged photons. The others are streams of charged particles.'

- id: phy2-09-04
  difficulty: easy
  text: 'নিউক্লীয় চুল্লিতে মন্থরকের (মডারেটর) কাজ কী?'
  options: ['নতুন নিউট্রন তৈরি করা', 'নিউট্রনের গতি কমানো', 'গামা রশ্মি আটকানো', 'বাড়তি নিউট্রন শোষণ করা']
  answer: B
  explanation: 'ধীর নিউট্রন ইউরেনিয়াম-235-এর ফিশন অনেক সহজে ঘটায়। নিউট্রন শোষণ করে নিয়ন্ত্রক দণ্ড।'
  en:
    text: 'What does the moderator do in a nuclear reactor?'
    options: ['Makes new neutrons', 'Slows neutrons', 'Stops gamma rays', 'Absorbs spare neutrons']
    explanation: 'Slow neutrons split uranium-235 far more readily. Absorbing neutrons is the control rods’ job.'

- id: phy2-09-05
  difficulty: easy
  text: 'হাইড্রোজেনের ইলেকট্রন উচ্চতর স্তর থেকে দ্বিতীয় স্তরে নামলে কোন বর্ণালি সারি পাওয়া যায়?'
  options: ['ব্র্যাকেট', 'প্যাশ্চেন', 'লাইম্যান', 'বামার']
  answer: D
  explanation: 'সারির নাম ঠিক হয় শেষ স্তর দিয়ে: 1 লাইম্যান, 2 বামার, 3 প্যাশ্চেন, 4 ব্র্যাকেট।'
  en:
    text: 'Which series of hydrogen comes from electrons dropping to the second level?'
    options: ['Brackett', 'Paschen', 'Lyman', 'Balmer']
    explanation: 'A series is named by its final level: 1 Lyman, 2 Balmer, 3 Paschen, 4 Brackett.'

- id: phy2-09-06
  difficulty: medium
  text: 'হাইড্রোজেনের ভূমি অবস্থার শক্তি −13.6 eV। প্রথম উত্তেজিত অবস্থা থেকে পরমাণুটিকে আয়নিত করতে কত শক্তি লাগে?'
  options: ['10.2 eV', '3.4 eV', '13.6 eV', '6.8 eV']
  answer: B
  explanation: 'প্রথম উত্তেজিত অবস্থায় n = 2; আয়নিত করতে শক্তিকে শূন্যে তুলতে হয়।'
  detail: |-
    $E_2 = -\frac{13.6}{2^2} = -3.4$ eV
    $0 - E_2 = 3.4$ eV
  en:
    text: 'Hydrogen’s ground state is at −13.6 eV. What energy ionises it from its first excited state?'
    explanation: 'The first excited state has n = 2, and ionising raises the energy to zero.'
    detail: |-
      $E_2 = -\frac{13.6}{2^2} = -3.4$ eV
      $0 - E_2 = 3.4$ eV

- id: phy2-09-07
  difficulty: medium
  text: 'ভরসংখ্যা 27 ও 125 বিশিষ্ট দুটি নিউক্লিয়াসের ব্যাসার্ধের অনুপাত কত?'
  options: ['5 : 3', '9 : 25', '27 : 125', '3 : 5']
  answer: D
  explanation: 'নিউক্লিয়াসের আয়তন ভরসংখ্যার সমানুপাতিক, তাই ব্যাসার্ধ তার ঘনমূলের সমানুপাতিক।'
  detail: '$\sqrt[3]{27} : \sqrt[3]{125} = 3 : 5$'
  en:
    text: 'What is the ratio of the radii of nuclei with mass numbers 27 and 125?'
    explanation: 'Nuclear volume goes as the mass number, so the radius goes as its cube root.'
    detail: '$\sqrt[3]{27} : \sqrt[3]{125} = 3 : 5$'

- id: phy2-09-08
  difficulty: medium
  text: 'একটি তেজস্ক্রিয় মৌলের গড় আয়ু 20 দিন। অর্ধায়ু প্রায় কত দিন?'
  options: ['28.9', '13.9', '10.0', '40.0']
  answer: B
  explanation: 'গড় আয়ু $1/\lambda$ ও অর্ধায়ু $0.693/\lambda$, তাই অর্ধায়ু গড় আয়ুর চেয়ে ছোট।'
  detail: '$T = 0.693 \times 20 \approx 13.9$'
  en:
    text: 'A radioactive element has a mean life of 20 days. About how many days is its half-life?'
    explanation: 'Mean life is $1/\lambda$ and half-life $0.693/\lambda$, so the half-life is the shorter.'
    detail: '$T = 0.693 \times 20 \approx 13.9$'

- id: phy2-09-09
  difficulty: medium
  text: |-
    নিউক্লীয় বল—
    i. প্রোটন ও নিউট্রনের মধ্যে ক্রিয়া করে না
    ii. স্বল্প পাল্লার
    iii. প্রায় আধান-নিরপেক্ষ
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: C
  explanation: 'কয়েক ফেমটোমিটারের মধ্যে এই বল যেকোনো দুটি নিউক্লিয়নের মধ্যে প্রায় সমানভাবে ক্রিয়া করে।'
  en:
    text: |-
      The nuclear force:
      i. does not act between a proton and a neutron
      ii. has a short range
      iii. is nearly independent of charge
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Within a few femtometres it acts almost equally between any two nucleons.'

- id: phy2-09-10
  difficulty: hard
  text: 'হিলিয়াম-4 নিউক্লিয়াসের ভর ত্রুটি 0.03 u ধরলে নিউক্লিয়নপ্রতি বন্ধন শক্তি প্রায় কত? (1 u = 931 MeV)'
  options: ['7 MeV', '112 MeV', '14 MeV', '28 MeV']
  answer: A
  explanation: 'ভর ত্রুটির সমতুল্য শক্তিই মোট বন্ধন শক্তি; একে ভরসংখ্যা দিয়ে ভাগ করতে হয়।'
  detail: |-
    $E = 0.03 \times 931 \approx 28$ MeV
    $E/A \approx 28/4 = 7$ MeV
  en:
    text: 'Taking helium-4’s mass defect as 0.03 u, about what is its binding energy per nucleon? (1 u = 931 MeV)'
    explanation: 'The mass defect gives the total binding energy, which is then divided by the mass number.'
    detail: |-
      $E = 0.03 \times 931 \approx 28$ MeV
      $E/A \approx 28/4 = 7$ MeV

- id: phy2-09-11
  difficulty: hard
  text: 'হাইড্রোজেনের লাইম্যান সারির দীর্ঘতম ও হ্রস্বতম তরঙ্গদৈর্ঘ্যের অনুপাত কত?'
  options: ['4 : 3', '9 : 5', '4 : 1', '9 : 8']
  answer: A
  explanation: 'দীর্ঘতমটি আসে n = 2 থেকে ও হ্রস্বতমটি অসীম থেকে প্রথম স্তরে নামলে।'
  detail: |-
    $\frac{1}{\lambda_{\max}} = R\left(1 - \frac{1}{4}\right) = \frac{3R}{4}$
    $\frac{1}{\lambda_{\min}} = R$
    $\lambda_{\max} : \lambda_{\min} = 4 : 3$
  en:
    text: 'What is the ratio of the longest to the shortest wavelength in hydrogen’s Lyman series?'
    explanation: 'The longest comes from n = 2 and the shortest from infinity, both ending on the first level.'
    detail: |-
      $\frac{1}{\lambda_{\max}} = R\left(1 - \frac{1}{4}\right) = \frac{3R}{4}$
      $\frac{1}{\lambda_{\min}} = R$
      $\lambda_{\max} : \lambda_{\min} = 4 : 3$
