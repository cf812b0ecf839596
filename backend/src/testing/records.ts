import { randomUUID } from 'node:crypto';

import type { AttemptUpload } from '@medha/core/sync/schemas';
import { eq } from 'drizzle-orm';

import type { Db } from '../db/database';
import { saveQuestions, type QuestionInput } from '../questions/save';
import { questions } from '../questions/tables';

/** A finished practice attempt, from the option chosen for each question id. */
export function attemptOf(
  chosen: Record<string, number | null>,
  changes: Partial<AttemptUpload> = {},
): AttemptUpload {
  return {
    id: randomUUID(),
    kind: 'practice',
    startedAt: '2027-01-02T04:00:00.000Z',
    submittedAt: '2027-01-02T04:10:00.000Z',
    answers: Object.entries(chosen).map(([questionId, option]) => ({
      questionId,
      chosen: option,
      timeMs: 4000,
    })),
    ...changes,
  };
}

/** Saves a stored question with these changes; with a new `id` among them, a copy of it. */
export async function editQuestion(
  db: Db,
  id: string,
  changes: Partial<QuestionInput>,
): Promise<void> {
  const [row] = await db.select().from(questions).where(eq(questions.id, id));
  await db.transaction((tx) => saveQuestions(tx, [{ ...row!, ...changes }]));
}
