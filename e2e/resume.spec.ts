import type { Page } from '@playwright/test';

import { button, control, text } from './support/app';
import { expect, test } from './support/fixtures';
import { answer, startPractice } from './support/quiz';

const MINUTE = 60_000;

/** Starts a ten-minute test on a clock that stands still, and gives the way to set that clock. */
async function startTimedTest(app: Page) {
  const start = Date.now();
  const setMinutes = (minutes: number) =>
    app.context().clock.setFixedTime(start + minutes * MINUTE);
  await setMinutes(0);
  await startPractice(app, 'Test');
  await answer(app, 'rwr');
  // The Continue card is read from the database, so it proves that the answers are on disk.
  await app.keyboard.press('ArrowRight');
  await button(app, 'Leave').click();
  await button(app, 'Continue later').click();
  await button(app, 'Back').click();
  await button(app, /3 of 10 answered/).click();
  await expect(app.getByRole('timer')).toHaveText('10:00');
  return setMinutes;
}

test('a killed quiz resumes with every answer and the same deadline', async ({
  app,
  context,
  server,
}) => {
  const setMinutes = await startTimedTest(app);
  await app.close();
  await setMinutes(4);

  const reopened = await context.newPage();
  await reopened.goto(`${server.url}/app/practice`);
  await button(reopened, /3 of 10 answered/).click();
  await expect(reopened.getByRole('timer')).toHaveText('06:00');
  await expect(text(reopened, 'Question 4/10')).toBeVisible();
  await answer(reopened, 'r------');
  await button(reopened, 'Submit').click();
  await button(reopened.getByRole('dialog'), 'Submit').click();
  await expect(reopened.getByTestId('score')).toHaveText('3/10');
});

test('three minutes away cost three minutes, and the deadline submits', async ({ app }) => {
  const setMinutes = await startTimedTest(app);
  await setMinutes(3);
  await expect(app.getByRole('timer')).toHaveText('07:00');
  await button(app, 'All questions').click();
  await setMinutes(10);
  await expect(app.getByTestId('score')).toHaveText('2/10');
  await expect(app.getByRole('dialog')).toHaveCount(0);
});

test('a deadline that passed while the app was closed submits at once', async ({
  app,
  context,
}) => {
  const setMinutes = await startTimedTest(app);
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
