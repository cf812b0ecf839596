import { failureOf } from '../lib/failure';
import { MIGRATIONS } from './migrations';

export type SqlValue = string | number | null;

/** All that the app needs of SQLite: expo-sqlite in the app, a WebAssembly build in tests. */
export interface Connection {
  execAsync(sql: string): Promise<void>;
  getAllAsync<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
}

export interface Reader {
  /** Arrays and objects are bound as JSON, for `json_each`; booleans as 0 and 1. */
  all<Row>(sql: string, ...values: unknown[]): Promise<Row[]>;
  one<Row>(sql: string, ...values: unknown[]): Promise<Row | undefined>;
}

/** What a write changed, so that the screens which show it read again. */
export type Topic =
  | 'catalog'
  | 'packs'
  | 'questions'
  /** One answer in a running quiz. Lists wait for `history`, to keep the tap quick. */
  | 'answer'
  | 'history'
  | 'bookmarks'
  | 'aiSets'
  | 'books'
  | 'outbox'
  /** The outbox has something new to send. */
  | 'queued';

export interface Transaction extends Reader {
  run(sql: string, ...values: unknown[]): Promise<void>;
  /** Inserts any number of rows with one statement. `target` is like `table (a, b)`. */
  insert(target: string, rows: readonly unknown[][], onConflict?: string): Promise<void>;
  /** Announced once the transaction has committed. */
  changed(...topics: Topic[]): void;
}

export interface Database extends Reader {
  /** All or nothing. Inside, use only `tx`: the database itself waits for this work to end. */
  write<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
  announce(topics: Topic[]): void;
  onChange(listener: (topics: Topic[]) => void): () => void;
}

/** The values of a JSON array bound to one parameter: `WHERE id IN ${LIST}`. */
export const LIST = '(SELECT value FROM json_each(?))';

function toSqlValue(value: unknown): SqlValue {
  if (value == null) return null;
  if (typeof value === 'string' || typeof value === 'number') return value;
  return typeof value === 'boolean' ? Number(value) : JSON.stringify(value);
}

function readerOver(all: Reader['all']): Reader {
  return {
    all,
    one: async <Row>(sql: string, ...values: unknown[]) => (await all<Row>(sql, ...values))[0],
  };
}

function transactionOver(all: Reader['all'], topics: Set<Topic>): Transaction {
  return {
    ...readerOver(all),
    run: async (sql, ...values) => void (await all(sql, ...values)),
    insert: async (target, rows, onConflict = '') => {
      if (!rows[0]) return;
      const columns = rows[0].map((_, column) => `value->>${column}`).join();
      await all(
        `INSERT INTO ${target} SELECT ${columns} FROM json_each(?) WHERE true ${onConflict}`,
        rows,
      );
    },
    changed: (...changed) => changed.forEach((topic) => topics.add(topic)),
  };
}

export async function openDatabase(connection: Connection): Promise<Database> {
  const listeners = new Set<(topics: Topic[]) => void>();
  const announce = (topics: Topic[]): void => listeners.forEach((listener) => listener(topics));
  const all: Reader['all'] = (sql, ...values) =>
    connection.getAllAsync(sql, values.map(toSqlValue));

  // Overlapping transactions fail each other, and a read in the middle of one would see half of it.
  let queue: Promise<unknown> = Promise.resolve();
  const inTurn = <T>(job: () => Promise<T>): Promise<T> => {
    const result = queue.then(job);
    queue = result.catch(() => undefined);
    return result;
  };

  const write: Database['write'] = (work) =>
    inTurn(async () => {
      const topics = new Set<Topic>();
      try {
        await connection.execAsync('BEGIN IMMEDIATE');
        const result = await work(transactionOver(all, topics));
        await connection.execAsync('COMMIT');
        if (topics.size > 0) announce([...topics]);
        return result;
      } catch (error) {
        // SQLite has already rolled back by itself if the disk is full.
        await connection.execAsync('ROLLBACK').catch(() => undefined);
        throw failureOf(error);
      }
    });

  const [{ user_version: applied = 0 } = {}] = await all<{ user_version: number }>(
    'PRAGMA user_version',
  );
  // A question is about 2 KB, which would leave half of a default page empty.
  if (applied === 0)
    await connection.execAsync('PRAGMA page_size = 8192; PRAGMA auto_vacuum = FULL');
  await connection.execAsync('PRAGMA journal_mode = TRUNCATE; PRAGMA cache_size = -16000');
  for (let version = applied; version < MIGRATIONS.length; version++) {
    await write(() =>
      connection.execAsync(`${MIGRATIONS[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }

  return {
    ...readerOver((sql, ...values) => inTurn(() => all(sql, ...values))),
    write,
    announce,
    onChange: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
