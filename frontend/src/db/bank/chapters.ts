import type { CatalogChapter } from '@medha/core/bank/catalog';
import { accuracyOf } from '@medha/core/quiz/score';
import { chooseQuestions } from '@medha/core/quiz/selection';
import type { Candidate } from '@medha/core/quiz/selection';
import type { Random } from '@medha/core/random';

import { LIST } from '../database';
import type { Reader } from '../database';
import { chapterTotals } from '../history/totals';

export interface ChapterStanding extends CatalogChapter {
  answered: number;
  correct: number;
  /** From 0 to 1; null before the first answer. */
  accuracy: number | null;
  /** Null for a chapter with history but no pack, where it cannot be known. */
  unseen: number | null;
  downloaded: boolean;
}

export async function chapterStandings(
  db: Reader,
  owner: string,
  chapters: readonly CatalogChapter[],
): Promise<ChapterStanding[]> {
  const totals = new Map((await chapterTotals(db, owner)).map((total) => [total.chapterId, total]));
  const packs = await db.all<{ id: string }>(
    `SELECT id FROM packs WHERE id IN ${LIST}`,
    chapters.map((chapter) => chapter.packId),
  );
  const installed = new Set(packs.map(({ id }) => id));
  return chapters.map((chapter) => {
    const { answered = 0, correct = 0, seen = 0 } = totals.get(chapter.id) ?? {};
    const downloaded = installed.has(chapter.packId);
    return {
      ...chapter,
      answered,
      correct,
      downloaded,
      accuracy: accuracyOf({ correct, wrong: answered - correct }),
      unseen: downloaded || answered === 0 ? Math.max(0, chapter.questionCount - seen) : null,
    };
  });
}

export interface PracticeRequest {
  chapterIds: string[];
  size: number;
  pastOnly?: boolean;
}

// Each takes at most ?3 questions from each chapter, straight off an index.
const UNSEEN = `
  SELECT q.id, q.template_id templateId, NULL lastSeenAt
  FROM json_each(?1) chapter CROSS JOIN questions q ON q.id IN (
    SELECT id FROM questions
    WHERE chapter_id = chapter.value AND lot IS NOT NULL AND past >= ?4
      AND NOT EXISTS (SELECT 1 FROM progress WHERE owner = ?2 AND question_id = questions.id)
    ORDER BY lot LIMIT ?3)`;

const SEEN_LONGEST_AGO = `
  SELECT q.id, q.template_id templateId, p.last_seen_at lastSeenAt
  FROM json_each(?1) chapter CROSS JOIN questions q ON q.id IN (
    SELECT question_id FROM progress CROSS JOIN questions ON questions.id = question_id
    WHERE progress.chapter_id = chapter.value AND owner = ?2 AND pooled AND past >= ?4
    ORDER BY last_seen_at LIMIT ?3)
  CROSS JOIN progress p ON p.owner = ?2 AND p.question_id = q.id`;

const distinctTemplates = (candidates: readonly Candidate[]): number =>
  new Set(candidates.map(({ id, templateId }) => templateId ?? id)).size;

/** Reads only as much of each chapter as the choice needs, however large the chapter is. */
export async function choosePractice(
  db: Reader,
  owner: string,
  { chapterIds, size, pastOnly = false }: PracticeRequest,
  random: Random,
): Promise<string[]> {
  let candidates: Candidate[] = [];
  for (const source of [UNSEEN, SEEN_LONGEST_AGO]) {
    const earlier = candidates;
    for (let limit = size; distinctTemplates(candidates) < size; limit *= 8) {
      const found = await db.all<Candidate>(
        source,
        [...new Set(chapterIds)],
        owner,
        limit,
        pastOnly,
      );
      candidates = [...earlier, ...found];
      if (found.length < limit) break;
    }
  }
  return chooseQuestions(candidates, size, random).map(({ id }) => id);
}
