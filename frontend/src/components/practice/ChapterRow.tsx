import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';

import { CheckRow, Icon, ListRow, Ring, Text } from '@/components/ui';
import type { ChapterStanding } from '@/db/bank/chapters';
import { useLocale } from '@/i18n';
import type { Tone } from '@/theme';

import { supplyOf } from './supply';

function toneOf(accuracy: number): Tone {
  if (accuracy >= 0.75) return 'right';
  return accuracy >= 0.5 ? 'warning' : 'wrong';
}

interface ChapterRowProps {
  chapter: ChapterStanding;
  /** Its place in the textbook. */
  number: number;
  /** Given while several chapters are being chosen. */
  checked?: boolean;
  onPress: () => void;
}

export function ChapterRow({ chapter, number, checked, onPress }: ChapterRowProps): ReactElement {
  const locale = useLocale();
  const { t, format, nameOf } = locale;
  const { accuracy, questionCount, downloaded } = chapter;
  const standing =
    accuracy !== null && t('practice.accuracy', { percent: format.percent(accuracy) });
  const title = nameOf(chapter);
  const subtitle = supplyOf([chapter], locale);
  const row = {
    title,
    subtitle,
    testID: `chapter-${chapter.id}`,
    'aria-label': [title, subtitle, standing, downloaded && t('practice.offline')]
      .filter(Boolean)
      .join(', '),
    leading: (
      <Ring value={accuracy ?? 0} tone={toneOf(accuracy ?? 0)} label={t('result.accuracy')}>
        <Text
          variant={accuracy === null ? 'label' : 'caption'}
          bold
          color={accuracy === null ? 'muted' : 'text'}
          maxFontSizeMultiplier={1.1}
        >
          {accuracy === null ? format.digits(number) : format.percent(accuracy)}
        </Text>
      </Ring>
    ),
  };
  if (questionCount === 0) return <ListRow {...row} />;
  if (checked !== undefined) return <CheckRow {...row} value={checked} onChange={onPress} />;
  return (
    <ListRow
      {...row}
      onPress={onPress}
      trailing={downloaded ? <Icon icon={CloudCheck} color="right" /> : undefined}
    />
  );
}
