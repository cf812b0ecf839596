import type { Typeset } from '@medha/core/text/formula';
import { plainText, splitMarkup, type Span } from '@medha/core/text/markup';
import { createContext, memo, useContext, type ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';

import { Text, textColor, type TextColor } from '@/components/ui/Text';
import { useColors } from '@/theme';
import { TYPE, type TypeVariant } from '@/theme/type';

import { FormulaView } from './FormulaView';
import { linesOf, wordsOf } from './lines';

/** The formulas for every RichText below it. */
export const TypesetContext = createContext<Typeset>({ formulas: {}, glyphs: {} });

interface RichTextProps {
  /** Text with `$…$`, `\ce{}`, `**bold**` and line breaks. */
  text: string;
  typeset?: Typeset;
  variant?: TypeVariant;
  color?: TextColor;
}

const isText = (span: Span): boolean => span.kind === 'text';

export const RichText = memo(function RichText({
  text,
  typeset,
  variant = 'body',
  color = 'text',
}: RichTextProps): ReactElement {
  const shared = useContext(TypesetContext);
  const colors = useColors();
  const { formulas, glyphs } = typeset ?? shared;
  const fontSize = TYPE[variant].fontSize * Math.min(2, PixelRatio.getFontScale());

  const draw = (span: Span, key: number): ReactElement => {
    if (span.kind === 'formula' && Object.hasOwn(formulas, span.tex)) {
      const drawing = { tex: span.tex, formula: formulas[span.tex]!, glyphs, fontSize };
      return <FormulaView key={key} {...drawing} color={textColor(colors, color)} />;
    }
    return (
      <Text
        key={key}
        variant={variant}
        color={color}
        bold={span.kind === 'text' && span.bold}
        style={styles.piece}
      >
        {span.kind === 'text' ? span.text : span.tex}
      </Text>
    );
  };

  const paragraph = (spans: Span[], key?: number): ReactElement => (
    <Text key={key} variant={variant} color={color}>
      {spans.map((span, index) =>
        span.kind === 'text' && !span.bold ? span.text : draw(span, index),
      )}
    </Text>
  );

  const spans = splitMarkup(text);
  if (spans.every(isText)) return paragraph(spans);

  // Views nested in Text overlap the next line when they are tall, so these lines wrap word by word.
  return (
    <View
      accessible
      aria-label={Platform.OS === 'web' ? undefined : plainText(text)}
      style={styles.lines}
    >
      {linesOf(spans).map((line, row) =>
        line.every(isText) ? (
          paragraph(line, row)
        ) : (
          <View key={row} style={styles.line}>
            {wordsOf(line).map((word, index) =>
              word.length === 1 ? (
                draw(word[0]!, index)
              ) : (
                <View key={index} style={styles.word}>
                  {word.map(draw)}
                </View>
              ),
            )}
          </View>
        ),
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  lines: { gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  word: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  piece: { maxWidth: '100%' },
});
