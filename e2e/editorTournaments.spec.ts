import {
  addCandidates,
  addTournament,
  answersWith,
  connect,
  seatEveryone,
  submit,
} from '../backend/src/testing/arena';
import { wholeQuestion } from '../backend/src/testing/editorRecords';
import { button, control, shoot, text } from './support/app';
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

test('a key is corrected, a question voided and an entry disqualified, each with a reason', async ({
  app,
  server,
  editor,
}) => {
  const tournament = await addTournament(server.db, Date.now() - 60_000);
  const { id, questionIds } = tournament;
  const [token] = await addCandidates(server.db, 1);
  await seatEveryone(server.db, tournament);
  const socket = await connect(server.url, token);
  await submit(socket, id, answersWith(questionIds, 5));
  socket.close();
  const scores = async () =>
    (await editor.call('GET', `/tournaments/${id}/leaderboard`)).body.rows.map(
      ({ score }: { score: number }) => score,
    );
  const sheet = app.getByRole('dialog');
  async function rule(action: string) {
    await button(sheet, action).click();
    await expect(text(sheet, 'Fill this in')).toBeVisible();
    await field(sheet, 'Reason (entrants read it)').fill('Checked against the textbook');
    await shoot(app, `editor-ruling-${action}`);
    await button(sheet, action).click();
    await expect(sheet).toHaveCount(0);
  }

  await openEditor(app, server, `tournaments/${id}`);
  await button(app, 'Correct the key').first().click();
  await control(sheet, 'radio', 'B. two').click();
  await rule('Correct the key');
  await expect.poll(scores).toEqual([3.75]);
  await button(app, 'Void').nth(1).click();
  await rule('Void');
  await expect.poll(scores).toEqual([2.75]);
  await control(app, 'tab', 'Entries').click();
  await shoot(app, 'editor-entries');
  await button(app, /^1\. Candidate/).click();
  await rule('Disqualify');
  await expect.poll(scores).toEqual([]);
});
