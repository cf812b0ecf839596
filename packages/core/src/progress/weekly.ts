import { dhakaDate, dhakaWeek } from '../time/dhaka';

export interface Tally {
  answered: number;
  correct: number;
}

export interface ChapterTally extends Tally {
  chapterId: string;
}

export interface DayTally extends ChapterTally {
  /** A Dhaka day. */
  day: number;
}

export interface RankedChapter extends ChapterTally {
  accuracy: number;
}

export interface WeeklyReport extends Tally {
  /** The Saturday and the Friday, as `YYYY-MM-DD`. */
  from: string;
  to: string;
  /** From 0 to 1. This and the chapters are null in a week with no answers. */
  accuracy: number | null;
  /** The same chapter if only one was practised. */
  best: RankedChapter | null;
  weakest: RankedChapter | null;
}

/** One lucky or unlucky answer should not decide the best or the weakest chapter. */
const TELLING_ANSWERS = 5;

export function tallyBy<Row extends Tally, Key>(
  rows: readonly Row[],
  keyOf: (row: Row) => Key,
): Map<Key, Tally> {
  const tallies = new Map<Key, Tally>();
  for (const row of rows) {
    const key = keyOf(row);
    const { answered = 0, correct = 0 } = tallies.get(key) ?? {};
    tallies.set(key, { answered: answered + row.answered, correct: correct + row.correct });
  }
  return tallies;
}

/** The Dhaka week around `now`. Rows may be single answers or sums, in any order, from any day. */
export function weeklyReport(rows: readonly DayTally[], now: number): WeeklyReport {
  const { firstDay, lastDay } = dhakaWeek(now);
  const inWeek = rows.filter(({ day, answered }) => day >= firstDay && day <= lastDay && answered);
  const chapters = [...tallyBy(inWeek, (row) => row.chapterId)]
    .map(([chapterId, tally]) => ({
      chapterId,
      ...tally,
      accuracy: tally.correct / tally.answered,
    }))
    .sort(
      (a, b) =>
        b.accuracy - a.accuracy || b.correct - a.correct || (a.chapterId < b.chapterId ? -1 : 1),
    );
  const telling = chapters.filter((chapter) => chapter.answered >= TELLING_ANSWERS);
  const ranked = telling.length > 1 ? telling : chapters;
  const answered = chapters.reduce((sum, chapter) => sum + chapter.answered, 0);
  const correct = chapters.reduce((sum, chapter) => sum + chapter.correct, 0);
  return {
    ...{ from: dhakaDate(firstDay), to: dhakaDate(lastDay), answered, correct },
    accuracy: answered > 0 ? correct / answered : null,
    best: ranked[0] ?? null,
    weakest: ranked.at(-1) ?? null,
  };
}
