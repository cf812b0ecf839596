import type { SyncedAiSet } from '@medha/core/sync/records';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { instant } from '../db/columns';

const ownerColumn = () =>
  text()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** The columns of a row that an account's phones pull: see `recordChanges`. */
export const accountChange = () => ({ userId: ownerColumn(), change: integer().notNull() });

export const changeCounters = pgTable('change_counters', {
  userId: ownerColumn().primaryKey(),
  value: integer().notNull(),
});

/** The questions that an account's records point to, whose corrections its phones need. */
export const heldQuestions = pgTable(
  'held_questions',
  { userId: ownerColumn(), questionId: text().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.questionId] })],
);

/** A removed bookmark keeps its row, so that an older star cannot bring it back. */
export const bookmarks = pgTable(
  'bookmarks',
  {
    ...accountChange(),
    questionId: text().notNull(),
    starred: boolean().notNull(),
    changedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.questionId] }),
    index().on(table.userId, table.change),
  ],
);

export const aiSets = pgTable(
  'ai_sets',
  { ...accountChange(), id: text().primaryKey(), record: jsonb().$type<SyncedAiSet>().notNull() },
  (table) => [index().on(table.userId, table.change)],
);
