import { calculation } from '../kit/calculation';
import { facts } from '../kit/facts';
import { near, sci } from '../kit/numbers';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';

const chapterId = 'chem1-02';

const ionParticles = calculation({
  id: 'chem1-02-ion-particles',
  chapterId,
  difficulty: 'easy',
  pick(random) {
    const [symbol, protons, charge, masses] = random.oneOf<[string, number, number, number[]]>([
      ['O', 8, -2, [17, 18]],
      ['N', 7, -3, [15]],
      ['F', 9, -1, [19]],
      ['Na', 11, 1, [23]],
      ['Mg', 12, 2, [25, 26]],
      ['Al', 13, 3, [27]],
      ['P', 15, -3, [31]],
      ['S', 16, -2, [33, 34]],
      ['Cl', 17, -1, [35, 37]],
      ['K', 19, 1, [39, 41]],
      ['Ca', 20, 2, [42, 44]],
      ['Cr', 24, 3, [52, 53]],
      ['Mn', 25, 2, [55]],
      ['Fe', 26, 2, [54, 56, 57]],
      ['Fe', 26, 3, [54, 56, 57]],
      ['Ni', 28, 2, [58, 60]],
      ['Cu', 29, 2, [63, 65]],
      ['Zn', 30, 2, [64, 66, 68]],
      ['Br', 35, -1, [79, 81]],
      ['Sr', 38, 2, [86, 88]],
      ['Ag', 47, 1, [107, 109]],
      ['I', 53, -1, [127]],
      ['Ba', 56, 2, [137, 138]],
    ]);
    const sign = `${Math.abs(charge) > 1 ? Math.abs(charge) : ''}${charge > 0 ? '+' : '-'}`;
    return { symbol, protons, charge, sign, mass: random.oneOf(masses) };
  },
  answer: ({ protons, charge, mass }) => ({
    electrons: protons - charge,
    neutrons: mass - protons,
  }),
  slips: ({ protons, charge, mass }, { electrons, neutrons }) => [
    { electrons: protons + charge, neutrons },
    { electrons, neutrons: mass - electrons },
    { electrons: protons, neutrons },
    { electrons, neutrons: mass },
  ],
  holds: ({ protons, charge, mass }, { electrons, neutrons }) =>
    electrons + charge === protons && protons + neutrons === mass,
  show: ({ electrons, neutrons }) => `${electrons}, ${neutrons}`,
  write: ({ symbol, protons, charge, sign, mass }, { electrons, neutrons }) => ({
    text: [
      `$\\ce{^{${mass}}_{${protons}}${symbol}^{${sign}}}$ আয়নে ইলেকট্রন ও নিউট্রন যথাক্রমে কয়টি?`,
      `How many electrons and neutrons, in that order, has $\\ce{^{${mass}}_{${protons}}${symbol}^{${sign}}}$?`,
    ],
    explanation: [
      `আয়ন হলে শুধু ইলেকট্রন সংখ্যা বদলায়; নিউট্রন সংখ্যা $A - Z$ থাকে।`,
      `Forming an ion changes only the electrons; the neutrons stay at $A - Z$.`,
    ],
    detail: `$e = ${protons} - (${charge}) = ${electrons}$\n$n = ${mass} - ${protons} = ${neutrons}$`,
  }),
});

const solubilityProduct = numeric({
  id: 'chem1-02-solubility-product',
  chapterId,
  difficulty: 'medium',
  pick(random) {
    const [salt, cations, anions] = random.oneOf<[string, number, number]>([
      ['MX', 1, 1],
      ['MX2', 1, 2],
      ['M2X', 2, 1],
      ['MX3', 1, 3],
    ]);
    const solubility = random.int(2, cations + anions > 3 ? 3 : 6) * 10 ** -random.int(3, 8);
    return {
      salt,
      cations,
      anions,
      solubility,
      ions: cations + anions,
      factor: cations ** cations * anions ** anions,
    };
  },
  answer: ({ solubility, ions, factor }) => factor * solubility ** ions,
  slips: ({ solubility, ions }, product) => [
    solubility ** ions,
    (ions - 1) * solubility ** ions,
    solubility ** 2,
    4 * solubility ** 3,
    ions * solubility,
    product * 10,
    product / 10,
    product / 2,
    solubility ** (ions + 1),
  ],
  holds: ({ solubility, cations, anions }, product) =>
    near((cations * solubility) ** cations * (anions * solubility) ** anions, product),
  show: (product) => `$${sci(product)}$`,
  write: ({ salt, solubility, ions, factor }, product) => ({
    text: [
      `পানিতে $\\ce{${salt}}$ লবণের দ্রাব্যতা $${sci(solubility)}$ mol/L হলে $K_{sp}$-এর মান কত?`,
      `The salt $\\ce{${salt}}$ has a solubility of $${sci(solubility)}$ mol/L in water. What is the value of $K_{sp}$?`,
    ],
    explanation: [
      `প্রতিটি আয়নের ঘনমাত্রাকে তার সহগের ঘাতে তুলে গুণ করলে $K_{sp} = ${factor > 1 ? factor : ''}S^${ions}$।`,
      `Raising each ion’s concentration to its coefficient and multiplying gives $K_{sp} = ${factor > 1 ? factor : ''}S^${ions}$.`,
    ],
    detail: `$K_{sp} = ${factor > 1 ? factor : ''}(${sci(solubility)})^${ions}$\n$= ${sci(product)}$`,
  }),
});

