import type { UseQueryResult } from '@tanstack/react-query';

import { http } from '@/api/client';
import { syncApi } from '@/api/sync';
import { loadQuestions } from '@/db/bank/questions';
import type { LoadedQuestions, QuestionAssets, StoredQuestion } from '@/db/bank/questions';
import type { Database } from '@/db/database';
import { AppFailure, failureOf } from '@/lib/failure';
import { accountStore } from '@/store/account';
import { fetchQuestionTexts } from '@/sync/questionTexts';

import { useLocalQuery } from './useLocalQuery';

/** History from another phone comes without the text of questions that were answered right. */
export async function fetchMissingTexts(db: Database, ids: readonly string[]): Promise<void> {
  const { token } = accountStore.getState();
  if (!token) return;
  try {
    await fetchQuestionTexts({ db, api: syncApi(http, token) }, ids);
  } catch (error) {
    throw failureOf(error).retryable ? new AppFailure('not-downloaded') : error;
  }
}

async function loadOrFetch(db: Database, ids: readonly string[]): Promise<LoadedQuestions> {
  const loaded = await loadQuestions(db, ids);
  if (loaded.questions.length === ids.length) return loaded;
  await fetchMissingTexts(db, ids);
  return loadQuestions(db, ids);
}

let batch: { ids: string[]; loaded: Promise<LoadedQuestions> } | null = null;

/** The rows that a list mounts together share one read. */
function loadInBatch(db: Database, id: string): Promise<LoadedQuestions> {
  if (!batch) {
    const ids: string[] = [];
    const loaded = new Promise((next) => setTimeout(next)).then(() => {
      batch = null;
      return loadQuestions(db, ids);
    });
    batch = { ids, loaded };
  }
  batch.ids.push(id);
  return batch.loaded;
}

export interface LoadedQuestion {
  question: StoredQuestion;
  assets: QuestionAssets;
}

export const useQuestion = (id: string): UseQueryResult<LoadedQuestion> =>
  useLocalQuery('questions', ['question', id], async (db) => {
    for (const load of [() => loadInBatch(db, id), () => loadOrFetch(db, [id])]) {
      const { questions, assets } = await load();
      const question = questions.find((each) => each.id === id);
      if (question) return { question, assets };
    }
    throw new AppFailure('not-found');
  });
