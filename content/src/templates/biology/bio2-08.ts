import { facts } from '../kit/facts';
import type { Template } from '../kit/template';

const hormoneSources = facts({
  id: 'bio2-08-hormone-sources',
  chapterId: 'bio2-08',
  difficulty: 'easy',
  ask: ['{term} প্রধানত কোথা থেকে ক্ষরিত হয়?', '{term} is mainly released by which of these?'],
  askBack: ['{fact} থেকে কোনটি ক্ষরিত হয়?', 'Which is released by {fact}?'],
  statement: ['{term} ক্ষরিত হয় {fact} থেকে।', '{term} is released by {fact}.'],
  rows: [
    [
      ['ইনসুলিন', 'Insulin'],
      ['অগ্ন্যাশয়ের বিটা কোষ', 'pancreatic beta cells'],
      ['এটি রক্তের গ্লুকোজ কমায়।', 'It lowers blood glucose.'],
    ],
    [
      ['গ্লুকাগন', 'Glucagon'],
      ['অগ্ন্যাশয়ের আলফা কোষ', 'pancreatic alpha cells'],
      ['এটি রক্তের গ্লুকোজ বাড়ায়।', 'It raises blood glucose.'],
    ],
    [
      ['থাইরক্সিন', 'Thyroxine'],
      ['থাইরয়েড', 'the thyroid'],
      ['এটি বিপাকের হার বাড়ায়।', 'It raises the metabolic rate.'],
    ],
    [
      ['ক্যালসিটোনিন', 'Calcitonin'],
      ['থাইরয়েড', 'the thyroid'],
      ['এটি রক্তের ক্যালসিয়াম কমায়।', 'It lowers blood calcium.'],
    ],
    [
      ['প্যারাথরমোন', 'Parathormone'],
      ['প্যারাথাইরয়েড', 'the parathyroids'],
      ['এটি রক্তের ক্যালসিয়াম বাড়ায়।', 'It raises blood calcium.'],
    ],
    [
      ['কর্টিসল', 'Cortisol'],
      ['অ্যাড্রেনাল কর্টেক্স', 'the adrenal cortex'],
      ['এটি দীর্ঘ চাপ সামলাতে সাহায্য করে।', 'It helps the body cope with lasting stress.'],
    ],
    [
      ['অ্যাড্রেনালিন', 'Adrenaline'],
      ['অ্যাড্রেনাল মেডুলা', 'the adrenal medulla'],
      ['এটি দেহকে বিপদের জন্য তৈরি করে।', 'It readies the body for danger.'],
    ],
    [
      ['মেলাটোনিন', 'Melatonin'],
      ['পিনিয়াল গ্রন্থি', 'the pineal gland'],
      ['এটি ঘুমের ছন্দ ঠিক রাখে।', 'It sets the rhythm of sleep.'],
    ],
    [
      ['গ্রোথ হরমোন', 'Growth hormone'],
      ['অগ্র পিটুইটারি', 'the anterior pituitary'],
      ['এটি অস্থি ও পেশির বৃদ্ধি ঘটায়।', 'It makes bone and muscle grow.'],
    ],
    [
      ['প্রোল্যাকটিন', 'Prolactin'],
      ['অগ্র পিটুইটারি', 'the anterior pituitary'],
      ['এটি দুধ উৎপাদন করায়।', 'It drives milk production.'],
    ],
    [
      ['অক্সিটোসিন', 'Oxytocin'],
      ['পশ্চাৎ পিটুইটারি', 'the posterior pituitary'],
      [
        'হাইপোথ্যালামাসে তৈরি হয়ে এটি এখানে জমা থাকে।',
        'It is made in the hypothalamus and stored there.',
      ],
    ],
    [
      ['থাইমোসিন', 'Thymosin'],
      ['থাইমাস', 'the thymus'],
      ['এটি T কোষকে পরিণত করে।', 'It helps T cells mature.'],
    ],
  ],
});

