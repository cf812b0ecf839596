import type { Bank } from '@medha/content/bank';
import type { Language } from '@medha/core/accounts/user';
import { test as base, expect, type Page } from '@playwright/test';

import { startTestServer, type TestServer } from '../../backend/src/testing/testServer';
import { firstLaunch } from './app';

interface Fixtures {
  /** Set with `test.use`. The default is the small bank, which starts fastest. */
  serverOptions: { bank?: () => Bank; env?: Record<string, string> };
  language: Language;
  /** The real server, for this test alone. */
  server: TestServer;
  /** `page`, on Home as a guest. An uncaught error in it fails the test. */
  app: Page;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  language: ['en', { option: true }],
  async server({ serverOptions: { bank, env } }, use) {
    const server = await startTestServer({ bank: bank?.(), env });
    await use(server);
    await server.close();
  },
  async app({ page, server, language }, use) {
    const uncaught: string[] = [];
    page.on('pageerror', (error) => uncaught.push(error.message));
    await firstLaunch(page, server.url, language);
    await use(page);
    expect(uncaught).toEqual([]);
  },
});

export { expect };
