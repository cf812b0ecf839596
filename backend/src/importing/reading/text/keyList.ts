import { toAsciiDigits } from '@medha/core/text/normalise';

import { OPTION_LETTERS } from '../answers';
import type { FoundList, FoundQuestion } from '../found';
import { labelledLine, type Line, numberedLine } from './lines';
import { opensOptions } from './options';

const HEADING =
  /^[^\p{L}\p{N}]{0,6}(?:উত্তরমালা|উত্তরপত্র|উত্তরসমূহ|(?:সঠিক )?উত্তর(?:মালা)? ও (?:ব্যাখ্যা|সমাধান)|answers? ?(?:keys?|sheet)|answers(?: (?:and|&) (?:explanations|solutions))?|keys?|solutions)(?![\p{L}\p{M}])[\s:ঃ*=_–-]*/iu;
const LETTER = `[([]?[${OPTION_LETTERS}](?![\\p{L}\\p{M}])[)\\]]?`;
const PAIR = new RegExp(
  String.raw`[([]?(?<!\d)(\d{1,5})[\s.)\]।:=|–-]{0,4}(${LETTER}(?: ?[,/&+] ?${LETTER}){0,3})`,
  'gu',
);
const EXPLAINED = new RegExp(String.raw`^(${LETTER})(?:[\s.।:;,–-]+|$)`, 'u');
const ONLY_LETTER = new RegExp(`^${LETTER}$`, 'u');

export interface ListedKey {
  row: number;
  number: number;
  answer: string;
  explanation: string;
}

/** The keys of a line that holds nothing else: "1. B  2. C" or "১-খ, ২-গ". */
function pairsIn({ row, text }: Line): ListedKey[] {
  const plain = toAsciiDigits(text);
  if (!/^[([]?\d/.test(plain) || /[^\s,;.।|]/.test(plain.replace(PAIR, ''))) return [];
  return [...plain.matchAll(PAIR)].map(([, number, answer = '']) => ({
    row,
    number: Number(number),
    answer,
    explanation: '',
  }));
}

/** The keys of a table with a row of numbers over a row of letters. */
function gridKeys(numbers: Line, letters?: Line): ListedKey[] {
  const heads = toAsciiDigits(numbers.text).split(/\s+/);
  const cells = letters?.text.split(/\s+/) ?? [];
  const isGrid =
    heads.length > 1 &&
    heads.length === cells.length &&
    heads.every((head, at) => /^\d+\.?$/.test(head) && ONLY_LETTER.test(cells[at]!));
  if (!isGrid) return [];
  return heads.map((head, at) => ({
    row: numbers.row,
    number: parseInt(head, 10),
    answer: cells[at]!,
    explanation: '',
  }));
}

/** Questions, and the list of keys that follows them. */
export interface Part {
  lines: Line[];
  keys: ListedKey[];
}

/** Reads a key list's lines. What follows its last key after a gap belongs to the next part. */
function readList(lines: Line[]): Part {
  const keys: ListedKey[] = [];
  let rest: Line[] = [];
  let explained: ListedKey | undefined;
  for (let at = 0; at < lines.length; at += 1) {
    const line = lines[at]!;
    const grid = gridKeys(line, lines[at + 1]);
    const listed = [...grid, ...pairsIn(line)];
    const numbered = numberedLine(line.text);
    const key = numbered && EXPLAINED.exec(labelledLine(numbered.rest)?.rest ?? numbered.rest);
    const labelled = labelledLine(line.text);
    if (grid.length > 0) at += 1;
    if (listed.length > 0) {
      for (const each of listed) keys.push(each);
      explained = undefined;
    } else if (key) {
      const explanation = key.input.slice(key[0].length);
      explained = { row: line.row, number: numbered.number, answer: key[1]!, explanation };
      keys.push(explained);
    } else if (labelled?.label === 'explanation' && keys.length > 0) {
      explained = keys.at(-1)!;
      explained.explanation += `\n${labelled.rest}`;
    } else if (explained && line.text) explained.explanation += `\n${line.text}`;
    else {
      explained = undefined;
      rest.push(line);
    }
  }
  return { keys, lines: rest };
}

/** Cuts a text at its key lists, since a file of several papers has one after each. */
export function splitAtKeyLists(lines: Line[]): Part[] {
  const parts: Part[] = [{ lines: [], keys: [] }];
  let hasOptions = false;
  for (let at = 0; at < lines.length;) {
    const line = lines[at]!;
    const headless = { ...line, text: line.text.replace(HEADING, '') };
    const first = { ...line, text: labelledLine(line.text)?.rest ?? headless.text };
    const opensList =
      (line.text !== '' && headless.text === '') ||
      pairsIn(first).length > (first.text === line.text && /^\d+[a-f]$/i.test(line.text) ? 1 : 0) ||
      gridKeys(line, lines[at + 1]).length > 0;
    const isOneKey = labelledLine(line.text) && pairsIn(first).length === 1;
    if (!opensList || isOneKey || !hasOptions) {
      hasOptions ||= opensOptions(line.text);
      parts.at(-1)!.lines.push(line);
      at += 1;
      continue;
    }
    // The list ends at the numbered line before the next options.
    let end = at + 1;
    while (
      end < lines.length &&
      (pairsIn(lines[end]!).length > 0 || !opensOptions(lines[end]!.text))
    )
      end += 1;
    if (end < lines.length) {
      const start = lines.slice(at + 1, end + 1).findLastIndex(({ text }) => numberedLine(text));
      if (start >= 0) end = at + 1 + start;
    }
    const list = readList([first, ...lines.slice(at + 1, end)]);
    parts.at(-1)!.keys = list.keys;
    parts.push({ lines: list.lines, keys: [] });
    hasOptions = false;
    at = end;
  }
  return parts;
}

/** Gives each key to the question with its number: the nth such key to the nth such question. */
export function applyKeys({ questions, unused }: FoundList, keys: ListedKey[]): void {
  const waiting = new Map<number | undefined, FoundQuestion[]>();
  for (const question of questions.toReversed()) {
    if (!waiting.get(question.number)?.push(question)) waiting.set(question.number, [question]);
  }
  const counts = new Map<number, number>();
  for (const { number } of keys) counts.set(number, (counts.get(number) ?? 0) + 1);
  // With three questions numbered 1 and two keys for 1, no key can be placed.
  for (const [number, count] of counts) {
    if (waiting.get(number)?.length !== count) waiting.delete(number);
  }
  for (const { row, number, answer, explanation } of keys) {
    const question = waiting.get(number)?.pop();
    if (!question) unused.push({ row, text: `${number}. ${answer} ${explanation}`.trim() });
    else {
      question.answer = question.answer ? `${answer}, ${question.answer}` : answer;
      question.explanation ||= explanation;
    }
  }
}
