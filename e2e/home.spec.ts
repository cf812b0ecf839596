import { starterBank } from '../backend/src/testing/smallBank';
import { signIn } from './support/account';
import { accessProblems, button, control, shoot, text } from './support/app';
import { expect, test } from './support/fixtures';
import { practised } from './support/history';
import { starterChapters } from './support/quiz';

const CHAPTERS = ['phy1-02', 'chem1-02', 'bio1-01'];
test.use({ serverOptions: { bank: () => starterChapters(...CHAPTERS) } });

test('Progress agrees with the server’s weekly report, and a tap practises the weakest chapter', async ({
  app,
  server,
}) => {
  await expect(text(app, 'No practice this week yet')).toBeVisible();
  await shoot(app, 'home-empty');
  const user = await server.signUp({ language: 'en', targetTracks: ['medical'] });
  const { questions } = starterBank();
  const answers = (chapterId: string, right: number, count: number): Record<string, number> =>
    Object.fromEntries(
      questions
        .filter((question) => question.chapterId === chapterId)
        .slice(0, count)
        .map(({ id, correctIndex }, at) => [id, (correctIndex + Number(at >= right)) % 4]),
    );
  await practised(user, 0, { ...answers('phy1-02', 2, 8), ...answers('chem1-02', 7, 8) });
  await practised(user, 8, answers('bio1-01', 3, 6));
  await signIn(app, server, user);
  await expect(button(app, /Weakest chapter/)).toBeVisible();
  await shoot(app, 'home');
  expect(await accessProblems(app)).toEqual([]);

  await control(app, 'tab', 'Progress').click();
  await expect(app.getByTestId('subject-bars')).toContainText(/Physics2\/825%.*Biology3\/650%/);
  await expect(text(app, '16 today')).toBeVisible();
  await expect(control(app, 'group', 'Accuracy: 56%')).toBeVisible();
  expect((await user.call('GET', '/reports/weekly')).body).toMatchObject({
    ...{ answered: 16, accuracy: 9 / 16 },
    weakest: { chapterId: 'phy1-02' },
  });
  await shoot(app, 'progress');
  await text(app, '16 today').evaluate((line) => line.scrollIntoView());
  await shoot(app, 'progress-charts');
  expect(await accessProblems(app)).toEqual([]);
  await button(app, /^Vector.*Weakest chapter/).click();
  await button(app, 'Start').click();
  await expect(text(app, 'Question 1/')).toBeVisible();
});

test('Settings keeps the language, theme and targets, and names the sources', async ({ app }) => {
  await expect(button(app, /^Editor/)).toHaveCount(0);
  await button(app, 'Settings').click();
  await expect(text(app, 'represents no government body')).toBeVisible();
  await shoot(app, 'settings');
  expect(await accessProblems(app)).toEqual([]);
  await button(app, /^Official sources/).click();
  await expect(app.getByRole('link', { name: /admission.eis.du.ac.bd/ })).toBeVisible();
  await shoot(app, 'sources');
  await button(app, 'Back').click();
  await button(app, /^Credits/).click();
  await expect(
    text(app, 'model-written and model-checked, not reviewed by teachers'),
  ).toBeVisible();
  await shoot(app, 'credits');
  await button(app, 'Back').click();

  await button(app, /^Target exams/).click();
  await app.getByRole('checkbox', { name: 'Nursing' }).click();
  await button(app, 'Save').click();
  await expect(button(app, /Medical, Nursing/)).toBeVisible();
  await control(app, 'radio', 'Dark').click();
  await control(app, 'radio', 'বাংলা').click();
  await expect(control(app, 'heading', 'সেটিংস')).toBeVisible();
  await app.reload();
  await expect(control(app, 'radio', 'ডার্ক')).toBeChecked();
  await shoot(app, 'settings-bn');
});
