import { hash } from 'node:crypto';

import type { Bank } from '@medha/content/bank';
import { EXAMS } from '@medha/core/bank/exams';
import { drawPaper, type Drawable } from '@medha/core/bank/mock';
import { seededRandom } from '@medha/core/random';

import type { PaperInput } from '../bank/papers';

export const poolOf = (bank: Bank): Drawable[] =>
  bank.subjects.flatMap((subject) => {
    const chapterIds = new Set(subject.chapters.map(({ id }) => id));
    return bank.questions
      .filter(({ chapterId }) => chapterIds.has(chapterId))
      .map((question) => ({ ...question, subjectId: subject.id }));
  });

/** One paper for each exam that the bank can fill, the same on every server. */
export function modelPapers(bank: Bank): PaperInput[] {
  const pool = poolOf(bank);
  return EXAMS.flatMap(({ id, track, institution, unit, format: { split, ...format } }) => {
    const drawn = drawPaper(pool, split, seededRandom(hash('sha1', id, 'buffer').readInt32BE()));
    if (drawn.length < split.reduce((sum, { count }) => sum + count, 0)) return [];
    return {
      ...{
        id: `model-${id}`,
        kind: 'model',
        track,
        institution,
        unit,
        year: null,
        published: true,
      },
      ...format,
      slots: drawn.map((question, at) => ({
        number: at + 1,
        questionId: question.id,
        state: 'scored',
      })),
    };
  });
}
