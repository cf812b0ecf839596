import { expect, onTestFinished, test } from 'vitest';

import { attemptOf, editQuestion } from '../../testing/records';
import { startTestServer } from '../../testing/testServer';
import { dhakaDayStart, dhakaWeek } from '@medha/core/time/dhaka';

test('the weekly report starts at Dhaka’s Saturday midnight and follows a corrected key', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const [user, other] = [await server.signUp(), await server.signUp()];
  const saturday = dhakaDayStart(dhakaWeek(server.clock.now()).firstDay);
  const upload = (chosen: Record<string, number | null>, at: number) => {
    const moment = new Date(at).toISOString();
    return user.call(
      'POST',
      '/attempts',
      attemptOf(chosen, { startedAt: moment, submittedAt: moment }),
    );
  };
  await upload({ 'bio1-01-q0': 0 }, saturday - 1);
  await upload({ 'phy1-02-q0': 0, 'phy1-02-q1': null, 'phy1-03-q0': 1 }, saturday);

  expect((await user.call('GET', '/reports/weekly')).body).toMatchObject({
    ...{ answered: 2, correct: 1, accuracy: 0.5 },
    best: { chapterId: 'phy1-02' },
    weakest: { chapterId: 'phy1-03' },
  });
  await editQuestion(server.db, 'phy1-03-q0', { correctIndex: 1 });
  expect((await user.call('GET', '/reports/weekly')).body.accuracy).toBe(1);
  expect((await other.call('GET', '/reports/weekly')).body.answered).toBe(0);
});
