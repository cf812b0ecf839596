- id: phy2-04-01
  difficulty: hard
  text: 'চিত্রের দীর্ঘ সমান্তরাল তার দুটির জন্য P বিন্দুতে লব্ধি চৌম্বক ক্ষেত্র কত? ($\mu_0 = 4\pi \times 10^{-7}$ T m/A)'
  options: ['20 μT', '12 μT', '10 μT', '4 μT']
  answer: A
  explanation: 'প্রবাহ বিপরীতমুখী হলে দুই তারের মাঝখানে ক্ষেত্র দুটি একই দিকে থাকে, তাই যোগ হয়।'
  detail: |-
    $B = \frac{\mu_0}{2\pi a}(I_1 + I_2)$
    $= \frac{2 \times 10^{-7} \times 10}{0.1}$ T = 20 μT
  figure: phy2-04-01.svg
  en:
    text: 'What is the net field at P due to the long parallel wires in the figure? ($\mu_0 = 4\pi \times 10^{-7}$ T m/A)'
    explanation: 'Between opposite currents the two fields point the same way, so they add.'
    detail: |-
      $B = \frac{\mu_0}{2\pi a}(I_1 + I_2)$
      $= \frac{2 \times 10^{-7} \times 10}{0.1}$ T = 20 μT

- id: phy2-04-02
  difficulty: easy
  text: 'একটি প্রোটন সুষম চৌম্বক ক্ষেত্রের সমান্তরালে ঢুকলে এর গতিপথ কেমন হয়?'
  options: ['সরলরেখা', 'পরাবৃত্ত', 'কুণ্ডলাকার', 'বৃত্ত']
  answer: A
  explanation: 'বল $qvB\sin\theta$; সমান্তরাল গতিতে $\theta = 0$, তাই কোনো বল নেই।'
  en:
    text: 'What path does a proton follow if it enters a uniform magnetic field parallel to it?'
    options: ['A straight line', 'A parabola', 'A helix', 'A circle']
    explanation: 'The force is $qvB\sin\theta$, which is zero for motion along the field.'

- id: phy2-04-03
  difficulty: easy
  text: 'কুরি তাপমাত্রার উপরে ফেরোচৌম্বক পদার্থ কিসে পরিণত হয়?'
  options: ['ডায়াচৌম্বক', 'অতিপরিবাহী', 'ফেরিচৌম্বক', 'প্যারাচৌম্বক']
  answer: D
  explanation: 'তাপীয় আলোড়নে ডোমেইন ভেঙে যায়, কিন্তু পরমাণুগুলোর নিজস্ব চৌম্বক ভ্রামক থেকে যায়।'
  en:
    text: 'What does a ferromagnetic material become above its Curie temperature?'
    options: ['Diamagnetic', 'Superconducting', 'Ferrimagnetic', 'Paramagnetic']
    explanation: 'Thermal agitation destroys the domains, but the atoms keep their own magnetic moments.'

- id: phy2-04-04
  difficulty: easy
  text: 'পৃথিবীর চৌম্বক মেরুতে বিনতি কোণ কত?'
  options: ['23.5°', '90°', '45°', '0°']
  answer: B
  explanation: 'চৌম্বক মেরুতে ভূচৌম্বক ক্ষেত্র সম্পূর্ণ উল্লম্ব; অনুভূমিক উপাংশ শূন্য।'
  en:
    text: 'What is the angle of dip at the Earth’s magnetic poles?'
    explanation: 'At a magnetic pole the field is vertical, with no horizontal component.'

- id: phy2-04-05
  difficulty: easy
  text: 'হল ক্রিয়া থেকে কোনটি জানা যায়?'
  options: ['পরিবাহীর গলনাঙ্ক', 'আধান বাহকের চিহ্ন', 'ধাতুর কার্যাপেক্ষক', 'নিউক্লিয়াসের আধান']
  answer: B
  explanation: 'চৌম্বক বল বাহকদের এক পাশে জমায়; সেই পাশ ধনাত্মক না ঋণাত্মক হলো তা দেখে বাহকের চিহ্ন বোঝা যায়।'
  en:
    text: 'What does the Hall effect reveal?'
    options: ['The melting point', 'The carriers’ sign', 'The metal’s work function', 'The nuclear charge']
    explanation: 'The magnetic force pushes the carriers to one edge, and that edge’s polarity shows their sign.'

- id: phy2-04-06
  difficulty: medium
  text: 'কোনো স্থানে ভূচৌম্বক ক্ষেত্রের অনুভূমিক উপাংশ 24 μT ও বিনতি 60°। মোট ক্ষেত্র কত?'
  options: ['41.6 μT', '27.7 μT', '12 μT', '48 μT']
  answer: D
  explanation: 'বিনতি মাপা হয় অনুভূমিক থেকে, তাই $H = B\cos\delta$।'
  detail: '$B = \frac{24}{\cos 60^\circ} = 48$ μT'
  en:
    text: 'At a place the Earth’s field has a horizontal component of 24 μT and a dip of 60°. What is the total field?'
    explanation: 'Dip is measured from the horizontal, so $H = B\cos\delta$.'
    detail: '$B = \frac{24}{\cos 60^\circ} = 48$ μT'

