import type { ChapterForm, SubjectForm } from '@medha/core/editing/syllabusForms';
import type { Saved, Syllabus } from '@medha/core/editing/wire';
import { comparableText } from '@medha/core/text/normalise';
import { eq } from 'drizzle-orm';

import { expirePacks } from '../bank/expiry';
import { chapters, subjects } from '../bank/tables';
import type { Db } from '../db/database';
import { Problem } from '../http/problem';
import { atRevision, checkReference, editingBank } from './checks';

type Listed = typeof subjects | typeof chapters;

const subjectsInOrder = (db: Db) =>
  db.select().from(subjects).orderBy(subjects.position, subjects.id);
const chaptersInOrder = (db: Db) =>
  db.select().from(chapters).orderBy(chapters.position, chapters.id);

export async function readSyllabus(db: Db): Promise<Syllabus> {
  const subjectRows = await subjectsInOrder(db);
  const chapterRows = await chaptersInOrder(db);
  return {
    subjects: subjectRows.map(({ id, revision, name, nameEn }, at) => ({
      ...{ id, revision, name, nameEn },
      order: at + 1,
    })),
    chapters: subjectRows.flatMap((subject) =>
      chapterRows
        .filter(({ subjectId }) => subjectId === subject.id)
        .map(({ id, revision, subjectId, name, nameEn, part }, at) => ({
          ...{ id, revision, subjectId, name, nameEn },
          ...{ part: part as 1 | 2 | null, order: at + 1 },
        })),
    ),
  };
}

/** Puts `id` at `order` among its siblings. With no order a new row goes last, an old one stays. */
async function place(
  tx: Db,
  table: Listed,
  siblings: { id: string; position: number }[],
  id: string,
  order?: number | null,
): Promise<void> {
  const others = siblings.filter((row) => row.id !== id);
  const current = siblings.findIndex((row) => row.id === id);
  const at = order ? order - 1 : current < 0 ? others.length : current;
  const arranged = others.toSpliced(at, 0, { id, position: -1 });
  for (const [position, row] of arranged.entries()) {
    if (row.position !== position)
      await tx.update(table).set({ position }).where(eq(table.id, row.id));
  }
}

/** An import finds subjects and chapters by name, and a candidate could not tell two apart. */
function refuseNamesake(others: { name: string }[], name: string): void {
  if (others.some((other) => comparableText(other.name) === comparableText(name))) {
    throw Problem.invalid({ name: 'This name is taken' });
  }
}

/** Adds the subject, or with a revision changes it. */
export function writeSubject(db: Db, form: SubjectForm, revision?: number): Promise<Saved> {
  const { id, name, nameEn, order } = form;
  return editingBank(db, async (tx) => {
    const siblings = await subjectsInOrder(tx);
    const before = siblings.find((row) => row.id === id);
    if (revision !== undefined) atRevision(before, revision, 'subject');
    else if (before) throw Problem.invalid({ id: 'This name is taken' });
    refuseNamesake(
      siblings.filter((row) => row !== before),
      name,
    );
    const set = { name, nameEn, position: 0, revision: (revision ?? 0) + 1, starterHash: null };
    await tx
      .insert(subjects)
      .values({ id, ...set })
      .onConflictDoUpdate({ target: subjects.id, set });
    await place(tx, subjects, siblings, id, order);
    await expirePacks(tx, 'tips', [id]);
    return { id, revision: set.revision };
  });
}

/** Adds the chapter, or with a revision changes it. */
export function writeChapter(
  db: Db,
  id: string,
  form: ChapterForm,
  revision?: number,
): Promise<Saved> {
  const { order, ...columns } = form;
  return editingBank(db, async (tx) => {
    await checkReference(tx, subjects, 'subjectId', form.subjectId);
    const all = await chaptersInOrder(tx);
    const before = all.find((row) => row.id === id);
    if (
      revision !== undefined &&
      atRevision(before, revision, 'chapter').subjectId !== form.subjectId
    ) {
      throw Problem.invalid({ subjectId: 'A chapter cannot move to another subject' });
    }
    const siblings = all.filter(({ subjectId }) => subjectId === form.subjectId);
    refuseNamesake(
      siblings.filter((row) => row !== before && row.part === form.part),
      form.name,
    );
    const set = { ...columns, position: 0, revision: (revision ?? 0) + 1, starterHash: null };
    await tx
      .insert(chapters)
      .values({ id, ...set })
      .onConflictDoUpdate({ target: chapters.id, set });
    await place(tx, chapters, siblings, id, order);
    await expirePacks(tx, 'chapter', [id]);
    return { id, revision: set.revision };
  });
}
