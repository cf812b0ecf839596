import type { Template } from '../kit/template';
import { numeric } from '../numeric';
import { choose, f, factorial, range, steps, sum, tex } from './notation';

const ones = (bits: number): number => (bits === 0 ? 0 : (bits & 1) + ones(bits >> 1));

/** Counts the subsets of a size by listing them. */
const subsets = (items: number, size: number): number =>
  range(0, 2 ** items - 1).filter((bits) => ones(bits) === size).length;

/** Counts the rows by trying each colour in the first place. */
function rows(left: number[], known = new Map<string, number>()): number {
  if (sum(left) === 0) return 1;
  const startingWith = (colour: number): number =>
    rows(
      left.map((it, at) => (at === colour ? it - 1 : it)),
      known,
    );
  const count =
    known.get(String(left)) ??
    sum(left.map((flags, colour) => (flags === 0 ? 0 : startingWith(colour))));
  known.set(String(left), count);
  return count;
}

const team = numeric({
  id: 'math1-05-team',
  chapterId: 'math1-05',
  difficulty: 'medium',
  pick(random) {
    const given = {
      boys: random.int(4, 9),
      girls: random.int(4, 8),
      b: random.int(2, 4),
      g: random.int(1, 3),
    };
    return given.b < given.boys ? given : null;
  },
  answer: ({ boys, girls, b, g }) => choose(boys, b) * choose(girls, g),
  slips: ({ boys, girls, b, g }, answer) => [
    choose(boys, b) + choose(girls, g),
    choose(boys + girls, b + g),
    answer * factorial(b) * factorial(g),
    boys * girls,
    choose(boys, b),
    2 * answer,
  ],
  holds: ({ boys, girls, b, g }, value) => value / subsets(boys, b) === subsets(girls, g),
  show: String,
  write: ({ boys, girls, b, g }, answer) => ({
    text: [
      `${boys} জন ছাত্র ও ${girls} জন ছাত্রী থেকে ${b} জন ছাত্র ও ${g} জন ছাত্রী নিয়ে কত উপায়ে একটি দল গঠন করা যায়?`,
      `In how many ways can a team of ${b} boys and ${g} ${g === 1 ? 'girl' : 'girls'} be chosen from ${boys} boys and ${girls} girls?`,
    ],
    explanation: [
      'দলে ক্রম বিবেচ্য নয়, তাই এটি সমাবেশ। ছাত্র ও ছাত্রী দুটোই বাছতে হবে বলে উপায়সংখ্যা গুণ হয়।',
      'Order does not matter in a team, so these are combinations. Both choices must be made, so their counts multiply.',
    ],
    detail: steps(
      f`{}^{${boys}}C_{${b}} \times {}^{${girls}}C_{${g}}`,
      f`= ${choose(boys, b)} \times ${choose(girls, g)} = ${answer}`,
    ),
  }),
});

const alikeObjects = numeric({
  id: 'math1-05-alike-objects',
  chapterId: 'math1-05',
  difficulty: 'medium',
  pick(random) {
    const counts = [random.int(2, 6), random.int(2, 6), random.int(1, 5)];
    return sum(counts) <= 10 ? counts : null;
  },
  answer: (counts) =>
    counts.reduce((ways, count) => ways / factorial(count), factorial(sum(counts))),
  slips: (counts, answer) =>
    [
      answer * factorial(counts[0]!),
      answer * 2,
      answer / 2,
      factorial(sum(counts)),
      answer * 6,
      choose(sum(counts), counts[0]!),
      answer / 3,
      sum(counts),
    ].filter(Number.isInteger),
  holds: (counts, value) => rows(counts) === value,
  show: String,
  write(counts, answer) {
    const [red, green, white] = counts;
    return {
      text: [
        `${red}টি লাল, ${green}টি সবুজ ও ${white}টি সাদা পতাকার সবগুলো এক সারিতে কত উপায়ে সাজানো যায়? (একই রঙের পতাকাগুলো অভিন্ন)`,
        `In how many ways can ${red} red, ${green} green and ${white} white ${white === 1 ? 'flag' : 'flags'} all be set in a row? (Flags of one colour are identical.)`,
      ],
      explanation: [
        'অভিন্ন পতাকাগুলো নিজেদের মধ্যে জায়গা বদলালে নতুন বিন্যাস হয় না, তাই প্রতিটি রঙের সংখ্যার ফ্যাক্টোরিয়াল দিয়ে ভাগ করতে হয়।',
        'Swapping identical flags gives no new arrangement, so divide by the factorial of each colour’s count.',
      ],
      detail: steps(
        f`n = ${counts.join(' + ')} = ${sum(counts)}`,
        f`\frac{${sum(counts)}!}{${counts.map((count) => `${count}!`).join(tex`\,`)}} = ${answer}`,
      ),
    };
  },
});

export const counting: Template[] = [team, alikeObjects];
