import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useColors, type Tone } from '@/theme';

import { textColor, type TextColor } from './Text';

interface IconProps {
  icon: LucideIcon;
  color?: TextColor;
  size?: number;
  filled?: boolean;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
  filled,
}: IconProps): ReactElement {
  const colors = useColors();
  const stroke = textColor(colors, color);
  const hue = colors[color];
  const fill = typeof hue === 'string' ? hue : hue.fill;
  return (
    <Glyph
      aria-hidden
      size={size}
      color={stroke}
      fill={filled ? fill : 'none'}
      style={styles.fixed}
    />
  );
});

interface IconDiscProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** An icon on a round tinted ground. */
export function IconDisc({ icon, tone = 'brand', size = 40 }: IconDiscProps): ReactElement {
  const backgroundColor = useColors()[tone].soft;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon icon={icon} color={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  fixed: { flexShrink: 0 },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
