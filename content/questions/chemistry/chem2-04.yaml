- id: chem2-04-01
  difficulty: easy
  text: 'কোনটি তড়িৎ বিশ্লেষ্য পরিবাহী?'
  options: ['কঠিন গ্রাফাইট', 'কঠিন $\ce{NaCl}$', 'তরল পারদ', 'গলিত $\ce{NaCl}$']
  answer: D
  explanation: 'গলিত লবণে মুক্ত আয়ন চার্জ বহন করে; পারদ ও গ্রাফাইটে বহন করে ইলেকট্রন।'
  en:
    text: 'Which is an electrolytic conductor?'
    options: ['Solid graphite', 'Solid $\ce{NaCl}$', 'Liquid mercury', 'Molten $\ce{NaCl}$']
    explanation: 'Free ions carry charge in a molten salt; in mercury and graphite electrons do.'

- id: chem2-04-02
  difficulty: easy
  text: 'গ্যালভানিক কোষে লবণ সেতুর কাজ কী?'
  options: ['তড়িৎদ্বারের ক্ষয় রোধ করে', 'দ্রবণ তড়িৎ নিরপেক্ষ রাখে', 'ইলেকট্রন পরিবহন করে', 'বিক্রিয়ায় প্রভাবক হিসেবে থাকে']
  answer: B
  explanation: 'সেতুর আয়ন দুই অর্ধকোষে গিয়ে জমে ওঠা চার্জ প্রশমিত করে; ইলেকট্রন যায় বাইরের তার দিয়ে।'
  en:
    text: 'What does the salt bridge of a galvanic cell do?'
    options: ['Stops the electrodes corroding', 'Keeps the solutions uncharged', 'Carries the electrons', 'Catalyses the cell reaction']
    explanation: 'Its ions cancel the charge building up in each half-cell; electrons travel by the wire.'

- id: chem2-04-03
  difficulty: easy
  text: 'হাইড্রোজেন-অক্সিজেন ফুয়েল সেলের উৎপাদ কী?'
  options: ['$\ce{CO2}$', '$\ce{O3}$', '$\ce{H2O}$', '$\ce{H2O2}$']
  answer: C
  explanation: 'অ্যানোডে হাইড্রোজেন জারিত ও ক্যাথোডে অক্সিজেন বিজারিত হয়ে পানি হয়।'
  en:
    text: 'What does a hydrogen–oxygen fuel cell produce?'
    explanation: 'Hydrogen is oxidised at the anode and oxygen reduced at the cathode, giving water.'

- id: chem2-04-04
  difficulty: easy
  text: 'কোন ধাতু লঘু $\ce{HCl}$ থেকে $\ce{H2}$ মুক্ত করতে পারে না?'
  options: ['Zn', 'Cu', 'Fe', 'Mg']
  answer: B
  explanation: 'কপারের প্রমাণ বিজারণ বিভব ধনাত্মক, অর্থাৎ সক্রিয়তা সিরিজে এটি হাইড্রোজেনের নিচে।'
  en:
    text: 'Which metal cannot release $\ce{H2}$ from dilute $\ce{HCl}$?'
    explanation: 'Copper’s standard reduction potential is positive, so it lies below hydrogen in the activity series.'

- id: chem2-04-05
  difficulty: easy
  text: '1 mol $\ce{Al^3+}$ থেকে অ্যালুমিনিয়াম পেতে কত চার্জ লাগে?'
  options: ['27 F', '9 F', '1 F', '3 F']
  answer: D
  explanation: 'প্রতি আয়নে 3টি ইলেকট্রন লাগে, আর 1 mol ইলেকট্রনের চার্জ 1 F।'
  en:
    text: 'What charge reduces 1 mol of $\ce{Al^3+}$ to aluminium?'
    explanation: 'Each ion needs 3 electrons, and a mole of electrons carries 1 F.'

