- id: tip-phy1-01-1
  chapter: phy1-01
  title: 'মাত্রা দিয়ে অপশন বাদ দাও'
  trick: 'উত্তর সূত্রের আকারে থাকলে আগে একক মেলাও। যার একক মেলে না, সেটি ভুল।'
  example: 'দ্রুতি চাইলে $\sqrt{gh}$ হতে পারে (m/s), কিন্তু $gh$ বা $\sqrt{h/g}$ নয়।'
  failsWhen: 'মাত্রাহীন ধ্রুবক ধরা পড়ে না: $\sqrt{gh}$ ও $\sqrt{2gh}$ এর মাত্রা একই।'
  en:
    title: 'Strike out options by dimensions'
    trick: 'When the options are formulas, check their units first. One with the wrong unit is wrong.'
    example: 'For a speed, $\sqrt{gh}$ is possible (m/s), but $gh$ and $\sqrt{h/g}$ are not.'
    failsWhen: 'It cannot see pure numbers: $\sqrt{gh}$ and $\sqrt{2gh}$ have the same dimensions.'

- id: tip-phy1-02-1
  chapter: phy1-02
  title: 'সমান দুই ভেক্টরের লব্ধি'
  trick: 'দুটির মানই P হলে লব্ধি $2P\cos(\theta/2)$। 60°, 90° ও 120°-এ তা যথাক্রমে $\sqrt{3}P$, $\sqrt{2}P$ ও $P$।'
  example: '120° কোণে দুটি 7 N বলের লব্ধি 7 N।'
  failsWhen: 'মান অসমান হলে সামান্তরিক সূত্র লাগবে।'
  en:
    title: 'The resultant of two equal vectors'
    trick: 'If both have size P, the resultant is $2P\cos(\theta/2)$. At 60°, 90° and 120° that is $\sqrt{3}P$, $\sqrt{2}P$ and $P$.'
    example: 'Two 7 N forces at 120° give 7 N.'
    failsWhen: 'Unequal sizes need the full parallelogram law.'

- id: tip-phy1-03-1
  chapter: phy1-03
  title: 'বিজোড় সংখ্যার নিয়ম'
  trick: 'স্থির অবস্থা থেকে সুষম ত্বরণে পরপর সমান সময়ের দূরত্বের অনুপাত 1 : 3 : 5 : 7।'
  example: 'প্রথম সেকেন্ডে 2 m গেলে তৃতীয় সেকেন্ডে যায় 5 × 2 = 10 m।'
  failsWhen: 'আদিবেগ শূন্য না হলে বা ত্বরণ বদলালে।'
  en:
    title: 'The odd-number rule'
    trick: 'From rest at uniform acceleration, distances in successive equal times go as 1 : 3 : 5 : 7.'
    example: 'After 2 m in the first second, the third second covers 5 × 2 = 10 m.'
    failsWhen: 'When the body does not start from rest, or the acceleration changes.'

- id: tip-phy1-03-2
  chapter: phy1-03
  title: 'পাল্লা ও উচ্চতার সম্পর্ক'
  trick: 'প্রাসের ক্ষেত্রে $R\tan\theta = 4H$; বেগ বা g লাগে না।'
  example: '45° কোণে ছোড়া বল 8 m উঠলে পাল্লা 4 × 8 = 32 m।'
  failsWhen: 'নিক্ষেপ ও পতনের বিন্দু একই উচ্চতায় না থাকলে, বা বায়ুর বাধা থাকলে।'
  en:
    title: 'Range from height in one line'
    trick: 'For a projectile $R\tan\theta = 4H$, with no need for the speed or g.'
    example: 'A ball thrown at 45° that rises 8 m has a range of 4 × 8 = 32 m.'
    failsWhen: 'When it lands at a different height from its launch, or air resistance matters.'

