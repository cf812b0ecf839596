import { reasonSchema } from '@medha/core/tournaments/form';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Button, Notice, Sheet, Text, TextField } from '@/components/ui';
import { refreshEditor } from '@/hooks/editor/queries';
import { useLocale } from '@/i18n';
import { confirm } from '@/store/confirmation';
import { showToast } from '@/store/toast';

interface RulingSheetProps {
  title: string;
  /** What follows from it. */
  effect: string;
  disabled?: boolean;
  rule: (reason: string) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** A change to a tournament's results, with the reason that entrants will read. */
export function RulingSheet({
  title,
  effect,
  disabled,
  rule,
  onClose,
  children,
}: RulingSheetProps): ReactElement {
  const { t, failure } = useLocale();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const reason = reasonSchema.safeParse(typed);
  const ruling = useMutation({
    mutationFn: rule,
    onSuccess() {
      void refreshEditor();
      onClose();
      showToast(t('editor.saved'));
    },
  });
  const submit = (): void => {
    setTried(true);
    if (reason.success) ruling.mutate(reason.data);
  };
  const close = async (): Promise<void> => {
    const question = {
      title: t('editor.discardTitle'),
      confirmLabel: t('editor.discard'),
      destructive: true,
    };
    if (!typed || (await confirm(question))) onClose();
  };
  return (
    <Sheet
      visible
      title={title}
      onClose={close}
      footer={
        <Button
          variant="danger"
          label={title}
          disabled={disabled}
          busy={ruling.isPending}
          onPress={submit}
        />
      }
    >
      <Text variant="small" color="secondary">
        {effect}
      </Text>
      {children}
      <TextField
        multiline
        label={t('editor.reason')}
        value={typed}
        onChangeText={setTyped}
        error={tried ? reason.error?.issues[0]?.message : undefined}
      />
      {ruling.error && <Notice tone="wrong" message={failure(ruling.error)} />}
    </Sheet>
  );
}
