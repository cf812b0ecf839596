import type { SyncApi } from '../api/sync';
import type { Database } from '../db/database';

/** One owner's view of the phone and the server, for one run. */
export interface SyncContext {
  db: Database;
  api: SyncApi;
  owner: string;
  /** The phone's clock, which may be wrong. */
  now(): number;
}
