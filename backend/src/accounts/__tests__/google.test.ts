import { once } from 'node:events';
import { createServer } from 'node:http';

import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../../testing/testServer';

const google = await generateKeyPair('RS256');
const stranger = await generateKeyPair('RS256');
const keySet = { keys: [{ ...(await exportJWK(google.publicKey)), kid: 'k1', alg: 'RS256' }] };
let keysAreUp = false;
const keyServer = createServer((_, reply) =>
  reply.writeHead(keysAreUp ? 200 : 500).end(JSON.stringify(keySet)),
);
let server: TestServer;

const claims = (changes) => ({
  iss: 'https://accounts.google.com',
  aud: 'android-client',
  sub: '1',
  exp: Math.floor(Date.now() / 1000) + 600,
  email: 'Nila@example.com',
  email_verified: true,
  name: 'Nila Akter',
  ...changes,
});
const tokenWith = (changes = {}, key = google.privateKey) =>
  new SignJWT(claims(changes)).setProtectedHeader({ alg: 'RS256', kid: 'k1' }).sign(key);
const signIn = async (idToken) => server.call('POST', '/auth/google', { idToken: await idToken });

beforeAll(async () => {
  await once(keyServer.listen(0, '127.0.0.1'), 'listening');
  const GOOGLE_KEYS_URL = `http://127.0.0.1:${keyServer.address().port}/certs`;
  server = await startTestServer({
    env: { GOOGLE_KEYS_URL, GOOGLE_CLIENT_IDS: 'web-client,android-client' },
  });
});
afterAll(async () => {
  await server.close();
  keyServer.close();
});

test('keys that cannot be fetched are a passing failure, and then a good token signs in', async () => {
  expect((await signIn(tokenWith())).status).toBe(503);
  keysAreUp = true;
  expect((await signIn(tokenWith())).body.user).toMatchObject({
    email: 'nila@example.com',
    displayName: 'Nila Akter',
  });
});

test('the same address is the same account, and keeps its own name', async () => {
  const known = await server.signUp({ email: 'known@example.com', displayName: 'Known' });
  const { body } = await signIn(
    tokenWith({ email: 'KNOWN@example.com', iss: 'accounts.google.com' }),
  );
  expect(body.user).toMatchObject({ id: known.id, displayName: 'Known' });
});

test.each([
  ['another signer', () => tokenWith({}, stranger.privateKey)],
  ['no signature', () => new UnsecuredJWT(claims({})).encode()],
  ['another issuer', () => tokenWith({ iss: 'https://example.com' })],
  ['another audience', () => tokenWith({ aud: 'other-app' })],
  ['a past expiry', () => tokenWith({ exp: Math.floor(Date.now() / 1000) - 120 })],
  ['no expiry', () => tokenWith({ exp: undefined })],
  ['an unverified address', () => tokenWith({ email_verified: false })],
  ['no address', () => tokenWith({ email: undefined })],
  ['nonsense', () => 'a.b.c'],
])('a token with %s is refused', async (_, makeToken) => {
  expect((await signIn(makeToken())).body).toMatchObject({ status: 401, code: 'bad-google-token' });
});
