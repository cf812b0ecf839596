import { near, num } from '../kit/numbers';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';

const chapterId = 'chem2-03';

const soluteMass = numeric({
  id: 'chem2-03-solute-mass',
  chapterId,
  difficulty: 'easy',
  pick(random) {
    const [solute, molar] = random.oneOf<[string, number]>([
      ['NaOH', 40],
      ['KOH', 56],
      ['Na2CO3', 106],
      ['NaHCO3', 84],
      ['H2SO4', 98],
      ['C6H12O6', 180],
      ['KHCO3', 100],
    ]);
    return {
      solute,
      molar,
      molarity: random.oneOf([0.05, 0.1, 0.2, 0.4, 0.5]),
      volume: random.oneOf([100, 200, 250, 500]),
    };
  },
  answer: ({ molar, molarity, volume }) => (molar * molarity * volume) / 1000,
  slips: ({ molar, molarity }, mass) => [
    molar * molarity,
    mass / 2,
    mass * 10,
    mass * 2,
    mass / 10,
    mass / molar,
  ],
  holds: ({ molar, molarity, volume }, mass) => near(mass / molar / (volume / 1000), molarity),
  show: (mass) => `${num(mass)} g`,
  write: ({ solute, molar, molarity, volume }, mass) => ({
    text: [
      `${volume} mL ${molarity} M দ্রবণে কত গ্রাম $\\ce{${solute}}$ থাকে? (আণবিক ভর ${molar})`,
      `How many grams of $\\ce{${solute}}$ are in ${volume} mL of a ${molarity} M solution? (Molar mass ${molar})`,
    ],
    explanation: [
      `মোলারিটি × লিটারে আয়তন = মোল; একে মোলার ভর দিয়ে গুণ করলে ভর মেলে।`,
      `Molarity times litres gives moles, and moles times molar mass gives mass.`,
    ],
    detail: `$n = ${molarity} \\times ${volume / 1000} = ${num(mass / molar)}$ mol\n$w = ${num(mass / molar)} \\times ${molar} = ${num(mass)}$ g`,
  }),
});

const titration = numeric({
  id: 'chem2-03-titration',
  chapterId,
  difficulty: 'medium',
  pick(random) {
    const [acid, protons] = random.oneOf<[string, number]>([
      ['HCl', 1],
      ['HNO3', 1],
      ['H2SO4', 2],
    ]);
    const [base, accepts] = random.oneOf<[string, number]>([
      ['NaOH', 1],
      ['KOH', 1],
      ['Na2CO3', 2],
    ]);
    const [acidMolarity, baseMolarity] = random.sample([0.05, 0.1, 0.2, 0.25, 0.4, 0.5], 2) as [
      number,
      number,
    ];
    const baseVolume = random.oneOf([10, 20, 25, 30, 40, 50]);
    const volume = (accepts * baseMolarity * baseVolume) / (protons * acidMolarity);
    return near(volume, Math.round(volume)) && volume >= 5 && volume <= 100
      ? { acid, protons, base, accepts, acidMolarity, baseMolarity, baseVolume }
      : null;
  },
  answer: ({ protons, accepts, acidMolarity, baseMolarity, baseVolume }) =>
    (accepts * baseMolarity * baseVolume) / (protons * acidMolarity),
  slips: ({ baseVolume }, volume) => [
    volume * 2,
    volume / 2,
    baseVolume,
    volume * 4,
    volume / 4,
    volume / 10,
    volume * 3,
  ],
  holds: ({ protons, accepts, acidMolarity, baseMolarity, baseVolume }, volume) =>
    near((volume * acidMolarity) / (baseVolume * baseMolarity), accepts / protons),
  show: (volume) => `${num(volume)} mL`,
  write: ({ acid, protons, base, accepts, acidMolarity, baseMolarity, baseVolume }, volume) => ({
    text: [
      `${baseVolume} mL ${baseMolarity} M $\\ce{${base}}$ পূর্ণ প্রশমিত করতে কত ${acidMolarity} M $\\ce{${acid}}$ লাগে?`,
      `How much ${acidMolarity} M $\\ce{${acid}}$ fully neutralises ${baseVolume} mL of ${baseMolarity} M $\\ce{${base}}$?`,
    ],
    explanation: [
      `প্রতি মোল $\\ce{${acid}}$ ${protons} mol প্রোটন দেয়, প্রতি মোল $\\ce{${base}}$ ${accepts} mol নেয়। দেওয়া ও নেওয়া প্রোটন সমান হতে হয়।`,
      `A mole of $\\ce{${acid}}$ gives ${protons} mol of protons and a mole of $\\ce{${base}}$ takes ${accepts}. Protons given must equal protons taken.`,
    ],
    detail: `$${protons} \\times ${acidMolarity} \\times V = ${accepts} \\times ${baseMolarity} \\times ${baseVolume}$\n$V = ${num(volume)}$ mL`,
  }),
});

