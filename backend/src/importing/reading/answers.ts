import { type AnswerStyle, type Problem, problemOf } from '@medha/core/importing/problems';
import { TEXT_LIMITS } from '@medha/core/questions/rules';
import { comparableText } from '@medha/core/text/normalise';

import type { Words } from './found';

export const OPTION_LETTERS = 'a-fA-Fক-চ';

export const letterIndex = (letter: string): number =>
  Math.max('abcdef'.indexOf(letter.toLowerCase()), 'কখগঘঙচ'.indexOf(letter));

const PREFIX = /^(?:(?:option|opt|choice|answer|ans|অপশন|উত্তর)[ _.:ঃ-]{0,3})?/i;
const SEPARATOR = /[\s,;/&+|()[\].।]+/;
const JOINING_WORD = /^(?:and|or|ও|এবং|বা|অথবা|নং)?$/i;
const LETTER = new RegExp(`^[${OPTION_LETTERS}]$`);
const LETTER_THEN_TEXT = new RegExp(`^[([]?([${OPTION_LETTERS}])(?: ?[.)\\]।:–-] ?| (?=\\())(.+)$`);
const ROMAN = ['i', 'ii', 'iii', 'iv', 'v'];

/** The options that a cell names in one style; none when it is not written that way. */
type Reader = (cell: string, options: string[]) => number[];

function labelsIn(cell: string, indexOf: (label: string) => number, options: string[]): number[] {
  const labels = cell.replace(PREFIX, '').split(SEPARATOR);
  const indexes = labels.filter((label) => !JOINING_WORD.test(label)).map(indexOf);
  return indexes.every((index) => options[index] !== undefined) ? [...new Set(indexes)] : [];
}

const byText: Reader = (cell, options) => {
  const loose = (text: string): string => text.toLowerCase().replace(/[\s$]|[.।]$/g, '');
  const exact = options.indexOf(cell);
  if (exact >= 0) return [exact];
  return options.flatMap((option, index) => (loose(option) === loose(cell) ? [index] : []));
};

const byLetter: Reader = (cell, options) => {
  const named = labelsIn(cell, (label) => (LETTER.test(label) ? letterIndex(label) : -1), options);
  const [, letter, rest] = LETTER_THEN_TEXT.exec(cell.replace(PREFIX, '')) ?? [];
  if (!letter || !rest || options[letterIndex(letter)] === undefined) return named;
  // "খ. 10 m/s": the text must not be that of another option.
  const index = letterIndex(letter);
  const quoted = [rest, rest.replace(/^\((.*)\)$/, '$1')].flatMap((text) => byText(text, options));
  if (quoted.includes(index)) return [index];
  return named.length > 0 ? named : [...new Set([index, ...quoted])];
};

const byNumber =
  (first: number): Reader =>
  (cell, options) =>
    labelsIn(
      cell.replace(/^(\d)[.,]0{1,2}$/, '$1'),
      (label) => (/^\d$/.test(label) ? Number(label) - first : first ? ROMAN.indexOf(label) : -1),
      options,
    );

const READERS: Record<AnswerStyle, Reader> = {
  letter: byLetter,
  'number-from-1': byNumber(1),
  'number-from-0': byNumber(0),
  text: byText,
};

/** A style loses only to one that alone explains over this many times more cells than it does. */
const CLEAR_LEAD = 3;

function isRival(best: number[][], other: number[][]): boolean {
  let lead = 0;
  let differs = false;
  best.forEach((mine, at) => {
    const theirs = other[at]!;
    if (mine.length > 0 && theirs.length > 0) differs ||= String(mine) !== String(theirs);
    else lead += mine.length > 0 ? 1 : theirs.length > 0 ? -CLEAR_LEAD : 0;
  });
  return differs && lead <= 0;
}

export interface Key {
  correctIndex: number | null;
  problem?: Problem;
}

export interface ColumnKey extends Key {
  /** For an ambiguous key, what it is in each style that the editor may choose. */
  byStyle?: Partial<Record<AnswerStyle, Key>>;
}

/** Reads a column of keys in one style, chosen for the whole column and never cell by cell. */
export function readKeys(
  questions: (Words & { answer: string })[],
  styles: readonly AnswerStyle[],
): ColumnKey[] {
  const cells = questions.map(({ answer, options, en }) => ({
    cell: comparableText(answer.slice(0, TEXT_LIMITS.option)),
    options: options.map(comparableText),
    english: en?.options.map(comparableText) ?? [],
  }));
  const [best, ...others] = styles
    .map((style) => {
      const named = cells.map(({ cell, options, english }) => {
        if (!cell) return [];
        const own = READERS[style](cell, options);
        return own.length === 0 && style === 'text' ? byText(cell, english) : own;
      });
      return { style, named, read: named.filter((indexes) => indexes.length > 0).length };
    })
    .sort((a, b) => b.read - a.read);
  const contenders = [best!, ...others.filter((other) => isRival(best!.named, other.named))];

  return cells.map(({ cell }, at) => {
    const keyOf = (indexes: number[]): Key =>
      indexes.length === 1
        ? { correctIndex: indexes[0]! }
        : {
            correctIndex: null,
            problem: problemOf(indexes.length > 1 ? 'several-keys' : 'no-key', cell),
          };
    const indexes = best!.named[at]!;
    if (contenders.every(({ named }) => String(named[at]) === String(indexes)))
      return keyOf(indexes);
    return {
      correctIndex: null,
      problem: problemOf('ambiguous-key', cell),
      byStyle: Object.fromEntries(contenders.map(({ style, named }) => [style, keyOf(named[at]!)])),
    };
  });
}
