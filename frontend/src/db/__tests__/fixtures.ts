import type { Pack } from '@medha/core/bank/pack';
import type { Question } from '@medha/core/questions/question';
import { seededRandom } from '@medha/core/random';

import type { QuizPlan } from '../attempts/types';
import { finishAttempt, saveAnswers, startAttempt } from '../attempts/write';
import { openDatabase } from '../database';
import type { Database } from '../database';
import { connect } from './connectInMemory';

export const NOW = Date.parse('2027-01-06T06:00:00Z');

export const emptyDatabase = async () => openDatabase(await connect());

export const question = (id: string, changes: Partial<Question> = {}): Question => ({
  id,
  chapterId: 'vector',
  source: 'bank',
  revision: 1,
  text: `প্রশ্ন ${id}`,
  options: ['এক', 'দুই', 'তিন', 'চার'],
  correctIndex: 0,
  explanation: 'সূত্র থেকে পাই।',
  difficulty: 'easy',
  ...changes,
});

export const questions = (count: number, changes: Partial<Question> = {}) =>
  Array.from({ length: count }, (_, index) =>
    question(`${changes.chapterId ?? 'q'}${index}`, changes),
  );

export const pack = (held: Question[], changes: Partial<Pack> = {}): Pack => {
  const { kind = 'chapter', refId = held[0]?.chapterId ?? 'vector' } = changes;
  const drawings = { formulas: {}, glyphs: {}, figures: {} };
  return {
    id: `${kind}-${refId}`,
    kind,
    refId,
    version: '1',
    questions: held,
    ...drawings,
    ...changes,
  };
};

export interface Sitting extends Partial<QuizPlan> {
  id?: string;
  owner?: string;
  at?: number;
  finish?: boolean;
}

let sittings = 0;

/** Sits a quiz, one tap at a time, and gives its id. */
export async function sit(
  db: Database,
  chosen: Record<string, number | null>,
  sitting: Sitting = {},
) {
  const {
    id = `attempt-${++sittings}`,
    owner = 'guest',
    at = NOW,
    finish = true,
    ...rest
  } = sitting;
  const plan: QuizPlan = {
    kind: 'practice',
    mode: 'study',
    questionIds: Object.keys(chosen),
    ...rest,
  };
  await db.write((tx) => startAttempt(tx, owner, plan, { id, now: at, random: seededRandom(1) }));
  for (const [position, option] of Object.values(chosen).entries()) {
    if (option === null) continue;
    const edit = { position, chosen: option, flagged: false, timeMs: 900, chosenAt: at };
    await db.write((tx) => saveAnswers(tx, id, [edit], position));
  }
  if (finish) await db.write((tx) => finishAttempt(tx, id, at));
  return id;
}
