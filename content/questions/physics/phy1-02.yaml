- id: phy1-02-01
  difficulty: medium
  text: 'চিত্রের তিনটি বল একই বিন্দুতে ক্রিয়া করছে। লব্ধির মান কত?'
  options: ['20 N', '2 N', '10 N', '14 N']
  answer: C
  explanation: 'বিপরীতমুখী বল দুটি বিয়োগ হয়; সেই ফল ও তৃতীয় বল পরস্পর লম্ব।'
  detail: |-
    $R_x = 11 - 3 = 8$ N
    $R = \sqrt{8^2 + 6^2} = 10$ N
  figure: phy1-02-01.svg
  en:
    text: 'The three forces in the figure act at one point. What is the size of their resultant?'
    explanation: 'The opposite forces subtract, and what is left is perpendicular to the third force.'
    detail: |-
      $R_x = 11 - 3 = 8$ N
      $R = \sqrt{8^2 + 6^2} = 10$ N

- id: phy1-02-02
  difficulty: easy
  text: 'নিচের কোনটি ভেক্টর রাশি?'
  options: ['ক্ষমতা', 'তড়িৎ বিভব', 'বলের ঘাত', 'গতিশক্তি']
  answer: C
  explanation: 'বলের ঘাত ভরবেগের পরিবর্তনের সমান, তাই এর দিক আছে। বিভব, শক্তি ও ক্ষমতার শুধু মান আছে।'
  en:
    text: 'Which of these is a vector quantity?'
    options: ['Power', 'Electric potential', 'Impulse', 'Kinetic energy']
    explanation: 'Impulse equals a change of momentum, so it has a direction. Potential, energy and power have none.'

- id: phy1-02-03
  difficulty: easy
  text: '$(\hat{k} \times \hat{j})$ এর মান কোনটি?'
  options: ['$\hat{i}$', '$-\hat{k}$', '$\vec{0}$', '$-\hat{i}$']
  answer: D
  explanation: 'চক্রক্রমে $\hat{j} \times \hat{k} = \hat{i}$; ক্রস গুণনে ক্রম উল্টালে চিহ্ন উল্টে যায়।'
  en:
    text: 'What is $(\hat{k} \times \hat{j})$?'
    explanation: 'In cyclic order $\hat{j} \times \hat{k} = \hat{i}$, and reversing a cross product reverses its sign.'

- id: phy1-02-04
  difficulty: easy
  text: 'একই বিন্দুতে ক্রিয়ারত 9 N ও 4 N বলের লব্ধি কোনটি হতে পারে না?'
  options: ['9 N', '13 N', '5 N', '4 N']
  answer: D
  explanation: 'লব্ধি বল দুটির বিয়োগফল (5 N) থেকে যোগফলের (13 N) মধ্যে থাকে।'
  en:
    text: 'Which cannot be the resultant of forces of 9 N and 4 N at a point?'
    explanation: 'The resultant lies between the difference (5 N) and the sum (13 N).'

- id: phy1-02-05
  difficulty: easy
  text: 'কোনো ভেক্টর ক্ষেত্রের ডাইভারজেন্স সর্বত্র শূন্য হলে ক্ষেত্রটিকে কী বলে?'
  options: ['সংরক্ষণশীল', 'সলিনয়ডাল', 'অঘূর্ণনশীল', 'সুষম']
  answer: B
  explanation: 'ডাইভারজেন্স শূন্য মানে কোথাও উৎস নেই, যতটা ফ্লাক্স ঢোকে ততটাই বের হয়। অঘূর্ণনশীল হওয়ার শর্ত কার্ল শূন্য।'
  en:
    text: 'What is a vector field called if its divergence is zero everywhere?'
    options: ['Conservative', 'Solenoidal', 'Irrotational', 'Uniform']
    explanation: 'Zero divergence means no sources: as much flux leaves as enters. An irrotational field is one with zero curl.'

- id: phy1-02-06
  difficulty: medium
  text: '$\vec{A} \cdot \vec{B} = 6$ এবং $|\vec{A} \times \vec{B}| = 6\sqrt{3}$ হলে ভেক্টর দুটির মধ্যবর্তী কোণ কত?'
  options: ['60°', '30°', '45°', '120°']
  answer: A
  explanation: 'ক্রস গুণফলের মানকে ডট গুণফল দিয়ে ভাগ করলে কোণের ট্যানজেন্ট পাওয়া যায়।'
  detail: |-
    $\tan\theta = \frac{6\sqrt{3}}{6} = \sqrt{3}$
    $\theta = 60^\circ$
  en:
    text: 'If $\vec{A} \cdot \vec{B} = 6$ and $|\vec{A} \times \vec{B}| = 6\sqrt{3}$, what is the angle between the vectors?'
    explanation: 'The size of the cross product divided by the dot product is the tangent of the angle.'
    detail: |-
      $\tan\theta = \frac{6\sqrt{3}}{6} = \sqrt{3}$
      $\theta = 60^\circ$

