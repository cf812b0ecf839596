- id: phy2-07-01
  difficulty: easy
  text: 'কোন ঘটনা প্রমাণ করে যে আলো অনুপ্রস্থ তরঙ্গ?'
  options: ['সমবর্তন', 'ব্যতিচার', 'অপবর্তন', 'প্রতিসরণ']
  answer: A
  explanation: 'কম্পন গতির দিকের সাথে লম্ব হলেই কেবল তাকে এক তলে সীমাবদ্ধ করা যায়। অন্য ঘটনাগুলো অনুদৈর্ঘ্য তরঙ্গেও ঘটে।'
  en:
    text: 'Which effect shows that light is a transverse wave?'
    options: ['Polarisation', 'Interference', 'Diffraction', 'Refraction']
    explanation: 'Only a vibration across the direction of travel can be confined to one plane. Longitudinal waves show the other effects too.'

- id: phy2-07-02
  difficulty: easy
  text: 'কোন তাড়িতচৌম্বক তরঙ্গের তরঙ্গদৈর্ঘ্য সবচেয়ে বড়?'
  options: ['এক্স-রে', 'মাইক্রোওয়েভ', 'অতিবেগুনি রশ্মি', 'অবলোহিত রশ্মি']
  answer: B
  explanation: 'তরঙ্গদৈর্ঘ্য বাড়ার ক্রম: এক্স-রে, অতিবেগুনি, দৃশ্যমান, অবলোহিত, মাইক্রোওয়েভ।'
  en:
    text: 'Which of these electromagnetic waves has the longest wavelength?'
    options: ['X-rays', 'Microwaves', 'Ultraviolet', 'Infrared']
    explanation: 'In order of growing wavelength: X-rays, ultraviolet, visible, infrared, microwaves.'

- id: phy2-07-03
  difficulty: easy
  text: 'সমসত্ত্ব ও দিক-নিরপেক্ষ মাধ্যমে বিন্দু উৎসের কাছে তরঙ্গমুখের আকৃতি কেমন?'
  options: ['গোলীয়', 'সমতল', 'চোঙাকার', 'শঙ্কু আকৃতির']
  answer: A
  explanation: 'আলো সব দিকে সমান বেগে যায়, তাই সমদশার বিন্দুগুলো উৎস থেকে সমান দূরে থাকে।'
  en:
    text: 'What shape is the wavefront near a point source in a uniform, isotropic medium?'
    options: ['Spherical', 'Plane', 'Cylindrical', 'Conical']
    explanation: 'Light spreads equally fast in all directions, so points in phase are equally far from the source.'

- id: phy2-07-04
  difficulty: easy
  text: 'দুটি উৎস সুসংগত হওয়ার জন্য কোনটি অপরিহার্য?'
  options: ['সমান আকার', 'ধ্রুব দশা পার্থক্য', 'পর্দা থেকে সমান দূরত্ব', 'সামান্য ভিন্ন কম্পাঙ্ক']
  answer: B
  explanation: 'দশা পার্থক্য বদলাতে থাকলে ডোরা দ্রুত সরে গিয়ে মিলিয়ে যায়। কম্পাঙ্ক ভিন্ন হলে ঠিক সেটিই ঘটে।'
  en:
    text: 'What is essential for two sources to be coherent?'
    options: ['Equal sizes', 'A constant phase difference', 'Equal distances from the screen', 'Slightly different frequencies']
    explanation: 'If the phase difference drifts, the fringes wash out. Different frequencies make it do just that.'

- id: phy2-07-05
  difficulty: medium
  text: 'শূন্যস্থানে একটি তাড়িতচৌম্বক তরঙ্গের তড়িৎ ক্ষেত্রের বিস্তার 90 V/m। চৌম্বক ক্ষেত্রের বিস্তার কত? ($c = 3 \times 10^8$ m/s)'
  options: ['0.03 μT', '3 μT', '0.3 μT', '27 μT']
  answer: C
  explanation: 'শূন্যস্থানে তড়িৎ ও চৌম্বক ক্ষেত্রের বিস্তারের অনুপাত আলোর বেগের সমান।'
  detail: '$B_0 = \frac{90}{3 \times 10^8} = 3 \times 10^{-7}$ T'
  en:
    text: 'An electromagnetic wave in a vacuum has an electric amplitude of 90 V/m. What is its magnetic amplitude? ($c = 3 \times 10^8$ m/s)'
    explanation: 'In a vacuum the ratio of the two amplitudes is the speed of light.'
    detail: '$B_0 = \frac{90}{3 \times 10^8} = 3 \times 10^{-7}$ T'

- id: phy2-07-06
  difficulty: medium
  text: 'সমদশার দুটি উৎস থেকে আসা 600 nm আলোর পথ পার্থক্য কত হলে অন্ধকার ডোরা হবে?'
  options: ['600 nm', '1800 nm', '900 nm', '1200 nm']
  answer: C
  explanation: 'পথ পার্থক্য অর্ধ তরঙ্গদৈর্ঘ্যের বিজোড় গুণিতক হলে তরঙ্গ দুটি বিপরীত দশায় মেলে।'
  detail: |-
    $\lambda/2 = 300$ nm
    $3 \times 300 = 900$ nm
  en:
    text: 'Light of 600 nm comes from two sources in phase. Which path difference gives a dark fringe?'
    explanation: 'The waves meet in opposite phase when the path difference is an odd number of half wavelengths.'
    detail: |-
      $\lambda/2 = 300$ nm
      $3 \times 300 = 900$ nm

