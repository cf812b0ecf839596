import { request } from 'node:http';
import { text } from 'node:stream/consumers';

import { expect, onTestFinished, test } from 'vitest';

import { openSession } from '../../accounts/sessions';
import { listRoutes } from '../../testing/openApi';
import { startServerProcess } from '../../testing/serverProcess';
import { callerFor, startTestServer } from '../../testing/testServer';
import { putToUse } from '../../testing/usedServer';
import { hostileRequests } from './hostileRequests';

const HEAP_MEGABYTES = 256;
// Far above the milliseconds that a refusal takes, so that only a hang fails on a busy machine.
const PATIENCE_MS = 15_000;

// Not `fetch`, which cannot declare more bytes than it sends.
const send = (origin, method, token, { url, body, length, type = 'application/json' }) =>
  new Promise((resolve) => {
    const headers = {
      authorization: `Bearer ${token}`,
      ...(body !== undefined && {
        'content-type': type,
        'content-length': length ?? Buffer.byteLength(body),
      }),
    };
    const signal = AbortSignal.timeout(PATIENCE_MS);
    const failed = (error) => resolve({ status: 599, answer: error.message });
    request(origin + url, { method, headers, signal, agent: false }, (response) =>
      text(response).then((answer) => resolve({ status: response.statusCode, answer }), failed),
    )
      .on('error', failed)
      .end(body);
  });

test('every route survives hostile input from an editor, in capped memory', async () => {
  const seeded = await startTestServer();
  const { candidate, ids } = await putToUse(seeded);
  await seeded.db.execute(`update users set is_editor = true`);
  const routes = await listRoutes(seeded.call);
  const tokens = [];
  // One for each route, since some of them end the session.
  while (tokens.length < routes.length)
    tokens.push(await openSession(seeded.db, candidate.id, Date.now()));
  const storage = await seeded.handOver();
  const server = await startServerProcess({
    ...storage.env,
    NODE_OPTIONS: `--max-old-space-size=${HEAP_MEGABYTES}`,
  });
  onTestFinished(() => server.stop('SIGKILL').then(storage.remove));

  const faults = [];
  const reached = new Set();
  for (const route of routes) {
    const token = tokens.pop();
    for (const hostile of hostileRequests(route, ids)) {
      const { status, answer } = await send(server.url, route.method, token, hostile);
      if (status < 300) reached.add(route);
      // A 503 says that a service, such as the model server, is not set up.
      if ((status >= 500 && status !== 503) || (hostile.isInvalid && status < 400)) {
        faults.push(
          `${route.method} ${route.path} ${hostile.name}: ${status} ${answer.slice(0, 60)}`,
        );
      }
      expect(server.child.signalCode ?? server.child.exitCode, faults.join('\n')).toBeNull();
    }
  }
  expect(faults).toEqual([]);
  // The requests are well formed enough to get past the checks when the bad part is harmless.
  expect(reached.size).toBeGreaterThan(routes.length * 0.6);
  expect((await callerFor(server.url)('GET', '/health')).status).toBe(200);
}, 600_000);
