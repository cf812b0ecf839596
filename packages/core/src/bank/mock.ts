import type { Random } from '../random';
import type { Share } from './exams';

export interface Drawable {
  id: string;
  subjectId: string;
  chapterId: string;
  templateId?: string | null;
}

/** Sorted so that each group's first comes before any group's second. */
function takingTurns<T>(items: T[], groupOf: (item: T) => string): { item: T; turn: number }[] {
  const turns = new Map<string, number>();
  return items
    .map((item) => {
      const turn = turns.get(groupOf(item)) ?? 0;
      turns.set(groupOf(item), turn + 1);
      return { item, turn };
    })
    .sort((a, b) => a.turn - b.turn);
}

/**
 * A paper in an exam's split, spread over chapters, with a second question from one template only
 * when nothing else is left. A share that the pool cannot fill is short.
 */
export function drawPaper<T extends Drawable>(
  pool: readonly T[],
  split: Share[],
  random: Random,
): T[] {
  return split.flatMap(({ subjectIds, count }) => {
    const own = random.shuffle(pool.filter(({ subjectId }) => subjectIds.includes(subjectId)));
    const byTemplate = takingTurns(own, ({ id, templateId }) => templateId ?? id);
    return takingTurns(byTemplate, ({ item, turn }) => `${turn} ${item.chapterId}`)
      .map(({ item }) => item)
      .sort((a, b) => a.turn - b.turn)
      .slice(0, count)
      .map(({ item }) => item);
  });
}
