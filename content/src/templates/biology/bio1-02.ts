import { facts } from '../kit/facts';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';
import { WHAT_IT_IS } from './phrasing';

const meiosisEvents = facts({
  id: 'bio1-02-meiosis-events',
  chapterId: 'bio1-02',
  difficulty: 'medium',
  ...WHAT_IT_IS,
  rows: [
    [
      ['সিন্যাপসিস', 'Synapsis'],
      ['হোমোলোগাস ক্রোমোসোমের জোড় বাঁধা', 'the pairing of homologues'],
      ['এটি জাইগোটিনে ঘটে।', 'It happens in zygotene.'],
    ],
    [
      ['ক্রসিং ওভার', 'Crossing over'],
      ['নন-সিস্টার ক্রোমাটিডের অংশ বিনিময়', 'an exchange between non-sister chromatids'],
      ['এটি প্যাকাইটিনে ঘটে।', 'It happens in pachytene.'],
    ],
    [
      ['কায়াজমা', 'A chiasma'],
      ['দুই ক্রোমাটিডের X আকৃতির সংযোগস্থল', 'an X-shaped crossing of chromatids'],
      ['ডিপ্লোটিনে এটি স্পষ্ট দেখা যায়।', 'It shows clearly in diplotene.'],
    ],
    [
      ['প্রান্তীয়করণ', 'Terminalisation'],
      ['কায়াজমার প্রান্তের দিকে সরে যাওয়া', 'the sliding of chiasmata to the ends'],
      ['হোমোলোগাস জোড়ের বিকর্ষণে এটি ঘটে।', 'It follows as the homologues move apart.'],
    ],
    [
      ['ক্যারিওকাইনেসিস', 'Karyokinesis'],
      ['নিউক্লিয়াসের বিভাজন', 'the division of the nucleus'],
      ['ক্যারিওন মানে নিউক্লিয়াস।', 'Karyon means nucleus.'],
    ],
    [
      ['সাইটোকাইনেসিস', 'Cytokinesis'],
      ['সাইটোপ্লাজমের বিভাজন', 'the division of the cytoplasm'],
      ['কোষপ্লেট বা খাঁজ দিয়ে এটি ঘটে।', 'A cell plate or furrow brings it about.'],
    ],
    [
      ['ইন্টারকাইনেসিস', 'Interkinesis'],
      ['মায়োসিস-I ও II-এর মাঝের বিরতি', 'the pause between meiosis I and II'],
      ['এ সময় DNA অনুলিপন হয় না।', 'No DNA is replicated in it.'],
    ],
    [
      ['কাইনেটোকোর', 'A kinetochore'],
      ['ক্রোমোসোমে স্পিন্ডল তন্তু আটকানোর স্থান', 'a chromosome’s anchor for spindle fibres'],
      ['এটি সেন্ট্রোমিয়ারের ওপরের প্রোটিন চাকতি।', 'It is a protein disc on the centromere.'],
    ],
    [
      ['লেপ্টোটিন', 'Leptotene'],
      ['প্রোফেজ-I-এর প্রথম উপপর্যায়', 'the first substage of prophase I'],
      ['ক্রোমোসোম তখন সরু সুতার মতো।', 'The chromosomes are then thin threads.'],
    ],
    [
      ['ডায়াকাইনেসিস', 'Diakinesis'],
      ['প্রোফেজ-I-এর শেষ উপপর্যায়', 'the last substage of prophase I'],
      ['এর শেষে নিউক্লিয়ার আবরণী লোপ পায়।', 'The nuclear envelope goes at its end.'],
    ],
    [
      ['অ্যাপোপটোসিস', 'Apoptosis'],
      ['জিন-নিয়ন্ত্রিত কোষমৃত্যু', 'programmed cell death'],
      ['এভাবে দেহ অদরকারি কোষ সরায়।', 'It removes cells that the body does not need.'],
    ],
    [
      ['মেটাকাইনেসিস', 'Metakinesis'],
      ['বিষুবীয় তলে ক্রোমোসোমের বিন্যাস', 'the lining up of chromosomes at the equator'],
      ['স্পিন্ডল তন্তুর টানে এটি ঘটে।', 'The pull of spindle fibres causes it.'],
    ],
  ],
});

const mitosisCount = numeric({
  id: 'bio1-02-mitosis-count',
  chapterId: 'bio1-02',
  difficulty: 'medium',
  pick: (random) => ({ cells: random.int(2, 25), rounds: random.int(3, 7) }),
  answer: ({ cells, rounds }) => cells * 2 ** rounds,
  slips: ({ cells, rounds }, answer) => [
    2 * cells * rounds,
    answer / 2,
    answer * 2,
    answer - cells,
    answer + cells,
    2 * answer - cells,
  ],
  holds({ cells, rounds }, value) {
    let left = value;
    for (let round = 0; round < rounds; round++) left /= 2;
    return left === cells;
  },
  show: (value) => `${value}`,
  write: ({ cells, rounds }, answer) => ({
    text: [
      `${cells}টি ভাজক কোষ দিয়ে শুরু করে পরপর ${rounds} দফা মাইটোসিস হলো। প্রতি দফায় সব কোষ বিভাজিত হলে শেষে মোট কোষ কয়টি?`,
      `${cells} meristem cells go through ${rounds} rounds of mitosis, with every cell dividing in each round. How many cells result?`,
    ],
    explanation: [
      'প্রতি দফায় কোষসংখ্যা দ্বিগুণ হয়, তাই n দফায় $2^n$ গুণ।',
      'Each round doubles the cells, so n rounds multiply them by $2^n$.',
    ],
    detail: `$2^{${rounds}} = ${2 ** rounds}$\n${cells} × ${2 ** rounds} = ${answer}`,
  }),
});

export const botany02: Template[] = [meiosisEvents, mitosisCount];
