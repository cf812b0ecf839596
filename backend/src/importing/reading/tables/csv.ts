import { IMPORT_LIMITS } from '@medha/core/importing/limits';
import { CsvError, type Options, parse } from 'csv-parse/sync';

import type { FoundList } from '../found';
import { limitRows, Refusal } from '../refusal';
import { findHeader, HEADER_SEARCH_ROWS } from './headers';
import { readTable } from './table';

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 100_000;
/** Excel writes out rows that are empty but formatted, so there may be more rows than questions. */
const MAX_RECORDS = IMPORT_LIMITS.rows * 4;

const LENIENT: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

const hasHeader = (text: string, delimiter: string): boolean =>
  findHeader(
    parse(text.slice(0, HEADER_SEARCH_LENGTH), {
      ...LENIENT,
      delimiter,
      to: HEADER_SEARCH_ROWS,
      skip_records_with_error: true,
    }),
  ) !== undefined;

/** Reads separated values with whichever separator reveals a header; nothing if none does. */
export function readCsv(text: string): FoundList | undefined {
  const delimiter = SEPARATORS.find((separator) => hasHeader(text, separator));
  if (!delimiter) return undefined;
  let rows: string[][];
  try {
    rows = parse(text, { ...LENIENT, delimiter, to: MAX_RECORDS + 1 });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const code = error.code === 'CSV_QUOTE_NOT_CLOSED' ? 'open-quote' : 'damaged';
    throw new Refusal(code, `row ${Number(error.records) + 1}`);
  }
  limitRows(rows.length, MAX_RECORDS);
  // An apostrophe before = + - or @ is how a CSV tells a spreadsheet that the cell is text.
  return readTable({
    rows: rows.map((cells) => cells.map((cell) => cell.replace(/^'(?='*[=+\-@])/, ''))),
  });
}
