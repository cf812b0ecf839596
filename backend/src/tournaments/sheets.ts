// Keys and choices are strings with one character a question, so that a country's entries are
// small to store and quick to grade, in JavaScript and in SQL.
import { OPTION_COUNT } from '@medha/core/questions/question';
import { fromHundredths, scoreHundredths, type Marking } from '@medha/core/quiz/score';
import type { SubmittedAnswer } from '@medha/core/tournaments/wire';

import type { TournamentRow } from './tables';

export const SKIPPED = '-';
export const VOIDED = 'x';
const MAX_TIME_MS = 24 * 60 * 60 * 1000;

export interface Sheet {
  choices: string;
  times: string;
}

export const keyOf = (question: { correctIndex?: number | null; voided?: boolean }): string =>
  question.voided ? VOIDED : String(question.correctIndex);

export const markingOf = (tournament: TournamentRow): Marking => ({
  markPerQ: fromHundredths(tournament.markHundredths),
  negativeMark: fromHundredths(tournament.negativeHundredths),
});

/** Checks and packs in one pass. A string says what is wrong. Unanswered questions may be left out. */
export function packAnswers(answers: unknown, positions: Map<string, number>): Sheet | string {
  if (!Array.isArray(answers)) return 'answers must be a list';
  if (answers.length > positions.size) return 'There are more answers than questions';
  const choices: (number | string)[] = Array(positions.size).fill(SKIPPED);
  const times: number[] = Array(positions.size).fill(0);
  const seen = new Uint8Array(positions.size);
  for (const answer of answers) {
    const { questionId, chosen = null, timeMs = 0 } = answer ?? {};
    const at = positions.get(questionId);
    if (at === undefined || seen[at]!++) return 'Each answer must name another of its questions';
    if (chosen !== null && !(Number.isInteger(chosen) && chosen >= 0 && chosen < OPTION_COUNT)) {
      return 'chosen must be 0 to 3, or null';
    }
    if (typeof timeMs !== 'number') return 'timeMs must be a number';
    choices[at] = chosen ?? SKIPPED;
    // A phone's clock can jump. That must not cost its owner the entry.
    times[at] = Math.min(Math.max(timeMs, 0), MAX_TIME_MS) | 0;
  }
  return { choices: choices.join(''), times: times.join() };
}

export function unpackAnswers({ choices, times }: Sheet, questionIds: string[]): SubmittedAnswer[] {
  const timesMs = times.split(',');
  return questionIds.map((questionId, at) => ({
    questionId,
    chosen: choices[at] === SKIPPED ? null : Number(choices[at]),
    timeMs: Number(timesMs[at]),
  }));
}

/** In hundredths. */
export function grade(choices: string, keys: string, marking: Marking): number {
  const tally = { correct: 0, wrong: 0 };
  for (let at = 0; at < keys.length; at++) {
    if (choices[at] === keys[at]) tally.correct++;
    else if (choices[at] !== SKIPPED && keys[at] !== VOIDED) tally.wrong++;
  }
  return scoreHundredths(tally, marking);
}
