import { toHundredths } from '@medha/core/quiz/score';
import type { TournamentForm } from '@medha/core/tournaments/form';
import { and, eq, isNull, ne, not, sql, type SQL } from 'drizzle-orm';

import { lockBank } from '../bank/expiry';
import { chapters } from '../bank/tables';
import { incomingRow } from '../db/bulk';
import { isAnyOf } from '../db/columns';
import type { Db } from '../db/database';
import { Problem } from '../http/problem';
import { questions } from '../questions/tables';
import { keyOf } from './sheets';
import { boards, tournamentQuestions, tournaments } from './tables';

/** True of a question that some tournament, other than this one, has yet to release. */
export const isHeld = (db: Db, exceptId = ''): SQL =>
  sql`exists ${db
    .select({ one: sql`1` })
    .from(tournamentQuestions)
    .innerJoin(tournaments, eq(tournaments.id, tournamentQuestions.tournamentId))
    .innerJoin(boards, eq(boards.tournamentId, tournaments.id))
    .where(
      and(
        eq(tournamentQuestions.questionId, questions.id),
        isNull(boards.releasedAt),
        not(tournaments.cancelled),
        ne(tournaments.id, exceptId),
      ),
    )}`;

export type TournamentInput = TournamentForm & { id: string; titleEn?: string };

/** Adds a tournament or replaces one that has not started, inside the caller's transaction. */
export async function saveTournament(tx: Db, input: TournamentInput): Promise<void> {
  const { questionIds, markPerQ, negativeMark, startAt, ...heading } = input;
  const tournamentId = input.id;
  await lockBank(tx);
  const rows = await tx
    .select({ question: questions, subjectId: chapters.subjectId, held: isHeld(tx, tournamentId) })
    .from(questions)
    .innerJoin(chapters, eq(chapters.id, questions.chapterId))
    .where(
      and(isAnyOf(questions.id, questionIds), isNull(questions.ownerId), not(questions.voided)),
    );
  const byId = new Map(rows.map((row) => [row.question.id, row]));
  const counts = new Map<string, number>();
  const picked = questionIds.map((id) => {
    const { question, subjectId = '', held } = byId.get(id) ?? {};
    if (question?.status !== 'sealed' && question?.status !== 'published') {
      throw Problem.invalid({ questionIds: 'Only sealed or published questions can be picked' });
    }
    if (held && question.status === 'sealed') {
      throw Problem.invalid({ questionIds: 'A sealed question is already in another tournament' });
    }
    counts.set(subjectId, (counts.get(subjectId) ?? 0) + 1);
    return question;
  });

  await tx
    .insert(tournaments)
    .values({
      ...heading,
      startAt: new Date(startAt),
      markHundredths: toHundredths(markPerQ),
      negativeHundredths: toHundredths(negativeMark),
      split: [...counts].map(([subjectId, count]) => ({ subjectId, count })),
      usesPublished: picked.some(({ status }) => status === 'published'),
    })
    .onConflictDoUpdate({
      target: tournaments.id,
      set: { ...incomingRow(tournaments), revision: sql`${tournaments.revision} + 1` },
    });
  await tx.delete(tournamentQuestions).where(eq(tournamentQuestions.tournamentId, tournamentId));
  await tx
    .insert(tournamentQuestions)
    .values(questionIds.map((questionId, position) => ({ tournamentId, position, questionId })));
  const keys = picked.map(keyOf).join('');
  await tx
    .insert(boards)
    .values({ tournamentId, keys })
    .onConflictDoUpdate({
      target: boards.tournamentId,
      set: { keys, epoch: sql`${boards.epoch} + 1` },
    });
}
