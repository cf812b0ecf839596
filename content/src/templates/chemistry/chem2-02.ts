import { calculation } from '../kit/calculation';
import { facts } from '../kit/facts';
import type { Template } from '../kit/template';

const chapterId = 'chem2-02';

const namedReaction = facts({
  id: 'chem2-02-named-reaction',
  chapterId,
  difficulty: 'medium',
  ask: ['{term} বিক্রিয়ায় কী ঘটে?', 'What does the {term} reaction make?'],
  askBack: ['কোন বিক্রিয়ায় {fact} হয়?', 'Which reaction makes {fact}?'],
  statement: ['{term} বিক্রিয়ায় {fact} হয়।', 'The {term} reaction makes {fact}.'],
  rows: [
    [
      ['উর্টজ', 'Wurtz'],
      ['অ্যালকাইল হ্যালাইড থেকে অ্যালকেন', 'an alkane from an alkyl halide'],
      ['শুষ্ক ইথারে Na দুটি অ্যালকাইল মূলক জোড়ে।', 'Sodium in dry ether joins two alkyl groups.'],
    ],
    [
      ['উইলিয়ামসন', 'Williamson'],
      ['অ্যালকোক্সাইড থেকে ইথার', 'an ether from an alkoxide'],
      ['অ্যালকোক্সাইড আয়ন হ্যালাইডকে প্রতিস্থাপন করে।', 'The alkoxide displaces a halide.'],
    ],
    [
      ['ক্লিমেনসেন', 'Clemmensen'],
      ['কিটোন থেকে হাইড্রোকার্বন', 'a hydrocarbon from a ketone'],
      ['বিজারক Zn-Hg ও গাঢ় HCl।', 'Zn-Hg and concentrated HCl reduce it.'],
    ],
    [
      ['রোজেনমুন্ড', 'Rosenmund'],
      ['এসিড ক্লোরাইড থেকে অ্যালডিহাইড', 'an aldehyde from an acid chloride'],
      ['বিষযুক্ত Pd প্রভাবক বিজারণ মাঝপথে থামায়।', 'Poisoned Pd stops the reduction halfway.'],
    ],
    [
      ['হফম্যান ক্ষুদ্রাংশকরণ', 'Hofmann degradation'],
      ['অ্যামাইড থেকে অ্যামিন', 'an amine from an amide'],
      ['$\\ce{Br2}$ ও ক্ষারে একটি কার্বন কমে।', '$\\ce{Br2}$ and alkali remove one carbon.'],
    ],
    [
      ['রাইমার-টাইম্যান', 'Reimer–Tiemann'],
      ['ফেনল থেকে স্যালিস্যালডিহাইড', 'salicylaldehyde from phenol'],
      ['বিকারক $\\ce{CHCl3}$ ও ক্ষার।', 'The reagents are $\\ce{CHCl3}$ and alkali.'],
    ],
    [
      ['কার্বিলঅ্যামিন', 'carbylamine'],
      ['অ্যামিন থেকে আইসোসায়ানাইড', 'an isocyanide from an amine'],
      ['শুধু 1° অ্যামিন এটি দেয়।', 'Only primary amines give it.'],
    ],
    [
      ['স্যান্ডমেয়ার', 'Sandmeyer'],
      ['ডায়াজোনিয়াম লবণ থেকে হ্যালোবেনজিন', 'a halobenzene from a diazonium salt'],
      ['কপার(I) হ্যালাইড লাগে।', 'It uses a copper(I) halide.'],
    ],
    [
      ['ক্যানিজারো', 'Cannizzaro'],
      ['মিথান্যাল থেকে মিথানল ও ফরমেট', 'methanol and formate from methanal'],
      ['α-H না থাকলে গাঢ় ক্ষারে এটি ঘটে।', 'Aldehydes without α-H do this in strong alkali.'],
    ],
    [
      ['অ্যালডল', 'aldol'],
      ['ইথান্যাল থেকে 3-হাইড্রক্সিবিউটান্যাল', '3-hydroxybutanal from ethanal'],
      ['α-H ও লঘু ক্ষার লাগে।', 'It needs an α-H and dilute alkali.'],
    ],
    [
      ['ফ্রিডেল-ক্রাফটস', 'Friedel–Crafts'],
      ['বেনজিন থেকে টলুইন', 'toluene from benzene'],
      [
        '$\\ce{CH3Cl}$ ও অনার্দ্র $\\ce{AlCl3}$ লাগে।',
        'It uses $\\ce{CH3Cl}$ and anhydrous $\\ce{AlCl3}$.',
      ],
    ],
    [
      ['ইটার্ড', 'Étard'],
      ['টলুইন থেকে বেনজালডিহাইড', 'benzaldehyde from toluene'],
      ['জারক ক্রোমাইল ক্লোরাইড।', 'Chromyl chloride is the oxidant.'],
    ],
  ],
});

