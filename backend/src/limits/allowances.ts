import { and, eq, gt, lt, lte, or, sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { allowances } from './tables';

interface Allowance {
  key: string;
  limit: number;
  now: number;
  /** When a window that opens now would end. */
  resetsAt: number;
}

/** Takes one use in a single statement, so parallel requests and processes cannot overspend. */
export async function spendAllowance(db: Db, allowance: Allowance): Promise<boolean> {
  const { key, limit, now, resetsAt } = allowance;
  const lapsed = lte(allowances.resetsAt, new Date(now));
  const taken = await db
    .insert(allowances)
    .values({ key, spent: 1, resetsAt: new Date(resetsAt) })
    .onConflictDoUpdate({
      target: allowances.key,
      set: {
        spent: sql`case when ${lapsed} then 1 else ${allowances.spent} + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${allowances.resetsAt} end`,
      },
      setWhere: or(lapsed, lt(allowances.spent, limit)),
    })
    .returning({ key: allowances.key });
  return taken.length > 0;
}

export async function refundAllowance(db: Db, key: string): Promise<void> {
  await db
    .update(allowances)
    .set({ spent: sql`${allowances.spent} - 1` })
    .where(and(eq(allowances.key, key), gt(allowances.spent, 0)));
}

export async function dropLapsedAllowances(db: Db, now: number): Promise<void> {
  await db.delete(allowances).where(lte(allowances.resetsAt, new Date(now)));
}
