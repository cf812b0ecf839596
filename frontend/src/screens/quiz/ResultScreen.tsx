import { Redirect, router, useLocalSearchParams } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { SyncLine } from '@/components/account/SyncLine';
import { MasteryOffer } from '@/components/mistakes/MasteryOffer';
import { SubjectBreakdown, WrongAnswerCost } from '@/components/quiz/Breakdown';
import { ReviewList } from '@/components/quiz/ReviewList';
import { ScoreCard } from '@/components/quiz/ScoreCard';
import { Button, ListRow, Loaded, Notice, Screen } from '@/components/ui';
import type { QuizSession } from '@/db/attempts/types';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useStartQuiz } from '@/hooks/useQuizStart';
import { useResult } from '@/hooks/useResult';
import { useLocale } from '@/i18n';
import { goBack } from '@/lib/navigation';

function Summary({ session }: { session: QuizSession }): ReactElement {
  const { t } = useLocale();
  const { deadline, submittedAt, wrong } = session.attempt;
  return (
    <>
      {deadline !== null && submittedAt !== null && submittedAt >= deadline && (
        <Notice tone="warning" icon={Timer} message={t('result.timeUp')} />
      )}
      <ScoreCard session={session} />
      <WrongAnswerCost attempt={session.attempt} />
      <SubjectBreakdown session={session} />
      <SyncLine />
      {wrong > 0 && (
        <ListRow
          icon={NotebookPen}
          tone="wrong"
          title={t('result.toMistakes', { count: wrong })}
          subtitle={t('result.toMistakesHelp')}
          onPress={() => router.push('/mistakes')}
        />
      )}
    </>
  );
}

function NextStep({ session: { items } }: { session: QuizSession }): ReactElement {
  const { t } = useLocale();
  const onError = useFailureToast();
  const start = useStartQuiz();
  const questionIds = items
    .filter((item) => item.verdict === 'wrong')
    .map((item) => item.question.id);
  if (questionIds.length === 0) return <Button label={t('common.done')} onPress={goBack} />;
  const retry = (): void =>
    start.mutate(
      { kind: 'revision', mode: 'study', questionIds },
      { onSuccess: (attemptId) => router.replace(`/quiz/${attemptId}`), onError },
    );
  return (
    <Button
      icon={RotateCcw}
      label={t('result.retryWrong')}
      busy={start.isPending}
      onPress={retry}
    />
  );
}

export function ResultScreen(): ReactElement {
  const { attemptId } = useLocalSearchParams<{ attemptId: string }>();
  const { t } = useLocale();
  const query = useResult(attemptId);
  const { data, isFetching } = query;
  if (data?.attempt.submittedAt === null && !isFetching)
    return <Redirect href={`/quiz/${attemptId}`} />;
  return (
    <Screen title={t('result.title')} scroll={false} footer={data && <NextStep session={data} />}>
      <Loaded query={query} inset>
        {(session) => (
          <ReviewList
            session={session}
            header={<Summary session={session} />}
            annotate={({ question, verdict }) =>
              session.attempt.kind === 'revision' &&
              verdict === 'correct' && <MasteryOffer questionId={question.id} />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
