- id: chem2-01-01
  difficulty: easy
  text: 'একই তাপমাত্রা ও চাপে কোন গ্যাসের ব্যাপন সবচেয়ে দ্রুত?'
  options: ['$\ce{CH4}$', '$\ce{CO2}$', '$\ce{N2}$', '$\ce{NH3}$']
  answer: A
  explanation: 'গ্রাহামের সূত্রে ব্যাপন হার আণবিক ভরের বর্গমূলের ব্যস্তানুপাতিক; $\ce{CH4}$-এর ভর (16) সবচেয়ে কম।'
  en:
    text: 'Which gas diffuses fastest at the same temperature and pressure?'
    explanation: 'By Graham’s law the rate varies inversely with the root of molar mass, and $\ce{CH4}$ (16) is lightest.'

- id: chem2-01-02
  difficulty: easy
  text: 'বাস্তব গ্যাস কখন আদর্শ গ্যাসের সবচেয়ে কাছাকাছি আচরণ করে?'
  options: ['উচ্চ তাপমাত্রা, উচ্চ চাপ', 'নিম্ন তাপমাত্রা, উচ্চ চাপ', 'নিম্ন তাপমাত্রা, নিম্ন চাপ', 'উচ্চ তাপমাত্রা, নিম্ন চাপ']
  answer: D
  explanation: 'তখন অণুগুলো দূরে থাকে ও দ্রুত চলে, তাই নিজস্ব আয়তন ও আকর্ষণ নগণ্য।'
  en:
    text: 'When is a real gas closest to ideal?'
    options: ['High temperature, high pressure', 'Low temperature, high pressure', 'Low temperature, low pressure', 'High temperature, low pressure']
    explanation: 'The molecules are then far apart and fast, so their size and attraction hardly matter.'

- id: chem2-01-03
  difficulty: easy
  text: 'কোনটি গ্রিনহাউস গ্যাস নয়?'
  options: ['$\ce{CH4}$', '$\ce{N2O}$', '$\ce{N2}$', '$\ce{CO2}$']
  answer: C
  explanation: '$\ce{N2}$-এর কম্পনে ডাইপোল মোমেন্ট বদলায় না, তাই এটি অবলোহিত রশ্মি শোষণ করে না।'
  en:
    text: 'Which is not a greenhouse gas?'
    explanation: 'The vibration of $\ce{N2}$ changes no dipole moment, so it does not absorb infrared.'

- id: chem2-01-04
  difficulty: easy
  text: 'পানির অস্থায়ী খরতার কারণ কোনটি?'
  options: ['$\ce{Ca(HCO3)2}$', '$\ce{Na2CO3}$', '$\ce{MgCl2}$', '$\ce{CaSO4}$']
  answer: A
  explanation: 'ফোটালে বাইকার্বনেট ভেঙে অদ্রবণীয় $\ce{CaCO3}$ হয়, তাই এই খরতা অস্থায়ী।'
  en:
    text: 'Which causes temporary hardness of water?'
    explanation: 'Boiling turns the bicarbonate into insoluble $\ce{CaCO3}$, so this hardness is temporary.'

- id: chem2-01-05
  difficulty: easy
  text: 'কোনটি লুইস এসিড?'
  options: ['$\ce{NH3}$', '$\ce{CH4}$', '$\ce{BF3}$', '$\ce{OH-}$']
  answer: C
  explanation: 'বোরনের অষ্টক অপূর্ণ, তাই $\ce{BF3}$ ইলেকট্রন জোড় গ্রহণ করে।'
  en:
    text: 'Which is a Lewis acid?'
    explanation: 'Boron lacks an octet, so $\ce{BF3}$ accepts an electron pair.'

- id: chem2-01-06
  difficulty: medium
  text: 'নির্দিষ্ট ভরের আদর্শ গ্যাসের তিনটি স্থির চাপে V–T লেখ দেখানো হলো। কোনটি সঠিক?'
  options: ['P2 > P1 > P3', 'P1 > P2 > P3', 'P3 > P2 > P1', 'P1 = P2 = P3']
  answer: C
  explanation: 'রেখার ঢাল $\frac{nR}{P}$, তাই ঢাল যত কম চাপ তত বেশি।'
  figure: chem2-01-06.svg
  en:
    text: 'The V–T lines are for a fixed mass of ideal gas at three constant pressures. Which is right?'
    explanation: 'The slope is $\frac{nR}{P}$, so the flattest line has the highest pressure.'

- id: chem2-01-07
  difficulty: medium
  text: 'ভ্যানডার ওয়ালস সমীকরণের ধ্রুবক $a$ কীসের পরিমাপ?'
  options: ['অণুর গড় গতিশক্তি', 'অণুর গড় মুক্তপথ', 'অণুর নিজস্ব আয়তন', 'আন্তঃআণবিক আকর্ষণ']
  answer: D
  explanation: 'আকর্ষণের জন্য যে চাপ কমে, $\frac{an^2}{V^2}$ তা সংশোধন করে; আয়তনের সংশোধন করে $b$।'
  en:
    text: 'What does the van der Waals constant $a$ measure?'
    options: ['Mean kinetic energy', 'Mean free path', 'Volume of the molecules', 'Intermolecular attraction']
    explanation: '$\frac{an^2}{V^2}$ corrects for the pressure lost to attraction; $b$ corrects the volume.'

