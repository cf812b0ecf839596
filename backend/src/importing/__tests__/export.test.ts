import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { like } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { saveQuestions } from '../../questions/save';
import { questions } from '../../questions/tables';
import { startTestServer } from '../../testing/testServer';
import { editorOf } from './editorCalls';
import { codesOf, docxOf, paragraph, PICTURE, PNG, sample } from './files';

let server;
let editor;
const chapterId = 'phy1-02';
const stored = async (pattern) =>
  server.db.select().from(questions).where(like(questions.text, pattern));

beforeAll(async () => {
  server = await startTestServer();
  editor = await editorOf(server);
  await editor.add(sample('problems.csv'), { chapterId, status: 'draft' }, 'problems.csv');
});
afterAll(() => server.close());

it('carries the bank, with a paper, a figure and an edited starter question, to another server', async () => {
  const lines = [
    'DU A 2010-11',
    '1. In the figure?',
    PICTURE,
    'a) w b) x c) y d) z',
    'Ans: c',
    'Explanation: $x^2$',
  ];
  const { id, papers } = await editor.add(
    docxOf(...lines.map((line) => paragraph(line))),
    { chapterId },
    'paper.docx',
  );
  await editor.publish(id, papers[0].id);
  const [starter] = await stored('bio1-01: 3 %');
  await server.db.transaction((tx) => saveQuestions(tx, [{ ...starter, correctIndex: 0 }]));
  const exported = await editor.download('/editor/exports/bank');

  const other = await startTestServer();
  try {
    const theirs = await editorOf(other);
    const copy = await theirs.add(exported, {}, 'bank.json');
    expect((await theirs.rows(copy.id)).counts['key-changed']).toBe(1);
    const timeless = (file) => file.toString().replace(/"updatedAt":"[^"]+"/g, '');
    expect(timeless(await theirs.download('/editor/exports/bank'))).toBe(timeless(exported));
    const { body: pack } = await other.call('GET', `/packs/paper-${papers[0].id}`);
    expect(Object.values(pack.figures)).toEqual([
      `data:image/png;base64,${PNG.toString('base64')}`,
    ]);

    const twice = await theirs.upload(exported, 'bank.json');
    expect((await theirs.rows(twice.id)).counts.known).toBe(twice.total);
  } finally {
    await other.close();
  }
});

it.each(['xlsx', 'csv'])('reads its own %s of drafts back unchanged', async (format) => {
  const { id } = await editor.upload(
    await editor.download(`/editor/exports/drafts?format=${format}`),
    `drafts.${format}`,
  );
  expect((await editor.rows(id)).counts).toMatchObject({
    known: 10,
    'left-out': 0,
    draft: 0,
    ready: 0,
  });
});

it('updates drafts by id, shows changed keys, respects later edits, and undoes', async () => {
  const rows = parse(await editor.download('/editor/exports/drafts?format=csv'), {
    columns: true,
    bom: true,
  });
  expect(rows.flatMap(Object.values).filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
  const row = (start) => rows.find(({ question }) => question.startsWith(start));
  Object.assign(row('What is 5 × 5'), { explanation: '25.', answer: 'c' });
  Object.assign(row('What is 6 × 7'), { c: '42', answer: 'c' });
  const [contested] = await stored('What is 6 × 7%');
  await server.db.transaction((tx) =>
    saveQuestions(tx, [{ ...contested, explanation: 'Edited meanwhile' }]),
  );

  const { id } = await editor.upload(stringify(rows, { header: true }), 'drafts.csv');
  expect((await editor.rows(id, 'group=key-changed')).questions).toMatchObject([
    { keyWas: 1, correctIndex: 2 },
  ]);
  expect((await editor.rows(id, 'group=left-out')).questions.map(codesOf)).toEqual([
    ['edited-since'],
  ]);
  await editor.save(id);
  expect(await stored('What is 5 × 5%')).toMatchObject([
    { id: row('What is 5 × 5')['medha id'], status: 'published', correctIndex: 2 },
  ]);

  await editor.undo(id);
  expect(
    (await stored('What is 5 × 5%'))
      .map(({ status, correctIndex }) => `${status} ${correctIndex}`)
      .sort(),
  ).toEqual(['draft 1', 'retired 2']);
});
