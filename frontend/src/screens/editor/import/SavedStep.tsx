import type { ImportDetail, ImportedPaper } from '@medha/core/importing/preview';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { importApi } from '@/api/importing';
import { Badge, Button, Card, ListRow, Notice, Screen } from '@/components/ui';
import { useEditorAction } from '@/hooks/editor/queries';
import { useImportRows } from '@/hooks/editor/useImports';
import { useLocale } from '@/i18n';
import { paperName } from '@/lib/paperName';
import { confirm } from '@/store/confirmation';

import { RowList } from './RowList';

const isComplete = ({ published, draftCount, questionCount }: ImportedPaper): boolean =>
  !published && draftCount === 0 && questionCount > 0;

function PublishButton({
  importId,
  papers,
}: {
  importId: string;
  papers: ImportedPaper[];
}): ReactElement {
  const { t } = useLocale();
  const publish = useEditorAction(async () => {
    for (const { id } of papers) await importApi.publish(importId, id);
  });
  const label =
    papers.length > 1
      ? t('importing.publishAll', { count: papers.length })
      : t('importing.publish');
  return <Button label={label} busy={publish.isPending} onPress={() => publish.mutate()} />;
}

function PaperCard({ importId, paper }: { importId: string; paper: ImportedPaper }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { id, questionCount, draftCount, withheld, published } = paper;
  return (
    <Card>
      <ListRow
        icon={FileText}
        title={paperName(paper, locale)}
        subtitle={t('common.questions', { count: questionCount })}
        trailing={published ? <Badge tone="right" label={t('importing.published')} /> : undefined}
        onPress={() => router.push(`/editor/papers/${id}`)}
      />
      {withheld > 0 && (
        <Notice tone="warning" message={t('importing.withheld', { count: withheld })} />
      )}
      {draftCount > 0 && (
        <Button
          label={t('importing.complete', { count: draftCount })}
          onPress={() => router.push(`/editor/queue?paperId=${id}`)}
        />
      )}
      {isComplete(paper) && <PublishButton importId={importId} papers={[paper]} />}
    </Card>
  );
}

export function SavedStep({ job }: { job: ImportDetail }): ReactElement {
  const { t } = useLocale();
  const { id, papers } = job;
  const complete = papers.filter(isComplete);
  const hasDrafts = Boolean(useImportRows(job, {}).data?.[0]?.counts.draft);
  const undo = useEditorAction(async () => {
    const title = t('importing.undo');
    if (
      await confirm({
        title,
        message: t('importing.undoEffect'),
        confirmLabel: title,
        destructive: true,
      })
    )
      await importApi.undo(id);
  });
  return (
    <Screen title={job.name} scroll={false}>
      <RowList job={job}>
        <Notice tone="right" icon={CircleCheck} message={t('importing.saved')} />
        {complete.length > 1 && <PublishButton importId={id} papers={complete} />}
        {papers.map((paper) => (
          <PaperCard key={paper.id} importId={id} paper={paper} />
        ))}
        {hasDrafts && papers.length === 0 && (
          <Button
            label={t('importing.allDrafts')}
            onPress={() => router.push('/editor/questions?status=draft')}
          />
        )}
        <Button variant="plain" label={t('importing.undo')} onPress={() => undo.mutate()} />
      </RowList>
    </Screen>
  );
}
