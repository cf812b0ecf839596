import { connect } from './connect';
import { openDatabase } from './database';
import type { Database } from './database';

let opening: Promise<Database> | undefined;

/** The app's one database. A failure to open it is not remembered, so asking again retries. */
export function getDatabase(): Promise<Database> {
  opening ??= connect()
    .then(openDatabase)
    .catch((error: unknown) => {
      opening = undefined;
      throw error;
    });
  return opening;
}