- id: phy2-07-07
  difficulty: medium
  text: 'একক চিরে লম্বভাবে পড়া 650 nm আলোর প্রথম অবম 30° কোণে পাওয়া যায়। চিরের প্রস্থ কত?'
  options: ['1.95 μm', '0.325 μm', '1.3 μm', '0.65 μm']
  answer: C
  explanation: 'একক চিরে প্রথম অবমের শর্ত $a\sin\theta = \lambda$; তখন চিরের দুই অর্ধের আলো পরস্পরকে নাকচ করে।'
  detail: '$a = \frac{650}{0.5} = 1300$ nm'
  en:
    text: 'Light of 650 nm falls normally on a single slit, and the first minimum is at 30°. How wide is the slit?'
    explanation: 'The first minimum is at $a\sin\theta = \lambda$, where light from the two halves of the slit cancels.'
    detail: '$a = \frac{650}{0.5} = 1300$ nm'

- id: phy2-07-08
  difficulty: medium
  text: 'দ্বি-চির পরীক্ষার পুরো ব্যবস্থা 4/3 প্রতিসরাঙ্কের পানিতে ডোবানো হলো। বায়ুতে ডোরা ব্যবধান 1.2 mm হলে পানিতে কত?'
  options: ['0.4 mm', '0.9 mm', '1.6 mm', '1.2 mm']
  answer: B
  explanation: 'পানিতে তরঙ্গদৈর্ঘ্য $\lambda/\mu$, আর ডোরা ব্যবধান তরঙ্গদৈর্ঘ্যের সমানুপাতিক।'
  detail: '$1.2 \times \frac{3}{4} = 0.9$ mm'
  en:
    text: 'A double-slit setup gives fringes 1.2 mm apart in air. What is the spacing when it is all under water of index 4/3?'
    explanation: 'In water the wavelength is $\lambda/\mu$, and the spacing is proportional to wavelength.'
    detail: '$1.2 \times \frac{3}{4} = 0.9$ mm'

- id: phy2-07-09
  difficulty: medium
  text: |-
    শূন্যস্থানে সমতল তাড়িতচৌম্বক তরঙ্গে—
    i. তড়িৎ ও চৌম্বক ক্ষেত্র পরস্পর লম্ব
    ii. ক্ষেত্র দুটি সমদশায় থাকে
    iii. পয়েন্টিং ভেক্টর তরঙ্গের গতির দিকে
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: D
  explanation: 'ক্ষেত্র দুটি পরস্পর লম্বভাবে একসাথে বাড়ে-কমে, আর শক্তি যায় $\vec{E} \times \vec{B}$ এর দিকে।'
  en:
    text: |-
      In a plane electromagnetic wave in a vacuum:
      i. the electric and magnetic fields are perpendicular
      ii. the two fields are in phase
      iii. the Poynting vector is along the direction of travel
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'The fields rise and fall together at right angles, and energy flows along $\vec{E} \times \vec{B}$.'

- id: phy2-07-10
  difficulty: hard
  text: '80 W/m² তীব্রতার অসমবর্তিত আলো পরপর দুটি আদর্শ পোলারয়েডের মধ্য দিয়ে গেল, যাদের অক্ষের মধ্যে কোণ 60°। নির্গত তীব্রতা কত?'
  options: ['20 W/m²', '40 W/m²', '30 W/m²', '10 W/m²']
  answer: D
  explanation: 'প্রথম পোলারয়েড তীব্রতা অর্ধেক করে; দ্বিতীয়টিতে ম্যালাসের সূত্র খাটে।'
  detail: |-
    $I_1 = 80/2 = 40$ W/m²
    $I_2 = 40\cos^2 60^\circ = 10$ W/m²
  en:
    text: 'Unpolarised light of 80 W/m² passes through two ideal polaroids with axes at 60°. What intensity emerges?'
    explanation: 'The first polaroid halves the intensity, and Malus’s law applies at the second.'
    detail: |-
      $I_1 = 80/2 = 40$ W/m²
      $I_2 = 40\cos^2 60^\circ = 10$ W/m²

- id: phy2-07-11
  difficulty: hard
  text: 'প্রতি mm-এ 500 দাগের গ্রেটিংয়ে 600 nm আলো লম্বভাবে পড়ছে। কেন্দ্রীয়টিসহ সর্বাধিক কয়টি মুখ্য চরম পাওয়া সম্ভব?'
  options: ['3', '4', '6', '7']
  answer: D
  explanation: '$\sin\theta$ এর মান 1-এর বেশি হতে পারে না, তাই ক্রম সীমিত; কেন্দ্রের দুই পাশেই চরম থাকে।'
  detail: |-
    $d = \frac{1}{500}$ mm = 2000 nm
    $n \le \frac{2000}{600} \approx 3.3$
    $2 \times 3 + 1 = 7$
  en:
    text: 'Light of 600 nm falls normally on a grating of 500 lines per mm. At most how many principal maxima are there, counting the central one?'
    explanation: '$\sin\theta$ cannot exceed 1, which limits the order, and there are maxima on both sides.'
    detail: |-
      $d = \frac{1}{500}$ mm = 2000 nm
      $n \le \frac{2000}{600} \approx 3.3$
      $2 \times 3 + 1 = 7$
