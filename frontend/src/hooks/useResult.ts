import type { UseQueryResult } from '@tanstack/react-query';

import { answersOf, loadSession } from '@/db/attempts/read';
import type { QuizSession } from '@/db/attempts/types';

import { useLocalQuery } from './useLocalQuery';
import { fetchMissingTexts } from './useQuestions';

export const useResult = (attemptId: string): UseQueryResult<QuizSession> =>
  useLocalQuery(['history', 'questions'], ['result', attemptId], async (db, owner) => {
    const session = await loadSession(db, owner, attemptId);
    if (session.items.length === session.attempt.total) return session;
    const answers = await answersOf(db, owner, attemptId);
    await fetchMissingTexts(
      db,
      answers.map((answer) => answer.questionId),
    );
    return loadSession(db, owner, attemptId);
  });
