import type { Catalog } from '@medha/core/bank/catalog';
import type { Pack } from '@medha/core/bank/pack';
import type { AxiosRequestConfig } from 'axios';

import { http } from './client';

const NOT_MODIFIED = 304;
const PACK_TIMEOUT_MS = 300_000;

const unless = (etag: string | undefined): AxiosRequestConfig => ({
  headers: { 'If-None-Match': etag },
  validateStatus: (status) => status === 200 || status === NOT_MODIFIED,
});

export interface TaggedCatalog {
  catalog: Catalog;
  etag?: string;
}

/** Null if the catalog still has this ETag. */
export async function fetchCatalog(etag?: string): Promise<TaggedCatalog | null> {
  const { status, data, headers } = await http.get<Catalog>('/catalog', unless(etag));
  return status === NOT_MODIFIED ? null : { catalog: data, etag: headers.etag };
}

export interface DownloadOptions {
  signal?: AbortSignal;
  /** `total` is unknown while a compressed reply is unpacked as it comes. */
  onProgress?: (bytes: { loaded: number; total?: number }) => void;
}

/** Null if the pack is still at this version. */
export async function fetchPack(
  packId: string,
  version: string | undefined,
  { signal, onProgress }: DownloadOptions,
): Promise<Pack | null> {
  const { status, data } = await http.get<Pack>(`/packs/${encodeURIComponent(packId)}`, {
    ...unless(version && `"${version}"`),
    timeout: PACK_TIMEOUT_MS,
    signal,
    onDownloadProgress: onProgress,
  });
  return status === NOT_MODIFIED ? null : data;
}
