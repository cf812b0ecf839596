import type { Tournament } from '@medha/core/tournaments/wire';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReviewList } from '@/components/quiz/ReviewList';
import { ScoreCard } from '@/components/quiz/ScoreCard';
import { Loaded, Screen, Text } from '@/components/ui';
import { useOwner, withDatabase } from '@/hooks/useLocalQuery';
import { useResult } from '@/hooks/useResult';
import { useLocale } from '@/i18n';
import { useEntry, useTournament } from '@/hooks/tournaments/queries';
import { prepareReview } from '@/hooks/tournaments/review';

function Review({
  tournament,
  attemptId,
}: {
  tournament: Tournament;
  attemptId: string;
}): ReactElement {
  const { t, format } = useLocale();
  const shares = useEntry(tournament).data?.correctShares;
  return (
    <Loaded query={useResult(attemptId)} inset>
      {(session) => (
        <ReviewList
          session={session}
          header={<ScoreCard session={session} />}
          annotate={({ question }) => {
            const share = shares?.[question.id];
            return (
              share !== undefined &&
              !question.voided && (
                <Text variant="small" color="secondary">
                  {t('tournament.share', { share: format.percent(share) })}
                </Text>
              )
            );
          }}
        />
      )}
    </Loaded>
  );
}

export function ReviewScreen(): ReactElement {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const owner = useOwner();
  const tournament = useTournament(id);
  const attempt = useQuery({
    queryKey: ['tournament-review', owner, id],
    queryFn: () => withDatabase((db) => prepareReview(db, owner, id)),
  });
  return (
    <Screen scroll={false} title={t('tournament.review')}>
      <Loaded query={tournament} inset>
        {(loaded) => (
          <Loaded query={attempt} inset>
            {(attemptId) => <Review tournament={loaded} attemptId={attemptId} />}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
