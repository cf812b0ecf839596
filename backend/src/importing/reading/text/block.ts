import { problemOf } from '@medha/core/importing/problems';

import type { FoundQuestion } from '../found';
import { type Label, labelledLine, type Line, numberedLine } from './lines';
import { splitOptions } from './options';

const TICK = /[✓✔✅]\ufe0f?/g;
const SPANS_LINES: Label[] = ['explanation', 'detail', 'shortcut'];

/** The letters of the options that are ticked, as chats mark the key. */
function tickedLetters(stem: string, options: string[], body: string): string {
  // A tick at the start of a line stands before its option's label, so it ends the text before.
  const leads = /(?:^|\n)[✓✔✅]/.test(body);
  const holders = leads ? [stem, ...options] : options;
  return holders.flatMap((text, at) => (/[✓✔✅]/.test(text) ? ['abcdefg'[at]] : [])).join(', ');
}

/** Reads one question's lines. Those that are no part of it are given back. */
export function readBlock(lines: Line[]): { question: FoundQuestion; leftover: Line[] } {
  const numbered = numberedLine(lines[0]!.text);
  const body = [numbered?.rest ?? lines[0]!.text];
  const fields: Partial<Record<Label, string>> = {};
  const leftover: Line[] = [];
  let open: Label | undefined;
  let isRunTogether = false;

  for (const line of lines.slice(1)) {
    const labelled = labelledLine(line.text);
    // A second key or explanation belongs to a question whose number was not recognised.
    isRunTogether ||= labelled !== undefined && fields[labelled.label] !== undefined;
    if (labelled && fields[labelled.label] === undefined) {
      open = labelled.label;
      const isBracketed = /^[[(]/.test(line.text);
      fields[open] = isBracketed ? labelled.rest.replace(/[\])]$/, '') : labelled.rest;
    } else if (!open) body.push(line.text);
    else if (SPANS_LINES.includes(open) || !fields[open]) {
      fields[open] += `${fields[open] ? '\n' : ''}${line.text}`;
    } else leftover.push(line);
  }

  const text = body.join('\n');
  const split = splitOptions(text);
  const { stem = text, options = [] } = split ?? {};
  // What follows the last option after an empty line is a title or a footer.
  const [last, ...after] = options.at(-1)?.split('\n\n') ?? [];
  if (last !== undefined) options[options.length - 1] = last;
  const trailing = after.join('\n').split('\n').filter(Boolean);
  const beyond = lines
    .slice(0, body.length)
    .filter((line) => line.text)
    .slice(-trailing.length);

  const ticked = tickedLetters(stem, options, text);
  const untick = (part: string): string => (ticked ? part.replace(TICK, '') : part);
  isRunTogether ||=
    Boolean(split?.isRepeated) ||
    splitOptions(leftover.map((line) => line.text).join('\n')) !== undefined;
  return {
    question: {
      row: lines[0]!.row,
      number: numbered?.number,
      explanation: '',
      ...fields,
      text: untick(stem),
      // A line break inside an option is the page's, not the author's.
      options: options.map((option) => untick(option).replaceAll('\n', ' ')),
      answer: fields.answer?.replace(TICK, '') ?? ticked,
      problems: isRunTogether ? [problemOf('unclear-split')] : [],
    },
    leftover: trailing.length > 0 ? [...beyond, ...leftover] : leftover,
  };
}
