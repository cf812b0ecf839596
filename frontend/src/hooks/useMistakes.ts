import type { UseQueryResult } from '@tanstack/react-query';

import {
  findMistake,
  listMistakes,
  markMastered,
  mistakeTotals,
  undoMastered,
} from '@/db/history/mistakes';
import type { Mistake, MistakeFilter, MistakeTotals } from '@/db/history/mistakes';
import { newId } from '@/lib/newId';

import { useLocalMutation, useLocalQuery } from './useLocalQuery';
import type { Action } from './useLocalQuery';

export const useMistakeTotals = (): UseQueryResult<MistakeTotals> =>
  useLocalQuery('history', ['mistake-totals'], (db, owner) => mistakeTotals(db, owner, Date.now()));

export const useMistakes = (filter: MistakeFilter = {}): UseQueryResult<Mistake[]> =>
  useLocalQuery('history', ['mistakes', filter], (db, owner) =>
    listMistakes(db, owner, filter, Date.now()),
  );

/** Null if the question is not in the mistake bank. It follows each answer of a running quiz. */
export const useMistake = (questionId: string): UseQueryResult<Mistake | null> =>
  useLocalQuery(['answer', 'history'], ['mistake', questionId], (db, owner) =>
    findMistake(db, owner, questionId, Date.now()),
  );

/** Takes a question's id, and gives the id that undoes it. */
export const useMarkMastered = (): Action<string, string> =>
  useLocalMutation(async (db, owner, questionId) => {
    const id = newId();
    await db.write((tx) => markMastered(tx, owner, { id, questionId }));
    return id;
  });

export const useUndoMastered = (): Action<string> =>
  useLocalMutation((db, owner, id) => db.write((tx) => undoMastered(tx, owner, id)));
