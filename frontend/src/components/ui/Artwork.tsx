import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { radius, useColors, type Tone } from '@/theme';
import { MARK_PATH } from '@/theme/mark';

import { Icon } from './Icon';

export function Logo({ size, color }: { size: number; color?: string }): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={MARK_PATH} fill={color ?? colors.brand.fill} fillRule="evenodd" />
    </Svg>
  );
}

interface ArtworkProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** The square picture on a card. */
export function Artwork({ icon, tone = 'brand', size = 72 }: ArtworkProps): ReactElement {
  const { fill, soft } = useColors()[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: soft }]}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox="0 0 72 72"
        style={StyleSheet.absoluteFill}
      >
        <Circle cx={66} cy={68} r={34} fill={fill} opacity={0.18} />
        <Circle cx={6} cy={4} r={18} fill="none" stroke={fill} strokeWidth={1.5} opacity={0.4} />
        <Circle cx={60} cy={13} r={2.5} fill={fill} opacity={0.6} />
      </Svg>
      <View>
        <Icon icon={icon} color={tone} size={size * 0.44} />
      </View>
    </View>
  );
}

const PITCH = 36;
const bubbleAt = (index: number): string =>
  `M${(index % 18) * PITCH + 7} ${Math.floor(index / 18) * PITCH + 18}a11 11 0 1 0 22 0a11 11 0 1 0-22 0`;
const BUBBLES = Array.from({ length: 18 * 20 }, (_, index) => index);
const ALL_BUBBLES = BUBBLES.map(bubbleAt).join('');
const MARKED_BUBBLES = BUBBLES.filter((index) => (index * index + 3 * index) % 17 === 1)
  .map(bubbleAt)
  .join('');

/** An indigo band patterned like an answer sheet. Text on it takes the colour `onFill`. */
export function Banner({ style, children, ...rest }: ViewProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.banner, { backgroundColor: colors.brand.fill }, style]} {...rest}>
      <Svg aria-hidden width={18 * PITCH} height={20 * PITCH} style={styles.pattern}>
        <Path d={ALL_BUBBLES} fill="none" stroke="#FFFFFF" strokeWidth={1.5} opacity={0.09} />
        <Path d={MARKED_BUBBLES} fill="#FFFFFF" opacity={0.1} />
      </Svg>
      {children}
    </View>
  );
}

/** A line drawing of two loose sheets, with an icon on the upper one. */
export function Sketch({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.sketch}>
      <Svg aria-hidden width={168} height={140} style={StyleSheet.absoluteFill}>
        <Circle cx={84} cy={72} r={62} fill={colors.brand.soft} />
        <G
          stroke={colors.brand.fill}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill={colors.page}
        >
          <Path
            d="M44 36l58-12q8-1 10 6l15 72q1 8-6 10l-58 12q-8 1-10-6L38 46q-1-8 6-10z"
            opacity={0.45}
          />
          <Path d="M58 26h42l18 18v66q0 8-8 8H58q-8 0-8-8V34q0-8 8-8z" />
          <Path
            d="M100 26v12q0 6 6 6h12M68 98h32M74 106h20M142 30v12M136 36h12M22 88v8M18 92h8M140 104l6 4"
            fill="none"
          />
        </G>
      </Svg>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  banner: { borderRadius: radius.card, overflow: 'hidden' },
  pattern: { position: 'absolute', top: 0, left: 0 },
  sketch: { width: 168, height: 140, alignItems: 'center', justifyContent: 'center' },
});
