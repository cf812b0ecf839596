export const TRACKS = [
  'medical',
  'engineering',
  'general',
  'gst',
  'agriculture',
  'nursing',
] as const;
export type Track = (typeof TRACKS)[number];

/** How many questions a paper takes from a subject, or from several together. */
export interface Share {
  subjectIds: string[];
  count: number;
}

export interface ExamFormat {
  durationMin: number;
  markPerQ: number;
  negativeMark: number;
  split: Share[];
  /** False where the exam is written or its format is unknown: the paper is then only practice. */
  followsExam: boolean;
}

/** An institution and unit. Papers name theirs with the same two strings. */
export interface Exam {
  id: string;
  track: Track;
  institution: string;
  unit: string | null;
  name: string;
  nameEn: string;
  /** The latest known format, from unofficial sources. Each past paper has its own. */
  format: ExamFormat;
}

/** `{ physics: 25, 'math+biology': 25 }` as shares. */
export const splitOf = (counts: Record<string, number>): Share[] =>
  Object.entries(counts).map(([subjects, count]) => ({ subjectIds: subjects.split('+'), count }));

const format = (
  durationMin: number,
  markPerQ: number,
  negativeMark: number,
  counts: Record<string, number>,
): ExamFormat => ({
  durationMin,
  markPerQ,
  negativeMark,
  split: splitOf(counts),
  followsExam: true,
});

const practice = (nearest: ExamFormat): ExamFormat => ({ ...nearest, followsExam: false });

const ENGINEERING = practice(
  format(60, 1, 0.25, { math: 18, physics: 18, chemistry: 18, english: 6 }),
);

type Row = [
  institution: string,
  unit: string | null,
  name: string,
  nameEn: string,
  format: ExamFormat,
];

// prettier-ignore
const BY_TRACK: Record<Track, Row[]> = {
  medical: [
    ['MBBS', null, 'এমবিবিএস', 'MBBS', format(75, 1, 0.25, { biology: 30, chemistry: 25, physics: 15, english: 15, gk: 15 })],
    ['BDS', null, 'বিডিএস', 'BDS', format(60, 1, 0.25, { biology: 30, chemistry: 25, physics: 20, english: 15, gk: 10 })],
  ],
  engineering: [
    ['BUET', null, 'বুয়েট', 'BUET', format(60, 1, 0.25, { math: 34, physics: 33, chemistry: 33 })],
    ['RUET', null, 'রুয়েট', 'RUET', ENGINEERING],
    ['KUET', null, 'কুয়েট', 'KUET', ENGINEERING],
    ['CUET', null, 'চুয়েট', 'CUET', ENGINEERING],
    ['BUTEX', null, 'বুটেক্স', 'BUTEX', format(80, 2, 0.5, { math: 30, physics: 30, chemistry: 30, english: 10 })],
    ['MIST', null, 'এমআইএসটি', 'MIST', ENGINEERING],
    ['MIST', 'C', 'এমআইএসটি সি ইউনিট', 'MIST C', format(60, 1, 0, { math: 25, chemistry: 25, physics: 20, english: 10 })],
    ['CKRUET', null, 'প্রকৌশল গুচ্ছ', 'Integrated engineering', format(150, 1, 0.25, { math: 25, physics: 25, chemistry: 25, english: 25 })],
  ],
  general: [
    ['DU', 'A', 'ঢাবি ক ইউনিট', 'DU A', format(45, 1, 0.25, { physics: 15, chemistry: 15, math: 15, biology: 15 })],
    ['DU', 'B', 'ঢাবি খ ইউনিট', 'DU B', format(45, 1, 0.25, { bangla: 15, english: 15, gk: 30 })],
    ['JU', 'A', 'জাবি এ ইউনিট', 'JU A', format(55, 1, 0.2, { math: 22, physics: 22, chemistry: 22, ict: 8, bangla: 3, english: 3 })],
    ['RU', 'A', 'রাবি এ ইউনিট', 'RU A', format(60, 1.25, 0.25, { bangla: 28, english: 28, gk: 24 })],
    ['RU', 'C', 'রাবি সি ইউনিট', 'RU C', format(60, 1.25, 0.25, { physics: 25, chemistry: 25, math: 25, ict: 5 })],
    ['CU', 'A', 'চবি এ ইউনিট', 'CU A', format(60, 1, 0.25, { bangla: 10, english: 15, physics: 25, chemistry: 25, math: 25 })],
    ['JnU', null, 'জবি', 'JnU', practice(format(60, 0.75, 0.25, { physics: 32, chemistry: 32, 'math+biology': 32 }))],
  ],
  gst: [
    ['GST', 'A', 'গুচ্ছ এ ইউনিট (বিজ্ঞান)', 'GST A (science)', format(60, 1, 0.25, { physics: 25, chemistry: 25, math: 25, biology: 25 })],
    ['GST', 'B', 'গুচ্ছ বি ইউনিট (মানবিক)', 'GST B (general)', format(60, 1, 0.25, { bangla: 35, english: 35, gk: 30 })],
    ['GST', 'C', 'গুচ্ছ সি ইউনিট (বাণিজ্য)', 'GST C (business)', format(60, 1, 0.25, { accounting: 35, business: 35, bangla: 15, english: 15 })],
  ],
  agriculture: [
    ['Agriculture', null, 'কৃষি গুচ্ছ', 'Agriculture cluster', format(60, 1, 0.25, { biology: 30, chemistry: 20, physics: 20, math: 20, english: 10 })],
  ],
  nursing: [
    ['Nursing', null, 'বিএসসি নার্সিং', 'Nursing BSc', format(75, 1, 0, { bangla: 20, english: 20, math: 10, gk: 20, 'physics+chemistry+biology': 30 })],
    ['IHT', null, 'স্বাস্থ্য প্রযুক্তি (আইএইচটি, ম্যাটস)', 'Health technology (IHT, MATS)', format(60, 1, 0, { bangla: 15, english: 15, math: 15, physics: 15, chemistry: 15, biology: 15, gk: 10 })],
  ],
};

export const examIdOf = ({ institution, unit }: Pick<Exam, 'institution' | 'unit'>): string =>
  (unit ? `${institution}-${unit}` : institution).toLowerCase();

export const EXAMS: Exam[] = TRACKS.flatMap((track) =>
  BY_TRACK[track].map(([institution, unit, name, nameEn, format]) => ({
    id: examIdOf({ institution, unit }),
    track,
    institution,
    unit,
    name,
    nameEn,
    format,
  })),
);

/** The year 2019 is the session 2019-20. */
export const sessionOf = (year: number): string => `${year}-${String(year + 1).slice(2)}`;
