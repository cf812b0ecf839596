- id: phy1-09-01
  difficulty: medium
  text: 'চিত্রে 50 Hz কম্পাঙ্কের একটি তরঙ্গের এক মুহূর্তের রূপ দেখানো হয়েছে। তরঙ্গের বেগ কত?'
  options: ['1.5 m/s', '30 m/s', '10 m/s', '20 m/s']
  answer: D
  explanation: 'একটি চূড়া ও একটি খাঁজ মিলে এক তরঙ্গদৈর্ঘ্য, এখানে 40 cm।'
  detail: '$v = f\lambda = 50 \times 0.4 = 20$ m/s'
  figure: phy1-09-01.svg
  en:
    text: 'The figure is a snapshot of a 50 Hz wave. What is its speed?'
    explanation: 'One crest and one trough make a wavelength, here 40 cm.'
    detail: '$v = f\lambda = 50 \times 0.4 = 20$ m/s'

- id: phy1-09-02
  difficulty: easy
  text: 'শব্দ বায়ু থেকে পানিতে ঢুকলে কোনটি অপরিবর্তিত থাকে?'
  options: ['বেগ', 'বিস্তার', 'তরঙ্গদৈর্ঘ্য', 'কম্পাঙ্ক']
  answer: D
  explanation: 'কম্পাঙ্ক ঠিক করে উৎস। মাধ্যম বদলালে বেগ বদলায়, আর তার সাথে তরঙ্গদৈর্ঘ্য।'
  en:
    text: 'What stays the same when sound passes from air into water?'
    options: ['Speed', 'Amplitude', 'Wavelength', 'Frequency']
    explanation: 'The source sets the frequency. The medium changes the speed, and the wavelength with it.'

- id: phy1-09-03
  difficulty: easy
  text: 'স্থির তরঙ্গে একটি নিস্পন্দ বিন্দু ও নিকটতম সুস্পন্দ বিন্দুর দূরত্ব কত?'
  options: ['$3\lambda/4$', '$\lambda/4$', '$\lambda/2$', '$\lambda$']
  answer: B
  explanation: 'পরপর দুটি নিস্পন্দ বিন্দুর দূরত্ব অর্ধেক তরঙ্গদৈর্ঘ্য, আর সুস্পন্দ বিন্দু থাকে ঠিক মাঝখানে।'
  en:
    text: 'In a stationary wave, how far is a node from the nearest antinode?'
    explanation: 'Neighbouring nodes are half a wavelength apart, with an antinode midway.'

- id: phy1-09-04
  difficulty: easy
  text: 'একই প্রাবল্য ও তীক্ষ্ণতার বাঁশি ও বেহালার শব্দ আলাদা করা যায় কিসের পার্থক্যে?'
  options: ['উপসুরের', 'মূল কম্পাঙ্কের', 'তীব্রতা লেভেলের', 'শব্দের বেগের']
  answer: A
  explanation: 'উপসুরের সংখ্যা ও আপেক্ষিক তীব্রতাই শব্দের গুণ বা জাতি ঠিক করে।'
  en:
    text: 'What tells a flute from a violin at the same pitch and loudness?'
    options: ['The overtones', 'The fundamental', 'The intensity level', 'The speed of sound']
    explanation: 'The number and relative strength of the overtones set a sound’s quality.'

- id: phy1-09-05
  difficulty: easy
  text: 'বিন্দু উৎস থেকে দূরত্ব চার গুণ হলে শব্দের তীব্রতা আগের কত অংশ হয়? (শোষণ নেই)'
  options: ['1/8', '1/16', '1/4', '1/2']
  answer: B
  explanation: 'একই শক্তি $4\pi r^2$ ক্ষেত্রফলে ছড়ায়, তাই তীব্রতা দূরত্বের বর্গের ব্যস্তানুপাতিক।'
  en:
    text: 'At four times the distance from a point source, what fraction of the intensity remains? (No absorption)'
    explanation: 'The same power spreads over $4\pi r^2$, so intensity falls with the square of distance.'

- id: phy1-09-06
  difficulty: medium
  text: 'একটি যন্ত্রের শব্দের তীব্রতা লেভেল 55 dB। তীব্রতা 100 গুণ হলে লেভেল কত হবে?'
  options: ['75 dB', '110 dB', '57 dB', '155 dB']
  answer: A
  explanation: 'ডেসিবেল লগারিদমিক স্কেল: তীব্রতা প্রতি 10 গুণে লেভেল 10 dB বাড়ে।'
  detail: |-
    $\Delta\beta = 10\log 100 = 20$ dB
    $\beta = 55 + 20 = 75$ dB
  en:
    text: 'A machine’s sound level is 55 dB. What is it if the intensity becomes 100 times as great?'
    explanation: 'The decibel scale is logarithmic: each factor of 10 adds 10 dB.'
    detail: |-
      $\Delta\beta = 10\log 100 = 20$ dB
      $\beta = 55 + 20 = 75$ dB

