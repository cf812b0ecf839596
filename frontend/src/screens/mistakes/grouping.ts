import type { Catalog, CatalogSubject } from '@medha/core/bank/catalog';

import type { Mistake } from '@/db/history/mistakes';

export interface SubjectGroup {
  /** Missing for chapters that the catalog no longer lists. */
  subject?: CatalogSubject;
  mistakes: Mistake[];
}

/** In the catalog's order of subjects; each keeps its mistakes in the order given. */
export function groupBySubject(mistakes: Mistake[], catalog: Catalog | undefined): SubjectGroup[] {
  const groups = new Map(
    catalog?.subjects.map((subject) => [subject.id, { subject, mistakes: [] as Mistake[] }]),
  );
  const groupOf = new Map(
    catalog?.chapters.map(({ id, subjectId }) => [id, groups.get(subjectId)]),
  );
  const unlisted: SubjectGroup = { mistakes: [] };
  for (const mistake of mistakes)
    (groupOf.get(mistake.chapterId) ?? unlisted).mistakes.push(mistake);
  return [...groups.values(), unlisted].filter((group) => group.mistakes.length > 0);
}

export const chapterIdsOf = (mistakes: Mistake[]): string[] => [
  ...new Set(mistakes.map(({ chapterId }) => chapterId)),
];
