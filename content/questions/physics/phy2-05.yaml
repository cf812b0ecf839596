- id: phy2-05-01
  difficulty: medium
  text: 'চিত্রে এক পাকের কুণ্ডলীর চৌম্বক ফ্লাক্স-সময় লেখ দেওয়া আছে। আবিষ্ট তড়িচ্চালক শক্তির সর্বোচ্চ মান কত?'
  options: ['1 V', '2 V', '4 V', '6 V']
  answer: C
  explanation: 'তড়িচ্চালক শক্তি লেখের ঢালের সমান, তাই সবচেয়ে খাড়া অংশেই তা সর্বোচ্চ।'
  detail: '$|E| = \frac{6 - 2}{8 - 7} = 4$ V'
  figure: phy2-05-01.svg
  en:
    text: 'The graph shows the flux through a one-turn coil. What is the greatest size of the induced emf?'
    explanation: 'The emf is the slope of the graph, so it is greatest on the steepest part.'
    detail: '$|E| = \frac{6 - 2}{8 - 7} = 4$ V'

- id: phy2-05-02
  difficulty: easy
  text: 'লেঞ্জের সূত্র কোন রাশির সংরক্ষণের ফল?'
  options: ['আধান', 'কৌণিক ভরবেগ', 'ভর', 'শক্তি']
  answer: D
  explanation: 'আবিষ্ট প্রবাহ তার কারণকে বাধা দেয়; সেই বাধার বিরুদ্ধে করা কাজই তড়িৎ শক্তি হয়।'
  en:
    text: 'Lenz’s law follows from the conservation of what?'
    options: ['Charge', 'Angular momentum', 'Mass', 'Energy']
    explanation: 'The induced current opposes its cause, and the work done against it becomes the electrical energy.'

- id: phy2-05-03
  difficulty: easy
  text: 'ট্রান্সফরমারের মজ্জা পাতলা অন্তরিত পাত দিয়ে বানানো হয় কেন?'
  options: ['কম্পাঙ্ক বাড়াতে', 'ঘূর্ণি প্রবাহ কমাতে', 'পাকের অনুপাত বাড়াতে', 'কুণ্ডলীর রোধ কমাতে']
  answer: B
  explanation: 'অন্তরক স্তর মজ্জার ভেতরে আবিষ্ট প্রবাহের পথ ভেঙে দেয়, ফলে তাপক্ষয় কমে।'
  en:
    text: 'Why is a transformer’s core made of thin insulated sheets?'
    options: ['To raise the frequency', 'To cut eddy currents', 'To raise the turns ratio', 'To cut coil resistance']
    explanation: 'The insulation breaks the paths of currents induced in the core, so less heat is wasted.'

- id: phy2-05-04
  difficulty: easy
  text: '1 হেনরি কোনটির সমান?'
  options: ['1 Wb A', '1 Wb/m²', '1 Wb/s', '1 Wb/A']
  answer: D
  explanation: '$\Phi = LI$, তাই আবেশ গুণাঙ্ক হলো একক প্রবাহে সংযুক্ত ফ্লাক্স।'
  en:
    text: 'What is 1 henry equal to?'
    explanation: 'Since $\Phi = LI$, inductance is flux linked per unit current.'

- id: phy2-05-05
  difficulty: easy
  text: 'একটি সাইন আকৃতির পরিবর্তী ভোল্টেজের কার্যকর মান 100 V। শীর্ষ মান প্রায় কত?'
  options: ['71 V', '157 V', '141 V', '200 V']
  answer: C
  explanation: 'সাইন তরঙ্গের বর্গের গড় শীর্ষের বর্গের অর্ধেক, তাই শীর্ষ মান কার্যকর মানের $\sqrt{2}$ গুণ।'
  detail: '$V_0 = 1.41 \times 100 = 141$ V'
  en:
    text: 'A sinusoidal voltage has an rms value of 100 V. About what is its peak?'
    explanation: 'A sine’s mean square is half its peak squared, so the peak is $\sqrt{2}$ times the rms.'
    detail: '$V_0 = 1.41 \times 100 = 141$ V'

- id: phy2-05-06
  difficulty: medium
  text: '0.5 m লম্বা দণ্ড 0.3 T ক্ষেত্রে 8 m/s বেগে চলছে। দণ্ড, বেগ ও ক্ষেত্র পরস্পর লম্ব হলে দুই প্রান্তের বিভব পার্থক্য কত?'
  options: ['2.4 V', '1.2 V', '4.8 V', '0.6 V']
  answer: B
  explanation: 'দণ্ডটি প্রতি সেকেন্ডে $lv$ ক্ষেত্রফলের ফ্লাক্স কাটে, তাই $E = Blv$।'
  detail: '$E = 0.3 \times 0.5 \times 8 = 1.2$ V'
  en:
    text: 'A 0.5 m rod moves at 8 m/s through a 0.3 T field. Rod, velocity and field are mutually perpendicular. What is the voltage between its ends?'
    explanation: 'Each second the rod sweeps the flux in an area $lv$, so $E = Blv$.'
    detail: '$E = 0.3 \times 0.5 \times 8 = 1.2$ V'

