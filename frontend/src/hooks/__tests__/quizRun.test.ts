import { NOW, pack, questions, sit } from '@/db/__tests__/fixtures';
import { installPack } from '@/db/bank/packs';
import { getDatabase } from '@/db/instance';

import { createQuizRun } from '../quizRun';

jest.mock('@/db/connect', () => require('@/db/__tests__/connectInMemory'));

let db, now, attemptId;
beforeEach(async () => {
  now = NOW;
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  db = await getDatabase();
  await db.write((tx) => installPack(tx, pack(questions(2)), now));
  attemptId = await sit(
    db,
    { q0: null, q1: null },
    { mode: 'test', deadline: now + 600_000, finish: false },
  );
});
afterEach(() => jest.restoreAllMocks());

async function open() {
  const run = createQuizRun('guest', attemptId);
  await run.load();
  return { ...run, ...run.controls, state: run.store.getState };
}
const writesDone = () => new Promise((done) => setTimeout(done));

test('a quiz resumes with its answers, flags, times, order and place', async () => {
  const run = await open();
  now += 3000;
  run.choose(0, 2);
  run.goTo(1);
  run.setVisible(false);
  now += 180_000;
  run.setVisible(true);
  now += 1000;
  run.toggleFlag(1);
  await writesDone();

  const { session } = (await open()).state();
  expect(session).toEqual(run.state().session);
  expect(session).toMatchObject({
    attempt: { position: 1, deadline: NOW + 600_000 },
    items: [
      { chosen: 2, timeMs: 3000 },
      { flagged: true, timeMs: 1000 },
    ],
  });
});

test('a tap after the deadline submits, and does not count', async () => {
  const run = await open();
  now += 600_000;
  run.choose(0, 0);
  await run.finish();
  expect(run.state().session.attempt).toMatchObject({ submittedAt: now, correct: 0, skipped: 2 });
});

test('an answer whose write failed is reported, and saved with the next', async () => {
  const run = await open();
  jest.spyOn(db, 'write').mockRejectedValueOnce(new Error('database or disk is full'));
  run.choose(0, 0);
  await writesDone();
  expect(run.state().saveError.kind).toBe('storage-full');

  await run.finish();
  expect(run.state()).toMatchObject({ saveError: null, session: { attempt: { correct: 1 } } });
});
