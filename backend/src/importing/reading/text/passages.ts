import { problemOf } from '@medha/core/importing/problems';
import { toAsciiDigits } from '@medha/core/text/normalise';

import type { FoundQuestion } from '../found';

const LABEL =
  /^(?:উদ্দীপক|অনুচ্ছেদ|passage|stem)(?:[ -]?[\d০-৯]{1,2})? ?(?:\([^()]{1,40}\) ?)?(?:[:ঃ–-]|$)/i;
const MENTIONS = /উদ্দীপক|অনুচ্ছেদ|তথ্য|চিত্র|পড়|লক্ষ|আলোকে|passage|stem|information|following|read/i;
const ASKS =
  /প্রশ্ন(?:ের|গুলোর|গুলির|দ্বয়ের| দুটির|দুটির) উত্তর|\banswer\b.{0,40}\bquestions?\b|\bquestions?\b.{0,30}\b(?:based on|refer to)\b/i;
const RANGE = /(\d{1,5}) ?(?:নং )?(?:[-–—]|to|থেকে|হতে) ?(\d{1,5})/;
const LIST = /\d{1,5}(?:(?: ?(?:,|ও|এবং|and|&) ?){1,2}\d{1,5}){1,9}/;
const COUNTS = [
  /\btwo\b|দুটি|দুইটি|2 ?টি|দ্বয়/,
  /\bthree\b|তিনটি|3 ?টি/,
  /\bfour\b|চারটি|4 ?টি/,
  /\bfive\b|পাঁচটি|5 ?টি/,
];
const LONGEST_INSTRUCTION = 200;
/** A passage that names no questions is shared by those that follow, if they are this few. */
const USUAL_SHARE = 5;

export interface Passage {
  text: string;
  /** The printed numbers of its questions, first and last. */
  range?: [number, number];
  count?: number;
}

export interface PassageOpening extends Passage {
  /** "উপরের উদ্দীপকের আলোকে…": the passage stands before this line. */
  pointsUp: boolean;
}

/** Reads "নিচের উদ্দীপকটি পড়ে ৫ ও ৬ নং প্রশ্নের উত্তর দাও:" or "Passage:", and what follows on its line. */
export function passageOpening(line: string): PassageOpening | undefined {
  const head = line.slice(0, LONGEST_INSTRUCTION);
  const label = LABEL.exec(head);
  const asks = MENTIONS.test(head) && ASKS.exec(head);
  let length = label ? label[0].length : 0;
  if (!label && asks) {
    const end = asks.index + asks[0].length;
    const stop = /[:ঃ।]|(?<!nos?)\.(?!\s?\d)/i.exec(line.slice(end));
    length = stop ? end + stop.index + 1 : line.length;
  }
  if (length === 0) return undefined;
  const instruction = toAsciiDigits(line.slice(0, Math.min(length, LONGEST_INSTRUCTION)));
  const numbers = (RANGE.exec(instruction) ?? LIST.exec(instruction))?.[0]
    .match(/\d+/g)
    ?.map(Number);
  const counted = COUNTS.findIndex((pattern) => pattern.test(instruction));
  return {
    text: line.slice(length).trim(),
    range: numbers && [Math.min(...numbers), Math.max(...numbers)],
    count: counted >= 0 ? counted + 2 : undefined,
    pointsUp: /উপরের|ওপরের|উপর্যুক্ত|উক্ত|above/i.test(instruction),
  };
}

/** Gives a passage to its questions, among those that stand before the next passage or title. */
export function sharePassage({ text, range, count }: Passage, following: FoundQuestion[]): void {
  const named = range
    ? following
        .slice(0, range[1] - range[0] + 1)
        .filter(({ number = -1 }) => number >= range[0] && number <= range[1])
    : count
      ? following.slice(0, count)
      : [];
  const isClear = named.length > 0 || (!range && following.length <= USUAL_SHARE);
  for (const question of named.length > 0 ? named : following.slice(0, USUAL_SHARE)) {
    question.passage = text;
    if (!isClear) question.problems.push(problemOf('unclear-passage'));
  }
}
