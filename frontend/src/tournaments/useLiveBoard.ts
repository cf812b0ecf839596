import type { LeaderboardUpdate } from '@medha/core/tournaments/wire';
import { useEffect, useState } from 'react';

import { queryClient } from '@/hooks/queryClient';
import { accountStore } from '@/store/account';

import { openSocket } from './socket';

/** The server's pushes for one board; null until the first arrives. */
export function useLiveBoard(
  tournamentId: string,
  district: string | null,
): LeaderboardUpdate | null {
  const token = accountStore((account) => account.token);
  const [board, setBoard] = useState<LeaderboardUpdate | null>(null);
  useEffect(() => {
    if (!token) return;
    const take = (update: LeaderboardUpdate): void => {
      if (update.tournamentId === tournamentId && update.district === district)
        setBoard((last) => ({ ...update, top: update.top ?? last?.top }));
    };
    const opening = openSocket(token).then(
      (socket) =>
        socket
          .on('connect', () =>
            socket.emit('leaderboard:watch', { tournamentId, district }, (reply) => {
              if (!('code' in reply)) take(reply);
            }),
          )
          .on('leaderboard:update', take)
          .on('tournament:state', (change) => {
            if (change.tournamentId === tournamentId)
              void queryClient.invalidateQueries({ queryKey: ['tournaments'] });
          }),
      () => undefined,
    );
    return () => void opening.then((socket) => socket?.disconnect());
  }, [token, tournamentId, district]);
  return board?.tournamentId === tournamentId && board.district === district ? board : null;
}
