- id: phy1-04-01
  difficulty: medium
  text: 'চিত্রের ব্লক দুটি মসৃণ অনুভূমিক তলে হালকা সুতা দিয়ে যুক্ত। সুতার টান T কত?'
  options: ['12 N', '18 N', '15 N', '30 N']
  answer: A
  explanation: 'দুটি ব্লকের ত্বরণ সমান, আর সুতার টান শুধু পেছনের ব্লকটিকে ত্বরিত করে।'
  detail: |-
    $a = \frac{30}{4 + 6} = 3$ m/s²
    $T = 4 \times 3 = 12$ N
  figure: phy1-04-01.svg
  en:
    text: 'The blocks in the figure are joined by a light string on a smooth level surface. What is the tension T?'
    explanation: 'Both blocks share one acceleration, and the tension accelerates only the rear block.'
    detail: |-
      $a = \frac{30}{4 + 6} = 3$ m/s²
      $T = 4 \times 3 = 12$ N

- id: phy1-04-02
  difficulty: easy
  text: 'ঘূর্ণায়মান টুলে বসা একজন প্রসারিত হাত গুটিয়ে নিলেন। বাহ্যিক টর্ক না থাকলে কোনটি অপরিবর্তিত থাকে?'
  options: ['কৌণিক বেগ', 'কৌণিক ভরবেগ', 'ঘূর্ণন গতিশক্তি', 'জড়তার ভ্রামক']
  answer: B
  explanation: 'টর্ক না থাকলে $I\omega$ ধ্রুব। জড়তার ভ্রামক কমে, তাই কৌণিক বেগ ও গতিশক্তি বাড়ে।'
  en:
    text: 'A person on a spinning stool pulls in their outstretched arms. With no external torque, what stays the same?'
    options: ['Angular velocity', 'Angular momentum', 'Rotational kinetic energy', 'Moment of inertia']
    explanation: 'Without torque $I\omega$ is constant. The moment of inertia falls, so angular velocity and kinetic energy rise.'

- id: phy1-04-03
  difficulty: easy
  text: 'ক্রিয়া ও প্রতিক্রিয়া বল সমান ও বিপরীত হয়েও পরস্পরকে নাকচ করে না কেন?'
  options: ['এরা ভিন্ন বস্তুর উপর ক্রিয়া করে', 'এরা পরস্পর লম্ব রেখায় ক্রিয়া করে', 'এরা ভিন্ন সময়ে ক্রিয়া করে', 'এরা ভিন্ন প্রকৃতির বল']
  answer: A
  explanation: 'নাকচ হতে হলে দুটি বলকে একই বস্তুর উপর ক্রিয়া করতে হয়; ক্রিয়া ও প্রতিক্রিয়া তা করে না।'
  en:
    text: 'Why do action and reaction not cancel, though they are equal and opposite?'
    options: ['They act on different bodies', 'They act along perpendicular lines', 'They act at different times', 'They are different kinds of force']
    explanation: 'Forces cancel only when they act on the same body, which action and reaction never do.'

- id: phy1-04-04
  difficulty: easy
  text: 'মৌলিক বলগুলোর মধ্যে কোনটি সবচেয়ে দুর্বল?'
  options: ['দুর্বল নিউক্লীয় বল', 'মহাকর্ষ বল', 'তাড়িতচৌম্বক বল', 'সবল নিউক্লীয় বল']
  answer: B
  explanation: 'দুটি প্রোটনের মধ্যে মহাকর্ষ তাদের তড়িৎ বলের প্রায় $10^{-36}$ অংশ; দুর্বল নিউক্লীয় বলও এর চেয়ে অনেক প্রবল।'
  en:
    text: 'Which fundamental force is the weakest?'
    options: ['Weak nuclear', 'Gravitational', 'Electromagnetic', 'Strong nuclear']
    explanation: 'Between two protons gravity is about $10^{-36}$ of the electric force. Even the weak nuclear force is far stronger.'

- id: phy1-04-05
  difficulty: easy
  text: '0.2 kg ভরের বল 15 m/s বেগে দেয়ালে লম্বভাবে লেগে 10 m/s বেগে ফিরে এল। বলের ঘাতের মান কত?'
  options: ['1 N s', '3 N s', '2 N s', '5 N s']
  answer: D
  explanation: 'ঘাত হলো ভরবেগের পরিবর্তন; দিক উল্টে যাওয়ায় দ্রুতি দুটি যোগ হয়।'
  detail: '$J = 0.2 \times (15 + 10) = 5$ N s'
  en:
    text: 'A 0.2 kg ball hits a wall squarely at 15 m/s and rebounds at 10 m/s. What is the size of the impulse?'
    explanation: 'Impulse is the change of momentum. The direction reverses, so the speeds add.'
    detail: '$J = 0.2 \times (15 + 10) = 5$ N s'

- id: phy1-04-06
  difficulty: medium
  text: '2 m/s² ত্বরণে নিচে নামা লিফটে 55 kg ভরের যাত্রীর আপাত ওজন কত? (g = 10 m/s²)'
  options: ['550 N', '110 N', '660 N', '440 N']
  answer: D
  explanation: 'ওজনের একটি অংশ নিম্নমুখী ত্বরণ জোগায়, তাই মেঝের প্রতিক্রিয়া কমে যায়।'
  detail: |-
    $R = m(g - a)$
    $= 55 \times 8 = 440$ N
  en:
    text: 'What is the apparent weight of a 55 kg passenger in a lift accelerating downward at 2 m/s²? (g = 10 m/s²)'
    explanation: 'Part of the weight supplies the downward acceleration, so the floor pushes less.'
    detail: |-
      $R = m(g - a)$
      $= 55 \times 8 = 440$ N

