- id: phy1-08-01
  difficulty: medium
  text: 'চিত্রে সরল ছন্দিত স্পন্দনরত কণার সরণ-সময় লেখ দেওয়া আছে। কণাটির সর্বোচ্চ দ্রুতি কত?'
  options: ['$12\pi$ cm/s', '$2\pi$ cm/s', '$3\pi$ cm/s', '$6\pi$ cm/s']
  answer: C
  explanation: 'লেখ থেকে বিস্তার 6 cm ও পর্যায়কাল 4 s; সর্বোচ্চ দ্রুতি $\omega A$।'
  detail: |-
    $\omega = \frac{2\pi}{4} = \frac{\pi}{2}$ rad/s
    $v = \frac{\pi}{2} \times 6 = 3\pi$ cm/s
  figure: phy1-08-01.svg
  en:
    text: 'The figure is the displacement-time graph of a particle in simple harmonic motion. What is its greatest speed?'
    explanation: 'The graph gives an amplitude of 6 cm and a period of 4 s. The greatest speed is $\omega A$.'
    detail: |-
      $\omega = \frac{2\pi}{4} = \frac{\pi}{2}$ rad/s
      $v = \frac{\pi}{2} \times 6 = 3\pi$ cm/s

- id: phy1-08-02
  difficulty: easy
  text: 'একটি সেকেন্ড দোলকের কম্পাঙ্ক কত?'
  options: ['0.5 Hz', '2 Hz', '1 Hz', '0.25 Hz']
  answer: A
  explanation: 'সেকেন্ড দোলক এক প্রান্ত থেকে অন্য প্রান্তে যায় 1 s-এ, তাই দোলনকাল 2 s এবং কম্পাঙ্ক তার বিপরীত।'
  en:
    text: 'What is the frequency of a seconds pendulum?'
    explanation: 'It swings from one end to the other in 1 s, so its period is 2 s and its frequency the reciprocal.'

- id: phy1-08-03
  difficulty: easy
  text: 'সরল ছন্দিত স্পন্দনে সরণ ও ত্বরণের দশা পার্থক্য কত?'
  options: ['0°', '90°', '180°', '45°']
  answer: C
  explanation: '$a = -\omega^2x$, অর্থাৎ ত্বরণ সব সময় সরণের বিপরীতমুখী।'
  en:
    text: 'In simple harmonic motion, what is the phase difference between displacement and acceleration?'
    explanation: 'Since $a = -\omega^2x$, the acceleration is always opposite to the displacement.'

- id: phy1-08-04
  difficulty: easy
  text: 'একটি স্প্রিং-ভর দোলককে চাঁদে নিলে এর পর্যায়কাল কী হবে?'
  options: ['একই থাকবে', 'অসীম হয়ে যাবে', 'বেড়ে যাবে', 'কমে যাবে']
  answer: A
  explanation: '$T = 2\pi\sqrt{m/k}$; এতে g নেই। অভিকর্ষ শুধু সাম্যাবস্থান সরায়।'
  en:
    text: 'What happens to the period of a mass on a spring when it is taken to the Moon?'
    options: ['It is unchanged', 'It becomes infinite', 'It increases', 'It decreases']
    explanation: '$T = 2\pi\sqrt{m/k}$ has no g in it. Gravity only shifts the equilibrium position.'

- id: phy1-08-05
  difficulty: easy
  text: 'সরল ছন্দিত স্পন্দনের বিস্তার তিন গুণ করলে একই দোলকের মোট শক্তি কত গুণ হয়?'
  options: ['6', '27', '3', '9']
  answer: D
  explanation: 'মোট শক্তি $kA^2/2$, যা বিস্তারের বর্গের সমানুপাতিক।'
  en:
    text: 'If a simple harmonic oscillator’s amplitude is tripled, by what factor does its total energy grow?'
    explanation: 'The total energy, $kA^2/2$, goes as the square of the amplitude.'

- id: phy1-08-06
  difficulty: medium
  text: 'একটি কণার গতির সমীকরণ $2\frac{d^2x}{dt^2} + 72x = 0$ (SI এককে)। কৌণিক কম্পাঙ্ক কত?'
  options: ['36 rad/s', '12 rad/s', '72 rad/s', '6 rad/s']
  answer: D
  explanation: 'দ্বিতীয় অন্তরজের সহগ 1 করলে x-এর সহগ হয় $\omega^2$।'
  detail: |-
    $\omega^2 = 72/2 = 36$
    $\omega = 6$ rad/s
  en:
    text: 'A particle obeys $2\frac{d^2x}{dt^2} + 72x = 0$ in SI units. What is its angular frequency?'
    explanation: 'Once the second derivative has coefficient 1, the coefficient of x is $\omega^2$.'
    detail: |-
      $\omega^2 = 72/2 = 36$
      $\omega = 6$ rad/s

