import { facts } from '../kit/facts';
import { near, num } from '../kit/numbers';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';

const chapterId = 'chem1-01';

const apparatus = facts({
  id: 'chem1-01-apparatus',
  chapterId,
  difficulty: 'easy',
  ask: ['ল্যাবরেটরিতে {term} কোন কাজে লাগে?', 'What is the {term} used for in the laboratory?'],
  askBack: ['কোনটির প্রধান কাজ {fact}?', 'Which is chiefly used for {fact}?'],
  statement: ['{term}: প্রধান কাজ {fact}।', 'The {term} is chiefly used for {fact}.'],
  rows: [
    [
      ['ব্যুরেট', 'burette'],
      ['মেপে ফোঁটায় ফোঁটায় টাইট্র্যান্ট ঢালা', 'adding measured titrant dropwise'],
      ['স্টপকক প্রবাহ নিয়ন্ত্রণ করে।', 'Its stopcock controls the flow.'],
    ],
    [
      ['আয়তনমিতিক ফ্লাস্ক', 'volumetric flask'],
      ['প্রমাণ দ্রবণ তৈরি', 'making a standard solution'],
      ['সরু গলার দাগ একটি নির্দিষ্ট আয়তন বোঝায়।', 'The mark on its neck fixes one exact volume.'],
    ],
    [
      ['ডেসিকেটর', 'desiccator'],
      ['নমুনা শুষ্ক রাখা', 'keeping a sample dry'],
      ['ভেতরের নিরুদক জলীয় বাষ্প শোষে।', 'A drying agent inside absorbs moisture.'],
    ],
    [
      ['লিবিগ শীতক', 'Liebig condenser'],
      ['বাষ্পকে তরল করা', 'turning vapour to liquid'],
      ['বাইরের নলে ঠান্ডা পানি চলে।', 'Cold water runs through its jacket.'],
    ],
    [
      ['পৃথকীকরণ ফানেল', 'separating funnel'],
      ['অমিশ্রণীয় তরল আলাদা করা', 'parting immiscible liquids'],
      ['ভারী স্তর আগে নিচ দিয়ে বের হয়।', 'The denser layer is run off first.'],
    ],
    [
      ['ফিউম হুড', 'fume hood'],
      ['বিষাক্ত গ্যাস বের করে দেওয়া', 'venting toxic gases'],
      ['এর পাখা বাতাস বাইরে টেনে নেয়।', 'Its fan draws air away from the user.'],
    ],
    [
      ['পল-বুঙ্গি ব্যালেন্স', 'Paul Bunge balance'],
      ['সূক্ষ্মভাবে ভর মাপা', 'weighing precisely'],
      ['রাইডার দিয়ে মিলিগ্রামের ভগ্নাংশও মাপা যায়।', 'A rider measures fractions of a milligram.'],
    ],
    [
      ['ওয়াটার বাথ', 'water bath'],
      ['মৃদু ও সুষম তাপ দেওয়া', 'gentle, even heating'],
      ['পানির তাপমাত্রা 100 °C ছাড়ায় না।', 'The water does not pass 100 °C.'],
    ],
    [
      ['ক্রুসিবল', 'crucible'],
      ['কঠিন নমুনা ভস্ম করা', 'ashing a solid sample'],
      ['চীনামাটি উচ্চ তাপ সইতে পারে।', 'Porcelain withstands high heat.'],
    ],
    [
      ['মর্টার-পেসল', 'mortar and pestle'],
      ['কঠিন পদার্থ গুঁড়া করা', 'grinding solids'],
      ['গুঁড়া দ্রুত দ্রবীভূত হয়।', 'A powder dissolves faster.'],
    ],
    [
      ['সেন্ট্রিফিউজ', 'centrifuge'],
      ['অধঃক্ষেপ দ্রুত থিতানো', 'settling a precipitate fast'],
      ['ঘূর্ণনে ভারী কণা নলের তলায় জমে।', 'Spinning drives dense particles to the bottom.'],
    ],
    [
      ['ক্যালরিমিটার', 'calorimeter'],
      ['বিক্রিয়া তাপ মাপা', 'measuring heat of reaction'],
      ['তাপমাত্রার পরিবর্তন থেকে তাপ হিসাব হয়।', 'Heat is found from the temperature change.'],
    ],
  ],
});

