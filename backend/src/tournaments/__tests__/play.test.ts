import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import {
  addTournament,
  answersWith,
  connect,
  SECRET_EXPLANATION,
  SECRET_TEXT,
  sealQuestions,
  submit,
} from '../../testing/arena';
import { attemptOf } from '../../testing/records';
import { startTestServer } from '../../testing/testServer';

const MINUTE = 60_000;
let server, editor;
const sockets = [];
beforeAll(async () => {
  server = await startTestServer();
  editor = await server.signUp({ isEditor: true });
});
afterAll(() => {
  sockets.forEach((socket) => socket.close());
  return server.close();
});

const live = (fields) => addTournament(server.db, server.clock.now() - 1000, fields);
const eventually = (check) => vi.waitFor(check, { timeout: 20_000, interval: 100 });
const released = (id) =>
  eventually(async () =>
    expect((await server.call('GET', `/tournaments/${id}`)).body.released).toBe(true),
  );

async function entrant({ id, questionIds }, profile, join = true) {
  const user = await server.signUp(profile);
  const socket = await connect(server.url, user.token);
  sockets.push(socket);
  const joined = join && (await user.call('POST', `/tournaments/${id}/join`));
  const get = async (path) => (await user.call('GET', path)).body;
  return {
    ...{ ...user, socket, joined, get },
    submit: (right, wrong) => submit(socket, id, answersWith(questionIds, right, wrong)),
    entry: () => get(`/tournaments/${id}/entry`),
  };
}

test('an editor schedules one; it opens by the clock, and says so to every socket', async () => {
  const form = {
    ...{
      title: 'Friday',
      type: 'weekly',
      durationMin: 10,
      questionIds: await sealQuestions(server.db, 10),
    },
    startAt: new Date(server.clock.now() + MINUTE).toISOString(),
  };
  const create = (change) => editor.call('POST', '/editor/tournaments', { ...form, ...change });
  const bad = await create({
    startAt: '2020-01-01T00:00:00Z',
    questionIds: form.questionIds.slice(1),
  });
  expect(Object.keys(bad.body.errors).sort()).toEqual(['questionIds', 'startAt']);
  const { id } = (await create()).body;
  expect((await create()).body.errors.questionIds).toMatch(/another tournament/);

  const early = await entrant({ id });
  expect(early.joined.body.code).toBe('not-live');
  const states = [];
  early.socket.on('tournament:state', (change) => states.push(change));
  server.clock.advance(MINUTE);
  await eventually(() =>
    expect(states).toContainEqual({ tournamentId: id, state: 'live', released: false }),
  );
  const { body } = await early.call('POST', `/tournaments/${id}/join`);
  expect(body.questions.map((question) => question.id)).toEqual(form.questionIds);
  expect(Date.parse(body.deadline)).toBe(Date.parse(form.startAt) + 10 * MINUTE);
  expect((await editor.call('POST', `/editor/tournaments/${id}/cancel`)).status).toBe(409);
});

test('cancelling frees the sealed questions', async () => {
  const { id, ...form } = await addTournament(server.db, server.clock.now() + MINUTE);
  await editor.call('POST', `/editor/tournaments/${id}/cancel`);
  expect((await server.call('GET', `/tournaments/${id}`)).body.state).toBe('cancelled');
  expect((await editor.call('POST', '/editor/tournaments', form)).status).toBe(200);
});

test('equal scores rank by time, the first submit stands, and the board is pushed', async () => {
  const tournament = await live();
  const slow = await entrant(tournament, { district: 'Bhola' });
  server.clock.advance(MINUTE);
  const fast = await entrant(tournament, { district: 'Feni' });
  const updates = [];
  slow.socket.on('leaderboard:update', (update) => updates.push(update));

  expect(await slow.submit(8, 3)).toMatchObject({ score: 7.25, rank: 1, entrants: 1 });
  expect(await fast.submit(8, 3)).toMatchObject({ rank: 1, entrants: 2, districtRank: 1 });
  await eventually(() => expect(updates.at(-1).me.rank).toBe(2));
  expect(updates.at(-1).top.map(({ district }) => district)).toEqual(['Feni', 'Bhola']);
  expect(await slow.submit(12)).toMatchObject({ score: 7.25, rank: 2, entrants: 2 });
  expect((await slow.call('POST', `/tournaments/${tournament.id}/join`)).body.code).toBe(
    'already-submitted',
  );
  expect(
    (await slow.get(`/tournaments/${tournament.id}/leaderboard?district=Bhola`)).rows,
  ).toMatchObject([{ rank: 1 }]);
  expect(await (await entrant(tournament, { isEditor: true })).submit(12)).toMatchObject({
    score: 12,
    rank: null,
    entrants: 2,
  });
});

