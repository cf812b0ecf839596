import { IMPORT_LIMITS } from '@medha/core/importing/limits';

import { isOnlySource, sourcesIn } from '../cleaning/sources';
import type { FoundList, FoundQuestion } from '../found';
import { limitRows } from '../refusal';
import { readBlock } from './block';
import { applyKeys, splitAtKeyLists } from './keyList';
import { labelledLine, type Line, linesOf } from './lines';
import { opensOptions } from './options';
import { type Passage, passageOpening, sharePassage } from './passages';
import { questionStarts } from './starts';

const MAX_LINES = IMPORT_LIMITS.rows * 20;
const LONGEST_TITLE = 120;
const SUBJECT_TITLE =
  /^[^\p{L}]{0,6}(physics|chemistry|(?:higher )?math(?:s|ematics)?|biology|bangla|english|general knowledge|ict|accounting|পদার্থ ?বিজ্ঞান|রসায়ন|(?:উচ্চতর )?গণিত|জীব ?বিজ্ঞান|বাংলা|ইংরেজি|সাধারণ জ্ঞান|হিসাব ?বিজ্ঞান)[^\p{L}]{0,12}$/iu;

/** What titles have said so far. It holds for the questions under them. */
type Context = Pick<FoundQuestion, 'subject' | 'chapter' | 'heading'>;

function titleOf(text: string): Context | undefined {
  if (text.length > LONGEST_TITLE) return undefined;
  const { label, rest } = labelledLine(text) ?? {};
  const subject = label === 'subject' ? rest : SUBJECT_TITLE.exec(text)?.[1];
  if (subject) return { subject, chapter: undefined };
  if (label === 'chapter') return { chapter: rest };
  return isOnlySource(text) ? { heading: text, subject: undefined, chapter: undefined } : undefined;
}

/** Where a question's lines end and the titles or passage of the next ones begin. */
function ownLength(block: Line[], opening: Context): number {
  const options = block.findIndex(({ text }) => opensOptions(text));
  const end = block.findIndex(({ text }, at) => {
    if (at <= Math.max(options, 0)) return false;
    if (passageOpening(text)) return true;
    const title = titleOf(text);
    if (!title || (title.heading && /^[[(]/.test(text))) return false;
    if (title.subject && !labelledLine(text)) return true;
    // "অধ্যায়: …" right under a question is its own, unless the text began with such a title.
    return (
      !block[at - 1]!.text ||
      Object.entries(title).some(([kind, said]) => said && opening[kind as keyof Context])
    );
  });
  if (end < 0) return block.length;
  if (!passageOpening(block[end]!.text)?.pointsUp) return end;
  const gap = block.slice(0, end - 1).findLastIndex(({ text }) => !text);
  return gap > options ? gap : end;
}

/** Reads what stands between two questions into `context`, and gives the passage, if any. */
function readBetween(lines: Line[], context: Context, list: FoundList): Passage | undefined {
  let passage: Passage | undefined;
  let loose: Line[] = [];
  for (const line of lines.filter(({ text }) => text)) {
    const opening = passageOpening(line.text);
    const title = passage ? undefined : titleOf(line.text);
    if (opening) {
      const above = opening.pointsUp ? loose.splice(0).map(({ text }) => text) : [];
      const text = [passage?.text, ...above, opening.text].filter(Boolean).join('\n');
      passage = {
        text,
        range: opening.range ?? passage?.range,
        count: opening.count ?? passage?.count,
      };
    } else if (passage) passage.text += `\n${line.text}`;
    else if (title) Object.assign(context, title);
    else loose.push(line);
  }
  // An exam's name and its year often stand on two lines.
  const together = loose
    .slice(0, 3)
    .map(({ text }) => text)
    .join(' ');
  if (list.questions.length === 0 && sourcesIn(together).length > 0) context.heading = together;
  for (const line of loose) list.unused.push(line);
  return passage?.text.trim() ? passage : undefined;
}

function readPart(lines: Line[], context: Context): FoundList {
  const list: FoundList = { questions: [], unused: [] };
  const starts = questionStarts(lines);
  limitRows(starts.length);
  let between = lines.slice(0, starts[0]);
  let opening: Context | undefined;
  const passages: { passage?: Passage; from: number }[] = [];

  starts.forEach((start, nth) => {
    const before = JSON.stringify(context);
    const passage = readBetween(between, context, list);
    if (passage || JSON.stringify(context) !== before) passages.push({ passage, from: nth });
    opening ??= { ...context };
    const block = lines.slice(start, starts[nth + 1]);
    const length = ownLength(block, opening);
    const own = block.slice(0, length);
    const tags = new Set(own.slice(1).filter(({ text }) => isOnlySource(text)));
    const { question, leftover } = readBlock(own.filter((line) => !tags.has(line)));
    const source = [question.source ?? '', ...[...tags].map(({ text }) => text)].join(' ').trim();
    list.questions.push({ ...context, ...question, source });
    between = [...leftover, ...block.slice(length)];
  });
  const last = readBetween(between, context, list);
  if (last) list.unused.push({ row: between[0]!.row, text: last.text });

  passages.forEach(({ passage, from }, nth) => {
    if (passage) sharePassage(passage, list.questions.slice(from, passages[nth + 1]?.from));
  });
  return list;
}

/** Reads numbered questions as people type them, or paste them from a chat or a PDF. */
export function readNumberedText(text: string): FoundList {
  limitRows(text.split('\n', MAX_LINES + 1).length, MAX_LINES);
  const context: Context = {};
  const parts = splitAtKeyLists(linesOf(text)).map(({ lines, keys }) => {
    const part = readPart(lines, context);
    applyKeys(part, keys);
    return part;
  });
  const questions = parts.flatMap((part) => part.questions);
  limitRows(questions.length);
  return { questions, unused: parts.flatMap((part) => part.unused), printed: true };
}
