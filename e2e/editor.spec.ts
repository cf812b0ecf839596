import type { Page } from '@playwright/test';

import { pastPaper, wholeQuestion } from '../backend/src/testing/editorRecords';
import { accessProblems, button, control, shoot, text } from './support/app';
import { expect, field, openEditor, test } from './support/editor';

// The queue takes the cursor only where there is a real keyboard.
test.use({ hasTouch: false, isMobile: false });

async function choose(page: Page, select: RegExp, option: RegExp) {
  await button(page, select).click();
  await control(page.getByRole('dialog'), 'radio', option).click();
}

test('check 12: a question without an explanation is blocked with a field error', async ({
  app,
  server,
  editor,
}) => {
  await openEditor(app, server);
  await button(app, 'New question').click();
  await field(app, 'Question').fill('$\\frac{x}{2} = 1$ হলে x কত?');
  await expect(app.getByTestId('typeset').locator('svg')).toBeVisible();
  for (const [at, letter] of [...'ABCD'].entries())
    await field(app, `Option ${letter}`).fill(`${at + 1}`);
  await control(app, 'radio', 'B').click();
  await choose(app, /^Chapter:/, /phy1-02/);
  await button(app, 'Save').click();

  await expect(field(app, 'Explanation')).toHaveAttribute('aria-invalid', 'true');
  await expect(field(app, 'Explanation')).toBeFocused();
  await expect(app.getByRole('alert')).toHaveText('Fill this in');
  await shoot(app, 'editor-check-12');
  expect(await accessProblems(app)).toEqual([]);
  const stored = async () => (await editor.call('GET', '/editor/questions?search=frac')).body;
  expect((await stored()).total).toBe(0);

  await field(app, 'Explanation').fill('$\\frac{2$');
  await button(app, 'Save').click();
  await expect(app.getByRole('alert')).toContainText('A formula does not parse');

  await field(app, 'Explanation').fill('দুই দিকে ২ গুণ করুন');
  const chooser = app.waitForEvent('filechooser');
  await button(app, 'Add a figure').click();
  await (await chooser).setFiles(`${import.meta.dirname}/../frontend/public/icon-192.png`);
  await expect(button(app, 'Replace the figure')).toBeVisible();
  await app.waitForTimeout(1000);
  await app.reload();
  await expect(field(app, 'Explanation')).toHaveValue('দুই দিকে ২ গুণ করুন');

  await button(app, 'Save').click();
  await expect(field(app, 'Question')).toHaveValue('');
  const [{ id }] = (await stored()).questions;
  expect((await editor.call('GET', `/editor/questions/${id}`)).body).toMatchObject({
    ...{ status: 'published', correctIndex: 1, chapterId: 'phy1-02' },
    figureId: expect.any(String),
  });
});

test("another editor's save is merged in, and never silently overwritten", async ({
  app,
  server,
  editor,
}) => {
  const path = '/editor/questions/phy1-02-q0';
  await openEditor(app, server, 'questions/phy1-02-q0');
  await field(app, 'Explanation').fill('mine');
  const before = (await editor.call('GET', path)).body;
  await editor.call('PUT', path, { ...before, explanation: 'theirs', text: 'their wording' });

  await button(app, 'Save').click();
  await expect(text(app, /Another editor also changed: Explanation\./)).toBeVisible();
  await expect(field(app, 'Question')).toHaveValue('their wording');
  await shoot(app, 'editor-conflict');
  await control(app, 'radio', 'Theirs').click();
  await expect(field(app, 'Explanation')).toHaveValue('theirs');
  await control(app, 'radio', 'Mine').click();
  expect((await editor.call('GET', path)).body.explanation).toBe('theirs');

  await button(app, 'Save').click();
  await expect(text(app, 'Saved')).toBeVisible();
  expect((await editor.call('GET', path)).body).toMatchObject({
    explanation: 'mine',
    text: 'their wording',
  });
});

