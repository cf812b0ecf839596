import type { PaperSlot } from '@medha/core/bank/pack';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams, type Href } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement, type ReactNode } from 'react';

import { editorApi } from '@/api/editor';
import { LoadedScreen } from '@/components/editor/FormScreen';
import { Button, Column, EmptyState, ProgressBar, Screen, Text } from '@/components/ui';
import { useEditableQuestion } from '@/hooks/editor/queries';
import { useLocale } from '@/i18n';

import { QueueStep } from './QueueStep';

type Draft = PaperSlot & { questionId: string };

async function draftsOf(paperId: string): Promise<Draft[]> {
  const { slots } = await editorApi.paper(paperId);
  const scored = slots.filter(({ state }) => state === 'scored') as Draft[];
  const { questions } = await editorApi.lookUp(scored.map(({ questionId }) => questionId));
  const drafts = new Set(questions.filter(({ status }) => status === 'draft').map(({ id }) => id));
  return scored.filter(({ questionId }) => drafts.has(questionId));
}

/** Has the next question ready by the time that this one is saved. */
function Prefetch({ id }: { id: string }): null {
  useEditableQuestion(id);
  return null;
}

function Current({
  id,
  ...step
}: { id: string } & Omit<Parameters<typeof QueueStep>[0], 'question'>): ReactNode {
  return (
    <LoadedScreen title={step.title} query={useEditableQuestion(id)}>
      {(question) => <QueueStep question={question} {...step} />}
    </LoadedScreen>
  );
}

function Queue({ paperId, drafts }: { paperId: string; drafts: Draft[] }): ReactElement {
  const { t } = useLocale();
  const [at, setAt] = useState(0);
  const [done, setDone] = useState<ReadonlySet<string>>(new Set());
  const [lastChapterId, setLastChapterId] = useState<string | null>(null);
  const nextAfter = (from: number): number => {
    const next = drafts.findIndex(({ questionId }, index) => index > from && !done.has(questionId));
    return next < 0 ? drafts.length : next;
  };
  const draft = drafts[at];
  const next = drafts[nextAfter(at)];
  const skipped = drafts.length - done.size;

  if (!draft) {
    const toPaper = (): void => router.dismissTo(`/editor/papers/${paperId}` as Href);
    return (
      <Screen
        title={t('editor.queue')}
        footer={<Button label={t('editor.toPaper')} onPress={toPaper} />}
      >
        <EmptyState
          icon={CircleCheck}
          title={skipped ? t('editor.skipped', { count: skipped }) : t('editor.queueDone')}
          action={
            skipped
              ? { label: t('editor.backToSkipped'), onPress: () => setAt(nextAfter(-1)) }
              : undefined
          }
        />
      </Screen>
    );
  }
  const progress = t('editor.queueProgress', { done: done.size, total: drafts.length });
  return (
    <>
      <Current
        key={draft.questionId}
        id={draft.questionId}
        title={t('question.number', { number: draft.number })}
        lastChapterId={lastChapterId}
        onSkip={() => setAt(nextAfter(at))}
        onPrevious={at > 0 ? () => setAt(at - 1) : undefined}
        onSaved={(chapterId) => {
          setDone(new Set([...done, draft.questionId]));
          setLastChapterId(chapterId);
          setAt(nextAfter(at));
        }}
      >
        <Column gap="xs">
          <ProgressBar value={done.size / drafts.length} label={progress} />
          <Text variant="caption" color="muted">
            {progress}
          </Text>
        </Column>
      </Current>
      {next && <Prefetch id={next.questionId} />}
    </>
  );
}

/** A paper's drafts, one after another. The list is fixed when the screen opens. */
export function QueueScreen(): ReactElement {
  const { t } = useLocale();
  const { paperId } = useLocalSearchParams<{ paperId: string }>();
  const query = useQuery({
    queryKey: ['queue', paperId],
    queryFn: () => draftsOf(paperId),
    staleTime: Infinity,
    gcTime: 0,
  });
  return (
    <LoadedScreen title={t('editor.queue')} query={query}>
      {(drafts) => <Queue paperId={paperId} drafts={drafts} />}
    </LoadedScreen>
  );
}
