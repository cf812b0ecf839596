import type { Track } from '@medha/core/bank/exams';
import { boolean, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';

export const users = pgTable('users', {
  id: text().primaryKey(),
  /** Verified and in lower case. */
  email: text().notNull().unique(),
  displayName: text().notNull(),
  district: text(),
  targetTracks: jsonb().$type<Track[]>().notNull().default([]),
  language: text().$type<'bn' | 'en'>().notNull().default('bn'),
  isEditor: boolean().notNull().default(false),
  createdAt: instant().notNull().defaultNow(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  salt: text().notNull(),
  codeHash: text().notNull(),
  triesLeft: integer().notNull(),
  expiresAt: instant().notNull(),
});

export type User = typeof users.$inferSelect;
