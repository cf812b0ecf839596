import { chapterFormSchema, subjectFormSchema } from '@medha/core/editing/syllabusForms';
import type { EditableChapter, EditableSubject } from '@medha/core/editing/wire';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { editorApi } from '@/api/editor';
import { FormChips, FormText } from '@/components/editor/FormFields';
import { FormScreen, LoadedScreen } from '@/components/editor/FormScreen';
import { useSyllabus } from '@/hooks/editor/queries';
import { useEditorForm } from '@/hooks/editor/useEditorForm';
import { useLocale } from '@/i18n';
import { typedNumber } from '@/lib/typedNumber';

import { NEW, startedFrom, useLeaveSaved } from '../parts';

const namedValues = (named?: EditableSubject) => ({
  name: named?.name ?? '',
  nameEn: named?.nameEn ?? '',
  order: String(named?.order ?? ''),
});

const withOrder = (values: { order: string }): object => ({
  ...values,
  order: typedNumber(values.order),
});

function NamedFields(): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <FormText name="name" label={t('editorField.name')} />
      <FormText name="nameEn" label={t('editorField.nameEn')} />
      <FormText
        name="order"
        inputMode="numeric"
        label={t('editorField.order')}
        hint={t('editor.orderHint')}
      />
    </>
  );
}

function SubjectForm({ subject }: { subject?: EditableSubject }): ReactElement {
  const { t } = useLocale();
  const editing = useEditorForm({
    name: `subject:${subject?.id ?? NEW}`,
    stored: {
      values: { id: subject?.id ?? '', ...namedValues(subject) },
      revision: subject?.revision,
    },
    schema: subjectFormSchema,
    toBody: withOrder,
    save: (body, revision) => editorApi.save('subjects', body, startedFrom(subject?.id, revision)),
    onSaved: useLeaveSaved(),
  });
  return (
    <FormScreen editing={editing} title={t(subject ? 'editor.editSubject' : 'editor.newSubject')}>
      <NamedFields />
      {!subject && (
        <FormText
          name="id"
          autoCapitalize="none"
          label={t('editorField.id')}
          hint={t('editor.codeHint')}
        />
      )}
    </FormScreen>
  );
}

function ChapterForm({
  chapter,
  subjectId,
}: {
  chapter?: EditableChapter;
  subjectId?: string;
}): ReactElement {
  const { t } = useLocale();
  const editing = useEditorForm({
    name: `chapter:${chapter?.id ?? subjectId}`,
    stored: {
      values: {
        subjectId: chapter?.subjectId ?? subjectId,
        part: chapter?.part ?? null,
        ...namedValues(chapter),
      },
      revision: chapter?.revision,
    },
    schema: chapterFormSchema,
    toBody: withOrder,
    save: (body, revision) => editorApi.save('chapters', body, startedFrom(chapter?.id, revision)),
    onSaved: useLeaveSaved(),
  });
  const parts = [
    { value: null, label: t('editor.none') },
    { value: 1, label: t('editor.firstPart') },
    { value: 2, label: t('editor.secondPart') },
  ];
  return (
    <FormScreen editing={editing} title={t(chapter ? 'editor.editChapter' : 'editor.newChapter')}>
      <NamedFields />
      <FormChips name="part" label={t('editorField.part')} options={parts} />
    </FormScreen>
  );
}

export function SubjectFormScreen(): ReactElement {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedScreen title={t('editor.syllabus')} query={useSyllabus()}>
      {({ subjects }) => <SubjectForm subject={subjects.find((subject) => subject.id === id)} />}
    </LoadedScreen>
  );
}

export function ChapterFormScreen(): ReactElement {
  const { t } = useLocale();
  const { id, subjectId } = useLocalSearchParams<{ id: string; subjectId?: string }>();
  return (
    <LoadedScreen title={t('editor.syllabus')} query={useSyllabus()}>
      {({ chapters }) => (
        <ChapterForm
          chapter={chapters.find((chapter) => chapter.id === id)}
          subjectId={subjectId}
        />
      )}
    </LoadedScreen>
  );
}
