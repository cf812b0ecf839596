import type { QuestionBundle } from '@medha/core/bank/pack';
import { formulasOf, type Question, type Wording } from '@medha/core/questions/question';
import { and, eq, gt, inArray, isNull, or, type SQL } from 'drizzle-orm';

import { papers, paperSlots } from '../bank/tables';
import { letRequestsIn, ROWS_PER_READ } from '../db/bulk';
import { isAnyOf } from '../db/columns';
import type { Db } from '../db/database';
import { figureUris } from './figures';
import { questions, type QuestionRow } from './tables';
import { typesetAll } from './typesetting';

/** In chapter packs, and open to papers. */
export const inTheBank = and(eq(questions.status, 'published'), isNull(questions.ownerId))!;

/** The only questions whose text, key or verdict this candidate may learn. */
export const readableBy = (userId: string): SQL =>
  and(
    inArray(questions.status, ['published', 'retired']),
    or(isNull(questions.ownerId), eq(questions.ownerId, userId)),
  )!;

/** Only for rows that are not drafts. */
export function toQuestion(row: QuestionRow, askedIn?: string[]): Question {
  return {
    id: row.id,
    chapterId: row.chapterId!,
    text: row.text,
    options: row.options,
    correctIndex: row.correctIndex!,
    explanation: row.explanation,
    difficulty: row.difficulty,
    source: row.ownerId ? 'ai' : 'bank',
    revision: row.revision,
    detail: row.detail || undefined,
    shortcut: row.shortcut || undefined,
    en: row.en ?? undefined,
    figureId: row.figureId ?? undefined,
    templateId: row.templateId ?? undefined,
    credit: row.credit ?? undefined,
    voided: row.voided || undefined,
    askedIn,
  };
}

async function pastPapersAsking(db: Db, ids: string[]): Promise<Map<string, string[]>> {
  const rows = await db
    .selectDistinct({ questionId: paperSlots.questionId, id: papers.id, year: papers.year })
    .from(paperSlots)
    .innerJoin(papers, eq(papers.id, paperSlots.paperId))
    .where(and(isAnyOf(paperSlots.questionId, ids), eq(papers.kind, 'past'), papers.published))
    .orderBy(papers.year, papers.id);
  const asking = new Map<string, string[]>();
  for (const { questionId, id } of rows) {
    asking.set(questionId!, [id, ...(asking.get(questionId!) ?? [])]);
  }
  return asking;
}

type Drawable = Partial<Wording> & { en?: Partial<Wording>; figureId?: string };

/** Adds the formulas and figures of exactly these items. Call outside a transaction. */
export async function withArtwork<Item extends Drawable>(
  db: Db,
  items: Item[],
): Promise<QuestionBundle<Item>> {
  const { formulas, glyphs } = await typesetAll(db, items.flatMap(formulasOf));
  const figures = await figureUris(
    db,
    items.flatMap(({ figureId }) => figureId ?? []),
  );
  return { questions: items, formulas, glyphs, figures };
}

async function withWhereAsked(db: Db, rows: QuestionRow[]): Promise<Question[]> {
  const asking = await pastPapersAsking(
    db,
    rows.map(({ id }) => id),
  );
  return rows.map((row) => toQuestion(row, asking.get(row.id)));
}

export const bundleOf = async (db: Db, rows: QuestionRow[]): Promise<QuestionBundle> =>
  withArtwork(db, await withWhereAsked(db, rows));

/** The questions that match, ready for a phone. `which` must include a visibility rule. */
export async function bundleWhere(db: Db, which: SQL | undefined): Promise<QuestionBundle> {
  const items: Question[] = [];
  for (;;) {
    const rows = await db
      .select()
      .from(questions)
      .where(and(which, gt(questions.id, items.at(-1)?.id ?? '')))
      .orderBy(questions.id)
      .limit(ROWS_PER_READ);
    items.push(...(await withWhereAsked(db, rows)));
    if (rows.length < ROWS_PER_READ) return withArtwork(db, items);
    await letRequestsIn();
  }
}
