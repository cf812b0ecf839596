import { type Problem, problemOf } from '@medha/core/importing/problems';
import type { RowChoices } from '@medha/core/importing/schemas';

import type { ReadQuestion } from '../reading/reading';
import type { importRows } from '../tables';

export interface StagedQuestion extends ReadQuestion {
  chapterId: string | null;
  /** What the bank has to say about it, which does not make it a draft. */
  note?: Problem;
  /** The bank's key, where saving changes it. */
  keyWas?: number | null;
}

/** A question once the editor's choices are applied. It is a draft if any problem is left. */
export function settle(
  question: StagedQuestion,
  { chapterId, answerStyle }: RowChoices,
): StagedQuestion {
  const key = answerStyle && question.keyByStyle?.[answerStyle];
  const problems: Problem[] = question.problems.flatMap((problem) =>
    key && problem.code === 'ambiguous-key' ? (key.problem ?? []) : problem,
  );
  const isUnplaced = problems.some(({ code }) => code === 'unknown-chapter');
  const settled = question.chapterId ?? (isUnplaced ? null : chapterId) ?? null;
  return {
    ...question,
    correctIndex: key ? key.correctIndex : question.correctIndex,
    chapterId: settled,
    problems: settled || isUnplaced ? problems : [...problems, problemOf('no-chapter')],
  };
}

type Summary = Pick<typeof importRows.$inferInsert, 'isSound' | 'hasChapter' | 'keyStyles'>;

/** What `settle` depends on, in the form that the preview's SQL reads. */
export const summaryOf = ({ problems, chapterId, keyByStyle }: StagedQuestion): Summary => ({
  isSound: problems.every(({ code }) => code === 'ambiguous-key'),
  hasChapter: chapterId !== null,
  keyStyles:
    keyByStyle &&
    (Object.keys(keyByStyle) as (keyof typeof keyByStyle)[]).filter(
      (style) => !keyByStyle[style]!.problem,
    ),
});
