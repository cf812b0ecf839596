import type { Marking } from '@medha/core/quiz/score';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Column, Row, Text } from '@/components/ui';
import { useLocale } from '@/i18n';
import { space } from '@/theme';

interface FormatBannerProps {
  format: Marking & { durationMin: number };
  questionCount: number;
  /** Lines under the figures, in the colour `onFill`. */
  children?: ReactNode;
}

/** What heads a printed paper: its length, its time and its marks. */
export function FormatBanner({
  format: { durationMin, markPerQ, negativeMark },
  questionCount,
  children,
}: FormatBannerProps): ReactElement {
  const { t, format } = useLocale();
  const figures = [
    [t('bank.questions'), format.number(questionCount)],
    [t('bank.minutes'), format.number(durationMin)],
    [t('bank.perRight'), `+${format.number(markPerQ)}`],
    [t('bank.perWrong'), `${negativeMark > 0 ? '−' : ''}${format.number(negativeMark)}`],
  ];
  return (
    <Banner style={styles.banner}>
      <Row wrap justify="space-between">
        {figures.map(([label, value]) => (
          <Column key={label} gap="none" accessible role="group" aria-label={`${label}: ${value}`}>
            <Text variant="title" color="onFill">
              {value}
            </Text>
            <Text variant="caption" color="onFill">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
      {children}
    </Banner>
  );
}

const styles = StyleSheet.create({ banner: { padding: space.gutter, gap: space.md } });
