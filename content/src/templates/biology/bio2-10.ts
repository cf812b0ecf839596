import { facts } from '../kit/facts';
import type { Template } from '../kit/template';
import { WHAT_IT_DOES, WHAT_IT_IS } from './phrasing';

const defenders = facts({
  id: 'bio2-10-defenders',
  chapterId: 'bio2-10',
  difficulty: 'medium',
  ...WHAT_IT_DOES,
  rows: [
    [
      ['প্লাজমা কোষ', 'A plasma cell'],
      ['অ্যান্টিবডি ক্ষরণ করে', 'secretes antibodies'],
      ['এটি সক্রিয় B কোষ থেকে হয়।', 'It arises from an activated B cell.'],
    ],
    [
      ['সাইটোটক্সিক T কোষ', 'A cytotoxic T cell'],
      ['পারফোরিন ছেড়ে আক্রান্ত কোষ মারে', 'kills infected cells with perforin'],
      ['পারফোরিন কোষঝিল্লি ফুটো করে।', 'Perforin punctures the cell membrane.'],
    ],
    [
      ['নিয়ন্ত্রক T কোষ', 'A regulatory T cell'],
      ['অতিরিক্ত প্রতিরক্ষা সাড়া দমন করে', 'damps an excessive immune response'],
      ['এতে দেহের নিজের কোষ রক্ষা পায়।', 'This spares the body’s own cells.'],
    ],
    [
      ['ম্যাক্রোফেজ', 'A macrophage'],
      ['জীবাণু ও মৃত কোষ গিলে খায়', 'engulfs germs and dead cells'],
      ['এটি মনোসাইট থেকে হয়।', 'It develops from a monocyte.'],
    ],
    [
      ['মাস্ট কোষ', 'A mast cell'],
      ['হিস্টামিন ছাড়ে', 'releases histamine'],
      ['এতে প্রদাহ ও অ্যালার্জি হয়।', 'This brings inflammation and allergy.'],
    ],
    [
      ['ইন্টারফেরন', 'Interferon'],
      ['ভাইরাস-আক্রান্ত কোষের সতর্কবার্তা বহন করে', 'carries a virus-infected cell’s warning'],
      [
        'এই প্রোটিন পেয়ে পাশের কোষ ভাইরাস-প্রতিরোধী হয়।',
        'This protein makes nearby cells resist the virus.',
      ],
    ],
    [
      ['লাইসোজাইম', 'Lysozyme'],
      ['অশ্রুতে ব্যাকটেরিয়ার প্রাচীর ভাঙে', 'breaks bacterial walls in tears'],
      ['এই এনজাইম পেপটিডোগ্লাইক্যান ভাঙে।', 'This enzyme digests peptidoglycan.'],
    ],
    [
      ['সিবাম', 'Sebum'],
      ['মুখ ও মাথার ত্বক তৈলাক্ত রাখে', 'keeps the face and scalp oily'],
      ['এর ফ্যাটি অ্যাসিড জীবাণু দমায়।', 'Its fatty acids hold back germs.'],
    ],
    [
      ['সেরুমেন', 'Cerumen'],
      ['কানের পথে ধুলা আটকায়', 'traps dust in the ear canal'],
      ['এটি কানের মোমজাতীয় ক্ষরণ।', 'It is the wax of the ear.'],
    ],
    [
      ['পাকস্থলীর HCl', 'Gastric HCl'],
      ['কম pH দিয়ে খাদ্যের জীবাণু মারে', 'kills germs in food by low pH'],
      ['বেশির ভাগ জীবাণু এত অম্ল সয় না।', 'Most germs cannot bear such acid.'],
    ],
    [
      ['শ্বাসনালির সিলিয়া', 'A tracheal cilium'],
      ['মিউকাসকে গলার দিকে ঠেলে', 'sweeps mucus to the throat'],
      ['আটকে পড়া জীবাণু এভাবে বেরিয়ে যায়।', 'Trapped germs leave with it.'],
    ],
    [
      ['ফাইব্রিন', 'Fibrin'],
      ['জাল বুনে ক্ষতের মুখ আটকায়', 'seals a wound with a mesh'],
      ['জমাট রক্ত জীবাণুর ঢোকার পথ বন্ধ করে।', 'The clot shuts germs out.'],
    ],
  ],
});

