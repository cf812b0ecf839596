import { tipFormSchema, type TipForm } from '@medha/core/editing/syllabusForms';
import type { EditableTip } from '@medha/core/editing/wire';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { editorApi } from '@/api/editor';
import { useChapterChoices } from '@/components/editor/choices';
import { FormMarkup, FormSelect } from '@/components/editor/FormFields';
import { FormScreen, LoadedScreen } from '@/components/editor/FormScreen';
import { useEditorQuery } from '@/hooks/editor/queries';
import { useEditorForm } from '@/hooks/editor/useEditorForm';
import { useLocale } from '@/i18n';

import { DeleteButton, NEW, startedFrom, useLeaveSaved } from '../parts';

function Form({ tip }: { tip: Partial<EditableTip> & Pick<TipForm, 'subjectId'> }): ReactElement {
  const { t } = useLocale();
  const {
    id,
    revision,
    subjectId,
    chapterId = null,
    title = '',
    body = '',
    titleEn = '',
    bodyEn = '',
  } = tip;
  const record = startedFrom(id, revision);
  const editing = useEditorForm({
    name: `tip:${id ?? subjectId}`,
    stored: { values: { subjectId, chapterId, title, body, titleEn, bodyEn }, revision },
    schema: tipFormSchema,
    save: (form, from) => editorApi.save('tips', form, startedFrom(id, from)),
    onSaved: useLeaveSaved(),
  });
  return (
    <FormScreen
      editing={editing}
      title={t(record ? 'editor.editTip' : 'editor.newTip')}
      actions={record && <DeleteButton collection="tips" record={record} />}
    >
      <FormMarkup name="title" label={t('editorField.title')} />
      <FormMarkup
        multiline
        name="body"
        label={t('editorField.body')}
        hint={t('editor.markupHint')}
      />
      <FormSelect
        name="chapterId"
        label={t('editorField.chapterId')}
        options={[
          { value: null, label: t('editor.wholeSubject') },
          ...useChapterChoices(subjectId),
        ]}
      />
      <FormMarkup name="titleEn" label={t('editorField.titleEn')} />
      <FormMarkup multiline name="bodyEn" label={t('editorField.bodyEn')} />
    </FormScreen>
  );
}

function StoredTip({ id }: { id: string }): ReactElement {
  const { t } = useLocale();
  return (
    <LoadedScreen
      title={t('editor.editTip')}
      query={useEditorQuery(['tip', id], () => editorApi.tip(id))}
    >
      {(tip) => <Form tip={tip} />}
    </LoadedScreen>
  );
}

export function TipFormScreen(): ReactElement {
  const { id, subjectId } = useLocalSearchParams<{ id: string; subjectId: string }>();
  return id === NEW ? <Form tip={{ subjectId }} /> : <StoredTip key={id} id={id} />;
}
