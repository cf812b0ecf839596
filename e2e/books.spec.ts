import { readStarterBooks } from '@medha/content/books';
import type { Locator, Page } from '@playwright/test';

import { loadStarterBooks } from '../backend/src/books/starter';
import { paths } from '../backend/src/paths';
import { signIn } from './support/account';
import { accessProblems, button, control, offlineReady, shoot, text } from './support/app';
import { expect, test } from './support/fixtures';

const starters = readStarterBooks(paths.content);
const physics = (page: Page): Locator => page.getByTestId('book-physics-formulas');
const storedFiles = (page: Page): Promise<string[]> =>
  page.evaluate(async () =>
    (await (await caches.open('medha-books')).keys()).map(({ url }) => url),
  );

/** The share of a drawn page's pixels that are dark. */
const inkOn = (page: Page, number: number): Promise<number> =>
  control(page, 'img', `Page ${number}`).evaluate((canvas: HTMLCanvasElement) => {
    const { data } = canvas.getContext('2d')!.getImageData(0, 0, canvas.width, canvas.height);
    return data.filter((value, at) => at % 4 === 0 && value < 128).length / (data.length / 4);
  });

test('check 11: a downloaded book opens offline, at the page where reading stopped', async ({
  app,
  context,
  server,
}) => {
  await loadStarterBooks(server.db, starters);
  await button(app, /^Guide books/).click();
  await button(physics(app), 'Download').click();
  await expect(button(physics(app), 'Read')).toBeVisible();
  await shoot(app, 'books');
  expect(await accessProblems(app)).toEqual([]);
  await offlineReady(app);
  await context.setOffline(true);
  await server.pause();

  await app.reload();
  await button(physics(app), 'Read').click();
  expect(await inkOn(app, 1)).toBeGreaterThan(0.01);
  await shoot(app, 'reader');
  await button(app, 'Next page').click();
  const ink = await inkOn(app, 2);
  expect(ink).toBeGreaterThan(0.005);
  expect(ink).toBeLessThan(0.2);
  await button(app, 'Back').click();
  await expect(button(physics(app), 'Continue on page 2')).toBeVisible();
  await app.reload();
  await button(physics(app), 'Continue on page 2').click();
  await expect(control(app, 'img', 'Page 2')).toBeVisible();
  await server.resume();
});

test('a full disk stops a download with a message, and leaves no file', async ({
  app,
  context,
  server,
}) => {
  await loadStarterBooks(server.db, starters);
  await button(app, /^Guide books/).click();
  await offlineReady(app);
  const devtools = await context.newCDPSession(app);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: 1 });
  await button(physics(app), 'Download').click();
  await expect(text(app, 'This device is out of space')).toBeVisible();
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: server.url });
  expect(await storedFiles(app)).toEqual([]);

  await button(physics(app), 'Download').click();
  await expect(button(physics(app), 'Read')).toBeVisible();
});

test('an editor uploads a book and then a new version, which replaces the downloaded one', async ({
  app,
  server,
}) => {
  await signIn(
    app,
    server,
    await server.signUp({ isEditor: true, language: 'en', targetTracks: ['medical'] }),
  );
  const upload = async (label: string, buffer: Buffer): Promise<void> => {
    const [chooser] = await Promise.all([
      app.waitForEvent('filechooser'),
      button(app, label).click(),
    ]);
    await chooser.setFiles({ name: 'book.pdf', mimeType: 'application/pdf', buffer });
    await expect(text(app, 'book.pdf')).toBeVisible();
    await button(app, 'Save').click();
  };
  await button(app, /^Editor/).click();
  await button(app, /^Guide books/).click();
  await button(app, 'New book').click();
  await control(app, 'textbox', 'Title').fill('Our notes');
  await button(app, 'Save').click();
  await expect(app.getByRole('alert').filter({ hasText: 'Choose a PDF' })).toBeVisible();
  await shoot(app, 'book-form');
  await upload('Choose a PDF', starters[0]!.file);
  await expect(button(app, /^Our notes.*Version 1/)).toBeVisible();
  await app.goto(`${server.url}/app/books`);
  await button(app, 'Download').click();
  await expect(button(app, 'Read')).toBeVisible();

  await app.goto(`${server.url}/app/editor/books`);
  await button(app, /^Our notes/).click();
  await upload('Upload a new version', starters[1]!.file);
  await expect(button(app, /^Our notes.*Version 2/)).toBeVisible();
  await app.goto(`${server.url}/app/books`);
  await button(app, 'Get the new version').click();
  await expect.poll(() => storedFiles(app)).toEqual([expect.stringMatching(/versions\/2$/)]);

  await button(app, 'Delete Our notes').click();
  await button(app.getByRole('alertdialog').or(app.getByRole('dialog')), 'Delete').click();
  await expect(button(app, 'Download')).toBeVisible();
  expect(await storedFiles(app)).toEqual([]);
});
