import { ROW_PROBLEMS, type RowProblemCode } from '@medha/core/importing/problems';
import { OPTION_COUNT } from '@medha/core/questions/question';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Button, Card, Column, Notice } from '@/components/ui';
import { useFigureUri } from '@/hooks/editor/queries';
import { usePreview } from '@/hooks/editor/usePreview';
import { useLocale } from '@/i18n';
import { importProblem } from '@/i18n/importProblems';

import { FieldError, FormChips, FormMarkup } from './FormFields';
import { KeyedQuestion } from './KeyedQuestion';
import type { QuestionValues } from './questionValues';

/** Empty for the question itself, `en.` for its English version. */
interface InLanguage {
  prefix?: '' | 'en.';
}

function useLabels(prefix: InLanguage['prefix']): {
  letterOf: (at: number) => string;
  inLanguage: (label: string) => string;
} {
  const { t, format } = useLocale();
  return {
    letterOf: (at) => t('question.letters')[at] ?? format.digits(at + 1),
    inLanguage: (label) => (prefix ? t('editor.inEnglish', { label }) : label),
  };
}

export function StemAndOptions({ prefix = '' }: InLanguage): ReactElement {
  const { t } = useLocale();
  const { letterOf, inLanguage } = useLabels(prefix);
  const { getValues, reset } = useFormContext<QuestionValues>();
  const count = useWatch({
    name: `${prefix}options`,
    compute: (options: string[]) => options.length,
  });

  /** An import keeps surplus options. The key follows its option. */
  function removeOption(at: number): void {
    const values = getValues();
    const without = (options: string[]): string[] => options.filter((_, index) => index !== at);
    const key = values.correctIndex;
    const correctIndex = key === null || key === at ? null : key - Number(key > at);
    const en =
      values.en.options.length > OPTION_COUNT
        ? { ...values.en, options: without(values.en.options) }
        : values.en;
    reset(
      prefix
        ? { ...values, en }
        : { ...values, en, correctIndex, options: without(values.options) },
    );
  }

  return (
    <>
      <FormMarkup
        multiline
        name={`${prefix}text`}
        label={inLanguage(t('editorField.text'))}
        hint={prefix ? undefined : t('editor.markupHint')}
      />
      {Array.from({ length: count }, (_, at) => (
        <Column key={at} gap="none">
          <FormMarkup
            name={`${prefix}options.${at}`}
            label={inLanguage(t('editor.option', { letter: letterOf(at) }))}
          />
          {count > OPTION_COUNT && (
            <Button
              compact
              variant="plain"
              label={t('editor.removeOption', { letter: letterOf(at) })}
              onPress={() => removeOption(at)}
            />
          )}
        </Column>
      ))}
      <FieldError name={`${prefix}options`} />
    </>
  );
}

export function KeyField(): ReactElement {
  const { t } = useLocale();
  const { letterOf } = useLabels('');
  const count = useWatch({ name: 'options', compute: (options: string[]) => options.length });
  const options = Array.from({ length: count }, (_, at) => ({ value: at, label: letterOf(at) }));
  return <FormChips name="correctIndex" label={t('editorField.correctIndex')} options={options} />;
}

export function SolutionField({
  part,
  prefix = '',
  autoFocus,
}: InLanguage & {
  part: 'explanation' | 'detail' | 'shortcut';
  autoFocus?: boolean;
}): ReactElement {
  const { t } = useLocale();
  const label = useLabels(prefix).inLanguage(t(`editorField.${part}`));
  return <FormMarkup multiline name={prefix + part} label={label} autoFocus={autoFocus} />;
}

/** Fields that most records do without. Once open, they stay so. */
export function Folded({
  label,
  open,
  children,
}: {
  label: string;
  open: boolean;
  children: ReactNode;
}): ReactNode {
  const [opened, setOpened] = useState(open);
  if (open && !opened) setOpened(true);
  return opened ? (
    children
  ) : (
    <Button
      compact
      variant="soft"
      icon={ChevronDown}
      label={label}
      onPress={() => setOpened(true)}
    />
  );
}

export function QuestionPreview(): ReactElement {
  const [text, options, correctIndex, figureId] = useWatch<
    QuestionValues,
    ['text', 'options', 'correctIndex', 'figureId']
  >({ name: ['text', 'options', 'correctIndex', 'figureId'] });
  return (
    <Card testID="preview">
      <KeyedQuestion
        question={{ text, options, correctIndex }}
        typeset={usePreview([text, ...options])}
        figure={useFigureUri(figureId)}
      />
    </Card>
  );
}

export function ImportProblems({ codes }: { codes: string[] }): ReactNode {
  const locale = useLocale();
  const known = codes.filter((code) => code in ROW_PROBLEMS) as RowProblemCode[];
  const lines = known.map((code) => importProblem({ code }, locale));
  return (
    known.length > 0 && <Notice tone="warning" icon={TriangleAlert} message={lines.join('\n')} />
  );
}
