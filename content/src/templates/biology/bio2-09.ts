import { calculation } from '../kit/calculation';
import { facts } from '../kit/facts';
import type { Template } from '../kit/template';
import { WHAT_IT_DOES } from './phrasing';

const reproductiveParts = facts({
  id: 'bio2-09-reproductive-parts',
  chapterId: 'bio2-09',
  difficulty: 'medium',
  ...WHAT_IT_DOES,
  rows: [
    [
      ['সার্টলি কোষ', 'A Sertoli cell'],
      ['স্পার্মাটিডকে পুষ্টি দেয়', 'nourishes spermatids'],
      ['এটি সেমিনিফেরাস নালিকায় থাকে।', 'It lies in a seminiferous tubule.'],
    ],
    [
      ['লেডিগ কোষ', 'A Leydig cell'],
      ['টেস্টোস্টেরন ক্ষরণ করে', 'secretes testosterone'],
      ['LH একে উদ্দীপিত করে।', 'LH stimulates it.'],
    ],
    [
      ['এপিডিডাইমিস', 'The epididymis'],
      ['প্যাঁচানো নালিতে শুক্রাণুকে চলনক্ষম করে', 'matures sperm in a coiled duct'],
      [
        'এটি শুক্রাশয়ের গায়ে থেকে শুক্রাণু জমাও রাখে।',
        'It lies against the testis and also stores sperm.',
      ],
    ],
    [
      ['স্ক্রোটাম', 'The scrotum'],
      ['শুক্রাশয়কে ঠান্ডা রাখে', 'keeps the testes cool'],
      ['শুক্রাণু তৈরিতে দেহের চেয়ে কম তাপ লাগে।', 'Sperm form best below body temperature.'],
    ],
    [
      ['সেমিনাল ভেসিকল', 'A seminal vesicle'],
      ['বীর্যে ফ্রুক্টোজ যোগ করে', 'adds fructose to semen'],
      ['ফ্রুক্টোজ শুক্রাণুর জ্বালানি।', 'Fructose fuels the sperm.'],
    ],
    [
      ['অ্যাক্রোসোম', 'The acrosome'],
      ['ডিম্বাণুর আবরণ গলায়', 'digests the egg’s coats'],
      ['এতে হায়ালুরোনিডেজ থাকে।', 'It holds hyaluronidase.'],
    ],
    [
      ['ফিমব্রি', 'A fimbria'],
      ['ডিম্বাণুকে ডিম্বনালিতে টেনে নেয়', 'sweeps the egg into the oviduct'],
      ['এটি আঙুলের মতো প্রবর্ধক।', 'It is a finger-like fringe.'],
    ],
    [
      ['জোনা পেলুসিডা', 'The zona pellucida'],
      ['একাধিক শুক্রাণুর প্রবেশ ঠেকায়', 'blocks extra sperm'],
      ['নিষেকের পরপরই এটি শক্ত হয়।', 'It hardens just after fertilisation.'],
    ],
    [
      ['মায়োমেট্রিয়াম', 'The myometrium'],
      ['প্রসবের সময় সংকুচিত হয়ে চাপ দেয়', 'contracts to push the baby out'],
      ['এটি জরায়ুর পেশিস্তর।', 'It is the muscle layer of the uterus.'],
    ],
    [
      ['এন্ডোমেট্রিয়াম', 'The endometrium'],
      ['রজঃস্রাবে খসে পড়ে', 'is shed in menstruation'],
      ['এটি জরায়ুর ভেতরের আস্তরণ।', 'It is the inner lining of the uterus.'],
    ],
    [
      ['অ্যামনিয়ন', 'The amnion'],
      ['ভ্রূণকে তরলের থলিতে রাখে', 'keeps the embryo in a sac of fluid'],
      ['তরলটি ঝাঁকুনি থেকে বাঁচায়।', 'The fluid cushions it from shocks.'],
    ],
    [
      ['নাভিরজ্জু', 'The umbilical cord'],
      ['ভ্রূণকে অমরার সঙ্গে যুক্ত করে', 'links the fetus to the placenta'],
      ['এতে দুটি ধমনি ও একটি শিরা থাকে।', 'It has two arteries and one vein.'],
    ],
  ],
});

const gameteCount = calculation({
  id: 'bio2-09-gamete-count',
  chapterId: 'bio2-09',
  difficulty: 'medium',
  pick: (random) => ({
    primary: random.oneOf([true, false]),
    male: 5 * random.int(2, 20),
    female: 5 * random.int(1, 8),
  }),
  answer: ({ primary, male, female }) => [(primary ? 4 : 2) * male, female],
  slips: ({ primary, male, female }, [sperm]) => [
    [(primary ? 2 : 4) * male, female],
    [sperm!, (primary ? 4 : 2) * female],
    [(primary ? 2 : 4) * male, (primary ? 2 : 4) * female],
    [male, female],
  ],
  holds({ primary, male, female }, [sperm, eggs]) {
    // Each division doubles the cells, but an oocyte loses one of each pair as a polar body.
    let [spermLine, eggLine] = [male, female];
    for (let left = primary ? 2 : 1; left > 0; left--)
      [spermLine, eggLine] = [spermLine * 2, eggLine * 2 - female];
    return sperm === spermLine && eggs === eggLine;
  },
  show: (counts) => counts.join(', '),
  write({ primary, male, female }, [sperm]) {
    const [bn, en] = primary ? ['প্রাইমারি', 'primary'] : ['সেকেন্ডারি', 'secondary'];
    const each = primary ? 4 : 2;
    return {
      text: [
        `${male}টি ${bn} স্পার্মাটোসাইট ও ${female}টি ${bn} ঊওসাইট থেকে যথাক্রমে সর্বোচ্চ কয়টি শুক্রাণু ও ডিম্বাণু হয়?`,
        `At most how many sperm and eggs, in that order, come from ${male} ${en} spermatocytes and ${female} ${en} oocytes?`,
      ],
      explanation: [
        `একটি ${bn} স্পার্মাটোসাইট থেকে ${each}টি শুক্রাণু হয়। ঊওসাইট থেকে ডিম্বাণু হয় একটিই, বাকি কোষ পোলার বডি।`,
        `A ${en} spermatocyte gives ${each} sperm. An oocyte gives just one egg; the rest become polar bodies.`,
      ],
      detail: [
        `শুক্রাণু: ${male} × ${each} = ${sperm}\nডিম্বাণু: ${female} × 1 = ${female}`,
        `Sperm: ${male} × ${each} = ${sperm}\nEggs: ${female} × 1 = ${female}`,
      ],
    };
  },
});

export const zoology09: Template[] = [reproductiveParts, gameteCount];
