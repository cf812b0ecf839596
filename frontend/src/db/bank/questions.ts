import type { QuestionBundle } from '@medha/core/bank/pack';
import { formulasOf } from '@medha/core/questions/question';
import type { Question } from '@medha/core/questions/question';
import type { AnswerKey } from '@medha/core/quiz/attempt';
import { glyphIdsOf } from '@medha/core/text/formula';
import type { Formula, Typeset } from '@medha/core/text/formula';
import { plainText } from '@medha/core/text/markup';
import { searchableText } from '@medha/core/text/normalise';

import { LIST } from '../database';
import type { Reader, Transaction } from '../database';
import { regrade } from '../history/scores';

/** A tournament's questions have no key, and revision 0, until they are released. */
export type StoredQuestion = Omit<Question, 'correctIndex'> & { correctIndex: number | null };

/** What it takes to draw some questions. */
export interface QuestionAssets {
  typeset: Typeset;
  /** Data URIs by figure id. */
  figures: Record<string, string>;
}

export interface LoadedQuestions {
  questions: StoredQuestion[];
  assets: QuestionAssets;
}

type Key = Pick<StoredQuestion, keyof AnswerKey>;

/** Keeps each question's highest revision, and regrades the history where a key differs. */
export async function storeKeys(tx: Transaction, keys: readonly Key[]): Promise<void> {
  if (keys.length === 0) return;
  // A question that moves leaves its old chapter's pool until the new chapter's pack lists it.
  const changed = await tx.all<{ id: string }>(
    `INSERT INTO questions (id, chapter_id, revision, correct_index, voided)
     SELECT value->>0, value->>1, value->>2, value->>3, value->>4 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET lot = iif(chapter_id = excluded.chapter_id, lot, NULL),
       chapter_id = excluded.chapter_id, revision = excluded.revision,
       correct_index = excluded.correct_index, voided = excluded.voided
     WHERE excluded.revision >= revision AND (revision, chapter_id, correct_index, voided)
       IS NOT (excluded.revision, excluded.chapter_id, excluded.correct_index, excluded.voided)
     RETURNING id`,
    keys.map((key) => [key.id, key.chapterId, key.revision, key.correctIndex, key.voided ?? false]),
  );
  if (changed.length === 0) return;
  await regrade(
    tx,
    changed.map(({ id }) => id),
  );
  tx.changed('questions');
}

const searchTextOf = ({ text, options, en }: StoredQuestion): string =>
  searchableText(
    [text, ...options, en?.text ?? '', ...(en?.options ?? [])].map(plainText).join(' '),
  );

export async function storeBundle(
  tx: Transaction,
  { questions, formulas, glyphs, figures }: QuestionBundle<StoredQuestion>,
): Promise<void> {
  await tx.insert('glyphs', Object.entries(glyphs), 'ON CONFLICT DO NOTHING');
  await tx.insert('figures', Object.entries(figures), 'ON CONFLICT DO NOTHING');
  await tx.insert(
    'formulas (tex, placed)',
    Object.entries(formulas),
    'ON CONFLICT DO UPDATE SET placed = excluded.placed WHERE placed <> excluded.placed',
  );
  await storeKeys(tx, questions);

  const stored = await tx.all<{ id: string }>(
    `INSERT INTO bodies (question_id, revision, formula_ids, figure_id, body)
     SELECT item.value->>0, item.value->>1,
       (SELECT json_group_array(f.id)
        FROM json_each(item.value->2) used CROSS JOIN formulas f ON f.tex = used.value),
       item.value->>3, item.value->>4
     FROM json_each(?) item WHERE true
     ON CONFLICT DO UPDATE SET revision = excluded.revision, formula_ids = excluded.formula_ids,
       figure_id = excluded.figure_id, body = excluded.body
     WHERE excluded.revision > revision OR (excluded.revision = revision AND excluded.body <> body)
     RETURNING question_id id`,
    questions.map((question) => {
      const {
        id,
        revision,
        chapterId: _chapter,
        correctIndex: _key,
        voided: _void,
        ...body
      } = question;
      return [id, revision, [...new Set(formulasOf(question))], question.figureId, body];
    }),
  );
  const storedIds = new Set(stored.map(({ id }) => id));
  const released = questions.filter(
    ({ id, correctIndex }) => storedIds.has(id) && correctIndex !== null,
  );
  await tx.insert(
    'search_texts',
    // Search belongs to the phone, and generated questions to one account.
    released
      .filter(({ source }) => source === 'bank')
      .map((question) => [question.id, searchTextOf(question)]),
    'ON CONFLICT DO UPDATE SET text = excluded.text',
  );
  await tx.run(
    `UPDATE questions SET template_id = value->>1, past = value->>2
     FROM json_each(?) WHERE questions.id = value->>0`,
    released.map(({ id, templateId, askedIn }) => [id, templateId, Boolean(askedIn?.length)]),
  );
  tx.changed('questions');
}

