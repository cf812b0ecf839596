import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { Database, Topic } from '@/db/database';
import { getDatabase } from '@/db/instance';
import { failureOf } from '@/lib/failure';
import type { AppFailure } from '@/lib/failure';
import { accountStore, ownerOf } from '@/store/account';

export type Action<Input = void, Output = void> = UseMutationResult<Output, AppFailure, Input>;

export const useOwner = (): string => accountStore(ownerOf);

/** Runs work on the database, failing only with an `AppFailure`. */
export const withDatabase = <T>(work: (db: Database) => Promise<T>): Promise<T> =>
  getDatabase()
    .then(work)
    .catch((error: unknown) => Promise.reject(failureOf(error)));

export const localKey = (owner: string, key: readonly unknown[]): unknown[] => [
  'local',
  owner,
  ...key,
];

/** Reads the owner's records, and again after each write to one of the topics. */
export function useLocalQuery<T>(
  topics: Topic | readonly Topic[],
  key: readonly unknown[],
  read: (db: Database, owner: string) => Promise<T>,
): UseQueryResult<T> {
  const owner = useOwner();
  return useQuery({
    queryKey: localKey(owner, key),
    queryFn: () => withDatabase((db) => read(db, owner)),
    meta: { topics: [topics].flat() },
    staleTime: Infinity,
    retry: false,
  });
}

export function useLocalMutation<Input = void, Output = void>(
  act: (db: Database, owner: string, input: Input) => Promise<Output>,
): Action<Input, Output> {
  const owner = useOwner();
  return useMutation({ mutationFn: (input: Input) => withDatabase((db) => act(db, owner, input)) });
}
