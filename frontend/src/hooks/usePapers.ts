import type { CatalogPaper } from '@medha/core/bank/catalog';
import type { QuizMode } from '@medha/core/quiz/attempt';
import type { UseQueryResult } from '@tanstack/react-query';

import { selectAttempts } from '@/db/attempts/read';
import type { AttemptSummary } from '@/db/attempts/types';
import { isScored, paperSlots, type StoredSlot } from '@/db/bank/papers';
import type { Database } from '@/db/database';
import { paperBests } from '@/db/history/totals';
import { ensurePacks } from '@/sync/packs';

import { useLocalMutation, useLocalQuery, type Action } from './useLocalQuery';
import { startQuiz } from './useQuizStart';

export const MINUTE_MS = 60_000;
const RECENT_SITTINGS = 10;

/** Downloads the paper first if it is not on the phone. */
export async function openPaper(db: Database, paper: CatalogPaper): Promise<StoredSlot[]> {
  await ensurePacks([paper]);
  return paperSlots(db, paper.id);
}

export const usePaperSlots = (paper: CatalogPaper): UseQueryResult<StoredSlot[]> =>
  useLocalQuery('packs', ['paper-slots', paper.id, paper.packVersion], (db) =>
    openPaper(db, paper),
  );

/** The best timed score, in hundredths. */
export const useBestScore = (refId: string): number | undefined =>
  useLocalQuery('history', ['paper-bests'], paperBests).data?.[refId];

/** Newest first, finished or not. */
export const useSittings = (refId: string): AttemptSummary[] =>
  useLocalQuery('history', ['sittings', refId], (db, owner) =>
    selectAttempts(
      db,
      "owner = ? AND kind = 'paper' AND ref_id = ? ORDER BY started_at DESC LIMIT ?",
      owner,
      refId,
      RECENT_SITTINGS,
    ),
  ).data ?? [];

export const useStartPaper = (paper: CatalogPaper): Action<QuizMode, string> =>
  useLocalMutation(async (db, owner, mode) => {
    const slots = await openPaper(db, paper);
    return startQuiz(db, owner, {
      kind: 'paper',
      mode,
      refId: paper.id,
      questionIds: slots.filter(isScored).map(({ questionId }) => questionId),
      marks: paper,
      deadline: mode === 'test' ? Date.now() + paper.durationMin * MINUTE_MS : null,
    });
  });
