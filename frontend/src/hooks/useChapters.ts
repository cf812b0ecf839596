import type { UseQueryResult } from '@tanstack/react-query';

import { chapterStandings } from '@/db/bank/chapters';
import type { ChapterStanding } from '@/db/bank/chapters';

import { getCatalog } from './useCatalog';
import { useLocalQuery } from './useLocalQuery';

/** One subject's chapters, or all of them. */
export const useChapters = (subjectId?: string): UseQueryResult<ChapterStanding[]> =>
  useLocalQuery(['catalog', 'packs', 'history'], ['chapters', subjectId], async (db, owner) => {
    const { chapters } = await getCatalog();
    const listed = chapters.filter((chapter) => !subjectId || chapter.subjectId === subjectId);
    return chapterStandings(db, owner, listed);
  });
