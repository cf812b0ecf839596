import { facts } from '../kit/facts';
import type { Template } from '../kit/template';
import { WHAT_IT_IS } from './phrasing';

const fernParts = facts({
  id: 'bio1-06-fern-parts',
  chapterId: 'bio1-06',
  difficulty: 'medium',
  ...WHAT_IT_IS,
  rows: [
    [
      ['ফ্রন্ড', 'A frond'],
      ['ফার্নের পূর্ণাঙ্গ পাতা', 'a full-grown fern leaf'],
      ['Pteris-এ এটি পক্ষল যৌগিক।', 'In Pteris it is pinnately compound.'],
    ],
    [
      ['ক্রোজিয়ার', 'A crozier'],
      ['ফার্নের কুণ্ডলিত কচি পাতা', 'a coiled young fern leaf'],
      ['কুণ্ডলী নরম আগাটিকে রক্ষা করে।', 'The coil protects the soft tip.'],
    ],
    [
      ['র‍্যামেন্টাম', 'A ramentum'],
      ['ফার্নের গায়ের বাদামি শল্ক', 'a brown scale on a fern'],
      ['এটি রাইজোম ও কচি পাতা ঢেকে রাখে।', 'They cover the rhizome and young leaves.'],
    ],
    [
      ['সোরাস', 'A sorus'],
      ['স্পোরাঞ্জিয়ামের গুচ্ছ', 'a cluster of sporangia'],
      ['এটি পাতার নিচের তলে থাকে।', 'It lies on the underside of the leaf.'],
    ],
    [
      ['ফলস ইন্ডুসিয়াম', 'A false indusium'],
      ['সোরাস ঢেকে রাখা পত্রকের কিনারা', 'a leaflet edge folded over the sori'],
      ['Pteris-এ আলাদা কোনো ঢাকনা হয় না।', 'Pteris grows no separate cover.'],
    ],
    [
      ['অ্যানুলাস', 'The annulus'],
      ['স্পোরাঞ্জিয়ামের পুরু কোষের বলয়', 'the thickened ring of a sporangium'],
      ['শুকিয়ে গেলে এর টানে রেণু ছিটকে যায়।', 'As it dries, its pull flings out the spores.'],
    ],
    [
      ['স্টোমিয়াম', 'The stomium'],
      ['স্পোরাঞ্জিয়াম ফাটার স্থান', 'the place where a sporangium splits'],
      ['এখানকার কোষের প্রাচীর পাতলা।', 'The cell walls there are thin.'],
    ],
    [
      ['ট্যাপেটাম', 'The tapetum'],
      ['রেণুকে পুষ্টি দেওয়ার স্তর', 'the layer that feeds young spores'],
      ['এটি স্পোরাঞ্জিয়ামের ভেতরে থাকে।', 'It lines the inside of the sporangium.'],
    ],
    [
      ['প্রোথ্যালাস', 'The prothallus'],
      ['ফার্নের গ্যামেটোফাইট', 'the gametophyte of a fern'],
      ['এটি সবুজ ও হৃৎপিণ্ডাকার।', 'It is green and heart-shaped.'],
    ],
    [
      ['র‍্যাকিস', 'The rachis'],
      ['যৌগিক পাতার প্রধান অক্ষ', 'the main axis of a compound leaf'],
      ['এর দুই পাশে পত্রক সাজানো থাকে।', 'Leaflets stand along both its sides.'],
    ],
    [
      ['পিনা', 'A pinna'],
      ['যৌগিক পাতার একটি পত্রক', 'one leaflet of a compound leaf'],
      ['Pteris-এ এগুলো প্রায় বৃন্তহীন।', 'In Pteris they are almost stalkless.'],
    ],
    [
      ['এক্সাইন', 'The exine'],
      ['রেণুর বাইরের প্রাচীর', 'the outer wall of a spore'],
      ['এটি পুরু ও প্রতিরোধী।', 'It is thick and resistant.'],
    ],
  ],
});

