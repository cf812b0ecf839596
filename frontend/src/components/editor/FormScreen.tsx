import History from 'lucide-react-native/icons/history';
import Users from 'lucide-react-native/icons/users';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues } from 'react-hook-form';

import { Button, ChipGroup, Loaded, Notice, Row, Screen, Text } from '@/components/ui';
import type { EditorForm, FormStatus } from '@/hooks/editor/useEditorForm';
import { useLocale, type PhraseKey } from '@/i18n';
import { confirm } from '@/store/confirmation';

function Conflict({ conflict, showSide }: FormStatus): ReactNode {
  const { t } = useLocale();
  if (!conflict) return null;
  const fields = conflict.clashes.map((field) => t(`editorField.${field}` as PhraseKey)).join(', ');
  return (
    <Notice
      tone="warning"
      icon={Users}
      message={fields ? t('editor.clash', { fields }) : t('editor.merged')}
    >
      {fields ? (
        <ChipGroup
          label={fields}
          options={(['mine', 'theirs'] as const).map((value) => ({
            value,
            label: t(`editor.${value}`),
          }))}
          value={conflict.showing}
          onChange={showSide}
        />
      ) : null}
    </Notice>
  );
}

export function Restored({ restored, discard }: FormStatus): ReactNode {
  const { t } = useLocale();
  const askFirst = async (): Promise<void> => {
    const question = {
      title: t('editor.discardTitle'),
      confirmLabel: t('editor.discard'),
      destructive: true,
    };
    if (await confirm(question)) discard();
  };
  return (
    restored && (
      <Notice icon={History} message={t('editor.restored')}>
        <Button compact variant="plain" label={t('editor.discard')} onPress={askFirst} />
      </Notice>
    )
  );
}

interface SaveBarProps {
  status: FormStatus;
  saveLabel?: string;
  /** A button before the save button. */
  beside?: ReactNode;
}

/** The save button, under whatever stopped the last save. */
function SaveBar({ status, saveLabel, beside }: SaveBarProps): ReactElement {
  const { t, failure } = useLocale();
  const { errors, isSubmitting } = useFormState();
  const faulty = Object.keys(errors).map((field) => t(`editorField.${field}` as PhraseKey));
  return (
    <>
      <Conflict {...status} />
      {status.failure && !status.failure.errors && (
        <Notice tone="wrong" message={failure(status.failure)} />
      )}
      {faulty.length > 0 && (
        <Text variant="small" color="wrong" center>
          {t('editor.check', { fields: faulty.join(', ') })}
        </Text>
      )}
      <Row>
        {beside}
        <Button
          grow
          label={saveLabel ?? t('common.save')}
          busy={isSubmitting}
          onPress={status.submit}
        />
      </Row>
    </>
  );
}

type FormScreenProps<Values extends FieldValues> = Omit<ComponentProps<typeof Screen>, 'footer'> &
  Omit<SaveBarProps, 'status'> & { editing: EditorForm<Values> };

/** With `scroll={false}` the list's header shows `Restored` itself. */
export function FormScreen<Values extends FieldValues>({
  editing,
  saveLabel,
  beside,
  children,
  ...screen
}: FormScreenProps<Values>): ReactElement {
  return (
    <FormProvider {...editing.form}>
      <Screen
        {...screen}
        footer={<SaveBar status={editing} saveLabel={saveLabel} beside={beside} />}
      >
        {screen.scroll !== false && <Restored {...editing} />}
        {children}
      </Screen>
    </FormProvider>
  );
}

/** For a screen that needs its record before it can be drawn at all. */
export function LoadedScreen<T>({
  title,
  query,
  children,
}: ComponentProps<typeof Loaded<T>> & { title: string }): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
