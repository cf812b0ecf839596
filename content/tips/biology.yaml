- id: tip-bio1-01-1
  chapter: bio1-01
  title: 'একটি ক্ষারক জানলেই চারটি জানা'
  trick: 'দ্বিসূত্রক DNA-তে জোড়ের ক্ষারক দুটি সমান। জোড় বাঁধে না এমন ক্ষারকের শতাংশ পেতে 50 থেকে বিয়োগ করো।'
  example: 'A = 18% হলে T = 18%, আর G = C = 50 − 18 = 32%।'
  failsWhen: 'একসূত্রক DNA, mRNA বা দ্বিসূত্রকের কেবল একটি সূত্রের হিসাবে। সেখানে A ও T (বা U) সমান হতে হয় না।'
  en:
    title: 'One base gives all four'
    trick: 'In double-stranded DNA, partner bases are equal. Subtract from 50 to get the percentage of a base that is not the partner.'
    example: 'If A = 18%, then T = 18% and G = C = 50 − 18 = 32%.'
    failsWhen: 'For single-stranded DNA, mRNA or just one strand of a double helix. There A need not equal T (or U).'

- id: tip-bio1-02-1
  chapter: bio1-02
  title: 'ক্রোমোসোম গুনতে সেন্ট্রোমিয়ার গোনো'
  trick: 'যতটি সেন্ট্রোমিয়ার, ততটি ক্রোমোসোম। S দশায় DNA দ্বিগুণ হলেও সংখ্যা বদলায় না; সংখ্যা দ্বিগুণ হয় অ্যানাফেজে সেন্ট্রোমিয়ার ভাগ হলে।'
  example: '2n = 16 হলে মাইটোসিসের মেটাফেজে 16টি ক্রোমোসোম ও 32টি ক্রোমাটিড, আর অ্যানাফেজে 32টি ক্রোমোসোম।'
  failsWhen: 'মায়োসিসের অ্যানাফেজ-I-এ সংখ্যা দ্বিগুণ হয় না, কারণ সেন্ট্রোমিয়ার ভাগ হয় না। কোষে 16টিই থাকে, প্রতি মেরুতে 8টি।'
  en:
    title: 'Count centromeres to count chromosomes'
    trick: 'There are as many chromosomes as centromeres. Doubling DNA in the S phase leaves the number alone; it doubles when centromeres split at anaphase.'
    example: 'With 2n = 16, mitotic metaphase has 16 chromosomes and 32 chromatids, and anaphase has 32 chromosomes.'
    failsWhen: 'The number does not double at anaphase I of meiosis, as centromeres stay whole. The cell keeps 16, with 8 at each pole.'

- id: tip-bio1-10-1
  chapter: bio1-10
  title: 'ডিম্বাণু, ভ্রূণ, সস্য: 1, 2, 3'
  trick: 'আবৃতবীজীতে আগে n বের করো। গ্যামেট, সহকারী ও প্রতিপাদ কোষ n; ভ্রূণ ও মাতৃদেহের অংশ 2n; সস্য 3n।'
  example: 'মূলের কোষে 24টি ক্রোমোসোম হলে n = 12। ডিম্বাণুতে 12, ভ্রূণে 24, সস্যে 36।'
  failsWhen: 'নগ্নবীজীতে সস্য নিষেকের আগে হয়, তাই n। দুই জনকের প্লয়েডি আলাদা হলেও আলাদা করে যোগ করতে হয়।'
  en:
    title: 'Egg, embryo, endosperm: 1, 2, 3'
    trick: 'In an angiosperm, find n first. Gametes, synergids and antipodals are n; the embryo and the mother’s tissues 2n; the endosperm 3n.'
    example: 'Root cells with 24 chromosomes give n = 12. The egg has 12, the embryo 24 and the endosperm 36.'
    failsWhen: 'Gymnosperm endosperm forms before fertilisation and is n. Parents of different ploidy must also be added separately.'

- id: tip-bio1-12-1
  chapter: bio1-12
  title: 'প্রতি তীরে একটি শূন্য কাটো'
  trick: 'দশ শতাংশ নিয়মে জীব না গুনে তীর গোনো। প্রতিটি তীরের জন্য শক্তিকে 10 দিয়ে ভাগ করো।'
  example: 'ঘাস → ফড়িং → ব্যাঙ → সাপ শৃঙ্খলে তিনটি তীর। ঘাসে 70000 J থাকলে সাপ পায় 70 J।'
  failsWhen: 'শুরুর মানটি সূর্যালোকের হলে। উৎপাদক আপতিত আলোর 10% নয়, মাত্র প্রায় 1% ধরে রাখে।'
  en:
    title: 'Drop a zero at each arrow'
    trick: 'For the ten per cent law, count arrows, not organisms. Divide the energy by 10 for each arrow.'
    example: 'Grass → grasshopper → frog → snake has three arrows. With 70000 J in the grass, the snake gets 70 J.'
    failsWhen: 'When the starting figure is sunlight. Producers capture only about 1% of the light that falls on them, not 10%.'

- id: tip-bio2-11-1
  chapter: bio2-11
  title: 'ষোলো ঘরের ছক না এঁকে গুণ করো'
  trick: 'প্রতিটি জিনকে আলাদা একসংকর ক্রস ধরে সম্ভাবনা বের করো, তারপর সেগুলো গুণ করো।'
  example: 'AaBb × Aabb ক্রসে aa-র সম্ভাবনা $\frac{1}{4}$ এবং bb-র $\frac{1}{2}$। তাই aabb হবে $\frac{1}{8}$ অংশ।'
  failsWhen: 'জিন দুটি লিংকড হলে। তখন এরা স্বাধীনভাবে সঞ্চারিত হয় না, জনকের সমন্বয়গুলোই বেশি আসে।'
  en:
    title: 'Multiply instead of drawing sixteen boxes'
    trick: 'Treat each gene as its own monohybrid cross, find its chance, then multiply the chances.'
    example: 'In AaBb × Aabb, the chance of aa is $\frac{1}{4}$ and of bb $\frac{1}{2}$. So $\frac{1}{8}$ are aabb.'
    failsWhen: 'When the genes are linked. They then do not assort independently, and parental combinations are commoner.'

- id: tip-bio2-11-2
  chapter: bio2-11
  title: 'বংশলতিকায় সুস্থ বাবা-মায়ের আক্রান্ত সন্তান খোঁজো'
  trick: 'সুস্থ বাবা-মায়ের আক্রান্ত সন্তান মানে রোগটি প্রচ্ছন্ন। সন্তানটি মেয়ে হলে রোগটি অটোসোমাল।'
  example: 'সুস্থ দম্পতির মেয়ের থ্যালাসেমিয়া হলে দুজনেই বাহক (Aa)। পরের সন্তানের ঝুঁকি 25%।'
  failsWhen: 'কেবল ছেলেরা আক্রান্ত হলে অটোসোমাল ও X-লিংকড দুটিই সম্ভব। নতুন মিউটেশনেও নিয়মটি খাটে না।'
  en:
    title: 'In a pedigree, look for an affected child of healthy parents'
    trick: 'An affected child of healthy parents means the disease is recessive. If that child is a girl, it is autosomal.'
    example: 'A healthy couple’s daughter has thalassaemia, so both are carriers (Aa). The next child’s risk is 25%.'
    failsWhen: 'If only sons are affected, it may be autosomal or X-linked. A new mutation also breaks the rule.'
