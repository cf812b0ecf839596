import { facts } from '../kit/facts';
import { near, num } from '../kit/numbers';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';
import { WHAT_IT_DOES } from './phrasing';

const secretions = facts({
  id: 'bio2-03-secretions',
  chapterId: 'bio2-03',
  difficulty: 'medium',
  ...WHAT_IT_DOES,
  rows: [
    [
      ['টায়ালিন', 'Ptyalin'],
      ['শ্বেতসার ভেঙে মল্টোজ বানায়', 'breaks starch into maltose'],
      ['এটি লালার অ্যামাইলেজ।', 'It is the amylase of saliva.'],
    ],
    [
      ['পেপসিন', 'Pepsin'],
      ['অম্লীয় মাধ্যমে আমিষ ভাঙে', 'digests protein in acid'],
      ['HCl একে সক্রিয় করে।', 'HCl activates it.'],
    ],
    [
      ['লাইপেজ', 'Lipase'],
      ['চর্বি থেকে ফ্যাটি অ্যাসিড মুক্ত করে', 'frees fatty acids from fat'],
      ['এটি এস্টার বন্ধন ভাঙে।', 'It breaks ester bonds.'],
    ],
    [
      ['ল্যাক্টেজ', 'Lactase'],
      ['দুধের শর্করা ভাঙে', 'splits milk sugar'],
      ['এতে গ্লুকোজ ও গ্যালাক্টোজ হয়।', 'This gives glucose and galactose.'],
    ],
    [
      ['সুক্রেজ', 'Sucrase'],
      ['আখের চিনি ভাঙে', 'splits cane sugar'],
      ['এতে গ্লুকোজ ও ফ্রুক্টোজ হয়।', 'This gives glucose and fructose.'],
    ],
    [
      ['এন্টেরোকাইনেজ', 'Enterokinase'],
      ['ট্রিপসিনোজেনকে সক্রিয় করে', 'activates trypsinogen'],
      ['তাই ট্রিপসিন অন্ত্রে এসে তবেই কাজ শুরু করে।', 'So trypsin starts work only in the intestine.'],
    ],
    [
      ['নিউক্লিয়েজ', 'Nuclease'],
      ['DNA ও RNA ভাঙে', 'digests DNA and RNA'],
      ['এতে নিউক্লিওটাইড হয়।', 'This gives nucleotides.'],
    ],
    [
      ['গ্যাস্ট্রিন', 'Gastrin'],
      ['পাকস্থলীর অম্ল ক্ষরণ বাড়ায়', 'raises stomach acid secretion'],
      ['এই হরমোন পাকস্থলীর G কোষ থেকে আসে।', 'This hormone comes from the stomach’s G cells.'],
    ],
    [
      ['সিক্রেটিন', 'Secretin'],
      ['অগ্ন্যাশয় থেকে বাইকার্বনেট ক্ষরণ করায়', 'makes the pancreas release bicarbonate'],
      ['ডিওডেনামে অম্ল এলে এটি ক্ষরিত হয়।', 'Acid in the duodenum triggers it.'],
    ],
    [
      ['পিত্তলবণ', 'Bile salt'],
      ['চর্বিকে অবদ্রবে পরিণত করে', 'emulsifies fat'],
      ['এতে এনজাইমের কাজের তল বাড়ে।', 'This gives enzymes more surface.'],
    ],
    [
      ['মিউসিন', 'Mucin'],
      ['খাদ্যকে পিচ্ছিল করে', 'makes food slippery'],
      ['এতে গিলতে সুবিধা হয়।', 'This eases swallowing.'],
    ],
    [
      ['লাইসোজাইম', 'Lysozyme'],
      ['ব্যাকটেরিয়ার প্রাচীর ভাঙে', 'breaks bacterial walls'],
      ['এটি লালায় থেকে মুখকে রক্ষা করে।', 'In saliva it protects the mouth.'],
    ],
  ],
});

const bodyMassIndex = numeric({
  id: 'bio2-03-body-mass-index',
  chapterId: 'bio2-03',
  difficulty: 'medium',
  pick(random) {
    const height = random.oneOf([140, 150, 160, 170, 180]);
    const mass = (random.int(16, 38) * height ** 2) / 10000;
    return mass >= 36 && mass <= 115 ? { height, mass } : null;
  },
  answer: ({ height, mass }) => Math.round(mass / (height / 100) ** 2),
  slips: ({ height, mass }, answer) =>
    [
      (100 * mass) / height,
      (50 * mass) / height,
      answer / 2,
      (10000 * answer) / height ** 2,
      answer + 5,
      2 * answer,
      answer - 5,
    ].map(Math.round),
  holds: ({ height, mass }, value) => near((value * height * height) / 10000, mass),
  show: (value) => `${value} kg/m²`,
  write({ height, mass }, answer) {
    const metres = height / 100;
    return {
      text: [
        `একজনের উচ্চতা ${height} cm এবং ভর ${mass} kg। তাঁর BMI কত?`,
        `A person is ${height} cm tall with a mass of ${mass} kg. What is the BMI?`,
      ],
      explanation: [
        'ভরকে (kg) উচ্চতার (m) বর্গ দিয়ে ভাগ করলে BMI পাওয়া যায়।',
        'BMI is mass in kg divided by the square of height in metres.',
      ],
      detail: `${height} cm = ${metres} m\n${metres}² = ${num(metres ** 2)}\nBMI = ${mass} ÷ ${num(metres ** 2)} = ${answer}`,
    };
  },
});

export const zoology03: Template[] = [secretions, bodyMassIndex];
