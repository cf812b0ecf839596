- id: tip-math1-01-1
  chapter: math1-01
  title: 'ম্যাট্রিক্স না লিখেই নির্ণায়ক'
  trick: 'n ক্রমের ম্যাট্রিক্সে $|kA| = k^n|A|$ এবং $|\operatorname{adj}A| = |A|^{n-1}$।'
  example: 'ক্রম 3 ও |A| = 5 হলে $|2A| = 8 \times 5 = 40$।'
  failsWhen: 'কেবল একটি সারিকে k দিয়ে গুণ করলে নির্ণায়ক k গুণ হয়, $k^n$ গুণ নয়।'
  en:
    title: 'Determinants without the matrix'
    trick: 'For a matrix of order n, $|kA| = k^n|A|$ and $|\operatorname{adj}A| = |A|^{n-1}$.'
    example: 'With order 3 and |A| = 5, $|2A| = 8 \times 5 = 40$.'
    failsWhen: 'Scaling just one row by k multiplies the determinant by k, not $k^n$.'

- id: tip-math1-01-2
  chapter: math1-01
  title: 'দুই ক্রমের বিপরীত ম্যাট্রিক্স'
  trick: 'মুখ্য কর্ণের ভুক্তি দুটি অদলবদল করো, বাকি দুটির চিহ্ন বদলাও, তারপর নির্ণায়ক দিয়ে ভাগ করো।'
  example: '$\begin{bmatrix} 3 & 1 \\ 4 & 2 \end{bmatrix}$ এর বিপরীত $\frac{1}{2}\begin{bmatrix} 2 & -1 \\ -4 & 3 \end{bmatrix}$।'
  failsWhen: 'নির্ণায়ক শূন্য হলে বিপরীত নেই। তিন ক্রমে সহগুণক বের করতে হয়।'
  en:
    title: 'The inverse in order two'
    trick: 'Swap the main diagonal, change the signs of the other two entries, then divide by the determinant.'
    example: 'The inverse of $\begin{bmatrix} 3 & 1 \\ 4 & 2 \end{bmatrix}$ is $\frac{1}{2}\begin{bmatrix} 2 & -1 \\ -4 & 3 \end{bmatrix}$.'
    failsWhen: 'A zero determinant means no inverse. Order three needs cofactors.'

- id: tip-math1-02-1
  chapter: math1-02
  title: 'ডট গুণফল থেকে ক্রস গুণফলের মান'
  trick: 'কোণ বের না করে $|\vec{a} \times \vec{b}|^2 = a^2b^2 - (\vec{a} \cdot \vec{b})^2$ ব্যবহার করো।'
  example: 'মান 2 ও 5 এবং ডট গুণফল 6 হলে ক্রস গুণফলের মান $\sqrt{100 - 36} = 8$।'
  failsWhen: 'এতে দিক মেলে না। উল্টো দিকে ব্যবহার করলে ডট গুণফলের চিহ্নও জানা যায় না।'
  en:
    title: 'From dot product to cross product'
    trick: 'Skip the angle and use $|\vec{a} \times \vec{b}|^2 = a^2b^2 - (\vec{a} \cdot \vec{b})^2$.'
    example: 'With lengths 2 and 5 and dot product 6, the cross product has length $\sqrt{100 - 36} = 8$.'
    failsWhen: 'It gives no direction. Used backwards, it does not give the sign of the dot product.'

- id: tip-math1-03-1
  chapter: math1-03
  title: 'এক লাইনে লম্ব রেখা'
  trick: '$ax + by + c = 0$ এর উপর লম্ব ও (p, q) বিন্দুগামী রেখা $bx - ay = bp - aq$।'
  example: '$2x + 5y = 1$ এর উপর লম্ব ও (3, 4) বিন্দুগামী রেখা $5x - 2y = 7$।'
  failsWhen: 'x ও y সমীকরণের দুই পাশে থাকলে সহগের চিহ্ন ভুল পড়া হয়; আগে এক পাশে আনো।'
  en:
    title: 'A perpendicular in one line'
    trick: 'The perpendicular to $ax + by + c = 0$ through (p, q) is $bx - ay = bp - aq$.'
    example: 'The perpendicular to $2x + 5y = 1$ through (3, 4) is $5x - 2y = 7$.'
    failsWhen: 'With x and y on opposite sides the signs are misread. Bring them to one side first.'

