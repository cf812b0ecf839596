import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { addAttempts } from '../../backend/src/attempts/store';
import { attempts, masteries } from '../../backend/src/attempts/tables';
import { addAiSet } from '../../backend/src/sync/changes';
import { bookmarks, changeCounters } from '../../backend/src/sync/tables';
import { attemptOf, editQuestion } from '../../backend/src/testing/records';
import { startTestServer } from '../../backend/src/testing/testServer';
import { pack, question, sit } from '../src/db/__tests__/fixtures';
import { attemptHistory, selectAttempts } from '../src/db/attempts/read';
import { deletePacks, installPack } from '../src/db/bank/packs';
import { loadQuestions } from '../src/db/bank/questions';
import { listBookmarks, setBookmark } from '../src/db/history/bookmarks';
import { listMistakes, markMastered, mistakeTotals } from '../src/db/history/mistakes';
import { chapterTotals } from '../src/db/history/totals';
import { enqueue, outboxStatus } from '../src/db/outbox';
import { adoptGuestRecords, forgetOwner, guestRecords } from '../src/db/owners';
import { AppFailure } from '../src/lib/failure';
import { newPhone } from './phone';

// The key of q<n> is n % 4.
const q = (n) => `phy1-02-q${n}`;
let server, user, phone;

async function phoneWithChapter() {
  const fresh = await newPhone(server.url);
  await fresh.download('chapter-phy1-02');
  return fresh;
}
const practise = (chosen, more) =>
  sit(phone.db, chosen, { id: randomUUID(), owner: user.id, ...more });
const star = (on, starred, owner = user.id) =>
  on.db.write((tx) => setBookmark(tx, owner, { questionId: q(0), starred }, on.now()));
const onServer = async ({ call }, name) => (await call('GET', `/${name}`)).body[name];
const textsOn = async ({ db }, ids) => (await loadQuestions(db, ids)).questions.map(({ id }) => id);

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  [user, phone] = [await server.signUp(), await phoneWithChapter()];
});
afterAll(() => server.close());

test('a shared phone: B sees and uploads nothing of A’s, and A’s work uploads when A returns', async () => {
  const b = await server.signUp();
  const id = await practise({ [q(0)]: 1 });
  await star(phone, true);

  await phone.sync(b);
  expect([
    await onServer(b, 'attempts'),
    await onServer(b, 'bookmarks'),
    await onServer(user, 'attempts'),
  ]).toEqual([[], [], []]);
  for (const owner of [b.id, 'guest']) {
    const seen = [
      attemptHistory(phone.db, owner, 9),
      listMistakes(phone.db, owner, {}, 0),
      listBookmarks(phone.db, owner),
      chapterTotals(phone.db, owner),
    ];
    expect(await Promise.all(seen)).toEqual([[], [], [], []]);
  }

  await phone.sync(user);
  expect(await onServer(user, 'attempts')).toMatchObject([{ id }]);
  expect(await onServer(user, 'bookmarks')).toHaveLength(1);
});

test('a guest’s records join the account, and a merge that is cut off is repeated without doubling', async () => {
  await practise({ [q(0)]: 1 });
  for (let count = 0; count < 60; count++) await practise({ [q(0)]: 2 }, { owner: 'guest' });
  await star(phone, true, 'guest');
  expect(await guestRecords(phone.db)).toEqual({ attempts: 60, bookmarks: 1 });
  await phone.db.write((tx) => adoptGuestRecords(tx, user.id));

  phone.link = (send) => send().then(() => Promise.reject(new AppFailure('offline')));
  await expect(phone.sync(user)).rejects.toMatchObject({ kind: 'offline' });
  expect(await outboxStatus(phone.db, user.id)).toMatchObject({ results: 61 });
  phone.link = (send) => send();
  await phone.sync(user);

  expect(await onServer(user, 'mistakes')).toMatchObject([{ wrongCount: 61 }]);
  expect(await onServer(user, 'bookmarks')).toHaveLength(1);
  expect(await listMistakes(phone.db, user.id, {}, 0)).toMatchObject([{ wrongCount: 61 }]);
  expect(await chapterTotals(phone.db, user.id)).toMatchObject([{ answered: 61, seen: 1 }]);
  expect([await guestRecords(phone.db), await chapterTotals(phone.db, 'guest')]).toEqual([
    null,
    [],
  ]);
});

test('refused items are kept with their reasons, and hold nothing else back', async () => {
  await phone.db.write(async (tx) => {
    await installPack(tx, pack([question('gone')]), 0);
    await enqueue(tx, user.id, { kind: 'profile', key: 'language', payload: { language: 'fr' } });
    await enqueue(tx, user.id, {
      kind: 'profile',
      key: 'targetTracks',
      payload: { targetTracks: ['gst'] },
    });
  });
  const [refused, taken] = [await practise({ gone: 0 }), await practise({ [q(0)]: 0 })];
  await phone.sync(user);

  expect(await onServer(user, 'attempts')).toMatchObject([{ id: taken }]);
  expect(await user.call('GET', '/me')).toMatchObject({ body: { targetTracks: ['gst'] } });
  expect(await outboxStatus(phone.db, user.id)).toMatchObject({
    waiting: 0,
    refused: [{ key: 'language' }, { key: refused, refusal: expect.stringContaining('question') }],
  });
  expect(await selectAttempts(phone.db, 'id = ?', refused)).toMatchObject([{ synced: false }]);
});

