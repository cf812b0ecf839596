import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { usePreferences } from '@/hooks/usePreferences';
import { LocaleContext, LOCALES } from '@/i18n';
import { tellPlatform } from '@/lib/platformAppearance';
import { COLUMN_WIDTH, PaletteContext } from '@/theme';
import { DARK, LIGHT } from '@/theme/palette';

/** Gives everything below the chosen theme and language, in a centred column. */
export function Appearance({ children }: { children: ReactNode }): ReactElement {
  const { theme, language } = usePreferences();
  const system = useColorScheme();
  const colors = (theme === 'system' ? system : theme) === 'dark' ? DARK : LIGHT;

  useEffect(() => {
    tellPlatform(theme, language);
    void setBackgroundColorAsync(colors.page);
  }, [theme, language, colors]);

  return (
    <PaletteContext value={colors}>
      <LocaleContext value={LOCALES[language]}>
        <StatusBar style={colors.isDark ? 'light' : 'dark'} />
        <View style={[styles.window, { backgroundColor: colors.card }]}>
          <View style={[styles.column, { backgroundColor: colors.page }]}>{children}</View>
        </View>
      </LocaleContext>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
});
