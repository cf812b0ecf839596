import { GENERATOR_LIMITS } from '@medha/core/generator/wire';
import type { GeneratedSet, GenerationRequest, GeneratorStatus } from '@medha/core/generator/wire';
import type { SyncedAiSet } from '@medha/core/sync/records';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { http } from '@/api/client';
import { storeBundle } from '@/db/bank/questions';
import { listAiSets, storeAiSets } from '@/db/history/aiSets';
import { syncNow } from '@/sync/service';

import { queryClient } from './queryClient';
import { useLocalMutation, useLocalQuery, type Action } from './useLocalQuery';
import { fetchMissingTexts } from './useQuestions';
import { startQuiz } from './useQuizStart';

const STATUS_KEY = ['generator-status'];
/** Longer than the server waits for its model, so that the server's own answer arrives. */
const WAIT_MS = (GENERATOR_LIMITS.longestWaitSeconds + 20) * 1000;

export const useGeneratorStatus = (): UseQueryResult<GeneratorStatus> =>
  useQuery({
    queryKey: STATUS_KEY,
    queryFn: async () => (await http.get<GeneratorStatus>('/ai/status')).data,
  });

export const useAiSets = (): UseQueryResult<SyncedAiSet[]> =>
  useLocalQuery('aiSets', ['ai-sets'], listAiSets);

export const useGenerate = (): Action<GenerationRequest, SyncedAiSet> =>
  useLocalMutation(async (db, owner, request) => {
    try {
      const { data } = await http.post<GeneratedSet>('/ai/generate', request, { timeout: WAIT_MS });
      await db.write(async (tx) => {
        await storeBundle(tx, data);
        await storeAiSets(tx, owner, [data.set]);
      });
      return data.set;
    } catch (error) {
      // If only the reply was lost, the set exists, and the pull brings it.
      void syncNow();
      throw error;
    } finally {
      void queryClient.invalidateQueries({ queryKey: STATUS_KEY });
    }
  });

/** Gives the new attempt's id. */
export const useStartAiSet = (): Action<SyncedAiSet, string> =>
  useLocalMutation(async (db, owner, { id, questionIds }) => {
    await fetchMissingTexts(db, questionIds);
    return startQuiz(db, owner, { kind: 'ai', mode: 'study', refId: id, questionIds });
  });
