import { SLOT_STATES, type PaperSlot } from '@medha/core/bank/pack';
import { printedNumberSchema } from '@medha/core/editing/paperForm';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement } from 'react';

import { Button, ChipGroup, Field, Row, Sheet, TextField } from '@/components/ui';
import { useLocale } from '@/i18n';
import { typedNumber } from '@/lib/typedNumber';

import { openEditor } from '../parts';

interface SlotSheetProps {
  slots: PaperSlot[];
  at: number;
  onChange: (slots: PaperSlot[]) => void;
  onClose: () => void;
}

/** One printed number of a paper. */
export function SlotSheet({ slots, at, onChange, onClose }: SlotSheetProps): ReactElement {
  const { t } = useLocale();
  const slot = slots[at]!;
  const [typed, setTyped] = useState(String(slot.number));
  const error = printedNumberSchema.safeParse(typedNumber(typed)).error?.issues[0]?.message;
  const change = (to: Partial<PaperSlot>): void =>
    onChange(slots.map((each) => (each === slot ? { ...slot, ...to } : each)));

  function renumber(text: string): void {
    setTyped(text);
    const { data: number } = printedNumberSchema.safeParse(typedNumber(text));
    if (number) change({ number });
  }

  /** The numbers stay where they are, and the questions change places. */
  function move(by: number): void {
    const other = slots[at + by]!;
    onChange(
      slots.map((each) => ({
        ...(each === slot ? other : each === other ? slot : each),
        number: each.number,
      })),
    );
    onClose();
  }

  const states = SLOT_STATES.filter((state) => slot.questionId || state !== 'scored');
  return (
    <Sheet
      visible
      title={t('question.number', { number: slot.number })}
      onClose={onClose}
      footer={<Button label={t('common.done')} disabled={Boolean(error)} onPress={onClose} />}
    >
      <TextField
        label={t('editor.printedNumber')}
        inputMode="numeric"
        value={typed}
        onChangeText={renumber}
        error={error}
      />
      <Field label={t('editorField.status')} hint={t(`editor.${slot.state}Hint`)}>
        <ChipGroup
          label={t('editorField.status')}
          options={states.map((value) => ({ value, label: t(`editor.${value}`) }))}
          value={slot.state}
          onChange={(state) => change({ state })}
        />
      </Field>
      <Row wrap>
        {slot.questionId && (
          <Button
            compact
            variant="soft"
            label={t('editor.editQuestion')}
            onPress={() => {
              onClose();
              openEditor(`questions/${slot.questionId}`);
            }}
          />
        )}
        <Button
          compact
          variant="soft"
          icon={ArrowUp}
          label={t('editor.moveUp')}
          disabled={at === 0}
          onPress={() => move(-1)}
        />
        <Button
          compact
          variant="soft"
          icon={ArrowDown}
          label={t('editor.moveDown')}
          disabled={at === slots.length - 1}
          onPress={() => move(1)}
        />
        <Button
          compact
          variant="danger"
          label={t('editor.remove')}
          onPress={() => {
            onClose();
            onChange(slots.filter((each) => each !== slot));
          }}
        />
      </Row>
    </Sheet>
  );
}
