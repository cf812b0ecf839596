import type { Api } from '../http/api';
import type { Services } from '../services';
import { BOARD_CHANNEL } from './boardSql';
import { candidateRoutes } from './candidateRoutes';
import { tournamentEditorRoutes } from './editorRoutes';
import { followTheClock } from './lifecycle';
import { Rooms } from './rooms';
import { scheduleNext } from './scheduler';
import { openSockets } from './sockets';

const POLL_MS = 1000;
const SCHEDULE_EVERY_MS = 60_000;

export async function tournamentRoutes(api: Api, services: Services): Promise<void> {
  const { db, clock, chores, settings, listen } = services;
  const rooms = new Rooms(services);
  await listen(BOARD_CHANNEL, (tournamentId) => rooms.refresh(tournamentId));
  chores.every(POLL_MS, () => rooms.refreshAll());

  if (settings.AUTO_TOURNAMENTS) {
    // Before the first request, so that a fresh install has the next ones listed.
    await scheduleNext(db, clock.now());
    chores.every(SCHEDULE_EVERY_MS, () => scheduleNext(db, clock.now()));
  }
  followTheClock(services, rooms, openSockets(api, services, rooms));
  candidateRoutes(api, services, rooms);
  tournamentEditorRoutes(api, services);
}
