- id: phy2-06-01
  difficulty: medium
  text: 'চিত্রে আলো বায়ু (air) থেকে একটি মাধ্যমে (medium) ঢুকছে। মাধ্যমটির প্রতিসরাঙ্ক কত?'
  options: ['$\sqrt{3}$', '$\sqrt{2}$', '$2/\sqrt{3}$', '$1$']
  answer: A
  explanation: 'আপতন কোণ অভিলম্ব থেকে মাপতে হয়, বিভেদতল থেকে নয়; তাই তা 60°।'
  detail: '$\mu = \frac{\sin 60^\circ}{\sin 30^\circ} = \sqrt{3}$'
  figure: phy2-06-01.svg
  en:
    text: 'In the figure light passes from air into a medium. What is the medium’s refractive index?'
    explanation: 'The angle of incidence is measured from the normal, not the surface, so it is 60°.'
    detail: '$\mu = \frac{\sin 60^\circ}{\sin 30^\circ} = \sqrt{3}$'

- id: phy2-06-02
  difficulty: easy
  text: 'অপটিক্যাল ফাইবারের ভেতরে আলো আটকে থাকে কোন ঘটনার জন্য?'
  options: ['পূর্ণ অভ্যন্তরীণ প্রতিফলন', 'সরু ছিদ্রে আলোর অপবর্তন', 'আলোর বিচ্ছুরণ', 'ধ্বংসাত্মক ব্যতিচার']
  answer: A
  explanation: 'মজ্জার প্রতিসরাঙ্ক আবরণের চেয়ে বেশি, আর আলো দেয়ালে সংকট কোণের চেয়ে বড় কোণে পড়ে।'
  en:
    text: 'What keeps light inside an optical fibre?'
    options: ['Total internal reflection', 'Diffraction at a narrow opening', 'Dispersion of light', 'Destructive interference']
    explanation: 'The core has a higher index than the cladding, and light meets the wall beyond the critical angle.'

- id: phy2-06-03
  difficulty: easy
  text: 'কাচের প্রিজমে কোন বর্ণের আলোর বিচ্যুতি সবচেয়ে বেশি?'
  options: ['সবুজ', 'লাল', 'হলুদ', 'বেগুনি']
  answer: D
  explanation: 'তরঙ্গদৈর্ঘ্য যত ছোট, কাচের প্রতিসরাঙ্ক তত বেশি, তাই বিচ্যুতিও বেশি।'
  en:
    text: 'Which colour does a glass prism deviate most?'
    options: ['Green', 'Red', 'Yellow', 'Violet']
    explanation: 'The shorter the wavelength, the higher glass’s refractive index and the greater the deviation.'

- id: phy2-06-04
  difficulty: easy
  text: 'বায়ুর সাপেক্ষে একটি মাধ্যমের সংকট কোণ 30°। ওই মাধ্যমে আলোর বেগ শূন্যস্থানের বেগের কত অংশ?'
  options: ['2/3', '1/3', '1/2', '3/4']
  answer: C
  explanation: '$\sin\theta_c = 1/\mu = v/c$, আর $\sin 30^\circ = 1/2$।'
  en:
    text: 'A medium’s critical angle with air is 30°. What fraction of its vacuum speed does light have in it?'
    explanation: '$\sin\theta_c = 1/\mu = v/c$, and $\sin 30^\circ = 1/2$.'

- id: phy2-06-05
  difficulty: easy
  text: '5 cm ফোকাস দূরত্বের বিবর্ধক কাচে প্রতিবিম্ব নিকট বিন্দুতে (25 cm) হলে বিবর্ধন কত?'
  options: ['5', '4', '0.2', '6']
  answer: D
  explanation: 'প্রতিবিম্ব নিকট বিন্দুতে হলে বিবর্ধন $1 + D/f$; অসীমে হলে শুধু $D/f$।'
  detail: '$m = 1 + \frac{25}{5} = 6$'
  en:
    text: 'What is the magnification of a magnifier of focal length 5 cm with the image at the near point (25 cm)?'
    explanation: 'With the image at the near point it is $1 + D/f$. At infinity it would be only $D/f$.'
    detail: '$m = 1 + \frac{25}{5} = 6$'

- id: phy2-06-06
  difficulty: medium
  text: '20 cm ফোকাস দূরত্বের উত্তল লেন্স ও 50 cm ফোকাস দূরত্বের অবতল লেন্স সংস্পর্শে রাখলে তুল্য ক্ষমতা কত?'
  options: ['−3 D', '−7 D', '+7 D', '+3 D']
  answer: D
  explanation: 'সংস্পর্শে থাকা পাতলা লেন্সের ক্ষমতা চিহ্নসহ যোগ হয়; অবতল লেন্সের ক্ষমতা ঋণাত্মক।'
  detail: '$P = \frac{1}{0.2} - \frac{1}{0.5} = +3$ D'
  en:
    text: 'What is the power of a convex lens of focal length 20 cm in contact with a concave lens of focal length 50 cm?'
    explanation: 'Powers of thin lenses in contact add with their signs, and a concave lens is negative.'
    detail: '$P = \frac{1}{0.2} - \frac{1}{0.5} = +3$ D'

