import type { PaperSlot } from '@medha/core/bank/pack';
import { SEALED_IN_PAPER } from '@medha/core/editing/questionForm';
import {
  EDITING_LIMITS,
  type EditablePaper,
  type ListedPaper,
  type Saved,
} from '@medha/core/editing/wire';
import { MODEL_WRITTEN } from '@medha/core/questions/question';
import { and, count, desc, eq, isNull } from 'drizzle-orm';

import { savePaper, slotsOfPaper, toPaperHeading, type PaperInput } from '../bank/papers';
import { papers, paperSlots, type PaperRow } from '../bank/tables';
import { isAnyOf } from '../db/columns';
import type { Db } from '../db/database';
import { Problem } from '../http/problem';
import { questions } from '../questions/tables';
import { atRevision, editingBank } from './checks';

const idsIn = (slots: PaperSlot[]): string[] => slots.flatMap(({ questionId }) => questionId ?? []);

async function findPaper(db: Db, id: string): Promise<(PaperInput & Saved) | undefined> {
  const [row] = await db.select().from(papers).where(eq(papers.id, id));
  if (!row) return undefined;
  const { published, revision } = row;
  return { ...toPaperHeading(row), published, revision, slots: await slotsOfPaper(db, id) };
}

export async function readPaper(db: Db, id: string): Promise<EditablePaper> {
  const paper = await findPaper(db, id);
  if (!paper) throw Problem.notFound('paper');
  return paper;
}

/** Unpublished ones first, since they are the work in hand. */
export async function listPapers(db: Db): Promise<ListedPaper[]> {
  const perPaper = { id: paperSlots.paperId, total: count() };
  const slots = await db.select(perPaper).from(paperSlots).groupBy(paperSlots.paperId);
  const drafts = await db
    .select(perPaper)
    .from(paperSlots)
    .innerJoin(questions, eq(questions.id, paperSlots.questionId))
    .where(and(eq(questions.status, 'draft'), eq(paperSlots.state, 'scored')))
    .groupBy(paperSlots.paperId);
  const slotCounts = new Map(slots.map(({ id, total }) => [id, total]));
  const draftCounts = new Map(drafts.map(({ id, total }) => [id, total]));
  const rows: PaperRow[] = await db
    .select()
    .from(papers)
    .orderBy(
      papers.published,
      desc(papers.kind),
      desc(papers.year),
      papers.institution,
      papers.unit,
    );
  return rows.map((row) => ({
    ...toPaperHeading(row),
    published: row.published,
    slotCount: slotCounts.get(row.id) ?? 0,
    draftCount: draftCounts.get(row.id) ?? 0,
  }));
}

async function slotsFault(
  tx: Db,
  paper: PaperInput,
  before?: PaperInput,
): Promise<string | undefined> {
  const ids = idsIn(paper.slots);
  const { id, status, credit, templateId } = questions;
  const held = await tx
    .select({ id, status, credit, templateId })
    .from(questions)
    .where(and(isAnyOf(id, ids), isNull(questions.ownerId)));
  if (held.length < ids.length) return 'A question does not exist';
  if (held.some((question) => question.status === 'sealed')) return SEALED_IN_PAPER;

  const alreadyPast = new Set(before?.kind === 'past' ? idsIn(before.slots) : []);
  const ours = held.filter((question) => question.credit === MODEL_WRITTEN || question.templateId);
  if (paper.kind === 'past' && ours.some((question) => !alreadyPast.has(question.id))) {
    return 'A model-written question cannot be in a past paper';
  }
  if (!paper.published) return undefined;
  const scored = new Set(idsIn(paper.slots.filter(({ state }) => state === 'scored')));
  if (scored.size === 0) return 'A published paper needs a question';
  const hasDraft = held.some((question) => question.status === 'draft' && scored.has(question.id));
  return hasDraft ? 'A published paper cannot hold drafts' : undefined;
}

/** Adds the paper, or with a revision changes it. */
export function writePaper(db: Db, paper: PaperInput, revision?: number): Promise<Saved> {
  return editingBank(db, async (tx) => {
    const before = await findPaper(tx, paper.id);
    if (revision !== undefined) atRevision(before, revision, 'paper');
    const fault = await slotsFault(tx, paper, before);
    if (fault) throw Problem.invalid({ slots: fault });
    await savePaper(tx, paper);
    return { id: paper.id, revision: (revision ?? 0) + 1 };
  });
}

/** Under the number after the paper's last. Call with the bank locked. */
export async function appendToPaper(tx: Db, paperId: string, questionId: string): Promise<void> {
  const before = await findPaper(tx, paperId);
  if (!before) throw Problem.invalid({ paperId: 'This does not exist' });
  if (idsIn(before.slots).includes(questionId)) return;
  const number = (before.slots.at(-1)?.number ?? 0) + 1;
  const slots = [...before.slots, { number, questionId, state: 'scored' as const }];
  const fault =
    slots.length > EDITING_LIMITS.paperSlots
      ? 'A paper holds at most 500 questions'
      : await slotsFault(tx, { ...before, slots }, before);
  if (fault) throw Problem.invalid({ paperId: fault });
  await savePaper(tx, { ...before, slots });
}

/** Its printed numbers stay, with nothing to show. Call with the bank locked. */
export async function dropFromPapers(tx: Db, questionId: string): Promise<void> {
  const holding = await tx.select().from(paperSlots).where(eq(paperSlots.questionId, questionId));
  for (const { paperId } of holding) {
    const paper = (await findPaper(tx, paperId))!;
    const slots = paper.slots.map((slot): PaperSlot => {
      if (slot.questionId !== questionId) return slot;
      return { ...slot, questionId: null, state: slot.state === 'scored' ? 'omitted' : slot.state };
    });
    await savePaper(tx, { ...paper, slots });
  }
}
