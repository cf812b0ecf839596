- id: chem1-04-01
  difficulty: easy
  text: 'প্রভাবক কীভাবে বিক্রিয়ার হার বাড়ায়?'
  options: ['সক্রিয়ণ শক্তি কমিয়ে', 'অণুর গতিশক্তি বাড়িয়ে', 'বিক্রিয়া তাপ কমিয়ে', 'সাম্যধ্রুবক বাড়িয়ে']
  answer: A
  explanation: 'প্রভাবক কম সক্রিয়ণ শক্তির বিকল্প পথ দেয়; $\Delta H$ বা সাম্যধ্রুবক বদলায় না।'
  en:
    text: 'How does a catalyst speed up a reaction?'
    options: ['It lowers activation energy', 'It raises molecular kinetic energy', 'It lowers the heat of reaction', 'It raises the equilibrium constant']
    explanation: 'A catalyst offers a path of lower activation energy; $\Delta H$ and the equilibrium constant stay the same.'

- id: chem1-04-02
  difficulty: easy
  text: 'কোন বিক্রিয়ায় $K_p = K_c$? (সবই গ্যাস)'
  options: ['$\ce{N2 + 3H2 <=> 2NH3}$', '$\ce{PCl5 <=> PCl3 + Cl2}$', '$\ce{H2 + I2 <=> 2HI}$', '$\ce{N2O4 <=> 2NO2}$']
  answer: C
  explanation: '$K_p = K_c(RT)^{\Delta n}$; দুই পাশে গ্যাসের মোল সমান হলে $\Delta n = 0$।'
  en:
    text: 'For which gas reaction is $K_p = K_c$?'
    explanation: '$K_p = K_c(RT)^{\Delta n}$, and equal moles of gas on both sides make $\Delta n = 0$.'

- id: chem1-04-03
  difficulty: easy
  text: 'রক্তরসের প্রধান বাফার কোনটি?'
  options: ['$\ce{NH4+}$/$\ce{NH3}$', '$\ce{HCl}$/$\ce{Cl-}$', '$\ce{CH3COOH}$/$\ce{CH3COO-}$', '$\ce{H2CO3}$/$\ce{HCO3-}$']
  answer: D
  explanation: 'বাইকার্বনেট বাড়তি এসিড ও কার্বনিক এসিড বাড়তি ক্ষার প্রশমিত করে pH প্রায় 7.4 রাখে।'
  en:
    text: 'Which is the main buffer of blood plasma?'
    explanation: 'Bicarbonate removes added acid and carbonic acid removes added base, holding the pH near 7.4.'

- id: chem1-04-04
  difficulty: easy
  text: 'কোন লবণের জলীয় দ্রবণ ক্ষারীয়?'
  options: ['$\ce{NaNO3}$', '$\ce{Na2CO3}$', '$\ce{NH4Cl}$', '$\ce{CuSO4}$']
  answer: B
  explanation: 'দুর্বল এসিডের অ্যানায়ন $\ce{CO3^2-}$ পানি থেকে প্রোটন নিয়ে $\ce{OH-}$ তৈরি করে।'
  en:
    text: 'Which salt gives an alkaline solution?'
    explanation: '$\ce{CO3^2-}$, the anion of a weak acid, takes a proton from water and leaves $\ce{OH-}$.'

- id: chem1-04-05
  difficulty: easy
  text: 'প্রথম ক্রম বিক্রিয়ার হার ধ্রুবকের একক কোনটি?'
  options: ['$\mathrm{s^{-1}}$', '$\mathrm{mol\,L^{-1}}$', '$\mathrm{mol\,L^{-1}\,s^{-1}}$', '$\mathrm{L\,mol^{-1}\,s^{-1}}$']
  answer: A
  explanation: '$k$ = হার ÷ ঘনমাত্রা, তাই ঘনমাত্রার একক কেটে যায়।'
  en:
    text: 'What is the unit of a first-order rate constant?'
    explanation: '$k$ is rate divided by concentration, so the concentration units cancel.'

