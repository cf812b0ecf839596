import type { ReactNode } from 'react';

import { Notice, Skeleton } from '@/components/ui';
import { useQuestion, type LoadedQuestion } from '@/hooks/useQuestions';
import { useLocale } from '@/i18n';

interface QuestionByIdProps {
  id: string;
  children: (loaded: LoadedQuestion) => ReactNode;
}

/** Loads a list row's question when the row is drawn, so that a long list holds only ids. */
export function QuestionById({ id, children }: QuestionByIdProps): ReactNode {
  const { failure } = useLocale();
  const { data, error } = useQuestion(id);
  if (data) return children(data);
  return error ? (
    <Notice tone="neutral" message={failure(error)} />
  ) : (
    <Skeleton rows={1} height={80} />
  );
}
