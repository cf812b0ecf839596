import { addTournament } from '../backend/src/testing/arena';
import { callerOf, signIn } from './support/account';
import { button, firstLaunch, offlineReady, shoot, text } from './support/app';
import { expect, test } from './support/fixtures';
import { answer, submit } from './support/quiz';

const MINUTE = 60_000;
const RECEIVED = 'Your answers were received.';
const slowly = { timeout: 20_000 };

async function open(page, server, { id }) {
  await signIn(page, server, await server.signUp());
  await offlineReady(page);
  await page.goto(`${server.url}/app/tournament/${id}`);
}

async function enter(page, label = 'Join') {
  await button(page, label).click();
  await expect(text(page, /Question \d+\/12/)).toBeVisible();
}

const keysOf = (tournament) => (id) => tournament.questionIds.indexOf(id) % 4;

test('two entrants are ranked live, and review their answers after release', async ({
  app,
  server,
  browser,
}) => {
  const tournament = await addTournament(server.db, server.clock.now() - MINUTE);
  const rival = await (await browser.newContext()).newPage();
  await firstLaunch(rival, server.url);
  await open(app, server, tournament);
  await open(rival, server, tournament);
  await shoot(app, 'tournament-detail');

  await enter(app);
  await answer(app, 'rrw', keysOf(tournament));
  await submit(app);
  await expect(text(app, 'of 1 entrant')).toBeVisible(slowly);
  await shoot(app, 'tournament-rank');
  await button(app, 'Leaderboard').click();

  await enter(rival);
  await answer(rival, 'rrr', keysOf(tournament));
  await submit(rival);
  await expect(text(rival, 'of 2 entrants')).toBeVisible(slowly);
  await expect(app.getByText('3', { exact: true })).toBeVisible(slowly);
  await shoot(app, 'tournament-leaderboard');
  await rival.context().close();

  server.clock.advance(20 * MINUTE);
  const released = async () =>
    (await server.call('GET', `/tournaments/${tournament.id}`)).body.released;
  await expect.poll(released, slowly).toBe(true);
  await app.goto(`${server.url}/app/tournament/${tournament.id}`);
  await expect(text(app, 'Final rank')).toBeVisible();
  await button(app, 'Review answers').click();
  await expect(app.getByText(/of entrants got this right/).first()).toBeVisible(slowly);
  await expect(text(app, 'Wrong 1')).toBeVisible();
});

test('a wrong clock, a restart and a cut link lose no answer', async ({ app, server }) => {
  const tournament = await addTournament(server.db, server.clock.now() - MINUTE);
  await app.clock.setSystemTime(Date.now() + 120 * MINUTE);
  await open(app, server, tournament);
  await enter(app);
  await expect(app.getByRole('timer')).toHaveText(/^0?[78]:\d\d$/);
  await answer(app, 'rr-', keysOf(tournament));
  await app.goto(`${server.url}/app/tournament/${tournament.id}`);
  await enter(app, 'Resume');

  await app.context().setOffline(true);
  await submit(app);
  await expect(text(app, 'Saved on this phone')).toBeVisible();
  await app.context().setOffline(false);
  await expect(text(app, RECEIVED)).toBeVisible(slowly);
  const call = await callerOf(app, server);
  expect((await call('GET', `/tournaments/${tournament.id}/entry`)).body.score).toBe(2);
});
