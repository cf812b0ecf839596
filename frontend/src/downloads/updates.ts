import { installedPacks } from '../db/bank/packs';
import type { Database } from '../db/database';
import { downloadPack, loadCatalog } from '../sync/packs';
import { byPackId, bytesOf, outdatedPacks } from './selection';

/** Candidates buy data by the megabyte, so more than this waits until they ask or open a pack. */
const UNASKED_BYTES = 1_000_000;

/** Brings the installed packs up to the stored catalog, if that costs little. */
export async function updateSmallChanges(db: Database): Promise<void> {
  const installed = byPackId(await installedPacks(db));
  if (installed.size === 0) return;
  const outdated = outdatedPacks(await loadCatalog(db), installed);
  if (bytesOf(outdated) > UNASKED_BYTES) return;
  for (const { packId } of outdated) await downloadPack(packId);
}
