import { setTimeout as sleep } from 'node:timers/promises';

import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { openDatabase } from '../../db/database';
import { loadStarterBank } from '../../starter/load';
import {
  addCandidates,
  addTournament,
  answersWith,
  connect,
  orderBySql,
  seatEveryone,
  submit,
} from '../../testing/arena';
import { editQuestion } from '../../testing/records';
import { scratchStorage } from '../../testing/scratchStorage';
import { startServerProcess } from '../../testing/serverProcess';
import { smallBank } from '../../testing/smallBank';
import { callerFor } from '../../testing/testServer';
import { throwawayPostgres } from '../../testing/throwawayPostgres';
import { scheduleNext } from '../scheduler';
import { entries, tournaments } from '../tables';

vi.setConfig({ testTimeout: 180_000, hookTimeout: 180_000 });
const CROWD = 400;

async function seated(db, startAt = Date.now() - 60_000) {
  const tournament = await addTournament(db, startAt);
  await seatEveryone(db, tournament);
  return tournament;
}

const connectAll = async (tokens, servers) => {
  const sockets = await Promise.all(
    tokens.map((token, n) => connect(servers[n % servers.length].url, token)),
  );
  onTestFinished(() => sockets.forEach((socket) => socket.close()));
  return sockets;
};

/**
 * Half submit in a burst and the rest staggered over `spreadMs`; `upset` strikes once a quarter are
 * acknowledged. Gives each candidate's acknowledgement, or null.
 */
async function rush(sockets, { id, questionIds }, upset = () => {}, spreadMs = 1000) {
  let acknowledged = 0;
  let upsetting;
  const acks = await Promise.all(
    sockets.map(async (socket, n) => {
      await sleep(n % 4 < 2 ? 0 : (n * spreadMs) / sockets.length);
      if (!socket.connected) return null;
      const ack = await submit(socket, id, answersWith(questionIds, n % 7, n % 5)).catch(
        () => null,
      );
      if (ack?.seq && ++acknowledged === sockets.length / 4) upsetting = upset();
      return ack?.seq ? ack : null;
    }),
  );
  await upsetting;
  return acks;
}

/** Everyone submits again, with other answers. No acknowledged entry may have changed. */
async function resend(sockets, tournament, acks) {
  const again = await Promise.all(sockets.map((socket) => submit(socket, tournament.id, [])));
  const kept = (list) => list.filter((_, n) => acks[n]).map(({ seq, score }) => [seq, score]);
  expect(again.filter(({ error }) => error)).toEqual([]);
  expect(kept(again)).toEqual(kept(acks));
}

async function boardOn(server, token, { id }) {
  const call = callerFor(server.url, token);
  const rows = [];
  for (let after = ''; ; after = `?after=${rows.at(-1).seq}`) {
    const { body } = await call('GET', `/tournaments/${id}/leaderboard${after}`);
    if (body.rows.length === 0) break;
    rows.push(...body.rows);
  }
  expect(rows.map(({ rank }) => rank)).toEqual(rows.map((_, at) => at + 1));
  return rows.map(({ seq }) => seq);
}

test.skipIf(process.env.TEST_POSTGRES_URL)(
  'kill -9 in mid-burst loses nothing from the embedded database',
  async () => {
    const storage = await scratchStorage();
    let database = await openDatabase(storage.env);
    await loadStarterBank(database.db, smallBank());
    const tokens = await addCandidates(database.db, CROWD);
    const tournament = await seated(database.db);
    await database.close();

    let server = await startServerProcess(storage.env);
    onTestFinished(() => server.stop('SIGKILL').then(storage.remove));
    const acks = await rush(
      await connectAll(tokens, [server]),
      tournament,
      () => server.stop('SIGKILL'),
      8000,
    );
    expect(acks).toContain(null);
    server = await startServerProcess(storage.env);
    await resend(await connectAll(tokens, [server]), tournament, acks);
    const board = await boardOn(server, tokens[0], tournament);
    await server.stop();

    database = await openDatabase(storage.env);
    expect(board).toHaveLength(CROWD);
    expect(board).toEqual(await orderBySql(database.db, tournament.id));
    await database.close();
  },
);

