import { DISTRICT_NAMES, DISTRICTS, type District } from '@medha/core/accounts/districts';
import type { LeaderboardPage, LeaderboardRow } from '@medha/core/tournaments/wire';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactElement } from 'react';

import { http } from '@/api/client';
import {
  Button,
  Card,
  Column,
  EmptyState,
  ErrorState,
  FilterTabs,
  List,
  Row,
  Screen,
  SelectField,
  Skeleton,
  Text,
} from '@/components/ui';
import { useLocale } from '@/i18n';
import { useLiveBoard } from '@/tournaments/useLiveBoard';

const VIEWS = ['top', 'around'] as const;

const districtName = (district: District, language: string): string =>
  language === 'bn' ? DISTRICT_NAMES[district] : district;

function BoardRow({ row, own }: { row: LeaderboardRow; own: boolean }): ReactElement {
  const { t, format, language } = useLocale();
  return (
    <Card tone={own ? 'brand' : undefined}>
      <Row gap="lg">
        <Text variant="heading" color="brand">
          {format.number(row.rank)}
        </Text>
        <Column grow gap="none">
          <Text bold>{own ? t('tournament.you') : (row.name ?? t('tournament.deleted'))}</Text>
          <Text variant="small" color="secondary">
            {[
              row.district && districtName(row.district as District, language),
              format.duration(row.timeTakenMs),
            ]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Column>
        <Text variant="heading">{format.number(row.score)}</Text>
      </Row>
    </Card>
  );
}

export function LeaderboardScreen(): ReactElement {
  const { t, language } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [view, setView] = useState<(typeof VIEWS)[number]>('top');
  const [district, setDistrict] = useState<string | null>(null);
  const live = useLiveBoard(id, district);
  const paged = useInfiniteQuery({
    queryKey: ['leaderboard', id, district],
    queryFn: async ({ pageParam: after }) =>
      (
        await http.get<LeaderboardPage>(`/tournaments/${id}/leaderboard`, {
          params: { district, after },
        })
      ).data,
    initialPageParam: undefined as number | undefined,
    getNextPageParam: ({ rows }) => rows.at(-1)?.seq,
    gcTime: 0,
  });
  const pages = paged.data?.pages ?? [];
  // The pushed top replaces the same ranks of the pages.
  const pushed = live?.top ?? [];
  const seen = new Set(pushed.map(({ seq }) => seq));
  const top = [
    ...pushed,
    ...pages.flatMap(({ rows }) => rows).filter(({ seq }) => !seen.has(seq)),
  ].map((row, index) => ({ ...row, rank: index + 1 }));
  const entrants = live?.entrants ?? pages[0]?.entrants ?? 0;
  const own = live?.around?.find(({ seq }) => seq === live.me?.seq);
  const empty = paged.error ? (
    <ErrorState error={paged.error} onRetry={paged.refetch} />
  ) : (
    <EmptyState icon={Trophy} title={t('tournament.noEntries')} />
  );
  const more = (): void => void paged.refetch().then(() => paged.fetchNextPage());
  return (
    <Screen
      scroll={false}
      title={t('tournament.leaderboard')}
      footer={own && <BoardRow row={own} own />}
    >
      <List
        data={view === 'around' && own ? live!.around! : top}
        keyExtractor={({ seq }) => String(seq)}
        renderItem={({ item }) => <BoardRow row={item} own={item.seq === live?.me?.seq} />}
        header={
          <>
            <SelectField
              label={t('tournament.district')}
              options={[
                { value: '', label: t('tournament.everywhere') },
                ...DISTRICTS.map((each) => ({ value: each, label: districtName(each, language) })),
              ]}
              value={district ?? ''}
              onChange={(value) => setDistrict(value || null)}
            />
            {own && (
              <FilterTabs
                options={VIEWS.map((value) => ({ value, label: t(`tournament.${value}`) }))}
                value={view}
                onChange={setView}
              />
            )}
          </>
        }
        empty={paged.isPending ? <Skeleton rows={6} height={64} /> : empty}
        footer={
          view === 'top' &&
          top.length < entrants && (
            <Button
              variant="soft"
              label={t('tournament.more')}
              busy={paged.isFetching}
              onPress={paged.hasNextPage ? () => void paged.fetchNextPage() : more}
            />
          )
        }
      />
    </Screen>
  );
}
