import { expect, onTestFinished, test } from 'vitest';

import { openDatabase } from '../../db/database';
import {
  addCandidates,
  addTournament,
  answersWith,
  connect,
  orderBySql,
  seatEveryone,
  submit,
} from '../../testing/arena';
import { mailedCode } from '../../testing/mailbox';
import { startServerProcess } from '../../testing/serverProcess';
import { callerFor, startTestServer } from '../../testing/testServer';

test('SIGTERM answers every submit that it stores, and the log has request ids but no token', async () => {
  const seeded = await startTestServer();
  const tokens = await addCandidates(seeded.db, 200);
  const tournament = await addTournament(seeded.db, Date.now() - 60_000);
  await seatEveryone(seeded.db, tournament);
  const storage = await seeded.handOver();
  const server = await startServerProcess({ ...storage.env, LOG_LEVEL: 'debug' });
  onTestFinished(() => server.stop('SIGKILL').then(storage.remove));

  const guest = callerFor(server.url);
  const email = 'someone@example.com';
  await guest('POST', '/auth/email/request', { email });
  const code = mailedCode(storage.env.DATA_DIR, email);
  const { token } = (await guest('POST', '/auth/email/verify', { email, code })).body;
  const replies = [
    await callerFor(server.url, token)('GET', '/me'),
    await callerFor(server.url, 'a-wrong-token')('GET', '/me'),
  ];
  expect(replies.map(({ status }) => status)).toEqual([200, 401]);

  const sockets = await Promise.all(tokens.map((each) => connect(server.url, each)));
  const answers = answersWith(tournament.questionIds, 3);
  const acks = sockets.map((socket) => submit(socket, tournament.id, answers).catch(() => null));
  // Events are read in order, so this answer shows that the submit before it is in hand.
  const inHand = sockets.at(-1).emitWithAck('leaderboard:unwatch');
  expect(await inHand.then(() => server.stop('SIGTERM'))).toBe(0);
  expect(await acks.at(-1)).toMatchObject({ score: 3 });

  const acknowledged = (await Promise.all(acks)).flatMap((ack) => ack?.seq ?? []);
  const { db, close } = await openDatabase(storage.env);
  const stored = await orderBySql(db, tournament.id).finally(close);
  expect(stored.toSorted()).toEqual(acknowledged.toSorted());

  for (const { headers } of replies) {
    expect(server.output()).toContain(`"reqId":"${headers.get('x-request-id')}"`);
  }
  const secrets = [token, 'a-wrong-token', ...tokens];
  expect(secrets.filter((secret) => server.output().includes(secret))).toEqual([]);
}, 180_000);
