import type { QuizMode } from '@medha/core/quiz/attempt';
import { TEST_MS_PER_QUESTION } from '@medha/core/quiz/selection';
import { seededRandom } from '@medha/core/random';
import type { Random } from '@medha/core/random';
import type { UseQueryResult } from '@tanstack/react-query';

import { openAttempt } from '@/db/attempts/read';
import type { OpenAttempt } from '@/db/attempts/read';
import type { QuizPlan } from '@/db/attempts/types';
import { startAttempt } from '@/db/attempts/write';
import { choosePractice } from '@/db/bank/chapters';
import type { PracticeRequest } from '@/db/bank/chapters';
import type { Database } from '@/db/database';
import { listMistakes } from '@/db/history/mistakes';
import type { MistakeFilter } from '@/db/history/mistakes';
import { newId } from '@/lib/newId';
import { ensurePacks } from '@/sync/packs';

import { getCatalog } from './useCatalog';
import { useLocalMutation, useLocalQuery } from './useLocalQuery';
import type { Action } from './useLocalQuery';

export const freshRandom = (): Random => seededRandom(Math.floor(Math.random() * 2 ** 31));

/** Gives the new attempt's id. */
export async function startQuiz(db: Database, owner: string, plan: QuizPlan): Promise<string> {
  const start = { id: newId(), now: Date.now(), random: freshRandom() };
  await db.write((tx) => startAttempt(tx, owner, plan, start));
  return start.id;
}

export const useStartQuiz = (): Action<QuizPlan, string> => useLocalMutation(startQuiz);

export const useStartPractice = (): Action<PracticeRequest & { mode: QuizMode }, string> =>
  useLocalMutation(async (db, owner, request) => {
    const { chapterIds, size, mode } = request;
    const { chapters } = await getCatalog();
    await ensurePacks(
      chapters.filter(({ id, questionCount }) => chapterIds.includes(id) && questionCount > 0),
    );
    const questionIds = await choosePractice(db, owner, request, freshRandom());
    return startQuiz(db, owner, {
      kind: 'practice',
      mode,
      questionIds,
      requested: size,
      refId: chapterIds.length === 1 ? chapterIds[0] : null,
      deadline: mode === 'test' ? Date.now() + questionIds.length * TEST_MS_PER_QUESTION : null,
    });
  });

/** "Revise all": the mistakes that pass the filter, the longest overdue first. */
export const useStartRevision = (): Action<MistakeFilter, string> =>
  useLocalMutation(async (db, owner, filter) => {
    const mistakes = await listMistakes(db, owner, filter, Date.now());
    const questionIds = mistakes.map((mistake) => mistake.questionId);
    return startQuiz(db, owner, { kind: 'revision', mode: 'study', questionIds });
  });

export const useOpenAttempt = (): UseQueryResult<OpenAttempt | null> =>
  useLocalQuery('history', ['open-attempt'], openAttempt);
