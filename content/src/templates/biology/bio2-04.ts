import { facts } from '../kit/facts';
import { near, num } from '../kit/numbers';
import { inBoth, type Template } from '../kit/template';
import { numeric } from '../numeric';
import { WHAT_IT_DOES } from './phrasing';

const bloodParts = facts({
  id: 'bio2-04-blood-parts',
  chapterId: 'bio2-04',
  difficulty: 'easy',
  ...WHAT_IT_DOES,
  rows: [
    [
      ['লোহিত কণিকা', 'A red cell'],
      ['অক্সিজেন বহন করে', 'carries oxygen'],
      ['এটি হিমোগ্লোবিনে ভরা।', 'It is packed with haemoglobin.'],
    ],
    [
      ['নিউট্রোফিল', 'A neutrophil'],
      ['ব্যাকটেরিয়া গিলে ফেলে', 'engulfs bacteria'],
      ['শ্বেত কণিকার মধ্যে এরাই সংখ্যায় বেশি।', 'It is the commonest white cell.'],
    ],
    [
      ['বেসোফিল', 'A basophil'],
      ['হেপারিন ক্ষরণ করে', 'secretes heparin'],
      ['এর দানায় হিস্টামিনও থাকে।', 'Its granules hold histamine too.'],
    ],
    [
      ['B লিম্ফোসাইট', 'A B lymphocyte'],
      ['প্লাজমা কোষে পরিণত হয়', 'turns into a plasma cell'],
      ['প্লাজমা কোষ অ্যান্টিবডি বানায়।', 'Plasma cells make antibodies.'],
    ],
    [
      ['অণুচক্রিকা', 'A platelet'],
      ['ক্ষতস্থানে জড়ো হয়ে ছিপি গড়ে', 'clumps to plug a wound'],
      ['এটি মেগাক্যারিওসাইটের খণ্ড।', 'It is a fragment of a megakaryocyte.'],
    ],
    [
      ['অ্যালবুমিন', 'Albumin'],
      ['রক্তরসের অভিস্রবণিক চাপ ধরে রাখে', 'keeps up the osmotic pressure of plasma'],
      ['এটি কমলে শরীরে পানি জমে।', 'When it is low, tissues swell.'],
    ],
    [
      ['থ্রম্বিন', 'Thrombin'],
      ['ফাইব্রিনোজেনকে ফাইব্রিন বানায়', 'turns fibrinogen into fibrin'],
      ['ফাইব্রিনের জালে কণিকা আটকে যায়।', 'Blood cells are trapped in the fibrin mesh.'],
    ],
    [
      ['প্লাজমিন', 'Plasmin'],
      ['জমাট রক্ত গলায়', 'dissolves clots'],
      ['এটি ফাইব্রিন ভাঙে।', 'It breaks down fibrin.'],
    ],
    [
      ['এরিথ্রোপোয়েটিন', 'Erythropoietin'],
      ['লোহিত কণিকা উৎপাদন বাড়ায়', 'raises red cell production'],
      ['অক্সিজেন কমলে বৃক্ক এটি ক্ষরণ করে।', 'The kidney secretes it when oxygen is low.'],
    ],
    [
      ['ট্রান্সফেরিন', 'Transferrin'],
      ['রক্তরসে লোহা বহন করে', 'carries iron in plasma'],
      ['এটি অস্থিমজ্জায় লোহা পৌঁছে দেয়।', 'It delivers iron to the marrow.'],
    ],
    [
      ['কর্ডি টেন্ডিনি', 'A tendinous cord'],
      ['কপাটিকার উল্টে যাওয়া ঠেকায়', 'stops a valve turning inside out'],
      ['এটি কপাটিকাকে প্যাপিলারি পেশিতে বাঁধে।', 'It ties the valve to a papillary muscle.'],
    ],
    [
      ['পেরিকার্ডিয়াল তরল', 'Pericardial fluid'],
      ['হৃৎপিণ্ডের ঘর্ষণ কমায়', 'reduces friction round the heart'],
      ['এটি আবরণীর দুই স্তরের মাঝে থাকে।', 'It lies between the two layers of the covering.'],
    ],
  ],
});

const cardiacOutput = numeric({
  id: 'bio2-04-cardiac-output',
  chapterId: 'bio2-04',
  difficulty: 'hard',
  pick: (random) => ({
    rate: random.oneOf([60, 70, 75, 80, 90, 100]),
    stroke: 10 * random.int(6, 9),
    left: 5 * random.int(8, 12),
  }),
  answer: ({ rate, stroke }) => (rate * stroke) / 1000,
  slips: ({ rate, stroke, left }) =>
    [stroke + left, left, 2 * stroke, stroke + 2 * left, stroke / 2, stroke - left].map(
      (volume) => (rate * volume) / 1000,
    ),
  holds: ({ rate, stroke, left }, litres) => near(stroke + left - (1000 * litres) / rate, left),
  show: (value) => `${num(value)} L/min`,
  write: ({ rate, stroke, left }, answer) => ({
    text: [
      `বাম নিলয়ে সংকোচনের আগে ${stroke + left} mL ও পরে ${left} mL রক্ত থাকে। হৃৎস্পন্দন মিনিটে ${rate} বার হলে কার্ডিয়াক আউটপুট কত?`,
      `The left ventricle holds ${stroke + left} mL before it contracts and ${left} mL after. At ${rate} beats a minute, what is the cardiac output?`,
    ],
    explanation: [
      'কার্ডিয়াক আউটপুট হলো এক স্পন্দনে বের হওয়া রক্ত (স্ট্রোক ভলিউম) ও স্পন্দনহারের গুণফল।',
      'Cardiac output is the blood ejected in one beat, the stroke volume, times the heart rate.',
    ],
    detail: inBoth(
      (say) =>
        `${say(['স্ট্রোক ভলিউম', 'Stroke volume'])} = ${stroke + left} − ${left} = ${stroke} mL\n${stroke} × ${rate} = ${stroke * rate} mL/min = ${num(answer)} L/min`,
    ),
  }),
});

export const zoology04: Template[] = [bloodParts, cardiacOutput];
