import type { SyncedAiSet } from '@medha/core/sync/records';

import type { Reader, Transaction } from '../database';

export async function storeAiSets(
  tx: Transaction,
  owner: string,
  sets: readonly SyncedAiSet[],
): Promise<void> {
  if (sets.length === 0) return;
  await tx.insert(
    'ai_sets (id, owner, record)',
    sets.map((set) => [set.id, owner, set]),
    'ON CONFLICT DO NOTHING',
  );
  tx.changed('aiSets');
}

/** Newest first. */
export async function listAiSets(db: Reader, owner: string): Promise<SyncedAiSet[]> {
  const rows = await db.all<{ record: string }>(
    `SELECT record FROM ai_sets WHERE owner = ? ORDER BY record->>'createdAt' DESC`,
    owner,
  );
  return rows.map(({ record }) => JSON.parse(record) as SyncedAiSet);
}
