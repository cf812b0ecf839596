import type { Locator, Page } from '@playwright/test';

import type { TestServer, TestUser } from '../../backend/src/testing/testServer';
import { signIn } from './account';
import { control } from './app';
import { test as base, expect } from './fixtures';

export const test = base.extend<{ editor: TestUser }>({
  /** The editor that `app` is signed in as. */
  async editor({ app, server, language }, use) {
    const editor = await server.signUp({ isEditor: true, language });
    await signIn(app, server, editor, language);
    await use(editor);
  },
});

export const field = (scope: Page | Locator, label: string): Locator =>
  control(scope, 'textbox', label);

export async function openEditor(page: Page, server: TestServer, place = ''): Promise<void> {
  await page.goto(`${server.url}/app/editor/${place}`);
}

export { expect };
