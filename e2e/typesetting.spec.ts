import { smallBank, starterBank } from '../backend/src/testing/smallBank';
import { accessProblems, button, shoot } from './support/app';
import { expect, test } from './support/fixtures';
import { option, startPractice } from './support/quiz';

const WIDE = Array.from({ length: 14 }, (_, n) => `a_{${n}}x^{${n}}`).join('+');

function bank() {
  const illustrated = starterBank().questions.find(({ figure }) => figure)!;
  const question = {
    ...illustrated,
    chapterId: 'phy1-02',
    en: undefined,
    text: String.raw`**কিঁ র্কী ক্ষূ স্কুল:** $A=\begin{bmatrix}1&2\\3&4\end{bmatrix}$ এবং $\frac{\text{সরণ}}{\text{সময়}}$ হলে $${WIDE}$ কত?`,
    options: [
      String.raw`\ce{2H2 + O2 -> 2H2O}`,
      String.raw`$\int_0^1 \sqrt{x}\,dx$`,
      'x²',
      `$${WIDE}$`,
    ],
  };
  return { ...smallBank(), questions: [question] };
}

test.use({ serverOptions: { bank }, viewport: { width: 320, height: 640 } });

test('at 320 wide formulas and figures are drawn, and a wide formula scrolls', async ({ app }) => {
  await startPractice(app);
  const body = app.getByTestId('question-body');
  await expect(body.locator('svg[role=img]')).toHaveCount(3);
  await expect(body).not.toContainText('\\');
  await expect(body.getByAltText('Figure for the question')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await shoot(app, 'typesetting');

  for (const place of [body, option(app, 3)]) {
    const wide = place.getByRole('img', { name: WIDE });
    const scroller = wide.locator('../..');
    const frame = (await scroller.boundingBox())!;
    expect(frame.x + frame.width).toBeLessThanOrEqual(320);
    await scroller.evaluate((element) => element.scrollBy(9999, 0));
    const drawing = (await wide.boundingBox())!;
    expect(drawing.x + drawing.width).toBeCloseTo(frame.x + frame.width, -1);
  }
  await shoot(app, 'typesetting-options');
  await option(app, 3).click();
  await expect(app.getByTestId('verdict')).toBeVisible();
  await button(app, 'Submit').click();
  await app.getByTestId('solved-question').waitFor();
  expect(await accessProblems(app)).toEqual([]);
});
