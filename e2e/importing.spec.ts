import { signIn } from './support/account';
import { accessProblems, button, control, shoot, text, translatorFor } from './support/app';
import { expect, test } from './support/fixtures';
import { pasteAndPublish } from './support/importing';

test('an editor pastes a paper, publishes it, and undoes it', async ({ app, server }) => {
  const pastPapers = async () =>
    (await server.call('GET', '/catalog')).body.papers.filter(
      ({ kind }: { kind: string }) => kind === 'past',
    );
  await signIn(app, server, await server.signUp({ isEditor: true, language: 'en' }));
  await pasteAndPublish(app, server.url, 'phy1-03');
  expect(await accessProblems(app)).toEqual([]);

  const [paper] = await pastPapers();
  expect(paper).toMatchObject({ institution: 'DU', unit: 'A', year: 2019, questionCount: 3 });
  const { body: pack } = await server.call('GET', `/packs/${paper.packId}`);
  expect(pack).toMatchObject({ slots: [{ number: 1 }, { number: 2 }, { number: 4 }] });

  await button(app, 'Undo the import').click();
  await button(app, 'Undo the import').last().click();
  await expect(text(app, 'Undone')).toBeVisible();
  expect(await pastPapers()).toEqual([]);
});

test.describe('in Bangla', () => {
  test.use({ language: 'bn' });

  test('a file with ambiguous keys waits for a choice, and its drafts export', async ({
    app,
    server,
  }) => {
    const t = translatorFor('bn');
    await signIn(app, server, await server.signUp({ isEditor: true }), 'bn');
    await app.goto(`${server.url}/app/editor/import`);
    const chooser = app.waitForEvent('filechooser');
    await button(app, t('importing.pick')).click();
    const buffer = Buffer.from(
      'প্রশ্ন,ক,খ,গ,ঘ,উত্তর\n\\sqrt{2} \\times \\sqrt{8} = কত?,চার,দুই,আট,ষোলো,1',
    );
    await (await chooser).setFiles({ name: 'quiz.csv', mimeType: 'text/csv', buffer });

    await expect(button(app, t('importing.save'))).toBeDisabled({ timeout: 60_000 });
    await control(app, 'radio', t('importing.number-from-1')).click();
    await shoot(app, 'import-ambiguous');
    await expect(control(app, 'img', t('question.rightAnswer'))).toHaveCount(1);
    await text(app, 'ষোলো').scrollIntoViewIfNeeded();
    await expect(text(app, 'ব্যাখ্যা নেই')).toBeVisible();
    await shoot(app, 'import-row');
    await control(app, 'radio', t('importing.one')).click();
    await button(app, t('importing.save')).click();
    await button(app, new RegExp(`^${t('editor.exam')}:`)).click();
    await control(app, 'radio', 'এমবিবিএস').click();
    await control(app, 'textbox', t('editorField.year')).fill('২০১৫');
    await shoot(app, 'import-paper');
    await button(app, t('common.done')).click();
    await button(app, t('importing.save')).click();
    await expect(text(app, t('importing.complete', { count: 1 }))).toBeVisible();
    await expect(text(app, 'এমবিবিএস ২০১৫-১৬')).toBeVisible();

    await button(app, t('common.back')).click();
    const download = app.waitForEvent('download');
    await button(app, t('importing.drafts')).click();
    expect((await download).suggestedFilename()).toBe('medha-drafts.xlsx');
  });
});
