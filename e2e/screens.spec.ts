import { accessProblems, button, control, shoot, text, translatorFor } from './support/app';
import { expect, test } from './support/fixtures';
import { answer, keysOf, starterChapters } from './support/quiz';

const bank = () => starterChapters('phy1-02', 'phy1-03', 'phy1-04');
test.use({ serverOptions: { bank } });

for (const language of ['bn', 'en'] as const) {
  test(`every practice screen is accessible and fits the width, in ${language}`, async ({
    page,
    server,
  }) => {
    const t = translatorFor(language);
    const keyOf = keysOf(bank());
    const inspect = async (name: string) => {
      await shoot(page, `${name}-${language}`);
      expect.soft(await accessProblems(page), name).toEqual([]);
      expect(await page.evaluate(() => document.body.scrollWidth - innerWidth)).toBe(0);
    };
    const dialog = page.getByRole('dialog');

    await page.goto(`${server.url}/app/`);
    await button(page, 'English').waitFor();
    if (language === 'en') await button(page, 'English').click();
    await inspect('01-disclaimer');
    await button(page, t('onboarding.understood')).click();
    await inspect('02-welcome');
    await button(page, t('onboarding.guest')).click();
    await page.getByRole('checkbox', { name: t('track.medical') }).click();
    await inspect('03-targets');
    await button(page, t('common.continue')).click();

    await control(page, 'tab', t('common.practice')).click();
    const physics = button(page, /^(Physics|পদার্থবিজ্ঞান)/);
    await physics.waitFor();
    await inspect('04-practice');
    await page.getByRole('button', { name: t('bookmarks.title') }).click();
    await text(page, t('bookmarks.empty')).waitFor();
    await inspect('05-no-bookmarks');
    await page.goBack();
    await physics.click();
    await page.getByTestId('chapter-phy1-03').click();
    await inspect('06-setup');
    await button(page, t('practice.start')).click();

    await control(page, 'checkbox', t('question.star')).click();
    await control(page, 'checkbox', t('quiz.flag')).click();
    await inspect('07-question');
    await answer(page, 'w', keyOf);
    await inspect('08-verdict');
    await button(page, t('quiz.next')).click();
    await answer(page, 'rrw-rrrw-', keyOf);
    await button(page, t('quiz.grid')).click();
    await inspect('09-grid');
    await button(dialog, t('quiz.submit')).click();
    await inspect('10-confirm');
    await button(dialog, t('quiz.submit')).click();

    await page.getByTestId('score').waitFor();
    await inspect('11-result');
    await page
      .getByTestId('solved-question')
      .first()
      .evaluate((card) => card.scrollIntoView());
    await inspect('12-review');
    await page.getByRole('button', { name: t('result.toMistakesHelp') }).click();
    await expect(page.getByTestId('given-answer')).toHaveCount(3);
    await inspect('13-mistakes');
    await page.goBack();
    await button(page, t('common.back')).click();
    await text(page, '%').waitFor();
    await inspect('14-chapters');
    await page.goto(`${server.url}/app/bookmarks`);
    await page.getByTestId('question-body').waitFor();
    await inspect('15-bookmarks');
  });
}
