import {
  addCandidates,
  addTournament,
  answersWith,
  connect,
  seatEveryone,
  submit as submitOver,
} from '../backend/src/testing/arena';
import { callerOf, signIn } from './support/account';
import {
  accessProblems,
  button,
  control,
  firstLaunch,
  offlineReady,
  shoot,
  text,
  translatorFor,
} from './support/app';
import { expect, test } from './support/fixtures';
import { answer, submit } from './support/quiz';

const MINUTE = 60_000;
const RECEIVED = 'Your answers were received.';
const slowly = { timeout: 20_000 };

async function open(page, server, { id }, profile) {
  await signIn(page, server, await server.signUp(profile));
  await offlineReady(page);
  await page.goto(`${server.url}/app/tournament/${id}`);
}

async function enter(page, label = 'Join') {
  await button(page, label).click();
  await expect(text(page, /Question \d+\/12/)).toBeVisible();
}

const keysOf = (tournament) => (id) => tournament.questionIds.indexOf(id) % 4;

const keysOut = (server, { id }) =>
  expect
    .poll(async () => (await server.call('GET', `/tournaments/${id}`)).body.released, slowly)
    .toBe(true);

async function anotherPhone(browser, server) {
  const page = await (await browser.newContext()).newPage();
  await firstLaunch(page, server.url);
  return page;
}

/** A tap is written just after it shows, and no hand closes an app as fast as a script. */
async function quit(page) {
  await page.waitForTimeout(1000);
  await page.goto('about:blank');
}

/** Moves the server's clock and the phone's together. */
async function advance(page, server, ms) {
  server.clock.advance(ms);
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + ms);
}

test('check 4: Join is off during the countdown, and turns on at the start', async ({
  app,
  server,
}) => {
  const tournament = await addTournament(server.db, server.clock.now() + 30 * MINUTE);
  await app.clock.setSystemTime(Date.now() + 120 * MINUTE);
  await open(app, server, tournament);
  await expect(text(app, /Starts in 29:/)).toBeVisible();
  await expect(button(app, 'Join')).toBeDisabled();
  expect(await accessProblems(app)).toEqual([]);
  await shoot(app, 'tournament-upcoming');
  server.clock.advance(30 * MINUTE);
  await expect(button(app, 'Join')).toBeEnabled(slowly);
  await enter(app);
});

test('check 5: time runs out, the answers are submitted and ranked, and the review follows', async ({
  app,
  server,
}) => {
  const tournament = await addTournament(server.db, server.clock.now());
  await open(app, server, tournament);
  await enter(app);
  await answer(app, 'rrw', keysOf(tournament));
  await advance(app, server, 10 * MINUTE);
  await expect(text(app, 'of 1 entrant')).toBeVisible(slowly);
  await expect(text(app, '1.75')).toBeVisible();

  await advance(app, server, 6 * MINUTE);
  await expect(text(app, 'Final rank')).toBeVisible(slowly);
  await button(app, 'Review answers').click();
  await expect(text(app, /of entrants got this right/).first()).toBeVisible(slowly);
  await expect(text(app, 'Wrong 1')).toBeVisible();
  await shoot(app, 'tournament-review');
  await app.goto(`${server.url}/app/mistakes`);
  await expect(app.getByTestId('given-answer')).toHaveCount(1);
  const call = await callerOf(app, server);
  expect((await call('GET', '/mistakes')).body.mistakes).toMatchObject([{ wrongCount: 1 }]);

  await app.goto(`${server.url}/app/tournament/${tournament.id}`);
  await enter(app, 'Take again, unranked');
  await answer(app, 'rw', keysOf(tournament));
  await submit(app);
  await expect(app.getByTestId('score')).toHaveText('0.75/12');
});

test('check 6: of two equal scores the faster ranks higher, on both phones', async ({
  app,
  server,
  browser,
}) => {
  const tournament = await addTournament(server.db, server.clock.now() - MINUTE);
  const faster = await anotherPhone(browser, server);
  await open(app, server, tournament, { displayName: 'Slower', district: 'Bogura' });
  await open(faster, server, tournament, { displayName: 'Faster', district: 'Sylhet' });
  for (const [page, thinking] of [
    [app, 3 * MINUTE],
    [faster, 0],
  ]) {
    await enter(page);
    await answer(page, 'rr', keysOf(tournament));
    server.clock.advance(thinking);
    await submit(page);
    await expect(text(page, 'Provisional rank')).toBeVisible(slowly);
    await button(page, 'Leaderboard').click();
  }
  const rows = (page) => page.getByTestId('board-row');
  await expect(rows(app)).toHaveText([/^1Faster/, /^2You/, /^2You/]);
  await expect(rows(faster)).toHaveText([/^1You/, /^2Slower/, /^1You/]);
  expect(await accessProblems(app)).toEqual([]);
  await button(app, /District/).click();
  await text(app.getByRole('dialog'), 'Bogura').click();
  await expect(rows(app)).toHaveText([/^1You/, /^1You/]);
  await faster.context().close();
});

