import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { radius, space, themedStyles, useColors, type Tone } from '@/theme';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface MeterProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  tone?: Tone;
}

const percentOf = (value: number): number => Math.round(Math.min(1, Math.max(0, value || 0)) * 100);

export function ProgressBar({ value, label, tone = 'brand' }: MeterProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors()[tone].fill;
  const percent = percentOf(value);
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.track}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

export function Ring({
  value,
  label,
  tone = 'brand',
  size = 48,
  children,
}: MeterProps & { size?: number; children?: ReactNode }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const percent = percentOf(value);
  const strokeWidth = Math.max(4, size / 14);
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const around = 2 * Math.PI * circle.r;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.neutral.soft} />
        {percent > 0 && (
          <Circle
            {...circle}
            stroke={colors[tone].fill}
            strokeLinecap="round"
            strokeDasharray={[(around * percent) / 100, around]}
            transform={`rotate(-90 ${size / 2} ${size / 2})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

interface FigureTileProps {
  value: string;
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
}

/** A number and its name. Tiles go in a `Row wrap` on a Card. */
export function FigureTile({ value, label, icon, tone }: FigureTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
      <Row gap="xs">
        {icon && <Icon icon={icon} color={tone ?? 'muted'} size={16} />}
        <Text variant="heading" color={tone} center style={styles.value}>
          {value}
        </Text>
      </Row>
      <Text variant="caption" color="muted" center>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: 6,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.neutral.soft,
  },
  bar: { height: '100%', borderRadius: radius.pill },
  ring: { alignItems: 'center', justifyContent: 'center' },
  tile: {
    flexGrow: 1,
    flexBasis: 72,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
  value: { flexShrink: 1 },
}));
