import { randomUUID } from 'node:crypto';

import {
  DAILY_LIMIT_REACHED,
  GENERATOR_LIMITS,
  type GenerationRequest,
} from '@medha/core/generator/wire';
import type { SyncedAiSet } from '@medha/core/sync/records';
import { dhakaDay, dhakaDayStart } from '@medha/core/time/dhaka';
import { eq } from 'drizzle-orm';

import { hashToken } from '../accounts/sessions';
import { chapters, subjects } from '../bank/tables';
import type { Db } from '../db/database';
import { Problem } from '../http/problem';
import { refundAllowance, spendAllowance } from '../limits/allowances';
import { allowances } from '../limits/tables';
import { saveQuestions } from '../questions/save';
import type { Services } from '../services';
import { addAiSet } from '../sync/changes';
import type { QuestionProvider } from './provider';

/** Failures cost no set, but they still keep the model busy. */
const TRIES_PER_HOUR = 30;
const HOUR_MS = 60 * 60 * 1000;

// The day is in the key, so that a refund after midnight cannot add to the next day's sets.
const setsKey = (userId: string, now: number): string =>
  `sets:${dhakaDay(now)}:${hashToken(userId)}`;

export async function setsLeft(db: Db, userId: string, now: number): Promise<number> {
  const [today] = await db
    .select()
    .from(allowances)
    .where(eq(allowances.key, setsKey(userId, now)));
  return GENERATOR_LIMITS.setsPerDay - (today?.spent ?? 0);
}

async function topicOf(db: Db, chapterId: string): Promise<string> {
  const [row] = await db
    .select()
    .from(chapters)
    .innerJoin(subjects, eq(subjects.id, chapters.subjectId))
    .where(eq(chapters.id, chapterId));
  if (!row) throw Problem.invalid({ chapterId: 'Choose a chapter' });
  return [row.subjects, row.chapters]
    .map(({ name, nameEn }) => `${name} (${nameEn})`)
    .join(', chapter ');
}

/** Takes one of the day's sets first, and gives it back unless a set is stored. */
export async function generateSet(
  { db, clock }: Services,
  provider: QuestionProvider,
  userId: string,
  request: GenerationRequest,
): Promise<SyncedAiSet> {
  const { chapterId, difficulty } = request;
  const topic = await topicOf(db, chapterId);
  const now = clock.now();
  const key = setsKey(userId, now);
  const resetsAt = dhakaDayStart(dhakaDay(now) + 1);
  if (!(await spendAllowance(db, { key, limit: GENERATOR_LIMITS.setsPerDay, now, resetsAt }))) {
    throw new Problem(429, 'daily-limit', DAILY_LIMIT_REACHED);
  }
  try {
    const tries = { key: `set-tries:${hashToken(userId)}`, limit: TRIES_PER_HOUR };
    if (!(await spendAllowance(db, { ...tries, now, resetsAt: now + HOUR_MS }))) {
      throw new Problem(429, 'too-many-tries', 'Too many tries. Try again in an hour');
    }
    const written = await provider.write({ ...request, userId, topic });
    const set = {
      ...{ id: randomUUID(), chapterId, difficulty },
      questionIds: written.map(({ id }) => id),
      fromTemplates: written.some(({ templateId }) => templateId),
      createdAt: new Date(clock.now()).toISOString(),
    };
    await db.transaction(async (tx) => {
      await saveQuestions(
        tx,
        written.map((question) => ({ ...question, status: 'published', ownerId: userId })),
      );
      await addAiSet(tx, userId, set);
    });
    return set;
  } catch (error) {
    await refundAllowance(db, key);
    throw error;
  }
}
