import { randomUUID } from 'node:crypto';

import { and, eq, isNotNull } from 'drizzle-orm';

import { savePaper, slotsOfPaper, toPaperHeading } from '../../bank/papers';
import { papers, paperSlots } from '../../bank/tables';
import { isAnyOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { Problem } from '../../http/problem';
import { editFault, type QuestionInput, saveQuestions } from '../../questions/save';
import { questions } from '../../questions/tables';
import { tournamentQuestions } from '../../tournaments/tables';
import { BATCH_ROWS, findImport, moveImport, rowsFrom, step } from '../records';
import { UNDONE } from '../staging/match';
import { importPapers, type ImportRecord, importRows } from '../tables';

export async function beginUndo(db: Db, id: string): Promise<void> {
  await findImport(db, id);
  if (!(await moveImport(db, id, ['saved'], { state: 'undoing', done: 0 }))) {
    throw new Problem(409, 'not-saved', 'Only a saved import can be undone');
  }
}

/** Takes the import's questions out of one paper, unless the paper was changed after it. */
async function undoNextPaper(tx: Db, { id }: ImportRecord): Promise<boolean> {
  const [link] = await tx.select().from(importPapers).where(eq(importPapers.importId, id)).limit(1);
  if (!link) return false;
  await tx
    .delete(importPapers)
    .where(and(eq(importPapers.importId, id), eq(importPapers.paperId, link.paperId)));
  const [paper] = await tx.select().from(papers).where(eq(papers.id, link.paperId));
  if (paper?.revision !== link.revision) return true;

  const kept = (await slotsOfPaper(tx, paper.id)).filter(
    ({ questionId }) => !link.added.includes(questionId!),
  );
  await savePaper(tx, {
    ...toPaperHeading(paper),
    published: false,
    slots: link.isCreated ? [] : kept,
  });
  // Candidates' attempts may name a paper that was published, so that one stays, empty and hidden.
  if (link.isCreated && !paper.published) await tx.delete(papers).where(eq(papers.id, paper.id));
  return true;
}

async function undoNextRows(tx: Db, { id, done, total, kept }: ImportRecord): Promise<boolean> {
  if (done >= total) return false;
  const rows = await tx
    .select({
      questionId: importRows.questionId,
      revision: importRows.revision,
      replaced: importRows.replaced,
    })
    .from(importRows)
    .where(and(rowsFrom(id, done), isNotNull(importRows.revision)));
  const ids = rows.map(({ questionId }) => questionId!);
  const stored = new Map(
    (await tx.select().from(questions).where(isAnyOf(questions.id, ids))).map((row) => [
      row.id,
      row,
    ]),
  );
  const slots = await tx
    .select({ questionId: paperSlots.questionId, published: papers.published })
    .from(paperSlots)
    .innerJoin(papers, eq(papers.id, paperSlots.paperId))
    .where(isAnyOf(paperSlots.questionId, ids));
  const { questionId: drawn } = tournamentQuestions;
  const inTournaments = await tx
    .select({ drawn })
    .from(tournamentQuestions)
    .where(isAnyOf(drawn, ids));

  const changed: QuestionInput[] = [];
  const deleted: string[] = [];
  let stays = 0;
  for (const { questionId, revision, replaced } of rows) {
    const question = stored.get(questionId!);
    if (!question) continue;
    const uses = slots.filter((slot) => slot.questionId === questionId);
    const isPublic = question.status === 'published' || question.status === 'retired';
    const retired = { ...question, status: 'retired' as const, problems: [UNDONE] };
    const isDrawn = inTournaments.some((use) => use.drawn === questionId);
    if (question.revision !== revision || isDrawn) stays += 1;
    else if (replaced && !editFault(question, replaced)) changed.push(replaced);
    else if (replaced ? uses.some(({ published }) => published) : uses.length > 0) stays += 1;
    else if (replaced) {
      // A phone may hold it, so it cannot be a draft again. The draft comes back under a new id.
      const draftId = randomUUID();
      changed.push(retired, { ...replaced, id: draftId });
      await tx
        .update(paperSlots)
        .set({ questionId: draftId })
        .where(eq(paperSlots.questionId, question.id));
    } else if (isPublic) changed.push(retired);
    else deleted.push(question.id);
  }
  await saveQuestions(tx, changed);
  await tx.delete(questions).where(isAnyOf(questions.id, deleted));
  await tx.delete(importRows).where(rowsFrom(id, done));
  return moveImport(tx, id, ['undoing'], {
    done: Math.min(total, done + BATCH_ROWS),
    kept: kept + stays,
  });
}

/**
 * Takes back what an import did. Whatever was edited or put to use since stays. A question that was
 * published is retired and not deleted, because a phone that is offline may have answered it.
 */
export async function continueUndo(db: Db, id: string, stopping?: AbortSignal): Promise<void> {
  for (const next of [undoNextPaper, undoNextRows]) {
    while (await step(db, id, 'undoing', next)) stopping?.throwIfAborted();
  }
  await moveImport(db, id, ['undoing'], { state: 'undone' });
}
