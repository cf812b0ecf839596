import { EARLIEST_PAPER_YEAR } from '@medha/core/bank/paperRules';
import type { Source } from '@medha/core/importing/preview';
import { searchableText } from '@medha/core/text/normalise';

const university = (bangla: string, english: string): string =>
  `${bangla} বিশ্ববিদ্যালয়|${english} university|university of ${english}`;

/** Keyed by the institutions of `EXAMS`. */
const ALIASES: Record<string, string> = {
  MBBS: 'mbbs|medical|mat|এমবিবিএস|মেডিকেল|মেডিক্যাল',
  BDS: 'bds|dental|dat|বিডিএস|ডেন্টাল',
  CKRUET: 'ckruet|integrated engineering|(?:প্রকৌশল|ইঞ্জিনিয়ারিং) গুচ্ছ',
  BUET: 'buet|বুয়েট',
  RUET: 'ruet|রুয়েট',
  KUET: 'kuet|কুয়েট',
  CUET: 'cuet|চুয়েট',
  BUTEX: 'butex|বুটেক্স',
  MIST: 'mist|এমআইএসটি',
  DU: `d\\.?u|ঢা\\.? ?বি|${university('ঢাকা', 'dhaka')}`,
  JU: `j\\.?u|জা\\.? ?বি|${university('জাহাঙ্গীরনগর', 'jahangirnagar')}`,
  RU: `r\\.?u|রা\\.? ?বি|${university('রাজশাহী', 'rajshahi')}`,
  CU: `c\\.?u|চ\\.? ?বি|${university('চট্টগ্রাম', '(?:chittagong|chattogram)')}`,
  JnU: `jnu|জ\\.? ?বি|${university('জগন্নাথ', 'jagannath')}`,
  Agriculture: 'agri(?:culture|cultural)?(?: cluster)?|কৃষি(?: গুচ্ছ)?',
  GST: 'gst|জিএসটি|গুচ্ছ',
  Nursing: '(?:bsc )?nursing|(?:বিএসসি )?নার্সিং',
  IHT: 'iht|mats|আইএইচটি|ম্যাটস',
};
const INSTITUTIONS = Object.keys(ALIASES);
const UNITS = {
  A: 'a|ka|ক|এ',
  B: 'b|kha|খ|বি',
  C: 'c|ga|গ|সি',
  D: 'd|gha|ঘ|ডি',
  E: 'e|ঙ|ই',
  F: 'f|cha|চ|এফ',
};
const FILLER =
  'units?|ইউনিট|admission|test|exam|session|questions?|paper|source|ভর্তি|পরীক্ষার?|প্রশ্ন(?:পত্র)?|সেশন|শিক্ষাবর্ষ|উৎস|and|ও';

const word = (pattern: string): string => `(?<![\\p{L}\\p{M}])(?:${pattern})(?![\\p{L}\\p{M}])`;
const groups = (patterns: string[]): string => patterns.map((each) => `(${each})`).join('|');
const TOKEN = new RegExp(
  [
    word(groups([...Object.values(ALIASES), ...Object.values(UNITS)])),
    String.raw`(?<from>(?:19|20)?\d\d) ?[-–—/] ?['’]?(?<to>(?:19|20)?\d\d)(?!\d)`,
    String.raw`(?<only>(?:19|20)\d\d|(?<=['’‘])\d\d)(?!\d)`,
    word(FILLER),
    String.raw`(?<other>[\p{L}\p{M}]+|\d+)`,
  ]
    .join('|')
    .normalize(),
  'gu',
);
const LONGEST_SOURCE = 300;

function yearOf({ from, to, only }: Record<string, string | undefined>): number | undefined {
  const first = Number(from ?? only);
  if (to && (first + 1) % 100 !== Number(to) % 100) return undefined;
  const year = first >= 100 ? first : first + (first >= EARLIEST_PAPER_YEAR % 100 ? 1900 : 2000);
  return year >= EARLIEST_PAPER_YEAR && year <= new Date().getFullYear() ? year : undefined;
}

function scan(text: string): { sources: Source[]; hasOtherWords: boolean } {
  const sources: Source[] = [];
  let exam: Omit<Source, 'year'> | undefined;
  let dated = 0;
  let hasOtherWords = text.length > LONGEST_SOURCE;
  for (const token of searchableText(text.slice(0, LONGEST_SOURCE)).matchAll(TOKEN)) {
    const group = token.findIndex((part, at) => at > 0 && part !== undefined) - 1;
    const unit = Object.keys(UNITS)[group - INSTITUTIONS.length];
    const year = yearOf(token.groups!);
    if (INSTITUTIONS[group]) {
      exam = { institution: INSTITUTIONS[group], unit: null };
      dated = sources.length;
    } else if (exam && unit && !exam.unit) {
      exam.unit = unit;
      for (const source of sources.slice(dated)) source.unit = unit;
    } else if (exam && year) sources.push({ ...exam, year });
    else hasOtherWords ||= group >= 0;
  }
  return { sources, hasOtherWords };
}

/** The papers that a title or a cell names: `BUET'22-23`, `ঢাবি (খ ইউনিট) ২০১৪-১৫; রাবি ১৮-১৯`. */
export const sourcesIn = (text: string): Source[] => scan(text).sources;

/** Whether a text names papers and says nothing else, so that it can be taken out of a question. */
export function isOnlySource(text: string): boolean {
  if (text.length > LONGEST_SOURCE || !/[\d০-৯]{2}/.test(text)) return false;
  const { sources, hasOtherWords } = scan(text);
  return sources.length > 0 && !hasOtherWords;
}

const TAG = /\[[^[\]\n]{4,200}\]|\((?:[^()\n]|\([^()\n]{1,20}\)){4,80}\)/g;

/** Takes bracketed sources out of a text, adding them to `tags`. */
export const withoutTags = (text: string, tags: string[]): string =>
  text.replace(TAG, (tag) => (isOnlySource(tag) && tags.push(tag) ? '' : tag));
