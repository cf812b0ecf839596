/** Scrollbars follow the app's theme, and screen readers its language. */
export function tellPlatform(theme: 'system' | 'light' | 'dark', language: string): void {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
}
