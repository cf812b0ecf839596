import { randomBytes } from 'node:crypto';

import { packIdOf, type PackKind } from '@medha/core/bank/pack';
import { sql } from 'drizzle-orm';

import { incomingRow } from '../db/bulk';
import { isAnyOf } from '../db/columns';
import { bumpCounter } from '../db/counters';
import type { Db } from '../db/database';
import { packs, paperSlots } from './tables';

/**
 * Writers of the bank take turns until commit, so what one reads after this cannot change under
 * it. Take it first in the transaction, before reading a revision.
 */
export async function lockBank(tx: Db): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('bank'))`);
}

/** Call in the transaction that changes what these packs, or their catalog rows, hold. */
export async function expirePacks(tx: Db, kind: PackKind, refIds: string[]): Promise<void> {
  if (refIds.length === 0) return;
  await bumpCounter(tx, 'catalog');
  // Random, so that a restored or different server never reuses a version that a phone holds.
  const version = randomBytes(6).toString('hex');
  await tx
    .insert(packs)
    .values(
      [...new Set(refIds)].map((refId) => ({ id: packIdOf(kind, refId), kind, refId, version })),
    )
    .onConflictDoUpdate({ target: packs.id, set: incomingRow(packs) });
}

export async function expirePacksOfQuestions(
  tx: Db,
  changed: { id: string; chapterId?: string | null }[],
): Promise<void> {
  if (changed.length === 0) return;
  const holding = await tx
    .selectDistinct({ paperId: paperSlots.paperId })
    .from(paperSlots)
    .where(
      isAnyOf(
        paperSlots.questionId,
        changed.map(({ id }) => id),
      ),
    );
  await expirePacks(
    tx,
    'chapter',
    changed.flatMap(({ chapterId }) => chapterId ?? []),
  );
  await expirePacks(
    tx,
    'paper',
    holding.map(({ paperId }) => paperId),
  );
}