- id: phy1-09-07
  difficulty: medium
  text: '1.2 m তরঙ্গদৈর্ঘ্যের অগ্রগামী তরঙ্গের গতিপথে 20 cm ব্যবধানের দুই বিন্দুর দশা পার্থক্য কত?'
  options: ['90°', '120°', '30°', '60°']
  answer: D
  explanation: 'এক তরঙ্গদৈর্ঘ্য পথ পার্থক্যে দশা পার্থক্য 360°।'
  detail: '$\delta = \frac{20}{120} \times 360^\circ = 60^\circ$'
  en:
    text: 'What is the phase difference between points 20 cm apart along a travelling wave of wavelength 1.2 m?'
    explanation: 'A path difference of one wavelength is 360° of phase.'
    detail: '$\delta = \frac{20}{120} \times 360^\circ = 60^\circ$'

- id: phy1-09-08
  difficulty: medium
  text: 'টানা তারের মূল কম্পাঙ্ক 200 Hz। দৈর্ঘ্য ঠিক রেখে টান 44% বাড়ালে কম্পাঙ্ক কত হবে?'
  options: ['244 Hz', '288 Hz', '240 Hz', '220 Hz']
  answer: C
  explanation: 'টানা তারের কম্পাঙ্ক টানের বর্গমূলের সমানুপাতিক।'
  detail: '$f = 200\sqrt{1.44} = 240$ Hz'
  en:
    text: 'A string’s fundamental is 200 Hz. What is it if the tension is raised by 44% at the same length?'
    explanation: 'A string’s frequency goes as the square root of its tension.'
    detail: '$f = 200\sqrt{1.44} = 240$ Hz'

- id: phy1-09-09
  difficulty: medium
  text: |-
    বায়ুতে শব্দ তরঙ্গের—
    i. ব্যতিচার হয়
    ii. অপবর্তন হয়
    iii. সমবর্তন হয়
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: A
  explanation: 'সব তরঙ্গেরই ব্যতিচার ও অপবর্তন হয়। সমবর্তন শুধু অনুপ্রস্থ তরঙ্গের হয়, আর বায়ুতে শব্দ অনুদৈর্ঘ্য।'
  en:
    text: |-
      Sound waves in air show:
      i. interference
      ii. diffraction
      iii. polarisation
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'All waves interfere and diffract. Only transverse waves polarise, and sound in air is longitudinal.'

- id: phy1-09-10
  difficulty: hard
  text: 'এক মুখ বন্ধ 50 cm লম্বা নলের প্রথম উপসুরের কম্পাঙ্ক কত? (শব্দের বেগ 340 m/s; প্রান্ত সংশোধন নগণ্য)'
  options: ['680 Hz', '340 Hz', '510 Hz', '170 Hz']
  answer: C
  explanation: 'বন্ধ নলে শুধু বিজোড় সমমেল থাকে, তাই প্রথম উপসুর মূল সুরের তিন গুণ।'
  detail: |-
    $f_0 = \frac{v}{4L} = \frac{340}{2} = 170$ Hz
    $f_1 = 3f_0 = 510$ Hz
  en:
    text: 'What is the first overtone of a 50 cm pipe closed at one end? (Speed of sound 340 m/s; no end correction)'
    explanation: 'A closed pipe has only odd harmonics, so its first overtone is three times the fundamental.'
    detail: |-
      $f_0 = \frac{v}{4L} = \frac{340}{2} = 170$ Hz
      $f_1 = 3f_0 = 510$ Hz

- id: phy1-09-11
  difficulty: hard
  text: '16টি সুরশলাকা ঊর্ধ্বক্রমে সাজানো। পাশাপাশি যেকোনো দুটি সেকেন্ডে 6টি বীট দেয় এবং শেষটির কম্পাঙ্ক প্রথমটির দ্বিগুণ। শেষটির কম্পাঙ্ক কত?'
  options: ['96 Hz', '180 Hz', '192 Hz', '90 Hz']
  answer: B
  explanation: '16টি সুরশলাকার মাঝে ব্যবধান 15টি, প্রতিটি 6 Hz।'
  detail: |-
    $2f = f + 15 \times 6$
    $f = 90$ Hz
    $2f = 180$ Hz
  en:
    text: 'Sixteen tuning forks stand in rising order. Neighbours give 6 beats a second, and the last has twice the frequency of the first. What is the last one’s frequency?'
    explanation: 'Sixteen forks have fifteen gaps of 6 Hz.'
    detail: |-
      $2f = f + 15 \times 6$
      $f = 90$ Hz
      $2f = 180$ Hz
