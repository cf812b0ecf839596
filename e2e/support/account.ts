import type { Language } from '@medha/core/accounts/user';
import { expect, type Page } from '@playwright/test';

import { mailedCode } from '../../backend/src/testing/mailbox';
import { callerFor, type Caller, type TestServer } from '../../backend/src/testing/testServer';
import { button, control, translatorFor } from './app';

/** From the sign-in screen, as far as the accepted code. */
export async function enterCode(
  page: Page,
  server: TestServer,
  email: string,
  language: Language = 'en',
): Promise<void> {
  const t = translatorFor(language);
  await control(page, 'textbox', t('account.email')).fill(email);
  await button(page, t('account.sendCode')).click();
  const field = control(page, 'textbox', t('account.code'));
  await field.waitFor();
  await field.fill(mailedCode(server.services.settings.DATA_DIR, email));
  await expect(field).toHaveCount(0);
}

/**
 * Signs a guest with no records in to an account from `server.signUp`, through the real screens,
 * and ends on Home.
 */
export async function signIn(
  page: Page,
  server: TestServer,
  { email }: { email: string },
  language: Language = 'en',
): Promise<void> {
  await page.goto(`${server.url}/app/sign-in`);
  await enterCode(page, server, email, language);
  await expect(control(page, 'tab', translatorFor(language)('common.home'))).toBeVisible();
}

/** Calls the server with the token that this browser holds. */
export async function callerOf(page: Page, server: TestServer): Promise<Caller> {
  return callerFor(server.url, (await page.evaluate(() => localStorage.getItem('medha.session')))!);
}