- id: chem1-04-06
  difficulty: medium
  text: 'চিত্রের শক্তি লেখ (E, kJ/mol) অনুসারে **পশ্চাৎমুখী** বিক্রিয়ার সক্রিয়ণ শক্তি কত? R বিক্রিয়ক, P উৎপাদ।'
  options: ['40 kJ/mol', '110 kJ/mol', '130 kJ/mol', '70 kJ/mol']
  answer: B
  explanation: 'পশ্চাৎমুখী বিক্রিয়ায় উৎপাদের স্তর থেকে চূড়ায় উঠতে হয়।'
  detail: '$130 - 20 = 110$ kJ/mol'
  figure: chem1-04-06.svg
  en:
    text: 'From the energy profile (E in kJ/mol), what is the activation energy of the **reverse** reaction? R is reactant and P product.'
    explanation: 'The reverse reaction climbs from the product level to the peak.'
    detail: '$130 - 20 = 110$ kJ/mol'

- id: chem1-04-07
  difficulty: medium
  text: |-
    $\ce{2SO2(g) + O2(g) <=> 2SO3(g)}$, $\Delta H < 0$। সাম্যাবস্থায় $\ce{SO3}$ বাড়ে—
    i. তাপমাত্রা বাড়ালে
    ii. আয়তন কমিয়ে চাপ বাড়ালে
    iii. $\ce{O2}$ যোগ করলে
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: C
  explanation: 'চাপ বাড়লে সাম্য কম মোলের দিকে, বিক্রিয়ক দিলে সামনে যায়। তাপোৎপাদী বলে তাপ দিলে পেছনে যায়।'
  en:
    text: |-
      $\ce{2SO2(g) + O2(g) <=> 2SO3(g)}$, $\Delta H < 0$. The equilibrium yield rises on:
      i. heating
      ii. compressing the mixture
      iii. adding $\ce{O2}$
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Pressure favours the side with fewer moles and added reactant drives it forward. Heat drives an exothermic reaction back.'

- id: chem1-04-08
  difficulty: medium
  text: 'একটি বাফারে লবণের ঘনমাত্রা দুর্বল এসিডের 10 গুণ। $pK_a = 4.74$ হলে pH কত?'
  options: ['5.74', '3.74', '4.74', '9.26']
  answer: A
  explanation: 'হেন্ডারসন সমীকরণে লবণ/এসিড অনুপাতের লগ $pK_a$-এর সাথে যোগ হয়।'
  detail: '$\mathrm{pH} = 4.74 + \log 10 = 5.74$'
  en:
    text: 'A buffer has 10 times as much salt as weak acid. If $pK_a = 4.74$, what is its pH?'
    explanation: 'Henderson’s equation adds the log of the salt-to-acid ratio to $pK_a$.'
    detail: '$\mathrm{pH} = 4.74 + \log 10 = 5.74$'

- id: chem1-04-09
  difficulty: medium
  text: 'একটি প্রথম ক্রম বিক্রিয়ার অর্ধায়ু 12 min। 87.5% শেষ হতে কত সময় লাগবে?'
  options: ['48 min', '36 min', '21 min', '24 min']
  answer: B
  explanation: 'বাকি থাকে 12.5% বা আট ভাগের এক ভাগ, অর্থাৎ তিনটি অর্ধায়ু।'
  detail: |-
    100% → 50% → 25% → 12.5%
    $3 \times 12 = 36$ min
  en:
    text: 'A first-order reaction has a half-life of 12 min. How long does it take to be 87.5% complete?'
    explanation: 'One eighth remains, which takes three half-lives.'
    detail: |-
      100% → 50% → 25% → 12.5%
      $3 \times 12 = 36$ min

- id: chem1-04-10
  difficulty: medium
  text: 'লঘু দ্রবণে তীব্র এসিড ও তীব্র ক্ষারের প্রশমন তাপ প্রায় ধ্রুব কেন?'
  options: ['উৎপন্ন লবণ সব ক্ষেত্রে একই', 'বিক্রিয়াটি তাপহারী', 'এরা আংশিক আয়নিত থাকে', 'মূল বিক্রিয়া সব ক্ষেত্রে একই']
  answer: D
  explanation: 'এরা পুরো আয়নিত, তাই প্রতিবার শুধু $\ce{H+ + OH- -> H2O}$ ঘটে।'
  en:
    text: 'Why is the heat of neutralisation of dilute strong acids and bases nearly constant?'
    options: ['The salt formed is the same', 'The reaction is endothermic', 'They are only partly ionised', 'The net reaction is the same']
    explanation: 'They are fully ionised, so only $\ce{H+ + OH- -> H2O}$ occurs each time.'

