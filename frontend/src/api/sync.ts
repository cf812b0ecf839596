import type { QuestionBundle } from '@medha/core/bank/pack';
import type { Mastery } from '@medha/core/quiz/mistakes';
import type {
  Attempt,
  BookmarkChange,
  BookmarksReply,
  MergeReply,
  PullCursor,
  PullPage,
} from '@medha/core/sync/records';
import type { AxiosInstance } from 'axios';

export interface SyncApi {
  /** For outbox items that have a route of their own. */
  post(path: string, body: unknown): Promise<void>;
  now(): Promise<number>;
  merge(records: { attempts?: Attempt[]; masteries?: Mastery[] }): Promise<MergeReply>;
  putBookmarks(bookmarks: BookmarkChange[]): Promise<BookmarksReply>;
  pull(cursor: PullCursor): Promise<PullPage>;
  questions(ids: string[]): Promise<QuestionBundle>;
}

/** Bound to one token, so that a sync which outlives its sign-in cannot reach the next account. */
export function syncApi(http: AxiosInstance, token: string | null): SyncApi {
  const headers = { Authorization: token ? `Bearer ${token}` : false };
  const send = async <Reply>(method: string, url: string, data?: unknown): Promise<Reply> =>
    (await http.request<Reply>({ method, url, data, headers })).data;
  return {
    post: (path, body) => send('POST', path, body),
    now: async () => Date.parse((await send<{ now: string }>('GET', '/health')).now),
    merge: (records) => send('POST', '/sync/merge', records),
    putBookmarks: (bookmarks) => send('PUT', '/bookmarks', { bookmarks }),
    pull: ({ after, correctionsAfter }) =>
      send('GET', `/sync/pull?after=${after}&correctionsAfter=${correctionsAfter}`),
    questions: (ids) => send('POST', '/sync/questions', { ids }),
  };
}
