import type { ChapterStanding } from '@/db/bank/chapters';
import type { Locale } from '@/i18n';

export const sumOf = (
  chapters: ChapterStanding[],
  count: (chapter: ChapterStanding) => number,
): number => chapters.reduce((sum, chapter) => sum + count(chapter), 0);

/** "24 questions · 14 new". The second part appears once some have been seen. */
export function supplyOf(chapters: ChapterStanding[], { t }: Locale): string {
  const total = sumOf(chapters, (chapter) => chapter.questionCount);
  if (total === 0) return t('failure.no-questions');
  const questions = t('common.questions', { count: total });
  const unseen = sumOf(chapters, (chapter) => chapter.unseen ?? chapter.questionCount);
  if (unseen >= total) return questions;
  return `${questions} · ${unseen > 0 ? t('practice.unseen', { count: unseen }) : t('practice.allSeen')}`;
}
