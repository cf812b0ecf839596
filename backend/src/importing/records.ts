import { randomUUID } from 'node:crypto';

import type { ImportState } from '@medha/core/importing/preview';
import { and, eq, gte, inArray, lt, type SQL } from 'drizzle-orm';

import { lockBank } from '../bank/expiry';
import { letRequestsIn } from '../db/bulk';
import type { Db } from '../db/database';
import { Problem } from '../http/problem';
import { type ImportRecord, importRows, imports } from './tables';

/** The embedded database holds up every request while it works, so no step is larger than this. */
export const BATCH_ROWS = 50;

export async function createImport(
  db: Db,
  name: string,
  createdBy: string | null,
): Promise<string> {
  const id = randomUUID();
  const now = new Date();
  await db
    .insert(imports)
    .values({ id, name, createdBy, state: 'reading', createdAt: now, touchedAt: now });
  return id;
}

export async function findImport(db: Db, id: string): Promise<ImportRecord> {
  const [record] = await db.select().from(imports).where(eq(imports.id, id));
  if (!record) throw Problem.notFound('import');
  return record;
}

/** Changes an import only if it is in one of the given states, and says whether it was. */
export async function moveImport(
  db: Db,
  id: string,
  from: ImportState[],
  change: Partial<ImportRecord>,
): Promise<boolean> {
  const moved = await db
    .update(imports)
    .set({ ...change, touchedAt: new Date() })
    .where(and(eq(imports.id, id), inArray(imports.state, from)))
    .returning({ id: imports.id });
  return moved.length > 0;
}

/**
 * Runs one step in a transaction, if the import is still in `state`. Steps take turns on the bank's
 * lock and read the import afresh, so several processes may work on one import.
 */
export async function step<Result>(
  db: Db,
  id: string,
  state: ImportState,
  work: (tx: Db, record: ImportRecord) => Promise<Result>,
): Promise<Result | undefined> {
  await letRequestsIn();
  return db.transaction(async (tx) => {
    await lockBank(tx);
    const [record] = await tx.select().from(imports).where(eq(imports.id, id));
    return record?.state === state ? work(tx, record) : undefined;
  });
}

export const rowsFrom = (id: string, start: number, count = BATCH_ROWS): SQL =>
  and(
    eq(importRows.importId, id),
    gte(importRows.position, start),
    lt(importRows.position, start + count),
  )!;

/** Deletes an import's rows a few at a time. */
export async function dropRows(
  db: Db,
  { id, total }: Pick<ImportRecord, 'id' | 'total'>,
): Promise<void> {
  const size = BATCH_ROWS * 20;
  for (let start = 0; start < total; start += size) {
    await db.delete(importRows).where(rowsFrom(id, start, size));
    await letRequestsIn();
  }
}
