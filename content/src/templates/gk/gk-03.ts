import { facts } from '../kit/facts';
import type { Template } from '../kit/template';

export const liberationTemplates: Template[] = [
  facts({
    id: 'gk-03-dates',
    chapterId: 'gk-03',
    difficulty: 'medium',
    ask: ['{term} কোন তারিখের ঘটনা?', 'What is the date of {term}?'],
    askBack: ['কোনটি {fact} তারিখের ঘটনা?', 'Which of these took place on {fact}?'],
    statement: ['{term} {fact} তারিখের ঘটনা।', 'The date of {term} is {fact}.'],
    rows: [
      [
        ['রাষ্ট্রভাষার দাবিতে প্রথম সাধারণ ধর্মঘট', 'the first general strike for Bangla'],
        ['১১ মার্চ ১৯৪৮', '11 March 1948'],
        ['দিনটি পরে রাষ্ট্রভাষা দিবস হিসেবে পালিত হতো।', 'It was then kept as State Language Day.'],
      ],
      [
        ['জিন্নাহর রেসকোর্সের ভাষণ', 'Jinnah’s Race Course speech'],
        ['২১ মার্চ ১৯৪৮', '21 March 1948'],
        ['তিনি উর্দুকে একমাত্র রাষ্ট্রভাষা করতে চান।', 'He wanted Urdu as the only state language.'],
      ],
      [
        ['ঢাকায় প্রথম শহিদ মিনার নির্মাণ', 'the building of Dhaka’s first Shaheed Minar'],
        ['২৩ ফেব্রুয়ারি ১৯৫২', '23 February 1952'],
        ['মেডিকেলের ছাত্ররা রাতারাতি এটি গড়েন।', 'Medical students built it overnight.'],
      ],
      [
        ['বাংলা একাডেমির উদ্বোধন', 'the opening of the Bangla Academy'],
        ['৩ ডিসেম্বর ১৯৫৫', '3 December 1955'],
        ['এটি ভাষা আন্দোলনের একটি ফসল।', 'It grew out of the Language Movement.'],
      ],
      [
        ['ছাত্রনেতা আসাদের শহিদ হওয়া', 'the killing of the student leader Asad'],
        ['২০ জানুয়ারি ১৯৬৯', '20 January 1969'],
        ['এরপর আন্দোলন গণ-অভ্যুত্থানে রূপ নেয়।', 'The protests then became a mass uprising.'],
      ],
      [
        ['ড. শামসুজ্জোহার শহিদ হওয়া', 'the killing of Dr Shamsuzzoha'],
        ['১৮ ফেব্রুয়ারি ১৯৬৯', '18 February 1969'],
        ['তিনি রাজশাহী বিশ্ববিদ্যালয়ের শিক্ষক ছিলেন।', 'He taught at Rajshahi University.'],
      ],
      [
        ['আগরতলা মামলা প্রত্যাহার', 'the withdrawal of the Agartala case'],
        ['২২ ফেব্রুয়ারি ১৯৬৯', '22 February 1969'],
        ['গণ-আন্দোলনের চাপে এটি ঘটে।', 'Mass protest forced it.'],
      ],
      [
        [
          'পাকিস্তানের জাতীয় পরিষদের প্রথম প্রত্যক্ষ নির্বাচন',
          'Pakistan’s first direct national election',
        ],
        ['৭ ডিসেম্বর ১৯৭০', '7 December 1970'],
        ['বিজয়ীদের হাতে ক্ষমতা দেওয়া হয়নি।', 'Power was not handed to the winners.'],
      ],
      [
        [
          'ঢাকা বিশ্ববিদ্যালয়ে প্রথম পতাকা উত্তোলন',
          'the first raising of the flag at Dhaka University',
        ],
        ['২ মার্চ ১৯৭১', '2 March 1971'],
        ['সেই পতাকায় দেশের মানচিত্র ছিল।', 'That flag bore a map of the country.'],
      ],
      [
        [
          'শেখ মুজিবুর রহমানের ‘এবারের সংগ্রাম’ ভাষণ',
          'Sheikh Mujibur Rahman’s ‘The struggle this time’ speech',
        ],
        ['৭ মার্চ ১৯৭১', '7 March 1971'],
        ['ভাষণটি দেওয়া হয় রেসকোর্স ময়দানে।', 'It was given at the Race Course.'],
      ],
      [
        ['অপারেশন সার্চলাইটের শুরু', 'the start of Operation Searchlight'],
        ['২৫ মার্চ ১৯৭১', '25 March 1971'],
        ['সেই রাতে ঢাকায় গণহত্যা শুরু হয়।', 'The massacre in Dhaka began that night.'],
      ],
      [
        ['মুজিবনগর সরকার গঠন', 'the forming of the Mujibnagar government'],
        ['১০ এপ্রিল ১৯৭১', '10 April 1971'],
        ['শপথ হয় এক সপ্তাহ পরে।', 'The oath came a week later.'],
      ],
      [
        ['মুজিবনগর সরকারের শপথ', 'the oath of the Mujibnagar government'],
        ['১৭ এপ্রিল ১৯৭১', '17 April 1971'],
        ['সরকার গঠিত হয় এক সপ্তাহ আগে।', 'It had been formed a week before.'],
      ],
      [
        ['চুকনগর গণহত্যা', 'the Chuknagar massacre'],
        ['২০ মে ১৯৭১', '20 May 1971'],
        ['চুকনগর খুলনার ডুমুরিয়ায়।', 'Chuknagar is in Dumuria, Khulna.'],
      ],
      [
        ['কনসার্ট ফর বাংলাদেশ', 'the Concert for Bangladesh'],
        ['১ আগস্ট ১৯৭১', '1 August 1971'],
        ['এটি হয় নিউইয়র্কে।', 'It was held in New York.'],
      ],
      [
        [
          'মুক্তিযুদ্ধে তিন বাহিনীর সমন্বিত আক্রমণ শুরু',
          'the start of the three services’ joint offensive',
        ],
        ['২১ নভেম্বর ১৯৭১', '21 November 1971'],
        ['দিনটি সশস্ত্র বাহিনী দিবস।', 'It is marked as Armed Forces Day.'],
      ],
      [
        ['বাংলাদেশকে ভারতের স্বীকৃতি', 'India’s recognition of Bangladesh'],
        ['৬ ডিসেম্বর ১৯৭১', '6 December 1971'],
        ['বিজয় আসে এর দশ দিন পরে।', 'Victory came ten days later.'],
      ],
      [
        ['ঢাকায় পাকিস্তানি বাহিনীর আত্মসমর্পণ', 'the Pakistani surrender in Dhaka'],
        ['১৬ ডিসেম্বর ১৯৭১', '16 December 1971'],
        ['দিনটি বিজয় দিবস।', 'It is marked as Victory Day.'],
      ],
      [
        ['গণপরিষদে সংবিধান গৃহীত হওয়া', 'the adoption of the Constitution'],
        ['৪ নভেম্বর ১৯৭২', '4 November 1972'],
        ['কার্যকর হয় পরের বিজয় দিবসে।', 'It took effect on the next Victory Day.'],
      ],
      [
        ['বাংলাদেশের সংবিধান কার্যকর হওয়া', 'the Constitution’s coming into force'],
        ['১৬ ডিসেম্বর ১৯৭২', '16 December 1972'],
        ['দিনটি ছিল বিজয়ের প্রথম বার্ষিকী।', 'It was the first anniversary of victory.'],
      ],
    ],
  }),
  facts({
    id: 'gk-03-people',
    chapterId: 'gk-03',
    difficulty: 'medium',
    ask: [
      'ভাষা আন্দোলন বা মুক্তিযুদ্ধের ইতিহাসে {term} কে?',
      'Who was {term} in the Language Movement or the Liberation War?',
    ],
    askBack: ['{fact} কে ছিলেন?', 'Who was {fact}?'],
    statement: ['{term} ছিলেন {fact}।', '{term} was {fact}.'],
    rows: [
      [
        ['ধীরেন্দ্রনাথ দত্ত', 'Dhirendranath Datta'],
        [
          'গণপরিষদে বাংলার প্রথম প্রস্তাবক',
          'the first to move for Bangla in the Constituent Assembly',
        ],
        ['প্রস্তাবটি তোলেন ১৯৪৮ সালে।', 'He did so in 1948.'],
      ],
      [
        ['আবুল কাসেম', 'Abul Kashem'],
        ['তমদ্দুন মজলিসের প্রতিষ্ঠাতা', 'the founder of Tamaddun Majlish'],
        ['সংগঠনটির জন্ম ১৯৪৭ সালে।', 'It was formed in 1947.'],
      ],
      [
        ['আবদুল গাফ্ফার চৌধুরী', 'Abdul Gaffar Chowdhury'],
        ['একুশের প্রভাতফেরির গানের গীতিকার', 'the lyricist of the Ekushey procession song'],
        ['গানটি প্রথমে কবিতা হিসেবে লেখা হয়।', 'It began as a poem.'],
      ],
      [
        ['আলতাফ মাহমুদ', 'Altaf Mahmud'],
        ['একুশের গানের প্রচলিত সুরের স্রষ্টা', 'the composer of the Ekushey song’s present tune'],
        ['তিনি ১৯৭১ সালে শহিদ হন।', 'He was martyred in 1971.'],
      ],
      [
        ['নভেরা আহমেদ', 'Novera Ahmed'],
        ['কেন্দ্রীয় শহিদ মিনারের সহ-নকশাকার', 'a co-designer of the Central Shaheed Minar'],
        ['তিনি শিল্পী হামিদুর রহমানের সঙ্গে কাজ করেন।', 'She worked with the artist Hamidur Rahman.'],
      ],
      [
        ['হাসান হাফিজুর রহমান', 'Hasan Hafizur Rahman'],
        ['একুশের প্রথম সংকলনের সম্পাদক', 'the editor of the first Ekushey anthology'],
        ['এটি ১৯৫৩ সালে বের হয়।', 'It appeared in 1953.'],
      ],
      [
        ['তাজউদ্দীন আহমদ', 'Tajuddin Ahmad'],
        ['মুজিবনগর সরকারের প্রধানমন্ত্রী', 'the Mujibnagar prime minister'],
        ['তিনি যুদ্ধকালীন সরকার পরিচালনা করেন।', 'He ran the wartime government.'],
      ],
      [
        ['সৈয়দ নজরুল ইসলাম', 'Syed Nazrul Islam'],
        ['মুজিবনগর সরকারের অস্থায়ী রাষ্ট্রপতি', 'the Mujibnagar acting president'],
        ['তাঁর মূল পদ ছিল উপরাষ্ট্রপতি।', 'His own post was vice-president.'],
      ],
      [
        ['এম মনসুর আলী', 'M. Mansur Ali'],
        ['মুজিবনগর সরকারের অর্থমন্ত্রী', 'the Mujibnagar finance minister'],
        ['তিনি জাতীয় চার নেতার একজন।', 'He is one of the four national leaders.'],
      ],
      [
        ['এ এইচ এম কামারুজ্জামান', 'A. H. M. Qamaruzzaman'],
        ['মুজিবনগর সরকারের স্বরাষ্ট্রমন্ত্রী', 'the Mujibnagar home minister'],
        ['ত্রাণও তাঁর দায়িত্বে ছিল।', 'He also handled relief.'],
      ],
      [
        ['এম এ জি ওসমানী', 'M. A. G. Osmani'],
        ['মুক্তিবাহিনীর প্রধান সেনাপতি', 'the commander-in-chief of the Mukti Bahini'],
        ['সেক্টরগুলো তাঁর অধীনে ছিল।', 'The sectors were under him.'],
      ],
      [
        ['এ কে খন্দকার', 'A. K. Khandker'],
        ['আত্মসমর্পণ অনুষ্ঠানে বাংলাদেশের প্রতিনিধি', 'Bangladesh’s representative at the surrender'],
        ['তিনি বাহিনীর উপপ্রধান ছিলেন।', 'He was deputy chief of staff.'],
      ],
      [
        ['খালেদ মোশাররফ', 'Khaled Mosharraf'],
        ['কে ফোর্সের অধিনায়ক', 'the commander of K Force'],
        ['নামটি তাঁর নামের আদ্যক্ষরে।', 'It took his initial.'],
      ],
      [
        ['জিয়াউর রহমান', 'Ziaur Rahman'],
        ['জেড ফোর্সের অধিনায়ক', 'the commander of Z Force'],
        ['নামটি তাঁর নামের আদ্যক্ষরে।', 'It took his initial.'],
      ],
      [
        ['কে এম সফিউল্লাহ', 'K. M. Shafiullah'],
        ['এস ফোর্সের অধিনায়ক', 'the commander of S Force'],
        ['তিনি ৩ নম্বর সেক্টরেরও নেতৃত্ব দেন।', 'He also led Sector 3.'],
      ],
      [
        ['মতিউর রহমান', 'Matiur Rahman'],
        ['বিমানবাহিনীর বীরশ্রেষ্ঠ', 'the Bir Sreshtho from the air force'],
        ['তিনি ফ্লাইট লেফটেন্যান্ট ছিলেন।', 'He was a flight lieutenant.'],
      ],
      [
        ['রুহুল আমিন', 'Ruhul Amin'],
        ['নৌবাহিনীর বীরশ্রেষ্ঠ', 'the Bir Sreshtho from the navy'],
        ['তিনি ‘পলাশ’ জাহাজে ছিলেন।', 'He served on the gunboat Palash.'],
      ],
      [
        ['জগজিৎ সিং অরোরা', 'Jagjit Singh Aurora'],
        ['যৌথ বাহিনীর অধিনায়ক', 'the commander of the joint forces'],
        ['নিয়াজি তাঁর কাছে আত্মসমর্পণ করেন।', 'Niazi surrendered to him.'],
      ],
      [
        ['সাইমন ড্রিং', 'Simon Dring'],
        ['গণহত্যার খবর দেওয়া ব্রিটিশ সাংবাদিক', 'a British reporter who exposed the massacre'],
        ['খবরটি ছাপে ডেইলি টেলিগ্রাফ।', 'The Daily Telegraph ran his report.'],
      ],
      [
        ['এম আর আখতার মুকুল', 'M. R. Akhtar Mukul'],
        ['‘চরমপত্র’ অনুষ্ঠানের পাঠক', 'the voice of ‘Charampatra’'],
        ['এটি স্বাধীন বাংলা বেতারে প্রচারিত হতো।', 'It aired on Swadhin Bangla Betar.'],
      ],
    ],
  }),
];
