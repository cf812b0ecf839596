import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { QuizPlayer } from '@/components/quiz/QuizPlayer';
import { Notice, Screen, Skeleton } from '@/components/ui';
import { useLocale } from '@/i18n';
import { useSitting } from '@/hooks/tournaments/queries';

function BackToTournament({ id }: { id: string }): null {
  useEffect(() => router.dismissTo(`/tournament/${id}`), [id]);
  return null;
}

export function PlayScreen(): ReactElement {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: sitting, isFetching } = useSitting(id);
  if (!sitting)
    return isFetching ? (
      <Screen title="">
        <Skeleton rows={5} height={56} />
      </Screen>
    ) : (
      <BackToTournament id={id} />
    );
  return (
    <QuizPlayer
      attemptId={sitting.id}
      notice={
        sitting.otherDevice && <Notice tone="warning" message={t('tournament.otherDevice')} />
      }
      renderFinished={() => <BackToTournament id={id} />}
    />
  );
}
