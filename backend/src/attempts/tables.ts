import type { AttemptKind, QuizMode } from '@medha/core/quiz/attempt';
import type { Answer } from '@medha/core/sync/records';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';
import { accountChange } from '../sync/tables';

/** Never changed once stored. There is no score: answers are graded by the current keys. */
export const attempts = pgTable(
  'attempts',
  {
    ...accountChange(),
    id: text().notNull(),
    kind: text().$type<AttemptKind>().notNull(),
    mode: text().$type<QuizMode>().notNull(),
    refId: text(),
    startedAt: instant().notNull(),
    submittedAt: instant().notNull(),
    markHundredths: integer().notNull(),
    negativeHundredths: integer().notNull(),
    answers: jsonb().$type<Answer[]>().notNull(),
  },
  (table) => [
    // With the account in the key, an id tells nothing about anyone else's attempts.
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.change),
    index().on(table.userId, table.submittedAt),
  ],
);

export const masteries = pgTable(
  'masteries',
  {
    ...accountChange(),
    id: text().notNull(),
    questionId: text().notNull(),
    covers: jsonb().$type<string[]>().notNull(),
    undone: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.change),
  ],
);