const bryophyteParts = facts({
  id: 'bio1-06-bryophyte-parts',
  chapterId: 'bio1-06',
  difficulty: 'easy',
  ...WHAT_IT_IS,
  rows: [
    [
      ['রাইজয়েড', 'A rhizoid'],
      ['মূলের কাজ করা সূত্র', 'a thread that serves as a root'],
      ['এটি দেহকে আটকে রাখে ও পানি শোষে।', 'It anchors the plant and takes in water.'],
    ],
    [
      ['আর্কিগোনিয়াম', 'An archegonium'],
      ['ফ্লাস্ক আকৃতির স্ত্রী জননাঙ্গ', 'a flask-shaped female organ'],
      ['এতে একটি ডিম্বাণু থাকে।', 'It holds one egg.'],
    ],
    [
      ['অ্যান্থেরিডিয়াম', 'An antheridium'],
      ['পুং জননাঙ্গ', 'a male sex organ'],
      ['এর বন্ধ্যা আবরণের ভেতরে শুক্রাণু হয়।', 'Sperm form inside its sterile jacket.'],
    ],
    [
      ['অ্যান্থেরোজয়েড', 'An antherozoid'],
      ['সচল পুং গ্যামেট', 'a swimming male gamete'],
      ['এটি ফ্লাজেলা দিয়ে সাঁতরায়।', 'It swims with flagella.'],
    ],
    [
      ['ঊস্পোর', 'The oospore'],
      ['স্পোরোফাইটের প্রথম কোষ', 'the first cell of the sporophyte'],
      ['নিষেকে এই ডিপ্লয়েড কোষ হয়।', 'Fertilisation forms this diploid cell.'],
    ],
    [
      ['রেণু', 'A spore'],
      ['গ্যামেটোফাইটের প্রথম কোষ', 'the first cell of the gametophyte'],
      ['মায়োসিসে এই হ্যাপ্লয়েড কোষ হয়।', 'Meiosis forms this haploid cell.'],
    ],
    [
      ['ক্যালিপ্ট্রা', 'The calyptra'],
      ['কচি স্পোরোফাইটের রক্ষাকারী আবরণ', 'the cover of a young sporophyte'],
      ['এটি আর্কিগোনিয়ামের প্রাচীর থেকে হয়।', 'It grows from the archegonial wall.'],
    ],
    [
      ['প্রোটোনেমা', 'A protonema'],
      ['মসের সবুজ সূত্রাকার প্রাথমিক দশা', 'the green, thread-like young stage of a moss'],
      ['এর মুকুল থেকে পাতাযুক্ত মস জন্মে।', 'Leafy shoots bud from it.'],
    ],
    [
      ['গেমা', 'A gemma'],
      ['অঙ্গজ জননের বহুকোষী মুকুল', 'a many-celled bud for vegetative spread'],
      ['Marchantia-য় এটি পেয়ালার ভেতরে থাকে।', 'Marchantia bears them in cups.'],
    ],
    [
      ['সিটা', 'The seta'],
      ['ক্যাপসুলের বৃন্ত', 'the stalk of a capsule'],
      ['এটি ক্যাপসুলকে উঁচু করে রেণু ছড়াতে সাহায্য করে।', 'It lifts the capsule to help spores scatter.'],
    ],
    [
      ['পেরিস্টোম', 'The peristome'],
      ['ক্যাপসুলের মুখের দাঁতের সারি', 'the ring of teeth at a capsule’s mouth'],
      ['এটি অল্প অল্প করে রেণু ছাড়ে।', 'It lets spores out a few at a time.'],
    ],
    [
      ['অপারকুলাম', 'The operculum'],
      ['ক্যাপসুলের মুখের ঢাকনা', 'the lid of a capsule’s mouth'],
      ['রেণু পাকলে এটি খসে পড়ে।', 'It falls when the spores are ripe.'],
    ],
  ],
});

export const botany06: Template[] = [fernParts, bryophyteParts];
