import type { Page } from '@playwright/test';

import { button, control, text } from './support/app';
import { expect, test } from './support/fixtures';
import { answer, startPractice } from './support/quiz';

const MINUTE = 60_000;

async function secondsLeft(page: Page) {
  const [minutes, seconds] = (await page.getByRole('timer').innerText()).split(':').map(Number);
  return minutes! * 60 + seconds!;
}

/** Answers three questions of a ten-minute test, then stops the clock and gives the way to set it. */
async function startTimedTest(app: Page) {
  await startPractice(app, 'Test');
  await answer(app, 'rwr-');
  await button(app, 'Leave').click();
  await button(app, 'Continue later').click();
  await button(app, 'Back').click();
  const stoppedAt = Date.now();
  const setMinutes = (minutes: number) =>
    app.context().clock.setFixedTime(stoppedAt + minutes * MINUTE);
  await setMinutes(0);
  // The Continue card is read from the database, so it proves that the answers are on disk.
  await button(app, /3 of 10 answered/).click();
  return { setMinutes, left: await secondsLeft(app) };
}

test('a killed quiz resumes with every answer and the same deadline', async ({
  app,
  context,
  server,
}) => {
  const { setMinutes, left } = await startTimedTest(app);
  await app.close();
  await setMinutes(4);

  const reopened = await context.newPage();
  await reopened.goto(`${server.url}/app/practice`);
  await button(reopened, /3 of 10 answered/).click();
  expect(await secondsLeft(reopened)).toBe(left - 4 * 60);
  await expect(text(reopened, 'Question 4/10')).toBeVisible();
  await answer(reopened, 'r');
  await setMinutes(10);
  await expect(reopened.getByTestId('score')).toHaveText('3/10');
});

test('three minutes away cost three minutes, and the deadline submits', async ({ app }) => {
  const { setMinutes, left } = await startTimedTest(app);
  await setMinutes(3);
  await expect.poll(() => secondsLeft(app)).toBe(left - 3 * 60);
  await button(app, 'All questions').click();
  await setMinutes(10);
  await expect(app.getByTestId('score')).toHaveText('2/10');
  await expect(app.getByRole('dialog')).toHaveCount(0);
});

test('a deadline that passed while the app was closed submits at once', async ({
  app,
  context,
}) => {
  const { setMinutes } = await startTimedTest(app);
  const address = app.url();
  await app.close();
  await setMinutes(45);

  const reopened = await context.newPage();
  await reopened.goto(address);
  await expect(reopened.getByTestId('score')).toHaveText('2/10');
  await expect(text(reopened, 'Time ran out')).toBeVisible();
});

test('a double tap submits once', async ({ app, server }) => {
  await startPractice(app);
  await answer(app, 'wrrrrrrrrr');
  await button(app, 'Submit').evaluate((submit: HTMLElement) => {
    submit.click();
    submit.click();
  });
  await expect(app.getByTestId('score')).toHaveText('9/10');
  await app.goto(`${server.url}/app/mistakes`);
  await expect(app.getByTestId('mistake')).toContainText('Wrong once');
  await expect(control(app, 'tab', 'physics 1')).toBeVisible();
});
