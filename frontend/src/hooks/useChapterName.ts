import { useMemo } from 'react';

import { useLocale } from '@/i18n';

import { useCatalog } from './useCatalog';

/** Gives a chapter's name by its id, or '' for one that the catalog no longer lists. */
export function useChapterName(): (chapterId: string) => string {
  const { nameOf } = useLocale();
  const chapters = useCatalog().data?.chapters;
  return useMemo(() => {
    const names = new Map(chapters?.map((chapter) => [chapter.id, nameOf(chapter)]));
    return (chapterId) => names.get(chapterId) ?? '';
  }, [chapters, nameOf]);
}
