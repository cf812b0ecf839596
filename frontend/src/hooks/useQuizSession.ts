import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { createQuizRun } from './quizRun';
import type { QuizControls, QuizState } from './quizRun';
import { useOwner, withDatabase } from './useLocalQuery';

/** A timer alone would be late: it does not run while the phone sleeps. */
const DEADLINE_CHECK_MS = 500;

/** Opens or resumes a quiz, and finishes it when its stored deadline passes. */
export function useQuizSession(attemptId: string): QuizState & QuizControls {
  const owner = useOwner();
  const run = useMemo(() => createQuizRun(owner, attemptId), [owner, attemptId]);

  useEffect(() => {
    void run.load();
    const timer = setInterval(run.finishIfOverdue, DEADLINE_CHECK_MS);
    const appState = AppState.addEventListener('change', (state) =>
      run.setVisible(state === 'active'),
    );
    return () => {
      clearInterval(timer);
      appState.remove();
      run.setVisible(false);
      void withDatabase(async (db) => db.announce(['history']));
    };
  }, [run]);

  return { ...useStore(run.store), ...run.controls };
}
