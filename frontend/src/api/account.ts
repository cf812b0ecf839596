import type { Profile, SignedIn, SignInOptions, User } from '@medha/core/accounts/user';

import { http } from './client';

/** Signing out goes ahead without the server, so it does not wait long for it. */
const SIGN_OUT_TIMEOUT_MS = 4000;

export const fetchSignInOptions = async (): Promise<SignInOptions> =>
  (await http.get<SignInOptions>('/auth/options')).data;

export const requestCode = async (email: string): Promise<Pick<SignInOptions, 'codeDelivery'>> =>
  (await http.post<SignInOptions>('/auth/email/request', { email })).data;

export const verifyCode = async (entry: { email: string; code: string }): Promise<SignedIn> =>
  (await http.post<SignedIn>('/auth/email/verify', entry)).data;

export const verifyGoogleToken = async (idToken: string): Promise<SignedIn> =>
  (await http.post<SignedIn>('/auth/google', { idToken })).data;

export const fetchOwnAccount = async (): Promise<User> => (await http.get<User>('/me')).data;

export const patchProfile = async (changes: Partial<Profile>): Promise<User> =>
  (await http.patch<User>('/me', changes)).data;

export const revokeSession = (): Promise<unknown> =>
  http.post('/auth/sign-out', {}, { timeout: SIGN_OUT_TIMEOUT_MS });

export const deleteOwnAccount = (): Promise<unknown> => http.delete('/me');
