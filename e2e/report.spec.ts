import { signIn } from './support/account';
import { button, control, firstLaunch, offlineReady, shoot, text } from './support/app';
import { field, openEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import { openQuestionId, startPractice } from './support/quiz';

test("a guest's report waits offline, and reaches the editors' list", async ({
  app,
  server,
  context,
  browser,
}) => {
  const editor = await server.signUp({ isEditor: true, language: 'en' });
  const reported = async () => (await editor.call('GET', '/editor/reports')).body.questions;
  await startPractice(app);
  const id = await openQuestionId(app);
  await offlineReady(app);
  await context.setOffline(true);
  await button(app, 'Report a problem').click();
  await control(app, 'radio', 'The answer is wrong').click();
  await field(app, 'Details').fill('উত্তর খ হবে');
  await shoot(app, 'report-sheet');
  await button(app, 'Send').click();
  await expect(text(app, /It goes to the editors/)).toBeVisible();
  expect(await reported()).toEqual([]);
  await context.setOffline(false);
  await expect.poll(reported).toMatchObject([{ id, notes: ['উত্তর খ হবে'] }]);

  const desk = await browser.newPage();
  await firstLaunch(desk, server.url);
  await signIn(desk, server, editor);
  await openEditor(desk, server, 'reports');
  await expect(desk.getByTestId('report')).toContainText('উত্তর খ হবে');
  await shoot(desk, 'editor-reports');
  await button(desk, 'Resolve').click();
  await expect(desk.getByTestId('report')).toHaveCount(0);
  await desk.close();
  expect(await reported()).toEqual([]);
});
