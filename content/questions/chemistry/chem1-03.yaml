- id: chem1-03-01
  difficulty: easy
  text: 'কোন মৌলের তড়িৎ ঋণাত্মকতা সবচেয়ে বেশি?'
  options: ['F', 'N', 'Cl', 'O']
  answer: A
  explanation: 'ছোট আকার ও উচ্চ কার্যকর নিউক্লীয় চার্জের জন্য ফ্লোরিন বন্ধনের ইলেকট্রন সবচেয়ে জোরে টানে।'
  en:
    text: 'Which element is the most electronegative?'
    explanation: 'Small size and high effective nuclear charge make fluorine pull bonding electrons hardest.'

- id: chem1-03-02
  difficulty: easy
  text: 'কোনটি উভধর্মী অক্সাইড?'
  options: ['$\ce{Al2O3}$', '$\ce{Na2O}$', '$\ce{MgO}$', '$\ce{P2O5}$']
  answer: A
  explanation: '$\ce{Al2O3}$ এসিড ও ক্ষার উভয়ের সাথে বিক্রিয়া করে লবণ দেয়।'
  en:
    text: 'Which oxide is amphoteric?'
    explanation: '$\ce{Al2O3}$ forms salts with both acids and alkalis.'

- id: chem1-03-03
  difficulty: easy
  text: 'কক্ষ তাপমাত্রায় $\ce{H2O}$ তরল অথচ $\ce{H2S}$ গ্যাস কেন?'
  options: ['আয়নিক বন্ধনের জন্য', 'হাইড্রোজেন বন্ধনের জন্য', 'সন্নিবেশ বন্ধনের জন্য', 'বেশি আণবিক ভরের জন্য']
  answer: B
  explanation: 'অক্সিজেন ছোট ও তীব্র তড়িৎ ঋণাত্মক বলে পানির অণুগুলো হাইড্রোজেন বন্ধনে যুক্ত থাকে।'
  en:
    text: 'Why is $\ce{H2O}$ a liquid at room temperature while $\ce{H2S}$ is a gas?'
    options: ['Ionic bonding', 'Hydrogen bonding', 'Coordinate bonding', 'Greater molar mass']
    explanation: 'Oxygen is small and highly electronegative, so hydrogen bonds hold water molecules together.'

- id: chem1-03-04
  difficulty: easy
  text: 'কোনটি d-ব্লক মৌল হলেও অবস্থান্তর মৌল নয়?'
  options: ['Zn', 'Ni', 'Fe', 'Cu']
  answer: A
  explanation: 'জিংকের পরমাণু ও $\ce{Zn^2+}$ আয়ন দুটিতেই 3d পূর্ণ; অবস্থান্তর মৌলে আংশিক পূর্ণ d উপস্তর লাগে।'
  en:
    text: 'Which is in the d block but is not a transition element?'
    explanation: 'Both zinc and $\ce{Zn^2+}$ have a full 3d subshell; a transition element needs a partly filled one.'

- id: chem1-03-05
  difficulty: easy
  text: 'কোন জোড়ায় কর্ণ সম্পর্ক আছে?'
  options: ['B, Al', 'Be, Al', 'Na, Mg', 'Li, Na']
  answer: B
  explanation: 'দ্বিতীয় পর্যায়ের Be ও তার নিচে-ডানের Al-এর আয়নের চার্জ ঘনত্ব কাছাকাছি, তাই ধর্মে মিল থাকে।'
  en:
    text: 'Which pair shows a diagonal relationship?'
    explanation: 'Be and Al, one step down and to the right, have ions of similar charge density and so behave alike.'

- id: chem1-03-06
  difficulty: medium
  text: 'কোনটির প্রথম আয়নীকরণ শক্তি সবচেয়ে বেশি?'
  options: ['C', 'B', 'N', 'O']
  answer: C
  explanation: 'নাইট্রোজেনের অর্ধপূর্ণ $2p^3$ স্থিতিশীল; অক্সিজেনের যুগ্ম ইলেকট্রন বিকর্ষণের জন্য সহজে সরে।'
  en:
    text: 'Which has the highest first ionisation energy?'
    explanation: 'Nitrogen’s half-filled $2p^3$ is stable, while repulsion makes oxygen’s paired electron easier to remove.'

- id: chem1-03-07
  difficulty: medium
  text: 'গ্যাসীয় কোন পরমাণু একটি ইলেকট্রন নিলে সবচেয়ে বেশি শক্তি ছাড়ে?'
  options: ['Br', 'Cl', 'F', 'I']
  answer: B
  explanation: 'ফ্লোরিনের ছোট 2p উপস্তরে বিকর্ষণ বেশি, তাই ক্লোরিনের ইলেকট্রন আসক্তিই সর্বোচ্চ।'
  en:
    text: 'Which gaseous atom releases most energy on gaining an electron?'
    explanation: 'Repulsion in fluorine’s compact 2p subshell leaves chlorine with the highest electron affinity.'

- id: chem1-03-08
  difficulty: medium
  text: 'কোন আয়নের ব্যাসার্ধ সবচেয়ে বড়?'
  options: ['$\ce{O^2-}$', '$\ce{Mg^2+}$', '$\ce{Na+}$', '$\ce{N^3-}$']
  answer: D
  explanation: 'সবগুলোতে 10টি ইলেকট্রন; যার প্রোটন সবচেয়ে কম তার আকর্ষণ কম, আকার বড়।'
  en:
    text: 'Which ion has the largest radius?'
    explanation: 'All have 10 electrons; the one with fewest protons holds them least tightly.'