- id: tip-phy1-04-1
  chapter: phy1-04
  title: 'সমান ভরে বেগ বিনিময়'
  trick: 'সমান ভরের দুটি বস্তুর একমাত্রিক স্থিতিস্থাপক সংঘর্ষে বেগ অদলবদল হয়।'
  example: '+5 m/s ও −2 m/s বেগের দুটি অভিন্ন বলের বেগ সংঘর্ষের পর যথাক্রমে −2 m/s ও +5 m/s।'
  failsWhen: 'ভর অসমান, সংঘর্ষ তির্যক বা অস্থিতিস্থাপক হলে।'
  en:
    title: 'Equal masses swap velocities'
    trick: 'In a head-on elastic collision, equal masses exchange velocities.'
    example: 'Identical balls at +5 m/s and −2 m/s leave at −2 m/s and +5 m/s.'
    failsWhen: 'With unequal masses, or a glancing or inelastic collision.'

- id: tip-phy1-05-1
  chapter: phy1-05
  title: 'থামার দূরত্ব বেগের বর্গে বাড়ে'
  trick: 'একই বাধা বলে বেগ n গুণ হলে থামার দূরত্ব $n^2$ গুণ, কারণ $Fs = mv^2/2$।'
  example: 'যে গুলি 2টি তক্তা ভেদ করে, তিন গুণ বেগে তা একই রকম 18টি তক্তা ভেদ করবে।'
  failsWhen: 'বাধা বেগের উপর নির্ভর করলে, বা চালকের প্রতিক্রিয়ার সময়ের দূরত্ব ধরতে হলে।'
  en:
    title: 'Stopping distance goes as speed squared'
    trick: 'Under the same resisting force, n times the speed needs $n^2$ times the distance, since $Fs = mv^2/2$.'
    example: 'A bullet that just pierces 2 planks pierces 18 such planks at three times the speed.'
    failsWhen: 'When resistance depends on speed, or a driver’s reaction distance is included.'

- id: tip-phy1-06-1
  chapter: phy1-06
  title: 'অল্প উচ্চতায় g-এর হ্রাস'
  trick: 'অল্প উচ্চতায় g কমে $2h/R$ অংশ। R = 6400 km হলে প্রতি 32 km-এ প্রায় 1%।'
  example: '64 km উচ্চতায় ওজন প্রায় 2% কমে।'
  failsWhen: 'উচ্চতা বড় হলে। h = R/2-এ নিয়মটি g = 0 দেয়, অথচ আসল মান পৃষ্ঠের 4/9 অংশ।'
  en:
    title: 'The fall in g at small heights'
    trick: 'At small heights g falls by the fraction $2h/R$: about 1% for every 32 km, with R = 6400 km.'
    example: 'At 64 km a body weighs about 2% less.'
    failsWhen: 'At great heights. At h = R/2 it gives g = 0, but the true value is 4/9 of the surface’s.'

- id: tip-phy1-07-1
  chapter: phy1-07
  title: 'তারের প্রসারণ অনুপাতে বের করো'
  trick: 'একই উপাদান ও একই ভারে প্রসারণ $L/r^2$ এর সমানুপাতিক।'
  example: 'একটি তার 2 mm বাড়লে দ্বিগুণ দৈর্ঘ্য ও দ্বিগুণ ব্যাসার্ধের তার বাড়ে 2 × 2/4 = 1 mm।'
  failsWhen: 'উপাদান ভিন্ন হলে বা স্থিতিস্থাপক সীমা ছাড়ালে।'
  en:
    title: 'Compare extensions by ratio'
    trick: 'For one material and one load, extension goes as $L/r^2$.'
    example: 'If a wire stretches 2 mm, one of twice the length and radius stretches 2 × 2/4 = 1 mm.'
    failsWhen: 'With different materials, or beyond the elastic limit.'

- id: tip-phy1-08-1
  chapter: phy1-08
  title: 'দৈর্ঘ্য থেকে সরাসরি দোলনকাল'
  trick: 'পৃথিবীতে $g \approx \pi^2$, তাই L মিটারে নিলে $T \approx 2\sqrt{L}$ সেকেন্ড।'
  example: 'L = 0.64 m হলে T ≈ 2 × 0.8 = 1.6 s।'
  failsWhen: 'অন্য গ্রহে, ত্বরণশীল লিফটে বা বিস্তার বড় হলে।'
  en:
    title: 'A pendulum’s period from its length'
    trick: 'On Earth $g \approx \pi^2$, so $T \approx 2\sqrt{L}$ seconds with L in metres.'
    example: 'For L = 0.64 m, T ≈ 2 × 0.8 = 1.6 s.'
    failsWhen: 'On another planet, in an accelerating lift, or for wide swings.'

