import type { Catalog } from '@medha/core/bank/catalog';
import { DAILY_LIMIT_REACHED, type GenerationRequest } from '@medha/core/generator/wire';
import { DIFFICULTIES, type Difficulty } from '@medha/core/questions/question';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';

import { Button, ChipGroup, Column, Field, Notice, SelectField, Text } from '@/components/ui';
import { useGeneratorStatus } from '@/hooks/useGenerator';
import { useLocale } from '@/i18n';

const COUNTS = [5, 10, 15, 20];

interface GeneratorFormProps {
  catalog: Catalog;
  busy: boolean;
  error: Error | null;
  onSubmit: (request: GenerationRequest) => void;
}

export function GeneratorForm({
  catalog,
  busy,
  error,
  onSubmit,
}: GeneratorFormProps): ReactElement {
  const { t, format, nameOf, failure } = useLocale();
  const status = useGeneratorStatus().data;
  const [subjectId, setSubjectId] = useState(catalog.subjects[0]?.id);
  const [chapterId, setChapterId] = useState<string>();
  const [difficulty, setDifficulty] = useState<Difficulty>('medium');
  const [count, setCount] = useState(10);
  const [tried, setTried] = useState(false);
  const covered = status?.templateChapterIds;
  const uncovered = Boolean(chapterId && covered && !covered.includes(chapterId));
  const chapterFault = uncovered ? 'uncovered' : tried && !chapterId ? 'chooseChapter' : undefined;
  const submit = (): void => {
    setTried(true);
    if (chapterId && !uncovered) onSubmit({ chapterId, difficulty, count });
  };
  return (
    <Column gap="lg">
      <SelectField
        label={t('generator.subject')}
        options={catalog.subjects.map((subject) => ({ value: subject.id, label: nameOf(subject) }))}
        value={subjectId}
        onChange={(id) => {
          if (id !== subjectId) setChapterId(undefined);
          setSubjectId(id);
        }}
      />
      <SelectField
        label={t('generator.chapter')}
        error={chapterFault && t(`generator.${chapterFault}`)}
        options={catalog.chapters
          .filter((chapter) => chapter.subjectId === subjectId)
          .map((chapter) => ({
            value: chapter.id,
            label:
              covered && !covered.includes(chapter.id)
                ? t('generator.without', { chapter: nameOf(chapter) })
                : nameOf(chapter),
          }))}
        value={chapterId}
        onChange={setChapterId}
      />
      <Field label={t('generator.difficulty')}>
        <ChipGroup
          label={t('generator.difficulty')}
          options={DIFFICULTIES.map((value) => ({ value, label: t(`editor.${value}`) }))}
          value={difficulty}
          onChange={setDifficulty}
        />
      </Field>
      <Field label={t('generator.count')}>
        <ChipGroup
          label={t('generator.count')}
          options={COUNTS.map((value) => ({ value, label: format.number(value) }))}
          value={count}
          onChange={setCount}
        />
      </Field>
      {busy && <Notice icon={Sparkles} message={t('generator.working')} />}
      {error && (
        <Notice
          tone={error.message === DAILY_LIMIT_REACHED ? 'warning' : 'wrong'}
          message={failure(error)}
        />
      )}
      <Column gap="sm">
        <Button icon={Sparkles} label={t('generator.generate')} busy={busy} onPress={submit} />
        {status && (
          <Text variant="small" color="muted" center>
            {t('generator.left', { count: status.setsLeft })}
          </Text>
        )}
      </Column>
      {status && <Notice message={t(covered ? 'generator.byTemplates' : 'question.aiGenerated')} />}
    </Column>
  );
}
