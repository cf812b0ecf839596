// Keys and choices are strings with one character a question, so that a country's entries are
// small to store and quick to grade, in JavaScript and in SQL.
import { OPTION_COUNT } from '@medha/core/questions/question';
import { fromHundredths, scoreHundredths, type Marking } from '@medha/core/quiz/score';
import type { SubmittedAnswer } from '@medha/core/tournaments/wire';

import type { TournamentRow } from './tables';

export const SKIPPED = '-';
export const VOIDED = 'x';
const DIGIT_ZERO = 48;
/** Times are milliseconds in three bytes each, as base64. */
const TIME_BYTES = 3;
const MAX_TIME_MS = 256 ** TIME_BYTES - 1;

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

/** The questions of a paper, in order and by id. */
export interface Layout {
  questionIds: string[];
  positions: Map<string, number>;
}

/** Checks and packs in one pass. A string says what is wrong. Unanswered ones may be left out. */
export function packAnswers(answers: unknown, { questionIds, positions }: Layout): Sheet | string {
  const count = questionIds.length;
  if (!Array.isArray(answers)) return 'answers must be a list';
  if (answers.length > count) return 'There are more answers than questions';
  const choices = Buffer.allocUnsafe(count).fill(SKIPPED);
  const times = Buffer.allocUnsafe(count * TIME_BYTES).fill(0);
  const seen = Buffer.allocUnsafe(count).fill(0);
  for (let sent = 0; sent < answers.length; sent++) {
    const { questionId, chosen = null, timeMs = 0 } = answers[sent] ?? {};
    // The app sends them in order, and comparing an id is far cheaper than hashing it.
    const at = questionId === questionIds[sent] ? sent : positions.get(questionId);
    if (at === undefined || seen[at]!++) return 'Each answer must name another of its questions';
    if (chosen !== null && !(Number.isInteger(chosen) && chosen >= 0 && chosen < OPTION_COUNT)) {
      return 'chosen must be 0 to 3, or null';
    }
    if (typeof timeMs !== 'number') return 'timeMs must be a number';
    if (chosen !== null) choices[at] = DIGIT_ZERO + chosen;
    // A phone's clock can jump. That must not cost its owner the entry.
    times.writeUIntLE(Math.min(Math.max(timeMs, 0), MAX_TIME_MS), at * TIME_BYTES, TIME_BYTES);
  }
  return { choices: choices.toString('latin1'), times: times.toString('base64') };
}

export function unpackAnswers({ choices, times }: Sheet, questionIds: string[]): SubmittedAnswer[] {
  const timesMs = Buffer.from(times, 'base64');
  return questionIds.map((questionId, at) => ({
    questionId,
    chosen: choices[at] === SKIPPED ? null : Number(choices[at]),
    timeMs: timesMs.readUIntLE(at * TIME_BYTES, TIME_BYTES),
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
