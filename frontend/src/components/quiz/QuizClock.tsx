import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '@/components/ui';
import type { AttemptSummary } from '@/db/attempts/types';
import { useNow } from '@/hooks/useNow';
import { useLocale } from '@/i18n';
import { deadlineOnPhone } from '@/lib/serverClock';

const HURRY_MS = 60_000;

/** The only part of the Player that is drawn again as time passes. */
export function QuizClock({ attempt }: { attempt: AttemptSummary }): ReactElement {
  const { t, format } = useLocale();
  const left = deadlineOnPhone(attempt) - useNow();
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
