import type { Page } from '@playwright/test';

import {
  completionOf,
  modelItem,
  startModelServer,
  type ModelServer,
} from '../backend/src/testing/modelServer';
import { signIn } from './support/account';
import {
  accessProblems,
  button,
  control,
  firstLaunch,
  offlineReady,
  shoot,
  text,
} from './support/app';
import { expect, test } from './support/fixtures';

async function generate(page: Page, serverUrl: string): Promise<void> {
  await page.goto(`${serverUrl}/app/`);
  await button(page, /^AI generator/).click();
  await button(page, /^Chapter:/).click();
  await control(page, 'radio', 'phy1-03').click();
  await control(page, 'radio', '5').click();
  await button(page, 'Generate').click();
}

test('check 9: a fourth generation in a day shows the daily limit, and the sets reach a new phone', async ({
  app,
  server,
  browser,
}) => {
  await button(app, /^AI generator/).click();
  await expect(text(app, 'Sign in to make three sets')).toBeVisible();
  const user = await server.signUp({ language: 'en', targetTracks: ['medical'] });
  await signIn(app, server, user);
  for (let made = 0; made < 3; made++) {
    await generate(app, server.url);
    await expect(text(app, 'Question 1/5')).toBeVisible();
    await expect(text(app, 'Made from templates').first()).toBeVisible();
  }
  await generate(app, server.url);
  await expect(text(app, "You have made today's 3 sets")).toBeVisible();
  await shoot(app, 'generator-limit');
  expect(await accessProblems(app)).toEqual([]);

  const newPhone = await browser.newPage();
  await firstLaunch(newPhone, server.url);
  await signIn(newPhone, server, user);
  await button(newPhone, /^AI generator/).click();
  await control(newPhone, 'tab', 'My AI Sets').click();
  await expect(button(newPhone, /Made from templates/)).toHaveCount(3);
  await shoot(newPhone, 'generator-sets');
  await offlineReady(newPhone);
  await newPhone.context().setOffline(true);
  await button(newPhone, /Made from templates/)
    .first()
    .click();
  await expect(text(newPhone, 'Question 1/5')).toBeVisible();
  await newPhone.close();
});

const withModel = test.extend<{ model: ModelServer }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async model({}, provide) {
    const model = await startModelServer();
    await provide(model);
    model.close();
  },
  serverOptions: ({ model }, provide) => provide({ env: model.env }),
});

withModel(
  'check 10: a question with three options is absent from the set',
  async ({ app, server, model }) => {
    await signIn(app, server, await server.signUp({ language: 'en', targetTracks: ['medical'] }));
    const threeOptions = modelItem(9, { options: ['10', '11', '12'] });
    model.reply = () => completionOf([modelItem(1), threeOptions]);
    await generate(app, server.url);
    await expect(text(app, "Couldn't create questions, try again")).toBeVisible();
    await expect(text(app, '3 sets left today')).toBeVisible();

    model.reply = () =>
      completionOf([modelItem(1), threeOptions, ...[2, 3, 4].map((n) => modelItem(n))]);
    await button(app, 'Generate').click();
    for (const n of [1, 2, 3, 4]) {
      await expect(text(app, `Question ${n}/4`)).toBeVisible();
      const body = app.getByTestId('question-body').filter({ visible: true });
      await expect(body).toContainText(new RegExp(`sum\\s*${n}:`));
      await expect(body).toContainText('AI-generated, verify with textbook');
      if (n < 4) await app.keyboard.press('ArrowRight');
    }
  },
);