const immuneTerms = facts({
  id: 'bio2-10-immune-terms',
  chapterId: 'bio2-10',
  difficulty: 'medium',
  ...WHAT_IT_IS,
  rows: [
    [
      ['এপিটোপ', 'An epitope'],
      ['অ্যান্টিজেনের শনাক্তযোগ্য অংশ', 'the recognised part of an antigen'],
      ['অ্যান্টিবডি ঠিক এখানে লাগে।', 'An antibody attaches just there.'],
    ],
    [
      ['প্যারাটোপ', 'A paratope'],
      ['অ্যান্টিবডির অ্যান্টিজেন ধরার স্থান', 'the binding site of an antibody'],
      ['এটি Y-এর বাহুর আগায় থাকে।', 'It is at the tip of an arm of the Y.'],
    ],
    [
      ['অপসোনাইজেশন', 'Opsonisation'],
      ['ভক্ষণের জন্য জীবাণুকে প্রলেপ দেওয়া', 'the coating of germs to be eaten'],
      ['এতে ফ্যাগোসাইট সহজে জীবাণু ধরে।', 'Phagocytes then grip them easily.'],
    ],
    [
      ['অ্যাগ্লুটিনেশন', 'Agglutination'],
      ['অ্যান্টিবডি দিয়ে কোষের দলা পাকানো', 'the clumping of cells by antibodies'],
      ['একটি অ্যান্টিবডি একাধিক কোষ ধরে।', 'One antibody holds several cells.'],
    ],
    [
      ['ডায়াপেডেসিস', 'Diapedesis'],
      ['কৈশিকনালি ভেদ করে শ্বেতকণিকা বেরোনো', 'the exit of white cells through capillary walls'],
      ['এভাবে এরা টিস্যুতে পৌঁছায়।', 'This is how they reach the tissues.'],
    ],
    [
      ['কেমোট্যাক্সিস', 'Chemotaxis'],
      ['রাসায়নিক সংকেতের দিকে কোষের চলন', 'the movement of cells along a chemical signal'],
      ['এভাবে নিউট্রোফিল ক্ষত খুঁজে পায়।', 'This is how neutrophils find a wound.'],
    ],
    [
      ['পাইরোজেন', 'A pyrogen'],
      ['জ্বর সৃষ্টিকারী পদার্থ', 'a substance that causes fever'],
      ['এটি হাইপোথ্যালামাসের তাপমাত্রার মান বাড়ায়।', 'It raises the hypothalamic set point.'],
    ],
    [
      ['অ্যাডজুভেন্ট', 'An adjuvant'],
      ['টিকার সাড়া বাড়ানোর সহযোগী উপাদান', 'an additive that strengthens a vaccine'],
      ['অ্যালুমিনিয়াম লবণ এর উদাহরণ।', 'Aluminium salts are an example.'],
    ],
    [
      ['অটোইমিউনিটি', 'Autoimmunity'],
      ['নিজ দেহের ওপর প্রতিরক্ষার আক্রমণ', 'an immune attack on one’s own body'],
      ['টাইপ 1 ডায়াবেটিস এর উদাহরণ।', 'Type 1 diabetes is an example.'],
    ],
    [
      ['অ্যালার্জি', 'Allergy'],
      ['বাইরের নিরীহ বস্তুতে অতিরিক্ত সাড়া', 'an overreaction to a harmless foreign thing'],
      ['এতে IgE জড়িত থাকে।', 'IgE is involved in it.'],
    ],
    [
      ['হার্ড ইমিউনিটি', 'Herd immunity'],
      ['অনেকের অনাক্রম্যতায় বাকিদের সুরক্ষা', 'the shielding of a few by the immunity of many'],
      ['জীবাণু তখন ছড়ানোর পথ পায় না।', 'The germ then finds no path to spread.'],
    ],
    [
      ['ফ্যাগোসোম', 'A phagosome'],
      ['গিলে ফেলা জীবাণু ধারণকারী থলি', 'a vesicle holding an engulfed germ'],
      ['পরে এটি লাইসোসোমের সঙ্গে মেশে।', 'It later fuses with a lysosome.'],
    ],
  ],
});

export const zoology10: Template[] = [defenders, immuneTerms];
