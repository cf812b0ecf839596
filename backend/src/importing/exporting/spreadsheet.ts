import { Readable } from 'node:stream';

import { stringify } from 'csv-stringify/sync';

import { inChunks, letRequestsIn } from '../../db/bulk';
import { BATCH_ROWS } from '../records';

export const SHEET_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv; charset=utf-8',
} as const;
export type SheetKind = keyof typeof SHEET_TYPES;

/** An apostrophe keeps a spreadsheet from running a cell as a formula. The CSV reader removes it. */
const asText = (cell: string): string => cell.replace(/^(?='*[=+\-@])/, "'");

async function* csvPieces(rows: string[][]): AsyncGenerator<string> {
  yield '\ufeff';
  for (const chunk of inChunks(rows, BATCH_ROWS * 10)) {
    yield stringify(chunk, {
      record_delimiter: 'windows',
      quoted_match: /\n/,
      cast: { string: asText },
    });
    await letRequestsIn();
  }
}

/** Every cell is typed and formatted as text, so none is run, and a 1/2 typed later is no date. */
async function xlsxBytes(rows: string[][]): Promise<Buffer> {
  const { default: writeWorkbook } = await import('write-excel-file/node');
  const data = rows.map((cells) => cells.map((value) => ({ value, type: String, format: '@' })));
  const columns = rows[0]!.map((name) => ({
    width: /question|explanation|problems/.test(name) ? 50 : 16,
  }));
  return writeWorkbook(data, { sheet: 'Drafts', columns, stickyRowsCount: 1 }).toBuffer();
}

export async function spreadsheetOf(rows: string[][], kind: SheetKind): Promise<Readable> {
  return Readable.from(kind === 'csv' ? csvPieces(rows) : await xlsxBytes(rows), {
    objectMode: false,
  });
}
