import { useEffect, useState } from 'react';

import { openSocket, type ArenaSocket } from '@/api/socket';
import { queryClient } from '@/hooks/queryClient';
import { onReconnect } from '@/lib/connectivity';
import { accountStore } from '@/store/account';
import { syncNow } from '@/sync/service';

import { setClock } from './api';

const RETRY_MS = 3000;
/** Long enough to pass from the player to the rank, and on to the board, on one connection. */
const LINGER_MS = 5000;
/** Every phone hears of a change at once; they ask about it over this long. */
const SPREAD_MS = 4000;

interface Shared {
  socket: ArenaSocket;
  close(): void;
}

const shared = new Map<string, { opening: Promise<Shared>; holders: number }>();

export const refreshTournaments = (): void =>
  void queryClient.invalidateQueries({ queryKey: ['tournaments'] });

async function connect(token: string): Promise<Shared> {
  const socket = await openSocket(token);
  let retry: ReturnType<typeof setTimeout> | undefined;
  socket.on('connect', setClock);
  socket.on('connect_error', ({ message }) => {
    if (message === 'signed-out') {
      if (accountStore.getState().token === token) accountStore.setState({ rejected: true });
    } else if (!socket.active) {
      // Socket.IO does not retry a handshake that the server turned down.
      retry = setTimeout(() => socket.connect(), RETRY_MS * (1 + Math.random()));
    }
  });
  socket.on('tournament:state', ({ released }) => {
    setTimeout(() => {
      refreshTournaments();
      if (released) void syncNow();
    }, Math.random() * SPREAD_MS);
  });
  // A new network has killed the old connection, however alive it looks.
  const stopListening = onReconnect(() => socket.disconnect().connect());
  return {
    socket,
    close() {
      clearTimeout(retry);
      stopListening();
      socket.disconnect();
    },
  };
}

function hold(
  token: string,
  onOpen: (socket: ArenaSocket) => void,
  onFail: () => void,
): () => void {
  const held = shared.get(token) ?? { opening: connect(token), holders: 0 };
  shared.set(token, held);
  held.holders++;
  const forget = (): boolean => shared.get(token) === held && shared.delete(token);
  held.opening.then(
    ({ socket }) => onOpen(socket),
    () => (forget(), onFail()),
  );
  return () => {
    const linger = accountStore.getState().token === token ? LINGER_MS : 0;
    setTimeout(() => {
      if (--held.holders === 0 && forget()) held.opening.then(({ close }) => close(), onFail);
    }, linger);
  };
}

/** The signed-in account's one socket, open while any caller wants it. */
export function useSocket(wanted: boolean): ArenaSocket | null {
  const token = accountStore((account) => account.token);
  const [open, setOpen] = useState<{ token: string; socket: ArenaSocket }>();
  const [failures, setFailures] = useState(0);
  useEffect(() => {
    if (!wanted || !token) return;
    const release = hold(
      token,
      (socket) => setOpen({ token, socket }),
      // A browser may have failed to fetch the library.
      () => setTimeout(() => setFailures(failures + 1), RETRY_MS),
    );
    return () => {
      setOpen(undefined);
      release();
    };
  }, [wanted, token, failures]);
  return wanted && open?.token === token ? open.socket : null;
}
