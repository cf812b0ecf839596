import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { selectRows } from '../../db/database';
import { attemptOf } from '../../testing/records';
import { callerFor, startTestServer, type TestServer } from '../../testing/testServer';
import { openSession } from '../sessions';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('a profile changes only in the fields given', async () => {
  const { call } = await server.signUp();
  await call('PATCH', '/me', { displayName: ' রুমি\n\u202eআক্তার ', district: "Cox's Bazar" });
  await call('PATCH', '/me', { targetTracks: ['gst', 'gst'], language: 'en' });
  expect((await call('GET', '/me')).body).toMatchObject({
    displayName: 'রুমি আক্তার',
    district: "Cox's Bazar",
    targetTracks: ['gst'],
    language: 'en',
  });
});

test.each([
  ['displayName', ' \u200d'],
  ['displayName', 'x'.repeat(41)],
  ['displayName', 'rumi@example.com'],
  ['district', 'Atlantis'],
  ['language', 'fr'],
])('%s %j is refused by name', async (field, value) => {
  const { call } = await server.signUp();
  expect(Object.keys((await call('PATCH', '/me', { [field]: value })).body.errors)).toEqual([
    field,
  ]);
});

test('signing out revokes that token and no other', async () => {
  const user = await server.signUp();
  const otherPhone = callerFor(
    server.url,
    await openSession(server.db, user.id, server.clock.now()),
  );
  expect((await user.call('POST', '/auth/sign-out')).status).toBe(204);
  expect([(await user.call('GET', '/me')).status, (await otherPhone('GET', '/me')).status]).toEqual(
    [401, 200],
  );
});

test('deleting an account leaves no row of it, and spares the others', async () => {
  const [leaving, staying] = [await server.signUp(), await server.signUp()];
  const questionId = 'phy1-02-q0';
  for (const { call } of [leaving, staying]) {
    await call('POST', '/sync/merge', {
      attempts: [attemptOf({ [questionId]: 1 })],
      bookmarks: [{ questionId, starred: true, changedAt: new Date().toISOString() }],
      masteries: [{ id: 'm', questionId, covers: [] }],
    });
  }
  expect((await leaving.call('DELETE', '/me')).status).toBe(204);

  expect((await leaving.call('GET', '/me')).status).toBe(401);
  expect((await staying.call('GET', '/mistakes')).body.mistakes).toHaveLength(1);
  const tables = await selectRows(
    server.db,
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  for (const { tablename } of tables) {
    const left = sql`select 1 from ${sql.identifier(tablename)} t where strpos(t::text, ${leaving.id}) > 0`;
    expect(await selectRows(server.db, left), tablename).toEqual([]);
  }
});
