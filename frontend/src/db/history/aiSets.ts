import type { SyncedAiSet } from '@medha/core/sync/records';

import type { Transaction } from '../database';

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
