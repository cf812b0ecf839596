import type { PaperHeading } from '@medha/core/bank/catalog';
import { examIdOf, EXAMS, sessionOf } from '@medha/core/bank/exams';

import type { Locale } from '@/i18n';

/** "DU A 2019-20". An institution that we have no Bangla name for keeps the editor's spelling. */
export function paperName(
  paper: Pick<PaperHeading, 'institution' | 'unit' | 'year'>,
  { nameOf, format }: Locale,
): string {
  const exam = EXAMS.find(({ id }) => id === examIdOf(paper));
  const name = exam ? [nameOf(exam)] : [paper.institution, paper.unit];
  return [...name, paper.year && format.digits(sessionOf(paper.year))].filter(Boolean).join(' ');
}
