import { XMLSerializer } from '@xmldom/xmldom';
import { escapeText } from 'entities';
import type { Unzipped } from 'fflate';
import { format, isDateFormat } from 'numfmt';
import readWorkbook from 'read-excel-file/node';

import { raiseOrLower } from '../cleaning/scripts';
import type { FoundList } from '../found';
import { limitRows, Refusal } from '../refusal';
import { elementsIn, parseXml, partText, repack } from '../zip';
import { readTable, type Table } from './table';

const SHARED_STRINGS = 'xl/sharedStrings.xml';
/** The reader fills the rectangle up to the farthest cell, however empty it is. */
const MAX_CELLS = 10_000_000;

/** The number formats that a workbook uses without spelling them out (ECMA-376, 18.8.30). */
const BUILT_IN_FORMATS: Record<string, string> = {
  1: '0',
  2: '0.00',
  3: '#,##0',
  4: '#,##0.00',
  9: '0%',
  10: '0.00%',
  11: '0.00E+00',
  12: '# ?/?',
  13: '# ??/??',
};

/** The format of each cell style, where it changes how a number reads. */
function numberFormats(parts: Unzipped): (string | undefined)[] {
  const styles = parseXml(partText(parts, 'xl/styles.xml'));
  const formats = new Map(Object.entries(BUILT_IN_FORMATS));
  for (const custom of elementsIn(styles, 'numFmt')) {
    formats.set(custom.getAttribute('numFmtId')!, custom.getAttribute('formatCode')!);
  }
  return elementsIn(elementsIn(styles, 'cellXfs')[0], 'xf').map((style) => {
    const code = formats.get(style.getAttribute('numFmtId')!);
    return code && !isDateFormat(code) ? code : undefined;
  });
}

/** Excel keeps 50% as 0.5 and 1.50 as 1.5; an option must read as its author saw it. */
const withShownNumbers = (sheet: string, formats: (string | undefined)[]): string =>
  sheet.replace(/<c ([^<>]*)><v>([^<]*)<\/v>/g, (cell, attributes: string, value: string) => {
    const code = formats[Number(/\bs="(\d+)"/.exec(attributes)?.[1])];
    if (!code || /\bt="[^n]/.test(attributes)) return cell;
    const shown = escapeText(format(code, Number(value), { throws: false }));
    return `<c ${attributes.replace('t="n"', '')} t="str"><v>${shown}</v>`;
  });

/** The reader joins a cell's runs, which would turn 10² into 102. */
function withScripts(xml: string): string {
  if (!xml.includes('<vertAlign')) return xml;
  const tree = parseXml(xml);
  for (const run of elementsIn(tree, 'r')) {
    const [text] = elementsIn(run, 't');
    const position = elementsIn(run, 'vertAlign')[0]?.getAttribute('val');
    if (text) text.textContent = raiseOrLower(text.textContent ?? '', position);
  }
  return new XMLSerializer().serializeToString(tree);
}

function areaOf(sheet: string): number {
  let rows = 0;
  let columns = 0;
  for (const [, letters = '', row] of sheet.matchAll(/\br=["']([A-Z]{0,9})(\d{1,12})["']/g)) {
    const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
    rows = Math.max(rows, Number(row));
    columns = Math.max(columns, column);
  }
  return rows * Math.max(columns, 1);
}

function tableOf(sheet: string, data: unknown[][]): Table {
  const dates = new Map<number, number[]>();
  const rows = data.map((cells, at) =>
    cells.map((cell, column) => {
      if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
      if (typeof cell === 'boolean') return cell ? 'TRUE' : 'FALSE';
      if (!(cell instanceof Date)) return String(cell ?? '');
      dates.set(at, [...(dates.get(at) ?? []), column]);
      return cell.toJSON()?.replace(/T00:00:00.000Z$/, '') ?? '';
    }),
  );
  return { sheet, rows, dates };
}

/** Every sheet that has a header. The names of the others are listed as unused. */
export async function readXlsx(parts: Unzipped): Promise<FoundList[]> {
  const formats = numberFormats(parts);
  let cells = 0;
  for (const name of Object.keys(parts)) {
    if (name !== SHARED_STRINGS && !/^xl\/worksheets\/[^/]+\.xml$/.test(name)) continue;
    const xml = partText(parts, name);
    if (name !== SHARED_STRINGS) cells += areaOf(xml);
    if (cells > MAX_CELLS) throw new Refusal('too-large', `> ${MAX_CELLS} cells`);
    parts[name] = Buffer.from(withScripts(withShownNumbers(xml, formats)));
  }

  const lists = (await readWorkbook(repack(parts))).map(({ sheet, data }) => {
    const unused = data.length > 0 ? [{ row: 1, text: `[${sheet}]` }] : [];
    return readTable(tableOf(sheet, data)) ?? { questions: [], unused, isHeadless: true };
  });
  if (lists.every((list) => 'isHeadless' in list)) throw new Refusal('no-header');
  limitRows(lists.reduce((sum, list) => sum + list.questions.length, 0));
  return lists;
}
