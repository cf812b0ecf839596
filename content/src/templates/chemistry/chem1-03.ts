import { calculation } from '../kit/calculation';
import { facts } from '../kit/facts';
import type { Template } from '../kit/template';

const chapterId = 'chem1-03';

const shape = facts({
  id: 'chem1-03-shape',
  chapterId,
  difficulty: 'medium',
  ask: ['{term}-এর আকৃতি কেমন?', 'What is the shape of {term}?'],
  askBack: ['কোনটির আকৃতি {fact}?', 'Which is {fact} in shape?'],
  statement: ['{term}-এর আকৃতি {fact}।', '{term} is {fact}.'],
  rows: [
    [
      '$\\ce{CO2}$',
      ['সরলরৈখিক', 'linear'],
      ['কেন্দ্রে 2টি σ বন্ধন, মুক্তজোড় নেই।', 'The centre has 2 σ bonds and no lone pair.'],
    ],
    [
      '$\\ce{XeF2}$',
      ['সরলরৈখিক', 'linear'],
      ['3টি মুক্তজোড় নিরক্ষীয় তলে থাকে।', 'Its 3 lone pairs lie in the equatorial plane.'],
    ],
    [
      '$\\ce{BF3}$',
      ['সমতলীয় ত্রিভুজাকার', 'trigonal planar'],
      ['3টি বন্ধনজোড়, মুক্তজোড় নেই।', 'It has 3 bond pairs and no lone pair.'],
    ],
    [
      '$\\ce{SO3}$',
      ['সমতলীয় ত্রিভুজাকার', 'trigonal planar'],
      ['কেন্দ্রে 3টি σ বন্ধন, মুক্তজোড় নেই।', 'The centre has 3 σ bonds and no lone pair.'],
    ],
    [
      '$\\ce{NH4+}$',
      ['চতুস্তলকীয়', 'tetrahedral'],
      ['4টি বন্ধনজোড়, মুক্তজোড় নেই।', 'It has 4 bond pairs and no lone pair.'],
    ],
    [
      '$\\ce{SiCl4}$',
      ['চতুস্তলকীয়', 'tetrahedral'],
      ['4টি বন্ধনজোড়, মুক্তজোড় নেই।', 'It has 4 bond pairs and no lone pair.'],
    ],
    [
      '$\\ce{PCl3}$',
      ['ত্রিকোণাকার পিরামিডীয়', 'trigonal pyramidal'],
      ['3টি বন্ধনজোড় ও 1টি মুক্তজোড়।', 'It has 3 bond pairs and 1 lone pair.'],
    ],
    [
      '$\\ce{H3O+}$',
      ['ত্রিকোণাকার পিরামিডীয়', 'trigonal pyramidal'],
      ['3টি বন্ধনজোড় ও 1টি মুক্তজোড়।', 'It has 3 bond pairs and 1 lone pair.'],
    ],
    [
      '$\\ce{H2S}$',
      ['কৌণিক', 'bent'],
      ['2টি বন্ধনজোড় ও 2টি মুক্তজোড়।', 'It has 2 bond pairs and 2 lone pairs.'],
    ],
    [
      '$\\ce{PF5}$',
      ['ত্রিকোণাকার দ্বিপিরামিডীয়', 'trigonal bipyramidal'],
      ['5টি বন্ধনজোড়, মুক্তজোড় নেই।', 'It has 5 bond pairs and no lone pair.'],
    ],
    [
      '$\\ce{SF6}$',
      ['অষ্টতলকীয়', 'octahedral'],
      ['6টি বন্ধনজোড়, মুক্তজোড় নেই।', 'It has 6 bond pairs and no lone pair.'],
    ],
    [
      '$\\ce{XeF4}$',
      ['সমতলীয় বর্গাকার', 'square planar'],
      ['2টি মুক্তজোড় তলের দুই পাশে থাকে।', 'Its 2 lone pairs lie on opposite sides of the plane.'],
    ],
    [
      '$\\ce{ClF3}$',
      ['T অক্ষরের মতো', 'T-shaped'],
      ['3টি বন্ধনজোড় ও 2টি মুক্তজোড়।', 'It has 3 bond pairs and 2 lone pairs.'],
    ],
  ],
});

