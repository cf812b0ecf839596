import { labelledLine, type Line, numberedLine, type NumberedLine } from './lines';
import { opensOptions } from './options';

type Candidate = NumberedLine & { at: number };

/**
 * Picks the numbered lines that start questions, among those between one question's options and
 * the next one's. The rest are the steps of an explanation or the statements of a question, which
 * count from 1 again.
 */
function chooseStarts(candidates: Candidate[], previous: number, hasOptions: boolean): Candidate[] {
  const lastWith = new Map(candidates.filter((c) => !c.isDecimal).map((c) => [c.number, c.at]));
  const chosen: Candidate[] = [];
  let listStart: Candidate | undefined;
  let listed = 0;
  for (const candidate of candidates) {
    const { number, at, isDecimal } = candidate;
    const expected = (chosen.at(-1)?.number ?? previous) + 1;
    const isStillAwaited = chosen.length === 0 && (lastWith.get(expected) ?? -1) <= at;
    const continuesList = listed > 0 && number === listed + 1;
    const isDoubtful = continuesList || isDecimal;
    const isStart =
      number === expected
        ? !isDoubtful || (isStillAwaited && hasOptions)
        : !isDoubtful && number !== 1 && isStillAwaited && hasOptions;
    if (isStart) {
      chosen.push(candidate);
      listed = 0;
    } else if (!isDecimal && (number === 1 || continuesList)) {
      if (number === 1 && (listed !== 1 || chosen.length > 0)) listStart = candidate;
      listed = number;
    }
  }
  // Numbering starts again, as it does for each subject of some papers.
  if (hasOptions && listStart && (chosen.length === 0 || listed === 1)) chosen.push(listStart);
  return chosen;
}

/** In a text without numbers, a question is the paragraph before its options. */
function paragraphStart(lines: Line[], options: number, floor: number): number {
  let at = options;
  while (at > floor + 1 && !lines[at - 1]!.text) at -= 1;
  while (at > floor + 1 && lines[at - 1]!.text && !labelledLine(lines[at - 1]!.text)) at -= 1;
  return at;
}

/** The indexes of the lines on which questions start. */
export function questionStarts(lines: Line[]): number[] {
  const starts: number[] = [];
  const optionLines: number[] = [];
  let candidates: Candidate[] = [];
  let previous = 0;
  const settle = (hasOptions: boolean): void => {
    for (const { at, number } of chooseStarts(candidates, previous, hasOptions)) {
      starts.push(at);
      previous = number;
    }
    candidates = [];
  };

  lines.forEach(({ text }, at) => {
    const numbered = numberedLine(text);
    const isNumberedOptions =
      numbered?.number === 1 && opensOptions(text) && !opensOptions(numbered.rest);
    if (numbered && !isNumberedOptions) candidates.push({ ...numbered, at });
    if (!opensOptions(text)) return;
    optionLines.push(at);
    settle(true);
  });
  settle(false);
  if (starts.length > 0) return starts;
  return optionLines.map((at, nth) => paragraphStart(lines, at, optionLines[nth - 1] ?? -1));
}
