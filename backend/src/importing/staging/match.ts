import { isDeepStrictEqual } from 'node:util';

import type { RowOutcome } from '@medha/core/importing/preview';
import { problemOf, type RowProblemCode } from '@medha/core/importing/problems';
import { textsOf } from '@medha/core/questions/question';
import { comparableText } from '@medha/core/text/normalise';
import { and, isNotNull, isNull } from 'drizzle-orm';

import { isAnyOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { editFault } from '../../questions/save';
import { type QuestionRow, questions } from '../../questions/tables';
import { importRows } from '../tables';
import type { StagedQuestion } from './stagedQuestion';

/** Marks a question that an undo retired. The file can then be imported afresh. */
export const UNDONE = 'undone';

/** Nothing in a row's text shows these, so they last until its text or options are changed. */
const LASTING: RowProblemCode[] = ['date-cell', 'extra-cells', 'unclear-split', 'unclear-passage'];

export interface Match {
  outcome: RowOutcome;
  /** What to save, for a new question or an update. */
  question: StagedQuestion;
  stored?: QuestionRow;
}

type Compared = Pick<
  QuestionRow,
  'text' | 'options' | 'explanation' | 'correctIndex' | 'chapterId'
> &
  Partial<Pick<QuestionRow, 'detail' | 'shortcut' | 'en' | 'difficulty' | 'credit' | 'figureId'>>;

const contentOf = ({ detail, shortcut, en, ...rest }: Compared): unknown =>
  [
    textsOf({ ...rest, detail: detail ?? '', shortcut: shortcut ?? '' }),
    en && textsOf({ ...en, detail: en.detail ?? '', shortcut: en.shortcut ?? '' }),
    [rest.correctIndex, rest.chapterId, rest.difficulty ?? 'medium', rest.credit, rest.figureId],
  ]
    .flat()
    .map((part) => part ?? null);

const leaveOut = (question: StagedQuestion, code: RowProblemCode): Match => ({
  outcome: 'left-out',
  question: { ...question, note: problemOf(code) },
});

const update = (question: StagedQuestion, stored: QuestionRow): Match => ({
  outcome: 'update',
  stored,
  question:
    stored.correctIndex === question.correctIndex
      ? question
      : { ...question, keyWas: stored.correctIndex },
});

/** A row of the drafts spreadsheet. */
function matchDraft(row: StagedQuestion, stored?: QuestionRow): Match {
  if (!stored) return leaveOut(row, 'unknown-id');
  const isSameText = row.text === stored.text && isDeepStrictEqual(row.options, stored.options);
  const question = {
    ...row,
    figureId: stored.figureId ?? undefined,
    problems: [
      ...row.problems.filter(({ code }) => !(code === 'needs-figure' && stored.figureId)),
      ...LASTING.filter((code) => isSameText && stored.problems.includes(code)).map((code) =>
        problemOf(code),
      ),
    ],
  };
  if (isDeepStrictEqual(contentOf(question), contentOf(stored)))
    return { outcome: 'known', question, stored };
  const isCurrent = stored.status === 'draft' && stored.revision === row.revision;
  return isCurrent ? update(question, stored) : leaveOut(row, 'edited-since');
}

/** A question of a Medha export that this bank has too. The later edit wins. */
function matchExported(question: StagedQuestion, stored: QuestionRow): Match {
  const { status, isStarter, updatedAt } = question.exported!;
  const isSame =
    status === stored.status && isDeepStrictEqual(contentOf(question), contentOf(stored));
  if (isSame || isStarter) return { outcome: 'known', question, stored };
  if (stored.status === 'sealed') return leaveOut(question, 'sealed');
  const isNewer = stored.starterHash !== null || stored.updatedAt < new Date(updatedAt);
  const isWhole = question.problems.length === 0 && question.chapterId !== null;
  const fault = editFault(stored, {
    status: isWhole ? status : 'draft',
    options: question.options,
  });
  return isNewer && !fault ? update(question, stored) : leaveOut(question, 'edited-since');
}

/** A row whose text and options the bank already has. */
function matchCopy(question: StagedQuestion, stored: QuestionRow): Match {
  if (stored.status === 'sealed' || stored.status === 'retired')
    return leaveOut(question, stored.status);
  const [mine, theirs] = [question, stored].map(
    ({ options, correctIndex }) => options[correctIndex ?? -1],
  );
  const differs =
    mine !== undefined && theirs !== undefined && comparableText(mine) !== comparableText(theirs);
  if (differs)
    return {
      outcome: 'known',
      stored,
      question: { ...question, note: problemOf('key-differs', theirs) },
    };

  // A fuller copy completes a draft that nobody has worked on.
  const addsMissing =
    (theirs === undefined && mine !== undefined) || (!stored.explanation && question.explanation);
  const losesNothing =
    (theirs === undefined || mine !== undefined) &&
    (!stored.explanation || question.explanation) &&
    (!stored.en || question.en);
  if (stored.status === 'draft' && stored.revision === 1 && addsMissing && losesNothing) {
    return update({ ...question, chapterId: question.chapterId ?? stored.chapterId }, stored);
  }
  return { outcome: 'known', question, stored };
}

const PREFERRED = ['retired', 'draft', 'published', 'sealed'];

/** What the bank, as it is now, makes of each row. */
export async function matchRows(
  db: Db,
  rows: { question: StagedQuestion; identity: string }[],
): Promise<Match[]> {
  const identities = rows.map(({ identity }) => identity);
  const earlier = await db
    .select({ identity: importRows.identity, questionId: importRows.questionId })
    .from(importRows)
    .where(and(isAnyOf(importRows.identity, identities), isNotNull(importRows.questionId)));
  const ids = [
    ...earlier.map(({ questionId }) => questionId!),
    ...rows.flatMap(({ question }) => question.id ?? []),
  ];
  const select = (which: ReturnType<typeof isAnyOf>): Promise<QuestionRow[]> =>
    db
      .select()
      .from(questions)
      .where(and(which, isNull(questions.ownerId)));
  const byId = new Map((await select(isAnyOf(questions.id, ids))).map((row) => [row.id, row]));

  const copies = [
    ...earlier.map(({ identity, questionId }) => [identity, byId.get(questionId!)] as const),
    ...(await select(isAnyOf(questions.identity, identities))).map(
      (row) => [row.identity, row] as const,
    ),
  ]
    .filter(([, row]) => row && !row.problems.includes(UNDONE))
    .sort(([, a], [, b]) => PREFERRED.indexOf(a!.status) - PREFERRED.indexOf(b!.status));
  const byIdentity = new Map(copies);

  return rows.map(({ question, identity }): Match => {
    const own = byId.get(question.id ?? '');
    if (question.id && !question.exported) return matchDraft(question, own);
    if (own?.problems.includes(UNDONE) && question.exported?.status === 'published') {
      return editFault(own, { ...question, status: 'published' }) || question.problems.length > 0
        ? leaveOut(question, 'retired')
        : update(question, own);
    }
    if (own) return matchExported(question, own);
    // An export keeps its ids, since its papers and other servers' phones name them.
    const copy = question.exported ? undefined : byIdentity.get(identity);
    return copy ? matchCopy(question, copy) : { outcome: 'new', question };
  });
}
