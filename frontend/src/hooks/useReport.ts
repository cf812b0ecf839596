import type { ProblemReport } from '@medha/core/reports/report';

import { enqueue } from '@/db/outbox';
import { newId } from '@/lib/newId';

import { useLocalMutation, type Action } from './useLocalQuery';

/** Puts a report in the outbox, which sends it now or when the phone is next online. */
export const useReport = (): Action<Omit<ProblemReport, 'id'>> =>
  useLocalMutation((db, owner, report: Omit<ProblemReport, 'id'>) => {
    const payload = { ...report, id: newId() };
    return db.write((tx) => enqueue(tx, owner, { kind: 'report', key: payload.id, payload }));
  });
