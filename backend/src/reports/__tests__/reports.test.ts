import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { editorsServer } from '../../editor/__tests__/support';

const desk = editorsServer();
const report = (questionId: string, changes: object = {}) => ({
  ...{ id: randomUUID(), questionId, reason: 'wrong-key' },
  ...changes,
});
const send = (body: object) => desk.server.call('POST', '/problem-reports', body);
const reported = async (state: string) =>
  (await desk.call('GET', `/editor/reports?state=${state}`)).body.questions;

it("groups guests' reports by question, each once, and leaves later ones open", async () => {
  const first = report('phy1-02-q0', { note: 'উত্তর খ হবে' });
  await Promise.all([first, first, report('phy1-02-q0', { reason: 'other' })].map(send));
  await send(report('phy1-02-q1'));
  const [most, other] = await reported('open');
  expect(most).toMatchObject({
    id: 'phy1-02-q0',
    reasons: { 'wrong-key': 1, other: 1 },
    notes: ['উত্তর খ হবে'],
  });
  expect(other.notes).toEqual([]);
  expect((await desk.call('GET', '/editor/summary')).body.reportedQuestions).toBe(2);

  await send(report('phy1-02-q0', { note: 'later' }));
  await desk.call('PUT', '/editor/reports/phy1-02-q0', { through: most.through, resolved: true });
  await send(first);
  expect((await reported('open'))[0].notes).toEqual(['later']);
  expect(await reported('resolved')).toMatchObject([{ notes: ['উত্তর খ হবে'] }]);
});

it('answers alike for a sealed, a draft and an unknown question', async () => {
  const sealed = await desk.addQuestion({ status: 'sealed' });
  const draft = await desk.addQuestion({ status: 'draft' });
  for (const id of [sealed.id, draft.id, 'unknown']) {
    expect(await send(report(id))).toMatchObject({ status: 202, body: {} });
  }
  const ids = (await reported('open')).map(({ id }: { id: string }) => id);
  expect(ids).toContain(sealed.id);
  expect(ids).not.toContain(draft.id);
});

it('limits an account to 100 a day, and a note to 500 characters', async () => {
  const { call } = await desk.server.signUp();
  const sendOne = () => call('POST', '/problem-reports', report('unknown'));
  const replies = await Promise.all(Array.from({ length: 101 }, sendOne));
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
  desk.server.clock.advance(24 * 3_600_000);
  expect((await sendOne()).status).toBe(202);
  expect((await send(report('phy1-02-q0', { note: 'ক'.repeat(501) }))).body.errors).toHaveProperty(
    'note',
  );
});
