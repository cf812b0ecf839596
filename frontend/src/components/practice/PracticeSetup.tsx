import type { QuizMode } from '@medha/core/quiz/attempt';
import { QUIZ_SIZES, TEST_MS_PER_QUESTION } from '@medha/core/quiz/selection';
import BookOpen from 'lucide-react-native/icons/book-open';
import History from 'lucide-react-native/icons/history';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';

import {
  Button,
  CheckRow,
  ChipGroup,
  Column,
  Field,
  Notice,
  Sheet,
  SwitchRow,
  Text,
} from '@/components/ui';
import type { ChapterStanding } from '@/db/bank/chapters';
import { useStartPractice } from '@/hooks/useQuizStart';
import { useLocale } from '@/i18n';
import { openQuiz } from '@/lib/quizRoutes';
import { usePracticeChoice } from '@/store/practiceChoice';

import { sumOf, supplyOf } from './supply';

const MODES = [
  { mode: 'study', icon: BookOpen },
  { mode: 'test', icon: Timer },
] as const satisfies { mode: QuizMode; icon: unknown }[];

interface PracticeSetupProps {
  /** At least one. Mount the sheet to open it. */
  chapters: ChapterStanding[];
  onClose: () => void;
}

export function PracticeSetup({ chapters, onClose }: PracticeSetupProps): ReactElement {
  const locale = useLocale();
  const { t, format, nameOf, failure } = locale;
  const choice = usePracticeChoice();
  const [pastOnly, setPastOnly] = useState(false);
  const start = useStartPractice();
  const past = sumOf(chapters, (chapter) => chapter.pastCount);
  const available = pastOnly ? past : sumOf(chapters, (chapter) => chapter.questionCount);
  const time = format.duration(Math.min(choice.size, available) * TEST_MS_PER_QUESTION);

  const begin = (): void =>
    start.mutate(
      { chapterIds: chapters.map(({ id }) => id), ...choice, pastOnly },
      {
        onSuccess(attemptId) {
          onClose();
          openQuiz(attemptId);
        },
      },
    );

  return (
    <Sheet
      visible
      title={
        chapters.length === 1
          ? nameOf(chapters[0]!)
          : t('practice.chapters', { count: chapters.length })
      }
      onClose={onClose}
      footer={
        <>
          {start.error && <Notice tone="wrong" message={failure(start.error)} />}
          <Button
            label={t('practice.start')}
            busy={start.isPending}
            disabled={available === 0}
            onPress={begin}
          />
        </>
      }
    >
      <Text color="secondary">{supplyOf(chapters, locale)}</Text>
      <Field
        label={t('practice.size')}
        hint={
          available > 0 && available < choice.size
            ? t('practice.short', { count: available })
            : undefined
        }
      >
        <ChipGroup
          label={t('practice.size')}
          options={QUIZ_SIZES.map((size) => ({ value: size, label: format.number(size) }))}
          value={choice.size}
          onChange={(size) => usePracticeChoice.setState({ size })}
        />
      </Field>
      <Field label={t('practice.mode')}>
        <Column gap="none" role="radiogroup" aria-label={t('practice.mode')}>
          {MODES.map(({ mode, icon }) => (
            <CheckRow
              key={mode}
              role="radio"
              icon={icon}
              title={t(`practice.${mode}`)}
              subtitle={t(`practice.${mode}Help`, { time })}
              value={choice.mode === mode}
              onChange={() => usePracticeChoice.setState({ mode })}
            />
          ))}
        </Column>
      </Field>
      <SwitchRow
        icon={History}
        tone={past > 0 ? 'brand' : 'neutral'}
        title={t('practice.pastOnly')}
        subtitle={past > 0 ? t('common.questions', { count: past }) : t('practice.noPast')}
        disabled={past === 0}
        value={pastOnly}
        onChange={setPastOnly}
      />
    </Sheet>
  );
}
