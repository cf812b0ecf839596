- id: tip-chem1-02-1
  chapter: chem1-02
  title: 'বর্ণালি রেখার সংখ্যা'
  trick: 'দুই স্তরের পার্থক্য $d$ হলে সর্বোচ্চ রেখা $\frac{d(d+1)}{2}$টি।'
  example: '5 থেকে 2-এ নামলে $d = 3$, রেখা 6টি।'
  failsWhen: 'পরমাণু মাত্র একটি হলে সর্বোচ্চ $d$টি রেখা। শুধু একটি সিরিজ চাইলেও এ সূত্র চলে না।'
  en:
    title: 'Counting spectral lines'
    trick: 'If the levels differ by $d$, there are at most $\frac{d(d+1)}{2}$ lines.'
    example: 'From 5 down to 2, $d = 3$: 6 lines.'
    failsWhen: 'A single atom gives at most $d$ lines. Nor does it count the lines of just one series.'

- id: tip-chem1-02-2
  chapter: chem1-02
  title: 'সংকেত দেখেই দ্রাব্যতা গুণফল'
  trick: 'লবণে আয়ন 2টি হলে $S^2$, 3টি হলে $4S^3$, $\ce{MX3}$ হলে $27S^4$।'
  example: '$\ce{CaF2}$-এর $S = 2 \times 10^{-4}$ M হলে $K_{sp} = 3.2 \times 10^{-11}$।'
  failsWhen: 'দ্রবণে সমআয়ন থাকলে, বা দ্রাব্যতা g/L-এ থাকলে সরাসরি বসানো যায় না।'
  en:
    title: 'Solubility product from the formula'
    trick: 'Two ions give $S^2$, three give $4S^3$, and $\ce{MX3}$ gives $27S^4$.'
    example: 'For $\ce{CaF2}$ with $S = 2 \times 10^{-4}$ M, $K_{sp} = 3.2 \times 10^{-11}$.'
    failsWhen: 'It fails with a common ion present, or with solubility left in g/L.'

- id: tip-chem1-03-1
  chapter: chem1-03
  title: 'এক লাইনে সংকরণ'
  trick: '$\frac{V + M - q}{2}$ বের করো: $V$ কেন্দ্রের যোজ্যতা ইলেকট্রন, $M$ একযোজী পরমাণু, $q$ চিহ্নসহ চার্জ। 2, 3, 4, 5 মানে $sp$, $sp^2$, $sp^3$, $sp^3d$।'
  example: '$\ce{NH4+}$: $\frac{5 + 4 - 1}{2} = 4$, তাই $sp^3$।'
  failsWhen: 'বিজোড় ইলেকট্রনের অণু ($\ce{NO2}$) ও অবস্থান্তর ধাতুর জটিল আয়নে।'
  en:
    title: 'Hybridisation in one line'
    trick: 'Find $\frac{V + M - q}{2}$: $V$ is the centre’s valence electrons, $M$ the monovalent atoms, $q$ the signed charge. 2, 3, 4, 5 mean $sp$, $sp^2$, $sp^3$, $sp^3d$.'
    example: '$\ce{NH4+}$: $\frac{5 + 4 - 1}{2} = 4$, so $sp^3$.'
    failsWhen: 'For odd-electron molecules ($\ce{NO2}$) and transition metal complexes.'

- id: tip-chem1-04-1
  chapter: chem1-04
  title: 'লগ টেবিল ছাড়া pH'
  trick: '$[\ce{H+}] = a \times 10^{-n}$ হলে pH $= n - \log a$। মনে রাখো: log 2 ≈ 0.30, log 3 ≈ 0.48, log 5 ≈ 0.70।'
  example: '0.003 M HCl: pH = 3 − 0.48 = 2.52'
  failsWhen: 'অতি লঘু দ্রবণে পানির আয়নও ধরতে হয়: $10^{-8}$ M HCl-এর pH প্রায় 6.98, 8 নয়।'
  en:
    title: 'pH without a log table'
    trick: 'If $[\ce{H+}] = a \times 10^{-n}$, pH $= n - \log a$. Remember log 2 ≈ 0.30, log 3 ≈ 0.48, log 5 ≈ 0.70.'
    example: '0.003 M HCl: pH = 3 − 0.48 = 2.52'
    failsWhen: 'In very dilute acid water’s own ions count: $10^{-8}$ M HCl has pH about 6.98, not 8.'

