import type { OwnEntry, Tournament, TournamentList } from '@medha/core/tournaments/wire';

import { bearer, http } from '@/api/client';
import { readSetting, writeSetting } from '@/db/settings';
import { withDatabase } from '@/hooks/useLocalQuery';
import { failureOf } from '@/lib/failure';
import { clockStore } from '@/lib/serverClock';

const OFFSET = 'server-clock-offset';

const keep = (name: string, value: unknown): Promise<void> =>
  withDatabase((db) => db.write((tx) => writeSetting(tx, name, value)));

/** Asks the server, and falls back on its last answer while it cannot be reached. */
async function withCopy<T>(name: string, ask: () => Promise<T>): Promise<T> {
  try {
    const fresh = await ask();
    await keep(name, fresh).catch(() => undefined);
    return fresh;
  } catch (error) {
    if (!failureOf(error).retryable) throw error;
    const copy = await withDatabase((db) => readSetting<T>(db, name));
    if (copy === undefined) throw error;
    return copy;
  }
}

let restoring: Promise<void> | undefined;

/** Takes the last known offset from disk, once, so that a restart offline keeps the deadline. */
export const restoreClock = (): Promise<void> =>
  (restoring ??= withDatabase((db) => readSetting<number>(db, OFFSET)).then(
    (offsetMs = 0) => clockStore.setState({ offsetMs }),
    () => undefined,
  ));

/** Also sets the clock. Its time is dated at arrival, so the phone is never ahead of the server. */
export async function askList(before?: string): Promise<TournamentList> {
  await restoreClock();
  const { data } = await http.get<TournamentList>('/tournaments', { params: { before } });
  const offsetMs = Date.parse(data.now) - Date.now();
  clockStore.setState({ offsetMs });
  await keep(OFFSET, offsetMs).catch(() => undefined);
  return data;
}

export const setClock = (): void => void askList().catch(() => undefined);

export const fetchList = (owner: string, before?: string): Promise<TournamentList> =>
  before ? askList(before) : withCopy(`tournaments:${owner}`, askList);

export const fetchTournament = (owner: string, id: string): Promise<Tournament> =>
  withCopy(`tournaments:${owner}:${id}`, async () => (await http.get(`/tournaments/${id}`)).data);

export async function askEntry(id: string, token: string): Promise<OwnEntry | null> {
  try {
    const headers = { Authorization: bearer(token) };
    return (await http.get<OwnEntry>(`/tournaments/${id}/entry`, { headers })).data;
  } catch (error) {
    if (failureOf(error).kind === 'not-found') return null;
    throw error;
  }
}

export const fetchEntry = (owner: string, id: string, token: string): Promise<OwnEntry | null> =>
  withCopy(`tournaments:${owner}:${id}:entry`, () => askEntry(id, token));
