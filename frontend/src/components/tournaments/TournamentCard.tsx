import { closeOf, startOf } from '@medha/core/tournaments/rules';
import type { Tournament } from '@medha/core/tournaments/wire';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, Card, Row, Text } from '@/components/ui';
import { usePreferences } from '@/hooks/usePreferences';
import { useLocale } from '@/i18n';
import { stateOf, suits, useServerNow, useTournaments } from '@/hooks/tournaments/queries';

const TONES = {
  scheduled: 'upcoming',
  live: 'right',
  closed: 'neutral',
  cancelled: 'wrong',
} as const;
const DAY_MS = 86_400_000;

export function TournamentCard({
  tournament,
  linked = true,
}: {
  tournament: Tournament;
  linked?: boolean;
}): ReactElement {
  const { t, format, nameOf } = useLocale();
  const now = useServerNow();
  const state = stateOf(tournament, now);
  const { id, title, titleEn, tracks, questionCount, durationMin } = tournament;
  const start = startOf(tournament);
  return (
    <Card onPress={linked ? () => router.push(`/tournament/${id}`) : undefined}>
      <Row wrap>
        <Badge label={t(`tournament.${state}`)} tone={TONES[state]} />
        {tracks.map((track) => (
          <Badge key={track} label={t(`track.${track}`)} tone="brand" />
        ))}
      </Row>
      <Text variant="heading">{nameOf({ name: title, nameEn: titleEn })}</Text>
      <Text variant="small" color="secondary">
        {`${format.dateTime(start)}\n${t('tournament.size', { count: questionCount, minutes: durationMin })}`}
      </Text>
      {state === 'scheduled' && start - now < DAY_MS && (
        <Text bold color="upcoming">
          {t('tournament.startsIn', { time: format.clock(start - now) })}
        </Text>
      )}
      {state === 'live' && (
        <Text bold color="right">
          {t('tournament.endsIn', { time: format.clock(closeOf(tournament) - now) })}
        </Text>
      )}
    </Card>
  );
}

/** The live or next tournament for the candidate's targets, if there is one. */
export function NextTournamentCard(): ReactElement | null {
  const { targets } = usePreferences();
  const now = useServerNow();
  const [next] = (useTournaments().data?.pages[0]?.tournaments ?? [])
    .filter((each) => each.state !== 'cancelled' && now < closeOf(each) && suits(each, targets))
    .sort((a, b) => startOf(a) - startOf(b));
  return next ? <TournamentCard tournament={next} /> : null;
}
