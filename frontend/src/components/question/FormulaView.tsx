import { formulaPaths, type Formula, type Typeset } from '@medha/core/text/formula';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** The maths face has a smaller x-height than the text face. */
const OPTICAL_SCALE = 1.12;
/** The middle of a line of Noto Sans Bengali is this far above its baseline, in the formula's units. */
const LINE_MIDDLE = 254 / OPTICAL_SCALE;
/** Room for italic overhangs, and between tall formulas on neighbouring lines. */
const MARGIN = 60;
/** Narrower than this, a formula fits any line. */
const ALWAYS_FITS = 140;

interface FormulaViewProps {
  tex: string;
  formula: Formula;
  glyphs: Typeset['glyphs'];
  fontSize: number;
  color: string;
}

/** Padded so that centring it in a line of words puts both on one baseline. */
export function FormulaView({
  tex,
  formula,
  glyphs,
  fontSize,
  color,
}: FormulaViewProps): ReactElement {
  const [advance, ascent, depth] = formula;
  const pixels = (fontSize * OPTICAL_SCALE) / 1000;
  const half = Math.max(ascent - LINE_MIDDLE, depth + LINE_MIDDLE) + MARGIN;
  const width = advance + MARGIN;
  const drawing = (
    <Svg
      role="img"
      aria-label={tex}
      width={width * pixels}
      height={2 * half * pixels}
      viewBox={`${-MARGIN / 2} ${-LINE_MIDDLE - half} ${width} ${2 * half}`}
      style={styles.drawing}
    >
      {formulaPaths(formula, glyphs).map(({ d, scaleX, scaleY }, index) => (
        <Path key={index} d={d} fill={color} transform={`scale(${scaleX} ${-scaleY})`} />
      ))}
    </Svg>
  );
  if (width * pixels < ALWAYS_FITS) return drawing;
  return (
    <ScrollView horizontal persistentScrollbar style={styles.scroller}>
      {drawing}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  drawing: { flexShrink: 0 },
  scroller: { flexGrow: 0, flexShrink: 1 },
});
