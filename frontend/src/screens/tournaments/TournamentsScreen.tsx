import { startOf } from '@medha/core/tournaments/rules';
import { useIsFocused } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactElement } from 'react';

import { TournamentCard } from '@/components/tournaments/TournamentCard';
import {
  Button,
  EmptyState,
  ErrorState,
  FilterTabs,
  List,
  Screen,
  Skeleton,
} from '@/components/ui';
import { usePreferences } from '@/hooks/usePreferences';
import { useLocale } from '@/i18n';
import { stateOf, suits, useServerNow, useTournaments } from '@/hooks/tournaments/queries';

const LISTS = ['scheduled', 'live', 'closed'] as const;

export function TournamentsScreen(): ReactElement {
  const { t } = useLocale();
  const { targets } = usePreferences();
  const now = useServerNow();
  const query = useTournaments({ watched: useIsFocused() });
  const [chosen, choose] = useState<(typeof LISTS)[number]>();
  const all = query.data?.pages.flatMap((page) => page.tournaments) ?? [];
  const list = chosen ?? (all.some((each) => stateOf(each, now) === 'live') ? 'live' : 'scheduled');
  const direction = list === 'closed' ? -1 : 1;
  const shown = all
    .filter((each) => (each.state === 'cancelled' ? 'closed' : stateOf(each, now)) === list)
    .sort(
      (a, b) =>
        Number(suits(b, targets)) - Number(suits(a, targets)) ||
        direction * (startOf(a) - startOf(b)),
    );
  const empty = query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <EmptyState icon={Trophy} title={t('tournament.none')} message={t('tournament.noneHint')} />
  );
  return (
    <Screen tab scroll={false} title={t('common.tournaments')}>
      <List
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TournamentCard tournament={item} />}
        header={
          <FilterTabs
            options={LISTS.map((value) => ({ value, label: t(`tournament.${value}`) }))}
            value={list}
            onChange={choose}
          />
        }
        empty={query.isPending ? <Skeleton rows={3} height={140} /> : empty}
        footer={
          list === 'closed' &&
          query.hasNextPage && (
            <Button
              variant="soft"
              label={t('tournament.more')}
              busy={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          )
        }
      />
    </Screen>
  );
}