- id: phy2-06-07
  difficulty: medium
  text: 'একটি প্রিজমের প্রিজম কোণ 60° ও প্রতিসরাঙ্ক $\sqrt{2}$। ন্যূনতম বিচ্যুতি কোণ কত?'
  options: ['60°', '45°', '30°', '15°']
  answer: C
  explanation: 'ন্যূনতম বিচ্যুতিতে রশ্মি প্রতিসমভাবে যায়, তাই ভেতরের কোণ প্রিজম কোণের অর্ধেক।'
  detail: |-
    $\sin i = \sqrt{2}\sin 30^\circ,\quad i = 45^\circ$
    $\delta_m = 2i - A = 30^\circ$
  en:
    text: 'A prism has an angle of 60° and a refractive index of $\sqrt{2}$. What is its minimum deviation?'
    explanation: 'At minimum deviation the path is symmetric, so the angle inside is half the prism’s.'
    detail: |-
      $\sin i = \sqrt{2}\sin 30^\circ,\quad i = 45^\circ$
      $\delta_m = 2i - A = 30^\circ$

- id: phy2-06-08
  difficulty: medium
  text: 'অসীমে ফোকাস করা নভোদূরবীক্ষণ যন্ত্রের দৈর্ঘ্য 84 cm ও বিবর্ধন 20। অভিনেত্রের ফোকাস দূরত্ব কত?'
  options: ['4 cm', '5 cm', '4.2 cm', '80 cm']
  answer: A
  explanation: 'এ অবস্থায় দৈর্ঘ্য দুই ফোকাস দূরত্বের যোগফল এবং বিবর্ধন তাদের অনুপাত।'
  detail: |-
    $20f_e + f_e = 84$
    $f_e = 4$ cm
  en:
    text: 'An astronomical telescope in normal adjustment is 84 cm long and magnifies 20 times. What is the eyepiece’s focal length?'
    explanation: 'The length is then the sum of the focal lengths, and the magnification their ratio.'
    detail: |-
      $20f_e + f_e = 84$
      $f_e = 4$ cm

- id: phy2-06-09
  difficulty: medium
  text: |-
    বায়ুতে অবতল লেন্সে বাস্তব বস্তুর প্রতিবিম্ব সব সময়—
    i. উল্টো
    ii. অবাস্তব
    iii. খর্বিত
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: C
  explanation: 'অবতল লেন্স রশ্মিকে অপসারী করে; পেছনে বাড়ালে সেগুলো ফোকাসের ভেতরে সোজা ও ছোট প্রতিবিম্ব দেয়।'
  en:
    text: |-
      In air, a concave lens’s image of a real object is always:
      i. inverted
      ii. virtual
      iii. diminished
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'The lens spreads the rays. Traced back, they form a small upright image inside the focus.'

- id: phy2-06-10
  difficulty: hard
  text: '1.5 প্রতিসরাঙ্কের উত্তল লেন্সের ফোকাস দূরত্ব বায়ুতে 12 cm। 1.25 প্রতিসরাঙ্কের তরলে ডোবালে তা কত হবে?'
  options: ['24 cm', '30 cm', '15 cm', '4.8 cm']
  answer: B
  explanation: 'লেন্সের ক্ষমতা (আপেক্ষিক প্রতিসরাঙ্ক − 1)-এর সমানুপাতিক; তরলে তা কমে যায়।'
  detail: |-
    $\mu_{\text{rel}} = 1.5/1.25 = 1.2$
    $f = 12 \times \frac{0.5}{0.2} = 30$ cm
  en:
    text: 'A convex lens of index 1.5 has a focal length of 12 cm in air. What is it in a liquid of index 1.25?'
    explanation: 'A lens’s power goes as (relative index − 1), which is smaller in the liquid.'
    detail: |-
      $\mu_{\text{rel}} = 1.5/1.25 = 1.2$
      $f = 12 \times \frac{0.5}{0.2} = 30$ cm

- id: phy2-06-11
  difficulty: hard
  text: 'বস্তু ও পর্দা স্থির রেখে উত্তল লেন্সের দুটি অবস্থানে পর্দায় 12 cm ও 3 cm উঁচু স্পষ্ট প্রতিবিম্ব পাওয়া গেল। বস্তুর উচ্চতা কত?'
  options: ['9 cm', '6 cm', '4 cm', '7.5 cm']
  answer: B
  explanation: 'দুই অবস্থানে বস্তু ও প্রতিবিম্বের দূরত্ব অদলবদল হয়, তাই বিবর্ধন দুটির গুণফল 1।'
  detail: |-
    $\frac{12}{h} \times \frac{3}{h} = 1$
    $h = \sqrt{36} = 6$ cm
  en:
    text: 'With object and screen fixed, two positions of a convex lens give sharp images 12 cm and 3 cm tall. How tall is the object?'
    explanation: 'The object and image distances swap between the two positions, so the magnifications multiply to 1.'
    detail: |-
      $\frac{12}{h} \times \frac{3}{h} = 1$
      $h = \sqrt{36} = 6$ cm
