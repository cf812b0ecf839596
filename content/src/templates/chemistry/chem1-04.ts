import { near, num, sci } from '../kit/numbers';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';

const chapterId = 'chem1-04';

const ph = numeric({
  id: 'chem1-04-ph',
  chapterId,
  difficulty: 'medium',
  pick(random) {
    const [solute, ions, isBase] = random.oneOf<[string, number, boolean]>([
      ['HCl', 1, false],
      ['HNO3', 1, false],
      ['H2SO4', 2, false],
      ['NaOH', 1, true],
      ['KOH', 1, true],
      ['Ba(OH)2', 2, true],
    ]);
    const [digit, log] = random.oneOf<[number, number]>([
      [1, 0],
      [2, 0.3],
      [4, 0.6],
      [5, 0.7],
      [8, 0.9],
    ]);
    const power = random.int(2, 5);
    return { solute, ions, isBase, digit, log, power, molarity: (digit * 10 ** -power) / ions };
  },
  answer: ({ isBase, log, power }) => (isBase ? 14 - power + log : power - log),
  slips: ({ isBase, log, power }, ph) => [
    14 - ph,
    isBase ? ph - 0.3 : ph + 0.3,
    isBase ? 14 - power - log : power + log,
    ph + 1,
    ph - 1,
    isBase ? ph + 0.3 : ph - 0.3,
    ph - 0.6,
  ],
  holds: ({ isBase, ions, molarity }, ph) =>
    near(10 ** (isBase ? ph - 14 : -ph), ions * molarity, 0.02),
  show: (ph) => ph.toFixed(1),
  write({ solute, ions, isBase, log, power, molarity }, ph) {
    const ion = isBase ? 'OH-' : 'H+';
    return {
      text: [
        `25 °C-এ $${sci(molarity)}$ M $\\ce{${solute}}$ দ্রবণের pH কত? (পূর্ণ আয়নিত; log 2 = 0.3)`,
        `What is the pH of $${sci(molarity)}$ M $\\ce{${solute}}$ at 25 °C? (Fully ionised; log 2 = 0.3)`,
      ],
      explanation: [
        `প্রতি মোল $\\ce{${solute}}$ ${ions} mol $\\ce{${ion}}$ দেয়; এর ঘনমাত্রার ঋণাত্মক লগই ${isBase ? 'pOH, আর pH = 14 − pOH' : 'pH'}।`,
        `Each mole of $\\ce{${solute}}$ gives ${ions} mol of $\\ce{${ion}}$; the negative log of its concentration is the ${isBase ? 'pOH, and pH = 14 − pOH' : 'pH'}.`,
      ],
      detail: `$[\\ce{${ion}}] = ${sci(ions * molarity)}$ M\n${isBase ? 'pOH' : 'pH'} = ${power} − ${log} = ${num(power - log)}${isBase ? `\npH = 14 − ${num(power - log)} = ${num(ph)}` : ''}`,
    };
  },
});

const equilibriumConstant = numeric({
  id: 'chem1-04-equilibrium-constant',
  chapterId,
  difficulty: 'hard',
  pick(random) {
    const [start, split, litres] = [
      random.int(2, 10),
      random.int(1, 8),
      random.oneOf([2, 4, 5, 10]),
    ];
    return split < start && Number.isInteger((400 * split ** 2) / ((start - split) * litres))
      ? { start, split, litres }
      : null;
  },
  answer: ({ start, split, litres }) => (4 * split ** 2) / ((start - split) * litres),
  slips: ({ litres }, constant) => [
    constant * litres,
    constant / 4,
    constant / 2,
    constant * 2,
    constant / litres,
    constant * 4,
    constant * litres ** 2,
  ],
  holds({ start, split, litres }, constant) {
    const product = Math.sqrt((constant * (start - split)) / litres) * litres;
    return near(start - split + product / 2, start);
  },
  show: (constant) => `${num(constant)} mol/L`,
  write: ({ start, split, litres }, constant) => ({
    text: [
      `${litres} L পাত্রে ${start} mol $\\ce{A2}$ গ্যাস নিলে $\\ce{A2(g) <=> 2A(g)}$ সাম্যাবস্থায় ${2 * split} mol A পাওয়া যায়। $K_c$ কত?`,
      `In a ${litres} L vessel, ${start} mol of $\\ce{A2}$ reaches the equilibrium $\\ce{A2(g) <=> 2A(g)}$ with ${2 * split} mol of A. What is $K_c$?`,
    ],
    explanation: [
      `${2 * split} mol A পেতে ${split} mol $\\ce{A2}$ ভাঙে। সাম্যের মোলকে আয়তন দিয়ে ভাগ করে তবেই $K_c$-তে বসাতে হয়।`,
      `Making ${2 * split} mol of A uses ${split} mol of $\\ce{A2}$. Divide equilibrium moles by the volume before using them in $K_c$.`,
    ],
    detail: `$[\\ce{A2}] = ${num((start - split) / litres)}$ M\n$[\\ce{A}] = ${num((2 * split) / litres)}$ M\n$K_c = \\frac{${num((2 * split) / litres)}^2}{${num((start - split) / litres)}} = ${num(constant)}$ mol/L`,
  }),
});

const rateLaw = numeric({
  id: 'chem1-04-rate-law',
  chapterId,
  difficulty: 'medium',
  pick(random) {
    const [orderA, orderB, timesA, timesB] = [
      random.int(1, 2),
      random.int(1, 2),
      random.int(2, 5),
      random.int(2, 5),
    ];
    const power = (order: number): string => (order > 1 ? `^${order}` : '');
    return { orderA, orderB, timesA, timesB, law: `r = k[A]${power(orderA)}[B]${power(orderB)}` };
  },
  answer: ({ orderA, orderB, timesA, timesB }) => timesA ** orderA * timesB ** orderB,
  slips: ({ orderA, orderB, timesA, timesB }, factor) => [
    timesA * timesB,
    timesA ** orderB * timesB ** orderA,
    timesA ** orderA + timesB ** orderB,
    timesA ** orderA,
    (timesA * timesB) ** 2,
    factor * 2,
    factor * timesA,
    factor * timesB,
    timesA + timesB,
  ],
  holds({ orderA, orderB, timesA, timesB }, factor) {
    const rate = (a: number, b: number): number => 0.7 * a ** orderA * b ** orderB;
    return near(rate(0.2 * timesA, 0.3 * timesB), factor * rate(0.2, 0.3));
  },
  show: (factor) => [`${factor} গুণ`, `${factor} times`],
  write: ({ orderA, orderB, timesA, timesB, law }, factor) => ({
    text: [
      `একটি বিক্রিয়ার হার $${law}$। A-এর ঘনমাত্রা ${timesA} গুণ ও B-এর ঘনমাত্রা ${timesB} গুণ করলে হার কত গুণ হবে?`,
      `A reaction has rate $${law}$. How many times as fast is it when [A] is multiplied by ${timesA} and [B] by ${timesB}?`,
    ],
    explanation: [
      `প্রতিটি ঘনমাত্রার গুণককে তার ক্রমের ঘাতে তুলে গুণ করতে হয়।`,
      `Raise each concentration factor to its order, then multiply.`,
    ],
    detail: `$\\frac{r_2}{r_1} = ${timesA}^${orderA} \\times ${timesB}^${orderB} = ${factor}$`,
  }),
});

export const templates: Template[] = [ph, equilibriumConstant, rateLaw];
