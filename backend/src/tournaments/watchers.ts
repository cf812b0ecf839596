import { setImmediate as yieldToSubmits } from 'node:timers/promises';

import type { LeaderboardRow, LeaderboardUpdate } from '@medha/core/tournaments/wire';

import type { Edition } from './edition';
import type { Rooms } from './rooms';

const TOP_ROWS = 10;
const NEIGHBOURS = 2;
/** Each watcher has a pace of its own, which spreads a country's pushes over this time. */
const PUSH_GAP_MS = 1400;
const PUSHES_PER_TURN = 500;

export interface Watcher {
  userId: string;
  tournamentId: string;
  district: string | null;
  wantsNeighbours: boolean;
  send(update: LeaderboardUpdate): void;
  /** When it last heard its standing, in a push or an acknowledgement. */
  toldAt: number;
  /** What it was last told, so that nothing is sent twice. */
  sentVersion?: string;
  sentTop?: string;
}

interface View {
  version: string;
  entrants: number;
  top: LeaderboardRow[];
  topVersion: string;
}

function viewOf({ epoch, cursor, ranking }: Edition, district: string | null): View {
  const top = ranking.page(district, TOP_ROWS);
  return {
    version: `${epoch} ${cursor}`,
    entrants: ranking.entrants(district),
    top,
    topVersion: `${epoch} ${top.map(({ seq }) => seq).join()}`,
  };
}

export function nextUpdate(
  watcher: Watcher,
  edition: Edition,
  view: View = viewOf(edition, watcher.district),
): LeaderboardUpdate {
  const { tournamentId, district, userId } = watcher;
  const update: LeaderboardUpdate = {
    tournamentId,
    district,
    entrants: view.entrants,
    me: edition.ranking.standingOf(userId),
  };
  if (watcher.sentTop !== view.topVersion) update.top = view.top;
  if (watcher.wantsNeighbours) update.around = edition.ranking.around(userId, district, NEIGHBOURS);
  watcher.sentVersion = view.version;
  watcher.sentTop = view.topVersion;
  return update;
}

/** Pushes to the watchers that are due, if their board has changed. */
export async function pushUpdates(watchers: Iterable<Watcher>, rooms: Rooms): Promise<void> {
  // Everyone on one board shares its top rows.
  const views = new Map<string, View>();
  const now = performance.now();
  let pushed = 0;
  for (const watcher of watchers) {
    if (now - watcher.toldAt < PUSH_GAP_MS) continue;
    const { tournamentId, district } = watcher;
    const edition = rooms.peek(tournamentId)?.edition;
    if (!edition) continue;
    const board = `${tournamentId} ${district}`;
    const view = views.get(board) ?? viewOf(edition, district);
    views.set(board, view);
    if (watcher.sentVersion === view.version) continue;
    watcher.toldAt = performance.now();
    watcher.send(nextUpdate(watcher, edition, view));
    if (++pushed % PUSHES_PER_TURN === 0) {
      await yieldToSubmits();
      views.clear();
    }
  }
}
