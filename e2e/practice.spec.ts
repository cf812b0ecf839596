import { button, control, text } from './support/app';
import { expect, test } from './support/fixtures';
import {
  answer,
  keysOf,
  openQuestionId,
  option,
  smallBankKey,
  starterChapters,
  startPractice,
  submit,
} from './support/quiz';

test.describe('on the starter bank', () => {
  const bank = () => starterChapters('phy1-02');
  test.use({ serverOptions: { bank } });

  test('check 1: a guest with three of ten wrong sees 7/10 and three mistakes', async ({ app }) => {
    await startPractice(app);
    await answer(app, 'rwrrwrrrwr', keysOf(bank()));
    await button(app, 'Submit').click();
    await expect(app.getByTestId('score')).toHaveText('7/10');
    await expect(control(app, 'group', 'Accuracy: 70%')).toBeVisible();

    await control(app, 'tab', 'Wrong 3').click();
    await expect(app.getByTestId('solved-question')).toHaveCount(3);
    await button(app, /^3 wrong answers/).click();
    await expect(app.getByTestId('mistake')).toHaveCount(3);
  });

  test('a question can be read in the other language, with its letters', async ({ app }) => {
    await startPractice(app);
    await expect(app.getByRole('radio').first()).toHaveAccessibleName(/^A, /);
    await button(app, 'Show the question in Bangla').click();
    await expect(app.getByTestId('question-body')).toContainText(/[ক-হ]/);
    await expect(app.getByRole('radio').first()).toHaveAccessibleName(/^ক, /);
  });
});

test('check 2: as a guest, a star adds a bookmark and a second tap removes it', async ({ app }) => {
  await startPractice(app);
  const asked = await app.getByTestId('question-body').innerText();
  await control(app, 'checkbox', 'Bookmark').click();
  await button(app, 'Leave').click();
  await button(app, 'Continue later').click();
  await button(app, 'Back').click();
  await button(app, /^Bookmarks/).click();
  await expect(app.getByTestId('bookmark')).toContainText(asked);

  await app.getByTestId('bookmark').getByRole('button').click();
  await expect(text(app, 'Explanation')).toBeVisible();
  await button(app, 'Back').click();
  await control(app, 'checkbox', 'Bookmark').click();
  await expect(text(app, 'No bookmarks yet')).toBeVisible();
  await button(app, 'Undo').click();
  await expect(app.getByTestId('bookmark')).toHaveCount(1);
});

test('a test hides verdicts, and takes keys, swipes, flags and cleared answers', async ({
  app,
}) => {
  await startPractice(app, 'Test');
  await app.keyboard.press('3');
  await expect(app.getByRole('radio').nth(2)).toBeChecked();
  await expect(app.getByTestId('verdict')).toHaveCount(0);
  await button(app, 'Clear answer').click();
  await expect(app.getByRole('radio', { checked: true })).toHaveCount(0);
  await control(app, 'checkbox', 'Flag for review').click();

  const touch = await app.context().newCDPSession(app);
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 300, y: 560 }],
  });
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchMove',
    touchPoints: [{ x: 120, y: 565 }],
  });
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(text(app, 'Question 2/10')).toBeVisible();
  await answer(app, 'r');
  await app.keyboard.press('ArrowLeft');
  await expect(text(app, 'Question 1/10')).toBeVisible();

  await button(app, 'All questions').click();
  await expect(button(app, 'Question 1, Unanswered, Flagged')).toBeVisible();
  await expect(button(app, 'Question 2, Answered')).toBeVisible();
  await button(app, 'Question 10, Unanswered').click();
  await button(app, 'Submit').click();
  await expect(text(app, '9 questions are unanswered. 1 is flagged.')).toBeVisible();
});

test('several chapters make one quiz, and a short one says so', async ({ app }) => {
  await control(app, 'tab', 'Practice').click();
  await button(app, /^physics/).click();
  await control(app, 'checkbox', 'Several chapters').click();
  await button(app, 'Select all').click();
  await button(app, 'Practise 2 chapters').click();
  await control(app, 'radio', '50').click();
  await button(app, 'Start').click();
  await expect(text(app, 'Question 1/24')).toBeVisible();
  await expect(text(app, 'You asked for 50. There are 24 questions here')).toBeVisible();

  await answer(app, 'rw');
  await submit(app);
  await expect(app.getByTestId('score')).toHaveText('1/24');
});

test('a chapter that is not downloaded says so when the server is away', async ({
  app,
  server,
}) => {
  await control(app, 'tab', 'Practice').click();
  await button(app, /^physics/).click();
  await app.getByTestId('chapter-phy1-02').click();
  await server.pause();
  await button(app, 'Start').click();
  await expect(text(app, 'Download this chapter to practise offline')).toBeVisible();
  await server.resume();
  await button(app, 'Start').click();
  await expect(text(app, 'Question 1/10')).toBeVisible();
});

test('mistakes show the answer given, are filtered, and are mastered after two revisions', async ({
  app,
}) => {
  await startPractice(app);
  const id = await openQuestionId(app);
  const given = (await option(app, (smallBankKey(id) + 1) % 4).innerText()).split('\n')[1];
  await answer(app, 'w');
  await submit(app);
  await expect(app.getByTestId('score')).toHaveText('0/10');

  await button(app, 'Retry the wrong ones').click();
  await answer(app, 'r');
  await button(app, 'Submit').click();
  await button(app, 'Done').click();
  await expect(app.getByTestId('chapter-phy1-02')).toContainText('11 new');
  await button(app, 'Back').click();
  await button(app, /^Mistake Bank/).click();
  await expect(app.getByTestId('given-answer')).toHaveText(`Your answer${given}`);

  await button(app, 'Times wrong').click();
  await control(app, 'radio', 'Wrong 2+ times').click();
  await button(app, 'Clear filters').click();
  await button(app, 'Mastered').click();
  await expect(text(app, 'Your Mistake Bank is empty')).toBeVisible();
  await button(app, 'Undo').click();

  await button(app, 'Revise all (1)').click();
  await answer(app, 'r');
  await expect(text(app, 'Right twice in a row')).toBeVisible();
  await button(app, 'Mastered').click();
  await button(app, 'Submit').click();
  await button(app, 'Done').click();
  await expect(text(app, 'Your Mistake Bank is empty')).toBeVisible();
});
