import type { PaperHeading } from '@medha/core/bank/catalog';
import type { PaperSlot } from '@medha/core/bank/pack';
import { fromHundredths, toHundredths } from '@medha/core/quiz/score';
import { and, eq, sql } from 'drizzle-orm';

import { incomingRow } from '../db/bulk';
import { isAnyOf } from '../db/columns';
import type { Db } from '../db/database';
import { inTheBank } from '../questions/read';
import { questions } from '../questions/tables';
import { expirePacks, expirePacksOfQuestions, lockBank } from './expiry';
import { papers, paperSlots, type PaperRow } from './tables';

export interface PaperInput extends PaperHeading {
  published: boolean;
  slots: PaperSlot[];
  starterHash?: string;
}

export function toPaperHeading(row: PaperRow): PaperHeading {
  const { id, kind, track, institution, unit, year, durationMin, followsExam } = row;
  return {
    ...{ id, kind, track, institution, unit, year, durationMin, followsExam },
    markPerQ: fromHundredths(row.markHundredths),
    negativeMark: fromHundredths(row.negativeHundredths),
  };
}

export const slotsOfPaper = (db: Db, paperId: string): Promise<PaperSlot[]> =>
  db
    .select({
      number: paperSlots.number,
      questionId: paperSlots.questionId,
      state: paperSlots.state,
    })
    .from(paperSlots)
    .where(eq(paperSlots.paperId, paperId))
    .orderBy(paperSlots.position);

/** The one way to add or change a paper, inside the caller's transaction. */
export async function savePaper(tx: Db, paper: PaperInput): Promise<void> {
  const { slots, markPerQ, negativeMark, ...columns } = paper;
  await lockBank(tx);
  const oldSlots = await slotsOfPaper(tx, paper.id);
  await tx
    .insert(papers)
    .values({
      ...columns,
      markHundredths: toHundredths(markPerQ),
      negativeHundredths: toHundredths(negativeMark),
    })
    .onConflictDoUpdate({
      target: papers.id,
      set: { ...incomingRow(papers), revision: sql`${papers.revision} + 1` },
    });
  await tx.delete(paperSlots).where(eq(paperSlots.paperId, paper.id));
  if (slots.length > 0) {
    await tx
      .insert(paperSlots)
      .values(slots.map((slot, position) => ({ ...slot, paperId: paper.id, position })));
  }
  await expirePacks(tx, 'paper', [paper.id]);

  // Every pack that holds one of its questions says which past papers asked it.
  if (paper.kind === 'model' && oldSlots.length === 0) return;
  const ids = [...oldSlots, ...slots].flatMap(({ questionId }) => questionId ?? []);
  const asked = await tx
    .select({ id: questions.id, chapterId: questions.chapterId })
    .from(questions)
    .where(and(isAnyOf(questions.id, ids), inTheBank));
  await expirePacksOfQuestions(tx, asked);
}