const hazard = facts({
  id: 'chem1-01-hazard',
  chapterId,
  difficulty: 'medium',
  ask: ['{term} প্রধানত কোন ধরনের ঝুঁকিপূর্ণ পদার্থ?', 'What is the chief hazard of {term}?'],
  askBack: ['কোনটি প্রধানত {fact}?', 'Which is chiefly {fact}?'],
  statement: ['{term} প্রধানত {fact}।', 'The chief hazard of {term} is that it is {fact}.'],
  rows: [
    [
      ['ডাইইথাইল ইথার', 'diethyl ether'],
      ['দাহ্য', 'flammable'],
      ['এর বাষ্প সামান্য স্ফুলিঙ্গেই জ্বলে।', 'A small spark lights its vapour.'],
    ],
    [
      ['অ্যাসিটোন', 'acetone'],
      ['দাহ্য', 'flammable'],
      ['কক্ষ তাপমাত্রাতেই জ্বলার মতো বাষ্প দেয়।', 'It gives ignitable vapour at room temperature.'],
    ],
    [
      ['ইথানল', 'ethanol'],
      ['দাহ্য', 'flammable'],
      ['তাই একে খোলা শিখায় গরম করা হয় না।', 'So it is never heated over a flame.'],
    ],
    [
      '$\\ce{NaOH}$',
      ['ক্ষয়কারী', 'corrosive'],
      ['তীব্র ক্ষার ত্বকের কলা নষ্ট করে।', 'A strong alkali destroys skin.'],
    ],
    [
      '$\\ce{KOH}$',
      ['ক্ষয়কারী', 'corrosive'],
      ['তীব্র ক্ষার চোখ ও ত্বক পুড়িয়ে দেয়।', 'A strong alkali burns eyes and skin.'],
    ],
    [
      ['গাঢ় $\\ce{H3PO4}$', 'concentrated $\\ce{H3PO4}$'],
      ['ক্ষয়কারী', 'corrosive'],
      ['গাঢ় এসিড ত্বক ও ধাতু ক্ষয় করে।', 'The concentrated acid attacks skin and metals.'],
    ],
    [
      '$\\ce{KCN}$',
      ['তীব্র বিষাক্ত', 'acutely toxic'],
      ['সায়ানাইড কোষীয় শ্বসন বন্ধ করে।', 'Cyanide stops cell respiration.'],
    ],
    [
      '$\\ce{As2O3}$',
      ['তীব্র বিষাক্ত', 'acutely toxic'],
      ['আর্সেনিক এনজাইম অচল করে।', 'Arsenic disables enzymes.'],
    ],
    [
      '$\\ce{KMnO4}$',
      ['জারক', 'oxidising'],
      ['দাহ্য বস্তুর সংস্পর্শে আগুন ধরাতে পারে।', 'It can set combustibles alight.'],
    ],
    [
      '$\\ce{KNO3}$',
      ['জারক', 'oxidising'],
      ['উত্তাপে অক্সিজেন দিয়ে আগুন বাড়ায়।', 'When hot it feeds a fire with oxygen.'],
    ],
    [
      ['রেডিয়াম', 'radium'],
      ['তেজস্ক্রিয়', 'radioactive'],
      ['এটি আয়নকারী রশ্মি ছড়ায়।', 'It emits ionising radiation.'],
    ],
    [
      ['কোবাল্ট-60', 'cobalt-60'],
      ['তেজস্ক্রিয়', 'radioactive'],
      ['এটি গামা রশ্মি ছড়ায়।', 'It emits gamma rays.'],
    ],
  ],
});

const dilution = numeric({
  id: 'chem1-01-dilution',
  chapterId,
  difficulty: 'medium',
  pick(random) {
    const stock = random.oneOf([1, 2, 4, 5, 6, 10, 12]);
    const target = random.oneOf([0.05, 0.1, 0.2, 0.25, 0.3, 0.4, 0.5, 0.6]);
    const flask = random.oneOf([100, 200, 250, 500, 1000]);
    const acid = random.oneOf(['HCl', 'HNO3', 'H2SO4']);
    return Number.isInteger((2 * target * flask) / stock) ? { stock, target, flask, acid } : null;
  },
  answer: ({ stock, target, flask }) => (target * flask) / stock,
  slips: ({ target, flask }, volume) => [
    flask - volume,
    target * flask,
    volume * 2,
    volume / 10,
    volume / 2,
    volume / 4,
  ],
  holds: ({ stock, target, flask }, volume) =>
    near((stock * (volume / 1000)) / (flask / 1000), target),
  show: (volume) => `${num(volume)} mL`,
  write: ({ stock, target, flask, acid }, volume) => ({
    text: [
      `${flask} mL ${target} M $\\ce{${acid}}$ দ্রবণ তৈরি করতে ${stock} M মজুত দ্রবণের কতটুকু লাগবে?`,
      `How much ${stock} M stock is needed to make ${flask} mL of ${target} M $\\ce{${acid}}$?`,
    ],
    explanation: [
      `লঘুকরণে দ্রবের মোল সংখ্যা বদলায় না, তাই $V_1S_1 = V_2S_2$।`,
      `Dilution leaves the moles of solute unchanged, so $V_1S_1 = V_2S_2$.`,
    ],
    detail: `$V_1 \\times ${stock} = ${flask} \\times ${target}$\n$V_1 = ${num(volume)}$ mL`,
  }),
});

export const templates: Template[] = [apparatus, hazard, dilution];
