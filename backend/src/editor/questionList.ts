import type { QuestionBundle } from '@medha/core/bank/pack';
import {
  NO_CHAPTER,
  type ListedQuestion,
  type QuestionFilter,
  type QuestionPage,
} from '@medha/core/editing/wire';
import { searchableText } from '@medha/core/text/normalise';
import { and, desc, eq, inArray, isNull, like, ne, not, or, sql, type SQL } from 'drizzle-orm';

import { chapters, paperSlots } from '../bank/tables';
import { isAnyOf } from '../db/columns';
import type { Db } from '../db/database';
import { withArtwork } from '../questions/read';
import { questions } from '../questions/tables';
import { isHeld } from '../tournaments/create';
import { editable } from './questions';

/** The last row's time of edit and id. */
export const CURSOR = /^(\d{1,14})\.([\w-]{1,100})$/;

const listedColumns = {
  id: questions.id,
  revision: questions.revision,
  status: questions.status,
  chapterId: questions.chapterId,
  text: questions.text,
};

export async function lookUpQuestions(
  db: Db,
  ids: string[],
): Promise<QuestionBundle<ListedQuestion>> {
  const which = and(isAnyOf(questions.id, ids), editable);
  return withArtwork(db, await db.select(listedColumns).from(questions).where(which));
}

function matching(db: Db, filter: QuestionFilter): SQL | undefined {
  const { status, subjectId, chapterId, paperId, freeFor, search = '' } = filter;
  const words = searchableText(search).split(' ').filter(Boolean);
  const conditions = [
    status && eq(questions.status, status),
    chapterId &&
      (chapterId === NO_CHAPTER ? isNull(questions.chapterId) : eq(questions.chapterId, chapterId)),
    subjectId &&
      inArray(
        questions.chapterId,
        db.select({ id: chapters.id }).from(chapters).where(eq(chapters.subjectId, subjectId)),
      ),
    paperId &&
      inArray(
        questions.id,
        db
          .select({ id: paperSlots.questionId })
          .from(paperSlots)
          .where(eq(paperSlots.paperId, paperId)),
      ),
    freeFor &&
      and(not(questions.voided), or(ne(questions.status, 'sealed'), not(isHeld(db, freeFor)))),
    ...words.map((word) => like(questions.searchText, `%${word.replace(/[\\%_]/g, '\\$&')}%`)),
  ];
  return and(editable, ...conditions.map((condition) => condition || undefined));
}

function olderThan(cursor: string): SQL {
  const [, time, id] = CURSOR.exec(cursor)!;
  const editedAt = new Date(Number(time)).toISOString();
  return sql`(${questions.updatedAt}, ${questions.id}) < (${editedAt}::timestamptz, ${id})`;
}

export async function listQuestions(
  db: Db,
  { after, limit, ...filter }: QuestionFilter & { after?: string; limit: number },
): Promise<QuestionPage> {
  const which = matching(db, filter);
  const rows = await db
    .select({ question: listedColumns, updatedAt: questions.updatedAt })
    .from(questions)
    .where(and(which, after ? olderThan(after) : undefined))
    .orderBy(desc(questions.updatedAt), desc(questions.id))
    .limit(limit + 1);
  const page = rows.slice(0, limit);
  const last = rows.length > limit ? page.at(-1) : undefined;
  const bundle = await withArtwork(
    db,
    page.map(({ question }) => question),
  );
  const next = last ? `${last.updatedAt.getTime()}.${last.question.id}` : null;
  if (after) return { ...bundle, next };
  return { ...bundle, next, total: last ? await db.$count(questions, which) : page.length };
}
