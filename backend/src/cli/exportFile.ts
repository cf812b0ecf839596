import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { bankJson } from '../importing/exporting/bankJson';
import { draftRows } from '../importing/exporting/draftSheet';
import { spreadsheetOf } from '../importing/exporting/spreadsheet';
import { openWithStarterBank, settingsFromEnvironment } from './environment';
import { writeWhole } from './writeWhole';

/** Writes the bank as JSON, to standard output if no file is named, or its drafts as a spreadsheet. */
export async function exportFile(
  file: string | undefined,
  { drafts }: { drafts?: boolean },
): Promise<void> {
  const extension = path
    .extname(file ?? '')
    .slice(1)
    .toLowerCase();
  const sheet = extension === 'xlsx' || extension === 'csv' ? extension : undefined;
  if (Boolean(drafts) !== Boolean(sheet)) {
    throw new Error('The bank exports as JSON, and --drafts to a file named .xlsx or .csv');
  }
  const { db, close } = await openWithStarterBank(settingsFromEnvironment());
  try {
    const content = sheet
      ? await spreadsheetOf(await draftRows(db), sheet)
      : Readable.from(bankJson(db));
    if (!file) return await pipeline(content, process.stdout, { end: false });
    await writeWhole(file, (output) => pipeline(content, output));
    console.log(`Wrote ${file}`);
  } finally {
    await close();
  }
}
