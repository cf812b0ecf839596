- id: phy1-05-01
  difficulty: medium
  text: 'চিত্রে সরণের দিকে ক্রিয়াশীল বলের লেখ দেওয়া আছে। x = 0 থেকে x = 8 m পর্যন্ত কৃত কাজ কত?'
  options: ['160 J', '80 J', '60 J', '110 J']
  answer: D
  explanation: 'বল-সরণ লেখের নিচের ক্ষেত্রফলই কাজ; এখানে একটি আয়তক্ষেত্র ও একটি ত্রিভুজ।'
  detail: |-
    $W = 20 \times 3 + \frac{1}{2} \times 5 \times 20$
    $= 60 + 50 = 110$ J
  figure: phy1-05-01.svg
  en:
    text: 'The graph shows a force acting along the displacement. How much work does it do from x = 0 to x = 8 m?'
    explanation: 'Work is the area under a force-displacement graph: here a rectangle and a triangle.'
    detail: |-
      $W = 20 \times 3 + \frac{1}{2} \times 5 \times 20$
      $= 60 + 50 = 110$ J

- id: phy1-05-02
  difficulty: easy
  text: 'নিচের কোনটি অসংরক্ষণশীল বল?'
  options: ['স্থির তড়িৎ বল', 'সান্দ্র বল', 'আদর্শ স্প্রিংয়ের বল', 'অভিকর্ষ বল']
  answer: B
  explanation: 'সান্দ্র বলের কাজ পথের উপর নির্ভর করে এবং তাপ হয়ে যায়; পূর্ণ চক্রে তা শূন্য হয় না।'
  en:
    text: 'Which of these is a non-conservative force?'
    options: ['Electrostatic force', 'Viscous force', 'Ideal spring force', 'Gravitational force']
    explanation: 'Work done by viscous force depends on the path and ends as heat, so it is not zero round a closed loop.'

- id: phy1-05-03
  difficulty: easy
  text: 'সুতায় বাঁধা পাথর সমদ্রুতিতে বৃত্তপথে ঘুরছে। অর্ধেক পাকে কেন্দ্রমুখী বল $F$ কত কাজ করে? (ব্যাসার্ধ $r$)'
  options: ['$2rF$', '$\pi rF$', '$0$', '$2\pi rF$']
  answer: C
  explanation: 'কেন্দ্রমুখী বল প্রতি মুহূর্তে গতির দিকের সাথে লম্ব, তাই কোনো কাজ করে না।'
  en:
    text: 'A stone on a string circles at constant speed with radius $r$. How much work does the centripetal force $F$ do in half a turn?'
    explanation: 'The centripetal force is always perpendicular to the motion, so it does no work.'

- id: phy1-05-04
  difficulty: easy
  text: '2 kW h কত জুলের সমান?'
  options: ['$7.2 \times 10^6$', '$7.2 \times 10^3$', '$3.6 \times 10^6$', '$1.2 \times 10^5$']
  answer: A
  explanation: 'শক্তি = ক্ষমতা × সময়; ওয়াট ও সেকেন্ডে নিলে ফল জুলে আসে।'
  detail: '$2000 \times 3600 = 7.2 \times 10^6$ J'
  en:
    text: 'How many joules are there in 2 kW h?'
    explanation: 'Energy is power × time, and watts times seconds give joules.'
    detail: '$2000 \times 3600 = 7.2 \times 10^6$ J'

- id: phy1-05-05
  difficulty: easy
  text: 'একটি ইঞ্জিন 600 N বাধার বিরুদ্ধে গাড়িকে 72 km/h সমবেগে চালায়। এর কার্যকর ক্ষমতা কত?'
  options: ['6 kW', '12 kW', '43.2 kW', '30 kW']
  answer: B
  explanation: 'সমবেগে চালক বল বাধার সমান, আর ক্ষমতা $P = Fv$।'
  detail: |-
    72 km/h = 20 m/s
    $P = 600 \times 20 = 12000$ W
  en:
    text: 'An engine drives a car at a steady 72 km/h against a resistance of 600 N. What is its useful power?'
    explanation: 'At steady speed the driving force equals the resistance, and $P = Fv$.'
    detail: |-
      72 km/h = 20 m/s
      $P = 600 \times 20 = 12000$ W

- id: phy1-05-06
  difficulty: medium
  text: 'একটি বস্তুর ভরবেগ 30% বাড়লে গতিশক্তি শতকরা কত বাড়ে?'
  options: ['90%', '69%', '60%', '30%']
  answer: B
  explanation: 'ভর স্থির থাকলে গতিশক্তি ভরবেগের বর্গের সমানুপাতিক।'
  detail: |-
    $K_2/K_1 = 1.3^2 = 1.69$
    $1.69 - 1 = 0.69 = 69\%$
  en:
    text: 'If a body’s momentum rises by 30%, by how much does its kinetic energy rise?'
    explanation: 'At fixed mass, kinetic energy is proportional to the square of momentum.'
    detail: |-
      $K_2/K_1 = 1.3^2 = 1.69$
      $1.69 - 1 = 0.69 = 69\%$

