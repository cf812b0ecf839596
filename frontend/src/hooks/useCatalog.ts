import type { Catalog } from '@medha/core/bank/catalog';
import { queryOptions, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { loadCatalog, refreshCatalog } from '@/sync/packs';

import { queryClient } from './queryClient';
import { withDatabase } from './useLocalQuery';

const RECHECK_MS = 30_000;

const catalogQuery = queryOptions({
  queryKey: ['catalog'],
  queryFn: () => withDatabase(loadCatalog),
  meta: { topics: ['catalog'] },
  staleTime: Infinity,
  gcTime: Infinity,
  retry: false,
});

export const getCatalog = (): Promise<Catalog> => queryClient.fetchQuery(catalogQuery);

/** Asks the server for a newer catalog, unless it was asked within `maxAgeMs`. It never fails. */
export const recheckCatalog = (maxAgeMs = RECHECK_MS): Promise<void> =>
  queryClient.prefetchQuery({
    queryKey: ['catalog-check'],
    queryFn: () => withDatabase(refreshCatalog).then(() => true),
    staleTime: maxAgeMs,
    retry: false,
  });

export function useCatalog(): UseQueryResult<Catalog> {
  const query = useQuery(catalogQuery);
  useEffect(() => {
    if (query.isSuccess) void recheckCatalog();
  }, [query.isSuccess]);
  return query;
}
