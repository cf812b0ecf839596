import { fromHundredths } from '@medha/core/quiz/score';
import { and, eq } from 'drizzle-orm';

import { batched } from '../db/batched';
import { isAnyOf } from '../db/columns';
import type { Db } from '../db/database';
import { entries, seats } from './tables';
import type { Participation } from './timetable';

interface Asking {
  userId: string;
  tournamentIds: string[];
}

type EntryRow = typeof entries.$inferSelect;

/** Candidates' own seats and entries. Batched, since all of them ask at a start and at a release. */
export interface OwnRecords {
  participation(asking: Asking): Promise<(tournamentId: string) => Participation | undefined>;
  entry(asking: Asking): Promise<EntryRow | undefined>;
}

const keyOf = (row: { userId: string | null; tournamentId: string }): string =>
  `${row.userId} ${row.tournamentId}`;

export function ownRecords(db: Db): OwnRecords {
  const askedOf = (table: typeof seats | typeof entries, batch: Asking[]): ReturnType<typeof and> =>
    and(
      isAnyOf(
        table.userId,
        batch.map(({ userId }) => userId),
      ),
      isAnyOf(table.tournamentId, [
        ...new Set(batch.flatMap(({ tournamentIds }) => tournamentIds)),
      ]),
    );

  return {
    participation: batched(async (batch: Asking[]) => {
      const rows = await db
        .select({
          userId: seats.userId,
          tournamentId: seats.tournamentId,
          score: entries.scoreHundredths,
        })
        .from(seats)
        .leftJoin(
          entries,
          and(eq(entries.userId, seats.userId), eq(entries.tournamentId, seats.tournamentId)),
        )
        .where(askedOf(seats, batch));
      const found = new Map<string, Participation>(
        rows.map(({ score, ...row }) => [
          keyOf(row),
          score === null
            ? { seat: 'joined', score }
            : { seat: 'submitted', score: fromHundredths(score) },
        ]),
      );
      return batch.map(
        ({ userId }) =>
          (tournamentId: string) =>
            found.get(keyOf({ userId, tournamentId })),
      );
    }),
    entry: batched(async (batch: Asking[]) => {
      const rows = await db.select().from(entries).where(askedOf(entries, batch));
      const found = new Map(rows.map((row) => [keyOf(row), row]));
      return batch.map(({ userId, tournamentIds }) =>
        found.get(keyOf({ userId, tournamentId: tournamentIds[0]! })),
      );
    }),
  };
}
