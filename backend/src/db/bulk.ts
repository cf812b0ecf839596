import { setTimeout as sleep } from 'node:timers/promises';

import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

/** The embedded database holds up every request while it works, so long reads go in pages. */
export const ROWS_PER_READ = 400;

/** A request takes several turns of the event loop; a mere `setImmediate` would give it only one. */
export const letRequestsIn = (): Promise<void> => sleep(2);

export function inChunks<T>(items: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, at) =>
    items.slice(at * size, (at + 1) * size),
  );
}

/** The `set` of an upsert that takes every column from the incoming row. */
export const incomingRow = (table: PgTable): Record<string, SQL> =>
  Object.fromEntries(
    Object.keys(getTableColumns(table)).map((key) => [
      key,
      sql`excluded.${sql.identifier(toSnakeCase(key))}`,
    ]),
  );
