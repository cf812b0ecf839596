import type { UnfilledTournament } from '@medha/core/editing/wire';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { editorApi } from '@/api/editor';
import { labelOf, useSubjectChoices } from '@/components/editor/choices';
import { Card, EmptyState, List, Loaded, Notice, Screen } from '@/components/ui';
import { useEditorPages, useEditorQuery } from '@/hooks/editor/queries';
import { useLocale } from '@/i18n';

import { AddButton, openEditor } from '../parts';
import { TournamentSummary } from './TournamentSummary';

function Unfilled({ title, titleEn, startAt, missing }: UnfilledTournament): ReactElement {
  const { t, format, nameOf } = useLocale();
  const subjects = useSubjectChoices();
  const lacks = missing.map(
    ({ subjectId, count }) =>
      `${labelOf(subjects, subjectId) ?? subjectId} ${format.number(count)}`,
  );
  const values = {
    title: nameOf({ name: title, nameEn: titleEn }),
    when: format.dateTime(startAt),
    missing: lacks.join(', '),
  };
  return <Notice tone="warning" icon={TriangleAlert} message={t('editor.unfilled', values)} />;
}

export function TournamentsScreen(): ReactElement {
  const { t } = useLocale();
  const pages = useEditorPages(
    ['tournaments'],
    editorApi.tournaments,
    ({ olderBefore }) => olderBefore,
  );
  const unfilled = useEditorQuery(['unfilled'], editorApi.unfilled).data?.unfilled ?? [];
  const byId = new Map(
    pages.data?.flatMap(({ tournaments }) => tournaments.map((each) => [each.id, each])),
  );
  return (
    <Screen
      scroll={false}
      title={t('common.tournaments')}
      actions={<AddButton label={t('editor.newTournament')} place="tournament-form" />}
    >
      <List
        gap="sm"
        header={unfilled.length > 0 && unfilled.map((each) => <Unfilled key={each.id} {...each} />)}
        data={[...byId.values()]}
        keyExtractor={({ id }) => id}
        onEndReached={pages.loadMore}
        empty={
          <Loaded query={pages}>
            {() => <EmptyState icon={Trophy} title={t('editor.noTournaments')} />}
          </Loaded>
        }
        renderItem={({ item }) => (
          <Card onPress={() => openEditor(`tournaments/${item.id}`)}>
            <TournamentSummary tournament={item} />
          </Card>
        )}
      />
    </Screen>
  );
}
