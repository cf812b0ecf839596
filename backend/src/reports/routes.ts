import { optionalText } from '@medha/core/questions/rules';
import { REPORT_NOTE_LENGTH, REPORT_REASONS } from '@medha/core/reports/report';
import { DAY_MS } from '@medha/core/time/dhaka';
import * as z from 'zod';

import { userIfSignedIn } from '../http/access';
import { idParams, idSchema, type Api } from '../http/api';
import { Problem } from '../http/problem';
import { spendAllowance } from '../limits/allowances';
import type { Services } from '../services';
import { listReported, markReports, storeReport } from './store';

const PER_ACCOUNT_A_DAY = 100;
// Wide, since thousands of guests share one carrier address.
const PER_GUEST_ADDRESS_A_DAY = 2000;

export function reportRoutes(api: Api, services: Services): void {
  const { db, clock } = services;

  api.post(
    '/problem-reports',
    {
      config: { access: 'public' },
      bodyLimit: 8 * 1024,
      schema: {
        summary: 'Tells the editors of a problem in a question. Idempotent by id; guests may too.',
        description: 'The reply is the same whether or not the question exists.',
        body: z.object({
          id: z.uuid(),
          questionId: idSchema,
          reason: z.enum(REPORT_REASONS),
          note: z._default(optionalText(REPORT_NOTE_LENGTH), ''),
        }),
      },
    },
    async (request, reply) => {
      const user = await userIfSignedIn(services, request);
      const now = clock.now();
      // Spent on a repeat and on an unknown question too, or the limit would tell them apart.
      const allowed = await spendAllowance(db, {
        key: `report:${user?.id ?? request.ip}`,
        limit: user ? PER_ACCOUNT_A_DAY : PER_GUEST_ADDRESS_A_DAY,
        now,
        resetsAt: now + DAY_MS,
      });
      if (!allowed) throw new Problem(429, 'too-many-requests', 'Too many reports today');
      await storeReport(db, request.body, user?.id, now);
      return reply.code(202).send({});
    },
  );

  api.get(
    '/editor/reports',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Reported questions, each with its reasons and newest notes.',
        querystring: z.object({
          state: z.enum(['open', 'resolved']).default('open'),
          offset: z.coerce.number().int().min(0).max(1_000_000).default(0),
        }),
      },
    },
    ({ query }) => listReported(db, query.state === 'resolved', query.offset),
  );

  api.put(
    '/editor/reports/:id',
    {
      config: { access: 'editor' },
      schema: {
        summary: "Resolves or reopens a question's reports, up to the one named by `through`.",
        params: idParams,
        body: z.object({ through: z.int32(), resolved: z.boolean() }),
      },
    },
    async ({ params, body }) => {
      await markReports(db, params.id, body);
      return {};
    },
  );
}
