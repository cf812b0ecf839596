import { facts } from '../kit/facts';
import type { Template } from '../kit/template';

export const heritageTemplates: Template[] = [
  facts({
    id: 'gk-04-sites',
    chapterId: 'gk-04',
    difficulty: 'medium',
    ask: ['{term} কোন জেলায়?', 'In which district is {term}?'],
    askBack: ['কোনটি {fact} জেলায়?', 'Which of these is in {fact} district?'],
    statement: ['{term} {fact} জেলায়।', '{term} is in {fact} district.'],
    rows: [
      [
        ['মহাস্থানগড়', 'Mahasthangarh'],
        ['বগুড়া', 'Bogura'],
        ['এটি প্রাচীন পুণ্ড্রনগর।', 'It is the ancient Pundranagara.'],
      ],
      [
        ['সোমপুর মহাবিহার', 'Somapura Mahavihara'],
        ['নওগাঁ', 'Naogaon'],
        ['এটি পাহাড়পুরে।', 'It is at Paharpur.'],
      ],
      [
        ['কুসুম্বা মসজিদ', 'Kusumba Mosque'],
        ['নওগাঁ', 'Naogaon'],
        ['এটি ষোলো শতকের পাথরে মোড়া মসজিদ।', 'It is a stone-faced mosque of the 16th century.'],
      ],
      [
        ['শালবন বিহার', 'Shalban Vihara'],
        ['কুমিল্লা', 'Cumilla'],
        ['এটি ময়নামতির বৌদ্ধ নিদর্শন।', 'It is a Buddhist site at Mainamati.'],
      ],
      [
        ['ষাটগম্বুজ মসজিদ', 'Shat Gambuj Mosque'],
        ['বাগেরহাট', 'Bagerhat'],
        ['এটি খান জাহান আলীর কীর্তি।', 'Khan Jahan Ali built it.'],
      ],
      [
        ['কান্তজিউ মন্দির', 'Kantajew Temple'],
        ['দিনাজপুর', 'Dinajpur'],
        ['এটি পোড়ামাটির ফলকের জন্য খ্যাত।', 'It is known for its terracotta.'],
      ],
      [
        ['ছোট সোনা মসজিদ', 'Chhoto Sona Mosque'],
        ['চাঁপাইনবাবগঞ্জ', 'Chapainawabganj'],
        ['এটি হোসেন শাহের আমলের।', 'It dates from Husain Shah’s reign.'],
      ],
      [
        ['উয়ারী-বটেশ্বর', 'Wari-Bateshwar'],
        ['নরসিংদী', 'Narsingdi'],
        ['এটি প্রাচীন দুর্গনগর।', 'It is an ancient fort city.'],
      ],
      [
        ['পানাম নগর', 'Panam Nagar'],
        ['নারায়ণগঞ্জ', 'Narayanganj'],
        ['এটি সোনারগাঁয়ের বণিকপল্লি।', 'It is a merchants’ street in Sonargaon.'],
      ],
      [
        ['আহসান মঞ্জিল', 'Ahsan Manzil'],
        ['ঢাকা', 'Dhaka'],
        ['এটি নবাব পরিবারের প্রাসাদ ছিল।', 'It was the palace of the nawab family.'],
      ],
      [
        ['পরী বিবির সমাধি', 'Pari Bibi’s Tomb'],
        ['ঢাকা', 'Dhaka'],
        ['এটি লালবাগ কেল্লার ভেতরে।', 'It is inside Lalbagh Fort.'],
      ],
      [
        ['উত্তরা গণভবন', 'Uttara Ganabhaban'],
        ['নাটোর', 'Natore'],
        ['এটি দিঘাপতিয়ার রাজবাড়ি ছিল।', 'It was the Dighapatia palace.'],
      ],
      [
        ['তাজহাট জমিদারবাড়ি', 'Tajhat Palace'],
        ['রংপুর', 'Rangpur'],
        ['এটিকে জাদুঘর করা হয়েছে।', 'It was made a museum.'],
      ],
      [
        ['শিলাইদহ কুঠিবাড়ি', 'Shilaidaha Kuthibari'],
        ['কুষ্টিয়া', 'Kushtia'],
        ['রবীন্দ্রনাথ এখানে থাকতেন।', 'Rabindranath lived here.'],
      ],
      [
        ['লালনের আখড়া', 'Lalon’s shrine'],
        ['কুষ্টিয়া', 'Kushtia'],
        ['এটি ছেঁউড়িয়ায়।', 'It is at Chheuriya.'],
      ],
      [
        ['বাঘা মসজিদ', 'Bagha Mosque'],
        ['রাজশাহী', 'Rajshahi'],
        ['এটি নসরত শাহ নির্মাণ করেন।', 'Nusrat Shah built it.'],
      ],
      [
        ['আতিয়া মসজিদ', 'Atia Mosque'],
        ['টাঙ্গাইল', 'Tangail'],
        ['এটি দেলদুয়ার উপজেলায়।', 'It is in Delduar upazila.'],
      ],
      [
        ['ইদ্রাকপুর কেল্লা', 'Idrakpur Fort'],
        ['মুন্সিগঞ্জ', 'Munshiganj'],
        ['এটি মোগল জলদুর্গ।', 'It is a Mughal river fort.'],
      ],
      [
        ['বালিয়াটি প্রাসাদ', 'Baliati Palace'],
        ['মানিকগঞ্জ', 'Manikganj'],
        ['এটি সাটুরিয়া উপজেলায়।', 'It is in Saturia upazila.'],
      ],
      [
        ['শশী লজ', 'Shashi Lodge'],
        ['ময়মনসিংহ', 'Mymensingh'],
        ['এটি মুক্তাগাছার জমিদারদের বাড়ি।', 'It belonged to the Muktagachha zamindars.'],
      ],
    ],
  }),
  facts({
    id: 'gk-04-makers',
    chapterId: 'gk-04',
    difficulty: 'medium',
    ask: ['{term} কার সৃষ্টি?', 'Who created {term}?'],
    askBack: ['কোনটির স্রষ্টা {fact}?', 'Which of these did {fact} create?'],
    statement: ['{term} সৃষ্টি করেছেন {fact}।', '{fact} created {term}.'],
    rows: [
      [
        ['জাতীয় সংসদ ভবনের নকশা', 'the design of the Parliament House'],
        ['লুই আই কান', 'Louis I. Kahn'],
        ['তিনি মার্কিন স্থপতি।', 'He was an American architect.'],
      ],
      [
        ['জাতীয় স্মৃতিসৌধের নকশা', 'the design of the National Martyrs’ Memorial'],
        ['সৈয়দ মাইনুল হোসেন', 'Syed Mainul Hossain'],
        ['সৌধটি সাভারে।', 'It stands at Savar.'],
      ],
      [
        ['চারুকলা অনুষদ ভবনের নকশা', 'the design of Dhaka’s Fine Arts building'],
        ['মাজহারুল ইসলাম', 'Muzharul Islam'],
        ['তিনি দেশে আধুনিক স্থাপত্যের পথিকৃৎ।', 'He pioneered modern architecture here.'],
      ],
      [
        ['‘সীমানা পেরিয়ে’ চলচ্চিত্র', 'the film ‘Simana Periye’'],
        ['আলমগীর কবির', 'Alamgir Kabir'],
        ['এর পটভূমি ১৯৭০ সালের জলোচ্ছ্বাস।', 'It is set after the 1970 storm surge.'],
      ],
      [
        ['‘অপরাজেয় বাংলা’ ভাস্কর্য', 'the sculpture ‘Aparajeyo Bangla’'],
        ['সৈয়দ আবদুল্লাহ খালিদ', 'Syed Abdullah Khalid'],
        ['এটি ঢাকা বিশ্ববিদ্যালয়ে।', 'It is at Dhaka University.'],
      ],
      [
        ['‘সাবাশ বাংলাদেশ’ ভাস্কর্য', 'the sculpture ‘Shabash Bangladesh’'],
        ['নিতুন কুণ্ডু', 'Nitun Kundu'],
        ['এটি রাজশাহী বিশ্ববিদ্যালয়ে।', 'It is at Rajshahi University.'],
      ],
      [
        ['‘সংশপ্তক’ ভাস্কর্য', 'the sculpture ‘Sangshaptak’'],
        ['হামিদুজ্জামান খান', 'Hamiduzzaman Khan'],
        ['এটি জাহাঙ্গীরনগর বিশ্ববিদ্যালয়ে।', 'It is at Jahangirnagar University.'],
      ],
      [
        ['‘জাগ্রত চৌরঙ্গী’ ভাস্কর্য', 'the sculpture ‘Jagrata Chowrangi’'],
        ['আবদুর রাজ্জাক', 'Abdur Razzaque'],
        ['এটি গাজীপুরে।', 'It is in Gazipur.'],
      ],
      [
        ['‘স্বোপার্জিত স্বাধীনতা’ ভাস্কর্য', 'the sculpture ‘Swoparjita Swadhinata’'],
        ['শামীম শিকদার', 'Shamim Sikder'],
        ['এটি ঢাকা বিশ্ববিদ্যালয়ের টিএসসির কাছে।', 'It is near Dhaka University’s TSC.'],
      ],
      [
        ['‘মনপুরা ৭০’ চিত্রকর্ম', 'the scroll ‘Manpura 70’'],
        ['জয়নুল আবেদিন', 'Zainul Abedin'],
        ['এর বিষয় ১৯৭০ সালের ঘূর্ণিঝড়।', 'It depicts the 1970 cyclone.'],
      ],
      [
        ['‘তিন কন্যা’ চিত্রকর্ম', 'the painting ‘Tin Kanya’'],
        ['কামরুল হাসান', 'Quamrul Hassan'],
        ['তিনি ‘পটুয়া’ নামে পরিচিত।', 'He is known as Patua.'],
      ],
      [
        ['‘প্রথম বৃক্ষরোপণ’ চিত্রকর্ম', 'the painting ‘First Plantation’'],
        ['এস এম সুলতান', 'S. M. Sultan'],
        ['তাঁর ছবির কৃষকেরা পেশিবহুল।', 'He painted muscular peasants.'],
      ],
      [
        ['‘মুখ ও মুখোশ’ চলচ্চিত্র', 'the film ‘Mukh O Mukhosh’'],
        ['আবদুল জব্বার খান', 'Abdul Jabbar Khan'],
        ['এটি ১৯৫৬ সালের সবাক ছবি।', 'It is a talking film of 1956.'],
      ],
      [
        ['‘জীবন থেকে নেয়া’ চলচ্চিত্র', 'the film ‘Jibon Theke Neya’'],
        ['জহির রায়হান', 'Zahir Raihan'],
        ['এতে সংসারের রূপকে স্বৈরশাসন দেখানো হয়।', 'A household stands for dictatorship in it.'],
      ],
      [
        ['‘ওরা ১১ জন’ চলচ্চিত্র', 'the film ‘Ora Egaro Jon’'],
        ['চাষী নজরুল ইসলাম', 'Chashi Nazrul Islam'],
        ['এতে মুক্তিযোদ্ধারা অভিনয় করেন।', 'Freedom fighters acted in it.'],
      ],
      [
        ['‘মাটির ময়না’ চলচ্চিত্র', 'the film ‘Matir Moina’'],
        ['তারেক মাসুদ', 'Tareque Masud'],
        ['এটি কান উৎসবে পুরস্কার পায়।', 'It won a prize at Cannes.'],
      ],
      [
        ['‘আগুনের পরশমণি’ চলচ্চিত্র', 'the film ‘Aguner Poroshmoni’'],
        ['হুমায়ূন আহমেদ', 'Humayun Ahmed'],
        ['এটি তাঁর নিজের উপন্যাস অবলম্বনে।', 'It is based on his own novel.'],
      ],
      [
        ['‘চল্ চল্ চল্’ গান', 'the song ‘Chal Chal Chal’'],
        ['কাজী নজরুল ইসলাম', 'Kazi Nazrul Islam'],
        ['এটি বাংলাদেশের রণসংগীত।', 'It is the national march.'],
      ],
      [
        ['‘খাঁচার ভিতর অচিন পাখি’ গান', 'the song ‘Khanchar Bhitor Achin Pakhi’'],
        ['লালন শাহ', 'Lalon Shah'],
        ['এটি একটি বাউল গান।', 'It is a Baul song.'],
      ],
      [
        ['‘ধনধান্য পুষ্পভরা’ গান', 'the song ‘Dhanadhanya Pushpabhara’'],
        ['দ্বিজেন্দ্রলাল রায়', 'Dwijendralal Ray'],
        ['গানটি ‘সাজাহান’ নাটকের।', 'It is from the play ‘Shahjahan’.'],
      ],
    ],
  }),
];
