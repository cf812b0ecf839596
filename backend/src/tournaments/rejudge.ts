import { stateAt } from '@medha/core/tournaments/rules';
import type { TournamentNotice } from '@medha/core/tournaments/wire';
import { and, eq, isNotNull, ne, not, sql, type SQL } from 'drizzle-orm';

import { expirePacks } from '../bank/expiry';
import { isAnyOf } from '../db/columns';
import type { Db } from '../db/database';
import { Problem } from '../http/problem';
import { reorderFault } from '../questions/optionPlaces';
import type { QuestionInput } from '../questions/save';
import type { QuestionRow } from '../questions/tables';
import { BOARD_CHANNEL } from './boardSql';
import { grade, keyOf, markingOf, SKIPPED } from './sheets';
import {
  boards,
  entries,
  inBoard,
  seats,
  tournamentQuestions,
  tournaments,
  type TournamentRow,
} from './tables';

/** Locks the board until commit, so that no batch is graded under the old facts meanwhile. */
export async function bumpEpoch(tx: Db, tournamentId: string, keys?: SQL): Promise<void> {
  await tx
    .update(boards)
    .set({ epoch: sql`${boards.epoch} + 1`, keys })
    .where(eq(boards.tournamentId, tournamentId));
  await tx.execute(sql`select pg_notify(${BOARD_CHANNEL}, ${tournamentId})`);
}

async function changeKey(
  tx: Db,
  tournament: TournamentRow,
  position: number,
  oldKey: string,
  newKey: string,
): Promise<void> {
  const place = sql`${position + 1}::int`;
  await bumpEpoch(tx, tournament.id, sql`overlay(${boards.keys} placing ${newKey} from ${place})`);
  const marking = markingOf(tournament);
  const gains = ['0', '1', '2', '3'].map(
    (it) => grade(it, newKey, marking) - grade(it, oldKey, marking),
  );
  const choice = sql`substr(${entries.choices}, ${place}, 1)`;
  await tx
    .update(entries)
    .set({
      scoreHundredths: sql`${entries.scoreHundredths} + (${sql.param(gains)}::int[])[${choice}::int + 1]`,
    })
    .where(and(inBoard(tournament.id), ne(choice, SKIPPED)));
}

export const STAYS_SEALED = 'This question stays sealed until its tournament is over';

interface QuestionEdit {
  before: QuestionRow;
  after: QuestionInput;
}

/** Holds edits to the rules of the tournaments that ask these questions, and regrades them. */
export async function followQuestionEdits(
  tx: Db,
  edits: QuestionEdit[],
  reason?: string,
): Promise<void> {
  if (edits.length === 0) return;
  const editOf = new Map(edits.map((edit) => [edit.before.id, edit]));
  const { questionId, position } = tournamentQuestions;
  const uses = await tx
    .select({
      ...{ questionId, position, tournament: tournaments },
      released: sql<boolean>`${isNotNull(boards.releasedAt)}`,
      entered: sql<boolean>`${boards.lastSeq} > 0`,
    })
    .from(tournamentQuestions)
    .innerJoin(tournaments, eq(tournaments.id, tournamentQuestions.tournamentId))
    .innerJoin(boards, eq(boards.tournamentId, tournaments.id))
    .where(and(isAnyOf(questionId, [...editOf.keys()]), not(tournaments.cancelled)))
    .orderBy(tournaments.id);

  const reworded = new Set<string>();
  for (const { tournament, released, entered, ...use } of uses) {
    const { before, after } = editOf.get(use.questionId)!;
    if (!released && before.status === 'sealed' && after.status !== 'sealed') {
      throw Problem.invalid({ status: STAYS_SEALED });
    }
    const begun = entered || stateAt(tournament, Date.now()) !== 'scheduled';
    const fault = begun && reorderFault(before, after);
    if (fault) throw fault;
    if (keyOf(before) === keyOf(after)) {
      if (!released) reworded.add(tournament.id);
      continue;
    }
    await changeKey(tx, tournament, use.position, keyOf(before), keyOf(after));
    if (!begun) continue;
    const kind = after.voided ? 'voided' : 'key-corrected';
    const notice: TournamentNotice = {
      kind,
      at: new Date().toISOString(),
      questionId: before.id,
      reason,
    };
    await tx
      .update(tournaments)
      .set({ notices: sql`${tournaments.notices} || ${JSON.stringify([notice])}::jsonb` })
      .where(eq(tournaments.id, tournament.id));
  }
  for (const id of reworded) await bumpEpoch(tx, id);
  await expirePacks(
    tx,
    'tournament',
    uses.flatMap(({ tournament, released }) => (released ? tournament.id : [])),
  );
}

export async function disqualify(
  tx: Db,
  tournamentId: string,
  seq: number,
  reason: string,
): Promise<void> {
  await bumpEpoch(tx, tournamentId);
  const changed = await tx
    .update(entries)
    .set({ ranked: false, disqualifiedFor: reason })
    .where(and(inBoard(tournamentId), eq(entries.seq, seq)))
    .returning({ seq: entries.seq });
  if (changed.length === 0) throw Problem.notFound('entry');
}

/** Call in the transaction that deletes the account. Its entries stay, as "Deleted user". */
export async function anonymiseEntries(tx: Db, userId: string): Promise<void> {
  // By seat, so that a submit in flight commits before this or finds no seat after it.
  const seated = await tx
    .select({ id: seats.tournamentId })
    .from(seats)
    .where(eq(seats.userId, userId))
    .orderBy(seats.tournamentId);
  for (const { id } of seated) await bumpEpoch(tx, id);
  await tx
    .update(entries)
    .set({ userId: null, name: null, district: null })
    .where(eq(entries.userId, userId));
}
