- id: math2-06-01
  difficulty: easy
  text: '$x^2 = -20y$ পরাবৃত্তের নিয়ামকের সমীকরণ কোনটি?'
  options: ['$y = -5$', '$x = -5$', '$y = 5$', '$x = 5$']
  answer: C
  explanation: 'পরাবৃত্তটি নিচের দিকে খোলা এবং উপকেন্দ্র (0, −5)। নিয়ামক থাকে শীর্ষের উল্টো পাশে সমান দূরে।'
  en:
    text: 'What is the directrix of the parabola $x^2 = -20y$?'
    explanation: 'The parabola opens downward with focus (0, −5). The directrix is equally far on the other side of the vertex.'

- id: math2-06-02
  difficulty: easy
  text: '$3y^2 = 16x$ পরাবৃত্তের উপকেন্দ্রিক লম্বের দৈর্ঘ্য কত একক?'
  options: ['$\frac{16}{3}$', '$\frac{8}{3}$', '$\frac{4}{3}$', '$16$']
  answer: A
  explanation: 'y²-এর সহগ 1 করলে x-এর সহগই 4a, যা উপকেন্দ্রিক লম্বের দৈর্ঘ্য।'
  en:
    text: 'How long is the latus rectum of $3y^2 = 16x$?'
    explanation: 'Once y² has coefficient 1, the coefficient of x is 4a, the length of the latus rectum.'

- id: math2-06-03
  difficulty: easy
  text: '$4x^2 - 7y^2 + 8x = 24$ কোন কনিক নির্দেশ করে?'
  options: ['বৃত্ত', 'অধিবৃত্ত', 'উপবৃত্ত', 'পরাবৃত্ত']
  answer: B
  explanation: 'পূর্ণবর্গ করলে দুটি বর্গপদের বিয়োগফল 1 হয়, যা অধিবৃত্তের আকার।'
  detail: '$\frac{(x + 1)^2}{7} - \frac{y^2}{4} = 1$'
  en:
    text: 'Which conic is $4x^2 - 7y^2 + 8x = 24$?'
    options: ['Circle', 'Hyperbola', 'Ellipse', 'Parabola']
    explanation: 'Completing the square gives a difference of two squares equal to 1, the form of a hyperbola.'
    detail: '$\frac{(x + 1)^2}{7} - \frac{y^2}{4} = 1$'

- id: math2-06-04
  difficulty: easy
  text: '$\frac{x^2}{49} - \frac{y^2}{4} = 1$ অধিবৃত্তের অসীমতট দুটির সমীকরণ কোনটি?'
  options: ['$y = \pm\frac{4}{49}x$', '$y = \pm\frac{49}{4}x$', '$y = \pm\frac{7}{2}x$', '$y = \pm\frac{2}{7}x$']
  answer: D
  explanation: 'কেন্দ্র থেকে বহু দূরে ডানপক্ষের 1 নগণ্য, তাই সেখানে 0 বসালে অসীমতট মেলে।'
  en:
    text: 'What are the asymptotes of $\frac{x^2}{49} - \frac{y^2}{4} = 1$?'
    explanation: 'Far from the centre the 1 on the right is negligible, so replacing it with 0 gives the asymptotes.'

- id: math2-06-05
  difficulty: medium
  text: 'চিত্রের উপবৃত্তের উপকেন্দ্র দুটির দূরত্ব কত একক?'
  options: ['6', '8', '4', '10']
  answer: B
  explanation: 'চিত্রে a = 5 ও b = 3। প্রতিটি উপকেন্দ্র কেন্দ্র থেকে $\sqrt{a^2 - b^2}$ দূরে।'
  detail: '$2\sqrt{25 - 9} = 8$'
  figure: math2-06-05.svg
  en:
    text: 'How far apart are the foci of the ellipse in the figure?'
    explanation: 'The figure shows a = 5 and b = 3. Each focus is $\sqrt{a^2 - b^2}$ from the centre.'
    detail: '$2\sqrt{25 - 9} = 8$'

- id: math2-06-06
  difficulty: medium
  text: '$y^2 = 12x$ পরাবৃত্তের একটি বিন্দুর উপকেন্দ্রিক দূরত্ব 10 হলে বিন্দুটির ভুজ কত?'
  options: ['4', '10', '13', '7']
  answer: D
  explanation: 'পরাবৃত্তের বিন্দু উপকেন্দ্র ও নিয়ামক x = −3 থেকে সমান দূরে।'
  detail: '$x + 3 = 10 \Rightarrow x = 7$'
  en:
    text: 'A point of $y^2 = 12x$ is 10 units from the focus. What is its x-coordinate?'
    explanation: 'A point of the parabola is equally far from the focus and the directrix x = −3.'
    detail: '$x + 3 = 10 \Rightarrow x = 7$'

