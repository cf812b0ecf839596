import { facts } from '../kit/facts';
import { near, num } from '../kit/numbers';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';

const chapterId = 'chem1-05';

const additive = facts({
  id: 'chem1-05-additive',
  chapterId,
  difficulty: 'easy',
  ask: ['খাদ্যে {term} প্রধানত কী হিসেবে ব্যবহৃত হয়?', 'What is the main role of {term} in food?'],
  askBack: [
    'খাদ্যে কোনটি প্রধানত {fact} হিসেবে ব্যবহৃত হয়?',
    'Which is used in food mainly as {fact}?',
  ],
  statement: ['খাদ্যে {term} প্রধানত {fact}।', 'In food, {term} is mainly {fact}.'],
  rows: [
    [
      ['সোডিয়াম বেনজোয়েট', 'sodium benzoate'],
      ['অণুজীবরোধী', 'an antimicrobial'],
      ['অম্লীয় খাদ্যে ইস্ট ও ছত্রাক ঠেকায়।', 'It checks yeasts and moulds in acidic food.'],
    ],
    [
      ['পটাশিয়াম সরবেট', 'potassium sorbate'],
      ['অণুজীবরোধী', 'an antimicrobial'],
      ['ছত্রাকের বৃদ্ধি থামায়।', 'It stops mould growth.'],
    ],
    [
      ['ক্যালসিয়াম প্রোপানয়েট', 'calcium propanoate'],
      ['অণুজীবরোধী', 'an antimicrobial'],
      ['পাউরুটিতে ছত্রাক ঠেকায়।', 'It keeps mould off bread.'],
    ],
    [
      'BHA',
      ['অ্যান্টিঅক্সিডেন্ট', 'an antioxidant'],
      ['মুক্ত মূলক আটকে চর্বির জারণ থামায়।', 'It traps free radicals that oxidise fat.'],
    ],
    [
      'BHT',
      ['অ্যান্টিঅক্সিডেন্ট', 'an antioxidant'],
      ['তেলে দুর্গন্ধ হওয়া ঠেকায়।', 'It keeps oil from going rancid.'],
    ],
    [
      ['টোকোফেরল', 'tocopherol'],
      ['অ্যান্টিঅক্সিডেন্ট', 'an antioxidant'],
      ['ভিটামিন E নিজে জারিত হয়ে চর্বি বাঁচায়।', 'Vitamin E is oxidised in place of the fat.'],
    ],
    [
      ['অ্যাসপারটেম', 'aspartame'],
      ['মিষ্টিকারক', 'a sweetener'],
      ['এটি চিনির প্রায় 200 গুণ মিষ্টি।', 'It is about 200 times as sweet as sugar.'],
    ],
    [
      ['স্যাকারিন', 'saccharin'],
      ['মিষ্টিকারক', 'a sweetener'],
      ['ক্যালরি ছাড়াই মিষ্টি স্বাদ দেয়।', 'It sweetens without calories.'],
    ],
    [
      ['লেসিথিন', 'lecithin'],
      ['ইমালসিফায়ার', 'an emulsifier'],
      [
        'অণুর এক প্রান্ত পানি, অন্য প্রান্ত তেল ধরে।',
        'One end of its molecule holds water, the other oil.',
      ],
    ],
    [
      ['টারট্রাজিন', 'tartrazine'],
      ['রঞ্জক', 'a colouring'],
      ['এটি হলুদ অ্যাজো রং।', 'It is a yellow azo dye.'],
    ],
    [
      ['মনোসোডিয়াম গ্লুটামেট', 'monosodium glutamate'],
      ['স্বাদবর্ধক', 'a flavour enhancer'],
      ['এটি টেস্টিং সল্ট নামে পরিচিত।', 'It is known as tasting salt.'],
    ],
    [
      ['পেকটিন', 'pectin'],
      ['জেল গঠনকারী', 'a gelling agent'],
      ['চিনি ও এসিডের সাথে জেলি জমায়।', 'It sets jelly with sugar and acid.'],
    ],
  ],
});

