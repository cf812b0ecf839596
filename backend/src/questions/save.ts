import { hash } from 'node:crypto';

import { questionIdentity, type Wording } from '@medha/core/questions/question';
import { comparableText, searchableText } from '@medha/core/text/normalise';

import { expirePacksOfQuestions, lockBank } from '../bank/expiry';
import { inChunks, incomingRow } from '../db/bulk';
import { isAnyOf } from '../db/columns';
import { bumpCounter } from '../db/counters';
import type { Db } from '../db/database';
import { Problem } from '../http/problem';
import { followQuestionEdits } from '../tournaments/rejudge';
import { reorderFault } from './optionPlaces';
import { questions, type QuestionRow } from './tables';

const ROWS_PER_WRITE = 200;

type Derived = 'identity' | 'gist' | 'searchText' | 'revision' | 'correction' | 'updatedAt';

/** A whole row: a field left out is cleared. To edit, spread the stored row first. */
export type QuestionInput = Omit<typeof questions.$inferInsert, Derived>;

type Asked = Pick<Wording, 'text' | 'options'> & { figureId?: string | null };

export const identityHash = (question: Asked): string =>
  hash('sha1', questionIdentity(question) + (question.figureId ?? ''), 'base64url');

export const gistHash = (question: Asked & { correctIndex?: number | null }): string =>
  hash(
    'sha1',
    comparableText(`${question.text}\n${question.options[question.correctIndex ?? -1] ?? ''}`),
    'base64url',
  );

const wasReadable = (row?: QuestionRow): boolean =>
  row?.status === 'published' || row?.status === 'retired';

/** Phones already hold a readable question, and their answers name its options by position. */
export function editFault(
  before: QuestionRow | undefined,
  after: Pick<QuestionInput, 'status' | 'options'>,
): Problem | undefined {
  if (!before || !wasReadable(before)) return undefined;
  if (after.status === 'draft' || after.status === 'sealed') {
    return Problem.invalid({ status: 'A published question can only be retired' });
  }
  return reorderFault(before, after);
}

/**
 * The one way to add or change questions, inside the caller's transaction. It keeps revisions,
 * packs, the pull's corrections and tournaments in step. The caller has validated the content.
 */
export async function saveQuestions(
  tx: Db,
  inputs: QuestionInput[],
  { fromStarter = false, reason }: { fromStarter?: boolean; reason?: string } = {},
): Promise<void> {
  if (inputs.length === 0) return;
  await lockBank(tx);
  const stored = await tx
    .select()
    .from(questions)
    .where(
      isAnyOf(
        questions.id,
        inputs.map(({ id }) => id),
      ),
    );
  const before = new Map(stored.map((row) => [row.id, row]));
  for (const input of inputs) {
    const fault = editFault(before.get(input.id), input);
    if (fault) throw fault;
  }

  const edits = inputs.flatMap((after) =>
    before.has(after.id) ? { before: before.get(after.id)!, after } : [],
  );
  await followQuestionEdits(tx, edits, reason);

  const corrected = stored.filter(wasReadable).length;
  let correction = corrected && (await bumpCounter(tx, 'corrections', corrected)) - corrected;
  const updatedAt = new Date();
  const rows = inputs.map((input) => {
    const { text, options, en } = input;
    const old = before.get(input.id);
    return {
      ...input,
      identity: identityHash(input),
      gist: gistHash(input),
      searchText: searchableText([text, ...options, en?.text ?? ''].join(' ')),
      revision: (old?.revision ?? 0) + 1,
      correction: wasReadable(old) ? ++correction : null,
      starterHash: fromStarter ? input.starterHash : null,
      updatedAt,
    };
  });
  for (const chunk of inChunks(rows, ROWS_PER_WRITE)) {
    await tx
      .insert(questions)
      .values(chunk)
      .onConflictDoUpdate({ target: questions.id, set: incomingRow(questions) });
  }
  await expirePacksOfQuestions(
    tx,
    [...stored, ...inputs].filter(({ status, ownerId }) => status === 'published' && !ownerId),
  );
}