- id: chem2-04-06
  difficulty: medium
  text: 'চিত্রের গ্যালভানিক কোষে X ও Y ধাতু নিজ নিজ লবণের দ্রবণে ডোবানো; তীর ইলেকট্রন প্রবাহের দিক দেখায়। কোনটি সঠিক?'
  options: ['Y-এর ভর কমে', 'X-এ বিজারণ ঘটে', 'X-এর ভর কমে', 'Y হলো অ্যানোড']
  answer: C
  explanation: 'ইলেকট্রন অ্যানোড থেকে বের হয়। তাই X জারিত হয়ে দ্রবণে যায়, আর Y-তে ধাতু জমে।'
  figure: chem2-04-06.svg
  en:
    text: 'In the galvanic cell shown, metals X and Y dip in their own salts and the arrow shows electron flow. Which is true?'
    options: ['Y loses mass', 'Reduction occurs at X', 'X loses mass', 'Y is the anode']
    explanation: 'Electrons leave the anode. So X is oxidised and dissolves, while metal deposits on Y.'

- id: chem2-04-07
  difficulty: medium
  text: 'Pt তড়িৎদ্বারে জলীয় $\ce{CuSO4}$-এর তড়িৎ বিশ্লেষণে অ্যানোডে কী উৎপন্ন হয়?'
  options: ['$\ce{H2}$', '$\ce{Cu}$', '$\ce{SO2}$', '$\ce{O2}$']
  answer: D
  explanation: 'সালফেটের চেয়ে পানি সহজে জারিত হয়, তাই অক্সিজেন বের হয়।'
  en:
    text: 'What forms at the anode when aqueous $\ce{CuSO4}$ is electrolysed with Pt electrodes?'
    explanation: 'Water is oxidised more easily than sulfate, so oxygen is released.'

- id: chem2-04-08
  difficulty: medium
  text: |-
    লেড সঞ্চয়ী কোষ ক্ষরণের (ডিসচার্জ) সময়—
    i. দুই তড়িৎদ্বারেই $\ce{PbSO4}$ জমে
    ii. এসিডের ঘনত্ব কমে
    iii. $\ce{PbO2}$ জারিত হয়
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: A
  explanation: 'Pb জারিত ও $\ce{PbO2}$ বিজারিত হয়ে $\ce{PbSO4}$ হয়; এতে এসিড খরচ হয়ে পানি তৈরি হয়।'
  en:
    text: |-
      As a lead storage cell discharges:
      i. $\ce{PbSO4}$ forms on both plates
      ii. the acid’s density falls
      iii. $\ce{PbO2}$ is oxidised
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Pb is oxidised and $\ce{PbO2}$ reduced to $\ce{PbSO4}$, using up acid and making water.'

- id: chem2-04-09
  difficulty: medium
  text: 'লোহার পাইপের ক্ষয় রোধে কোনটি উৎসর্গী অ্যানোড হতে পারে?'
  options: ['Ag', 'Cu', 'Sn', 'Mg']
  answer: D
  explanation: 'ম্যাগনেসিয়াম লোহার চেয়ে সক্রিয়, তাই নিজে জারিত হয়ে লোহাকে ক্যাথোড করে রাখে।'
  en:
    text: 'Which can be a sacrificial anode for an iron pipe?'
    explanation: 'Magnesium is more reactive, so it is oxidised instead and keeps the iron cathodic.'

- id: chem2-04-10
  difficulty: medium
  text: 'চারটি ধাতুর প্রমাণ বিজারণ বিভব যথাক্রমে −0.76, +0.34, −2.37 ও +0.80 V। সবচেয়ে শক্তিশালী বিজারকের বিভব কোনটি?'
  options: ['+0.80 V', '−2.37 V', '−0.76 V', '+0.34 V']
  answer: B
  explanation: 'বিজারণ বিভব যত ঋণাত্মক, ধাতু তত সহজে ইলেকট্রন ছাড়ে।'
  en:
    text: 'Four metals have standard reduction potentials −0.76, +0.34, −2.37 and +0.80 V. Which belongs to the strongest reductant?'
    explanation: 'The more negative the reduction potential, the more readily the metal gives up electrons.'

