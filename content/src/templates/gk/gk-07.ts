import { facts } from '../kit/facts';
import type { Template } from '../kit/template';

export const worldHistoryTemplates: Template[] = [
  facts({
    id: 'gk-07-years',
    chapterId: 'gk-07',
    difficulty: 'medium',
    ask: ['{term} কোন সালের ঘটনা?', 'In which year was {term}?'],
    askBack: ['কোনটি {fact} সালের ঘটনা?', 'Which of these took place in {fact}?'],
    statement: ['{term} {fact} সালের ঘটনা।', 'The year of {term} is {fact}.'],
    rows: [
      [
        ['ম্যাগনা কার্টায় রাজা জনের সম্মতি', 'King John’s sealing of Magna Carta'],
        ['১২১৫', '1215'],
        ['এতে রাজার ক্ষমতা সীমিত হয়।', 'It limited the king’s power.'],
      ],
      [
        ['মোঙ্গলদের বাগদাদ ধ্বংস', 'the Mongol sack of Baghdad'],
        ['১২৫৮', '1258'],
        ['নেতা ছিলেন হালাকু খান।', 'Hulagu Khan led it.'],
      ],
      [
        ['অটোমানদের কনস্টান্টিনোপল জয়', 'the Ottoman capture of Constantinople'],
        ['১৪৫৩', '1453'],
        ['এতে বাইজেন্টাইন সাম্রাজ্য শেষ হয়।', 'It ended the Byzantine Empire.'],
      ],
      [
        ['কলম্বাসের প্রথম আমেরিকায় পৌঁছানো', 'Columbus’s first landing in the Americas'],
        ['১৪৯২', '1492'],
        ['তিনি স্পেন থেকে যাত্রা করেন।', 'He sailed from Spain.'],
      ],
      [
        ['ভাস্কো দা গামার প্রথম ভারতে আগমন', 'Vasco da Gama’s first arrival in India'],
        ['১৪৯৮', '1498'],
        ['তিনি কালিকটে পৌঁছান।', 'He reached Calicut.'],
      ],
      [
        ['পানিপথের প্রথম যুদ্ধ', 'the First Battle of Panipat'],
        ['১৫২৬', '1526'],
        ['বাবর ইব্রাহিম লোদিকে হারান।', 'Babur defeated Ibrahim Lodi.'],
      ],
      [
        ['ইংল্যান্ডের গৌরবময় বিপ্লব', 'England’s Glorious Revolution'],
        ['১৬৮৮', '1688'],
        ['রাজা দ্বিতীয় জেমস সিংহাসন হারান।', 'James II lost his throne.'],
      ],
      [
        ['যুক্তরাষ্ট্রের স্বাধীনতা ঘোষণা', 'the US Declaration of Independence'],
        ['১৭৭৬', '1776'],
        ['দিনটি ছিল ৪ জুলাই।', 'It was adopted on 4 July.'],
      ],
      [
        ['বাস্তিল দুর্গের পতন', 'the fall of the Bastille'],
        ['১৭৮৯', '1789'],
        ['এটি ফরাসি বিপ্লবের প্রতীক।', 'It symbolises the French Revolution.'],
      ],
      [
        ['ওয়াটারলুর যুদ্ধ', 'the Battle of Waterloo'],
        ['১৮১৫', '1815'],
        ['এটি নেপোলিয়নের শেষ পরাজয়।', 'It was Napoleon’s final defeat.'],
      ],
      [
        ['মার্কিন গৃহযুদ্ধের শুরু', 'the start of the American Civil War'],
        ['১৮৬১', '1861'],
        ['মূল বিরোধ ছিল দাসপ্রথা নিয়ে।', 'Slavery was its central cause.'],
      ],
      [
        ['প্রথম বিশ্বযুদ্ধের শুরু', 'the start of the First World War'],
        ['১৯১৪', '1914'],
        ['যুদ্ধ চলে চার বছর।', 'It lasted four years.'],
      ],
      [
        ['বলশেভিক বিপ্লব', 'the Bolshevik Revolution'],
        ['১৯১৭', '1917'],
        ['নেতা ছিলেন লেনিন।', 'Lenin led it.'],
      ],
      [
        ['জালিয়ানওয়ালাবাগ হত্যাকাণ্ড', 'the Jallianwala Bagh massacre'],
        ['১৯১৯', '1919'],
        ['প্রতিবাদে রবীন্দ্রনাথ নাইট উপাধি ছাড়েন।', 'Tagore gave up his knighthood in protest.'],
      ],
      [
        ['দ্বিতীয় বিশ্বযুদ্ধের শুরু', 'the start of the Second World War'],
        ['১৯৩৯', '1939'],
        ['জার্মানি পোল্যান্ড আক্রমণ করে।', 'Germany invaded Poland.'],
      ],
      [
        ['পার্ল হারবার আক্রমণ', 'the attack on Pearl Harbor'],
        ['১৯৪১', '1941'],
        ['এরপর যুক্তরাষ্ট্র যুদ্ধে নামে।', 'It brought the United States into the war.'],
      ],
      [
        ['গণপ্রজাতন্ত্রী চীনের প্রতিষ্ঠা', 'the founding of the People’s Republic of China'],
        ['১৯৪৯', '1949'],
        ['ঘোষণা দেন মাও সে তুং।', 'Mao Zedong proclaimed it.'],
      ],
      [
        ['কিউবার ক্ষেপণাস্ত্র সংকট', 'the Cuban missile crisis'],
        ['১৯৬২', '1962'],
        ['দুই পরাশক্তি যুদ্ধের কিনারায় পৌঁছায়।', 'The superpowers came close to war.'],
      ],
      [
        ['বার্লিন প্রাচীরের পতন', 'the fall of the Berlin Wall'],
        ['১৯৮৯', '1989'],
        ['পরের বছর দুই জার্মানি এক হয়।', 'Germany reunited the next year.'],
      ],
      [
        ['সোভিয়েত ইউনিয়নের বিলুপ্তি', 'the end of the Soviet Union'],
        ['১৯৯১', '1991'],
        ['এটি ভেঙে ১৫টি রাষ্ট্র হয়।', 'It broke into 15 states.'],
      ],
    ],
  }),
  facts({
    id: 'gk-07-people',
    chapterId: 'gk-07',
    difficulty: 'medium',
    ask: ['{term} কোন পরিচয়ে খ্যাত?', 'What is {term} known as?'],
    askBack: ['{fact} কে ছিলেন?', 'Who was {fact}?'],
    statement: ['{term} ছিলেন {fact}।', '{term} was {fact}.'],
    rows: [
      [
        ['হাম্মুরাবি', 'Hammurabi'],
        ['ব্যাবিলনের আইনপ্রণেতা রাজা', 'the lawgiver king of Babylon'],
        ['তাঁর আইন পাথরে খোদাই করা হয়।', 'His laws were carved in stone.'],
      ],
      [
        ['হেরোডোটাস', 'Herodotus'],
        ['ইতিহাসের জনক', 'the father of history'],
        ['তিনি গ্রিক-পারসিক যুদ্ধের বিবরণ লেখেন।', 'He recorded the Greek and Persian wars.'],
      ],
      [
        ['হোমার', 'Homer'],
        ['‘ইলিয়াড’-এর কবি', 'the poet of the Iliad'],
        ['এর বিষয় ট্রয়ের যুদ্ধ।', 'It tells of the Trojan War.'],
      ],
      [
        ['অশোক', 'Ashoka'],
        ['কলিঙ্গজয়ী মৌর্য সম্রাট', 'the Mauryan conqueror of Kalinga'],
        ['পরে তিনি বৌদ্ধধর্ম প্রচার করেন।', 'He later spread Buddhism.'],
      ],
      [
        ['কৌটিল্য', 'Kautilya'],
        ['‘অর্থশাস্ত্র’-এর রচয়িতা', 'the author of the Arthashastra'],
        ['তাঁর আরেক নাম চাণক্য।', 'He is also called Chanakya.'],
      ],
      [
        ['অগাস্টাস', 'Augustus'],
        ['প্রথম রোমান সম্রাট', 'the first Roman emperor'],
        ['তিনি জুলিয়াস সিজারের উত্তরাধিকারী।', 'He was Julius Caesar’s heir.'],
      ],
      [
        ['হানিবল', 'Hannibal'],
        ['কার্থেজের সেনাপতি', 'a general of Carthage'],
        ['তিনি হাতি নিয়ে আল্পস পার হন।', 'He crossed the Alps with elephants.'],
      ],
      [
        ['চেঙ্গিস খান', 'Genghis Khan'],
        ['মোঙ্গল সাম্রাজ্যের প্রতিষ্ঠাতা', 'the founder of the Mongol Empire'],
        ['তাঁর আদি নাম তেমুজিন।', 'He was born Temüjin.'],
      ],
      [
        ['বাবর', 'Babur'],
        ['ভারতের প্রথম মোগল সম্রাট', 'the first Mughal emperor of India'],
        ['তাঁর জন্ম ফারগানায়।', 'He was born in Fergana.'],
      ],
      [
        ['ইবনে খালদুন', 'Ibn Khaldun'],
        ['‘মুকাদ্দিমা’-র রচয়িতা', 'the author of the Muqaddimah'],
        ['এতে সমাজের উত্থান-পতনের ব্যাখ্যা আছে।', 'It explains how societies rise and fall.'],
      ],
      [
        ['মার্টিন লুথার', 'Martin Luther'],
        ['প্রোটেস্ট্যান্ট সংস্কারের প্রবর্তক', 'the initiator of the Protestant Reformation'],
        ['আন্দোলনটি শুরু হয় ১৫১৭ সালে।', 'It began in 1517.'],
      ],
      [
        ['লিওনার্দো দা ভিঞ্চি', 'Leonardo da Vinci'],
        ['‘মোনালিসা’-র শিল্পী', 'the painter of the Mona Lisa'],
        ['তিনি রেনেসাঁ যুগের মানুষ।', 'He lived in the Renaissance.'],
      ],
      [
        ['রুশো', 'Rousseau'],
        ['‘সোশ্যাল কন্ট্রাক্ট’-এর লেখক', 'the author of The Social Contract'],
        ['বইটি ফরাসি বিপ্লবে প্রেরণা দেয়।', 'It inspired the French Revolution.'],
      ],
      [
        ['জর্জ ওয়াশিংটন', 'George Washington'],
        ['যুক্তরাষ্ট্রের প্রথম প্রেসিডেন্ট', 'the first US president'],
        ['তিনি স্বাধীনতাযুদ্ধের সেনাপতি ছিলেন।', 'He led the army in the war of independence.'],
      ],
      [
        ['আব্রাহাম লিংকন', 'Abraham Lincoln'],
        ['গেটিসবার্গ ভাষণের বক্তা', 'the speaker of the Gettysburg Address'],
        ['তখন মার্কিন গৃহযুদ্ধ চলছিল।', 'He gave it during the Civil War.'],
      ],
      [
        ['বিসমার্ক', 'Bismarck'],
        ['জার্মান সাম্রাজ্যের প্রথম চ্যান্সেলর', 'the first chancellor of the German Empire'],
        ['তিনি ১৮৭১ সালে জার্মানিকে এক করেন।', 'He united Germany in 1871.'],
      ],
      [
        ['কার্ল মার্ক্স', 'Karl Marx'],
        ['‘ডাস ক্যাপিটাল’-এর লেখক', 'the author of Das Kapital'],
        ['এটি পুঁজিবাদের বিশ্লেষণ।', 'It analyses capitalism.'],
      ],
      [
        ['কামাল আতাতুর্ক', 'Kemal Atatürk'],
        ['তুর্কি প্রজাতন্ত্রের প্রতিষ্ঠাতা', 'the founder of the Turkish republic'],
        ['প্রজাতন্ত্রের জন্ম ১৯২৩ সালে।', 'The republic dates from 1923.'],
      ],
      [
        ['ফ্লোরেন্স নাইটিঙ্গেল', 'Florence Nightingale'],
        ['আধুনিক নার্সিংয়ের পথিকৃৎ', 'the pioneer of modern nursing'],
        ['ক্রিমিয়ার যুদ্ধে আহতদের সেবা করেন।', 'She nursed the wounded of the Crimean War.'],
      ],
      [
        ['নেলসন ম্যান্ডেলা', 'Nelson Mandela'],
        ['দক্ষিণ আফ্রিকার প্রথম কৃষ্ণাঙ্গ প্রেসিডেন্ট', 'South Africa’s first Black president'],
        ['তিনি ২৭ বছর কারাবন্দি ছিলেন।', 'He spent 27 years in prison.'],
      ],
    ],
  }),
];
