import { randomUUID } from 'node:crypto';

import type { SavePlan } from '@medha/core/importing/schemas';

import { incomingRow } from '../../db/bulk';
import type { Db } from '../../db/database';
import { type QuestionInput, saveQuestions } from '../../questions/save';
import { moveImport, rowsFrom } from '../records';
import { type Match, matchRows } from '../staging/match';
import { matchColumns } from '../staging/stage';
import { settle } from '../staging/stagedQuestion';
import { type ImportRecord, importRows } from '../tables';

function inputOf(
  { question, stored }: Match,
  plan: SavePlan,
  createdBy: string | null,
): QuestionInput {
  const { id, exported, problems, ...settled } = settle(question, plan);
  const { text, options, correctIndex, explanation, detail, shortcut, en } = settled;
  const { chapterId, difficulty, credit, figureId } = settled;
  // A draft that is being completed may already stand in a paper, where nothing can be sealed.
  const wanted = exported?.status ?? (stored && plan.status === 'sealed' ? 'draft' : plan.status);
  return {
    ...{ text, options, correctIndex, explanation, detail, shortcut, en },
    ...{ chapterId, difficulty, credit, figureId },
    id: stored?.id ?? id ?? randomUUID(),
    status: problems.length > 0 ? 'draft' : wanted,
    problems: exported?.problems.length ? exported.problems : problems.map(({ code }) => code),
    templateId: exported?.templateId ?? stored?.templateId,
    voided: exported?.voided ?? stored?.voided,
    createdBy: stored ? stored.createdBy : createdBy,
  };
}

/** Saves the next batch. Rows are matched again, since the bank may have changed since the preview. */
export async function saveNextRows(
  tx: Db,
  { id, done, plan, createdBy }: ImportRecord,
): Promise<boolean> {
  const rows = await tx
    .select()
    .from(importRows)
    .where(rowsFrom(id, done))
    .orderBy(importRows.position);
  if (rows.length === 0) return false;
  const matches = await matchRows(
    tx,
    rows.map(({ question, identity }) => ({
      question: { ...question, note: undefined, keyWas: undefined },
      identity,
    })),
  );

  const inputs = new Map<string, QuestionInput>();
  const saved = rows.map((row, at) => {
    const match = matches[at]!;
    const { outcome, stored, question } = match;
    const key = stored?.id ?? question.id ?? row.identity;
    const earlier = inputs.get(key);
    if (earlier)
      return { ...row, ...matchColumns({ ...match, outcome: 'known' }), questionId: earlier.id };
    if (outcome === 'known' || outcome === 'left-out')
      return { ...row, ...matchColumns(match), questionId: stored?.id };
    const input = inputOf(match, plan!, createdBy);
    inputs.set(key, input);
    return {
      ...row,
      ...matchColumns(match),
      questionId: input.id,
      revision: (stored?.revision ?? 0) + 1,
      replaced: stored,
    };
  });
  await saveQuestions(tx, [...inputs.values()]);
  await tx
    .insert(importRows)
    .values(saved)
    .onConflictDoUpdate({
      target: [importRows.importId, importRows.position],
      set: incomingRow(importRows),
    });
  return moveImport(tx, id, ['saving'], { done: done + rows.length });
}
