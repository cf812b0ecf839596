import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { exportJWK, generateKeyPair, SignJWT } from 'jose';

import { button, control } from './support/app';
import { expect, test } from './support/fixtures';

const { publicKey, privateKey } = await generateKeyPair('RS256');
const keySet = JSON.stringify({ keys: [await exportJWK(publicKey)] });

test.use({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async serverOptions({}, use) {
    const keys = createServer((_, reply) => reply.end(keySet)).listen(0, '127.0.0.1');
    await once(keys, 'listening');
    const GOOGLE_KEYS_URL = `http://127.0.0.1:${(keys.address() as AddressInfo).port}`;
    await use({ env: { GOOGLE_KEYS_URL, GOOGLE_CLIENT_IDS: 'web-client' } });
    keys.close();
  },
});

// Google's page is a stand-in inside the browser, which answers as OpenID Connect's implicit flow does.
test('Google’s popup hands its ID token to the app, which signs in with it', async ({
  app,
  context,
  server,
}) => {
  await context.route('https://accounts.google.com/**', async (route) => {
    const asked = Object.fromEntries(new URL(route.request().url()).searchParams);
    const idToken = await new SignJWT({
      email: 'nila@example.com',
      email_verified: true,
      name: 'Nila',
      nonce: asked.nonce,
    })
      .setProtectedHeader({ alg: 'RS256' })
      .setIssuer('https://accounts.google.com')
      .setAudience(asked.client_id!)
      .setSubject('1')
      .setExpirationTime('5m')
      .sign(privateKey);
    const back = `${asked.redirect_uri}#state=${asked.state}&id_token=${idToken}`;
    await route.fulfill({
      contentType: 'text/html',
      body: `<script>location.replace(${JSON.stringify(back)})</script>`,
    });
  });
  await app.goto(`${server.url}/app/sign-in`);
  await button(app, 'Continue with Google').click();
  await expect(control(app, 'textbox', 'Name')).toHaveValue('Nila');
});