const disorders = facts({
  id: 'bio2-08-disorders',
  chapterId: 'bio2-08',
  difficulty: 'medium',
  ask: ['{term} কেন হয়?', '{term} results from what?'],
  askBack: ['{fact} কোনটি হয়?', 'Which results from {fact}?'],
  statement: ['{fact} {term} হয়।', '{term} results from {fact}.'],
  rows: [
    [
      ['পিটুইটারি বামনত্ব', 'Pituitary dwarfism'],
      ['শৈশবে গ্রোথ হরমোন কমলে', 'too little growth hormone in childhood'],
      ['লম্বা অস্থি যথেষ্ট বাড়ে না।', 'The long bones grow too little.'],
    ],
    [
      ['অ্যাক্রোমেগালি', 'Acromegaly'],
      ['পরিণত বয়সে গ্রোথ হরমোন বাড়লে', 'too much growth hormone in an adult'],
      ['চোয়াল, হাত ও পায়ের অস্থি মোটা হয়।', 'The jaw, hands and feet thicken.'],
    ],
    [
      ['মিক্সিডিমা', 'Myxoedema'],
      ['পরিণত বয়সে থাইরক্সিন কমলে', 'too little thyroxine in an adult'],
      ['বিপাক ধীর হয় ও মুখ ফোলে।', 'Metabolism slows and the face swells.'],
    ],
    [
      ['টিটানি', 'Tetany'],
      ['প্যারাথরমোন কমলে', 'too little parathormone'],
      ['ক্যালসিয়াম কমে পেশিতে খিঁচুনি হয়।', 'Low calcium causes muscle spasms.'],
    ],
    [
      ['অ্যাডিসন রোগ', 'Addison’s disease'],
      ['অ্যাড্রেনাল কর্টেক্সের হরমোন কমলে', 'too little adrenal cortex hormone'],
      ['দুর্বলতা আসে ও রক্তচাপ কমে।', 'It brings weakness and low blood pressure.'],
    ],
    [
      ['কুশিং সিনড্রোম', 'Cushing’s syndrome'],
      ['কর্টিসল বাড়লে', 'too much cortisol'],
      ['মুখ গোল হয় ও পেটে চর্বি জমে।', 'The face rounds and belly fat gathers.'],
    ],
    [
      ['দানবত্ব', 'Gigantism'],
      ['শৈশবে গ্রোথ হরমোন বাড়লে', 'too much growth hormone in childhood'],
      ['লম্বা অস্থি অতিরিক্ত বাড়ে।', 'The long bones grow too much.'],
    ],
    [
      ['ডায়াবেটিস ইনসিপিডাস', 'Diabetes insipidus'],
      ['ADH কমলে', 'too little ADH'],
      ['বৃক্ক পানি ধরে রাখতে পারে না।', 'The kidneys fail to hold water.'],
    ],
    [
      ['পারকিনসন রোগ', 'Parkinson’s disease'],
      ['মস্তিষ্কে ডোপামিন কমলে', 'too little dopamine in the brain'],
      ['হাত কাঁপে ও চলন ধীর হয়।', 'It brings tremor and slow movement.'],
    ],
    [
      ['মায়োপিয়া', 'Myopia'],
      ['অক্ষিগোলক বেশি লম্বা হলে', 'too long an eyeball'],
      ['দূরের বস্তুর প্রতিবিম্ব রেটিনার সামনে পড়ে।', 'Distant objects focus in front of the retina.'],
    ],
    [
      ['হাইপারমেট্রোপিয়া', 'Hypermetropia'],
      ['অক্ষিগোলক বেশি খাটো হলে', 'too short an eyeball'],
      ['কাছের বস্তুর প্রতিবিম্ব রেটিনার পেছনে পড়ে।', 'Near objects focus behind the retina.'],
    ],
    [
      ['রাতকানা', 'Night blindness'],
      ['ভিটামিন A কমলে', 'too little vitamin A'],
      ['রডোপসিন যথেষ্ট তৈরি হয় না।', 'Too little rhodopsin is made.'],
    ],
  ],
});

export const zoology08: Template[] = [hormoneSources, disorders];
