import type { Page } from '@playwright/test';

import { savePaper, type PaperInput } from '../backend/src/bank/papers';
import type { TestServer } from '../backend/src/testing/testServer';
import { signIn } from './support/account';
import {
  accessProblems,
  button,
  control,
  firstLaunch,
  offlineReady,
  shoot,
  text,
  translatorFor,
} from './support/app';
import { expect, test } from './support/fixtures';
import { pasteAndPublish } from './support/importing';
import { answer, openQuestionId, option, starterChapters, submit } from './support/quiz';

const scored = (ids: string[]): PaperInput['slots'] =>
  ids.map((questionId, at) => ({ number: at + 1, questionId, state: 'scored' }));

const firstOf = (chapterId: string, count: number) =>
  Array.from({ length: count }, (_, n) => `${chapterId}-q${n}`);

const publish = (
  server: TestServer,
  paper: Partial<PaperInput> & Pick<PaperInput, 'id' | 'slots'>,
) =>
  server.db.transaction((tx) =>
    savePaper(tx, {
      ...{ kind: 'past', track: 'medical', institution: 'Test College', unit: null, year: 2019 },
      ...{ durationMin: 30, markPerQ: 1, negativeMark: 0.25, followsExam: true, published: true },
      ...paper,
    }),
  );

async function openExam(page: Page, name: RegExp) {
  await control(page, 'tab', 'Bank').click();
  await button(page, name).click();
}

test('check 3: 20 right, 8 wrong and 2 skipped in a timed paper score 18', async ({
  page,
  server,
}) => {
  const ids = ['phy1-02', 'phy1-03', 'bio1-01'].flatMap((chapterId) => firstOf(chapterId, 10));
  await publish(server, { id: 'thirty', slots: scored(ids) });
  await firstLaunch(page, server.url);
  await openExam(page, /^Test College/);
  await button(page, /^2019-20/).click();
  await button(page, 'Sit timed · 30 min').click();
  await answer(page, `${'r'.repeat(20)}${'w'.repeat(8)}--`);
  await submit(page);

  await expect(page.getByTestId('score')).toHaveText('18/30');
  await expect(
    text(page, '8 wrong answers took 2 off your score. Left blank, you would have 20.'),
  ).toBeVisible();
  await expect(page.getByTestId('subject-physics')).toContainText('20/20');
  await expect(page.getByTestId('subject-biology')).toContainText('0 right · 8 wrong · 2 skipped');
  await page.getByTestId('subject-biology').scrollIntoViewIfNeeded();
  await shoot(page, 'paper-result');
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(page.getByTestId('paper-thirty')).toContainText('Best 18');
});

test('a pasted paper is downloaded by a guest, then sat and read with the server stopped', async ({
  app: editor,
  browser,
  server,
}) => {
  await signIn(editor, server, await server.signUp({ isEditor: true }));
  await pasteAndPublish(editor, server.url, 'phy1-03');

  const guest = await browser.newPage();
  await firstLaunch(guest, server.url);
  await control(guest, 'tab', 'Bank').click();
  await control(guest, 'tab', 'General University').click();
  await button(guest, /^DU A/).click();
  await button(guest, /^Download 2019-20/).click();
  await expect(control(guest, 'img', 'Downloaded')).toBeVisible();
  await offlineReady(guest);
  await server.pause();
  await guest.reload();

  await button(guest, /^2019-20/).click();
  await button(guest, /^Sit timed/).click();
  await option(guest, 1).click();
  await button(guest, 'Next').click();
  await option(guest, 0).click();
  await button(guest, 'Next').click();
  await expect(text(guest, 'Question 4 · 3/3')).toBeVisible();
  await option(guest, 0).click();
  await submit(guest);
  await expect(guest.getByTestId('score')).toHaveText('1.75/3');

  await button(guest, 'Back').click();
  await button(guest, /^Read with solutions/).click();
  const solved = guest.getByTestId('solved-question');
  await expect(solved).toContainText(['Question 1', 'Question 2', 'Question 4']);
  await expect(solved.last()).toContainText('সরণের মান ও দিক দুটিই আছে।');
  await guest.close();
  await server.resume();
});