- id: chem2-04-11
  difficulty: medium
  text: 'তীব্র তড়িৎ বিশ্লেষ্যের লঘু দ্রবণ আরও লঘু করলে আপেক্ষিক ও মোলার পরিবাহিতা যথাক্রমে কী হয়?'
  options: ['কমে, কমে', 'বাড়ে, কমে', 'কমে, বাড়ে', 'বাড়ে, বাড়ে']
  answer: C
  explanation: 'একক আয়তনে আয়ন কমে, কিন্তু পারস্পরিক আকর্ষণ কমায় প্রতিটি আয়ন বেশি স্বচ্ছন্দে চলে।'
  en:
    text: 'When a dilute strong electrolyte is diluted further, what do its conductivity and molar conductivity do?'
    options: ['Falls, falls', 'Rises, falls', 'Falls, rises', 'Rises, rises']
    explanation: 'There are fewer ions per unit volume, but each moves more freely.'

- id: chem2-04-12
  difficulty: medium
  text: 'লিথিয়াম আয়ন ব্যাটারি ক্ষরণের সময় $\ce{Li+}$ কোন পথে যায়?'
  options: ['গ্রাফাইট থেকে ধাতব অক্সাইডে', 'বাইরের তার দিয়ে ক্যাথোডে', 'বাইরের তার দিয়ে অ্যানোডে', 'ধাতব অক্সাইড থেকে গ্রাফাইটে']
  answer: A
  explanation: 'ক্ষরণে গ্রাফাইট অ্যানোড ইলেকট্রন ছাড়ে, আর $\ce{Li+}$ তড়িৎ বিশ্লেষ্যের ভেতর দিয়ে অক্সাইড ক্যাথোডে যায়।'
  en:
    text: 'How does $\ce{Li+}$ move as a lithium-ion battery discharges?'
    options: ['From graphite to metal oxide', 'Along the wire to the cathode', 'Along the wire to the anode', 'From metal oxide to graphite']
    explanation: 'The graphite anode releases electrons, and $\ce{Li+}$ crosses the electrolyte to the oxide cathode.'

- id: chem2-04-13
  difficulty: hard
  text: 'শ্রেণিতে যুক্ত $\ce{AgNO3}$ ও $\ce{CuSO4}$ কোষের প্রথমটিতে 21.6 g Ag জমলে দ্বিতীয়টিতে কত Cu জমে? (Ag = 108, Cu = 63.5)'
  options: ['6.35 g', '25.4 g', '12.7 g', '3.175 g']
  answer: A
  explanation: 'দুই কোষে সমান চার্জ যায়, কিন্তু প্রতি $\ce{Cu^2+}$ আয়নে দুটি ইলেকট্রন লাগে।'
  detail: |-
    $Q = \frac{21.6}{108} = 0.2$ F
    $w = \frac{0.2}{2} \times 63.5 = 6.35$ g
  en:
    text: '$\ce{AgNO3}$ and $\ce{CuSO4}$ cells are in series. If 21.6 g of Ag deposits, how much Cu does? (Ag = 108, Cu = 63.5)'
    explanation: 'The same charge passes through both, but each $\ce{Cu^2+}$ needs two electrons.'
    detail: |-
      $Q = \frac{21.6}{108} = 0.2$ F
      $w = \frac{0.2}{2} \times 63.5 = 6.35$ g

- id: chem2-04-14
  difficulty: hard
  text: 'ড্যানিয়েল কোষের $E^\circ = 1.10$ V। এর কোষ বিক্রিয়ার $\Delta G^\circ$ কত? (F = 96500 C/mol)'
  options: ['+106.2 kJ/mol', '−106.2 kJ/mol', '−212.3 kJ/mol', '+212.3 kJ/mol']
  answer: C
  explanation: '$\Delta G^\circ = -nFE^\circ$, আর এখানে দুটি ইলেকট্রন স্থানান্তরিত হয়।'
  detail: |-
    $-2 \times 96500 \times 1.10$
    $= -212300$ J/mol
  en:
    text: 'A Daniell cell has $E^\circ = 1.10$ V. What is $\Delta G^\circ$ for its reaction? (F = 96500 C/mol)'
    explanation: '$\Delta G^\circ = -nFE^\circ$, and two electrons are transferred.'
    detail: |-
      $-2 \times 96500 \times 1.10$
      $= -212300$ J/mol