- id: chem1-03-09
  difficulty: medium
  text: 'কোনটির সমযোজী বৈশিষ্ট্য সবচেয়ে বেশি?'
  options: ['$\ce{MgCl2}$', '$\ce{CaCl2}$', '$\ce{NaCl}$', '$\ce{AlCl3}$']
  answer: D
  explanation: 'ফাযানের নিয়মে ছোট ও বেশি চার্জের ক্যাটায়ন অ্যানায়নকে বেশি পোলারায়িত করে।'
  en:
    text: 'Which has the most covalent character?'
    explanation: 'By Fajans’ rules a small, highly charged cation polarises the anion most.'

- id: chem1-03-10
  difficulty: medium
  text: 'কোন অণুর ডাইপোল মোমেন্ট শূন্য?'
  options: ['$\ce{NH3}$', '$\ce{CHCl3}$', '$\ce{CCl4}$', '$\ce{SO2}$']
  answer: C
  explanation: 'সুষম চতুস্তলকে চারটি সমান বন্ধন-ডাইপোল পরস্পরকে বাতিল করে।'
  en:
    text: 'Which molecule has zero dipole moment?'
    explanation: 'In a regular tetrahedron four equal bond dipoles cancel.'

- id: chem1-03-11
  difficulty: medium
  text: |-
    $\ce{NH4Cl}$-এ আছে—
    i. আয়নিক বন্ধন
    ii. সমযোজী বন্ধন
    iii. সন্নিবেশ বন্ধন
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: D
  explanation: 'তিনটি N–H সমযোজী, চতুর্থটি N-এর মুক্তজোড় দানে গঠিত; $\ce{NH4+}$ ও $\ce{Cl-}$-এর মধ্যে আকর্ষণ আয়নিক।'
  en:
    text: |-
      $\ce{NH4Cl}$ contains:
      i. ionic bonding
      ii. covalent bonds
      iii. a coordinate bond
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Three N–H bonds are covalent and the fourth comes from nitrogen’s lone pair; $\ce{NH4+}$ and $\ce{Cl-}$ are held ionically.'

- id: chem1-03-12
  difficulty: medium
  text: 'বন্ধন কোণের সঠিক ক্রম কোনটি?'
  options: ['$\ce{H2O}$ > $\ce{NH3}$ > $\ce{CH4}$', '$\ce{CH4}$ > $\ce{NH3}$ > $\ce{H2O}$', '$\ce{NH3}$ > $\ce{CH4}$ > $\ce{H2O}$', '$\ce{CH4}$ > $\ce{H2O}$ > $\ce{NH3}$']
  answer: B
  explanation: 'মুক্তজোড় 0, 1, 2 হওয়ায় বিকর্ষণে কোণ কমে 109.5°, 107°, 104.5° হয়।'
  en:
    text: 'Which order of bond angles is right?'
    explanation: 'With 0, 1 and 2 lone pairs, repulsion narrows the angle: 109.5°, 107°, 104.5°.'

- id: chem1-03-13
  difficulty: hard
  text: 'তৃতীয় পর্যায়ের একটি মৌলের প্রথম চারটি আয়নীকরণ শক্তি 738, 1451, 7733 ও 10540 kJ/mol। মৌলটি M হলে ক্লোরাইডের সংকেত কী?'
  options: ['$\ce{MCl2}$', '$\ce{MCl3}$', '$\ce{MCl}$', '$\ce{MCl4}$']
  answer: A
  explanation: 'বড় লাফের আগে যতগুলো ইলেকট্রন সরে, ততগুলোই যোজ্যতা ইলেকট্রন।'
  detail: |-
    1451 → 7733: পাঁচ গুণের বেশি লাফ।
    তৃতীয় ইলেকট্রন ভেতরের স্তরের, তাই আয়ন $\ce{M^2+}$।
  en:
    text: 'A period 3 element M has successive ionisation energies 738, 1451, 7733 and 10540 kJ/mol. What is its chloride?'
    explanation: 'The electrons removed before the big jump are the valence electrons.'
    detail: |-
      1451 → 7733 is a fivefold jump.
      The third electron is from an inner shell, so the ion is $\ce{M^2+}$.

- id: chem1-03-14
  difficulty: hard
  text: 'কোন আয়নের জলীয় দ্রবণ বর্ণহীন? (Z: Sc 21, Ti 22, Co 27, Cu 29)'
  options: ['$\ce{Ti^3+}$', '$\ce{Cu^2+}$', '$\ce{Sc^3+}$', '$\ce{Co^2+}$']
  answer: C
  explanation: 'd উপস্তর খালি থাকলে d–d ধাপান্তর হয় না, তাই দৃশ্যমান আলো শোষিত হয় না।'
  detail: |-
    $\ce{Sc^3+}$: $3d^0$
    $\ce{Ti^3+}$: $3d^1$
    $\ce{Co^2+}$: $3d^7$
    $\ce{Cu^2+}$: $3d^9$
  en:
    text: 'Which ion is colourless in water? (Z: Sc 21, Ti 22, Co 27, Cu 29)'
    explanation: 'An empty d subshell allows no d–d transition, so no visible light is absorbed.'
    detail: |-
      $\ce{Sc^3+}$: $3d^0$
      $\ce{Ti^3+}$: $3d^1$
      $\ce{Co^2+}$: $3d^7$
      $\ce{Cu^2+}$: $3d^9$
