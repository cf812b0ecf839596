import type { Verdict } from '@medha/core/quiz/score';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement, type ReactNode } from 'react';

import { SolvedQuestion } from '@/components/question/SolvedQuestion';
import { EmptyState, FilterTabs, List } from '@/components/ui';
import type { QuizItem, QuizSession } from '@/db/attempts/types';
import { useLocale } from '@/i18n';

const FILTERS = ['all', 'wrong', 'correct', 'skipped'] as const;

interface ReviewListProps {
  session: QuizSession;
  header?: ReactNode;
  /** Something more to say of a question, under its options. */
  annotate?: (item: QuizItem) => ReactNode;
}

/** A finished attempt's questions with their solutions, filtered by verdict. */
export function ReviewList({
  session: { items, assets },
  header,
  annotate,
}: ReviewListProps): ReactElement {
  const { t, format } = useLocale();
  const [filter, setFilter] = useState<Verdict | 'all'>('all');
  const passing = (wanted: typeof filter): QuizItem[] =>
    items.filter((item) => wanted === 'all' || item.verdict === wanted);
  const tabs = FILTERS.map((value) => ({
    value,
    label: `${t(value === 'all' ? 'common.all' : `question.${value}`)} ${format.number(passing(value).length)}`,
  }));
  return (
    <List
      data={passing(filter)}
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      keyExtractor={(item) => item.question.id}
      header={
        <>
          {header}
          <FilterTabs options={tabs} value={filter} onChange={setFilter} />
        </>
      }
      empty={<EmptyState icon={ListChecks} title={t('result.noneHere')} />}
      renderItem={({ item }) => (
        <SolvedQuestion
          {...item}
          assets={assets}
          heading={[
            t('question.number', { number: item.number }),
            item.timeMs > 0 && format.duration(item.timeMs),
          ]
            .filter(Boolean)
            .join(' · ')}
        >
          {annotate?.(item)}
        </SolvedQuestion>
      )}
    />
  );
}
