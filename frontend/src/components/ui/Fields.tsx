import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useLocale } from '@/i18n';
import { radius, space, themedStyles, useColors } from '@/theme';
import { FONTS, TYPE } from '@/theme/type';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** One of core's English messages is translated here. */
  error?: string;
}

/** A label above any control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { message } = useLocale();
  const note = error ? message(error) : hint;
  return (
    <Column gap="xs">
      <Text variant="label" color="secondary">
        {label}
      </Text>
      {children}
      {note ? (
        <Text variant="small" color={error ? 'wrong' : 'muted'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export function TextField({
  label,
  hint,
  error,
  style,
  ...input
}: FieldProps & InputProps): ReactElement {
  const styles = useFieldStyles();
  const colors = useColors();
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        style={[
          styles.box,
          styles.text,
          input.multiline && styles.multiline,
          error ? styles.invalid : null,
          style,
        ]}
        {...input}
      />
    </Field>
  );
}

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, ...input }: SearchFieldProps): ReactElement {
  const styles = useFieldStyles();
  const colors = useColors();
  const { t } = useLocale();
  const label = placeholder ?? t('common.search');
  return (
    <View style={styles.search}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={[styles.box, styles.text, styles.searchInput]}
        {...input}
      />
      <View style={styles.searchIcon}>
        <Icon icon={Search} color="muted" />
      </View>
      {input.value ? (
        <IconButton
          icon={X}
          variant="plain"
          label={t('common.clearSearch')}
          onPress={() => input.onChangeText('')}
          style={styles.clear}
        />
      ) : null}
    </View>
  );
}

export const useFieldStyles = themedStyles((colors) => ({
  box: {
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  text: { fontFamily: FONTS.regular, fontSize: TYPE.body.fontSize, color: colors.text },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  invalid: { borderColor: colors.wrong.text },
  search: { justifyContent: 'center' },
  searchInput: { paddingHorizontal: 48, borderRadius: radius.pill, borderColor: colors.divider },
  searchIcon: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: space.xs },
}));
