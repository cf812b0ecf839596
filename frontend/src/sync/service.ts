import { http } from '../api/client';
import { syncApi } from '../api/sync';
import type { Database } from '../db/database';
import { AppFailure } from '../lib/failure';
import { accountStore, ownerOf } from '../store/account';
import { createScheduler } from './scheduler';
import type { Scheduler } from './scheduler';
import { syncOnce } from './syncOnce';

let current: Scheduler | undefined;

/** Syncs at once. True if everything went up and came down; it never rejects. */
export const syncNow = (): Promise<boolean> => current?.runNow() ?? Promise.resolve(false);

/** Keeps whoever is signed in now in step with the server, and gives the way to stop. */
export function startSync(database: Database): () => void {
  const account = accountStore.getState();
  const stopper = new AbortController();
  const db: Database = {
    ...database,
    // A reply that lands after the account was deleted must not bring its records back.
    write: (work) =>
      database.write((tx) =>
        stopper.signal.aborted ? Promise.reject(new AppFailure('cancelled')) : work(tx),
      ),
  };
  const api = syncApi(http, account.token, stopper.signal);
  const scheduler = createScheduler(() =>
    syncOnce({ db, api, owner: ownerOf(account), now: Date.now }),
  );
  const stopListening = database.onChange(
    (topics) => topics.includes('queued') && scheduler.runSoon(),
  );
  current = scheduler;
  return () => {
    stopListening();
    scheduler.stop();
    stopper.abort();
  };
}