describe.runIf(process.env.TEST_POSTGRES_URL)('two processes on PostgreSQL', () => {
  let postgres, storage, database, db, servers, tokens;
  beforeAll(async () => {
    postgres = await throwawayPostgres();
    storage = await scratchStorage(postgres.url);
    servers = await Promise.all([1, 2].map(() => startServerProcess(storage.env)));
    ({ db } = database = await openDatabase(storage.env));
    tokens = await addCandidates(db, CROWD, ['Dhaka', 'Bhola']);
  });
  afterAll(async () => {
    await Promise.all([database.close(), ...servers.map((server) => server.stop())]);
    await postgres.stop();
    storage.remove();
  });

  async function expectBoardsAsInSql(tournament, size) {
    const expected = await orderBySql(db, tournament.id);
    expect(expected).toHaveLength(size);
    for (const server of servers)
      expect(await boardOn(server, tokens[0], tournament)).toEqual(expected);
  }

  test('one submit sent four times at once gives one entry', async () => {
    const tournament = await seated(db);
    const sockets = await connectAll(Array(4).fill(tokens[0]), servers);
    const acks = await Promise.all(
      sockets.map((socket, n) =>
        submit(socket, tournament.id, answersWith(tournament.questionIds, n)),
      ),
    );
    expect(acks).toEqual(Array(4).fill({ ...acks[0], rank: 1, entrants: 1 }));
    await expectBoardsAsInSql(tournament, 1);
  });

  test('a link cut between send and acknowledgement loses nothing', async () => {
    const tournament = await seated(db);
    const [cut, next] = await connectAll([tokens[0], tokens[0]], servers);
    cut.io.engine.once('drain', () => cut.io.engine.close());
    await expect(
      submit(cut, tournament.id, answersWith(tournament.questionIds, 9)),
    ).rejects.toThrow();
    await vi.waitFor(() => expectBoardsAsInSql(tournament, 1), 10_000);
    expect(await submit(next, tournament.id, [])).toMatchObject({ score: 9, rank: 1 });
  });

  test('a watcher hears of entries on the other process', async () => {
    const tournament = await seated(db);
    const sockets = await connectAll(tokens, servers);
    let heard;
    sockets[0].on('leaderboard:update', (update) => (heard = update));
    expect(await rush(sockets, tournament)).not.toContain(null);
    const rank =
      (await orderBySql(db, tournament.id)).indexOf(
        (await submit(sockets[0], tournament.id, [])).seq,
      ) + 1;
    await vi.waitFor(() => expect(heard).toMatchObject({ entrants: CROWD, me: { rank } }), 10_000);
    await expectBoardsAsInSql(tournament, CROWD);
  });

  test.each([
    [
      'kill -9 of one',
      async () => {
        await servers[1].stop('SIGKILL');
        servers[1] = await startServerProcess(storage.env);
      },
    ],
    ['a PostgreSQL crash', () => postgres.restart()],
  ])('%s in mid-burst loses no acknowledged entry', async (_name, upset) => {
    const tournament = await seated(db);
    const acks = await rush(await connectAll(tokens, servers), tournament, upset);
    await resend(await connectAll(tokens, servers), tournament, acks);
    await expectBoardsAsInSql(tournament, CROWD);
  });

  test('a key corrected in mid-burst grades everyone by the new key', async () => {
    const tournament = await seated(db);
    const correct = () => editQuestion(db, tournament.questionIds[0], { correctIndex: 1 });
    const acks = await rush(await connectAll(tokens, servers), tournament, correct);
    const rows = await db.select().from(entries).where(eq(entries.tournamentId, tournament.id));
    const stored = new Map(rows.map(({ seq, scoreHundredths }) => [seq, scoreHundredths]));
    const worth = ({ chosen }, at) =>
      chosen === null ? 0 : chosen === (at === 0 ? 1 : at % 4) ? 100 : -25;
    expect(acks.map(({ seq }) => stored.get(seq))).toEqual(
      acks.map((_, n) =>
        answersWith(tournament.questionIds, n % 7, n % 5)
          .map(worth)
          .reduce((a, b) => a + b),
      ),
    );
    await expectBoardsAsInSql(tournament, CROWD);
  });

  test('a release in mid-burst keeps exactly the acknowledged entries', async () => {
    const sockets = await connectAll(tokens, servers);
    const tournament = await seated(db, Date.now() - 15 * 60_000 + 4000);
    const acks = (await rush(sockets, tournament, undefined, 7000)).filter(Boolean);
    expect(acks.length).toBeGreaterThan(0);
    expect(acks.length).toBeLessThan(CROWD);
    const pack = () => callerFor(servers[0].url)('GET', `/packs/tournament-${tournament.id}`);
    await vi.waitFor(async () => expect((await pack()).status).toBe(200), 10_000);
    await expectBoardsAsInSql(tournament, acks.length);
  });

  test('schedulers that run together make each tournament once', async () => {
    const before = await db.$count(tournaments);
    await Promise.all([1, 2, 3].map(() => scheduleNext(db, Date.now())));
    expect(await db.$count(tournaments)).toBe(before + 6);
  });
});
