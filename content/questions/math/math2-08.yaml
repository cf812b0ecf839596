- id: math2-08-01
  difficulty: easy
  text: 'এক বিন্দুতে ক্রিয়ারত 6 N ও 11 N বলের লব্ধি কোনটি হতে পারে **না**?'
  options: ['5 N', '17 N', '12 N', '4 N']
  answer: D
  explanation: 'লব্ধি বল দুটির বিয়োগফল 5 N থেকে যোগফল 17 N-এর মধ্যে থাকে।'
  en:
    text: 'Which **cannot** be the resultant of forces of 6 N and 11 N at a point?'
    explanation: 'The resultant lies from the difference, 5 N, to the sum, 17 N.'

- id: math2-08-02
  difficulty: easy
  text: '18 N একটি বল অনুভূমিকের সাথে 30° কোণে ক্রিয়া করে। এর উল্লম্ব লম্বাংশ কত N?'
  options: ['$36$', '$9\sqrt{3}$', '$9$', '$6\sqrt{3}$']
  answer: C
  explanation: 'বলটি উল্লম্বের সাথে 60° কোণে আছে, তাই লম্বাংশ 18 cos 60° = 9 N।'
  en:
    text: 'A force of 18 N acts at 30° to the horizontal. What is its vertical resolved part in N?'
    explanation: 'The force is at 60° to the vertical, so the resolved part is 18 cos 60° = 9 N.'

- id: math2-08-03
  difficulty: easy
  text: 'একটি যুগলের প্রতিটি বল 14 N এবং বল দুটির লম্ব দূরত্ব 50 cm। যুগলের ভ্রামক কত?'
  options: ['14 N m', '3.5 N m', '7 N m', '700 N m']
  answer: C
  explanation: 'যুগলের ভ্রামক হলো একটি বল ও বল দুটির লম্ব দূরত্বের গুণফল: 14 × 0.5 = 7 N m।'
  en:
    text: 'Each force of a couple is 14 N, and their lines are 50 cm apart. What is its moment?'
    explanation: 'The moment is one force times the distance between the lines: 14 × 0.5 = 7 N m.'

- id: math2-08-04
  difficulty: easy
  text: 'এক বিন্দুতে ক্রিয়ারত সমান মানের তিনটি সমতলীয় বল সাম্যাবস্থায় আছে। যেকোনো দুটির মধ্যবর্তী কোণ কত?'
  options: ['120°', '150°', '60°', '90°']
  answer: A
  explanation: 'বল তিনটি একটি সমবাহু ত্রিভুজের বাহু দিয়ে একই ক্রমে সূচিত হয়। দুই বলের কোণ হলো এর বহিঃস্থ কোণ।'
  en:
    text: 'Three equal coplanar forces at a point are in equilibrium. What is the angle between any two?'
    explanation: 'Taken in order, the forces form an equilateral triangle. The angle between two of them is its exterior angle.'

- id: math2-08-05
  difficulty: medium
  text: 'চিত্রে 40 N ওজনের একটি বস্তু দুটি হালকা সুতায় ঝুলে স্থির আছে; AB অনুভূমিক। AC সুতার টান কত N?'
  options: ['$40$', '$20$', '$20\sqrt{3}$', '$20\sqrt{2}$']
  answer: B
  explanation: 'লামির উপপাদ্যে প্রতিটি বল অপর দুটির মধ্যবর্তী কোণের sine-এর সমানুপাতিক। সুতা দুটির কোণ 90°, আর BC ও ওজনের কোণ 150°।'
  detail: |-
    $\frac{T}{\sin 150^\circ} = \frac{40}{\sin 90^\circ}$
    $T = 20$
  figure: math2-08-05.svg
  en:
    text: 'In the figure a 40 N weight hangs at rest from two light strings, with AB horizontal. What is the tension in AC, in N?'
    explanation: 'By Lami’s theorem each force is proportional to the sine of the angle between the other two: 90° between the strings, and 150° between BC and the weight.'
    detail: |-
      $\frac{T}{\sin 150^\circ} = \frac{40}{\sin 90^\circ}$
      $T = 20$

- id: math2-08-06
  difficulty: medium
  text: 'এক বিন্দুতে ক্রিয়ারত 7 N ও 14 N বলের লব্ধি ছোট বলটির উপর লম্ব। বল দুটির মধ্যবর্তী কোণ কত?'
  options: ['60°', '120°', '150°', '135°']
  answer: B
  explanation: 'ছোট বলটি বরাবর লব্ধির লম্বাংশ শূন্য।'
  detail: |-
    $7 + 14\cos\alpha = 0$
    $\alpha = 120^\circ$
  en:
    text: 'The resultant of 7 N and 14 N at a point is perpendicular to the smaller force. What is the angle between the forces?'
    explanation: 'The resultant has no resolved part along the smaller force.'
    detail: |-
      $7 + 14\cos\alpha = 0$
      $\alpha = 120^\circ$

