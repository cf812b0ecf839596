import { near } from '../kit/numbers';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';
import { choose, f, range, ratio, showRatio, steps, sum, tex } from './notation';

const twoBalls = numeric({
  id: 'math2-10-two-balls',
  chapterId: 'math2-10',
  difficulty: 'medium',
  pick: (random) => ({
    red: random.int(2, 9),
    white: random.int(2, 9),
    mixed: random.oneOf([true, false]),
  }),
  answer: ({ red, white, mixed }) =>
    (mixed ? red * white : choose(red, 2)) / choose(red + white, 2),
  slips({ red, white, mixed }, answer) {
    const all = red + white;
    return [
      (mixed ? 2 * red * white : red * red) / all ** 2,
      mixed ? answer / 2 : red / all,
      1 - answer,
      (red * white) / all ** 2,
      2 / all,
      mixed ? answer / 4 : answer / 2,
      1 / choose(all, 2),
    ];
  },
  holds({ red, white, mixed }, value) {
    const balls = range(1, red + white);
    const redsDrawn = balls.flatMap((first) =>
      balls
        .filter((second) => second !== first)
        .map((second) => Number(first <= red) + Number(second <= red)),
    );
    return near(
      redsDrawn.filter((reds) => reds === (mixed ? 1 : 2)).length / redsDrawn.length,
      value,
    );
  },
  show: showRatio,
  write({ red, white, mixed }, answer) {
    const [good, all] = [mixed ? red * white : choose(red, 2), choose(red + white, 2)];
    return {
      text: [
        `একটি থলেতে ${red}টি লাল ও ${white}টি সাদা বল আছে। দৈবভাবে একসাথে দুটি বল তুললে ${mixed ? 'বল দুটি ভিন্ন রঙের' : 'দুটিই লাল'} হওয়ার সম্ভাবনা কত?`,
        `A bag holds ${red} red and ${white} white balls. Two are drawn together at random. What is the probability that ${mixed ? 'they differ in colour' : 'both are red'}?`,
      ],
      explanation: [
        'বলের প্রতিটি জোড়া সমসম্ভাব্য, তাই অনুকূল জোড়ার সংখ্যাকে মোট জোড়ার সংখ্যা দিয়ে ভাগ করতে হয়।',
        'Every pair of balls is equally likely, so divide the favourable pairs by all the pairs.',
      ],
      detail: steps(
        f`n(S) = {}^{${red + white}}C_2 = ${all}`,
        f`n(E) = ${mixed ? tex`${red} \times ${white}` : `{}^{${red}}C_2`} = ${good}`,
        f`P(E) = ${ratio(answer)}`,
      ),
    };
  },
});

const variance = numeric({
  id: 'math2-10-variance',
  chapterId: 'math2-10',
  difficulty: 'medium',
  pick: (random) => ({
    first: random.int(1, 15),
    gap: random.int(2, 5),
    count: random.oneOf([4, 5, 7]),
  }),
  answer: ({ gap, count }) => (gap * gap * (count * count - 1)) / 12,
  slips: ({ first, gap, count }, answer) => [
    answer / gap,
    answer * count,
    first + (gap * (count - 1)) / 2,
    answer / gap ** 2,
    2 * answer,
    answer * gap,
    answer / 2,
  ],
  holds({ first, gap, count }, value) {
    const data = range(0, count - 1).map((at) => first + at * gap);
    return near(sum(data.map((x) => x * x)) / count - (sum(data) / count) ** 2, value);
  },
  show: showRatio,
  write({ first, gap, count }, answer) {
    const data = range(0, count - 1).map((at) => first + at * gap);
    const rule = f`\frac{d^2(n^2 - 1)}{12}`;
    return {
      text: [
        `${data.join(', ')} সংখ্যাগুলোর ভেদাঙ্ক কত?`,
        `What is the (population) variance of ${data.join(', ')}?`,
      ],
      explanation: [
        'ভেদাঙ্ক হলো গড় থেকে ব্যবধানগুলোর বর্গের গড়।',
        'The variance is the mean of the squared deviations from the mean.',
      ],
      detail: steps(
        f`\bar{x} = ${sum(data) / count}`,
        f`\sum (x - \bar{x})^2 = ${answer * count}`,
        f`\sigma^2 = ${answer * count} \div ${count} = ${ratio(answer)}`,
      ),
      shortcut: [
        `সাধারণ অন্তর d হলে সমান্তর প্রগমনের n পদের ভেদাঙ্ক ${rule}।`,
        `The variance of n terms in arithmetic progression with difference d is ${rule}.`,
      ],
    };
  },
});

export const probability: Template[] = [twoBalls, variance];
