import { stateAt } from '@medha/core/tournaments/rules';

import { isAnyOf } from '../db/columns';
import type { Services } from '../services';
import { releaseIfDue } from './release';
import type { Rooms } from './rooms';
import type { TournamentServer } from './sockets';
import { tournaments } from './tables';
import { listedWhere, unreleased } from './timetable';

const TICK_MS = 1000;

/** State is never stored: it follows from the clock, so a restart across a start or close is harmless. */
export function followTheClock(
  { db, clock, chores }: Services,
  rooms: Rooms,
  io: TournamentServer,
): void {
  chores.every(TICK_MS, async () => {
    for (const { tournament } of await unreleased(db, clock.now())) {
      const state = stateAt(tournament, clock.now());
      // Loaded ahead of the first submit, also after a restart.
      if (state === 'live' || state === 'closed') await rooms.open(tournament.id);
      if (state === 'closed') await releaseIfDue(db, clock, tournament);
    }
  });

  let announced: Map<string, string> | undefined;
  chores.every(TICK_MS, async () => {
    const current = await unreleased(db, clock.now());
    const states = new Map(
      current.map(({ tournament }) => [tournament.id, stateAt(tournament, clock.now())]),
    );
    const gone = [...(announced?.keys() ?? [])].filter((id) => !states.has(id));
    const left = gone.length > 0 ? await listedWhere(db, isAnyOf(tournaments.id, gone)) : [];
    for (const { tournament, released } of announced ? [...current, ...left] : []) {
      const state = states.get(tournament.id) ?? stateAt(tournament, clock.now());
      if (released || announced?.get(tournament.id) !== state) {
        io.emit('tournament:state', { tournamentId: tournament.id, state, released });
      }
    }
    announced = states;
  });
}