- id: tip-math1-03-2
  chapter: math1-03
  title: 'অক্ষের সাথে ত্রিভুজের ক্ষেত্রফল'
  trick: '$ax + by + c = 0$ রেখা অক্ষদ্বয়ের সাথে $\frac{c^2}{2|ab|}$ ক্ষেত্রফলের ত্রিভুজ গঠন করে।'
  example: '$2x - 3y + 12 = 0$ হলে ক্ষেত্রফল $\frac{144}{12} = 12$।'
  failsWhen: 'রেখাটি মূলবিন্দুগামী বা কোনো অক্ষের সমান্তরাল হলে ত্রিভুজই হয় না।'
  en:
    title: 'The triangle cut off by the axes'
    trick: 'The line $ax + by + c = 0$ makes a triangle of area $\frac{c^2}{2|ab|}$ with the axes.'
    example: 'For $2x - 3y + 12 = 0$ the area is $\frac{144}{12} = 12$.'
    failsWhen: 'A line through the origin or parallel to an axis makes no triangle.'

- id: tip-math1-04-1
  chapter: math1-04
  title: 'বিন্দু বসিয়েই স্পর্শকের দৈর্ঘ্য'
  trick: 'বৃত্তের সমীকরণের ডানপক্ষ শূন্য করে বামপক্ষে বিন্দুটি বসাও; ফলের বর্গমূলই স্পর্শকের দৈর্ঘ্য।'
  example: '(5, 2) থেকে $x^2 + y^2 - 13 = 0$ বৃত্তে দৈর্ঘ্য $\sqrt{25 + 4 - 13} = 4$।'
  failsWhen: 'x² ও y²-এর সহগ 1 না হলে আগে ভাগ করতে হয়। ফল ঋণাত্মক হলে বিন্দুটি ভেতরে, স্পর্শক নেই।'
  en:
    title: 'Tangent length by substitution'
    trick: 'With zero on the right of the circle’s equation, put the point into the left and take the square root.'
    example: 'From (5, 2) to $x^2 + y^2 - 13 = 0$ the length is $\sqrt{25 + 4 - 13} = 4$.'
    failsWhen: 'Divide first unless x² and y² have coefficient 1. A negative result means the point is inside and has no tangent.'

- id: tip-math1-05-1
  chapter: math1-05
  title: '‘পাশাপাশি নয়’ মানে ফাঁকে বসাও'
  trick: 'আগে বাকিদের সাজাও; তারপর যাদের আলাদা রাখতে হবে তাদের দুই প্রান্তসহ ফাঁকগুলোতে বসাও।'
  example: '4 জন ছাত্র ও 2 জন ছাত্রীর সারিতে ছাত্রীরা পাশাপাশি না থাকার উপায় $4! \times {}^5P_2 = 480$।'
  failsWhen: 'গোলটেবিলে n জনের মাঝে ফাঁক n-টি, n + 1 নয়।'
  en:
    title: 'For ‘not adjacent’, use the gaps'
    trick: 'Arrange the others first, then place those to be kept apart in the gaps, both ends included.'
    example: 'A row of 4 boys and 2 girls with the girls apart can be made in $4! \times {}^5P_2 = 480$ ways.'
    failsWhen: 'Round a table, n people leave n gaps, not n + 1.'

