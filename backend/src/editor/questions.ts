import { randomUUID } from 'node:crypto';

import { SEALED_IN_PAPER, type QuestionFields } from '@medha/core/editing/questionForm';
import type { EditableQuestion, Saved } from '@medha/core/editing/wire';
import { MODEL_WRITTEN, type Wording } from '@medha/core/questions/question';
import { and, eq, isNull } from 'drizzle-orm';

import { toPaperHeading } from '../bank/papers';
import { chapters, papers, paperSlots } from '../bank/tables';
import type { Db } from '../db/database';
import { Problem } from '../http/problem';
import { saveQuestions } from '../questions/save';
import { figures, questions, type QuestionRow } from '../questions/tables';
import { tournamentQuestions } from '../tournaments/tables';
import { atRevision, checkReference, editingBank, formulaErrors, refuseErrors } from './checks';
import { appendToPaper, dropFromPapers } from './papers';

/** A candidate's generated questions are theirs alone: to editors they do not exist. */
export const editable = isNull(questions.ownerId);

type SomeWording = Pick<QuestionRow, keyof Wording>;

const wordingOf = ({ text, options, explanation, detail, shortcut }: SomeWording | Wording) => ({
  text,
  options,
  explanation,
  detail: detail ?? '',
  shortcut: shortcut ?? '',
});

/** Every text that may hold a formula, under its field's name. */
export const wordsOf = (question: SomeWording & { en?: Wording | null }) => ({
  ...wordingOf(question),
  en: question.en ? wordingOf(question.en) : null,
});

async function findQuestion(db: Db, id: string): Promise<QuestionRow | undefined> {
  const [row] = await db
    .select()
    .from(questions)
    .where(and(eq(questions.id, id), editable));
  return row;
}

export async function readQuestion(db: Db, id: string): Promise<EditableQuestion> {
  const row = await findQuestion(db, id);
  if (!row) throw Problem.notFound('question');
  const { revision, status, chapterId, correctIndex, difficulty, figureId, problems } = row;
  const asking = await db
    .select({ paper: papers, number: paperSlots.number })
    .from(paperSlots)
    .innerJoin(papers, eq(papers.id, paperSlots.paperId))
    .where(eq(paperSlots.questionId, id))
    .orderBy(papers.year, papers.id);
  return {
    ...{ id, revision, status, chapterId, correctIndex, difficulty, figureId, problems },
    ...wordsOf(row),
    credit: row.credit ?? '',
    papers: asking.map(({ paper, number }) => ({ ...toPaperHeading(paper), number })),
  };
}

async function checkFormulas(db: Db, fields: QuestionFields): Promise<void> {
  if (fields.status === 'draft') return;
  const [errors] = await formulaErrors(db, [wordsOf(fields)]);
  refuseErrors(errors!);
}

type Base = Pick<QuestionRow, 'id' | 'createdBy'> & Partial<QuestionRow>;

async function write(tx: Db, base: Base, { paperId, ...fields }: QuestionFields): Promise<Saved> {
  const { id } = base;
  await checkReference(tx, chapters, 'chapterId', fields.chapterId);
  await checkReference(tx, figures, 'figureId', fields.figureId);
  if (fields.status === 'sealed' && (await tx.$count(paperSlots, eq(paperSlots.questionId, id)))) {
    throw Problem.invalid({ status: SEALED_IN_PAPER });
  }
  await saveQuestions(tx, [
    {
      ...base,
      ...fields,
      chapterId: fields.chapterId ?? null,
      correctIndex: fields.correctIndex ?? null,
      figureId: fields.figureId ?? null,
      en: fields.en ?? null,
      // A corrected question of ours is still ours, and must never pass for a past one.
      credit: base.credit === MODEL_WRITTEN ? MODEL_WRITTEN : fields.credit || null,
      problems: fields.status === 'draft' ? base.problems : [],
    },
  ]);
  if (paperId) await appendToPaper(tx, paperId, id);
  return { id, revision: (base.revision ?? 0) + 1 };
}

export async function createQuestion(
  db: Db,
  { id = randomUUID(), ...fields }: QuestionFields & { id?: string },
  createdBy: string,
): Promise<Saved> {
  await checkFormulas(db, fields);
  return editingBank(db, async (tx) => {
    if (await tx.$count(questions, eq(questions.id, id))) {
      throw new Problem(409, 'already-exists', 'A question has this id already');
    }
    return write(tx, { id, createdBy }, fields);
  });
}

export async function updateQuestion(
  db: Db,
  id: string,
  { revision, ...fields }: QuestionFields & { revision: number },
): Promise<Saved> {
  await checkFormulas(db, fields);
  return editingBank(db, async (tx) =>
    write(tx, atRevision(await findQuestion(tx, id), revision, 'question'), fields),
  );
}

export function deleteDraft(db: Db, id: string, revision: number): Promise<void> {
  return editingBank(db, async (tx) => {
    const { status } = atRevision(await findQuestion(tx, id), revision, 'question');
    if (status !== 'draft') throw Problem.invalid({ status: 'Only a draft can be deleted' });
    await dropFromPapers(tx, id);
    // Only a cancelled tournament can still name a draft.
    await tx.delete(tournamentQuestions).where(eq(tournamentQuestions.questionId, id));
    await tx.delete(questions).where(eq(questions.id, id));
  });
}
