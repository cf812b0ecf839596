import type { ImportDetail, ImportState, RowOutcome } from '@medha/core/importing/preview';
import type { AnswerStyle, FileProblemCode, Problem } from '@medha/core/importing/problems';
import type { SavePlan } from '@medha/core/importing/schemas';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { instant } from '../db/columns';
import type { QuestionInput } from '../questions/save';
import type { BankExtras } from './reading/bankFile';
import type { StagedQuestion } from './staging/stagedQuestion';

export type Overview = Pick<
  ImportDetail,
  'answerStyles' | 'sources' | 'unused' | 'unusedCount' | 'isExport'
>;

/** All of an import's state is here, so that any process can show it or carry it on. */
export const imports = pgTable('imports', {
  id: text().primaryKey(),
  name: text().notNull(),
  state: text().$type<ImportState>().notNull(),
  done: integer().notNull().default(0),
  total: integer().notNull().default(0),
  kept: integer().notNull().default(0),
  refusal: jsonb().$type<Problem<FileProblemCode>>(),
  overview: jsonb().$type<Overview>(),
  plan: jsonb().$type<SavePlan>(),
  createdBy: text().references(() => users.id, { onDelete: 'set null' }),
  createdAt: instant().notNull(),
  /** When it last made progress. */
  touchedAt: instant().notNull(),
});

export type ImportRecord = typeof imports.$inferSelect;

const importId = () =>
  text()
    .notNull()
    .references(() => imports.id, { onDelete: 'cascade' });

/** What a Medha export holds beside questions. It is large, so it is kept apart. */
export const importExtras = pgTable('import_extras', {
  importId: importId().primaryKey(),
  extras: jsonb().$type<BankExtras>().notNull(),
});

export const importRows = pgTable(
  'import_rows',
  {
    importId: importId(),
    position: integer().notNull(),
    question: jsonb().$type<StagedQuestion>().notNull(),
    /** As the file had it, so that the file is still recognised after the question is edited. */
    identity: text().notNull(),
    outcome: text().$type<RowOutcome>().notNull(),
    // These four let the preview count and filter rows for any choice of chapter and answer style.
    isSound: boolean().notNull(),
    hasChapter: boolean().notNull(),
    /** For an ambiguous key, the styles in which it names one option. */
    keyStyles: jsonb().$type<AnswerStyle[]>(),
    changesKey: boolean().notNull(),
    /** Once saved: its question, the revision that the import left, and what an update replaced. */
    questionId: text(),
    revision: integer(),
    replaced: jsonb().$type<QuestionInput>(),
  },
  (table) => [
    primaryKey({ columns: [table.importId, table.position] }),
    index()
      .on(table.identity)
      .where(sql`${table.questionId} is not null`),
  ],
);

export type ImportRow = typeof importRows.$inferSelect;

export const importPapers = pgTable(
  'import_papers',
  {
    importId: importId(),
    paperId: text().notNull(),
    /** The questions that this import put in the paper. */
    added: jsonb().$type<string[]>().notNull(),
    withheld: integer().notNull(),
    isCreated: boolean().notNull(),
    /** The paper's revision when this import last changed it; null if it never did. */
    revision: integer(),
  },
  (table) => [primaryKey({ columns: [table.importId, table.paperId] })],
);
