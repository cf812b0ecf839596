import { BAD_FORMULA } from '@medha/core/editing/wire';
import { formulasIn } from '@medha/core/text/markup';
import { eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { lockBank } from '../bank/expiry';
import type { Db } from '../db/database';
import { Problem } from '../http/problem';
import { typesetAll } from '../questions/typesetting';

export type FieldErrors = Record<string, string>;

export const CHANGED_SINCE = 'Another editor changed this since you opened it';

export function refuseErrors(errors: FieldErrors): void {
  if (Object.keys(errors).length > 0) throw Problem.invalid(errors);
}

/** A transaction in which no other editor, import or tournament changes the bank. */
export const editingBank = <T>(db: Db, work: (tx: Db) => Promise<T>): Promise<T> =>
  db.transaction(async (tx) => {
    await lockBank(tx);
    return work(tx);
  });

/** The stored row, if it is still the one that the edit started from. */
export function atRevision<Row extends { revision: number }>(
  row: Row | undefined,
  revision: number,
  what: string,
): Row {
  if (!row) throw Problem.notFound(what);
  if (row.revision !== revision) throw new Problem(409, 'edited-since', CHANGED_SINCE);
  return row;
}

/** Refuses an id that names no row of the table, as an error on that field. */
export async function checkReference(
  tx: Db,
  table: PgTable & { id: PgColumn },
  field: string,
  id: string | null | undefined,
): Promise<void> {
  if (id && !(await tx.$count(table, eq(table.id, id)))) {
    throw Problem.invalid({ [field]: 'This does not exist' });
  }
}

function textsByField(value: unknown, path: string[] = []): [field: string, text: string][] {
  if (typeof value === 'string') return [[path.join('.'), value]];
  return Object.entries(value ?? {}).flatMap(([key, inner]) => textsByField(inner, [...path, key]));
}

/** For each record of texts, the fields with a formula that cannot be drawn. Not in a transaction. */
export async function formulaErrors(db: Db, records: object[]): Promise<FieldErrors[]> {
  const uses = records.map((record) =>
    textsByField(record).flatMap(([field, text]) =>
      formulasIn(text).map((tex) => ({ field, tex })),
    ),
  );
  const { problems } = await typesetAll(
    db,
    uses.flat().map(({ tex }) => tex),
  );
  return uses.map((used) =>
    Object.fromEntries(
      used
        .filter(({ tex }) => problems.has(tex))
        .map(({ field, tex }) => [field, `${BAD_FORMULA}: ${tex} (${problems.get(tex)})`]),
    ),
  );
}
