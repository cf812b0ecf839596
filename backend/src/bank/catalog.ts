import type { Catalog, PackRef } from '@medha/core/bank/catalog';
import { packIdOf, type PackKind } from '@medha/core/bank/pack';
import { and, count, countDistinct, desc, eq, not, sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { inTheBank } from '../questions/read';
import { questions } from '../questions/tables';
import { toPaperHeading } from './papers';
import { chapters, packs, papers, paperSlots, subjects, tips } from './tables';

const ESTIMATED_BYTES_PER_ITEM = 900;

type Counted = PromiseLike<{ id: string | null; total: number }[]>;

async function totals(query: Counted): Promise<(id: string) => number> {
  const byId = new Map((await query).map(({ id, total }) => [id, total]));
  return (id) => byId.get(id) ?? 0;
}

export async function readCatalog(db: Db): Promise<Catalog> {
  const packRows = await db
    .select({
      id: packs.id,
      version: packs.version,
      bytes: sql<number | null>`octet_length(${packs.gzipped})`,
    })
    .from(packs);
  const packsById = new Map(packRows.map((pack) => [pack.id, pack]));
  const packRef = (kind: PackKind, refId: string, items: number): PackRef => {
    const packId = packIdOf(kind, refId);
    const { version = '', bytes } = packsById.get(packId) ?? {};
    return { packId, packVersion: version, packBytes: bytes ?? items * ESTIMATED_BYTES_PER_ITEM };
  };

  const tipCount = await totals(
    db
      .select({ id: tips.subjectId, total: count() })
      .from(tips)
      .where(not(tips.removed))
      .groupBy(tips.subjectId),
  );
  const questionCount = await totals(
    db
      .select({ id: questions.chapterId, total: count() })
      .from(questions)
      .where(inTheBank)
      .groupBy(questions.chapterId),
  );
  const pastCount = await totals(
    db
      .select({ id: questions.chapterId, total: countDistinct(questions.id) })
      .from(paperSlots)
      .innerJoin(papers, eq(papers.id, paperSlots.paperId))
      .innerJoin(questions, eq(questions.id, paperSlots.questionId))
      .where(and(inTheBank, eq(papers.kind, 'past'), papers.published))
      .groupBy(questions.chapterId),
  );
  const scoredCount = await totals(
    db
      .select({ id: paperSlots.paperId, total: count() })
      .from(paperSlots)
      .innerJoin(questions, eq(questions.id, paperSlots.questionId))
      .where(and(inTheBank, eq(paperSlots.state, 'scored')))
      .groupBy(paperSlots.paperId),
  );

  const subjectRows = await db.select().from(subjects).orderBy(subjects.position, subjects.id);
  const chapterRows = await db.select().from(chapters).orderBy(chapters.position, chapters.id);
  const paperRows = await db
    .select()
    .from(papers)
    .where(eq(papers.published, true))
    .orderBy(desc(papers.year), papers.id);
  return {
    subjects: subjectRows.map(({ id, name, nameEn }) => ({
      ...{ id, name, nameEn, tipCount: tipCount(id) },
      ...packRef('tips', id, tipCount(id)),
    })),
    chapters: subjectRows
      .flatMap((subject) => chapterRows.filter(({ subjectId }) => subjectId === subject.id))
      .map(({ id, subjectId, name, nameEn, part }) => ({
        ...{ id, subjectId, name, nameEn, part },
        ...{ questionCount: questionCount(id), pastCount: pastCount(id) },
        ...packRef('chapter', id, questionCount(id)),
      })),
    papers: paperRows.map((row) => ({
      ...toPaperHeading(row),
      questionCount: scoredCount(row.id),
      ...packRef('paper', row.id, scoredCount(row.id)),
    })),
  };
}
