import type { LeaderboardRow } from '@medha/core/tournaments/wire';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement, type ReactNode } from 'react';

import { editorApi } from '@/api/editor';
import { EmptyState, List, ListRow, Loaded, Text } from '@/components/ui';
import { useEditorPages } from '@/hooks/editor/queries';
import { useLocale } from '@/i18n';

import { RulingSheet } from './RulingSheet';

export function TournamentEntries({ id, header }: { id: string; header: ReactNode }): ReactElement {
  const { t, format } = useLocale();
  const [chosen, setChosen] = useState<LeaderboardRow>();
  const pages = useEditorPages(
    ['entries', id],
    (after?: number) => editorApi.entries(id, after),
    ({ rows, entrants }) => {
      const last = rows.at(-1);
      return last && last.rank < entrants ? last.seq : null;
    },
  );
  const describe = ({ rank, name, score, timeTakenMs }: LeaderboardRow) => ({
    title: `${format.number(rank)}. ${name ?? t('editor.deletedUser')}`,
    subtitle: t('editor.entry', { score: format.number(score), time: format.clock(timeTakenMs) }),
  });
  return (
    <>
      <List
        gap="xs"
        header={header}
        data={pages.data?.flatMap(({ rows }) => rows)}
        keyExtractor={({ seq }) => String(seq)}
        onEndReached={pages.loadMore}
        empty={
          <Loaded query={pages}>
            {() => <EmptyState icon={Users} title={t('editor.noEntries')} />}
          </Loaded>
        }
        renderItem={({ item }) => (
          <ListRow
            {...describe(item)}
            trailing={
              <Text variant="label" color="wrong">
                {t('editor.disqualify')}
              </Text>
            }
            onPress={() => setChosen(item)}
          />
        )}
      />
      {chosen && (
        <RulingSheet
          title={t('editor.disqualify')}
          effect={t('editor.disqualifyEffect')}
          rule={(reason) => editorApi.disqualify(id, chosen.seq, reason)}
          onClose={() => setChosen(undefined)}
        >
          <ListRow {...describe(chosen)} />
        </RulingSheet>
      )}
    </>
  );
}
