import { closeOf, lastSubmitOf } from '@medha/core/tournaments/rules';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';

import { expirePacks, lockBank } from '../bank/expiry';
import { databaseNow, type Clock } from '../clock';
import type { Db } from '../db/database';
import { saveQuestions } from '../questions/save';
import { BOARD_CHANNEL } from './boardSql';
import { questionsOfTournament } from './paper';
import { boards, type TournamentRow } from './tables';

/** No submit can still come: it has closed, and every seat has submitted or the window is over. */
function isDue(tournament: TournamentRow, clock: Clock): SQL | undefined {
  const after = (moment: number): SQL =>
    sql`${databaseNow(clock)} > ${new Date(moment).toISOString()}::timestamptz`;
  const everyoneSubmitted = sql`not exists (
    select from seats where seats.tournament_id = ${tournament.id} and (
      select true from entries where entries.user_id = seats.user_id and entries.tournament_id = seats.tournament_id
    ) is null)`;
  return and(
    eq(boards.tournamentId, tournament.id),
    isNull(boards.releasedAt),
    after(closeOf(tournament)),
    sql`(${after(lastSubmitOf(tournament))} or ${everyoneSubmitted})`,
  );
}

export async function releaseIfDue(db: Db, clock: Clock, tournament: TournamentRow): Promise<void> {
  const { id } = tournament;
  if (!(await db.$count(boards, isDue(tournament, clock)))) return;
  await db.transaction(async (tx) => {
    await lockBank(tx);
    // Locked first, so that the next statement sees every join and submit that got in before it.
    await tx.select().from(boards).where(eq(boards.tournamentId, id)).for('update');
    const released = await tx
      .update(boards)
      .set({ releasedAt: databaseNow(clock) })
      .where(isDue(tournament, clock))
      .returning();
    if (released.length === 0) return;

    // Template instances stay out of chapter packs, which they would swamp.
    const sealed = (await questionsOfTournament(tx, id)).filter(
      ({ status }) => status === 'sealed',
    );
    await saveQuestions(
      tx,
      sealed.map((row) => ({
        ...row,
        status: row.templateId || row.voided ? 'retired' : 'published',
      })),
    );
    await expirePacks(tx, 'tournament', [id]);
    await tx.execute(sql`select pg_notify(${BOARD_CHANNEL}, ${id})`);
  });
}
