import { tallyBy, weeklyReport, type WeeklyReport } from '@medha/core/progress/weekly';
import { dhakaDay, dhakaDayStart } from '@medha/core/time/dhaka';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { dayTotals } from '@/db/history/totals';

import { useLocalQuery } from './useLocalQuery';

export const DAYS_SHOWN = 14;
const DAY_CHECK_MS = 30_000;

export interface DailyCount {
  day: number;
  answered: number;
}

/** Moves on at Dhaka's midnight, also on a screen that stays open. */
function useToday(): number {
  const [today, setToday] = useState(() => dhakaDay(Date.now()));
  useEffect(() => {
    const timer = setInterval(() => setToday(dhakaDay(Date.now())), DAY_CHECK_MS);
    return () => clearInterval(timer);
  }, []);
  return today;
}

export function useProgress(): UseQueryResult<{ week: WeeklyReport; days: DailyCount[] }> {
  const today = useToday();
  return useLocalQuery('history', ['progress', today], async (db, owner) => {
    const firstDay = today - DAYS_SHOWN + 1;
    const rows = await dayTotals(db, owner, { firstDay, lastDay: today });
    const byDay = tallyBy(rows, (row) => row.day);
    return {
      week: weeklyReport(rows, dhakaDayStart(today)),
      days: Array.from({ length: DAYS_SHOWN }, (_, at) => ({
        day: firstDay + at,
        answered: byDay.get(firstDay + at)?.answered ?? 0,
      })),
    };
  });
}
