import { seededRandom } from '@medha/core/random';

import { smallBank, starterBank } from '../backend/src/testing/smallBank';
import { button, control, translatorFor } from './support/app';
import { expect, test } from './support/fixtures';
import { openQuestionId, option } from './support/quiz';

const DRAWN = 30;

function bank() {
  const random = seededRandom(Number(process.env.SEED ?? 1));
  const questions = random
    .sample(starterBank().questions, DRAWN)
    .map((question) => ({ ...question, chapterId: 'phy1-02' }));
  return { ...smallBank(), questions };
}

test.use({ serverOptions: { bank }, language: 'bn' });

test('30 questions drawn at random fit the width and show no raw LaTeX', async ({ app }) => {
  const t = translatorFor('bn');
  await control(app, 'tab', t('common.practice')).click();
  await button(app, /^physics/).click();
  await app.getByTestId('chapter-phy1-02').click();
  await app.getByRole('radio', { name: '৫০' }).click();
  await button(app, t('practice.start')).click();

  for (let seen = 1; seen <= DRAWN; seen++) {
    const id = await openQuestionId(app);
    await option(app, 0).click();
    await app.getByTestId('verdict').waitFor();
    const page = app.getByTestId(`question-${id}`);
    await expect(page).not.toContainText(/\\[a-z]|\$|\*\*/);
    expect(await page.evaluate((it) => it.scrollWidth - it.clientWidth), id).toBe(0);
    if (process.env.SHOTS) await app.screenshot({ path: `${process.env.SHOTS}/drawn-${id}.png` });
    if (seen === DRAWN) return;
    await app.keyboard.press('ArrowRight');
    await expect(page).toHaveCount(0);
  }
});
