import { hash } from 'node:crypto';

import { LRUCache } from 'lru-cache';

import { readCounter } from '../db/counters';
import { idParams, type Api } from '../http/api';
import { gzipJson, sendGzippedJson } from '../http/gzipped';
import { Problem } from '../http/problem';
import type { Services } from '../services';
import { readCatalog } from './catalog';
import { createPackStore, type StoredPack } from './packStore';

const BUILD_EVERY_MS = 5000;

export function bankRoutes(api: Api, { db, chores }: Services): void {
  const packStore = createPackStore(db);
  chores.every(BUILD_EVERY_MS, packStore.buildExpired);

  const catalogs = new LRUCache<number, StoredPack>({
    max: 2,
    ignoreFetchAbort: true,
    async fetchMethod() {
      const gzipped = await gzipJson(await readCatalog(db));
      return { version: hash('sha1', gzipped, 'base64url'), gzipped };
    },
  });

  api.get(
    '/catalog',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Subjects, chapters and papers, with their packs. Honours If-None-Match.',
      },
    },
    async (request, reply) => {
      const { gzipped, version } = await catalogs.forceFetch(await readCounter(db, 'catalog'));
      return sendGzippedJson(request, reply, gzipped, version);
    },
  );

  api.get(
    '/packs/:id',
    {
      config: { access: 'public' },
      schema: {
        summary: 'A chapter, paper, tips or released tournament pack. Honours If-None-Match.',
        params: idParams,
      },
    },
    async (request, reply) => {
      const pack = await packStore.get(request.params.id);
      if (!pack) throw Problem.notFound('pack');
      return sendGzippedJson(request, reply, pack.gzipped, pack.version);
    },
  );
}
