- id: phy1-06-01
  difficulty: medium
  text: 'চিত্রে একটি গ্রহ নক্ষত্র S-কে উপবৃত্তাকার পথে প্রদক্ষিণ করছে। P বিন্দুতে দ্রুতি 36 km/s হলে Q বিন্দুতে কত?'
  options: ['12 km/s', '4 km/s', '18 km/s', '108 km/s']
  answer: A
  explanation: 'কৌণিক ভরবেগ সংরক্ষিত, তাই নিকটতম ও দূরতম বিন্দুতে $vr$ সমান।'
  detail: |-
    $36 \times r = v \times 3r$
    $v = 12$ km/s
  figure: phy1-06-01.svg
  en:
    text: 'The planet in the figure orbits the star S in an ellipse. Its speed at P is 36 km/s. What is it at Q?'
    explanation: 'Angular momentum is conserved, so $vr$ is the same at the nearest and farthest points.'
    detail: |-
      $36 \times r = v \times 3r$
      $v = 12$ km/s

- id: phy1-06-02
  difficulty: easy
  text: 'ভূস্থির উপগ্রহ কোন তলে, কোন দিকে ঘোরে?'
  options: ['মেরুগামী তলে, উত্তর থেকে দক্ষিণে', 'বিষুবীয় তলে, পশ্চিম থেকে পূর্বে', 'মেরুগামী তলে, দক্ষিণ থেকে উত্তরে', 'বিষুবীয় তলে, পূর্ব থেকে পশ্চিমে']
  answer: B
  explanation: 'একই স্থানের উপরে থাকতে হলে উপগ্রহকে পৃথিবীর অক্ষকে ঘিরে পৃথিবীর ঘূর্ণনের দিকেই ঘুরতে হয়।'
  en:
    text: 'In which plane and direction does a geostationary satellite orbit?'
    options: ['Polar, north to south', 'Equatorial, west to east', 'Polar, south to north', 'Equatorial, east to west']
    explanation: 'To stay over one place it must turn about the Earth’s axis in the same sense as the Earth.'

- id: phy1-06-03
  difficulty: easy
  text: 'ভূপৃষ্ঠ থেকে 1 kg বস্তুর মুক্তিবেগ 11.2 km/s। 4 kg বস্তুর মুক্তিবেগ কত?'
  options: ['44.8 km/s', '5.6 km/s', '22.4 km/s', '11.2 km/s']
  answer: D
  explanation: 'মুক্তিবেগ $\sqrt{2gR}$; এতে নিক্ষিপ্ত বস্তুর ভর নেই।'
  en:
    text: 'The escape velocity of a 1 kg body from the Earth is 11.2 km/s. What is it for a 4 kg body?'
    explanation: 'Escape velocity is $\sqrt{2gR}$, which does not contain the body’s mass.'

- id: phy1-06-04
  difficulty: easy
  text: 'মহাকর্ষীয় বিভবের একক কোনটি?'
  options: ['J/m', 'N m²/kg²', 'N/kg', 'J/kg']
  answer: D
  explanation: 'বিভব হলো অসীম থেকে একক ভর আনতে কৃত কাজ, তাই একক জুল প্রতি কিলোগ্রাম।'
  en:
    text: 'What is the unit of gravitational potential?'
    explanation: 'Potential is the work per unit mass in bringing a body from infinity, so joules per kilogram.'

- id: phy1-06-05
  difficulty: easy
  text: 'সমুদ্রপৃষ্ঠে কোথায় g-এর মান সবচেয়ে বেশি?'
  options: ['কর্কটক্রান্তিতে', '45° অক্ষাংশে', 'মেরুতে', 'বিষুবরেখায়']
  answer: C
  explanation: 'মেরুতে পৃথিবীর ব্যাসার্ধ সবচেয়ে কম এবং আহ্নিক গতির জন্য g কমে না।'
  en:
    text: 'Where at sea level is g greatest?'
    options: ['At the Tropic of Cancer', 'At latitude 45°', 'At the poles', 'At the equator']
    explanation: 'The Earth’s radius is least at the poles, and its spin takes nothing from g there.'

- id: phy1-06-06
  difficulty: medium
  text: 'পৃথিবীর ব্যাসার্ধ R। ভূপৃষ্ঠ থেকে কত উচ্চতায় g-এর মান পৃষ্ঠের মানের 1/16 অংশ?'
  options: ['15R', '8R', '3R', '4R']
  answer: C
  explanation: 'g কেন্দ্র থেকে দূরত্বের বর্গের ব্যস্তানুপাতিক; উচ্চতা পেতে সেই দূরত্ব থেকে R বাদ দিতে হয়।'
  detail: |-
    $\left(\frac{R}{R + h}\right)^2 = \frac{1}{16}$
    $R + h = 4R,\quad h = 3R$
  en:
    text: 'The Earth’s radius is R. At what height above the surface is g 1/16 of its surface value?'
    explanation: 'g falls with the square of the distance from the centre. Subtract R from that distance for the height.'
    detail: |-
      $\left(\frac{R}{R + h}\right)^2 = \frac{1}{16}$
      $R + h = 4R,\quad h = 3R$

