import type { KeyboardEvent, ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { haptic } from '@/lib/haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => unknown;
}

/** react-native-web presses only buttons with the space bar; checkboxes, radios and tabs need it too. */
const SPACE_PRESSES = Platform.OS === 'web' && {
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    if (event.key !== ' ' || event.repeat || event.target !== event.currentTarget) return;
    event.preventDefault();
    event.currentTarget.click();
  },
};

/** What every control is built on: a light haptic, and a visible press. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      onPress={() => {
        haptic('tap');
        onPress?.();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...(role !== 'button' && SPACE_PRESSES)}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] } });
