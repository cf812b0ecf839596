import type { Page } from '@playwright/test';

import { sessions } from '../backend/src/accounts/tables';
import type { Caller, TestServer } from '../backend/src/testing/testServer';
import { callerOf, enterCode, signIn } from './support/account';
import {
  accessProblems,
  button,
  control,
  offlineReady,
  shoot,
  text,
  translatorFor,
} from './support/app';
import { expect, test } from './support/fixtures';
import { answer, startPractice, submit } from './support/quiz';

const listed = async ({ call }: { call: Caller }, name: string) =>
  (await call('GET', `/${name}`)).body[name];
const open = (page: Page, path: string) => page.goto(new URL(`/app/${path}`, page.url()).href);
const inDialog = (page: Page, label: string) => button(page.getByRole('dialog'), label);
const mistakeBank = (page: Page, count: number) =>
  button(page, new RegExp(`^Mistake Bank\\W*${count} question`));

async function practise(page: Page, pattern: string): Promise<void> {
  await startPractice(page);
  await answer(page, pattern);
  await submit(page);
  await expect(control(page, 'heading', 'Result')).toBeVisible();
}

async function signInFromWelcome(page: Page, server: TestServer, email: string): Promise<void> {
  await button(page, 'Sign in').click();
  await enterCode(page, server, email);
  await control(page, 'tab', 'Practice').click();
}

test('check 2: a signed-in star appears in Bookmarks, and a second tap removes it', async ({
  app,
  server,
}) => {
  const user = await server.signUp();
  await signIn(app, server, user);
  await startPractice(app);
  await control(app, 'checkbox', 'Bookmark').click();
  await expect.poll(() => listed(user, 'bookmarks')).toHaveLength(1);

  await open(app, 'bookmarks');
  await expect(text(app, 'এর পরের সংখ্যা')).toHaveCount(1);
  await control(app, 'checkbox', 'Bookmark').click();
  await expect(text(app, 'No bookmarks yet')).toBeVisible();
  await expect.poll(() => listed(user, 'bookmarks')).toEqual([]);
});

test('check 8: a quiz done offline uploads once on reconnecting', async ({
  app,
  context,
  server,
}) => {
  const user = await server.signUp();
  await signIn(app, server, user);
  await startPractice(app);
  await offlineReady(app);
  await context.setOffline(true);
  await open(app, '');
  await practise(app, 'rrw');
  await expect(text(app, '1 result waiting to upload')).toBeVisible();
  await shoot(app, 'sync-waiting');
  expect(await listed(user, 'attempts')).toEqual([]);

  await context.setOffline(false);
  await expect(text(app, 'waiting to upload')).toHaveCount(0);
  await open(app, 'practice');
  await expect(mistakeBank(app, 1)).toBeVisible();
  expect(await listed(user, 'attempts')).toMatchObject([{ correct: 2, wrong: 1, skipped: 7 }]);
  await open(app, 'progress');
  await expect(app.getByRole('group', { name: 'Questions: 3' })).toBeVisible();
  await expect(app.getByTestId('subject-bars')).toContainText('2/3');
  expect((await user.call('GET', '/reports/weekly')).body).toMatchObject({
    answered: 3,
    correct: 2,
  });
});

test('a shared phone keeps each account’s work apart until its owner returns', async ({
  app,
  server,
}) => {
  const profile = { targetTracks: ['medical' as const], language: 'en' as const };
  const [a, b] = [await server.signUp(profile), await server.signUp(profile)];
  await signIn(app, server, a);
  await startPractice(app);
  await offlineReady(app);
  await server.pause();
  await answer(app, 'ww');
  await submit(app);
  await expect(text(app, '1 result waiting to upload')).toBeVisible();
  await open(app, 'profile');
  await button(app, 'Sign out').click();
  await expect(text(app, /1 result has not been uploaded.*out of reach/)).toBeVisible();
  await shoot(app, 'sign-out-warning');
  await inDialog(app, 'Sign out').click();
  await expect(button(app, 'Continue as guest')).toBeVisible();

  await server.resume();
  await signInFromWelcome(app, server, b.email);
  await expect(mistakeBank(app, 0)).toBeVisible();
  await open(app, 'profile');
  await button(app, 'Sign out').click();
  await expect(button(app, 'Continue as guest')).toBeVisible();
  expect([await listed(a, 'attempts'), await listed(b, 'attempts')]).toEqual([[], []]);

  await signInFromWelcome(app, server, a.email);
  await expect(mistakeBank(app, 2)).toBeVisible();
  await expect.poll(() => listed(a, 'attempts')).toHaveLength(1);
});