- id: tip-math1-06-1
  chapter: math1-06
  title: 'ঘড়ির কাঁটার কোণ'
  trick: 'H-টা M মিনিটে কাঁটা দুটির কোণ $|30H - 5.5M|$ ডিগ্রি।'
  example: '2টা 20 মিনিটে $|60 - 110| = 50$, অর্থাৎ 50°।'
  failsWhen: 'ফল 180-এর বেশি হলে তা বড় কোণটি; ছোটটি পেতে 360 থেকে বিয়োগ করো।'
  en:
    title: 'The angle between clock hands'
    trick: 'At H hours M minutes the angle is $|30H - 5.5M|$ degrees.'
    example: 'At 2:20, $|60 - 110| = 50$, so 50°.'
    failsWhen: 'A result over 180 is the reflex angle. Subtract it from 360 for the smaller one.'

- id: tip-math1-07-1
  chapter: math1-07
  title: 'sine ও cosine-এর যোগফলের সীমা'
  trick: '$a\sin x + b\cos x + c$ এর চরম মান দুটি $c \pm \sqrt{a^2 + b^2}$।'
  example: '$6\sin x + 8\cos x + 1$ এর মান −9 থেকে 11।'
  failsWhen: 'কোণ দুটি ভিন্ন হলে (যেমন sin x ও cos 2x) বা x-এর ব্যবধি সীমিত হলে খাটে না।'
  en:
    title: 'Bounds of a sine plus a cosine'
    trick: 'The extreme values of $a\sin x + b\cos x + c$ are $c \pm \sqrt{a^2 + b^2}$.'
    example: '$6\sin x + 8\cos x + 1$ runs from −9 to 11.'
    failsWhen: 'It fails if the angles differ (sin x and cos 2x, say) or x is restricted.'

- id: tip-math1-07-2
  chapter: math1-07
  title: 'কোণ বসিয়ে অভেদ যাচাই'
  trick: 'সরল করার প্রশ্নে একটি সহজ কোণ রাশিতে ও অপশনগুলোতে বসিয়ে মিলিয়ে নাও।'
  example: 'θ = 30° হলে $\frac{\sin 2\theta}{1 + \cos 2\theta} = \frac{1}{\sqrt{3}}$, যা tan θ-এর সাথে মেলে, cot θ-এর সাথে নয়।'
  failsWhen: 'একাধিক অপশন একই মান দিলে সিদ্ধান্ত হয় না; যেমন 45°-এ tan ও cot সমান। তখন অন্য কোণ নাও।'
  en:
    title: 'Test an identity with an angle'
    trick: 'When asked to simplify, put an easy angle into the expression and the options, and compare.'
    example: 'At θ = 30°, $\frac{\sin 2\theta}{1 + \cos 2\theta} = \frac{1}{\sqrt{3}}$, which matches tan θ and not cot θ.'
    failsWhen: 'It decides nothing if options agree, as tan and cot do at 45°. Try another angle.'

- id: tip-math1-08-1
  chapter: math1-08
  title: 'ভগ্নাংশ ফাংশনের বিপরীত'
  trick: '$\frac{ax + b}{cx + d}$ এর বিপরীত ফাংশন $\frac{-dx + b}{cx - a}$: a ও d-এর স্থান ও চিহ্ন বদলাও।'
  example: '$\frac{2x + 3}{x - 5}$ এর বিপরীত $\frac{5x + 3}{x - 2}$।'
  failsWhen: 'ad = bc হলে ফাংশনটি ধ্রুবক, তার বিপরীত নেই।'
  en:
    title: 'Inverting a linear fraction'
    trick: 'The inverse of $\frac{ax + b}{cx + d}$ is $\frac{-dx + b}{cx - a}$: swap a and d and change their signs.'
    example: 'The inverse of $\frac{2x + 3}{x - 5}$ is $\frac{5x + 3}{x - 2}$.'
    failsWhen: 'If ad = bc the function is constant and has no inverse.'

