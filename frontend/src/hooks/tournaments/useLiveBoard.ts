import type { LeaderboardUpdate } from '@medha/core/tournaments/wire';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useSocket } from './connection';

/** The server's pushes for one board, while its screen is in front; null until the first arrives. */
export function useLiveBoard(
  tournamentId: string,
  district: string | null,
): LeaderboardUpdate | null {
  const socket = useSocket(useIsFocused());
  const [board, setBoard] = useState<LeaderboardUpdate | null>(null);
  useEffect(() => {
    if (!socket) return;
    const take = (update: LeaderboardUpdate): void => {
      if (update.tournamentId === tournamentId && update.district === district)
        setBoard((last) => ({ ...update, top: update.top ?? last?.top }));
    };
    const watch = (): void =>
      void socket.emit('leaderboard:watch', { tournamentId, district }, (reply) => {
        if (!('code' in reply)) take(reply);
      });
    socket.on('connect', watch).on('leaderboard:update', take);
    if (socket.connected) watch();
    return () => {
      socket.off('connect', watch).off('leaderboard:update', take);
      if (socket.connected) socket.emit('leaderboard:unwatch');
    };
  }, [socket, tournamentId, district]);
  return board?.tournamentId === tournamentId && board.district === district ? board : null;
}
