import { calculation } from '../kit/calculation';
import { near, num } from '../kit/numbers';
import type { Template } from '../kit/template';

const chapterId = 'chem2-01';

const gasLaw = calculation({
  id: 'chem2-01-gas-law',
  chapterId,
  difficulty: 'medium',
  pick(random) {
    const [from, to] = random.sample([200, 250, 300, 400, 500, 600], 2) as [number, number];
    const [before, after] = random.sample([1, 2, 3, 4, 5], 2) as [number, number];
    const volume = random.int(2, 12);
    return Number.isInteger((2 * before * volume * to) / (after * from))
      ? { from, to, before, after, volume }
      : null;
  },
  answer: ({ from, to, before, after, volume }) => (before * volume * to) / (after * from),
  slips: ({ from, to, before, after, volume }, result) =>
    [
      (before * volume) / after,
      (volume * to) / from,
      (after * volume * to) / (before * from),
      (before * volume * from) / (after * to),
      result * 2,
      result / 2,
    ].filter((slip) => near(slip, Number(slip.toFixed(2)))),
  holds: ({ from, to, before, after, volume }, result) =>
    near((before * volume) / (0.082 * from), (after * result) / (0.082 * to)),
  show: (volume) => `${num(volume)} L`,
  write: ({ from, to, before, after, volume }, result) => ({
    text: [
      `$${from - 273}$ °C ও ${before} atm চাপে একটি আদর্শ গ্যাসের আয়তন ${volume} L। $${to - 273}$ °C ও ${after} atm চাপে আয়তন কত?`,
      `An ideal gas fills ${volume} L at $${from - 273}$ °C and ${before} atm. What is its volume at $${to - 273}$ °C and ${after} atm?`,
    ],
    explanation: [
      `নির্দিষ্ট পরিমাণ গ্যাসের $\\frac{PV}{T}$ ধ্রুব; তাপমাত্রা কেলভিনে নিতে হয়।`,
      `For a fixed amount of gas $\\frac{PV}{T}$ is constant, with temperature in kelvin.`,
    ],
    detail: `$T_1 = ${from}$ K, $T_2 = ${to}$ K\n$V_2 = ${volume} \\times \\frac{${before}}{${after}} \\times \\frac{${to}}{${from}} = ${num(result)}$ L`,
  }),
});

type Gas = [formula: string, molarMass: number];
const GASES: Gas[] = [
  ['He', 4],
  ['CH4', 16],
  ['Ne', 20],
  ['N2', 28],
  ['Ar', 40],
  ['CO2', 44],
];

const partialPressure = calculation({
  id: 'chem2-01-partial-pressure',
  chapterId,
  difficulty: 'medium',
  pick(random) {
    const [[gas, molar], [other, otherMolar]] = random.sample(GASES, 2) as [Gas, Gas];
    const [moles, otherMoles] = random.sample([1, 2, 3, 4], 2) as [number, number];
    const total = (moles + otherMoles) * random.oneOf([20, 30, 40, 60]);
    return { gas, molar, other, otherMolar, moles, otherMoles, total };
  },
  answer: ({ moles, otherMoles, total }) => (total * moles) / (moles + otherMoles),
  slips: ({ moles, molar, otherMoles, otherMolar, total }, pressure) => [
    total - pressure,
    Math.round((total * moles * molar) / (moles * molar + otherMoles * otherMolar)),
    total / 2,
    total,
  ],
  holds: ({ moles, otherMoles, total }, pressure) =>
    near(pressure / moles, (total - pressure) / otherMoles),
  show: (pressure) => `${num(pressure)} kPa`,
  write: ({ gas, molar, other, otherMolar, moles, otherMoles, total }, pressure) => ({
    text: [
      `${moles * molar} g $\\ce{${gas}}$ ও ${otherMoles * otherMolar} g $\\ce{${other}}$-এর মিশ্রণের মোট চাপ ${total} kPa। $\\ce{${gas}}$-এর আংশিক চাপ কত? (মোলার ভর যথাক্রমে ${molar} ও ${otherMolar})`,
      `A mixture of ${moles * molar} g of $\\ce{${gas}}$ and ${otherMoles * otherMolar} g of $\\ce{${other}}$ is at ${total} kPa. What is the partial pressure of $\\ce{${gas}}$? (Molar masses ${molar} and ${otherMolar})`,
    ],
    explanation: [
      `আংশিক চাপ = মোল ভগ্নাংশ × মোট চাপ; ভরের ভগ্নাংশ নিলে ভুল হয়।`,
      `Partial pressure is mole fraction times total pressure; the mass fraction will not do.`,
    ],
    detail: `$\\ce{${gas}}$: ${moles} mol, $\\ce{${other}}$: ${otherMoles} mol\n$p = \\frac{${moles}}{${moles + otherMoles}} \\times ${total} = ${num(pressure)}$ kPa`,
  }),
});

/** Each family, from its most protonated member down. */
const PROTON_LADDERS = [
  ['H4PO4+', 'H3PO4', 'H2PO4-', 'HPO4^2-', 'PO4^3-'],
  ['H4AsO4+', 'H3AsO4', 'H2AsO4-', 'HAsO4^2-', 'AsO4^3-'],
  ['H3SO4+', 'H2SO4', 'HSO4-', 'SO4^2-'],
  ['H3SO3+', 'H2SO3', 'HSO3-', 'SO3^2-'],
  ['H3CO3+', 'H2CO3', 'HCO3-', 'CO3^2-'],
  ['H3O+', 'H2O', 'OH-', 'O^2-'],
  ['H3S+', 'H2S', 'HS-', 'S^2-'],
  ['NH4+', 'NH3', 'NH2-', 'NH^2-'],
];
const hydrogensIn = (formula: string): number => {
  const match = /H(\d?)/.exec(formula);
  return match ? Number(match[1] || 1) : 0;
};

const conjugate = calculation({
  id: 'chem2-01-conjugate',
  chapterId,
  difficulty: 'easy',
  pick(random) {
    const ladder = random.oneOf(PROTON_LADDERS);
    return { ladder, at: random.int(1, ladder.length - 2), wantsAcid: random.int(0, 1) === 1 };
  },
  answer: ({ ladder, at, wantsAcid }) => ladder[wantsAcid ? at - 1 : at + 1]!,
  slips: ({ ladder }) => [...ladder].reverse(),
  holds: ({ ladder, at, wantsAcid }, formula) =>
    hydrogensIn(formula) - hydrogensIn(ladder[at]!) === (wantsAcid ? 1 : -1),
  show: (formula) => `$\\ce{${formula}}$`,
  write: ({ ladder, at, wantsAcid }, formula) => ({
    text: [
      `$\\ce{${ladder[at]}}$-এর অনুবন্ধী ${wantsAcid ? 'এসিড' : 'ক্ষারক'} কোনটি?`,
      `What is the conjugate ${wantsAcid ? 'acid' : 'base'} of $\\ce{${ladder[at]}}$?`,
    ],
    explanation: [
      `একটি প্রোটন নিলে অনুবন্ধী এসিড, আর একটি প্রোটন ছাড়লে অনুবন্ধী ক্ষারক হয়।`,
      `Gaining one proton gives the conjugate acid; losing one gives the conjugate base.`,
    ],
    detail: wantsAcid
      ? `$\\ce{${ladder[at]} + H+ -> ${formula}}$`
      : `$\\ce{${ladder[at]} -> ${formula} + H+}$`,
  }),
});

export const templates: Template[] = [gasLaw, partialPressure, conjugate];
