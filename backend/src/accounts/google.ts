import { codeRequestSchema, displayNameSchema } from '@medha/core/accounts/schemas';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';

import type { Settings } from '../config/settings';
import { Problem } from '../http/problem';
import type { Identity } from './users';

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const CLOCK_TOLERANCE_S = 30;

const notAccepted = (): Problem =>
  new Problem(401, 'bad-google-token', 'Google did not confirm this sign-in');

/** Checks an ID token's signature, issuer, audience and expiry, and that its address is verified. */
export function createGoogleVerifier({
  GOOGLE_CLIENT_IDS,
  GOOGLE_KEYS_URL,
}: Settings): (idToken: string, now: number) => Promise<Identity> {
  const remoteKeys = createRemoteJWKSet(new URL(GOOGLE_KEYS_URL));
  const keys: JWTVerifyGetKey = (header, token) =>
    remoteKeys(header, token).catch((error) => {
      const tokenAtFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw tokenAtFault
        ? error
        : new Problem(503, 'google-unreachable', 'Google cannot be reached');
    });

  return async (idToken, now) => {
    if (GOOGLE_CLIENT_IDS.length === 0) {
      throw new Problem(404, 'google-off', 'Google sign-in is not set up on this server');
    }
    const { payload } = await jwtVerify(idToken, keys, {
      algorithms: ['RS256'],
      issuer: ISSUERS,
      audience: GOOGLE_CLIENT_IDS,
      requiredClaims: ['exp', 'sub'],
      currentDate: new Date(now),
      clockTolerance: CLOCK_TOLERANCE_S,
    }).catch((error) => Promise.reject(error instanceof Problem ? error : notAccepted()));
    const email = codeRequestSchema.safeParse(payload).data?.email;
    if (!email || payload.email_verified !== true) throw notAccepted();
    return { email, displayName: displayNameSchema.safeParse(payload.name).data };
  };
}