- id: phy1-05-07
  difficulty: medium
  text: '$\vec{F} = (4\hat{i} - 2\hat{j} + 3\hat{k})$ N বলে একটি কণার সরণ $(5\hat{i} + 3\hat{j} + 2\hat{k})$ m। কাজ কত?'
  options: ['14 J', '26 J', '20 J', '32 J']
  answer: C
  explanation: 'কাজ হলো বল ও সরণের ডট গুণফল; উপাংশের চিহ্ন ঠিক রাখতে হয়।'
  detail: '$W = 20 - 6 + 6 = 20$ J'
  en:
    text: 'A force $\vec{F} = (4\hat{i} - 2\hat{j} + 3\hat{k})$ N acts over a displacement $(5\hat{i} + 3\hat{j} + 2\hat{k})$ m. What is the work done?'
    explanation: 'Work is the dot product of force and displacement, with each component’s sign kept.'
    detail: '$W = 20 - 6 + 6 = 20$ J'

- id: phy1-05-08
  difficulty: medium
  text: '100 m উঁচুতে স্থির অবস্থা থেকে একটি বস্তু মুক্তভাবে পড়ছে। ভূমি থেকে কত উচ্চতায় এর গতিশক্তি বিভব শক্তির 4 গুণ হবে?'
  options: ['80 m', '25 m', '75 m', '20 m']
  answer: D
  explanation: 'মোট শক্তি ধ্রুব; গতিশক্তি 4 ভাগ হলে বিভব শক্তি মোট 5 ভাগের 1 ভাগ।'
  detail: |-
    $mg(100 - h) = 4mgh$
    $h = 100/5 = 20$ m
  en:
    text: 'A body falls freely from rest at a height of 100 m. At what height above the ground is its kinetic energy 4 times its potential energy?'
    explanation: 'Total energy is constant. With four parts kinetic, the potential energy is one part in five.'
    detail: |-
      $mg(100 - h) = 4mgh$
      $h = 100/5 = 20$ m

- id: phy1-05-09
  difficulty: medium
  text: |-
    সংরক্ষণশীল বলের ক্ষেত্রে—
    i. কাজ পথের উপর নির্ভর করে না
    ii. বদ্ধ পথে মোট কাজ শূন্য
    iii. বিভব শক্তি সংজ্ঞায়িত করা যায়
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: D
  explanation: 'কাজ শুধু আদি ও শেষ অবস্থানের উপর নির্ভর করে; তাই ফিরে এলে মোট কাজ শূন্য এবং প্রতিটি অবস্থানের একটি বিভব শক্তি থাকে।'
  en:
    text: |-
      For a conservative force:
      i. work does not depend on the path
      ii. the net work round a closed path is zero
      iii. a potential energy can be defined
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'The work depends only on the end points, so a round trip costs nothing and each position has a potential energy.'

- id: phy1-05-10
  difficulty: hard
  text: 'একটি গুলি কাঠে 10 cm ঢুকে বেগের এক-তৃতীয়াংশ হারায়। বাধা ধ্রুব হলে এটি আর কতটা ঢুকবে?'
  options: ['8 cm', '18 cm', '1.25 cm', '20 cm']
  answer: A
  explanation: 'ধ্রুব বাধায় দূরত্ব হারানো গতিশক্তির সমানুপাতিক, হারানো বেগের নয়।'
  detail: |-
    $K_2 = \left(\frac{2}{3}\right)^2K = \frac{4}{9}K$
    $F \times 10 = \frac{5}{9}K,\quad Fx = \frac{4}{9}K$
    $x = 10 \times \frac{4}{5} = 8$ cm
  en:
    text: 'A bullet loses a third of its speed in 10 cm of wood. If the resistance is constant, how much farther does it go?'
    explanation: 'Under constant resistance, distance is proportional to the kinetic energy lost, not the speed lost.'
    detail: |-
      $K_2 = \left(\frac{2}{3}\right)^2K = \frac{4}{9}K$
      $F \times 10 = \frac{5}{9}K,\quad Fx = \frac{4}{9}K$
      $x = 10 \times \frac{4}{5} = 8$ cm

- id: phy1-05-11
  difficulty: hard
  text: '6 kg ভর ও 3 m দৈর্ঘ্যের সুষম শিকলের 1 m মসৃণ টেবিলের কিনারা থেকে ঝুলছে। ঝুলন্ত অংশ টেবিলে তুলতে ন্যূনতম কত কাজ লাগে? (g = 10 m/s²)'
  options: ['10 J', '20 J', '30 J', '60 J']
  answer: A
  explanation: 'শুধু ঝুলন্ত অংশের ভর ওঠে, আর তার ভরকেন্দ্র ওঠে ঝুলন্ত দৈর্ঘ্যের অর্ধেক।'
  detail: |-
    $m = 6 \times \frac{1}{3} = 2$ kg
    $W = 2 \times 10 \times 0.5 = 10$ J
  en:
    text: 'A uniform 6 kg chain, 3 m long, has 1 m hanging over the edge of a smooth table. What is the least work that pulls it onto the table? (g = 10 m/s²)'
    explanation: 'Only the hanging part is raised, and its centre of mass rises by half its length.'
    detail: |-
      $m = 6 \times \frac{1}{3} = 2$ kg
      $W = 2 \times 10 \times 0.5 = 10$ J
