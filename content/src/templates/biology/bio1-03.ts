import { facts } from '../kit/facts';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';

const biomolecules = facts({
  id: 'bio1-03-biomolecules',
  chapterId: 'bio1-03',
  difficulty: 'medium',
  ask: ['{term} কী?', '{term} is which of these?'],
  askBack: ['নিচের কোনটি {fact}?', 'Which of these is {fact}?'],
  statement: ['{term} {fact}।', '{term} is {fact}.'],
  rows: [
    [
      ['ফ্রুক্টোজ', 'Fructose'],
      ['একটি কিটোহেক্সোজ', 'a ketohexose'],
      [
        'এর ছয় কার্বনের দ্বিতীয়টিতে কিটো গ্রুপ থাকে।',
        'The second of its six carbons has a keto group.',
      ],
    ],
    [
      ['গ্লুকোজ', 'Glucose'],
      ['একটি অ্যালডোহেক্সোজ', 'an aldohexose'],
      ['এর প্রথম কার্বনে অ্যালডিহাইড গ্রুপ থাকে।', 'Its first carbon has an aldehyde group.'],
    ],
    [
      ['রাইবোজ', 'Ribose'],
      ['একটি অ্যালডোপেন্টোজ', 'an aldopentose'],
      ['পাঁচ কার্বনের এই শর্করা RNA-তে থাকে।', 'This five-carbon sugar is found in RNA.'],
    ],
    [
      ['গ্লিসারালডিহাইড', 'Glyceraldehyde'],
      ['একটি ট্রায়োজ', 'a triose'],
      ['এতে তিনটি কার্বন থাকে।', 'It has three carbons.'],
    ],
    [
      ['ইরিথ্রোজ', 'Erythrose'],
      ['একটি টেট্রোজ', 'a tetrose'],
      ['এতে চারটি কার্বন থাকে।', 'It has four carbons.'],
    ],
    [
      ['ল্যাক্টোজ', 'Lactose'],
      ['একটি ডাইস্যাকারাইড', 'a disaccharide'],
      ['এটি গ্লুকোজ ও গ্যালাক্টোজে গঠিত।', 'It is made of glucose and galactose.'],
    ],
    [
      ['র‍্যাফিনোজ', 'Raffinose'],
      ['একটি ট্রাইস্যাকারাইড', 'a trisaccharide'],
      ['এতে গ্যালাক্টোজ, গ্লুকোজ ও ফ্রুক্টোজ থাকে।', 'It holds galactose, glucose and fructose.'],
    ],
    [
      ['গ্লাইকোজেন', 'Glycogen'],
      ['একটি পলিস্যাকারাইড', 'a polysaccharide'],
      ['প্রাণী এভাবে গ্লুকোজ জমা রাখে।', 'Animals store glucose in this form.'],
    ],
    [
      ['কোলেস্টেরল', 'Cholesterol'],
      ['একটি স্টেরয়েড', 'a steroid'],
      ['এর কাঠামোতে চারটি কার্বন বলয় থাকে।', 'Its skeleton has four carbon rings.'],
    ],
    [
      ['লেসিথিন', 'Lecithin'],
      ['একটি ফসফোলিপিড', 'a phospholipid'],
      ['এটি কোষঝিল্লির উপাদান।', 'It is part of cell membranes.'],
    ],
    [
      ['হিমোগ্লোবিন', 'Haemoglobin'],
      ['একটি ক্রোমোপ্রোটিন', 'a chromoprotein'],
      ['এতে প্রোটিনের সঙ্গে রঙিন হিম যুক্ত।', 'Coloured haem is bound to its protein.'],
    ],
    [
      'NAD',
      ['একটি কো-এনজাইম', 'a coenzyme'],
      ['এটি এনজাইমের হয়ে হাইড্রোজেন বহন করে।', 'It carries hydrogen for enzymes.'],
    ],
  ],
});

const peptideBonds = numeric({
  id: 'bio1-03-peptide-bonds',
  chapterId: 'bio1-03',
  difficulty: 'medium',
  pick: (random) => ({ chains: random.int(2, 4), length: random.int(20, 150) }),
  answer: ({ chains, length }) => chains * (length - 1),
  slips: ({ chains, length }) => [
    chains * length - 1,
    chains * length,
    length - 1,
    chains * (length + 1),
    chains * (length - 2),
    length,
  ],
  // Every bond merges two pieces into one.
  holds: ({ chains, length }, bonds) => chains * length - bonds === chains,
  show: (value) => `${value}`,
  write: ({ chains, length }, answer) => ({
    text: [
      `একটি প্রোটিনে ${chains}টি সরল পলিপেপটাইড শিকল আছে, প্রতিটিতে ${length}টি অ্যামিনো অ্যাসিড। মোট পেপটাইড বন্ধন কয়টি?`,
      `A protein has ${chains} linear polypeptide chains of ${length} amino acids each. How many peptide bonds does it have?`,
    ],
    explanation: [
      'বন্ধন থাকে পাশাপাশি দুটি অ্যামিনো অ্যাসিডের মাঝে, তাই প্রতি শিকলে বন্ধন একটি কম।',
      'Bonds lie between neighbours, so each chain has one bond fewer than it has amino acids.',
    ],
    detail: [
      `প্রতি শিকলে ${length} − 1 = ${length - 1}\nমোট ${chains} × ${length - 1} = ${answer}`,
      `Per chain: ${length} − 1 = ${length - 1}\nIn all: ${chains} × ${length - 1} = ${answer}`,
    ],
  }),
});

export const botany03: Template[] = [biomolecules, peptideBonds];