- id: phy1-08-07
  difficulty: medium
  text: 'সরল ছন্দিত স্পন্দনরত কণার মোট শক্তি 80 J। সরণ বিস্তারের অর্ধেক হলে গতিশক্তি কত?'
  options: ['40 J', '60 J', '20 J', '70 J']
  answer: B
  explanation: 'বিভব শক্তি সরণের বর্গের সমানুপাতিক, তাই অর্ধেক সরণে তা মোটের এক-চতুর্থাংশ।'
  detail: |-
    $U = 80/4 = 20$ J
    $K = 80 - 20 = 60$ J
  en:
    text: 'A simple harmonic oscillator has a total energy of 80 J. What is its kinetic energy at half the amplitude?'
    explanation: 'Potential energy goes as displacement squared, so at half the amplitude it is a quarter of the total.'
    detail: |-
      $U = 80/4 = 20$ J
      $K = 80 - 20 = 60$ J

- id: phy1-08-08
  difficulty: medium
  text: '100 N/m ও 300 N/m ধ্রুবকের দুটি স্প্রিং শ্রেণিতে জুড়ে 3 kg ভর ঝোলানো হলো। দোলনের কৌণিক কম্পাঙ্ক কত?'
  options: ['11.5 rad/s', '5 rad/s', '25 rad/s', '10 rad/s']
  answer: B
  explanation: 'শ্রেণিতে প্রসারণ যোগ হয়, তাই তুল্য স্প্রিংটি দুটির চেয়েই নরম।'
  detail: |-
    $k = \frac{100 \times 300}{100 + 300} = 75$ N/m
    $\omega = \sqrt{75/3} = 5$ rad/s
  en:
    text: 'A 3 kg mass hangs from springs of 100 N/m and 300 N/m joined in series. What is its angular frequency?'
    explanation: 'In series the extensions add, so the pair is softer than either spring.'
    detail: |-
      $k = \frac{100 \times 300}{100 + 300} = 75$ N/m
      $\omega = \sqrt{75/3} = 5$ rad/s

- id: phy1-08-09
  difficulty: medium
  text: |-
    একটি দোলক ঘড়ি ধীরে চলবে যদি—
    i. এটিকে উঁচু পাহাড়ে নেওয়া হয়
    ii. কার্যকর দৈর্ঘ্য ঠিক রেখে ববের ভর বাড়ানো হয়
    iii. গরমে দোলকের দৈর্ঘ্য বাড়ে
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: B
  explanation: 'g কমলে বা দৈর্ঘ্য বাড়লে দোলনকাল বাড়ে, ফলে ঘড়ি ধীরে চলে। দোলনকাল ভরের উপর নির্ভর করে না।'
  en:
    text: |-
      A pendulum clock runs slow if:
      i. it is taken up a high mountain
      ii. the bob is made heavier at the same effective length
      iii. heat lengthens the pendulum
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'A smaller g or a longer pendulum lengthens the period and slows the clock. Mass has no effect.'

- id: phy1-08-10
  difficulty: hard
  text: 'সরল ছন্দিত স্পন্দনের পর্যায়কাল 18 s। প্রান্তবিন্দু থেকে যাত্রা করে সাম্যাবস্থানের দিকে অর্ধেক পথ যেতে ন্যূনতম কত সময় লাগে?'
  options: ['3 s', '2.25 s', '4.5 s', '1.5 s']
  answer: A
  explanation: 'প্রান্তের কাছে কণা ধীরে চলে; প্রান্ত থেকে শুরু করলে সরণ কোসাইন ফাংশন।'
  detail: |-
    $\frac{A}{2} = A\cos\omega t$
    $\omega t = \frac{\pi}{3}$
    $t = T/6 = 3$ s
  en:
    text: 'A simple harmonic motion has a period of 18 s. Starting from an extreme, what is the least time to get halfway to equilibrium?'
    explanation: 'The particle is slow near an extreme. Starting there, its displacement is a cosine.'
    detail: |-
      $\frac{A}{2} = A\cos\omega t$
      $\omega t = \frac{\pi}{3}$
      $t = T/6 = 3$ s

- id: phy1-08-11
  difficulty: hard
  text: 'স্থির লিফটে একটি সরল দোলকের দোলনকাল 3 s। লিফট 4.4 m/s² ত্বরণে উপরে উঠলে দোলনকাল কত? (g = 10 m/s²)'
  options: ['4.0 s', '2.1 s', '2.5 s', '3.6 s']
  answer: C
  explanation: 'ঊর্ধ্বমুখী ত্বরণে কার্যকর অভিকর্ষজ ত্বরণ $g + a$, তাই দোলনকাল কমে।'
  detail: |-
    $T = 3\sqrt{\frac{10}{14.4}}$
    $= \frac{3}{1.2} = 2.5$ s
  en:
    text: 'A simple pendulum has a period of 3 s in a lift at rest. What is it when the lift accelerates upward at 4.4 m/s²? (g = 10 m/s²)'
    explanation: 'Upward acceleration makes the effective gravity $g + a$, which shortens the period.'
    detail: |-
      $T = 3\sqrt{\frac{10}{14.4}}$
      $= \frac{3}{1.2} = 2.5$ s
