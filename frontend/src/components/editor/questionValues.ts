import type { EditableQuestion } from '@medha/core/editing/wire';
import {
  OPTION_COUNT,
  type Difficulty,
  type QuestionStatus,
  type Wording,
} from '@medha/core/questions/question';

import { newId } from '@/lib/newId';

export interface QuestionValues extends Required<Wording> {
  id: string;
  status: QuestionStatus;
  chapterId: string | null;
  correctIndex: number | null;
  difficulty: Difficulty;
  en: Required<Wording>;
  figureId: string | null;
  credit: string;
  paperId: string | null;
}

function wordingValues({
  text = '',
  options = [],
  explanation = '',
  detail = '',
  shortcut = '',
}: Partial<Wording>): Required<Wording> {
  const length = Math.max(options.length, OPTION_COUNT);
  return {
    text,
    options: Array.from({ length }, (_, at) => options[at] ?? ''),
    explanation,
    detail,
    shortcut,
  };
}

export const questionValues = (
  question: Partial<EditableQuestion & Pick<QuestionValues, 'paperId'>>,
): QuestionValues => ({
  id: question.id ?? newId(),
  status: question.status ?? 'published',
  chapterId: question.chapterId ?? null,
  correctIndex: question.correctIndex ?? null,
  difficulty: question.difficulty ?? 'medium',
  ...wordingValues(question),
  en: wordingValues(question.en ?? {}),
  figureId: question.figureId ?? null,
  credit: question.credit ?? '',
  paperId: question.paperId ?? null,
});
