import { type ImportDetail, ROW_GROUPS, type RowGroup } from '@medha/core/importing/preview';
import type { RowChoices } from '@medha/core/importing/schemas';
import { type ReactElement, type ReactNode, useState } from 'react';

import { Button, ErrorState, FilterTabs, List, Sheet, Skeleton, Text } from '@/components/ui';
import { useImportRows } from '@/hooks/editor/useImports';
import { useLocale } from '@/i18n';

import { RowCard } from './RowCard';

function UnusedLines({ unused, unusedCount }: ImportDetail): ReactNode {
  const { t } = useLocale();
  const [visible, setVisible] = useState(false);
  const title = t('importing.unused', { count: unusedCount });
  return (
    unusedCount > 0 && (
      <>
        <Button compact variant="plain" label={title} onPress={() => setVisible(true)} />
        <Sheet title={title} visible={visible} onClose={() => setVisible(false)}>
          {unused.map(({ row, text }, at) => (
            <Text key={at} variant="small">{`${t('importing.row', { row })}: ${text}`}</Text>
          ))}
        </Sheet>
      </>
    )
  );
}

interface RowListProps {
  job: ImportDetail;
  choices?: RowChoices;
  /** Scrolls with the rows, above them. */
  children: ReactNode;
}

export function RowList({ job, choices = {}, children }: RowListProps): ReactElement {
  const { t, format } = useLocale();
  const [group, setGroup] = useState<RowGroup>();
  const counts = useImportRows(job, choices).data?.[0]?.counts;
  const { data: pages, error, refetch, loadMore } = useImportRows(job, choices, group);
  const tabs = [
    { value: undefined, label: `${t('common.all')} ${format.number(job.total)}` },
    ...ROW_GROUPS.filter((value) => counts?.[value] || value === group).map((value) => ({
      value,
      label: `${t(`importing.group-${value}`)} ${format.number(counts?.[value] ?? 0)}`,
    })),
  ];
  const waiting = pages ? <Text color="muted">{t('common.noMatch')}</Text> : <Skeleton />;
  return (
    <List
      data={pages?.flatMap((page) => page.questions.map((row) => ({ row, page })))}
      initialNumToRender={4}
      keyExtractor={({ row }) => String(row.position)}
      renderItem={({ item }) => <RowCard {...item} />}
      onEndReached={loadMore}
      header={
        <>
          {children}
          <UnusedLines {...job} />
          <FilterTabs<RowGroup | undefined> options={tabs} value={group} onChange={setGroup} />
        </>
      }
      empty={error ? undefined : waiting}
      footer={error ? <ErrorState error={error} onRetry={refetch} /> : null}
    />
  );
}
