import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QuizPlayer } from '@/components/quiz/QuizPlayer';

export function QuizScreen(): ReactElement {
  const { attemptId } = useLocalSearchParams<{ attemptId: string }>();
  return (
    <QuizPlayer
      attemptId={attemptId}
      renderFinished={() => <Redirect href={`/result/${attemptId}`} />}
    />
  );
}
