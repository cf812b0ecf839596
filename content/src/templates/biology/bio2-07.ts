import { facts } from '../kit/facts';
import type { Template } from '../kit/template';
import { WHAT_IT_IS } from './phrasing';

const boneFeatures = facts({
  id: 'bio2-07-bone-features',
  chapterId: 'bio2-07',
  difficulty: 'medium',
  ask: ['{term} কোন অস্থিতে থাকে?', 'Which bone has the {term}?'],
  askBack: ['{fact} অস্থিতে কোনটি থাকে?', 'Which of these is on the {fact}?'],
  statement: ['{term} থাকে {fact} অস্থিতে।', 'The {term} is on the {fact}.'],
  rows: [
    [
      ['গ্লেনয়েড গহ্বর', 'glenoid cavity'],
      ['স্ক্যাপুলা', 'scapula'],
      ['এতে বাহুর অস্থির মাথা বসে।', 'The head of the arm bone fits into it.'],
    ],
    [
      ['অ্যাক্রোমিয়ন', 'acromion'],
      ['স্ক্যাপুলা', 'scapula'],
      ['এটি কাঁধের চূড়া গড়ে।', 'It forms the point of the shoulder.'],
    ],
    [
      ['অ্যাসিটাবুলাম', 'acetabulum'],
      ['নিতম্ব', 'hip bone'],
      ['এতে ঊরুর অস্থির মাথা বসে।', 'The head of the thigh bone fits into it.'],
    ],
    [
      ['ডেলটয়েড রিজ', 'deltoid ridge'],
      ['হিউমেরাস', 'humerus'],
      ['এতে কাঁধের ডেলটয়েড পেশি লাগে।', 'The shoulder’s deltoid muscle attaches there.'],
    ],
    [
      ['ওলেক্রেনন প্রসেস', 'olecranon process'],
      ['আলনা', 'ulna'],
      ['এটি কনুইয়ের চূড়া গড়ে।', 'It forms the point of the elbow.'],
    ],
    [
      ['বৃহৎ ট্রোক্যান্টার', 'greater trochanter'],
      ['ফিমার', 'femur'],
      ['এতে নিতম্বের পেশি লাগে।', 'Hip muscles attach there.'],
    ],
    [
      ['মিডিয়াল ম্যালিওলাস', 'medial malleolus'],
      ['টিবিয়া', 'tibia'],
      ['এটি গোড়ালির ভেতরের দিকের উঁচু অংশ।', 'It is the bump on the inner ankle.'],
    ],
    [
      ['ল্যাটেরাল ম্যালিওলাস', 'lateral malleolus'],
      ['ফিবুলা', 'fibula'],
      ['এটি গোড়ালির বাইরের দিকের উঁচু অংশ।', 'It is the bump on the outer ankle.'],
    ],
    [
      ['ওডন্টয়েড প্রসেস', 'odontoid process'],
      ['অ্যাক্সিস', 'axis'],
      ['একে ঘিরে মাথা ডানে-বাঁয়ে ঘোরে।', 'The head turns about it.'],
    ],
    [
      ['ফোরামেন ম্যাগনাম', 'foramen magnum'],
      ['অক্সিপিটাল', 'occipital bone'],
      ['এই ছিদ্রে মস্তিষ্ক সুষুম্নাকাণ্ডের সঙ্গে মেলে।', 'The brain meets the spinal cord through it.'],
    ],
    [
      ['জিফয়েড প্রসেস', 'xiphoid process'],
      ['স্টার্নাম', 'sternum'],
      ['এটি বুকের অস্থির নিচের প্রান্ত।', 'It is the lower tip of the breastbone.'],
    ],
    [
      ['সেলা টারসিকা', 'sella turcica'],
      ['স্ফেনয়েড', 'sphenoid'],
      ['এই খাঁজে পিটুইটারি গ্রন্থি বসে।', 'The pituitary gland sits in it.'],
    ],
  ],
});

const tissueTerms = facts({
  id: 'bio2-07-tissue-terms',
  chapterId: 'bio2-07',
  difficulty: 'medium',
  ...WHAT_IT_IS,
  rows: [
    [
      ['অস্টিওব্লাস্ট', 'An osteoblast'],
      ['অস্থি গঠনকারী কোষ', 'a bone-building cell'],
      ['এটি নতুন ম্যাট্রিক্স জমায়।', 'It lays down new matrix.'],
    ],
    [
      ['অস্টিওক্লাস্ট', 'An osteoclast'],
      ['অস্থি ক্ষয়কারী কোষ', 'a bone-dissolving cell'],
      ['এটি রক্তে ক্যালসিয়াম ছাড়ে।', 'It frees calcium into the blood.'],
    ],
    [
      ['কন্ড্রোসাইট', 'A chondrocyte'],
      ['তরুণাস্থির কোষ', 'a cartilage cell'],
      ['কন্ড্রো মানে তরুণাস্থি।', 'Chondro means cartilage.'],
    ],
    [
      ['পেরিঅস্টিয়াম', 'The periosteum'],
      ['অস্থির বাইরের আবরণ', 'the outer covering of a bone'],
      ['এতে রক্তনালি ও স্নায়ু থাকে।', 'It carries vessels and nerves.'],
    ],
    [
      ['পেরিকন্ড্রিয়াম', 'The perichondrium'],
      ['তরুণাস্থির আবরণ', 'the covering of cartilage'],
      ['এ থেকে তরুণাস্থি পুষ্টি পায়।', 'Cartilage is fed from it.'],
    ],
    [
      ['হ্যাভারসিয়ান নালি', 'A Haversian canal'],
      ['অস্টিওনের কেন্দ্রীয় পথ', 'the central channel of an osteon'],
      ['এর ভেতর দিয়ে রক্তনালি যায়।', 'Blood vessels run through it.'],
    ],
    [
      ['ডায়াফাইসিস', 'The diaphysis'],
      ['লম্বা অস্থির মাঝের দণ্ড', 'the shaft of a long bone'],
      ['এর ভেতরে মজ্জাগহ্বর থাকে।', 'It holds the marrow cavity.'],
    ],
    [
      ['এপিফাইসিস', 'An epiphysis'],
      ['লম্বা অস্থির প্রান্ত', 'an end of a long bone'],
      ['এটি প্রধানত স্পঞ্জি অস্থি।', 'It is mostly spongy bone.'],
    ],
    [
      ['সারকোলেমা', 'The sarcolemma'],
      ['পেশিকোষের ঝিল্লি', 'the membrane of a muscle cell'],
      ['এটি বেয়ে উদ্দীপনা ছড়ায়।', 'Impulses spread along it.'],
    ],
    [
      ['সারকোমিয়ার', 'A sarcomere'],
      ['পেশি সংকোচনের একক', 'the unit of muscle contraction'],
      ['এটি দুই Z রেখার মাঝের অংশ।', 'It lies between two Z lines.'],
    ],
    [
      ['সাইনোভিয়াল রস', 'Synovial fluid'],
      ['সন্ধির পিচ্ছিলকারক', 'the lubricant of a joint'],
      ['এটি অস্থিপ্রান্তের ঘর্ষণ কমায়।', 'It cuts friction between bone ends.'],
    ],
    [
      ['মচকানো', 'A sprain'],
      ['লিগামেন্টের আঘাত', 'an injury to a ligament'],
      ['এতে অস্থি ভাঙে না।', 'No bone is broken in it.'],
    ],
  ],
});

export const zoology07: Template[] = [boneFeatures, tissueTerms];
