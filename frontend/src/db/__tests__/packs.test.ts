import { seededRandom } from '@medha/core/random';

import { loadSession } from '../attempts/read';
import { chapterStandings, choosePractice } from '../bank/chapters';
import { deletePacks, installedPacks, installPack, readPack } from '../bank/packs';
import { loadQuestions } from '../bank/questions';
import { setBookmark } from '../history/bookmarks';
import { listMistakes } from '../history/mistakes';
import { emptyDatabase, NOW, pack, question, questions, sit } from './fixtures';

let db;
beforeEach(async () => {
  db = await emptyDatabase();
});

const install = (...args) => db.write((tx) => installPack(tx, pack(...args), NOW));
const count = async (table) => (await db.one(`SELECT count(*) n FROM ${table}`)).n;
const practise = (size, more = {}) =>
  choosePractice(db, 'guest', { chapterIds: ['vector'], size, ...more }, seededRandom(7));

const drawings = {
  formulas: { 'x^2': [1, 1, 0, [[1, 1, 'g', 0, 0]], []], y: [2, 1, 0, [], []] },
  glyphs: { g: 'h1' },
  figures: { f: 'data:image/png;base64,AA' },
};

test('a question comes back as it went in, with only its own drawings', async () => {
  const first = question('a', { text: 'মান $x^2$ "কত"?', figureId: 'f', askedIn: ['du'] });
  await install([first, question('b', { text: '$y$' })], drawings);
  await install([first], { ...drawings, kind: 'paper', refId: 'du', slots: [] });

  expect(await loadQuestions(db, ['a'])).toEqual({
    questions: [first],
    assets: {
      typeset: { formulas: { 'x^2': drawings.formulas['x^2'] }, glyphs: drawings.glyphs },
      figures: drawings.figures,
    },
  });
  expect([await count('formulas'), await count('bodies')]).toEqual([2, 2]);
  expect(await readPack(db, 'paper-du')).toMatchObject({ questionIds: ['a'], slots: [] });
});

test('a full disk leaves the old pack whole', async () => {
  await install(questions(3));
  await db.all(`PRAGMA max_page_count = ${(await db.one('PRAGMA page_count')).page_count + 2}`);

  const larger = questions(400, { revision: 2, explanation: 'ক'.repeat(500) });
  await expect(install(larger, { version: '2' })).rejects.toMatchObject({ kind: 'storage-full' });
  expect(await installedPacks(db)).toMatchObject([{ version: '1', questionCount: 3 }]);
  expect(await practise(10)).toHaveLength(3);
});

test('a corrected key regrades history, and an older copy cannot bring the old key back', async () => {
  await install([question('a')]);
  const id = await sit(db, { a: 2 });
  await install([question('a', { revision: 2, correctIndex: 2 })]);
  await install([question('a')], { kind: 'paper', refId: 'old' });

  expect(await listMistakes(db, 'guest', {}, NOW)).toEqual([]);
  expect((await loadSession(db, 'guest', id)).attempt).toMatchObject({ score: 100, wrong: 0 });
});

test('deleting a pack keeps what history and bookmarks point to, and nothing else', async () => {
  const held = [
    question('a', { text: '$y$' }),
    question('b'),
    question('c', { text: '$x^2$', figureId: 'f' }),
  ];
  await install(held, drawings);
  await sit(db, { a: 1 });
  await db.write((tx) => setBookmark(tx, 'someone', { questionId: 'b', starred: true }, NOW));
  await db.write((tx) => deletePacks(tx, ['chapter-vector']));

  const left = await loadQuestions(db, ['a', 'b', 'c']);
  expect(left.questions.map(({ id }) => id)).toEqual(['a', 'b']);
  expect([await count('formulas'), await count('figures'), await count('search_texts')]).toEqual([
    1, 0, 2,
  ]);
  expect(await practise(10)).toEqual([]);
});

test('practice takes unseen questions, then those seen longest ago', async () => {
  await install(questions(5));
  await sit(db, { q0: 0 }, { at: NOW + 3 });
  await sit(db, { q1: 0 }, { at: NOW + 1 });
  await sit(db, { q2: 1, q3: null }, { at: NOW + 2 });

  const chosen = await practise(4);
  expect([chosen.slice(0, 2).sort(), chosen.slice(2)]).toEqual([
    ['q3', 'q4'],
    ['q1', 'q2'],
  ]);
  const chapter = { id: 'vector', packId: 'chapter-vector', questionCount: 5 };
  expect(await chapterStandings(db, 'guest', [chapter])).toMatchObject([
    { unseen: 2, accuracy: 2 / 3 },
  ]);
});

test('practice looks past a crowd from one template, and can keep to past questions', async () => {
  const others = [question('x', { askedIn: ['du'] }), question('y')];
  await install([...questions(200, { templateId: 't' }), ...others]);

  expect(await practise(3)).toEqual(expect.arrayContaining(['x', 'y']));
  expect(await practise(10)).toHaveLength(10);
  expect(await practise(10, { pastOnly: true })).toEqual(['x']);
});
