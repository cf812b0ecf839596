import { attemptHistory, loadSession, openAttempt } from '../attempts/read';
import { finishAttempt, finishOverdue, saveAnswers } from '../attempts/write';
import { installPack } from '../bank/packs';
import { findMistake, listMistakes, markMastered, undoMastered } from '../history/mistakes';
import { paperBests } from '../history/totals';
import { outboxStatus } from '../outbox';
import { emptyDatabase, NOW, pack, questions, sit } from './fixtures';

let db;
beforeEach(async () => {
  db = await emptyDatabase();
  await db.write((tx) => installPack(tx, pack(questions(30)), NOW));
});

const mistakes = () => listMistakes(db, 'guest', {}, NOW);
const change = (id, chosen) =>
  db.write((tx) =>
    saveAnswers(tx, id, [{ position: 0, chosen, flagged: true, timeMs: 5, chosenAt: NOW }], 0),
  );

test('a timed paper with 20 right, 8 wrong and 2 skipped scores 18, in printed order', async () => {
  const chosen = Object.fromEntries(
    questions(30).map(({ id }, at) => [id, at < 20 ? 0 : at < 28 ? 1 : null]),
  );
  const id = await sit(db, chosen, { kind: 'paper', mode: 'test', refId: 'du' });
  await sit(db, chosen, { kind: 'paper', mode: 'study', refId: 'du' });

  const { attempt, items } = await loadSession(db, 'guest', id);
  expect(attempt).toMatchObject({ score: 1800, correct: 20, wrong: 8, skipped: 2 });
  expect(new Set(items.map((item) => item.optionOrder.join()))).toEqual(new Set(['0,1,2,3']));
  expect(await paperBests(db, 'guest')).toEqual({ du: 1800 });
});

test('a study answer counts at once and is final', async () => {
  const id = await sit(db, { q0: 1, q1: null }, { finish: false });
  await change(id, 0);

  expect(await mistakes()).toMatchObject([
    { questionId: 'q0', wrongCount: 1, lastChosen: 1, due: true },
  ]);
  expect((await loadSession(db, 'guest', id)).items).toMatchObject([
    { chosen: 1, verdict: 'wrong', flagged: true },
    { chosen: null, verdict: null },
  ]);
  expect(await openAttempt(db, 'guest')).toMatchObject({ id, answered: 1 });
});

test('a test answer can change, tells nothing until the end, and is finished once', async () => {
  const id = await sit(db, { q0: 1 }, { mode: 'test', finish: false });
  await change(id, 2);
  expect(await mistakes()).toEqual([]);

  await Promise.all([1, 2].map((late) => db.write((tx) => finishAttempt(tx, id, NOW + late))));
  await change(id, 0);
  expect(await mistakes()).toMatchObject([{ wrongCount: 1, lastChosen: 2 }]);
  expect(await outboxStatus(db, 'guest')).toMatchObject({ results: 1 });
});

test('a deadline that passed finishes the attempt at that deadline', async () => {
  await sit(db, { q0: 0 }, { mode: 'test', deadline: NOW + 60_000, finish: false });
  await finishOverdue(db, 'guest', NOW + 59_999);
  expect(await attemptHistory(db, 'guest', 5)).toEqual([]);
  await finishOverdue(db, 'guest', NOW + 999_999);
  expect(await attemptHistory(db, 'guest', 5)).toMatchObject([
    { submittedAt: NOW + 60_000, correct: 1 },
  ]);
});

test('a tournament sitting shows no key, makes no mistake and stays out of the outbox', async () => {
  const id = await sit(db, { q0: 1 }, { kind: 'tournament', mode: 'test' });
  await db.write((tx) => installPack(tx, pack(questions(30, { revision: 2 })), NOW));

  expect(await loadSession(db, 'guest', id)).toMatchObject({
    attempt: { wrong: 0 },
    items: [{ verdict: null, question: { correctIndex: null, explanation: '' } }],
  });
  expect(await mistakes()).toEqual([]);
  expect(await outboxStatus(db, 'guest')).toMatchObject({ waiting: 0 });
});

test('mastery is offered after two correct revisions, can be undone, and ends at a new mistake', async () => {
  const offered = async () => (await findMistake(db, 'guest', 'q0', NOW)).offerMastery;
  await sit(db, { q0: 1 });
  await sit(db, { q0: 0 }, { kind: 'revision', at: NOW + 1 });
  expect(await offered()).toBe(false);
  await sit(db, { q0: 0 }, { kind: 'revision', at: NOW + 2 });
  expect(await offered()).toBe(true);

  await db.write((tx) => markMastered(tx, 'guest', { id: 'm1', questionId: 'q0' }));
  expect(await mistakes()).toEqual([]);
  await db.write((tx) => undoMastered(tx, 'guest', 'm1'));
  expect(await mistakes()).toHaveLength(1);

  await db.write((tx) => markMastered(tx, 'guest', { id: 'm2', questionId: 'q0' }));
  await sit(db, { q0: 3 }, { at: NOW - 5000 });
  expect(await mistakes()).toMatchObject([{ wrongCount: 2 }]);
});

test('one owner cannot open another’s attempt', async () => {
  const id = await sit(db, { q0: 1 }, { owner: 'rumi' });
  await expect(loadSession(db, 'guest', id)).rejects.toMatchObject({ kind: 'not-found' });
  expect(await mistakes()).toEqual([]);
});