- id: tip-math1-09-1
  chapter: math1-09
  title: 'ছোট কোণে লিমিট'
  trick: 'x → 0 হলে গুণ বা ভাগে sin kx ও tan kx-এর বদলে kx, আর 1 − cos kx-এর বদলে $\frac{k^2x^2}{2}$ বসাও।'
  example: '$\frac{1 - \cos 4x}{x\sin 2x} \to \frac{8x^2}{2x^2} = 4$'
  failsWhen: 'বিয়োগে প্রধান পদ কেটে গেলে খাটে না: $\frac{\tan x - \sin x}{x^3}$ এর লিমিট 1/2, শূন্য নয়।'
  en:
    title: 'Limits with small angles'
    trick: 'As x → 0, in a product or quotient replace sin kx and tan kx with kx, and 1 − cos kx with $\frac{k^2x^2}{2}$.'
    example: '$\frac{1 - \cos 4x}{x\sin 2x} \to \frac{8x^2}{2x^2} = 4$'
    failsWhen: 'It fails when leading terms cancel: $\frac{\tan x - \sin x}{x^3}$ tends to 1/2, not zero.'

- id: tip-math1-09-2
  chapter: math1-09
  title: 'অসীমে লিমিট'
  trick: 'দুটি বহুপদীর ভাগফলে x → ∞ হলে লব ও হরের কেবল সর্বোচ্চ ঘাতের পদ রাখো।'
  example: '$\frac{6x^3 - x}{2x^3 + 9} \to \frac{6x^3}{2x^3} = 3$'
  failsWhen: '∞ − ∞ আকারে খাটে না: $\sqrt{x^2 + 4x} - x$ এর লিমিট 2, শূন্য নয়।'
  en:
    title: 'Limits at infinity'
    trick: 'For a ratio of polynomials as x → ∞, keep only the highest term of each.'
    example: '$\frac{6x^3 - x}{2x^3 + 9} \to \frac{6x^3}{2x^3} = 3$'
    failsWhen: 'It fails for ∞ − ∞: $\sqrt{x^2 + 4x} - x$ tends to 2, not zero.'

- id: tip-math1-10-1
  chapter: math1-10
  title: 'প্রতিসম সীমায় অযুগ্ম পদ বাদ'
  trick: '−a থেকে a সীমায় অযুগ্ম পদের যোগজ শূন্য; যুগ্ম পদের জন্য 0 থেকে a-এর যোগজ দ্বিগুণ করো।'
  example: '$\int_{-1}^{1} (x^7 + 3x^2)\,dx = 0 + 2 = 2$'
  failsWhen: 'ব্যবধিতে ফাংশন অসীম হয়ে গেলে (যেমন 1/x) খাটে না। ক্ষেত্রফল চাইলেও অংশ দুটি কাটাকাটি হয় না।'
  en:
    title: 'Drop odd terms between symmetric limits'
    trick: 'From −a to a, odd terms integrate to zero. For even terms, double the integral from 0 to a.'
    example: '$\int_{-1}^{1} (x^7 + 3x^2)\,dx = 0 + 2 = 2$'
    failsWhen: 'It fails if the function blows up in the interval, as 1/x does. Nor do the halves cancel when an area is asked for.'

- id: tip-math1-10-2
  chapter: math1-10
  title: 'পরাবৃত্ত ও রেখার মাঝের ক্ষেত্রফল'
  trick: '$y = ax^2 + bx + c$ ও একটি রেখার ছেদবিন্দুর ভুজ α < β হলে আবদ্ধ ক্ষেত্রফল $\frac{|a|}{6}(\beta - \alpha)^3$।'
  example: '$y = x^2$ ও y = 3x মেলে x = 0 ও 3-এ; ক্ষেত্রফল $\frac{27}{6} = \frac{9}{2}$।'
  failsWhen: 'অঞ্চলটির তৃতীয় কোনো সীমারেখা থাকলে বা বক্ররেখাটি ত্রিঘাত হলে খাটে না।'
  en:
    title: 'Area between a parabola and a line'
    trick: 'If a line meets $y = ax^2 + bx + c$ at x = α and β, with α < β, the enclosed area is $\frac{|a|}{6}(\beta - \alpha)^3$.'
    example: '$y = x^2$ and y = 3x meet at x = 0 and 3, so the area is $\frac{27}{6} = \frac{9}{2}$.'
    failsWhen: 'It fails if the region has a third boundary or the curve is a cubic.'

