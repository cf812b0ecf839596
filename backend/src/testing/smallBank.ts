import { readBank, type Bank } from '@medha/content/bank';

import { paths } from '../paths';

export const starterBank = (): Bank => readBank(paths.content);

const CHAPTERS = { physics: ['phy1-02', 'phy1-03'], biology: ['bio1-01'] };

/** Three chapters of 12 questions, `phy1-02-q0` and so on. The key of `q<n>` is `n % 4`. */
export function smallBank(): Bank {
  return {
    subjects: Object.entries(CHAPTERS).map(([id, chapterIds]) => ({
      ...{ id, name: id, nameEn: id },
      chapters: chapterIds.map((chapterId) => ({
        id: chapterId,
        name: chapterId,
        nameEn: chapterId,
      })),
    })),
    questions: Object.values(CHAPTERS)
      .flat()
      .flatMap((chapterId) =>
        Array.from({ length: 12 }, (_, n) => ({
          id: `${chapterId}-q${n}`,
          chapterId,
          text: `${chapterId}: ${n} এর পরের সংখ্যা কোনটি?`,
          options: [0, 1, 2, 3].map((at) => `${n + 1 + at - (n % 4)}`),
          correctIndex: n % 4,
          explanation: `${n} + 1 = ${n + 1}`,
          difficulty: 'easy' as const,
        })),
      ),
    tips: [],
  };
}
