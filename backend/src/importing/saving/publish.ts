import type { ImportedPaper } from '@medha/core/importing/preview';
import { and, eq, sql } from 'drizzle-orm';

import { savePaper, slotsOfPaper, toPaperHeading } from '../../bank/papers';
import { papers, paperSlots } from '../../bank/tables';
import type { Db } from '../../db/database';
import { Problem } from '../../http/problem';
import { questions } from '../../questions/tables';
import { step } from '../records';
import { importPapers } from '../tables';

/** The papers that an import's rows went into, as they are now. */
export function papersOfImport(
  db: Db,
  importId: string,
  paperId?: string,
): Promise<ImportedPaper[]> {
  const { id, institution, unit, year, published } = papers;
  const status = sql`(select ${questions.status} from ${questions} where ${questions.id} = ${paperSlots.questionId})`;
  return db
    .select({
      ...{ id, institution, unit, year, published, withheld: importPapers.withheld },
      questionCount: sql<number>`count(${paperSlots.questionId})::int`,
      draftCount: sql<number>`(count(*) filter (where ${paperSlots.state} = 'scored' and ${status} = 'draft'))::int`,
    })
    .from(importPapers)
    .innerJoin(papers, eq(id, importPapers.paperId))
    .leftJoin(paperSlots, eq(paperSlots.paperId, id))
    .where(and(eq(importPapers.importId, importId), paperId ? eq(id, paperId) : undefined))
    .groupBy(id, importPapers.withheld)
    .orderBy(institution, unit, year);
}

/** Publishes one of an import's papers, if none of its questions is a draft. */
export async function publishPaper(db: Db, importId: string, paperId: string): Promise<void> {
  const isFound = await step(db, importId, 'saved', async (tx) => {
    const [imported] = await papersOfImport(tx, importId, paperId);
    if (!imported || imported.published) return imported !== undefined;
    if (imported.draftCount > 0 || imported.questionCount === 0) {
      throw new Problem(409, 'has-drafts', 'Complete the drafts of this paper first');
    }
    const [paper] = await tx.select().from(papers).where(eq(papers.id, paperId));
    await savePaper(tx, {
      ...toPaperHeading(paper!),
      published: true,
      slots: await slotsOfPaper(tx, paperId),
    });
    // Publishing from here is part of the import, and not a later edit that an undo must respect.
    await tx
      .update(importPapers)
      .set({ revision: paper!.revision + 1 })
      .where(
        and(
          eq(importPapers.importId, importId),
          eq(importPapers.paperId, paperId),
          eq(importPapers.revision, paper!.revision),
        ),
      );
    return true;
  });
  if (!isFound) throw Problem.notFound('paper');
}
