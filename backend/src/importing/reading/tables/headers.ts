import { searchableText } from '@medha/core/text/normalise';

import { letterIndex } from '../answers';
import { Refusal } from '../refusal';

const NAMES = {
  text: 'questions?|question(?:text|title|body)|ques|q|stem|text|mcq|প্রশ্ন(?:সমূহ|াবল[িী])?',
  answer:
    '(?:correct|right)?(?:answers?|ans)(?:key|index|no|number|letter|text)?|(?:correct|right)(?:option|choice)?(?:index|no|number)?|key|(?:সঠিক)?উত্তর|সঠিকঅপশন|উ',
  explanation: 'explanations?|explain|exp|solutions?|reason|rationale|ব্যাখ্যা|ব্যাখা|সমাধান',
  detail: 'details?|detailed(?:explanation|solution)|বিস্তারিত(?:ব্যাখ্যা|সমাধান)?',
  shortcut: 'shortcut|trick|শর্টকাট',
  passage: 'passage|stimulus|context|উদ্দীপক|অনুচ্ছেদ',
  number:
    '(?:sl|serial|q|question)?(?:no|number)|sl|sn|serial|#|ক্রম|ক্রমিক(?:নং|নম্বর)?|(?:প্রশ্ন)?(?:নং|নম্বর)',
  id: 'medhaid',
  revision: 'medharevision',
  subject: 'subject(?:id|name)?|বিষয়',
  chapter: 'chapter(?:id|name)?|অধ্যায়',
  difficulty: 'difficulty|level|কাঠিন্য',
  credit: 'credit|author|লেখক',
  source: 'sources?|paper|exam|উৎস|সূত্র|পরীক্ষা',
  institution: 'institution|university|varsity|বিশ্ববিদ্যালয়|প্রতিষ্ঠান',
  unit: 'unit|ইউনিট',
  year: 'year|session|সাল|বছর|সেশন|শিক্ষাবর্ষ',
} as const;

export type Field = keyof typeof NAMES | `option${number}`;

const PATTERNS = Object.entries(NAMES).map(
  ([field, names]) => [field as Field, new RegExp(`^(?:${names.normalize()})$`)] as const,
);
const OPTION =
  /^(?:(?:options?|opt|op|choice|answer|অপশন|বিকল্প)?([a-fক-চ1-6])|([a-fক-চ])(?:option|অপশন))$/;
const ENGLISH = /^(?:en|eng|english|ইংরেজি)$/;
const BANGLA = /^(?:bn|bangla|bengali|বাংলা)$/;
const LONGEST_NAME = 60;

function fieldNamed(name: string): Field | undefined {
  const [, first, second] = OPTION.exec(name) ?? [];
  const label = first ?? second;
  if (label) return `option${/\d/.test(label) ? Number(label) - 1 : letterIndex(label)}`;
  return PATTERNS.find(([, pattern]) => pattern.test(name))?.[0];
}

function meaningOf(cell: string): { field?: Field; language: 'bn' | 'en' | 'any' } {
  if (cell.length > LONGEST_NAME) return { language: 'any' };
  const words = searchableText(cell.replace(/([a-z])([A-Z])/g, '$1 $2')).split(
    /[\s_\-.:ঃ()[\]*/'"]+/,
  );
  const language = words.some((word) => ENGLISH.test(word))
    ? 'en'
    : words.some((word) => BANGLA.test(word))
      ? 'bn'
      : 'any';
  const name = words.filter((word) => !ENGLISH.test(word) && !BANGLA.test(word)).join('');
  // "Answer (A-D)" and "প্রশ্ন / Question" are named by their first part.
  const firstPart = searchableText(cell.split(/[(/]/)[0]!).replace(/[\s_.:-]/g, '');
  return { field: fieldNamed(name) ?? fieldNamed(firstPart), language };
}

export type Columns = Partial<Record<Field, number>>;

export interface Header {
  /** The header's index among the rows. */
  at: number;
  main: Columns;
  english: Columns;
}

/** Title rows above the header are passed over, up to this many. */
export const HEADER_SEARCH_ROWS = 50;

function headerFrom(cells: string[], at: number): Header | undefined {
  const meanings = cells.map(meaningOf);
  const has = (wanted: Field): boolean => meanings.some(({ field }) => field === wanted);
  if (!has('text') || !has('option0') || !has('option1')) return undefined;

  const tagged: Record<'bn' | 'en' | 'any', Columns> = { bn: {}, en: {}, any: {} };
  meanings.forEach(({ field, language }, column) => {
    if (!field) return;
    const earlier = tagged[language][field];
    if (earlier === undefined) tagged[language][field] = column;
    else if (/^(?:text|answer|option)/.test(field)) {
      throw new Refusal('repeated-column', `${cells[earlier]}, ${cells[column]}`);
    }
  });
  const { bn, en, any } = tagged;
  const main = { ...en, ...any, ...bn };
  // Beside "A Bn", a plain "A" is the English one.
  const english = Object.entries({ ...any, ...en }).filter(
    ([field, column]) => main[field as Field] !== column,
  );
  return { at, main, english: Object.fromEntries(english) };
}

export function findHeader(rows: string[][]): Header | undefined {
  for (const [at, cells] of rows.slice(0, HEADER_SEARCH_ROWS).entries()) {
    const header = headerFrom(cells, at);
    if (header) return header;
  }
  return undefined;
}
