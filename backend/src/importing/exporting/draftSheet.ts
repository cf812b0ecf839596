import { IMPORT_LIMITS } from '@medha/core/importing/limits';
import { ROW_PROBLEMS, type RowProblemCode } from '@medha/core/importing/problems';
import type { Wording } from '@medha/core/questions/question';
import { and, eq, inArray } from 'drizzle-orm';

import { paperSlots } from '../../bank/tables';
import type { Db } from '../../db/database';
import { Problem } from '../../http/problem';
import { type QuestionRow, questions } from '../../questions/tables';
import { questionPages } from './pages';

const LETTERS = [...'abcdef'];
const WORDING = ['question', ...LETTERS, 'explanation', 'detail', 'shortcut'];

const HEADER = [
  ...['medha id', 'medha revision', 'problems', 'chapter', 'answer'],
  ...WORDING,
  ...['difficulty', 'credit'],
  ...WORDING.map((name) => `${name} en`),
];

type AnyWording = Pick<Wording, 'text' | 'options' | 'explanation'> & {
  detail?: string | null;
  shortcut?: string | null;
};

const wordingCells = (wording: AnyWording | null): (string | null | undefined)[] => [
  wording?.text,
  ...LETTERS.map((_, at) => wording?.options[at]),
  ...[wording?.explanation, wording?.detail, wording?.shortcut],
];

const cellsOf = (row: QuestionRow): string[] =>
  [
    row.id,
    String(row.revision),
    row.problems.map((code) => ROW_PROBLEMS[code as RowProblemCode] ?? code).join('\n'),
    row.chapterId,
    LETTERS[row.correctIndex ?? -1],
    ...wordingCells(row),
    row.difficulty,
    row.credit,
    ...wordingCells(row.en),
  ].map((cell) => cell ?? '');

/** A header and the drafts, of one paper or of the whole bank, in the columns that the importer reads. */
export async function draftRows(db: Db, paperId?: string): Promise<string[][]> {
  const slots = db
    .select({ id: paperSlots.questionId })
    .from(paperSlots)
    .where(eq(paperSlots.paperId, paperId ?? ''));
  const which = and(
    eq(questions.status, 'draft'),
    paperId ? inArray(questions.id, slots) : undefined,
  );
  const drafts: QuestionRow[] = [];
  for await (const page of questionPages(db, which)) {
    if (drafts.push(...page) > IMPORT_LIMITS.rows) {
      throw new Problem(
        409,
        'too-many-drafts',
        'There are too many drafts for one sheet; export one paper',
      );
    }
  }
  const order = new Map((await slots.orderBy(paperSlots.position)).map(({ id }, at) => [id, at]));
  const rank = ({ id, updatedAt }: QuestionRow): number => order.get(id) ?? updatedAt.getTime();
  return [HEADER, ...drafts.sort((a, b) => rank(a) - rank(b)).map(cellsOf)];
}
