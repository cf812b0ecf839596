import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { saveQuestions } from '../../questions/save';
import { questions } from '../../questions/tables';
import { startTestServer } from '../../testing/testServer';
import { savePaper } from '../papers';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const edit = (id, change) =>
  server.db.transaction(async (tx) => {
    const [row] = await tx.select().from(questions).where(eq(questions.id, id));
    await saveQuestions(tx, [{ ...row, ...change }]);
  });
const pack = async (id) => (await server.call('GET', `/packs/${id}`)).body;
const catalog = async () => (await server.call('GET', '/catalog')).body;

test('the catalog lists chapters with the packs that hold their questions', async () => {
  const { subjects, chapters } = await catalog();
  expect(subjects.map(({ id }) => id)).toEqual(['physics', 'biology']);
  expect(chapters[0]).toMatchObject({ id: 'phy1-02', subjectId: 'physics', questionCount: 12 });
  const { questions: held, version } = await pack(chapters[0].packId);
  expect(held).toHaveLength(12);
  expect(version).toBe(chapters[0].packVersion);
});

test('an unchanged pack costs a 304, and a corrected key gives a new version', async () => {
  const first = await server.call('GET', '/packs/chapter-phy1-03');
  expect(first.headers.get('content-encoding')).toBe('gzip');
  const again = () =>
    server.call('GET', '/packs/chapter-phy1-03', undefined, {
      'if-none-match': first.headers.get('etag'),
    });
  expect((await again()).status).toBe(304);

  await edit('phy1-03-q0', { correctIndex: 2, explanation: 'Since $x^2 = 4$.' });
  const { body } = await again();
  expect(body.questions[0]).toMatchObject({ id: 'phy1-03-q0', correctIndex: 2, revision: 2 });
  expect(Object.keys(body.formulas)).toEqual(['x^2 = 4']);
  expect(Object.keys(body.glyphs)).toHaveLength(4);
});

test('published options keep their places, and a published question cannot be sealed', async () => {
  await expect(edit('phy1-03-q0', { options: ['2', '1', '3', '4'] })).rejects.toMatchObject({
    errors: { options: expect.any(String) },
  });
  await expect(edit('phy1-03-q0', { status: 'sealed' })).rejects.toMatchObject({ status: 400 });
});

test('a paper is withheld until published, keeps its numbering, and marks where it was asked', async () => {
  const paper = {
    ...{ id: 'p', kind: 'past', track: 'general', institution: 'Sample', unit: null, year: 2019 },
    ...{ durationMin: 10, markPerQ: 1.25, negativeMark: 0.25, followsExam: true },
    slots: [
      { number: 1, questionId: 'bio1-01-q5', state: 'scored' },
      { number: 2, questionId: 'bio1-01-q1', state: 'cancelled' },
      { number: 4, questionId: 'bio1-01-q2', state: 'scored' },
    ],
  };
  await server.db.transaction((tx) => savePaper(tx, { ...paper, published: false }));
  expect((await server.call('GET', '/packs/paper-p')).status).toBe(404);
  expect((await catalog()).papers).toEqual([]);

  await server.db.transaction((tx) => savePaper(tx, { ...paper, published: true }));
  await edit('bio1-01-q2', { status: 'retired' });
  expect((await catalog()).papers).toMatchObject([{ markPerQ: 1.25, questionCount: 1 }]);
  expect((await pack('paper-p')).slots).toEqual([
    ...paper.slots.slice(0, 2),
    { number: 4, questionId: null, state: 'omitted' },
  ]);
  const asked = (await pack('chapter-bio1-01')).questions.filter(({ askedIn }) => askedIn);
  expect(asked.map(({ id, askedIn }) => [id, askedIn])).toEqual([
    ['bio1-01-q1', ['p']],
    ['bio1-01-q5', ['p']],
  ]);
});
