import type { Track } from '@medha/core/bank/exams';
import { dhakaDate, dhakaDay, dhakaDayStart, dhakaWeek } from '@medha/core/time/dhaka';
import type { TournamentType } from '@medha/core/tournaments/rules';

const HOUR_MS = 60 * 60 * 1000;
/** Nobody could plan for one that appeared later than this before its start. */
const NOTICE_MS = 10 * 60 * 1000;

interface Series {
  id: string;
  type: TournamentType;
  title: string;
  titleEn: string;
  tracks: Track[];
  /** In Dhaka. Weekly ones are on Friday. */
  hour: number;
  durationMin: number;
  counts: Record<string, number>;
}

const MEDICAL: Track[] = ['medical', 'nursing'];
const SCIENCE: Track[] = ['engineering', 'general', 'gst', 'agriculture'];
const HUMANITIES: Track[] = ['general', 'gst'];

// prettier-ignore
const SERIES: Series[] = [
  { id: 'daily-humanities', type: 'daily', title: 'দৈনিক মানবিক', titleEn: 'Daily Humanities', tracks: HUMANITIES, hour: 19, durationMin: 12, counts: { bangla: 7, english: 7, gk: 6 } },
  { id: 'daily-medical', type: 'daily', title: 'দৈনিক মেডিকেল', titleEn: 'Daily Medical', tracks: MEDICAL, hour: 20, durationMin: 15, counts: { biology: 6, chemistry: 5, physics: 3, english: 3, gk: 3 } },
  { id: 'daily-science', type: 'daily', title: 'দৈনিক বিজ্ঞান', titleEn: 'Daily Science', tracks: SCIENCE, hour: 21, durationMin: 20, counts: { physics: 7, chemistry: 6, math: 7 } },
  { id: 'weekly-medical', type: 'weekly', title: 'সাপ্তাহিক মেডিকেল', titleEn: 'Weekly Medical', tracks: MEDICAL, hour: 9, durationMin: 45, counts: { biology: 18, chemistry: 15, physics: 9, english: 9, gk: 9 } },
  { id: 'weekly-science', type: 'weekly', title: 'সাপ্তাহিক বিজ্ঞান', titleEn: 'Weekly Science', tracks: SCIENCE, hour: 10, durationMin: 60, counts: { physics: 20, chemistry: 20, math: 20 } },
  { id: 'weekly-humanities', type: 'weekly', title: 'সাপ্তাহিক মানবিক', titleEn: 'Weekly Humanities', tracks: HUMANITIES, hour: 11, durationMin: 45, counts: { bangla: 15, english: 15, gk: 30 } },
];

export interface Fixture extends Omit<Series, 'hour'> {
  startAt: number;
}

/** The next tournament of each series. Its id names its day, so it can exist only once. */
export function nextFixtures(now: number): Fixture[] {
  return SERIES.map(({ hour, ...series }) => {
    const [first, step] =
      series.type === 'daily' ? [dhakaDay(now), 1] : [dhakaWeek(now).lastDay, 7];
    const startOn = (day: number): number => dhakaDayStart(day) + hour * HOUR_MS;
    let day = first;
    while (startOn(day) < now + NOTICE_MS) day += step;
    return { ...series, id: `${series.id}-${dhakaDate(day)}`, startAt: startOn(day) };
  });
}
