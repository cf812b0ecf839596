import type { RankedChapter, WeeklyReport } from '@medha/core/progress/weekly';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactElement, type ReactNode } from 'react';

import { PracticeSetup } from '@/components/practice/PracticeSetup';
import { Card, Column, FigureTile, ListRow, Row, Text } from '@/components/ui';
import { useChapters } from '@/hooks/useChapters';
import { useLocale } from '@/i18n';
import type { Tone } from '@/theme';

const STANDINGS = {
  best: { icon: TrendingUp, tone: 'right' },
  weakest: { icon: TrendingDown, tone: 'wrong' },
  only: { icon: BookOpen, tone: 'brand' },
} satisfies Record<string, { icon: LucideIcon; tone: Tone }>;

function ChapterLink({
  standing,
  ranked,
}: {
  standing: keyof typeof STANDINGS;
  ranked: RankedChapter;
}): ReactNode {
  const { t, format, nameOf } = useLocale();
  const [settingUp, setSettingUp] = useState(false);
  const chapter = useChapters().data?.find(({ id }) => id === ranked.chapterId);
  if (!chapter) return null;
  return (
    <>
      <ListRow
        {...STANDINGS[standing]}
        title={nameOf(chapter)}
        subtitle={`${t(`progress.${standing}`)} · ${format.percent(ranked.accuracy)}`}
        onPress={() => setSettingUp(true)}
      />
      {settingUp && <PracticeSetup chapters={[chapter]} onClose={() => setSettingUp(false)} />}
    </>
  );
}

/** A tap on either chapter practises it. */
export function WeeklyCard({ week }: { week: WeeklyReport }): ReactElement {
  const { t, format } = useLocale();
  const { answered, accuracy, best, weakest } = week;
  return (
    <Card testID="weekly-report">
      <Column gap="none">
        <Text role="heading" bold>
          {t('progress.week')}
        </Text>
        <Text variant="small" color="muted">
          {t(answered > 0 ? 'progress.weekSpan' : 'progress.emptyWeek')}
        </Text>
      </Column>
      {accuracy !== null && best && weakest && (
        <>
          <Row wrap>
            <FigureTile value={format.number(answered)} label={t('progress.answered')} />
            <FigureTile value={format.percent(accuracy)} label={t('progress.accuracy')} />
          </Row>
          {best.chapterId === weakest.chapterId ? (
            <ChapterLink standing="only" ranked={best} />
          ) : (
            <Column gap="none">
              <ChapterLink standing="best" ranked={best} />
              <ChapterLink standing="weakest" ranked={weakest} />
            </Column>
          )}
        </>
      )}
    </Card>
  );
}
