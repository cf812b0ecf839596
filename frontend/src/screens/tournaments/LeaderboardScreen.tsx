import { DISTRICT_NAMES, DISTRICTS, type District } from '@medha/core/accounts/districts';
import type { LeaderboardPage, LeaderboardRow } from '@medha/core/tournaments/wire';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { useEffect, useState, type ReactElement } from 'react';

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
import { useLiveBoard } from '@/hooks/tournaments/useLiveBoard';

const VIEWS = ['top', 'around'] as const;

const districtName = (district: District, language: string): string =>
  language === 'bn' ? DISTRICT_NAMES[district] : district;

/** The pushed top, then the pages. Ranks stay the server's, so none repeats when rows move down. */
function mergeRows(pushed: LeaderboardRow[], pages: LeaderboardPage[]): LeaderboardRow[] {
  const seen = new Set(pushed.map(({ seq }) => seq));
  const rest = pages.flatMap(({ rows }) => rows);
  return [...pushed, ...rest.filter(({ seq, rank }) => rank > pushed.length && !seen.has(seq))];
}

function BoardRow({ row, own }: { row: LeaderboardRow; own: boolean }): ReactElement {
  const { t, format, language } = useLocale();
  return (
    <Card tone={own ? 'brand' : undefined}>
      <Row gap="lg" testID="board-row">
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
  const { refetch } = paged;
  const topRows = live?.top?.map(({ seq, score }) => `${seq}:${score}`).join();
  // A new top shifts every row below it.
  useEffect(() => {
    if (topRows) void refetch({ cancelRefetch: false });
  }, [topRows, refetch]);
  const pages = paged.data?.pages ?? [];
  const top = mergeRows(live?.top ?? [], pages);
  const entrants = live?.entrants ?? pages[0]?.entrants ?? 0;
  const own = live?.around?.find(({ seq }) => seq === live.me?.seq);
  const empty = paged.error ? (
    <ErrorState error={paged.error} onRetry={paged.refetch} />
  ) : (
    <EmptyState icon={Trophy} title={t('tournament.noEntries')} />
  );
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
              busy={paged.isFetchingNextPage}
              onPress={() => void (paged.hasNextPage ? paged.fetchNextPage() : refetch())}
            />
          )
        }
      />
    </Screen>
  );
}
