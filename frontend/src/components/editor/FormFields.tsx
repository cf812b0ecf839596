import { BAD_FORMULA } from '@medha/core/editing/wire';
import { splitMarkup } from '@medha/core/text/markup';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import {
  get,
  type FieldError as Fault,
  useController,
  useFormState,
  useWatch,
} from 'react-hook-form';

import { RichText } from '@/components/question/RichText';
import {
  ChipGroup,
  Column,
  Field,
  Row,
  SelectField,
  SwitchRow,
  Text,
  TextField,
} from '@/components/ui';
import type { Choice } from '@/components/ui/Choices';
import { usePreview } from '@/hooks/editor/usePreview';
import { useLocale } from '@/i18n';
import { radius, space, themedStyles } from '@/theme';

export function useFieldError(name: string): string | undefined {
  const { message } = useLocale();
  const error = get(useFormState({ name }).errors, name) as Fault | undefined;
  const english: string | undefined = error?.message ?? error?.root?.message;
  return english?.replace(BAD_FORMULA, message(BAD_FORMULA));
}

/** The error of a field that has no box of its own, such as a list. */
export function FieldError({ name }: { name: string }): ReactNode {
  const { message } = useLocale();
  const error = useFieldError(name);
  return error ? (
    <Text role="alert" variant="small" color="wrong">
      {message(error)}
    </Text>
  ) : null;
}

type FormTextProps = ComponentProps<typeof TextField> & { name: string };

export function FormText({ name, ...input }: FormTextProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
  } = useController({ name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={useFieldError(name)}
      {...input}
    />
  );
}

const FormNumber = (props: FormTextProps): ReactElement => (
  <Column grow>
    <FormText inputMode="decimal" autoCorrect={false} {...props} />
  </Column>
);

function Typeset({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  const preview = usePreview([text]);
  return (
    <Column gap="xs" testID="typeset" style={styles.typeset}>
      <RichText text={text} typeset={preview} />
      {preview.problems.map(({ tex, cause }) => (
        <Text key={tex} variant="caption" color="warning">
          {t('editor.badFormula', { tex, cause })}
        </Text>
      ))}
    </Column>
  );
}

/** Text with formulas. As soon as it has one, the line under it shows what candidates will see. */
export function FormMarkup(props: FormTextProps): ReactElement {
  const text: string = useWatch({ name: props.name }) ?? '';
  const isMarked = splitMarkup(text).some((span) => span.kind === 'formula' || span.bold);
  return (
    <Column gap="xs">
      <FormText autoCapitalize="none" {...props} />
      {isMarked && <Typeset text={text} />}
    </Column>
  );
}

interface ChoiceFieldProps<T> {
  name: string;
  label: string;
  hint?: string;
  options: readonly Choice<T>[];
}

export function FormChips<T>({ name, label, hint, options }: ChoiceFieldProps<T>): ReactElement {
  const { value, onChange } = useController({ name }).field;
  return (
    <Field label={label} hint={hint} error={useFieldError(name)}>
      <ChipGroup label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

export function FormSelect<T>({ name, ...select }: ChoiceFieldProps<T>): ReactElement {
  const { value, onChange } = useController({ name }).field;
  return <SelectField {...select} value={value} onChange={onChange} error={useFieldError(name)} />;
}

export function FormSwitch({
  name,
  ...row
}: {
  name: string;
  title: string;
  subtitle?: string;
}): ReactElement {
  const { value, onChange } = useController({ name }).field;
  return <SwitchRow {...row} value={value} onChange={onChange} />;
}

/** The fields that a paper and a tournament share. */
export function MarkingFields(): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <FormText name="durationMin" label={t('editorField.durationMin')} inputMode="numeric" />
      <Row align="flex-start" gap="md">
        <FormNumber name="markPerQ" label={t('editorField.markPerQ')} />
        <FormNumber name="negativeMark" label={t('editorField.negativeMark')} />
      </Row>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  typeset: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.brand.soft,
  },
}));
