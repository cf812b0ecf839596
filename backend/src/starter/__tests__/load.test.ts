import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { packs } from '../../bank/tables';
import { saveQuestions } from '../../questions/save';
import { questions } from '../../questions/tables';
import { smallBank } from '../../testing/smallBank';
import { startTestServer } from '../../testing/testServer';
import { loadStarterBank } from '../load';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const row = async (id) => (await server.db.select().from(questions).where(eq(questions.id, id)))[0];
const snapshot = async () => [
  await server.db.select().from(questions).orderBy(questions.id),
  await server.db.select({ id: packs.id, version: packs.version }).from(packs).orderBy(packs.id),
];

test('loading the same bank again changes nothing', async () => {
  const before = await snapshot();
  await loadStarterBank(server.db, smallBank());
  expect(await snapshot()).toEqual(before);
  expect(before[0]).toHaveLength(36);
});

test("a newer bank updates and retires its own rows, but never an editor's", async () => {
  const bank = smallBank();
  const [edited, updated, withdrawn] = bank.questions;
  const stored = await row(edited.id);
  await server.db.transaction((tx) =>
    saveQuestions(tx, [{ ...stored, explanation: 'By an editor' }]),
  );
  edited.explanation = updated.explanation = 'Newer';
  await loadStarterBank(server.db, {
    ...bank,
    questions: bank.questions.filter((it) => it !== withdrawn),
  });

  expect(await row(edited.id)).toMatchObject({ explanation: 'By an editor' });
  expect(await row(updated.id)).toMatchObject({ explanation: 'Newer', revision: 2 });
  expect(await row(withdrawn.id)).toMatchObject({ status: 'retired' });
  await loadStarterBank(server.db, bank);
  expect(await row(withdrawn.id)).toMatchObject({ status: 'published' });
});