const hybridisation = facts({
  id: 'chem1-03-hybridisation',
  chapterId,
  difficulty: 'medium',
  ask: [
    '{term}-এ কেন্দ্রীয় পরমাণুর সংকরণ কোনটি?',
    'What is the hybridisation of the central atom in {term}?',
  ],
  askBack: [
    'কোনটির কেন্দ্রীয় পরমাণু {fact} সংকরিত?',
    'In which is the central atom {fact} hybridised?',
  ],
  statement: [
    '{term}-এর কেন্দ্রীয় পরমাণু {fact} সংকরিত।',
    'The central atom of {term} is {fact} hybridised.',
  ],
  rows: [
    ['$\\ce{HCN}$', '$sp$', ['σ বন্ধন 2, মুক্তজোড় 0।', 'σ bonds 2, lone pairs 0.']],
    ['$\\ce{CS2}$', '$sp$', ['σ বন্ধন 2, মুক্তজোড় 0।', 'σ bonds 2, lone pairs 0.']],
    ['$\\ce{BCl3}$', '$sp^2$', ['σ বন্ধন 3, মুক্তজোড় 0।', 'σ bonds 3, lone pairs 0.']],
    ['$\\ce{SO2}$', '$sp^2$', ['σ বন্ধন 2, মুক্তজোড় 1।', 'σ bonds 2, lone pairs 1.']],
    ['$\\ce{NO3-}$', '$sp^2$', ['σ বন্ধন 3, মুক্তজোড় 0।', 'σ bonds 3, lone pairs 0.']],
    ['$\\ce{NH3}$', '$sp^3$', ['σ বন্ধন 3, মুক্তজোড় 1।', 'σ bonds 3, lone pairs 1.']],
    ['$\\ce{H2O}$', '$sp^3$', ['σ বন্ধন 2, মুক্তজোড় 2।', 'σ bonds 2, lone pairs 2.']],
    ['$\\ce{BF4-}$', '$sp^3$', ['σ বন্ধন 4, মুক্তজোড় 0।', 'σ bonds 4, lone pairs 0.']],
    ['$\\ce{PCl5}$', '$sp^3d$', ['σ বন্ধন 5, মুক্তজোড় 0।', 'σ bonds 5, lone pairs 0.']],
    ['$\\ce{SF4}$', '$sp^3d$', ['σ বন্ধন 4, মুক্তজোড় 1।', 'σ bonds 4, lone pairs 1.']],
    ['$\\ce{BrF5}$', '$sp^3d^2$', ['σ বন্ধন 5, মুক্তজোড় 1।', 'σ bonds 5, lone pairs 1.']],
    ['$\\ce{PF6-}$', '$sp^3d^2$', ['σ বন্ধন 6, মুক্তজোড় 0।', 'σ bonds 6, lone pairs 0.']],
    ['$\\ce{IF7}$', '$sp^3d^3$', ['σ বন্ধন 7, মুক্তজোড় 0।', 'σ bonds 7, lone pairs 0.']],
  ],
});

const NOBLE_GASES = [2, 10, 18, 36, 54];

const tablePosition = calculation({
  id: 'chem1-03-table-position',
  chapterId,
  difficulty: 'easy',
  pick: (random) => ({ protons: random.int(11, 53) }),
  answer({ protons }) {
    const period = NOBLE_GASES.findIndex((gas) => gas >= protons) + 1;
    const outer = protons - NOBLE_GASES[period - 2]!;
    return { period, group: period === 3 && outer > 2 ? outer + 10 : outer };
  },
  slips: (_, { period, group }) => {
    const other = group > 12 ? group - 10 : group + 2;
    return [
      { period, group: other },
      { period: period - 1, group },
      { period: period - 1, group: other },
    ];
  },
  holds: ({ protons }, { period, group }) =>
    period === 3 && group > 2 && group < 13
      ? false
      : protons ===
        (group > 2 ? NOBLE_GASES[period - 1]! - (18 - group) : NOBLE_GASES[period - 2]! + group),
  show: ({ period, group }) => [
    `পর্যায় ${period}, গ্রুপ ${group}`,
    `Period ${period}, group ${group}`,
  ],
  write({ protons }, { period, group }) {
    const core = NOBLE_GASES[period - 2]!;
    return {
      text: [
        `${protons} পারমাণবিক সংখ্যার মৌলটি পর্যায় সারণির কোথায় থাকে?`,
        `Where in the periodic table is the element of atomic number ${protons}?`,
      ],
      explanation: [
        `আগের নিষ্ক্রিয় গ্যাস থেকে গুনলেই অবস্থান মেলে। তৃতীয় পর্যায়ে গ্রুপ 3 থেকে 12 ফাঁকা।`,
        `Count on from the previous noble gas. Period 3 has nothing in groups 3 to 12.`,
      ],
      detail: [
        `পর্যায় ${period - 1} শেষ হয় Z = ${core}-এ।\n${protons} − ${core} = ${protons - core}\nপর্যায় ${period}-এর ${protons - core} নম্বর মৌলটি গ্রুপ ${group}-এ।`,
        `Period ${period - 1} ends at Z = ${core}.\n${protons} − ${core} = ${protons - core}\nElement ${protons - core} of period ${period} is in group ${group}.`,
      ],
    };
  },
});

export const templates: Template[] = [shape, hybridisation, tablePosition];