- id: phy2-04-07
  difficulty: medium
  text: '1 m ব্যবধানের দুটি দীর্ঘ সমান্তরাল তারে একই দিকে 5 A ও 4 A প্রবাহ চলছে। প্রতি মিটারে বল কত? ($\mu_0 = 4\pi \times 10^{-7}$ T m/A)'
  options: ['4 μN, আকর্ষণ', '2 μN, বিকর্ষণ', '2 μN, আকর্ষণ', '4 μN, বিকর্ষণ']
  answer: A
  explanation: 'প্রতিটি তার অন্যটির চৌম্বক ক্ষেত্রে থাকে; সমমুখী প্রবাহ পরস্পরকে আকর্ষণ করে।'
  detail: |-
    $\frac{F}{l} = \frac{\mu_0I_1I_2}{2\pi d}$
    $= 2 \times 10^{-7} \times 20$ N/m = 4 μN/m
  en:
    text: 'Long parallel wires 1 m apart carry 5 A and 4 A the same way. What is the force per metre? ($\mu_0 = 4\pi \times 10^{-7}$ T m/A)'
    options: ['4 μN, attractive', '2 μN, repulsive', '2 μN, attractive', '4 μN, repulsive']
    explanation: 'Each wire sits in the other’s field, and like currents attract.'
    detail: |-
      $\frac{F}{l} = \frac{\mu_0I_1I_2}{2\pi d}$
      $= 2 \times 10^{-7} \times 20$ N/m = 4 μN/m

- id: phy2-04-08
  difficulty: medium
  text: '50 পাক ও 0.02 m² ক্ষেত্রফলের কুণ্ডলীতে 3 A প্রবাহ চলছে। এর তল 0.4 T ক্ষেত্রের সমান্তরাল হলে টর্ক কত?'
  options: ['0 N m', '0.024 N m', '1.2 N m', '0.6 N m']
  answer: C
  explanation: 'তল ক্ষেত্রের সমান্তরাল হলে চৌম্বক ভ্রামক ক্ষেত্রের সাথে লম্ব, তাই টর্ক সর্বোচ্চ।'
  detail: |-
    $\tau = NIAB$
    $= 50 \times 3 \times 0.02 \times 0.4$
    $= 1.2$ N m
  en:
    text: 'A 50-turn coil of area 0.02 m² carries 3 A with its plane parallel to a 0.4 T field. What is the torque?'
    explanation: 'With the plane along the field, the magnetic moment is perpendicular to it and the torque is greatest.'
    detail: |-
      $\tau = NIAB$
      $= 50 \times 3 \times 0.02 \times 0.4$
      $= 1.2$ N m

- id: phy2-04-09
  difficulty: medium
  text: |-
    ডায়াচৌম্বক পদার্থের—
    i. চৌম্বক গ্রাহিতা ঋণাত্মক
    ii. আপেক্ষিক প্রবেশ্যতা 1-এর বেশি
    iii. প্রবল থেকে দুর্বল ক্ষেত্রের দিকে যাওয়ার প্রবণতা আছে
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: B
  explanation: 'এরা ক্ষেত্রের বিপরীতে চুম্বকিত হয়; তাই বিকর্ষিত হয় এবং $\mu_r = 1 + \chi$ এর মান 1-এর কম।'
  en:
    text: |-
      A diamagnetic material:
      i. has a negative susceptibility
      ii. has a relative permeability above 1
      iii. tends to move from a strong field to a weak one
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'It magnetises against the field, so it is repelled and $\mu_r = 1 + \chi$ is below 1.'

- id: phy2-04-10
  difficulty: medium
  text: 'সুষম চৌম্বক ক্ষেত্রে বৃত্তপথে ঘোরা আয়নের দ্রুতি দ্বিগুণ হলে পর্যায়কাল কী হয়? (দ্রুতি আলোর চেয়ে অনেক কম)'
  options: ['অর্ধেক হয়', 'দ্বিগুণ হয়', 'একই থাকে', 'চার গুণ হয়']
  answer: C
  explanation: 'দ্রুতির সাথে ব্যাসার্ধও দ্বিগুণ হয়, তাই $T = 2\pi m/qB$ দ্রুতির উপর নির্ভর করে না।'
  en:
    text: 'An ion circles in a uniform magnetic field. What happens to its period if its speed doubles? (Far below light speed)'
    options: ['It halves', 'It doubles', 'It is unchanged', 'It becomes four times']
    explanation: 'The radius doubles with the speed, so $T = 2\pi m/qB$ does not depend on speed.'

- id: phy2-04-11
  difficulty: hard
  text: 'সমান গতিশক্তির একটি প্রোটন ও একটি আলফা কণা একই চৌম্বক ক্ষেত্রে লম্বভাবে ঢুকল। এদের বৃত্তপথের ব্যাসার্ধের অনুপাত কত?'
  options: ['2 : 1', '1 : 4', '1 : 2', '1 : 1']
  answer: D
  explanation: 'আলফা কণার ভর 4 গুণ বলে ভরবেগ দ্বিগুণ, আবার আধানও দ্বিগুণ; প্রভাব দুটি কাটাকাটি হয়।'
  detail: |-
    $r = \frac{\sqrt{2mK}}{qB}$
    $r_p : r_\alpha = \frac{\sqrt{1}}{1} : \frac{\sqrt{4}}{2} = 1 : 1$
  en:
    text: 'A proton and an alpha particle of equal kinetic energy enter the same magnetic field at right angles. What is the ratio of their radii?'
    explanation: 'With 4 times the mass the alpha has twice the momentum, but also twice the charge, and the two cancel.'
    detail: |-
      $r = \frac{\sqrt{2mK}}{qB}$
      $r_p : r_\alpha = \frac{\sqrt{1}}{1} : \frac{\sqrt{4}}{2} = 1 : 1$