- id: tip-chem1-04-2
  chapter: chem1-04
  title: 'অর্ধায়ু গুনে সময়'
  trick: 'প্রথম ক্রমে 75% শেষ হতে 2টি, 87.5% হতে 3টি, 99.9% হতে প্রায় 10টি অর্ধায়ু লাগে।'
  example: '75% শেষ হতে 40 min লাগলে অর্ধায়ু 20 min।'
  failsWhen: 'শূন্য বা দ্বিতীয় ক্রমে, কারণ সেখানে অর্ধায়ু ঘনমাত্রার সাথে বদলায়।'
  en:
    title: 'Time by counting half-lives'
    trick: 'In first order, 75% takes 2 half-lives, 87.5% takes 3 and 99.9% about 10.'
    example: 'If 75% takes 40 min, the half-life is 20 min.'
    failsWhen: 'In zero or second order, where the half-life changes with concentration.'

- id: tip-chem2-01-1
  chapter: chem2-01
  title: 'ব্যাপনে ভরের অনুপাতের বর্গমূল'
  trick: 'ভারী গ্যাসের আণবিক ভরকে হালকাটির ভর দিয়ে ভাগ করে বর্গমূল নাও; হালকাটি তত গুণ দ্রুত।'
  example: '$\ce{SO2}$ ও $\ce{CH4}$: $\sqrt{64/16} = 2$, মিথেন দ্বিগুণ দ্রুত।'
  failsWhen: 'দুই গ্যাসের চাপ বা তাপমাত্রা আলাদা হলে।'
  en:
    title: 'Diffusion by the root of the mass ratio'
    trick: 'Divide the heavier molar mass by the lighter and take the root; the lighter gas is that many times as fast.'
    example: '$\ce{SO2}$ and $\ce{CH4}$: $\sqrt{64/16} = 2$, so methane is twice as fast.'
    failsWhen: 'When the gases differ in pressure or temperature.'

- id: tip-chem2-02-1
  chapter: chem2-02
  title: 'সংকেত থেকে অসম্পৃক্ততা'
  trick: 'বলয় ও π বন্ধনের মোট সংখ্যা $\frac{2C + 2 + N - H - X}{2}$; X হ্যালোজেন, অক্সিজেন গুনতে হয় না।'
  example: '$\ce{C6H6}$: $\frac{14 - 6}{2} = 4$, একটি বলয় ও তিনটি π বন্ধন।'
  failsWhen: 'বলয় আর π বন্ধন আলাদা করা যায় না: হেক্সিন ও সাইক্লোহেক্সেন দুটিতেই 1 আসে।'
  en:
    title: 'Unsaturation from the formula'
    trick: 'Rings plus π bonds number $\frac{2C + 2 + N - H - X}{2}$; X is halogen, and oxygen is ignored.'
    example: '$\ce{C6H6}$: $\frac{14 - 6}{2} = 4$, one ring and three π bonds.'
    failsWhen: 'It cannot tell a ring from a π bond: hexene and cyclohexane both give 1.'

- id: tip-chem2-02-2
  chapter: chem2-02
  title: 'কাইরাল কার্বন গুনে সমাণু'
  trick: '$n$টি কাইরাল কার্বন থাকলে আলোক সমাণু $2^n$টি।'
  example: 'মুক্ত শিকল গ্লুকোজে $n = 4$, সমাণু 16টি।'
  failsWhen: 'প্রতিসম অণুতে মেসো রূপ থাকে: টারটারিক এসিডের স্টেরিও সমাণু 3টি, 4টি নয়।'
  en:
    title: 'Isomers from chiral carbons'
    trick: 'With $n$ chiral carbons there are $2^n$ optical isomers.'
    example: 'Open-chain glucose has $n = 4$, giving 16.'
    failsWhen: 'A symmetric molecule has a meso form: tartaric acid has 3 stereoisomers, not 4.'