- id: tip-math2-01-1
  chapter: math2-01
  title: 'ব্যবধি থেকে পরমমান'
  trick: 'a < x < b হলে $|x - m| < r$, যেখানে m প্রান্ত দুটির গড় ও r দৈর্ঘ্যের অর্ধেক।'
  example: '−2 < x < 8 হলে m = 3 ও r = 5, তাই $|x - 3| < 5$।'
  failsWhen: 'এক প্রান্ত খোলা ও অন্যটি বদ্ধ হলে এই আকারে লেখা যায় না।'
  en:
    title: 'From an interval to a modulus'
    trick: 'a < x < b becomes $|x - m| < r$, where m is the mean of the ends and r half the length.'
    example: 'For −2 < x < 8, m = 3 and r = 5, so $|x - 3| < 5$.'
    failsWhen: 'An interval open at one end and closed at the other cannot be written this way.'

- id: tip-math2-02-1
  chapter: math2-02
  title: 'কেবল কৌণিক বিন্দু দেখো'
  trick: 'সম্ভাব্য অঞ্চলের কৌণিক বিন্দুগুলোতে z-এর মান বের করো; বৃহত্তমটিই সর্বোচ্চ মান।'
  example: 'কৌণিক বিন্দু (0, 0), (4, 0), (3, 2), (0, 3) হলে z = 2x + 3y-এর মান 0, 8, 12, 9; সর্বোচ্চ 12।'
  failsWhen: 'অঞ্চল সীমাহীন হলে সর্বোচ্চ মান নাও থাকতে পারে। চলক পূর্ণসংখ্যা হতে হলে ভগ্নাংশ কৌণিক বিন্দু চলে না।'
  en:
    title: 'Test only the corners'
    trick: 'Evaluate z at the corners of the feasible region. The largest value is the maximum.'
    example: 'At corners (0, 0), (4, 0), (3, 2), (0, 3), z = 2x + 3y is 0, 8, 12, 9, so the maximum is 12.'
    failsWhen: 'An unbounded region may have no maximum, and a fractional corner will not do if the variables must be whole.'

- id: tip-math2-03-1
  chapter: math2-03
  title: 'মডুলাস দিয়ে বর্গমূল'
  trick: 'a + ib-এর মডুলাস r হলে বর্গমূল ±(x + iy), যেখানে $x = \sqrt{\frac{r + a}{2}}$ ও $y = \sqrt{\frac{r - a}{2}}$।'
  example: '5 + 12i-এর r = 13, তাই x = 3, y = 2 এবং বর্গমূল ±(3 + 2i)।'
  failsWhen: 'b ঋণাত্মক হলে মাঝের চিহ্ন বদলাতে হয়: ±(x − iy)।'
  en:
    title: 'Square roots from the modulus'
    trick: 'If a + ib has modulus r, its roots are ±(x + iy), with $x = \sqrt{\frac{r + a}{2}}$ and $y = \sqrt{\frac{r - a}{2}}$.'
    example: 'For 5 + 12i, r = 13, so x = 3, y = 2 and the roots are ±(3 + 2i).'
    failsWhen: 'If b is negative the middle sign changes: ±(x − iy).'

