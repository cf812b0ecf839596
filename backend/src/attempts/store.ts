import { markingFor } from '@medha/core/quiz/attempt';
import type { AnswerKey } from '@medha/core/quiz/attempt';
import { EXAM_MARKING, fromHundredths, toHundredths, type Marking } from '@medha/core/quiz/score';
import type { Attempt, MergeReply } from '@medha/core/sync/records';
import type { AttemptUpload } from '@medha/core/sync/schemas';
import { and, eq } from 'drizzle-orm';

import { papers } from '../bank/tables';
import { isAnyOf } from '../db/columns';
import type { Db } from '../db/database';
import { keysOf, recordChanges, UNKNOWN_QUESTION, type ChangeRange } from '../sync/changes';
import { attempts } from './tables';

type Marks = Pick<typeof attempts.$inferSelect, 'markHundredths' | 'negativeHundredths'>;

const markingOf = ({ markHundredths, negativeHundredths }: Marks): Marking => ({
  markPerQ: fromHundredths(markHundredths),
  negativeMark: fromHundredths(negativeHundredths),
});

export const toAttempt = (row: typeof attempts.$inferSelect): Attempt => ({
  id: row.id,
  kind: row.kind,
  mode: row.mode,
  refId: row.refId,
  startedAt: row.startedAt.toISOString(),
  submittedAt: row.submittedAt.toISOString(),
  ...markingOf(row),
  answers: row.answers,
});

export const questionIdsOf = ({ answers }: Pick<Attempt, 'answers'>): string[] =>
  answers.map((answer) => answer.questionId);

/** Stores those that the account does not have yet; for an id that it has, the first stands. */
export function addAttempts(
  tx: Db,
  userId: string,
  given: readonly Attempt[],
): Promise<ChangeRange> {
  return recordChanges(tx, userId, async (stamp) => {
    const stored = await tx
      .select({ id: attempts.id })
      .from(attempts)
      .where(
        and(
          eq(attempts.userId, userId),
          isAnyOf(
            attempts.id,
            given.map(({ id }) => id),
          ),
        ),
      );
    const taken = new Set(stored.map(({ id }) => id));
    const rows = given
      .filter(({ id }) => !taken.has(id) && taken.add(id))
      .map(({ markPerQ, negativeMark, ...attempt }) => ({
        ...attempt,
        ...stamp(questionIdsOf(attempt)),
        startedAt: new Date(attempt.startedAt),
        submittedAt: new Date(attempt.submittedAt),
        markHundredths: toHundredths(markPerQ),
        negativeHundredths: toHundredths(negativeMark),
      }));
    if (rows.length > 0) await tx.insert(attempts).values(rows);
  });
}

/** An upload may leave its mode and marks out: a paper is then timed, with the paper's own marks. */
async function complete(db: Db, upload: AttemptUpload): Promise<Attempt> {
  const { kind, mode = kind === 'paper' ? 'test' : 'study', refId = null } = upload;
  const [paper] =
    kind === 'paper' &&
    refId &&
    (upload.markPerQ === undefined || upload.negativeMark === undefined)
      ? await db
          .select()
          .from(papers)
          .where(and(eq(papers.id, refId), papers.published))
      : [];
  const usual = paper ? markingOf(paper) : EXAM_MARKING;
  const { markPerQ = usual.markPerQ, negativeMark = usual.negativeMark } = upload;
  return { ...upload, mode, refId, ...markingFor(kind, mode, { markPerQ, negativeMark }) };
}

/** Refuses an attempt that names a question which this candidate may not read. */
export async function acceptAttempts(
  tx: Db,
  userId: string,
  uploads: readonly AttemptUpload[],
): Promise<Omit<MergeReply, 'keys'> & { keys: Map<string, AnswerKey> }> {
  const keys = await keysOf(tx, userId, uploads.flatMap(questionIdsOf));
  const accepted: Attempt[] = [];
  const refused = [];
  for (const upload of uploads) {
    if (questionIdsOf(upload).every((id) => keys.has(id)))
      accepted.push(await complete(tx, upload));
    else refused.push({ id: upload.id, reason: UNKNOWN_QUESTION });
  }
  return { keys, refused, stored: await addAttempts(tx, userId, accepted) };
}