- id: chem2-01-08
  difficulty: medium
  text: '27 °C-এর একটি গ্যাসের RMS বেগ কোন তাপমাত্রায় দ্বিগুণ হবে?'
  options: ['1200 °C', '927 °C', '108 °C', '327 °C']
  answer: B
  explanation: 'RMS বেগ পরম তাপমাত্রার বর্গমূলের সমানুপাতিক, তাই কেলভিন তাপমাত্রা চার গুণ করতে হয়।'
  detail: |-
    $4 \times 300 = 1200$ K
    $1200 - 273 = 927$ °C
  en:
    text: 'A gas is at 27 °C. At what temperature is its RMS speed doubled?'
    explanation: 'RMS speed goes as the root of absolute temperature, so the kelvin temperature must be four times as high.'
    detail: |-
      $4 \times 300 = 1200$ K
      $1200 - 273 = 927$ °C

- id: chem2-01-09
  difficulty: medium
  text: 'CFC থেকে উৎপন্ন কোনটি ওজোন স্তর ক্ষয়ের শিকল বিক্রিয়া চালায়?'
  options: ['কার্বন ডাইঅক্সাইড', 'ক্লোরিন মুক্ত মূলক', 'ক্লোরাইড আয়ন', 'ফ্লোরাইড আয়ন']
  answer: B
  explanation: 'অতিবেগুনি রশ্মি C–Cl বন্ধন ভাঙে; উৎপন্ন মূলক ওজোন ভেঙে আবার ফিরে আসে।'
  en:
    text: 'Which product of CFCs drives the chain reaction that destroys ozone?'
    options: ['Carbon dioxide', 'Chlorine radical', 'Chloride ion', 'Fluoride ion']
    explanation: 'Ultraviolet breaks the C–Cl bond, and the radical is regenerated after each ozone molecule it destroys.'

- id: chem2-01-10
  difficulty: medium
  text: |-
    নদীতে পচনশীল জৈব বর্জ্য মিশলে—
    i. BOD বাড়ে
    ii. DO বাড়ে
    iii. COD বাড়ে
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: B
  explanation: 'জৈব বর্জ্য জারণে অক্সিজেন লাগে, তাই অক্সিজেনের চাহিদা বাড়ে আর দ্রবীভূত অক্সিজেন কমে।'
  en:
    text: |-
      When biodegradable waste enters a river:
      i. BOD rises
      ii. DO rises
      iii. COD rises
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Oxidising the waste takes oxygen, so oxygen demand rises and dissolved oxygen falls.'

- id: chem2-01-11
  difficulty: medium
  text: 'এসিড বৃষ্টির জন্য প্রধানত দায়ী কোন জোড়া?'
  options: ['$\ce{NH3}$, $\ce{O3}$', '$\ce{CO}$, $\ce{CH4}$', '$\ce{CO2}$, $\ce{N2}$', '$\ce{SO2}$, $\ce{NO2}$']
  answer: D
  explanation: 'এরা বায়ুতে জারিত হয়ে পানির সাথে তীব্র এসিড $\ce{H2SO4}$ ও $\ce{HNO3}$ গঠন করে।'
  en:
    text: 'Which pair is chiefly responsible for acid rain?'
    explanation: 'In moist air they are oxidised to the strong acids $\ce{H2SO4}$ and $\ce{HNO3}$.'

- id: chem2-01-12
  difficulty: medium
  text: 'কোনটি সবচেয়ে তীব্র এসিড?'
  options: ['$\ce{HClO3}$', '$\ce{HClO}$', '$\ce{HClO4}$', '$\ce{HClO2}$']
  answer: C
  explanation: 'অক্সিজেন যত বেশি, অ্যানায়নের চার্জ তত ছড়ায় এবং প্রোটন তত সহজে ছাড়ে।'
  en:
    text: 'Which is the strongest acid?'
    explanation: 'More oxygen atoms spread the anion’s charge further, so the proton leaves more easily.'

- id: chem2-01-13
  difficulty: hard
  text: 'একই অবস্থায় সমআয়তন $\ce{H2}$ ও X গ্যাস নিঃসরিত হতে যথাক্রমে 10 s ও 40 s লাগে। X-এর আণবিক ভর কত?'
  options: ['32', '16', '64', '8']
  answer: A
  explanation: 'নিঃসরণের সময় আণবিক ভরের বর্গমূলের সমানুপাতিক।'
  detail: |-
    $\frac{40}{10} = \sqrt{\frac{M}{2}}$
    $M = 16 \times 2 = 32$
  en:
    text: 'Equal volumes of $\ce{H2}$ and gas X effuse in 10 s and 40 s under the same conditions. What is the molar mass of X?'
    explanation: 'Effusion time is proportional to the root of molar mass.'
    detail: |-
      $\frac{40}{10} = \sqrt{\frac{M}{2}}$
      $M = 16 \times 2 = 32$

- id: chem2-01-14
  difficulty: hard
  text: '300 K ও 1.23 atm চাপে একটি আদর্শ গ্যাসের ঘনত্ব 2.2 g/L। এর আণবিক ভর কত? (R = 0.082 L atm/(mol K))'
  options: ['28', '44', '22', '54']
  answer: B
  explanation: '$PV = nRT$-তে $n = w/M$ বসালে $M = dRT/P$।'
  detail: |-
    $RT = 0.082 \times 300 = 24.6$
    $M = \frac{2.2 \times 24.6}{1.23} = 44$
  en:
    text: 'An ideal gas has density 2.2 g/L at 300 K and 1.23 atm. What is its molar mass? (R = 0.082 L atm/(mol K))'
    explanation: 'Putting $n = w/M$ in $PV = nRT$ gives $M = dRT/P$.'
    detail: |-
      $RT = 0.082 \times 300 = 24.6$
      $M = \frac{2.2 \times 24.6}{1.23} = 44$
