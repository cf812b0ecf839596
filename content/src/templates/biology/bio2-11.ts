import { frac } from '../kit/numbers';
import { inBoth, type Template } from '../kit/template';
import { numeric } from '../numeric';

/** A genotype is one pair of alleles for each gene, the dominant allele first. */
type Genotype = string[];

const pairsOf = (gene: string): string[] => [
  gene + gene,
  gene + gene.toLowerCase(),
  (gene + gene).toLowerCase(),
];
const isHybrid = (pair: string): boolean => pair[0] !== pair[1];

const gametesOf = (genotype: Genotype): string[] =>
  genotype.reduce(
    (made, pair) => made.flatMap((start) => [...pair].map((allele) => start + allele)),
    [''],
  );

/** How many of the four boxes of a one-gene Punnett square hold `child`. */
const quarters = (mother: string, father: string, child: string): number =>
  gametesOf([mother, father]).filter((pair) => [...pair].sort().join('') === child).length;

const gameteKinds = numeric({
  id: 'bio2-11-gamete-kinds',
  chapterId: 'bio2-11',
  difficulty: 'medium',
  pick(random) {
    const genotype = [...'ABDER']
      .slice(0, random.int(3, 5))
      .map((gene) => random.oneOf(pairsOf(gene)));
    const hybrids = genotype.filter(isHybrid).length;
    return hybrids >= 2 ? { genotype, hybrids } : null;
  },
  answer: ({ hybrids }) => 2 ** hybrids,
  slips: ({ genotype, hybrids }) => [
    2 ** genotype.length,
    2 * hybrids,
    hybrids,
    3 ** hybrids,
    2 * genotype.length,
    2 ** (hybrids - 1),
    2 ** (hybrids + 1),
    1,
    4 ** hybrids,
  ],
  holds: ({ genotype }, kinds) => new Set(gametesOf(genotype)).size === kinds,
  show: (value) => `${value}`,
  write: ({ genotype, hybrids }, answer) => ({
    text: [
      `জিনগুলো স্বাধীনভাবে সঞ্চারিত হলে ${genotype.join('')} জিনোটাইপ থেকে কত ধরনের গ্যামেট হয়?`,
      `With independent assortment, how many kinds of gamete does the genotype ${genotype.join('')} make?`,
    ],
    explanation: [
      'প্রতিটি হেটারোজাইগাস জোড়া দুই ধরনের অ্যালিল দেয়, হোমোজাইগাস জোড়া দেয় এক ধরনের।',
      'Each heterozygous pair offers two kinds of allele, and a homozygous pair only one.',
    ],
    detail: inBoth(
      (say) =>
        `${say(['হেটারোজাইগাস জোড়া', 'Heterozygous pairs'])}: ${genotype.filter(isHybrid).join(', ')}\n$2^{${hybrids}} = ${answer}$`,
    ),
  }),
});

const dihybridCross = numeric({
  id: 'bio2-11-dihybrid-cross',
  chapterId: 'bio2-11',
  difficulty: 'hard',
  pick(random) {
    const genotype = (): Genotype => ['T', 'R'].map((gene) => random.oneOf(pairsOf(gene)));
    const [mother, father, child] = [genotype(), genotype(), genotype()];
    const odds = child.map((pair, gene) => quarters(mother[gene]!, father[gene]!, pair));
    return odds.every((it) => it > 0 && it < 4) ? { mother, father, child, odds } : null;
  },
  // In sixteenths.
  answer: ({ odds }) => odds[0]! * odds[1]!,
  slips: ({ odds }, answer) =>
    [4 * (odds[0]! + odds[1]!), 2 * answer, 1, 3, 9].filter((it) => it < 16),
  holds({ mother, father, child }, sixteenths) {
    const alleles = (text: string): string => [...text].sort().join('');
    const square = gametesOf(mother).flatMap((egg) =>
      gametesOf(father).map((pollen) => alleles(egg + pollen)),
    );
    return square.filter((box) => box === alleles(child.join(''))).length === sixteenths;
  },
  show: (sixteenths) => `$${frac(sixteenths, 16)}$`,
  write({ mother, father, child, odds }, answer) {
    const cross = `${mother.join('')} × ${father.join('')}`;
    const chances = odds.map((it) => frac(it, 4));
    return {
      text: [
        `জিন দুটি স্বাধীনভাবে সঞ্চারিত হলে ${cross} ক্রসে অপত্যের কত অংশের জিনোটাইপ ${child.join('')} হবে?`,
        `With independent assortment, what fraction of the offspring of ${cross} are ${child.join('')}?`,
      ],
      explanation: [
        'জিন দুটি স্বাধীন, তাই প্রতিটির সম্ভাবনা আলাদা বের করে গুণ করতে হয়।',
        'The genes are independent, so find the chance for each and multiply.',
      ],
      detail: [
        ...child.map(
          (pair, gene) => `${mother[gene]} × ${father[gene]} → ${pair}: $${chances[gene]}$`,
        ),
        `$${chances.join(' \\times ')} = ${frac(answer, 16)}$`,
      ].join('\n'),
    };
  },
});

export const zoology11: Template[] = [gameteKinds, dihybridCross];