- id: chem1-04-11
  difficulty: medium
  text: '$\ce{CaCO3 -> CaO + CO2}$ বিক্রিয়ায় $\ce{CaO}$ কাঙ্ক্ষিত উৎপাদ হলে অ্যাটম ইকোনমি কত? (Ca = 40)'
  options: ['100%', '44%', '40%', '56%']
  answer: D
  explanation: 'অ্যাটম ইকোনমি হলো বিক্রিয়কের মোট ভরের যত শতাংশ কাঙ্ক্ষিত উৎপাদে যায়।'
  detail: '$\frac{56}{100} \times 100\% = 56\%$'
  en:
    text: 'What is the atom economy of $\ce{CaCO3 -> CaO + CO2}$ for making $\ce{CaO}$? (Ca = 40)'
    explanation: 'Atom economy is the share of reactant mass that ends in the wanted product.'
    detail: '$\frac{56}{100} \times 100\% = 56\%$'

- id: chem1-04-12
  difficulty: medium
  text: '$\ce{A <=> B}$ বিক্রিয়ার $K_c = 4$। একই তাপমাত্রায় $\ce{2B <=> 2A}$-এর $K_c$ কত?'
  options: ['$\frac{1}{16}$', '16', '$\frac{1}{8}$', '$\frac{1}{2}$']
  answer: A
  explanation: 'সমীকরণ উল্টালে ধ্রুবক বিপরীত হয়, দ্বিগুণ করলে বর্গ হয়।'
  detail: '$K = \left(\frac{1}{4}\right)^2 = \frac{1}{16}$'
  en:
    text: 'For $\ce{A <=> B}$, $K_c = 4$. What is $K_c$ for $\ce{2B <=> 2A}$ at the same temperature?'
    explanation: 'Reversing an equation inverts the constant; doubling it squares the constant.'
    detail: '$K = \left(\frac{1}{4}\right)^2 = \frac{1}{16}$'

- id: chem1-04-13
  difficulty: hard
  text: '0.1 M একটি একক্ষারকীয় দুর্বল এসিডের $K_a = 10^{-5}$। এর বিয়োজন মাত্রা প্রায় কত?'
  options: ['0.01%', '0.1%', '1%', '10%']
  answer: C
  explanation: 'অসওয়াল্ডের লঘুকরণ সূত্রে $\alpha = \sqrt{K_a/C}$।'
  detail: |-
    $\alpha = \sqrt{\frac{10^{-5}}{0.1}} = 10^{-2}$
    $= 1\%$
  en:
    text: 'A 0.1 M weak monobasic acid has $K_a = 10^{-5}$. About how much of it is ionised?'
    explanation: 'Ostwald’s dilution law gives $\alpha = \sqrt{K_a/C}$.'
    detail: |-
      $\alpha = \sqrt{\frac{10^{-5}}{0.1}} = 10^{-2}$
      $= 1\%$

- id: chem1-04-14
  difficulty: hard
  text: 'C, $\ce{H2}$ ও $\ce{CH4}$-এর দহন এনথালপি যথাক্রমে −394, −286 ও −890 kJ/mol। $\ce{CH4}$-এর গঠন এনথালপি কত?'
  options: ['+210 kJ/mol', '−210 kJ/mol', '−76 kJ/mol', '+76 kJ/mol']
  answer: C
  explanation: 'হেসের সূত্রে বিক্রিয়কের মোট দহন এনথালপি থেকে উৎপাদের দহন এনথালপি বিয়োগ করতে হয়।'
  detail: |-
    $\ce{C + 2H2 -> CH4}$
    $-394 + 2(-286) = -966$
    $-966 - (-890) = -76$ kJ/mol
  en:
    text: 'The enthalpies of combustion of C, $\ce{H2}$ and $\ce{CH4}$ are −394, −286 and −890 kJ/mol. What is the enthalpy of formation of $\ce{CH4}$?'
    explanation: 'By Hess’s law, subtract the product’s enthalpy of combustion from the reactants’ total.'
    detail: |-
      $\ce{C + 2H2 -> CH4}$
      $-394 + 2(-286) = -966$
      $-966 - (-890) = -76$ kJ/mol
