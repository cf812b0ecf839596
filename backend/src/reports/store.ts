import {
  REPORT_REASONS,
  type ProblemReport,
  type ReportedQuestion,
  type ReportPage,
} from '@medha/core/reports/report';
import { and, count, desc, eq, isNull, lte, max, ne, or, sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { withArtwork } from '../questions/read';
import { questions } from '../questions/tables';
import { problemReports } from './tables';

const PAGE_SIZE = 20;
const NOTES_SHOWN = 5;

/** A report of a question that the sender cannot have seen is dropped without a word. */
export async function storeReport(
  db: Db,
  report: ProblemReport,
  senderId: string | undefined,
  now: number,
): Promise<void> {
  const mayHaveSeen = and(
    eq(questions.id, report.questionId),
    ne(questions.status, 'draft'),
    or(isNull(questions.ownerId), senderId ? eq(questions.ownerId, senderId) : undefined),
  );
  if (!(await db.$count(questions, mayHaveSeen))) return;
  await db
    .insert(problemReports)
    .values({ ...report, createdAt: new Date(now) })
    .onConflictDoNothing();
}

export async function listReported(db: Db, resolved: boolean, offset: number): Promise<ReportPage> {
  const { seq, reason, note, createdAt } = problemReports;
  const countsByReason = REPORT_REASONS.map(
    (each) => sql`${each}::text, count(*) filter (where ${reason} = ${each})`,
  );
  const rows = await db
    .select({
      id: questions.id,
      text: questions.text,
      options: questions.options,
      correctIndex: questions.correctIndex,
      status: questions.status,
      generated: sql<boolean>`${questions.ownerId} is not null`,
      reasons: sql<
        ReportedQuestion['reasons']
      >`json_build_object(${sql.join(countsByReason, sql`, `)})`,
      notes: sql<
        string[] | null
      >`(array_agg(${note} order by ${seq} desc) filter (where ${note} <> ''))[1:${NOTES_SHOWN}]`,
      lastAt: max(createdAt),
      through: max(seq),
    })
    .from(problemReports)
    .innerJoin(questions, eq(questions.id, problemReports.questionId))
    .where(eq(problemReports.resolved, resolved))
    .groupBy(questions.id)
    .orderBy(...(resolved ? [] : [desc(count())]), desc(max(seq)))
    .offset(offset)
    .limit(PAGE_SIZE + 1);
  const page = rows.slice(0, PAGE_SIZE).map((row) => ({
    ...row,
    notes: row.notes ?? [],
    lastAt: row.lastAt!.toISOString(),
    through: row.through!,
  }));
  return {
    ...(await withArtwork(db, page)),
    next: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}

export async function markReports(
  db: Db,
  questionId: string,
  { through, resolved }: { through: number; resolved: boolean },
): Promise<void> {
  await db
    .update(problemReports)
    .set({ resolved })
    .where(and(eq(problemReports.questionId, questionId), lte(problemReports.seq, through)));
}
