import { mayShuffleOptions } from '@medha/core/quiz/optionOrder';
import { closeOf } from '@medha/core/tournaments/rules';
import type { JoinedPaper, SealedQuestion } from '@medha/core/tournaments/wire';
import { and, eq, getTableColumns, isNotNull } from 'drizzle-orm';

import type { PackContents } from '../bank/packContents';
import type { Db } from '../db/database';
import { bundleOf, toQuestion, withArtwork } from '../questions/read';
import { questions, type QuestionRow } from '../questions/tables';
import { boards, tournamentQuestions, type TournamentRow } from './tables';

export const questionsOfTournament = (db: Db, tournamentId: string): Promise<QuestionRow[]> =>
  db
    .select(getTableColumns(questions))
    .from(tournamentQuestions)
    .innerJoin(questions, eq(questions.id, tournamentQuestions.questionId))
    .where(eq(tournamentQuestions.tournamentId, tournamentId))
    .orderBy(tournamentQuestions.position);

/** Names each field that may leave, so that a new field cannot leak a key. */
function withoutKey(row: QuestionRow): SealedQuestion {
  const question = toQuestion(row);
  const { id, chapterId, text, options, figureId, en } = question;
  return {
    ...{ id, chapterId, text, options, figureId },
    en: en && { text: en.text, options: en.options },
    fixedOrder: !mayShuffleOptions(question),
  };
}

export async function joinedPaper(
  db: Db,
  tournament: TournamentRow,
  rows: QuestionRow[],
): Promise<JoinedPaper> {
  const deadline = new Date(closeOf(tournament)).toISOString();
  return { deadline, ...(await withArtwork(db, rows.map(withoutKey))) };
}

export async function releasedPaper(db: Db, tournamentId: string): Promise<PackContents | null> {
  const released = and(eq(boards.tournamentId, tournamentId), isNotNull(boards.releasedAt));
  if (!(await db.$count(boards, released))) return null;
  const rows = await questionsOfTournament(db, tournamentId);
  return {
    ...(await bundleOf(db, rows)),
    slots: rows.map(({ id, voided }, at) => ({
      number: at + 1,
      questionId: id,
      state: voided ? 'cancelled' : 'scored',
    })),
  };
}
