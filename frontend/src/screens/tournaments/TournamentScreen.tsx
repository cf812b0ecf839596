import { closeOf } from '@medha/core/tournaments/rules';
import type { Tournament } from '@medha/core/tournaments/wire';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SignInPrompt } from '@/components/account/SignInPrompt';
import { RemindMe } from '@/components/tournaments/Reminders';
import { TournamentCard } from '@/components/tournaments/TournamentCard';
import { Button, Card, Column, Loaded, Notice, Row, Screen, Section, Text } from '@/components/ui';
import { useUser } from '@/hooks/useAccount';
import { useCatalog } from '@/hooks/useCatalog';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useLocalMutation } from '@/hooks/useLocalQuery';
import { useLocale } from '@/i18n';
import { openQuiz } from '@/lib/quizRoutes';
import {
  stateOf,
  useServerNow,
  useSitting,
  useTournament,
  useTournaments,
} from '@/hooks/tournaments/queries';
import { useSocket } from '@/hooks/tournaments/connection';
import { startRetake } from '@/hooks/tournaments/review';
import { join } from '@/hooks/tournaments/sittings';

import { OwnResult } from './OwnResult';

function Actions({ tournament }: { tournament: Tournament }): ReactElement {
  const { t, format } = useLocale();
  const { id, seat, released } = tournament;
  const now = useServerNow();
  const state = stateOf(tournament, now);
  const user = useUser();
  const sitting = useSitting(id).data;
  const onError = useFailureToast();
  const joining = useLocalMutation(join);
  const retake = useLocalMutation(startRetake);
  const handedIn = seat === 'submitted' || Boolean(sitting?.submittedAt);
  const maySit = user && !handedIn && (state === 'scheduled' || state === 'live');
  const joined = Boolean(sitting ?? seat);
  return (
    <Column gap="sm">
      {maySit && state === 'live' && !joined && (
        <Text variant="small" color="secondary" center>
          {t('tournament.late', { time: format.clock(closeOf(tournament) - now) })}
        </Text>
      )}
      {maySit && (
        <Button
          label={t(joined ? 'tournament.resume' : 'tournament.join')}
          disabled={state !== 'live'}
          busy={joining.isPending}
          onPress={() =>
            joining.mutate(tournament, {
              onError,
              onSuccess: () => router.push(`/tournament/${id}/play`),
            })
          }
        />
      )}
      {user && !maySit && state !== 'cancelled' && (
        <Button
          label={t('tournament.leaderboard')}
          onPress={() => router.push(`/tournament/${id}/leaderboard`)}
        />
      )}
      {released && (
        <Button
          variant="soft"
          label={t('tournament.retake')}
          busy={retake.isPending}
          onPress={() => retake.mutate(tournament, { onError, onSuccess: openQuiz })}
        />
      )}
    </Column>
  );
}

function Details({ tournament }: { tournament: Tournament }): ReactElement {
  const { t, format, nameOf } = useLocale();
  const user = useUser();
  const subjects = useCatalog().data?.subjects;
  const { markPerQ, negativeMark, notices, split, usesPublished } = tournament;
  return (
    <>
      {user && <OwnResult tournament={tournament} />}
      <TournamentCard tournament={tournament} linked={false} />
      {tournament.state === 'scheduled' && <RemindMe tournament={tournament} />}
      {!user && <SignInPrompt reason={t('tournament.signIn')} />}
      {notices.map(({ kind, reason }, index) => (
        <Notice key={index} tone="warning" message={`${t(`tournament.${kind}`)} ${reason ?? ''}`} />
      ))}
      <Section title={t('tournament.rules')}>
        <Card>
          <Text>{t('tournament.marking', { mark: markPerQ, penalty: negativeMark })}</Text>
          <Text color="secondary">{t('tournament.ranking')}</Text>
          {usesPublished && <Text color="warning">{t('tournament.usesPublished')}</Text>}
        </Card>
      </Section>
      <Section title={t('tournament.split')}>
        <Card>
          {split.map(({ subjectId, count }) => {
            const subject = subjects?.find(({ id }) => id === subjectId);
            return (
              <Row key={subjectId}>
                <Text grow>{subject ? nameOf(subject) : subjectId}</Text>
                <Text bold>{format.number(count)}</Text>
              </Row>
            );
          })}
        </Card>
      </Section>
    </>
  );
}

export function TournamentScreen(): ReactElement {
  const { t } = useLocale();
  const query = useTournament(useLocalSearchParams<{ id: string }>().id);
  // The list sets the server's clock, which a direct link has not done yet.
  useTournaments();
  // Connected before the start, a waiting candidate hears at once if it is cancelled.
  useSocket(query.data?.state === 'scheduled');
  return (
    <Screen
      title={t('common.tournaments')}
      footer={query.data && <Actions tournament={query.data} />}
    >
      <Loaded query={query}>{(tournament) => <Details tournament={tournament} />}</Loaded>
    </Screen>
  );
}
