import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, space, useColors, type Tone } from '@/theme';

import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  tone?: Tone;
  /** Makes the whole card one button, so it must then hold no other. */
  onPress?: () => unknown;
}

export function Card({ tone, onPress, style, ...rest }: CardProps): ReactElement {
  const colors = useColors();
  const look = [styles.card, { backgroundColor: tone ? colors[tone].soft : colors.card }, style];
  return onPress ? (
    <Touchable onPress={onPress} style={look} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
}

interface SectionProps {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

/** A small label over a group of rows or cards. */
export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <Row>
        <Text role="heading" variant="label" color="muted" grow>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.lg, gap: space.md },
});
