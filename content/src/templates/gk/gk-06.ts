import { facts } from '../kit/facts';
import type { Template } from '../kit/template';

export const organisationTemplates: Template[] = [
  facts({
    id: 'gk-06-headquarters',
    chapterId: 'gk-06',
    difficulty: 'medium',
    ask: ['{term}-এর সদর দপ্তর কোথায়?', 'Where is the headquarters of {term}?'],
    askBack: ['কোনটির সদর দপ্তর {fact} শহরে?', 'Which of these has its headquarters in {fact}?'],
    statement: ['{term}-এর সদর দপ্তর {fact} শহরে।', 'The headquarters of {term} is in {fact}.'],
    rows: [
      [
        'WHO',
        ['জেনেভা', 'Geneva'],
        ['এটি বিশ্ব স্বাস্থ্য সংস্থা।', 'It is the World Health Organization.'],
      ],
      [
        'ILO',
        ['জেনেভা', 'Geneva'],
        ['এটি আন্তর্জাতিক শ্রম সংস্থা।', 'It is the International Labour Organization.'],
      ],
      [
        'UNESCO',
        ['প্যারিস', 'Paris'],
        ['এর ক্ষেত্র শিক্ষা, বিজ্ঞান ও সংস্কৃতি।', 'It covers education, science and culture.'],
      ],
      [
        'FAO',
        ['রোম', 'Rome'],
        ['এটি খাদ্য ও কৃষি সংস্থা।', 'It is the Food and Agriculture Organization.'],
      ],
      [
        'IMF',
        ['ওয়াশিংটন ডিসি', 'Washington, DC'],
        ['এটি আন্তর্জাতিক মুদ্রা তহবিল।', 'It is the International Monetary Fund.'],
      ],
      ['IAEA', ['ভিয়েনা', 'Vienna'], ['এটি পরমাণু শক্তি সংস্থা।', 'It is the atomic energy agency.']],
      ['OPEC', ['ভিয়েনা', 'Vienna'], ['এটি তেল রপ্তানিকারকদের জোট।', 'It groups oil exporters.']],
      [
        'NATO',
        ['ব্রাসেলস', 'Brussels'],
        ['এটি উত্তর আটলান্টিক জোট।', 'It is the North Atlantic alliance.'],
      ],
      [
        'ICJ',
        ['দ্য হেগ', 'The Hague'],
        ['এটি আন্তর্জাতিক বিচার আদালত।', 'It is the International Court of Justice.'],
      ],
      ['INTERPOL', ['লিওঁ', 'Lyon'], ['এটি পুলিশের আন্তর্জাতিক সংস্থা।', 'It links police forces.']],
      [
        'SAARC',
        ['কাঠমান্ডু', 'Kathmandu'],
        ['এটি দক্ষিণ এশিয়ার জোট।', 'It is the South Asian association.'],
      ],
      [
        'ASEAN',
        ['জাকার্তা', 'Jakarta'],
        ['এটি দক্ষিণ-পূর্ব এশিয়ার জোট।', 'It is the South-East Asian association.'],
      ],
      [
        'BIMSTEC',
        ['ঢাকা', 'Dhaka'],
        ['এটি বঙ্গোপসাগর অঞ্চলের জোট।', 'It groups Bay of Bengal countries.'],
      ],
      ['CIRDAP', ['ঢাকা', 'Dhaka'], ['এর কাজ পল্লি উন্নয়ন নিয়ে।', 'It works on rural development.']],
      [
        'OIC',
        ['জেদ্দা', 'Jeddah'],
        ['এটি ইসলামি সহযোগিতা সংস্থা।', 'It is the Organisation of Islamic Cooperation.'],
      ],
      [
        'UNEP',
        ['নাইরোবি', 'Nairobi'],
        ['এটি জাতিসংঘের পরিবেশ কর্মসূচি।', 'It is the UN Environment Programme.'],
      ],
      ['IMO', ['লন্ডন', 'London'], ['এটি নৌ চলাচল সংস্থা।', 'It regulates shipping.']],
      [
        'ICAO',
        ['মন্ট্রিয়ল', 'Montreal'],
        ['এটি বেসামরিক বিমান চলাচল সংস্থা।', 'It regulates civil aviation.'],
      ],
      ['UPU', ['বার্ন', 'Bern'], ['এটি বিশ্ব ডাক ইউনিয়ন।', 'It is the Universal Postal Union.']],
      ['FIFA', ['জুরিখ', 'Zurich'], ['এটি বিশ্ব ফুটবলের নিয়ন্ত্রক।', 'It governs world football.']],
    ],
  }),
  facts({
    id: 'gk-06-founding-years',
    chapterId: 'gk-06',
    difficulty: 'hard',
    ask: ['{term} কত সালে প্রতিষ্ঠিত হয়?', 'In which year was {term} founded?'],
    askBack: ['কোনটি {fact} সালে প্রতিষ্ঠিত হয়?', 'Which of these was founded in {fact}?'],
    statement: ['{term} {fact} সালে প্রতিষ্ঠিত হয়।', 'The founding year of {term} is {fact}.'],
    rows: [
      [
        ['আন্তর্জাতিক রেড ক্রস কমিটি', 'the International Committee of the Red Cross'],
        ['১৮৬৩', '1863'],
        ['উদ্যোক্তা ছিলেন হেনরি ডুনান্ট।', 'Henry Dunant inspired it.'],
      ],
      [
        ['আন্তর্জাতিক অলিম্পিক কমিটি', 'the International Olympic Committee'],
        ['১৮৯৪', '1894'],
        ['উদ্যোক্তা ছিলেন কুবার্তা।', 'Coubertin led the effort.'],
      ],
      [
        ['ফিফা', 'FIFA'],
        ['১৯০৪', '1904'],
        ['এর জন্ম প্যারিসে।', 'It was formed in Paris.'],
      ],
      [
        ['আন্তর্জাতিক শ্রম সংস্থা', 'the ILO'],
        ['১৯১৯', '1919'],
        ['এটি ভার্সাই চুক্তির ফল।', 'The Treaty of Versailles created it.'],
      ],
      [
        ['আরব লিগ', 'the Arab League'],
        ['১৯৪৫', '1945'],
        ['এর জন্ম কায়রোতে।', 'It was formed in Cairo.'],
      ],
      [
        ['ইউনিসেফ', 'UNICEF'],
        ['১৯৪৬', '1946'],
        ['শুরুতে এটি যুদ্ধপীড়িত শিশুদের সাহায্য করত।', 'It first helped children hurt by war.'],
      ],
      [
        ['বিশ্ব স্বাস্থ্য সংস্থা', 'the WHO'],
        ['১৯৪৮', '1948'],
        ['এর জন্মদিন ৭ এপ্রিল বিশ্ব স্বাস্থ্য দিবস।', 'World Health Day, 7 April, marks it.'],
      ],
      [
        ['ন্যাটো', 'NATO'],
        ['১৯৪৯', '1949'],
        ['চুক্তিটি হয় ওয়াশিংটনে।', 'Its treaty was signed in Washington.'],
      ],
      [
        ['আন্তর্জাতিক পরমাণু শক্তি সংস্থা', 'the IAEA'],
        ['১৯৫৭', '1957'],
        ['লক্ষ্য পরমাণুর শান্তিপূর্ণ ব্যবহার।', 'It promotes peaceful use of the atom.'],
      ],
      [
        ['ওপেক', 'OPEC'],
        ['১৯৬০', '1960'],
        ['এর জন্ম বাগদাদে।', 'It was formed in Baghdad.'],
      ],
      [
        ['জোটনিরপেক্ষ আন্দোলন', 'the Non-Aligned Movement'],
        ['১৯৬১', '1961'],
        ['প্রথম সম্মেলন হয় বেলগ্রেডে।', 'Its first summit was in Belgrade.'],
      ],
      [
        ['অ্যামনেস্টি ইন্টারন্যাশনাল', 'Amnesty International'],
        ['১৯৬১', '1961'],
        ['এর জন্ম লন্ডনে।', 'It was formed in London.'],
      ],
      [
        ['এশীয় উন্নয়ন ব্যাংক', 'the Asian Development Bank'],
        ['১৯৬৬', '1966'],
        ['এর দপ্তর ফিলিপাইনে।', 'It is based in the Philippines.'],
      ],
      [
        ['আসিয়ান', 'ASEAN'],
        ['১৯৬৭', '1967'],
        ['এর ভিত্তি ব্যাংকক ঘোষণা।', 'The Bangkok Declaration created it.'],
      ],
      [
        ['ওআইসি', 'the OIC'],
        ['১৯৬৯', '1969'],
        ['সিদ্ধান্ত হয় রাবাত সম্মেলনে।', 'The Rabat summit created it.'],
      ],
      [
        ['জাতিসংঘ পরিবেশ কর্মসূচি', 'UNEP'],
        ['১৯৭২', '1972'],
        ['এটি স্টকহোম সম্মেলনের ফল।', 'It followed the Stockholm conference.'],
      ],
      [
        ['উপসাগরীয় সহযোগিতা পরিষদ', 'the Gulf Cooperation Council'],
        ['১৯৮১', '1981'],
        ['এর সনদ সই হয় আবুধাবিতে।', 'Its charter was signed in Abu Dhabi.'],
      ],
      [
        ['অ্যাপেক', 'APEC'],
        ['১৯৮৯', '1989'],
        ['প্রথম বৈঠক হয় ক্যানবেরায়।', 'It first met in Canberra.'],
      ],
      [
        ['বিশ্ব বাণিজ্য সংস্থা', 'the WTO'],
        ['১৯৯৫', '1995'],
        ['এটি গ্যাটের উত্তরসূরি।', 'It succeeded GATT.'],
      ],
      [
        ['বিমসটেক', 'BIMSTEC'],
        ['১৯৯৭', '1997'],
        ['এর জন্ম ব্যাংককে।', 'It was formed in Bangkok.'],
      ],
    ],
  }),
];
