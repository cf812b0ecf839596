import { problemOf } from '@medha/core/importing/problems';
import type { Wording } from '@medha/core/questions/question';
import { toAsciiDigits } from '@medha/core/text/normalise';

import type { FoundList, FoundQuestion } from '../found';
import { limitRows } from '../refusal';
import { numberedLine } from '../text/lines';
import { splitOptions } from '../text/options';
import { type Columns, type Field, findHeader } from './headers';

export interface Table {
  rows: string[][];
  sheet?: string;
  /** The columns of each row that the spreadsheet holds as dates. */
  dates?: Map<number, number[]>;
}

const OPTION_FIELDS = [0, 1, 2, 3, 4, 5].map((index): Field => `option${index}`);

const cellOf = (cells: string[], columns: Columns, field: Field): string =>
  cells[columns[field] ?? -1]?.trim() ?? '';

/** Drops labels typed into the cells ("ক. ঢাকা"), when every option has its own. */
function withoutLabels(options: string[]): string[] {
  const split = options.length > 2 && splitOptions(options.join('\n'));
  const isExact =
    split &&
    !split.stem &&
    split.lettered &&
    split.options.length === options.length &&
    split.options.every((option, at) => option && options[at]!.endsWith(option));
  return isExact ? split.options : options;
}

function wordingOf(cells: string[], columns: Columns): Wording {
  const options = OPTION_FIELDS.map((field) => cellOf(cells, columns, field));
  return {
    text: cellOf(cells, columns, 'text'),
    options: withoutLabels(options.slice(0, options.findLastIndex(Boolean) + 1)),
    explanation: cellOf(cells, columns, 'explanation'),
    detail: cellOf(cells, columns, 'detail'),
    shortcut: cellOf(cells, columns, 'shortcut'),
  };
}

/** Moves numbers out of the text ("12. Which…"), when the column as a whole counts upwards. */
function liftNumbers(questions: FoundQuestion[]): void {
  const starts = questions.map(({ text }) => numberedLine(text));
  const follows = (at: number): boolean =>
    starts[at] !== undefined && starts[at].number === (starts[at - 1]?.number ?? NaN) + 1;
  const counted = starts.filter((start, at) => follows(at) && !start!.isDecimal).length;
  if (counted === 0 || counted * 2 < questions.length - 1) return;
  starts.forEach((start, at) => {
    if (!start || (start.isDecimal && !follows(at) && !follows(at + 1))) return;
    questions[at]!.text = start.rest;
    questions[at]!.number ??= start.number;
  });
}

/** The questions under a table's header, or nothing when it has no header. */
export function readTable({ rows, sheet, dates }: Table): FoundList | undefined {
  const header = findHeader(rows);
  if (!header) return undefined;
  const { main, english } = header;
  const names = rows[header.at]!;
  const used = new Set([...Object.values(main), ...Object.values(english)]);
  const list: FoundList = { questions: [], unused: [] };
  let heading = sheet;

  rows.forEach((cells, at) => {
    const filled = cells.filter((cell) => cell.trim());
    const isHeader = filled.length > 0 && names.every((name, column) => name === cells[column]);
    if (filled.length === 0 || isHeader) return;
    const row = at + 1;
    const wording = wordingOf(cells, main);
    const en = wordingOf(cells, english);
    if (at < header.at || (!wording.text && !en.text && wording.options.length === 0)) {
      list.unused.push({ row, text: filled.join(' ') });
      heading = `${filled.join(' ')}\n${at < header.at ? (heading ?? '') : ''}`;
      return;
    }

    const cell = (field: Field): string => cellOf(cells, main, field);
    const extra = cells.slice(names.length).filter((value) => value.trim());
    const dated = dates?.get(at)?.filter((column) => used.has(column)) ?? [];
    const number = /^\d{1,5}(?=[.)।]?$)/.exec(toAsciiDigits(cell('number')));
    // Options that need no translation, such as numbers, are often given once.
    if (en.options.length === 0) en.options = wording.options;
    list.questions.push({
      row,
      sheet,
      heading,
      ...(wording.text ? wording : { ...wording, ...(en.text && en) }),
      en: wording.text && en.text ? en : undefined,
      number: number ? Number(number[0]) : undefined,
      // Shifted cells would put some other cell's value in the key's place.
      answer: extra.length > 0 ? '' : cell('answer'),
      passage: cell('passage'),
      id: cell('id'),
      revision: cell('revision'),
      subject: cell('subject'),
      chapter: cell('chapter'),
      difficulty: cell('difficulty'),
      credit: cell('credit'),
      source: (['source', 'institution', 'unit', 'year'] as const).map(cell).join(' ').trim(),
      problems: [
        ...(extra.length > 0 ? [problemOf('extra-cells', extra.join(', '))] : []),
        ...dated.map((column) => problemOf('date-cell', `${names[column]}: ${cells[column]}`)),
      ],
    });
    limitRows(list.questions.length);
  });
  liftNumbers(list.questions);
  return list;
}
