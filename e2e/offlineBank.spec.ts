import type { Page } from '@playwright/test';

import { editQuestion } from '../backend/src/testing/records';
import { starterBank } from '../backend/src/testing/smallBank';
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

const visit = (page: Page, route: string) => page.goto(new URL(`/app/${route}`, page.url()).href);

/** One chapter, since a new server typesets each pack when it is first asked for. */
function dynamicsBank() {
  const bank = starterBank();
  return { ...bank, questions: bank.questions.filter(({ chapterId }) => chapterId === 'phy1-03') };
}

test.describe('with starter content', () => {
  test.use({ serverOptions: { bank: dynamicsBank } });
  for (const language of ['bn', 'en'] as const) {
    test.describe(language, () => {
      test.use({ language });
      test('a downloaded subject has its tips and search with no server', async ({
        app,
        server,
      }) => {
        const t = translatorFor(language);
        const check = async (name: string) => {
          expect(await accessProblems(app)).toEqual([]);
          await shoot(app, `${name}-${language}`);
        };
        await offlineReady(app);
        await visit(app, 'downloads');
        const physics = app.getByTestId('shelf-physics');
        await physics.getByRole('button').last().click();
        await expect(text(physics, t('downloads.downloaded'))).toBeVisible({ timeout: 30_000 });
        await check('downloads');

        await server.pause();
        await visit(app, 'tips/physics');
        await expect(app.getByTestId('tip').first()).toBeVisible();
        await check('tips');
        await visit(app, 'search');
        await app.getByRole('searchbox').fill(language === 'bn' ? 'ত্বরণ' : 'ACCELERATION');
        await expect(app.getByTestId('hit').first()).toBeVisible();
        await check('search');
        await app.getByTestId('hit').first().click();
        await expect(app).toHaveURL(/\/question\//);
        await server.resume();
      });
    });
  }
});

test('a download can be cancelled, cut off, resumed and deleted', async ({ app }) => {
  await visit(app, 'downloads');
  const biology = app.getByTestId('shelf-biology');
  await app.context().route('**/packs/*', () => undefined);
  await button(app, /^Download · \d+ KB$/).click();
  await expect(control(app, 'progressbar', 'Downloading')).toBeVisible();
  await shoot(app, 'progress');
  await button(app, 'Cancel').click();
  await app.context().unrouteAll();

  await app
    .context()
    .route('**/packs/*', (route) =>
      route.fulfill({ contentType: 'application/json', body: '{"questions":[{"id":' }),
    );
  await button(app, 'Download biology').click();
  await expect(app.getByRole('alert')).toContainText('there is no connection');
  await shoot(app, 'cut');
  await app.context().unrouteAll();
  await button(app, 'Try again').click();
  await expect(text(biology, 'Downloaded')).toBeVisible();

  await text(app, 'On this device').click();
  await expect(text(app, /KB used/)).toBeVisible();
  await expect(app.getByTestId('shelf-physics')).toBeHidden();
  await biology.getByRole('button').first().click();
  await shoot(app, 'saved');
  await button(app, 'Delete biology').click();
  await button(app, 'Delete').click();
  await expect(text(app, 'No questions are downloaded')).toBeVisible();
});

test('a correction reaches a guest, and a cut update keeps the old pack', async ({
  app,
  server,
}) => {
  await visit(app, 'downloads');
  await button(app, 'Download biology').click();
  await expect(text(app.getByTestId('shelf-biology'), 'Downloaded')).toBeVisible();
  await editQuestion(server.db, 'bio1-01-q0', { correctIndex: 1, explanation: 'Corrected' });

  await app.context().route('**/packs/*', (route) => route.abort('connectionreset'));
  await visit(app, 'downloads');
  await button(app, /^Update/).click();
  await expect(app.getByRole('alert')).toContainText('What you already had is safe');
  await visit(app, 'question/bio1-01-q0');
  await expect(text(app, '0 + 1 = 1')).toBeVisible();

  await app.context().unrouteAll();
  await app.reload();
  await expect(text(app, 'Corrected')).toBeVisible();
});
