import type { Catalog, PackRef } from '@medha/core/bank/catalog';

import { fetchCatalog, fetchPack } from '../api/bank';
import type { DownloadOptions, TaggedCatalog } from '../api/bank';
import { installPack, packVersions } from '../db/bank/packs';
import type { Database } from '../db/database';
import { getDatabase } from '../db/instance';
import { readSetting, writeSetting } from '../db/settings';
import { AppFailure, failureOf } from '../lib/failure';

/** Installs a pack whole or not at all. One that has not changed costs a 304. */
export async function downloadPack(packId: string, options: DownloadOptions = {}): Promise<void> {
  const db = await getDatabase();
  const version = (await packVersions(db, [packId])).get(packId);
  const pack = await fetchPack(packId, version, options);
  if (!pack) return;
  await db.write(async (tx) => {
    await installPack(tx, pack, Date.now());
    if (options.signal?.aborted) throw new AppFailure('cancelled');
  });
}

/**
 * Makes packs ready to open. A missing one is downloaded; an outdated one is used as it is and
 * refreshed behind. With no network it fails as `not-downloaded`, unless some of them are here.
 */
export async function ensurePacks(packs: readonly PackRef[]): Promise<void> {
  const versions = await packVersions(
    await getDatabase(),
    packs.map((pack) => pack.packId),
  );
  const needed = packs.filter((pack) => versions.get(pack.packId) !== pack.packVersion);
  try {
    await Promise.all(
      needed.map(({ packId }) => {
        const download = downloadPack(packId);
        return versions.has(packId) ? void download.catch(() => undefined) : download;
      }),
    );
  } catch (error) {
    const failure = failureOf(error);
    if (!failure.retryable) throw failure;
    if (versions.size === 0) throw new AppFailure('not-downloaded');
  }
}

const CATALOG = 'catalog';

/** Asks the server whether the stored catalog is still current. */
export async function refreshCatalog(db: Database): Promise<Catalog> {
  const stored = await readSetting<TaggedCatalog>(db, CATALOG);
  const fresh = await fetchCatalog(stored?.etag);
  if (!fresh) return stored!.catalog;
  await db.write(async (tx) => {
    await writeSetting(tx, CATALOG, fresh);
    tx.changed('catalog');
  });
  return fresh.catalog;
}

/** The stored catalog. Only the first launch waits for the network. */
export const loadCatalog = async (db: Database): Promise<Catalog> =>
  (await readSetting<TaggedCatalog>(db, CATALOG))?.catalog ?? refreshCatalog(db);
