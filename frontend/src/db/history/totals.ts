import type { DaySpan } from '@medha/core/time/dhaka';

import type { Reader } from '../database';

export interface ChapterTotal {
  chapterId: string;
  answered: number;
  correct: number;
}

/** For all time. `seen` counts only questions that are in the installed chapter pack. */
export const chapterTotals = (
  db: Reader,
  owner: string,
): Promise<(ChapterTotal & { seen: number })[]> =>
  db.all(
    `SELECT chapter_id chapterId, answered, correct, seen FROM chapter_totals
     WHERE owner = ? AND answered + seen > 0`,
    owner,
  );

/** One row for each Dhaka day and chapter with answers. */
export const dayTotals = (
  db: Reader,
  owner: string,
  { firstDay, lastDay }: DaySpan,
): Promise<(ChapterTotal & { day: number })[]> =>
  db.all(
    `SELECT day, chapter_id chapterId, answered, correct FROM day_totals
     WHERE owner = ? AND day BETWEEN ? AND ? AND answered > 0`,
    owner,
    firstDay,
    lastDay,
  );

/** The best timed score, in hundredths, by paper id. */
export async function paperBests(db: Reader, owner: string): Promise<Record<string, number>> {
  const rows = await db.all<{ paperId: string; score: number }>(
    'SELECT paper_id paperId, score FROM paper_bests WHERE owner = ?',
    owner,
  );
  return Object.fromEntries(rows.map(({ paperId, score }) => [paperId, score]));
}
