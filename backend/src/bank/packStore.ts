import { and, eq, isNull } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { bumpCounter } from '../db/counters';
import type { Db } from '../db/database';
import { gzipJson } from '../http/gzipped';
import { packContents } from './packContents';
import { packs } from './tables';

const CACHE_BYTES = 64 * 1024 * 1024;
/** Stored for a pack that candidates may not have, so that it is not tried again and again. */
const WITHHELD = Buffer.alloc(0);

export interface StoredPack {
  version: string;
  gzipped: Buffer;
}

export interface PackStore {
  get(id: string): Promise<StoredPack | undefined>;
  /** Builds what has changed, so that the catalog can give exact sizes. */
  buildExpired(stopping: AbortSignal): Promise<void>;
}

async function load(db: Db, id: string): Promise<StoredPack | undefined> {
  const [row] = await db.select().from(packs).where(eq(packs.id, id));
  if (!row) return undefined;
  const { kind, refId, version } = row;
  if (row.gzipped) return { version, gzipped: row.gzipped };

  const contents = await packContents[kind](db, refId);
  const gzipped = contents ? await gzipJson({ id, kind, refId, version, ...contents }) : WITHHELD;
  // If it changed meanwhile, this copy is not kept, and its old version makes phones ask again.
  await db
    .update(packs)
    .set({ gzipped })
    .where(and(eq(packs.id, id), eq(packs.version, version)));
  return { version, gzipped };
}

export function createPackStore(db: Db): PackStore {
  // `fetch` shares one load among everyone who asks at once, as at a tournament's release.
  const options = { ignoreFetchAbort: true };
  const versions = new LRUCache<string, string>({
    ...options,
    max: 1000,
    ttl: 1,
    fetchMethod: async (id) =>
      (await db.select({ version: packs.version }).from(packs).where(eq(packs.id, id)))[0]?.version,
  });
  const bodies = new LRUCache<string, StoredPack, string>({
    ...options,
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ gzipped }) => gzipped.length + 100,
    fetchMethod: (_key, _stale, { context: id }) => load(db, id),
  });
  let lastExpired = new Map<string, string>();

  return {
    async get(id) {
      const version = await versions.fetch(id, { forceRefresh: true });
      const pack = version && (await bodies.fetch(`${id} ${version}`, { context: id }));
      return pack && pack.gzipped.length > 0 ? pack : undefined;
    },
    async buildExpired(stopping) {
      const expired = await db
        .select({ id: packs.id, version: packs.version })
        .from(packs)
        .where(isNull(packs.gzipped));
      const before = lastExpired;
      lastExpired = new Map(expired.map(({ id, version }) => [id, version]));
      for (const { id, version } of expired) {
        // A pack that keeps changing, as during an import, waits until it has settled.
        const isSettled = (before.get(id) ?? version) === version;
        if (isSettled && !stopping.aborted) await load(db, id);
      }
      if (expired.length > 0) await bumpCounter(db, 'catalog');
    },
  };
}
