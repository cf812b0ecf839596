import { formulaPaths, type Formula, type Typeset } from '@medha/core/text/formula';
import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';

/** The maths face has a smaller x-height than the text face. */
const OPTICAL_SCALE = 1.12;
/** The middle of a line of Noto Sans Bengali is this far above its baseline, in the formula's units. */
const LINE_MIDDLE = 254 / OPTICAL_SCALE;
/** Room for italic overhangs, and between tall formulas on neighbouring lines. */
const MARGIN = 60;
/** Narrower than this, a formula fits any line. */
const ALWAYS_FITS = 140;

/** Phones hide scrollbars, so a formula that runs past the line says so with an arrow. */
function Sideways({ width, children }: { width: number; children: ReactNode }): ReactElement {
  const [overflows, setOverflows] = useState(false);
  return (
    <View style={styles.sideways}>
      <ScrollView
        horizontal
        tabIndex={overflows ? 0 : undefined}
        onLayout={({ nativeEvent }) => setOverflows(nativeEvent.layout.width < width - 2)}
        style={styles.scroller}
      >
        {children}
      </ScrollView>
      {overflows && <Icon icon={ChevronsLeftRight} color="brand" size={18} />}
    </View>
  );
}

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
  return width * pixels < ALWAYS_FITS ? (
    drawing
  ) : (
    <Sideways width={width * pixels}>{drawing}</Sideways>
  );
}

const styles = StyleSheet.create({
  drawing: { flexShrink: 0 },
  sideways: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, maxWidth: '100%' },
  scroller: { flexGrow: 0, flexShrink: 1 },
});
