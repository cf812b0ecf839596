- id: phy2-11-01
  difficulty: easy
  text: 'সূর্যের শক্তির প্রধান উৎস কোনটি?'
  options: ['হাইড্রোজেনের ফিউশন', 'হাইড্রোজেনের রাসায়নিক দহন', 'হিলিয়ামের তেজস্ক্রিয় ক্ষয়', 'ইউরেনিয়ামের ফিশন']
  answer: A
  explanation: 'কেন্দ্রে হাইড্রোজেন মিলে হিলিয়াম হয়; হারানো ভরটুকু শক্তি হয়ে বের হয়।'
  en:
    text: 'What is the main source of the Sun’s energy?'
    options: ['Fusion of hydrogen', 'Chemical burning of hydrogen', 'Radioactive decay of helium', 'Fission of uranium']
    explanation: 'In the core hydrogen fuses into helium, and the mass lost is released as energy.'

- id: phy2-11-02
  difficulty: easy
  text: 'জীবনের শেষে সূর্য কিসে পরিণত হবে?'
  options: ['নিউট্রন তারা', 'শ্বেত বামন', 'পালসার', 'কৃষ্ণবিবর']
  answer: B
  explanation: 'সূর্যের অবশিষ্ট কেন্দ্র চন্দ্রশেখর সীমার চেয়ে হালকা হবে, তাই ইলেকট্রনের চাপই সংকোচন থামাবে।'
  en:
    text: 'What will the Sun become at the end of its life?'
    options: ['A neutron star', 'A white dwarf', 'A pulsar', 'A black hole']
    explanation: 'Its remaining core will be below the Chandrasekhar limit, so electron pressure will halt the collapse.'

- id: phy2-11-03
  difficulty: easy
  text: 'চন্দ্রশেখর সীমা সূর্যের ভরের প্রায় কত গুণ?'
  options: ['8.0', '1.4', '3.0', '0.5']
  answer: B
  explanation: 'এটি শ্বেত বামনের সর্বোচ্চ ভর; এর বেশি হলে ইলেকট্রনের চাপ মহাকর্ষকে ঠেকাতে পারে না।'
  en:
    text: 'About how many solar masses is the Chandrasekhar limit?'
    explanation: 'It is the greatest mass of a white dwarf. Above it, electron pressure cannot resist gravity.'

- id: phy2-11-04
  difficulty: easy
  text: 'কোনটি লেপটন শ্রেণির কণা?'
  options: ['প্রোটন', 'নিউট্রন', 'ইলেকট্রন', 'ফোটন']
  answer: C
  explanation: 'লেপটন কোয়ার্ক দিয়ে গঠিত নয় এবং সবল বল অনুভব করে না। প্রোটন ও নিউট্রন হ্যাড্রন; ফোটন বলের বাহক।'
  en:
    text: 'Which of these is a lepton?'
    options: ['Proton', 'Neutron', 'Electron', 'Photon']
    explanation: 'Leptons hold no quarks and do not feel the strong force. Protons and neutrons are hadrons, and the photon is a force carrier.'

- id: phy2-11-05
  difficulty: medium
  text: 'পালসার আসলে কী?'
  options: ['দূরবর্তী গ্যালাক্সির কেন্দ্র', 'দ্রুত প্রসারণশীল লোহিত দানব তারা', 'সদ্য জন্ম নেওয়া নক্ষত্র', 'দ্রুত ঘূর্ণায়মান নিউট্রন তারা']
  answer: D
  explanation: 'ঘূর্ণনের সাথে এর বিকিরণের রশ্মি বাতিঘরের মতো ঘোরে, তাই আমরা নিয়মিত স্পন্দ পাই।'
  en:
    text: 'What is a pulsar?'
    options: ['The core of a distant galaxy', 'A fast-expanding red giant star', 'A newly born star', 'A fast-spinning neutron star']
    explanation: 'Its beam sweeps round like a lighthouse’s as it spins, so we receive regular pulses.'

- id: phy2-11-06
  difficulty: medium
  text: 'গ্যালাক্সির বাইরের দিকের নক্ষত্রগুলোর প্রত্যাশার চেয়ে বেশি কক্ষীয় দ্রুতি কিসের ইঙ্গিত দেয়?'
  options: ['অদৃশ্য বস্তু (ডার্ক ম্যাটার)', 'সৌর বায়ু', 'অদৃশ্য শক্তি (ডার্ক এনার্জি)', 'পটভূমি বিকিরণ']
  answer: A
  explanation: 'এত দ্রুত নক্ষত্রকে কক্ষে ধরে রাখতে দৃশ্যমান ভরের চেয়ে অনেক বেশি ভরের মহাকর্ষ দরকার।'
  en:
    text: 'Stars in a galaxy’s outskirts orbit faster than expected. What does this point to?'
    options: ['Dark matter', 'The solar wind', 'Dark energy', 'Background radiation']
    explanation: 'Holding such fast stars in orbit needs the gravity of far more mass than can be seen.'

