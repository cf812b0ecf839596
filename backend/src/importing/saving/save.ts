import { EDITING_LIMITS } from '@medha/core/editing/wire';
import type { SavePlan } from '@medha/core/importing/schemas';
import { eq } from 'drizzle-orm';

import { chapters } from '../../bank/tables';
import type { Db } from '../../db/database';
import { Problem } from '../../http/problem';
import { findImport, moveImport, step } from '../records';
import { importExtras } from '../tables';
import { saveExportedPaper, saveSyllabus } from './extras';
import { groupIntoPapers } from './grouping';
import { linkPaper, placedRows } from './papers';
import { saveNextRows } from './rows';

/** Checks the editor's choices and marks the import as being saved. */
export async function beginSave(db: Db, id: string, plan: SavePlan): Promise<void> {
  const { overview, total } = await findImport(db, id);
  if (
    plan.chapterId !== undefined &&
    !(await db.$count(chapters, eq(chapters.id, plan.chapterId)))
  ) {
    throw Problem.invalid({ chapterId: 'There is no such chapter' });
  }
  const styles = overview?.answerStyles ?? [];
  if (styles.length > 0 && !styles.some((style) => style === plan.answerStyle)) {
    throw Problem.invalid({
      answerStyle: `Choose how the answers are written: ${styles.join(' or ')}`,
    });
  }
  if (plan.paper && total > EDITING_LIMITS.paperSlots) {
    throw Problem.invalid({
      paper: `A paper holds at most ${EDITING_LIMITS.paperSlots} questions`,
    });
  }
  if (!(await moveImport(db, id, ['preview'], { state: 'saving', done: 0, plan }))) {
    throw new Problem(409, 'not-in-preview', 'Only an import in preview can be saved');
  }
}

/** Carries a save on from wherever it stopped. Each step is whole, and safe to repeat. */
export async function continueSave(db: Db, id: string, stopping?: AbortSignal): Promise<void> {
  const record = await findImport(db, id);
  const saving = <Result>(
    work: Parameters<typeof step<Result>>[3],
  ): Promise<Result | undefined> => {
    stopping?.throwIfAborted();
    return step(db, id, 'saving', work);
  };
  const [{ extras } = {}] = await db
    .select()
    .from(importExtras)
    .where(eq(importExtras.importId, id));
  if (extras && record.done === 0) await saving((tx) => saveSyllabus(tx, extras));

  while (await saving(saveNextRows));

  for (const paper of extras?.papers ?? []) await saving((tx) => saveExportedPaper(tx, id, paper));
  for (const group of groupIntoPapers(await placedRows(db, record), record.plan!)) {
    await saving((tx) => linkPaper(tx, id, group));
  }
  await saving(async (tx) => {
    await tx.delete(importExtras).where(eq(importExtras.importId, id));
    await moveImport(tx, id, ['saving'], { state: 'saved' });
  });
}
