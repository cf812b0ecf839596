import { fromHundredths } from '@medha/core/quiz/score';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import { Badge, ListRow, Section, Text } from '@/components/ui';
import { useBestScore, useSittings } from '@/hooks/usePapers';
import { useLocale } from '@/i18n';
import { openQuiz } from '@/lib/quizRoutes';

export function BestScore({ refId }: { refId: string }): ReactNode {
  const { t } = useLocale();
  const best = useBestScore(refId);
  return (
    best !== undefined && (
      <Badge tone="brand" icon={Trophy} label={t('bank.best', { score: fromHundredths(best) })} />
    )
  );
}

/** Recent attempts at a paper or at an exam's mocks. Each opens its result, or resumes. */
export function Sittings({ refId, title }: { refId: string; title: string }): ReactNode {
  const { t, format } = useLocale();
  const sittings = useSittings(refId);
  if (sittings.length === 0) return null;
  return (
    <Section title={title} action={<BestScore refId={refId} />}>
      {sittings.map(
        ({ id, mode, startedAt, submittedAt, score, marks, correct, wrong, skipped }) => (
          <ListRow
            key={id}
            icon={mode === 'test' ? Timer : BookOpen}
            tone="neutral"
            title={t(`bank.${mode}Sitting`)}
            subtitle={format.dateTime(startedAt)}
            trailing={
              submittedAt === null ? (
                <Text variant="label" color="warning">
                  {t('bank.unfinished')}
                </Text>
              ) : (
                <Text bold>
                  {[fromHundredths(score), (correct + wrong + skipped) * marks.markPerQ]
                    .map((value) => format.number(value))
                    .join('/')}
                </Text>
              )
            }
            onPress={() => (submittedAt === null ? openQuiz(id) : router.push(`/result/${id}`))}
          />
        ),
      )}
    </Section>
  );
}