test.each([1, -1])(
  'the later tap wins when the other phone’s clock is %i year off',
  async (years) => {
    const skewed = await phoneWithChapter();
    skewed.clockErrorMs = years * 365 * 86_400_000;
    for (const [first, second] of [
      [skewed, phone],
      [phone, skewed],
    ]) {
      await star(first, true);
      server.clock.advance(60_000);
      for (const each of [first, second]) each.clockErrorMs += 60_000;
      await star(second, false);
      for (const each of [second, first, second]) await each.sync(user);
      expect([await listBookmarks(first.db, user.id), await onServer(user, 'bookmarks')]).toEqual([
        [],
        [],
      ]);
    }
  },
);

test('a tap made while the last one is on its way is not lost', async () => {
  await star(phone, true);
  phone.link = async (send) => {
    const reply = await send();
    if (reply.config.method === 'put') await star(phone, false);
    return reply;
  };
  await phone.sync(user);
  expect(await listBookmarks(phone.db, user.id)).toEqual([]);
  phone.link = (send) => send();
  await phone.sync(user);
  expect(await onServer(user, 'bookmarks')).toEqual([]);
});

test('a new phone gets the history with the texts that it needs, and later corrections', async () => {
  await practise({ [q(8)]: 0, [q(9)]: 0 });
  await star(phone, true);
  await phone.sync(user);
  await editQuestion(server.db, q(1), { id: 'generated', ownerId: user.id });
  await server.db.transaction((tx) =>
    addAiSet(tx, user.id, { id: 'set', questionIds: ['generated'] }),
  );

  const fresh = await newPhone(server.url);
  await fresh.sync(user);
  expect(await textsOn(fresh, [q(0), q(8), q(9), 'generated'])).toEqual([q(0), q(9), 'generated']);
  expect(await chapterTotals(fresh.db, user.id)).toMatchObject([{ answered: 2, correct: 1 }]);

  await editQuestion(server.db, q(8), { correctIndex: 3, explanation: 'Corrected' });
  await fresh.sync(user);
  expect(await mistakeTotals(fresh.db, user.id, 0)).toMatchObject({ total: 2 });
  expect((await loadQuestions(fresh.db, [q(8)])).questions).toMatchObject([
    { correctIndex: 3, explanation: 'Corrected' },
  ]);
});

test('the server’s tournament attempt replaces the sitting, and makes its mistakes once', async () => {
  await practise({ [q(0)]: 1 }, { kind: 'tournament', mode: 'test', refId: 'daily' });
  await phone.sync(user);
  const entry = attemptOf(
    { [q(0)]: 1 },
    { kind: 'tournament', mode: 'test', refId: 'daily', markPerQ: 1, negativeMark: 0.25 },
  );
  await server.db.transaction((tx) => addAttempts(tx, user.id, [entry]));
  await phone.sync(user);
  await phone.db.write((tx) => tx.run('DELETE FROM cursors'));
  await phone.sync(user);

  expect(await selectAttempts(phone.db, 'true')).toMatchObject([{ id: entry.id, score: -25 }]);
  expect(await listMistakes(phone.db, user.id, {}, 0)).toMatchObject([{ wrongCount: 1 }]);
});

test('a server restored from an older backup gets back what the phone still has', async () => {
  await practise({ [q(0)]: 1, [q(1)]: 0 });
  await star(phone, true);
  await phone.db.write((tx) => markMastered(tx, user.id, { id: 'm', questionId: q(1) }));
  await phone.sync(user);
  for (const table of [attempts, masteries, bookmarks, changeCounters])
    await server.db.delete(table);
  await phone.sync(user);
  await phone.sync(user);

  expect(await onServer(user, 'mistakes')).toMatchObject([{ questionId: q(0), wrongCount: 1 }]);
  expect(await onServer(user, 'bookmarks')).toHaveLength(1);
});

test('a deleted account leaves nothing on the phone, and the guest’s records stay', async () => {
  await practise({ [q(0)]: 1 }, { kind: 'paper', mode: 'test', refId: 'du' });
  await practise({ [q(1)]: 0 }, { owner: 'guest' });
  await star(phone, true);
  await phone.sync(user);
  await phone.db.write((tx) =>
    deletePacks(tx, ['chapter-phy1-02']).then(() => forgetOwner(tx, user.id)),
  );

  const tables = await phone.db.all(
    `SELECT t.name FROM sqlite_master t, pragma_table_info(t.name) c WHERE c.name = 'owner'`,
  );
  for (const { name } of tables)
    expect(await phone.db.all(`SELECT * FROM ${name} WHERE owner <> 'guest'`), name).toEqual([]);
  expect(await textsOn(phone, [q(0), q(1)])).toEqual([q(1)]);
});