- id: phy2-11-07
  difficulty: medium
  text: 'আপ কোয়ার্কের (u) আধান +2e/3 ও ডাউন কোয়ার্কের (d) আধান −e/3। নিউট্রনের গঠন কোনটি?'
  options: ['uuu', 'ddd', 'udd', 'uud']
  answer: C
  explanation: 'নিউট্রন আধানহীন, তাই একটি আপ কোয়ার্কের আধান নাকচ করতে দুটি ডাউন কোয়ার্ক লাগে।'
  detail: '$\frac{2}{3} - \frac{1}{3} - \frac{1}{3} = 0$'
  en:
    text: 'An up quark (u) has charge +2e/3 and a down quark (d) −e/3. What makes up a neutron?'
    explanation: 'A neutron is neutral, and it takes two down quarks to cancel one up.'
    detail: '$\frac{2}{3} - \frac{1}{3} - \frac{1}{3} = 0$'

- id: phy2-11-08
  difficulty: medium
  text: 'সূর্য সেকেন্ডে প্রায় $3.6 \times 10^{26}$ J বিকিরণ করে ধরলে এর জন্য সেকেন্ডে কত kg ভর হারায়? ($c = 3 \times 10^8$ m/s)'
  options: ['$4 \times 10^{12}$', '$4 \times 10^{9}$', '$8 \times 10^{9}$', '$1.2 \times 10^{18}$']
  answer: B
  explanation: 'বিকীর্ণ শক্তি আসে ভর থেকে, তাই $m = E/c^2$।'
  detail: '$m = \frac{3.6 \times 10^{26}}{9 \times 10^{16}} = 4 \times 10^9$ kg'
  en:
    text: 'If the Sun radiates about $3.6 \times 10^{26}$ J a second, how many kilograms does that cost it each second? ($c = 3 \times 10^8$ m/s)'
    explanation: 'The radiated energy comes from mass, so $m = E/c^2$.'
    detail: '$m = \frac{3.6 \times 10^{26}}{9 \times 10^{16}} = 4 \times 10^9$ kg'

- id: phy2-11-09
  difficulty: medium
  text: |-
    মহাবিস্ফোরণ তত্ত্বের পক্ষে প্রমাণ—
    i. দূরবর্তী গ্যালাক্সির লোহিত সরণ
    ii. মহাজাগতিক মাইক্রোওয়েভ পটভূমি বিকিরণ
    iii. সৌরকলঙ্কের পর্যায়ক্রমিক হ্রাস-বৃদ্ধি
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: A
  explanation: 'লোহিত সরণ প্রসারণ দেখায়, আর পটভূমি বিকিরণ উত্তপ্ত আদি মহাবিশ্বের অবশেষ। সৌরকলঙ্ক সূর্যের চৌম্বক ক্ষেত্রের ঘটনা।'
  en:
    text: |-
      Evidence for the Big Bang includes:
      i. the redshift of distant galaxies
      ii. the cosmic microwave background
      iii. the sunspot cycle
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Redshift shows expansion, and the background is left from a hot early universe. Sunspots come from the Sun’s magnetism.'

- id: phy2-11-10
  difficulty: hard
  text: 'একটি নক্ষত্রের ব্যাসার্ধ সূর্যের 20 গুণ ও পৃষ্ঠের পরম তাপমাত্রা অর্ধেক। এর মোট বিকিরণ ক্ষমতা সূর্যের কত গুণ?'
  options: ['10', '200', '25', '100']
  answer: C
  explanation: 'বিকিরণ ক্ষমতা পৃষ্ঠের ক্ষেত্রফল ও তাপমাত্রার চতুর্থ ঘাতের গুণফলের সমানুপাতিক।'
  detail: |-
    $L \propto R^2T^4$
    $20^2 \times \left(\frac{1}{2}\right)^4 = 25$
  en:
    text: 'A star has 20 times the Sun’s radius and half its absolute surface temperature. How many times the Sun’s power does it radiate?'
    explanation: 'Radiated power goes as surface area × the fourth power of temperature.'
    detail: |-
      $L \propto R^2T^4$
      $20^2 \times \left(\frac{1}{2}\right)^4 = 25$

- id: phy2-11-11
  difficulty: hard
  text: 'একটি নক্ষত্রের কেন্দ্র ভর ও কৌণিক ভরবেগ না হারিয়ে ব্যাসার্ধের 1/100 অংশে সংকুচিত হলো। আগে আবর্তনকাল 5000 s হলে এখন কত? (সুষম গোলক ধরো)'
  options: ['50 s', '0.005 s', '500 s', '0.5 s']
  answer: D
  explanation: 'জড়তার ভ্রামক ব্যাসার্ধের বর্গের সমানুপাতিক; $I\omega$ ধ্রুব বলে আবর্তনকালও সেই অনুপাতে কমে।'
  detail: |-
    $T \propto R^2$
    $T = \frac{5000}{100^2} = 0.5$ s
  en:
    text: 'A star’s core shrinks to 1/100 of its radius, keeping its mass and angular momentum. It turned once in 5000 s. What is its period now? (Take a uniform sphere)'
    explanation: 'Moment of inertia goes as radius squared, and with $I\omega$ fixed the period falls in step.'
    detail: |-
      $T \propto R^2$
      $T = \frac{5000}{100^2} = 0.5$ s
