import type { AnswerKey } from '@medha/core/quiz/attempt';
import { SYNC_LIMITS, type PullCursor, type PullPage } from '@medha/core/sync/records';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import * as z from 'zod';

import { questionIdsOf, toAttempt } from '../attempts/store';
import { attempts, masteries } from '../attempts/tables';
import { readCounter } from '../db/counters';
import type { Db } from '../db/database';
import { readableBy } from '../questions/read';
import { questions } from '../questions/tables';
import { toBookmarkChange } from './bookmarks';
import { KEY_COLUMNS, keysOf } from './changes';
import { aiSets, bookmarks, changeCounters, heldQuestions } from './tables';

const { attemptsPerRequest, changesPerRequest } = SYNC_LIMITS;

export const cursorSchema = z.coerce.number().pipe(z.int32().min(0)).default(0);

type Records = Omit<PullPage, 'keys' | 'cursor' | 'more'>;

const NO_RECORDS: Records = { attempts: [], bookmarks: [], masteries: [], aiSets: [] };

/** The account's changes after `after`, as far as one page reaches. */
async function changesAfter(
  db: Db,
  userId: string,
  after: number,
  head: number,
): Promise<[Records, reached: number]> {
  if (after === head) return [NO_RECORDS, head];
  let reached = head;
  const unread = (table: { userId: PgColumn; change: PgColumn }): SQL | undefined =>
    and(eq(table.userId, userId), gt(table.change, after), lte(table.change, reached));
  // A kind that fills its share ends the page there, for every kind.
  const read = async <Row extends { change: number }>(
    query: { limit(count: number): PromiseLike<Row[]> },
    share: number = changesPerRequest,
  ): Promise<() => Row[]> => {
    const rows = await query.limit(share);
    reached = rows[share - 1]?.change ?? reached;
    return () => rows.filter(({ change }) => change <= reached);
  };
  const sat = await read(
    db.select().from(attempts).where(unread(attempts)).orderBy(attempts.change),
    attemptsPerRequest,
  );
  const starred = await read(
    db.select().from(bookmarks).where(unread(bookmarks)).orderBy(bookmarks.change),
  );
  const mastered = await read(
    db.select().from(masteries).where(unread(masteries)).orderBy(masteries.change),
  );
  const generated = await read(
    db.select().from(aiSets).where(unread(aiSets)).orderBy(aiSets.change),
  );
  const records = {
    attempts: sat().map(toAttempt),
    bookmarks: starred().map(toBookmarkChange),
    masteries: mastered().map(({ id, questionId, covers, undone }) => ({
      id,
      questionId,
      covers,
      undone,
    })),
    aiSets: generated().map(({ record }) => record),
  };
  return [records, reached];
}

/** Keys corrected since `after`, of the questions that the account's records point to. */
async function correctionsAfter(
  db: Db,
  userId: string,
  after: number,
  head: number,
): Promise<[AnswerKey[], reached: number]> {
  if (after === head) return [[], head];
  const rows = await db
    .select({ key: KEY_COLUMNS, correction: questions.correction })
    .from(questions)
    .innerJoin(
      heldQuestions,
      and(eq(heldQuestions.userId, userId), eq(heldQuestions.questionId, questions.id)),
    )
    .where(
      and(gt(questions.correction, after), lte(questions.correction, head), readableBy(userId)),
    )
    .orderBy(questions.correction)
    .limit(changesPerRequest);
  return [rows.map(({ key }) => key), rows[changesPerRequest - 1]?.correction ?? head];
}

export async function pullPage(db: Db, userId: string, cursor: PullCursor): Promise<PullPage> {
  // Both heads are read first: whatever is numbered at or below them has committed.
  const lastCorrection = await readCounter(db, 'corrections');
  const [counter] = await db.select().from(changeCounters).where(eq(changeCounters.userId, userId));
  const lastChange = counter?.value ?? 0;

  // A cursor past its head comes from before a restored backup, and starts again.
  const after =
    cursor.after <= lastChange && cursor.correctionsAfter <= lastCorrection ? cursor.after : 0;
  const [records, changeReached] = await changesAfter(db, userId, after, lastChange);
  // A phone that starts from nothing gets the current key with every record.
  const heard = after === 0 ? lastCorrection : cursor.correctionsAfter;
  const [corrected, correctionReached] = await correctionsAfter(db, userId, heard, lastCorrection);

  const named = await keysOf(db, userId, [
    ...records.attempts.flatMap(questionIdsOf),
    ...records.bookmarks.map(({ questionId }) => questionId),
    ...records.aiSets.flatMap(({ questionIds }) => questionIds),
  ]);
  return {
    ...records,
    keys: [...corrected.filter(({ id }) => !named.has(id)), ...named.values()],
    cursor: { after: changeReached, correctionsAfter: correctionReached },
    more: changeReached < lastChange || correctionReached < lastCorrection,
  };
}