test('past-only practice says every paper that asked a question, and no model paper', async ({
  page,
  server,
}) => {
  const slots = scored(['phy1-02-q5']);
  await publish(server, { id: 'earlier', year: 2015, slots });
  await publish(server, { id: 'later', slots });
  await publish(server, {
    id: 'model',
    kind: 'model',
    year: null,
    slots: scored(firstOf('phy1-02', 8)),
  });
  await firstLaunch(page, server.url);
  await page.goto(`${server.url}/app/subject/physics`);
  await page.getByTestId('chapter-phy1-02').click();
  await text(page, 'Past questions only').click();
  await button(page, 'Start').click();
  await expect(text(page, 'Question 1/1')).toBeVisible();
  expect(await openQuestionId(page)).toBe('phy1-02-q5');
  await expect(text(page, /^Test College/)).toHaveText([
    'Test College 2019-20',
    'Test College 2015-16',
  ]);
});

test('offline, a mock is drawn from what is downloaded and a missing paper says so', async ({
  page,
  server,
}) => {
  await publish(server, { id: 'absent', slots: scored(firstOf('phy1-02', 3)) });
  await firstLaunch(page, server.url);
  await openExam(page, /^MBBS/);
  await button(page, 'New mock').click();
  await button(page, /^Download 3 chapters/).click();
  await expect(text(page, 'not yet have enough questions')).toBeVisible();
  await offlineReady(page);
  await server.pause();
  await page.reload();

  await button(page, 'New mock').click();
  // All 12 in biology and 15 of the 24 in physics, at the exam's 45 seconds each.
  await button(page, 'Short mock: 27 questions · 21 min').click();
  await answer(page, 'rw');
  await submit(page);
  await expect(page.getByTestId('score')).toHaveText('0.75/27');

  await page.goto(`${server.url}/app/paper/absent`);
  await button(page, /^Sit timed/).click();
  await expect(text(page, 'This paper is not on your phone')).toBeVisible();
  await server.resume();
});

test.describe('with real questions', () => {
  const bank = () => starterChapters('phy1-02', 'bio1-01');
  test.use({ serverOptions: { bank } });

  for (const language of ['bn', 'en'] as const) {
    test(`the bank's screens are accessible and fit the width, in ${language}`, async ({
      page,
      server,
    }) => {
      const t = translatorFor(language);
      const starting = (words: string) => button(page, new RegExp(`^${words}`));
      const inspect = async (name: string) => {
        await shoot(page, `bank-${name}-${language}`);
        expect.soft(await accessProblems(page), name).toEqual([]);
        expect(await page.evaluate(() => document.body.scrollWidth - innerWidth)).toBe(0);
      };
      const slots = scored(bank().questions.map(({ id }) => id));
      slots[0]!.state = 'omitted';
      slots[1]!.state = 'cancelled';
      for (const year of [2017, 2018, 2019]) await publish(server, { id: `y${year}`, year, slots });
      await publish(server, { id: 'model', kind: 'model', institution: 'MBBS', year: null, slots });
      await firstLaunch(page, server.url, language);

      await control(page, 'tab', t('common.bank')).click();
      await starting('Test College').waitFor();
      await inspect('1-tab');
      await starting('(MBBS|এমবিবিএস)').click();
      await text(page, t('bank.noPastHelp')).waitFor();
      await inspect('2-no-past');
      await button(page, t('bank.newMock')).click();
      await text(page, t('bank.held', { count: 0 }))
        .first()
        .waitFor();
      await inspect('3-mock');
      await button(page, t('common.close')).click();
      await page.goBack();
      await starting('Test College').click();
      await page.getByTestId('paper-y2019').waitFor();
      await inspect('4-years');
      await starting('(Get all|সবগুলো)').click();
      await expect(control(page, 'img', t('bank.downloaded'))).toHaveCount(3);
      await page.getByTestId('paper-y2019').click();
      await starting(t('bank.read')).waitFor();
      await inspect('5-paper');
      await starting(t('bank.read')).click();
      await expect(page.getByTestId('unscored-slot')).toContainText([
        t('bank.omitted'),
        t('bank.cancelled'),
      ]);
      await page.getByTestId('solved-question').first().waitFor();
      await inspect('6-read');
    });
  }
});
