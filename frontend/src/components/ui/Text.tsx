import { Children, type ReactElement } from 'react';
import { Text as RawText, StyleSheet, type TextProps as RawTextProps } from 'react-native';

import { useColors, type Palette, type Tone } from '@/theme';
import { FONTS, TYPE, type TypeVariant } from '@/theme/type';

export type TextColor = Tone | 'text' | 'secondary' | 'muted' | 'onFill';

export interface TextProps extends RawTextProps {
  variant?: TypeVariant;
  color?: TextColor;
  bold?: boolean;
  center?: boolean;
  /** Takes the rest of a row, and wraps. */
  grow?: boolean;
}

export function textColor(colors: Palette, color: TextColor): string {
  const value = colors[color];
  return typeof value === 'string' ? value : value.text;
}

const hasBangla = ({ children }: RawTextProps): boolean =>
  Children.toArray(children).some((child) => typeof child === 'string' && /[ঀ-৿]/.test(child));

/** The only place that sets font, size and line height. */
export function Text({
  variant = 'body',
  color = 'text',
  bold,
  center,
  grow,
  style,
  ...rest
}: TextProps): ReactElement {
  const colors = useColors();
  let font: keyof typeof FONTS = TYPE[variant].font;
  // The headline face has no Bangla.
  if (font === 'headline' ? hasBangla(rest) : bold) font = 'strong';
  return (
    <RawText
      maxFontSizeMultiplier={2}
      style={[
        sizes[variant],
        styles[font],
        { color: textColor(colors, color) },
        center && styles.center,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

const sizes = StyleSheet.create(
  Object.fromEntries(
    Object.entries(TYPE).map(([name, { fontSize, lineHeight }]) => [
      name,
      { fontSize, lineHeight },
    ]),
  ),
);

const styles = StyleSheet.create({
  regular: { fontFamily: FONTS.regular },
  strong: { fontFamily: FONTS.strong },
  headline: { fontFamily: FONTS.headline },
  center: { textAlign: 'center' },
  grow: { flex: 1 },
});
