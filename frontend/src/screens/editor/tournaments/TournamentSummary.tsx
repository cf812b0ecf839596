import type { TournamentState } from '@medha/core/tournaments/rules';
import type { Tournament } from '@medha/core/tournaments/wire';
import type { ReactElement } from 'react';

import { Badge, Column, Row, Text } from '@/components/ui';
import { useLocale } from '@/i18n';
import type { Tone } from '@/theme';

const TONES: Record<TournamentState, Tone> = {
  scheduled: 'upcoming',
  live: 'right',
  closed: 'neutral',
  cancelled: 'wrong',
};

export function TournamentSummary({ tournament }: { tournament: Tournament }): ReactElement {
  const { t, format, nameOf } = useLocale();
  const { title, titleEn, startAt, durationMin, questionCount, state, tracks } = tournament;
  const facts = [
    format.dateTime(startAt),
    format.duration(durationMin * 60_000),
    t('common.questions', { count: questionCount }),
  ];
  return (
    <Column gap="xs">
      <Text bold>{nameOf({ name: title, nameEn: titleEn })}</Text>
      <Text variant="small" color="muted">
        {facts.join(' · ')}
      </Text>
      <Row wrap gap="xs">
        <Badge tone={TONES[state]} label={t(`editor.${state}`)} />
        {tracks.map((track) => (
          <Badge key={track} label={t(`track.${track}`)} />
        ))}
      </Row>
    </Column>
  );
}
