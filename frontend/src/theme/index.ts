import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DARK, LIGHT, type Palette } from './palette';

export { COLUMN_WIDTH, radius, space, TOUCH_TARGET, type Space } from './metrics';
export type { Palette, Tone } from './palette';

export const PaletteContext = createContext(LIGHT);

export const useColors = (): Palette => useContext(PaletteContext);

/** A hook that gives the styles for the current theme. Both sheets are built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Palette) => T,
): () => T {
  const light = StyleSheet.create<T>(build(LIGHT));
  const dark = StyleSheet.create<T>(build(DARK));
  return function useStyles() {
    return useColors().isDark ? dark : light;
  };
}
