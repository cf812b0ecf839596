import type { QuestionStatus } from '@medha/core/questions/question';
import { useState, type ComponentProps, type ReactElement } from 'react';

import { Button, Sheet } from '@/components/ui';
import { useLocale } from '@/i18n';

import { QuestionBrowser, type Selection } from './QuestionBrowser';

interface QuestionPickerProps extends Pick<ComponentProps<typeof QuestionBrowser>, 'notice'> {
  /** It opens on the first. */
  statuses: QuestionStatus[];
  freeFor?: string;
  /** Those that the form holds already. */
  picked: string[];
  onAdd: (ids: string[]) => void;
  onClose: () => void;
}

export function QuestionPicker({
  statuses,
  freeFor,
  picked,
  notice,
  onAdd,
  onClose,
}: QuestionPickerProps): ReactElement {
  const { t } = useLocale();
  const [selection, setSelection] = useState<Selection>(new Map());
  const added = [...selection.keys()].filter((id) => !picked.includes(id));
  const add = (): void => {
    onAdd(added);
    onClose();
  };
  return (
    <Sheet
      visible
      scroll={false}
      title={t('editor.pick')}
      onClose={onClose}
      footer={
        <Button
          label={t('editor.addPicked', { count: added.length })}
          disabled={added.length === 0}
          onPress={add}
        />
      }
    >
      <QuestionBrowser
        statuses={statuses}
        initial={{ status: statuses[0], freeFor }}
        selection={new Map([...picked.map((id) => [id, 0] as const), ...selection])}
        onSelect={setSelection}
        notice={notice}
      />
    </Sheet>
  );
}
