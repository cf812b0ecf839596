import { router, useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';

import { ChapterRow } from '@/components/practice/ChapterRow';
import { PracticeSetup } from '@/components/practice/PracticeSetup';
import {
  Button,
  Card,
  Chip,
  EmptyState,
  ListRow,
  Loaded,
  Row,
  Screen,
  Section,
} from '@/components/ui';
import type { ChapterStanding } from '@/db/bank/chapters';
import { useCatalog } from '@/hooks/useCatalog';
import { useChapters } from '@/hooks/useChapters';
import { useLocale } from '@/i18n';
import { space } from '@/theme';

interface ChaptersProps {
  chapters: ChapterStanding[];
  ticked: string[] | null;
  onPress: (chapterId: string) => void;
}

function ChaptersByPaper({ chapters, ticked, onPress }: ChaptersProps): ReactElement[] {
  const { t } = useLocale();
  return [...new Set(chapters.map(({ part }) => part))].map((part) => {
    const listed = chapters.filter((chapter) => chapter.part === part);
    const paper = part && t(part === 1 ? 'practice.firstPaper' : 'practice.secondPaper');
    return (
      <Section key={String(part)} title={paper || t('practice.chapters', { count: listed.length })}>
        {listed.map((chapter, index) => (
          <ChapterRow
            key={chapter.id}
            chapter={chapter}
            number={index + 1}
            checked={ticked?.includes(chapter.id)}
            onPress={() => onPress(chapter.id)}
          />
        ))}
      </Section>
    );
  });
}

export function SubjectScreen(): ReactElement {
  const { subjectId } = useLocalSearchParams<{ subjectId: string }>();
  const { t, nameOf } = useLocale();
  const subject = useCatalog().data?.subjects.find(({ id }) => id === subjectId);
  const query = useChapters(subjectId);
  /** Null while a tap opens one chapter. */
  const [ticked, setTicked] = useState<string[] | null>(null);
  const [settingUp, setSettingUp] = useState<string[]>([]);
  const usable = query.data?.filter((chapter) => chapter.questionCount > 0) ?? [];
  const chosen = usable.filter(({ id }) => settingUp.includes(id));

  const press = (id: string): void => {
    if (!ticked) setSettingUp([id]);
    else setTicked(ticked.includes(id) ? ticked.filter((each) => each !== id) : [...ticked, id]);
  };

  const footer = ticked && (
    <Button
      label={
        ticked.length > 0
          ? t('practice.practiseChosen', { count: ticked.length })
          : t('practice.chooseChapters')
      }
      disabled={ticked.length === 0}
      onPress={() => setSettingUp(ticked)}
    />
  );

  return (
    <Screen title={subject ? nameOf(subject) : ''} footer={footer}>
      {subject && (
        <Card style={{ paddingVertical: space.sm }}>
          <ListRow
            icon={Lightbulb}
            tone="warning"
            title={t('practice.tips')}
            subtitle={
              subject.tipCount > 0 ? t('practice.tipCount', { count: subject.tipCount }) : undefined
            }
            onPress={() => router.push(`/tips/${subjectId}`)}
          />
        </Card>
      )}
      {usable.length > 1 && (
        <Row wrap>
          <Chip
            icon={ListChecks}
            label={t('practice.several')}
            selected={ticked !== null}
            onPress={() => setTicked(ticked ? null : [])}
          />
          {ticked && (
            <Chip
              label={t('practice.selectAll')}
              onPress={() => setTicked(usable.map(({ id }) => id))}
            />
          )}
        </Row>
      )}
      <Loaded query={query}>
        {(chapters) =>
          chapters.length === 0 ? (
            <EmptyState icon={BookOpen} title={t('failure.no-questions')} />
          ) : (
            <ChaptersByPaper chapters={chapters} ticked={ticked} onPress={press} />
          )
        }
      </Loaded>
      {chosen.length > 0 && <PracticeSetup chapters={chosen} onClose={() => setSettingUp([])} />}
    </Screen>
  );
}
