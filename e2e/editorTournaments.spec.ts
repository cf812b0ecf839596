import { wholeQuestion } from '../backend/src/testing/editorRecords';
import { button, shoot, text } from './support/app';
import { expect, field, openEditor, test } from './support/editor';

test.use({ timezoneId: 'America/New_York' });

test('a tournament is scheduled in Dhaka time from sealed questions, edited and cancelled', async ({
  app,
  server,
  editor,
}) => {
  for (let made = 0; made < 10; made++) {
    await editor.call('POST', '/editor/questions', wholeQuestion({ status: 'sealed' }));
  }
  const listed = async () => (await server.call('GET', '/tournaments')).body.tournaments;
  await openEditor(app, server, 'tournaments');
  await button(app, 'New tournament').click();
  await field(app, 'Title').fill('Friday test');
  const start = app.getByLabel('Start (Dhaka time)');
  await start.fill('2020-01-01T20:00');
  await button(app, 'Save').click();
  await expect(app.getByRole('alert')).toHaveText([
    'The start must be in the future',
    'Pick at least 10 questions',
  ]);

  const day = new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10);
  await start.fill(`${day}T20:30`);
  await field(app, 'Minutes').fill('১৫');
  await shoot(app, 'editor-tournament-form');
  await button(app, 'Pick questions').click();
  await button(app, 'Select all').click();
  await shoot(app, 'editor-picker');
  await button(app, 'Add 10').click();
  await button(app, 'Save').click();
  await button(app, /^Friday test/).click();
  expect(await listed()).toMatchObject([
    { startAt: `${day}T14:30:00.000Z`, durationMin: 15, usesPublished: false },
  ]);

  await button(app, 'Edit').last().click();
  await field(app, 'Title').fill('Saturday test');
  await button(app, 'Save').click();
  await expect(text(app, 'Saturday test')).toBeVisible();
  await shoot(app, 'editor-tournament');
  await button(app, 'Cancel').click();
  await button(app, 'Cancel it').click();
  await expect(text(app, 'Cancelled')).toBeVisible();
  expect(await listed()).toMatchObject([{ title: 'Saturday test', state: 'cancelled' }]);
});
