import { toAsciiDigits } from '@medha/core/text/normalise';

import { letterIndex, OPTION_LETTERS } from '../answers';

const MARKER = new RegExp(
  String.raw`(?:(?<=^|[\s✓✔✅])|(?<![a-zA-Z\\])(?=\([ক-ঙ]\)))(?:([([]?)([${OPTION_LETTERS}]|[1-5১-৫]|iv|i{1,3})(\.\)|[)\]]|[.।:](?![a-zA-Z]\.)|(?= [–-] ) [–-])|([ⓐ-ⓔⒶ-Ⓔ]))`,
  'g',
);
const FORMULA = /\$[^$\n]+\$/g;
const ROMAN = ['i', 'ii', 'iii', 'iv'];

interface Marker {
  /** Markers of one list look alike: same alphabet, case and brackets. */
  family: string;
  lettered: boolean;
  index: number;
  start: number;
  end: number;
  /** 2 at the start of a line, 1 after a tab or several spaces, 0 within a sentence. */
  weight: number;
}

function markersIn(text: string): Marker[] {
  const masked = text.replace(FORMULA, (formula) => '$'.repeat(formula.length));
  return [...masked.matchAll(MARKER)].flatMap((match) => {
    const [whole, open = '', label = '', close = '', circled] = match;
    const end = match.index + whole.length;
    const digit = Number(toAsciiDigits(label));
    if (digit && /[\d০-৯]/.test(text.charAt(end)) && !close.endsWith(')')) return [];
    const roman = ROMAN.indexOf(label);
    const index = circled
      ? letterIndex(circled.normalize('NFKC'))
      : Math.max(digit ? digit - 1 : -1, roman, letterIndex(label));
    const alphabet = digit ? '1' : roman >= 0 ? 'i' : label < 'a' ? 'A' : label < 'z' ? 'a' : 'ক';
    const before = text.slice(Math.max(0, match.index - 3), match.index).replace(/[✓✔✅] ?$/, '');
    return {
      // Nobody mistakes a Bangla label for a word, so slips in its brackets do no harm.
      family: circled ? 'ⓐ' : alphabet === 'ক' ? alphabet : open + alphabet + close,
      lettered: !digit && roman < 0,
      index,
      start: match.index,
      end,
      weight: /(?:^|\n)$/.test(before) ? 2 : /\t| {2}$/.test(before) ? 1 : 0,
    };
  });
}

/** The list that starts at `first`. Two columns put গ before খ, so a set-off marker may be anywhere. */
function listFrom(first: Marker, later: Marker[]): Marker[] {
  const list = [first];
  for (;;) {
    const last = list.at(-1)!;
    const [next] = later
      .filter(({ index, weight, start }) => index === list.length && (weight || start > last.start))
      .sort((a, b) => b.weight - a.weight);
    if (!next) return list;
    list.push(next);
  }
}

export interface SplitOptions {
  stem: string;
  options: string[];
  lettered: boolean;
  /** A second full list of the same kind stands in the same text. */
  isRepeated: boolean;
}

/** A question has a handful of labels; this bounds the search in a text made of nothing else. */
const MAX_MARKERS = 60;

/** Finds the options that end a question, whether they share lines or not. */
export function splitOptions(text: string): SplitOptions | undefined {
  const markers = markersIn(text).slice(-MAX_MARKERS);
  const lists = markers
    .filter(({ index }) => index === 0)
    .map((first) => {
      const later = markers.filter(
        ({ family, start }) => family === first.family && start > first.start,
      );
      const restart = later.find(({ index, weight }) => index === 0 && weight === 2);
      return listFrom(first, restart ? later.filter(({ start }) => start < restart.start) : later);
    })
    .filter((list) => list.length >= (list[0]!.lettered && list[0]!.weight === 2 ? 2 : 4));
  // Letters beat the numerals of statements; then the fuller, better set-off and later list wins.
  const rank = ([first, ...rest]: Marker[]): number =>
    Number(first!.lettered) * 100 + Math.min(rest.length, 3) * 10 + first!.weight;
  const best = lists.toSorted((a, b) => rank(a) - rank(b)).at(-1);
  if (!best) return undefined;

  const { start, family, lettered } = best[0]!;
  const endOf = (marker: Marker): number =>
    Math.min(text.length, ...best.map((other) => other.start).filter((at) => at > marker.start));
  return {
    stem: text.slice(0, start).trim(),
    options: best.map((marker) => text.slice(marker.end, endOf(marker)).trim()),
    lettered,
    isRepeated: lists.some(
      (list) => list.length >= 4 && list[0]!.family === family && list[1] !== best[1],
    ),
  };
}

/** Whether a line holds the first of a question's options. */
export function opensOptions(text: string): boolean {
  const markers = markersIn(text);
  const [first] = markers;
  if (first?.start === 0 && first.index === 0 && first.lettered) return true;
  return markers.length >= 4 && splitOptions(text) !== undefined;
}
