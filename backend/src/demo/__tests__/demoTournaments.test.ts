import { expect, onTestFinished, test, vi } from 'vitest';

import { starterBank } from '../../testing/smallBank';
import { startTestServer } from '../../testing/testServer';
import { runDemoTournaments } from '../demoTournaments';

test('the demo has a finished tournament of labelled entrants, and another to come', async () => {
  const server = await startTestServer({ bank: starterBank() });
  onTestFinished(() => server.close());
  await runDemoTournaments(server);

  const { id } = await vi.waitFor(async () => {
    const { tournaments } = (await server.call('GET', '/tournaments')).body;
    expect(tournaments.map(({ released }) => released)).toEqual([false, true]);
    return tournaments[1];
  }, 30_000);
  const { rows } = (await (await server.signUp()).call('GET', `/tournaments/${id}/leaderboard`))
    .body;
  expect(rows.map(({ name }) => name.split(' ')[0])).toEqual(Array(30).fill('Simulated'));
});
