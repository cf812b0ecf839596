import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useLocale } from '@/i18n';

const HURRY_MS = 60_000;

/** The only part of the Player that is drawn again as time passes. */
export function QuizClock({ deadline }: { deadline: number }): ReactElement {
  const { t, format } = useLocale();
  const left = deadline - useNow();
  const color = left <= HURRY_MS ? 'wrong' : 'brand';
  return (
    <Row
      gap="xs"
      accessible
      role="timer"
      aria-label={`${t('quiz.timeLeft')} ${format.clock(left)}`}
    >
      <Icon icon={Timer} color={color} size={18} />
      <Text variant="heading" color={color} style={styles.digits}>
        {format.clock(left)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
