import { Appearance } from 'react-native';

/** The phone's own dialogs, pickers and keyboard follow the app's theme. */
export function tellPlatform(theme: 'system' | 'light' | 'dark', _language: string): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