- id: math2-08-07
  difficulty: medium
  text: 'দুটি বলের বৃহত্তম লব্ধি 23 N ও ক্ষুদ্রতম লব্ধি 7 N। বল দুটি সমকোণে ক্রিয়া করলে লব্ধি কত?'
  options: ['30 N', '17 N', '16 N', '15 N']
  answer: B
  explanation: 'বৃহত্তম লব্ধি বল দুটির যোগফল এবং ক্ষুদ্রতম লব্ধি বিয়োগফল।'
  detail: |-
    $P = 15,\ Q = 8$
    $\sqrt{225 + 64} = 17$
  en:
    text: 'Two forces have a greatest resultant of 23 N and a least of 7 N. What is their resultant at right angles?'
    explanation: 'The greatest resultant is the sum of the forces and the least is their difference.'
    detail: |-
      $P = 15,\ Q = 8$
      $\sqrt{225 + 64} = 17$

- id: math2-08-08
  difficulty: medium
  text: '6 m দীর্ঘ ও 90 N ওজনের একটি সুষম দণ্ড AB দুটি খুঁটির উপর অনুভূমিকভাবে আছে; একটি খুঁটি A-তে, অন্যটি B থেকে 1 m দূরে। দ্বিতীয় খুঁটির উপর চাপ কত?'
  options: ['75 N', '45 N', '54 N', '36 N']
  answer: C
  explanation: 'সুষম দণ্ডের ওজন মধ্যবিন্দুতে ক্রিয়া করে। A-এর সাপেক্ষে ভ্রামক নিলে প্রথম খুঁটির বল বাদ যায়।'
  detail: |-
    $R \times 5 = 90 \times 3$
    $R = 54$
  en:
    text: 'A uniform rod AB, 6 m long and weighing 90 N, rests level on supports at A and 1 m from B. What load does the second support bear?'
    explanation: 'The weight acts at the midpoint. Taking moments about A removes the force at the first support.'
    detail: |-
      $R \times 5 = 90 \times 3$
      $R = 54$

- id: math2-08-09
  difficulty: medium
  text: |-
    একটি যুগলের ক্ষেত্রে—
    i. বল দুটির ভেক্টর যোগফল শূন্য
    ii. এর সমতলের সব বিন্দুর সাপেক্ষে ভ্রামক একই
    iii. একটিমাত্র বল দিয়ে একে সাম্যাবস্থায় আনা যায়
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: A
  explanation: 'সমান ও বিপরীত বল দুটি কেবল একটি ধ্রুব ভ্রামক দেয়। একটি বল যোগ করলে মোট বল আর শূন্য থাকে না; তাই বিপরীত যুগলই লাগে।'
  en:
    text: |-
      For a couple:
      i. the vector sum of the forces is zero
      ii. the moment is the same about every point of its plane
      iii. a single force can balance it
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'The equal and opposite forces give only a constant moment. Adding one force leaves a net force, so an opposite couple is needed.'

- id: math2-08-10
  difficulty: hard
  text: '4 N, 6 N ও 8 N মানের তিনটি সমতলীয় বল এক বিন্দুতে পরস্পর 120° কোণে ক্রিয়া করে। লব্ধি কত N?'
  options: ['$2\sqrt{3}$', '$2\sqrt{7}$', '$0$', '$4\sqrt{3}$']
  answer: A
  explanation: '120° কোণে তিনটি সমান বলের লব্ধি শূন্য, তাই প্রতিটি থেকে 4 N বাদ দিলে লব্ধি বদলায় না।'
  detail: |-
    $R^2 = 2^2 + 4^2 + 16\cos 120^\circ$
    $R = \sqrt{12} = 2\sqrt{3}$
  en:
    text: 'Coplanar forces of 4 N, 6 N and 8 N act at a point at 120° to one another. What is the resultant in N?'
    explanation: 'Three equal forces at 120° cancel, so taking 4 N from each leaves the resultant unchanged.'
    detail: |-
      $R^2 = 2^2 + 4^2 + 16\cos 120^\circ$
      $R = \sqrt{12} = 2\sqrt{3}$

- id: math2-08-11
  difficulty: hard
  text: 'এক বিন্দুতে ক্রিয়ারত 7 N, 8 N ও 13 N বল সাম্যাবস্থায় আছে। প্রথম দুটির মধ্যবর্তী কোণ কত?'
  options: ['30°', '120°', '90°', '60°']
  answer: D
  explanation: 'সাম্যাবস্থায় যেকোনো দুটি বলের লব্ধি তৃতীয়টির সমান ও বিপরীত।'
  detail: |-
    $169 = 49 + 64 + 112\cos\alpha$
    $\cos\alpha = \frac{1}{2} \Rightarrow \alpha = 60^\circ$
  en:
    text: 'Forces of 7 N, 8 N and 13 N at a point are in equilibrium. What is the angle between the first two?'
    explanation: 'In equilibrium the resultant of any two forces is equal and opposite to the third.'
    detail: |-
      $169 = 49 + 64 + 112\cos\alpha$
      $\cos\alpha = \frac{1}{2} \Rightarrow \alpha = 60^\circ$