- id: tip-chem2-03-1
  chapter: chem2-03
  title: 'সমতা ছাড়াই রিডক্স টাইট্রেশন'
  trick: 'ইলেকট্রন সংখ্যা × মোলারিটি × আয়তন দুই পাশে সমান। অম্লীয় $\ce{KMnO4}$-এ 5, $\ce{K2Cr2O7}$-এ 6, অক্সালেটে 2, $\ce{Fe^2+}$-এ 1।'
  example: '10 mL 0.02 M $\ce{KMnO4}$ ও 0.05 M অক্সালেট: $5 \times 0.02 \times 10 = 2 \times 0.05 \times V$, তাই V = 10 mL।'
  failsWhen: 'প্রশম মাধ্যমে $\ce{KMnO4}$ নেয় 3টি ইলেকট্রন, 5টি নয়।'
  en:
    title: 'Redox titration without balancing'
    trick: 'Electrons × molarity × volume is equal on both sides. Use 5 for acidic $\ce{KMnO4}$, 6 for $\ce{K2Cr2O7}$, 2 for oxalate and 1 for $\ce{Fe^2+}$.'
    example: '10 mL of 0.02 M $\ce{KMnO4}$ against 0.05 M oxalate: $5 \times 0.02 \times 10 = 2 \times 0.05 \times V$, so V = 10 mL.'
    failsWhen: 'In neutral solution $\ce{KMnO4}$ takes 3 electrons, not 5.'

- id: tip-chem2-03-2
  chapter: chem2-03
  title: 'শতকরা থেকে মোলারিটি'
  trick: '$x$% (w/v) দ্রবণের মোলারিটি $\frac{10x}{M}$, যেখানে $M$ মোলার ভর।'
  example: '2% NaOH: $\frac{20}{40} = 0.5$ M'
  failsWhen: 'শতকরা (w/w) হলে দ্রবণের ঘনত্ব (g/mL) দিয়েও গুণ করতে হয়।'
  en:
    title: 'From per cent to molarity'
    trick: 'An $x$% (w/v) solution has molarity $\frac{10x}{M}$, where $M$ is the molar mass.'
    example: '2% NaOH: $\frac{20}{40} = 0.5$ M'
    failsWhen: 'For per cent (w/w), also multiply by the solution’s density in g/mL.'

- id: tip-chem2-04-1
  chapter: chem2-04
  title: 'বড় থেকে ছোট বিয়োগে কোষ বিভব'
  trick: 'দুটিই বিজারণ বিভব হলে বড়টি ক্যাথোডের; বড়টি থেকে ছোটটি বিয়োগ করো। সমীকরণের সহগ দিয়ে গুণ কোরো না।'
  example: 'Ag (+0.80 V), Zn (−0.76 V): $0.80 + 0.76 = 1.56$ V'
  failsWhen: 'জারণ বিভব দেওয়া থাকলে আগে চিহ্ন বদলাও। কোষ সংকেত দেওয়া থাকলে ডান থেকে বাম বিয়োগ করো; ফল ঋণাত্মকও হতে পারে।'
  en:
    title: 'Cell emf: higher minus lower'
    trick: 'Of two reduction potentials the higher is the cathode’s; subtract the lower. Never multiply by coefficients.'
    example: 'Ag (+0.80 V), Zn (−0.76 V): $0.80 + 0.76 = 1.56$ V'
    failsWhen: 'Change the sign of an oxidation potential first. With a cell diagram, take right minus left, which may be negative.'

- id: tip-chem2-04-2
  chapter: chem2-04
  title: '965-এর গুণিতক খোঁজো'
  trick: '965 C = 0.01 F। ফ্যারাডে সংখ্যাকে আয়নের চার্জ দিয়ে ভাগ করলেই ধাতুর মোল।'
  example: '2 A × 965 s = 0.02 F, তাই $\ce{Cu^2+}$ থেকে 0.01 mol বা 0.635 g Cu।'
  failsWhen: 'জলীয় $\ce{NaCl}$-এর মতো দ্রবণে, যেখানে ধাতুর বদলে হাইড্রোজেন মুক্ত হয়।'
  en:
    title: 'Look for multiples of 965'
    trick: '965 C is 0.01 F. Faradays divided by the ion’s charge give moles of metal.'
    example: '2 A × 965 s = 0.02 F, so $\ce{Cu^2+}$ gives 0.01 mol, or 0.635 g, of Cu.'
    failsWhen: 'In solutions such as aqueous $\ce{NaCl}$, where hydrogen is freed instead of the metal.'
