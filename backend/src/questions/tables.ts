import type { Difficulty, QuestionStatus, Wording } from '@medha/core/questions/question';
import type { Formula } from '@medha/core/text/formula';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { chapters } from '../bank/tables';
import { bytes, instant } from '../db/columns';

/** Written only through `saveQuestions`. A draft may lack a chapter or key, or have any options. */
export const questions = pgTable(
  'questions',
  {
    id: text().primaryKey(),
    status: text().$type<QuestionStatus>().notNull(),
    chapterId: text().references(() => chapters.id),
    text: text().notNull(),
    options: jsonb().$type<string[]>().notNull(),
    correctIndex: integer(),
    explanation: text().notNull(),
    detail: text(),
    shortcut: text(),
    en: jsonb().$type<Wording>(),
    difficulty: text().$type<Difficulty>().notNull().default('medium'),
    figureId: text(),
    templateId: text(),
    credit: text(),
    /** What an import found wrong with a draft. */
    problems: jsonb().$type<string[]>().notNull().default([]),
    voided: boolean().notNull().default(false),
    /** Set on generated questions, which nobody else may read. */
    ownerId: text().references(() => users.id, { onDelete: 'cascade' }),
    createdBy: text().references(() => users.id, { onDelete: 'set null' }),
    /** Equal for copies of one question: see `identityHash`. */
    identity: text().notNull(),
    /** Equal for questions with one stem and one answer, whatever their wrong options. */
    gist: text().notNull(),
    searchText: text().notNull(),
    revision: integer().notNull(),
    /** The `corrections` counter at the last edit since candidates could first read it. */
    correction: integer(),
    starterHash: text(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.chapterId, table.status),
    index().on(table.status, table.updatedAt),
    index().on(table.updatedAt, table.id),
    index().on(table.identity),
    index().on(table.gist),
    index()
      .on(table.correction)
      .where(sql`${table.correction} is not null`),
    index()
      .on(table.ownerId)
      .where(sql`${table.ownerId} is not null`),
    index()
      .on(table.createdBy)
      .where(sql`${table.createdBy} is not null`),
  ],
);

export type QuestionRow = typeof questions.$inferSelect;

/** Named by the hash of their bytes. */
export const figures = pgTable('figures', {
  id: text().primaryKey(),
  mediaType: text().notNull(),
  data: bytes().notNull(),
});

/** A cache: each distinct formula and glyph, typeset once. */
export const formulas = pgTable('formulas', {
  texHash: text().primaryKey(),
  formula: jsonb().$type<Formula>().notNull(),
});

export const glyphs = pgTable('glyphs', {
  id: text().primaryKey(),
  outline: text().notNull(),
});
