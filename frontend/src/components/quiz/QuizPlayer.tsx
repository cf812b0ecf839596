import type { ReactNode } from 'react';

import { ErrorState, Notice, Screen, Skeleton } from '@/components/ui';
import type { QuizSession } from '@/db/attempts/types';
import { useQuizSession } from '@/hooks/useQuizSession';
import { useLocale } from '@/i18n';

import { RunningQuiz } from './RunningQuiz';

interface QuizPlayerProps {
  attemptId: string;
  /** Takes the Player's place once the attempt is submitted, by hand or at its deadline. */
  renderFinished: (session: QuizSession) => ReactNode;
  /** Stays under the bar, on every question. */
  notice?: ReactNode;
}

/** The one Player: practice, revision, papers, generated sets and tournaments. It is a whole screen. */
export function QuizPlayer({ attemptId, renderFinished, notice }: QuizPlayerProps): ReactNode {
  const { t, failure } = useLocale();
  const { session, error, saveError, ...controls } = useQuizSession(attemptId);
  if (!session)
    return (
      <Screen title="">
        {error ? <ErrorState error={error} /> : <Skeleton rows={5} height={56} />}
      </Screen>
    );
  if (session.attempt.submittedAt !== null) return renderFinished(session);
  const unsaved = saveError && (
    <Notice tone="wrong" message={t('quiz.notSaved', { reason: failure(saveError) })} />
  );
  return <RunningQuiz session={session} controls={controls} notice={unsaved ?? notice} />;
}
