import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { radius, space, themedStyles, TOUCH_TARGET } from '@/theme';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface Choice<T> {
  value: T;
  label: string;
}

export interface ChoiceProps<T> {
  options: readonly Choice<T>[];
  value: T | null | undefined;
  onChange: (value: T) => void;
}

interface ChipProps extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  /** With this a chip is a toggle; without, a small button. */
  selected?: boolean;
}

export function Chip({ label, icon, selected, style, ...rest }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'onFill' : 'secondary';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      style={[styles.chip, selected && styles.chosenChip, style]}
      {...rest}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One of a few, as chips that wrap. */
export function ChipGroup<T>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T> & { label: string }): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} wrap>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

/** Underlined tabs over a list. They scroll sideways when they do not fit. */
export function FilterTabs<T>({ options, value, onChange }: ChoiceProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.tabs}>
      <Row role="tablist" gap="gutter">
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, selected && styles.chosenTab]}
            >
              <Text variant="label" color={selected ? 'brand' : 'muted'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    minWidth: 56,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.neutral.soft,
  },
  chosenChip: { backgroundColor: colors.brand.fill },
  label: { flexShrink: 1 },
  tabs: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.divider },
  tab: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  chosenTab: { borderBottomColor: colors.brand.fill },
}));
