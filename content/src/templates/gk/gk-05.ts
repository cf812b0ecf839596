import { facts } from '../kit/facts';
import type { Template } from '../kit/template';

export const worldGeographyTemplates: Template[] = [
  facts({
    id: 'gk-05-capitals',
    chapterId: 'gk-05',
    difficulty: 'easy',
    ask: ['{term} দেশটির রাজধানী কোনটি?', 'What is the capital of {term}?'],
    statement: ['{term} দেশটির রাজধানী {fact}।', 'The capital of {term} is {fact}.'],
    rows: [
      [
        ['অস্ট্রেলিয়া', 'Australia'],
        ['ক্যানবেরা', 'Canberra'],
        ['এটি একটি পরিকল্পিত শহর।', 'It is a planned city.'],
        [
          ['সিডনি', 'Sydney'],
          ['মেলবোর্ন', 'Melbourne'],
          ['পার্থ', 'Perth'],
        ],
      ],
      [
        ['কানাডা', 'Canada'],
        ['অটোয়া', 'Ottawa'],
        ['এটি অন্টারিও প্রদেশে।', 'It is in Ontario.'],
        [
          ['টরন্টো', 'Toronto'],
          ['মন্ট্রিয়ল', 'Montreal'],
          ['ভ্যাঙ্কুভার', 'Vancouver'],
        ],
      ],
      [
        ['ব্রাজিল', 'Brazil'],
        ['ব্রাসিলিয়া', 'Brasília'],
        ['এটি ১৯৬০ সালে রাজধানী হয়।', 'It became the capital in 1960.'],
        [
          ['সাও পাওলো', 'São Paulo'],
          ['রিও ডি জেনিরো', 'Rio de Janeiro'],
          ['সালভাদর', 'Salvador'],
        ],
      ],
      [
        ['তুরস্ক', 'Türkiye'],
        ['আঙ্কারা', 'Ankara'],
        ['এটি আনাতোলিয়ার মাঝখানে।', 'It is in central Anatolia.'],
        [
          ['ইস্তাম্বুল', 'Istanbul'],
          ['ইজমির', 'Izmir'],
          ['বুরসা', 'Bursa'],
        ],
      ],
      [
        ['নিউজিল্যান্ড', 'New Zealand'],
        ['ওয়েলিংটন', 'Wellington'],
        ['এটি উত্তর দ্বীপের দক্ষিণ প্রান্তে।', 'It is at the south end of the North Island.'],
        [
          ['অকল্যান্ড', 'Auckland'],
          ['ক্রাইস্টচার্চ', 'Christchurch'],
          ['হ্যামিল্টন', 'Hamilton'],
        ],
      ],
      [
        ['ভিয়েতনাম', 'Vietnam'],
        ['হ্যানয়', 'Hanoi'],
        ['এটি লোহিত নদীর তীরে।', 'It stands on the Red River.'],
        [
          ['হো চি মিন সিটি', 'Ho Chi Minh City'],
          ['দা নাং', 'Da Nang'],
          ['হাইফং', 'Haiphong'],
        ],
      ],
      [
        ['মরক্কো', 'Morocco'],
        ['রাবাত', 'Rabat'],
        ['এটি আটলান্টিকের উপকূলে।', 'It is on the Atlantic coast.'],
        [
          ['কাসাব্লাঙ্কা', 'Casablanca'],
          ['মারাকেশ', 'Marrakesh'],
          ['ফেজ', 'Fez'],
        ],
      ],
      [
        ['নাইজেরিয়া', 'Nigeria'],
        ['আবুজা', 'Abuja'],
        ['আগের রাজধানী ছিল লাগোস।', 'It replaced Lagos.'],
        [
          ['লাগোস', 'Lagos'],
          ['কানো', 'Kano'],
          ['ইবাদান', 'Ibadan'],
        ],
      ],
      [
        ['সংযুক্ত আরব আমিরাত', 'the United Arab Emirates'],
        ['আবুধাবি', 'Abu Dhabi'],
        ['এটি একই নামের আমিরাতে।', 'It is in the emirate of the same name.'],
        [
          ['দুবাই', 'Dubai'],
          ['শারজাহ', 'Sharjah'],
          ['দোহা', 'Doha'],
        ],
      ],
      [
        ['সৌদি আরব', 'Saudi Arabia'],
        ['রিয়াদ', 'Riyadh'],
        ['এটি নজদ অঞ্চলে।', 'It is in the Najd region.'],
        [
          ['জেদ্দা', 'Jeddah'],
          ['মক্কা', 'Makkah'],
          ['মদিনা', 'Madinah'],
        ],
      ],
      [
        ['ভুটান', 'Bhutan'],
        ['থিম্পু', 'Thimphu'],
        ['এটি হিমালয়ের এক উপত্যকায়।', 'It lies in a Himalayan valley.'],
        [
          ['পারো', 'Paro'],
          ['পোখারা', 'Pokhara'],
          ['গ্যাংটক', 'Gangtok'],
        ],
      ],
      [
        ['উজবেকিস্তান', 'Uzbekistan'],
        ['তাসখন্দ', 'Tashkent'],
        ['এটি রেশমপথের পুরোনো শহর।', 'It is an old Silk Road city.'],
        [
          ['সমরখন্দ', 'Samarkand'],
          ['বুখারা', 'Bukhara'],
          ['দুশানবে', 'Dushanbe'],
        ],
      ],
      [
        ['নরওয়ে', 'Norway'],
        ['অসলো', 'Oslo'],
        ['এখানে শান্তিতে নোবেল দেওয়া হয়।', 'The Nobel Peace Prize is presented here.'],
        [
          ['স্টকহোম', 'Stockholm'],
          ['হেলসিংকি', 'Helsinki'],
          ['বার্গেন', 'Bergen'],
        ],
      ],
      [
        ['পর্তুগাল', 'Portugal'],
        ['লিসবন', 'Lisbon'],
        ['এটি টেগাস নদীর মোহনায়।', 'It is at the mouth of the Tagus.'],
        [
          ['পোর্তো', 'Porto'],
          ['মাদ্রিদ', 'Madrid'],
          ['সেভিল', 'Seville'],
        ],
      ],
      [
        ['হাঙ্গেরি', 'Hungary'],
        ['বুদাপেস্ট', 'Budapest'],
        ['এটি দানিউবের দুই তীরে।', 'It spans the Danube.'],
        [
          ['বুখারেস্ট', 'Bucharest'],
          ['বেলগ্রেড', 'Belgrade'],
          ['প্রাগ', 'Prague'],
        ],
      ],
      [
        ['কেনিয়া', 'Kenya'],
        ['নাইরোবি', 'Nairobi'],
        ['এটি পূর্ব আফ্রিকার উচ্চভূমিতে।', 'It is in the East African highlands.'],
        [
          ['মোম্বাসা', 'Mombasa'],
          ['কাম্পালা', 'Kampala'],
          ['কিগালি', 'Kigali'],
        ],
      ],
      [
        ['পেরু', 'Peru'],
        ['লিমা', 'Lima'],
        ['এটি প্রশান্ত মহাসাগরের উপকূলে।', 'It is on the Pacific coast.'],
        [
          ['কুসকো', 'Cusco'],
          ['কিটো', 'Quito'],
          ['বোগোতা', 'Bogotá'],
        ],
      ],
      [
        ['কম্বোডিয়া', 'Cambodia'],
        ['নমপেন', 'Phnom Penh'],
        ['এটি মেকং নদীর তীরে।', 'It stands on the Mekong.'],
        [
          ['ভিয়েনতিয়েন', 'Vientiane'],
          ['সিয়েম রিপ', 'Siem Reap'],
          ['ম্যানিলা', 'Manila'],
        ],
      ],
      [
        ['ওমান', 'Oman'],
        ['মাসকাট', 'Muscat'],
        ['এটি ওমান উপসাগরের তীরে।', 'It is on the Gulf of Oman.'],
        [
          ['মানামা', 'Manama'],
          ['দোহা', 'Doha'],
          ['সালালাহ', 'Salalah'],
        ],
      ],
      [
        ['পোল্যান্ড', 'Poland'],
        ['ওয়ারশ', 'Warsaw'],
        ['এটি ভিস্টুলা নদীর তীরে।', 'It stands on the Vistula.'],
        [
          ['ক্রাকো', 'Kraków'],
          ['প্রাগ', 'Prague'],
          ['সোফিয়া', 'Sofia'],
        ],
      ],
    ],
  }),
  facts({
    id: 'gk-05-landmarks',
    chapterId: 'gk-05',
    difficulty: 'medium',
    ask: ['{term} কোন দেশে?', 'In which country is {term}?'],
    askBack: ['{fact} দেশটিতে কোনটি অবস্থিত?', 'Which of these is in {fact}?'],
    statement: ['{term} যে দেশে অবস্থিত, সেটি {fact}।', 'You will find {term} in {fact}.'],
    rows: [
      [
        ['বৈকাল হ্রদ', 'Lake Baikal'],
        ['রাশিয়া', 'Russia'],
        ['এটি পৃথিবীর গভীরতম হ্রদ।', 'It is the world’s deepest lake.'],
      ],
      [
        ['কিলিমানজারো পর্বত', 'Mount Kilimanjaro'],
        ['তানজানিয়া', 'Tanzania'],
        ['এটি আফ্রিকার সর্বোচ্চ পর্বত।', 'It is Africa’s highest mountain.'],
      ],
      [
        ['অ্যাঞ্জেল জলপ্রপাত', 'Angel Falls'],
        ['ভেনেজুয়েলা', 'Venezuela'],
        ['এটি এক টেবিল-আকৃতির পাহাড় থেকে নামে।', 'It drops from a flat-topped mountain.'],
      ],
      [
        ['গ্রেট ব্যারিয়ার রিফ', 'the Great Barrier Reef'],
        ['অস্ট্রেলিয়া', 'Australia'],
        ['এটি কুইন্সল্যান্ড উপকূলের প্রবালপ্রাচীর।', 'It is a coral reef off Queensland.'],
      ],
      [
        ['গ্র্যান্ড ক্যানিয়ন', 'the Grand Canyon'],
        ['যুক্তরাষ্ট্র', 'the United States'],
        ['কলোরাডো নদী এটি সৃষ্টি করেছে।', 'The Colorado River carved it.'],
      ],
      [
        ['ফুজি পর্বত', 'Mount Fuji'],
        ['জাপান', 'Japan'],
        ['এটি হনশু দ্বীপের আগ্নেয়গিরি।', 'It is a volcano on Honshu.'],
      ],
      [
        ['ভিসুভিয়াস', 'Vesuvius'],
        ['ইতালি', 'Italy'],
        ['এর অগ্ন্যুৎপাতে পম্পেই চাপা পড়ে।', 'Its eruption buried Pompeii.'],
      ],
      [
        ['মাচু পিচু', 'Machu Picchu'],
        ['পেরু', 'Peru'],
        ['এটি ইনকাদের পাহাড়ি নগর।', 'It is an Inca mountain town.'],
      ],
      [
        ['পেত্রা', 'Petra'],
        ['জর্ডান', 'Jordan'],
        ['এটি পাথর কেটে গড়া নগর।', 'It is a city cut from rock.'],
      ],
      [
        ['আংকর ওয়াট', 'Angkor Wat'],
        ['কম্বোডিয়া', 'Cambodia'],
        ['এটি খেমার যুগের মন্দির।', 'It is a Khmer temple.'],
      ],
      [
        ['বোরোবুদুর', 'Borobudur'],
        ['ইন্দোনেশিয়া', 'Indonesia'],
        ['এটি জাভার বৌদ্ধ মন্দির।', 'It is a Buddhist temple on Java.'],
      ],
      [
        ['অ্যাডামস পিক', 'Adam’s Peak'],
        ['শ্রীলঙ্কা', 'Sri Lanka'],
        ['এটি কয়েকটি ধর্মের তীর্থ।', 'It is sacred to several faiths.'],
      ],
      [
        ['তাকলামাকান মরুভূমি', 'the Taklamakan Desert'],
        ['চীন', 'China'],
        ['এটি শিনচিয়াং অঞ্চলে।', 'It is in Xinjiang.'],
      ],
      [
        ['গালাপাগোস দ্বীপপুঞ্জ', 'the Galápagos archipelago'],
        ['ইকুয়েডর', 'Ecuador'],
        ['ডারউইন এখানে প্রাণী পর্যবেক্ষণ করেন।', 'Darwin studied its animals.'],
      ],
      [
        ['উত্তমাশা অন্তরীপ', 'the Cape of Good Hope'],
        ['দক্ষিণ আফ্রিকা', 'South Africa'],
        ['এটি কেপটাউনের কাছে।', 'It is near Cape Town.'],
      ],
      [
        ['ব্ল্যাক ফরেস্ট', 'the Black Forest'],
        ['জার্মানি', 'Germany'],
        ['দানিউব নদীর উৎস এখানে।', 'The Danube rises there.'],
      ],
      [
        ['আসওয়ান বাঁধ', 'the Aswan Dam'],
        ['মিসর', 'Egypt'],
        ['এটি নীল নদের ওপর।', 'It is on the Nile.'],
      ],
      [
        ['চিচেন ইৎজা', 'Chichén Itzá'],
        ['মেক্সিকো', 'Mexico'],
        ['এটি মায়াদের নগর।', 'It is a Maya city.'],
      ],
      [
        ['লুম্বিনী', 'Lumbini'],
        ['নেপাল', 'Nepal'],
        ['এটি গৌতম বুদ্ধের জন্মস্থান।', 'It is the Buddha’s birthplace.'],
      ],
      [
        ['হা লং উপসাগর', 'Ha Long Bay'],
        ['ভিয়েতনাম', 'Vietnam'],
        ['এটি চুনাপাথরের দ্বীপের জন্য খ্যাত।', 'It is known for its limestone islands.'],
      ],
    ],
  }),
];