test('a seat resumes on any phone, which is told whether it is the first', async () => {
  const tournament = await live();
  const user = await entrant(tournament, {}, false);
  expect((await user.submit(1)).code).toBe('not-joined');
  const origins = [];
  for (const deviceId of ['a', 'b', 'a']) {
    origins.push(
      (await user.call('POST', `/tournaments/${tournament.id}/join`, { deviceId })).headers.get(
        'x-seat',
      ),
    );
  }
  expect(origins).toEqual(['this-device', 'other-device', 'this-device']);
  await user.call('POST', '/auth/sign-out');
  expect((await user.submit(1)).code).toBe('signed-out');
  await expect(connect(server.url, user.token)).rejects.toThrow('signed-out');
});

test('a late submit counts the full duration, and none is taken after five minutes', async () => {
  const tournament = await live();
  server.clock.advance(9 * MINUTE);
  const [prompt, late, tooLate] = await Promise.all([1, 2, 3].map(() => entrant(tournament)));
  server.clock.advance(MINUTE);
  expect((await prompt.submit(5)).timeTakenMs).toBeLessThan(MINUTE);
  server.clock.advance(MINUTE);
  expect(await late.submit(5)).toMatchObject({ timeTakenMs: 10 * MINUTE, rank: 2 });
  server.clock.advance(4 * MINUTE);
  expect((await tooLate.submit(12)).error).toBe('Submission window closed');
  await released(tournament.id);
  expect(await late.submit(12)).toMatchObject({ score: 5, rank: 2 });
});

test('nothing gives away a key, an explanation or a verdict until release', async () => {
  const tournament = await addTournament(server.db, server.clock.now() + MINUTE);
  const { id, questionIds } = tournament;
  const [spy, straggler] = [
    await entrant(tournament, {}, false),
    await entrant(tournament, {}, false),
  ];
  const { paths } = (await server.call('GET', '/openapi.json')).body;
  const everything = async () => {
    const replies = [];
    for (const path of Object.keys(paths).filter((it) => paths[it].get && it !== '/openapi.json')) {
      for (const guess of [id, questionIds[0], `tournament-${id}`, 'chapter-phy1-02']) {
        replies.push(await spy.get(path.replace(/\{\w+\}/g, guess)));
      }
    }
    const chosen = Object.fromEntries(questionIds.map((questionId) => [questionId, 0]));
    const bookmarks = [
      { questionId: questionIds[0], starred: true, changedAt: new Date().toISOString() },
    ];
    for (const [method, path, body] of [
      ['POST', '/attempts', attemptOf(chosen)],
      ['POST', '/attempts', attemptOf(chosen, { kind: 'tournament', refId: id })],
      ['POST', '/sync/merge', { attempts: [attemptOf(chosen)] }],
      ['PUT', '/bookmarks', { bookmarks }],
      ['POST', '/sync/questions', { ids: questionIds }],
      ['POST', `/tournaments/${id}/join`],
    ]) {
      replies.push((await spy.call(method, path, body)).body);
    }
    // Only what is about this tournament: other packs hold published keys.
    const unpacked = replies.flatMap((reply) => reply.questions ?? reply.tournaments ?? [reply]);
    return unpacked
      .map((it) => JSON.stringify(it))
      .filter((it) => [id, ...questionIds].some((own) => it.includes(own)))
      .join();
  };
  const KEYS = new RegExp(
    `${SECRET_EXPLANATION}|correctIndex|wrongCount|"correct"|"correctShares":\\{`,
  );

  expect(await everything()).not.toMatch(new RegExp(`${SECRET_TEXT}|${KEYS.source}`));
  server.clock.advance(MINUTE);
  await straggler.call('POST', `/tournaments/${id}/join`);
  expect(await everything()).toContain(SECRET_TEXT);
  expect(JSON.stringify(await spy.submit(4, 3))).not.toMatch(KEYS);
  await editor.call('POST', `/editor/tournaments/${id}/questions/${questionIds[11]}/void`, {
    reason: SECRET_EXPLANATION,
  });
  server.clock.advance(11 * MINUTE);
  expect(await everything()).not.toMatch(KEYS);
  expect((await spy.get('/mistakes')).mistakes).toEqual([]);

  await straggler.submit(1);
  await released(id);
  for (let asked = 0; asked < 2; asked++) {
    expect((await spy.get('/mistakes')).mistakes.map(({ wrongCount }) => wrongCount)).toEqual([
      1, 1, 1,
    ]);
  }
  expect((await spy.get('/attempts')).attempts).toMatchObject([
    { kind: 'tournament', refId: id, score: 3.25 },
  ]);
  expect(Object.values((await spy.entry()).correctShares).slice(0, 5)).toEqual([
    1, 0.5, 0.5, 0.5, 0,
  ]);
  expect(await everything()).toMatch(KEYS);
});