/** Typeset formulas by their row ids or their LaTeX, with the glyphs that they place. */
export async function loadTypeset(
  db: Reader,
  by: 'id' | 'tex',
  wanted: readonly (string | number)[],
): Promise<Typeset> {
  if (wanted.length === 0) return { formulas: {}, glyphs: {} };
  const formulas = await readObject<Formula>(
    db,
    `SELECT json_group_object(tex, json(placed)) json FROM formulas WHERE ${by} IN ${LIST}`,
    wanted,
  );
  const glyphs = await readObject<string>(
    db,
    `SELECT json_group_object(id, outline) json FROM glyphs WHERE id IN ${LIST}`,
    Object.values(formulas).flatMap(glyphIdsOf),
  );
  return { formulas, glyphs };
}

/** One row of JSON crosses the native bridge much faster than hundreds of small rows. */
async function readObject<Value>(
  db: Reader,
  sql: string,
  keys: readonly unknown[],
): Promise<Record<string, Value>> {
  if (keys.length === 0) return {};
  return JSON.parse((await db.one<{ json: string }>(sql, [...new Set(keys)]))!.json);
}

type BodyRow = Omit<Key, 'voided'> & { voided: number; formulaIds: string; body: string };

/** In the order asked for. A question whose text is not on the phone is left out. */
export async function loadQuestions(db: Reader, ids: readonly string[]): Promise<LoadedQuestions> {
  const rows = await db.all<BodyRow>(
    `SELECT q.id, q.chapter_id chapterId, q.revision, q.correct_index correctIndex, q.voided,
       b.formula_ids formulaIds, b.body
     FROM json_each(?) wanted CROSS JOIN questions q ON q.id = wanted.value
       CROSS JOIN bodies b ON b.question_id = q.id
     ORDER BY wanted.key`,
    ids,
  );
  const questions = rows.map(({ body, voided, formulaIds: _formulas, ...key }): StoredQuestion => ({
    ...JSON.parse(body),
    ...key,
    ...(voided ? { voided: true } : null),
  }));
  const formulaIds = rows.flatMap((row): number[] => JSON.parse(row.formulaIds));
  const figures = await readObject<string>(
    db,
    `SELECT json_group_object(id, figure) json FROM figures WHERE id IN ${LIST}`,
    questions.flatMap((question) => question.figureId ?? []),
  );
  return { questions, assets: { typeset: await loadTypeset(db, 'id', formulaIds), figures } };
}

/** Those of these questions whose text is missing, or older than their key. */
export async function lackingText(db: Reader, ids: readonly string[]): Promise<string[]> {
  const rows = await db.all<{ id: string }>(
    `SELECT q.id FROM questions q LEFT JOIN bodies b ON b.question_id = q.id
     WHERE q.id IN ${LIST} AND coalesce(b.revision, -1) < q.revision`,
    ids,
  );
  return rows.map(({ id }) => id);
}