- id: phy1-06-07
  difficulty: medium
  text: 'পৃথিবীকে 6400 km ব্যাসার্ধের সুষম গোলক ধরলে কত গভীরতায় g-এর মান 25% কমে?'
  options: ['3200 km', '1600 km', '4800 km', '800 km']
  answer: B
  explanation: 'সুষম গোলকের ভেতরে g কেন্দ্র থেকে দূরত্বের সমানুপাতিক।'
  detail: |-
    $1 - \frac{d}{R} = 0.75$
    $d = 0.25 \times 6400 = 1600$ km
  en:
    text: 'Taking the Earth as a uniform sphere of radius 6400 km, at what depth is g reduced by 25%?'
    explanation: 'Inside a uniform sphere g is proportional to the distance from the centre.'
    detail: |-
      $1 - \frac{d}{R} = 0.75$
      $d = 0.25 \times 6400 = 1600$ km

- id: phy1-06-08
  difficulty: medium
  text: 'বৃত্তাকার কক্ষপথে একটি উপগ্রহের গতিশক্তি 5 GJ। অসীমে বিভব শক্তি শূন্য ধরলে এর মোট শক্তি কত?'
  options: ['+15 GJ', '−10 GJ', '−5 GJ', '+10 GJ']
  answer: C
  explanation: 'বৃত্তাকার কক্ষপথে বিভব শক্তি গতিশক্তির দ্বিগুণ ও ঋণাত্মক।'
  detail: |-
    $U = -2K = -10$ GJ
    $E = K + U = -5$ GJ
  en:
    text: 'A satellite in a circular orbit has a kinetic energy of 5 GJ. With zero potential energy at infinity, what is its total energy?'
    explanation: 'In a circular orbit the potential energy is negative and twice the kinetic energy in size.'
    detail: |-
      $U = -2K = -10$ GJ
      $E = K + U = -5$ GJ

- id: phy1-06-09
  difficulty: medium
  text: |-
    সুষম পাতলা গোলকীয় খোলকের ভেতরে খোলকটির জন্য—
    i. মহাকর্ষীয় প্রাবল্য শূন্য
    ii. বিভব সর্বত্র সমান
    iii. বিভব অসীমের বিভবের সমান
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: A
  explanation: 'ভেতরে সব দিকের আকর্ষণ কাটাকাটি হয়, তাই বিভব পৃষ্ঠের মান $-GM/R$-এই স্থির থাকে।'
  en:
    text: |-
      Inside a thin uniform spherical shell, due to the shell:
      i. the gravitational field is zero
      ii. the potential is the same everywhere
      iii. the potential equals that at infinity
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'The pulls cancel inside, so the potential stays at its surface value, $-GM/R$.'

- id: phy1-06-10
  difficulty: hard
  text: 'একটি বায়ুহীন গ্রহের মুক্তিবেগ 8 km/s। পৃষ্ঠ থেকে 10 km/s বেগে ছোড়া বস্তুর বেগ গ্রহ থেকে বহু দূরে কত হবে?'
  options: ['9 km/s', '6 km/s', '4 km/s', '2 km/s']
  answer: B
  explanation: 'মুক্ত হতে নির্দিষ্ট পরিমাণ শক্তি খরচ হয়, তাই বেগ নয়, বেগের বর্গ বিয়োগ করতে হয়।'
  detail: |-
    $\frac{1}{2}mv^2 = \frac{1}{2}mu^2 - \frac{1}{2}mv_e^2$
    $v = \sqrt{100 - 64} = 6$ km/s
  en:
    text: 'An airless planet has an escape velocity of 8 km/s. A body leaves its surface at 10 km/s. What is its speed very far away?'
    explanation: 'Escaping costs a fixed energy, so the squares of the speeds subtract, not the speeds.'
    detail: |-
      $\frac{1}{2}mv^2 = \frac{1}{2}mu^2 - \frac{1}{2}mv_e^2$
      $v = \sqrt{100 - 64} = 6$ km/s

- id: phy1-06-11
  difficulty: hard
  text: 'm ভরের বস্তুকে ভূপৃষ্ঠ থেকে 2R উচ্চতায় তুললে বিভব শক্তি কত বাড়ে? (R পৃথিবীর ব্যাসার্ধ, g পৃষ্ঠের মান)'
  options: ['$\frac{2}{3}mgR$', '$\frac{1}{3}mgR$', '$2mgR$', '$\frac{1}{2}mgR$']
  answer: A
  explanation: 'এত উচ্চতায় g ধ্রুব নয়, তাই $mgh$ খাটে না; $U = -GMm/r$ ব্যবহার করতে হয়।'
  detail: |-
    $\Delta U = GMm\left(\frac{1}{R} - \frac{1}{3R}\right)$
    $GM = gR^2$
    $\Delta U = \frac{2}{3}mgR$
  en:
    text: 'By how much does the potential energy of a mass m rise when it is lifted from the surface to a height 2R? (R is the Earth’s radius, g the surface value)'
    explanation: 'g is not constant over such a height, so use $U = -GMm/r$ and not $mgh$.'
    detail: |-
      $\Delta U = GMm\left(\frac{1}{R} - \frac{1}{3R}\right)$
      $GM = gR^2$
      $\Delta U = \frac{2}{3}mgR$
