import type { TipForm } from '@medha/core/editing/syllabusForms';
import type { EditableTip, Saved } from '@medha/core/editing/wire';
import { and, eq, not, type SQL } from 'drizzle-orm';

import { expirePacks } from '../bank/expiry';
import { chapters, subjects, tips } from '../bank/tables';
import type { Db } from '../db/database';
import { Problem } from '../http/problem';
import { atRevision, checkReference, editingBank, formulaErrors, refuseErrors } from './checks';

export async function tipsWhere(db: Db, which: SQL): Promise<EditableTip[]> {
  const rows = await db
    .select()
    .from(tips)
    .where(and(which, not(tips.removed)))
    .orderBy(tips.chapterId, tips.id);
  return rows.map(({ id, revision, subjectId, chapterId, title, body, titleEn, bodyEn }) => ({
    ...{ id, revision, subjectId, chapterId, title, body },
    ...{ titleEn: titleEn ?? '', bodyEn: bodyEn ?? '' },
  }));
}

async function tipAt(tx: Db, id: string, revision: number): Promise<EditableTip> {
  const [tip] = await tipsWhere(tx, eq(tips.id, id));
  return atRevision(tip, revision, 'tip');
}

/** Adds the tip, or with a revision changes it. */
export async function writeTip(
  db: Db,
  id: string,
  form: TipForm,
  revision?: number,
): Promise<Saved> {
  const { subjectId, chapterId, titleEn, bodyEn } = form;
  refuseErrors((await formulaErrors(db, [form]))[0]!);
  return editingBank(db, async (tx) => {
    const before = revision === undefined ? form : await tipAt(tx, id, revision);
    await checkReference(tx, subjects, 'subjectId', subjectId);
    if (
      chapterId &&
      !(await tx.$count(
        chapters,
        and(eq(chapters.id, chapterId), eq(chapters.subjectId, subjectId)),
      ))
    ) {
      throw Problem.invalid({ chapterId: 'This does not exist' });
    }
    const set = {
      ...form,
      ...{ titleEn: titleEn || null, bodyEn: bodyEn || null },
      ...{ revision: (revision ?? 0) + 1, starterHash: null },
    };
    await tx
      .insert(tips)
      .values({ id, ...set })
      .onConflictDoUpdate({ target: tips.id, set });
    await expirePacks(tx, 'tips', [before.subjectId, subjectId]);
    return { id, revision: set.revision };
  });
}

export function removeTip(db: Db, id: string, revision: number): Promise<void> {
  return editingBank(db, async (tx) => {
    const { subjectId } = await tipAt(tx, id, revision);
    await tx
      .update(tips)
      .set({ removed: true, revision: revision + 1, starterHash: null })
      .where(eq(tips.id, id));
    await expirePacks(tx, 'tips', [subjectId]);
  });
}
