import { StorageUnavailable } from '../lib/failure';

const LOCK = 'medha-database';
/** A page that was just reloaded may hold the lock for a moment longer. */
const PATIENCE_MS = 1500;

let held: Promise<void> | undefined;

/** Only one tab can open the database. The lock is held until this one closes. */
export async function claimStorage(): Promise<void> {
  try {
    await navigator.storage.getDirectory();
  } catch {
    throw new StorageUnavailable('storage-withheld');
  }
  held ??= new Promise((granted) => {
    void navigator.locks.request(LOCK, () => {
      granted();
      return new Promise(() => undefined);
    });
  });
  const late = new Promise<'late'>((resolve) => setTimeout(resolve, PATIENCE_MS, 'late'));
  if ((await Promise.race([held, late])) === 'late')
    throw new StorageUnavailable('second-tab', held);
}

/** Asks the browser not to evict the database when the disk runs low. */
export function keepStorage(): void {
  navigator.storage.persist().catch(() => undefined);
}
