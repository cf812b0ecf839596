import { questionFormSchema } from '@medha/core/editing/questionForm';
import type { EditableQuestion } from '@medha/core/editing/wire';
import {
  DIFFICULTIES,
  MODEL_WRITTEN,
  textsOf,
  type QuestionStatus,
} from '@medha/core/questions/question';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { editorApi } from '@/api/editor';
import { paperLabel, useChapterChoices, usePaperChoices } from '@/components/editor/choices';
import { FigureField } from '@/components/editor/FigureField';
import { FormChips, FormSelect, FormText } from '@/components/editor/FormFields';
import { FormScreen, LoadedScreen } from '@/components/editor/FormScreen';
import {
  Folded,
  ImportProblems,
  KeyField,
  QuestionPreview,
  SolutionField,
  StemAndOptions,
} from '@/components/editor/QuestionFields';
import { questionValues, type QuestionValues } from '@/components/editor/questionValues';
import { Section } from '@/components/ui';
import { useEditableQuestion } from '@/hooks/editor/queries';
import { useEditorForm } from '@/hooks/editor/useEditorForm';
import { useLocale } from '@/i18n';
import { showToast } from '@/store/toast';

import { DeleteButton, NEW, useLeaveSaved } from '../parts';

const statusesAfter = (status?: QuestionStatus): QuestionStatus[] =>
  status === 'published' || status === 'retired'
    ? ['published', 'retired']
    : ['published', 'draft', 'sealed'];

function Extras({ isOurs }: { isOurs: boolean }): ReactElement {
  const { t } = useLocale();
  const hasMore = useWatch({
    compute: ({ detail, shortcut, credit }: QuestionValues) =>
      Boolean(detail || shortcut || (credit && !isOurs)),
  });
  const hasEnglish = useWatch({ compute: ({ en }: QuestionValues) => textsOf(en).some(Boolean) });
  return (
    <>
      <Folded label={t('editor.moreSolution')} open={hasMore}>
        <SolutionField part="detail" />
        <SolutionField part="shortcut" />
        {!isOurs && <FormText name="credit" label={t('editorField.credit')} />}
      </Folded>
      <Folded label={t('editorField.en')} open={hasEnglish}>
        <StemAndOptions prefix="en." />
        <SolutionField prefix="en." part="explanation" />
        <SolutionField prefix="en." part="detail" />
        <SolutionField prefix="en." part="shortcut" />
      </Folded>
    </>
  );
}

function Placing({ question }: { question?: EditableQuestion }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const status: QuestionStatus = useWatch({ name: 'status' });
  const askedIn = question?.papers.map((paper) =>
    t('editor.inPaper', { paper: paperLabel(paper, locale), number: paper.number }),
  );
  return (
    <>
      <FormSelect
        name="chapterId"
        label={t('editorField.chapterId')}
        options={useChapterChoices()}
      />
      <FormSelect
        name="paperId"
        label={t('editorField.paperId')}
        hint={askedIn?.join('\n')}
        options={[{ value: null, label: t('editor.none') }, ...usePaperChoices()]}
      />
      <FormChips
        name="difficulty"
        label={t('editorField.difficulty')}
        options={DIFFICULTIES.map((value) => ({ value, label: t(`editor.${value}`) }))}
      />
      <FormChips
        name="status"
        label={t('editorField.status')}
        hint={t(`editor.${status}Hint`)}
        options={statusesAfter(question?.status).map((value) => ({
          value,
          label: t(`editor.${value}`),
        }))}
      />
    </>
  );
}

interface QuestionFormProps {
  name: string;
  values: QuestionValues;
  question?: EditableQuestion;
  onSaved: (values: QuestionValues) => void;
}

function QuestionForm({ name, values, question, onSaved }: QuestionFormProps): ReactElement {
  const { t } = useLocale();
  const editing = useEditorForm({
    name,
    stored: { values, revision: question?.revision },
    schema: questionFormSchema,
    save: (body, revision, { id }) =>
      revision
        ? editorApi.save('questions', body, { id, revision })
        : editorApi.addQuestion(id, body),
    onSaved: (_, saved) => onSaved(saved),
  });
  return (
    <FormScreen
      editing={editing}
      title={t(question ? 'editor.editQuestion' : 'editor.newQuestion')}
      actions={
        question?.status === 'draft' && <DeleteButton collection="questions" record={question} />
      }
    >
      <ImportProblems codes={question?.problems ?? []} />
      <StemAndOptions />
      <KeyField />
      <SolutionField part="explanation" />
      <Placing question={question} />
      <FigureField />
      <Extras isOurs={question?.credit === MODEL_WRITTEN} />
      <Section title={t('editor.preview')}>
        <QuestionPreview />
      </Section>
    </FormScreen>
  );
}

/** After a save the form is empty again, ready for the next question of that chapter or paper. */
function NewQuestions({ paperId }: { paperId?: string }): ReactElement {
  const { t } = useLocale();
  const [values, setValues] = useState(() => questionValues({ paperId }));
  const startNext = ({ chapterId, paperId, status, credit }: QuestionValues): void => {
    showToast(t('editor.savedNext'));
    setValues(questionValues({ chapterId, paperId, status, credit }));
  };
  return (
    <QuestionForm
      key={values.id}
      name={`new-question:${paperId ?? ''}`}
      values={values}
      onSaved={startNext}
    />
  );
}

function StoredQuestion({ id }: { id: string }): ReactElement {
  const { t } = useLocale();
  const leave = useLeaveSaved();
  return (
    <LoadedScreen title={t('editor.editQuestion')} query={useEditableQuestion(id)}>
      {(question) => (
        <QuestionForm
          name={`question:${id}`}
          values={questionValues(question)}
          question={question}
          onSaved={leave}
        />
      )}
    </LoadedScreen>
  );
}

export function QuestionFormScreen(): ReactElement {
  const { id, paperId } = useLocalSearchParams<{ id: string; paperId?: string }>();
  return id === NEW ? <NewQuestions paperId={paperId} /> : <StoredQuestion key={id} id={id} />;
}
