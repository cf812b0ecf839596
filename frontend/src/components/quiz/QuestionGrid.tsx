import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { VERDICT_EMBLEMS } from '@/components/question/verdicts';
import { Badge, Icon, Row, Text, Touchable } from '@/components/ui';
import type { QuizItem } from '@/db/attempts/types';
import { useLocale } from '@/i18n';
import { radius, themedStyles, useColors } from '@/theme';

import { countsOf } from './counts';

interface QuestionGridProps {
  items: QuizItem[];
  position: number;
  onPick: (position: number) => void;
}

/** An answer sheet: an answered question's bubble is filled in. */
export function QuestionGrid({ items, position, onPick }: QuestionGridProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { t, format } = useLocale();
  const counts = countsOf(items);
  const legend = (name: keyof typeof counts): string =>
    `${t(`quiz.${name}`)} ${format.number(counts[name])}`;
  return (
    <>
      <Row wrap>
        <Badge tone="brand" label={legend('answered')} />
        <Badge label={legend('unanswered')} />
        <Badge tone="warning" icon={Flag} label={legend('flagged')} />
      </Row>
      <Row wrap gap="xs">
        {items.map(({ number, chosen, flagged, verdict }, index) => {
          const emblem = verdict && VERDICT_EMBLEMS[verdict];
          const fill = chosen !== null && colors[emblem?.tone ?? 'brand'].text;
          const label = [
            t('question.number', { number }),
            verdict ? t(`question.${verdict}`) : t(fill ? 'quiz.answered' : 'quiz.unanswered'),
            flagged && t('quiz.flagged'),
          ];
          return (
            <Touchable
              key={index}
              aria-label={label.filter(Boolean).join(', ')}
              onPress={() => onPick(index)}
              style={[styles.cell, index === position && styles.current]}
            >
              <View style={[styles.bubble, fill && { backgroundColor: fill, borderColor: fill }]}>
                <Text
                  variant="label"
                  color={fill ? 'onFill' : 'secondary'}
                  maxFontSizeMultiplier={1.2}
                >
                  {format.digits(number)}
                </Text>
              </View>
              {flagged && (
                <View style={[styles.corner, styles.top]}>
                  <Icon icon={Flag} color="warning" size={12} filled />
                </View>
              )}
              {emblem && (
                <View style={[styles.corner, styles.bottom]}>
                  <Icon icon={emblem.icon} color={emblem.tone} size={12} />
                </View>
              )}
            </Touchable>
          );
        })}
      </Row>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: { padding: 2, borderRadius: radius.pill, borderWidth: 2, borderColor: 'transparent' },
  current: { borderColor: colors.brand.fill },
  bubble: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  corner: {
    position: 'absolute',
    right: -2,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  top: { top: -2 },
  bottom: { bottom: -2 },
}));