const compoundClass = facts({
  id: 'chem2-02-compound-class',
  chapterId,
  difficulty: 'easy',
  ask: ['{term} কোন শ্রেণির যৌগ?', 'What class of compound is {term}?'],
  askBack: ['কোনটি {fact}?', 'Which is {fact}?'],
  statement: ['{term} একটি {fact}।', '{term} is {fact}.'],
  rows: [
    [
      '$\\ce{CH3COOC2H5}$',
      ['এস্টার', 'an ester'],
      ['–COO– দুটি কার্বনের মাঝে আছে।', '–COO– lies between two carbons.'],
    ],
    [
      '$\\ce{HCOOCH3}$',
      ['এস্টার', 'an ester'],
      ['এসিডের অম্লীয় H-এর জায়গায় মিথাইল আছে।', 'Methyl replaces the acidic H.'],
    ],
    [
      '$\\ce{C2H5OCH3}$',
      ['ইথার', 'an ether'],
      ['অক্সিজেনের দুই পাশে অ্যালকাইল মূলক।', 'Oxygen joins two alkyl groups.'],
    ],
    [
      '$\\ce{C6H5COCH3}$',
      ['কিটোন', 'a ketone'],
      ['কার্বনিলের দুই পাশেই কার্বন।', 'The carbonyl has carbon on both sides.'],
    ],
    [
      '$\\ce{C6H5CHO}$',
      ['অ্যালডিহাইড', 'an aldehyde'],
      ['কার্বনিল কার্বনে H যুক্ত।', 'The carbonyl carbon carries an H.'],
    ],
    [
      '$\\ce{CH3CONH2}$',
      ['অ্যামাইড', 'an amide'],
      ['নাইট্রোজেন কার্বনিলে যুক্ত।', 'Nitrogen is bonded to a carbonyl.'],
    ],
    [
      '$\\ce{(CH3)3N}$',
      ['অ্যামিন', 'an amine'],
      ['অ্যামোনিয়ার H-এর জায়গায় অ্যালকাইল আছে।', 'Alkyl groups replace the H of ammonia.'],
    ],
    ['$\\ce{CH3CN}$', ['নাইট্রাইল', 'a nitrile'], ['এতে C≡N আছে।', 'It has C≡N.']],
    [
      '$\\ce{C6H5CH2OH}$',
      ['অ্যালকোহল', 'an alcohol'],
      ['–OH বলয়ে নয়, পার্শ্বশিকলে।', 'The –OH is on the side chain, not the ring.'],
    ],
    [
      '$\\ce{CH3COCl}$',
      ['এসিড হ্যালাইড', 'an acid halide'],
      ['হ্যালোজেন কার্বনিলে যুক্ত।', 'The halogen is bonded to a carbonyl.'],
    ],
    [
      '$\\ce{(CH3CO)2O}$',
      ['এসিড অ্যানহাইড্রাইড', 'an acid anhydride'],
      ['একটি অক্সিজেন দুটি অ্যাসাইল মূলক জোড়ে।', 'One oxygen joins two acyl groups.'],
    ],
    [
      '$\\ce{C2H5COOH}$',
      ['কার্বক্সিলিক এসিড', 'a carboxylic acid'],
      ['এতে –COOH আছে।', 'It has –COOH.'],
    ],
  ],
});

const bondCount = calculation({
  id: 'chem2-02-bond-count',
  chapterId,
  difficulty: 'medium',
  pick(random) {
    const [carbons, doubles, triples] = [random.int(4, 12), random.int(0, 2), random.int(0, 2)];
    if (doubles + triples === 0 || carbons < 2 * (doubles + triples)) return null;
    return { carbons, doubles, triples, hydrogens: 2 * carbons + 2 - 2 * doubles - 4 * triples };
  },
  answer: ({ carbons, hydrogens, doubles, triples }) => ({
    sigma: carbons + hydrogens - 1,
    pi: doubles + 2 * triples,
  }),
  slips: ({ doubles, triples }, { sigma, pi }) => [
    { sigma: sigma - doubles - triples, pi: pi + doubles + triples },
    { sigma: sigma + 1, pi },
    { sigma, pi: pi + 1 },
    { sigma: sigma - 1, pi },
  ],
  holds: ({ carbons, hydrogens }, { sigma, pi }) =>
    2 * (sigma + pi) === 4 * carbons + hydrogens && 2 * pi === 2 * carbons + 2 - hydrogens,
  show: ({ sigma, pi }) => `$${sigma}\\sigma,\\ ${pi}\\pi$`,
  write: ({ carbons, hydrogens }, { sigma, pi }) => ({
    text: [
      `মুক্ত শিকল হাইড্রোকার্বন $\\ce{C${carbons}H${hydrogens}}$-এর অণুতে σ ও π বন্ধন কয়টি?`,
      `How many σ and π bonds has the open-chain hydrocarbon $\\ce{C${carbons}H${hydrogens}}$?`,
    ],
    explanation: [
      `মুক্ত শিকলে σ বন্ধন মোট পরমাণুর চেয়ে একটি কম। অ্যালকেনের চেয়ে প্রতি দুটি H কম থাকলে একটি π বন্ধন থাকে।`,
      `An open chain has one σ bond fewer than it has atoms, and one π bond for each two H short of the alkane.`,
    ],
    detail: `$\\sigma = ${carbons} + ${hydrogens} - 1 = ${sigma}$\n$\\pi = \\frac{${2 * carbons + 2} - ${hydrogens}}{2} = ${pi}$`,
  }),
});

export const templates: Template[] = [namedReaction, compoundClass, bondCount];