- id: tip-phy1-09-1
  chapter: phy1-09
  title: 'লগ ছাড়াই ডেসিবেল'
  trick: 'তীব্রতা দ্বিগুণ হলে প্রায় 3 dB, আর দশ গুণ হলে 10 dB যোগ করো।'
  example: '60 dB-এর 20টি যন্ত্র একসাথে চললে 60 + 10 + 3 = 73 dB।'
  failsWhen: 'অনুপাতটি বিস্তারের হলে: বিস্তার দ্বিগুণে লেভেল বাড়ে প্রায় 6 dB।'
  en:
    title: 'Decibels without logarithms'
    trick: 'Add about 3 dB for each doubling of intensity, and 10 dB for each factor of ten.'
    example: 'Twenty machines of 60 dB each make 60 + 10 + 3 = 73 dB.'
    failsWhen: 'When the ratio is of amplitudes: doubling the amplitude adds about 6 dB.'

- id: tip-phy1-10-1
  chapter: phy1-10
  title: 'এক গ্যাস থেকে অন্য গ্যাসের বেগ'
  trick: 'মূল গড় বর্গবেগ $\sqrt{T/M}$ এর সমানুপাতিক; অনুপাত নিলে R লাগে না।'
  example: 'অক্সিজেনের (M = 32) বেগ 480 m/s হলে একই তাপমাত্রায় হাইড্রোজেনের (M = 2) বেগ 4 × 480 = 1920 m/s।'
  failsWhen: 'তাপমাত্রা সেলসিয়াসে বসালে; T অবশ্যই কেলভিনে।'
  en:
    title: 'One gas’s speed from another’s'
    trick: 'The rms speed goes as $\sqrt{T/M}$, so a ratio needs no R.'
    example: 'If oxygen (M = 32) has 480 m/s, hydrogen (M = 2) at that temperature has 4 × 480 = 1920 m/s.'
    failsWhen: 'With Celsius temperatures. T must be in kelvin.'

- id: tip-phy2-01-1
  chapter: phy2-01
  title: 'স্থির চাপে তাপের ভাগ'
  trick: 'স্থির চাপে $Q : \Delta U : W$ একপারমাণবিক আদর্শ গ্যাসে 5 : 3 : 2, দ্বিপারমাণবিকে 7 : 5 : 2।'
  example: 'নাইট্রোজেনকে 140 J তাপ দিলে 100 J অভ্যন্তরীণ শক্তি বাড়ায় ও 40 J কাজ হয়।'
  failsWhen: 'চাপ স্থির না থাকলে; যেমন স্থির আয়তনে কাজ শূন্য।'
  en:
    title: 'How heat splits at constant pressure'
    trick: 'At constant pressure $Q : \Delta U : W$ is 5 : 3 : 2 for a monatomic ideal gas and 7 : 5 : 2 for a diatomic one.'
    example: 'Of 140 J given to nitrogen, 100 J raises its internal energy and 40 J is work.'
    failsWhen: 'When pressure is not constant. At constant volume, for one, no work is done.'

- id: tip-phy2-02-1
  chapter: phy2-02
  title: 'আহিত ফোঁটা জোড়া লাগলে'
  trick: '$k^3$ টি অভিন্ন ফোঁটা মিললে ধারকত্ব $k$ গুণ ও বিভব $k^2$ গুণ হয়।'
  example: '2 V-এর 27টি ফোঁটায় k = 3, তাই বড় ফোঁটার বিভব 9 × 2 = 18 V।'
  failsWhen: 'ফোঁটাগুলোর আকার বা আধান ভিন্ন হলে।'
  en:
    title: 'When charged drops merge'
    trick: 'When $k^3$ identical drops merge, capacitance grows $k$ times and potential $k^2$ times.'
    example: 'For 27 drops at 2 V, k = 3, so the big drop is at 9 × 2 = 18 V.'
    failsWhen: 'When the drops differ in size or charge.'

