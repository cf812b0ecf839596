import { facts } from '../kit/facts';
import type { Template } from '../kit/template';

export const everydayScienceTemplates: Template[] = [
  facts({
    id: 'gk-08-discoverers',
    chapterId: 'gk-08',
    difficulty: 'easy',
    ask: ['{term}: এর সঙ্গে কার নাম জড়িত?', 'Who is credited with {term}?'],
    askBack: ['{fact} কোনটির জন্য খ্যাত?', 'What is {fact} known for?'],
    statement: ['{term}: এর কৃতিত্ব পান {fact}।', '{fact} is credited with {term}.'],
    rows: [
      [
        ['পেনিসিলিন আবিষ্কার', 'discovering penicillin'],
        ['আলেকজান্ডার ফ্লেমিং', 'Alexander Fleming'],
        ['এটি ছত্রাক থেকে পাওয়া অ্যান্টিবায়োটিক।', 'It is an antibiotic from a mould.'],
      ],
      [
        ['গুটিবসন্তের টিকা', 'the smallpox vaccine'],
        ['এডওয়ার্ড জেনার', 'Edward Jenner'],
        ['তিনি গোবসন্তের জীবাণু ব্যবহার করেন।', 'He used cowpox.'],
      ],
      [
        ['জলাতঙ্কের টিকা', 'the rabies vaccine'],
        ['লুই পাস্তুর', 'Louis Pasteur'],
        ['প্রথম প্রয়োগ ১৮৮৫ সালে।', 'It was first used in 1885.'],
      ],
      [
        ['পোলিওর ইনজেকশন টিকা', 'the injected polio vaccine'],
        ['জোনাস সাল্ক', 'Jonas Salk'],
        ['এতে নিষ্ক্রিয় ভাইরাস থাকে।', 'It uses inactivated virus.'],
      ],
      [
        ['যক্ষ্মার জীবাণু আবিষ্কার', 'finding the tuberculosis germ'],
        ['রবার্ট কখ', 'Robert Koch'],
        ['তিনি ১৮৮২ সালে এটি জানান।', 'He announced it in 1882.'],
      ],
      [
        ['রক্ত সঞ্চালনের ব্যাখ্যা', 'explaining the circulation of blood'],
        ['উইলিয়াম হার্ভে', 'William Harvey'],
        ['তিনি দেখান হৃৎপিণ্ড একটি পাম্প।', 'He showed that the heart is a pump.'],
      ],
      [
        ['ABO রক্তের গ্রুপ আবিষ্কার', 'discovering the ABO blood groups'],
        ['কার্ল ল্যান্ডস্টাইনার', 'Karl Landsteiner'],
        ['এতে রক্তদান নিরাপদ হয়।', 'It made transfusion safer.'],
      ],
      [
        ['এক্স-রে আবিষ্কার', 'discovering X-rays'],
        ['ভিলহেল্ম রন্টজেন', 'Wilhelm Röntgen'],
        ['তিনি পদার্থবিজ্ঞানে প্রথম নোবেল পান।', 'He won the first Nobel Prize in physics.'],
      ],
      [
        ['রেডিয়াম আবিষ্কার', 'discovering radium'],
        ['মেরি কুরি', 'Marie Curie'],
        ['সঙ্গে ছিলেন পিয়েরে কুরি।', 'She worked with Pierre Curie.'],
      ],
      [
        ['ডিনামাইট উদ্ভাবন', 'inventing dynamite'],
        ['আলফ্রেড নোবেল', 'Alfred Nobel'],
        ['তাঁর সম্পদে নোবেল পুরস্কার চালু হয়।', 'His fortune funded the Nobel Prizes.'],
      ],
      [
        ['টেলিফোন উদ্ভাবন', 'inventing the telephone'],
        ['গ্রাহাম বেল', 'Graham Bell'],
        ['তিনি ১৮৭৬ সালে পেটেন্ট পান।', 'He patented it in 1876.'],
      ],
      [
        ['ফোনোগ্রাফ উদ্ভাবন', 'inventing the phonograph'],
        ['টমাস এডিসন', 'Thomas Edison'],
        ['এতে শব্দ ধারণ করে বাজানো যেত।', 'It recorded and replayed sound.'],
      ],
      [
        ['ওয়ার্ল্ড ওয়াইড ওয়েব উদ্ভাবন', 'inventing the World Wide Web'],
        ['টিম বার্নার্স-লি', 'Tim Berners-Lee'],
        ['তখন তিনি সার্নে কাজ করতেন।', 'He was working at CERN.'],
      ],
      [
        ['ক্রেসকোগ্রাফ উদ্ভাবন', 'inventing the crescograph'],
        ['জগদীশচন্দ্র বসু', 'Jagadish Chandra Bose'],
        ['এটি উদ্ভিদের বৃদ্ধি মাপে।', 'It measures plant growth.'],
      ],
      [
        ['আপেক্ষিকতার সাধারণ তত্ত্ব', 'the general theory of relativity'],
        ['আলবার্ট আইনস্টাইন', 'Albert Einstein'],
        ['এটি মহাকর্ষের নতুন ব্যাখ্যা দেয়।', 'It gave a new account of gravity.'],
      ],
      [
        ['প্রাকৃতিক নির্বাচন তত্ত্ব', 'the theory of natural selection'],
        ['চার্লস ডারউইন', 'Charles Darwin'],
        ['তাঁর বই বের হয় ১৮৫৯ সালে।', 'His book appeared in 1859.'],
      ],
      [
        ['বংশগতির সূত্র', 'the laws of heredity'],
        ['গ্রেগর মেন্ডেল', 'Gregor Mendel'],
        ['তিনি মটরগাছ নিয়ে পরীক্ষা করেন।', 'He experimented on pea plants.'],
      ],
      [
        ['পর্যায় সারণি', 'the periodic table'],
        ['দিমিত্রি মেন্ডেলিফ', 'Dmitri Mendeleev'],
        ['অজানা মৌলের জন্য তিনি ঘর ফাঁকা রাখেন।', 'He left gaps for unknown elements.'],
      ],
      [
        ['নিউট্রন আবিষ্কার', 'discovering the neutron'],
        ['জেমস চ্যাডউইক', 'James Chadwick'],
        ['কণাটির আধান নেই।', 'The particle has no charge.'],
      ],
      [
        ['পাটের জিনোম উন্মোচন', 'decoding the jute genome'],
        ['মাকসুদুল আলম', 'Maqsudul Alam'],
        ['ঘোষণাটি আসে ২০১০ সালে।', 'It was announced in 2010.'],
      ],
    ],
  }),
  facts({
    id: 'gk-08-instruments',
    chapterId: 'gk-08',
    difficulty: 'medium',
    ask: ['{term} দিয়ে কী মাপা হয়?', 'What does the {term} measure?'],
    askBack: ['{fact} মাপার যন্ত্র কোনটি?', 'Which instrument measures {fact}?'],
    statement: ['{term} দিয়ে {fact} মাপা হয়।', 'The {term} measures {fact}.'],
    rows: [
      [
        ['ব্যারোমিটার', 'barometer'],
        ['বায়ুমণ্ডলের চাপ', 'atmospheric pressure'],
        ['চাপ হঠাৎ কমা ঝড়ের লক্ষণ।', 'A sudden fall warns of a storm.'],
      ],
      [
        ['হাইগ্রোমিটার', 'hygrometer'],
        ['বায়ুর আর্দ্রতা', 'humidity'],
        ['‘হাইগ্রো’ মানে ভেজা।', '‘Hygro’ means moist.'],
      ],
      [
        ['অ্যানিমোমিটার', 'anemometer'],
        ['বাতাসের বেগ', 'wind speed'],
        ['বাতাসে এর বাটিগুলো ঘোরে।', 'The wind spins its cups.'],
      ],
      [
        ['সিসমোগ্রাফ', 'seismograph'],
        ['ভূকম্পন', 'ground shaking'],
        ['‘সিসমো’ মানে কম্পন।', '‘Seismo’ means shaking.'],
      ],
      [
        ['ল্যাকটোমিটার', 'lactometer'],
        ['দুধের ঘনত্ব', 'the density of milk'],
        ['এতে পানি মেশানো ধরা পড়ে।', 'It shows up added water.'],
      ],
      [
        ['স্ফিগমোম্যানোমিটার', 'sphygmomanometer'],
        ['রক্তচাপ', 'blood pressure'],
        ['এর কাফ বাহুতে বাঁধা হয়।', 'Its cuff goes round the arm.'],
      ],
      [
        ['ফ্যাদোমিটার', 'fathometer'],
        ['সমুদ্রের গভীরতা', 'the depth of the sea'],
        ['এটি প্রতিধ্বনি ব্যবহার করে।', 'It uses echoes.'],
      ],
      [
        ['অ্যামিটার', 'ammeter'],
        ['তড়িৎপ্রবাহ', 'electric current'],
        ['একক অ্যাম্পিয়ার।', 'The unit is the ampere.'],
      ],
      [
        ['ভোল্টমিটার', 'voltmeter'],
        ['বিভব পার্থক্য', 'potential difference'],
        ['এটি সমান্তরালে যুক্ত হয়।', 'It is connected in parallel.'],
      ],
      [
        ['ওডোমিটার', 'odometer'],
        ['গাড়ির অতিক্রান্ত দূরত্ব', 'the distance a vehicle has run'],
        ['এটি চাকার পাক গোনে।', 'It counts turns of the wheel.'],
      ],
      [
        ['পাইরোমিটার', 'pyrometer'],
        ['অতি উচ্চ তাপমাত্রা', 'very high temperatures'],
        ['‘পাইরো’ মানে আগুন।', '‘Pyro’ means fire.'],
      ],
      [
        ['অডিওমিটার', 'audiometer'],
        ['শ্রবণক্ষমতা', 'hearing ability'],
        ['এটি নানা মাত্রার শব্দ শোনায়।', 'It plays tones at different levels.'],
      ],
      [
        ['স্পাইরোমিটার', 'spirometer'],
        ['শ্বাসবায়ুর আয়তন', 'the volume of a breath'],
        ['এতে ফুসফুস পরীক্ষা হয়।', 'It tests the lungs.'],
      ],
      [
        ['গ্লুকোমিটার', 'glucometer'],
        ['রক্তের শর্করা', 'blood sugar'],
        ['এক ফোঁটা রক্তই যথেষ্ট।', 'One drop of blood is enough.'],
      ],
      [
        ['পালস অক্সিমিটার', 'pulse oximeter'],
        ['রক্তের অক্সিজেন', 'blood oxygen'],
        ['এটি আঙুলে লাগানো হয়।', 'It clips on a finger.'],
      ],
      [
        ['গাইগার কাউন্টার', 'Geiger counter'],
        ['তেজস্ক্রিয়তা', 'radioactivity'],
        ['এটি আয়নকারী কণা গোনে।', 'It counts ionising particles.'],
      ],
      [
        ['পেডোমিটার', 'pedometer'],
        ['পদক্ষেপের সংখ্যা', 'the number of steps walked'],
        ['‘পেড’ মানে পা।', '‘Ped’ means foot.'],
      ],
      [
        ['ভিসকোমিটার', 'viscometer'],
        ['তরলের সান্দ্রতা', 'the viscosity of a liquid'],
        ['মধুর সান্দ্রতা পানির চেয়ে বেশি।', 'Honey is more viscous than water.'],
      ],
      [
        ['ফটোমিটার', 'photometer'],
        ['আলোর তীব্রতা', 'light intensity'],
        ['‘ফটো’ মানে আলো।', '‘Photo’ means light.'],
      ],
      [
        ['ক্রোনোমিটার', 'chronometer'],
        ['সূক্ষ্ম সময়', 'precise time'],
        ['নাবিকেরা এতে দ্রাঘিমা বের করতেন।', 'Sailors used it to find longitude.'],
      ],
    ],
  }),
];
