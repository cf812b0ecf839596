import { createRequire } from 'node:module';

import { openSync, type Font } from 'fontkit';

const FONT_FILE = '@expo-google-fonts/noto-sans-bengali/400Regular/NotoSansBengali_400Regular.ttf';
const font = openSync(createRequire(import.meta.url).resolve(FONT_FILE)) as Font;
// Formulas are drawn a little larger than the text around them; Bangla inside one should not be.
const SCALE = 900 / font.unitsPerEm;

interface ShapedRun {
  width: number;
  glyphs: { path: string; x: number; y: number }[];
}

/** Outlines with their conjuncts formed, in thousandths of an em. */
export function shapeBangla(text: string): ShapedRun {
  const run = font.layout(text);
  let width = 0;
  const glyphs = run.glyphs.map((glyph, at) => {
    if (glyph.id === 0) throw new Error(`No font has a character of "${text}"`);
    const { xAdvance, xOffset, yOffset } = run.positions[at]!;
    const x = width + xOffset * SCALE;
    width += xAdvance * SCALE;
    return { path: glyph.path.scale(SCALE).toSVG(), x, y: yOffset * SCALE };
  });
  return { width, glyphs };
}
