import type { Pack, PackKind, QuestionBundle } from '@medha/core/bank/pack';
import { formulasIn } from '@medha/core/text/markup';

import { LIST } from '../database';
import type { Reader, Transaction } from '../database';
import { storeBundle } from './questions';

export interface InstalledPack {
  id: string;
  kind: PackKind;
  refId: string;
  version: string;
  /** Its questions, formulas and figures as stored, counting what other packs share. */
  sizeBytes: number;
  questionCount: number;
  downloadedAt: number;
}

/** A pack without its questions: a paper's slots, a subject's tips. */
export type PackHeader = Omit<Pack, keyof QuestionBundle>;

export const installedPacks = (db: Reader): Promise<InstalledPack[]> =>
  db.all(
    `SELECT id, kind, ref_id refId, version, size_bytes sizeBytes, question_count questionCount,
       downloaded_at downloadedAt FROM packs ORDER BY downloaded_at DESC`,
  );

/** By pack id, for those of these that are installed. */
export async function packVersions(
  db: Reader,
  ids: readonly string[],
): Promise<Map<string, string>> {
  const rows = await db.all<{ id: string; version: string }>(
    `SELECT id, version FROM packs WHERE id IN ${LIST}`,
    ids,
  );
  return new Map(rows.map(({ id, version }) => [id, version]));
}

export async function readPack(
  db: Reader,
  id: string,
): Promise<(PackHeader & { questionIds: string[] }) | null> {
  const row = await db.one<{ header: string; ids: string }>(
    `SELECT header, (SELECT json_group_array(question_id ORDER BY position)
                     FROM pack_questions WHERE pack_id = id) ids
     FROM packs WHERE id = ?`,
    id,
  );
  return row ? { ...JSON.parse(row.header), questionIds: JSON.parse(row.ids) } : null;
}

/** Makes these questions the ones that practice draws from a chapter. */
async function setPool(tx: Transaction, chapterId: string, ids: readonly string[]): Promise<void> {
  await tx.run(
    'UPDATE questions SET lot = NULL WHERE chapter_id = ? AND lot IS NOT NULL',
    chapterId,
  );
  await tx.run(
    `UPDATE questions SET lot = random() & 0xffffff WHERE id IN ${LIST} AND chapter_id = ?`,
    ids,
    chapterId,
  );
  await tx.run(
    `UPDATE progress SET pooled = (SELECT lot IS NOT NULL FROM questions WHERE id = question_id)
     WHERE chapter_id = ?`,
    chapterId,
  );
}

/** Takes the pack's list away, and gives the questions that it held. */
async function unlist(tx: Transaction, packId: string): Promise<string[]> {
  const rows = await tx.all<{ id: string }>(
    'DELETE FROM pack_questions WHERE pack_id = ? RETURNING question_id id',
    packId,
  );
  return rows.map(({ id }) => id);
}

/** Deletes those of these questions that no pack and no record points to. */
export async function dropUnused(tx: Transaction, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  const unused = await tx.all<{ id: string }>(
    `DELETE FROM questions WHERE id IN ${LIST}
       AND NOT EXISTS (SELECT 1 FROM pack_questions WHERE question_id = questions.id)
       AND NOT EXISTS (SELECT 1 FROM answers WHERE question_id = questions.id)
       AND NOT EXISTS (SELECT 1 FROM bookmarks WHERE question_id = questions.id AND starred)
       AND id NOT IN (SELECT value FROM ai_sets, json_each(record, '$.questionIds'))
     RETURNING id`,
    ids,
  );
  const unusedIds = unused.map(({ id }) => id);
  await tx.run(`DELETE FROM bodies WHERE question_id IN ${LIST}`, unusedIds);
  await tx.run(`DELETE FROM search_texts WHERE question_id IN ${LIST}`, unusedIds);
}

export async function installPack(tx: Transaction, pack: Pack, now: number): Promise<void> {
  const { questions, formulas, glyphs, figures, ...header } = pack;
  const ids = questions.map((question) => question.id);
  const before = await unlist(tx, pack.id);
  await storeBundle(tx, { questions, formulas, glyphs, figures });
  await tx.insert(
    'pack_questions',
    ids.map((id, position) => [pack.id, position, id]),
  );
  if (pack.kind === 'chapter') await setPool(tx, pack.refId, ids);
  await dropUnused(tx, before);

  const drawingBytes = JSON.stringify([formulas, figures]).length;
  await tx.run(
    `REPLACE INTO packs (id, kind, ref_id, version, question_count, downloaded_at, header, size_bytes)
     SELECT ?1, ?2, ?3, ?4, ?5, ?6, ?7,
       ?8 + octet_length(?7) + total(octet_length(body) + octet_length(text))
     FROM pack_questions JOIN bodies USING (question_id) JOIN search_texts USING (question_id)
     WHERE pack_id = ?1`,
    pack.id,
    pack.kind,
    pack.refId,
    pack.version,
    ids.length,
    now,
    header,
    drawingBytes,
  );
  tx.changed('packs');
}

/** Deletes the formulas and figures that no question or tip uses any more. */
export async function dropUnusedDrawings(tx: Transaction): Promise<void> {
  const tipTexts = await tx.all<{ text: string }>(
    `SELECT atom text FROM packs, json_tree(header, '$.tips') WHERE kind = 'tips' AND type = 'text'`,
  );
  await tx.run(
    `DELETE FROM formulas WHERE tex NOT IN ${LIST}
       AND id NOT IN (SELECT value FROM bodies, json_each(formula_ids))`,
    tipTexts.flatMap(({ text }) => formulasIn(text)),
  );
  await tx.run(
    'DELETE FROM figures WHERE id NOT IN (SELECT figure_id FROM bodies WHERE figure_id IS NOT NULL)',
  );
}

/** Questions that mistakes, bookmarks and history point to stay. */
export async function deletePacks(tx: Transaction, packIds: readonly string[]): Promise<void> {
  const packs = await tx.all<Pick<InstalledPack, 'id' | 'kind' | 'refId'>>(
    `DELETE FROM packs WHERE id IN ${LIST} RETURNING id, kind, ref_id refId`,
    packIds,
  );
  for (const { id, kind, refId } of packs) {
    if (kind === 'chapter') await setPool(tx, refId, []);
    await dropUnused(tx, await unlist(tx, id));
  }
  await dropUnusedDrawings(tx);
  tx.changed('packs', 'questions');
}

/** The size of the database's file, which shrinks as packs are deleted. */
export const storedBytes = async (db: Reader): Promise<number> =>
  (await db.one<{ bytes: number }>(
    'SELECT page_count * page_size bytes FROM pragma_page_count, pragma_page_size',
  ))!.bytes;
