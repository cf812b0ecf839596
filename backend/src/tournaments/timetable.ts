import { stateAt } from '@medha/core/tournaments/rules';
import type { Tournament } from '@medha/core/tournaments/wire';
import { and, desc, eq, gt, isNotNull, isNull, lt, not, or, sql, type SQL } from 'drizzle-orm';

import type { Db } from '../db/database';
import { markingOf } from './sheets';
import { boards, tournaments, type TournamentRow } from './tables';

const FINISHED_PER_PAGE = 30;
const CANCELLED_SHOWN_MS = 24 * 60 * 60 * 1000;

export interface Listed {
  tournament: TournamentRow;
  released: boolean;
}

export const listedWhere = (db: Db, which: SQL | undefined, limit = 1000): Promise<Listed[]> =>
  db
    .select({ tournament: tournaments, released: sql<boolean>`${isNotNull(boards.releasedAt)}` })
    .from(tournaments)
    .innerJoin(boards, eq(boards.tournamentId, tournaments.id))
    .where(which)
    .orderBy(desc(tournaments.startAt), desc(tournaments.id))
    .limit(limit);

/** Soonest first. A cancelled one stays until a day after its start, so that phones learn of it. */
export async function unreleased(db: Db, now: number): Promise<Listed[]> {
  const recent = gt(tournaments.startAt, new Date(now - CANCELLED_SHOWN_MS));
  const which = and(isNull(boards.releasedAt), or(not(tournaments.cancelled), recent));
  return (await listedWhere(db, which)).reverse();
}

export async function finishedPage(
  db: Db,
  beforeId?: string,
): Promise<{ page: Listed[]; olderBefore: string | null }> {
  const older = beforeId
    ? lt(
        sql`(${tournaments.startAt}, ${tournaments.id})`,
        sql`(select start_at, id from tournaments where id = ${beforeId})`,
      )
    : undefined;
  const rows = await listedWhere(
    db,
    and(isNotNull(boards.releasedAt), older),
    FINISHED_PER_PAGE + 1,
  );
  const page = rows.slice(0, FINISHED_PER_PAGE);
  return { page, olderBefore: rows.length > page.length ? page.at(-1)!.tournament.id : null };
}

export type Participation = Pick<Tournament, 'seat' | 'score'>;

export function toTournament(
  { tournament, released }: Listed,
  now: number,
  participation: Participation = { seat: null, score: null },
): Tournament {
  const { id, title, titleEn, type, tracks, durationMin, split, usesPublished, notices } =
    tournament;
  return {
    ...{ id, title, titleEn, type, tracks, durationMin, split, usesPublished, released },
    ...markingOf(tournament),
    ...participation,
    startAt: tournament.startAt.toISOString(),
    state: stateAt(tournament, now),
    questionCount: split.reduce((sum, { count }) => sum + count, 0),
    // Naming the question beside a change of score would give away a verdict.
    notices: released ? notices : notices.map(({ kind, at }) => ({ kind, at })),
  };
}