test('corrections, voids, disqualification and deletion carry through to ranks and mistakes', async () => {
  const tournament = await live();
  const { id, questionIds } = tournament;
  const [first, second, third] = await Promise.all(
    ['A', 'B', 'C'].map((displayName) => entrant(tournament, { displayName })),
  );
  await first.submit(1);
  await second.submit(0, 2);
  await third.submit(12);
  const manage = (path, body) =>
    editor.call('POST', `/editor/tournaments/${id}/${path}`, { reason: 'Why', ...body });
  const board = async () =>
    (await first.get(`/tournaments/${id}/leaderboard`)).rows.map(({ name, score }) => [
      name,
      score,
    ]);
  server.clock.advance(10 * MINUTE);
  await released(id);
  expect((await second.get('/mistakes')).mistakes).toHaveLength(2);

  await third.call('DELETE', '/me');
  await manage(`questions/${questionIds[0]}/correct`, { correctIndex: 1 });
  expect(await board()).toEqual([
    [null, 10.75],
    ['B', 0.75],
    ['A', -0.25],
  ]);
  await manage(`questions/${questionIds[1]}/void`);
  expect(await board()).toEqual([
    [null, 9.75],
    ['B', 1],
    ['A', -0.25],
  ]);
  expect((await second.get('/mistakes')).mistakes).toEqual([]);
  expect((await first.get('/mistakes')).mistakes).toMatchObject([{ questionId: questionIds[0] }]);
  expect((await first.get(`/tournaments/${id}`)).notices).toMatchObject([
    { kind: 'key-corrected', questionId: questionIds[0], reason: 'Why' },
    { kind: 'voided' },
  ]);

  await manage(`entries/${(await second.entry()).seq}/disqualify`);
  expect(await second.entry()).toMatchObject({ rank: null, disqualifiedFor: 'Why' });
  expect(await first.entry()).toMatchObject({ rank: 2, entrants: 2 });
});

test('a malformed or oversized event gets an error, and harms nobody', async () => {
  const tournament = await live();
  const { id: tournamentId, questionIds } = tournament;
  const [clumsy, careful] = [await entrant(tournament), await entrant(tournament)];
  const one = { questionId: questionIds[0], chosen: 0, timeMs: 1 };
  const deep = JSON.parse('['.repeat(500) + ']'.repeat(500));
  const badAnswers = [
    null,
    'x',
    [null],
    [one, one],
    [{ ...one, chosen: 4 }],
    [{ ...one, timeMs: '1' }],
    deep,
    Array(5000).fill(one),
  ];
  const events = [
    undefined,
    null,
    7,
    [],
    deep,
    { tournamentId: '\0' },
    ...badAnswers.map((answers) => ({ tournamentId, answers })),
  ];
  const [good, ...refused] = await Promise.all([
    careful.submit(3),
    ...events.map((event) => clumsy.socket.emitWithAck('tournament:submit', event)),
    ...events.slice(0, 6).map((event) => clumsy.socket.emitWithAck('leaderboard:watch', event)),
    clumsy.socket.emitWithAck('no-such-event'),
  ]);
  expect(new Set(refused.map(({ code }) => code))).toEqual(new Set(['invalid']));
  expect(good.rank).toBe(1);
  expect((await clumsy.submit(4)).rank).toBe(1);

  const flood = await Promise.all(Array.from({ length: 100 }, () => clumsy.submit(4)));
  expect(flood.at(-1).code).toBe('too-fast');
  await expect(submit(clumsy.socket, tournamentId, 'x'.repeat(2e6))).rejects.toThrow(
    /disconnected/,
  );
  expect((await careful.submit(3)).rank).toBe(2);
});