- id: phy2-05-07
  difficulty: medium
  text: 'একটি পরিবর্তী প্রবাহ $I = 6\sin(80\pi t)$ (SI এককে)। এর কম্পাঙ্ক কত?'
  options: ['40 Hz', '160 Hz', '80 Hz', '50 Hz']
  answer: A
  explanation: 't-এর সহগ হলো কৌণিক কম্পাঙ্ক $2\pi f$।'
  detail: '$f = \frac{80\pi}{2\pi} = 40$ Hz'
  en:
    text: 'An alternating current is $I = 6\sin(80\pi t)$ in SI units. What is its frequency?'
    explanation: 'The coefficient of t is the angular frequency, $2\pi f$.'
    detail: '$f = \frac{80\pi}{2\pi} = 40$ Hz'

- id: phy2-05-08
  difficulty: medium
  text: '0.4 H আবেশকে 5 A প্রবাহ চললে কত শক্তি সঞ্চিত থাকে?'
  options: ['10 J', '5 J', '1 J', '2 J']
  answer: B
  explanation: 'প্রবাহ গড়ে তুলতে আবিষ্ট তড়িচ্চালক শক্তির বিরুদ্ধে করা কাজ $LI^2/2$ চৌম্বক ক্ষেত্রে জমা থাকে।'
  detail: '$U = \frac{1}{2} \times 0.4 \times 5^2 = 5$ J'
  en:
    text: 'How much energy does a 0.4 H inductor store at 5 A?'
    explanation: 'The work done against the back emf, $LI^2/2$, is stored in the magnetic field.'
    detail: '$U = \frac{1}{2} \times 0.4 \times 5^2 = 5$ J'

- id: phy2-05-09
  difficulty: medium
  text: |-
    আদর্শ আরোহী ট্রান্সফরমারে মুখ্যের তুলনায় গৌণ কুণ্ডলীতে—
    i. পাকসংখ্যা বেশি
    ii. ভোল্টেজ বেশি
    iii. কম্পাঙ্ক বেশি
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: A
  explanation: 'ভোল্টেজ পাকসংখ্যার সমানুপাতিক। দুই কুণ্ডলীতে একই ফ্লাক্স বদলায়, তাই কম্পাঙ্ক একই।'
  en:
    text: |-
      In an ideal step-up transformer, the secondary has, compared with the primary:
      i. more turns
      ii. a higher voltage
      iii. a higher frequency
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Voltage is proportional to turns. Both coils share one changing flux, so the frequency is the same.'

- id: phy2-05-10
  difficulty: hard
  text: '10 Ω রোধে $I = 4\sin\omega t$ অ্যাম্পিয়ার প্রবাহ চলছে। বহু পূর্ণ চক্র ধরে 1 মিনিটে কত তাপ উৎপন্ন হয়?'
  options: ['0 J', '9600 J', '2400 J', '4800 J']
  answer: D
  explanation: 'তাপের হিসাবে শীর্ষ মান নয়, কার্যকর মান লাগে।'
  detail: |-
    $I_{\text{rms}}^2 = 4^2/2 = 8$
    $H = 8 \times 10 \times 60 = 4800$ J
  en:
    text: 'A current $I = 4\sin\omega t$ amperes flows in 10 Ω. How much heat is produced in 1 minute of many whole cycles?'
    explanation: 'Heating depends on the rms current, not the peak.'
    detail: |-
      $I_{\text{rms}}^2 = 4^2/2 = 8$
      $H = 8 \times 10 \times 60 = 4800$ J

- id: phy2-05-11
  difficulty: hard
  text: '100 পাক, 0.01 m² ক্ষেত্রফল ও মোট 5 Ω রোধের বদ্ধ কুণ্ডলীর তল 0.2 T ক্ষেত্রের সাথে লম্ব। একে ব্যাসের সাপেক্ষে 180° ঘোরালে কত আধান প্রবাহিত হয়?'
  options: ['0.4 C', '0.04 C', '0.08 C', '0 C']
  answer: C
  explanation: 'উল্টালে ফ্লাক্স $+BA$ থেকে $-BA$ হয়, তাই পরিবর্তন $2BA$।'
  detail: |-
    $q = \frac{N\Delta\Phi}{R} = \frac{2NBA}{R}$
    $= \frac{2 \times 100 \times 0.2 \times 0.01}{5}$
    $= 0.08$ C
  en:
    text: 'A closed 100-turn coil of area 0.01 m² and total resistance 5 Ω has its plane normal to a 0.2 T field. What charge flows when it is turned 180° about a diameter?'
    explanation: 'Turning it over takes the flux from $+BA$ to $-BA$, a change of $2BA$.'
    detail: |-
      $q = \frac{N\Delta\Phi}{R} = \frac{2NBA}{R}$
      $= \frac{2 \times 100 \times 0.2 \times 0.01}{5}$
      $= 0.08$ C
