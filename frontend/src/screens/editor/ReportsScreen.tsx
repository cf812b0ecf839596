import { REPORT_REASONS, type ReportedQuestion } from '@medha/core/reports/report';
import type { Typeset } from '@medha/core/text/formula';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, useState, type ReactElement } from 'react';

import { editorApi } from '@/api/editor';
import { KeyedQuestion } from '@/components/editor/KeyedQuestion';
import {
  Badge,
  Button,
  Card,
  EmptyState,
  FilterTabs,
  List,
  Loaded,
  Row,
  Screen,
  Text,
} from '@/components/ui';
import { typesetOf, useEditorAction, useEditorPages } from '@/hooks/editor/queries';
import { useLocale } from '@/i18n';

import { openEditor } from './parts';

const STATES = ['open', 'resolved'] as const;

function ReportCard({
  question,
  typeset,
  resolved,
}: {
  question: ReportedQuestion;
  typeset: Typeset;
  resolved: boolean;
}): ReactElement {
  const { t, format } = useLocale();
  const { id, reasons, notes, generated, through } = question;
  const mark = useEditorAction(() => editorApi.markReports(id, through, !resolved));
  return (
    <Card testID="report">
      <Row wrap gap="xs">
        {REPORT_REASONS.filter((reason) => reasons[reason] > 0).map((reason) => (
          <Badge
            key={reason}
            tone="wrong"
            label={`${t(`report.${reason}`)} × ${format.number(reasons[reason])}`}
          />
        ))}
        {generated && <Badge tone="warning" label={t('editor.generated')} />}
      </Row>
      {notes.map((note, at) => (
        <Text key={at} variant="small" color="secondary">
          “{note}”
        </Text>
      ))}
      <KeyedQuestion question={question} typeset={typeset} />
      <Text variant="caption" color="muted">
        {format.dateTime(question.lastAt)}
      </Text>
      <Row wrap justify="flex-end">
        {!generated && (
          <Button
            compact
            variant="soft"
            label={t('editor.editQuestion')}
            onPress={() => openEditor(`questions/${id}`)}
          />
        )}
        <Button
          compact
          label={t(resolved ? 'editor.reopen' : 'editor.resolve')}
          busy={mark.isPending}
          onPress={() => mark.mutate()}
        />
      </Row>
    </Card>
  );
}

export function ReportsScreen(): ReactElement {
  const { t } = useLocale();
  const [state, setState] = useState<(typeof STATES)[number]>('open');
  const pages = useEditorPages(
    ['reports', state],
    (offset?: number) => editorApi.reports(state, offset),
    ({ next }) => next,
  );
  const typeset = useMemo(() => typesetOf(pages.data), [pages.data]);
  return (
    <Screen scroll={false} title={t('editor.reports')}>
      <List
        header={
          <FilterTabs
            options={STATES.map((value) => ({ value, label: t(`editor.${value}`) }))}
            value={state}
            onChange={setState}
          />
        }
        data={pages.data?.flatMap(({ questions }) => questions)}
        keyExtractor={({ through }) => String(through)}
        onEndReached={pages.loadMore}
        empty={
          <Loaded query={pages}>
            {() => (
              <EmptyState
                icon={CircleCheck}
                title={t('editor.noReports')}
                message={t('editor.reportsHint')}
              />
            )}
          </Loaded>
        }
        renderItem={({ item }) => (
          <ReportCard question={item} typeset={typeset} resolved={state === 'resolved'} />
        )}
      />
    </Screen>
  );
}
