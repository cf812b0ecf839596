import { QueryClient } from '@tanstack/react-query';

import type { Topic } from '@/db/database';
import { failureOf } from '@/lib/failure';
import type { AppFailure } from '@/lib/failure';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: AppFailure;
    queryMeta: { topics?: readonly Topic[] };
  }
}

const RETRIES = 2;

// Being online is proved by requests, so nothing pauses on the device's say-so.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: (failures, error) => failures < RETRIES && failureOf(error).retryable,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Reads again whatever is on screen from these topics. */
export function refreshTopics(changed: readonly Topic[]): void {
  const affected = {
    predicate: ({ meta }: { meta?: { topics?: readonly Topic[] } }) =>
      meta?.topics?.some((topic) => changed.includes(topic)) ?? false,
  };
  // A first read that is still under way would otherwise be kept, though it predates the write.
  void queryClient.cancelQueries(affected).then(() => queryClient.invalidateQueries(affected));
}
