import { near, num } from '../kit/numbers';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';

const chapterId = 'chem2-04';

const deposit = numeric({
  id: 'chem2-04-deposit',
  chapterId,
  difficulty: 'medium',
  pick(random) {
    const [metal, molar, charge] = random.oneOf<[string, number, number]>([
      ['Ag', 108, 1],
      ['Na', 23, 1],
      ['Mg', 24, 2],
      ['Ca', 40, 2],
      ['Al', 27, 3],
      ['Zn', 65, 2],
      ['Ni', 59, 2],
    ]);
    return {
      metal,
      molar,
      charge,
      ion: `${metal}^${charge > 1 ? charge : ''}+`,
      amperes: random.oneOf([2, 4, 5, 10, 20]),
      seconds: 965 * random.oneOf([1, 2, 5, 10]),
    };
  },
  answer: ({ molar, charge, amperes, seconds }) => (molar * amperes * seconds) / (charge * 96500),
  slips: ({ charge }, mass) => [
    mass * charge,
    mass / 2,
    mass * 10,
    mass * 2,
    mass / 10,
    mass / 4,
    mass * 4,
  ],
  holds: ({ molar, charge, amperes, seconds }, mass) =>
    near((mass / molar) * 6.022e23 * charge * 1.602e-19, amperes * seconds, 0.002),
  show: (mass) => `${num(mass)} g`,
  write: ({ metal, molar, charge, ion, amperes, seconds }, mass) => ({
    text: [
      `$\\ce{${ion}}$-এর গলিত লবণে ${amperes} A বিদ্যুৎ ${seconds} s চালালে ক্যাথোডে কত ধাতু মুক্ত হয়? (${metal} = ${molar}, F = 96500 C/mol)`,
      `How much metal is freed when ${amperes} A passes for ${seconds} s through a molten salt of $\\ce{${ion}}$? (${metal} = ${molar}, F = 96500 C/mol)`,
    ],
    explanation: [
      `${charge} F চার্জে 1 mol বা ${molar} g ${metal} মুক্ত হয়।`,
      `A charge of ${charge} F frees 1 mol, or ${molar} g, of ${metal}.`,
    ],
    detail: `$Q = \\frac{${amperes} \\times ${seconds}}{96500} = ${num((amperes * seconds) / 96500)}$ F\n$w = \\frac{${num((amperes * seconds) / 96500)}}{${charge}} \\times ${molar} = ${num(mass)}$ g`,
  }),
});

type Electrode = [metal: string, reductionPotential: number];
const ELECTRODES: Electrode[] = [
  ['Mg', -2.37],
  ['Al', -1.66],
  ['Mn', -1.18],
  ['Zn', -0.76],
  ['Fe', -0.44],
  ['Cd', -0.4],
  ['Co', -0.28],
  ['Ni', -0.25],
  ['Sn', -0.14],
  ['Pb', -0.13],
  ['Cu', 0.34],
  ['Ag', 0.8],
];
const volts = (value: number): string => `${value > 0 ? '+' : '−'}${Math.abs(value).toFixed(2)} V`;

const cellPotential = numeric({
  id: 'chem2-04-cell-potential',
  chapterId,
  difficulty: 'easy',
  pick(random) {
    const [[first, a], [second, b]] = random.sample(ELECTRODES, 2) as [Electrode, Electrode];
    return Math.abs(a - b) > 0.1 ? { first, a, second, b } : null;
  },
  answer: ({ a, b }) => Math.max(a, b) - Math.min(a, b),
  slips: ({ a, b }, emf) => [
    Math.abs(a + b),
    -emf,
    -Math.abs(a + b),
    2 * emf,
    emf + Math.abs(a),
    emf + Math.abs(b),
  ],
  holds: ({ a, b }, emf) => emf > 0 && (near(a + emf, b) || near(b + emf, a)),
  show: volts,
  write: ({ first, a, second, b }, emf) => ({
    text: [
      `${first} ও ${second} তড়িৎদ্বারের প্রমাণ বিজারণ বিভব ${volts(a)} ও ${volts(b)}। এদের গ্যালভানিক কোষের প্রমাণ বিভব কত?`,
      `The standard reduction potentials of ${first} and ${second} are ${volts(a)} and ${volts(b)}. What is the standard emf of their galvanic cell?`,
    ],
    explanation: [
      `বিজারণ বিভব বেশি বলে ${a > b ? first : second} ক্যাথোড। ক্যাথোডের বিভব থেকে অ্যানোডের বিভব বিয়োগ করতে হয়।`,
      `${a > b ? first : second} has the higher potential and is the cathode. Subtract the anode’s potential from the cathode’s.`,
    ],
    detail: `$E^\\circ = ${Math.max(a, b).toFixed(2)} - (${Math.min(a, b).toFixed(2)})$\n$= ${emf.toFixed(2)}$ V`,
  }),
});

const nernst = numeric({
  id: 'chem2-04-nernst',
  chapterId,
  difficulty: 'hard',
  pick(random) {
    const [metal, standard] = random.oneOf(ELECTRODES);
    return ['Al', 'Ag'].includes(metal) ? null : { metal, standard, power: random.int(1, 5) };
  },
  answer: ({ standard, power }) => standard - 0.03 * power,
  slips: ({ standard, power }) => [
    standard + 0.03 * power,
    standard - 0.06 * power,
    standard + 0.06 * power,
    standard,
    standard - 0.03 * (power + 1),
    standard - 0.12 * power,
  ],
  holds: ({ standard, power }, potential) =>
    near(10 ** ((2 * (potential - standard)) / 0.06), 10 ** -power),
  show: volts,
  write: ({ metal, standard, power }, potential) => ({
    text: [
      `$\\ce{${metal}^2+}$/${metal} তড়িৎদ্বারের প্রমাণ বিজারণ বিভব ${volts(standard)}। আয়নের ঘনমাত্রা $10^{-${power}}$ M হলে বিজারণ বিভব কত? (2.303RT/F = 0.06 V ধরো)`,
      `The $\\ce{${metal}^2+}$/${metal} electrode has a standard reduction potential of ${volts(standard)}. What is its potential with the ion at $10^{-${power}}$ M? (Take 2.303RT/F = 0.06 V)`,
    ],
    explanation: [
      `নার্নস্ট সমীকরণে $n = 2$ হলে প্রতি দশ গুণ লঘুকরণে বিজারণ বিভব 0.03 V কমে।`,
      `By the Nernst equation with $n = 2$, each tenfold dilution lowers the potential by 0.03 V.`,
    ],
    detail: `$E = E^\\circ + \\frac{0.06}{2}\\log 10^{-${power}}$\n$= ${standard.toFixed(2)} - ${num(0.03 * power)} = ${potential.toFixed(2)}$ V`,
  }),
});

export const templates: Template[] = [deposit, cellPotential, nernst];
