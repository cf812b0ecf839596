import { plainText } from '@medha/core/text/markup';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column, Icon, Text, Touchable } from '@/components/ui';
import { useWording } from '@/hooks/useWording';
import { useLocale } from '@/i18n';
import { radius, space, themedStyles, useColors, type Tone } from '@/theme';

import type { QuestionProps } from './QuestionBody';
import { RichText } from './RichText';

const PRINTED_ORDER = [0, 1, 2, 3];

interface OptionsProps extends QuestionProps {
  /** Original indexes, in display order. */
  order?: number[];
  /** An original index, as is the one given to `onChoose`. */
  chosen?: number | null;
  /** Marks the key, and a wrong choice. */
  revealed?: boolean;
  /** Without it the options are only read. */
  onChoose?: (index: number) => void;
}

export function Options({
  question,
  assets,
  order = PRINTED_ORDER,
  chosen,
  revealed,
  onChoose,
}: OptionsProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useLocale();
  const { options, letters } = useWording(question);
  const key = revealed && !question.voided ? question.correctIndex : null;

  const toneOf = (index: number): Tone | undefined => {
    if (index === key) return 'right';
    if (index === chosen) return key === null ? 'brand' : 'wrong';
  };

  return (
    <Column gap="sm" role={onChoose && 'radiogroup'} aria-label={onChoose && t('question.options')}>
      {order.map((index, position) => {
        const tone = toneOf(index);
        const judged = tone === 'right' || tone === 'wrong';
        const note = judged
          ? t(index === chosen ? 'question.yourAnswer' : 'question.rightAnswer')
          : '';
        const text = options[index] ?? '';
        const label = [
          letters[position],
          plainText(text),
          note,
          judged && t(tone === 'right' ? 'question.correct' : 'question.wrong'),
        ];
        const shared = {
          testID: `option-${index}`,
          'aria-label': label.filter(Boolean).join(', '),
          style: [
            styles.option,
            !onChoose && styles.read,
            tone && { backgroundColor: colors[tone].soft, borderColor: colors[tone].fill },
          ],
          children: (
            <>
              <View
                style={[
                  styles.bubble,
                  tone && { backgroundColor: colors[tone].text, borderColor: colors[tone].text },
                ]}
              >
                <Text
                  variant="label"
                  color={tone ? 'onFill' : 'secondary'}
                  maxFontSizeMultiplier={1.3}
                >
                  {letters[position]}
                </Text>
              </View>
              <Column gap="none" grow>
                <RichText text={text} typeset={assets.typeset} />
                {judged && (
                  <Text variant="caption" bold color={tone}>
                    {note}
                  </Text>
                )}
              </Column>
              {judged && <Icon icon={tone === 'right' ? Check : X} color={tone} />}
            </>
          ),
        };
        return onChoose ? (
          <Touchable
            key={index}
            role="radio"
            aria-checked={index === chosen}
            disabled={revealed}
            onPress={() => onChoose(index)}
            {...shared}
          />
        ) : (
          <View key={index} accessible role="group" {...shared} />
        );
      })}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  read: {
    minHeight: 44,
    paddingVertical: space.xs,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  bubble: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
}));
