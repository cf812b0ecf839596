import { facts } from '../kit/facts';
import { near, num } from '../kit/numbers';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';

const chapterId = 'chem2-05';

const material = facts({
  id: 'chem2-05-material',
  chapterId,
  difficulty: 'easy',
  ask: ['{term} মূলত কোন যৌগ?', 'What is the formula of the main compound in {term}?'],
  askBack: ['কোনটি মূলত {fact}?', 'Which is mainly {fact}?'],
  statement: ['{term} মূলত {fact}।', 'The main compound in {term} is {fact}.'],
  rows: [
    [
      ['জিপসাম', 'gypsum'],
      '$\\ce{CaSO4.2H2O}$',
      ['এটি সিমেন্টে মেশানো হয়।', 'It is added to cement.'],
    ],
    [
      ['চুনাপাথর', 'limestone'],
      '$\\ce{CaCO3}$',
      ['এটি সিমেন্ট ও কাচের কাঁচামাল।', 'It goes into cement and glass.'],
    ],
    [
      ['পোড়া চুন', 'quicklime'],
      '$\\ce{CaO}$',
      ['চুনাপাথর পুড়িয়ে এটি মেলে।', 'It comes from roasting limestone.'],
    ],
    [
      ['কলিচুন', 'slaked lime'],
      '$\\ce{Ca(OH)2}$',
      ['চুনে পানি দিলে এটি হয়।', 'It forms when water is added to lime.'],
    ],
    [['সোডা অ্যাশ', 'soda ash'], '$\\ce{Na2CO3}$', ['এটি কাচের কাঁচামাল।', 'It goes into glass.']],
    [
      ['কস্টিক সোডা', 'caustic soda'],
      '$\\ce{NaOH}$',
      ['মণ্ড ও সাবান তৈরিতে লাগে।', 'It is used for pulp and soap.'],
    ],
    [
      ['কোয়ার্টজ বালি', 'quartz sand'],
      '$\\ce{SiO2}$',
      ['এটি কাচের কাঠামো গড়ে।', 'It forms the network of glass.'],
    ],
    [
      ['চীনামাটি', 'china clay'],
      '$\\ce{Al2O3.2SiO2.2H2O}$',
      ['এটি সিরামিকের কাঁচামাল।', 'It is the base of ceramics.'],
    ],
    [
      ['পটাশ ফেল্ডস্পার', 'potash feldspar'],
      '$\\ce{K2O.Al2O3.6SiO2}$',
      ['এটি সিরামিকের বিগালক।', 'It is the flux in ceramics.'],
    ],
    [['হেমাটাইট', 'haematite'], '$\\ce{Fe2O3}$', ['এটি লোহার আকরিক।', 'It is an iron ore.']],
    [
      ['সল্ট কেক', 'salt cake'],
      '$\\ce{Na2SO4}$',
      ['ক্রাফট পদ্ধতিতে এটি লাগে।', 'The kraft process uses it.'],
    ],
    [
      ['ডলোমাইট', 'dolomite'],
      '$\\ce{CaCO3.MgCO3}$',
      ['এটি কাচে ম্যাগনেসিয়াম জোগায়।', 'It supplies magnesium to glass.'],
    ],
  ],
});

const processAgent = facts({
  id: 'chem2-05-process-agent',
  chapterId,
  difficulty: 'medium',
  ask: ['{term} কেন ব্যবহার করা হয়?', 'Why is {term} used?'],
  statement: ['{term} ব্যবহার করা হয় {fact}।', 'Industry uses {term} {fact}.'],
  rows: [
    [
      ['সিমেন্টে জিপসাম', 'gypsum in cement'],
      ['জমাট বাঁধা ধীর করতে', 'to slow setting'],
      [
        'এটি ট্রাইক্যালসিয়াম অ্যালুমিনেটের দ্রুত বিক্রিয়া থামায়।',
        'It checks the fast reaction of tricalcium aluminate.',
      ],
    ],
    [
      ['কাচে সোডা অ্যাশ', 'soda ash in glass'],
      ['গলন তাপমাত্রা কমাতে', 'to lower the melting point'],
      ['এটি সিলিকার জালিকা ভাঙে।', 'It breaks up the silica network.'],
    ],
    [
      ['কাচে কোবাল্ট অক্সাইড', 'cobalt oxide in glass'],
      ['নীল রং আনতে', 'to give a blue colour'],
      ['$\\ce{Co^2+}$ হলুদ-লাল আলো শোষে।', '$\\ce{Co^2+}$ absorbs yellow and red light.'],
    ],
    [
      ['কাচে $\\ce{Cr2O3}$', '$\\ce{Cr2O3}$ in glass'],
      ['সবুজ রং আনতে', 'to give a green colour'],
      ['$\\ce{Cr^3+}$ লাল ও বেগুনি আলো শোষে।', '$\\ce{Cr^3+}$ absorbs red and violet light.'],
    ],
    [
      ['ক্রাফট পদ্ধতিতে $\\ce{Na2S}$', '$\\ce{Na2S}$ in kraft pulping'],
      ['লিগনিন দ্রবীভূত করতে', 'to dissolve lignin'],
      ['এতে সেলুলোজ আঁশ আলাদা হয়।', 'This frees the cellulose fibres.'],
    ],
    [
      ['কাগজে রোজিন', 'rosin in paper'],
      ['কালি ছড়ানো ঠেকাতে', 'to stop ink spreading'],
      ['একে সাইজিং বলে।', 'This is called sizing.'],
    ],
    [
      ['কাঁচা চামড়ার কিউরিংয়ে লবণ', 'salt in curing hides'],
      ['পচন ঠেকাতে', 'to prevent rotting'],
      ['লবণ পানি টেনে নেয়।', 'Salt draws out water.'],
    ],
    [
      ['চামড়ার লাইমিংয়ে $\\ce{Na2S}$', '$\\ce{Na2S}$ in liming hides'],
      ['লোম দূর করতে', 'to remove hair'],
      ['এটি কেরাটিনের ডাইসালফাইড বন্ধন ভাঙে।', 'It breaks the disulfide bonds of keratin.'],
    ],
    [
      ['হেবার পদ্ধতিতে লোহা', 'iron in the Haber process'],
      ['প্রভাবক হিসেবে', 'as a catalyst'],
      ['এর তলে নাইট্রোজেন অণু ভাঙে।', 'Nitrogen splits on its surface.'],
    ],
    [
      ['স্পর্শ পদ্ধতিতে $\\ce{V2O5}$', '$\\ce{V2O5}$ in the contact process'],
      ['প্রভাবক হিসেবে', 'as a catalyst'],
      ['এটি $\\ce{SO2}$-এর জারণ দ্রুত করে।', 'It speeds the oxidation of $\\ce{SO2}$.'],
    ],
    [
      ['ETP-তে ফিটকিরি', 'alum in effluent treatment'],
      ['ভাসমান কণা থিতাতে', 'to settle suspended particles'],
      ['$\\ce{Al^3+}$ কণার চার্জ প্রশমিত করে।', '$\\ce{Al^3+}$ cancels the particles’ charge.'],
    ],
  ],
});

