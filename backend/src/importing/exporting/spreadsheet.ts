import { on } from 'node:events';
import { Readable } from 'node:stream';

import { stringify } from 'csv-stringify/sync';

import { inChunks, letRequestsIn } from '../../db/bulk';
import { BATCH_ROWS } from '../records';
import { startSideProcess } from '../sideProcess';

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

/** The library builds a workbook in one go, which requests must not wait for. */
async function xlsxBytes(rows: string[][]): Promise<Buffer> {
  const writer = startSideProcess('xlsxProcess', import.meta.url);
  try {
    const replies = on(writer, 'message', { close: ['exit'] });
    writer.send(rows);
    for await (const [bytes] of replies) return bytes;
    throw new Error('The workbook could not be written');
  } finally {
    writer.kill();
  }
}

export async function spreadsheetOf(rows: string[][], kind: SheetKind): Promise<Readable> {
  return Readable.from(kind === 'csv' ? csvPieces(rows) : await xlsxBytes(rows), {
    objectMode: false,
  });
}
