import type { PaperHeading } from '@medha/core/bank/catalog';
import type { QuestionStatus } from '@medha/core/questions/question';
import { useMemo } from 'react';

import { editorApi } from '@/api/editor';
import type { Choice } from '@/components/ui/Choices';
import { useEditorQuery, useSyllabus } from '@/hooks/editor/queries';
import { useLocale, type Locale } from '@/i18n';
import { paperName } from '@/lib/paperName';
import type { Tone } from '@/theme';

export const STATUS_TONES: Record<QuestionStatus, Tone> = {
  draft: 'warning',
  sealed: 'upcoming',
  published: 'right',
  retired: 'neutral',
};

export function useSubjectChoices(): Choice<string>[] {
  const { nameOf } = useLocale();
  const subjects = useSyllabus().data?.subjects ?? [];
  return subjects.map((subject) => ({ value: subject.id, label: nameOf(subject) }));
}

/** One subject's chapters, or every chapter with its subject beside it. */
export function useChapterChoices(subjectId?: string | null): Choice<string>[] {
  const { nameOf } = useLocale();
  const syllabus = useSyllabus().data;
  return useMemo(() => {
    const subjects = new Map(syllabus?.subjects.map((subject) => [subject.id, nameOf(subject)]));
    return (syllabus?.chapters ?? [])
      .filter((chapter) => !subjectId || chapter.subjectId === subjectId)
      .map((chapter) => ({
        value: chapter.id,
        label: subjectId
          ? nameOf(chapter)
          : `${nameOf(chapter)} · ${subjects.get(chapter.subjectId)}`,
      }));
  }, [syllabus, subjectId, nameOf]);
}

export const paperLabel = (paper: PaperHeading, locale: Locale): string =>
  paper.kind === 'model'
    ? `${paperName(paper, locale)} · ${locale.t('editor.model')}`
    : paperName(paper, locale);

export function usePaperChoices(): Choice<string>[] {
  const locale = useLocale();
  const papers = useEditorQuery(['papers'], editorApi.papers).data?.papers ?? [];
  return papers.map((paper) => ({ value: paper.id, label: paperLabel(paper, locale) }));
}

export const labelOf = <T>(
  choices: readonly Choice<T>[],
  value: T | null | undefined,
): string | undefined => choices.find((choice) => choice.value === value)?.label;
