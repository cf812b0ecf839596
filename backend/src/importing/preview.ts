import {
  type ImportDetail,
  type ImportSummary,
  PREVIEW_PAGE_ROWS,
  type PreviewPage,
  type PreviewRow,
  ROW_GROUPS,
  type RowGroup,
} from '@medha/core/importing/preview';
import type { RowChoices } from '@medha/core/importing/schemas';
import { formulasOf } from '@medha/core/questions/question';
import { and, desc, eq, gt, sql, type SQL } from 'drizzle-orm';

import type { Db } from '../db/database';
import { figureUris } from '../questions/figures';
import { typesetAll } from '../questions/typesetting';
import { findImport } from './records';
import { papersOfImport } from './saving/publish';
import { settle } from './staging/stagedQuestion';
import { type ImportRecord, type ImportRow, importRows, imports } from './tables';

const IMPORTS_LISTED = 100;

const summaryOf = ({
  id,
  name,
  state,
  done,
  total,
  createdAt,
  refusal,
}: ImportRecord): ImportSummary => ({
  ...{ id, name, state, done, total, refusal },
  createdAt: createdAt.toISOString(),
});

export async function listImports(db: Db): Promise<ImportSummary[]> {
  const records = await db
    .select()
    .from(imports)
    .orderBy(desc(imports.createdAt))
    .limit(IMPORTS_LISTED);
  return records.map(summaryOf);
}

export async function describeImport(db: Db, id: string): Promise<ImportDetail> {
  const record = await findImport(db, id);
  return {
    ...summaryOf(record),
    ...{ answerStyles: [], sources: [], unused: [], unusedCount: 0, isExport: false },
    ...record.overview,
    papers: record.state === 'saved' ? await papersOfImport(db, id) : [],
    kept: record.kept,
  };
}

function groupConditions({ chapterId, answerStyle }: RowChoices): Record<RowGroup, SQL> {
  const { outcome, isSound, hasChapter, keyStyles, changesKey } = importRows;
  const isWritten = sql`${outcome} in ('new', 'update')`;
  const hasKey = sql`(${keyStyles} is null or ${keyStyles} ? ${answerStyle ?? ''})`;
  const isWhole = sql`(${isSound} and ${hasKey} and (${hasChapter} or ${chapterId !== undefined}))`;
  return {
    ready: sql`${isWritten} and ${isWhole}`,
    draft: sql`${isWritten} and not ${isWhole}`,
    known: eq(outcome, 'known'),
    'left-out': eq(outcome, 'left-out'),
    'key-changed': sql`${changesKey}`,
  };
}

export async function countRows(
  db: Db,
  id: string,
  choices: RowChoices,
): Promise<Record<RowGroup, number>> {
  const conditions = groupConditions(choices);
  const columns = ROW_GROUPS.map((group) => [
    group,
    sql`(count(*) filter (where ${conditions[group]}))::int`,
  ]);
  const [counts] = await db
    .select(Object.fromEntries(columns) as Record<RowGroup, SQL<number>>)
    .from(importRows)
    .where(eq(importRows.importId, id));
  return counts!;
}

function previewRow({ position, outcome, question }: ImportRow, choices: RowChoices): PreviewRow {
  const { row, sheet, number, sources, keyWas, note, ...settled } = settle(question, choices);
  const { text, options, correctIndex, explanation, detail, shortcut, en, figureId, chapterId } =
    settled;
  const isWritten = outcome === 'new' || outcome === 'update';
  return {
    ...{ position, outcome, row, sheet, number, sources, keyWas, chapterId },
    ...{ text, options, correctIndex, explanation, detail, shortcut, en, figureId },
    problems: isWritten ? settled.problems : note ? [note] : [],
  };
}

/** The rows after a position, as they would be saved with these choices, or as they were saved. */
export async function previewPage(
  db: Db,
  id: string,
  { after, group, ...asked }: RowChoices & { after: number; group?: RowGroup },
): Promise<PreviewPage> {
  const choices = (await findImport(db, id)).plan ?? asked;
  const rows = await db
    .select()
    .from(importRows)
    .where(
      and(
        eq(importRows.importId, id),
        gt(importRows.position, after),
        group && groupConditions(choices)[group],
      ),
    )
    .orderBy(importRows.position)
    .limit(PREVIEW_PAGE_ROWS);
  const questions = rows.map((row) => previewRow(row, choices));
  const { formulas, glyphs } = await typesetAll(db, questions.flatMap(formulasOf), {
    storedOnly: true,
  });
  const figures = await figureUris(
    db,
    questions.flatMap(({ figureId }) => figureId ?? []),
  );
  return { questions, formulas, glyphs, figures, counts: await countRows(db, id, choices) };
}
