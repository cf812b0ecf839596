title: উচ্চতর গণিত ও রসায়নের সূত্র
titleEn: Higher Math and Chemistry formulas
chapters:
  math1-01:
    - [বিপরীত ম্যাট্রিক্স, Inverse, 'A^{-1}=\frac{\operatorname{adj}A}{|A|}\quad(|A|\ne0)']
    - [n ক্রমের বর্গ ম্যাট্রিক্স, Square matrices of order n, '|AB|=|A|\,|B|,\quad |kA|=k^n|A|']
  math1-03:
    - [ঢাল ও রেখার সমীকরণ, Slope and equation, 'm=\frac{y_2-y_1}{x_2-x_1},\quad y-y_1=m(x-x_1)']
    - [দুই রেখার মধ্যবর্তী সূক্ষ্মকোণ, Acute angle between lines, '\tan\theta=\left|\frac{m_1-m_2}{1+m_1m_2}\right|']
    - [বিন্দু থেকে রেখার দূরত্ব, Distance from a point to a line, 'd=\frac{|ax_1+by_1+c|}{\sqrt{a^2+b^2}}']
  math1-04:
    - [সাধারণ সমীকরণ ও কেন্দ্র C, General equation and centre C, 'x^2+y^2+2gx+2fy+c=0', 'C=(-g,-f),\quad r=\sqrt{g^2+f^2-c}']
    - [মূলবিন্দুতে কেন্দ্র হলে স্পর্শক, Tangents when centred at the origin, 'y=mx\pm r\sqrt{1+m^2}']
  math1-05:
    - [বিন্যাস ও সমাবেশ সংখ্যা, Counts, '{}^nP_r=\frac{n!}{(n-r)!},\quad {}^nC_r=\frac{n!}{r!\,(n-r)!}']
    - [অভেদ, Identities, '{}^nC_r={}^nC_{n-r},\quad {}^nC_r+{}^nC_{r-1}={}^{n+1}C_r']
  math1-07:
    - [যৌগিক কোণ, Compound angles, '\sin(A\pm B)=\sin A\cos B\pm\cos A\sin B', '\cos(A\pm B)=\cos A\cos B\mp\sin A\sin B', '\tan(A\pm B)=\frac{\tan A\pm\tan B}{1\mp\tan A\tan B}']
    - [গুণিতক কোণ, Multiple angles, '\sin2A=2\sin A\cos A', '\cos2A=2\cos^2A-1=1-2\sin^2A', '\sin3A=3\sin A-4\sin^3A', '\cos3A=4\cos^3A-3\cos A']
    - [সাইন ও কোসাইন সূত্র, Sine and cosine rules, '\frac a{\sin A}=\frac b{\sin B}=\frac c{\sin C}=2R', 'a^2=b^2+c^2-2bc\cos A']
  math1-09:
    - [লিমিট, Limits, '\lim_{x\to0}\frac{\sin x}x=1,\quad \lim_{x\to0}\frac{e^x-1}x=1']
    - [অন্তরজ, Derivatives, '(x^n)''=nx^{n-1},\quad (a^x)''=a^x\ln a', '(\sin x)''=\cos x,\quad (\cos x)''=-\sin x', '(\tan x)''=\sec^2x,\quad (\ln x)''=\frac1x', '(\sin^{-1}x)''=\frac1{\sqrt{1-x^2}},\quad (\tan^{-1}x)''=\frac1{1+x^2}']
    - [গুণফল ও ভাগফল, Product and quotient, '(uv)''=u''v+uv'',\quad \left(\frac uv\right)''=\frac{u''v-uv''}{v^2}']
  math1-10:
    - [প্রমিত যোগজ, Standard integrals, '\int x^n\,dx=\frac{x^{n+1}}{n+1}+c\quad(n\ne-1)', '\int\frac{f''(x)}{f(x)}\,dx=\ln|f(x)|+c', '\int\frac{dx}{a^2+x^2}=\frac1a\tan^{-1}\frac xa+c', '\int\frac{dx}{\sqrt{a^2-x^2}}=\sin^{-1}\frac xa+c\quad(a>0)']
    - [অংশায়ন, By parts, '\int u\,dv=uv-\int v\,du', '\int e^x\{f(x)+f''(x)\}\,dx=e^xf(x)+c']
  math2-03:
    - [মডুলাস, Modulus, 'z=x+iy,\quad |z|=\sqrt{x^2+y^2},\quad z\bar z=|z|^2']
    - [এককের কাল্পনিক ঘনমূল, Complex cube roots of unity, '\omega^3=1,\quad 1+\omega+\omega^2=0']
  math2-04:
    - [দ্বিঘাত সমীকরণ, Quadratic, 'ax^2+bx+c=0,\quad x=\frac{-b\pm\sqrt{b^2-4ac}}{2a}', '\alpha+\beta=-\frac ba,\quad \alpha\beta=\frac ca']
    - [ত্রিঘাত সমীকরণ, Cubic, 'ax^3+bx^2+cx+d=0', '\sum\alpha=-\frac ba,\quad \sum\alpha\beta=\frac ca,\quad \alpha\beta\gamma=-\frac da']
  math2-05:
    - [সাধারণ পদ, General term, '(a+x)^n:\quad T_{r+1}={}^nC_r\,a^{n-r}x^r']
    - [অসীম ধারা, Infinite series, '(1-x)^{-1}=1+x+x^2+\cdots\quad(|x|<1)']
  math2-06:
    - [পরাবৃত্ত ও উপকেন্দ্র S, Parabola and focus S, 'y^2=4ax,\quad S=(a,0)']
    - [উপবৃত্ত, Ellipse, '\frac{x^2}{a^2}+\frac{y^2}{b^2}=1,\quad e=\sqrt{1-\frac{b^2}{a^2}}\quad(a>b)']
    - [অধিবৃত্ত, Hyperbola, '\frac{x^2}{a^2}-\frac{y^2}{b^2}=1,\quad e=\sqrt{1+\frac{b^2}{a^2}}']
  math2-07:
    - [অভেদ, Identities, '\sin^{-1}x+\cos^{-1}x=\frac\pi2', '\tan^{-1}x+\tan^{-1}y=\tan^{-1}\frac{x+y}{1-xy}\quad(xy<1)']
    - [সাধারণ সমাধান (n পূর্ণসংখ্যা), 'General solutions, integer n', '\sin\theta=\sin\alpha\Rightarrow\theta=n\pi+(-1)^n\alpha', '\cos\theta=\cos\alpha\Rightarrow\theta=2n\pi\pm\alpha', '\tan\theta=\tan\alpha\Rightarrow\theta=n\pi+\alpha']
  math2-08:
    - [লামির উপপাদ্য (কোণটি অন্য দুই বলের মাঝের), 'Lami’s theorem, each angle between the other two forces', '\frac P{\sin\alpha}=\frac Q{\sin\beta}=\frac R{\sin\gamma}']
  math2-10:
    - [ভেদাঙ্ক, Variance, '\sigma^2=\frac{\sum x_i^2}n-\bar x^2']
    - [সম্ভাবনা, Probability, 'P(A\cup B)=P(A)+P(B)-P(A\cap B)', 'P(A\cap B)=P(B)\,P(A\mid B)']
  chem1-02:
    - [হাইড্রোজেন বর্ণালি, Hydrogen spectrum, '\frac1\lambda=R_H\left(\frac1{n_1^2}-\frac1{n_2^2}\right)\quad(n_2>n_1)']
    - [দ্রাব্যতা গুণফল, Solubility product, '\mathrm A_x\mathrm B_y:\quad K_{sp}=x^xy^yS^{x+y}']
  chem1-04:
    - [সাম্যধ্রুবক, Equilibrium constants, 'K_p=K_c(RT)^{\Delta n}']
    - [pH ও বাফার, pH and buffers, '\mathrm{pH}=-\log[\mathrm H^+]', '\mathrm{pH}+\mathrm{pOH}=14\quad(25\,{}^\circ\mathrm C)', '\mathrm{pH}=\mathrm pK_a+\log\frac{[\mathrm A^-]}{[\mathrm{HA}]}']
  chem2-03:
    - [মোলারিটি (লিটারে আয়তন) ও লঘুকরণ, 'Molarity (litres) and dilution', 'S=\frac w{MV},\quad V_1S_1=V_2S_2']
  chem2-04:
    - [ফ্যারাডের সূত্র, Faraday’s law, 'W=\frac{MIt}{nF},\quad F\approx96500\ \mathrm{C\,mol^{-1}}']
    - [নার্নস্ট সমীকরণ, Nernst equation, 'E=E^\circ-\frac{RT}{nF}\ln Q']
