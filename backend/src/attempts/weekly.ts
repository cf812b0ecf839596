import { weeklyReport, type WeeklyReport } from '@medha/core/progress/weekly';
import { dhakaDay, dhakaDayStart, dhakaWeek } from '@medha/core/time/dhaka';
import { gte } from 'drizzle-orm';

import type { Db } from '../db/database';
import { judgedAnswers } from './grading';
import { attempts } from './tables';

export async function weeklyReportOf(db: Db, userId: string, now: number): Promise<WeeklyReport> {
  const saturday = new Date(dhakaDayStart(dhakaWeek(now).firstDay));
  const answers = await judgedAnswers(db, userId, gte(attempts.submittedAt, saturday));
  const rows = answers.map(({ chapterId, at, correct }) => ({
    chapterId,
    day: dhakaDay(at),
    answered: 1,
    correct: Number(correct),
  }));
  return weeklyReport(rows, now);
}
