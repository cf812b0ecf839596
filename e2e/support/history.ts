import { DAY_MS } from '@medha/core/time/dhaka';

import { attemptOf } from '../../backend/src/testing/records';
import type { TestUser } from '../../backend/src/testing/testServer';

/** Uploads one attempt, made `daysAgo`, from the option chosen for each question id. */
export async function practised(
  user: TestUser,
  daysAgo: number,
  chosen: Record<string, number>,
): Promise<void> {
  const moment = new Date(Date.now() - daysAgo * DAY_MS).toISOString();
  const attempt = attemptOf(chosen, { startedAt: moment, submittedAt: moment });
  const { status, body } = await user.call('POST', '/attempts', attempt);
  if (status !== 200) throw new Error(JSON.stringify(body));
}