test('a guest signs in from a result, claims it, is returned there, and can delete it all', async ({
  app,
  server,
}) => {
  await practise(app, 'rw');
  const resultUrl = app.url();
  await button(app, 'Sign in').click();
  await enterCode(app, server, 'rumi@example.com');
  await shoot(app, 'merge');
  await button(app, 'Yes, add to my account').click();
  await control(app, 'textbox', 'Name').fill('Rumi');
  await button(app, /^District/).click();
  await app.getByRole('searchbox').fill('khul');
  await control(app, 'radio', 'Khulna').click();
  await button(app, 'Save').click();

  await expect(app).toHaveURL(resultUrl);
  await expect(text(app, '1/10')).toBeVisible();
  const rumi = { call: await callerOf(app, server) };
  await expect.poll(() => listed(rumi, 'mistakes')).toHaveLength(1);
  await expect
    .poll(async () => (await rumi.call('GET', '/me')).body)
    .toMatchObject({
      displayName: 'Rumi',
      district: 'Khulna',
      targetTracks: ['medical'],
      language: 'en',
    });

  await open(app, 'profile');
  await button(app, 'Delete account').click();
  await inDialog(app, 'Delete for good').click();
  await expect(button(app, 'Continue as guest')).toBeVisible();
  expect((await rumi.call('GET', '/me')).status).toBe(401);
});

test('a rejected token returns to Welcome, and the work is there after signing in again', async ({
  app,
  server,
}) => {
  const user = await server.signUp();
  await signIn(app, server, user);
  await expect
    .poll(async () => (await user.call('GET', '/me')).body.targetTracks)
    .toEqual(['medical']);
  await startPractice(app);
  await server.db.delete(sessions);
  await answer(app, 'w');
  await submit(app);

  await expect(text(app, 'Please sign in again')).toBeVisible();
  await signInFromWelcome(app, server, user.email);
  await expect(mistakeBank(app, 1)).toBeVisible();
  const again = { call: await callerOf(app, server) };
  await expect.poll(() => listed(again, 'attempts')).toHaveLength(1);
});

for (const language of ['bn', 'en'] as const) {
  test.describe(() => {
    test.use({ language });
    test(`the account screens explain their errors and pass axe, in ${language}`, async ({
      app,
      server,
    }) => {
      const t = translatorFor(language);
      const check = async (name: string): Promise<void> => {
        await shoot(app, `${name}-${language}`);
        expect(await accessProblems(app)).toEqual([]);
      };
      const refusedIn = async (
        field: string,
        value: string,
        submitLabel: string,
      ): Promise<void> => {
        await control(app, 'textbox', field).fill(value);
        await button(app, submitLabel).click();
        await expect(app.getByRole('alert')).toHaveText(language === 'bn' ? /^[^a-z]+$/ : /[a-z]/);
      };
      await open(app, 'profile');
      await button(app, t('onboarding.signIn')).click();
      await refusedIn(t('account.email'), 'rumi', t('account.sendCode'));
      await expect(button(app, t('account.google'))).toHaveCount(0);
      await check('sign-in');

      const email = 'a.very.long.address.of.a.candidate@example.com';
      await control(app, 'textbox', t('account.email')).fill(email);
      await button(app, t('account.sendCode')).click();
      await expect(text(app, t('account.codeInConsole', { email }))).toBeVisible();
      await refusedIn(t('account.code'), '১২', t('account.verify'));
      await check('code');

      await button(app, t('common.back')).click();
      await enterCode(app, server, email, language);
      await refusedIn(t('account.name'), email.slice(-20), t('common.save'));
      await control(app, 'textbox', t('account.name')).fill('রুমি আক্তার');
      await button(app, t('common.save')).click();
      await expect(button(app, t('account.signOut'))).toBeVisible();
      await check('profile');
    });
  });
}
