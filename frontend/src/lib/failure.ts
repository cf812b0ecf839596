export type FailureKind =
  | 'offline'
  | 'server'
  | 'signed-out'
  | 'forbidden'
  | 'not-found'
  | 'invalid'
  | 'conflict'
  | 'limited'
  | 'cancelled'
  | 'storage-full'
  | 'not-downloaded'
  | 'no-questions'
  | 'unknown';

const PASSING: readonly FailureKind[] = ['offline', 'server', 'limited'];

/** Every failure that a hook reports. `message` is the server's English sentence, if it sent one. */
export class AppFailure extends Error {
  readonly kind: FailureKind;
  /** Messages by field, where input was refused. */
  readonly errors?: Record<string, string>;
  /** The same request may succeed later. */
  readonly retryable: boolean;

  constructor(kind: FailureKind, message: string = kind, errors?: Record<string, string>) {
    super(message);
    this.kind = kind;
    this.errors = errors;
    this.retryable = PASSING.includes(kind);
  }
}

// SQLite's own words on a phone; a browser's file system reports a full quota as an I/O error.
const DISK_FULL = /disk is full|disk I\/O error|quota|ENOSPC|no space left/i;

export function failureOf(error: unknown): AppFailure {
  if (error instanceof AppFailure) return error;
  const message = error instanceof Error ? error.message : String(error);
  return new AppFailure(DISK_FULL.test(message) ? 'storage-full' : 'unknown', message);
}

export type StorageFailure = 'second-tab' | 'storage-withheld' | 'unreadable';

/** The phone's database cannot be opened. */
export class StorageUnavailable extends Error {
  readonly reason: StorageFailure;
  /** Settles when trying again should work. */
  readonly cleared?: Promise<void>;

  constructor(reason: StorageFailure, cleared?: Promise<void>) {
    super(reason);
    this.reason = reason;
    this.cleared = cleared;
  }
}
