import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';

import { codesOf, questionsOf, read } from './files';

const csv = (...lines) => questionsOf(lines.join('\n'), 'q.csv');
const HEADER = 'question,a,b,c,d,answer,explanation';
const withKeys = (keys, options = 'w,x,y,z') => [
  HEADER,
  ...keys.map((key, at) => `Q${at}?,${options},${key},Why`),
];
const keysOf = async (...given) =>
  (await csv(...withKeys(...given))).map(({ correctIndex }) => correctIndex);
const refusalOf = (content, name = 'q.csv') =>
  read(content, name).catch((error) => error.problem.code);

describe('the answer column', () => {
  it.each([
    [
      ['B', '(c)', 'ঘ.', 'Option A'],
      [1, 2, 3, 0],
    ],
    [
      ['1', '৪', '2.0'],
      [0, 3, 1],
    ],
    [
      ['0', '3', '1'],
      [0, 3, 1],
    ],
    [
      ['x', 'Z', 'w'],
      [1, 3, 0],
    ],
    [
      ['b) x', 'c. y', 'd) w'],
      [1, 2, null],
    ],
    [
      ['a', 'b', '3', 'c'],
      [0, 1, null, 2],
    ],
  ])('reads %j', async (keys, indexes) => expect(await keysOf(keys)).toEqual(indexes));

  it('does not guess between counting from 0 and from 1', async () => {
    const lines = withKeys(['1', '2', '3']);
    const [first] = await csv(...lines);
    expect([first.correctIndex, codesOf(first)]).toEqual([null, ['ambiguous-key']]);
    expect(Object.keys(first.keyByStyle)).toEqual(['number-from-1', 'number-from-0']);
    const chosen = await questionsOf(lines.join('\n'), 'q.csv', 'number-from-0');
    expect(chosen.map(({ correctIndex }) => correctIndex)).toEqual([1, 2, 3]);
  });

  it("does not guess between a number and an option's text", async () => {
    expect(await keysOf(['4', '2'], '2,3,4,5')).toEqual([null, null]);
    expect(await keysOf(['4', '5'], '2,3,4,5')).toEqual([2, 3]);
  });
});

describe('separated values', () => {
  it('reads tabs, any column order, empty cells and both languages', async () => {
    const [question] = await csv(
      [
        'উত্তর',
        'Shortcut',
        'English Question',
        'Bengali Question',
        'A',
        'B',
        'C',
        'D',
        'A Bn',
        'B Bn',
        'C Bn',
        'D Bn',
        'Source',
        'Chapter',
      ].join('\t'),
      [
        'খ',
        '',
        'Which?',
        'কোনটি?',
        'w',
        'x',
        'y',
        'z',
        'চ',
        'ছ',
        'জ',
        'ঝ',
        'ঢাবি (খ ইউনিট) ২০১৪-১৫',
        'Vector',
      ].join('\t'),
    );
    expect(question).toMatchObject({
      text: 'কোনটি?',
      options: ['চ', 'ছ', 'জ', 'ঝ'],
      correctIndex: 1,
      en: { text: 'Which?', options: ['w', 'x', 'y', 'z'] },
      chapter: 'Vector',
      sources: [{ institution: 'DU', unit: 'B', year: 2014 }],
    });
  });

  it('moves numbers out of the text only when the column counts', async () => {
    const counted = await csv(
      HEADER,
      '7.One?,w,x,y,z,a,e',
      '8. Two?,w,x,y,z,a,e',
      '9.5 + 1?,w,x,y,z,a,e',
    );
    expect(counted.map(({ number, text }) => [number, text])).toEqual([
      [7, 'One?'],
      [8, 'Two?'],
      [9, '5 + 1?'],
    ]);
    const [weight] = await csv(HEADER, '1.5 kg is?,w,x,y,z,a,e', '2.5 kg is?,w,x,y,z,a,e');
    expect(weight.text).toBe('1.5 kg is?');
  });

  it('gives no key to a row that an unquoted comma has shifted', async () => {
    const [shifted] = await csv(HEADER, 'One, two?,w,x,y,a,b,Why');
    expect([shifted.correctIndex, codesOf(shifted)]).toEqual([null, ['no-key', 'extra-cells']]);
  });

  it('reads the tags of quiz tools, but not in a question about tags', async () => {
    const [plain, about] = await csv(
      HEADER,
      '<p>x<sup>2</sup> &lt; <b>4</b></p>,w,x,y,z,a,e',
      'Which tag is <b>x</b>?,<br>,<hr>,<p>,<b>,a,e',
    );
    expect(plain.text).toBe('x² < **4**');
    expect([about.text, about.options[0]]).toEqual(['Which tag is <b>x</b>?', '<br>']);
  });

  it.each([
    ['empty', ' \n'],
    ['empty', HEADER],
    ['no-header', 'One?,w,x,y,z,a'],
    ['repeated-column', `${HEADER},key\nQ,w,x,y,z,a,e,b`],
    ['open-quote', `${HEADER}\n"Q,w,x,y,z,a,e`],
    ['not-unicode', Buffer.from(`${HEADER}\n30°,w,x,y,z,a,e`, 'latin1')],
    ['unsupported', '%PDF-1.7'],
    ['damaged', 'PK\x03\x04 cut off'],
    ['damaged', '{"questions": [{"text": 1}]}'],
    ['too-many-rows', HEADER + '\nQ,w,x,y,z,a,e'.repeat(50_001)],
  ])('refuses as %s', async (code, content) => expect(await refusalOf(content)).toBe(code));
});

describe('xlsx', () => {
  const header = HEADER.split(',');

  it('flags a date, shows numbers as Excel did, and reads every sheet', async () => {
    const date = { value: new Date(Date.UTC(2024, 0, 2)), type: Date, format: 'd-mmm' };
    const shown = [{ value: 0.5, format: '0%' }, { value: 1.5, format: '0.00' }, 0.1 + 0.2, true];
    const file = await writeWorkbook([
      {
        sheet: 'BUET 2019-20',
        data: [['Title'], header, ['Half?', date, 'x', 'y', 'z', 'a', 'Why']],
      },
      { sheet: 'Notes', data: [['Nothing here']] },
      { sheet: 'More', data: [header, ['Which?', ...shown, 'b', 'Why']] },
    ]).toBuffer();
    const { questions, unused } = await read(file, 'q.xlsx');
    expect(questions.map(codesOf)).toEqual([['date-cell'], []]);
    expect(questions[0]).toMatchObject({ row: 3, sources: [{ institution: 'BUET', year: 2019 }] });
    expect(questions[1].options).toEqual(['50%', '1.50', '0.3', 'TRUE']);
    expect(unused.map(({ text }) => text)).toEqual(['Title', '[Notes]']);
  });

  it('refuses a small file that declares a huge content, without unpacking it', async () => {
    const file = Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(200_000) }, { level: 0 }));
    file.writeUInt32LE(200_000_000, file.indexOf('PK\x01\x02') + 24);
    expect(await refusalOf(file, 'q.xlsx')).toBe('too-large');
  });
});
