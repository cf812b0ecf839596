import { eq, isNotNull, sql } from 'drizzle-orm';

import { expirePacks } from '../../bank/expiry';
import { savePaper, slotsOfPaper } from '../../bank/papers';
import { chapters, papers, subjects, tips } from '../../bank/tables';
import { inChunks, incomingRow } from '../../db/bulk';
import type { Db } from '../../db/database';
import type { BankExtras } from '../reading/bankFile';
import { importPapers } from '../tables';

const ROWS_PER_WRITE = 500;

type Table = typeof subjects | typeof chapters | typeof tips;

/** Adds what the bank lacks. An editor's version also replaces one that is still the starter's. */
async function merge(
  tx: Db,
  table: Table,
  rows: (Table['$inferInsert'] & { isStarter: boolean })[],
): Promise<void> {
  const set = { ...incomingRow(table), revision: sql`${table.revision} + 1` };
  for (const chunk of inChunks(rows, ROWS_PER_WRITE)) {
    await tx.insert(table).values(chunk).onConflictDoNothing();
    const edited = chunk.filter(({ isStarter }) => !isStarter);
    if (edited.length === 0) continue;
    await tx
      .insert(table)
      .values(edited)
      .onConflictDoUpdate({ target: table.id, set, setWhere: isNotNull(table.starterHash) });
  }
}

export async function saveSyllabus(tx: Db, extras: BankExtras): Promise<void> {
  await merge(tx, subjects, extras.subjects);
  await merge(tx, chapters, extras.chapters);
  await merge(tx, tips, extras.tips);
  await expirePacks(
    tx,
    'chapter',
    extras.chapters.map(({ id }) => id),
  );
  await expirePacks(
    tx,
    'tips',
    extras.subjects.map(({ id }) => id),
  );
}

export async function saveExportedPaper(
  tx: Db,
  importId: string,
  { isStarter, ...paper }: BankExtras['papers'][number],
): Promise<void> {
  const [stored] = await tx.select().from(papers).where(eq(papers.id, paper.id));
  // An undo leaves an empty paper behind where candidates may have sat it.
  const isEmptied = stored && !stored.published && (await slotsOfPaper(tx, paper.id)).length === 0;
  if (stored && !isEmptied && (isStarter || stored.starterHash === null)) return;
  await savePaper(tx, paper);
  if (stored && !isEmptied) return;
  const added = paper.slots.flatMap(({ questionId }) => questionId ?? []);
  await tx
    .insert(importPapers)
    .values({
      importId,
      paperId: paper.id,
      added,
      withheld: 0,
      isCreated: !stored,
      revision: (stored?.revision ?? 0) + 1,
    })
    .onConflictDoNothing();
}
