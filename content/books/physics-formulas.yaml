title: পদার্থবিজ্ঞানের সূত্র
titleEn: Physics formulas
chapters:
  phy1-02:
    - [লব্ধি, Resultant, 'R=\sqrt{P^2+Q^2+2PQ\cos\alpha}']
    - [P-এর সঙ্গে লব্ধির কোণ, Its angle with P, '\tan\theta=\frac{Q\sin\alpha}{P+Q\cos\alpha}']
    - [ডট ও ক্রস গুণন, Dot and cross products, '\vec A\cdot\vec B=AB\cos\theta,\quad |\vec A\times\vec B|=AB\sin\theta']
  phy1-03:
    - [সমত্বরণে গতি, Uniform acceleration, 'v=u+at,\quad s=ut+\tfrac12at^2,\quad v^2=u^2+2as']
    - [প্রাসের উড্ডয়নকাল ও পাল্লা, Flight time and level range, 'T=\frac{2u\sin\theta}{g},\quad R=\frac{u^2\sin2\theta}{g}']
    - [প্রাসের সর্বোচ্চ উচ্চতা, Greatest height, 'H=\frac{u^2\sin^2\theta}{2g}']
  phy1-04:
    - [বল ও বলের ঘাত, Force and impulse, 'F=ma,\quad J=F\,\Delta t=mv-mu']
    - [ঘূর্ণন, Rotation, '\tau=I\alpha,\quad L=I\omega,\quad E_k=\tfrac12I\omega^2']
    - [কেন্দ্রমুখী বল ও ব্যাংকিং, Centripetal force and banking, 'F=\frac{mv^2}{r},\quad \tan\theta=\frac{v^2}{rg}']
  phy1-05:
    - [কাজ ও ক্ষমতা, Work and power, 'W=Fs\cos\theta,\quad P=\frac{W}{t}=\vec F\cdot\vec v']
    - [গতিশক্তি, Kinetic energy, 'E_k=\tfrac12mv^2=\frac{p^2}{2m}']
    - [অভিকর্ষ ও স্প্রিংয়ের বিভব শক্তি, Potential energy, 'E_p=mgh,\quad U=\tfrac12kx^2']
  phy1-06:
    - [মহাকর্ষ সূত্র, Law of gravitation, 'F=\frac{Gm_1m_2}{r^2},\quad g=\frac{GM}{R^2}']
    - [উচ্চতায় ও গভীরতায়, At a height and at a depth, 'g_h=\frac{gR^2}{(R+h)^2},\quad g_d=g\left(1-\frac dR\right)']
    - [মুক্তিবেগ ও কক্ষীয় বেগ, Escape and orbital speed, 'v_e=\sqrt{2gR},\quad v=\sqrt{\frac{GM}{R+h}}']
  phy1-07:
    - [ইয়ং-এর গুণাঙ্ক, Young’s modulus, 'Y=\frac{FL}{A\,\Delta L}']
    - [স্টোকসের সূত্র ও প্রান্তিক বেগ, Drag and terminal speed, 'F=6\pi\eta rv,\quad v_t=\frac{2r^2(\rho-\sigma)g}{9\eta}']
    - [কৈশিক নলে উচ্চতা, Capillary rise, 'h=\frac{2T\cos\theta}{r\rho g}']
  phy1-08:
    - [সরল ছন্দিত গতি, Simple harmonic motion, 'x=A\sin(\omega t+\delta),\quad a=-\omega^2x', 'v=\pm\omega\sqrt{A^2-x^2},\quad E=\tfrac12m\omega^2A^2']
    - [সরল দোলক ও স্প্রিং, Pendulum and spring, 'T=2\pi\sqrt{\frac Lg},\quad T=2\pi\sqrt{\frac mk}']
  phy1-09:
    - [তরঙ্গবেগ ও বিট, Wave speed and beats, 'v=f\lambda,\quad N=|f_1-f_2|']
    - [টানা তারের মূল সুর, Fundamental of a string, 'f=\frac1{2l}\sqrt{\frac T\mu}']
    - [তীব্রতা লেভেল, Intensity level, '\beta=10\log_{10}\frac I{I_0}\ \mathrm{dB},\quad I_0=10^{-12}\ \mathrm{W\,m^{-2}}']
  phy1-10:
    - [আদর্শ গ্যাস, Ideal gas, 'PV=nRT,\quad c_{\mathrm{rms}}=\sqrt{\frac{3RT}M}']
    - [অণুর গড় রৈখিক গতিশক্তি, Mean translational energy, '\bar E=\tfrac32kT']
  phy2-01:
    - [প্রথম সূত্র, First law, 'dQ=dU+P\,dV,\quad C_p-C_v=R']
    - [প্রত্যাবর্তী রুদ্ধতাপীয় প্রক্রিয়া, Reversible adiabatic change, 'P_1V_1^\gamma=P_2V_2^\gamma,\quad T_1V_1^{\gamma-1}=T_2V_2^{\gamma-1}']
    - [কার্নো ইঞ্জিনের দক্ষতা, Carnot efficiency, '\eta=1-\frac{T_2}{T_1}\quad(T_1>T_2)']
  phy2-02:
    - [কুলম্বের সূত্র ও বিভব, Coulomb’s law and potential, 'F=\frac1{4\pi\varepsilon_0}\frac{q_1q_2}{r^2},\quad V=\frac1{4\pi\varepsilon_0}\frac qr']
    - [সমান্তরাল পাত ধারক, Parallel-plate capacitor, 'C=\frac QV=\frac{K\varepsilon_0A}d,\quad U=\tfrac12CV^2']
    - [ধারকের শ্রেণি ও সমান্তরাল সমবায়, Series and parallel, '\frac1{C_s}=\frac1{C_1}+\frac1{C_2},\quad C_p=C_1+C_2']
  phy2-03:
    - [ও’মের সূত্র ও তাপ, Ohm’s law and heat, 'V=IR,\quad R=\frac{\rho L}A,\quad H=I^2Rt']
    - [রোধের শ্রেণি ও সমান্তরাল সমবায়, Series and parallel, 'R_s=R_1+R_2,\quad \frac1{R_p}=\frac1{R_1}+\frac1{R_2}']
    - [কোষ ও সাম্যাবস্থায় হুইটস্টোন ব্রিজ, Cell and balanced bridge, 'I=\frac E{R+r},\quad \frac PQ=\frac RS']
  phy2-04:
    - [লম্বা সোজা তার ও কুণ্ডলীর কেন্দ্র, Long wire and centre of a coil, 'B=\frac{\mu_0I}{2\pi a},\quad B=\frac{\mu_0NI}{2r}']
    - [আধান ও তারের ওপর বল, Force on a charge and a wire, 'F=qvB\sin\theta,\quad F=IlB\sin\theta']
  phy2-05:
    - [আবিষ্ট তড়িচ্চালক বল, Induced emf, '\mathcal E=-N\frac{d\phi}{dt},\quad \mathcal E=-L\frac{dI}{dt}']
    - [কার্যকর মান ও আদর্শ ট্রান্সফর্মার, RMS and ideal transformer, 'I_{\mathrm{rms}}=\frac{I_0}{\sqrt2},\quad \frac{E_p}{E_s}=\frac{N_p}{N_s}=\frac{I_s}{I_p}']
  phy2-06:
    - [পাতলা লেন্স (বাস্তব দূরত্ব ধনাত্মক), 'Thin lens, real is positive', '\frac1v+\frac1u=\frac1f,\quad P=\frac1f']
    - [প্রিজম ও সংকট কোণ, Prism and critical angle, '\mu=\frac{\sin\frac{A+\delta_m}2}{\sin\frac A2},\quad \sin\theta_c=\frac1\mu']
  phy2-07:
    - [দ্বি-চিড়ে পাশাপাশি উজ্জ্বল ডোরার ব্যবধান, Fringe spacing, '\Delta x=\frac{\lambda D}d']
    - [গ্রেটিংয়ের চরম ও একক চিড়ের অবম, 'Grating maxima, slit minima', 'd\sin\theta=n\lambda,\quad a\sin\theta=n\lambda\ (n\ne0)']
  phy2-08:
    - [আপেক্ষিকতা, Relativity, '\gamma=\frac1{\sqrt{1-v^2/c^2}},\quad E=\gamma m_0c^2', 't=\gamma t_0,\quad L=L_0/\gamma']
    - [আলোক তড়িৎ ক্রিয়া ও বস্তু তরঙ্গ, Photoelectrons and matter waves, 'hf=W_0+K_{\max},\quad \lambda=\frac hp']
  phy2-09:
    - [হাইড্রোজেনের বোর মডেল, Bohr’s hydrogen atom, 'E_n=-\frac{13.6}{n^2}\ \mathrm{eV},\quad mvr=\frac{nh}{2\pi}']
    - [তেজস্ক্রিয় ক্ষয়, Radioactive decay, 'N=N_0e^{-\lambda t},\quad T_{1/2}=\frac{\ln2}\lambda,\quad \tau=\frac1\lambda']
  phy2-10:
    - [ট্রানজিস্টর, Transistor, 'I_E=I_B+I_C', '\alpha=\frac{I_C}{I_E},\quad \beta=\frac{I_C}{I_B}=\frac\alpha{1-\alpha}']
  phy2-11:
    - [হাবলের সূত্র ও শোয়ার্জশিল্ড ব্যাসার্ধ, 'Hubble’s law, Schwarzschild radius', 'v=H_0d,\quad R_s=\frac{2GM}{c^2}']
