import { createRequire } from 'node:module';

import type { Language } from '@medha/core/accounts/user';
import { expect, type Locator, type Page } from '@playwright/test';

// The app is CommonJS to Node.
const require = createRequire(import.meta.url);
const { translatorFor } =
  require('../../frontend/src/i18n/translate') as typeof import('@/i18n/translate');

/** The app's own phrases, for a test that runs in both languages. */
export { translatorFor };

type Role = Parameters<Page['getByRole']>[0];

/** A control on the screen that is showing, by its whole label or a pattern. */
export const control = (scope: Page | Locator, role: Role, name: string | RegExp): Locator =>
  scope.getByRole(role, { name, exact: true });

export const button = (scope: Page | Locator, name: string | RegExp): Locator =>
  control(scope, 'button', name);

/** Text on the screen that is showing: the screens under it stay in the page, hidden. */
export const text = (scope: Page | Locator, words: string | RegExp): Locator =>
  scope.getByText(words).filter({ visible: true });

/** From a fresh install to Home, as a guest aiming for Medical. */
export async function firstLaunch(
  page: Page,
  serverUrl: string,
  language: Language = 'en',
): Promise<void> {
  const t = translatorFor(language);
  await page.goto(`${serverUrl}/app/`);
  if (language === 'en') await button(page, 'English').click();
  await button(page, t('onboarding.understood')).click();
  await button(page, t('onboarding.guest')).click();
  await page.getByRole('checkbox', { name: t('track.medical') }).click();
  await button(page, t('common.continue')).click();
  await expect(control(page, 'tab', t('common.home'))).toBeVisible();
}

/** Waits until the service worker holds the whole app. Call it before going offline. */
export async function offlineReady(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, {
    timeout: 60_000,
  });
}

/** axe's serious and critical findings on what is showing. */
export async function accessProblems(page: Page): Promise<string[]> {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof import('axe-core') }).axe.run(),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** With SHOTS set to a folder, saves the screen there in both themes. Otherwise it does nothing. */
export async function shoot(page: Page, name: string): Promise<void> {
  if (!process.env.SHOTS) return;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(400);
    await page.screenshot({ path: `${process.env.SHOTS}/${name}-${colorScheme}.png` });
  }
}
