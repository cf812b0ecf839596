import { hash, randomUUID } from 'node:crypto';

import type { PaperSlot } from '@medha/core/bank/pack';
import { EDITING_LIMITS } from '@medha/core/editing/wire';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';

import { savePaper, slotsOfPaper, toPaperHeading } from '../../bank/papers';
import { type PaperRow, papers } from '../../bank/tables';
import { letRequestsIn } from '../../db/bulk';
import type { Db } from '../../db/database';
import { BATCH_ROWS, rowsFrom } from '../records';
import { importPapers, type ImportRecord, importRows } from '../tables';
import type { PaperGroup, PlacedRow } from './grouping';

export async function placedRows(db: Db, { id, total }: ImportRecord): Promise<PlacedRow[]> {
  const { position, questionId, question } = importRows;
  const size = BATCH_ROWS * 20;
  const pages: PlacedRow[][] = [];
  for (let start = 0; start < total; start += size) {
    const page = db
      .select({
        position,
        questionId,
        number: sql<number | null>`(${question}->>'number')::int`,
        sources: sql<PlacedRow['sources']>`${question}->'sources'`,
        isTitled: sql<boolean | null>`(${question}->>'isTitled')::boolean`,
      })
      .from(importRows)
      .where(rowsFrom(id, start, size))
      .orderBy(position);
    pages.push(await page);
    await letRequestsIn();
  }
  return pages.flat();
}

/** A model paper has no year to know it by, so its id comes from its questions. */
const modelPaperId = ({ details, slots }: PaperGroup): string =>
  hash('sha1', JSON.stringify([details.institution, details.unit, slots]), 'hex');

async function existingPaper(tx: Db, group: PaperGroup): Promise<PaperRow | undefined> {
  const { kind, institution, unit, year } = group.details;
  const same =
    kind === 'model'
      ? eq(papers.id, modelPaperId(group))
      : and(
          eq(papers.kind, kind),
          eq(papers.institution, institution),
          unit === null ? isNull(papers.unit) : eq(papers.unit, unit),
          eq(papers.year, year!),
        );
  const [paper] = await tx
    .select()
    .from(papers)
    .where(same)
    .orderBy(desc(papers.published), papers.id)
    .limit(1);
  return paper;
}

function joinSlots(old: PaperSlot[], added: PaperSlot[], isPrinted: boolean): PaperSlot[] {
  if (old.length === 0) return added;
  const last = Math.max(...old.map(({ number }) => number));
  const all = [
    ...old,
    ...added.map((slot, at) => (isPrinted ? slot : { ...slot, number: last + at + 1 })),
  ];
  // Numbers repeat only where each subject starts again at 1, and then the order must stay.
  const areUnique = new Set(all.map(({ number }) => number)).size === all.length;
  return areUnique ? all.sort((a, b) => a.number - b.number) : all;
}

/** Makes the paper, unpublished, or adds to it. One that candidates already have is left as it is. */
export async function linkPaper(tx: Db, importId: string, group: PaperGroup): Promise<void> {
  if (group.slots.length === 0) return;
  const paper = await existingPaper(tx, group);
  const paperId =
    paper?.id ?? (group.details.kind === 'model' ? modelPaperId(group) : randomUUID());
  const old = paper ? await slotsOfPaper(tx, paperId) : [];
  const held = new Set(old.map(({ questionId }) => questionId));
  const missing = group.slots.filter(
    ({ questionId }) => !held.has(questionId) && held.add(questionId),
  );
  const added = paper?.published
    ? []
    : missing.slice(0, Math.max(0, EDITING_LIMITS.paperSlots - old.length));

  const [isFirstTime] = await tx
    .insert(importPapers)
    .values({
      ...{ importId, paperId, isCreated: !paper, withheld: missing.length - added.length },
      added: added.map(({ questionId }) => questionId!),
      revision: added.length > 0 ? (paper?.revision ?? 0) + 1 : null,
    })
    .onConflictDoNothing()
    .returning();
  if (!isFirstTime || added.length === 0) return;
  const heading =
    paper && old.length > 0
      ? toPaperHeading(paper)
      : { ...group.details, id: paperId, followsExam: true };
  await savePaper(tx, {
    ...heading,
    published: false,
    slots: joinSlots(old, added, group.isPrinted),
  });
}
