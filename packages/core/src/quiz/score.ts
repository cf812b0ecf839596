export type Verdict = 'correct' | 'wrong' | 'skipped';

/** As the wire and the screen show them: decimals with at most two places. */
export interface Marking {
  markPerQ: number;
  negativeMark: number;
}

export type Tally = Record<Verdict, number>;

export const EXAM_MARKING: Marking = { markPerQ: 1, negativeMark: 0.25 };
/** Practice and study count right answers and take nothing off. */
export const PRACTICE_MARKING: Marking = { markPerQ: 1, negativeMark: 0 };

export const toHundredths = (marks: number): number => Math.round(marks * 100);
export const fromHundredths = (hundredths: number): number => hundredths / 100;

export function verdictOf(chosen: number | null, correctIndex: number): Verdict {
  if (chosen === null) return 'skipped';
  return chosen === correctIndex ? 'correct' : 'wrong';
}

export function tallyOf(verdicts: Iterable<Verdict>): Tally {
  const tally = { correct: 0, wrong: 0, skipped: 0 };
  for (const verdict of verdicts) tally[verdict]++;
  return tally;
}

/** In whole hundredths, so that equal scores are equal numbers. */
export const scoreHundredths = (tally: Omit<Tally, 'skipped'>, marking: Marking): number =>
  tally.correct * toHundredths(marking.markPerQ) - tally.wrong * toHundredths(marking.negativeMark);

export const scoreOf = (tally: Omit<Tally, 'skipped'>, marking: Marking): number =>
  fromHundredths(scoreHundredths(tally, marking));

/** Correct ÷ answered, or null when nothing was answered. */
export const accuracyOf = ({ correct, wrong }: Omit<Tally, 'skipped'>): number | null =>
  correct + wrong === 0 ? null : correct / (correct + wrong);
