import { facts } from '../kit/facts';
import type { Template } from '../kit/template';

export const bengalHistoryTemplates: Template[] = [
  facts({
    id: 'gk-02-years',
    chapterId: 'gk-02',
    difficulty: 'medium',
    ask: ['{term} কোন সালের ঘটনা?', 'In which year was {term}?'],
    askBack: ['কোনটি {fact} সালের ঘটনা?', 'Which of these took place in {fact}?'],
    statement: ['{term} {fact} সালের ঘটনা।', 'The year of {term} is {fact}.'],
    rows: [
      [
        ['রাজমহলের যুদ্ধ', 'the Battle of Rajmahal'],
        ['১৫৭৬', '1576'],
        ['মোগলরা দাউদ কররানিকে হারায়।', 'The Mughals defeated Daud Karrani.'],
      ],
      [
        ['মোগলদের চট্টগ্রাম জয়', 'the Mughal capture of Chattogram'],
        ['১৬৬৬', '1666'],
        ['আরাকানিরা পরাজিত হয়।', 'The Arakanese were defeated.'],
      ],
      [
        ['পলাশীর যুদ্ধ', 'the Battle of Plassey'],
        ['১৭৫৭', '1757'],
        ['যুদ্ধটি হয় ২৩ জুন।', 'It was fought on 23 June.'],
      ],
      [
        ['বক্সারের যুদ্ধ', 'the Battle of Buxar'],
        ['১৭৬৪', '1764'],
        ['মীর কাসিম ও তাঁর মিত্ররা হেরে যান।', 'Mir Qasim and his allies lost.'],
      ],
      [
        ['কোম্পানির দেওয়ানি লাভ', 'the grant of the Diwani to the Company'],
        ['১৭৬৫', '1765'],
        ['কোম্পানি রাজস্ব আদায়ের অধিকার পায়।', 'The Company won the right to collect revenue.'],
      ],
      [
        ['চিরস্থায়ী বন্দোবস্ত', 'the Permanent Settlement'],
        ['১৭৯৩', '1793'],
        ['জমিদারেরা জমির স্থায়ী মালিক হন।', 'Zamindars became lasting owners of land.'],
      ],
      [
        ['ফোর্ট উইলিয়াম কলেজ প্রতিষ্ঠা', 'the founding of Fort William College'],
        ['১৮০০', '1800'],
        ['এখানে বাংলা গদ্যের চর্চা বাড়ে।', 'It encouraged Bangla prose.'],
      ],
      [
        ['সতীদাহ নিষিদ্ধকরণ', 'the ban on sati'],
        ['১৮২৯', '1829'],
        ['আইনটি করেন লর্ড বেন্টিংক।', 'Lord Bentinck made the law.'],
      ],
      [
        ['সাঁওতাল বিদ্রোহের সূচনা', 'the start of the Santal rebellion'],
        ['১৮৫৫', '1855'],
        ['নেতা ছিলেন সিধু ও কানু।', 'Sidhu and Kanhu led it.'],
      ],
      [
        ['বিধবাবিবাহ আইন পাস', 'the Widow Remarriage Act'],
        ['১৮৫৬', '1856'],
        ['এর পেছনে ছিলেন বিদ্যাসাগর।', 'Vidyasagar campaigned for it.'],
      ],
      [
        ['সিপাহি বিদ্রোহের সূচনা', 'the start of the Sepoy Revolt'],
        ['১৮৫৭', '1857'],
        ['এর পরে কোম্পানির শাসন শেষ হয়।', 'Company rule ended after it.'],
      ],
      [
        ['প্রথম বঙ্গভঙ্গ', 'the first partition of Bengal'],
        ['১৯০৫', '1905'],
        ['তখন বড়লাট লর্ড কার্জন।', 'Lord Curzon was viceroy.'],
      ],
      [
        ['মুসলিম লীগ প্রতিষ্ঠা', 'the founding of the Muslim League'],
        ['১৯০৬', '1906'],
        ['দলটির জন্ম ঢাকায়।', 'It was founded in Dhaka.'],
      ],
      [
        ['বঙ্গভঙ্গ রদের ঘোষণা', 'the announcement annulling the partition of Bengal'],
        ['১৯১১', '1911'],
        ['ঘোষণাটি হয় দিল্লির দরবারে।', 'It came at the Delhi Durbar.'],
      ],
      [
        ['ঢাকা বিশ্ববিদ্যালয়ের যাত্রা শুরু', 'the opening of Dhaka University'],
        ['১৯২১', '1921'],
        ['দিনটি ছিল ১ জুলাই।', 'It opened on 1 July.'],
      ],
      [
        ['চট্টগ্রাম অস্ত্রাগার অভিযান', 'the Chattogram armoury raid'],
        ['১৯৩০', '1930'],
        ['নেতা ছিলেন সূর্য সেন।', 'Surya Sen led it.'],
      ],
      [
        ['লাহোর প্রস্তাব', 'the Lahore Resolution'],
        ['১৯৪০', '1940'],
        ['উত্থাপন করেন এ কে ফজলুল হক।', 'A. K. Fazlul Huq moved it.'],
      ],
      [
        ['পঞ্চাশের মন্বন্তর', 'the Bengal famine of the Second World War'],
        ['১৯৪৩', '1943'],
        ['বাংলা সন ছিল ১৩৫০।', 'It was the Bangla year 1350.'],
      ],
      [
        ['ভারত ভাগ', 'the partition of India'],
        ['১৯৪৭', '1947'],
        ['পূর্ববঙ্গ পাকিস্তানের অংশ হয়।', 'East Bengal became part of Pakistan.'],
      ],
      [
        ['যুক্তফ্রন্টের নির্বাচনী জয়', 'the United Front’s election win'],
        ['১৯৫৪', '1954'],
        ['তাদের ইশতেহার ছিল ২১ দফা।', 'Its manifesto had 21 points.'],
      ],
    ],
  }),
  facts({
    id: 'gk-02-people',
    chapterId: 'gk-02',
    difficulty: 'medium',
    ask: ['{term} কোন পরিচয়ে খ্যাত?', 'What is {term} known as?'],
    askBack: ['{fact} কে ছিলেন?', 'Who was {fact}?'],
    statement: ['{term} ছিলেন {fact}।', '{term} was {fact}.'],
    rows: [
      [
        ['শশাঙ্ক', 'Shashanka'],
        ['সাত শতকের গৌড়রাজ', 'the 7th-century king of Gauda'],
        ['তাঁর রাজধানী ছিল কর্ণসুবর্ণ।', 'His capital was Karnasuvarna.'],
      ],
      [
        ['গোপাল', 'Gopala'],
        ['পাল বংশের প্রতিষ্ঠাতা', 'the founder of the Pala dynasty'],
        ['তিনি আট শতকে রাজা হন।', 'He became king in the 8th century.'],
      ],
      [
        ['ধর্মপাল', 'Dharmapala'],
        ['সোমপুর বিহারের প্রতিষ্ঠাতা', 'the founder of Somapura monastery'],
        ['তিনি গোপালের পুত্র।', 'He was the son of Gopala.'],
      ],
      [
        ['অতীশ দীপঙ্কর', 'Atish Dipankar'],
        ['তিব্বতে যাওয়া বৌদ্ধ পণ্ডিত', 'the Buddhist scholar who went to Tibet'],
        ['তাঁর জন্ম বিক্রমপুরে।', 'He was born in Bikrampur.'],
      ],
      [
        ['বখতিয়ার খলজি', 'Bakhtiyar Khalji'],
        ['নদীয়াজয়ী তুর্কি সেনাপতি', 'the Turkic conqueror of Nadia'],
        ['তখন রাজা ছিলেন লক্ষ্মণ সেন।', 'Lakshmana Sena was then king.'],
      ],
      [
        ['ইলিয়াস শাহ', 'Ilyas Shah'],
        ['‘শাহ-ই-বাঙ্গালাহ’ নামে খ্যাত সুলতান', 'the sultan called Shah-i-Bangalah'],
        ['তিনি বাংলার অঞ্চলগুলো এক করেন।', 'He united the regions of Bengal.'],
      ],
      [
        ['ঈসা খাঁ', 'Isa Khan'],
        ['বারো ভূঁইয়াদের নেতা', 'a leader of the Baro Bhuiyans'],
        ['তাঁর কেন্দ্র ছিল সোনারগাঁ।', 'His seat was Sonargaon.'],
      ],
      [
        ['ইসলাম খান চিশতি', 'Islam Khan Chishti'],
        ['ঢাকাকে প্রথম রাজধানী করা সুবাদার', 'the subahdar who first made Dhaka the capital'],
        ['তখন সম্রাট জাহাঙ্গীর।', 'Jahangir was then emperor.'],
      ],
      [
        ['মুর্শিদকুলি খান', 'Murshid Quli Khan'],
        ['বাংলায় নবাবি শাসনের প্রবর্তক', 'the first Nawab of Bengal'],
        ['মুর্শিদাবাদের নাম তাঁর নামে।', 'Murshidabad is named after him.'],
      ],
      [
        ['রবার্ট ক্লাইভ', 'Robert Clive'],
        ['পলাশীর ইংরেজ সেনাপতি', 'the British commander at Plassey'],
        ['পরে তিনি দ্বৈত শাসন চালু করেন।', 'He later began the dual government.'],
      ],
      [
        ['লর্ড কর্নওয়ালিস', 'Lord Cornwallis'],
        ['চিরস্থায়ী বন্দোবস্তের প্রবর্তক', 'the author of the Permanent Settlement'],
        ['এতে জমিদারের দেয় রাজস্ব স্থির হয়।', 'It fixed the revenue due from zamindars.'],
      ],
      [
        ['মজনু শাহ', 'Majnu Shah'],
        ['ফকির বিদ্রোহের নেতা', 'the leader of the Fakir rebellion'],
        ['তিনি আঠারো শতকে কোম্পানির বিরুদ্ধে লড়েন।', 'He fought the Company in the 18th century.'],
      ],
      [
        ['তিতুমীর', 'Titumir'],
        ['বাঁশের কেল্লার নির্মাতা', 'the builder of the bamboo fort'],
        ['কেল্লাটি ছিল নারিকেলবাড়িয়ায়।', 'The fort stood at Narikelbaria.'],
      ],
      [
        ['হাজী শরীয়তুল্লাহ', 'Haji Shariatullah'],
        ['ফরায়েজি আন্দোলনের প্রবর্তক', 'the founder of the Faraizi movement'],
        ['পরে নেতৃত্ব দেন তাঁর পুত্র দুদু মিয়া।', 'His son Dudu Miyan led it later.'],
      ],
      [
        ['রামমোহন রায়', 'Rammohan Roy'],
        ['ব্রাহ্মসমাজের প্রতিষ্ঠাতা', 'the founder of the Brahmo Samaj'],
        ['তিনি সতীদাহের বিরোধিতা করেন।', 'He opposed sati.'],
      ],
      [
        ['নওয়াব আবদুল লতিফ', 'Nawab Abdul Latif'],
        ['মোহামেডান লিটারারি সোসাইটির প্রতিষ্ঠাতা', 'the founder of the Mohammedan Literary Society'],
        ['তিনি মুসলমানদের আধুনিক শিক্ষায় উৎসাহ দেন।', 'He urged modern education for Muslims.'],
      ],
      [
        ['প্রীতিলতা ওয়াদ্দেদার', 'Pritilata Waddedar'],
        ['পাহাড়তলী ক্লাব আক্রমণের নেতা', 'the leader of the Pahartali club raid'],
        ['আক্রমণটি হয় ১৯৩২ সালে।', 'The raid was in 1932.'],
      ],
      [
        ['ইলা মিত্র', 'Ila Mitra'],
        ['নাচোলের কৃষক আন্দোলনের নেতা', 'a leader of the Nachol peasant rising'],
        ['এটি তেভাগা আন্দোলনের অংশ।', 'It was part of the Tebhaga movement.'],
      ],
      [
        ['এ কে ফজলুল হক', 'A. K. Fazlul Huq'],
        ['অবিভক্ত বাংলার প্রথম প্রধানমন্ত্রী', 'the first premier of undivided Bengal'],
        ['তিনি ১৯৩৭ সালে দায়িত্ব নেন।', 'He took office in 1937.'],
      ],
      [
        ['পি জে হার্টগ', 'P. J. Hartog'],
        ['ঢাকা বিশ্ববিদ্যালয়ের প্রথম উপাচার্য', 'the first vice-chancellor of Dhaka University'],
        ['তিনি লন্ডন বিশ্ববিদ্যালয় থেকে আসেন।', 'He came from the University of London.'],
      ],
    ],
  }),
];
