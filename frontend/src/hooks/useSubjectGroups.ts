import type { CatalogSubject } from '@medha/core/bank/catalog';

import { useCatalog } from './useCatalog';

/** Groups rows by their chapter's subject, in the order in which the subjects first appear. */
export function useSubjectGroups<Row>(
  rows: readonly Row[],
  chapterOf: (row: Row) => string | null,
): { subject: CatalogSubject; rows: Row[] }[] {
  const { chapters = [], subjects = [] } = useCatalog().data ?? {};
  const subjectIds = new Map(chapters.map(({ id, subjectId }) => [id, subjectId]));
  const subjectOf = (row: Row): string | undefined => subjectIds.get(chapterOf(row) ?? '');
  return [...new Set(rows.map(subjectOf))]
    .flatMap((subjectId) => subjects.find(({ id }) => id === subjectId) ?? [])
    .map((subject) => ({ subject, rows: rows.filter((row) => subjectOf(row) === subject.id) }));
}
