import { createHash } from 'node:crypto';

import svgpath from 'svgpath';

export interface Glyph {
  id: string;
  /** Relative, so that a move in front of it places it. */
  outline: string;
  box: { left: number; bottom: number; right: number; top: number };
}

// Bounded by the number of glyphs in the two fonts.
const known = new Map<string, Glyph>();

function measure(path: string): Glyph['box'] {
  const xs: number[] = [];
  const ys: number[] = [];
  svgpath(`${path}z`).iterate((_segment, index, x, y) => {
    if (index === 0) return;
    xs.push(x);
    ys.push(y);
  });
  return {
    left: Math.min(...xs),
    bottom: Math.min(...ys),
    right: Math.max(...xs),
    top: Math.max(...ys),
  };
}

export function glyphOf(path: string): Glyph {
  let glyph = known.get(path);
  if (!glyph) {
    const outline = svgpath(path).abs().round(0).rel().toString().replace(/^M/, 'm');
    const id = createHash('sha1').update(outline).digest('base64url').slice(0, 6);
    glyph = { id, outline, box: measure(path) };
    known.set(path, glyph);
  }
  return glyph;
}
