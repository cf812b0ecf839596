import { facts } from '../kit/facts';
import type { Template } from '../kit/template';

export const bangladeshGeographyTemplates: Template[] = [
  facts({
    id: 'gk-01-places',
    chapterId: 'gk-01',
    difficulty: 'medium',
    ask: ['{term} কোন জেলায়?', 'In which district is {term}?'],
    askBack: ['কোনটি {fact} জেলায়?', 'Which of these is in {fact} district?'],
    statement: ['{term} {fact} জেলায়।', '{term} is in {fact} district.'],
    rows: [
      [
        ['কুয়াকাটা', 'Kuakata'],
        ['পটুয়াখালী', 'Patuakhali'],
        ['এই সৈকতে সূর্যোদয় ও সূর্যাস্ত দুটিই দেখা যায়।', 'The beach faces both sunrise and sunset.'],
      ],
      [
        ['টাঙ্গুয়ার হাওর', 'Tanguar Haor'],
        ['সুনামগঞ্জ', 'Sunamganj'],
        ['এটি একটি রামসার জলাভূমি।', 'It is a Ramsar wetland.'],
      ],
      [
        ['মাধবকুণ্ড জলপ্রপাত', 'Madhabkunda Waterfall'],
        ['মৌলভীবাজার', 'Moulvibazar'],
        ['এটি বড়লেখা উপজেলায়।', 'It is in Barlekha upazila.'],
      ],
      [
        ['লাউয়াছড়া উদ্যান', 'Lawachara National Park'],
        ['মৌলভীবাজার', 'Moulvibazar'],
        ['এটি উল্লুকের আবাস।', 'It is home to hoolock gibbons.'],
      ],
      [
        ['রাতারগুল', 'Ratargul'],
        ['সিলেট', 'Sylhet'],
        ['এটি মিঠাপানির জলাবন।', 'It is a freshwater swamp forest.'],
      ],
      [
        ['জাফলং', 'Jaflong'],
        ['সিলেট', 'Sylhet'],
        ['এটি খাসিয়া পাহাড়ের পাদদেশে।', 'It lies at the foot of the Khasi Hills.'],
      ],
      [
        ['সাজেক উপত্যকা', 'Sajek Valley'],
        ['রাঙামাটি', 'Rangamati'],
        ['এটি বাঘাইছড়ি উপজেলায়।', 'It is in Baghaichhari upazila.'],
      ],
      [
        ['বগা লেক', 'Boga Lake'],
        ['বান্দরবান', 'Bandarban'],
        ['এটি রুমার পাহাড়ি হ্রদ।', 'It is a hill lake in Ruma.'],
      ],
      [
        ['আলুটিলা গুহা', 'Alutila Cave'],
        ['খাগড়াছড়ি', 'Khagrachhari'],
        ['এটি একটি প্রাকৃতিক সুড়ঙ্গ।', 'It is a natural tunnel.'],
      ],
      [
        ['সেন্ট মার্টিন দ্বীপ', 'Saint Martin’s Island'],
        ['কক্সবাজার', 'Cox’s Bazar'],
        ['এর আরেক নাম নারিকেল জিঞ্জিরা।', 'It is also called Narikel Jinjira.'],
      ],
      [
        ['নিঝুম দ্বীপ', 'Nijhum Dwip'],
        ['নোয়াখালী', 'Noakhali'],
        ['এটি হাতিয়া উপজেলায়।', 'It is in Hatiya upazila.'],
      ],
      [
        ['বাংলাবান্ধা', 'Banglabandha'],
        ['পঞ্চগড়', 'Panchagarh'],
        ['এটি দেশের উত্তর প্রান্তের স্থলবন্দর।', 'It is the land port at the northern tip.'],
      ],
      [
        ['বেনাপোল', 'Benapole'],
        ['যশোর', 'Jashore'],
        ['এর ওপারে ভারতের পেট্রাপোল।', 'It faces Petrapole in India.'],
      ],
      [
        ['মোংলা বন্দর', 'Mongla Port'],
        ['বাগেরহাট', 'Bagerhat'],
        ['এটি পশুর নদীর তীরে।', 'It stands on the Pasur River.'],
      ],
      [
        ['বড়পুকুরিয়া কয়লাখনি', 'Barapukuria coal mine'],
        ['দিনাজপুর', 'Dinajpur'],
        ['এটি পার্বতীপুর উপজেলায়।', 'It is in Parbatipur upazila.'],
      ],
      [
        ['রূপপুর পারমাণবিক কেন্দ্র', 'Rooppur nuclear plant'],
        ['পাবনা', 'Pabna'],
        ['এটি ঈশ্বরদীতে পদ্মার তীরে।', 'It is by the Padma in Ishwardi.'],
      ],
      [
        ['তিতাস গ্যাসক্ষেত্র', 'Titas gas field'],
        ['ব্রাহ্মণবাড়িয়া', 'Brahmanbaria'],
        ['এর নাম তিতাস নদীর নামে।', 'It is named after the Titas River.'],
      ],
      [
        ['বিরিশিরি', 'Birishiri'],
        ['নেত্রকোনা', 'Netrokona'],
        ['এর কাছে চীনামাটির পাহাড় আছে।', 'Hills of china clay lie nearby.'],
      ],
      [
        ['চন্দ্রনাথ পাহাড়', 'Chandranath Hill'],
        ['চট্টগ্রাম', 'Chattogram'],
        ['এটি সীতাকুণ্ডে।', 'It is in Sitakunda.'],
      ],
      [
        ['ভাওয়াল জাতীয় উদ্যান', 'Bhawal National Park'],
        ['গাজীপুর', 'Gazipur'],
        ['এটি একটি শালবন।', 'It is a sal forest.'],
      ],
    ],
  }),
  facts({
    id: 'gk-01-river-towns',
    chapterId: 'gk-01',
    difficulty: 'medium',
    ask: ['{term} কোন নদীর তীরে?', 'On which river does {term} stand?'],
    statement: ['{term} {fact} নদীর তীরে।', '{term} stands on the {fact}.'],
    rows: [
      [
        ['পুরান ঢাকা', 'Old Dhaka'],
        ['বুড়িগঙ্গা', 'Buriganga'],
        ['সদরঘাট এই নদীর ঘাট।', 'Sadarghat is its river terminal.'],
      ],
      [
        ['রাজশাহী শহর', 'Rajshahi city'],
        ['পদ্মা', 'Padma'],
        ['শহরটি নদীর উত্তর তীরে।', 'The city is on the north bank.'],
      ],
      [
        ['সিলেট শহর', 'Sylhet city'],
        ['সুরমা', 'Surma'],
        ['কিন ব্রিজ এই নদীর ওপর।', 'Keane Bridge spans this river.'],
      ],
      [
        ['সুনামগঞ্জ শহর', 'Sunamganj town'],
        ['সুরমা', 'Surma'],
        ['নদীটি বরাকের একটি শাখা।', 'The river is a branch of the Barak.'],
      ],
      [
        ['বরিশাল শহর', 'Barishal city'],
        ['কীর্তনখোলা', 'Kirtankhola'],
        ['বরিশাল নদীবন্দর এই নদীতে।', 'The city’s river port is on it.'],
      ],
      [
        ['চট্টগ্রাম বন্দর', 'Chattogram Port'],
        ['কর্ণফুলী', 'Karnaphuli'],
        ['নদীটি লুসাই পাহাড় থেকে এসেছে।', 'The river rises in the Lushai Hills.'],
      ],
      [
        ['বগুড়া শহর', 'Bogura town'],
        ['করতোয়া', 'Karatoya'],
        ['মহাস্থানগড়ও এই নদীর পাশে।', 'Mahasthangarh is beside the same river.'],
      ],
      [
        ['কুমিল্লা শহর', 'Cumilla city'],
        ['গোমতী', 'Gomti'],
        ['নদীটি ত্রিপুরা থেকে এসেছে।', 'The river comes from Tripura.'],
      ],
      [
        ['কুষ্টিয়া শহর', 'Kushtia town'],
        ['গড়াই', 'Gorai'],
        ['এটি পদ্মার শাখানদী।', 'It is a distributary of the Padma.'],
        [
          ['করতোয়া', 'Karatoya'],
          ['সুরমা', 'Surma'],
          ['গোমতী', 'Gomti'],
          ['তিস্তা', 'Teesta'],
        ],
      ],
      [
        ['টেকনাফ শহর', 'Teknaf town'],
        ['নাফ', 'Naf'],
        ['নদীর ওপারে মিয়ানমার।', 'Myanmar is on the far bank.'],
      ],
      [
        ['বান্দরবান শহর', 'Bandarban town'],
        ['সাঙ্গু', 'Sangu'],
        ['নদীটির আরেক নাম শঙ্খ।', 'The river is also called the Shankha.'],
      ],
      [
        ['দিনাজপুর শহর', 'Dinajpur town'],
        ['পুনর্ভবা', 'Punarbhaba'],
        ['নদীটি পরে মহানন্দায় মিশেছে।', 'The river later joins the Mahananda.'],
      ],
      [
        ['সিরাজগঞ্জ শহর', 'Sirajganj town'],
        ['যমুনা', 'Jamuna'],
        ['শহরটি নদীর পশ্চিম তীরে।', 'The town is on the west bank.'],
      ],
      [
        ['টঙ্গী', 'Tongi'],
        ['তুরাগ', 'Turag'],
        ['এই নদীর তীরে বিশ্ব ইজতেমার মাঠ।', 'The Bishwa Ijtema ground is on its bank.'],
      ],
      [
        ['সাগরদাঁড়ি', 'Sagardari'],
        ['কপোতাক্ষ', 'Kapotaksha'],
        ['মধুসূদন এই নদ নিয়ে সনেট লিখেছেন।', 'Madhusudan wrote a sonnet to this river.'],
      ],
      [
        ['আশুগঞ্জ', 'Ashuganj'],
        ['মেঘনা', 'Meghna'],
        ['নদীর ওপারে ভৈরব বাজার।', 'Bhairab Bazar is on the far bank.'],
      ],
      [
        ['মৌলভীবাজার শহর', 'Moulvibazar town'],
        ['মনু', 'Manu'],
        ['এটি কুশিয়ারার উপনদী।', 'It is a tributary of the Kushiyara.'],
      ],
      [
        ['হবিগঞ্জ শহর', 'Habiganj town'],
        ['খোয়াই', 'Khowai'],
        ['নদীটি ত্রিপুরা থেকে এসেছে।', 'The river comes from Tripura.'],
      ],
      [
        ['নড়াইল শহর', 'Narail town'],
        ['চিত্রা', 'Chitra'],
        ['শিল্পী সুলতানের বাড়ি এই নদীর পাড়ে।', 'The painter Sultan lived on its bank.'],
      ],
      [
        ['ঘোড়াশাল', 'Ghorashal'],
        ['শীতলক্ষ্যা', 'Shitalakshya'],
        ['নারায়ণগঞ্জও এই নদীর তীরে।', 'Narayanganj is on the same river.'],
      ],
    ],
  }),
];