- id: tip-math2-04-1
  chapter: math2-04
  title: 'বিপরীত মূলের সমীকরণ'
  trick: 'মূলগুলোর গুণাত্মক বিপরীত যে সমীকরণের মূল, সেটি পেতে সহগগুলো উল্টো ক্রমে লেখো।'
  example: '$2x^2 - 7x + 3 = 0$ থেকে $3x^2 - 7x + 2 = 0$; মূল 3 ও 1/2 থেকে 1/3 ও 2।'
  failsWhen: 'কোনো মূল শূন্য হলে খাটে না। অনুপস্থিত পদের সহগ 0 না ধরলেও ভুল হয়।'
  en:
    title: 'The equation with reciprocal roots'
    trick: 'To get the equation whose roots are the reciprocals, write the coefficients in reverse order.'
    example: '$2x^2 - 7x + 3 = 0$ becomes $3x^2 - 7x + 2 = 0$, and the roots 3 and 1/2 become 1/3 and 2.'
    failsWhen: 'It fails if a root is zero, or if a missing term is not counted as a coefficient of 0.'

- id: tip-math2-05-1
  chapter: math2-05
  title: 'x-বর্জিত পদের অবস্থান'
  trick: '$\left(ax^p + \frac{b}{x^q}\right)^n$ এ (r + 1)-তম পদ x-বর্জিত, যেখানে $r = \frac{np}{p + q}$।'
  example: '$\left(x^2 + \frac{1}{x}\right)^{12}$ এ r = 8; নবম পদটি ${}^{12}C_8 = 495$।'
  failsWhen: 'r পূর্ণসংখ্যা না হলে এমন পদ নেই। বাইরে x-এর কোনো উৎপাদক থাকলে সূত্রটি খাটে না।'
  en:
    title: 'Finding the term free of x'
    trick: 'In $\left(ax^p + \frac{b}{x^q}\right)^n$, term r + 1 is free of x when $r = \frac{np}{p + q}$.'
    example: 'In $\left(x^2 + \frac{1}{x}\right)^{12}$, r = 8, and the ninth term is ${}^{12}C_8 = 495$.'
    failsWhen: 'If r is not whole there is no such term. The formula fails with an extra factor of x outside.'

- id: tip-math2-06-1
  chapter: math2-06
  title: 'পরাবৃত্তের স্পর্শকের শর্ত'
  trick: 'y = mx + c রেখা $y^2 = 4ax$ কে স্পর্শ করে যদি $c = \frac{a}{m}$ হয়।'
  example: '$y^2 = 16x$ এ a = 4; ঢাল 2 হলে স্পর্শক y = 2x + 2।'
  failsWhen: '$x^2 = 4ay$ এর শর্ত আলাদা: $c = -am^2$। শীর্ষ মূলবিন্দুতে না থাকলেও খাটে না।'
  en:
    title: 'When a line touches a parabola'
    trick: 'The line y = mx + c touches $y^2 = 4ax$ if $c = \frac{a}{m}$.'
    example: 'For $y^2 = 16x$, a = 4, so the tangent of slope 2 is y = 2x + 2.'
    failsWhen: 'For $x^2 = 4ay$ the condition is $c = -am^2$ instead. It also fails if the vertex is not at the origin.'

- id: tip-math2-07-1
  chapter: math2-07
  title: 'ত্রিভুজ এঁকে বিপরীত ফাংশন'
  trick: 'ভেতরের অনুপাত দিয়ে সমকোণী ত্রিভুজ আঁকো, তৃতীয় বাহু বের করো, তারপর বাইরের অনুপাতটি পড়ো।'
  example: 'লম্ব 5, ভূমি 12, অতিভুজ 13; তাই $\cos\left(\tan^{-1}\frac{5}{12}\right) = \frac{12}{13}$।'
  failsWhen: 'ভেতরের মান ঋণাত্মক হলে ত্রিভুজ চিহ্ন বলে না; মুখ্যমানের চতুর্ভাগ দেখতে হয়।'
  en:
    title: 'Draw a triangle for an inverse ratio'
    trick: 'Draw a right triangle from the inner ratio, find the third side, and read off the outer ratio.'
    example: 'The sides are 5, 12 and 13, so $\cos\left(\tan^{-1}\frac{5}{12}\right) = \frac{12}{13}$.'
    failsWhen: 'For a negative argument the triangle gives no sign. Use the quadrant of the principal value.'

