import { randomUUID } from 'node:crypto';

import type { Refusal, Standing, SubmittedAnswer } from '@medha/core/tournaments/wire';
import { sql } from 'drizzle-orm';
import { io, type Socket } from 'socket.io-client';

import { hashToken } from '../accounts/sessions';
import { selectRows, type Db } from '../db/database';
import { saveQuestions } from '../questions/save';
import { saveTournament, type TournamentInput } from '../tournaments/create';

export const SECRET_TEXT = 'sealed-text';
export const SECRET_EXPLANATION = 'sealed-explanation';

/** The key of question `n` is `n % 4`. */
export async function sealQuestions(db: Db, count: number): Promise<string[]> {
  const rows = Array.from({ length: count }, (_, n) => {
    const id = randomUUID();
    return {
      ...{ id, status: 'sealed' as const, chapterId: 'phy1-02', correctIndex: n % 4 },
      text: `${SECRET_TEXT} ${n} ${id}`,
      options: ['one', 'two', 'three', 'four'],
      explanation: SECRET_EXPLANATION,
    };
  });
  await db.transaction((tx) => saveQuestions(tx, rows));
  return rows.map(({ id }) => id);
}

/** Ten minutes of sealed questions from `startAt`, which may be in the past. */
export async function addTournament(
  db: Db,
  startAt: number,
  { count = 12, ...fields }: Partial<TournamentInput> & { count?: number } = {},
): Promise<TournamentInput> {
  const input: TournamentInput = {
    ...{ id: randomUUID(), title: 'Test', type: 'daily', tracks: [], durationMin: 10 },
    ...{ markPerQ: 1, negativeMark: 0.25, startAt: new Date(startAt).toISOString() },
    questionIds: await sealQuestions(db, count),
    ...fields,
  };
  await db.transaction((tx) => saveTournament(tx, input));
  return input;
}

/** The first `right` are right, the next `wrong` wrong, and the rest skipped. */
export const answersWith = (questionIds: string[], right: number, wrong = 0): SubmittedAnswer[] =>
  questionIds.map((questionId, n) => ({
    questionId,
    chosen: n < right ? n % 4 : n < right + wrong ? (n + 1) % 4 : null,
    timeMs: 1000 + n,
  }));

export function connect(url: string, token: unknown): Promise<Socket> {
  const options = {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  };
  const socket = io(url, options);
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket)).once('connect_error', reject);
  });
}

export const submit = (
  socket: Socket,
  tournamentId: string,
  answers: unknown,
): Promise<Standing & Refusal> =>
  socket.timeout(60_000).emitWithAck('tournament:submit', { tournamentId, answers });

/** Many signed-in candidates at once. Gives their tokens. */
export async function addCandidates(
  db: Db,
  count: number,
  districts: string[] = ['Dhaka'],
): Promise<string[]> {
  const tokens = Array.from({ length: count }, () => randomUUID());
  const rows = tokens.map((token, n) => ({
    id: randomUUID(),
    hash: hashToken(token),
    district: districts[n % districts.length],
  }));
  await db.execute(sql`
    with given as (select * from json_to_recordset(${JSON.stringify(rows)}::json) as t (id text, hash text, district text)),
      added as (insert into users (id, email, display_name, district) select id, id || '@example.com', 'Candidate', district from given)
    insert into sessions (token_hash, user_id, expires_at) select hash, id, now() + interval '1 year' from given`);
  return tokens;
}

/** The ranked entries' sequence numbers, best first, as SQL orders them. */
export async function orderBySql(db: Db, tournamentId: string): Promise<number[]> {
  const rows = await selectRows<{ seq: number }>(
    db,
    sql`select seq from entries where tournament_id = ${tournamentId} and ranked
        order by score_hundredths desc, time_taken_ms, submitted_at, seq`,
  );
  return rows.map(({ seq }) => seq);
}

/** Seats every candidate at once, each having joined at a moment of their own. */
export async function seatEveryone(db: Db, { id, startAt }: TournamentInput): Promise<void> {
  await db.execute(sql`
    insert into seats (user_id, tournament_id, joined_at, name, district, ranked)
    select id, ${id}, ${Date.parse(startAt)}::bigint + abs(hashtext(id) % 50), display_name, district, true from users`);
}