- id: tip-phy2-03-1
  chapter: phy2-03
  title: 'তার টেনে লম্বা করলে রোধ'
  trick: 'টেনে n গুণ লম্বা করলে রোধ $n^2$ গুণ; টেনে ব্যাসার্ধ 1/n করলে রোধ $n^4$ গুণ।'
  example: '3 Ω তার টেনে দ্বিগুণ করলে রোধ 4 × 3 = 12 Ω।'
  failsWhen: 'তার কাটলে বা জুড়লে প্রস্থচ্ছেদ বদলায় না; তখন রোধ শুধু দৈর্ঘ্যের সমানুপাতিক।'
  en:
    title: 'The resistance of a drawn wire'
    trick: 'Drawn to n times its length, a wire has $n^2$ times the resistance. Drawn to 1/n of its radius, $n^4$ times.'
    example: 'A 3 Ω wire drawn to double length has 4 × 3 = 12 Ω.'
    failsWhen: 'Cutting or joining leaves the cross-section alone, so resistance is then just proportional to length.'

- id: tip-phy2-04-1
  chapter: phy2-04
  title: 'একই তারে বেশি পাক'
  trick: 'এক পাকের বৃত্তাকার তারকে n পাক করলে একই প্রবাহে কেন্দ্রের ক্ষেত্র $n^2$ গুণ হয়, কারণ ব্যাসার্ধও 1/n হয়।'
  example: 'এক পাকে 5 μT হলে তিন পাকে 9 × 5 = 45 μT।'
  failsWhen: 'বাড়তি তার দিয়ে ব্যাসার্ধ একই রাখলে ক্ষেত্র হয় মাত্র n গুণ।'
  en:
    title: 'Rewinding the same wire'
    trick: 'Rewind a one-turn loop into n turns and the same current gives $n^2$ times the central field, as the radius also shrinks n times.'
    example: '5 μT with one turn becomes 9 × 5 = 45 μT with three.'
    failsWhen: 'If more wire is used to keep the radius, the field grows only n times.'

- id: tip-phy2-05-1
  chapter: phy2-05
  title: 'পরিবর্তী প্রবাহে গড় ক্ষমতা'
  trick: 'রোধে সাইন প্রবাহের গড় ক্ষমতা $V_0I_0/2$; আলাদা করে $\sqrt{2}$ দিয়ে ভাগ করতে হয় না।'
  example: 'শীর্ষ মান 200 V ও 3 A হলে ক্ষমতা 200 × 3/2 = 300 W।'
  failsWhen: 'ভোল্টেজ ও প্রবাহে দশা পার্থক্য থাকলে আরও $\cos\phi$ দিয়ে গুণ করতে হয়।'
  en:
    title: 'Mean power from peak values'
    trick: 'For a sine current in a resistor the mean power is $V_0I_0/2$, with no dividing by $\sqrt{2}$.'
    example: 'Peaks of 200 V and 3 A give 200 × 3/2 = 300 W.'
    failsWhen: 'With a phase difference between voltage and current, multiply by $\cos\phi$ too.'

- id: tip-phy2-06-1
  chapter: phy2-06
  title: 'বিবর্ধন থেকে বস্তুর দূরত্ব'
  trick: 'উত্তল লেন্সে m গুণ বাস্তব প্রতিবিম্বের জন্য বস্তুর দূরত্ব $f + f/m$।'
  example: 'f = 12 cm ও m = 3 হলে দূরত্ব 12 + 4 = 16 cm।'
  failsWhen: 'প্রতিবিম্ব অবাস্তব হলে দূরত্ব $f - f/m$, এখানে 8 cm।'
  en:
    title: 'Object distance from magnification'
    trick: 'For a real image m times the object’s size, put the object $f + f/m$ from a convex lens.'
    example: 'With f = 12 cm and m = 3, that is 12 + 4 = 16 cm.'
    failsWhen: 'For a virtual image it is $f - f/m$, here 8 cm.'

