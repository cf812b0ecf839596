- id: phy2-08-01
  difficulty: easy
  text: 'মাইকেলসন-মোরলে পরীক্ষায় কী শনাক্ত করার চেষ্টা ব্যর্থ হয়?'
  options: ['আলোর ব্যতিচার ডোরা', 'কাচের পাতে আলোর প্রতিসরণ', 'অর্ধস্বচ্ছ দর্পণে আলোর প্রতিফলন', 'ইথারের সাপেক্ষে পৃথিবীর গতি']
  answer: D
  explanation: 'যন্ত্র ঘোরালেও ডোরার প্রত্যাশিত সরণ দেখা যায়নি, অর্থাৎ আলোর বেগ সব দিকে একই।'
  en:
    text: 'What did the Michelson-Morley experiment fail to detect?'
    options: ['Interference fringes of light', 'Refraction in a glass plate', 'Reflection at a half-silvered mirror', 'The Earth’s motion through the ether']
    explanation: 'Turning the apparatus gave none of the expected fringe shift: light’s speed was the same in every direction.'

- id: phy2-08-02
  difficulty: easy
  text: '0.5c বেগে এগিয়ে আসা মহাকাশযান পৃথিবীর দিকে আলো পাঠাল। পৃথিবী থেকে শূন্যস্থানে সেই আলোর বেগ কত মাপা হবে?'
  options: ['c', '0.5c', '0.87c', '1.5c']
  answer: A
  explanation: 'সব জড় প্রসঙ্গ কাঠামোতে শূন্যস্থানে আলোর বেগ একই; উৎসের গতি এতে যোগ হয় না।'
  en:
    text: 'A spacecraft approaching at 0.5c shines a light at the Earth. What speed is measured for that light in a vacuum from the Earth?'
    explanation: 'The speed of light in a vacuum is the same in all inertial frames, whatever the source’s motion.'

- id: phy2-08-03
  difficulty: easy
  text: 'ফোটনের কোন রাশির মান শূন্য?'
  options: ['কম্পাঙ্ক', 'শক্তি', 'স্থির ভর', 'ভরবেগ']
  answer: C
  explanation: 'ফোটন সব সময় আলোর বেগে চলে এবং এর স্থির ভর নেই; তবু শক্তি $hf$ ও ভরবেগ $h/\lambda$ আছে।'
  en:
    text: 'Which of these is zero for a photon?'
    options: ['Frequency', 'Energy', 'Rest mass', 'Momentum']
    explanation: 'A photon always moves at light speed and has no rest mass, yet it has energy $hf$ and momentum $h/\lambda$.'

- id: phy2-08-04
  difficulty: easy
  text: 'স্থির ইলেকট্রনে কম্পটন বিক্ষেপণের পর ফোটনের কোনটি বাড়ে?'
  options: ['তরঙ্গদৈর্ঘ্য', 'শক্তি', 'কম্পাঙ্ক', 'ভরবেগের মান']
  answer: A
  explanation: 'ফোটন ইলেকট্রনকে কিছু শক্তি দেয়; শক্তি কমলে তরঙ্গদৈর্ঘ্য বাড়ে।'
  en:
    text: 'What increases for a photon after Compton scattering from an electron at rest?'
    options: ['Wavelength', 'Energy', 'Frequency', 'Size of momentum']
    explanation: 'The photon gives some energy to the electron, and less energy means a longer wavelength.'

- id: phy2-08-05
  difficulty: medium
  text: '2 mg ভর সম্পূর্ণ শক্তিতে রূপান্তরিত হলে কত জুল পাওয়া যায়? ($c = 3 \times 10^8$ m/s)'
  options: ['$9 \times 10^{10}$', '$6 \times 10^{2}$', '$1.8 \times 10^{11}$', '$1.8 \times 10^{14}$']
  answer: C
  explanation: '$E = mc^2$ সূত্রে ভর কিলোগ্রামে বসাতে হয়: 1 mg = $10^{-6}$ kg।'
  detail: |-
    $E = 2 \times 10^{-6} \times 9 \times 10^{16}$
    $= 1.8 \times 10^{11}$ J
  en:
    text: 'How many joules does 2 mg give if it is wholly converted to energy? ($c = 3 \times 10^8$ m/s)'
    explanation: 'In $E = mc^2$ the mass must be in kilograms: 1 mg = $10^{-6}$ kg.'
    detail: |-
      $E = 2 \times 10^{-6} \times 9 \times 10^{16}$
      $= 1.8 \times 10^{11}$ J

- id: phy2-08-06
  difficulty: medium
  text: 'একটি ধীরগতির ইলেকট্রনের গতিশক্তি 9 গুণ করলে ডি ব্রগলি তরঙ্গদৈর্ঘ্য আগের কত গুণ হয়?'
  options: ['9', '1/9', '1/3', '3']
  answer: C
  explanation: 'ভরবেগ গতিশক্তির বর্গমূলের সমানুপাতিক, আর তরঙ্গদৈর্ঘ্য ভরবেগের ব্যস্তানুপাতিক।'
  detail: |-
    $\lambda = \frac{h}{\sqrt{2mK}}$
    $\lambda_2/\lambda_1 = 1/\sqrt{9} = 1/3$
  en:
    text: 'A slow electron’s kinetic energy is made 9 times as great. By what factor does its de Broglie wavelength change?'
    explanation: 'Momentum goes as the square root of kinetic energy, and wavelength inversely as momentum.'
    detail: |-
      $\lambda = \frac{h}{\sqrt{2mK}}$
      $\lambda_2/\lambda_1 = 1/\sqrt{9} = 1/3$

