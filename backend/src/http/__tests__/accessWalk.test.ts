import { afterAll, beforeAll, expect, test } from 'vitest';

import { openSession } from '../../accounts/sessions';
import { addAiSet } from '../../sync/changes';
import { listRoutes, sample } from '../../testing/openApi';
import { attemptOf, editQuestion } from '../../testing/records';
import { callerFor, startTestServer, type TestServer } from '../../testing/testServer';

// Anything that only editors may read holds STAFF, and anything that only one account may, OWN.
const STAFF = 'staff-secret';
const OWN = 'own-secret';
const PUBLISHED = 'phy1-02-q0';
/** All that a guest may write to. */
const PUBLIC_WRITES = /^\/(auth\/|.*reports$)/;

let server: TestServer;
let owner;
let routes;
let ids;

/** Calls every route with every id, and gives what came back. */
async function walk(newCaller) {
  const visits = [];
  for (const { method, path, parameters = [], requestBody, 'x-access': access } of routes) {
    const body = requestBody?.content['application/json']?.schema;
    for (const id of body || parameters.length > 0 ? ids : ids.slice(0, 1)) {
      const query = parameters
        .filter((each) => each.in === 'query')
        .map(({ name, schema }) => [name, sample(schema, id)]);
      const url = `${path.replace(/\{[^}]+\}/g, id)}?${new URLSearchParams(query)}`;
      const reply = await (await newCaller())(method, url, body && sample(body, id));
      visits.push({
        route: `${method} ${url}`,
        access,
        status: reply.status,
        text: JSON.stringify(reply.body),
      });
    }
  }
  return visits;
}

const routesWhere = (visits, isWrong) =>
  visits.filter(isWrong).map(({ route, status }) => `${route}: ${status}`);
const ownRecords = () =>
  Promise.all(
    ['/me', '/attempts', '/sync/pull'].map(async (path) => (await owner.call('GET', path)).body),
  );

beforeAll(async () => {
  server = await startTestServer();
  const { db } = server;
  const wording = (secret) => ({ text: `${secret} text`, explanation: `${secret} solution` });
  owner = await server.signUp({ email: `${OWN}@example.com` });
  await server.signUp({ email: `${STAFF}@example.com`, isEditor: true });
  await editQuestion(db, PUBLISHED, { id: 'sealed', status: 'sealed', ...wording(STAFF) });
  await editQuestion(db, PUBLISHED, { id: 'draft', status: 'draft', ...wording(STAFF) });
  await editQuestion(db, PUBLISHED, { id: 'generated', ownerId: owner.id, ...wording(OWN) });
  const set = { id: 'set', chapterId: 'phy1-02', difficulty: OWN, questionIds: ['generated'] };
  await db.transaction((tx) => addAiSet(tx, owner.id, set));
  await owner.call('POST', '/sync/merge', {
    attempts: [attemptOf({ generated: 1, [PUBLISHED]: 1 }, { id: 'attempt', refId: OWN })],
    bookmarks: [{ questionId: PUBLISHED, starred: true, changedAt: new Date().toISOString() }],
  });
  ids = [
    PUBLISHED,
    'sealed',
    'draft',
    'generated',
    'set',
    'attempt',
    owner.id,
    'phy1-02',
    'chapter-phy1-02',
  ];

  routes = await listRoutes(server.call);
});
afterAll(() => server.close());

test('every route says who may call it, and a guest may write almost nowhere', () => {
  expect(routes.length).toBeGreaterThan(15);
  for (const { method, path, 'x-access': access } of routes) {
    const mayBePublic = method === 'GET' || PUBLIC_WRITES.test(path);
    const allowed = path.startsWith('/editor/')
      ? ['editor']
      : ['candidate', mayBePublic && 'public'];
    expect(allowed, `${method} ${path}`).toContain(access);
  }
});

test.each([
  ['a guest', async () => server.call, { candidate: 401, editor: 401 }],
  [
    'a made-up token',
    async () => callerFor(server.url, 'made-up'),
    { candidate: 401, editor: 401 },
  ],
  ['another candidate', async () => (await server.signUp()).call, { editor: 403 }],
])(
  '%s is kept out, learns no secret and changes nothing of the owner’s',
  async (_, newCaller, refusals) => {
    const before = await ownRecords();
    const visits = await walk(newCaller);

    expect(
      routesWhere(visits, ({ access, status }) => status !== (refusals[access] ?? status)),
    ).toEqual([]);
    expect(routesWhere(visits, ({ text }) => text.includes(STAFF) || text.includes(OWN))).toEqual(
      [],
    );
    expect(routesWhere(visits, ({ status }) => status === 500)).toEqual([]);
    expect(await ownRecords()).toEqual(before);
  },
);

test('a candidate reaches their own records, and nothing of the editors’', async () => {
  const visits = await walk(async () =>
    callerFor(server.url, await openSession(server.db, owner.id, server.clock.now())),
  );

  expect(
    routesWhere(visits, ({ access, status }) => access === 'editor' && status !== 403),
  ).toEqual([]);
  expect(routesWhere(visits, ({ text, status }) => text.includes(STAFF) || status === 500)).toEqual(
    [],
  );
  // The walk's requests are well formed enough to find a secret where there is one to find.
  expect(routesWhere(visits, ({ text }) => text.includes(OWN))).toEqual(
    expect.arrayContaining(['GET /me?: 200', 'POST /attempts?: 200', 'POST /sync/questions?: 200']),
  );
});
