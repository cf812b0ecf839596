import { questionErrors, SEALED_IN_PAPER } from '@medha/core/editing/questionForm';
import type { BulkChange, BulkOutcome } from '@medha/core/editing/wire';
import { and } from 'drizzle-orm';

import { chapters, paperSlots } from '../bank/tables';
import { isAnyOf } from '../db/columns';
import type { Db } from '../db/database';
import { editFault, saveQuestions } from '../questions/save';
import { questions, type QuestionRow } from '../questions/tables';
import { isHeld } from '../tournaments/create';
import { STAYS_SEALED } from '../tournaments/rejudge';
import { CHANGED_SINCE, checkReference, editingBank, formulaErrors } from './checks';
import { editable, wordsOf } from './questions';

const CHAPTER_PROBLEMS = ['no-chapter', 'unknown-chapter'];
const INCOMPLETE = 'It is not complete; open it to see why';

interface Uses {
  inPaper: boolean;
  inTournament: boolean;
}

function refusalOf(
  before: QuestionRow,
  after: QuestionRow,
  { inPaper, inTournament }: Uses,
): string | undefined {
  if (after.status === before.status) return undefined;
  const fault = editFault(before, after)?.errors?.status;
  if (fault) return fault;
  if (before.status === 'sealed' && inTournament) return STAYS_SEALED;
  if (after.status === 'draft') return undefined;
  if (after.status === 'sealed' && inPaper) return SEALED_IN_PAPER;
  // Some of an import's doubts, such as a missing figure, only a person can settle.
  const isWhole = after.problems.length === 0 && Object.keys(questionErrors(after)).length === 0;
  return isWhole ? undefined : INCOMPLETE;
}

/** Changes those that can be changed, and says why each of the others was left. */
export async function changeMany(db: Db, change: BulkChange): Promise<BulkOutcome> {
  const { chapterId, status } = change;
  const revisions = new Map(change.questions.map(({ id, revision }) => [id, revision]));
  const ids = [...revisions.keys()];
  const read = (from: Db): Promise<QuestionRow[]> =>
    from
      .select()
      .from(questions)
      .where(and(isAnyOf(questions.id, ids), editable));

  const drafts = status ? (await read(db)).filter((row) => row.status === 'draft') : [];
  const faults = await formulaErrors(db, drafts.map(wordsOf));
  const undrawable = new Set(
    drafts.filter((_, at) => Object.keys(faults[at]!).length > 0).map(({ id }) => id),
  );

  return editingBank(db, async (tx) => {
    await checkReference(tx, chapters, 'chapterId', chapterId);
    const stored = new Map((await read(tx)).map((row) => [row.id, row]));
    const slots = await tx.select().from(paperSlots).where(isAnyOf(paperSlots.questionId, ids));
    const inPapers = new Set(slots.map(({ questionId }) => questionId));
    const held = await tx
      .select({ id: questions.id })
      .from(questions)
      .where(and(isAnyOf(questions.id, ids), isHeld(tx)));
    const inTournaments = new Set(held.map(({ id }) => id));
    const accepted: QuestionRow[] = [];
    const refused: BulkOutcome['refused'] = [];
    for (const [id, revision] of revisions) {
      const before = stored.get(id);
      if (before?.revision !== revision) {
        refused.push({ id, reason: CHANGED_SINCE });
        continue;
      }
      const after = {
        ...before,
        status: status ?? before.status,
        chapterId: chapterId ?? before.chapterId,
        problems: before.problems.filter((code) => !(chapterId && CHAPTER_PROBLEMS.includes(code))),
      };
      const reason =
        after.status !== 'draft' && undrawable.has(id)
          ? INCOMPLETE
          : refusalOf(before, after, {
              inPaper: inPapers.has(id),
              inTournament: inTournaments.has(id),
            });
      if (reason) refused.push({ id, reason });
      else accepted.push(after);
    }
    await saveQuestions(tx, accepted);
    return { changed: accepted.length, refused };
  });
}