- id: phy2-08-07
  difficulty: medium
  text: '31 kV-এ চালানো এক্স-রে নল থেকে নির্গত ক্ষুদ্রতম তরঙ্গদৈর্ঘ্য কত? (hc = 1240 eV nm)'
  options: ['40 nm', '0.4 nm', '0.025 nm', '0.04 nm']
  answer: D
  explanation: 'ইলেকট্রনের পুরো গতিশক্তি একটি ফোটনে গেলে তরঙ্গদৈর্ঘ্য সবচেয়ে ছোট হয়।'
  detail: '$\lambda = \frac{1240}{31000} = 0.04$ nm'
  en:
    text: 'What is the shortest wavelength from an X-ray tube run at 31 kV? (hc = 1240 eV nm)'
    explanation: 'The wavelength is shortest when one photon takes all of an electron’s kinetic energy.'
    detail: '$\lambda = \frac{1240}{31000} = 0.04$ nm'

- id: phy2-08-08
  difficulty: medium
  text: 'একটি কণার অবস্থানের অনিশ্চয়তা অর্ধেক করলে ভরবেগের ন্যূনতম অনিশ্চয়তা কী হয়?'
  options: ['একই থাকে', 'দ্বিগুণ হয়', 'অর্ধেক হয়', 'চার গুণ হয়']
  answer: B
  explanation: 'হাইজেনবার্গের নীতিতে দুই অনিশ্চয়তার গুণফলের ন্যূনতম মান ধ্রুব।'
  en:
    text: 'If the uncertainty in a particle’s position is halved, what happens to the least uncertainty in its momentum?'
    options: ['It is unchanged', 'It doubles', 'It halves', 'It becomes four times']
    explanation: 'By Heisenberg’s principle the product of the two uncertainties has a fixed least value.'

- id: phy2-08-09
  difficulty: medium
  text: |-
    আলোক তড়িৎ ক্রিয়ায় কম্পাঙ্ক ঠিক রেখে আলোর তীব্রতা বাড়ালে—
    i. সেকেন্ডে বেশি ইলেকট্রন বের হয়
    ii. ইলেকট্রনের সর্বোচ্চ গতিশক্তি বাড়ে
    iii. নিবৃত্তি বিভব একই থাকে
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: B
  explanation: 'তীব্রতা বাড়লে ফোটনের সংখ্যা বাড়ে, কিন্তু প্রতিটি ফোটনের শক্তি একই থাকে।'
  en:
    text: |-
      In the photoelectric effect, with brighter light of the same frequency:
      i. more electrons leave each second
      ii. their greatest kinetic energy rises
      iii. the stopping potential is unchanged
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Brighter light has more photons, but each has the same energy.'

- id: phy2-08-10
  difficulty: hard
  text: 'একটি কণার গতিশক্তি তার স্থির ভরশক্তির এক-চতুর্থাংশ। কণাটির বেগ কত?'
  options: ['0.6c', '0.25c', '0.8c', '0.71c']
  answer: A
  explanation: 'মোট শক্তি = স্থির ভরশক্তি + গতিশক্তি। এত বেগে $mv^2/2$ খাটে না।'
  detail: |-
    $\frac{1}{\sqrt{1 - v^2/c^2}} = \frac{5}{4}$
    $v^2/c^2 = 1 - \frac{16}{25} = \frac{9}{25}$
    $v = 0.6c$
  en:
    text: 'A particle’s kinetic energy is a quarter of its rest energy. What is its speed?'
    explanation: 'Total energy is rest energy plus kinetic energy. At such speeds $mv^2/2$ fails.'
    detail: |-
      $\frac{1}{\sqrt{1 - v^2/c^2}} = \frac{5}{4}$
      $v^2/c^2 = 1 - \frac{16}{25} = \frac{9}{25}$
      $v = 0.6c$

- id: phy2-08-11
  difficulty: hard
  text: 'একটি 3.3 mW লেজার $5 \times 10^{14}$ Hz কম্পাঙ্কের আলো দেয়। সেকেন্ডে কয়টি ফোটন বের হয়? ($h = 6.6 \times 10^{-34}$ J s)'
  options: ['$10^{19}$', '$10^{13}$', '$10^{22}$', '$10^{16}$']
  answer: D
  explanation: 'প্রতি সেকেন্ডের মোট শক্তিকে একটি ফোটনের শক্তি দিয়ে ভাগ করতে হয়।'
  detail: |-
    $hf = 3.3 \times 10^{-19}$ J
    $n = \frac{3.3 \times 10^{-3}}{3.3 \times 10^{-19}} = 10^{16}$
  en:
    text: 'A 3.3 mW laser emits at $5 \times 10^{14}$ Hz. How many photons leave it each second? ($h = 6.6 \times 10^{-34}$ J s)'
    explanation: 'Divide the energy emitted each second by the energy of one photon.'
    detail: |-
      $hf = 3.3 \times 10^{-19}$ J
      $n = \frac{3.3 \times 10^{-3}}{3.3 \times 10^{-19}} = 10^{16}$
