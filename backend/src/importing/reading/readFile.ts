import { isUtf8 } from 'node:buffer';

import { IMPORT_LIMITS } from '@medha/core/importing/limits';
import type { AnswerStyle } from '@medha/core/importing/problems';

import { readBankFile } from './bankFile';
import { isBijoy } from './cleaning/bijoy';
import { finish } from './finish';
import type { Reading } from './reading';
import { limitBytes, Refusal } from './refusal';
import { readCsv } from './tables/csv';
import { readNumberedText } from './text/numberedText';

export interface Upload {
  name: string;
  bytes: Buffer;
}

const BYTE_ORDERS: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be' };
/** PDF, Office before 2007 or with a password, RTF, PNG and JPEG. */
const OTHER_KINDS = /^(?:25504446|d0cf11e0|7b5c7274|89504e47|ffd8ff)/;

function decode(bytes: Buffer): string {
  const encoding = BYTE_ORDERS[bytes.toString('hex', 0, 2)];
  if (!encoding && (!isUtf8(bytes) || bytes.includes(0))) {
    throw new Refusal(
      isBijoy(new TextDecoder('windows-1252').decode(bytes)) ? 'bijoy' : 'not-unicode',
    );
  }
  return new TextDecoder(encoding).decode(bytes);
}

// The Office libraries load slowly, and most files need none of them.
async function readOffice(bytes: Buffer, style?: AnswerStyle): Promise<Reading> {
  const parts = (await import('./zip')).unpack(bytes);
  if (parts['word/document.xml']) {
    const { lists, pictures } = await (await import('./word/docx')).readDocx(parts);
    return finish(lists, pictures, style);
  }
  if (!parts['xl/workbook.xml']) throw new Refusal('unsupported');
  const lists = await (await import('./tables/xlsx')).readXlsx(parts);
  if (isBijoy(lists.flatMap(({ questions }) => questions.map(({ text }) => text)).join(' '))) {
    throw new Refusal('bijoy');
  }
  return finish(lists, [], style);
}

async function readByKind({ name, bytes }: Upload, style?: AnswerStyle): Promise<Reading> {
  const isJson = /\.json$/i.test(name);
  limitBytes(bytes.length, isJson ? IMPORT_LIMITS.exportBytes : IMPORT_LIMITS.fileBytes);
  const signature = bytes.toString('hex', 0, 4);
  if (signature === '504b0304') return readOffice(bytes, style);
  if (OTHER_KINDS.test(signature)) throw new Refusal('unsupported');

  const text = decode(bytes);
  if (!text.trim()) throw new Refusal('empty');
  if (isJson || /^\s*\{\s*"/.test(text)) return readBankFile(text);
  if (isBijoy(text)) throw new Refusal('bijoy');
  const table = readCsv(text);
  if (table) return finish([table], [], style);
  if (/\.[ct]sv$/i.test(name)) throw new Refusal('no-header');
  const numbered = readNumberedText(text);
  if (!numbered.questions.some(({ options }) => options.length > 0))
    throw new Refusal('no-questions');
  return finish([numbered], [], style);
}

/** Reads a file of any supported kind, told by its content. Throws a `Refusal` if it cannot. */
export async function readFile(upload: Upload, style?: AnswerStyle): Promise<Reading> {
  const reading = await readByKind(upload, style).catch((error: Error) => {
    throw error instanceof Refusal ? error : new Refusal('damaged', error.message);
  });
  if (reading.questions.length === 0 && !reading.extras) throw new Refusal('empty');
  return reading;
}
