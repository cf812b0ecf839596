import { afterAll, beforeAll, expect, test } from 'vitest';

import { attemptOf, editQuestion } from '../../testing/records';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { addAiSet } from '../changes';

const q = (n) => `phy1-02-q${n}`;
const YEAR = 365 * 24 * 60 * 60 * 1000;
let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const tap = (questionId, starred, aheadMs = 0) => ({
  questionId,
  starred,
  changedAt: new Date(server.clock.now() + aheadMs).toISOString(),
});
const pull = async ({ call }, cursor = {}) =>
  (await call('GET', `/sync/pull?${new URLSearchParams(cursor)}`)).body;

test('the last bookmark write wins, removals included, and a clock a year ahead does not', async () => {
  const { call } = await server.signUp();
  const put = async (change) =>
    (await call('PUT', '/bookmarks', { bookmarks: [change] })).body.bookmarks[0].starred;

  expect(await put(tap(q(0), false, -1000))).toBe(false);
  expect(await put(tap(q(0), true, -5000))).toBe(false);
  expect(await put(tap(q(0), true, YEAR))).toBe(true);
  expect(await put(tap(q(0), false))).toBe(false);
  expect((await call('GET', '/bookmarks')).body).toEqual({ bookmarks: [] });
});

test('a merge takes the good items, names the bad, and adds nothing when repeated', async () => {
  const user = await server.signUp();
  const good = attemptOf({ [q(0)]: 1 });
  const records = {
    attempts: [
      attemptOf({ gone: 0 }, { id: 'unknown' }),
      good,
      good,
      attemptOf({ [q(0)]: 9 }, { id: 'broken' }),
    ],
    bookmarks: [tap(q(1), true, -1)],
    masteries: [{ id: 'm', questionId: q(0), covers: [good.id] }],
  };
  const { body } = await user.call('POST', '/sync/merge', records);
  expect(body.refused.map(({ id }) => id).sort()).toEqual(['broken', 'unknown']);
  const first = await pull(user);
  expect(first).toMatchObject({ attempts: [{ id: good.id }], cursor: { after: 3 } });

  await user.call('POST', '/sync/merge', records);
  expect(await pull(user)).toEqual(first);
});

test('pages hold every change once while uploads race with them', async () => {
  const user = await server.signUp();
  const sent = Array.from({ length: 130 }, () => attemptOf({ [q(0)]: 1 }));
  const aiSet = { id: 'set', chapterId: 'phy1-02', questionIds: [q(3)] };
  await user.call('POST', '/sync/merge', { attempts: sent.slice(0, 50) });
  await server.db.transaction((tx) => addAiSet(tx, user.id, aiSet));
  await user.call('POST', '/sync/merge', {
    attempts: sent.slice(50, 100),
    bookmarks: [tap(q(1), true)],
  });
  let uploading = true;
  const uploads = Promise.all(
    sent.slice(100).map((attempt) => user.call('POST', '/attempts', attempt)),
  );
  uploads.finally(() => (uploading = false));

  const pages = [];
  for (let busy = true; busy || pages.at(-1).more;) {
    busy = uploading;
    pages.push(await pull(user, pages.at(-1)?.cursor));
  }
  const idsOf = (attempts) => attempts.map(({ id }) => id).sort();
  expect(pages[0]).toMatchObject({ attempts: { length: 50 }, aiSets: [], more: true });
  expect(idsOf(pages.flatMap((page) => page.attempts))).toEqual(idsOf(sent));
  expect(pages.flatMap((page) => [...page.aiSets, ...page.bookmarks])).toHaveLength(2);
});

test('a correction reaches the accounts that hold the question, once', async () => {
  const user = await server.signUp();
  await user.call('POST', '/attempts', attemptOf({ [q(6)]: 1 }));
  const { cursor } = await pull(user);
  await editQuestion(server.db, q(6), { correctIndex: 1, status: 'retired' });
  await editQuestion(server.db, q(7), { correctIndex: 1 });

  const page = await pull(user, cursor);
  expect(page.keys).toEqual([
    { id: q(6), chapterId: 'phy1-02', revision: 2, correctIndex: 1, voided: false },
  ]);
  expect((await pull(user, page.cursor)).keys).toEqual([]);
  expect((await pull(user, { ...page.cursor, after: 99 })).attempts).toHaveLength(1);
});

test('a sealed, draft or someone else’s question looks just like one that does not exist', async () => {
  const [user, owner] = [await server.signUp(), await server.signUp()];
  const hidden = {
    sealed: { status: 'sealed' },
    draft: { status: 'draft' },
    theirs: { ownerId: owner.id },
  };
  for (const [id, changes] of Object.entries(hidden))
    await editQuestion(server.db, q(0), { id, ...changes });

  const probe = async (id) => {
    const attempt = attemptOf({ [id]: 0 }, { id: 'probe' });
    const replies = [
      await user.call('POST', '/attempts', attempt),
      await user.call('POST', '/sync/merge', {
        attempts: [attempt],
        masteries: [{ id: 'm', questionId: id, covers: [] }],
      }),
      await user.call('PUT', '/bookmarks', { bookmarks: [tap(id, true)] }),
      await user.call('POST', '/sync/questions', { ids: [id] }),
      await user.call('GET', '/sync/pull'),
      await user.call('GET', '/mistakes'),
    ];
    return JSON.stringify(replies.map(({ body }) => ({ ...body, requestId: 0 }))).replaceAll(
      `"${id}"`,
      '""',
    );
  };
  const absent = await probe('absent');
  for (const id of Object.keys(hidden)) expect(await probe(id)).toBe(absent);
  expect(
    (await owner.call('POST', '/sync/questions', { ids: ['theirs'] })).body.questions,
  ).toHaveLength(1);
});