- id: math2-06-07
  difficulty: medium
  text: '$\frac{x^2}{16} + \frac{y^2}{64} = 1$ উপবৃত্তের উপকেন্দ্রিক লম্বের দৈর্ঘ্য কত একক?'
  options: ['32', '4', '2', '8']
  answer: B
  explanation: 'বৃহৎ অক্ষ y-অক্ষ বরাবর (b > a), তাই দৈর্ঘ্য $\frac{2a^2}{b}$।'
  detail: '$\frac{2 \times 16}{8} = 4$'
  en:
    text: 'How long is the latus rectum of $\frac{x^2}{16} + \frac{y^2}{64} = 1$?'
    explanation: 'The major axis is along the y-axis (b > a), so the length is $\frac{2a^2}{b}$.'
    detail: '$\frac{2 \times 16}{8} = 4$'

- id: math2-06-08
  difficulty: medium
  text: '$x = 6\sec\theta$, $y = 5\tan\theta$ কোন কনিকের পরামিতিক সমীকরণ?'
  options: ['$\frac{x^2}{36} - \frac{y^2}{25} = 1$', '$\frac{x^2}{25} - \frac{y^2}{36} = 1$', '$\frac{y^2}{25} - \frac{x^2}{36} = 1$', '$\frac{x^2}{36} + \frac{y^2}{25} = 1$']
  answer: A
  explanation: '$\sec^2\theta - \tan^2\theta = 1$ অভেদে x/6 ও y/5 বসালে θ অপসারিত হয়।'
  en:
    text: 'Which conic has the parametric equations $x = 6\sec\theta$, $y = 5\tan\theta$?'
    explanation: 'Putting x/6 and y/5 into $\sec^2\theta - \tan^2\theta = 1$ eliminates θ.'

- id: math2-06-09
  difficulty: medium
  text: |-
    $\frac{x^2}{100} + \frac{y^2}{36} = 1$ উপবৃত্তের—
    i. যেকোনো বিন্দুর উপকেন্দ্রিক দূরত্বদ্বয়ের যোগফল 20
    ii. ক্ষুদ্র অক্ষের দৈর্ঘ্য 6
    iii. ক্ষেত্রফল 60π
    নিচের কোনটি সঠিক?
  options: ['i ও ii', 'i ও iii', 'ii ও iii', 'i, ii ও iii']
  answer: B
  explanation: 'a = 10 ও b = 6, তাই দূরত্বদ্বয়ের যোগফল 2a = 20, ক্ষুদ্র অক্ষ 2b = 12 এবং ক্ষেত্রফল πab = 60π।'
  en:
    text: |-
      For the ellipse $\frac{x^2}{100} + \frac{y^2}{36} = 1$:
      i. the focal distances of any point add to 20
      ii. the minor axis has length 6
      iii. the area is 60π
      Which are correct?
    options: ['i and ii', 'i and iii', 'ii and iii', 'i, ii and iii']
    explanation: 'With a = 10 and b = 6, the distances add to 2a = 20, the minor axis is 2b = 12 and the area is πab = 60π.'

- id: math2-06-10
  difficulty: hard
  text: '$y = 2x + c$ রেখা $y^2 = 24x$ পরাবৃত্তকে স্পর্শ করলে c কত?'
  options: ['$6$', '$\frac{1}{3}$', '$12$', '$3$']
  answer: D
  explanation: 'স্পর্শ করলে ছেদবিন্দুর দ্বিঘাত সমীকরণের মূল দুটি সমান হয়।'
  detail: |-
    $y^2 = 12(y - c)$
    $144 - 48c = 0 \Rightarrow c = 3$
  shortcut: '$y^2 = 4ax$ এর স্পর্শকে $c = \frac{a}{m}$।'
  en:
    text: 'The line $y = 2x + c$ touches the parabola $y^2 = 24x$. What is c?'
    explanation: 'At a tangent, the quadratic for the crossing points has equal roots.'
    detail: |-
      $y^2 = 12(y - c)$
      $144 - 48c = 0 \Rightarrow c = 3$
    shortcut: 'A tangent to $y^2 = 4ax$ has $c = \frac{a}{m}$.'

- id: math2-06-11
  difficulty: hard
  text: '$y^2 - 6y - 4x + 17 = 0$ পরাবৃত্তের শীর্ষবিন্দু কোনটি?'
  options: ['$(2, -3)$', '$(-2, 3)$', '$(2, 3)$', '$(3, 2)$']
  answer: C
  explanation: 'y-এর পদগুলো পূর্ণবর্গ করে সমীকরণটি আদর্শ আকারে আনতে হয়।'
  detail: |-
    $(y - 3)^2 = 4x - 8$
    $(y - 3)^2 = 4(x - 2)$
  en:
    text: 'What is the vertex of the parabola $y^2 - 6y - 4x + 17 = 0$?'
    explanation: 'Complete the square in y to reach the standard form.'
    detail: |-
      $(y - 3)^2 = 4x - 8$
      $(y - 3)^2 = 4(x - 2)$
