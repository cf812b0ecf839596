import { router } from 'expo-router';
import ListFilter from 'lucide-react-native/icons/list-filter';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useMemo, useState, type ReactElement } from 'react';

import { subjectEmblem } from '@/components/emblems';
import { MistakeCard } from '@/components/mistakes/MistakeCard';
import { Button, EmptyState, IconDisc, List, Loaded, Row, Screen, Text } from '@/components/ui';
import type { MistakeFilter } from '@/db/history/mistakes';
import { useCatalog } from '@/hooks/useCatalog';
import { useChapterName } from '@/hooks/useChapterName';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useMistakes } from '@/hooks/useMistakes';
import { useStartRevision } from '@/hooks/useQuizStart';
import { useLocale } from '@/i18n';
import { openQuiz } from '@/lib/quizRoutes';

import { groupBySubject, type SubjectGroup } from './grouping';
import { MistakeFilters, NO_FILTERS } from './MistakeFilters';

function SubjectHeading({ subject, mistakes }: SubjectGroup): ReactElement {
  const { t, nameOf } = useLocale();
  return (
    <Row>
      <IconDisc {...subjectEmblem(subject?.id ?? '')} size={32} />
      <Text role="heading" bold grow>
        {subject ? nameOf(subject) : t('mistakes.other')}
      </Text>
      <Text variant="small" color="muted">
        {t('common.questions', { count: mistakes.length })}
      </Text>
    </Row>
  );
}

function ReviseButton({ filter, count }: { filter: MistakeFilter; count: number }): ReactElement {
  const { t } = useLocale();
  const onError = useFailureToast();
  const revise = useStartRevision();
  return (
    <Button
      icon={RotateCcw}
      label={t('mistakes.reviseAll', { count })}
      busy={revise.isPending}
      onPress={() => revise.mutate(filter, { onSuccess: openQuiz, onError })}
    />
  );
}

export function MistakesScreen(): ReactElement {
  const { t } = useLocale();
  const chapterName = useChapterName();
  const catalog = useCatalog().data;
  const [filters, setFilters] = useState(NO_FILTERS);
  const { subjectId, chapterId, minWrong, dueOnly } = filters;
  const subjectChapters = catalog?.chapters
    .filter((chapter) => chapter.subjectId === subjectId)
    .map(({ id }) => id);
  const chapterIds = chapterId ? [chapterId] : subjectId ? subjectChapters : undefined;
  const filter = { chapterIds, minWrong, dueOnly };

  const all = useMistakes();
  const shown = useMistakes(filter);
  const groups = useMemo(() => groupBySubject(all.data ?? [], catalog), [all.data, catalog]);
  const rows = useMemo(
    () => groupBySubject(shown.data ?? [], catalog).flatMap((group) => [group, ...group.mistakes]),
    [shown.data, catalog],
  );
  const count = shown.data?.length ?? 0;

  const noMatch = (
    <Loaded query={shown}>
      {() => (
        <EmptyState
          icon={ListFilter}
          title={t('mistakes.noMatch')}
          action={{ label: t('mistakes.clearFilters'), onPress: () => setFilters(NO_FILTERS) }}
        />
      )}
    </Loaded>
  );

  return (
    <Screen
      title={t('mistakes.title')}
      scroll={false}
      footer={count > 0 && <ReviseButton filter={filter} count={count} />}
    >
      <Loaded query={all} inset>
        {(mistakes) =>
          mistakes.length === 0 ? (
            <EmptyState
              icon={NotebookPen}
              title={t('mistakes.empty')}
              message={t('mistakes.emptyHelp')}
              action={{
                label: t('mistakes.goPractise'),
                onPress: () => router.dismissTo('/practice'),
              }}
            />
          ) : (
            <List
              data={rows}
              initialNumToRender={6}
              keyExtractor={(row) =>
                'mistakes' in row ? `subject:${row.subject?.id}` : row.questionId
              }
              header={<MistakeFilters groups={groups} filters={filters} onChange={setFilters} />}
              empty={noMatch}
              renderItem={({ item }) =>
                'mistakes' in item ? (
                  <SubjectHeading {...item} />
                ) : (
                  <MistakeCard mistake={item} chapterName={chapterName(item.chapterId)} />
                )
              }
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