test('a paper of 100 questions without explanations is completed by keyboard, and published', async ({
  app,
  server,
  editor,
}) => {
  test.slow();
  await openEditor(app, server, 'papers/new');
  await choose(app, /^Exam:/, /^DU A$/);
  await field(app, 'Institution').fill('Sample University');
  await field(app, 'Year').fill('১৯৮৯');
  await button(app, 'Save').click();
  await expect(app.getByRole('alert')).toHaveText('Give a year from 1990 to this year');
  await field(app, 'Year').fill('২০১৯');
  await field(app, 'Negative mark').fill('০.২');
  await button(app, 'Save').click();
  await expect(text(app, 'Sample University A 2019-20')).toBeVisible();

  const paperId = new URL(app.url()).pathname.split('/').at(-1);
  for (let made = 0; made < 100; made++) {
    const lacking = made < 2 ? { chapterId: null, correctIndex: null } : {};
    await editor.call(
      'POST',
      '/editor/questions',
      wholeQuestion({ paperId, status: 'draft', explanation: '', ...lacking }),
    );
  }
  await app.reload();
  await button(app, 'Complete the drafts').click();

  const { keyboard } = app;
  const reach = async (number: number) => {
    await expect(control(app, 'heading', `Question ${number}`)).toBeVisible();
    await expect(field(app, 'Explanation')).toBeFocused();
  };
  for (let number = 1; number <= 100; number++) {
    await reach(number);
    if (number === 1) {
      await keyboard.press('Alt+c');
      await expect(app.getByRole('searchbox')).toBeFocused();
      await keyboard.type('bio');
      await keyboard.press('Enter');
      await reach(number);
    }
    if (number === 2) await keyboard.press('Alt+s');
    if (number <= 2) await keyboard.press('Alt+3');
    await keyboard.insertText(`ব্যাখ্যা ${number}`);
    await keyboard.press(number === 50 ? 'Alt+ArrowDown' : 'Control+Enter');
  }
  await button(app, 'Go back to them').click();
  await reach(50);
  await expect(field(app, 'Explanation')).toHaveValue('ব্যাখ্যা 50');
  await keyboard.press('Control+Enter');
  await expect(text(app, 'No drafts are left')).toBeVisible();

  await button(app, 'Go to the paper').click();
  await app.getByTestId('slot').nth(2).click();
  await control(app, 'radio', 'Cancelled').click();
  await button(app, 'Done').click();
  await control(app, 'switch', /^Published/).click();
  await button(app, 'Save').click();
  const pack = () => server.call('GET', `/packs/paper-${paperId}`);
  await expect.poll(async () => (await pack()).status).toBe(200);
  const { questions, slots } = (await pack()).body;
  expect(questions.map(({ explanation }: { explanation: string }) => explanation)).toEqual(
    Array.from({ length: 100 }, (_, at) => `ব্যাখ্যা ${at + 1}`),
  );
  expect(questions[1]).toMatchObject({ chapterId: 'bio1-01', correctIndex: 2 });
  expect(slots[2].state).toBe('cancelled');
});

test('the list sets the chapter of many at once', async ({ app, server, editor }) => {
  const paperId = (await editor.call('POST', '/editor/papers', pastPaper())).body.id;
  for (const name of ['alpha', 'beta', 'gamma']) {
    await editor.call('POST', '/editor/questions', {
      status: 'draft',
      text: `${name} ray`,
      paperId,
    });
  }
  await openEditor(app, server, 'questions');
  await app.getByRole('searchbox').fill('ray');
  await expect(app.getByTestId('listed-question')).toHaveCount(3);
  await button(app, 'Select all').click();
  await expect(text(app, '3 selected')).toBeVisible();
  await control(app, 'checkbox', 'beta ray').click();
  await choose(app, /^Set chapter$/, /phy1-03/);
  await expect(text(app, '2 questions changed')).toBeVisible();
  const { body } = await editor.call('GET', '/editor/questions?chapterId=none');
  expect(body.questions).toMatchObject([{ text: 'beta ray' }]);
});

test('a subject, its chapter and a tip reach the catalog', async ({ app, server, editor: _ }) => {
  async function save(fields: Record<string, string>) {
    for (const [label, value] of Object.entries(fields)) await field(app, label).fill(value);
    await button(app, 'Save').click();
  }
  await openEditor(app, server);
  await button(app, 'Subjects and chapters').click();
  await button(app, 'New subject').click();
  await save({ 'Name in Bangla': 'অর্থনীতি', 'Name in English': 'Economics', Code: 'economics' });
  await control(app, 'tab', 'Economics').click();
  await button(app, 'New chapter').click();
  await save({ 'Name in Bangla': 'বাজার', 'Name in English': 'Markets' });
  await expect(button(app, /Markets/)).toBeVisible();
  await button(app, 'Back').click();
  await button(app, 'Tips').click();
  await control(app, 'tab', 'Economics').click();
  await button(app, 'New tip').click();
  await save({ Title: 'চাহিদা', Tip: '$Q = a - bP$' });
  await expect(button(app, 'চাহিদা')).toBeVisible();
  const { subjects, chapters } = (await server.call('GET', '/catalog')).body;
  expect(subjects.at(-1)).toMatchObject({ id: 'economics', tipCount: 1 });
  expect(chapters.at(-1)).toMatchObject({ subjectId: 'economics', name: 'বাজার' });
});
