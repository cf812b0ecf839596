import type { EditableTournament } from '@medha/core/editing/wire';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { editorApi } from '@/api/editor';
import { Button, Card, FilterTabs, Loaded, Row, Screen, Text } from '@/components/ui';
import { useEditorAction, useEditorQuery } from '@/hooks/editor/queries';
import { useLocale } from '@/i18n';
import { confirm } from '@/store/confirmation';

import { openEditor } from '../parts';
import { TournamentEntries } from './TournamentEntries';
import { TournamentQuestions } from './TournamentQuestions';
import { TournamentSummary } from './TournamentSummary';

const TABS = ['questions', 'entries'] as const;

function ScheduledActions({ id }: { id: string }): ReactElement {
  const { t } = useLocale();
  const cancel = useEditorAction(() => editorApi.cancelTournament(id));
  const askFirst = async (): Promise<void> => {
    const confirmed = await confirm({
      title: t('editor.cancelTitle'),
      message: t('editor.cancelEffect'),
      confirmLabel: t('editor.cancelConfirm'),
      cancelLabel: t('editor.keep'),
      destructive: true,
    });
    if (confirmed) cancel.mutate();
  };
  return (
    <Row>
      <Button
        grow
        variant="danger"
        label={t('common.cancel')}
        busy={cancel.isPending}
        onPress={askFirst}
      />
      <Button
        grow
        label={t('editor.edit')}
        onPress={() => openEditor(`tournament-form?id=${id}`)}
      />
    </Row>
  );
}

function Managed({ bundle }: { bundle: EditableTournament }): ReactElement {
  const { t, format } = useLocale();
  const { tournament } = bundle;
  const [tab, setTab] = useState<(typeof TABS)[number]>('questions');
  const header = (
    <>
      <Card>
        <TournamentSummary tournament={tournament} />
        {tournament.notices.map(({ kind, at, reason }, index) => (
          <Text key={index} variant="small" color="secondary">
            {[format.dateTime(at), t(`editor.${kind}`), reason].filter(Boolean).join(' · ')}
          </Text>
        ))}
      </Card>
      {(tournament.state === 'live' || tournament.state === 'closed') && (
        <FilterTabs
          options={TABS.map((value) => ({ value, label: t(`editor.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      )}
    </>
  );
  return tab === 'questions' ? (
    <TournamentQuestions bundle={bundle} header={header} />
  ) : (
    <TournamentEntries id={tournament.id} header={header} />
  );
}

export function TournamentScreen(): ReactElement {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEditorQuery(['tournament', id], () => editorApi.tournament(id));
  return (
    <Screen
      scroll={false}
      title={t('editor.tournament')}
      footer={query.data?.tournament.state === 'scheduled' && <ScheduledActions id={id} />}
    >
      <Loaded inset query={query}>
        {(bundle) => <Managed bundle={bundle} />}
      </Loaded>
    </Screen>
  );
}
