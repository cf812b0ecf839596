import type { Pack, PackKind } from '@medha/core/bank/pack';
import { formulasIn } from '@medha/core/text/markup';
import { and, eq, not } from 'drizzle-orm';

import { isAnyOf } from '../db/columns';
import type { Db } from '../db/database';
import { bundleWhere, inTheBank } from '../questions/read';
import { questions } from '../questions/tables';
import { typesetAll } from '../questions/typesetting';
import { releasedPaper } from '../tournaments/paper';
import { slotsOfPaper } from './papers';
import { papers, tips } from './tables';

export type PackContents = Omit<Pack, 'id' | 'kind' | 'refId' | 'version'>;

async function paperContents(db: Db, paperId: string): Promise<PackContents | null> {
  if (!(await db.$count(papers, and(eq(papers.id, paperId), papers.published)))) return null;
  const slots = await slotsOfPaper(db, paperId);
  const ids = slots.flatMap(({ questionId, state }) => (state !== 'omitted' && questionId) || []);
  const bundle = await bundleWhere(db, and(isAnyOf(questions.id, ids), inTheBank));
  const shown = new Map(bundle.questions.map((question) => [question.id, question]));
  return {
    ...bundle,
    questions: [...new Set(ids)].flatMap((id) => shown.get(id) ?? []),
    slots: slots.map((slot) =>
      shown.has(slot.questionId ?? '')
        ? slot
        : { ...slot, questionId: null, state: slot.state === 'scored' ? 'omitted' : slot.state },
    ),
  };
}

async function tipsContents(db: Db, subjectId: string): Promise<PackContents> {
  const { id, chapterId, title, body, titleEn, bodyEn } = tips;
  const rows = await db
    .select({ id, subjectId: tips.subjectId, chapterId, title, body, titleEn, bodyEn })
    .from(tips)
    .where(and(eq(tips.subjectId, subjectId), not(tips.removed)))
    .orderBy(chapterId, id);
  const texts = rows.flatMap((tip) => [tip.title, tip.body, tip.titleEn ?? '', tip.bodyEn ?? '']);
  const { formulas, glyphs } = await typesetAll(db, texts.flatMap(formulasIn));
  return { questions: [], figures: {}, formulas, glyphs, tips: rows };
}

/** Null for what candidates may not have yet. */
export const packContents: Record<
  PackKind,
  (db: Db, refId: string) => Promise<PackContents | null>
> = {
  chapter: (db, chapterId) => bundleWhere(db, and(eq(questions.chapterId, chapterId), inTheBank)),
  paper: paperContents,
  tips: tipsContents,
  tournament: releasedPaper,
};
