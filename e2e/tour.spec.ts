// Follows the README's tour, on the built `medha demo`.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { paths } from '../backend/src/paths';
import { startServerProcess, type ServerProcess } from '../backend/src/testing/serverProcess';
import { button, control, firstLaunch, offlineReady, shoot, text } from './support/app';
import { expect, test } from './support/fixtures';
import { pasteAndPublish } from './support/importing';
import { answer, keysOf, startPractice, submit } from './support/quiz';
import { starterBank } from '../backend/src/testing/smallBank';

let demo: ServerProcess;
let folder: string;
test.beforeAll(async () => {
  folder = mkdtempSync(path.join(tmpdir(), 'medha-demo-'));
  const command = [path.join(paths.root, 'backend/bin/medha.js'), 'demo', '--port', '0'];
  demo = await startServerProcess({}, command, folder);
});
test.afterAll(async () => {
  await demo.stop();
  rmSync(folder, { recursive: true });
});

async function signInByConsole(page, email) {
  await page.goto(`${demo.url}/app/sign-in`);
  await control(page, 'textbox', 'Email address').fill(email);
  await button(page, /^Send/).click();
  const printed = () => new RegExp(`${email}: (\\d{6})`).exec(demo.output())?.[1];
  await expect.poll(printed).toBeTruthy();
  await control(page, 'textbox', /code/i).fill(printed()!);
  await button(page, 'Save').click();
  await expect(control(page, 'tab', 'Home')).toBeVisible();
}

async function newVisitor(browser, email) {
  const page = await browser.newPage();
  await firstLaunch(page, demo.url);
  await signInByConsole(page, email);
  return page;
}

test('the tour: practice, a live rank, a paper offline and an import', async ({
  page,
  browser,
}) => {
  test.slow();
  const keyOf = keysOf(starterBank());
  await firstLaunch(page, demo.url);
  await startPractice(page, 'Study', 'phy1-03');
  await answer(page, 'rrrrwrrwrw', keyOf);
  await submit(page);
  await expect(page.getByTestId('score')).toHaveText('7/10');

  const entrants = await Promise.all(
    ['a', 'b'].map((name) => newVisitor(browser, `${name}@example.com`)),
  );
  const liveOne = async () => {
    const { tournaments } = await (await fetch(`${demo.url}/tournaments`)).json();
    const hasTimeLeft = ({ state, startAt }) =>
      state === 'live' && Date.now() - Date.parse(startAt) < 120_000;
    return tournaments.find((it) => it.id.startsWith('demo') && hasTimeLeft(it))?.id;
  };
  await expect.poll(liveOne, { timeout: 150_000 }).toBeTruthy();
  const tournamentId = await liveOne();
  for (const entrant of entrants) {
    await entrant.goto(`${demo.url}/app/tournament/${tournamentId}`);
    await button(entrant, 'Join').click();
    await answer(entrant, 'rrr', () => 0);
    await submit(entrant);
    await expect(text(entrant, /of \d+ entrants?/).first()).toBeVisible();
  }
  await shoot(entrants[1], 'tour-rank');
  await button(entrants[0], 'Leaderboard').click();
  await expect(text(entrants[0], /^Simulated/).first()).toBeVisible({ timeout: 60_000 });
  await shoot(entrants[0], 'tour-leaderboard');
  await Promise.all(entrants.map((entrant) => entrant.close()));

  await page.goto(`${demo.url}/app/bank`);
  await control(page, 'tab', 'General University').click();
  await button(page, /^Sample University/).click();
  await button(page, /^Download 2025-26/).click();
  await expect(control(page, 'img', 'Downloaded')).toBeVisible();
  await shoot(page, 'tour-bank');
  await offlineReady(page);
  await page.context().setOffline(true);
  await page.reload();
  await button(page, /^2025-26/).click();
  await button(page, /^Read with solutions/).click();
  await expect(page.getByTestId('solved-question').first()).toContainText('Explanation');

  const editor = await newVisitor(browser, 'editor@example.com');
  await button(editor, /^Editor/).click();
  await expect(button(editor, /^Import/)).toBeVisible();
  await pasteAndPublish(editor, demo.url, 'Newtonian Mechanics');
  await editor.close();
});
