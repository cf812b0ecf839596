import { button, control, offlineReady, text } from './support/app';
import { expect, test } from './support/fixtures';
import { answer, startPractice, submit } from './support/quiz';

test('the disclaimer comes first, from any address, and only once', async ({ page, server }) => {
  await page.goto(`${server.url}/app/mistakes`);
  await button(page, 'English').click();
  await expect(text(page, 'represents no government body or university')).toBeVisible();
  await button(page, 'I understand').click();
  await button(page, 'Continue as guest').click();
  await expect(button(page, 'Continue')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Engineering' }).press('Space');
  await button(page, 'Continue').click();
  await control(page, 'tab', 'Practice').click();
  await button(page, /^physics/).waitFor();

  await page.reload();
  await expect(button(page, /^physics/)).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
});

test('with no network the app starts, and a downloaded chapter is practised', async ({
  app,
  context,
  server,
}) => {
  await startPractice(app);
  await submit(app);
  await app.getByTestId('score').waitFor();
  await offlineReady(app);
  await app.close();
  await server.pause();

  const page = await context.newPage();
  await page.goto(`${server.url}/app/`);
  await startPractice(page);
  await answer(page, 'rr');
  await submit(page);
  await expect(page.getByTestId('score')).toHaveText('2/10');
  const fonts = await page.evaluate(() => [...document.fonts].map((font) => font.status));
  expect(fonts).toEqual(['loaded', 'loaded', 'loaded']);
  await server.resume();
});

test('a second tab explains itself, and takes over when the first closes', async ({
  app,
  context,
  server,
}) => {
  const second = await context.newPage();
  await second.goto(`${server.url}/app/`);
  await expect(text(second, 'Medha is open in another tab')).toBeVisible();
  await app.close();
  await expect(control(second, 'tab', 'Home')).toBeVisible();
});

test('a plain-HTTP address explains that storage is withheld', async ({ page, server }) => {
  // The browser trusts loopback, so the test server is shown to it under another name.
  const origin = 'http://medha.test';
  await page.route(`${origin}/**`, async (route) => {
    const url = route.request().url().replace(origin, server.url);
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  await page.goto(`${origin}/app/`);
  await expect(text(page, 'This browser is withholding storage')).toBeVisible();
});

test('a wide screen shows a centred column', async ({ app }) => {
  await app.setViewportSize({ width: 1440, height: 900 });
  expect(await app.getByRole('tablist').last().boundingBox()).toMatchObject({ x: 400, width: 640 });
});
