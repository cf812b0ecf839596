import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { useColors } from '@/theme';

export function Frosted(props: ViewProps): ReactElement {
  const { isDark } = useColors();
  if (isLiquidGlassAvailable())
    return <GlassView colorScheme={isDark ? 'dark' : 'light'} {...props} />;
  const tint = isDark ? 'systemThickMaterialDark' : 'systemThickMaterialLight';
  return <BlurView intensity={100} tint={tint} {...props} />;
}
