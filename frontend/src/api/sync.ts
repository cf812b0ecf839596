import type { Profile } from '@medha/core/accounts/user';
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

const BASE_TIMEOUT_MS = 60_000;
/** A 2G link, at 16 kbit/s. */
const SLOWEST_BYTES_PER_MS = 2;

export interface SyncApi {
  /** For outbox items that have a route of their own. */
  post(path: string, body: unknown): Promise<void>;
  now(): Promise<number>;
  merge(records: { attempts?: Attempt[]; masteries?: Mastery[] }): Promise<MergeReply>;
  putBookmarks(bookmarks: BookmarkChange[]): Promise<BookmarksReply>;
  patchProfile(changes: Partial<Profile>): Promise<void>;
  pull(cursor: PullCursor): Promise<PullPage>;
  questions(ids: string[]): Promise<QuestionBundle>;
}

/** Bound to one token, so that a sync which outlives its sign-in cannot reach the next account. */
export function syncApi(http: AxiosInstance, token: string | null, signal?: AbortSignal): SyncApi {
  async function send<Reply>(method: string, url: string, body?: unknown): Promise<Reply> {
    const data = body === undefined ? undefined : JSON.stringify(body);
    const reply = await http.request<Reply>({
      ...{ method, url, data, signal },
      timeout: BASE_TIMEOUT_MS + Math.ceil((data?.length ?? 0) / SLOWEST_BYTES_PER_MS),
      headers: {
        Authorization: token ? `Bearer ${token}` : false,
        'Content-Type': 'application/json',
      },
    });
    return reply.data;
  }
  return {
    post: (path, body) => send('POST', path, body),
    now: async () => Date.parse((await send<{ now: string }>('GET', '/health')).now),
    merge: (records) => send('POST', '/sync/merge', records),
    putBookmarks: (bookmarks) => send('PUT', '/bookmarks', { bookmarks }),
    patchProfile: (changes) => send('PATCH', '/me', changes),
    pull: ({ after, correctionsAfter }) =>
      send('GET', `/sync/pull?after=${after}&correctionsAfter=${correctionsAfter}`),
    questions: (ids) => send('POST', '/sync/questions', { ids }),
  };
}
