import type { ReportReason } from '@medha/core/reports/report';
import { boolean, index, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';
import { questions } from '../questions/tables';

/** Who sent a report is not kept. */
export const problemReports = pgTable(
  'problem_reports',
  {
    id: text().primaryKey(),
    seq: integer().generatedByDefaultAsIdentity(),
    questionId: text()
      .notNull()
      .references(() => questions.id, { onDelete: 'cascade' }),
    reason: text().$type<ReportReason>().notNull(),
    note: text().notNull(),
    resolved: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.resolved, table.questionId), index().on(table.questionId)],
);
