import type { ImportDetail } from '@medha/core/importing/preview';
import type { AnswerStyle } from '@medha/core/importing/problems';
import { SAVE_STATUSES, type SavePlan } from '@medha/core/importing/schemas';
import { paperOfSource } from '@medha/core/importing/sourcePaper';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';

import { importApi } from '@/api/importing';
import { useChapterChoices } from '@/components/editor/choices';
import {
  Button,
  ChipGroup,
  Field,
  IconButton,
  ListRow,
  Screen,
  SelectField,
} from '@/components/ui';
import { useEditorAction } from '@/hooks/editor/queries';
import { useLocale } from '@/i18n';
import { goBack } from '@/lib/navigation';
import { paperName } from '@/lib/paperName';
import { confirm } from '@/store/confirmation';

import { PaperSheet } from './PaperSheet';
import { RowList } from './RowList';

type Grouping = 'one' | 'sources' | 'none';

export function PreviewStep({ job }: { job: ImportDetail }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { id, sources, answerStyles, isExport } = job;
  const whole = sources.find(({ count }) => count === job.total);
  const [paper, setPaper] = useState(whole && paperOfSource(whole));
  const [grouping, setGrouping] = useState<Grouping>(
    whole ? 'one' : sources.length > 0 ? 'sources' : 'none',
  );
  const [isEditingPaper, setEditingPaper] = useState(false);
  const [chapterId, setChapterId] = useState<string>();
  const [answerStyle, setAnswerStyle] = useState<AnswerStyle>();
  const [status, setStatus] = useState<SavePlan['status']>('published');
  const chapters = useChapterChoices();

  const inPapers = status === 'sealed' ? 'none' : grouping;
  const save = useEditorAction(() =>
    importApi.save(id, {
      chapterId,
      answerStyle,
      status,
      paper: inPapers === 'one' ? paper : undefined,
      bySource: inPapers !== 'none',
    }),
  );
  const discard = useEditorAction(async () => {
    if (
      !(await confirm({
        title: t('importing.discard'),
        confirmLabel: t('common.delete'),
        destructive: true,
      }))
    )
      return;
    await importApi.discard(id);
    goBack();
  });
  const groupings: Grouping[] = sources.length > 0 ? ['one', 'sources', 'none'] : ['one', 'none'];

  return (
    <Screen
      title={job.name}
      scroll={false}
      actions={
        <IconButton icon={Trash} label={t('importing.discard')} onPress={() => discard.mutate()} />
      }
      footer={
        <Button
          label={t('importing.save')}
          disabled={answerStyles.length > 0 && !answerStyle}
          busy={save.isPending}
          onPress={() => (inPapers === 'one' && !paper ? setEditingPaper(true) : save.mutate())}
        />
      }
    >
      <RowList job={job} choices={{ chapterId, answerStyle }}>
        {answerStyles.length > 0 && (
          <Field label={t('importing.answerStyle')} hint={t('importing.answerStyleHint')}>
            <ChipGroup
              label={t('importing.answerStyle')}
              options={answerStyles.map((value) => ({ value, label: t(`importing.${value}`) }))}
              value={answerStyle}
              onChange={setAnswerStyle}
            />
          </Field>
        )}
        {!isExport && (
          <>
            <SelectField<string | undefined>
              label={t('importing.chapter')}
              options={[{ value: undefined, label: t('importing.chapterLater') }, ...chapters]}
              value={chapterId}
              onChange={setChapterId}
            />
            <SelectField
              label={t('importing.status')}
              options={SAVE_STATUSES.map((value) => ({ value, label: t(`importing.${value}`) }))}
              value={status}
              onChange={setStatus}
            />
          </>
        )}
        {!isExport && status !== 'sealed' && (
          <Field
            label={t('importing.papers')}
            hint={grouping === 'sources' ? t('importing.sourcesHint') : undefined}
            error={save.error?.errors?.paper}
          >
            <ChipGroup
              label={t('importing.papers')}
              options={groupings.map((value) => ({
                value,
                label: t(`importing.${value}`, { count: sources.length }),
              }))}
              value={grouping}
              onChange={setGrouping}
            />
            {grouping === 'one' && (
              <ListRow
                icon={FileText}
                title={paper ? paperName(paper, locale) : t('importing.paperDetails')}
                subtitle={
                  paper
                    ? t('importing.marking', {
                        minutes: paper.durationMin,
                        mark: paper.markPerQ,
                        negative: paper.negativeMark,
                      })
                    : t('importing.paperNeeded')
                }
                onPress={() => setEditingPaper(true)}
              />
            )}
          </Field>
        )}
      </RowList>
      <PaperSheet
        initial={paper}
        visible={isEditingPaper}
        onClose={() => setEditingPaper(false)}
        onDone={(details) => {
          setPaper(details);
          setEditingPaper(false);
        }}
      />
    </Screen>
  );
}