/** Masses are those of the balanced equation. */
const PROCESSES = [
  {
    equation: 'CaCO3 -> CaO + CO2',
    input: 'CaCO3',
    inputMass: 100,
    output: 'CaO',
    outputMass: 56,
    masses: 'Ca = 40, C = 12, O = 16',
  },
  {
    equation: 'N2 + 3H2 -> 2NH3',
    input: 'N2',
    inputMass: 28,
    output: 'NH3',
    outputMass: 34,
    masses: 'N = 14, H = 1',
  },
  {
    equation: 'Fe2O3 + 3CO -> 2Fe + 3CO2',
    input: 'Fe2O3',
    inputMass: 160,
    output: 'Fe',
    outputMass: 112,
    masses: 'Fe = 56, O = 16',
  },
  {
    equation: '2SO2 + O2 -> 2SO3',
    input: 'SO2',
    inputMass: 128,
    output: 'SO3',
    outputMass: 160,
    masses: 'S = 32, O = 16',
  },
];

const plantYield = numeric({
  id: 'chem2-05-plant-yield',
  chapterId,
  difficulty: 'medium',
  pick: (random) => ({
    ...random.oneOf(PROCESSES),
    batches: random.oneOf([1, 2, 3, 4, 5, 10]),
    percent: random.oneOf([25, 40, 60, 75, 80, 90]),
  }),
  answer: ({ outputMass, batches, percent }) => (outputMass * batches * percent) / 100,
  slips: ({ inputMass, outputMass, batches, percent }, mass) => [
    outputMass * batches,
    (inputMass * batches * percent) / 100,
    outputMass * batches - mass,
    mass / 2,
    2 * mass,
    inputMass * batches,
    mass / 4,
  ],
  holds: ({ inputMass, outputMass, batches, percent }, mass) =>
    near((mass / outputMass) * inputMass * (100 / percent), inputMass * batches),
  show: (mass) => `${num(mass)} kg`,
  write: ({ equation, input, inputMass, output, outputMass, masses, batches, percent }, mass) => ({
    text: [
      `$\\ce{${equation}}$\nউৎপাদের হার ${percent}% হলে ${inputMass * batches} kg $\\ce{${input}}$ থেকে কত $\\ce{${output}}$ মেলে? (${masses})`,
      `$\\ce{${equation}}$\nAt a ${percent}% yield, how much $\\ce{${output}}$ comes from ${inputMass * batches} kg of $\\ce{${input}}$? (${masses})`,
    ],
    explanation: [
      `সমীকরণ অনুসারে ${inputMass} kg $\\ce{${input}}$ থেকে ${outputMass} kg $\\ce{${output}}$ হয়; বাস্তবে মেলে তার ${percent}%।`,
      `By the equation ${inputMass} kg of $\\ce{${input}}$ gives ${outputMass} kg of $\\ce{${output}}$; the plant gets ${percent}% of that.`,
    ],
    detail: `$\\frac{${inputMass * batches}}{${inputMass}} \\times ${outputMass} = ${outputMass * batches}$ kg\n$${outputMass * batches} \\times ${percent / 100} = ${num(mass)}$ kg`,
  }),
});

export const templates: Template[] = [material, processAgent, plantYield];