- id: phy1-04-07
  difficulty: medium
  text: '80 m ব্যাসার্ধের বাঁকে ব্যাংকিং কোণ $\theta$, যেখানে $\tan\theta = 0.5$। ঘর্ষণ ছাড়া কত দ্রুতিতে বাঁক নেওয়া যায়? (g = 10 m/s²)'
  options: ['20 m/s', '40 m/s', '28 m/s', '10 m/s']
  answer: A
  explanation: 'প্রতিক্রিয়ার অনুভূমিক উপাংশ কেন্দ্রমুখী বল জোগায়, ফলে $\tan\theta = v^2/rg$।'
  detail: |-
    $v = \sqrt{80 \times 10 \times 0.5}$
    $= 20$ m/s
  en:
    text: 'A bend of radius 80 m is banked at $\theta$, with $\tan\theta = 0.5$. At what speed can it be taken without friction? (g = 10 m/s²)'
    explanation: 'The horizontal part of the normal force is the centripetal force, so $\tan\theta = v^2/rg$.'
    detail: |-
      $v = \sqrt{80 \times 10 \times 0.5}$
      $= 20$ m/s

- id: phy1-04-08
  difficulty: medium
  text: 'একটি সরু সুষম দণ্ডের মধ্যবিন্দুগামী লম্ব অক্ষের সাপেক্ষে জড়তার ভ্রামক 3 kg m²। প্রান্তগামী সমান্তরাল অক্ষের সাপেক্ষে কত?'
  options: ['0.75 kg m²', '12 kg m²', '9 kg m²', '6 kg m²']
  answer: B
  explanation: 'প্রান্তের অক্ষ থেকে ভর গড়ে বেশি দূরে থাকে: $ML^2/12$ বেড়ে $ML^2/3$, অর্থাৎ চার গুণ হয়।'
  detail: |-
    $ML^2 = 12 \times 3 = 36$
    $I = 36/3 = 12$ kg m²
  en:
    text: 'A thin uniform rod has a moment of inertia of 3 kg m² about a perpendicular axis through its middle. What is it about a parallel axis through one end?'
    explanation: 'The mass is farther from an axis at the end: $ML^2/12$ becomes $ML^2/3$, four times as much.'
    detail: |-
      $ML^2 = 12 \times 3 = 36$
      $I = 36/3 = 12$ kg m²

- id: phy1-04-09
  difficulty: medium
  text: |-
    বিচ্ছিন্ন ব্যবস্থায় অস্থিতিস্থাপক সংঘর্ষে সংরক্ষিত থাকে—
    i. মোট গতিশক্তি
    ii. মোট ভরবেগ
    iii. মোট শক্তি
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: C
  explanation: 'কিছু গতিশক্তি তাপ ও শব্দে রূপান্তরিত হয়, কিন্তু মোট শক্তি ও ভরবেগ বদলায় না।'
  en:
    text: |-
      An inelastic collision in an isolated system conserves:
      i. total kinetic energy
      ii. total momentum
      iii. total energy
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Some kinetic energy turns into heat and sound, but total energy and momentum do not change.'

- id: phy1-04-10
  difficulty: hard
  text: '2000 kg ভরের রকেট থেকে গ্যাস 800 m/s আপেক্ষিক বেগে বের হয়। ভূমি থেকে 6 m/s² ত্বরণে খাড়া ওঠা শুরু করতে কী হারে গ্যাস বের হতে হবে? (g = 10 m/s²)'
  options: ['15 kg/s', '25 kg/s', '40 kg/s', '10 kg/s']
  answer: C
  explanation: 'ধাক্কাকে একই সাথে রকেটের ওজন সামলাতে ও ত্বরণ দিতে হয়।'
  detail: |-
    $v_r\frac{dm}{dt} = M(g + a)$
    $\frac{dm}{dt} = \frac{2000 \times 16}{800} = 40$ kg/s
  en:
    text: 'A 2000 kg rocket ejects gas at a relative speed of 800 m/s. What rate of ejection lifts it off vertically at 6 m/s²? (g = 10 m/s²)'
    explanation: 'The thrust must both support the weight and supply the acceleration.'
    detail: |-
      $v_r\frac{dm}{dt} = M(g + a)$
      $\frac{dm}{dt} = \frac{2000 \times 16}{800} = 40$ kg/s

- id: phy1-04-11
  difficulty: hard
  text: 'একটি সুষম নিরেট চোঙ না পিছলে গড়াচ্ছে। মোট গতিশক্তি 54 J হলে ঘূর্ণন গতিশক্তি কত?'
  options: ['36 J', '13.5 J', '27 J', '18 J']
  answer: D
  explanation: 'নিরেট চোঙের ঘূর্ণন গতিশক্তি রৈখিক গতিশক্তির অর্ধেক, অর্থাৎ মোটের এক-তৃতীয়াংশ।'
  detail: |-
    $K_r = \frac{1}{2} \cdot \frac{mr^2}{2}\omega^2 = \frac{1}{4}mv^2$
    $K = \frac{1}{2}mv^2 + K_r = \frac{3}{4}mv^2$
    $K_r = 54/3 = 18$ J
  en:
    text: 'A uniform solid cylinder rolls without slipping with a total kinetic energy of 54 J. How much of it is rotational?'
    explanation: 'A solid cylinder’s rotational energy is half its translational energy, so a third of the total.'
    detail: |-
      $K_r = \frac{1}{2} \cdot \frac{mr^2}{2}\omega^2 = \frac{1}{4}mv^2$
      $K = \frac{1}{2}mv^2 + K_r = \frac{3}{4}mv^2$
      $K_r = 54/3 = 18$ J
