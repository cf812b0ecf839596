import { attemptSchema } from '@medha/core/sync/schemas';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import * as z from 'zod';

import type { Db } from '../db/database';
import type { Api } from '../http/api';
import { Problem } from '../http/problem';
import type { Services } from '../services';
import { keysOf, uploading } from '../sync/changes';
import { cursorSchema } from '../sync/pull';
import { deliverReleasedEntries } from '../tournaments/delivery';
import { gradeAttempt, mistakesOf } from './grading';
import { acceptAttempts, questionIdsOf, toAttempt } from './store';
import { attempts } from './tables';
import { weeklyReportOf } from './weekly';

const ATTEMPTS_PER_PAGE = 1000;

async function gradedPage(db: Db, userId: string, which: SQL) {
  const rows = await db
    .select()
    .from(attempts)
    .where(and(eq(attempts.userId, userId), which))
    .orderBy(attempts.change)
    .limit(ATTEMPTS_PER_PAGE);
  const keys = await keysOf(db, userId, rows.flatMap(questionIdsOf));
  return {
    attempts: rows.map((row) => ({ ...gradeAttempt(toAttempt(row), keys), userId, synced: true })),
    next: rows[ATTEMPTS_PER_PAGE - 1]?.change ?? null,
  };
}

export function attemptRoutes(api: Api, { db, clock }: Services): void {
  const config = { access: 'candidate' } as const;

  api.post(
    '/attempts',
    {
      config,
      schema: {
        summary: 'Stores a finished attempt and grades it. A repeated id gets the first one back.',
        body: attemptSchema,
      },
    },
    async ({ user, body }) => {
      const { refused } = await uploading(db, user.id, clock.now(), (tx) =>
        acceptAttempts(tx, user.id, [body]),
      );
      const [stored] = (await gradedPage(db, user.id, eq(attempts.id, body.id))).attempts;
      if (!stored) throw Problem.invalid({ answers: refused[0]!.reason });
      return stored;
    },
  );

  api.get(
    '/attempts',
    {
      config,
      schema: {
        summary:
          'Attempts graded by the current keys, oldest upload first. Pass `next` as `after`.',
        querystring: z.object({ after: cursorSchema }),
      },
    },
    async ({ user, query }) => {
      await deliverReleasedEntries(db, user.id);
      return gradedPage(db, user.id, gt(attempts.change, query.after));
    },
  );

  api.get(
    '/mistakes',
    { config, schema: { summary: 'The questions in the mistake bank.' } },
    async ({ user }) => {
      await deliverReleasedEntries(db, user.id);
      return { mistakes: await mistakesOf(db, user.id) };
    },
  );

  api.get(
    '/reports/weekly',
    { config, schema: { summary: 'This week, Saturday to Friday in Dhaka, by the current keys.' } },
    async ({ user }) => {
      await deliverReleasedEntries(db, user.id);
      return weeklyReportOf(db, user.id, clock.now());
    },
  );
}
