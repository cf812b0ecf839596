import { facts } from '../kit/facts';
import type { Template } from '../kit/template';
import { numeric } from '../numeric';
import { WHAT_IT_IS } from './phrasing';

const processes = facts({
  id: 'bio1-09-processes',
  chapterId: 'bio1-09',
  difficulty: 'medium',
  ...WHAT_IT_IS,
  rows: [
    [
      ['ফটোলাইসিস', 'Photolysis'],
      ['আলোর প্রভাবে পানির ভাঙন', 'the splitting of water by light'],
      ['এটি থাইলাকয়েডে ঘটে।', 'It happens in the thylakoids.'],
    ],
    [
      ['ফটোরেসপিরেশন', 'Photorespiration'],
      ['আলোতে রুবিস্কো দিয়ে RuBP-র জারণ', 'the oxidation of RuBP by rubisco in light'],
      ['এতে C₃ উদ্ভিদের ফলন কমে।', 'It lowers the yield of C₃ plants.'],
    ],
    [
      ['প্রস্বেদন', 'Transpiration'],
      ['বাষ্পাকারে পানি হারানো', 'the loss of water as vapour'],
      ['এর বেশির ভাগ হয় পত্ররন্ধ্র দিয়ে।', 'Most of it is through stomata.'],
    ],
    [
      ['গাটেশন', 'Guttation'],
      ['পাতা থেকে তরল পানি বের হওয়া', 'the loss of liquid water from leaves'],
      ['মূলজ চাপে এটি ঘটে।', 'Root pressure drives it.'],
    ],
    [
      ['ইমবাইবিশন', 'Imbibition'],
      ['শুকনো কলয়েডের পানি শোষণ', 'the soaking up of water by dry colloids'],
      ['ভেজালে বীজ এ জন্যই ফোলে।', 'It is why soaked seeds swell.'],
    ],
    [
      ['প্লাজমোলাইসিস', 'Plasmolysis'],
      ['গাঢ় দ্রবণে প্রোটোপ্লাজমের সংকোচন', 'the shrinking of a protoplast in strong solution'],
      ['বহিঃঅভিস্রবণে কোষ পানি হারায়।', 'The cell loses water by osmosis.'],
    ],
    [
      ['সক্রিয় পরিশোষণ', 'Active absorption'],
      ['ATP খরচ করে আয়ন গ্রহণ', 'the uptake of ions using ATP'],
      ['এটি ঘনমাত্রার বিপরীতেও চলে।', 'It can work against a gradient.'],
    ],
    [
      ['ক্লোরোসিস', 'Chlorosis'],
      ['ক্লোরোফিলের অভাবে পাতা হলুদ হওয়া', 'the yellowing of leaves short of chlorophyll'],
      ['N, Mg বা Fe-এর অভাবে এটি হয়।', 'A lack of N, Mg or Fe causes it.'],
    ],
    [
      ['অ্যালকোহলীয় গাঁজন', 'Alcoholic fermentation'],
      ['শর্করা থেকে ইথানল তৈরি', 'the making of ethanol from sugar'],
      ['ইস্ট অক্সিজেন ছাড়া এটি করে।', 'Yeast does it without oxygen.'],
    ],
    [
      ['অক্সিডেটিভ ফসফোরাইলেশন', 'Oxidative phosphorylation'],
      ['NADH জারণের শক্তিতে ATP তৈরি', 'the making of ATP by oxidising NADH'],
      ['এটি মাইটোকন্ড্রিয়ার ভেতরের ঝিল্লিতে ঘটে।', 'It happens on the inner mitochondrial membrane.'],
    ],
    [
      ['কার্বক্সিলেশন', 'Carboxylation'],
      ['কোনো যৌগে CO₂ যুক্ত হওয়া', 'the addition of CO₂ to a compound'],
      ['ক্যালভিন চক্র এভাবে শুরু হয়।', 'The Calvin cycle starts with it.'],
    ],
    [
      ['ট্রান্সলোকেশন', 'Translocation'],
      ['ফ্লোয়েম দিয়ে খাদ্যের চলাচল', 'the movement of food in the phloem'],
      ['খাদ্য প্রধানত সুক্রোজ হিসেবে চলে।', 'Food travels mainly as sucrose.'],
    ],
  ],
});

const COST_PER_CARBON = { ATP: 3, NADPH: 2 } as const;

const calvinCost = numeric({
  id: 'bio1-09-calvin-cost',
  chapterId: 'bio1-09',
  difficulty: 'medium',
  pick: (random) => ({
    glucose: random.int(2, 40),
    carrier: random.oneOf(['ATP', 'NADPH'] as const),
  }),
  answer: ({ glucose, carrier }) => 6 * glucose * COST_PER_CARBON[carrier],
  slips: ({ glucose, carrier }) =>
    [18, 12, 6, COST_PER_CARBON[carrier], 30, 36, 24, 1].map((each) => each * glucose),
  holds({ glucose, carrier }, value) {
    // Reducing a PGA takes one of each; regenerating an RuBP takes one more ATP.
    const reduced = 12 * glucose;
    return value === reduced + (carrier === 'ATP' ? reduced / 2 : 0);
  },
  show: (value) => `${value}`,
  write: ({ glucose, carrier }, answer) => ({
    text: [
      `ক্যালভিন চক্রে ${glucose} অণু গ্লুকোজ তৈরি করতে কত অণু ${carrier} লাগে?`,
      `How many molecules of ${carrier} does the Calvin cycle use to make ${glucose} molecules of glucose?`,
    ],
    explanation: [
      'এক অণু গ্লুকোজে 6টি CO₂ লাগে, আর প্রতিটি CO₂ আত্তীকরণে 3টি ATP ও 2টি NADPH খরচ হয়।',
      'One glucose takes 6 CO₂, and fixing each CO₂ costs 3 ATP and 2 NADPH.',
    ],
    detail: `CO₂: ${glucose} × 6 = ${6 * glucose}\n${carrier}: ${6 * glucose} × ${COST_PER_CARBON[carrier]} = ${answer}`,
  }),
});

export const botany09: Template[] = [processes, calvinCost];
