import { tallyBy } from '@medha/core/progress/weekly';
import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { subjectEmblem } from '@/components/emblems';
import { Card, Column, Row, Text } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { useChapters } from '@/hooks/useChapters';
import { useLocale } from '@/i18n';
import { useColors } from '@/theme';

const BAR = { height: 12, rx: 6 };

/** Accuracy by subject, for all time. The bars lie sideways, so that long names fit. */
export function SubjectBars(): ReactElement {
  const { t, format, nameOf } = useLocale();
  const colors = useColors();
  const chapters = useChapters().data;
  const tallies = tallyBy(chapters ?? [], (chapter) => chapter.subjectId);
  const subjects = useCatalog().data?.subjects.filter(({ id }) => tallies.get(id)?.answered) ?? [];
  return (
    <Card testID="subject-bars">
      <Text role="heading" bold>
        {t('progress.bySubject')}
      </Text>
      {chapters && subjects.length === 0 && (
        <Text variant="small" color="muted">
          {t('progress.noSubjects')}
        </Text>
      )}
      {subjects.map((subject) => {
        const { answered, correct } = tallies.get(subject.id)!;
        return (
          <Column key={subject.id} gap="xs" accessible>
            <Row>
              <Text variant="label" grow>
                {nameOf(subject)}
              </Text>
              <Text variant="caption" color="muted">
                {`${format.number(correct)}/${format.number(answered)}`}
              </Text>
              <Text variant="label">{format.percent(correct / answered)}</Text>
            </Row>
            <Svg aria-hidden width="100%" height={BAR.height}>
              <Rect {...BAR} width="100%" fill={colors.neutral.soft} />
              <Rect
                {...BAR}
                width={`${(100 * correct) / answered}%`}
                fill={colors[subjectEmblem(subject.id).tone].fill}
              />
            </Svg>
          </Column>
        );
      })}
    </Card>
  );
}
