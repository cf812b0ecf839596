import type { Share } from '@medha/core/bank/exams';

import { useCatalog } from '@/hooks/useCatalog';
import { useLocale } from '@/i18n';

/** "Physics", or "Mathematics / Biology" for a share that several subjects fill. */
export function useShareName(): (share: Share) => string {
  const { nameOf } = useLocale();
  const subjects = useCatalog().data?.subjects ?? [];
  return ({ subjectIds }) =>
    subjectIds
      .map((id) =>
        nameOf(subjects.find((subject) => subject.id === id) ?? { name: id, nameEn: id }),
      )
      .join(' / ');
}