- id: phy1-02-07
  difficulty: medium
  text: '$\vec{B} = 2\hat{i} + \hat{j} + 2\hat{k}$ বরাবর $\vec{A} = 5\hat{i} + 4\hat{j} - \hat{k}$ এর লম্ব অভিক্ষেপ কত?'
  options: ['4', '6', '3', '12']
  answer: A
  explanation: 'যে ভেক্টর বরাবর অভিক্ষেপ চাই, ডট গুণফলকে তার মান দিয়ে ভাগ করতে হয়।'
  detail: |-
    $\vec{A} \cdot \vec{B} = 10 + 4 - 2 = 12$
    $B = \sqrt{4 + 1 + 4} = 3$
    $A\cos\theta = 12/3 = 4$
  en:
    text: 'What is the projection of $\vec{A} = 5\hat{i} + 4\hat{j} - \hat{k}$ along $\vec{B} = 2\hat{i} + \hat{j} + 2\hat{k}$?'
    explanation: 'Divide the dot product by the length of the vector being projected on.'
    detail: |-
      $\vec{A} \cdot \vec{B} = 10 + 4 - 2 = 12$
      $B = \sqrt{4 + 1 + 4} = 3$
      $A\cos\theta = 12/3 = 4$

- id: phy1-02-08
  difficulty: medium
  text: 'বৃষ্টি 12 m/s বেগে খাড়া নিচে পড়ছে। 5 m/s বেগে অনুভূমিক পথে চলা সাইকেল আরোহীর সাপেক্ষে বৃষ্টির বেগ কত?'
  options: ['17 m/s', '12 m/s', '13 m/s', '7 m/s']
  answer: C
  explanation: 'আপেক্ষিক বেগ পেতে আরোহীর বেগ উল্টিয়ে বৃষ্টির বেগের সাথে যোগ করতে হয়; এরা পরস্পর লম্ব।'
  detail: |-
    $v = \sqrt{12^2 + 5^2}$
    $= 13$ m/s
  en:
    text: 'Rain falls vertically at 12 m/s. What is its speed relative to a cyclist riding on level ground at 5 m/s?'
    explanation: 'Add the reverse of the cyclist’s velocity to the rain’s. The two are perpendicular.'
    detail: |-
      $v = \sqrt{12^2 + 5^2}$
      $= 13$ m/s

- id: phy1-02-09
  difficulty: medium
  text: |-
    যেকোনো দুটি ভেক্টরের ক্ষেত্রে—
    i. ডট গুণন বিনিময় সূত্র মানে
    ii. ক্রস গুণন বিনিময় সূত্র মানে
    iii. এরা সমান্তরাল হলে ক্রস গুণফল শূন্য ভেক্টর
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: B
  explanation: 'ক্রম বদলালে ডট গুণফল একই থাকে, কিন্তু ক্রস গুণফলের দিক উল্টে যায়। সমান্তরাল হলে $\sin\theta = 0$।'
  en:
    text: |-
      For any two vectors:
      i. the dot product is commutative
      ii. the cross product is commutative
      iii. if they are parallel, their cross product is the null vector
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'Swapping the order keeps a dot product but reverses a cross product. For parallel vectors $\sin\theta = 0$.'

- id: phy1-02-10
  difficulty: hard
  text: 'দুটি বলের মানের যোগফল 25 N। এদের লব্ধি 5 N এবং তা ছোট বলটির সাথে লম্ব। বড় বলটি কত?'
  options: ['13 N', '17 N', '15 N', '20 N']
  answer: A
  explanation: 'লব্ধি ছোট বলের সাথে লম্ব হলে বলের ত্রিভুজটি সমকোণী, আর বড় বলটি তার অতিভুজ।'
  detail: |-
    $Q^2 - P^2 = 5^2$
    $Q - P = \frac{25}{Q + P} = 1$
    $Q = \frac{25 + 1}{2} = 13$ N
  en:
    text: 'The sizes of two forces add up to 25 N. Their resultant is 5 N and is perpendicular to the smaller force. What is the larger force?'
    explanation: 'The triangle of forces is right-angled, with the larger force as its hypotenuse.'
    detail: |-
      $Q^2 - P^2 = 5^2$
      $Q - P = \frac{25}{Q + P} = 1$
      $Q = \frac{25 + 1}{2} = 13$ N

- id: phy1-02-11
  difficulty: hard
  text: '$\phi = x^2y + 2z^2$ হলে $(1, 1, 0.5)$ বিন্দুতে $\phi$ এর গ্রেডিয়েন্টের মান কত?'
  options: ['1.5', '3', '5', '9']
  answer: B
  explanation: 'গ্রেডিয়েন্ট একটি ভেক্টর, যার উপাংশগুলো হলো তিন অক্ষ বরাবর আংশিক অন্তরজ।'
  detail: |-
    $\vec{\nabla}\phi = 2xy\,\hat{i} + x^2\hat{j} + 4z\,\hat{k}$
    $= 2\hat{i} + \hat{j} + 2\hat{k}$
    $|\vec{\nabla}\phi| = \sqrt{4 + 1 + 4} = 3$
  en:
    text: 'If $\phi = x^2y + 2z^2$, what is the magnitude of its gradient at $(1, 1, 0.5)$?'
    explanation: 'The gradient is a vector whose components are the three partial derivatives.'
    detail: |-
      $\vec{\nabla}\phi = 2xy\,\hat{i} + x^2\hat{j} + 4z\,\hat{k}$
      $= 2\hat{i} + \hat{j} + 2\hat{k}$
      $|\vec{\nabla}\phi| = \sqrt{4 + 1 + 4} = 3$
