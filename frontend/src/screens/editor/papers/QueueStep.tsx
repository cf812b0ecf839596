import { questionFormSchema } from '@medha/core/editing/questionForm';
import type { EditableQuestion } from '@medha/core/editing/wire';
import { textsOf } from '@medha/core/questions/question';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { editorApi } from '@/api/editor';
import { labelOf, useChapterChoices } from '@/components/editor/choices';
import { FigureField } from '@/components/editor/FigureField';
import { FormSelect } from '@/components/editor/FormFields';
import { FormScreen } from '@/components/editor/FormScreen';
import {
  Folded,
  ImportProblems,
  KeyField,
  QuestionPreview,
  SolutionField,
  StemAndOptions,
} from '@/components/editor/QuestionFields';
import { questionValues, type QuestionValues } from '@/components/editor/questionValues';
import { Chip, IconButton, Row, SelectSheet, Text } from '@/components/ui';
import { useEditorForm } from '@/hooks/editor/useEditorForm';
import { hasKeyboard, useShortcuts } from '@/hooks/editor/useShortcuts';
import { useLocale } from '@/i18n';

/** An empty field shows these as plainly as a warning would. */
const PLAIN_TO_SEE = ['no-explanation', 'no-chapter'];
const ALWAYS_SHOWN = ['explanation', 'chapterId', 'correctIndex'];

interface QueueStepProps {
  question: EditableQuestion;
  title: string;
  /** The chapter of the question saved last. */
  lastChapterId: string | null;
  onSaved: (chapterId: string | null) => void;
  onSkip: () => void;
  onPrevious?: () => void;
  children: ReactNode;
}

function StepFields({
  question,
  lastChapterId,
}: Pick<QueueStepProps, 'question' | 'lastChapterId'>): ReactElement {
  const { t } = useLocale();
  const { setValue, setFocus } = useFormContext<QuestionValues>();
  const { errors, isSubmitted } = useFormState();
  const chapterId: string | null = useWatch({ name: 'chapterId' });
  const chapters = useChapterChoices();
  const [searching, setSearching] = useState(false);
  useEffect(() => {
    if (hasKeyboard && !searching) setFocus('explanation');
  }, [searching, setFocus]);
  const options = { shouldValidate: isSubmitted };
  const setChapter = (id: string | null): unknown => id && setValue('chapterId', id, options);
  useShortcuts({
    ...Object.fromEntries(
      [0, 1, 2, 3].map((at) => [`Alt+Digit${at + 1}`, () => setValue('correctIndex', at, options)]),
    ),
    'Alt+KeyC': () => setSearching(true),
    'Alt+KeyS': () => setChapter(lastChapterId),
  });

  const problems = question.problems.filter((code) => !PLAIN_TO_SEE.includes(code));
  const needsWork =
    problems.some((code) => !code.includes('key')) ||
    Object.keys(errors).some((field) => !ALWAYS_SHOWN.includes(field));
  return (
    <>
      <ImportProblems codes={problems} />
      <QuestionPreview />
      <SolutionField part="explanation" autoFocus={hasKeyboard} />
      <KeyField />
      <FormSelect name="chapterId" label={t('editorField.chapterId')} options={chapters} />
      {!chapterId && lastChapterId && (
        <Row>
          <Chip
            label={t('editor.sameChapter', { chapter: labelOf(chapters, lastChapterId) ?? '' })}
            onPress={() => setChapter(lastChapterId)}
          />
        </Row>
      )}
      <Folded label={t('editor.editWording')} open={needsWork}>
        <StemAndOptions />
        <FigureField />
        <SolutionField part="detail" />
        <SolutionField part="shortcut" />
        {textsOf(question.en ?? {}).some(Boolean) && (
          <>
            <StemAndOptions prefix="en." />
            <SolutionField prefix="en." part="explanation" />
          </>
        )}
      </Folded>
      {hasKeyboard && (
        <Text variant="caption" color="muted">
          {t('editor.shortcuts')}
        </Text>
      )}
      <SelectSheet
        searchFirst
        title={t('editorField.chapterId')}
        visible={searching}
        onClose={() => setSearching(false)}
        options={chapters}
        value={chapterId}
        onChange={setChapter}
      />
    </>
  );
}

/** One draft of the queue. Saving publishes it. */
export function QueueStep({
  question,
  title,
  lastChapterId,
  onSaved,
  onSkip,
  onPrevious,
  children,
}: QueueStepProps): ReactElement {
  const { t } = useLocale();
  const editing = useEditorForm({
    name: `question:${question.id}`,
    stored: { values: questionValues(question), revision: question.revision },
    schema: questionFormSchema,
    toBody: (values) => ({
      ...values,
      status: values.status === 'draft' ? 'published' : values.status,
    }),
    save: (body, revision) =>
      editorApi.save('questions', body, { id: question.id, revision: revision! }),
    onSaved: (_, { chapterId }) => onSaved(chapterId),
  });
  useShortcuts({ 'Alt+ArrowDown': onSkip, 'Alt+ArrowUp': () => onPrevious?.() });
  const steps = (
    <>
      <IconButton
        icon={ChevronLeft}
        label={t('quiz.previous')}
        disabled={!onPrevious}
        onPress={onPrevious}
      />
      <IconButton icon={ChevronRight} label={t('editor.skip')} onPress={onSkip} />
    </>
  );
  return (
    <FormScreen editing={editing} title={title} saveLabel={t('editor.saveAndNext')} beside={steps}>
      {children}
      <StepFields question={question} lastChapterId={lastChapterId} />
    </FormScreen>
  );
}
