import { searchableText } from '@medha/core/text/normalise';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import { useLocale } from '@/i18n';

import type { Choice, ChoiceProps } from './Choices';
import { Field, SearchField, useFieldStyles, type FieldProps } from './Fields';
import { Icon } from './Icon';
import { Row } from './Layout';
import { List } from './List';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { CheckRow } from './Toggles';
import { Touchable } from './Touchable';

const SEARCH_FROM = 12;

type SelectSheetProps<T> = ChoiceProps<T> &
  Pick<SheetProps, 'title' | 'visible' | 'onClose'> & {
    /** Opens with the cursor in its search, for those who work by keyboard. */
    searchFirst?: boolean;
  };

/** One of many, in a sheet; a long list can be searched. */
export function SelectSheet<T>({
  options,
  value,
  onChange,
  searchFirst,
  ...sheet
}: SelectSheetProps<T>): ReactElement {
  const { t } = useLocale();
  const [search, setSearch] = useState('');
  const wanted = searchableText(search);
  const shown = wanted
    ? options.filter(({ label }) => searchableText(label).includes(wanted))
    : options;
  const close = (): void => {
    setSearch('');
    sheet.onClose();
  };
  const choose = (option: Choice<T>): void => {
    onChange(option.value);
    close();
  };
  return (
    <Sheet {...sheet} onClose={close} scroll={false}>
      <List
        data={shown}
        gap="none"
        initialNumToRender={16}
        keyExtractor={(option) => String(option.value)}
        header={
          (searchFirst || options.length >= SEARCH_FROM) && (
            <SearchField
              value={search}
              onChangeText={setSearch}
              autoFocus={searchFirst}
              onSubmitEditing={() => searchFirst && shown[0] && choose(shown[0])}
            />
          )
        }
        empty={<Text color="muted">{t('common.noMatch')}</Text>}
        renderItem={({ item }) => (
          <CheckRow
            role="radio"
            title={item.label}
            value={item.value === value}
            onChange={() => choose(item)}
          />
        )}
      />
    </Sheet>
  );
}

export function SelectField<T>({
  label,
  hint,
  error,
  placeholder,
  ...choice
}: FieldProps & ChoiceProps<T> & { placeholder?: string }): ReactElement {
  const styles = useFieldStyles();
  const { t } = useLocale();
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find((option) => option.value === choice.value);
  const shown = chosen?.label ?? placeholder ?? t('common.choose');
  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={[styles.box, error ? styles.invalid : null]}
      >
        <Row>
          <Text color={chosen ? 'text' : 'muted'} grow>
            {shown}
          </Text>
          <Icon icon={ChevronDown} color="muted" />
        </Row>
      </Touchable>
      <SelectSheet title={label} visible={open} onClose={() => setOpen(false)} {...choice} />
    </Field>
  );
}
