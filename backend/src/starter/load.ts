import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Bank } from '@medha/content/bank';
import { MODEL_WRITTEN } from '@medha/core/questions/question';
import { and, eq, isNotNull, sql } from 'drizzle-orm';

import { expirePacks, lockBank } from '../bank/expiry';
import { savePaper } from '../bank/papers';
import { chapters, papers, subjects, tips } from '../bank/tables';
import { incomingRow } from '../db/bulk';
import type { Db } from '../db/database';
import { paths } from '../paths';
import { figureIdOf, saveFigure } from '../questions/figures';
import { saveQuestions } from '../questions/save';
import { questions } from '../questions/tables';
import { modelPapers } from './modelPapers';

type PlainTable = typeof subjects | typeof chapters | typeof tips;

/** Of these rows, the new ones, and those that differ from a stored row no editor has changed. */
async function dueRows<Row extends { id: string }>(
  tx: Db,
  table: PlainTable | typeof papers | typeof questions,
  rows: Row[],
): Promise<(Row & { starterHash: string })[]> {
  const stored = await tx.select({ id: table.id, starterHash: table.starterHash }).from(table);
  const hashes = new Map(stored.map(({ id, starterHash }) => [id, starterHash]));
  return rows
    .map((row) => ({ ...row, starterHash: hash('sha1', JSON.stringify(row), 'base64url') }))
    .filter(({ id, starterHash }) => hashes.get(id) !== null && hashes.get(id) !== starterHash);
}

async function loadPlain<Row extends PlainTable['$inferInsert']>(
  tx: Db,
  table: PlainTable,
  rows: Row[],
): Promise<Row[]> {
  const due = await dueRows(tx, table, rows);
  if (due.length === 0) return due;
  const set = { ...incomingRow(table), revision: sql`${table.revision} + 1` };
  await tx.insert(table).values(due).onConflictDoUpdate({ target: table.id, set });
  return due;
}

async function loadQuestions(tx: Db, bank: Bank): Promise<void> {
  const drawings = new Map<string, Buffer>();
  const rows = bank.questions.map(({ figure, ...question }) => {
    const drawing = figure && readFileSync(path.join(paths.content, 'figures', figure));
    if (drawing) drawings.set(question.id, drawing);
    const figureId = drawing ? figureIdOf(drawing) : null;
    return { ...question, figureId, status: 'published' as const, credit: MODEL_WRITTEN };
  });
  const due = await dueRows(tx, questions, rows);
  for (const { id, figureId } of due) {
    if (figureId) await saveFigure(tx, 'image/svg+xml', drawings.get(id)!);
  }
  const withdrawn = await tx
    .select()
    .from(questions)
    .where(
      and(
        isNotNull(questions.starterHash),
        eq(questions.status, 'published'),
        sql`${questions.id} not in (select unnest(${sql.param(rows.map(({ id }) => id))}::text[]))`,
      ),
    );
  const retired = withdrawn.map((row) => ({
    ...row,
    status: 'retired' as const,
    starterHash: 'withdrawn',
  }));
  await saveQuestions(tx, [...due, ...retired], { fromStarter: true });
}

/** Loading the same bank again changes nothing, and a row that an editor changed is left alone. */
export async function loadStarterBank(db: Db, bank: Bank): Promise<void> {
  const subjectRows = bank.subjects.map(({ id, name, nameEn }, position) => ({
    id,
    name,
    nameEn,
    position,
  }));
  const chapterRows = bank.subjects.flatMap((subject) =>
    subject.chapters.map((chapter, position) => ({ ...chapter, subjectId: subject.id, position })),
  );
  const subjectOf = new Map(chapterRows.map(({ id, subjectId }) => [id, subjectId]));
  const tipRows = bank.tips.map((tip) => ({ ...tip, subjectId: subjectOf.get(tip.chapterId)! }));

  await db.transaction(async (tx) => {
    await lockBank(tx);
    const newSubjects = await loadPlain(tx, subjects, subjectRows);
    const newChapters = await loadPlain(tx, chapters, chapterRows);
    const newTips = await loadPlain(tx, tips, tipRows);
    await expirePacks(
      tx,
      'chapter',
      newChapters.map(({ id }) => id),
    );
    await expirePacks(tx, 'tips', [
      ...newSubjects.map(({ id }) => id),
      ...newTips.map(({ subjectId }) => subjectId),
    ]);
    await loadQuestions(tx, bank);
    for (const paper of await dueRows(tx, papers, modelPapers(bank))) await savePaper(tx, paper);
  });
}
