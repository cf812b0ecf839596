import type { Standing, Tournament } from '@medha/core/tournaments/wire';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { RankCard } from '@/components/tournaments/RankCard';
import { Button, Notice } from '@/components/ui';
import { useLocale } from '@/i18n';
import { sendingStore } from '@/hooks/tournaments/delivery';
import { useEntry, useSitting } from '@/hooks/tournaments/queries';
import { useLiveBoard } from '@/hooks/tournaments/useLiveBoard';

function Rank({
  tournament,
  acknowledged,
}: {
  tournament: Tournament;
  acknowledged?: Standing;
}): ReactElement {
  const { t } = useLocale();
  const entry = useEntry(tournament).data;
  const standing = useLiveBoard(tournament.id, null)?.me ?? entry ?? acknowledged;
  return (
    <>
      {standing && <RankCard standing={standing} final={tournament.released} />}
      {entry?.disqualifiedFor && (
        <Notice
          tone="wrong"
          message={t('tournament.disqualified', { reason: entry.disqualifiedFor })}
        />
      )}
    </>
  );
}

/** Where the candidate's answers are, and their rank once the server has them. */
export function OwnResult({ tournament }: { tournament: Tournament }): ReactElement | null {
  const { t } = useLocale();
  const { id, seat, released } = tournament;
  const sitting = useSitting(id).data;
  const sending = sendingStore(({ sittingId }) => sittingId === sitting?.id);
  const received = seat === 'submitted' || sitting?.synced;
  if (tournament.state === 'cancelled' || (!received && !sitting?.submittedAt)) return null;
  const status = sitting?.refused
    ? 'refused'
    : sitting?.yields
      ? 'otherDevice'
      : sending
        ? 'sending'
        : 'saved';
  return (
    <>
      {received ? (
        <>
          {!released && <Notice tone="right" message={t('tournament.received')} />}
          <Rank tournament={tournament} acknowledged={sitting?.standing} />
        </>
      ) : (
        <Notice tone={sitting?.refused ? 'wrong' : 'warning'} message={t(`tournament.${status}`)} />
      )}
      {released && (
        <Button
          variant="soft"
          label={t('tournament.review')}
          onPress={() => router.push(`/tournament/${id}/review`)}
        />
      )}
    </>
  );
}
