import type { AnswerKey } from '@medha/core/quiz/attempt';
import type { SyncedAiSet } from '@medha/core/sync/records';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import { hashToken } from '../accounts/sessions';
import { isAnyOf } from '../db/columns';
import type { Db } from '../db/database';
import { Problem } from '../http/problem';
import { spendAllowance } from '../limits/allowances';
import { readableBy } from '../questions/read';
import { questions } from '../questions/tables';
import { aiSets, changeCounters, heldQuestions } from './tables';

const UPLOADS_PER_HOUR = 10_000;
const HOUR_MS = 60 * 60 * 1000;

/** The same for a question that is sealed, someone else's or not there at all. */
export const UNKNOWN_QUESTION = 'It names a question that the server does not have';

export interface ChangeRange {
  from: number;
  to: number;
}

/** Gives a row its place in the account's pull, and names the questions that it points to. */
export type Stamp = (questionIds: readonly string[]) => { userId: string; change: number };

/**
 * Every write that phones pull goes through here. The account's counter row stays locked until
 * commit, so its changes are numbered in commit order and a cursor can never skip one.
 */
export async function recordChanges(
  tx: Db,
  userId: string,
  write: (stamp: Stamp) => Promise<unknown>,
): Promise<ChangeRange> {
  const [counter] = await tx
    .insert(changeCounters)
    .values({ userId, value: 0 })
    .onConflictDoUpdate({ target: changeCounters.userId, set: { value: changeCounters.value } })
    .returning();
  const from = counter!.value;
  let to = from;
  const held = new Set<string>();
  await write((questionIds) => {
    questionIds.forEach((id) => held.add(id));
    return { userId, change: ++to };
  });
  if (to > from) {
    await tx.update(changeCounters).set({ value: to }).where(eq(changeCounters.userId, userId));
    await tx
      .insert(heldQuestions)
      .select(sql`select ${userId}, unnest(${sql.param([...held])}::text[])`)
      .onConflictDoNothing();
  }
  return { from, to };
}

/** A transaction for what a candidate uploads, within the account's hourly limit. */
export function uploading<T>(
  db: Db,
  userId: string,
  now: number,
  work: (tx: Db) => Promise<T>,
): Promise<T> {
  const allowance = {
    key: `upload:${hashToken(userId)}`,
    limit: UPLOADS_PER_HOUR,
    now,
    resetsAt: now + HOUR_MS,
  };
  return db.transaction(async (tx) => {
    if (await spendAllowance(tx, allowance)) return work(tx);
    throw new Problem(429, 'too-many-uploads', 'Too many uploads. Try again in an hour');
  });
}

export const KEY_COLUMNS = {
  id: questions.id,
  chapterId: sql<string>`${questions.chapterId}`,
  revision: questions.revision,
  correctIndex: sql<number>`${questions.correctIndex}`,
  voided: questions.voided,
};

export const readableAmong = (userId: string, ids: readonly string[]): SQL =>
  and(isAnyOf(questions.id, [...new Set(ids)]), readableBy(userId))!;

/** The current keys of those of these questions that the candidate may read, by id. */
export async function keysOf(
  db: Db,
  userId: string,
  ids: readonly string[],
): Promise<Map<string, AnswerKey>> {
  if (ids.length === 0) return new Map();
  const keys = await db.select(KEY_COLUMNS).from(questions).where(readableAmong(userId, ids));
  return new Map(keys.map((key) => [key.id, key]));
}

/** Stores a generated set, so that each of the account's phones gets it. */
export async function addAiSet(tx: Db, userId: string, record: SyncedAiSet): Promise<void> {
  await recordChanges(tx, userId, (stamp) =>
    tx.insert(aiSets).values({ ...stamp(record.questionIds), id: record.id, record }),
  );
}
