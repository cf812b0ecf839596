import type { Span } from '@medha/core/text/markup';

/** Spans with no space between them, such as a formula and its full stop: a line never breaks inside. */
export type Word = Span[];

const NO_BREAK_SPACE = '\u00a0';

/** Cuts spans at their line breaks. */
export function linesOf(spans: Span[]): Span[][] {
  const lines: Span[][] = [[]];
  for (const span of spans) {
    const pieces =
      span.kind === 'text' ? span.text.split('\n').map((text) => ({ ...span, text })) : [span];
    pieces.forEach((piece, index) => {
      if (index > 0) lines.push([]);
      if (piece.kind === 'formula' || piece.text) lines[lines.length - 1]!.push(piece);
    });
  }
  return lines;
}

/** Cuts a line after each run of spaces. A word keeps one, of a kind that no platform trims. */
export function wordsOf(line: Span[]): Word[] {
  const words: Word[] = [[]];
  for (const span of line) {
    if (span.kind === 'formula') {
      words[words.length - 1]!.push(span);
      continue;
    }
    span.text.split(/ +/).forEach((part, index, parts) => {
      const spaced = index < parts.length - 1;
      const text = spaced ? part + NO_BREAK_SPACE : part;
      if (text) words[words.length - 1]!.push({ ...span, text });
      if (spaced) words.push([]);
    });
  }
  return words.filter((word) => word.length > 0);
}
