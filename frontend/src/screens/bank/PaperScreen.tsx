import type { CatalogPaper } from '@medha/core/bank/catalog';
import type { PaperSlot } from '@medha/core/bank/pack';
import type { QuizMode } from '@medha/core/quiz/attempt';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QuestionById } from '@/components/question/QuestionById';
import { SolvedQuestion } from '@/components/question/SolvedQuestion';
import { Button, ErrorState, List, Loaded, Notice, Row, Screen, Text } from '@/components/ui';
import { readPack } from '@/db/bank/packs';
import type { Database } from '@/db/database';
import { useCatalog } from '@/hooks/useCatalog';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useLocalMutation } from '@/hooks/useLocalQuery';
import { ensurePacks } from '@/hooks/usePacks';
import { startQuiz } from '@/hooks/useQuizStart';
import { useLocale } from '@/i18n';
import { AppFailure } from '@/lib/failure';
import { paperName } from '@/lib/paperName';
import { openQuiz } from '@/lib/quizRoutes';

import { paperFormat } from './paperFormat';

async function openSlots(db: Database, paper: CatalogPaper): Promise<PaperSlot[]> {
  await ensurePacks([paper]);
  return (await readPack(db, paper.packId))?.slots ?? [];
}

function Slot({ number, questionId, state }: PaperSlot): ReactElement {
  const { t, format } = useLocale();
  if (!questionId || state !== 'scored') {
    return (
      <Notice
        tone="neutral"
        message={t(state === 'cancelled' ? 'bank.cancelled' : 'bank.omitted', { number })}
      />
    );
  }
  return (
    <QuestionById id={questionId}>
      {(loaded) => <SolvedQuestion {...loaded} heading={format.number(number)} />}
    </QuestionById>
  );
}

function Paper({ paper }: { paper: CatalogPaper }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const onError = useFailureToast();
  const read = useLocalMutation((db) => openSlots(db, paper));
  const start = useLocalMutation(async (db, owner, mode: QuizMode) => {
    const slots = await openSlots(db, paper);
    return startQuiz(db, owner, {
      kind: 'paper',
      mode,
      refId: paper.id,
      questionIds: slots.flatMap(({ state, questionId }) =>
        state === 'scored' && questionId ? questionId : [],
      ),
      marks: { markPerQ: paper.markPerQ, negativeMark: paper.negativeMark },
      deadline: mode === 'test' ? Date.now() + paper.durationMin * 60_000 : null,
    });
  });
  const begin = (mode: QuizMode): void =>
    start.mutate(mode, { onSuccess: (id) => openQuiz(id), onError });
  return (
    <Screen
      scroll={false}
      title={paperName(paper, locale)}
      footer={
        <Row>
          <Button
            grow
            variant="soft"
            label={t('bank.study')}
            disabled={start.isPending}
            onPress={() => begin('study')}
          />
          <Button grow label={t('bank.sit')} busy={start.isPending} onPress={() => begin('test')} />
        </Row>
      }
    >
      <List
        data={read.data ?? []}
        renderItem={({ item }) => <Slot {...item} />}
        header={
          <>
            <Text bold>{t(`bank.${paper.kind}`)}</Text>
            <Text color="secondary">{paperFormat(paper, locale)}</Text>
            {!read.data && (
              <Button
                variant="soft"
                label={t('bank.read')}
                busy={read.isPending}
                onPress={() => read.mutate(undefined, { onError })}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}

export function PaperScreen(): ReactElement {
  const { paperId } = useLocalSearchParams<{ paperId: string }>();
  const { t } = useLocale();
  const catalog = useCatalog();
  const paper = catalog.data?.papers.find(({ id }) => id === paperId);
  if (paper) return <Paper paper={paper} />;
  return (
    <Screen title={t('common.bank')}>
      <Loaded query={catalog}>
        {() => (
          <ErrorState error={new AppFailure('not-found')} onRetry={() => void catalog.refetch()} />
        )}
      </Loaded>
    </Screen>
  );
}