/** `rest` is the sum of the oxidation numbers of all the other atoms. */
type Species = [formula: string, element: string, atoms: number, rest: number, charge: number];
const SPECIES: Species[] = [
  ['K2Cr2O7', 'Cr', 2, -12, 0],
  ['CrO4^2-', 'Cr', 1, -8, -2],
  ['Cr2O3', 'Cr', 2, -6, 0],
  ['K2MnO4', 'Mn', 1, -6, 0],
  ['MnO2', 'Mn', 1, -4, 0],
  ['Mn2O7', 'Mn', 2, -14, 0],
  ['H2SO3', 'S', 1, -4, 0],
  ['H2S2O7', 'S', 2, -12, 0],
  ['Na2S2O3', 'S', 2, -4, 0],
  ['HSO4-', 'S', 1, -7, -1],
  ['HNO2', 'N', 1, -3, 0],
  ['NO3-', 'N', 1, -6, -1],
  ['NH4+', 'N', 1, 4, 1],
  ['N2H4', 'N', 2, 4, 0],
  ['N2O', 'N', 2, -2, 0],
  ['NH2OH', 'N', 1, 1, 0],
  ['H3PO2', 'P', 1, -1, 0],
  ['H3PO3', 'P', 1, -3, 0],
  ['H4P2O7', 'P', 2, -10, 0],
  ['PO4^3-', 'P', 1, -8, -3],
  ['KClO3', 'Cl', 1, -5, 0],
  ['ClO4-', 'Cl', 1, -8, -1],
  ['NaOCl', 'Cl', 1, -1, 0],
  ['C2O4^2-', 'C', 2, -8, -2],
  ['HCOOH', 'C', 1, -2, 0],
  ['CH3OH', 'C', 1, 2, 0],
  ['KIO3', 'I', 1, -5, 0],
  ['[Fe(CN)6]^4-', 'Fe', 1, -6, -4],
  ['[Fe(CN)6]^3-', 'Fe', 1, -6, -3],
  ['VO^2+', 'V', 1, -2, 2],
];

const oxidationNumber = numeric({
  id: 'chem2-03-oxidation-number',
  chapterId,
  difficulty: 'medium',
  pick: (random) => random.oneOf(SPECIES),
  answer: ([, , atoms, rest, charge]) => (charge - rest) / atoms,
  slips: ([, , atoms, rest], state) =>
    [
      -rest / atoms,
      state * atoms,
      state - 2,
      state + 1,
      state - 1,
      -state,
      state + 2,
      state + 3,
    ].filter((slip) => slip >= -4 && slip <= 8),
  holds: ([, , atoms, rest, charge], state) => atoms * state + rest === charge,
  show: (state) => `$${state > 0 ? '+' : ''}${state}$`,
  write: ([formula, element, atoms, rest, charge], state) => ({
    text: [
      `$\\ce{${formula}}$-এ ${element}-এর ${atoms > 1 ? 'গড় ' : ''}জারণ সংখ্যা কত?`,
      `What is the ${atoms > 1 ? 'average ' : ''}oxidation number of ${element} in $\\ce{${formula}}$?`,
    ],
    explanation: [
      `সব পরমাণুর জারণ সংখ্যার যোগফল কণাটির চার্জের সমান। এখানে বাকি পরমাণুগুলোর যোগফল $${rest}$।`,
      `The oxidation numbers add up to the overall charge. Here the other atoms total $${rest}$.`,
    ],
    detail: `$${atoms > 1 ? atoms : ''}x + (${rest}) = ${charge}$\n$x = ${state > 0 ? '+' : ''}${state}$`,
  }),
});

export const templates: Template[] = [soluteMass, titration, oxidationNumber];
