import { stateAt, type TournamentState } from '@medha/core/tournaments/rules';
import type { OwnEntry, Tournament, TournamentList } from '@medha/core/tournaments/wire';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery, useOwner } from '@/hooks/useLocalQuery';
import { useNow } from '@/hooks/useNow';
import { clockStore } from '@/lib/serverClock';
import { accountStore } from '@/store/account';

import { fetchEntry, fetchList, fetchTournament } from './api';
import { readSitting, type Sitting } from './sittings';

// Each phone has its own period, which spreads the rush at release.
const RECHECK_MS = 20_000 + Math.random() * 20_000;
const LIST_RECHECK_MS = 4 * RECHECK_MS;
const FRESH_MS = 5000;

export const useServerNow = (): number => useNow() + clockStore(({ offsetMs }) => offsetMs);

export const stateOf = (tournament: Tournament, now: number): TournamentState =>
  stateAt({ ...tournament, cancelled: tournament.state === 'cancelled' }, now);

/** `watched` also keeps asking, for a screen that shows the list. */
export function useTournaments({ enabled = true, watched = false } = {}): UseInfiniteQueryResult<
  InfiniteData<TournamentList>
> {
  const owner = useOwner();
  return useInfiniteQuery({
    queryKey: ['tournaments', owner],
    queryFn: ({ pageParam }) => fetchList(owner, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.olderBefore,
    enabled,
    staleTime: FRESH_MS,
    refetchInterval: watched && LIST_RECHECK_MS,
  });
}

export function useTournament(id: string): UseQueryResult<Tournament> {
  const owner = useOwner();
  return useQuery({
    queryKey: ['tournaments', owner, id],
    queryFn: () => fetchTournament(owner, id),
    staleTime: 0,
    refetchInterval: ({ state: { data } }) =>
      data && (data.released || data.state === 'cancelled') ? false : RECHECK_MS,
  });
}

export function useEntry({ id, seat, released }: Tournament): UseQueryResult<OwnEntry | null> {
  const owner = useOwner();
  const token = accountStore((account) => account.token);
  return useQuery({
    queryKey: ['tournaments', owner, id, 'entry', released],
    queryFn: () => fetchEntry(owner, id, token!),
    enabled: token !== null && seat === 'submitted',
    staleTime: 0,
  });
}

export const useSitting = (id: string): UseQueryResult<Sitting | null> =>
  useLocalQuery('history', ['sitting', id], (db, owner) => readSitting(db, owner, id));

export const suits = ({ tracks }: Tournament, targets: readonly string[]): boolean =>
  tracks.length === 0 || tracks.some((track) => targets.includes(track));
