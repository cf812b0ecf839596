import type { Pack } from '@medha/core/bank/pack';
import { create } from 'axios';

import { httpFailure } from '../src/api/httpFailure';
import { syncApi } from '../src/api/sync';
import { emptyDatabase } from '../src/db/__tests__/fixtures';
import { installPack } from '../src/db/bank/packs';
import type { Database } from '../src/db/database';
import { syncOnce } from '../src/sync/syncOnce';

/** Carries a request, or fails to. */
export type Link = (send: () => Promise<unknown>) => Promise<unknown>;

export interface Phone {
  db: Database;
  /** Requests sent so far. */
  requests: number;
  link: Link;
  clockErrorMs: number;
  now(): number;
  download(packId: string): Promise<void>;
  sync(account: { id: string; token: string }): Promise<void>;
}

/** The app's own database and sync code, against a real server, without its screens. */
export async function newPhone(serverUrl: string, database?: Database): Promise<Phone> {
  const db = database ?? (await emptyDatabase());
  const direct = create({ baseURL: serverUrl, proxy: false });
  direct.interceptors.response.use(null, (error) => Promise.reject(httpFailure(error)));
  const overLink = create();
  overLink.request = ((config) =>
    phone.link(() => (phone.requests++, direct.request(config)))) as typeof direct.request;

  const phone: Phone = {
    db,
    requests: 0,
    link: (send) => send(),
    clockErrorMs: 0,
    now: () => Date.now() + phone.clockErrorMs,
    async download(packId) {
      const { data } = await direct.get<Pack>(`/packs/${packId}`);
      await db.write((tx) => installPack(tx, data, phone.now()));
    },
    sync: ({ id, token }) =>
      syncOnce({ db, owner: id, api: syncApi(overLink, token), now: phone.now }),
  };
  return phone;
}
