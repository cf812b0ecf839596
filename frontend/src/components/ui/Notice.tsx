import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space, useColors, type Tone } from '@/theme';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** A button under the message. */
  children?: ReactNode;
}

/** A hint, warning or failure that stays on the page. */
export function Notice({
  message,
  tone = 'brand',
  icon = Info,
  children,
}: NoticeProps): ReactElement {
  const backgroundColor = useColors()[tone].soft;
  return (
    <Column
      role={tone === 'wrong' ? 'alert' : undefined}
      gap="sm"
      style={[styles.notice, { backgroundColor }]}
    >
      <Row gap="md">
        <Icon icon={icon} color={tone} size={18} />
        <Text variant="small" color={tone} grow>
          {message}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ notice: { borderRadius: radius.md, padding: space.md } });
