import type { Mastery } from '@medha/core/quiz/mistakes';
import { SYNC_LIMITS } from '@medha/core/sync/records';
import type { Refusal } from '@medha/core/sync/records';

import { attemptsToUpload, markSynced } from '../db/attempts/wire';
import { storeKeys } from '../db/bank/questions';
import { skipOwnChanges } from '../db/cursors';
import type { Transaction } from '../db/database';
import { storeBookmarks } from '../db/history/bookmarks';
import type { BookmarkTap } from '../db/history/bookmarks';
import type { OutboxItem } from '../db/outbox';
import type { SyncContext } from './context';
import { fetchNeededTexts } from './questionTexts';

export interface Delivery {
  /** By item key. */
  refused?: Refusal[];
  /** Runs in the transaction that takes the items out of the outbox. */
  commit?(tx: Transaction): Promise<void>;
}

/** How one kind of outbox item reaches the server. Sending an item twice must be harmless. */
export interface Channel<Payload = unknown> {
  kind: string;
  batchSize: number;
  /** Also sent while nobody is signed in. */
  forGuests?: boolean;
  send(context: SyncContext, items: OutboxItem<Payload>[]): Promise<Delivery | void>;
}

const attempts: Channel = {
  kind: 'attempt',
  batchSize: SYNC_LIMITS.attemptsPerRequest,
  async send(context, items) {
    const { db, api, owner } = context;
    const ids = items.map((item) => item.key);
    const { refused, keys, stored } = await api.merge({
      attempts: await attemptsToUpload(db, owner, ids),
    });
    await db.write((tx) => storeKeys(tx, keys));
    await fetchNeededTexts(
      context,
      keys.map(({ id }) => id),
    );
    return {
      refused,
      async commit(tx) {
        await markSynced(
          tx,
          ids.filter((id) => !refused.some((refusal) => refusal.id === id)),
        );
        await skipOwnChanges(tx, owner, stored);
      },
    };
  },
};

const masteries: Channel<Mastery> = {
  kind: 'mastery',
  batchSize: SYNC_LIMITS.changesPerRequest,
  send: ({ api }, items) => api.merge({ masteries: items.map((item) => item.payload) }),
};

const bookmarks: Channel<BookmarkTap> = {
  kind: 'bookmark',
  batchSize: SYNC_LIMITS.changesPerRequest,
  async send({ api, owner, now }, items) {
    // Taps are dated by the server's clock, and always after the change that they replace.
    const serverNow = await api.now();
    const offset = serverNow - now();
    const reply = await api.putBookmarks(
      items.map(({ key, payload: { starred, tappedAt, replaces } }) => ({
        questionId: key,
        starred,
        changedAt: new Date(
          Math.max(Math.min(tappedAt + offset, serverNow), replaces + 1),
        ).toISOString(),
      })),
    );
    return { refused: reply.refused, commit: (tx) => storeBookmarks(tx, owner, reply.bookmarks) };
  },
};

/** One item for each changed field, so that two phones' changes to different fields both stand. */
const profile: Channel<object> = {
  kind: 'profile',
  batchSize: SYNC_LIMITS.changesPerRequest,
  send: ({ api }, items) =>
    api.patchProfile(Object.assign({}, ...items.map((item) => item.payload))),
};

const reports: Channel = {
  kind: 'report',
  batchSize: 1,
  forGuests: true,
  send: ({ api }, [item]) => api.post('/problem-reports', item!.payload),
};

export const CHANNELS: readonly Channel[] = [attempts, masteries, bookmarks, profile, reports];
