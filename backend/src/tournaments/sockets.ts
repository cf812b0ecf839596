import { setTimeout as sleep } from 'node:timers/promises';

import type { ClientEvents, Refusal, ServerEvents } from '@medha/core/tournaments/wire';
import { Server, type Socket } from 'socket.io';
import * as z from 'zod';

import { hashToken, userOfToken } from '../accounts/sessions';
import { idSchema, type Api } from '../http/api';
import { loggable } from '../http/problem';
import type { Services } from '../services';
import type { Rooms } from './rooms';
import { refusal, submitEntry, type Caller } from './submit';
import { nextUpdate, pushUpdates, type Watcher } from './watchers';

const LOOK_EVERY_MS = 100;
const EVENTS_PER_WINDOW = 60;
const WINDOW_MS = 10_000;
const FLUSH_MS = 100;

interface SocketData extends Caller {
  windowEnds: number;
  events: number;
}

export type TournamentServer = Server<ClientEvents, ServerEvents, object, SocketData>;
type Connection = Socket<ClientEvents, ServerEvents, object, SocketData>;
type Handler = (socket: Connection, event: unknown) => Promise<object>;

export const districtSchema = z.string().max(40);
const watchSchema = z.object({ tournamentId: idSchema, district: districtSchema.nullish() });

function withinRate(data: SocketData): boolean {
  const now = Date.now();
  if (now > data.windowEnds) Object.assign(data, { windowEnds: now + WINDOW_MS, events: 0 });
  return ++data.events <= EVENTS_PER_WINDOW;
}

export function openSockets(api: Api, services: Services, rooms: Rooms): TournamentServer {
  const { db, clock, chores, log } = services;
  const io: TournamentServer = new Server(api.server, { serveClient: false });
  const watchers = new Map<Connection, Watcher>();
  const inHand = new Set<Promise<unknown>>();
  let closing = false;

  function watch(
    socket: Connection,
    tournamentId: string,
    district: string | null,
    wantsNeighbours: boolean,
  ): Watcher {
    const send: Watcher['send'] = (update) => socket.emit('leaderboard:update', update);
    const watcher = {
      userId: socket.data.userId,
      tournamentId,
      district,
      wantsNeighbours,
      send,
      toldAt: performance.now(),
    };
    if (socket.connected) watchers.set(socket, watcher);
    return watcher;
  }

  const onSubmit: Handler = async (socket, event) => {
    const reply = await submitEntry(services, rooms, socket.data, event);
    if ('error' in reply) return reply;
    const { tournamentId } = event as { tournamentId: string };
    if (!watchers.get(socket)?.wantsNeighbours) watch(socket, tournamentId, null, false);
    return reply;
  };

  const onWatch: Handler = async (socket, event) => {
    const asked = watchSchema.safeParse(event).data;
    if (!asked) return refusal('invalid');
    const opened = await rooms.open(asked.tournamentId);
    if (!opened) return refusal('not-found');
    return nextUpdate(
      watch(socket, asked.tournamentId, asked.district ?? null, true),
      opened.edition,
    );
  };

  const handlers = new Map([
    ['tournament:submit', onSubmit],
    ['leaderboard:watch', onWatch],
    ['leaderboard:unwatch', async (socket) => (watchers.delete(socket), {})],
  ]);

  async function answer(
    socket: Connection,
    name: string,
    event: unknown,
  ): Promise<object | Refusal> {
    if (closing) return refusal('unavailable');
    if (!withinRate(socket.data)) return refusal('too-fast');
    try {
      return (
        (await handlers.get(name)?.(socket, event)) ?? refusal('invalid', 'There is no such event')
      );
    } catch (error) {
      log.error({ err: loggable(error), socketId: socket.id }, 'event failed');
      return refusal('unavailable');
    }
  }

  io.use((socket, next) => {
    const { token } = socket.handshake.auth;
    if (typeof token !== 'string') return next(new Error('signed-out'));
    userOfToken(db, token, clock.now()).then(
      (user) => {
        if (!user) return next(new Error('signed-out'));
        socket.data = { userId: user.id, tokenHash: hashToken(token), windowEnds: 0, events: 0 };
        next();
      },
      () => next(new Error('unavailable')),
    );
  });

  io.on('connection', (socket) => {
    socket.onAny((name: string, ...args: unknown[]) => {
      const acknowledge =
        typeof args.at(-1) === 'function' ? (args.pop() as (reply: object) => void) : undefined;
      const work = answer(socket, name, args[0]).then((reply) => {
        inHand.delete(work);
        acknowledge?.(reply);
      });
      inHand.add(work);
    });
    socket.on('disconnect', () => watchers.delete(socket));
  });

  chores.every(LOOK_EVERY_MS, () => pushUpdates(watchers.values(), rooms));

  api.addHook('preClose', async () => {
    closing = true;
    await Promise.all(inHand);
    if (io.engine.clientsCount > 0) await sleep(FLUSH_MS);
    // Cutting the transport, unlike a disconnect, makes phones reconnect by themselves.
    io.engine.close();
  });
  return io;
}
