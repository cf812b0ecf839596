import type { BulkChange, BulkOutcome } from '@medha/core/editing/wire';
import { QUESTION_STATUSES, type QuestionStatus } from '@medha/core/questions/question';
import { useLocalSearchParams } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import { editorApi } from '@/api/editor';
import { useChapterChoices } from '@/components/editor/choices';
import { QuestionBrowser, type Selection } from '@/components/editor/QuestionBrowser';
import { Button, IconButton, Notice, Row, Screen, SelectSheet, Text } from '@/components/ui';
import { useEditorAction } from '@/hooks/editor/queries';
import { useLocale } from '@/i18n';
import { confirm } from '@/store/confirmation';
import { showToast } from '@/store/toast';

import { AddButton, NEW, openEditor } from '../parts';

const NOTHING: Selection = new Map();

function Refused({ refused }: Pick<BulkOutcome, 'refused'>): ReactElement {
  const { t, message } = useLocale();
  const lines = [...new Set(refused.map(({ reason }) => reason))].map((reason) =>
    t('editor.left', {
      count: refused.filter((each) => each.reason === reason).length,
      reason: message(reason),
    }),
  );
  return <Notice tone="warning" message={lines.join('\n')} />;
}

export function QuestionsScreen(): ReactElement {
  const { t } = useLocale();
  const initial = useLocalSearchParams<{ status?: QuestionStatus; paperId?: string }>();
  const [selection, setSelection] = useState(NOTHING);
  const [sheet, setSheet] = useState<'chapter' | 'status'>();
  const chapters = useChapterChoices();
  const change = useEditorAction((to: Omit<BulkChange, 'questions'>) =>
    editorApi.changeMany({
      ...to,
      questions: [...selection].map(([id, revision]) => ({ id, revision })),
    }),
  );
  const onSuccess = ({ changed }: BulkOutcome): void => {
    setSelection(NOTHING);
    if (changed > 0) showToast(t('editor.changed', { count: changed }));
  };
  const setStatus = async (status: QuestionStatus): Promise<void> => {
    const confirmLabel = t('editor.setStatus');
    const title = t('editor.statusTitle', { count: selection.size, status: t(`editor.${status}`) });
    if (await confirm({ title, message: t(`editor.${status}Hint`), confirmLabel }))
      change.mutate({ status }, { onSuccess });
  };
  const select = (next: Selection): void => {
    change.reset();
    setSelection(next);
  };

  const actions = (
    <>
      <Row>
        <Text bold grow>
          {t('editor.selected', { count: selection.size })}
        </Text>
        <IconButton icon={X} label={t('editor.selectNone')} onPress={() => select(NOTHING)} />
      </Row>
      <Row>
        <Button
          grow
          compact
          label={t('editor.setChapter')}
          busy={change.isPending}
          onPress={() => setSheet('chapter')}
        />
        <Button
          grow
          compact
          variant="soft"
          label={t('editor.setStatus')}
          disabled={change.isPending}
          onPress={() => setSheet('status')}
        />
      </Row>
    </>
  );
  const refused = change.data?.refused.length ? <Refused refused={change.data.refused} /> : null;
  const closed = { value: undefined, onClose: () => setSheet(undefined) };
  return (
    <Screen
      scroll={false}
      title={t('editor.questions')}
      actions={<AddButton label={t('editor.newQuestion')} place={`questions/${NEW}`} />}
      footer={selection.size > 0 ? actions : refused}
    >
      <QuestionBrowser
        statuses={[undefined, ...QUESTION_STATUSES]}
        initial={initial}
        selection={selection}
        onSelect={select}
        onOpen={(id) => openEditor(`questions/${id}`)}
      />
      <SelectSheet
        {...closed}
        title={t('editor.setChapter')}
        visible={sheet === 'chapter'}
        options={chapters}
        onChange={(chapterId) => change.mutate({ chapterId }, { onSuccess })}
      />
      <SelectSheet
        {...closed}
        title={t('editor.setStatus')}
        visible={sheet === 'status'}
        options={QUESTION_STATUSES.map((value) => ({ value, label: t(`editor.${value}`) }))}
        onChange={setStatus}
      />
    </Screen>
  );
}
