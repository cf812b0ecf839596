// The statements of the hot path. Each is one round trip, and atomic without a transaction.
import { sql } from 'drizzle-orm';

import { databaseNow, type Clock } from '../clock';
import { selectRows, type Db } from '../db/database';
import type { Entrant } from './ranking';
import type { Sheet } from './sheets';
import { inBoard } from './tables';

export const BOARD_CHANNEL = 'boards';
export const ENTRIES_PER_READ = 5000;

export interface BoardState {
  epoch: number;
  keys: string;
  lastSeq: number;
  released: boolean;
}

type EntrantTuple = [
  number,
  string | null,
  string | null,
  string | null,
  number,
  number,
  number,
  boolean,
];

/** The counter row and the entries past a cursor, as of one moment. */
export async function readBoard(
  db: Db,
  tournamentId: string,
  cursor: number,
): Promise<(BoardState & { entrants: Entrant[] }) | undefined> {
  const [row] = await selectRows<BoardState & { tuples: EntrantTuple[] | null }>(
    db,
    sql`select epoch, keys, last_seq as "lastSeq", released_at is not null as released,
          (select json_agg(json_build_array(
                    seq, user_id, name, district, score_hundredths, time_taken_ms, submitted_at, ranked))
           from entries
           where ${inBoard(tournamentId)}
             and seq > ${cursor} and seq <= ${cursor + ENTRIES_PER_READ}) as tuples
        from boards where tournament_id = ${tournamentId}`,
  );
  if (!row) return undefined;
  const { tuples, ...state } = row;
  const entrants = (tuples ?? []).map(
    ([seq, userId, name, district, score, timeTakenMs, submittedAt, ranked]) => ({
      seq,
      userId,
      name,
      district,
      score,
      timeTakenMs,
      submittedAt,
      ranked,
    }),
  );
  return { ...state, entrants };
}

export interface GradedSubmit extends Sheet {
  userId: string;
  tokenHash: string;
  score: number;
  receivedAt: number;
  from: number | null;
  to: number;
}

/**
 * Bumps the counter, inserts the numbered batch and notifies. The counter row's lock makes sequence
 * order commit order. False, with nothing written, if the epoch has moved or the keys are released.
 */
export async function insertEntries(
  db: Db,
  tournamentId: string,
  epoch: number,
  batch: GradedSubmit[],
): Promise<boolean> {
  const rows = await selectRows(
    db,
    sql`with board as (
          update boards set last_seq = last_seq + ${batch.length}
          where tournament_id = ${tournamentId} and epoch = ${epoch} and released_at is null
          returning last_seq - ${batch.length} as base
        ), inserted as (
          insert into entries (tournament_id, seq, user_id, name, district, ranked, choices, times,
                               score_hundredths, time_taken_ms, submitted_at)
          select ${tournamentId}, base + n, "userId", name, district, ranked, choices, times,
                 score, greatest(0, "to" - coalesce("from", joined_at)), "receivedAt"
          from board,
            rows from (json_to_recordset(${JSON.stringify(batch)}::json) as (
              "userId" text, "tokenHash" text, choices text, times text, score int,
              "receivedAt" bigint, "from" bigint, "to" bigint)
            ) with ordinality as submit ("userId", "tokenHash", choices, times, score, "receivedAt", "from", "to", n),
            -- The limit keeps this a look-up by key, however few seats the planner believes in.
            lateral (
              select name, district, ranked, joined_at from seats
              where user_id = "userId" and tournament_id = ${tournamentId}
                and (select true from sessions where token_hash = "tokenHash")
              limit 1
            ) as seat
          on conflict (user_id, tournament_id) do nothing
        )
        select pg_notify(${BOARD_CHANNEL}, ${tournamentId}) from board`,
  );
  return rows.length > 0;
}

export interface SeatRequest {
  userId: string;
  joinedAt: number;
  deviceId: string | null;
}

export interface Seat {
  userId: string;
  deviceId: string | null;
  submitted: boolean;
}

/** The seats of these users, new or old. None unless it is live by the database's clock. */
export async function takeSeats(
  db: Db,
  clock: Clock,
  tournamentId: string,
  requests: SeatRequest[],
): Promise<Seat[]> {
  return selectRows<Seat>(
    db,
    sql`with board as (
          select from boards join tournaments on id = tournament_id
          where id = ${tournamentId} and released_at is null and not cancelled
            and ${databaseNow(clock)} between start_at and start_at + duration_min * interval '1 minute'
          for update
        )
        insert into seats (user_id, tournament_id, joined_at, device_id, name, district, ranked)
        select distinct on ("userId")
          "userId", ${tournamentId}, "joinedAt", "deviceId", display_name, district, not is_editor
        from board,
          json_to_recordset(${JSON.stringify(requests)}::json)
            as request ("userId" text, "joinedAt" bigint, "deviceId" text),
          lateral (select display_name, district, is_editor from users where id = "userId" limit 1) as who
        on conflict (user_id, tournament_id) do update set joined_at = seats.joined_at
        returning user_id as "userId", device_id as "deviceId", exists (
          select from entries
          where entries.user_id = seats.user_id and entries.tournament_id = seats.tournament_id
        ) as submitted`,
  );
}
