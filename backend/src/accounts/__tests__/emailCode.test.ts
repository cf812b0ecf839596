import { toBanglaDigits } from '@medha/core/text/normalise';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { mailedCode } from '../../testing/mailbox';
import { callerFor, startTestServer, type TestServer } from '../../testing/testServer';
import { sessions, signInCodes } from '../tables';
import { appointEditors } from '../users';

const MINUTE = 60_000;
const inbox = [];
let rejectMail = false;
let server: TestServer;

const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  onData: async (stream, { envelope }, done) => {
    const text = Buffer.concat(await stream.toArray()).toString();
    if (rejectMail) return done(new Error('Mailbox full'));
    inbox.push({ to: envelope.rcptTo.map(({ address }) => address), text });
    done();
  },
});

beforeAll(async () => {
  await new Promise((listening) => smtp.listen(0, '127.0.0.1', listening));
  const SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
  server = await startTestServer({
    env: { SMTP_URL, EDITOR_EMAILS: 'Editor@example.com', LOG_LEVEL: 'silent' },
  });
});
afterAll(async () => {
  await server.close();
  await new Promise((closed) => smtp.close(closed));
});

const request = (email) => server.call('POST', '/auth/email/request', { email });
const verify = (email, code) => server.call('POST', '/auth/email/verify', { email, code });
const lastCode = () => /^Subject: (\d{6})/m.exec(inbox.at(-1).text)[1];
const codeFor = (email) => request(email).then(lastCode);
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const signIn = async (email) => (await verify(email, await codeFor(email))).body;

test('a code goes by SMTP, is stored hashed, and signs in once', async () => {
  const reply = await request('rumi@example.com');
  const code = lastCode();
  expect(inbox.at(-1).to).toEqual(['rumi@example.com']);
  expect(reply.body).toEqual({ codeDelivery: 'mail' });
  expect(JSON.stringify(await server.db.select().from(signInCodes))).not.toContain(code);

  const replies = await Promise.all([1, 2, 3].map(() => verify('rumi@example.com', code)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  const { token, user } = replies.find(({ status }) => status === 200).body;
  expect(user).toMatchObject({ email: 'rumi@example.com', isEditor: false });
  expect(user.displayName).not.toContain('rumi');
  expect(JSON.stringify(await server.db.select().from(sessions))).not.toContain(token);
});

test('letter case, stray spaces and Bangla digits reach the same account', async () => {
  const first = await signIn('mitu@example.com');
  const code = await codeFor(' Mitu @Example.COM\u00a0');
  const { body } = await verify(
    'MITU@example.com ',
    toBanglaDigits(`${code.slice(0, 3)} ${code.slice(3)}`),
  );
  expect([first.isNew, body.isNew, body.user.id]).toEqual([true, false, first.user.id]);
});

test.each(['', 'rumi', 'a@example.com\r\nBcc: b@example.com', 'a@example.com,b@example.com', 7])(
  'the address %j is refused',
  async (email) => {
    expect((await request(email)).body).toMatchObject({
      status: 400,
      errors: { email: expect.any(String) },
    });
  },
);

test('five wrong guesses end a code, also when they come at once', async () => {
  const code = await codeFor('guess@example.com');
  const guesses = await Promise.all(
    Array.from({ length: 12 }, () => verify('guess@example.com', otherThan(code))),
  );
  expect(guesses.filter(({ body }) => body.errors.code.includes('not the code'))).toHaveLength(5);
  expect((await verify('guess@example.com', code)).status).toBe(400);
});

test('a code is only for its own address, and lasts ten minutes', async () => {
  const code = await codeFor('slow@example.com');
  expect((await verify('other@example.com', code)).status).toBe(400);
  server.clock.advance(10 * MINUTE);
  expect((await verify('slow@example.com', code)).body.errors.code).toMatch(/no longer works/);
});

test('resends are limited by address, not by where they come from', async () => {
  const replies = await Promise.all(Array.from({ length: 7 }, () => request('eager@example.com')));
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(2);
  expect((await request('neighbour@example.com')).status).toBe(200);
  server.clock.advance(15 * MINUTE);
  expect((await request('eager@example.com')).status).toBe(200);
});

test('a mail that fails says so, costs no resend and leaves the earlier code working', async () => {
  const code = await codeFor('full@example.com');
  rejectMail = true;
  for (let tries = 0; tries < 6; tries++)
    expect((await request('full@example.com')).status).toBe(503);
  rejectMail = false;
  expect((await verify('full@example.com', code)).status).toBe(200);
});

test('only a listed, verified address is an editor, and no request sets the flag', async () => {
  expect((await signIn('editor@example.com')).user.isEditor).toBe(true);
  const email = 'plain@example.com';
  const { body } = await server.call('POST', '/auth/email/verify', {
    email,
    code: await codeFor(email),
    isEditor: true,
  });
  const call = callerFor(server.url, body.token);
  await call('PATCH', '/me', { isEditor: true, email: 'editor@example.com' });
  expect((await call('GET', '/me')).body).toMatchObject({ email, isEditor: false });
});

test('an editor who is no longer listed loses the flag', async () => {
  const former = await server.signUp({ isEditor: true });
  await appointEditors(server.db, ['editor@example.com']);
  expect((await former.call('GET', '/me')).body.isEditor).toBe(false);
});

test('with no SMTP, the mail is a file and its code is printed', async () => {
  const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
  const local = await startTestServer();
  const email = 'local@example.com';
  expect((await local.call('POST', '/auth/email/request', { email })).body).toEqual({
    codeDelivery: 'console',
  });
  const code = mailedCode(local.services.settings.DATA_DIR, email);
  expect(printed).toHaveBeenCalledWith(expect.stringContaining(code));
  expect((await local.call('POST', '/auth/email/verify', { email, code })).status).toBe(200);
  expect((await local.call('POST', '/auth/google', { idToken: 'x' })).body.code).toBe('google-off');
  await local.close();
});
