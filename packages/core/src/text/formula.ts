/**
 * A typeset formula, in thousandths of an em, with y pointing up from the baseline.
 * Each layer is `[scaleX, scaleY, glyph, x, y, glyph, x, y, …]`; x and y are before scaling.
 * Rules (fraction bars and the like) are `[x, y, width, height, …]`.
 */
export type Formula = [
  width: number,
  ascent: number,
  depth: number,
  layers: [scaleX: number, scaleY: number, ...placed: (string | number)[]][],
  rules: number[],
];

/** Formulas by their LaTeX, and the outlines that they place, as relative SVG paths. */
export interface Typeset {
  formulas: Record<string, Formula>;
  glyphs: Record<string, string>;
}

export interface FormulaPath {
  d: string;
  scaleX: number;
  scaleY: number;
}

/** One path for each size of type, so that a formula costs a few nodes and not one a glyph. */
export function formulaPaths(formula: Formula, glyphs: Typeset['glyphs']): FormulaPath[] {
  const [, , , layers, rules] = formula;
  const paths = layers.map(([scaleX, scaleY, ...placed]) => {
    let d = '';
    for (let at = 0; at < placed.length; at += 3) {
      d += `M${placed[at + 1]} ${placed[at + 2]}${glyphs[placed[at]!] ?? ''}`;
    }
    return { d, scaleX, scaleY };
  });
  let d = '';
  for (let at = 0; at < rules.length; at += 4) {
    const [x, y, width = 0, height] = rules.slice(at, at + 4);
    d += `M${x} ${y}h${width}v${height}h${-width}z`;
  }
  return d ? [...paths, { d, scaleX: 1, scaleY: 1 }] : paths;
}

export const glyphIdsOf = ([, , , layers]: Formula): string[] =>
  layers.flatMap((layer) => layer.filter((entry) => typeof entry === 'string'));