- id: tip-math2-08-1
  chapter: math2-08
  title: 'সমান দুই বলের লব্ধি'
  trick: 'α কোণে দুটি সমান বল P-এর লব্ধি $2P\cos\frac{\alpha}{2}$, যা কোণটির সমদ্বিখণ্ডক বরাবর।'
  example: '120° কোণে দুটি 9 N বলের লব্ধি 18 cos 60° = 9 N।'
  failsWhen: 'বল অসমান হলে সামান্তরিক সূত্র লাগে; লব্ধি তখন বড় বলের দিকে হেলে থাকে।'
  en:
    title: 'The resultant of two equal forces'
    trick: 'Two equal forces P at angle α have resultant $2P\cos\frac{\alpha}{2}$, along the bisector.'
    example: 'Two 9 N forces at 120° give 18 cos 60° = 9 N.'
    failsWhen: 'Unequal forces need the parallelogram law, and the resultant leans toward the larger.'

- id: tip-math2-09-1
  chapter: math2-09
  title: 'পাল্লা ও উচ্চতার সম্পর্ক'
  trick: 'নিক্ষেপণ কোণ α হলে $\tan\alpha = \frac{4H}{R}$; আদিবেগ বা g লাগে না।'
  example: 'H = 15 m ও R = 60 m হলে tan α = 1, তাই α = 45°।'
  failsWhen: 'নিক্ষেপ বিন্দু ও পতন বিন্দু একই উচ্চতায় না হলে খাটে না।'
  en:
    title: 'Linking range and height'
    trick: 'For projection at angle α, $\tan\alpha = \frac{4H}{R}$. Neither the speed nor g is needed.'
    example: 'With H = 15 m and R = 60 m, tan α = 1, so α = 45°.'
    failsWhen: 'It fails unless the body lands at the height it was thrown from.'

- id: tip-math2-10-1
  chapter: math2-10
  title: 'সমান্তর প্রগমনের ভেদাঙ্ক'
  trick: 'সাধারণ অন্তর d হলে n পদের ভেদাঙ্ক $\frac{d^2(n^2 - 1)}{12}$; প্রথম পদ লাগে না।'
  example: '31, 33, 35, 37, 39-এর ভেদাঙ্ক $\frac{4 \times 24}{12} = 8$।'
  failsWhen: 'ব্যবধান অসমান হলে বা মানগুলোর গণসংখ্যা ভিন্ন হলে খাটে না।'
  en:
    title: 'Variance of an arithmetic progression'
    trick: 'With common difference d, n terms have variance $\frac{d^2(n^2 - 1)}{12}$. The first term does not matter.'
    example: 'The variance of 31, 33, 35, 37, 39 is $\frac{4 \times 24}{12} = 8$.'
    failsWhen: 'It fails if the gaps are uneven or the values have different frequencies.'

- id: tip-math2-10-2
  chapter: math2-10
  title: '‘অন্তত একটি’ মানে পূরক ঘটনা'
  trick: 'স্বাধীন ঘটনাগুলোর না-ঘটার সম্ভাবনা গুণ করে 1 থেকে বিয়োগ করো।'
  example: 'দুজনের লক্ষ্যভেদের সম্ভাবনা 0.7 ও 0.4 হলে অন্তত একজনের $1 - 0.3 \times 0.6 = 0.82$।'
  failsWhen: 'ঘটনাগুলো স্বাধীন না হলে (যেমন ফেরত না দিয়ে বল তোলা) শর্তাধীন সম্ভাবনা গুণ করতে হয়।'
  en:
    title: 'For ‘at least one’, use the complement'
    trick: 'Multiply the chances that each independent event fails, and subtract from 1.'
    example: 'If two people hit a target with chances 0.7 and 0.4, at least one does with chance $1 - 0.3 \times 0.6 = 0.82$.'
    failsWhen: 'For dependent events, such as draws without replacement, multiply conditional probabilities instead.'