test('check 7: after a submit there is no Join, on this phone or a second', async ({
  app,
  server,
  browser,
}) => {
  const tournament = await addTournament(server.db, server.clock.now() - MINUTE);
  const second = await anotherPhone(browser, server);
  const user = await server.signUp();
  for (const page of [app, second]) {
    await signIn(page, server, user);
    await page.goto(`${server.url}/app/tournament/${tournament.id}`);
    await enter(page, page === app ? 'Join' : 'Resume');
  }
  await expect(text(second, 'Your earlier answers are on the first phone')).toBeVisible();
  await answer(app, 'r', keysOf(tournament));
  await submit(app);
  for (const page of [app, second]) {
    if (page === second) await page.goto(`${server.url}/app/tournament/${tournament.id}`);
    await expect(text(page, RECEIVED)).toBeVisible(slowly);
    await expect(button(page, /Join|Resume/)).toHaveCount(0);
  }
  await second.context().close();
});

test('answers that missed the window stay for private review', async ({ app, server }) => {
  const tournament = await addTournament(server.db, server.clock.now());
  await open(app, server, tournament);
  await enter(app);
  await answer(app, 'rw', keysOf(tournament));
  await quit(app);
  server.clock.advance(20 * MINUTE);
  await keysOut(server, tournament);
  await app.goto(`${server.url}/app/tournament/${tournament.id}`);
  await expect(text(app, 'Submission window closed')).toBeVisible(slowly);
  await button(app, 'Review answers').click();
  await expect(app.getByTestId('score')).toHaveText('0.75/12', slowly);
});

test.describe('in Bangla', () => {
  test.use({ language: 'bn' });

  test('Home leads to the next tournament, whose board pages', async ({ app, server }) => {
    const t = translatorFor('bn');
    const title = 'দৈনিক মেডিকেল টুর্নামেন্ট';
    const tournament = await addTournament(server.db, server.clock.now() - MINUTE, {
      title,
      tracks: ['medical'],
    });
    const tokens = await addCandidates(server.db, 60, ['Dhaka', 'Chapainawabganj']);
    await seatEveryone(server.db, tournament);
    for (const [n, token] of tokens.entries()) {
      const socket = await connect(server.url, token);
      await submitOver(socket, tournament.id, answersWith(tournament.questionIds, n % 12));
      socket.close();
    }
    const user = await server.signUp({ district: 'Dhaka', language: 'bn' });
    await user.call('POST', `/tournaments/${tournament.id}/join`);
    const socket = await connect(server.url, user.token);
    await submitOver(socket, tournament.id, answersWith(tournament.questionIds, 7, 1));
    socket.close();
    await signIn(app, server, user, 'bn');
    await expect(text(app, title)).toBeVisible();
    await shoot(app, 'tournament-home-bn');
    await control(app, 'tab', t('common.tournaments')).click();
    await shoot(app, 'tournament-list-bn');
    await button(app, new RegExp(title)).click();
    await expect(text(app, '৬১ জনের মধ্যে')).toBeVisible();
    await shoot(app, 'tournament-rank-bn');
    await button(app, t('tournament.leaderboard')).click();
    await expect(text(app, t('tournament.around'))).toBeVisible();
    await shoot(app, 'tournament-board-bn');
    await button(app, t('tournament.more')).click();
    await expect(async () => {
      await app.getByTestId('board-row').nth(-2).scrollIntoViewIfNeeded();
      await expect(app.getByTestId('board-row').nth(-2)).toHaveText(/^৬১/, { timeout: 300 });
    }).toPass(slowly);
  });
});

test('a wrong clock, a restart and a cut link lose no answer', async ({ app, server }) => {
  const tournament = await addTournament(server.db, server.clock.now() - MINUTE);
  await app.clock.setSystemTime(Date.now() + 120 * MINUTE);
  await open(app, server, tournament);
  await enter(app);
  await expect(app.getByRole('timer')).toHaveText(/^0?[78]:\d\d$/);
  await answer(app, 'rr-', keysOf(tournament));
  await quit(app);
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
