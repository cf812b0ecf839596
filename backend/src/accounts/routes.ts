import { codeEntrySchema, codeRequestSchema, profileSchema } from '@medha/core/accounts/schemas';
import type { SignInOptions } from '@medha/core/accounts/user';
import { eq, lte } from 'drizzle-orm';
import * as z from 'zod';
import { partial } from 'zod/mini';

import { bearerToken } from '../http/access';
import type { Api } from '../http/api';
import { Problem } from '../http/problem';
import type { Services } from '../services';
import { dropExpiredCodes, newCode, redeemCode, spendCodeRequest, storeCode } from './codes';
import { createGoogleVerifier } from './google';
import { createCodeMailer } from './mailer';
import { hashToken } from './sessions';
import { sessions, users } from './tables';
import { appointEditors, deleteAccount, signIn, toOwnAccount } from './users';

const HOUR_MS = 60 * 60 * 1000;
const ID_TOKEN_LIMIT = 8192;

function signInRoutes(api: Api, services: Services): void {
  const { db, clock, settings } = services;
  const config = { access: 'public' } as const;
  const mailCode = createCodeMailer(settings);
  const verifyGoogleToken = createGoogleVerifier(settings);
  const options: SignInOptions = {
    codeDelivery: settings.SMTP_URL ? 'mail' : 'console',
    googleClientIds: settings.GOOGLE_CLIENT_IDS,
  };

  api.get('/auth/options', { config, schema: { summary: 'The ways to sign in.' } }, () => options);

  api.post(
    '/auth/email/request',
    { config, schema: { summary: 'Mails a six-digit code.', body: codeRequestSchema } },
    async ({ body: { email }, ip, log }) => {
      const refund = await spendCodeRequest(db, { email, ip }, clock.now());
      const code = newCode();
      try {
        await mailCode(email, code);
      } catch (error) {
        await refund();
        log.error({ cause: (error as { code?: string }).code }, 'a sign-in code was not sent');
        throw new Problem(503, 'mail-failed', 'The code could not be sent. Try again later');
      }
      // Stored only now, or each refunded request would give fresh guesses.
      await storeCode(db, email, code, clock.now());
      return { codeDelivery: options.codeDelivery };
    },
  );

  api.post(
    '/auth/email/verify',
    { config, schema: { summary: 'Exchanges a code for a session token.', body: codeEntrySchema } },
    async ({ body: { email, code } }) => {
      await redeemCode(db, email, code, clock.now());
      return signIn(services, { email });
    },
  );

  api.post(
    '/auth/google',
    {
      config,
      schema: {
        summary: 'Exchanges a Google ID token for a session token.',
        body: z.object({ idToken: z.string().max(ID_TOKEN_LIMIT) }),
      },
    },
    async ({ body }) => signIn(services, await verifyGoogleToken(body.idToken, clock.now())),
  );
}

function ownAccountRoutes(api: Api, { db }: Services): void {
  const config = { access: 'candidate' } as const;

  api.get('/me', { config, schema: { summary: 'The signed-in account.' } }, ({ user }) =>
    toOwnAccount(user),
  );

  api.patch(
    '/me',
    {
      config,
      schema: {
        summary: 'Changes the profile fields that are given.',
        body: partial(profileSchema),
      },
    },
    async ({ user, body }) => {
      if (Object.keys(body).length > 0)
        await db.update(users).set(body).where(eq(users.id, user.id));
      return toOwnAccount({ ...user, ...body });
    },
  );

  api.delete(
    '/me',
    {
      config,
      schema: { summary: 'Deletes the account. Its tournament entries stay, anonymised.' },
    },
    async ({ user }, reply) => {
      await deleteAccount(db, user);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/sign-out',
    { config, schema: { summary: 'Revokes this session token.' } },
    async (request, reply) => {
      await db.delete(sessions).where(eq(sessions.tokenHash, hashToken(bearerToken(request)!)));
      return reply.code(204).send();
    },
  );
}

export async function accountRoutes(api: Api, services: Services): Promise<void> {
  const { db, clock, chores, settings } = services;
  await appointEditors(db, settings.EDITOR_EMAILS);
  chores.every(HOUR_MS, async () => {
    await dropExpiredCodes(db, clock.now());
    await db.delete(sessions).where(lte(sessions.expiresAt, new Date(clock.now())));
  });
  signInRoutes(api, services);
  ownAccountRoutes(api, services);
}
