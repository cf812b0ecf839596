import { and, eq, isNotNull, not } from 'drizzle-orm';

import { addAttempts } from '../attempts/store';
import { isAnyOf } from '../db/columns';
import type { Db } from '../db/database';
import { markingOf, unpackAnswers } from './sheets';
import { boards, entries, tournamentQuestions, tournaments } from './tables';

/**
 * Turns the user's released entries into attempts, and so into mistakes. Done when the user next
 * asks for their history, so that a release does not write a country's attempts at once.
 */
export async function deliverReleasedEntries(db: Db, userId: string): Promise<void> {
  const waiting = and(eq(entries.userId, userId), not(entries.delivered));
  const due = await db
    .select({ entry: entries, tournament: tournaments })
    .from(entries)
    .innerJoin(boards, eq(boards.tournamentId, entries.tournamentId))
    .innerJoin(tournaments, eq(tournaments.id, entries.tournamentId))
    .where(and(waiting, isNotNull(boards.releasedAt)));
  if (due.length === 0) return;

  const ids = due.map(({ tournament }) => tournament.id);
  const asked = await db
    .select()
    .from(tournamentQuestions)
    .where(isAnyOf(tournamentQuestions.tournamentId, ids))
    .orderBy(tournamentQuestions.position);
  const attempts = due.map(({ entry, tournament }) => ({
    // The same on a repeat, which `addAttempts` then ignores.
    id: `${tournament.id}-${entry.seq}`,
    kind: 'tournament' as const,
    mode: 'test' as const,
    refId: tournament.id,
    startedAt: new Date(entry.submittedAt - entry.timeTakenMs).toISOString(),
    submittedAt: new Date(entry.submittedAt).toISOString(),
    ...markingOf(tournament),
    answers: unpackAnswers(
      entry,
      asked.filter((it) => it.tournamentId === tournament.id).map((it) => it.questionId),
    ),
  }));
  await db.transaction(async (tx) => {
    await addAttempts(tx, userId, attempts);
    await tx
      .update(entries)
      .set({ delivered: true })
      .where(and(waiting, isAnyOf(entries.tournamentId, ids)));
  });
}
