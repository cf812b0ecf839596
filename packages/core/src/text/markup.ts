export type Span = { kind: 'text'; text: string; bold: boolean } | { kind: 'formula'; tex: string };

// In order: an escaped dollar, $$…$$, $…$, \ce{…} with one level of inner braces, a bold mark.
const MARK = /\\\$|\$\$([^$]+)\$\$|\$((?:\\[^]|[^$\\])+)\$|(\\ce\{(?:[^{}]|\{[^{}]*\})*\})|\*\*/g;

/** "$5 and $10" is two prices, not a formula. */
const isPricePair = (inside: string, after: string): boolean =>
  /^\d[^]*\s$/.test(inside) && /\d/.test(after);

/** Splits a text into plain runs and formulas. A mark that is never closed stays text. */
export function splitMarkup(source: string): Span[] {
  const spans: Span[] = [];
  let bold = false;
  let taken = 0;
  const addText = (text: string): void => {
    const last = spans[spans.length - 1];
    if (last?.kind === 'text' && last.bold === bold) last.text += text;
    else if (text) spans.push({ kind: 'text', text, bold });
  };

  const marks = new RegExp(MARK);
  for (let mark = marks.exec(source); mark; mark = marks.exec(source)) {
    const [whole, display, inline, chemistry] = mark;
    addText(source.slice(taken, mark.index));
    const tex = (display ?? inline ?? chemistry)?.trim();
    if (inline && isPricePair(inline, source.charAt(marks.lastIndex))) {
      addText('$');
      marks.lastIndex = mark.index + 1;
    } else if (tex) spans.push({ kind: 'formula', tex });
    else if (whole === '**' && (bold || source.includes('**', marks.lastIndex + 1))) bold = !bold;
    else addText(whole === '\\$' ? '$' : whole);
    taken = marks.lastIndex;
  }
  addText(source.slice(taken));
  return spans;
}

export const formulasIn = (source: string): string[] =>
  splitMarkup(source).flatMap((span) => (span.kind === 'formula' ? [span.tex] : []));

/** LaTeX outside `$…$` would be shown as raw backslashes. */
export const hasBareLatex = (source: string): boolean =>
  splitMarkup(source).some((span) => span.kind === 'text' && /\\[a-z]{2}|[_^]\{/i.test(span.text));

/** The text without its marks, for labels and search. */
export const plainText = (source: string): string =>
  splitMarkup(source)
    .map((span) => (span.kind === 'text' ? span.text : span.tex))
    .join('');
