import { packIdOf, type PaperSlot } from '@medha/core/bank/pack';

import { LIST, type Reader } from '../database';

export interface StoredSlot extends PaperSlot {
  chapterId: string | null;
}

/** In printed order. Empty if the paper is not on the phone. */
export const paperSlots = (db: Reader, paperId: string): Promise<StoredSlot[]> =>
  db.all(
    `SELECT slot.value->>'number' number, slot.value->>'state' state, q.id questionId, q.chapter_id chapterId
     FROM packs CROSS JOIN json_each(header, '$.slots') slot
       LEFT JOIN questions q ON q.id = slot.value->>'questionId'
     WHERE packs.id = ? ORDER BY slot.key`,
    packIdOf('paper', paperId),
  );

export const isScored = <Slot extends PaperSlot>(
  slot: Slot,
): slot is Slot & { questionId: string } => slot.state === 'scored' && slot.questionId !== null;

/** By question id. A question that a paper prints twice is asked once, under its first number. */
export async function printedNumbers(db: Reader, paperId: string): Promise<Map<string, number>> {
  const slots = (await paperSlots(db, paperId)).filter(isScored).reverse();
  return new Map(slots.map(({ questionId, number }) => [questionId, number]));
}

/** Questions of chapters ?1 that came in a chapter or a paper. A tournament's are not the bank's. */
const DRAWABLE = `
  FROM questions q WHERE chapter_id IN ${LIST} AND NOT voided AND correct_index IS NOT NULL
    AND (lot IS NOT NULL OR EXISTS (
      SELECT 1 FROM pack_questions CROSS JOIN packs ON packs.id = pack_id
      WHERE question_id = q.id AND kind = 'paper'))`;

/** How many questions a mock can draw on, by chapter id. */
export async function mockSupply(db: Reader, chapterIds: string[]): Promise<Map<string, number>> {
  const rows = await db.all<{ chapterId: string; held: number }>(
    `SELECT chapter_id chapterId, count(*) held ${DRAWABLE} GROUP BY chapter_id`,
    chapterIds,
  );
  return new Map(rows.map(({ chapterId, held }) => [chapterId, held]));
}

/** At most `perChapter` of each chapter, unseen questions before seen ones. */
export const mockPool = (
  db: Reader,
  owner: string,
  chapterIds: string[],
  perChapter: number,
): Promise<{ id: string; chapterId: string; templateId: string | null }[]> =>
  db.all(
    `WITH drawable AS (SELECT id, chapter_id, template_id ${DRAWABLE})
     SELECT id, chapterId, templateId FROM (
       SELECT id, d.chapter_id chapterId, template_id templateId,
         row_number() OVER (PARTITION BY d.chapter_id ORDER BY last_seen_at, random()) turn
       FROM drawable d LEFT JOIN progress ON owner = ? AND question_id = id)
     WHERE turn <= ?`,
    chapterIds,
    owner,
    perChapter,
  );
