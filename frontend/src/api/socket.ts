import type { ClientEvents, ServerEvents } from '@medha/core/tournaments/wire';
import type { Socket } from 'socket.io-client';

import { serverUrl } from '../config/server';

export type ArenaSocket = Socket<ServerEvents, ClientEvents>;

/** It speaks for this session only, and reconnects by itself. The library loads on first use. */
export async function openSocket(token: string): Promise<ArenaSocket> {
  const { io } = await import('socket.io-client');
  return io(serverUrl, { transports: ['websocket'], auth: { token }, forceNew: true });
}
