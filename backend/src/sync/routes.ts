import {
  SYNC_LIMITS,
  type BookmarksReply,
  type MergeReply,
  type Refusal,
} from '@medha/core/sync/records';
import { attemptSchema, bookmarkChangeSchema, masterySchema } from '@medha/core/sync/schemas';
import * as z from 'zod';

import { acceptMasteries } from '../attempts/masteries';
import { acceptAttempts } from '../attempts/store';
import { idSchema, type Api } from '../http/api';
import { sendPrivateJson } from '../http/gzipped';
import { bundleWhere } from '../questions/read';
import type { Services } from '../services';
import { deliverReleasedEntries } from '../tournaments/delivery';
import { acceptBookmarks, starredBy } from './bookmarks';
import { readableAmong, uploading } from './changes';
import { cursorSchema, pullPage } from './pull';

const { attemptsPerRequest, changesPerRequest, questionsPerRequest } = SYNC_LIMITS;
const MERGE_BYTES = 5 * 1024 * 1024;

const atMost = (count: number): string => `Send at most ${count} at a time`;

/** Items are checked one by one, so that a bad one does not hold the others back. */
const batchOf = (limit: number, what: string) =>
  z.array(z.looseObject({})).max(limit, atMost(limit)).default([]).describe(what);

function sift<Item>(
  items: readonly Record<string, unknown>[],
  schema: z.core.$ZodType<Item>,
  refused: Refusal[],
): Item[] {
  return items.flatMap((item) => {
    const { success, data, error } = z.safeParse(schema, item);
    if (success) return [data];
    const { path, message } = error.issues[0]!;
    const id = item.id ?? item.questionId;
    refused.push({ id: typeof id === 'string' ? id : '', reason: `${path.join('.')}: ${message}` });
    return [];
  });
}

export function syncRoutes(api: Api, { db, clock }: Services): void {
  const config = { access: 'candidate' } as const;

  api.post(
    '/sync/merge',
    {
      config,
      bodyLimit: MERGE_BYTES,
      schema: {
        summary: "Adds a phone's records to the account. It can be interrupted and repeated.",
        body: z.object({
          attempts: batchOf(attemptsPerRequest, 'Each as in POST /attempts.'),
          bookmarks: batchOf(changesPerRequest, 'Each as in PUT /bookmarks.'),
          masteries: batchOf(changesPerRequest, 'Each {id, questionId, covers, undone}.'),
        }),
      },
    },
    async (request, reply) => {
      const { user, body } = request;
      const merged = await uploading(db, user.id, clock.now(), async (tx): Promise<MergeReply> => {
        const malformed: Refusal[] = [];
        const sat = await acceptAttempts(
          tx,
          user.id,
          sift(body.attempts, attemptSchema, malformed),
        );
        const taps = sift(body.bookmarks, bookmarkChangeSchema, malformed);
        const starred = await acceptBookmarks(tx, user.id, taps, clock.now());
        const unknown = await acceptMasteries(
          tx,
          user.id,
          sift(body.masteries, masterySchema, malformed),
        );
        return {
          refused: [...malformed, ...sat.refused, ...starred.refused, ...unknown],
          keys: [...sat.keys.values()],
          stored: sat.stored,
        };
      });
      return sendPrivateJson(request, reply, merged);
    },
  );

  api.get(
    '/sync/pull',
    {
      config,
      schema: {
        summary: "One page of the account's changes and of key corrections, after a cursor.",
        querystring: z.object({ after: cursorSchema, correctionsAfter: cursorSchema }),
      },
    },
    async (request, reply) => {
      await deliverReleasedEntries(db, request.user.id);
      return sendPrivateJson(request, reply, await pullPage(db, request.user.id, request.query));
    },
  );

  api.post(
    '/sync/questions',
    {
      config,
      schema: {
        summary: 'Those of these questions that the candidate may read, with their artwork.',
        body: z.object({
          ids: z.array(idSchema).max(questionsPerRequest, atMost(questionsPerRequest)),
        }),
      },
    },
    async (request, reply) =>
      sendPrivateJson(
        request,
        reply,
        await bundleWhere(db, readableAmong(request.user.id, request.body.ids)),
      ),
  );

  api.put(
    '/bookmarks',
    {
      config,
      schema: {
        summary: 'Stars or unstars questions. The last write wins.',
        body: z.object({
          bookmarks: z
            .array(bookmarkChangeSchema)
            .max(changesPerRequest, atMost(changesPerRequest)),
        }),
      },
    },
    ({ user, body }): Promise<BookmarksReply> =>
      uploading(db, user.id, clock.now(), (tx) =>
        acceptBookmarks(tx, user.id, body.bookmarks, clock.now()),
      ),
  );

  api.get(
    '/bookmarks',
    { config, schema: { summary: 'The starred questions.' } },
    async ({ user }) => ({
      bookmarks: await starredBy(db, user.id),
    }),
  );
}
