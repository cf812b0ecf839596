import type { Formula, Typeset } from '@medha/core/text/formula';

import { renderSvg } from './engine';
import { flatten } from './flatten';

const MAX_TEX_LENGTH = 1500;
const MAX_NESTING = 24;
// One author's definitions would otherwise last into the next author's formulas.
const DEFINITION = /\\(DeclareMathOperator|label|tag)\b/;

export type TypesetResult =
  { formula: Formula; glyphs: Typeset['glyphs']; problem?: undefined } | { problem: string };

function nestingOf(tex: string): number {
  let depth = 0;
  let deepest = 0;
  for (const [mark] of tex.matchAll(/[{}]|\\left\b|\\right\b/g)) {
    depth += mark === '{' || mark === '\\left' ? 1 : -1;
    deepest = Math.max(deepest, depth);
  }
  return deepest;
}

/** A formula as placed glyphs, or the reason that it cannot be drawn. */
export function typeset(tex: string): TypesetResult {
  if (tex.length > MAX_TEX_LENGTH) return { problem: `Longer than ${MAX_TEX_LENGTH} characters` };
  if (nestingOf(tex) > MAX_NESTING) return { problem: `Nested more than ${MAX_NESTING} deep` };
  if (DEFINITION.test(tex)) return { problem: 'Definitions, labels and tags are not supported' };
  try {
    return flatten(renderSvg(tex));
  } catch (error) {
    return { problem: (error as Error).message };
  }
}
