import { DAY_MS } from '@medha/core/time/dhaka';
import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';

import { drawFromTemplates } from '../../questions/templateDraws';
import { gistHash } from '../../questions/save';
import { questions } from '../../questions/tables';
import { sealQuestions } from '../../testing/arena';
import { starterBank } from '../../testing/smallBank';
import { startTestServer } from '../../testing/testServer';
import { scheduleNext } from '../scheduler';
import { nextFixtures } from '../series';
import { tournamentQuestions } from '../tables';

test('fixtures are at set Dhaka times, the weekly ones on Friday', () => {
  const starts = (now) =>
    Object.fromEntries(
      nextFixtures(Date.parse(now)).map(({ id, startAt }) => [id, new Date(startAt).toISOString()]),
    );
  expect(starts('2027-01-06T19:30:00+06:00')).toMatchObject({
    'daily-humanities-2027-01-07': '2027-01-07T13:00:00.000Z',
    'daily-medical-2027-01-06': '2027-01-06T14:00:00.000Z',
    'weekly-medical-2027-01-08': '2027-01-08T03:00:00.000Z',
  });
  expect(starts('2027-01-08T09:30:00+06:00')).toHaveProperty('weekly-medical-2027-01-15');
});

test("a fresh install lists the next ones, and 30 days repeat no question, the bank's included", async () => {
  const server = await startTestServer({ bank: starterBank(), env: { AUTO_TOURNAMENTS: 'on' } });
  onTestFinished(() => server.close());
  const list = async () => (await server.call('GET', '/tournaments')).body.tournaments;
  expect((await list()).map(({ state }) => state)).toEqual(Array(6).fill('scheduled'));
  const stock = await sealQuestions(server.db, 3);

  for (let day = 1; day < 30; day++)
    await scheduleNext(server.db, server.clock.now() + day * DAY_MS);
  const all = await list();
  expect(all.filter(({ type }) => type === 'daily')).toHaveLength(90);
  const medical = all.filter(({ tracks }) => tracks.includes('medical'));
  expect(medical.flatMap(({ split }) => split.map(({ subjectId }) => subjectId))).not.toContain(
    'math',
  );

  const asked = await server.db
    .select({ id: questions.id, gist: questions.gist, status: questions.status })
    .from(tournamentQuestions)
    .innerJoin(questions, eq(questions.id, tournamentQuestions.questionId));
  const gists = new Set(asked.map(({ gist }) => gist));
  expect(gists.size).toBe(asked.length);
  expect(asked.map(({ id }) => id)).toEqual(expect.arrayContaining(stock));
  expect(new Set(asked.map(({ status }) => status))).toEqual(new Set(['sealed']));

  const chapterIds = starterBank().subjects.flatMap(({ chapters }) => chapters.map(({ id }) => id));
  const generated = await drawFromTemplates({
    use: 'generator',
    chapterIds,
    count: 300,
    taken: async () => new Set(),
  });
  expect(generated).toHaveLength(300);
  expect(
    [...starterBank().questions, ...generated].filter((it) => gists.has(gistHash(it))),
  ).toEqual([]);
}, 180_000);

test('editors are told of a tournament that cannot be filled', async () => {
  const server = await startTestServer({ env: { AUTO_TOURNAMENTS: 'on' } });
  onTestFinished(() => server.close());
  const editor = await server.signUp({ isEditor: true });
  const { unfilled } = (await editor.call('GET', '/editor/tournaments/unfilled')).body;
  expect(unfilled.find(({ id }) => id.startsWith('daily-science')).missing).toContainEqual({
    subjectId: 'math',
    count: 7,
  });
  expect((await server.call('GET', '/tournaments')).body.tournaments).toEqual([]);
});