- id: tip-phy2-07-1
  chapter: phy2-07
  title: 'ডোরা ব্যবধানে দশের ঘাত এড়াও'
  trick: '$\lambda D/d$ সূত্রে তরঙ্গদৈর্ঘ্য μm-এ, D মিটারে ও d mm-এ বসালে উত্তর সরাসরি mm-এ আসে।'
  example: '600 nm = 0.6 μm, D = 1 m ও d = 0.25 mm হলে ব্যবধান 0.6/0.25 = 2.4 mm।'
  failsWhen: 'উজ্জ্বল থেকে পাশের অন্ধকার ডোরার দূরত্ব চাইলে এর অর্ধেক নিতে হবে।'
  en:
    title: 'Fringe spacing without powers of ten'
    trick: 'In $\lambda D/d$, put the wavelength in μm, D in m and d in mm, and the answer comes in mm.'
    example: 'With 600 nm = 0.6 μm, D = 1 m and d = 0.25 mm, the spacing is 0.6/0.25 = 2.4 mm.'
    failsWhen: 'From a bright fringe to the next dark one is only half of this.'

- id: tip-phy2-08-1
  chapter: phy2-08
  title: '1240-এর নিয়ম'
  trick: 'ফোটনের শক্তি (eV) ≈ 1240 ÷ তরঙ্গদৈর্ঘ্য (nm)।'
  example: '620 nm আলোর ফোটনের শক্তি 1240/620 = 2 eV।'
  failsWhen: 'ধীর ইলেকট্রনের মতো ভরযুক্ত কণায় খাটে না; সেখানে $\lambda = h/p$ ব্যবহার করো।'
  en:
    title: 'The 1240 rule'
    trick: 'Photon energy in eV ≈ 1240 ÷ wavelength in nm.'
    example: 'A 620 nm photon has 1240/620 = 2 eV.'
    failsWhen: 'For a particle with mass, such as a slow electron. Use $\lambda = h/p$ there.'

- id: tip-phy2-09-1
  chapter: phy2-09
  title: 'অর্ধায়ু গুনে ফেলো'
  trick: '50%, 75%, 87.5% ও 93.75% ক্ষয় মানে যথাক্রমে 1, 2, 3 ও 4টি অর্ধায়ু।'
  example: '21 দিনে 87.5% ক্ষয় হলে অর্ধায়ু 21/3 = 7 দিন।'
  failsWhen: 'অবশিষ্ট অংশ 1/2-এর পূর্ণ ঘাত না হলে $N = N_0e^{-\lambda t}$ লাগবে।'
  en:
    title: 'Count the half-lives'
    trick: 'Decay of 50%, 75%, 87.5% and 93.75% takes 1, 2, 3 and 4 half-lives.'
    example: 'If 87.5% decays in 21 days, the half-life is 21/3 = 7 days.'
    failsWhen: 'If the fraction left is not a whole power of 1/2, use $N = N_0e^{-\lambda t}$.'

- id: tip-phy2-10-1
  chapter: phy2-10
  title: 'α থেকে মুখে মুখে β'
  trick: 'α-কে $n/(n + 1)$ ভগ্নাংশে লিখলে β = n।'
  example: 'α = 0.98 = 49/50, তাই β = 49।'
  failsWhen: 'হর লবের চেয়ে ঠিক 1 বেশি না হলে: α = 97/100 হলে β = 97/3, 97 নয়।'
  en:
    title: 'From α to β in your head'
    trick: 'Write α as the fraction $n/(n + 1)$, and β = n.'
    example: 'α = 0.98 = 49/50, so β = 49.'
    failsWhen: 'When the denominator is not exactly 1 more than the numerator: α = 97/100 gives β = 97/3, not 97.'

- id: tip-phy2-11-1
  chapter: phy2-11
  title: 'প্রতি সৌরভরে 3 km'
  trick: 'শোয়ার্জশিল্ড ব্যাসার্ধ ভরের সমানুপাতিক, আর এক সৌরভরে তা প্রায় 3 km।'
  example: '7 সৌরভরের কৃষ্ণবিবরের ব্যাসার্ধ প্রায় 21 km।'
  failsWhen: 'অপশনগুলো খুব কাছাকাছি হলে $2GM/c^2$ হিসাব করো; আসল মান সৌরভরপ্রতি প্রায় 2.95 km।'
  en:
    title: '3 km for each solar mass'
    trick: 'The Schwarzschild radius is proportional to mass, and is about 3 km for one solar mass.'
    example: 'A black hole of 7 solar masses has a radius of about 21 km.'
    failsWhen: 'When the options are very close, work out $2GM/c^2$: it is nearer 2.95 km per solar mass.'
