import { toAsciiDigits } from '@medha/core/text/normalise';

export interface Line {
  row: number;
  text: string;
}

export interface NumberedLine {
  number: number;
  rest: string;
  /** "2.5 kg…" is question 2 only where nothing else can be. */
  isDecimal: boolean;
}

const NUMBERED =
  /^(?:\*{1,2})?(?:(?:question|ques|q|প্রশ্ন)[ .:ঃ#-]{0,3}(?:(?:no|নং)[ .:ঃ-]{0,3})?(\d{1,5})(?!\d) ?[.)।:ঃ|-]?|[([]?(\d{1,5}) ?(?:\.\)|[.)\]।৷|]|[:-](?=\s)))(?:\*{1,2}(?=\s))?/i;

/** The number that a line starts with: "12.", "১২।", "(12)", "Q12", "প্রশ্ন ১২:". */
export function numberedLine(text: string): NumberedLine | undefined {
  const match = NUMBERED.exec(toAsciiDigits(text.slice(0, 32)));
  if (!match) return undefined;
  const rest = text.slice(match[0].length);
  // A line that is bold as a whole has its closing mark left over.
  const isOpenBold = match[0].startsWith('*') && !match[0].endsWith('*');
  return {
    number: Number(match[1] ?? match[2]),
    rest: (isOpenBold ? rest.replace(/\*{1,2}(?=\s|$)/, '') : rest).trim(),
    isDecimal: match[0].endsWith('.') && /^[\d০-৯]/.test(rest),
  };
}

const LABELS = {
  answer: '(?:correct |right )?(?:answer|ans)|correct(?: option)?|(?:সঠিক )?উত্তর|উ',
  explanation: 'explanation|expl?|solution|soln?|ব্যাখ্যা|ব্যাখা|সমাধান',
  detail: 'details?|বিস্তারিত',
  shortcut: 'shortcut|শর্টকাট',
  subject: 'subject|বিষয়',
  chapter: 'chapter|অধ্যায়',
  source: 'source|উৎস',
} as const;
export type Label = keyof typeof LABELS;

const LABEL_PATTERNS = Object.entries(LABELS).map(([label, words]) => {
  // "উত্তর-পূর্ব" and "উত্তর আমেরিকা" are not keys; "উত্তর খ" and "Ans. b" are.
  const bare =
    label === 'answer' ? String.raw`|[ .–-]{1,3}(?=[([]?[a-eক-ঙ][.)\]]?$|\([a-eক-ঙ]\))` : '';
  const pattern = String.raw`^[^\p{L}\p{N}$\\]{0,4}(?:${words.normalize()})\*{0,2}(?:\.? ?[:ঃ：=]-?| [–—-] |(?<=ans|sol|exp)\.${bare})(?:\*{1,2}(?=\s))?`;
  return [label as Label, new RegExp(pattern, 'iu')] as const;
});

/** What a line such as "উত্তরঃ খ" or "Explanation: …" gives. */
export function labelledLine(text: string): { label: Label; rest: string } | undefined {
  for (const [label, pattern] of LABEL_PATTERNS) {
    const match = pattern.exec(text);
    if (match) return { label, rest: text.slice(match[0].length).trim() };
  }
  return undefined;
}

const INLINE_LABEL =
  /(?<=\s)(?<!(?:correct|right|the|সঠিক) )(?=[[(]?(?:(?:correct )?answer|ans|(?:সঠিক )?উত্তর|উ|explanation|ব্যাখ্যা)\.? ?[:ঃ] ?\S)/i;
/** What WhatsApp puts before each copied message. */
const CHAT_STAMP = /^\[[\d০-৯][^\]\n]{6,28}[\d০-৯m]\] [^:\n]{1,40}: /i;

/** The lines of a text, with a key or explanation that shares a line moved onto its own. */
export const linesOf = (text: string): Line[] =>
  text.split(/\r\n?|[\n\v\f\u2028\u2029]/).flatMap((line, at) => {
    const [first = '', ...rest] = line
      .normalize()
      .replace(/[\u200b\u200e\u200f\ufeff]/g, '')
      .replace(/[\u00a0\u2000-\u200a\u202f\u3000]/g, ' ')
      .trim()
      .replace(CHAT_STAMP, '')
      .split(INLINE_LABEL);
    const isProse = labelledLine(first)?.label === 'explanation' || !/[\p{L}\p{N}]/u.test(first);
    const parts = isProse ? [first + rest.join('')] : [first, ...rest];
    return parts.map((part) => ({ row: at + 1, text: part.trim() }));
  });
