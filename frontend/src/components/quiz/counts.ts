import type { QuizItem } from '@/db/attempts/types';

export function countsOf(items: QuizItem[]): Record<'answered' | 'unanswered' | 'flagged', number> {
  const answered = items.filter((item) => item.chosen !== null).length;
  return {
    answered,
    unanswered: items.length - answered,
    flagged: items.filter((item) => item.flagged).length,
  };
}
