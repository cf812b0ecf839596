import { dhakaDay, dhakaDayStart } from '@medha/core/time/dhaka';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { attemptOf } from '../../testing/records';
import { smallBank } from '../../testing/smallBank';
import { startTestServer, type TestServer, type TestUser } from '../../testing/testServer';

let server: TestServer;
const untilMidnight = () => dhakaDayStart(dhakaDay(server.clock.now()) + 1) - server.clock.now();

beforeAll(async () => {
  const bank = smallBank();
  bank.subjects[0]!.chapters.push({ id: 'added', name: 'নতুন', nameEn: 'Added' });
  server = await startTestServer({ bank: { ...bank, questions: [] } });
  server.clock.advance(untilMidnight());
});
afterAll(() => server.close());

const generate = ({ call }: TestUser, changes = {}) =>
  call('POST', '/ai/generate', { chapterId: 'phy1-03', difficulty: 'easy', count: 5, ...changes });

test('parallel requests make three sets, and Dhaka’s midnight brings three more', async () => {
  const user = await server.signUp();
  const replies = await Promise.all(Array.from({ length: 8 }, () => generate(user)));
  expect(replies.map(({ status }) => status).sort()).toEqual([
    200, 200, 200, 429, 429, 429, 429, 429,
  ]);
  server.clock.advance(untilMidnight() - 60_000);
  expect((await generate(user)).body.code).toBe('daily-limit');
  server.clock.advance(60_000);
  expect((await generate(user)).status).toBe(200);
  expect((await user.call('GET', '/ai/status')).body.setsLeft).toBe(2);
});

test('a set from templates says so, reaches its owner’s phones and nobody else', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const { set, questions } = (await generate(owner)).body;
  expect(set.fromTemplates).toBe(true);
  expect(questions).toMatchObject(Array(5).fill({ source: 'ai', templateId: expect.any(String) }));
  expect((await owner.call('GET', '/sync/pull')).body.aiSets).toEqual([set]);
  expect((await other.call('GET', '/sync/pull')).body.aiSets).toEqual([]);
  const attempt = attemptOf({ [set.questionIds[0]]: 0 }, { kind: 'ai' });
  expect((await owner.call('POST', '/attempts', attempt)).status).toBe(200);
  expect((await other.call('POST', '/attempts', attempt)).status).toBe(400);
  expect((await server.call('GET', '/packs/chapter-phy1-03')).body.questions).toEqual([]);
});

test('an editor cannot put generated questions in a tournament', async () => {
  const editor = await server.signUp({ isEditor: true });
  const { set } = (await generate(editor, { count: 10 })).body;
  const { status, body } = await editor.call('POST', '/editor/tournaments', {
    ...{ title: 'Mine', type: 'daily', durationMin: 10, markPerQ: 1, negativeMark: 0.25 },
    startAt: new Date(server.clock.now() + 3_600_000).toISOString(),
    questionIds: set.questionIds,
  });
  expect([status, Object.keys(body.errors)]).toEqual([400, ['questionIds']]);
});

test('a chapter without templates and a bad request are refused, and cost no set', async () => {
  const user = await server.signUp();
  const { templateChapterIds } = (await user.call('GET', '/ai/status')).body;
  expect(templateChapterIds).toContain('phy1-03');
  expect(templateChapterIds).not.toContain('added');
  expect((await generate(user, { chapterId: 'added' })).body.code).toBe('too-few-templates');
  for (const bad of [{ count: 4 }, { count: 21 }, { chapterId: 'none' }, { difficulty: 'odd' }]) {
    expect(Object.keys((await generate(user, bad)).body.errors)).toEqual(Object.keys(bad));
  }
  expect((await user.call('GET', '/ai/status')).body.setsLeft).toBe(3);
});
