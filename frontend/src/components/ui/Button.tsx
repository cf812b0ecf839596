import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, space, TOUCH_TARGET, useColors, type Palette } from '@/theme';

import { Icon } from './Icon';
import { Text, textColor, type TextColor } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: (colors) => [colors.brand.fill, 'onFill'],
  soft: (colors) => [colors.brand.soft, 'brand'],
  plain: () => ['transparent', 'brand'],
  danger: (colors) => [colors.wrong.soft, 'wrong'],
} satisfies Record<string, (colors: Palette) => [ground: string, TextColor]>;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof LOOKS;
  icon?: LucideIcon;
  /** As wide as its label, for cards and rows. */
  compact?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  compact,
  grow,
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const colors = useColors();
  const [backgroundColor, color]: [string, TextColor] = disabled
    ? [variant === 'plain' ? 'transparent' : colors.neutral.soft, 'muted']
    : LOOKS[variant](colors);
  return (
    <Touchable
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        { backgroundColor },
        compact && styles.compact,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size="small" color={textColor(colors, color)} />
      ) : (
        icon && <Icon icon={icon} color={color} size={18} />
      )}
      <Text variant={compact ? 'label' : 'body'} bold center color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  /** Read aloud in place of the icon. */
  label: string;
  color?: TextColor;
  filled?: boolean;
  variant?: 'card' | 'primary' | 'plain';
}

export function IconButton({
  icon,
  label,
  color,
  filled,
  variant = 'card',
  style,
  ...rest
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const grounds = { card: colors.card, primary: colors.brand.fill, plain: 'transparent' };
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.round,
        { backgroundColor: grounds[variant] },
        rest.disabled && styles.off,
        style,
      ]}
      {...rest}
    >
      <Icon icon={icon} color={variant === 'primary' ? 'onFill' : color} filled={filled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 52,
    maxWidth: '100%',
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: space.lg, alignSelf: 'flex-start' },
  grow: { flex: 1, alignSelf: 'auto' },
  label: { flexShrink: 1 },
  round: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  off: { opacity: 0.4 },
});