const ingredient = facts({
  id: 'chem1-05-ingredient',
  chapterId,
  difficulty: 'medium',
  ask: ['{term} প্রধানত কী কাজ করে?', 'What does {term} mainly do?'],
  statement: ['{term} প্রধানত {fact}।', 'The {term} mainly {fact}.'],
  rows: [
    [
      ['কোল্ড ক্রিমে বোরাক্স', 'borax in cold cream'],
      ['ইমালশন গঠনে সাহায্য করে', 'helps form the emulsion'],
      ['মোমের এসিডের সাথে সাবান গঠন করে।', 'It forms a soap with the acids of beeswax.'],
    ],
    [
      ['ভ্যানিশিং ক্রিমে গ্লিসারিন', 'glycerol in vanishing cream'],
      ['আর্দ্রতা ধরে রাখে', 'retains moisture'],
      ['এর –OH মূলক পানি টানে।', 'Its –OH groups attract water.'],
    ],
    [
      ['টুথপেস্টে সরবিটল', 'sorbitol in toothpaste'],
      ['আর্দ্রতা ধরে রাখে', 'retains moisture'],
      ['তাই পেস্ট শুকায় না।', 'So the paste does not dry out.'],
    ],
    [
      ['মেহেদিতে লসোন', 'lawsone in henna'],
      ['রং দেয়', 'gives colour'],
      ['এটি কেরাটিনের সাথে যুক্ত হয়।', 'It binds to keratin.'],
    ],
    [
      ['লিপস্টিকে ইওসিন', 'eosin in lipstick'],
      ['রং দেয়', 'gives colour'],
      ['এটি লাল রঞ্জক।', 'It is a red dye.'],
    ],
    [
      ['লিপস্টিকে কার্নোবা মোম', 'carnauba wax in lipstick'],
      ['দৃঢ় আকার দেয়', 'gives a firm shape'],
      ['এর গলনাঙ্ক উচ্চ।', 'It has a high melting point.'],
    ],
    [
      ['আফটার শেভে মেনথল', 'menthol in aftershave'],
      ['শীতল অনুভূতি দেয়', 'gives a cool feeling'],
      ['ত্বকের ঠান্ডা-সংবেদী গ্রাহক উদ্দীপিত হয়।', 'It triggers the skin’s cold receptors.'],
    ],
    [
      ['সানস্ক্রিনে অক্সিবেনজোন', 'oxybenzone in sunscreen'],
      ['অতিবেগুনি রশ্মি ঠেকায়', 'blocks ultraviolet'],
      ['অণুটি ওই রশ্মি শোষণ করে।', 'The molecule absorbs those rays.'],
    ],
    [
      ['টুথপেস্টে $\\ce{NaF}$', '$\\ce{NaF}$ in toothpaste'],
      ['এনামেল মজবুত করে', 'strengthens enamel'],
      ['এসিডসহ্য ফ্লোরঅ্যাপাটাইট গঠিত হয়।', 'Acid-resistant fluorapatite forms.'],
    ],
    [
      ['টয়লেট ক্লিনারে $\\ce{NaOCl}$', '$\\ce{NaOCl}$ in toilet cleaner'],
      ['জীবাণু ধ্বংস করে', 'kills germs'],
      ['হাইপোক্লোরাইট তীব্র জারক।', 'Hypochlorite is a strong oxidant.'],
    ],
    [
      ['সুগন্ধিতে জেরানিয়ল', 'geraniol in perfume'],
      ['ফুলের ঘ্রাণ দেয়', 'gives a floral scent'],
      ['এটি গোলাপ তেলের উদ্বায়ী উপাদান।', 'It is a volatile part of rose oil.'],
    ],
  ],
});

const vinegarStrength = numeric({
  id: 'chem1-05-vinegar-strength',
  chapterId,
  difficulty: 'medium',
  pick: (random) => ({
    percent: random.oneOf([3, 4.5, 4.8, 5.4, 6, 7.2, 7.5, 9]),
    volume: random.oneOf([50, 100, 150, 200, 250, 300, 400, 500, 750]),
  }),
  answer: ({ percent, volume }) => (percent * volume) / 6000,
  slips: ({ percent }, moles) => [
    percent / 6,
    percent / 60,
    moles * 10,
    moles / 2,
    moles * 2,
    moles / 10,
    moles / 4,
  ],
  holds: ({ percent, volume }, moles) => near(((moles * 60) / volume) * 100, percent),
  show: (moles) => `${num(moles)} mol`,
  write: ({ percent, volume }, moles) => ({
    text: [
      `${percent}% (w/v) ভিনেগারের ${volume} mL-এ কত মোল $\\ce{CH3COOH}$ আছে? (আণবিক ভর 60)`,
      `How many moles of $\\ce{CH3COOH}$ are in ${volume} mL of ${percent}% (w/v) vinegar? (Molar mass 60)`,
    ],
    explanation: [
      `${percent}% (w/v) মানে প্রতি 100 mL দ্রবণে ${percent} g এসিড।`,
      `${percent}% (w/v) means ${percent} g of acid in every 100 mL.`,
    ],
    detail: `$w = \\frac{${percent} \\times ${volume}}{100} = ${num(moles * 60)}$ g\n$n = \\frac{${num(moles * 60)}}{60} = ${num(moles)}$ mol`,
  }),
});

export const templates: Template[] = [additive, ingredient, vinegarStrength];