const ionTest = facts({
  id: 'chem1-02-ion-test',
  chapterId,
  difficulty: 'medium',
  ask: ['{term} কী দেখা যায়?', 'What is seen with {term}?'],
  askBack: ['কোন ক্ষেত্রে {fact} দেখা যায়?', 'Which gives {fact}?'],
  statement: ['{term} {fact} দেখা যায়।', 'With {term}, {fact} is seen.'],
  rows: [
    [
      ['$\\ce{Na+}$-এর শিখা পরীক্ষায়', '$\\ce{Na+}$ in a flame test'],
      ['সোনালি হলুদ শিখা', 'a golden yellow flame'],
      ['উত্তেজিত ইলেকট্রন 589 nm আলো ছাড়ে।', 'Excited electrons emit at 589 nm.'],
    ],
    [
      ['$\\ce{K+}$-এর শিখা পরীক্ষায়', '$\\ce{K+}$ in a flame test'],
      ['বেগুনি শিখা', 'a lilac flame'],
      [
        'কোবাল্ট কাচ সোডিয়ামের হলুদ আলো আড়াল করে একে স্পষ্ট করে।',
        'Cobalt glass helps by masking sodium’s yellow.',
      ],
    ],
    [
      ['$\\ce{Ca^2+}$-এর শিখা পরীক্ষায়', '$\\ce{Ca^2+}$ in a flame test'],
      ['ইটের মতো লাল শিখা', 'a brick-red flame'],
      [
        'গাঢ় $\\ce{HCl}$ লবণকে উদ্বায়ী ক্লোরাইড বানায়।',
        'Concentrated $\\ce{HCl}$ makes the volatile chloride.',
      ],
    ],
    [
      ['$\\ce{Cu^2+}$ দ্রবণে অতিরিক্ত $\\ce{NH3}$ দিলে', '$\\ce{Cu^2+}$ and excess $\\ce{NH3}$'],
      ['গাঢ় নীল দ্রবণ', 'a deep blue solution'],
      ['$\\ce{[Cu(NH3)4]^2+}$ গঠিত হয়।', '$\\ce{[Cu(NH3)4]^2+}$ forms.'],
    ],
    [
      ['$\\ce{Fe^3+}$ দ্রবণে $\\ce{NH4SCN}$ দিলে', '$\\ce{Fe^3+}$ and $\\ce{NH4SCN}$'],
      ['রক্তলাল দ্রবণ', 'a blood-red solution'],
      ['থায়োসায়ানেট জটিল আয়ন গঠিত হয়।', 'A thiocyanate complex forms.'],
    ],
    [
      ['$\\ce{Fe^2+}$ দ্রবণে $\\ce{NaOH}$ দিলে', '$\\ce{Fe^2+}$ and $\\ce{NaOH}$'],
      ['সবুজ অধঃক্ষেপ', 'a green precipitate'],
      ['$\\ce{Fe(OH)2}$ অদ্রবণীয়।', '$\\ce{Fe(OH)2}$ is insoluble.'],
    ],
    [
      ['$\\ce{NH4+}$ দ্রবণে নেসলার বিকারক দিলে', '$\\ce{NH4+}$ and Nessler’s reagent'],
      ['বাদামি অধঃক্ষেপ', 'a brown precipitate'],
      ['বিকারকটি ক্ষারীয় $\\ce{K2[HgI4]}$।', 'The reagent is alkaline $\\ce{K2[HgI4]}$.'],
    ],
    [
      ['$\\ce{SO4^2-}$ দ্রবণে $\\ce{Ba(NO3)2}$ দিলে', '$\\ce{SO4^2-}$ and $\\ce{Ba(NO3)2}$'],
      ['সাদা অধঃক্ষেপ', 'a white precipitate'],
      ['$\\ce{BaSO4}$ এসিডেও অদ্রবণীয়।', '$\\ce{BaSO4}$ is insoluble even in acid.'],
    ],
    [
      ['$\\ce{Cl-}$ দ্রবণে $\\ce{AgNO3}$ দিলে', '$\\ce{Cl-}$ and $\\ce{AgNO3}$'],
      ['সাদা অধঃক্ষেপ', 'a white precipitate'],
      [
        '$\\ce{AgCl}$ পানিতে অদ্রবণীয়, অ্যামোনিয়ায় দ্রবণীয়।',
        '$\\ce{AgCl}$ is insoluble in water but dissolves in ammonia.',
      ],
    ],
    [
      ['$\\ce{Pb^2+}$ দ্রবণে $\\ce{KI}$ দিলে', '$\\ce{Pb^2+}$ and $\\ce{KI}$'],
      ['হলুদ অধঃক্ষেপ', 'a yellow precipitate'],
      ['$\\ce{PbI2}$ গঠিত হয়।', '$\\ce{PbI2}$ forms.'],
    ],
    [
      ['$\\ce{Cu^2+}$ দ্রবণে $\\ce{H2S}$ দিলে', '$\\ce{Cu^2+}$ and $\\ce{H2S}$'],
      ['কালো অধঃক্ষেপ', 'a black precipitate'],
      ['$\\ce{CuS}$-এর দ্রাব্যতা গুণফল খুব কম।', '$\\ce{CuS}$ has a tiny solubility product.'],
    ],
    [
      ['$\\ce{Fe^3+}$ দ্রবণে $\\ce{K4[Fe(CN)6]}$ দিলে', '$\\ce{Fe^3+}$ and $\\ce{K4[Fe(CN)6]}$'],
      ['গাঢ় নীল অধঃক্ষেপ', 'a dark blue precipitate'],
      ['প্রুশিয়ান ব্লু গঠিত হয়।', 'Prussian blue forms.'],
    ],
  ],
});

export const templates: Template[] = [ionParticles, solubilityProduct, ionTest];
