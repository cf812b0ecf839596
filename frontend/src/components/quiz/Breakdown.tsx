import { tallyOutcomes } from '@medha/core/quiz/attempt';
import { scoreOf } from '@medha/core/quiz/score';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactNode } from 'react';

import { subjectEmblem } from '@/components/emblems';
import { Card, Column, Notice, ProgressBar, Row, Text } from '@/components/ui';
import type { AttemptSummary, QuizSession } from '@/db/attempts/types';
import { useSubjectGroups } from '@/hooks/useSubjectGroups';
import { useLocale } from '@/i18n';

/** What negative marking took off. */
export function WrongAnswerCost({
  attempt: { correct, wrong, marks },
}: {
  attempt: AttemptSummary;
}): ReactNode {
  const { t } = useLocale();
  const cost = -scoreOf({ correct: 0, wrong }, marks);
  const without = scoreOf({ correct, wrong: 0 }, marks);
  return (
    cost > 0 && (
      <Notice
        tone="warning"
        icon={TrendingDown}
        message={t('bank.cost', { count: wrong, cost, without })}
      />
    )
  );
}

/** Marks by subject, for an attempt that spans several. */
export function SubjectBreakdown({
  session: { attempt, items },
}: {
  session: QuizSession;
}): ReactNode {
  const { t, format, nameOf } = useLocale();
  const groups = useSubjectGroups(items, (item) => item.question.chapterId);
  if (groups.length < 2) return null;
  return (
    <Card>
      <Text role="heading" bold>
        {t('bank.bySubject')}
      </Text>
      {groups.map(({ subject, rows }) => {
        const tally = tallyOutcomes(rows.flatMap(({ verdict }) => verdict ?? []));
        const score = scoreOf(tally, attempt.marks);
        const full = (tally.correct + tally.wrong + tally.skipped) * attempt.marks.markPerQ;
        return (
          <Column key={subject.id} testID={`subject-${subject.id}`} gap="xs">
            <Row>
              <Text variant="label" grow>
                {nameOf(subject)}
              </Text>
              <Text variant="label">{`${format.number(score)}/${format.number(full)}`}</Text>
            </Row>
            <ProgressBar
              value={score / full}
              label={nameOf(subject)}
              tone={subjectEmblem(subject.id).tone}
            />
            <Text variant="caption" color="muted">
              {t('bank.tally', tally)}
            </Text>
          </Column>
        );
      })}
    </Card>
  );
}
