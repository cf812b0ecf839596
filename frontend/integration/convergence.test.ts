import { randomUUID } from 'node:crypto';

import { seededRandom } from '@medha/core/random';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { editQuestion } from '../../backend/src/testing/records';
import { startTestServer } from '../../backend/src/testing/testServer';
import { sit } from '../src/db/__tests__/fixtures';
import { attemptHistory } from '../src/db/attempts/read';
import { lackingText } from '../src/db/bank/questions';
import { listBookmarks, setBookmark } from '../src/db/history/bookmarks';
import { listMistakes, markMastered, undoMastered } from '../src/db/history/mistakes';
import { outboxStatus } from '../src/db/outbox';
import { AppFailure } from '../src/lib/failure';
import { newPhone } from './phone';

const YEAR = 365 * 86_400_000;
const QUESTIONS = [0, 1, 2, 3].map((n) => `phy1-02-q${n}`);
const questionId = fc.constantFrom(...QUESTIONS);
const clockError = fc.constantFrom(0, 7_200_000, YEAR, -YEAR);
const on = (type, fields, weight = 1) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), phone: fc.nat(1), ...fields }),
});

const steps = fc.array(
  fc.oneof(
    on(
      'sit',
      {
        chosen: fc.dictionary(questionId, fc.option(fc.nat(3)), { minKeys: 1 }),
        kind: fc.constantFrom('practice', 'revision', 'paper'),
      },
      4,
    ),
    on('star', { questionId, starred: fc.boolean() }, 3),
    on('master', { questionId }, 2),
    on('undo', {}),
    on('correct', {
      questionId,
      correctIndex: fc.nat(3),
      voided: fc.constantFrom(false, false, true),
    }),
    on('setClock', { clockError }),
    on('download', {}),
    on('sync', {}, 4),
    on('syncBoth', {}),
    on('deliverLate', {}),
  ),
  { minLength: 10, maxLength: 35, size: 'max' },
);

/** Drops, repeats and holds back requests, and loses replies. */
const badLink = (random, held) => async (send) => {
  const fate = random.oneOf([
    'fine',
    'fine',
    'fine',
    'fine',
    'dropped',
    'repeated',
    'held',
    'echoed',
    'replyLost',
  ]);
  if (fate === 'held' || fate === 'echoed') held.push(send);
  if (fate === 'repeated' || fate === 'replyLost') await send();
  if (['dropped', 'held', 'replyLost'].includes(fate)) throw new AppFailure('offline');
  return send();
};

const byId = (items, id, value) => Object.fromEntries(items.map((item) => [item[id], value(item)]));

async function viewOf({ db }, owner) {
  return {
    attempts: byId(await attemptHistory(db, owner, 99), 'id', (a) => [
      a.score / 100,
      a.correct,
      a.wrong,
      a.skipped,
      a.synced,
    ]),
    wrongCounts: byId(await listMistakes(db, owner, {}, 0), 'questionId', (m) => m.wrongCount),
    bookmarks: (await listBookmarks(db, owner)).map((b) => b.questionId).sort(),
  };
}

async function serverView({ call }) {
  const get = async (name) => (await call('GET', `/${name}`)).body[name];
  return {
    attempts: byId(await get('attempts'), 'id', (a) => [
      a.score,
      a.correct,
      a.wrong,
      a.skipped,
      true,
    ]),
    wrongCounts: byId(await get('mistakes'), 'questionId', (m) => m.wrongCount),
    bookmarks: (await get('bookmarks')).map((b) => b.questionId).sort(),
  };
}

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function converges(script, clockErrors, seed) {
  const user = await server.signUp();
  const owner = user.id;
  const random = seededRandom(seed);
  const [held, sat, masteryIds] = [[], [], []];
  const phones = [await newPhone(server.url), await newPhone(server.url)];
  for (const [index, phone] of phones.entries()) {
    await phone.download('chapter-phy1-02');
    Object.assign(phone, { clockErrorMs: clockErrors[index], link: badLink(random, held) });
  }
  const trySync = (phone) => phone.sync(user).catch((error) => expect(error.kind).toBe('offline'));
  const deliverLate = async () => {
    for (const send of random.shuffle(held.splice(0))) await send();
  };

  for (const { type, phone: index, ...step } of script) {
    const phone = phones[index];
    const { write } = phone.db;
    const id = randomUUID();
    const actions = {
      sit: async () =>
        sat.push(
          await sit(phone.db, step.chosen, {
            id,
            owner,
            at: phone.now(),
            kind: step.kind,
            mode: 'test',
          }),
        ),
      star: () => write((tx) => setBookmark(tx, owner, step, phone.now())),
      master: () =>
        write((tx) => markMastered(tx, owner, { id, ...step })).then(() => masteryIds.push(id)),
      undo: () => write((tx) => undoMastered(tx, owner, masteryIds.at(-1))),
      correct: () => editQuestion(server.db, step.questionId, step),
      setClock: () => (phone.clockErrorMs = step.clockError),
      download: () => phone.download('chapter-phy1-02'),
      sync: () => trySync(phone),
      syncBoth: () => Promise.all(phones.map(trySync)),
      deliverLate,
    };
    await actions[type]();
  }

  for (const phone of phones) phone.link = (send) => send();
  for (const phone of phones) await phone.sync(user);
  await deliverLate();
  phones.push(await newPhone(server.url));
  for (const phone of phones) await phone.sync(user);

  const truth = await serverView(user);
  expect(Object.keys(truth.attempts).sort()).toEqual(sat.sort());
  const schedules = await Promise.all(
    phones.map(({ db }) => db.all('SELECT question_id, due_day, mistake FROM progress')),
  );
  for (const [index, phone] of phones.entries()) {
    expect(await viewOf(phone, owner)).toEqual(truth);
    expect(schedules[index]).toEqual(schedules[0]);
    expect(await outboxStatus(phone.db, owner)).toEqual({ results: 0, waiting: 0, refused: [] });
    expect(
      await lackingText(phone.db, [...Object.keys(truth.wrongCounts), ...truth.bookmarks]),
    ).toEqual([]);
  }
}

test('two phones, a third that joins last and the server agree, whatever the link and clocks do', () =>
  fc.assert(fc.asyncProperty(steps, fc.tuple(clockError, clockError), fc.nat(), converges), {
    seed: 2027,
    numRuns: Number(process.env.RUNS ?? 30),
    endOnFailure: true,
  }));
