import type { ClientEvents, ServerEvents } from '@medha/core/tournaments/wire';
import type { Socket } from 'socket.io-client';

import { serverUrl } from '@/config/server';
import { accountStore } from '@/store/account';

export type ArenaSocket = Socket<ServerEvents, ClientEvents>;

export const ACK_TIMEOUT_MS = 10_000;

/** A socket speaks for one session only. The caller disconnects it. */
export async function openSocket(token: string): Promise<ArenaSocket> {
  const { io } = await import('socket.io-client');
  const socket: ArenaSocket = io(serverUrl, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
  });
  socket.on('connect_error', ({ message }) => {
    if (message === 'signed-out' && accountStore.getState().token === token)
      accountStore.setState({ rejected: true });
  });
  return socket;
}
